slippery-shade:
  layout: countryRoad
  view: { width: 46 }
  props:
    - { type: shade, at: [11, 0.5], size: [18, 9] }
    - { type: tree, at: [4, 7] }
    - { type: tree, at: [8, 7.5] }
    - { type: tree, at: [12, 7] }
    - { type: tree, at: [16, 7.5] }
    - { type: tree, at: [19, 7] }
  roadUsers:
    A: { from: west, at: -16 }
  areas: { shade: { at: [11, 0.5], radius: 8 } }

slippery-junction:
  layout: crossroads
  weather: winter
  view: { width: 46, x: -9 }
  signs: [{ sign: B2, for: west }]
  roadUsers:
    A: { from: west, at: -25, route: false }

slippery-early-braking-film:
  extends: slippery-junction
  props:
    - { type: ice, at: [-10, 1.75], size: [9, 3] }
  roadUsers:
    A: { at: -31, speed: 4, steps: [{ at: -26, speed: 2 }, { at: -17, speed: 1.4 }, { stop: line }] }

slippery-turning:
  layout: crossroads
  weather: winter
  view: { x: -5 }
  roadUsers:
    A: { from: west, to: south, at: -18 }

slippery-rear-skid-film:
  layout: countryRoad
  weather: winter
  routes: never
  props:
    - { type: ice, at: [-3, 1.75], size: [16, 3.2] }
  roadUsers:
    A: { from: west, at: -24, speed: 4.5, steps: [{ at: -10, forward: 14, skid: -28 }, { forward: 8, skid: 10, speed: 3 }, { speed: 2.5 }] }

slippery-standing-water-film:
  layout: countryRoad
  weather: rain
  view: { width: 50 }
  routes: never
  props:
    - { type: puddle, at: [2, 1.75], size: [10, 3.2] }
  roadUsers:
    A: { from: west, at: -25, speed: 6, brakeLights: { 0: auto, 10: on, 11.5: off }, steps: [{ at: -15, speed: 3 }] }

slippery-plough-film:
  layout: { type: countryRoad, centreLine: none }
  weather: winter
  routes: never
  roadUsers:
    A: { from: west, at: -24, speed: 4.5, indicator: off, steps: [{ at: -15, lane: edge, speed: 2.2, over: 6 }] }
    plough: { type: snowplough, from: east, at: 22, speed: 3.6 }
    follower: { from: east, at: 42, speed: 3.6, color: blue }

slippery-gust:
  layout: countryRoad
  view: { width: 48 }
  props:
    - { type: building, at: [-10, -9.5], size: [28, 8] }
  roadUsers:
    A: { from: west, at: -15, route: false }
  annotations:
    - { type: arrow, from: [8, -14], to: [8, -7], color: blue }
    - { type: arrow, from: [13, -14], to: [13, -7], color: blue }
    - { type: arrow, from: [18, -14], to: [18, -7], color: blue }
  areas: { opening: { at: [9, 1], radius: 6.5 } }

slippery-wind-meeting:
  layout: countryRoad
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -12, route: false }
    truck: { type: truck, from: east, at: 8 }
  annotations:
    - { type: arrow, from: [-12, -12], to: [-12, -6], color: blue }
    - { type: arrow, from: [-2, -12], to: [-2, -6], color: blue }
    - { type: arrow, from: [8, -12], to: [8, -6], color: blue }

slippery-lake:
  layout: countryRoad
  view: { width: 46, y: 3 }
  props:
    - { type: water, at: [9, 12], size: [30, 12] }
  roadUsers:
    A: { from: west, at: -16 }

slippery-snowfall:
  layout: { type: countryRoad, setting: forest }
  weather: snowfall
  view: { width: 38 }
  roadUsers:
    A: { from: west }

slippery-slush:
  layout: { type: street, lanes: 2 }
  weather: winter
  view: { width: 36, y: 2 }
  props:
    - { type: slush, at: [0, 3.5], size: [40, 1.2] }
  roadUsers:
    A: { from: west, at: -10, route: false, indicator: left }

slippery-tracks:
  layout: countryRoad
  weather: winter
  view: { width: 28 }
  props:
    - { type: slush, at: [0, 1.75], size: [34, 0.8] }
    - { type: slush, at: [0, 0], size: [34, 1.1] }
    - { type: slush, at: [0, -1.75], size: [34, 0.8] }
    - { type: slush, at: [0, 3.6], size: [34, 1.1] }
    - { type: slush, at: [0, -3.6], size: [34, 1.1] }
  roadUsers:
    A: { from: west, at: -7, route: false }

slippery-rain:
  layout: { type: street, setting: city }
  weather: rain
  roadUsers:
    A: { from: west }

slippery-leaves:
  layout: { type: countryRoad, bend: right }
  view: { width: 46 }
  props:
    - { type: leaves, at: [3, 1.75], size: [11, 3.2] }
    - { type: tree, at: [0, 7] }
    - { type: tree, at: [7, 7] }
  roadUsers:
    A: { from: west, at: -17, route: false }

slippery-oil:
  layout: street
  weather: rain
  view: { width: 30 }
  props:
    - { type: oil, at: [7, 1.75], size: [4.5, 2.2] }
  roadUsers:
    A: { from: west, at: -9, route: false }

slippery-following:
  layout: countryRoad
  weather: winter
  routes: never
  roadUsers:
    A: { from: west, at: -16 }
    B: { from: west, at: 14 }
  annotations:
    - { type: distance, from: A, to: B, text: 3 s }

slippery-ice-patch:
  layout: countryRoad
  view: { width: 32 }
  props:
    - { type: ice, at: [3, 1.75], size: [9, 3.2] }
  roadUsers:
    A: { from: west, at: -5, route: false }

slippery-understeer:
  layout: { type: countryRoad, bend: sharpLeft }
  weather: winter
  view: { width: 44, y: 2 }
  roadUsers:
    A: { from: west, at: -7, route: false }
  annotations:
    - { type: arrow, from: A, to: [5, 7], color: red }

slippery-oversteer:
  layout: countryRoad
  weather: winter
  view: { width: 28 }
  props:
    - { type: skidMarks, from: [-13, 1.75], to: [-3.5, 2.4] }
  roadUsers:
    A: { at: [-2, 1.75], heading: 62 }
  annotations:
    - { type: arrow, from: [-4.2, 3.6], to: [-3, 6.5], color: red }

slippery-puddle:
  layout: countryRoad
  weather: rain
  view: { width: 32 }
  props:
    - { type: puddle, at: [2, 1.75], size: [18, 3.4] }
  roadUsers:
    A: { from: west, at: -3, route: false }

slippery-ruts:
  layout: countryRoad
  weather: rain
  view: { width: 28 }
  props:
    - { type: puddle, at: [6, 1], size: [20, 0.7] }
    - { type: puddle, at: [6, 2.5], size: [20, 0.7] }
  roadUsers:
    A: { from: west, at: -8, route: false }

slippery-flood:
  layout: countryRoad
  weather: rain
  view: { width: 42 }
  props:
    - { type: water, at: [10, 0], size: [18, 22] }
  roadUsers:
    A: { from: west, at: -13, route: false }

slippery-behind-plough:
  layout: countryRoad
  weather: snowfall
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -12, route: false }
    plough: { type: snowplough, from: west, at: 7 }

slippery-meeting-truck:
  layout: { type: countryRoad, setting: forest }
  weather: winter
  view: { width: 50 }
  roadUsers:
    A: { from: west, at: -17, route: false }
    truck: { type: semiTruck, from: east, at: 10 }
