overtaking-own-obstacle:
  layout: { type: street, laneWidth: 2.8, centreLine: none, parkedCars: { south: [0] } }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -11, route: 4 }
    B: { from: east, at: 12, route: 6 }

overtaking-other-obstacle:
  layout: { type: street, setting: city, laneWidth: 2.8, centreLine: none }
  props: [{ type: skip, at: [0, -1.8] }]
  roadUsers:
    A: { from: west, at: -12, route: 5 }
    B: { type: truck, from: east, at: 13, route: 4 }

overtaking-narrowing:
  layout: { type: street, centreLine: none }
  view: { width: 38 }
  props:
    - { type: island, at: [0, 2.6], size: [7, 1.8] }
    - { type: island, at: [0, -2.6], size: [7, 1.8] }
  signs: [{ sign: B6, for: west, at: -6 }]
  roadUsers:
    A: { from: west, at: -11, route: 3 }
    B: { from: east, at: 12, route: 4 }

overtaking-narrowing-occupied:
  extends: overtaking-narrowing
  signs: [{ sign: B7, for: west, at: -6 }]
  roadUsers:
    A: { at: -14 }
    B: { type: van, lane: 0, at: 1, route: 8, steps: [{ at: -4, lane: right, over: 6 }], indicator: 'off' }

overtaking-narrow-road:
  layout: { type: countryRoad, setting: forest, laneWidth: 2.5, centreLine: none, gravel: true }
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -14, route: 6 }
    B: { type: truck, from: east, at: 12, route: 6 }

overtaking-passing-place:
  layout: { type: countryRoad, laneWidth: 2, centreLine: none }
  view: { width: 46 }
  props: [{ type: asphalt, at: [-3, -3.2], size: [14, 3.4] }]
  signs: [{ sign: E18, for: west, side: left, at: [-3, -5.2] }]
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { type: van, from: east, at: 16, route: false }

overtaking-oncoming-queue:
  layout: countryRoad
  view: { width: 50 }
  roadUsers:
    A: { from: west, at: -18, route: 7 }
    B: { type: tractor, from: east, at: 6, route: 5 }
    first: { from: east, lane: centre, at: 13 }
    second: { from: east, at: 20 }

overtaking-head-on:
  layout: { type: countryRoad, shoulder: true }
  roadUsers:
    A: { from: west, at: -21, route: false }
    B: { from: east, lane: oncoming, at: 15, route: 7 }
    truck: { type: truck, from: east, at: 16 }

overtaking-left-turner:
  layout: { type: tJunction, without: south, laneWidth: 4.8 }
  view: { width: 42, x: -3 }
  roadUsers:
    A: { from: west, at: -18, route: false }
    B: { from: west, to: north, lane: centre, at: line, speed: 0, indicator: left, brakeLights: 'on' }
    oncoming: { from: east, at: 10 }

overtaking-two-lanes-60:
  layout: { type: street, lanes: 2, centreLine: median }
  view: { y: 3 }
  signs: [{ sign: C31-60, for: west, at: -16 }]
  roadUsers:
    A: { from: west, at: -10, route: 18 }
    B: { from: west, lane: left, at: 0, route: 4 }

overtaking-two-lanes-100:
  layout: { type: countryRoad, lanes: [2, 1], centreLine: barrier }
  view: { width: 46, y: 3 }
  signs: [{ sign: C31-100, for: west, at: -18 }]
  roadUsers:
    A: { from: west, at: -11, route: false }
    B: { type: van, from: west, lane: left, at: 4, route: 6 }

overtaking-turn-lanes:
  layout: { type: crossroads, setting: country, west: { lanes: [2, 1], arrows: [left, straightRight] } }
  view: { width: 50, x: -9 }
  roadUsers:
    A: { from: west, at: -27, route: 4 }
    B: { from: west, to: north, at: line, speed: 0, indicator: left }

overtaking-from-behind:
  layout: countryRoad
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -4, route: false }
    B: { type: tractor, from: west, at: 9, route: 4 }
    C: { type: motorcycle, from: west, lane: oncoming, at: -16, route: 7 }

overtaking-ahead-signals:
  layout: { type: countryRoad, setting: forest }
  view: { width: 46 }
  roadUsers:
    A: { from: west, at: -15, route: false }
    B: { from: west, at: -2, indicator: left, route: false }
    C: { type: tractor, from: west, at: 11, route: false }

