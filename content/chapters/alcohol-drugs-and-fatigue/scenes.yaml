impairment-weaving-vehicle:
  layout: countryRoad
  view: { width: 49 }
  roadUsers:
    A: { from: west, at: -19, route: false }
    B:
      at: [-4, 0.7]
      heading: 80
      route: 26
      indicator: 'off'
      steps: [{ via: [[3, -0.6], [11, 2.6], [19, -0.2], [26, 1.5]] }]

impairment-drifting-at-night:
  layout: countryRoad
  night: true
  view: { width: 35 }
  roadUsers:
    A: { at: [-6, 3.1], heading: 97, lights: dipped }

impairment-microsleep:
  layout: countryRoad
  view: { width: 70 }
  routes: never
  roadUsers:
    A:
      from: west
      at: -32
      speed: 4.5
      indicator: 'off'
      steps: [{ at: -15, lane: 3.7, over: 22 }, { lane: right, over: 9 }, { speed: 2.5 }]
  signs: [{ sign: H13, for: west, at: 29 }]
  annotations:
    - { type: icon, at: A, icon: sleep, show: [3.5, 8.5] }
    - { type: distance, from: [-16, -6], to: [7, -6], text: 100 m, show: [8.5, 17] }

impairment-drifting-oncoming:
  layout: countryRoad
  roadUsers:
    A: { from: west, at: -10, route: false }
    following: { from: west, at: -24, color: green }
    van: { type: van, from: east, at: -17, color: white }
    drifting: { at: [10, -0.1], heading: 261, color: silver }
    last: { from: east, at: 24, color: red }
