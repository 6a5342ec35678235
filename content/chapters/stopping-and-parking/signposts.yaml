- key: parking-fee-hours
  items: [E19, { text: [Avgift, 9-18, (9-15)] }]
- key: parking-one-plate
  items: [E19, { text: [2 tim, Avgift, 9-18] }]
- key: parking-two-plates
  items: [E19, { text: 2 tim }, { text: [Avgift, 9-18] }]
- key: parking-cleaning-night
  items: [E19, { inset: C35, text: [Tisd, 0-6] }]
- key: parking-residents
  items: [E19, { text: 1 tim }, T19]
- key: parking-ban-daytime
  items: [C35, { text: [8-18, (8-14)] }]
- key: parking-ban-ends
  items: [C35, { arrow: down }]
- key: parking-ban-both-ways
  items: [C39, { arrow: up-down }]
- key: parking-rush-hour
  items: [C35, { inset: C39, text: 7-9 }]
- key: parking-disabled
  items: [E19, T7]
- key: parking-charging
  items: [E19, T24]
- key: parking-motorcycles
  items: [E19, { symbol: motorcycle }]
- key: parking-disc
  items: [E19, T17]
- key: parking-ticket
  items: [E19, { text: 1 tim }, T20]
