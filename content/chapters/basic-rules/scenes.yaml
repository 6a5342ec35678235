basic-rules-town-street:
  layout: { type: street, crossing: pedestrian, cycleLane: true }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    car: { from: west, at: crossing-1, speed: 0, color: yellow, brakeLights: 'on' }
    moped: { type: moped, from: west, lane: right, at: -10, speed: 0 }
    bus: { type: bus, from: east, at: crossing-1, speed: 0 }
    cyclist: { type: cyclist, from: east, at: -9 }
    parent: { type: pramPusher, from: south, at: middle }
    child: { type: child, from: west, at: -7 }

basic-rules-driver-not-slowing:
  layout: crossroads
  signs: [{ sign: B1, for: east }, { sign: B1, for: west }]
  roadUsers:
    A: { from: south }
    B: { from: east, at: line-1 }
  annotations: [{ type: text, at: [15, -1.75], text: 40 km/h }]

basic-rules-children-on-pavement:
  layout: street
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -11 }
    first-child: { type: child, at: [6, 4.6], heading: east }
    ball: { type: ball, at: [8, 4.3] }
    second-child: { type: child, at: [10.5, 4.7], heading: west }

basic-rules-pedestrian-still-crossing:
  layout: { type: street, crossing: pedestrian }
  view: { width: 34 }
  signals: [{ for: west, light: green }]
  roadUsers:
    A: { from: west, at: line, speed: 0 }
    walker: { type: pedestrian, from: north, at: middle, route: 4 }

basic-rules-queue-behind:
  layout: street
  roadUsers:
    A: { from: west, at: 8, route: 6 }
    first: { from: west, at: 1 }
    second: { type: van, from: west, at: -6.5 }
    third: { from: west, at: -14 }

basic-rules-late-turn:
  layout: { type: tJunction, setting: country }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: west, at: line+1, route: false }
    B: { type: van, from: west, at: line-6, route: false }

basic-rules-puddle:
  layout: street
  weather: rain
  view: { width: 34 }
  props: [{ type: puddle, at: [7, 2.3], size: [7, 2.2] }]
  roadUsers:
    A: { from: west, at: -10, route: 8 }
    adult: { type: pedestrian, at: [6, 4.7], heading: north }
    child: { type: child, at: [8, 4.7], heading: north }

basic-rules-cyclist-on-shoulder:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 30 }
  routes: never
  roadUsers:
    A: { from: west, at: -10 }
    B: { type: cyclist, from: west, lane: shoulder, at: 6 }

basic-rules-unmarked-road:
  layout: { type: countryRoad, gravel: true, centreLine: none, laneWidth: 2.8 }
  view: { width: 38 }
  roadUsers:
    eastbound: { from: west, at: -7, color: yellow }
    westbound: { from: east, at: 7, color: blue }

basic-rules-four-lanes:
  layout: { type: street, lanes: 2, centreLine: solid, setting: city }
  roadUsers:
    car: { from: west, at: -10, color: yellow }
    van: { type: van, from: east, at: 8 }

basic-rules-blocked-by-turning-car:
  layout: { type: tJunction, without: south, laneWidth: 3 }
  roadUsers:
    A: { from: west, at: -14.5, speed: 0, brakeLights: 'on' }
    B: { type: van, from: west, to: north, at: line, indicator: left, brakeLights: 'on' }
    oncoming: { from: east, at: 8 }
    following: { from: east, at: 16 }

basic-rules-police-at-red:
  layout: crossroads
  signals: [{ for: south, light: red }]
  roadUsers:
    A: { from: south, at: line, route: false }
    officer: { type: policeOfficer, at: [-0.8, 0], heading: east, arms: out }

basic-rules-green-and-stop:
  layout: crossroads
  signs: [{ sign: B2, for: south }]
  signals: [{ for: south, light: green }]
  roadUsers:
    A: { from: south }

basic-rules-dark-signal:
  layout: crossroads
  signs: [{ sign: B1, for: south }]
  signals: [{ for: south, light: 'off' }, { for: west, light: 'off' }]
  roadUsers:
    A: { from: south }
    B: { from: west }

basic-rules-red-on-priority-road:
  layout: crossroads
  signs: [{ sign: B4, for: west, at: -17 }]
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, at: line-3, route: false }

basic-rules-ambulance-at-green:
  layout: { type: crossroads, setting: city }
  signals: [{ for: south, light: green }, { for: west, light: red }]
  roadUsers:
    A: { from: south }
    ambulance: { type: ambulance, from: west, at: line-3, route: true }

