truck-weight-limit-film:
  layout: { type: tJunction, setting: country, cornerRadius: 9 }
  view: { width: 63, y: 4 }
  signs: [{ sign: C20-12, for: east, exit: true }]
  roadUsers:
    B: { type: truck, from: west, at: -20, speed: 4 }
    A: { type: truck, from: west, to: south, at: outside, start: 5, speed: 3.5 }
  annotations:
    - { type: text, at: B, text: 9 t, show: [0, 12] }
    - { type: text, at: A, text: 16 t, show: [7.5, 18] }
