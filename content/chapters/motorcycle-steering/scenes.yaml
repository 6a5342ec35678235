mc-steer-tight-turn-film:
  layout: yard
  view: { width: 24 }
  props: [{ type: cone, at: [2, 0] }, { type: cone, at: [-3, 0] }, { type: cone, at: [8, 0] }, { type: cone, at: [2, 6] }, { type: cone, at: [2, -6] }]
  roadUsers:
    A: { type: motorcycle, at: [-6, 3.2], heading: east, speed: 1.8, route: 20, indicator: 'off', steps: [{ forward: 8 }, { turn: left, radius: 3.2, angle: 180 }] }
  annotations: [{ type: sight, from: A, to: [-2, -3.2], spread: 20, show: [4.5, 9] }]
mc-steer-swerve-film:
  layout: { type: countryRoad, laneWidth: 4 }
  view: { width: 36 }
  props: [{ type: box, at: [3, 1] }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.2, at: -16, speed: 4, indicator: 'off', brakeLights: { 0: 'off', 1: 'on', 3.4: 'off' }, steps: [{ at: -11, speed: 2.7 }, { at: -4, lane: 3, over: 6 }, { at: 4, lane: 1.4, over: 6 }] }
    car: { from: east, at: 17, speed: 2.6 }
mc-steer-escape:
  layout: { type: countryRoad, laneWidth: 4.5, shoulder: true }
  view: { width: 26 }
  routes: never
  props: [{ type: box, at: [2, 1] }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.2, at: -8 }
    truck: { type: truck, from: east, at: 8 }
  areas: { gap: { at: [2, 3.7], radius: 1.8 } }
mc-steer-pothole:
  layout: countryRoad
  view: { width: 24 }
  routes: never
  props: [{ type: pothole, at: [6, 1.1] }]
  roadUsers:
    A: { type: motorcycle, from: west, lane: 1.1, at: -8 }
mc-steer-turn-from-stop:
  layout: tJunction
  view: { width: 30, y: 2 }
  signs: [{ sign: B2, for: south }]
  roadUsers:
    A: { type: motorcycle, from: south, to: east }
mc-steer-truck-shelter:
  layout: motorway
  view: { width: 38, y: 5 }
  routes: never
  roadUsers:
    A: { type: motorcycle, from: west, lane: left, at: 0 }
    truck: { type: truck, from: west, at: -1 }
  annotations:
    - { type: arrow, from: [7, 14], to: [7, 8], color: blue }
    - { type: arrow, from: [-1, 14], to: [-1, 8], color: blue }
    - { type: icon, at: [3, 13], icon: weather-windy }
