mc-brake-covering-film:
  layout: { type: tJunction, south: { driveway: true } }
  view: { width: 42, x: -6, y: 1 }
  roadUsers:
    A: { type: motorcycle, from: west, at: -25, speed: 4, steps: [{ at: -20, speed: 3 }, { stop: -7, hard: true, until: 10 }] }
    B: { from: south, to: east, start: 3.5, speed: 3 }
mc-brake-before-gravel-film:
  layout: countryRoad
  view: { width: 40 }
  props: [{ type: gravel, at: [4, 1.8], size: [8, 3.6] }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -18, speed: 5.5, steps: [{ at: -11, speed: 2.4 }, { at: 10, speed: 4 }] }
mc-brake-wet-street:
  layout: { type: street, crossing: pedestrian, crossingX: 7 }
  weather: rain
  view: { width: 28 }
  routes: never
  props: [{ type: manhole, at: [0, 2.2] }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -9 }
mc-brake-wet-turn:
  layout: crossroads
  weather: rain
  view: { width: 28, x: -2, y: 1 }
  props: [{ type: manhole, at: [-3.2, 3.2] }]
  roadUsers:
    A: { type: motorcycle, from: west, to: south, at: -12, route: 6 }
  areas: { cover: { at: [-3.2, 3.2], radius: 1.8 } }
mc-brake-diesel:
  layout: roundabout
  view: { width: 42, x: -4, y: 2 }
  props: [{ type: oil, at: [0, 8.3], size: [5, 1.4] }]
  roadUsers:
    A: { type: motorcycle, from: west, route: 5 }
mc-brake-ruts:
  layout: { type: countryRoad, laneWidth: 4 }
  weather: rain
  view: { width: 26 }
  routes: never
  props: [{ type: puddle, at: [4, 0.9], size: [15, 0.8] }, { type: puddle, at: [4, 3.1], size: [15, 0.8] }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1, at: -9 }
mc-brake-leaves:
  layout: { type: countryRoad, setting: forest }
  view: { width: 32 }
  routes: never
  props: [{ type: leaves, at: [8, 1.8], size: [9, 3.6] }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -12 }
mc-brake-red-light:
  layout: { type: crossroads, setting: city }
  view: { width: 34, x: -6 }
  weather: rain
  routes: never
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -19 }
