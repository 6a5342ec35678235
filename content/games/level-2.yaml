three-going-straight:
  level: 2
  order: [C, B, A]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: C har ingen till höger och kör först. B väjer för C, och A väjer för B.
    en: C has nobody on the right and goes first. B gives way to C, and A gives way to B.
  scene:
    layout: crossroads
    roadUsers:
      A: { from: south }
      B: { from: east }
      C: { from: north }

bus-has-no-priority-in-a-junction:
  level: 2
  order: [B, A, C]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Högerregeln gäller alla tre. A väjer för mopeden B, och bussen C väjer för A.
    en: The right-hand rule applies to all three. A gives way to moped B, and bus C gives way to A.
  scene:
    layout: { type: crossroads, setting: city }
    roadUsers:
      A: { from: south }
      B: { type: moped, from: east }
      C: { type: bus, from: west }

left-turn-from-the-right:
  level: 2
  order: [A, B, C]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: A har ingen till höger. B väjer för A. C har B till höger och väjer, trots att B svänger vänster.
    en: A has nobody on the right. B gives way to A. C has B on the right and gives way, even though B is turning left.
  scene:
    layout: crossroads
    roadUsers:
      A: { from: south }
      B: { from: west, to: north }
      C: { type: van, from: north }

priority-road-clears-first:
  level: 2
  order: [C, B, A]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: B och C kör på huvudleden. B svänger vänster och väntar på mötande C. A har väjningsplikt mot båda.
    en: B and C are on the priority road. B is turning left and waits for oncoming C. A must give way to both.
  scene:
    layout: { type: crossroads, setting: forest }
    signs: [{ sign: B4, for: west, at: line-8 }, { sign: B1, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: south }
      B: { from: east, to: south }
      C: { type: motorcycle, from: west }

left-turn-before-the-stop-sign:
  level: 2
  order: [B, C, A]
  source: 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: C svänger vänster och får inte hindra mötande B, som ska in på samma väg. A har stopplikt och kör sist.
    en: C is turning left and must not obstruct oncoming B, who is entering the same road. A has a duty to stop and goes last.
  scene:
    layout: { type: tJunction, setting: country }
    signs: [{ sign: B2, for: south }]
    roadUsers:
      A: { from: south, to: west }
      B: { from: west, to: south }
      C: { type: tractor, from: east, to: south }

two-give-way-signs:
  level: 2
  order: [C, A, B]
  source: 1998:1276 3 kap. 5 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Både A och B har väjningsplikt mot C. Mellan dem gäller svängningsregeln, så B väntar på A.
    en: Both A and B must give way to C. Between them the turning rule applies, so B waits for A.
  scene:
    layout: crossroads
    signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: south }
      B: { from: north, to: east }
      C: { type: truck, from: west }

two-turn-towards-a-pedestrian:
  level: 2
  order: [C, A, B]
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 61 §
  explanation:
    sv: Båda förarna väjer för C vid övergångsstället. Sedan svänger A, eftersom B inte får hindra mötande trafik.
    en: Both drivers give way to C at the pedestrian crossing. Then A turns, because B must not obstruct oncoming traffic.
  scene:
    layout: { type: crossroads, south: { crossing: pedestrian } }
    roadUsers:
      A: { from: west, to: south }
      B: { from: east, to: south }
      C: { type: pedestrian, cross: south, from: east }

in-and-out-of-a-driveway:
  level: 2
  order: [B, C, A]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: C svänger vänster och väntar på den mötande cyklisten B. A kommer från en fastighet och väjer för båda.
    en: C is turning left and waits for oncoming cyclist B. A is leaving a property and gives way to both.
  scene:
    layout: { type: tJunction, south: { driveway: true, laneWidth: 3 } }
    props: [{ type: house, at: [-8.5, 11] }]
    roadUsers:
      A: { from: south, to: west }
      B: { type: cyclist, from: west }
      C: { from: east, to: south }

three-at-a-t-junction:
  level: 2
  order: [A, C, B]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Den raka vägen är ingen huvudled. C har A till höger och väjer. B har C till höger och kör sist.
    en: The straight road is not a priority road. C has A on the right and gives way. B has C on the right and goes last.
  scene:
    layout: { type: tJunction, without: east }
    roadUsers:
      A: { from: south }
      B: { from: north }
      C: { type: van, from: west, to: north }

green-for-both-directions:
  level: 2
  order: [A, B, C]
  source: 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: A och B har grönt, men B svänger vänster och väntar på A. C har rött och kör när det blir grönt.
    en: A and B have green, but B is turning left and waits for A. C has red and goes when it turns green.
  scene:
    layout: { type: crossroads, setting: city }
    signals: [{ for: south, light: green }, { for: north, light: green }, { for: east, light: red }]
    roadUsers:
      A: { type: motorcycle, from: south }
      B: { from: north, to: east }
      C: { from: east }

tram-from-the-left:
  level: 2
  order: [B, A, C]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 24 §
  explanation:
    sv: Spårvagnen B ska ha fri väg, även från vänster. Sedan kör A, eftersom C svänger vänster.
    en: Tram B must be given free passage, even from the left. Then A goes, because C is turning left.
  scene:
    layout: { type: crossroads, setting: city }
    roadUsers:
      A: { from: south }
      B: { type: tram, from: west }
      C: { from: north, to: east }

cycle-crossing-ahead:
  level: 2
  order: [A, B]
  source: 1998:1276 3 kap. 61 a §
  explanation:
    sv: Märket och väjningslinjen visar en cykelöverfart. Där har B väjningsplikt mot cyklisten A.
    en: The sign and the give-way line show a cycle crossing. There B must give way to cyclist A.
  scene:
    layout: { type: street, crossing: cycleCrossing }
    view: { width: 36 }
    signs: [{ sign: B8, for: west }, { sign: B8, for: east }]
    roadUsers:
      A: { type: cyclist, from: north }
      B: { from: west, at: crossing-3, route: 13 }

bus-signals-at-forty:
  level: 2
  order: [B, A]
  source: 1998:1276 3 kap. 45 §
  explanation:
    sv: Där högst 50 km/h gäller ska A släppa ut en buss som blinkar för att lämna hållplatsen.
    en: Where the limit is 50 km/h or lower, A must let out a bus that signals to leave its stop.
  scene:
    layout: { type: street, busStop: { x: 0 } }
    signs: [{ sign: C31-40, for: west, at: -18 }]
    roadUsers:
      A: { from: west, at: -15, route: 27 }
      B: { type: bus, from: west, lane: busStop, at: busStop, steps: [{ lane: right }] }

back-from-the-hard-shoulder:
  level: 2
  order: [A, B]
  source: 1998:1276 3 kap. 21 §
  explanation:
    sv: B ska in på körbanan från vägrenen och har väjningsplikt mot A, som redan kör där.
    en: B is entering the carriageway from the hard shoulder and must give way to A, who is already on it.
  scene:
    layout: { type: countryRoad, shoulder: true }
    view: { width: 42 }
    roadUsers:
      A: { from: west, at: -11, route: 22 }
      B: { type: tractor, from: west, lane: shoulder, at: -3, steps: [{ lane: right }] }
