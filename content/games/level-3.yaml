four-at-a-priority-road:
  level: 3
  order: [B, C, A, D]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Huvudleden kör först, B före C som svänger vänster. Sedan kör A före D, som också svänger vänster.
    en: The priority road goes first, B before C who is turning left. Then A goes before D, who is also turning left.
  scene:
    layout: { type: crossroads, setting: country }
    signs: [{ sign: B4, for: west, at: line-8 }, { sign: B1, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: south }
      B: { type: truck, from: west }
      C: { from: east, to: south }
      D: { from: north, to: east }

pedestrian-holds-up-three:
  level: 3
  order: [D, A, B, C]
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 61 §
  explanation:
    sv: Alla väjer för D vid övergångsstället. B svänger vänster och väntar på mötande A. C har väjningsplikt.
    en: Everyone gives way to D at the pedestrian crossing. B is turning left and waits for oncoming A. C must give way.
  scene:
    layout: { type: crossroads, north: { crossing: pedestrian } }
    signs: [{ sign: B1, for: north }]
    roadUsers:
      A: { from: east, to: north }
      B: { type: van, from: west, to: north }
      C: { from: north }
      D: { type: pedestrian, cross: north, from: east }

lights-out-with-signs:
  level: 3
  order: [B, C, A]
  source: 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: När signalerna är släckta gäller märkena, så A och C väjer för B. A svänger vänster och väntar också på C.
    en: When the lights are out the signs apply, so A and C give way to B. A is turning left and also waits for C.
  scene:
    layout: { type: crossroads, setting: city }
    signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
    signals: [{ for: south, light: 'off' }, { for: north, light: 'off' }, { for: west, light: 'off' }]
    roadUsers:
      A: { from: south, to: west }
      B: { from: west }
      C: { type: moped, from: north }

lights-out-without-signs:
  level: 3
  order: [C, A, B]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Signalerna är släckta och märken saknas, så högerregeln gäller. A väjer för C, och B väjer för A.
    en: The lights are out and there are no signs, so the right-hand rule applies. A gives way to C, and B gives way to A.
  scene:
    layout: { type: crossroads, setting: city }
    signals: [{ for: south, light: 'off' }, { for: east, light: 'off' }, { for: west, light: 'off' }]
    roadUsers:
      A: { from: south, to: west }
      B: { type: bus, from: west }
      C: { from: east }

green-overrides-the-stop-sign:
  level: 3
  order: [B, A, C]
  source: 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Grönt ljus gäller före stoppmärket. A svänger vänster och väntar på B. C har rött, trots huvudleden.
    en: A green light overrides the stop sign. A is turning left and waits for B. C has red, despite the priority road.
  scene:
    layout: crossroads
    signs: [{ sign: B2, for: south }, { sign: B2, for: north }, { sign: B4, for: west, at: line-8 }]
    signals: [{ for: south, light: green }, { for: north, light: green }, { for: west, light: red }]
    roadUsers:
      A: { from: south, to: west }
      B: { from: north }
      C: { type: van, from: west }

right-turn-unlocks-four:
  level: 3
  order: [A, D, B, C]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: A svänger höger och korsar inte C:s kurs. Sedan ger högerregeln ordningen D, B och sist C.
    en: A is turning right and does not cross the path of C. The right-hand rule then gives the order D, B and lastly C.
  scene:
    layout: crossroads
    roadUsers:
      A: { from: south, to: east }
      B: { from: north }
      C: { type: van, from: east }
      D: { from: west }

fire-engine-unlocks-four:
  level: 3
  order: [C, B, D, A]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 18 §
  explanation:
    sv: Brandbilen C har blåljusen på och får fri väg. Då har B ingen till höger. D väjer för B, och A för D.
    en: Fire engine C has its blue lights on and gets free passage. B then has nobody on the right. D gives way to B, and A to D.
  scene:
    layout: { type: crossroads, setting: city }
    roadUsers:
      A: { from: south }
      B: { type: motorcycle, from: north }
      C: { type: fireEngine, from: west }
      D: { from: east }

tram-must-give-way:
  level: 3
  order: [C, A, B]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Här har spårvagnen B väjningsplikt genom ett märke och kör sist. A svänger vänster och väntar på C.
    en: Here a sign makes tram B give way, so it goes last. A is turning left and waits for C.
  scene:
    layout: { type: crossroads, setting: city }
    signs: [{ sign: B1, for: west }, { sign: B1, for: east }]
    roadUsers:
      A: { from: south, to: west }
      B: { type: tram, from: west }
      C: { from: north }

driveway-opposite-a-street:
  level: 3
  order: [D, C, B, A]
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 21 §
  explanation:
    sv: A kör ut över gångbanan och väjer för alla. Mellan de andra gäller högerregeln, så C väjer för D och B för C.
    en: A is coming out across the pavement and gives way to everyone. The right-hand rule applies to the others, so C gives way to D, and B to C.
  scene:
    layout: { type: crossroads, south: { driveway: true, laneWidth: 3 } }
    props: [{ type: house, at: [8.5, 10] }]
    roadUsers:
      A: { from: south }
      B: { from: east }
      C: { from: north, to: east }
      D: { type: van, from: west }

turning-over-a-cycle-crossing:
  level: 3
  order: [C, A, B, D]
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 61 a §
  explanation:
    sv: Alla väjer för C på cykelöverfarten. B svänger vänster och väntar på mötande A. D har väjningsplikt och kör sist.
    en: Everyone gives way to C on the cycle crossing. B is turning left and waits for oncoming A. D must give way and goes last.
  scene:
    layout: { type: tJunction, cyclePath: true, south: { crossing: cycleCrossing } }
    signs: [{ sign: [B1, B8], for: south, at: line-5 }]
    roadUsers:
      A: { from: west, to: south }
      B: { from: east, to: south }
      C: { type: cyclist, from: west }
      D: { from: south, to: west }

police-car-against-red:
  level: 3
  order: [B, A, C]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Polisbilen B har blåljusen på och ska få fri väg, fast de andra har grönt. C svänger vänster och väntar på A.
    en: Police car B has its blue lights on and must get free passage, although the others have green. C is turning left and waits for A.
  scene:
    layout: { type: crossroads, setting: city }
    signals: [{ for: south, light: green }, { for: north, light: green }, { for: west, light: red }]
    roadUsers:
      A: { from: south }
      B: { type: policeCar, from: west }
      C: { type: van, from: north, to: east }

ambulance-from-the-side-road:
  level: 3
  order: [C, A, D, B]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Ambulansen C har blåljusen på och får fri väg även av dem på huvudleden. D svänger vänster och väntar på A. B har väjningsplikt.
    en: Ambulance C has its blue lights on and gets free passage even from those on the priority road. D is turning left and waits for A. B must give way.
  scene:
    layout: { type: crossroads, setting: forest }
    signs: [{ sign: B4, for: west, at: line-8 }, { sign: B1, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: west }
      B: { from: north }
      C: { type: ambulance, from: south }
      D: { from: east, to: south }

country-junction-warning:
  level: 3
  order: [D, B, A, C]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Märket varnar bara för korsningen, så högerregeln gäller. D korsar inte C:s kurs och kör först. Sedan följer B, A och C.
    en: The sign only warns of the junction, so the right-hand rule applies. D does not cross the path of C and goes first. B, A and C follow.
  scene:
    layout: { type: crossroads, setting: country }
    signs: [{ sign: A28, for: west, at: line-10 }]
    roadUsers:
      A: { from: west }
      B: { type: tractor, from: south }
      C: { from: north }
      D: { type: motorcycle, from: east, to: north }

stop-sign-opposite-give-way:
  level: 3
  order: [C, A, B]
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Båda märkena gäller mot C på den korsande vägen. När A har stannat kör A före B, eftersom B svänger vänster.
    en: Both signs apply towards C on the crossing road. Once A has stopped, A goes before B, because B is turning left.
  scene:
    layout: crossroads
    signs: [{ sign: B2, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: south }
      B: { from: north, to: east }
      C: { type: bus, from: east }
