pedestrians-waiting:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -12, route: 8 }
    B: { type: pedestrian, from: south }

pedestrians-from-left:
  layout: { type: street, setting: city, crossing: pedestrian }
  view: { width: 32, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -11, route: 8 }
    B: { type: pramPusher, from: north, at: kerb+3, route: 3 }

pedestrians-wheelchair:
  extends: pedestrians-waiting
  roadUsers:
    B: { type: wheelchairUser, from: north }

pedestrians-cyclist-on-zebra:
  extends: pedestrians-waiting
  roadUsers:
    B: { type: cyclist, from: north, at: kerb+1.5 }

pedestrians-hesitating:
  layout: { type: street, setting: city, crossing: pedestrian }
  view: { width: 32, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -13, route: 8 }
    B: { type: pedestrian, at: [4.6, 4.4], heading: east }

pedestrians-night:
  layout: { type: street, crossing: pedestrian, crossingX: 8 }
  view: { width: 36 }
  night: true
  weather: rain
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -13, route: false }

pedestrians-waving:
  layout: { type: street, setting: city, lanes: 2, crossing: pedestrian }
  view: { width: 36, x: -3, y: 2 }
  roadUsers:
    A: { from: west, at: crossing, speed: 0, brakeLights: 'on' }
    B: { type: child, from: south, speed: 0 }
    C: { from: west, lane: left, at: -16, route: 9 }

pedestrians-signal-off:
  layout: { type: street, setting: city, crossing: pedestrian }
  view: { width: 34, x: -2 }
  signals: [{ for: west, light: 'off' }]
  roadUsers:
    A: { from: west, at: -13, route: 7 }
    B: { type: pedestrian, from: north }

pedestrians-green-straight:
  extends: pedestrians-signal-off
  signals: [{ for: west, light: green }]
  roadUsers:
    B: { speed: 0 }

pedestrians-right-turn-green:
  layout: { type: crossroads, setting: city, south: { crossing: pedestrian } }
  view: { width: 36, x: -2, y: 4 }
  signals: [{ for: west, light: green }]
  roadUsers:
    A: { from: west, to: south }
    B: { type: pedestrian, cross: south, from: east }

pedestrians-left-turn-green:
  layout: { type: crossroads, setting: city, north: { crossing: pedestrian } }
  view: { width: 42, y: -1 }
  signals: [{ for: west, light: green }, { for: east, light: green }]
  roadUsers:
    A: { from: west, to: north, at: line+3 }
    B: { from: east, at: 17, route: 7 }
    C: { type: pedestrian, cross: north, from: west, at: kerb+1.5 }

pedestrians-signal-cycle-turn:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { width: 36, x: -2, y: 4 }
  signals: [{ for: west, light: green }]
  roadUsers:
    A: { from: west, to: south }
    B: { type: cyclist, cross: south, from: east }

pedestrians-cyclist-finishing:
  layout: { type: street, crossing: cyclePassage }
  view: { width: 32 }
  signals: [{ for: west, light: green }]
  roadUsers:
    A: { from: west, at: line, speed: 0 }
    B: { type: cyclist, from: north, at: middle }

pedestrians-van-stopped:
  layout: { type: street, setting: city, lanes: 2, crossing: pedestrian }
  view: { width: 36, x: -3, y: 2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, lane: left, at: -15, route: 8 }
    B: { type: van, from: west, at: crossing, speed: 0, brakeLights: 'on' }

pedestrians-cyclist-ahead:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -12, route: false }
    B: { type: cyclist, from: west, at: -4, route: 4 }

pedestrians-tractor-at-passage:
  layout: { type: street, crossing: cyclePassage, crossingX: 8 }
  view: { width: 36 }
  roadUsers:
    A: { from: west, at: -12, route: false }
    B: { type: tractor, from: west, at: -1, route: 4 }

