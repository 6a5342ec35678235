eco-red-light-ahead:
  layout: crossroads
  view: { width: 56, x: -14 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, at: -36, route: 10 }
    van: { type: van, from: north, at: middle, color: white }

eco-rolling-to-green:
  layout: { type: crossroads, centreLine: solid, west: { lanes: 2 }, east: { lanes: 2 } }
  view: { width: 63, x: -17 }
  signals: [{ for: west, light: { 0: red, 8: redYellow, 9: green } }]
  roadUsers:
    A:
      from: west
      lane: right
      at: -45
      speed: 6
      brakeLights: 'off'
      steps: [{ at: -42, speed: 2.4 }, { at: -16, speed: 6 }]
    B: { from: west, lane: left, at: -45, speed: 6, steps: [{ stop: line, until: 10.5 }] }

eco-uneven-queue:
  layout: street
  roadUsers:
    A: { from: west, at: -10, route: false }
    B: { from: west, at: -1, route: false, brakeLights: 'on' }
    van: { type: van, from: west, at: 7, color: white }
    first: { from: west, at: 16, color: silver, brakeLights: 'on' }

eco-gap-evens-speed:
  layout: street
  view: { width: 63 }
  routes: never
  roadUsers:
    A: { from: west, at: -28, speed: 2.3 }
    B:
      from: west
      at: -13
      steps: [{ stop: 3, until: 7 }, { stop: 19, until: 14 }]
    van:
      type: van
      color: white
      from: west
      at: -5
      steps: [{ stop: 10, until: 6.4 }, { stop: 26, until: 13.4 }]
  annotations: [{ type: distance, from: A, to: B }]

eco-roundabout-approach:
  layout: roundabout
  view: { width: 63, x: -8 }
  roadUsers:
    A: { from: west, to: east, at: line-14, route: 10 }
    B: { from: north, to: south, at: line+9 }

eco-rolling-into-roundabout:
  layout: roundabout
  view: { width: 63, x: -8 }
  roadUsers:
    A:
      from: west
      to: east
      at: line-23
      brakeLights: 'off'
      steps: [{ at: line-17, speed: 1.9 }, { at: line, speed: 4.5 }]
    B: { from: north, to: south, at: line-4, speed: 3 }

eco-lower-limit-ahead:
  layout: countryRoad
  signs: [{ sign: C31-30, for: west, at: 20 }]
  roadUsers:
    A: { from: west, at: -22, route: 12 }

eco-vehicle-ahead-turning:
  layout: { type: tJunction, setting: country }
  view: { width: 49, x: -11 }
  roadUsers:
    A: { from: west, at: -30, route: 8 }
    B: { from: west, to: south, at: -12, indicator: right }

eco-early-clue:
  layout: { type: street, crossing: pedestrian, crossingX: 13 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { from: west, at: -2, route: false }
    oncoming: { type: van, from: east, at: -10, color: white }
    pedestrian: { type: pedestrian, from: north }
    walker: { type: pedestrian, from: east, at: -9 }
