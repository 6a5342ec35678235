junctions-from-right:
  layout: crossroads
  roadUsers:
    A: { from: south }
    B: { from: east }

junctions-truck-from-left:
  layout: crossroads
  roadUsers:
    A: { from: south }
    B: { type: truck, from: west }

junctions-cyclist-from-right:
  layout: { type: crossroads, centreLine: none }
  view: { width: 32, y: 3 }
  roadUsers:
    A: { from: south, route: 11 }
    B: { type: cyclist, from: east }

junctions-right-turns-left:
  layout: { type: crossroads, setting: city }
  roadUsers:
    A: { from: south }
    B: { from: east, to: south }

junctions-left-turn-from-left:
  layout: crossroads
  roadUsers:
    A: { from: south, to: west }
    B: { type: van, from: west }

junctions-no-conflict:
  layout: crossroads
  roadUsers:
    A: { from: south, to: east }
    B: { from: east, to: north }

junctions-t-side-road:
  layout: { type: tJunction, without: west, centreLine: none }
  roadUsers:
    A: { from: south }
    B: { from: east, to: south }

junctions-three-straight:
  layout: crossroads
  roadUsers:
    A: { from: south }
    B: { type: motorcycle, from: east }
    C: { from: west }

junctions-left-turn-two-others:
  layout: { type: crossroads, setting: city }
  roadUsers:
    A: { from: south, to: west }
    B: { from: east, route: 9 }
    C: { from: north }

junctions-four-at-once:
  layout: { type: crossroads, centreLine: none }
  roadUsers:
    A: { from: south, route: 5 }
    B: { from: east, route: 5 }
    C: { from: north, route: 5 }
    D: { type: van, from: west, route: 5 }

junctions-hidden-right:
  layout: { type: crossroads, centreLine: none }
  props:
    - { type: hedge, from: [-20, 6.8], to: [-7, 6.8] }
    - { type: hedge, from: [-6.8, 7], to: [-6.8, 14] }
  roadUsers:
    A: { from: west, at: -15 }

junctions-small-gap:
  layout: tJunction
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }
    B: { from: west, at: -16, route: 10 }

junctions-waiting-halfway:
  layout: { type: crossroads, setting: country }
  view: { width: 50 }
  signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, at: line }
    B: { type: motorcycle, from: west, at: -21, route: 8 }
    first: { from: east, at: 8 }
    second: { type: van, from: east, at: 16 }
    third: { from: east, at: 24 }

junctions-give-way-both:
  layout: crossroads
  signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south }
    B: { from: east }
    C: { from: west }

junctions-other-gives-way:
  layout: { type: tJunction, without: west }
  signs: [{ sign: B1, for: east }]
  roadUsers:
    A: { from: south }
    B: { from: east, to: south }

junctions-indicator-from-left:
  layout: { type: tJunction, setting: country }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: west, at: line }
    B: { from: west, at: -15, indicator: right, route: false }

junctions-truck-turning-in:
  layout: { type: tJunction, setting: country, cornerRadius: 7 }
  view: { width: 48, y: 2 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: west, at: line }
    B: { type: truck, from: west, to: south, at: -14, indicator: right }

junctions-right-turn-country:
  layout: { type: tJunction, setting: forest }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line }

junctions-stop-queue:
  layout: crossroads
  signs: [{ sign: B2, for: west }, { sign: B2, for: east }]
  roadUsers:
    A: { from: west, at: line-6, speed: 0, brakeLights: 'on' }
    B: { from: west, at: line+10 }

junctions-stop-poor-view:
  layout: { type: crossroads, setting: city }
  signs: [{ sign: B2, for: south }, { sign: B2, for: north }]
  props:
    - { type: hedge, from: [-20, 6.6], to: [-7, 6.6] }
    - { type: hedge, from: [-6.6, 7], to: [-6.6, 14] }
  roadUsers:
    A: { from: south, at: line-2 }

junctions-stopped-from-left:
  layout: { type: crossroads, setting: country }
  signs: [{ sign: B2, for: south }, { sign: B2, for: north }]
  roadUsers:
    A: { from: south, at: line, brakeLights: 'on' }
    B: { from: west, at: -13 }

junctions-priority-left-turn:
  layout: crossroads
  signs: [{ sign: B4, for: west, at: -16 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: west, to: north }
    B: { from: east }
    C: { from: south, route: 4 }

junctions-both-give-way:
  layout: crossroads
  signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, to: west }
    B: { from: north }

junctions-both-turn-left:
  layout: tJunction
  signs: [{ sign: B1, for: south }, { sign: B4, for: east, at: 16 }]
  roadUsers:
    A: { from: south, to: west }
    B: { from: east, to: south }

junctions-priority-bends:
  layout: crossroads
  signs: [{ sign: [B4, T15-left], for: south }, { sign: B1, for: east }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, to: west }
    B: { from: east }

