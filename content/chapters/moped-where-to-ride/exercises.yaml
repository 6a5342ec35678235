- key: moped-shoulder-order
  kind: tapOrder
  scene: moped-shoulder-obstacle
  order: [B, A]
  source: 1998:1276 3 kap. 21 §
  prompt:
    sv: Moped A måste ut på körbanan för att komma förbi bilen på vägrenen. Tryck på A och B i den ordning de ska passera.
    en: Moped A must move onto the carriageway to get past the car on the shoulder. Tap A and B in the order they should pass.
  explanation:
    sv: Den som kommer från vägrenen har väjningsplikt. B kör först, trots att bilen kommer bakifrån.
    en: Whoever comes from the hard shoulder must give way. B goes first, even though the car is coming from behind.

- key: moped-ban-signs
  kind: matchPairs
  source: 2007:90 2 kap. 8 §
  prompt:
    sv: Vilka mopeder stoppas av märket?
    en: Which mopeds does the sign stop?
  pairs:
    - image: signs/C2
      right:
        sv: Alla mopeder
        en: All mopeds
    - image: signs/C5
      right:
        sv: Klass I, men inte klass II
        en: Class I, but not class II
    - image: signs/C11
      right:
        sv: Klass II, men inte klass I
        en: Class II, but not class I
    - image: signs/C4
      right:
        sv: Mopeder med tre eller fyra hjul
        en: Mopeds with three or four wheels
  explanation:
    sv: Motorcykeln på ett förbudsmärke står också för klass I, medan mopeden står för klass II. Det tomma märket gäller alla fordon.
    en: The motorcycle on a prohibitory sign also stands for class I, while the moped stands for class II. The empty sign applies to all vehicles.

- key: moped-street-signs
  kind: matchPairs
  source: 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §; 1998:1276 9 kap. 2 §
  prompt:
    sv: Du kör moped klass I och ska bara ta dig genom stan. Vad gäller vid märket?
    en: You are riding a class I moped and just passing through town. What applies at each sign?
  pairs:
    - image: signs/E3
      right:
        sv: Jag får inte köra här
        en: I may not ride here
    - image: signs/E7
      right:
        sv: Jag får bara korsa gatan
        en: I may only cross the street
    - image: signs/E9
      right:
        sv: Jag får köra igenom i gångfart
        en: I may ride through at walking speed
    - image: signs/E33
      right:
        sv: Jag får köra i högst 30 km/h
        en: I may ride at up to 30 km/h
  explanation:
    sv: Motortrafikleden är stängd för mopeder och gågatan för genomfart. I gångfartsområdet och på cykelgatan är du välkommen, på de gåendes och cyklisternas villkor.
    en: The expressway is closed to mopeds and the pedestrian street to through traffic. You are welcome in the walking-speed area and on the cycle street, on the terms of pedestrians and cyclists.
