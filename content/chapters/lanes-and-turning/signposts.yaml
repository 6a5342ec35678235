- key: lanes-bus-lane-hours
  items: [D10, { text: 7-9 }]
