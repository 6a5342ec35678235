trains-open:
  layout: { type: countryRoad, railway: { barriers: half, state: open } }
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -15, route: 7 }

trains-hidden-track:
  layout: { type: countryRoad, setting: forest, gravel: true, laneWidth: 2.6, centreLine: none, railway: { barriers: none, lights: false } }
  view: { width: 40 }
  props:
    - { type: tree, at: [-6, 6] }
    - { type: tree, at: [0.5, -6] }
    - { type: tree, at: [-3.5, -6.2] }
  roadUsers:
    A: { from: west, at: -12, route: 6 }

trains-winter:
  layout: { type: countryRoad, railway: { barriers: none, state: open } }
  view: { width: 48, x: -3 }
  weather: winter
  roadUsers:
    A: { from: west, at: -21, route: 7 }

trains-train-coming:
  layout: { type: countryRoad, centreLine: none, laneWidth: 2.8, railway: { barriers: none, lights: false } }
  view: { width: 60, y: -7 }
  roadUsers:
    A: { from: west, at: -14, route: 6 }
    train: { type: train, from: north, at: -42 }

trains-red-barriers-up:
  extends: trains-open
  layout: { type: countryRoad, railway: { barriers: half, state: warning } }

trains-half-barriers-down:
  layout: { type: countryRoad, railway: { barriers: half, state: closed } }
  view: { width: 40, x: 2 }
  roadUsers:
    A: { from: west, at: line, speed: 0, brakeLights: 'on' }

trains-queue:
  layout: { type: street, railway: { x: 0, barriers: half, state: open } }
  roadUsers:
    A: { from: west, at: line-1, route: false }
    B: { from: west, at: 7.5, speed: 0, brakeLights: 'on' }
    van: { type: van, from: west, at: 14.5, speed: 0, brakeLights: 'on' }

trains-trapped:
  layout: { type: countryRoad, railway: { x: 0, barriers: full, state: closed } }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: 0, speed: 0 }

trains-stalled:
  layout: { type: countryRoad, setting: forest, railway: { x: 0, barriers: half, state: open } }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: 0, speed: 0, indicator: hazard }

trains-tractor-lights-only:
  layout: { type: countryRoad, railway: { x: 10, barriers: none, state: open } }
  view: { width: 46 }
  roadUsers:
    A: { from: west, at: -16, route: false }
    B: { type: tractor, from: west, at: -5, route: 4 }

trains-cyclist:
  layout: { type: countryRoad, railway: { x: 8, barriers: none, lights: false } }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { type: cyclist, from: west, lane: edge, at: -4, route: 3 }

trains-tram-from-left:
  layout: { type: crossroads, setting: city }
  view: { width: 46, x: -3 }
  roadUsers:
    A: { from: south }
    B: { type: tram, from: west }

trains-tram-gives-way:
  extends: trains-tram-from-left
  signs: [{ sign: B1, for: west }, { sign: B1, for: east }]

trains-tram-behind:
  layout: { type: tJunction, setting: city, without: south, west: { lanes: 2 }, east: { lanes: 2 } }
  view: { width: 52, x: -10 }
  roadUsers:
    A: { from: west, at: -11, lane: right, indicator: left, route: false }
    B: { type: tram, from: west, at: -26, route: 8 }

trains-tram-ahead:
  layout: { type: street, setting: city, lanes: 2 }
  view: { width: 44 }
  roadUsers:
    A: { from: west, lane: left, at: -15, route: false }
    B: { type: tram, from: west, at: 4, route: 5 }

trains-tram-stop:
  layout: { type: street, setting: city, lanes: 2 }
  view: { width: 38, y: 2 }
  roadUsers:
    A: { from: west, at: -14, route: 5 }
    B: { type: tram, from: west, at: 5, speed: 0 }
    leaving: { type: pedestrian, at: [2, 4.1], heading: south }
    boarding: { type: pedestrian, at: [8, 7.6], heading: north }

trains-tram-island:
  layout: { type: street, setting: city, laneWidth: 7, centreLine: none }
  view: { width: 40, y: 3 }
  props: [{ type: island, at: [5, 2.7], size: [19, 2] }]
  roadUsers:
    A: { from: west, lane: 5.4, at: -14, route: 5 }
    B: { type: tram, from: west, lane: 0.2, at: 5, speed: 0 }
    leaving: { type: pedestrian, at: [1, 2.7], heading: east }
    boarding: { type: pedestrian, at: [9, 2.7], heading: north }

trains-cyclist-at-rails:
  layout: { type: street, setting: city }
  view: { width: 34 }
  weather: rain
  props: [{ type: skip, at: [10, 3.3] }]
  roadUsers:
    A: { from: west, at: -11, route: false }
    B: { type: cyclist, from: west, at: 0, route: 3 }
    tram: { type: tram, from: west, lane: 0.6, at: -60 }

trains-bus-50:
  layout: { type: street, busStop: {} }
  view: { y: 2 }
  signs: [{ sign: C31-50, for: west, at: -17 }]
  roadUsers:
    A: { from: west, at: -15, route: 5 }
    B: { type: bus, from: west, lane: busStop, at: busStop, speed: 0, indicator: left }

trains-bus-60:
  extends: trains-bus-50
  signs: [{ sign: C31-60, for: west, at: -17 }]

