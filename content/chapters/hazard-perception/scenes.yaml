hazard-scan:
  layout: { type: crossroads, setting: town }
  roadUsers:
    A: { from: west, at: -16, route: false }
    walker: { type: pedestrian, at: [-5, -5], heading: south }
    cyclist: { type: cyclist, from: south }
    oncoming: { from: east, at: 17 }
  annotations:
    - { type: sight, from: A, to: [20, 1], spread: 14 }
    - { type: sight, from: A, to: walker, spread: 16 }
    - { type: sight, from: A, to: cyclist, spread: 14 }

hazard-look-past-film:
  layout: countryRoad
  view: { width: 66 }
  routes: never
  roadUsers:
    A: { from: west, at: -30, speed: 5.5, steps: [{ at: -14, speed: 3 }, { stop: 8 }] }
    B: { from: west, at: -19, speed: 5.5, steps: [{ stop: 17.5, hard: true }] }
    queue-1: { from: west, at: 23, speed: 0, brakeLights: on }
    queue-2: { type: van, from: west, at: 30, speed: 0, brakeLights: on }

hazard-in-blind-spot:
  layout: { type: street, lanes: 2 }
  roadUsers:
    A: { from: west, at: 0, route: false }
    motorcycle: { type: motorcycle, from: west, lane: left, at: -3 }
    behind: { from: west, at: -16 }
    ahead: { type: van, from: west, at: 15 }
    oncoming: { from: east, at: 12 }

hazard-shoulder-check-film:
  layout: { type: street, lanes: 2 }
  view: { width: 56 }
  routes: never
  roadUsers:
    A: { from: west, at: -20, speed: 3, steps: [{ at: 10, lane: left }] }
    B: { type: motorcycle, from: west, lane: left, at: -24, speed: 3.2, steps: [{ at: -9, speed: 6 }] }
  annotations:
    - { type: blindSpots, of: A, show: [0, 3.5] }
    - { type: sight, from: A, to: B, show: [3.5, 6] }

hazard-truck-zones:
  layout: { type: street, lanes: 2 }
  view: { width: 36, y: 2 }
  roadUsers:
    truck: { type: truck, from: west, lane: left, at: 3, color: blue }
    moped: { type: moped, from: west, at: 3 }
  annotations:
    - { type: blindSpots, of: truck }

hazard-gap:
  layout: { type: tJunction, west: { lanes: [2, 1] }, east: { lanes: [1, 2] } }
  view: { width: 52 }
  roadUsers:
    A: { from: west, at: -19 }
    van: { type: van, from: west, lane: left, at: -9, speed: 0, brakeLights: on }
    queue-1: { from: west, lane: left, at: -16, speed: 0, brakeLights: on }
    queue-2: { from: west, lane: left, at: -22, speed: 0, brakeLights: on }
    queue-3: { from: west, lane: left, exitLane: left, at: 11, speed: 0, brakeLights: on }
    queue-4: { from: west, lane: left, exitLane: left, at: 17, speed: 0, brakeLights: on }
    queue-5: { from: west, lane: left, exitLane: left, at: 23, speed: 0, brakeLights: on }

hazard-gap-in-queue-film:
  extends: hazard-gap
  roadUsers:
    A: { at: -23, speed: 2.5, steps: [{ stop: -8, until: 11 }] }
    B: { from: east, to: south, at: 24, speed: 3.3, route: false }

hazard-bus-front:
  layout: { type: street, busStop: { x: 4 } }
  roadUsers:
    A: { from: west, at: -16 }
    bus: { type: bus, from: west, lane: busStop, at: 2, speed: 0 }
    walker: { type: pedestrian, at: [-6, -4.6], heading: west }
  areas: { front: { at: [9.5, 4.2], radius: 3.2 } }

hazard-hedge-exit:
  layout: { type: tJunction, south: { driveway: true } }
  view: { x: -4 }
  props:
    - { type: hedge, from: [-22, 6.6], to: [-4, 6.6] }
    - { type: hedge, from: [-4, 7], to: [-4, 14] }
  roadUsers:
    A: { from: west, at: -18 }
  areas: { exit: { at: [0, 6.5], radius: 4 } }

hazard-door-opens-film:
  layout: { type: street, parking: south, parkedCars: { south: [-3, 12] } }
  view: { width: 30, y: 2 }
  roadUsers:
    A: { from: west, at: -14, speed: 3, steps: [{ at: -8, lane: 1.1, over: 6, speed: 1.8 }] }
    B: { from: west, lane: parking, at: 6, speed: 0, door: { 0: closed, 6.5: left } }

hazard-about-to-leave:
  layout: { type: street, parking: both, parkedCars: { south: [-5, 1, 17], north: [-9, 3, 12] } }
  roadUsers:
    A: { from: west, at: -15 }
    leaving: { at: [8.5, 4.5], heading: 76, indicator: left, color: silver }

hazard-reversing-out:
  layout: { type: carPark, parkedCars: [N2, N4, N5, N9, N10, S3, S5, S10] }
  roadUsers:
    A: { from: west, at: -12 }
    van: { type: van, at: [3, 6.6], heading: south, color: white }
    reversing: { at: [6, 4.4], heading: south, color: red, brakeLights: on }

