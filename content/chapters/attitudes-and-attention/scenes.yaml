attitudes-two-seconds-on-phone:
  layout: street
  view: { width: 56 }
  routes: never
  roadUsers:
    A: { from: west, at: -25, steps: [{ stop: 12.8, hard: true }] }
    B: { from: west, at: -9, steps: [{ stop: 18 }] }
    van: { type: van, color: white, from: west, at: 3, steps: [{ stop: 24.8 }] }
  annotations:
    - { type: icon, at: A, icon: cellphone-message, show: [3.5, 8.5] }
    - { type: distance, from: [-9, 7.5], to: [11, 7.5], text: 20 m, show: [8.5, 16] }

attitudes-pressure-at-junction:
  layout: { type: tJunction, without: east }
  view: { width: 49, x: -5 }
  signs: [{ sign: B1, for: west }]
  roadUsers:
    A: { from: west, to: south, at: line }
    B: { from: west, to: south, at: line-6, route: false }
    C: { from: north, at: -13, route: 8 }
  annotations: [{ type: icon, at: [-15, -2], icon: bugle }]

attitudes-pressure-from-behind:
  layout: { type: tJunction, without: east }
  view: { width: 49, x: -5 }
  signs: [{ sign: B1, for: west }]
  routes: never
  roadUsers:
    A: { from: west, to: south, at: line-5, steps: [{ stop: line, until: 11.5 }] }
    B: { from: west, to: south, at: line-13, steps: [{ stop: line-5.5, until: 12.5 }, { stop: line }] }
    first: { from: north, at: outside, start: 1, speed: 6, color: silver }
    motorcycle: { type: motorcycle, from: north, at: outside, start: 4.5, speed: 6 }
    van: { type: van, from: north, at: outside, start: 6.8, speed: 6, color: white }
  annotations: [{ type: icon, at: [-15, -2], icon: bugle, show: [3.5, 7.5] }]

attitudes-overlooked-cyclist:
  layout: tJunction
  view: { width: 35, x: -5, y: 3 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }
    B: { from: west, at: -18, route: false }
    cyclist: { type: cyclist, from: west, at: -9 }
  annotations: [{ type: sight, from: A, to: B, spread: 24 }]

attitudes-overlooked-moped:
  layout: tJunction
  view: { width: 49, x: -4 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }
    truck: { type: truck, from: west, at: -22, color: white }
    moped: { type: moped, from: west, at: -10, color: white }
    leaving: { from: west, at: 17, color: red }

attitudes-cutting-in:
  layout: { type: street, lanes: 2, centreLine: solid }
  view: { width: 35, y: 1 }
  roadUsers:
    A: { from: west, lane: right, at: -6, route: false }
    B: { at: [0.5, 3.9], heading: 106 }
    van: { type: van, from: west, lane: left, at: 11, color: white }

attitudes-failing-to-give-way:
  layout: tJunction
  view: { width: 49, x: -4 }
  signs: [{ sign: B4, for: west, at: -14 }, { sign: B1, for: south }]
  roadUsers:
    A: { from: west, at: -18, route: 12 }
    B: { from: south, to: east, at: line+2.5 }
