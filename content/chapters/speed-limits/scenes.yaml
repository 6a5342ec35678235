speed-down-before-the-sign:
  layout: countryRoad
  signs: [{ sign: [E5, C31-40], for: west, at: 12 }]
  roadUsers:
    A: { from: west, at: -22, speed: 4.5, steps: [{ at: -5, speed: 3.5 }, { at: 3, speed: 2.2 }] }
  annotations:
    - { type: text, at: A, text: 70 km/h, show: [0, 4] }
    - { type: text, at: A, text: 55 km/h, show: [4.05, 6.5] }
    - { type: text, at: A, text: 40 km/h, show: [6.55, 16] }
speed-higher-limit-ahead:
  layout: countryRoad
  view: { width: 42 }
  signs: [{ sign: C31-80, for: west, at: 14 }]
  roadUsers:
    A: { from: west, at: -13, route: 6 }
speed-limit-past-junction:
  layout: crossroads
  signs: [{ sign: C31-30, for: west, at: -15 }]
  roadUsers:
    A: { from: west, at: 10, route: 6 }
speed-clear-road:
  layout: countryRoad
  view: { width: 42 }
  signs: [{ sign: C31-70, for: west, at: -16 }]
  roadUsers:
    A: { from: west, at: -11 }
speed-blind-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  signs: [{ sign: C31-70, for: west, at: -27 }]
  roadUsers:
    A: { from: west, at: -20 }
speed-snowfall:
  extends: speed-clear-road
  weather: snowfall
speed-children-at-roadside:
  extends: speed-clear-road
  roadUsers:
    first-child: { type: child, at: [9, 5], heading: north }
    second-child: { type: child, at: [11.5, 5.6], heading: west }
    ball: { type: ball, at: [7, 5.6], heading: north }
speed-bus-on-other-side:
  layout: { type: street, busStop: { x: 5, side: north, bay: false } }
  roadUsers:
    A: { from: west, at: -14 }
    B: { type: bus, from: east, at: 6, speed: 0 }
speed-narrow-meeting:
  layout: { type: countryRoad, laneWidth: 2.4, centreLine: none, gravel: true, setting: forest }
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -13, route: 6 }
    B: { type: van, from: east, at: 13, route: 6 }
speed-hidden-junction:
  layout: crossroads
  props:
    - { type: hedge, from: [-19, 6.8], to: [-7, 6.8] }
    - { type: hedge, from: [-6.8, 7.5], to: [-6.8, 14] }
  roadUsers:
    A: { from: west, at: -15, route: 8 }
speed-reason-to-slow:
  layout: { type: street, busStop: { x: 7 } }
  roadUsers:
    A: { from: west, at: -9, route: 5 }
    bus: { type: bus, from: west, lane: busStop, at: busStop, speed: 0 }
    follower: { from: west, at: -17 }
    oncoming: { type: van, from: east, at: -6 }
speed-walking-pace:
  layout: { type: street, centreLine: none, laneWidth: 2.8 }
  view: { width: 32 }
  signs: [{ sign: E9, for: west, at: -8 }]
  roadUsers:
    A: { from: west, at: -13, speed: 1.4, steps: [{ stop: -3, until: 12 }] }
    B: { type: pedestrian, from: north, cross: 2.5, start: 5, speed: 1.1 }
speed-people-in-the-street:
  layout: { type: street, centreLine: none, laneWidth: 2.8 }
  view: { width: 32 }
  signs: [{ sign: E9, for: west, at: -12 }]
  roadUsers:
    A: { from: west, at: -6, route: 10 }
    B: { type: pedestrian, from: north, cross: 2.5 }
speed-behind-cyclists:
  layout: { type: street, centreLine: none, laneWidth: 2.6 }
  view: { width: 32 }
  signs: [{ sign: E33, for: west, at: -12 }]
  roadUsers:
    A: { from: west, at: -7, route: false }
    B: { type: cyclist, from: west, lane: 1.2, at: 2, route: 4 }
    C: { type: cyclist, from: east, lane: 1.2, at: 11, route: 4 }
speed-entering-cycle-street:
  layout: { type: tJunction, centreLine: none }
  view: { width: 35, y: 2 }
  signs: [{ sign: E33, for: east, exit: true }, { sign: E33, for: west, exit: true }]
  roadUsers:
    A: { from: south, to: east }
    B: { type: cyclist, from: west }
