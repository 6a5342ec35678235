moped-night-meeting:
  layout: countryRoad
  night: true
  view: { width: 36 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -11 }
    car: { from: east, at: 11 }
moped-cyclist-alongside:
  layout: street
  view: { width: 20 }
  roadUsers:
    A: { type: moped, from: west, lane: 1.6, at: -2, route: 6 }
    B: { type: cyclist, from: west, lane: 2.9, at: -2.6, route: 6 }
moped-passenger-start-film:
  layout: yard
  view: { width: 34 }
  props:
    - { type: solidLine, from: [-12.5, -5], to: [-12.5, 5] }
    - { type: cones, from: [-12, 0], to: [15, 0] }
  roadUsers:
    A: { type: moped, at: [-14, -2.8], heading: east, start: 3.5, speed: 1.8, steps: [{ forward: 2 }, { forward: 40, speed: 3.4 }] }
    B: { type: moped, at: [-14, 2.8], heading: east, start: 3.5, speed: 1.1, steps: [{ forward: 3 }, { forward: 7, speed: 2.2 }, { forward: 30, speed: 3.4 }] }
  annotations:
    - { type: icon, at: [-14, -7], icon: account }
    - { type: icon, at: [-14, 7], icon: account-multiple }
