moped-car-from-right:
  layout: crossroads
  view: { width: 34 }
  roadUsers:
    A: { type: moped, from: south, lane: edge, exitLane: edge }
    B: { from: east }
moped-three-at-crossroads:
  layout: crossroads
  view: { width: 38 }
  roadUsers:
    A: { type: moped, from: south, lane: edge, exitLane: edge }
    B: { type: truck, from: west }
    C: { from: east }
moped-side-road-car:
  layout: tJunction
  view: { width: 38, y: 2 }
  signs: [{ sign: B1, for: south }, { sign: B4, for: west, at: -16 }]
  roadUsers:
    A: { type: moped, from: west, lane: edge, exitLane: edge, at: -12 }
    B: { from: south, to: west, at: line }
moped-forgotten-indicator:
  extends: moped-side-road-car
  roadUsers:
    A: { at: -9, indicator: right }
moped-car-pulls-out-film:
  layout: tJunction
  view: { width: 42, x: -3, y: 2 }
  signs: [{ sign: B1, for: south }, { sign: B4, for: west, at: -18 }]
  roadUsers:
    A:
      type: moped
      from: west
      lane: edge
      exitLane: edge
      at: -22
      speed: 3.5
      steps: [{ at: -16, speed: 2.5 }, { stop: -5.5, hard: true, until: 10 }]
    B: { from: south, to: west, at: line, start: 4.2, speed: 3 }
moped-direct-left:
  layout: crossroads
  view: { width: 44, x: -3 }
  routes: always
  roadUsers:
    A:
      type: moped
      from: west
      to: north
      lane: edge
      exitLane: edge
      at: -22
      indicator: { 0: left, 12: 'off' }
      steps: [{ at: -18, lane: centre, over: 7 }, { stop: middle-1.5, until: 8.5 }]
    B: { from: east, at: outside, start: 3, route: false }
moped-two-stage-turn-film:
  layout: crossroads
  view: { width: 34 }
  roadUsers:
    A:
      type: moped
      at: [-14, 2.8]
      heading: east
      speed: 3
      indicator: 'off'
      steps:
        - { via: [[-6, 2.8], [-2, 2.9], [0.4, 3.9], [1.9, 5.8], [2.9, 5.7], [3.1, 5], [3.1, 4.7]] }
        - { stop: here, until: 12 }
        - { forward: 20 }
    B: { from: west, at: outside, start: 4.5, speed: 5 }
    C: { from: east, at: outside, start: 6.5, speed: 5 }
moped-cycle-passage:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { width: 34, y: 9 }
  roadUsers:
    A: { type: moped, at: [8, 6.2], heading: west, speed: 3, route: 13 }
    B: { at: [1.75, 15], heading: north, speed: 4, route: 8 }
moped-truck-right:
  layout: { type: crossroads, laneWidth: 4.2, cornerRadius: 6 }
  view: { width: 36, x: -5 }
  roadUsers:
    A: { type: moped, from: west, lane: 3.6, at: line-5, speed: 0 }
    B: { type: truck, from: west, to: south, lane: 1.5, at: line-2 }
  annotations: [{ type: blindSpots, of: B }]
moped-truck-at-red:
  layout: { type: crossroads, setting: city, laneWidth: 4.2 }
  view: { width: 30, x: -7 }
  routes: never
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { type: moped, from: west, lane: 3.6, at: line-3, speed: 0 }
    B: { type: truck, from: west, lane: 1.5, at: line, speed: 0, brakeLights: 'on', indicator: right }
moped-truck-turns-right-film:
  layout: { type: crossroads, laneWidth: 4.2, cornerRadius: 9 }
  view: { width: 58, x: -10, y: 4 }
  roadUsers:
    A:
      type: moped
      from: west
      lane: 3.4
      exitLane: 3.4
      at: -37
      route: false
      speed: 3
      steps: [{ stop: -20, until: 10 }, { speed: 5 }]
    B: { type: semiTruck, from: west, to: south, lane: 1.4, exitLane: 0.6, at: -18, speed: 3, indicator: right }
