parking-ten-metres-junction:
  layout: crossroads
  annotations:
    - { type: zone, from: [-13.5, 0.6], to: [-3.5, 3.5], color: red, text: 10 m }
    - { type: zone, from: [3.5, 0.6], to: [13.5, 3.5], color: red, text: 10 m }
    - { type: zone, from: [-13.5, -3.5], to: [-3.5, -0.6], color: red }
    - { type: zone, from: [3.5, -3.5], to: [13.5, -0.6], color: red }
    - { type: zone, from: [-3.5, -13.5], to: [3.5, 13.5], color: red }
parking-hidden-pedestrian:
  layout: { type: street, crossing: pedestrian, laneWidth: 5 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, lane: 1.2, at: -19, speed: 2.2, steps: [{ stop: crossing, hard: true, until: 14 }] }
    B: { type: van, from: west, lane: kerb, at: -1.5, speed: 0 }
    C: { type: pedestrian, from: south, start: 6, route: false }
parking-after-the-crossing:
  layout: { type: street, crossing: pedestrian, crossingX: 0, laneWidth: 4.5 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, lane: 1.6, at: -18, speed: 2.6, steps: [{ at: 2, lane: kerb, over: 8 }, { stop: here }] }
  annotations: [{ type: zone, from: [-11.6, 2.6], to: [-1.6, 4.5], color: red, text: 10 m }]
parking-around-crossing:
  layout: { type: street, crossing: pedestrian, crossingX: 0, laneWidth: 4.5 }
  view: { width: 35 }
  roadUsers:
    A: { from: west, lane: kerb, at: -10.8, speed: 0 }
    B: { from: west, lane: kerb, at: 10.8, speed: 0 }
  annotations:
    - { type: distance, from: [-8.6, 5.7], to: [-1.6, 5.7], text: 7 m }
    - { type: distance, from: [1.6, 5.7], to: [8.6, 5.7], text: 7 m }
parking-after-junction:
  layout: { type: crossroads, cornerRadius: 3, centreLine: none }
  view: { width: 35, x: 4 }
  roadUsers:
    A: { at: [12.7, 2.4], heading: east }
  annotations: [{ type: distance, from: [3.5, 2.4], to: [10.4, 2.4], text: 7 m }]
parking-find-the-offender:
  layout: { type: street, crossing: pedestrian, crossingX: 0, laneWidth: 4.5 }
  roadUsers:
    A: { from: west, lane: kerb, at: -17, speed: 0 }
    B: { from: west, lane: kerb, at: 7, speed: 0 }
    C: { from: east, lane: kerb, at: 7, speed: 0 }
    D: { from: east, lane: kerb, at: -8, speed: 0 }
  annotations: [{ type: distance, from: [-14.6, 3.4], to: [-1.7, 3.4], text: 13 m }]
parking-find-the-space:
  layout: { type: tJunction, south: { driveway: true }, east: { centreLine: solid }, west: { centreLine: none } }
  annotations:
    - { type: zone, from: [-17, 1.4], to: [-11, 3.5], color: blue, text: '1' }
    - { type: zone, from: [-3, 1.4], to: [3, 3.5], color: blue, text: '2' }
    - { type: zone, from: [11, 1.4], to: [17, 3.5], color: blue, text: '3' }
  areas:
    open-kerb: { at: [-14, 2.4], radius: 3.5 }
    entrance: { at: [0, 2.4], radius: 3.5 }
    solid-line: { at: [14, 2.4], radius: 3.5 }
parking-space-on-left:
  layout: { type: street, parking: both, parkedCars: { south: [-14, -8, -2, 4, 10, 16], north: [-16, -10, -4, 10, 16] } }
  roadUsers:
    A: { from: west, at: -12, route: false }
parking-beside-solid-line:
  layout: { type: street, centreLine: solid, laneWidth: 4.8 }
  view: { width: 24 }
  roadUsers:
    A: { from: west, lane: kerb, at: 0, speed: 0 }
parking-beside-combined-line:
  layout: { type: street, centreLine: solidFar, laneWidth: 4 }
  view: { width: 24 }
  roadUsers:
    A: { from: west, lane: kerb, at: 0, speed: 0 }
parking-in-cycle-lane:
  layout: { type: street, cycleLane: true }
  view: { width: 30 }
  roadUsers:
    A: { from: west, at: -7, route: false }
    walker: { type: pedestrian, at: [5, 6.3], heading: north }
parking-on-pavement:
  layout: { type: street, centreLine: none, laneWidth: 2.6 }
  view: { width: 24 }
  roadUsers:
    A: { at: [0, 2.6], heading: east }
parking-blind-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  roadUsers:
    A: { from: west, lane: edge, at: 6, speed: 0 }
parking-beside-skip:
  layout: { type: street, laneWidth: 5.5, centreLine: none }
  view: { width: 32 }
  props: [{ type: skip, at: [-7, 4.3] }]
  roadUsers:
    A: { at: [-7, 1.7], heading: east }
    B: { at: [7, 2.7], heading: east }
    motorcycle: { type: motorcycle, at: [7, 4.7], heading: east }
parking-opposite-entrance:
  layout: { type: tJunction, laneWidth: 2.3, centreLine: none, south: { driveway: true } }
  view: { width: 30, y: 2 }
  roadUsers:
    A: { at: [0, -1.3], heading: west }
    B: { type: van, at: [0, 8], heading: north }
parking-ban-and-sides:
  layout: { type: street, laneWidth: 4.5, centreLine: none }
  signs: [{ sign: C35, for: west, at: -2 }]
  roadUsers:
    A: { from: west, lane: kerb, at: -11, speed: 0 }
    B: { from: west, lane: kerb, at: 10, speed: 0 }
    C: { from: east, lane: kerb, at: 8, speed: 0 }
parking-door-and-cyclist:
  layout: { type: street, parking: south, parkedCars: { south: [-2, 12] } }
  view: { width: 32 }
  roadUsers:
    A: { from: west, lane: parking, at: 5, speed: 0, door: { 0: closed, 11: left } }
    B: { type: cyclist, from: west, lane: 2.4, at: -14, speed: 2.6 }
  annotations: [{ type: sight, from: A, to: B, show: [2.5, 6] }]
parking-parallel:
  layout: { type: street, parking: south, parkedCars: { south: [-7, 6] } }
  view: { width: 32 }
  roadUsers:
    A:
      from: west
      indicator: { 0: right, 16: 'off' }
      steps: [{ stop: 6, wait: 1 }, { reverse: 2 }, { reverse: 6, lane: kerb }, { stop: here+1.5 }]
