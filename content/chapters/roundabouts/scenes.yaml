roundabouts-entering:
  layout: roundabout
  roadUsers:
    A: { from: south, route: 5 }
    B: { from: west, to: north, at: line+10, route: 14 }

roundabouts-circulating:
  layout: roundabout
  signs: [{ sign: [B1, D3], for: east }]
  roadUsers:
    A: { from: south, to: west, at: line+10, route: 14 }
    B: { type: van, from: east, at: line-3, route: false }

roundabouts-inner-lane-vehicle:
  layout: { type: roundabout, lanes: 2 }
  roadUsers:
    A: { from: south, to: east, route: 8 }
    B: { from: west, to: north, lane: left, at: line+14, route: 8, indicator: 'off' }

roundabouts-cyclist-inside:
  layout: roundabout
  view: { width: 40, y: 6 }
  roadUsers:
    A: { from: south, route: 4 }
    B: { type: cyclist, from: west, to: north, at: line+11, route: 12 }

roundabouts-empty:
  layout: { type: roundabout, setting: country }
  roadUsers:
    A: { from: south, route: false }

roundabouts-straight-route:
  layout: roundabout
  roadUsers:
    A: { from: south, route: 38, indicator: 'off' }

roundabouts-left-route:
  layout: { type: roundabout, setting: country }
  roadUsers:
    A: { from: south, to: west, route: 54, indicator: 'off' }

roundabouts-right-route:
  layout: { type: roundabout, setting: city }
  roadUsers:
    A: { from: south, to: east, route: 26, indicator: 'off' }

roundabouts-no-signal:
  layout: roundabout
  roadUsers:
    A: { from: west, at: line, speed: 0, brakeLights: 'on' }
    B: { from: east, to: west, at: exit-7, indicator: 'off' }

roundabouts-two-lane-approach:
  layout: { type: roundabout, lanes: 2 }
  signs: [{ sign: [B1, D3], for: south }]

roundabouts-lane-conflict:
  layout: { type: roundabout, lanes: 2 }
  roadUsers:
    A: { from: west, to: east, lane: left, exitLane: left, at: middle+1, indicator: right, route: 20 }
    B: { from: west, to: north, lane: right, at: line+20, indicator: 'off', route: 20 }

roundabouts-help-change:
  layout: { type: roundabout, lanes: 2 }
  routes: never
  roadUsers:
    A: { from: south, to: north, lane: right, at: line+11 }
    B: { from: south, to: west, lane: left, at: line+22, indicator: right }

roundabouts-exit-pedestrian:
  layout: { type: roundabout, east: { crossing: pedestrian } }
  view: { width: 48, x: 4, y: 2 }
  signs: [{ sign: B3, for: east, exit: true, at: 21 }]
  roadUsers:
    A: { from: west, to: east, at: exitCrossing-3, route: false }
    B: { from: west, to: east, at: exitCrossing-12, route: false }
    walker: { type: pedestrian, cross: east, from: south, route: 4 }

roundabouts-exit-cycle-passage:
  layout: { type: roundabout, cyclePath: true, crossing: cyclePassage }
  view: { width: 48, x: 1, y: 2 }
  roadUsers:
    A: { from: west, to: east, at: exitCrossing-3, route: 10 }
    B: { type: cyclist, cross: east, from: south, route: 8 }

roundabouts-cyclist-beside:
  layout: roundabout
  view: { width: 40, x: 1, y: 4 }
  routes: never
  roadUsers:
    A: { from: west, to: east, at: middle+1, indicator: right }
    B: { type: cyclist, at: [7.2, 6.3], heading: 42 }

roundabouts-queue-at-crossing:
  layout: { type: roundabout, west: { crossing: pedestrian } }
  view: { width: 48, x: -12 }
  roadUsers:
    A: { from: west, at: crossing-7, route: false }
    B: { type: moped, from: west, at: line, speed: 0, brakeLights: 'on' }
    circulating: { type: van, from: north, to: east, at: line+12 }

roundabouts-long-vehicle:
  layout: { type: roundabout, lanes: 2 }
  view: { x: -13 }
  routes: never
  roadUsers:
    A: { from: west, lane: right, at: line-19 }
    B: { type: semiTruck, from: west, lane: left, at: line }

