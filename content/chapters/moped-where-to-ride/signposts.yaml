- key: moped-cycle-path-no-moped
  items: [D4, { text: Ej moped }]
- key: moped-parking-motorcycle
  items: [E19, { symbol: motorcycle }]
- key: moped-parking-fee
  items: [E19, { text: Avgift }]
