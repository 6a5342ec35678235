loads-wide-turn-film:
  layout: { type: crossroads, cornerRadius: 9 }
  view: { width: 52, x: -8, y: 5 }
  roadUsers:
    A: { from: west, to: south, trailer: caravan, at: line-10, speed: 3, steps: [{ at: line-6, speed: 1.8 }] }
loads-corner:
  layout: crossroads
  roadUsers:
    A: { from: west, to: south, trailer: caravan }
    child: { type: child, at: [-5.2, 5.2], heading: east }
    walker: { type: pedestrian, at: [9, -4.6], heading: east }
    other: { type: pedestrian, at: [-10, -4.6], heading: west }
