mc-bend-left-line-film:
  layout: { type: countryRoad, bend: sharpLeft, setting: forest, centreLine: warning }
  view: { width: 46, y: -3 }
  roadUsers:
    A: { type: motorcycle, from: west, lane: 2.6, at: -23, speed: 4, indicator: 'off', brakeLights: { 0: 'on', 3: 'off' }, steps: [{ at: -19, speed: 3.2 }, { at: 6, lane: 1.5, over: 10, speed: 4.5 }] }
    car: { from: east, lane: 0.9, at: 24, speed: 4 }
  annotations: [{ type: sight, from: A, to: [12, 1], spread: 16, show: [3.5, 5.5] }]
mc-bend-right-line-film:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  view: { width: 46, y: 4 }
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -23, speed: 3.2, indicator: 'off', steps: [{ at: -11, lane: 2.5, over: 8 }] }
    truck: { type: truck, from: east, at: 30, speed: 3.4 }
  annotations: [{ type: sight, from: A, to: [12, -1], spread: 16, show: [1.5, 4.5] }]
mc-bend-before-left:
  layout: { type: countryRoad, bend: sharpLeft, setting: forest }
  view: { width: 42, y: -1 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -17 }
mc-bend-before-right:
  layout: { type: countryRoad, bend: sharpRight, setting: forest }
  view: { width: 40, y: 3 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -17 }
mc-bend-three-lines:
  layout: { type: countryRoad, bend: sharpLeft, centreLine: warning }
  view: { width: 30, y: -1 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 2.6, at: -10 }
    B: { type: motorcycle, from: west, lane: 2, at: -2 }
    C: { type: motorcycle, from: west, lane: 0.2, at: 6 }
mc-bend-gravel:
  layout: { type: countryRoad, bend: sharpRight }
  view: { width: 32, y: 2 }
  routes: never
  props: [{ type: gravel, at: [4, 2.9], size: [7, 1.5] }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -11 }
  areas: { gravel: { at: [4, 2.9], radius: 3 } }
mc-bend-gravel-across:
  layout: { type: countryRoad, bend: left }
  view: { width: 28, y: 0 }
  routes: never
  props: [{ type: gravel, at: [3, 1.8], size: [3, 3.6] }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -4 }
mc-bend-stopped-tractor:
  layout: { type: countryRoad, bend: sharpRight, setting: forest }
  view: { width: 38, y: 3 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -8 }
    tractor: { type: tractor, from: west, at: 13, speed: 0 }
    car: { from: east, at: 11 }
mc-bend-wet:
  layout: { type: countryRoad, bend: sharpLeft }
  weather: rain
  view: { width: 38, y: -3 }
  roadUsers:
    A: { type: motorcycle, from: west, lane: 2.4, at: -15 }
