truck-following-car:
  layout: countryRoad
  view: { width: 46 }
  roadUsers:
    A: { type: truck, from: west, at: -12, route: false }
    B: { from: west, at: 12, route: false }
truck-following-distance-film:
  layout: countryRoad
  view: { width: 60 }
  routes: never
  roadUsers:
    A: { type: truck, from: west, at: -25, speed: 3.5, steps: [{ stop: 7 }] }
    B: { from: west, at: -1, speed: 3.5, steps: [{ stop: 17, hard: true }] }
    deer: { type: deer, from: north, cross: 23, start: 2.5, speed: 1.6 }
  annotations: [{ type: distance, from: A, to: B }]
