tyres-brake-and-steer-film:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 44 }
  props: [{ type: box, at: [10, 1.3] }]
  roadUsers:
    A: { from: west, at: -20, speed: 5, indicator: 'off', brakeLights: { 0: 'off', 3.5: 'on' }, steps: [{ at: -2, lane: shoulder, over: 10, speed: 3 }, { stop: 11 }] }
tyres-stationary-queue-film:
  layout: motorway
  roadUsers:
    A: { from: west, at: -29, speed: 4.6, steps: [{ stop: 13 }] }
    B: { type: van, from: west, at: -15, speed: 4.6, steps: [{ at: 1, lane: left, over: 13 }] }
    stopped: { from: west, at: 23, speed: 0, indicator: hazard }
tyres-narrow-target:
  layout: countryRoad
  view: { width: 42 }
  routes: never
  roadUsers:
    A: { from: west, at: -16 }
    rider: { type: motorcycle, from: west, lane: 2.8, at: -2 }
    truck: { type: truck, from: west, at: 14 }
    oncoming: { from: east, at: 5 }