overtaking-no-gap:
  layout: countryRoad
  view: { width: 50 }
  roadUsers:
    A: { from: west, at: -19, route: false }
    B: { from: west, at: -7, route: false }
    third: { type: van, from: west, at: -0.5 }
    second: { from: west, at: 6 }
    first: { type: truck, from: west, at: 14 }
    front: { from: west, at: 22 }

overtaking-farm-entrance:
  layout: { type: tJunction, setting: country, without: south, north: { driveway: true, gravel: true } }
  view: { width: 46, x: -7 }
  roadUsers:
    A: { from: west, at: -23, route: false }
    B: { type: tractor, from: west, lane: centre, at: -10, brakeLights: 'on', route: false }

overtaking-too-close:
  layout: countryRoad
  view: { width: 40 }
  roadUsers:
    A: { from: west, at: -9, route: false }
    B: { type: truck, from: west, at: -1, route: 5 }

overtaking-long-vehicle:
  layout: { type: countryRoad, setting: forest }
  roadUsers:
    A: { from: west, at: -20, route: false }
    B: { type: truck, trailer: heavy, from: west, at: 9, route: 5 }

overtaking-cyclist-and-oncoming:
  layout: { type: countryRoad, laneWidth: 3 }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { type: cyclist, from: west, at: -4, route: 3 }
    C: { type: truck, from: east, at: 12, route: 5 }

overtaking-just-out:
  layout: countryRoad
  view: { width: 62 }
  roadUsers:
    A: { from: west, lane: oncoming, at: -24, route: false }
    B: { type: tractor, from: west, at: -14, route: 4 }
    C: { from: east, at: 25, route: 8 }

overtaking-past:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { from: west, lane: oncoming, at: -3, route: false }
    B: { type: tractor, from: west, at: -7, route: false }

overtaking-two-trucks:
  layout: { type: countryRoad, lanes: 2, centreLine: barrier }
  view: { y: 2 }
  roadUsers:
    A: { from: west, lane: left, at: -5, route: false }
    B: { type: truck, from: west, at: -16, route: false }
    C: { type: truck, from: west, at: 13, route: false }

overtaking-unmarked-junction:
  layout: { type: crossroads, setting: country, centreLine: none }
  view: { width: 46, x: -6 }
  roadUsers:
    A: { from: west, at: -21, route: false }
    B: { type: tractor, from: west, at: -10, route: 12 }

overtaking-priority-junction:
  extends: overtaking-unmarked-junction
  layout: { type: crossroads, setting: country, centreLine: dashed }
  signs: [{ sign: B4, for: west, at: -25 }, { sign: B1, for: south }, { sign: B1, for: north }]

overtaking-cyclist-at-junction:
  layout: { type: crossroads, centreLine: none }
  view: { width: 36, x: -5 }
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { type: cyclist, from: west, at: -8, route: 12 }

overtaking-bend:
  layout: { type: countryRoad, setting: forest, bend: right }
  view: { width: 50 }
  roadUsers:
    A: { from: west, at: -19, route: false }
    B: { type: tractor, from: west, at: -8, route: 5 }

overtaking-bend-barrier:
  layout: { type: countryRoad, setting: forest, bend: left, lanes: [2, 1], centreLine: barrier }
  roadUsers:
    A: { from: west, at: -20, route: false }
    B: { type: truck, from: west, at: -6, route: 5 }

overtaking-sign-moped:
  layout: countryRoad
  view: { width: 38 }
  signs: [{ sign: C27, for: west, at: -14 }]
  roadUsers:
    A: { from: west, at: -8, route: false }
    B: { type: moped, from: west, lane: edge, at: 4, route: 4 }

overtaking-sign-ahead:
  layout: countryRoad
  view: { width: 48 }
  signs: [{ sign: C27, for: west, at: 17 }]
  roadUsers:
    A: { from: west, at: -17, route: false }
    B: { type: tractor, from: west, at: -5, route: 4 }

overtaking-solid-line:
  layout: { type: countryRoad, centreLine: solid, shoulder: true }
  view: { width: 36 }
  roadUsers:
    A: { from: west, at: -10, route: false }
    B: { type: moped, from: west, lane: shoulder, at: 3, route: 5 }

overtaking-being-passed:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: 1, route: false }
    B: { type: van, from: west, at: -12, indicator: left, steps: [{ lane: oncoming }], route: 12 }

overtaking-tight:
  layout: countryRoad
  roadUsers:
    A: { from: west, at: -16, route: false }
    B: { from: west, lane: oncoming, at: -12.5, indicator: right, route: 4 }
    C: { type: truck, from: east, at: 20, route: 6 }

