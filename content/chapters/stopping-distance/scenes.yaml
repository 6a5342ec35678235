stopping-react-then-brake-film:
  layout: street
  roadUsers:
    A: { from: west, at: -21, speed: 4.6, steps: [{ stop: 7.3 }] }
    ball: { type: ball, at: [13, 5], heading: north, start: 1.8, speed: 2, steps: [{ forward: 3.5 }, { stop: here }] }
    child: { type: child, at: [14.5, 5], heading: north }
  annotations:
    - { type: zone, from: [-7.3, 0.2], to: [4.2, 3.3], color: blue, show: [2.5, 14] }
    - { type: zone, from: [4.2, 0.2], to: [9.5, 3.3], color: red, show: [5, 14] }
    - { type: icon, at: [-7.3, -1.8], icon: eye, show: [2.5, 14] }
    - { type: icon, at: [4.2, -1.8], icon: car-brake-alert, show: [5, 14] }
    - { type: distance, from: [-7.3, 6.6], to: [9.5, 6.6], show: [8, 14] }

stopping-thirty-or-fifty-film:
  layout: { type: street, lanes: [2, 0] }
  roadUsers:
    A: { from: west, at: -19.4, speed: 3.6, steps: [{ stop: -1.2 }] }
    B: { from: west, lane: left, at: -22.9, speed: 6, steps: [{ stop: 10.8 }] }
  annotations:
    - { type: zone, from: [-12.3, -3.4], to: [-11.7, 3.4], color: blue }
    - { type: icon, at: [-12, -4.8], icon: eye }
    - { type: distance, from: [-12, 7], to: [1, 7], text: 13 m, show: [4, 13] }
    - { type: distance, from: [-12, -7], to: [13, -7], text: 25 m, show: [7.5, 13] }

stopping-shortest-first:
  layout: yard
  props:
    - { type: ice, at: [2, 8], size: [34, 5] }
  roadUsers:
    A: { at: [-8, -8], heading: east }
    B: { at: [-8, 0], heading: east }
    C: { at: [-8, 8], heading: east }
  annotations:
    - { type: text, at: [2, -8], text: 50 km/h }
    - { type: text, at: [2, 0], text: 30 km/h }
    - { type: text, at: [2, 8], text: 50 km/h }

stopping-count:
  layout: countryRoad
  signs: [{ sign: B4, for: west, at: 6 }]
  roadUsers:
    A: { from: west, at: -21.2, speed: 5, route: false }
    B: { from: west, at: -1.8, speed: 5, route: false }

stopping-room-for-two-film:
  layout: countryRoad
  routes: never
  view: { width: 70 }
  roadUsers:
    A: { from: west, at: -25, speed: 5, steps: [{ at: -12, speed: 3 }, { stop: 16 }] }
    B: { from: west, at: -14, speed: 5, steps: [{ stop: 24, hard: true }] }
    C: { from: west, at: -32, speed: 5, steps: [{ at: -18, speed: 3 }, { stop: 10 }] }

stopping-too-close:
  layout: countryRoad
  roadUsers:
    first: { from: west, at: -23, color: green }
    tailgater: { from: west, at: 9, color: silver }
    van: { type: van, from: west, at: 16 }
    oncoming: { from: east, at: -13, color: red }
    last: { from: east, at: 24, color: blue }

stopping-straight-on:
  layout: { type: countryRoad, bend: sharpLeft }
  roadUsers:
    A: { from: west, at: -7, route: 16 }
  annotations:
    - { type: arrow, from: A, to: [5, 7], color: red }

stopping-brake-before-bend-film:
  layout: { type: countryRoad, bend: sharpLeft, centreLine: warning }
  signs: [{ sign: A1, for: west, at: -22 }]
  roadUsers:
    A: { from: west, at: -33, speed: 7, steps: [{ at: -28, speed: 3.5 }, { at: 8, speed: 5 }] }

stopping-dog:
  layout: street
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -10 }
    dog: { type: dog, at: [8, 3], heading: north }

stopping-parked:
  layout: { type: street, parking: south, parkedCars: { south: [-2, 4, 11] } }
  roadUsers:
    A: { from: west, at: -13 }

stopping-two-speeds:
  layout: yard
  view: { width: 30 }
  roadUsers:
    B: { at: [-6, -4], heading: east }
    C: { at: [-6, 4], heading: east }
  annotations:
    - { type: text, at: [3, -4], text: 30 km/h }
    - { type: text, at: [3, 4], text: 90 km/h }

stopping-snow:
  layout: countryRoad
  weather: snowfall
  view: { width: 42 }
  roadUsers:
    A: { from: west }

stopping-thirteen:
  layout: street
  view: { width: 30 }
  props:
    - { type: box, at: [7.8, 1.75] }
  roadUsers:
    B: { from: west, at: -8, route: false }
  annotations:
    - { type: distance, from: [-5.8, 1.75], to: [7.2, 1.75], text: 13 m }

stopping-narrow:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, gravel: true, laneWidth: 2, centreLine: none }
  roadUsers:
    A: { from: west, at: -18, lane: 0.4 }

stopping-three-seconds:
  layout: countryRoad
  roadUsers:
    B: { from: west, at: -21, route: false }
    C: { from: west, at: 21, route: false }
  annotations:
    - { type: distance, from: B, to: C, text: 3 s }

stopping-behind-truck:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -8, route: false }
    truck: { type: truck, from: west, at: 3 }

stopping-cut-in:
  layout: { type: street, lanes: 2 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { from: west, lane: left, at: -5, indicator: right, steps: [{ lane: right }] }
    ahead: { from: west, at: 16 }

stopping-tailgated:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -4, route: false }
    B: { from: west, at: 10, route: false }
    C: { from: west, at: -10, route: false }

stopping-paths:
  layout: { type: countryRoad, bend: sharpLeft }
  view: { width: 44, y: 4 }
  props:
    - { type: ice, at: [-5, 1.75], size: [8, 3] }
  roadUsers:
    A: { from: west, at: -7, route: false }
  annotations:
    - { type: arrow, from: A, to: [7, -1] }
    - { type: arrow, from: A, to: [5, 7] }
    - { type: arrow, from: A, to: [-7, 10] }
    - { type: text, at: [9, -1], text: '1' }
    - { type: text, at: [6.2, 8.2], text: '2' }
    - { type: text, at: [-7, 12], text: '3' }

stopping-bend-points:
  layout: { type: countryRoad, bend: sharpRight, centreLine: warning }
  view: { width: 64 }
  roadUsers:
    A: { from: west, at: -29, route: false }
  annotations:
    - { type: text, at: [-21, 1.75], text: '1' }
    - { type: text, at: [0, 1.75], text: '2' }
    - { type: text, at: [14, 1.75], text: '3' }

stopping-two-wheeler:
  layout: street
  weather: rain
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -9, route: false }
    B: { type: motorcycle, from: west, at: 4 }
