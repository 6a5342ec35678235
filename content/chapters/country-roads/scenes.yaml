country-right-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  roadUsers:
    A: { from: west, at: -20, route: false }

country-round-the-bend-film:
  extends: country-right-bend
  roadUsers:
    A: { at: -32, speed: 6.5, steps: [{ at: -26, speed: 3.5 }, { stop: 8 }] }
    stranded: { from: west, lane: edge, at: 19, speed: 0, indicator: hazard, color: red }

country-out-of-sight:
  extends: country-right-bend
  props:
    - { type: tree, at: [-8, 7] }
    - { type: tree, at: [0, 7] }
    - { type: tree, at: [8, 7] }
  areas: { beyond: { at: [18, 1.75], radius: 11 } }

country-left-bend:
  layout: { type: countryRoad, bend: sharpLeft, setting: forest, centreLine: warning }
  roadUsers:
    A: { from: west, at: -20, route: false }

country-joining:
  layout: { type: tJunction, setting: country }
  view: { width: 56, x: -8 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }
    B: { from: west, at: -30, route: false }
  annotations:
    - { type: distance, from: B, to: [0, 1.75], text: 100 m }

country-joining-film:
  layout: { type: tJunction, setting: country }
  view: { width: 56 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line, start: 9.5, steps: [{ at: exit, speed: 6 }] }
    B: { from: west, at: -26, speed: 9, route: false }
    C: { type: van, from: west, at: outside, start: 3.5, speed: 9, route: false }

country-joining-left:
  layout: { type: tJunction, setting: country }
  view: { width: 56 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: west, at: line }
    approaching: { from: east, at: 24, color: blue }

country-left-series:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 56, y: -3 }
  signs: [{ sign: B1, for: north }]
  roadUsers:
    A: { from: west, to: north, lane: centre, at: -23, indicator: left, steps: [{ stop: -8.5, until: 11.5 }] }
    B: { from: east, at: 25, speed: 3, route: false }

country-left-clear:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 48, x: -6, y: -3 }
  roadUsers:
    A: { from: west, to: north, lane: centre, at: -9 }
    van: { type: van, from: west, at: -21 }

country-overtaken-while-turning:
  extends: country-left-clear
  signs: [{ sign: B1, for: north }]
  roadUsers:
    overtaker: { type: motorcycle, at: [-23, -1.75], heading: east, color: red }
    leaving: { from: west, at: 13 }

country-order-at-junction:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 44, y: -3 }
  signs: [{ sign: B1, for: north }, { sign: B4, for: west, at: -16 }]
  roadUsers:
    A: { from: west, to: north }
    B: { from: east }
    C: { type: tractor, from: north, to: east }

country-pressed:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 60, y: -3 }
  roadUsers:
    A: { from: west, to: north, at: -13, route: false, indicator: left }
    truck: { type: truck, from: west, at: -23 }
    first: { from: east, at: 7 }
    second: { from: east, at: 17 }
    third: { type: van, from: east, at: 26 }

country-tractor:
  layout: { type: tJunction, without: south, setting: country, north: { gravel: true, laneWidth: 2, centreLine: none } }
  view: { width: 50, x: -8, y: -3 }
  roadUsers:
    A: { from: west, at: -25, route: false }
    tractor: { type: tractor, from: west, to: north, at: -12, indicator: off }

country-tractor-turns-film:
  extends: country-tractor
  roadUsers:
    A: { at: -31, speed: 2.8, steps: [{ at: -25, speed: 1.6 }, { at: -12, speed: 4 }] }
    tractor: { at: -19, speed: 2.6, steps: [{ at: -14, speed: 1.9 }] }

country-lane-ends-film:
  layout: { type: countryRoad, lanes: [2, 1], centreLine: barrier, laneEndX: 10 }
  view: { width: 62 }
  roadUsers:
    A: { from: west, lane: left, at: -28, route: false, speed: 4, steps: [{ at: -19, speed: 3.2 }, { at: -9, lane: right, over: 12 }] }
    truck: { type: truck, from: west, at: -16, speed: 3.7 }

country-single-lane:
  layout: { type: countryRoad, lanes: [1, 2], centreLine: barrier }
  view: { width: 44 }
  props:
    - { type: guardRail, from: [-22, 5.3], to: [22, 5.3] }
  roadUsers:
    A: { from: west, at: -12 }
    oncoming: { from: east, at: 9 }

country-more-deer-film:
  layout: { type: countryRoad, setting: forest }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -18, speed: 5, steps: [{ stop: -3, until: 11.5 }, { speed: 2.5 }] }
    first: { type: deer, at: [7, 5], heading: north, speed: 2.6 }
    second: { type: deer, at: [6, 10], heading: north, speed: 3, start: 4 }
    third: { type: deer, at: [8.5, 11], heading: north, speed: 3, start: 4.8 }

