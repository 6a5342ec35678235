accident-crash:
  layout: countryRoad
  view: { width: 44 }
  props:
    - { type: skidMarks, from: [0, 1.75], to: [7, 2] }
  roadUsers:
    A: { from: west, lane: edge, at: -14, speed: 0, indicator: hazard }
    first: { at: [9.5, 2.4], heading: 115, color: red }
    second: { at: [14.2, 1.6], heading: 215, color: silver }

accident-first-on-scene-film:
  extends: accident-crash
  view: { width: 56, x: -6 }
  roadUsers:
    A: { at: -26, speed: 5, indicator: { 0: off, 4.5: hazard }, steps: [{ stop: -8 }] }
    B: { from: west, at: outside, start: 7, route: false, steps: [{ stop: -21 }] }
  annotations:
    - { type: text, at: [-8, 7], text: '112', show: [12.5, 17] }

accident-crash-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  roadUsers:
    first: { at: [11, 2], heading: 115, color: red }
    second: { at: [16.4, 1.2], heading: 215, color: silver }
    approaching: { from: west, at: -24, color: blue }

accident-stranded-bend:
  layout: { type: countryRoad, bend: sharpRight, setting: forest, centreLine: warning }
  signs: [{ sign: C31-70, for: west, at: -20 }]
  roadUsers:
    A: { from: west, lane: edge, at: 7, speed: 0, indicator: hazard }

accident-leak:
  layout: countryRoad
  view: { width: 26, x: 11 }
  props:
    - { type: oil, at: [8, 0], size: [4, 2] }
  roadUsers:
    first: { at: [9.5, 2.4], heading: 115, color: red }
    second: { at: [14.2, 1.6], heading: 215, color: silver }

accident-traces:
  extends: accident-leak
  view: { width: 32, x: 7 }
  props:
    - { type: skidMarks, from: [-5, 1.6], to: [7, 2] }
    - { type: gravel, at: [12, -1], size: [4, 2] }
  roadUsers:
    helper: { type: pedestrian, at: [7, -2.4], heading: east }

accident-unsafe-place:
  layout: { type: countryRoad, shoulder: true }
  view: { width: 38, y: 2 }
  props:
    - { type: guardRail, from: [-19, 6.9], to: [19, 6.9] }
  roadUsers:
    first: { from: west, at: 4, speed: 0, indicator: hazard, color: red }
    second: { from: west, at: 9, speed: 0, indicator: hazard }
    exposed: { type: pedestrian, at: [0, 1.6], heading: east }
    sheltered: { type: pedestrian, at: [-6, 9], heading: north }
    caller: { type: pedestrian, at: [-12, 9.5], heading: east }

accident-wait-points:
  layout: countryRoad
  view: { width: 34, y: 2 }
  props:
    - { type: guardRail, from: [-17, 4.8], to: [17, 4.8] }
  roadUsers:
    A: { from: west, lane: edge, at: 4, speed: 0, indicator: hazard }
  annotations:
    - { type: text, at: [-4, 2], text: '1' }
    - { type: text, at: [9, 2], text: '2' }
    - { type: text, at: [-7, 8], text: '3' }

accident-minor:
  layout: { type: street, parking: south }
  view: { width: 36, x: 2 }
  roadUsers:
    A: { from: west, at: -3, speed: 0, indicator: hazard }
    B: { from: west, at: -7.6, speed: 0, indicator: hazard }

accident-minor-moved:
  extends: accident-minor
  roadUsers:
    A: { speed: 3, indicator: right, steps: [{ lane: parking, over: 12 }] }
    B: { speed: 2, indicator: right, steps: [{ lane: parking, over: 12 }] }

accident-minor-exchange:
  extends: accident-minor
  roadUsers:
    A: { lane: parking, at: 12, indicator: off }
    B: { lane: parking, at: 4, indicator: off }
    first: { type: pedestrian, at: [9.2, 7.3], heading: west, color: yellow }
    second: { type: pedestrian, at: [7.2, 7.3], heading: east, color: blue }

accident-rescue:
  layout: { type: street, lanes: 2 }
  view: { width: 52 }
  props:
    - { type: cones, from: [-7, 6.6], to: [-1, 3.9] }
  roadUsers:
    A: { from: west, lane: left, at: -18 }
    police: { type: policeCar, from: west, at: 3, speed: 0 }
    crashed: { at: [10.5, 6], heading: 115, color: red }
    ambulance: { type: ambulance, from: west, at: 19, speed: 0 }
    officer: { type: policeOfficer, at: [14.3, 5], heading: west }

accident-passing-film:
  extends: accident-rescue
  roadUsers:
    A: { lane: right, at: -27, speed: 4, steps: [{ at: -19, lane: left, speed: 3 }] }

accident-barrier:
  layout: { type: countryRoad, lanes: [2, 1], centreLine: barrier }
  view: { width: 44 }
  roadUsers:
    first: { from: west, lane: left, at: -6, color: yellow }
    second: { type: van, from: west, at: 4 }
    truck: { type: truck, from: east, at: 10 }

accident-parking-scrape:
  layout: { type: carPark, parkedCars: [N4, N7, S4, S9] }
  view: { width: 28, y: 2 }
  roadUsers:
    A: { at: [-0.2, 4.4], heading: 160 }
    parked: { at: [3, 6.6], heading: south, color: red }

accident-junction-crash:
  layout: crossroads
  view: { width: 36 }
  roadUsers:
    A: { at: [-1.6, 1.75], heading: east, indicator: hazard }
    B: { at: [1.75, 2], heading: north, indicator: hazard }
    waiting: { from: west, at: -13, speed: 0, brakeLights: on }