overtaking-shoulder:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 42 }
  roadUsers:
    A: { from: west, at: -2, route: 6 }
    B: { from: west, at: -11, route: false }

overtaking-shoulder-bend:
  layout: { type: countryRoad, setting: forest, shoulder: true, bend: right }
  roadUsers:
    A: { from: west, at: -13, route: false }
    B: { from: west, at: -22, route: false }

overtaking-shoulder-lesson:
  extends: overtaking-shoulder
  roadUsers:
    A: { lane: shoulder }
    B: { lane: centre, at: -8, route: 16 }

overtaking-series:
  layout: countryRoad
  view: { width: 50, follow: A }
  roadUsers:
    A: { from: west, at: -10, speed: 7, steps: [{ at: 4, lane: oncoming, over: 16 }, { at: 56, lane: right, over: 16 }] }
    B: { type: tractor, from: west, at: 6, speed: 4.4 }

overtaking-obstacle-film:
  extends: overtaking-own-obstacle
  view: { width: 42 }
  roadUsers:
    A: { at: -18, speed: 3, indicator: { 0: 'off', 8.5: left, 12.5: 'off', 14.5: right, 17.5: 'off' }, steps: [{ stop: -11, until: 9.5 }, { lane: oncoming, over: 7 }, { at: 4, lane: right, over: 8 }] }
    B: { at: 18 }

overtaking-left-turner-film:
  layout: { type: tJunction, without: south, laneWidth: 5.2 }
  view: { width: 48, x: -3 }
  roadUsers:
    A: { from: west, at: -24, speed: 2, indicator: 'off', steps: [{ at: -19, lane: 4.1, over: 7 }] }
    B: { from: west, to: north, lane: centre, at: -15, speed: 2.5, indicator: left, steps: [{ stop: line+0.5, until: 10 }] }
    oncoming: { type: van, from: east, at: 18, speed: 3 }

overtaking-cyclist-film:
  layout: { type: countryRoad, laneWidth: 3 }
  view: { width: 38, x: -17, follow: A }
  roadUsers:
    A: { from: west, at: -20, speed: 2, route: false, indicator: { 0: 'off', 6: left, 9.5: 'off', 12: right, 15.5: 'off' }, steps: [{ at: -6, lane: oncoming, over: 9, speed: 5 }, { at: 21, lane: right, over: 11 }] }
    B: { type: cyclist, from: west, at: -10, speed: 2, route: 4 }
    C: { from: east, at: 1, speed: 3, route: false }

overtaking-abort-film:
  layout: countryRoad
  view: { width: 66 }
  roadUsers:
    A: { from: west, at: -30, speed: 3, route: false, steps: [{ at: -26, lane: oncoming, over: 9 }, { at: -15, lane: right, over: 8, speed: 2.2 }] }
    B: { type: tractor, from: west, at: -16, speed: 2.2, route: false }
    C: { from: east, at: outside, start: 3.5, speed: 5, route: false }

overtaking-blind-bend-film:
  extends: overtaking-bend
  roadUsers:
    A: { at: -24, speed: 2.5 }
    B: { at: -13, speed: 2.5 }
    C: { from: east, at: outside, start: 5, speed: 5, route: false }

overtaking-order-narrowing:
  extends: overtaking-narrowing
  view: { width: 44 }
  signs: [{ sign: B7, for: west, at: -6 }, { sign: B6, for: east, at: 6 }]
  roadUsers:
    A: { from: east, at: 10, route: 3 }
    B: { type: moped, from: west, at: -8, route: 3 }
    C: { from: west, at: -15, route: 2 }

overtaking-side-road-hazard:
  layout: { type: tJunction, setting: country, without: south }
  view: { width: 56, x: -14 }
  signs: [{ sign: B1, for: north }]
  roadUsers:
    A: { from: west, at: -27, route: false }
    tractor: { type: tractor, from: west, at: -16 }
    emerging: { from: north, to: west, at: line, color: red }
    follower: { type: van, from: west, at: -38 }
    leaving: { from: west, at: 10 }

overtaking-shoulder-hazard:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -7, route: false }
    follower: { type: van, from: west, at: -17 }
    walker: { type: pedestrian, at: [15, 5], heading: west }
    cyclist: { type: cyclist, from: east, lane: shoulder, at: -13 }
    ahead: { from: east, at: 5 }
