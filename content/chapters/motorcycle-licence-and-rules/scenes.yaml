mc-rules-test-cones:
  layout: yard
  view: { width: 28 }
  props: [{ type: cone, at: [-5, 0] }, { type: cone, at: [1, 0] }, { type: cone, at: [7, 0] }]
  roadUsers:
    A: { type: motorcycle, at: [-11, 0], heading: east, route: 24, steps: [{ via: [[-5, -1.8], [1, 1.8], [7, -1.8], [12, 0]] }] }
mc-rules-test-traffic:
  layout: roundabout
  roadUsers:
    A: { type: motorcycle, from: west }
    car: { from: east }
mc-rules-three-riders:
  layout: { type: street, cycleLane: true }
  view: { width: 32 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -10 }
    B: { type: motorcycle, from: east, at: -1 }
    C: { type: motorcycle, from: west, lane: cycleLane, at: 4 }
    car: { from: west, at: 9 }
mc-rules-wait-at-crossing-film:
  layout: { type: street, crossing: pedestrian, laneWidth: 4.6 }
  view: { width: 36, x: -3 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.9, at: -18, speed: 2.4, steps: [{ stop: -8, until: 12 }] }
    van: { type: van, from: west, lane: 3.2, at: -9, speed: 2.4, steps: [{ stop: crossing, until: 11 }] }
    walker: { type: pedestrian, from: south, start: 4.5 }
mc-rules-junction:
  layout: crossroads
  roadUsers:
    A: { type: motorcycle, from: south }
    B: { type: truck, from: west }
    C: { from: east }
mc-rules-angled-parking:
  layout: { type: carPark, parkedCars: [N4, N7, S4, S8] }
  view: { width: 26, y: 2 }
  roadUsers:
    A: { type: motorcycle, at: [0, 6.6], heading: 25 }
mc-rules-bus-lane:
  layout: { type: street, lanes: 2, busLane: true }
  view: { width: 38, y: 2 }
  routes: never
  signs: [{ sign: D10, for: west, at: -6 }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: left, at: -10 }
    first: { from: west, lane: left, at: -2 }
    second: { from: west, lane: left, at: 5 }
    third: { type: van, from: west, lane: left, at: 12 }
mc-rules-shoulder-queue:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 36 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -12 }
    first: { from: west, at: -4 }
    second: { type: van, from: west, at: 4 }
    third: { from: west, at: 12 }
mc-rules-slow-car:
  layout: { type: street, laneWidth: 4.4 }
  view: { width: 28 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -8 }
    B: { from: west, lane: 1.5, at: 2 }
mc-rules-blind-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  view: { width: 38, y: 2 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -13 }
    B: { from: west, at: -3 }
mc-rules-solid-line:
  layout: { type: countryRoad, centreLine: solid }
  view: { width: 32 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -11 }
    B: { from: west, trailer: caravan, at: 8 }
mc-rules-on-pavement:
  layout: street
  view: { width: 24, y: 2 }
  roadUsers:
    A: { type: motorcycle, at: [2, 4.9], heading: east }
    walker: { type: pramPusher, at: [-6, 4.6], heading: east }
