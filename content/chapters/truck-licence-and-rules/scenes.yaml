truck-queue-behind:
  layout: { type: countryRoad, bend: left, setting: forest, laneWidth: 3, centreLine: warning }
  roadUsers:
    A: { type: truck, from: west, at: 5 }
    first: { from: west, at: -6, color: blue }
    second: { from: west, at: -13, color: red }
    third: { from: west, at: -20, color: white }
truck-being-overtaken-film:
  layout: { type: countryRoad, setting: forest }
  view: { width: 70 }
  props: [{ type: asphalt, at: [8, 5.4], size: [30, 4.2] }]
  roadUsers:
    A:
      type: truck
      from: west
      at: -14
      speed: 3.5
      steps: [{ at: -5, lane: 5.6, over: 14 }, { stop: here+3 }]
    first: { from: west, at: -25, color: blue, speed: 3.2 }
    second: { from: west, at: -32, color: red, speed: 3.2 }
truck-unmarked-junction:
  layout: crossroads
  roadUsers:
    A: { type: truck, from: west }
    B: { from: south }
    C: { type: moped, from: east }
