vulnerable-parked-row:
  layout: { type: street, parking: south, parkedCars: { south: [-3, 3, 10] } }
  view: { width: 32, y: 2 }
  roadUsers:
    A: { from: west, at: -11 }

vulnerable-ball:
  extends: vulnerable-parked-row
  roadUsers:
    ball: { type: ball, at: [6.5, 0.8], heading: north }
  annotations:
    - { type: arrow, from: [6.5, 0], to: [6.5, -2.8] }

vulnerable-ball-film:
  extends: vulnerable-parked-row
  roadUsers:
    A: { at: -14, speed: 3.5, steps: [{ stop: -0.5 }] }
    ball: { type: ball, at: [6.5, 6], heading: north, start: 1.2, speed: 2.5, steps: [{ forward: 11.5 }, { stop: here }] }
    child: { type: child, at: [6.5, 7.4], heading: north, start: 4.5, speed: 1.8, color: red, steps: [{ forward: 11 }, { stop: here }] }
    friend: { type: child, at: [6.5, 9], heading: north, start: 8.5, speed: 1.8, color: green, steps: [{ forward: 11 }, { stop: here }] }

vulnerable-first-child:
  extends: vulnerable-parked-row
  roadUsers:
    A: { at: -6, route: false, brakeLights: on }
    child: { type: child, at: [6.5, -4.4], heading: north, color: red }

vulnerable-between-cars:
  layout: { type: street, parking: south, parkedCars: { south: [-5, 10] } }
  view: { width: 34, y: 1 }
  roadUsers:
    A: { from: west, at: -12 }
    van: { type: van, from: west, lane: parking, at: 2, speed: 0 }
    child: { type: child, at: [6.2, 5], heading: north }
    walker: { type: pedestrian, at: [-2, -4.6], heading: east }
    pram: { type: pramPusher, at: [11, -4.6], heading: west }

vulnerable-bus-opposite:
  layout: countryRoad
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -16 }
    bus: { type: bus, from: east, lane: edge, at: 5, speed: 0, color: orange }

vulnerable-school-bus-film:
  extends: vulnerable-bus-opposite
  roadUsers:
    A: { at: -21, speed: 4, steps: [{ at: -11, speed: 2.2 }, { stop: 3 }] }
    child: { type: child, at: [12, -5], heading: south, start: 4.5, speed: 1.5, color: red, steps: [{ forward: 10.5 }, { stop: here }] }

vulnerable-late-for-bus:
  extends: vulnerable-bus-opposite
  view: { width: 38 }
  roadUsers:
    A: { at: -14 }
    child: { type: child, at: [4, 5.6], heading: 335, color: red }
    waiting: { type: child, at: [0.5, -5.2], heading: south, color: green }
    parent: { type: pedestrian, at: [8, -5.8], heading: west }

vulnerable-bus-ahead:
  layout: countryRoad
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -15, route: false }
    bus: { type: bus, from: west, lane: edge, at: 6, speed: 0, color: orange, brakeLights: on }

vulnerable-bus-left:
  layout: { type: countryRoad, busStop: { x: -1, bay: false } }
  view: { width: 44 }
  roadUsers:
    A: { from: west, at: -17 }
    bus: { type: bus, from: west, at: 15, color: orange }
    child: { type: child, at: [-3, 4.8], heading: north, color: red }
    friend: { type: child, at: [-1, 4.9], heading: north, color: green }

vulnerable-cane:
  layout: { type: street, crossing: pedestrian }
  view: { width: 28 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: -10, speed: 3, route: false, steps: [{ stop: crossing-1, until: 15.5 }] }
    walker: { type: caneUser, from: south, start: 5.5 }

vulnerable-cyclist-parked:
  layout: street
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -12, route: false }
    cyclist: { type: cyclist, from: west, at: -1 }
    parked: { from: west, lane: kerb, at: 8, speed: 0 }

vulnerable-cyclist-swings-out-film:
  extends: vulnerable-cyclist-parked
  roadUsers:
    A: { at: -20, speed: 3.2, steps: [{ at: -15, speed: 1.9 }, { at: -4, lane: -0.6, over: 7 }] }
    cyclist: { at: -9, speed: 2, steps: [{ at: -2, lane: 0.4, over: 6 }, { at: 12, lane: edge, over: 6 }] }

vulnerable-pothole:
  layout: street
  view: { width: 32 }
  props:
    - { type: pothole, at: [7, 2.8] }
  roadUsers:
    A: { from: west, at: -11, route: false }
    cyclist: { type: cyclist, from: west, at: -1 }
    walker: { type: pedestrian, at: [9, -4.6], heading: west }
  areas: { pothole: { at: [7, 2.8], radius: 2.4 } }

vulnerable-behind-van:
  layout: crossroads
  roadUsers:
    A: { from: west, to: north }
    van: { type: van, from: east, at: 8 }
    motorcycle: { type: motorcycle, from: east, lane: edge, at: 16 }
    behind: { from: west, at: -18 }

vulnerable-horse:
  layout: countryRoad
  view: { width: 38 }
  roadUsers:
    A: { from: west, at: -12, route: false }
    rider: { type: horseRider, from: west, lane: 3.1, at: 6 }

