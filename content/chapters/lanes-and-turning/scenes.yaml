lanes-fast-road:
  layout: { type: countryRoad, lanes: 2, centreLine: barrier }
  view: { width: 48 }
  signs: [{ sign: C31-80, for: west }]
  roadUsers:
    A: { from: west, lane: left, route: false }

lanes-four-lane-queue:
  layout: { type: street, lanes: 2, centreLine: warning, setting: city }
  roadUsers:
    A: { from: west, lane: left, at: -10, speed: 0, brakeLights: 'on' }
    left-last: { from: west, lane: left, at: -3, speed: 0, brakeLights: 'on' }
    left-middle: { type: van, from: west, lane: left, at: 4, speed: 0, brakeLights: 'on' }
    left-first: { from: west, lane: left, at: 11, speed: 0, brakeLights: 'on' }
    left-front: { from: west, lane: left, at: 18, speed: 0, brakeLights: 'on' }
    right-last: { from: west, at: -7, speed: 0, brakeLights: 'on' }
    right-middle: { type: bus, from: west, at: 3, speed: 0, brakeLights: 'on' }
    right-first: { type: truck, from: west, at: 15, speed: 0, brakeLights: 'on' }

lanes-dense-queue:
  extends: lanes-four-lane-queue
  layout: { centreLine: median, setting: town }
  roadUsers:
    right-last: { at: -18 }

lanes-straddling:
  layout: { type: street, lanes: 2, centreLine: solid }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { from: west, lane: 3.5, at: 2 }

lanes-island:
  layout: { type: street, laneWidth: 4.4, centreLine: none }
  props: [{ type: island, at: [6, 0], size: [10, 1.8] }]
  roadUsers:
    A: { from: west, route: false }

lanes-change-vehicle-close:
  layout: { type: street, lanes: 2, centreLine: solid }
  roadUsers:
    A: { from: west, at: -4, indicator: left, steps: [{ lane: left }] }
    B: { from: west, lane: left, at: -9, route: 6 }

lanes-other-wants-in:
  layout: { type: street, lanes: 2, centreLine: median }
  roadUsers:
    A: { from: west, at: -11, route: false }
    B: { type: van, from: west, lane: left, at: -2, indicator: right, steps: [{ lane: right }] }

lanes-wrong-lane-solid:
  layout: { type: crossroads, west: { lanes: [2, 1], arrows: [straightLeft, right], laneLine: solid, centreLine: solid } }
  view: { x: -7 }
  roadUsers:
    A: { from: west, lane: right, at: -22, route: false, indicator: 'off' }

lanes-three-lanes:
  layout: { type: street, lanes: [3, 0], setting: city }
  roadUsers:
    A: { from: west, at: -8, indicator: left, steps: [{ lane: middle }] }
    B: { from: west, lane: left, at: -9, route: false }

lanes-moving-off:
  layout: { type: street, parking: south, parkedCars: { south: [-5, 15] } }
  roadUsers:
    A: { from: west, lane: parking, at: 2, indicator: left, steps: [{ lane: right, over: 8 }] }
    B: { from: west, at: -12, route: 8 }

lanes-left-turn-lane:
  layout: { type: crossroads, setting: city, west: { lanes: [2, 1], arrows: [left, straightRight], laneLine: solid, centreLine: solid } }
  view: { x: -8 }
  roadUsers:
    A: { from: west, to: north, at: -22, route: false, indicator: 'off' }

lanes-two-lanes-before-junction:
  layout: { type: crossroads, west: { lanes: 2, centreLine: solid }, east: { lanes: 2, centreLine: solid } }
  view: { width: 56, x: -14 }
  roadUsers:
    A: { from: west, lane: right, at: -36, route: false }

