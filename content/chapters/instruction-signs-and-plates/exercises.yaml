- key: instruction-only-way-out
  kind: findHazard
  scene: instruction-only-way-out
  target: right-street
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 10 §
  prompt: { sv: Du kör A och vill vidare utan att behöva vända. Tryck på rätt gata., en: You are driving A and do not want to have to turn round. Tap the street to take. }
  explanation:
    sv: Påbudet tillåter vänster eller höger, men inte rakt fram. Gatan åt vänster är en återvändsväg, så du svänger höger.
    en: The mandatory sign allows left or right, but not straight on. The street on the left is a no through road, so you turn right.
- key: instruction-signs-along-the-way
  kind: orderSteps
  source: 2007:90 2 kap. 17 §; 2007:90 5 kap. 1 §
  prompt: { sv: Du ska ta en avfart till en ort. I vilken ordning möter du skyltarna?, en: You are taking an exit to a town. In which order do you meet the signs? }
  steps:
    - { sv: Orienteringstavlan med avståndet till avfarten, en: The advance sign with the distance to the exit }
    - { sv: Den sneda avfartsvisaren, en: The slanted exit sign }
    - { sv: Avfartsskärmen där vägarna skiljs åt, en: The exit marker where the roads split }
    - { sv: Den blå skylten med bara ortens namn, en: The blue sign with just the town's name }
  explanation:
    sv: Orienteringstavlan ger dig tid att välja körfält. Avfartsvisaren står där avfarten börjar och skärmen där den viker av. Ortnamnet visar att du är framme.
    en: The advance sign gives you time to choose a lane. The exit sign stands where the exit begins, and the marker where it turns away. The place name shows that you have arrived.
- key: instruction-closed-lane-order
  kind: tapOrder
  scene: instruction-closed-lane-order
  order: [B, C, A]
  source: 2007:90 2 kap. 17 §; 1998:1276 3 kap. 30 §
  prompt: { sv: Tryck på fordonen i den ordning de passerar vägarbetet., en: Tap the vehicles in the order they pass the roadworks. }
  explanation:
    sv: Märket visar att A:s körfält är avstängt. A har hindret på sin sida och väntar tills både B och C har passerat.
    en: The sign shows that A's lane is closed. The obstacle is on A's side, so A waits until both B and C have passed.
- key: instruction-plate-meanings
  kind: matchPairs
  source: 2007:90 2 kap. 30 §
  prompt: { sv: Para ihop tavlan med det den berättar., en: Match each plate with what it tells you. }
  pairs:
    - { image: signs/T1, right: { sv: Var en sträcka börjar och slutar, en: Where a stretch starts and ends } }
    - { image: signs/T2, right: { sv: Hur långt det är dit, en: How far away it is } }
    - { image: signs/T4, right: { sv: Hur brett det är, en: How wide it is } }
    - { image: signs/T9, right: { sv: Personer med nedsatt syn, en: People with impaired sight } }
    - { image: signs/T10, right: { sv: Personer med nedsatt hörsel, en: People with impaired hearing } }
  explanation:
    sv: Två mått är en sträcka, ett mått ett avstånd och ett mått mellan pilspetsar en bredd. Fem prickar står för syn och tre för hörsel.
    en: Two measurements are a stretch, one is a distance, and one between arrowheads is a width. Five dots stand for sight and three for hearing.
- key: instruction-which-line-today
  kind: matchPairs
  source: 2007:90 2 kap. 30 §
  prompt: { sv: Vilken rad på en tidstavla gäller? Para ihop., en: Which line of a time plate applies? Match them up. }
  pairs:
    - { left: { sv: En vanlig fredag, en: An ordinary Friday }, right: { sv: Svarta siffror utan parentes, en: Black figures without brackets } }
    - { left: { sv: Torsdagen före långfredagen, en: The Thursday before Good Friday }, right: { sv: Siffror inom parentes, en: Figures in brackets } }
    - { left: { sv: Första maj på en måndag, en: May Day on a Monday }, right: { sv: Röda siffror, en: Red figures } }
  explanation:
    sv: Lördag är normalt en vardag, så en vanlig fredag följer raden utan parentes. Långfredagen och första maj är helgdagar, och vardagen före en helgdag följer parentesen.
    en: Saturday normally counts as a weekday, so an ordinary Friday follows the plain line. Good Friday and May Day are public holidays, and the weekday before one follows the brackets.
