- key: warning-truck-ban-in-town
  items: [E5, C7]
- key: warning-no-left-turn-stretch
  items: [C25-left, { text: 0-600 m }]
