moped-parked-car-ahead:
  layout: { type: street, parkedCars: { south: [4] } }
  view: { width: 22, y: 1 }
  roadUsers:
    A: { type: moped, from: west, lane: 2.6, at: 0, speed: 0, brakeLights: 'on' }
moped-tuned-stopping-film:
  layout: yard
  view: { width: 48, x: -1 }
  routes: never
  props:
    - { type: solidLine, from: [-4, -8], to: [-4, 8] }
    - { type: dashedLine, from: [-24, 0], to: [24, 0] }
    - { type: cones, from: [-22, -11], to: [22, -11] }
    - { type: cones, from: [-22, 11], to: [22, 11] }
  roadUsers:
    A:
      type: moped
      at: [-16.5, -3]
      heading: east
      speed: 2.7
      brakeLights: { 0: 'off', 6.3: 'on' }
      steps: [{ forward: 23.3 }, { stop: here }]
    B:
      type: moped
      at: [-22.9, 3]
      heading: east
      speed: 4.2
      brakeLights: { 0: 'off', 6.3: 'on' }
      steps: [{ forward: 41 }, { stop: here }]
  annotations:
    - { type: text, at: [-13, -7], text: 45 km/h }
    - { type: text, at: [-13, 7], text: 70 km/h }
    - { type: distance, from: [-4, -6], to: [7.7, -6], text: 26 m, show: [9.3, 14] }
    - { type: distance, from: [-4, 6], to: [19, 6], text: 51 m, show: [10.8, 14] }
