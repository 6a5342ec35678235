signals-sequence:
  layout: { type: crossroads, setting: city }
  view: { width: 32, x: -4, y: 1.5 }
  signals: [{ for: west, light: { 0: red, 2: redYellow, 3: green, 11: yellow } }]
  roadUsers:
    A: { from: west, at: line, start: 4 }
    B: { from: west, at: outside, start: 10, steps: [{ stop: line }] }
signals-amber-decision:
  layout: { type: crossroads, setting: city }
  view: { width: 56, x: -10 }
  signals:
    - { for: west, light: { 0: green, 4: yellow, 9: red } }
    - { for: south, light: { 0: red, 10.5: redYellow, 11.5: green } }
  roadUsers:
    A: { from: west, at: line-25, speed: 3, steps: [{ stop: line }] }
    B: { from: west, at: line-13, speed: 3 }
    C: { from: south, at: line, start: 12, route: false }
signals-amber-far:
  layout: { type: crossroads, setting: city }
  view: { width: 56, x: -14 }
  signals: [{ for: west, light: yellow }]
  roadUsers:
    A: { from: west, at: -35, route: false }
  annotations: [{ type: distance, from: A, to: [-6, 1.75], text: 60 m }]
signals-amber-near:
  layout: { type: crossroads, setting: city }
  view: { x: -10 }
  signals: [{ for: west, light: yellow }]
  roadUsers:
    A: { from: west, at: line-3, route: false }
    B: { type: truck, from: west, at: line-12, route: false }
signals-red-right-turn:
  layout: { type: crossroads, setting: city }
  signals: [{ for: south, light: red }]
  roadUsers:
    A: { from: south, to: east }
signals-green-arrow:
  layout: { type: crossroads, setting: city, west: { lanes: [2, 1], arrows: [straightLeft, right], laneLine: solid } }
  signals: [{ for: west, light: red, extraArrow: right }]
  roadUsers:
    A: { from: west, to: south, lane: right }
    B: { from: west, lane: left }
signals-green-arrow-film:
  extends: signals-green-arrow
  view: { x: -5, y: 2 }
  roadUsers:
    A: { at: line-13, speed: 2.2 }
    B: { at: line-8, speed: 2.5, steps: [{ stop: line }] }
signals-flashing-no-signs:
  layout: { type: crossroads, setting: city }
  signals: [{ for: south, light: flashingYellow }, { for: east, light: flashingYellow }]
  roadUsers:
    A: { from: south }
    B: { type: van, from: east }
signals-flashing-order:
  layout: { type: crossroads, setting: city }
  signals:
    - { for: west, light: flashingYellow }
    - { for: south, light: flashingYellow }
    - { for: north, light: flashingYellow }
  roadUsers:
    A: { from: west }
    B: { from: north }
    C: { type: motorcycle, from: south }
signals-obstacle-at-solid-line:
  layout: { type: countryRoad, centreLine: solid }
  view: { width: 49 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { type: van, from: west, lane: edge, at: 3, speed: 0, indicator: hazard }
signals-obstacle-at-solid-line-film:
  extends: signals-obstacle-at-solid-line
  roadUsers:
    A:
      at: -21
      speed: 3.5
      steps: [{ stop: -10, until: 9 }, { lane: oncoming, over: 9 }, { at: 8, lane: right, over: 10 }]
    C: { from: east, at: 21, speed: 4.2 }
signals-combined-line:
  layout: { type: countryRoad, centreLine: solidFar }
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -10, route: 5 }
    B: { from: east, at: 10, route: 5 }
signals-who-may-cross:
  layout: { type: countryRoad, centreLine: solidNear }
  view: { width: 35 }
  roadUsers:
    A: { from: west, at: -11, route: 4 }
    B: { type: van, from: west, at: 7, route: 4 }
    C: { from: east, at: -1, route: 4 }
signals-line-turns-solid:
  layout: { type: countryRoad, centreLine: solidFar }
  view: { width: 35 }
  roadUsers:
    A: { from: west, lane: oncoming, at: 5, route: false }
    B: { type: tractor, from: west, at: -8, route: 4 }
signals-cycle-box:
  layout: { type: crossroads, setting: city, west: { cycleBox: true, cycleLane: true } }
  view: { width: 35, x: -9 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, at: line-6, route: false }
signals-arrows-broken-line:
  layout: { type: crossroads, setting: city, west: { lanes: [2, 1], arrows: [left, straightRight] } }
  view: { x: -10 }
  roadUsers:
    A: { from: west, lane: left, at: -25, route: false }
signals-yellow-lines:
  layout: street
  view: { width: 35 }
  props:
    - { type: roadworks, at: [12, 2.9], size: [11, 1.2] }
    - { type: cones, from: [-1, 3.3], to: [6, 2.3] }
    - { type: yellowLine, from: [-8, 0], to: [4, -0.9] }
    - { type: yellowLine, from: [4, -0.9], to: [18, -0.9] }
  roadUsers:
    A: { from: west, at: -12, route: false }
signals-police-side:
  layout: { type: crossroads, setting: city }
  view: { width: 32 }
  roadUsers:
    A: { from: west, route: false }
    B: { type: motorcycle, from: south, route: false }
    C: { from: east, route: false }
    officer: { type: policeOfficer, at: [0, 0], heading: west, arms: out }
  annotations: [{ type: sight, from: officer, direction: 0, length: 4 }]
signals-police-at-junction:
  layout: { type: crossroads, setting: city, laneWidth: 4.5 }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: line-7, speed: 3, steps: [{ stop: line, until: 13 }] }
    B: { from: south, at: outside, start: 3 }
    officer:
      type: policeOfficer
      at: [0.2, 0.2]
      heading: west
      arms: { 0: out, 9.5: down, 11.5: out }
      start: 10
      steps: [{ turn: right, radius: 0.3, angle: 90 }, { stop: here }]
  annotations: [{ type: sight, from: officer, direction: 0, length: 4 }]