lanes-arrows-three-vehicles:
  layout: { type: crossroads, setting: city, west: { lanes: [3, 1], arrows: [left, straight, straightRight], laneLine: solid, centreLine: solid }, east: { lanes: [1, 3] } }
  view: { x: -8 }
  routes: never
  roadUsers:
    A: { from: west, lane: left, at: -22, indicator: 'off' }
    B: { from: west, lane: middle, at: -22 }
    C: { from: west, lane: right, at: -22 }

lanes-left-turn-green:
  layout: { type: crossroads, setting: city }
  signals: [{ for: west, light: green }, { for: east, light: green }]
  roadUsers:
    A: { from: west, to: north }
    B: { from: east }

lanes-same-side-street:
  layout: { type: tJunction, without: south }
  roadUsers:
    A: { from: west, to: north }
    B: { from: east, to: north }

lanes-left-into-driveway:
  layout: { type: tJunction, without: south, north: { driveway: true } }
  signs: [{ sign: E19, for: north, exit: true }]
  view: { width: 34, y: -2 }
  roadUsers:
    A: { from: west, to: north }
    B: { type: cyclist, from: east, at: 10 }

lanes-turn-pedestrian:
  layout: crossroads
  roadUsers:
    A: { from: south, to: east, route: 9 }
    walker: { type: pedestrian, at: [9, -1], heading: south, speed: 1.3, route: 4 }

lanes-right-turn-cyclist:
  layout: { type: crossroads, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 36, x: -2, y: 2 }
  roadUsers:
    A: { from: west, to: south }
    B: { type: cyclist, from: west, at: -13.5, route: 16 }

lanes-left-turn-overtaken:
  layout: { type: tJunction, without: south, setting: country }
  view: { x: -5 }
  signs: [{ sign: B1, for: north }]
  roadUsers:
    A: { from: west, to: north, at: -9 }
    B: { type: motorcycle, at: [-18, -1.75], heading: east, speed: 6, route: 10 }

lanes-turn-into-two-lanes:
  layout: { type: tJunction, setting: city, west: { lanes: 2, centreLine: warning }, east: { lanes: 2, centreLine: warning } }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: west, route: false }

lanes-both-left:
  layout: { type: crossroads, laneWidth: 4, cornerRadius: 6 }
  routes: never
  roadUsers:
    A: { from: west, to: north, indicator: left }
    B: { from: east, to: south, indicator: left }

lanes-truck-hides-lane:
  layout: { type: crossroads, setting: city, west: { lanes: 2, centreLine: warning }, east: { lanes: 2, centreLine: warning } }
  roadUsers:
    A: { from: west, to: north, at: line }
    B: { type: truck, from: east, to: south, at: line, route: false }

lanes-truck-swings-out:
  layout: { type: tJunction, setting: city, west: { lanes: 2, centreLine: solid }, east: { lanes: 2, centreLine: solid } }
  view: { width: 52, x: -11 }
  roadUsers:
    A: { from: west, at: -30, route: false }
    B: { type: semiTruck, from: west, lane: 2.2, at: line-1, indicator: right, route: false }

lanes-waiting-to-turn:
  layout: { type: tJunction, without: south, setting: country }
  signs: [{ sign: B1, for: north }]
  roadUsers:
    A: { from: west, at: -4, speed: 0, indicator: left, brakeLights: 'on' }
    oncoming: { type: truck, from: east, at: 12 }
    following: { from: west, at: -17 }

lanes-u-turn-oncoming:
  layout: { type: street, laneWidth: 5.5 }
  roadUsers:
    A: { from: west, lane: kerb, at: -6, indicator: left, route: 18, steps: [{ forward: 2 }, { uTurn: kerb }] }
    B: { from: east, at: 15, route: 7 }

lanes-reversing-out:
  layout: { type: carPark, parkedCars: [N1, N3, N4, N7, N10, S2, S5, S7, S9, S10] }
  roadUsers:
    A: { from: west, at: -6, route: 7 }
    B: { at: [6, 6], heading: south, steps: [{ reverse: 3 }], route: false }
  annotations: [{ type: arrow, from: [6, 3.5], to: [6, 0.8], color: blue }]