hazard-works-series:
  layout: { type: street, lanes: 2 }
  view: { width: 50 }
  signs: [{ sign: A20, for: west, at: -16 }]
  props:
    - { type: roadworks, at: [16, 5.6], size: [8, 2.2] }
    - { type: cones, from: [2, 6.6], to: [9, 3.9] }
    - { type: cones, from: [11, 3.9], to: [23, 3.9] }
  roadUsers:
    A: { from: west, at: -19, steps: [{ at: -12, lane: left }] }
    worker: { type: roadWorker, at: [11, 5.6], heading: east }

hazard-worker:
  layout: { type: street, lanes: 2 }
  view: { width: 36, y: 2 }
  signs: [{ sign: A20, for: west, at: -13 }]
  props:
    - { type: roadworks, at: [12, 5.6], size: [7, 2.2] }
    - { type: cones, from: [-7, 6.6], to: [0, 3.9] }
    - { type: cones, from: [8, 3.9], to: [17, 3.9] }
  roadUsers:
    A: { from: west, lane: left, at: -11 }
    worker: { type: roadWorker, at: [4.5, 4.2], heading: east }
    oncoming: { from: east, at: 10 }

hazard-fast-side:
  layout: crossroads
  signs: [{ sign: B1, for: south }]
  view: { width: 50, y: 3 }
  roadUsers:
    A: { from: west, at: -17 }
    B: { from: south, at: 14 }

hazard-green:
  layout: { type: crossroads, setting: city, west: { lanes: [2, 1] }, east: { lanes: [1, 2] } }
  signals: [{ for: west, light: green }]
  roadUsers:
    A: { from: west, at: line-2 }
    truck: { type: truck, from: west, lane: left, at: line, speed: 0, brakeLights: on }

hazard-open-road:
  layout: countryRoad
  roadUsers:
    A: { from: west, at: -20 }
    ahead: { from: west, at: 10 }
    oncoming: { type: truck, from: east, at: 21 }

hazard-box:
  layout: countryRoad
  view: { width: 34 }
  props:
    - { type: box, at: [7, 2.4] }
  roadUsers:
    A: { from: west, at: -9, route: false }

hazard-busy:
  layout: { type: street, setting: city, crossing: pedestrian, crossingX: 10, parking: south, parkedCars: { south: [-12, -5] } }
  roadUsers:
    A: { from: west, at: -16 }
    cyclist: { type: cyclist, from: west, at: 1 }
    bus: { type: bus, from: east, at: -3 }
    ahead: { from: west, at: 18 }
    walker: { type: pedestrian, at: [10, -4.6], heading: south }
    pram: { type: pramPusher, at: [5, 7.1], heading: east }
    dog: { type: dog, at: [-1, 7.1], heading: west }

hazard-far-brakes:
  layout: countryRoad
  roadUsers:
    A: { from: west, at: -22, route: false }
    B: { from: west, at: -7, route: false }
    queue-1: { from: west, at: 11, brakeLights: on }
    queue-2: { from: west, at: 18, brakeLights: on }
    queue-3: { from: west, at: 25, brakeLights: on }

hazard-three-around:
  layout: { type: street, lanes: 2 }
  routes: never
  roadUsers:
    A: { from: west, at: 1 }
    B: { from: west, at: -14 }
    C: { type: motorcycle, from: west, lane: left, at: -2 }
    D: { from: west, lane: left, at: 13 }

hazard-pillar:
  layout: { type: crossroads, north: { crossing: pedestrian } }
  roadUsers:
    A: { from: west, to: north }
    walker: { type: pedestrian, cross: north, from: west }

hazard-lingering:
  layout: { type: street, lanes: 2 }
  view: { width: 34, y: 2 }
  routes: never
  roadUsers:
    A: { from: west, at: -3 }
    B: { type: van, from: west, lane: left, at: 1.5 }

hazard-truck-at-red:
  layout: { type: crossroads, setting: city, laneWidth: 5, cornerRadius: 6 }
  view: { width: 48, x: -8 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, at: -26, route: false }
    truck: { type: truck, from: west, lane: 1.5, at: line, speed: 0, indicator: right }

hazard-before-cab:
  layout: { type: street, lanes: 2 }
  view: { width: 34, y: 2 }
  roadUsers:
    A: { from: west, at: 1, speed: 0 }
    truck: { type: truck, from: west, at: -6.2, speed: 0 }
    queue-1: { from: west, at: 7, speed: 0, brakeLights: on }
    queue-2: { from: west, at: 13.5, speed: 0, brakeLights: on }

hazard-bus-opposite:
  layout: { type: street, busStop: { x: 4, side: north, bay: false } }
  roadUsers:
    A: { from: west, at: -15 }
    bus: { type: bus, from: east, at: 5, speed: 0, brakeLights: on }

