- key: truck-ban-above-weight
  items: [C7, { text: 12 t }]
- key: truck-ban-at-night
  items: [C7, { text: 22-06 }]
- key: truck-parking-for-cars
  items: [E19, { symbol: car }]
- key: truck-tunnel-category
  items: [C9, T23]
