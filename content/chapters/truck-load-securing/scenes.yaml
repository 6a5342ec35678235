truck-roundabout-approach:
  layout: { type: roundabout, setting: country }
  roadUsers:
    A: { type: truck, from: west, to: east, route: 40 }
truck-roundabout-film:
  extends: truck-roundabout-approach
  view: { width: 66 }
  roadUsers:
    A: { at: line-12, speed: 5, steps: [{ at: line-7, speed: 2.2 }, { at: exit+9, speed: 4 }] }