lanes-bus-lane-queue:
  layout: { type: street, lanes: [2, 1], busLane: true, setting: city }
  signs: [{ sign: D10, for: west, at: -17 }]
  roadUsers:
    A: { from: west, lane: left, at: -10, speed: 0, brakeLights: 'on' }
    fourth: { from: west, lane: left, at: -3, speed: 0, brakeLights: 'on' }
    third: { type: van, from: west, lane: left, at: 4, speed: 0, brakeLights: 'on' }
    second: { from: west, lane: left, at: 11, speed: 0, brakeLights: 'on' }
    first: { from: west, lane: left, at: 18, speed: 0, brakeLights: 'on' }

lanes-turn-across-bus-lane:
  layout: { type: tJunction, setting: city, west: { lanes: 2, busLane: true }, east: { lanes: 2, busLane: true } }
  view: { width: 52, x: -7 }
  signs: [{ sign: D10, for: west, at: -27 }]
  roadUsers:
    A: { from: west, to: south, lane: left, at: line-1 }
    B: { type: bus, from: west, lane: bus, at: -21, route: 10 }

lanes-parked-cars:
  layout: { type: street, parking: south, parkedCars: { south: [-4, 2, 12, 18] } }
  roadUsers:
    A: { from: west, at: -15, route: false }

lanes-double-left:
  layout: { type: tJunction, without: east, setting: city, centreLine: warning, west: { lanes: [2, 1], arrows: [left, leftRight] }, north: { lanes: [1, 2] }, south: { lanes: [2, 1] } }
  view: { x: -5 }
  signals: [{ for: west, light: green }]
  routes: never
  roadUsers:
    A: { from: west, to: north, lane: right, at: -19, indicator: left }
    B: { from: west, to: north, lane: left, at: -19, indicator: left }

lanes-two-lanes-at-fifty:
  layout: { type: street, lanes: 2, centreLine: median }
  signs: [{ sign: C31-50, for: west, at: -14 }]
  roadUsers:
    A: { from: west, at: -6, route: false }

lanes-blocked-lane:
  layout: { type: street, lanes: 2, centreLine: solid, setting: city }
  roadUsers:
    A: { from: west, at: -8, route: false }
    B: { from: west, lane: left, at: -13, route: 10 }
    truck: { type: truck, from: west, at: 11, speed: 0, indicator: hazard }

lanes-change-steps:
  layout: { type: street, lanes: 2, centreLine: solid }
  view: { follow: A }
  routes: never
  roadUsers:
    A: { from: west, at: -8, speed: 5, indicator: { 0: 'off', 2.8: left, 7.9: 'off' }, steps: [{ at: 17, lane: left, over: 14 }] }
    B: { from: west, lane: left, at: -15, speed: 9, steps: [{ at: 28, speed: 6 }] }
  annotations:
    - { type: sight, from: A, direction: -160, length: 11, spread: 24, show: [0, 1] }
    - { type: sight, from: A, direction: -115, length: 7, spread: 44, show: [4.5, 5.5] }

lanes-left-turn-steps:
  layout: { type: crossroads, laneWidth: 4 }
  routes: always
  roadUsers:
    A: { from: west, to: north, lane: centre, at: -15, indicator: { 0: left, 10.2: 'off' }, steps: [{ stop: line, until: 5.5 }] }
    B: { from: east, at: 18, speed: 4.5, route: false }

lanes-merging-film:
  layout: { type: street, lanes: [2, 0], laneEndX: 0 }
  view: { width: 56 }
  routes: never
  signs: [{ sign: E15, for: west, at: -10 }]
  roadUsers:
    A: { from: west, at: -25, speed: 2.6 }
    B: { from: west, lane: left, at: -19, speed: 2.8, steps: [{ at: -2, lane: right, over: 12 }] }
    C: { from: west, lane: left, at: -30, speed: 2.3, steps: [{ at: -2, lane: right, over: 12 }] }
    leading: { from: west, at: -13, speed: 3.1 }