trains-bus-at-kerb:
  layout: { type: street, setting: city, parking: south, parkedCars: { south: [17] } }
  view: { y: 2 }
  signs: [{ sign: C31-40, for: west, at: -17 }]
  roadUsers:
    A: { from: west, at: -12, route: 5 }
    B: { type: bus, from: west, lane: 4.7, at: 4, speed: 0, indicator: left }

trains-bus-standing:
  layout: { type: countryRoad, busStop: {} }
  view: { width: 46, y: 2 }
  signs: [{ sign: C31-70, for: west, at: -19 }]
  roadUsers:
    A: { from: west, at: -16, route: 6 }
    B: { type: bus, from: west, lane: busStop, at: busStop, speed: 0 }

trains-ambulance-behind:
  layout: { type: street, laneWidth: 4.2 }
  roadUsers:
    A: { from: west, at: 2, route: false }
    B: { type: ambulance, from: west, at: -14, route: 5 }

trains-ambulance-island:
  layout: { type: street, setting: city, laneWidth: 4.2, centreLine: none }
  props: [{ type: island, at: [4, 0], size: [12, 2] }]
  roadUsers:
    A: { from: west, lane: 2.6, at: 3, route: false }
    B: { type: fireEngine, from: west, at: -14, route: 4 }

trains-ambulance-barrier:
  layout: { type: countryRoad, lanes: [1, 2], centreLine: barrier }
  view: { width: 46 }
  props: [{ type: guardRail, from: [-25, 5.2], to: [25, 5.2] }]
  roadUsers:
    A: { from: west, at: 4, route: false }
    B: { type: ambulance, from: west, at: -13, route: 5 }

trains-police-at-roundabout:
  layout: roundabout
  roadUsers:
    A: { from: north, to: south, at: line+11, route: 5 }
    B: { type: policeCar, from: west, to: east, route: 6 }

trains-two-queues:
  layout: { type: street, setting: city, lanes: [2, 0], laneWidth: 4, crossingX: 16 }
  view: { width: 50 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, lane: left, at: -5, speed: 0 }
    B: { type: ambulance, from: west, lane: 0, at: -19, route: false }
    right-last: { from: west, at: -5, speed: 0 }
    left-first: { from: west, lane: left, at: 4, speed: 0 }
    right-first: { from: west, at: 4, speed: 0 }

trains-ambulance-series:
  layout: { type: street, laneWidth: 4.2 }
  view: { width: 48 }
  roadUsers:
    A: { from: west, at: -4, speed: 3, route: false, indicator: { 0: 'off', 0.5: right, 8: 'off' }, steps: [{ lane: kerb, over: 8 }, { stop: here+2 }] }
    B: { type: ambulance, from: west, at: -19, speed: 3.9, route: false, steps: [{ at: -11, lane: -0.6, over: 10 }] }
  annotations: [{ type: sight, from: A, direction: 190, length: 15, show: [9, 10] }]

trains-wait-for-lights-film:
  layout: { type: countryRoad, railway: { barriers: half, state: { 0: open, 1: warning, 4: closed, 15: open } } }
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -18, route: 7, steps: [{ stop: line, until: 18.5 }] }
    train: { type: train, from: north, at: outside, start: 7, speed: 12 }

trains-tram-stop-film:
  extends: trains-tram-stop
  roadUsers:
    A: { at: -17, speed: 3, steps: [{ stop: -6.5, until: 11 }] }
    leaving: { start: 4, speed: 1, steps: [{ forward: 4.2 }, { stop: here }] }
    boarding: { at: [8, 4.1], heading: south, start: 5.5, speed: 1, steps: [{ forward: 4.2 }, { stop: here }] }

trains-bus-rule-film:
  extends: trains-bus-50
  view: { width: 48, y: 2 }
  signs: [{ sign: C31-40, for: west, at: -17 }]
  roadUsers:
    A: { at: -20, speed: 3, steps: [{ stop: -8, until: 9.5 }] }
    B: { speed: 3, start: 5, route: false, indicator: { 0: left, 9: 'off' }, steps: [{ lane: right }] }

trains-emergency-corridor-film:
  extends: trains-two-queues
  roadUsers:
    A: { speed: 1.5, start: 3, route: false, steps: [{ lane: -2.9, over: 5 }, { stop: here+1 }] }
    right-last: { speed: 1.5, start: 3, steps: [{ lane: 2.9, over: 5 }, { stop: here+1 }] }
    left-first: { speed: 1.5, start: 3, steps: [{ lane: -2.9, over: 5 }, { stop: here+1 }] }
    right-first: { speed: 1.5, start: 3, steps: [{ lane: 2.9, over: 5 }, { stop: here+1 }] }
    B: { at: -21, speed: 1.5, steps: [{ at: -8, speed: 4 }] }

trains-order-tram:
  layout: { type: crossroads, setting: city }
  view: { width: 46, x: -3 }
  roadUsers:
    A: { from: south, to: west, route: 11 }
    B: { from: north }
    C: { type: tram, from: west, route: 5 }

trains-in-front-of-bus:
  layout: { type: street, busStop: { x: 2 } }
  view: { width: 38, y: 2 }
  roadUsers:
    A: { from: west, at: -13, route: 6 }
    bus: { type: bus, from: west, lane: busStop, at: busStop, speed: 0 }
    passenger: { type: pedestrian, at: [9.3, 4.6], heading: north }
    walker: { type: pedestrian, at: [-10, -4.7], heading: west }
    stroller: { type: pramPusher, at: [13, -4.7], heading: east }
