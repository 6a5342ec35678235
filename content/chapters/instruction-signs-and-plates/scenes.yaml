instruction-only-way-out:
  layout: { type: crossroads, centreLine: none }
  signs: [{ sign: D1-left-right, for: south }, { sign: E17, for: west, exit: true }]
  roadUsers:
    A: { from: south, route: false }
  areas:
    left-street: { at: [-12, 0], radius: 5 }
    street-ahead: { at: [0, -9], radius: 4 }
    right-street: { at: [12, 0], radius: 5 }
instruction-arrow-and-car-from-right:
  layout: crossroads
  signs: [{ sign: D1-straight, for: south }]
  roadUsers:
    A: { from: south }
    B: { from: east }
instruction-island-before-junction:
  layout: { type: crossroads, west: { centreLine: median } }
  signs: [{ sign: D2-right, for: west, at: [-11, 0], side: left }]
  roadUsers:
    A: { from: west, at: -17, route: false }
instruction-passing-place:
  layout: { type: countryRoad, setting: forest, laneWidth: 2, centreLine: none }
  view: { width: 49 }
  props: [{ type: asphalt, at: [-2, 3.3], size: [21, 3.4] }]
  signs: [{ sign: E18, for: west, at: [-3, 5.4] }]
  roadUsers:
    A: { from: west, at: -21, speed: 3, steps: [{ at: -10, lane: 3.4, over: 7 }, { stop: -2, until: 12 }, { lane: right, over: 7 }] }
    B: { type: truck, from: east, lane: 0.4, at: outside, start: 2, speed: 4.2 }
instruction-lane-closed:
  layout: { type: street, lanes: 2 }
  view: { width: 56 }
  signs: [{ sign: F25-right, for: west, at: -17 }, { sign: X5-left, for: west, at: 16 }]
  props:
    - { type: roadworks, at: [23, 5.4], size: [10, 2.6] }
    - { type: cones, from: [10, 6.6], to: [17, 3.9] }
  roadUsers:
    A: { from: west, at: -25, speed: 2.6, steps: [{ at: -6, lane: left }] }
    B: { from: west, lane: left, at: outside, start: 1, speed: 5 }
instruction-closed-lane-order:
  layout: street
  signs: [{ sign: F26, for: west, at: -9 }]
  props:
    - { type: roadworks, at: [2, 2], size: [7, 2.6] }
    - { type: cones, from: [-5, 3.1], to: [-2, 0.5] }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { type: motorcycle, from: east, at: 6, route: 5 }
    C: { from: east, at: 15, route: false }
