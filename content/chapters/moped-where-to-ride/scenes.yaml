moped-on-shoulder:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 28 }
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: 0, route: 8 }
    car: { from: west, at: -8 }
moped-shoulder-positions:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 26 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: 5.2, at: -7 }
    B: { type: moped, from: west, lane: edge, at: 0 }
    C: { type: moped, from: west, lane: centre, at: 7 }
moped-shoulder-obstacle:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 34 }
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: -2, steps: [{ lane: 2.3, over: 7 }] }
    B: { from: west, at: -11, route: 7 }
    parked: { from: west, lane: shoulder, at: 9, speed: 0, color: silver }
moped-leave-shoulder-film:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 42 }
  roadUsers:
    A:
      type: moped
      from: west
      lane: shoulder
      at: -18
      speed: 3.5
      steps: [{ stop: -6, until: 8.5 }, { lane: 2.3, over: 6 }, { at: 7, lane: shoulder, over: 6 }]
    B: { from: west, at: outside, start: 3.5, speed: 6 }
    parked: { from: west, lane: shoulder, at: 4, speed: 0, color: silver, indicator: hazard }
moped-classes-cycle-path:
  layout: { type: street, cyclePath: true }
  view: { width: 28, x: 4, y: 2 }
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -6, route: 7 }
    B: { type: moped, from: west, lane: cyclePath, at: -1, route: 7 }
moped-classes-cycle-lane:
  layout: { type: street, cycleLane: true }
  view: { width: 28, x: 3, y: 1 }
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -7, route: 6 }
    B: { type: moped, from: west, lane: cycleLane, at: 2, route: 6 }
moped-classes-bus-lane:
  layout: { type: street, lanes: 2, busLane: true }
  view: { width: 32, x: 2, y: 2 }
  signs: [{ sign: D10, for: west, at: -10 }]
  roadUsers:
    A: { type: moped, from: west, lane: 2.6, at: -6, route: 6 }
    B: { type: moped, from: west, lane: 6.2, at: 3, route: 6 }
moped-classes-shoulder:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 28, y: 1 }
  roadUsers:
    A: { type: moped, from: west, lane: shoulder, at: 4, route: 6 }
    B: { type: moped, from: west, lane: shoulder, at: -9, route: 6 }
moped-cycle-lane-positions:
  layout: { type: street, cycleLane: true }
  view: { width: 27, x: 3 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: cycleLane, at: -6 }
    B: { type: moped, from: west, lane: edge, at: 1 }
    C: { type: moped, from: west, lane: centre, at: 8 }
moped-two-abreast:
  layout: countryRoad
  view: { width: 24 }
  roadUsers:
    A: { type: moped, from: west, lane: 0.9, at: -3, route: 7 }
    B: { type: moped, from: west, lane: 2.9, at: -3, route: 7 }
moped-let-queue-pass-film:
  layout: { type: countryRoad, setting: forest, laneWidth: 2.8 }
  view: { width: 46 }
  props: [{ type: asphalt, at: [12, 4.2], size: [18, 2.6] }]
  roadUsers:
    A:
      type: moped
      from: west
      lane: edge
      at: -7
      speed: 3
      steps: [{ at: 4, lane: 4.3, over: 5 }, { stop: 11, until: 13.5 }, { lane: edge, over: 6 }]
    first: { from: west, at: -14, speed: 3, steps: [{ at: 3, speed: 5 }] }
    second: { from: west, at: -21, speed: 3, steps: [{ at: 0, speed: 5 }] }
moped-slow-queue:
  layout: { type: street, laneWidth: 4.2 }
  view: { width: 30 }
  roadUsers:
    A: { type: moped, from: west, lane: 3.4, at: -11, route: false }
    first: { from: west, lane: 1.4, at: -5, brakeLights: 'on' }
    second: { from: west, lane: 1.4, at: 1.5, brakeLights: 'on' }
    third: { type: van, from: west, lane: 1.4, at: 8.5, brakeLights: 'on' }
    fourth: { from: west, lane: 1.4, at: 15.5, brakeLights: 'on' }
moped-cyclist-ahead:
  layout: street
  view: { width: 24 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -5 }
    B: { type: cyclist, from: west, lane: 2.2, at: 3 }
