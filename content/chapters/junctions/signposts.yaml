- key: junctions-give-way-ahead
  items: [B1, { text: 100 m }]
- key: junctions-stop-ahead
  items: [B1, T3-200]
- key: junctions-all-way-stop
  items: [B2, T14]
- key: junctions-all-way-give-way
  items: [B1, T13]
- key: junctions-priority-road-turns
  items: [B4, T15-left]
