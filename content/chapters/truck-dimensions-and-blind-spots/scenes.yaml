truck-waiting-at-crossing:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { type: truck, from: west, at: crossing, speed: 0 }
    walker: { type: pedestrian, at: [4.4, -4.4], heading: north }
    pram: { type: pramPusher, at: [7, -4.7], heading: east }
    car: { from: west, at: -12.5, speed: 0, color: silver }
truck-moving-off-film:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32 }
  routes: never
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { type: truck, from: west, at: crossing, start: 14.5, speed: 3 }
    walker: { type: pedestrian, at: [4.8, 1], heading: north, speed: 1.2, steps: [{ forward: 5.8 }, { stop: here }] }
    child: { type: child, at: [3, 4.6], heading: north, speed: 0.85, start: 2, steps: [{ forward: 9.2 }, { stop: here }] }
  annotations: [{ type: blindSpots, of: A, show: [3, 13] }]
truck-people-around-cab:
  layout: street
  view: { width: 28 }
  roadUsers:
    A: { type: truck, from: west, at: -6, speed: 0 }
    child: { type: child, at: [-0.7, 2.4], heading: north }
    walker: { type: pedestrian, at: [4, -4.6], heading: west }
    pram: { type: pramPusher, at: [10, 4.6], heading: west }
    jogger: { type: pedestrian, at: [10.5, -4.6], heading: east }
truck-cyclist-on-right:
  layout: { type: crossroads, cornerRadius: 7, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 34, x: -5, y: 4 }
  roadUsers:
    A: { type: truck, from: west, to: south, at: -13 }
    B: { type: cyclist, from: west, at: -12 }
truck-right-turn-film:
  extends: truck-cyclist-on-right
  view: { width: 40, x: -10, y: 5 }
  roadUsers:
    A: { at: -24, speed: 3, indicator: { 0: right, 17: 'off' }, steps: [{ stop: -14, until: 10.5 }] }
    B: { at: -27, speed: 2.8 }
  annotations: [{ type: blindSpots, of: A, show: [4, 7] }]
truck-moped-in-gap:
  layout: { type: crossroads, cornerRadius: 6, laneWidth: 4.2 }
  view: { width: 42, x: -6 }
  roadUsers:
    A: { type: truck, from: west, to: south, lane: 1.4, at: -12 }
    moped: { type: moped, from: west, lane: 3.6, at: -13 }
    behind: { from: west, at: -23, color: silver }
    oncoming: { from: east, at: 11, color: blue }
    walker: { type: pedestrian, at: [-16, -5.3], heading: west }
truck-tight-right-turn:
  layout: { type: crossroads, cornerRadius: 6 }
  view: { width: 38, x: -3, y: 2 }
  roadUsers:
    A: { type: truck, from: west, to: south }
truck-car-on-left:
  layout: { type: crossroads, cornerRadius: 6, west: { lanes: 2 }, east: { lanes: 2 } }
  view: { width: 44, x: -5, y: 3 }
  roadUsers:
    A: { type: truck, from: west, to: south, at: -11 }
    B: { from: west, lane: left, at: -14 }
truck-car-in-side-street:
  layout: { type: tJunction, south: { laneWidth: 2.6 } }
  view: { width: 42, x: -3, y: 5 }
  roadUsers:
    A: { type: truck, from: west, to: south, exitLane: oncoming, route: 9 }
    B: { from: south, to: east, at: 13, route: false }
truck-tail-swing-in-yard:
  layout: yard
  view: { width: 26 }
  props: [{ type: skip, at: [8, 5.6] }, { type: box, at: [-10, -5] }]
  roadUsers:
    A: { type: truck, at: [-2, 0], heading: east, speed: 2, steps: [{ turn: left, radius: 8, angle: 70 }] }
    worker: { type: roadWorker, at: [-5, 2.1], heading: north }
    walker: { type: pedestrian, at: [-6, -3.8], heading: west }
    car: { at: [-8, 6], heading: east, color: blue }
truck-level-crossing-film:
  layout: { type: countryRoad, railway: { x: 0 } }
  roadUsers:
    A: { type: truck, from: west, at: line-10, route: false, steps: [{ stop: line-1, until: 13 }] }
    last: { from: west, at: 13, speed: 4, start: 9, color: blue }
    middle: { from: west, at: 19, speed: 4, start: 8.3, color: white }
    first: { from: west, at: 25, speed: 4, start: 7.6, color: red }
  annotations:
    - { type: zone, from: [5, 0.2], to: [10.4, 3.3], color: red, show: [3.5, 9] }
    - { type: zone, from: [5, 0.2], to: [17, 3.3], color: green, show: [12, 16] }
truck-cyclist-on-country-road:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { type: truck, from: west, at: -12, route: false }
    B: { type: cyclist, from: west, at: 8, route: false }
truck-lane-change-film:
  layout: { type: street, lanes: 2 }
  view: { width: 56 }
  routes: never
  roadUsers:
    A: { type: truck, from: west, lane: left, at: -20, speed: 2.4, steps: [{ at: 8, lane: right, over: 15 }] }
    B: { from: west, at: -25.5, speed: 3.9 }
  annotations: [{ type: blindSpots, of: A, show: [2, 10] }]