pedestrians-queues:
  layout: { type: street, setting: city, lanes: 2, crossing: pedestrian }
  view: { width: 40, y: 2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, lane: left, at: -6, route: 6 }
    B: { type: truck, from: west, at: crossing, speed: 0, brakeLights: 'on' }
    behind-left: { from: west, lane: left, at: -12 }
    last-left: { from: west, lane: left, at: -18 }
    behind-right: { from: west, at: -11, speed: 0 }
    last-right: { from: west, at: -17, speed: 0 }
    ahead-left: { from: west, lane: left, at: 14 }
    first-left: { from: west, lane: left, at: 20 }
    ahead-right: { from: west, at: 9, speed: 0, brakeLights: 'on' }
    first-right: { from: west, at: 15, speed: 0, brakeLights: 'on' }

pedestrians-queue-beyond:
  layout: { type: street, crossing: cycleCrossing, crossingX: 0 }
  view: { width: 34 }
  signs: [{ sign: B8, for: west }]
  roadUsers:
    A: { from: west, at: -11, route: false }
    B: { from: west, at: 5, speed: 0, brakeLights: 'on' }
    van: { type: van, from: west, at: 11.5, speed: 0, brakeLights: 'on' }

pedestrians-parked-van:
  layout: { type: street, parking: south, crossing: pedestrian }
  view: { width: 34, x: -2, y: 1 }
  roadUsers:
    A: { from: west, at: -13, route: 7 }
    B: { type: van, from: west, lane: parking, at: -1, speed: 0 }

pedestrians-passage:
  layout: { type: street, crossing: cyclePassage }
  view: { width: 32, x: -2 }
  roadUsers:
    A: { from: west, at: -9, route: 7 }
    B: { type: cyclist, from: south, at: kerb-2.5, route: 2.5 }

pedestrians-passage-empty:
  layout: { type: street, setting: city, crossing: cyclePassage }
  view: { width: 30 }
  roadUsers:
    A: { from: west, at: -9, route: 6 }

pedestrians-passage-occupied:
  extends: pedestrians-passage
  roadUsers:
    A: { at: -12 }
    B: { from: north, at: kerb+3, route: 4 }

pedestrians-combined:
  layout: { type: street, crossing: pedestrianAndCyclePassage }
  view: { width: 32, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -12, route: 7 }
    B: { type: pedestrian, from: north, route: 3 }
    C: { type: cyclist, from: south, at: kerb-2.5, route: 2.5 }

pedestrians-combined-crossing:
  extends: pedestrians-combined
  layout: { type: street, setting: city, crossing: pedestrianAndCycleCrossing }
  signs: [{ sign: [B3, B8], for: west }]
  roadUsers:
    C: { at: kerb }

pedestrians-passage-right-turn:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { width: 34, x: -2, y: 4 }
  roadUsers:
    A: { from: west, to: south }
    B: { type: cyclist, cross: south, from: west, at: kerb-1 }

pedestrians-passage-left-turn:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { width: 34, x: 2, y: 4 }
  roadUsers:
    A: { from: east, to: south }

pedestrians-cycle-crossing:
  layout: { type: street, crossing: cycleCrossing }
  view: { width: 32, x: -2 }
  signs: [{ sign: B8, for: west }]
  roadUsers:
    A: { from: west, at: -12, route: 7 }
    B: { type: cyclist, from: north }

pedestrians-crossing-scooter:
  extends: pedestrians-cycle-crossing
  layout: { type: street, setting: city, crossing: cycleCrossing }
  roadUsers:
    B: { type: eScooter, from: south }

pedestrians-cycle-lane-queue:
  layout: { type: street, setting: city, cycleLane: true }
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -9, speed: 0 }
    third: { from: west, at: -2, speed: 0, brakeLights: 'on' }
    second: { type: van, from: west, at: 5, speed: 0, brakeLights: 'on' }
    first: { from: west, at: 12, speed: 0, brakeLights: 'on' }

pedestrians-two-abreast:
  layout: { type: street, centreLine: none }
  view: { width: 22 }
  roadUsers:
    inner: { type: cyclist, from: west, lane: 2.9, at: 0, color: blue }
    outer: { type: cyclist, from: west, lane: 1.4, at: 0, color: red }