basic-rules-group-of-children:
  layout: street
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -7, route: false }
    leader: { type: pedestrian, at: [4, -4.4], heading: north }
    first-child: { type: child, at: [3.2, -2.6], heading: north, color: orange }
    second-child: { type: child, at: [4.8, -2.6], heading: north, color: orange }
    third-child: { type: child, at: [3.2, -1], heading: north, color: orange }
    fourth-child: { type: child, at: [4.8, -1], heading: north, color: orange }
    fifth-child: { type: child, at: [3.2, 4.3], heading: north, color: orange }
    sixth-child: { type: child, at: [4.8, 4.3], heading: north, color: orange }

basic-rules-group-of-children-film:
  layout: street
  view: { width: 34 }
  routes: never
  roadUsers:
    A: { from: west, at: -14, speed: 3, steps: [{ stop: -3, until: 13 }] }
    leader: { type: pedestrian, at: [4, 0], heading: north, speed: 0.9, steps: [{ forward: 7 }, { stop: here }] }
    first-child: { type: child, at: [3.2, 1.8], heading: north, color: orange, speed: 0.9, steps: [{ forward: 7.4 }, { stop: here }] }
    second-child: { type: child, at: [4.8, 1.8], heading: north, color: orange, speed: 0.9, steps: [{ forward: 7.4 }, { stop: here }] }
    third-child: { type: child, at: [3.2, 4.6], heading: north, color: orange, start: 7, speed: 2, steps: [{ forward: 8.8 }, { stop: here }] }
    fourth-child: { type: child, at: [4.8, 4.6], heading: north, color: orange, start: 7.5, speed: 2, steps: [{ forward: 8.8 }, { stop: here }] }

basic-rules-convoy:
  layout: crossroads
  view: { width: 52 }
  roadUsers:
    A: { from: south, at: line, route: false }
    first-truck: { type: truck, color: green, from: west, at: 20 }
    second-truck: { type: truck, color: green, from: west, at: 7 }
    third-truck: { type: truck, color: green, from: west, at: -11 }
    fourth-truck: { type: truck, color: green, from: west, at: -23 }

basic-rules-dropped-box:
  layout: street
  view: { width: 34 }
  props: [{ type: box, at: [-1, 1.8] }]
  roadUsers:
    A: { from: west, at: 8, route: false, brakeLights: 'on' }
    following: { type: motorcycle, from: west, at: -13 }

basic-rules-car-reversing-at-you:
  layout: { type: carPark, parkedCars: [N2, N3, N5, N8, N9, S3, S5, S7, S10] }
  view: { width: 34 }
  roadUsers:
    A: { at: [-0.5, 0.2], heading: east }
    B: { at: [0, 6], heading: south, steps: [{ reverse: 1.5 }, { stop: here }], route: false }
  annotations: [{ type: arrow, from: [0, 3.6], to: [0, 1.5], color: blue }]

basic-rules-oncoming-flash:
  layout: crossroads
  roadUsers:
    A: { from: west, to: north, at: line }
    B: { from: east, at: line-6, lights: main, route: false }

basic-rules-order-rule:
  layout: crossroads
  roadUsers:
    A: { from: south }
    B: { from: west, at: line, route: false, brakeLights: 'on' }

basic-rules-order-sign:
  layout: crossroads
  signs: [{ sign: B2, for: south }]
  roadUsers:
    A: { from: south, at: line, route: false, brakeLights: 'on' }
    B: { from: west }

basic-rules-order-signal:
  extends: basic-rules-order-rule
  signs: [{ sign: B2, for: south }]
  signals: [{ for: south, light: green }, { for: west, light: red }]

basic-rules-order-police:
  extends: basic-rules-order-sign
  signals: [{ for: south, light: green }, { for: west, light: red }]
  roadUsers:
    officer: { type: policeOfficer, at: [0, -0.6], heading: south, arms: out }

basic-rules-others-mistakes-film:
  layout: crossroads
  routes: never
  signs: [{ sign: B4, for: west, at: -15 }, { sign: B1, for: south }, { sign: B1, for: north }]
  roadUsers:
    A: { from: west, at: -18.5, speed: 1.7, steps: [{ stop: line, until: 12 }, { speed: 4 }] }
    B: { from: south, at: outside, start: 4.5, speed: 3.5 }

basic-rules-special-consideration:
  layout: street
  view: { width: 28 }
  routes: never
  roadUsers:
    A: { from: west, at: -10 }
    van: { type: van, from: east, at: 9 }
    cyclist: { type: cyclist, from: east, at: -3 }
    adult: { type: pedestrian, at: [2, -4.7], heading: east }
    wheelchair-user: { type: wheelchairUser, at: [4, 4.6], heading: north }

basic-rules-who-goes-at-green:
  layout: { type: crossroads, setting: city }
  signals: [{ for: south, light: green }, { for: west, light: red }, { for: east, light: red }]
  roadUsers:
    A: { from: south }
    B: { from: west, at: line }
    C: { type: fireEngine, from: east, at: line-2 }
