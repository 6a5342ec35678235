moped-pedestrian-ahead:
  layout: street
  view: { width: 22, y: 1 }
  routes: never
  roadUsers:
    A: { type: moped, from: west, lane: edge, at: -7 }
    walker: { type: pedestrian, at: [4, 4.3], heading: 55, color: red }
moped-brake-test-film:
  layout: { type: street, parking: south }
  view: { width: 32, y: 1 }
  roadUsers:
    A:
      type: moped
      from: west
      lane: parking
      at: -13
      start: 1.5
      speed: 2.6
      steps: [{ lane: edge, over: 6 }, { stop: -1, until: 9.5 }, { speed: 4 }]
  annotations: [{ type: sight, from: A, direction: -165, length: 8, show: [4, 6] }]
