- key: motorways-limit-120
  items: [E1, C31-120]
