warning-before-the-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  signs: [{ sign: A1-right, for: west, at: -22 }]
  roadUsers:
    A: { from: west, at: -31, speed: 4.2, steps: [{ at: -18, speed: 2.2 }, { at: 5, speed: 4.5 }] }
    B: { type: van, from: east, at: outside, start: 4, speed: 4 }
warning-no-entry:
  layout: { type: crossroads, east: { lanes: [1, 0] } }
  signs: [{ sign: C1, for: east, exit: true }]
  roadUsers:
    A: { from: west, to: south, at: line-9, speed: 2.5, steps: [{ stop: line, until: 9 }] }
    B: { from: east, at: outside, start: 2, speed: 4 }
warning-ban-extent:
  layout: crossroads
  view: { width: 49, x: -6 }
  signs: [{ sign: C7, for: west, at: -24 }]
  annotations: [{ type: zone, from: [-24, -3.5], to: [-4.5, 3.5], color: red }]
warning-ban-past-exit:
  layout: { type: tJunction, south: { driveway: true } }
  signs: [{ sign: C19-30, for: west, at: -13 }]
  roadUsers:
    A: { from: west, at: -17 }
warning-no-left-turn:
  layout: { type: crossroads, north: { centreLine: none } }
  signs: [{ sign: C25-left, for: south }, { sign: C1, for: north, exit: true }]
  roadUsers:
    A: { from: south, route: false }
warning-open-street:
  layout: { type: crossroads, centreLine: none }
  signs:
    - { sign: C1, for: north, exit: true }
    - { sign: C15, for: west, exit: true }
    - { sign: C2, for: east, exit: true }
  roadUsers:
    A: { from: south, route: false }
  areas:
    left-street: { at: [-12, 0], radius: 5 }
    street-ahead: { at: [0, -9], radius: 4 }
    right-street: { at: [12, 0], radius: 5 }
warning-find-the-reason:
  layout: { type: street, parking: south, parkedCars: { south: [3, 12] } }
  signs: [{ sign: A15, for: west, at: -9 }]
  roadUsers:
    A: { from: west, at: -15 }
    child: { type: child, at: [7, 5.2], heading: north }
    walker: { type: pedestrian, at: [-4, -4.6], heading: west }
    van: { type: van, from: east, at: 15 }
warning-tractor-ban:
  layout: countryRoad
  view: { width: 42 }
  signs: [{ sign: C27, for: west, at: -6 }]
  roadUsers:
    A: { from: west, at: -12, route: false }
    B: { type: tractor, from: west, at: 5, route: false }
warning-tractor-junction:
  layout: { type: tJunction, setting: country }
  signs: [{ sign: B1, for: south }]
  roadUsers:
    A: { from: west, at: -4, route: false }
    B: { type: tractor, from: west, at: 12, route: false }
warning-tractor-ban-ends:
  extends: warning-tractor-ban
  signs: [{ sign: C28, for: west, at: -6 }]
warning-tractor-overtaken:
  layout: countryRoad
  view: { width: 42 }
  roadUsers:
    A: { from: west, lane: oncoming, at: -6 }
    B: { type: tractor, from: west, at: -3, route: false }