junctions-leaving-car-park:
  layout: { type: tJunction, setting: country, south: { driveway: true } }
  view: { y: 6 }
  props: [{ type: asphalt, at: [0, 15], size: [26, 12] }]
  signs: [{ sign: E19, for: west, at: [-15, 7] }]
  roadUsers:
    A: { from: south, to: east }
    B: { from: west, at: -13, route: 9 }
    first-parked: { at: [-10, 12.5], heading: north }
    second-parked: { at: [-7, 12.5], heading: north }
    third-parked: { at: [7, 12.5], heading: north }
    fourth-parked: { at: [10, 12.5], heading: south }

junctions-petrol-station:
  layout: { type: tJunction, setting: country, south: { driveway: true } }
  view: { y: 6 }
  props:
    - { type: asphalt, at: [2, 15], size: [30, 12] }
    - { type: building, at: [12, 15], size: [8, 8] }
    - { type: island, at: [-7, 14], size: [6, 1.6] }
  annotations: [{ type: icon, at: [-7, 14], icon: gas-station }]
  roadUsers:
    A: { from: west, at: -13, route: 10 }
    B: { from: south, to: east }

junctions-across-pavement:
  layout: { type: tJunction, south: { driveway: true } }
  view: { y: 2 }
  roadUsers:
    A: { from: south, to: west, at: 9 }
    B: { from: west }

junctions-crossing-on-side-road:
  layout: { type: crossroads, east: { crossing: pedestrian } }
  signs: [{ sign: B3, for: east, at: crossing }]
  roadUsers:
    A: { from: south }
    B: { from: east, at: crossing }

junctions-from-shoulder:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 44 }
  roadUsers:
    A: { from: west, lane: shoulder, at: 0, indicator: left, steps: [{ lane: right, over: 12 }] }
    B: { from: west, at: -14, route: 8 }

junctions-driveway-pedestrian:
  layout: { type: tJunction, south: { driveway: true } }
  view: { width: 36, y: 3 }
  roadUsers:
    A: { from: south, to: east, at: 9.5 }
    B: { from: west, at: -12, route: 8 }
    walker: { type: pedestrian, at: [6.5, 4.6], heading: west, speed: 1.3, route: 3 }

junctions-green-queue:
  layout: { type: crossroads, setting: city }
  signals: [{ for: west, light: green }, { for: south, light: red }]
  roadUsers:
    A: { from: west, at: line-2, route: false }
    last: { from: west, at: 7.5, speed: 0, brakeLights: 'on' }
    middle: { type: van, from: west, at: 13.5, speed: 0, brakeLights: 'on' }
    first: { from: west, at: 19.5, speed: 0, brakeLights: 'on' }
    waiting: { from: south, at: line, speed: 0 }

junctions-priority-queue:
  layout: crossroads
  signs: [{ sign: B4, for: west, at: -17 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: west, at: -14, route: false }
    B: { from: south, at: line }
    last: { from: west, at: 7.5, speed: 0, brakeLights: 'on' }
    first: { type: truck, from: west, at: 15.5, speed: 0, brakeLights: 'on' }

junctions-waved-through:
  layout: { type: crossroads, setting: city, west: { lanes: 2, centreLine: warning }, east: { lanes: 2, centreLine: warning } }
  signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, at: line }
    B: { type: truck, from: west, at: line, speed: 0, brakeLights: 'on' }

junctions-priority-flowing:
  layout: tJunction
  view: { width: 48, x: -7 }
  signs: [{ sign: B4, for: west, at: -20 }, { sign: B1, for: south }]
  roadUsers:
    A: { from: west, at: -14, route: false }
    B: { from: south, to: west, at: line, route: false }
    C: { from: west, at: -26, route: false }
    oncoming: { from: east, at: 13 }

junctions-cyclist-on-priority-road:
  layout: { type: tJunction, setting: city }
  signs: [{ sign: B1, for: south }]
  view: { width: 32, y: 3 }
  roadUsers:
    A: { from: south, to: east }
    B: { type: cyclist, from: west, route: 8 }

junctions-stop-steps:
  layout: crossroads
  view: { y: 5 }
  routes: never
  signs: [{ sign: B2, for: south }]
  props:
    - { type: hedge, from: [-20, 6.6], to: [-7, 6.6] }
    - { type: hedge, from: [-6.6, 7], to: [-6.6, 19] }
  roadUsers:
    A: { from: south, at: 15, speed: 3, steps: [{ stop: line, until: 5 }, { speed: 1 }, { stop: line+1, until: 10.5 }, { speed: 4 }] }
    B: { from: west, at: outside, start: 5.5, speed: 6 }
  annotations:
    - { type: sight, from: A, direction: -72, length: 18, spread: 22, show: [7.5, 9] }
    - { type: sight, from: A, direction: 68, length: 18, spread: 22, show: [7.5, 9] }

