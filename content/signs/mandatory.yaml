- code: D1
  name:
    sv: Påbjuden körriktning
    en: Mandatory direction
  meaning:
    sv: Du får bara köra åt det håll pilen visar. Finns det två pilar väljer du en av dem.
    en: You may drive only in the direction of the arrow. If there are two arrows, choose one of them.
- code: D2
  name:
    sv: Påbjuden körbana
    en: Pass on the side shown
  meaning:
    sv: Kör förbi märket på den sida som pilen pekar mot, till exempel vid en refug. Med två pilar får du välja sida.
    en: Pass the sign on the side that the arrow points to, for example at a traffic island. With two arrows you may choose either side.
- code: D3
  name:
    sv: Cirkulationsplats
    en: Roundabout
  meaning:
    sv: Kör motsols runt rondellen. Väj för fordon som redan är i cirkulationsplatsen, och blinka höger när du ska ut.
    en: Drive anticlockwise round the central island. Give way to vehicles already on the roundabout, and indicate right when you leave.
- code: D4
  name:
    sv: Påbjuden cykelbana
    en: Cycle path
  meaning:
    sv: Banan är till för cyklar och tvåhjuliga mopeder klass II, om inte en tilläggstavla förbjuder moped. Du får inte köra bil, motorcykel eller moped klass I på den.
    en: The path is for bicycles and two-wheeled class II mopeds, unless an additional plate bans mopeds. You must not drive a car, motorcycle or class I moped along it.
- code: D5
  name:
    sv: Påbjuden gångbana
    en: Pavement for pedestrians only
  meaning:
    sv: Banan är bara till för gående. Har du cykel eller moped får du kliva av och leda den.
    en: The path is for pedestrians only. If you have a bicycle or moped, get off and wheel it.
- code: D6
  name:
    sv: Påbjuden gång- och cykelbana
    en: Shared pedestrian and cycle path
  meaning:
    sv: Gående och cyklister delar på samma bana, så ta hänsyn och håll låg fart. Du får köra tvåhjulig moped klass II här, om inte en tilläggstavla förbjuder det.
    en: Pedestrians and cyclists share the same path, so take care and keep your speed low. You may ride a two-wheeled class II moped here, unless an additional plate forbids it.
- code: D7
  name:
    sv: Påbjudna gång- och cykelbanor
    en: Separate pedestrian and cycle paths
  meaning:
    sv: Gående och cyklister har var sin del, och symbolerna visar vilken sida som är din. Tvåhjulig moped klass II kör på cykeldelen, om inte en tilläggstavla förbjuder det.
    en: Pedestrians and cyclists each have their own part, and the symbols show which side is yours. Two-wheeled class II mopeds use the cycle side, unless an additional plate forbids it.
- code: D8
  name:
    sv: Påbjuden ridväg
    en: Bridleway
  meaning:
    sv: Vägen är till för ryttare. Du får gå här, men inte köra något fordon.
    en: The track is for horse riders. You may walk here, but not drive any vehicle.
- code: D9
  name:
    sv: Påbjuden led för terrängmotorfordon och terrängsläp
    en: Trail for off-road motor vehicles and trailers
  meaning:
    sv: Leden är till för snöskotrar och andra terrängfordon. Du får gå här, men inte köra andra fordon.
    en: The trail is for snowmobiles and other off-road vehicles. You may walk here, but not drive other vehicles.
- code: D10
  name:
    sv: Påbjudet körfält eller körbana för fordon i linjetrafik med flera
    en: Bus lane
  meaning:
    sv: Körfältet är till för fordon i linjetrafik. Ligger det till höger får du också cykla och köra moped klass II där. Andra fordon är tillåtna bara om en tilläggstavla visar det.
    en: The lane is for vehicles in scheduled service. If it is on the right, you may also cycle or ride a class II moped there. Other vehicles are allowed only if an additional plate says so.
- code: D11
  name:
    sv: Slut på påbjuden bana, körfält, väg eller led
    en: End of reserved path, lane, road or trail
  meaning:
    sv: Här slutar den bana eller det körfält som var reserverat för dem som symbolen visar. Var beredd på att de nu blandas med annan trafik.
    en: The path or lane reserved for the traffic in the symbol ends here. Be ready for it to mix with other traffic.
- code: D12
  name:
    sv: Påbjuden körriktning för fordon lastat med farligt gods
    en: Mandatory direction for dangerous goods
  meaning:
    sv: Kör du farligt gods som kräver orange skylt ska du följa pilen. En bokstav på märket betyder att det bara gäller last som är förbjuden i tunnlar av den kategorin.
    en: If you carry dangerous goods that require an orange plate, you must follow the arrow. A letter on the sign limits it to loads that are banned from tunnels of that category.