moped-hidden-behind-bus:
  layout: crossroads
  view: { width: 40, x: -3 }
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -14, route: false }
    bus: { type: bus, from: west, at: -5 }
    turner: { from: east, to: south, at: 7.5, color: beige, indicator: left }
    departing: { at: [-16, -1.75], heading: west, color: silver }
moped-left-on-priority-road:
  layout: crossroads
  view: { width: 40 }
  signs: [{ sign: B4, for: west, at: -14 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { type: moped, from: west, to: north, lane: centre, exitLane: edge }
    B: { from: east }
    C: { from: north }
moped-right-turn-cyclist:
  layout: { type: crossroads, cyclePath: true, south: { crossing: cyclePassage }, north: { crossing: cyclePassage } }
  view: { width: 34, x: -2, y: 3 }
  roadUsers:
    A: { type: moped, from: west, to: south, lane: edge, exitLane: edge, at: -9 }
    B: { type: cyclist, from: west, lane: cyclePath, at: -6.5, route: 12 }
moped-country-left:
  layout: { type: tJunction, without: south, setting: country, shoulder: true }
  view: { width: 52, x: -6, y: -2 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: -11 }
    behind: { from: west, at: -18 }
    van: { type: van, from: west, at: -30 }
    oncoming: { from: east, at: 0 }
    truck: { type: truck, from: east, at: 15 }
moped-roundabout:
  layout: roundabout
  view: { width: 46, y: 3 }
  signs: [{ sign: [B1, D3], for: south }]
  roadUsers:
    A: { type: moped, from: west, to: east, at: line+8 }
    B: { from: south, to: north, route: 9 }
moped-passage-turning-car:
  layout: { type: crossroads, cyclePath: true, south: { crossing: cyclePassage }, north: { crossing: cyclePassage } }
  view: { width: 34, x: -4, y: 3 }
  roadUsers:
    A: { type: moped, from: west, lane: cyclePath, exitLane: cyclePath, at: -11, route: 16 }
    B: { from: west, to: south, at: -8 }
moped-cycle-lane-junction:
  layout: { type: crossroads, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 38, x: -2, y: -2 }
  roadUsers:
    A: { type: moped, from: west, lane: cycleLane, exitLane: cycleLane, at: -11 }
    B: { from: north }
moped-shoulder-turning-car:
  layout: { type: tJunction, setting: country, shoulder: true }
  view: { width: 42, x: -9, y: 4 }
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: -21, route: false }
    B: { from: west, to: south, at: -14, indicator: right, brakeLights: 'on' }
moped-left-from-edge:
  layout: crossroads
  view: { width: 34, x: -6, y: -1 }
  roadUsers:
    A: { type: moped, from: west, to: north, lane: edge, exitLane: edge, at: -7, indicator: left }
    B: { from: west, lane: 1.2, at: -15, route: false }
moped-right-turn-lane-ahead:
  layout: { type: crossroads, west: { lanes: [2, 1], arrows: [straightLeft, right] } }
  view: { width: 40, x: -13, y: 1 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -27, indicator: 'off' }
moped-right-beside-cycle-lane:
  layout: { type: crossroads, west: { cycleLane: true }, east: { cycleLane: true } }
  view: { width: 38, x: -11, y: 2 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: 1.9, at: -25 }
moped-busy-left-turn:
  layout:
    type: crossroads
    west: { lanes: 2, arrows: [left, straightRight] }
    east: { lanes: 2, arrows: [left, straightRight] }
  view: { width: 48, x: -10 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -15 }
    passing: { from: west, lane: left, at: -19 }
    following: { from: west, lane: left, at: -29 }
    van: { type: van, from: west, lane: right, at: -26 }
moped-passing-before-crossing:
  layout: { type: street, laneWidth: 4.2, crossing: pedestrian }
  view: { width: 30, x: -2 }
  routes: never
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { type: moped, from: west, lane: 3.5, at: -9.5 }
    B: { type: van, from: west, lane: 1.4, at: -3.5, brakeLights: 'on' }
