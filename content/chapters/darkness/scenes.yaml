darkness-dipped:
  layout: countryRoad
  night: true
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -13, route: false }

darkness-no-reflector:
  layout: countryRoad
  night: true
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    oncoming: { from: east, at: 13 }
    walker: { type: pedestrian, at: [4, 3.2], heading: west, color: grey }

darkness-meeting:
  layout: countryRoad
  night: true
  view: { width: 76 }
  routes: never
  roadUsers:
    A: { from: west, at: -34, lights: { 0: main, 0.5: dipped, 8.3: main } }
    B: { from: east, at: 34, lights: { 0: main, 0.5: dipped, 8.3: main } }

darkness-hidden-walker-film:
  layout: countryRoad
  night: true
  routes: never
  roadUsers:
    A: { from: west, at: -26, speed: 4, lights: { 0: dipped, 6.3: main }, steps: [{ at: -22, speed: 3 }, { at: 4, lane: -0.8, over: 9 }] }
    B: { from: east, at: 24, speed: 4.6, lights: { 0: dipped, 6.3: main } }
    walker: { type: pedestrian, at: [19, 3.2], heading: west, color: grey }

darkness-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  night: true
  routes: never
  roadUsers:
    A: { from: west, at: -22, lights: main }
    B: { from: east, at: 22, lights: main }

darkness-bend-film:
  extends: darkness-bend
  roadUsers:
    A: { at: -30, lights: { 0: main, 3: dipped, 7.5: main } }
    B: { at: 30, lights: { 0: main, 3.3: dipped, 7.5: main } }

darkness-overtaking-film:
  layout: countryRoad
  night: true
  routes: never
  view: { width: 60, follow: B }
  roadUsers:
    A: { from: west, at: -20, speed: 5.6, lights: { 0: dipped, 7.2: main }, steps: [{ at: -10, lane: oncoming, over: 14 }, { at: 42, lane: right, over: 14 }] }
    B: { from: west, at: -1, speed: 3, lights: { 0: main, 7.4: dipped } }

darkness-who-dazzles:
  layout: countryRoad
  night: true
  roadUsers:
    dazzler: { from: west, at: -21, lights: main, color: red }
    middle: { from: west, at: -9, lights: dipped, color: white }
    leader: { from: west, at: 10, lights: main, color: blue }

darkness-junction:
  layout: { type: tJunction, setting: country }
  night: true
  view: { width: 52, x: -6 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }
    B: { from: west, at: -26, route: false }

darkness-cyclist:
  layout: countryRoad
  night: true
  view: { width: 52 }
  roadUsers:
    A: { from: west, at: -21, route: false, lights: main }
    B: { type: cyclist, from: east, at: 20, route: false }

darkness-gaze:
  layout: countryRoad
  night: true
  view: { width: 44 }
  routes: never
  roadUsers:
    A: { from: west, at: -16 }
    oncoming: { from: east, at: 14, color: blue }
  annotations:
    - { type: text, at: [10, -1.75], text: '1' }
    - { type: text, at: [-11, 0], text: '2' }
    - { type: text, at: [8, 3.5], text: '3' }

darkness-shoulder:
  layout: { type: countryRoad, shoulder: true }
  night: true
  view: { width: 46 }
  roadUsers:
    A: { from: west, at: -16, route: false }
    oncoming: { type: truck, from: east, at: 16 }

darkness-dazzled:
  layout: countryRoad
  night: true
  view: { width: 44 }
  routes: never
  roadUsers:
    A: { from: west, at: -13 }
    B: { from: east, at: 13, lights: main }

darkness-following:
  layout: countryRoad
  night: true
  routes: never
  roadUsers:
    A: { from: west, at: -21 }
    B: { from: west, at: -2, lights: main }

darkness-overtaken:
  layout: countryRoad
  night: true
  routes: never
  roadUsers:
    A: { from: west, at: -8, lights: main }
    B: { from: west, lane: oncoming, at: -20 }

darkness-passing-tractor:
  layout: countryRoad
  night: true
  view: { width: 44 }
  roadUsers:
    A: { from: west, lane: oncoming, at: -14, route: false }
    tractor: { type: tractor, from: west, at: -2 }

darkness-standing:
  layout: countryRoad
  night: true
  view: { width: 46 }
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { from: east, lane: 3, at: 14, speed: 0, lights: dipped }

darkness-wet-street:
  layout: { type: street, setting: city }
  night: true
  weather: rain
  roadUsers:
    A: { from: west, at: -14, route: false }
    oncoming: { from: east, at: 16 }

darkness-snowfall:
  layout: { type: countryRoad, setting: forest }
  night: true
  weather: snowfall
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -15, route: false, lights: main }

darkness-fog-alone:
  layout: countryRoad
  weather: fog
  view: { width: 40 }
  routes: never
  roadUsers:
    A: { from: west, at: -6, lights: off }

darkness-fog-followed:
  extends: darkness-fog-alone
  roadUsers:
    A: { at: 5, lights: dipped }
    B: { from: west, at: -7 }

darkness-fog-following:
  extends: darkness-fog-alone
  roadUsers:
    A: { at: -12, lights: dipped }
    B: { from: west, at: 14 }

darkness-fog-film:
  extends: darkness-fog-alone
  view: { width: 52 }
  roadUsers:
    A: { at: -25, lights: dipped, speed: 5, steps: [{ at: -19, speed: 2.8 }, { stop: 7 }] }
    queue-1: { from: west, at: 16, speed: 0, brakeLights: on }
    queue-2: { type: van, from: west, at: 23, speed: 0, brakeLights: on }
