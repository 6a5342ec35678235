- key: instruction-ban-weekdays
  items: [C3, { text: 7-19 }]
- key: instruction-ban-with-saturday
  items: [C3, { text: [7-19, (9-15)] }]
- key: instruction-ban-all-days
  items: [C3, { text: [7-19, (9-15), { red: 11-14 }] }]
- key: instruction-night-ban
  items: [C2, { text: 22-6 }]
- key: instruction-rush-hour-turn-ban
  items: [C25-left, { text: [7-9, 15-18] }]
- key: instruction-market-day
  items: [C2, { text: [Torsd, 6-15] }]
- key: instruction-no-mopeds
  items: [D4, { text: Ej moped }]
- key: instruction-motorway-ends-ahead
  items: [E2, { text: 500 m }]
- key: instruction-elk-stretch
  items: [A19, { text: '0,5-3 km' }]
- key: instruction-closed-ahead
  items: [C2, { text: 300 m }]
- key: instruction-works-to-the-right
  items: [A20, { arrow: turn-right }]
- key: instruction-distance-rule-ends
  items: [C19-50, { arrow: down }]
- key: instruction-trucks-straight-on
  items: [D1-straight, { symbol: truck }]
- key: instruction-trucks-over-weight
  items: [C7, T5-12]
- key: instruction-clear-width
  items: [A5, T4-3.5]
- key: instruction-impaired-sight
  items: [A13, T9]
- key: instruction-impaired-hearing
  items: [A15, T10]
- key: instruction-two-signs-one-plate
  items: [A20, A11, { text: 0-2 km }]
- key: instruction-camera-stretch
  items: [E24, { text: 0-12 km }]