country-fence-end:
  layout: { type: countryRoad, setting: forest }
  view: { width: 46 }
  props:
    - { type: fence, from: [-23, 5.5], to: [10, 5.5] }
    - { type: fence, from: [-23, -5.5], to: [10, -5.5] }
  roadUsers:
    A: { from: west, at: -16 }
  areas: { end: { at: [12, 0], radius: 7 } }

country-inside-fence:
  layout: { type: countryRoad, setting: forest }
  view: { width: 34 }
  props:
    - { type: fence, from: [-18, 7], to: [18, 7] }
    - { type: fence, from: [-18, -7], to: [18, -7] }
  roadUsers:
    A: { from: west, at: -11 }
    deer: { type: deer, at: [9, 5.5], heading: east }

country-elk-winter:
  layout: { type: countryRoad, setting: forest }
  weather: snowfall
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    elk: { type: elk, at: [12, 3], heading: east }

country-gravel-bend:
  layout: { type: countryRoad, bend: sharpLeft, gravel: true, laneWidth: 2.8, centreLine: none }
  roadUsers:
    A: { from: west, at: -18, route: false }

country-gravel-follow:
  layout: { type: countryRoad, gravel: true, laneWidth: 2.8, centreLine: none }
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -8, route: false }
    B: { type: truck, from: west, at: 7, route: false }

country-off-edge:
  layout: countryRoad
  view: { width: 26, y: 2 }
  roadUsers:
    A: { from: west, lane: 3.9, at: -3, route: false }

country-masked:
  layout: { type: tJunction, setting: country }
  view: { width: 50, x: -7 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: west, at: -23, route: false }
    truck: { type: truck, from: west, to: south, at: -11, indicator: right }
    C: { from: south, to: west, at: line, route: false }

country-oncoming-turner:
  layout: { type: tJunction, setting: country }
  view: { width: 52 }
  roadUsers:
    A: { from: west, at: -20, route: 10 }
    B: { from: east, to: south, lane: centre, at: 8.5, route: false, indicator: left }
    behind: { type: truck, from: east, at: 21 }

country-turning-off:
  layout: { type: tJunction, setting: forest, south: { laneWidth: 2.4, centreLine: none } }
  view: { width: 44, x: -5, y: 3 }
  roadUsers:
    A: { from: west, to: south, at: -17, indicator: right }

country-meeting-tractor:
  layout: { type: countryRoad, laneWidth: 2.8, centreLine: none }
  view: { width: 40 }
  roadUsers:
    A: { from: west, at: -13, route: false }
    tractor: { type: tractor, from: east, at: 9, trailer: light }

country-boar:
  layout: { type: countryRoad, setting: forest }
  view: { width: 30 }
  night: true
  roadUsers:
    A: { from: west, at: -9, route: false }
    boar: { type: boar, at: [5, 3.4], heading: north }

country-deer-crossed:
  layout: { type: countryRoad, setting: forest }
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -11 }
    deer: { type: deer, at: [9, -4.4], heading: north }

country-elk-edge:
  layout: countryRoad
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -13 }
    elk: { type: elk, at: [12, 5.6], heading: 330 }

country-elk-crossing:
  layout: { type: countryRoad, setting: forest, shoulder: true }
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -7, route: false, brakeLights: on }
    elk: { type: elk, at: [6, 0.6], heading: north }
  annotations:
    - { type: arrow, from: [6, -1.8], to: [6, -5] }

country-meeting-truck:
  layout: countryRoad
  view: { width: 40 }
  roadUsers:
    A: { from: west, at: -10, route: false }
    truck: { type: truck, from: east, at: 10 }

country-drifting:
  layout: countryRoad
  roadUsers:
    A: { from: west, at: -20, route: false }
    B: { at: [18, -0.3], heading: 264 }

country-avenue:
  layout: { type: countryRoad, laneWidth: 3 }
  view: { width: 40 }
  props:
    - { type: tree, at: [-15, 5.6] }
    - { type: tree, at: [-5, 5.6] }
    - { type: tree, at: [5, 5.6] }
    - { type: tree, at: [15, 5.6] }
    - { type: tree, at: [-15, -5.6] }
    - { type: tree, at: [-5, -5.6] }
    - { type: tree, at: [5, -5.6] }
    - { type: tree, at: [15, -5.6] }
  roadUsers:
    A: { from: west, at: -11 }

country-truck-bend:
  layout: { type: countryRoad, bend: sharpRight, laneWidth: 2.5, centreLine: none }
  roadUsers:
    A: { from: west, at: -24, route: false }
    truck: { type: truck, trailer: heavy, from: east, at: 4 }
