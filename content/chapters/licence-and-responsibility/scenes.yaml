licence-roadside-check:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 30, y: 3 }
  roadUsers:
    A: { from: west, lane: shoulder, at: 4, speed: 0 }
    patrol: { type: policeCar, from: west, lane: shoulder, at: -6, speed: 0 }
    officer: { type: policeOfficer, at: [4.5, 7.2], heading: north }

licence-overtaking-at-crossing:
  layout: { type: street, crossing: pedestrian }
  view: { width: 32 }
  signs: [{ sign: B3, for: west }]
  roadUsers:
    A: { from: west, lane: oncoming, at: -1, route: 9 }
    B: { type: van, from: west, at: -2, route: false }

licence-red-light:
  layout: { type: crossroads, setting: city }
  view: { width: 36 }
  signals: [{ for: west, light: red }]
  roadUsers:
    A: { from: west, at: line+3 }

licence-minor-collision:
  layout: { type: carPark, parkedCars: [N2, N3, N7, N10, S3, S5, S9] }
  view: { width: 32 }
  roadUsers:
    A: { at: [-1, 1], heading: east }
    B: { at: [0, 4.4], heading: south, brakeLights: 'on' }
  annotations: [{ type: ring, at: [0, 2.1], radius: 1.6, color: red }]

licence-cyclist-on-red:
  layout: { type: street, setting: city, crossing: pedestrian }
  view: { width: 28, x: 1 }
  signals: [{ for: west, light: red }]
  roadUsers:
    B: { type: cyclist, from: west, lane: right, at: -2, route: 11 }
    walker: { type: pedestrian, at: [4.6, 3.2], heading: north }
    stroller: { type: pramPusher, at: [3.6, -1.2], heading: south }

licence-street-race:
  layout: { type: street, setting: city, crossing: pedestrian, crossingX: 12 }
  view: { width: 38 }
  signs: [{ sign: [A15, C31-30], for: west, at: -14 }]
  roadUsers:
    B: { from: west, at: -7, route: 10 }
    C: { from: west, lane: oncoming, at: -9, route: 10 }
    child: { type: child, at: [12, 4.5], heading: north }
    friend: { type: child, at: [10, 4.8], heading: east }

licence-blocking:
  layout: { type: street, setting: city }
  view: { width: 42 }
  roadUsers:
    B: { from: west, at: 0, speed: 0, brakeLights: 'on' }
    C: { from: east, at: 0, speed: 0, brakeLights: 'on' }
    bus: { type: bus, from: west, at: -12, speed: 0, brakeLights: 'on' }
    van: { type: van, from: east, at: 9, speed: 0, brakeLights: 'on' }
    last: { from: east, at: 16, speed: 0, brakeLights: 'on' }
