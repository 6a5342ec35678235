- key: trains-stop-at-track
  items: [A39, B2]
