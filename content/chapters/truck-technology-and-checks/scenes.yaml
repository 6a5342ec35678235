truck-red-light-ahead:
  layout: { type: street, crossingX: 18 }
  view: { width: 56 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { type: truck, from: west, at: -20 }
truck-rolling-to-green-film:
  layout: { type: street, lanes: 2, crossingX: 12 }
  view: { width: 66 }
  routes: never
  signals: [{ for: west, light: { 0: red, 10: redYellow, 11: green } }]
  roadUsers:
    A: { type: truck, from: west, at: -28, speed: 4, brakeLights: 'off', steps: [{ at: -25, speed: 2.4 }, { at: 1, speed: 4.5 }] }
    B: { type: truck, from: west, lane: left, at: -26, speed: 5, steps: [{ stop: line, until: 12.5 }, { speed: 3 }] }