roundabouts-behind-at-entry:
  layout: roundabout
  view: { width: 48, x: -7 }
  roadUsers:
    A: { from: west, at: line-6, route: false }
    B: { from: west, at: line, route: false }
    circulating: { from: east, to: south, at: line+18 }
  annotations: [{ type: sight, from: A, to: [-4, -9], spread: 22 }]

roundabouts-blocked:
  layout: { type: roundabout, setting: city }
  roadUsers:
    A: { from: west, at: line-5, route: false }
    sixth: { from: west, at: line+9, speed: 0, brakeLights: 'on' }
    fifth: { from: west, at: line+15, speed: 0, brakeLights: 'on' }
    fourth: { from: west, at: line+21, speed: 0, brakeLights: 'on' }
    third: { from: west, at: line+27, speed: 0, brakeLights: 'on' }
    second: { type: van, from: west, at: line+34, speed: 0, brakeLights: 'on' }
    first: { type: truck, from: west, at: line+44, speed: 0, brakeLights: 'on' }

roundabouts-opposite-entries:
  layout: { type: roundabout, setting: country }
  signs: [{ sign: [B1, D3], for: west }, { sign: [B1, D3], for: east }]
  routes: never
  roadUsers:
    A: { from: west }
    B: { type: van, from: east }

roundabouts-left-steps:
  layout: { type: roundabout, lanes: 2 }
  routes: always
  roadUsers:
    A: { from: south, to: west, speed: 5, steps: [{ at: middle+4, lane: right }] }

roundabouts-giving-way-film:
  layout: roundabout
  routes: never
  roadUsers:
    A: { from: west, to: south, at: -26, speed: 2.5, steps: [{ stop: line, until: 10 }, { speed: 3.5 }] }
    B: { from: east, to: south, at: line-1, speed: 4 }

roundabouts-exit-signal-film:
  layout: { type: roundabout, setting: country }
  routes: never
  roadUsers:
    A: { from: west, to: east, at: -24, speed: 3, indicator: { 0: 'off', 9.5: right, 13.5: 'off' } }
    B: { type: van, from: east, to: west, at: outside, start: 6, speed: 2.5 }

roundabouts-changing-lanes-film:
  layout: { type: roundabout, lanes: 2 }
  routes: never
  roadUsers:
    A: { from: west, to: north, lane: left, at: line, speed: 2.8, steps: [{ at: middle+6, lane: right }] }
    B: { type: van, from: west, to: east, lane: right, at: line-3, speed: 3.6 }

roundabouts-crossing-at-exit-film:
  layout: { type: roundabout, cyclePath: true, crossing: pedestrianAndCyclePassage }
  view: { width: 50, x: 6.5, y: 2 }
  routes: never
  signs: [{ sign: B3, for: east, exit: true, at: 24 }]
  roadUsers:
    A: { from: west, to: east, at: line+8, speed: 3, steps: [{ stop: exitCrossing, until: 14 }] }
    B: { type: cyclist, at: [8, 13.4], heading: 58, speed: 1.6, steps: [{ via: [[11.5, 10.6], [14.3, 6.3], [15.1, 2], [15.1, -2], [14.3, -6.3], [11.5, -10.6], [8, -13.4]] }] }
    walker: { type: pedestrian, cross: east, from: south, start: 7.5 }

roundabouts-order-at-entry:
  layout: roundabout
  view: { width: 50, y: 3 }
  roadUsers:
    A: { from: south, at: line, route: 4 }
    B: { from: north, to: east, at: line+16, route: 3 }
    C: { type: moped, from: north, to: east, at: line+23, route: 8 }

roundabouts-before-lane-change:
  layout: { type: roundabout, lanes: 2 }
  routes: never
  view: { width: 64, y: 1 }
  roadUsers:
    A: { from: south, to: west, lane: left, at: middle+4, indicator: right }
    motorcycle: { type: motorcycle, at: [10.8, -6.8], heading: -32 }
    waiting: { from: west, at: line, speed: 0 }
    departing: { type: van, from: west, to: east, at: exit+8 }
