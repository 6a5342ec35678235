motorways-on-ramp:
  layout: { type: motorway, ramp: entry }
  view: { width: 60, x: -4 }
  roadUsers:
    A: { from: west, lane: ramp, at: -18, route: 10 }
    ahead: { type: van, from: west, at: 12 }
    fast: { from: west, lane: left, at: -6 }

motorways-beside-truck:
  layout: { type: motorway, ramp: entry }
  view: { width: 56, x: 2 }
  roadUsers:
    A: { from: west, lane: ramp, at: -9, indicator: left, route: false }
    B: { type: semiTruck, from: west, at: 1, route: 6 }

motorways-free-lane:
  layout: { type: motorway, ramp: entry }
  view: { width: 60, x: 6 }
  roadUsers:
    A: { from: west, lane: ramp, at: -2, route: false }

motorways-following-on-ramp:
  layout: { type: motorway, ramp: entry }
  view: { width: 56, x: -6 }
  roadUsers:
    A: { from: west, lane: ramp, at: -15, route: false }
    B: { from: west, lane: ramp, at: -7, indicator: left, route: false }
    truck: { type: truck, from: west, at: -27 }

motorways-joiner-left-busy:
  layout: { type: motorway, ramp: entry }
  view: { width: 52, x: -2 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { from: west, lane: ramp, at: -3, indicator: left, route: false }
    C: { type: van, from: west, lane: left, at: -14, route: 6 }

motorways-left-lane-empty:
  layout: motorway
  view: { width: 50, y: 5 }
  signs: [{ sign: C31-110, for: west, at: -19 }]
  roadUsers:
    A: { from: west, lane: left, at: -4, route: 8 }

motorways-dense-queues:
  layout: motorway
  view: { width: 46, y: 4 }
  roadUsers:
    A: { from: west, at: -8, route: 3 }
    right-last: { from: west, at: -17 }
    right-second: { type: van, from: west, at: 3 }
    right-first: { type: truck, from: west, at: 14 }
    left-last: { from: west, lane: left, at: -18, brakeLights: 'on' }
    left-fifth: { from: west, lane: left, at: -11, brakeLights: 'on' }
    left-fourth: { from: west, lane: left, at: -4, brakeLights: 'on' }
    left-third: { from: west, lane: left, at: 3, brakeLights: 'on' }
    left-second: { type: van, from: west, lane: left, at: 10, brakeLights: 'on' }
    left-first: { from: west, lane: left, at: 17.5, brakeLights: 'on' }

motorways-queue-before-exit:
  layout: motorway
  view: { width: 46, y: 6 }
  signs: [{ sign: F4, for: west, at: 12 }]
  roadUsers:
    A: { from: west, at: -15, speed: 0 }
    right-third: { type: truck, from: west, at: -6, brakeLights: 'on' }
    right-second: { from: west, at: 3, brakeLights: 'on' }
    right-first: { type: bus, from: west, at: 14, brakeLights: 'on' }
    left-fifth: { from: west, lane: left, at: -11, brakeLights: 'on' }
    left-fourth: { from: west, lane: left, at: -4, brakeLights: 'on' }
    left-third: { type: van, from: west, lane: left, at: 3, brakeLights: 'on' }
    left-second: { from: west, lane: left, at: 10, brakeLights: 'on' }
    left-first: { from: west, lane: left, at: 17, brakeLights: 'on' }

motorways-fast-from-behind:
  layout: motorway
  view: { width: 56 }
  roadUsers:
    A: { from: west, at: -2, route: false }
    B: { type: truck, from: west, at: 17, route: false }
    C: { from: west, lane: left, at: -21, route: 12 }

motorways-three-lanes:
  layout: { type: motorway, lanes: 3 }
  view: { width: 50, y: 6 }
  roadUsers:
    A: { from: west, lane: middle, at: -6, route: 8 }

motorways-other-closing-in:
  layout: motorway
  view: { width: 52 }
  roadUsers:
    A: { from: west, lane: left, at: -16, route: 7 }
    B: { from: west, at: -1, route: 4 }
    C: { type: truck, from: west, at: 11, route: false }

motorways-queue-ahead:
  layout: motorway
  roadUsers:
    A: { from: west, at: -14, route: 7 }
    follower: { type: van, from: west, at: -27 }
    right-last: { from: west, at: 20, brakeLights: 'on' }
    right-first: { from: west, at: 27, brakeLights: 'on' }
    left-last: { from: west, lane: left, at: 21, brakeLights: 'on' }
    left-first: { type: van, from: west, lane: left, at: 28, brakeLights: 'on' }

motorways-exit-ahead:
  layout: { type: motorway, ramp: exit }
  view: { width: 70, x: -9 }
  roadUsers:
    A: { from: west, at: -37, indicator: right, route: false }

motorways-late-for-exit:
  layout: { type: motorway, ramp: exit }
  view: { width: 52, x: 14, y: 8 }
  roadUsers:
    A: { from: west, at: 17, route: false }
    follower: { type: van, from: west, at: -5 }

motorways-truck-before-exit:
  layout: motorway
  view: { width: 54, y: 6 }
  signs: [{ sign: F4, for: west, at: -18 }]
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { type: truck, trailer: heavy, from: west, at: 15, route: false }

motorways-on-shoulder:
  layout: motorway
  view: { width: 40, y: 7 }
  props: [{ type: guardRail, from: [-22, 11], to: [22, 11] }]
  roadUsers:
    A: { from: west, lane: shoulder, at: 6, speed: 0, indicator: hazard }
    truck: { type: truck, from: west, at: -12 }

motorways-breakdown-lesson:
  layout: motorway
  view: { width: 44, y: 7 }
  props:
    - { type: guardRail, from: [-24, 11], to: [24, 11] }
    - { type: warningTriangle, at: [-19, 9.2] }
  roadUsers:
    A: { from: west, lane: shoulder, at: 15, speed: 0, indicator: hazard }
    driver: { type: roadWorker, at: [5, 12.6], heading: west }
    passenger: { type: pedestrian, at: [7.5, 12.8], heading: west }
    passing: { from: west, lane: left, at: -4 }

motorways-lane-ends:
  layout: { type: countryRoad, lanes: [2, 1], centreLine: barrier, laneEndX: 10 }
  view: { width: 58, y: 3 }
  signs: [{ sign: F17, for: west, at: -14 }]
  roadUsers:
    A: { from: west, at: -22, route: false }
    B: { type: truck, from: west, at: -6, route: 5 }

motorways-blind-spot:
  layout: motorway
  view: { width: 50 }
  roadUsers:
    A: { from: west, at: -4, route: false }
    truck: { type: truck, from: west, at: 14 }
    motorcycle: { type: motorcycle, from: west, lane: left, at: -7.5 }
    follower: { type: van, from: west, at: -20 }
    oncoming: { from: east, at: 4 }

motorways-leaving-series:
  layout: { type: motorway, ramp: exit }
  view: { width: 70, x: -8 }
  roadUsers:
    A: { from: west, at: -36, speed: 7, indicator: { 0: right, 4: 'off' }, brakeLights: { 0: 'off', 4: 'on' }, steps: [{ at: -29, lane: ramp, over: 14 }, { at: -6, speed: 3.5 }] }

motorways-joining-film:
  layout: { type: motorway, ramp: entry }
  roadUsers:
    A: { from: west, lane: ramp, at: -30, speed: 2.5, indicator: { 0: 'off', 6: left, 12: 'off' }, steps: [{ at: -20, speed: 4.2 }, { at: -3, lane: right, over: 15 }] }
    B: { type: truck, from: west, at: -20, speed: 4.2, route: false }
    C: { from: west, at: -54, speed: 4.2, route: false }

motorways-making-room-film:
  layout: { type: motorway, ramp: entry }
  roadUsers:
    A: { from: west, at: -32, speed: 4.2, route: false, steps: [{ at: -17, lane: left, over: 15 }] }
    B: { type: van, from: west, lane: ramp, at: -24, speed: 3.4, route: 8, steps: [{ at: 1, lane: right, over: 14 }] }

motorways-missed-exit-film:
  layout: { type: motorway, ramp: exit }
  view: { x: 8 }
  roadUsers:
    A: { from: west, lane: left, at: -16, speed: 3.8, route: false }
    B: { type: truck, trailer: heavy, from: west, at: -9, speed: 3.2, route: false }

motorways-lane-ends-film:
  extends: motorways-lane-ends
  view: { width: 66, x: 0 }
  roadUsers:
    A: { at: -29, speed: 3.6, steps: [{ at: -17, speed: 3 }] }
    B: { at: -9, speed: 3 }
