- key: country-out-of-sight
  kind: findHazard
  scene: country-out-of-sight
  target: beyond
  source: 1998:1276 3 kap. 14 §
  prompt:
    sv: Du kör A. Tryck på den del av ditt körfält där ett hinder skulle vara dolt för dig.
    en: You are driving A. Tap the part of your lane where an obstacle would be hidden from you.
  explanation:
    sv: Träden på kurvans insida döljer vägen efter kurvan. Där kan ett fordon stå stilla eller någon gå vid kanten.
    en: The trees on the inside hide the road beyond the bend. A vehicle could be standing there, or someone walking at the edge.

- key: country-overtaken-while-turning
  kind: findHazard
  scene: country-overtaken-while-turning
  target: overtaker
  source: 1998:1276 3 kap. 26 §
  prompt:
    sv: Du kör A och ska svänga vänster. Det kommer inget möte. Tryck på den som ändå gör svängen farlig.
    en: You are driving A and turning left. Nothing is oncoming. Tap the road user who still makes the turn dangerous.
  explanation:
    sv: Motorcykeln kör om skåpbilen och har kanske inte sett ditt tecken. Kontrollera spegeln och döda vinkeln precis före svängen.
    en: The motorcycle is overtaking the van and may not have seen your signal. Check the mirror and blind spot just before turning.

- key: country-order-at-junction
  kind: tapOrder
  scene: country-order-at-junction
  order: [B, A, C]
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 21 §
  prompt:
    sv: A ska svänga vänster från huvudleden. Tryck på fordonen i den ordning de ska köra.
    en: A is turning left off the priority road. Tap the vehicles in the order they should go.
  explanation:
    sv: A får inte hindra mötande B. Traktorn C ska svänga vänster ut på huvudleden och väjer för båda.
    en: A must not obstruct oncoming B. Tractor C is turning left onto the priority road and gives way to both.

- key: country-fence-end
  kind: findHazard
  scene: country-fence-end
  target: end
  source: driving technique
  prompt:
    sv: Du kör A längs ett viltstängsel. Tryck på platsen där risken för vilt är störst.
    en: You are driving A along a wildlife fence. Tap the place where the risk of wildlife is greatest.
  explanation:
    sv: Djuren följer stängslet och går över vägen där det tar slut.
    en: Animals follow the fence and cross the road where it ends.

- key: country-order-collision
  kind: orderSteps
  source: 1987:905 40 §
  prompt:
    sv: Du kör på ett rådjur som springer vidare. Vad händer i vilken ordning?
    en: You hit a roe deer, which runs on. What happens in which order?
  steps:
    - { sv: Du stannar på ett säkert sätt, en: You stop safely }
    - { sv: Du varnar annan trafik, en: You warn other traffic }
    - { sv: Du märker ut platsen och ringer polisen, en: You mark the place and call the police }
    - { sv: En jägare söker efter djuret, en: A hunter searches for the animal }
  explanation:
    sv: Säkerheten kommer först. Du märker ut och anmäler, men spårandet sköts av en jägare som polisen kallar ut.
    en: Safety comes first. You mark and report, but the tracking is done by a hunter whom the police call out.
