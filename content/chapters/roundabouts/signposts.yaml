- key: roundabouts-entry
  items: [B1, D3]