hazard-opposite-queue:
  layout: { type: street, setting: city }
  roadUsers:
    A: { from: west, at: -15 }
    queue-1: { from: east, at: -12, speed: 0 }
    queue-2: { type: van, from: east, at: -5, speed: 0 }
    queue-3: { type: truck, from: east, at: 4, speed: 0 }
    queue-4: { from: east, at: 13, speed: 0 }
    queue-5: { from: east, at: 19, speed: 0 }

hazard-queue-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: solid }
  roadUsers:
    A: { from: west, at: 10, speed: 0, brakeLights: on }
    queue-1: { from: west, at: 19, speed: 0, brakeLights: on }
    queue-2: { type: van, from: west, at: 26, speed: 0, brakeLights: on }

hazard-van-brakes:
  layout: { type: street, lanes: 2, setting: city }
  roadUsers:
    A: { from: west, lane: left, at: -11 }
    B: { type: van, from: west, at: 2, brakeLights: on, route: false }

hazard-snowbanks:
  layout: { type: street, centreLine: none }
  weather: winter
  props:
    - { type: snowbank, from: [-21, 4], to: [3, 4] }
    - { type: snowbank, from: [8, 4], to: [21, 4] }
    - { type: snowbank, from: [-21, -4], to: [21, -4] }
  roadUsers:
    A: { from: west }

hazard-parked-van:
  layout: street
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -11, route: false }
    van: { type: van, from: west, lane: kerb, at: 7, speed: 0 }

hazard-runner:
  layout: { type: street, busStop: { x: 8 } }
  roadUsers:
    A: { from: west, at: -15 }
    bus: { type: bus, from: west, lane: busStop, at: busStop, speed: 0 }
    runner: { type: pedestrian, at: [1, -4.4], heading: 125, color: red }

hazard-towards-centre:
  layout: crossroads
  view: { x: -6 }
  roadUsers:
    A: { from: west, at: -21, route: false }
    B: { from: west, lane: centre, at: -9, indicator: off, brakeLights: on, route: false }

hazard-their-obstacle:
  layout: street
  props:
    - { type: skip, at: [3, -2.3] }
  roadUsers:
    A: { from: west, at: -15 }
    B: { from: east, at: 15, route: false }

hazard-taxi:
  layout: street
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -10, route: false }
    B: { from: west, lane: kerb, at: 5, speed: 0, brakeLights: on }

hazard-delivery:
  layout: { type: street, setting: city }
  props:
    - { type: box, at: [0.5, 3] }
    - { type: box, at: [1, 4.6] }
  roadUsers:
    A: { from: west, at: -14, route: false }
    truck: { type: truck, from: west, lane: kerb, at: 7, speed: 0, indicator: hazard }

hazard-own-door:
  layout: { type: street, parking: south, parkedCars: { south: [-4, 11] } }
  view: { width: 32, y: 2 }
  roadUsers:
    A: { from: west, lane: parking, at: 4, speed: 0 }
    cyclist: { type: cyclist, from: west, at: -9 }

hazard-both-sides:
  layout: { type: street, laneWidth: 2, centreLine: none, parking: both, parkedCars: { south: [-4, 2, 8, 14], north: [-6, 0, 6, 12] } }
  view: { width: 36 }
  roadUsers:
    A: { from: west, at: -12, lane: 0.2 }

hazard-alongside:
  layout: { type: street, lanes: 2 }
  view: { width: 34, y: 2 }
  roadUsers:
    A: { from: west, at: -6 }
    B: { from: west, lane: left, at: -6 }

hazard-car-park:
  layout: { type: carPark, parkedCars: [N1, N2, N4, N5, N7, N8, N10, S2, S3, S5, S6, S9, S11] }
  roadUsers:
    A: { from: west, at: -13 }
    other: { from: east, at: 14 }

hazard-empty-works:
  layout: { type: street, lanes: 2 }
  signs: [{ sign: [A20, C31-30], for: west, at: -8 }]
  props:
    - { type: roadworks, at: [15, 5.6], size: [8, 2.2] }
    - { type: cones, from: [2, 6.6], to: [9, 3.9] }
    - { type: cones, from: [11, 3.9], to: [20, 3.9] }
  roadUsers:
    A: { from: west, lane: left, at: -15 }

hazard-works-signal:
  layout: { type: countryRoad, crossingX: -6 }
  signals: [{ for: west, light: red }]
  props:
    - { type: roadworks, at: [18, 2], size: [20, 2.6] }
    - { type: cones, from: [1, 3.3], to: [7, 0.3] }
    - { type: cones, from: [9, 0.3], to: [27, 0.3] }
  roadUsers:
    A: { from: west, at: -16, route: false }

hazard-one-at-a-time-film:
  layout: { type: countryRoad, laneWidth: 3 }
  view: { width: 48 }
  roadUsers:
    A: { from: west, at: -21, speed: 3, steps: [{ at: -17, speed: 1.2 }, { at: -10, lane: -0.8, over: 7, speed: 3.5 }, { at: 4, lane: right, over: 9 }] }
    walker: { type: pedestrian, at: [0, 3], heading: west, color: red }
    truck: { type: truck, from: east, at: 19, speed: 5.5 }