junctions-right-hand-rule-film:
  layout: crossroads
  routes: never
  roadUsers:
    A: { from: west, at: -18.5, speed: 1.7, steps: [{ stop: line, until: 11 }, { speed: 4 }] }
    B: { from: south, at: outside, start: 3.5, speed: 3 }
  annotations: [{ type: sight, from: A, to: [1.75, 9], show: [4, 7] }]

junctions-three-vehicles-film:
  layout: { type: crossroads, setting: city }
  routes: always
  roadUsers:
    A: { from: west, at: line-1, start: 16 }
    B: { from: south, to: west, at: line-1, start: 11.5 }
    C: { from: north, to: west, at: line-1, start: 7.5 }

junctions-giving-way-film:
  layout: { type: crossroads, setting: country }
  view: { width: 48, y: 4 }
  routes: never
  signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, at: 17, speed: 2.5, steps: [{ stop: line, until: 13 }, { speed: 4 }] }
    B: { type: van, from: west, at: outside, start: 2.5, speed: 6 }
    C: { type: motorcycle, from: east, at: outside, start: 7, speed: 6 }

junctions-everyone-stops-film:
  layout: crossroads
  routes: never
  signs: [{ sign: B2, for: west }, { sign: B2, for: east }]
  roadUsers:
    A: { from: west, at: line-12, speed: 3, steps: [{ stop: line-6, until: 6 }, { stop: line, until: 14 }] }
    B: { from: west, at: line-4, speed: 3, steps: [{ stop: line, until: 4.5 }, { speed: 5 }] }
    C: { type: moped, from: north, at: outside, start: 8.5, speed: 4 }

junctions-priority-road-turns-film:
  layout: crossroads
  routes: always
  signs: [{ sign: [B4, T15-left], for: west, at: -12 }, { sign: B1, for: east }, { sign: B1, for: south }]
  roadUsers:
    A: { from: west, to: north, at: -18.5, speed: 2 }
    B: { from: east, at: 18, speed: 2.5, route: false, steps: [{ stop: line, until: 13 }, { speed: 4 }] }

junctions-exit-rule-film:
  layout: { type: tJunction, south: { driveway: true } }
  view: { width: 38, y: 4 }
  routes: never
  roadUsers:
    A: { from: south, to: east, at: 14, speed: 2, steps: [{ stop: 8.6, until: 13 }, { speed: 3.5 }] }
    B: { from: west, at: outside, start: 7, speed: 5 }
    walker: { type: pramPusher, at: [9, 4.6], heading: west, speed: 1.3 }

junctions-keeping-clear-film:
  layout: { type: crossroads, setting: city }
  routes: never
  signs: [{ sign: B4, for: west, at: -17 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: west, at: -19, speed: 2.5, steps: [{ stop: line, until: 14 }, { speed: 3.5 }] }
    B: { from: north, at: line, start: 7.5 }
    last: { from: west, at: 7.5, start: 12, brakeLights: { 0: 'on', 12: 'off' } }
    middle: { type: van, from: west, at: 13.5, start: 11, brakeLights: { 0: 'on', 11: 'off' } }
    first: { from: west, at: 19.5, start: 10, brakeLights: { 0: 'on', 10: 'off' } }

junctions-hidden-motorcycle:
  layout: { type: tJunction, west: { lanes: [2, 1], arrows: [straight, right] } }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: west, at: line }
    truck: { type: truck, from: west, to: south, at: line-1, indicator: right }
    motorcycle: { type: motorcycle, from: west, lane: left, at: -16 }
    departing: { from: west, lane: left, at: 17 }

junctions-order-right-hand:
  layout: { type: crossroads, centreLine: none }
  view: { width: 38, y: 1 }
  roadUsers:
    A: { from: south }
    B: { type: truck, from: east }
    C: { type: cyclist, from: north }

junctions-order-t-junction:
  layout: { type: tJunction, centreLine: none }
  roadUsers:
    A: { from: east, to: south }
    B: { from: south, to: east }
    C: { from: west, route: 10 }

junctions-overtaker-from-right:
  layout: { type: tJunction, setting: country }
  view: { width: 46, x: 6 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: line, route: 8 }
    tractor: { type: tractor, from: east, at: 21 }
    overtaker: { at: [23, 1.75], heading: west, color: silver }
    departing: { type: van, from: east, at: -11 }

junctions-order-priority-road:
  layout: { type: crossroads, setting: country }
  signs: [{ sign: B4, for: west, at: -16 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: south, route: 7 }
    B: { from: east, to: south }
    C: { from: west, route: 7 }
    D: { from: north, to: east }

junctions-order-exit:
  layout: { type: tJunction, south: { driveway: true } }
  view: { y: 2 }
  roadUsers:
    A: { from: west, route: 7 }
    B: { from: south, to: west, at: 9 }
    C: { from: east, to: south, route: 10 }
