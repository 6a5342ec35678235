car-from-the-right:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Inga märken reglerar korsningen, så högerregeln gäller. A har B till höger och väjer.
    en: No signs control the junction, so the right-hand rule applies. A has B on the right and gives way.
  scene:
    layout: crossroads
    roadUsers:
      A: { from: south }
      B: { from: east }

truck-from-the-left:
  level: 1
  order: [A, B]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Lastbilen B har A till höger och ska väja. Fordonets storlek spelar ingen roll.
    en: Truck B has A on the right and must give way. The size of the vehicle makes no difference.
  scene:
    layout: { type: crossroads, setting: city }
    roadUsers:
      A: { from: south }
      B: { type: truck, from: west }

left-turn-meets-motorcycle:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 24 §
  explanation:
    sv: A svänger vänster och får inte hindra mötande trafik. Motorcykeln B kör först.
    en: A is turning left and must not obstruct oncoming traffic. Motorcycle B goes first.
  scene:
    layout: crossroads
    roadUsers:
      A: { from: south, to: west }
      B: { type: motorcycle, from: north }

on-the-priority-road:
  level: 1
  order: [A, B]
  source: 1998:1276 3 kap. 21 §
  explanation:
    sv: A kör på huvudled. B kommer från höger men har väjningsplikt.
    en: A is on a priority road. B comes from the right but has a duty to give way.
  scene:
    layout: { type: tJunction, setting: country }
    signs: [{ sign: B4, for: west, at: line-8 }, { sign: B1, for: south }]
    roadUsers:
      A: { from: west }
      B: { type: van, from: south, to: west }

give-way-to-the-left-too:
  level: 1
  order: [B, A]
  source: 1998:1276 2 kap. 2 §; 1998:1276 3 kap. 5 §
  explanation:
    sv: Märket ger A väjningsplikt mot trafik från båda hållen, alltså även mot B från vänster.
    en: The sign makes A give way to traffic from both directions, including B from the left.
  scene:
    layout: crossroads
    signs: [{ sign: B1, for: south }, { sign: B1, for: north }]
    roadUsers:
      A: { from: south, to: east }
      B: { from: west }

out-of-a-driveway:
  level: 1
  order: [A, B]
  source: 1998:1276 3 kap. 21 §
  explanation:
    sv: B kör ut från en fastighet och över gångbanan. Då gäller utfartsregeln, inte högerregeln.
    en: B is leaving a property across the pavement. The exit rule applies, not the right-hand rule.
  scene:
    layout: { type: tJunction, south: { driveway: true } }
    props: [{ type: house, at: [8, 11] }]
    roadUsers:
      A: { from: west }
      B: { from: south, to: east }

unsigned-t-junction:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: Högerregeln gäller också i en trevägskorsning. A väjer för B, trots att A kör rakt fram.
    en: The right-hand rule also applies at a T-junction. A gives way to B, even though A is going straight on.
  scene:
    layout: tJunction
    roadUsers:
      A: { from: west }
      B: { from: south, to: west }

pedestrian-at-the-kerb:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 61 §
  explanation:
    sv: Vid ett obevakat övergångsställe väjer A för den som just ska gå ut på det.
    en: At an uncontrolled pedestrian crossing, A gives way to anyone who is about to step onto it.
  scene:
    layout: { type: street, crossing: pedestrian }
    view: { width: 36 }
    signs: [{ sign: B3, for: west }, { sign: B3, for: east }]
    roadUsers:
      A: { from: west, at: crossing-3, route: 11 }
      B: { type: pedestrian, from: south }

already-in-the-roundabout:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 22 §
  explanation:
    sv: B är redan inne i cirkulationsplatsen. A ska köra in och har väjningsplikt.
    en: B is already in the roundabout. A is about to enter and must give way.
  scene:
    layout: roundabout
    view: { width: 48, y: 3 }
    roadUsers:
      A: { from: south, to: north }
      B: { from: west, to: east, at: line+9 }

cyclist-from-the-right:
  level: 1
  order: [A, B]
  source: 1998:1276 3 kap. 18 §
  explanation:
    sv: En cykel är ett fordon. Cyklisten A kör på körbanan och kommer från höger, så B väjer.
    en: A bicycle is a vehicle. Cyclist A is on the carriageway and comes from the right, so B gives way.
  scene:
    layout: crossroads
    roadUsers:
      A: { type: cyclist, from: east }
      B: { from: south }

ambulance-from-the-left:
  level: 1
  order: [B, A]
  source: 1998:1276 2 kap. 5 §
  explanation:
    sv: Ambulansen B har blåljusen på. A ska lämna fri väg, även om B kommer från vänster.
    en: Ambulance B has its blue lights on. A must give free passage, even though B comes from the left.
  scene:
    layout: { type: crossroads, setting: city }
    roadUsers:
      A: { from: south }
      B: { type: ambulance, from: west }

green-against-red:
  level: 1
  order: [A, B]
  source: 1998:1276 2 kap. 2 §
  explanation:
    sv: Trafiksignalen gäller före högerregeln. A har grönt, och B väntar tills det blir grönt.
    en: The traffic lights override the right-hand rule. A has green, and B waits for green.
  scene:
    layout: { type: crossroads, setting: city }
    signals: [{ for: west, light: green }, { for: south, light: red }]
    roadUsers:
      A: { from: west }
      B: { from: south }

van-turns-across-moped:
  level: 1
  order: [A, B]
  source: 1998:1276 3 kap. 24 §
  explanation:
    sv: B svänger vänster över det mötande körfältet och måste vänta på mopeden A.
    en: B is turning left across the oncoming lane and must wait for moped A.
  scene:
    layout: tJunction
    roadUsers:
      A: { type: moped, from: west }
      B: { type: van, from: east, to: south }

stop-for-a-tractor:
  level: 1
  order: [B, A]
  source: 1998:1276 3 kap. 19 §
  explanation:
    sv: A har stopplikt och ska både stanna och väja, också för en långsam traktor från vänster.
    en: A has a duty to stop and must both stop and give way, even to a slow tractor from the left.
  scene:
    layout: { type: crossroads, setting: country }
    signs: [{ sign: B2, for: south }, { sign: B2, for: north }]
    roadUsers:
      A: { from: south }
      B: { type: tractor, from: west }