pedestrians-driveway-in:
  layout: { type: tJunction, south: { driveway: true } }
  view: { width: 32, x: -2, y: 3 }
  roadUsers:
    A: { from: west, to: south }
    B: { type: pedestrian, at: [3.8, 4.6], heading: west, speed: 1.3, route: 4 }

pedestrians-across-cycle-path:
  layout: { type: tJunction, cyclePath: true, south: { driveway: true } }
  view: { width: 34, y: 4 }
  roadUsers:
    A: { from: west, to: south }
    B: { type: moped, from: east, lane: farCyclePath, at: 9, route: 7 }

pedestrians-country-walker:
  layout: { type: countryRoad, laneWidth: 3 }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -14, route: 5 }
    B: { type: pedestrian, at: [0, 2.7], heading: west, speed: 1.3, route: 3 }
    C: { type: van, from: east, at: 13, route: 6 }

pedestrians-giving-way-film:
  extends: pedestrians-waiting
  roadUsers:
    A: { at: -15, steps: [{ at: -11, speed: 2.5 }, { stop: crossing, until: 12 }] }
    B: { at: kerb-1, steps: [{ stop: kerb, until: 6 }] }

pedestrians-turning-on-green-film:
  extends: pedestrians-right-turn-green
  roadUsers:
    A: { at: line-5, speed: 3, steps: [{ stop: exitCrossing-1, until: 11.5 }] }
    B: { start: 4.5 }

pedestrians-hidden-by-van-film:
  extends: pedestrians-van-stopped
  roadUsers:
    A: { at: -18, speed: 3, steps: [{ at: -14, speed: 2 }, { stop: crossing-4 }] }
    C: { type: pedestrian, from: south, start: 2, speed: 1, route: false }

pedestrians-passage-turn-film:
  extends: pedestrians-passage-right-turn
  roadUsers:
    A: { at: line-5, speed: 3, steps: [{ stop: exitCrossing-1.2, until: 12 }] }
    B: { at: kerb-12 }

pedestrians-cycle-crossing-film:
  extends: pedestrians-cycle-crossing
  roadUsers:
    A: { at: -15, speed: 3, steps: [{ stop: crossing, until: 11 }] }
    B: { at: kerb-10.4, speed: 1.8, route: false }

pedestrians-cycle-lane-series:
  layout: { type: tJunction, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 34, x: -4, y: 3 }
  roadUsers:
    A: { from: west, to: south, at: line-6, speed: 2.5, indicator: right, steps: [{ stop: line-1.5, until: 7 }] }
    B: { type: cyclist, from: west, at: -19.5, speed: 2.4, route: false }
  annotations: [{ type: sight, from: A, to: B, show: [2.5, 3.5] }]

pedestrians-hidden-child:
  layout: { type: street, setting: city, crossing: pedestrian }
  view: { width: 36, x: -2 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -14, route: 6 }
    truck: { type: truck, from: east, at: -2.6, speed: 0 }
    child: { type: child, from: north, at: kerb+2.5 }
    walker: { type: pedestrian, at: [-9, 4.7], heading: west }
    cyclist: { type: cyclist, from: west, at: 13 }

pedestrians-scooter-behind:
  layout: { type: tJunction, setting: city, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 36, x: -2, y: 2 }
  roadUsers:
    A: { from: west, to: south }
    scooter: { type: eScooter, from: west, at: -12.5 }
    cyclist: { type: cyclist, from: east, at: -10 }
    van: { type: van, from: east, at: 11 }
    walker: { type: pedestrian, at: [4, -6.3], heading: east }

pedestrians-order-passage:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { width: 36, y: 4 }
  roadUsers:
    A: { from: east, to: south }
    B: { from: west, to: south }
    C: { type: cyclist, cross: south, from: east, at: kerb+3 }

pedestrians-order-driveway:
  layout: { type: tJunction, south: { driveway: true } }
  view: { width: 34, y: 4 }
  roadUsers:
    A: { from: south, to: west, at: 9.5 }
    B: { from: east, to: south }
    C: { type: pedestrian, at: [-2.6, 4.6], heading: east, speed: 1.3, route: 4 }
