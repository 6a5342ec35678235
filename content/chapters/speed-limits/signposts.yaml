- key: speed-town-forty
  items: [E5, C31-40]
- key: speed-school-hours
  items: [C31-30, { text: 7-17 }]
- key: speed-roadworks-fifty
  items: [A20, C31-50]
- key: speed-limit-ahead
  items: [C31-50, { text: 200 m }]