vulnerable-horse-film:
  extends: vulnerable-horse
  view: { width: 50 }
  roadUsers:
    A: { at: -26, speed: 4, steps: [{ at: -22, speed: 3 }, { at: -15, lane: oncoming }, { at: 15, lane: right }] }
    rider: { at: -5, speed: 0.8 }

vulnerable-horse-meeting:
  layout: { type: countryRoad, gravel: true, laneWidth: 2.6, centreLine: none }
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -10, route: false }
    rider: { type: horseRider, at: [8, -1.3], heading: 245 }

vulnerable-mid-block:
  layout: street
  view: { width: 32 }
  roadUsers:
    A: { from: west, at: -11 }
    walker: { type: pedestrian, at: [7, -0.5], heading: south, color: beige }

vulnerable-child-kerb:
  layout: street
  view: { width: 28 }
  roadUsers:
    A: { from: west, at: -9 }
    child: { type: child, at: [7, 4.2], heading: 315, color: red }

vulnerable-both-sides:
  layout: { type: street, centreLine: none }
  view: { width: 30 }
  roadUsers:
    A: { from: west, at: -10 }
    child: { type: child, at: [6, 4.3], heading: north, color: red }
    friend: { type: child, at: [6, -4.4], heading: south, color: green }
    sibling: { type: child, at: [8, -4.5], heading: south, color: purple }

vulnerable-ice-cream:
  layout: { type: street, centreLine: none }
  view: { width: 34 }
  roadUsers:
    A: { from: west, at: -12 }
    B: { type: van, from: east, lane: kerb, at: 6, speed: 0 }

vulnerable-cyclist-ahead:
  layout: street
  view: { width: 28 }
  roadUsers:
    A: { from: west, at: -8, route: false }
    cyclist: { type: cyclist, from: west, at: 5 }

vulnerable-patrol:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32 }
  signs: [{ sign: B3, for: west, at: -1 }]
  roadUsers:
    A: { from: west, at: -11, route: false }
    patrol: { type: pedestrian, at: [4, 4.2], heading: north, color: orange, arms: out }
    child: { type: child, at: [3.4, 5.8], heading: north, color: red }
    friend: { type: child, at: [5.1, 5.8], heading: north, color: green }

vulnerable-crossing-wait:
  layout: { type: street, crossing: pedestrian }
  view: { width: 28 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, at: crossing-2, speed: 0, brakeLights: on }
    walker: { type: pedestrian, at: [4, -0.3], heading: south, color: purple }

vulnerable-wheelchair:
  extends: vulnerable-crossing-wait
  roadUsers:
    walker: { type: wheelchairUser, at: [4, 2.9] }

vulnerable-cyclist-junction:
  layout: { type: tJunction, without: south, setting: country }
  view: { width: 36, x: -6, y: -2 }
  roadUsers:
    A: { from: west, at: -18, route: false }
    cyclist: { type: cyclist, from: west, at: -7 }

vulnerable-walker-ahead:
  layout: { type: countryRoad, laneWidth: 2, centreLine: none }
  view: { width: 26 }
  roadUsers:
    A: { from: west, at: -7, lane: 0.5, route: false }
    walker: { type: pedestrian, at: [4, -0.6], heading: east, color: red }

vulnerable-phone:
  layout: { type: street, setting: city }
  view: { width: 28 }
  roadUsers:
    A: { from: west, at: -9 }
    walker: { type: pedestrian, at: [7, 4.8], heading: 20, color: green }

vulnerable-cycle-path:
  layout: { type: crossroads, cyclePath: true, south: { crossing: cyclePassage }, north: { crossing: cyclePassage } }
  roadUsers:
    A: { from: west, to: south }
    cyclist: { type: cyclist, from: west, at: -17 }

vulnerable-two-way-path:
  layout: { type: tJunction, cyclePath: true, south: { crossing: cyclePassage } }
  view: { y: 5 }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: south, to: east, at: crossing }
    passing: { from: west, at: -17 }

vulnerable-right-hook:
  layout: crossroads
  view: { width: 38, x: -4 }
  roadUsers:
    A: { from: west, to: south, at: -16, route: false, indicator: right }
    cyclist: { type: cyclist, from: west, at: -9 }

vulnerable-scooter:
  layout: street
  view: { width: 26 }
  props:
    - { type: pothole, at: [8, 2.7] }
    - { type: pothole, at: [11, 1.2] }
  roadUsers:
    A: { from: west, at: -7, route: false }
    scooter: { type: eScooter, from: west, at: 3 }

vulnerable-oncoming-motorcycle:
  layout: { type: crossroads, setting: country }
  roadUsers:
    A: { from: west, to: north }
    B: { type: motorcycle, from: east, at: 17, route: 7 }

vulnerable-motorcycle-left:
  layout: countryRoad
  view: { width: 34 }
  props:
    - { type: gravel, at: [11, 2.7], size: [5, 1.6] }
  roadUsers:
    A: { from: west, at: -11, route: false }
    B: { type: motorcycle, from: west, lane: 0.8, at: 3 }

vulnerable-moped-queue:
  layout: { type: crossroads, setting: city, laneWidth: 4.2 }
  view: { width: 40, x: -5 }
  roadUsers:
    A: { from: west, to: south, at: line-1 }
    behind: { from: west, at: -19 }
