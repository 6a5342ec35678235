moped-bend-steps:
  layout: { type: countryRoad, bend: sharpRight }
  view: { width: 42, y: 3 }
  routes: always
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -25, speed: 5.6, route: 7, brakeLights: { 0: 'on', 2: 'off' } }
  annotations: [{ type: sight, from: A, to: [16, 2], spread: 20, show: [3, 5] }]
moped-bend-positions:
  layout: { type: countryRoad, bend: sharpRight }
  view: { width: 42, y: 3 }
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -20, route: 4 }
    B: { type: moped, color: yellow, from: west, lane: edge, at: 0, route: 4 }
    C: { type: moped, color: yellow, from: west, lane: edge, at: 13, route: 4 }
moped-left-bend-centre:
  layout: { type: countryRoad, bend: sharpLeft, setting: forest, centreLine: warning }
  view: { width: 32 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: 0.3, at: -4 }
    van: { type: van, from: east, at: 11 }
moped-tailgating:
  layout: street
  view: { width: 24 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -4 }
    B: { from: west, at: 2.5 }
moped-leaving-kerb:
  layout: { type: street, parking: south, parkedCars: { south: [-5, 11] } }
  view: { width: 28, y: 1 }
  roadUsers:
    A: { type: moped, from: west, lane: parking, at: 0, route: 8, steps: [{ lane: 2.4, over: 6 }] }
    B: { type: cyclist, from: west, lane: 2.6, at: -7, route: 6 }
moped-parked-row:
  layout: { type: street, parking: south, parkedCars: { south: [-8, -2.5, 9, 14.5] } }
  view: { width: 34, y: 1 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -14 }
moped-child-between-cars:
  layout: { type: street, parking: south, parkedCars: { south: [-8, -2.5, 3, 10] } }
  view: { width: 32, y: 1 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: 2.4, at: -9 }
    child: { type: child, at: [6.5, 4.7], heading: north }
    walker: { type: pedestrian, from: east, at: -3 }
    oncoming: { from: east, at: 11 }
moped-parked-cars-film:
  layout: { type: street, parking: south, parkedCars: { south: [-8, -2.5, 3, 10] } }
  view: { width: 34, y: 1 }
  roadUsers:
    A: { type: moped, from: west, lane: 2.4, at: -15, speed: 2.6, steps: [{ stop: 2.5, hard: true }] }
    child: { type: child, at: [6.5, 7], heading: north, start: 3.5, speed: 1.3, steps: [{ forward: 11.6 }, { stop: here }] }
moped-car-pulling-out:
  layout: { type: street, parking: both, parkedCars: { south: [-9, -3, 12], north: [-6, 5] } }
  view: { width: 32 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: 2.4, at: -11 }
    leaving: { at: [4, 4.6], heading: 78, indicator: left, color: grey }
moped-truck-overtaking:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 36 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: 6 }
    B: { type: truck, trailer: heavy, from: west, lane: 1.4, at: 3 }
moped-truck-draught-film:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 42, follow: A }
  roadUsers:
    A:
      type: moped
      from: west
      lane: 4.9
      at: 0
      speed: 3
      indicator: 'off'
      steps: [{ at: 13, lane: 5.4, over: 3 }, { at: 20, lane: 4.4, over: 4 }, { at: 27, lane: 4.9, over: 4 }]
    B: { type: truck, trailer: heavy, from: west, lane: 1.4, at: -18, speed: 6.2 }
moped-winter-road:
  layout: { type: countryRoad, bend: right, setting: forest }
  weather: snowfall
  view: { width: 40 }
  roadUsers:
    car: { from: east, at: 6 }
moped-night-road:
  layout: { type: countryRoad, setting: forest }
  night: true
  view: { width: 34 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -11 }
  annotations: [{ type: distance, from: [-10, -1.5], to: [5, -1.5], text: 20 m }]
moped-group-at-junction:
  layout: crossroads
  view: { width: 38 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { type: moped, from: south, lane: edge, at: line-1, route: false }
    B: { from: west, at: -13 }
    first: { type: moped, at: [2.7, -10], heading: north, color: green }
    second: { type: moped, at: [2.7, -5.5], heading: north, color: red }
moped-residential-group:
  layout: street
  view: { width: 44 }
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -10, route: 4 }
    B: { type: moped, from: west, lane: edge, at: -1, route: 4 }
    C: { type: moped, from: west, lane: edge, at: 8, route: 4 }