lanes-right-turn-cyclist-film:
  layout: { type: crossroads, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { x: -5 }
  routes: never
  roadUsers:
    A: { from: west, to: south, at: -20, speed: 2.5, indicator: { 0: right, 16: 'off' }, steps: [{ stop: line-1, until: 12 }] }
    B: { type: cyclist, from: west, at: -25, speed: 2.1 }
  annotations: [{ type: sight, from: A, to: B, show: [4.5, 7.5] }]

lanes-hidden-oncoming-film:
  layout: { type: crossroads, setting: city, west: { lanes: 2, centreLine: warning }, east: { lanes: 2, centreLine: warning } }
  routes: never
  roadUsers:
    A: { from: west, to: north, at: -17, speed: 3, steps: [{ stop: line, until: 13 }, { speed: 2.5 }] }
    B: { type: truck, from: east, to: south, at: line, speed: 0, indicator: left }
    C: { type: motorcycle, from: east, at: outside, start: 6.5, speed: 6 }
  annotations: [{ type: zone, from: [8, -7], to: [26, -3.5], color: red, show: [4.5, 9] }]

lanes-u-turn-film:
  layout: { type: street, laneWidth: 5.5 }
  routes: never
  roadUsers:
    A: { from: west, at: -15, speed: 3.5, indicator: { 0: right, 5: 'off', 11.5: left, 17.5: 'off' }, steps: [{ lane: kerb }, { stop: 1, until: 12 }, { uTurn: kerb, speed: 3 }] }
    B: { from: east, at: outside, start: 3.5, speed: 6 }
    C: { type: motorcycle, from: west, lane: 1.4, at: outside, start: 6, speed: 6 }

lanes-left-from-one-way-film:
  layout: { type: crossroads, setting: city, west: { lanes: [2, 0], arrows: [straightLeft, straightRight] }, east: { lanes: [0, 2] } }
  view: { width: 52, x: -10 }
  routes: never
  signs: [{ sign: E16-straight, for: west, at: -27 }]
  roadUsers:
    A: { from: west, to: north, lane: right, at: -33.5, speed: 2.5, indicator: { 0: 'off', 3: left, 16: 'off' }, steps: [{ at: -23, lane: left }] }

lanes-crossing-bus-lane-film:
  extends: lanes-turn-across-bus-lane
  routes: never
  roadUsers:
    A: { at: -25, speed: 3, indicator: { 0: 'off', 1: right, 17: 'off' }, steps: [{ stop: line-2, until: 12.5 }] }
    B: { at: outside, start: 3.5, speed: 5.5 }

lanes-blind-spot:
  layout: { type: street, lanes: 2, centreLine: median }
  roadUsers:
    A: { from: west, at: -2, indicator: left, route: false }
    motorcycle: { type: motorcycle, from: west, lane: left, at: -5.5 }
    ahead: { type: van, from: west, at: 14 }
    behind: { from: west, at: -17 }
    oncoming: { from: east, at: 7 }

lanes-order-left-turn:
  layout: { type: tJunction, without: south, north: { crossing: pedestrian } }
  view: { width: 34, y: -3 }
  signs: [{ sign: B3, for: north, at: crossing }]
  roadUsers:
    A: { from: west, to: north, route: 8 }
    B: { from: east, to: north, route: 4 }
    C: { type: pedestrian, cross: north, from: west, at: middle, route: 4 }

lanes-behind-reversing-car:
  layout: { type: carPark, parkedCars: [N2, N4, N5, N8, N10, S3, S5, S7, S8] }
  view: { width: 32 }
  roadUsers:
    reversing: { at: [0, 6.4], heading: south, color: yellow, steps: [{ reverse: 3 }] }
    child: { type: child, at: [2.2, 3.2], heading: west }
    adult: { type: pedestrian, at: [-9, -5.5], heading: north }
    departing: { from: west, at: 12 }
