mc-position-changing-film:
  layout: countryRoad
  view: { width: 44 }
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -20, speed: 3.2, indicator: 'off', steps: [{ at: -17, lane: 2.6, over: 8 }, { at: 1, lane: 1, over: 8 }] }
    truck: { type: truck, from: east, at: 19, speed: 4.5 }
    walker: { type: pedestrian, at: [16, 3.9], heading: west }
mc-position-hidden-by-truck:
  layout: crossroads
  view: { width: 42, x: -3 }
  roadUsers:
    A: { type: motorcycle, from: west, lane: 2.4, at: -18, route: false }
    truck: { type: truck, from: west, at: -10 }
    B: { from: east, to: south, route: false }
    walker: { type: pedestrian, at: [14, 4.6], heading: east }
mc-position-left-turner-film:
  layout: crossroads
  view: { width: 44, x: -4 }
  roadUsers:
    A: { type: motorcycle, from: west, at: -24, speed: 3.6, steps: [{ at: -20, speed: 2.4 }, { stop: -8, until: 9.5 }] }
    B: { from: east, to: south, at: 15, speed: 2.8 }
mc-position-three-around-car:
  layout: motorway
  view: { width: 40, y: 4 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -16 }
    B: { type: motorcycle, from: west, lane: left, at: -2.5 }
    C: { type: motorcycle, from: west, lane: left, at: 13 }
    car: { from: west, at: 0 }
mc-position-leaving-blind-spot-film:
  layout: motorway
  view: { width: 56, y: 4, follow: B }
  roadUsers:
    A: { type: motorcycle, from: west, lane: left, at: -12.5, speed: 5, steps: [{ at: 6, speed: 3.2 }, { at: 22, speed: 5 }] }
    B: { from: west, at: -10, speed: 5, route: false, steps: [{ at: 30, lane: left, over: 16 }] }
    truck: { type: truck, from: west, at: 10, speed: 4.2 }
mc-position-beside-car:
  layout: motorway
  view: { width: 32, y: 4 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: left, at: -7.5 }
    B: { from: west, at: -5 }
    truck: { type: truck, from: west, at: 10 }
mc-position-staggered:
  layout: countryRoad
  view: { width: 38 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 0.9, at: 14 }
    B: { type: motorcycle, from: west, lane: 2.7, at: 5 }
    C: { type: motorcycle, from: west, lane: 0.9, at: -5 }
    D: { type: motorcycle, from: west, lane: 2.7, at: -14 }
mc-position-abreast:
  layout: countryRoad
  view: { width: 22 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 0.8, at: -2 }
    B: { type: motorcycle, from: west, lane: 2.8, at: -2 }
mc-position-group-overtake:
  layout: countryRoad
  view: { width: 42 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -15 }
    B: { type: motorcycle, from: west, lane: oncoming, at: 3 }
    truck: { type: truck, from: west, at: 2 }
mc-position-meeting-truck:
  layout: countryRoad
  view: { width: 44 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: 0.9, at: -16 }
    truck: { type: truck, from: east, at: 8 }
    car: { from: east, lane: 1.2, at: 17 }
mc-position-parked-row:
  layout: { type: street, parking: south, parkedCars: { south: [-3, 3, 9] } }
  view: { width: 30, y: 1 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -11 }
mc-position-both-sides:
  extends: mc-position-parked-row
  roadUsers:
    bus: { type: bus, from: east, at: 9 }
mc-position-close-behind:
  layout: countryRoad
  view: { width: 28 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -5 }
    truck: { type: truck, from: west, at: 3 }
mc-position-side-road:
  layout: { type: tJunction, setting: country }
  view: { width: 40, x: -5, y: 2 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { type: motorcycle, from: west, at: -20 }
    B: { from: south, to: west, route: false }
mc-position-forgotten-indicator:
  extends: mc-position-side-road
  roadUsers:
    A: { at: -14, indicator: right }
mc-position-queue-end:
  layout: street
  view: { width: 32 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -11 }
    last: { from: west, at: 4, brakeLights: 'on' }
    first: { type: van, from: west, at: 11, brakeLights: 'on' }
mc-position-slowing-car:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 40, x: -7, y: -2 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, at: -22 }
    B: { from: west, at: -11, brakeLights: 'on' }
mc-position-gap-in-queue:
  layout: { type: street, lanes: 2 }
  view: { width: 36, y: 2 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: left, at: -13 }
    first: { from: west, at: -6, brakeLights: 'on' }
    second: { from: west, at: 0.5, brakeLights: 'on' }
    third: { type: van, from: west, at: 7.5, brakeLights: 'on' }
    fourth: { from: west, at: 14, brakeLights: 'on' }
