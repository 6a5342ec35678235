- key: truck-size-find-hidden-pedestrian
  kind: findHazard
  source: driving technique
  prompt:
    sv: Du sitter i lastbil A och ska börja köra. Tryck på den person som är svårast att se från hytten.
    en: You are in truck A and about to move off. Tap the person who is hardest to see from the cab.
  scene: truck-people-around-cab
  target: child
  explanation:
    sv: Barnet står tätt framför hytten, nedanför vindrutan. Där syns det bara i frontspegeln.
    en: The child is just ahead of the cab, below the windscreen. There it shows only in the front mirror.

- key: truck-size-find-moped
  kind: findHazard
  source: 1998:1276 3 kap. 26 §
  prompt:
    sv: Lastbil A ska svänga höger. Tryck på den som riskerar att hamna under bakhjulen.
    en: Truck A is about to turn right. Tap the road user who risks going under the rear wheels.
  scene: truck-moped-in-gap
  target: moped
  explanation:
    sv: Mopeden har kört in i luckan till höger. När lastbilen svänger genar bakhjulen och stänger luckan.
    en: The moped has entered the gap on the right. When the truck turns, the rear wheels cut in and close the gap.

- key: truck-size-find-tail-swing
  kind: findHazard
  source: physics
  prompt:
    sv: Lastbil A ska köra framåt med fullt rattutslag åt vänster. Tryck på det som överhänget kan träffa.
    en: Truck A is about to drive forwards on full left lock. Tap what the rear overhang could hit.
  scene: truck-tail-swing-in-yard
  target: worker
  explanation:
    sv: När fronten går åt vänster sveper bakänden åt höger, mot personen vid det högra bakre hörnet.
    en: As the front goes left, the tail swings right, towards the person at the right rear corner.

- key: truck-size-order-reversing
  kind: orderSteps
  source: 1998:1276 3 kap. 46 §; driving technique
  prompt:
    sv: Du ska backa till en lastkaj med en medhjälpare. Lägg stegen i rätt ordning.
    en: You are reversing to a loading dock with a signaller. Put the steps in order.
  steps:
    - sv: Stanna, säkra bilen och gå ut
      en: Stop, secure the truck and get out
    - sv: Se över platsen och kom överens om tecken
      en: Inspect the area and agree on signals
    - sv: Sätt dig i hytten och hitta medhjälparen i spegeln
      en: Get into the cab and find the signaller in the mirror
    - sv: Backa i krypfart
      en: Reverse at a crawl
    - sv: Dra åt parkeringsbromsen och lägg ut stoppklossar vid kajen
      en: Apply the parking brake and place chocks at the dock
  explanation:
    sv: Titta och planera innan bilen rör sig. Backa bara så länge du ser medhjälparen.
    en: Look and plan before the truck moves. Reverse only while you can see the signaller.
