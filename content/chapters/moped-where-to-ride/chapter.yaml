order: 810
subjectArea: rules
categories: [moped]
icon: signs/C5
title:
  sv: Var du får köra
  en: Where to ride
learningPoints:
  keep-right: A moped is ridden as near the right-hand edge as possible, in single file (1998:1276 3 kap. 7 §).
  shoulder: Mopeds use a hard shoulder that is wide enough and suitable, also across a solid edge line (1998:1276 3 kap. 12 §; 1998:1276 3 kap. 11 §).
  leave-shoulder: Entering the carriageway from the hard shoulder means giving way (1998:1276 3 kap. 21 §).
  cycle-path-one: Class I may not use cycle paths or cycle lanes (1998:1276 3 kap. 6 §; 2001:651 2 §).
  cycle-path-two: A two-wheeled class II uses the cycle path, with exceptions (1998:1276 3 kap. 6 §; 2007:90 2 kap. 10 §).
  pavement: No moped is ridden on the pavement; whoever wheels it is a pedestrian (1998:1276 3 kap. 6 §; 1998:1276 1 kap. 4 §).
  bus-lane: Only class II may use a bus lane, and only one on the right (1998:1276 8 kap. 2 §).
  motorway: No moped may use a motorway or expressway (1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §).
  prohibitory-signs: Prohibitory signs apply differently to the two classes (2007:90 2 kap. 8 §).
  special-streets: Rules on pedestrian streets, in walking-speed areas and on cycle streets (1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §).
  terrain: Riding off road on bare ground is prohibited (1975:1313 1 §).
  being-overtaken: A rider eases overtaking, and may be overtaken where cars may not (1998:1276 3 kap. 38 §; 1998:1276 3 kap. 39 §; 2007:90 2 kap. 8 §).
  overtaking: A moped may pass other vehicles than bicycles and mopeds on the right (1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §; 2007:90 2 kap. 8 §).
  parking: Class I parks like a motorcycle; a two-wheeled class II like a bicycle (1998:1276 3 kap. 48 §; 2007:90 2 kap. 28 §).
blocks:
  - type: text
    heading:
      sv: 'Klass I: vägren eller körbana'
      en: 'Class I: hard shoulder or carriageway'
    body:
      sv: |
        Med moped klass I ska du köra på vägrenen när den är tillräckligt bred och i övrigt lämplig. Det gäller även om kantlinjen är heldragen. Är vägrenen smal, trasig eller täckt av grus eller snö kör du på körbanan.
        Håll dig så nära högerkanten som möjligt, men lämna den marginal som behövs till kantsten, brunnar och parkerade bilar. Är ni flera kör ni på rad, inte i bredd.
        När du kör från vägrenen ut på körbanan har du väjningsplikt mot fordonen där, också dem som kommer bakifrån. Titta i spegeln, ge tecken, vrid på huvudet och vänta på en lucka.
      en: |
        On a class I moped you must use the hard shoulder when it is wide enough and otherwise suitable. That applies even if the edge line is solid. If the shoulder is narrow, broken or covered in gravel or snow, use the carriageway.
        Keep as near the right-hand edge as possible, but leave the margin you need to kerbs, drain covers and parked cars. If there are several of you, ride in single file, not side by side.
        When you move from the hard shoulder onto the carriageway you must give way to vehicles on it, including those coming from behind. Check your mirror, signal, turn your head and wait for a gap.
    image: scenes/moped-on-shoulder
    caption:
      sv: Finns det en bred och jämn vägren ska du köra på den.
      en: If there is a wide, even hard shoulder, you must ride on it.
    source: 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 21 §
  - type: videoRef
    film: moped-leave-shoulder
  - type: exerciseRef
    exercise: moped-shoulder-order
  - type: text
    style: tip
    body:
      sv: |
        Vägrenen är inte bara din. Där finns gående, cyklister, postlådor och ibland en stillastående bil. Gående går oftast på vänster sida av vägen och kommer därför rakt emot dig. Titta långt fram, så hinner du sakta in och se bakåt i stället för att göra en snabb gir ut i körfältet. Tar vägrenen slut har du samma väjningsplikt som när du kör runt ett hinder.
      en: |
        The hard shoulder is not yours alone. It has pedestrians, cyclists, letter boxes and sometimes a stationary car. Pedestrians usually walk on the left of the road and so come straight towards you. Look far ahead, so that you have time to slow down and look behind instead of swerving into the lane. If the shoulder ends, you have the same duty to give way as when passing an obstacle.
  - type: text
    heading:
      sv: 'Klass II: oftast som en cykel'
      en: 'Class II: mostly like a bicycle'
    body:
      sv: |
        En tvåhjulig moped klass II ska normalt köras på cykelbanan om det finns en. Du får välja körbanan om fartgränsen där är högst 50 km/h, eller om det passar bättre för att nå ditt mål. Var då särskilt försiktig. Står det ”Ej moped” under märket får du inte köra på banan. Saknas cykelbana använder du vägrenen eller körbanan.
        På cykelbanan är du ofta tyngst och snabbast. Håll till höger och sakta in vid gångtunnlar, utfarter och hållplatser. Är banan delad med en linje kör du på cyklisternas del. På en gemensam gång- och cykelbana ska du räkna med barn och hundar som plötsligt byter sida.
        En trehjulig klass II får köras på en cykelbana bara om den är tillräckligt bred och har lite trafik.
        Klass II får också använda cykelfält och kollektivkörfält som ligger till höger. Klass I får bara korsa cykelbanor och cykelfält, och får köra i kollektivkörfält bara om en tilläggstavla tillåter det.
      en: |
        A two-wheeled class II moped must normally use the cycle path if there is one. You may choose the carriageway if its speed limit is 50 km/h or less, or if it suits your destination better. Take special care if you do. If the plate under the sign says “Ej moped”, you may not ride on the path. Without a cycle path, use the hard shoulder or carriageway.
        On the cycle path you are often the heaviest and fastest. Keep right and slow down at subways, driveways and bus stops. If the path is divided by a line, use the cyclists' part. On a shared path, expect children and dogs that suddenly change sides.
        A three-wheeled class II may use a cycle path only if the path is wide enough and has little traffic.
        Class II may also use cycle lanes, and bus lanes that lie on the right. Class I may only cross cycle paths and cycle lanes, and may use a bus lane only if an additional plate allows it.
    image: signposts/moped-cycle-path-no-moped
    caption:
      sv: Tilläggstavlan stänger cykelbanan även för klass II.
      en: The additional plate closes the cycle path to class II as well.
    source: 1998:1276 3 kap. 6 §; 1998:1276 3 kap. 10 §; 1998:1276 3 kap. 12 §; 1998:1276 8 kap. 2 §; 2001:651 2 §; 2007:90 2 kap. 10 §
  - type: imageSeries
    key: moped-places
    title:
      sv: Samma väg, olika plats
      en: Same road, different place
    steps:
      - image: scenes/moped-classes-cycle-path
        caption:
          sv: A är klass I och kör på körbanan. B är klass II och kör på cykelbanan.
          en: A is class I and uses the carriageway. B is class II and uses the cycle path.
      - image: scenes/moped-classes-cycle-lane
        caption:
          sv: B får köra i cykelfältet. A håller till höger i körfältet bredvid.
          en: B may use the cycle lane. A keeps right in the lane beside it.
      - image: scenes/moped-classes-bus-lane
        caption:
          sv: B får köra i kollektivkörfältet till höger. Det får inte A.
          en: B may use the bus lane on the right. A may not.
      - image: scenes/moped-classes-shoulder
        caption:
          sv: På en landsväg utan cykelbana kör båda på vägrenen.
          en: On a country road without a cycle path, both use the hard shoulder.
  - type: text
    heading:
      sv: Märken som skiljer på klasserna
      en: Signs that tell the classes apart
    body:
      sv: |
        Tänk på klass I som en motorcykel och på klass II som en cykel när du läser förbudsmärken.
        - Bil och motorcykel: förbud för alla motordrivna fordon utom moped klass II.
        - Bara motorcykel: förbud för motorcykel och moped klass I.
        - Bara bil: förbud för motordrivna fordon med fler än två hjul, till exempel mopedbil.
        - Cykel: förbud för cykel och moped klass II.
        - Moped utan förare: förbud för moped klass II.
        En tilläggstavla kan utvidga förbudet till den andra klassen. Förbud mot infart och förbud mot trafik med fordon gäller alla mopeder. Kliver du av och leder mopeden räknas du som gående, och då får du passera och använda gångbanan.
      en: |
        When you read prohibitory signs, think of class I as a motorcycle and class II as a bicycle.
        - Car and motorcycle: no power-driven vehicles except class II mopeds.
        - Motorcycle only: no motorcycles or class I mopeds.
        - Car only: no power-driven vehicles with more than two wheels, such as moped cars.
        - Bicycle: no bicycles or class II mopeds.
        - Moped without a rider: no class II mopeds.
        An additional plate can extend the ban to the other class. The no entry and no vehicles signs apply to all mopeds. If you get off and wheel the moped you count as a pedestrian, and may then pass and use the pavement.
    image: signs/C3
    caption:
      sv: Märket stoppar klass I men inte klass II.
      en: This sign stops class I but not class II.
    source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §; 1998:1276 1 kap. 4 §
  - type: exerciseRef
    exercise: moped-ban-signs
  - type: text
    heading:
      sv: Motorväg, gågata och terräng
      en: Motorways, pedestrian streets and terrain
    body:
      sv: |
        Ingen moped får köras på motorväg eller motortrafikled, inte ens på vägrenen eller påfarten. Det gäller också mopedbilar.
        Har du kört in av misstag ska du inte vända eller köra tillbaka mot trafiken. Stanna så långt till höger som det går, ställ dig bakom räcket och ring efter hjälp.
        En gågata får du korsa, men inte använda som genväg. Undantag finns bland annat för leveranser och boende. I ett gångfartsområde får du köra i gångfart och har väjningsplikt mot gående. På en cykelgata får båda klasserna köra i högst 30 km/h, anpassat till cyklisterna.
        Det är förbjudet att nöjesköra på barmark i terrängen, till exempel på skogsstigar, ängar och stränder. Allemansrätten gäller inte motorfordon, och markägaren kan inte ge dig lov.
      en: |
        No moped may be ridden on a motorway or expressway, not even on the hard shoulder or the slip road. The same goes for moped cars.
        If you have entered by mistake, do not turn round or ride back against the traffic. Stop as far to the right as you can, get behind the barrier and phone for help.
        You may cross a pedestrian street but not use it as a short cut. There are exceptions, including for deliveries and residents. In a walking-speed area you may ride at walking speed and must give way to pedestrians. On a cycle street both classes may ride at up to 30 km/h, adapting to the cyclists.
        Riding for fun off road on bare ground, such as forest paths, meadows and beaches, is prohibited. The right of public access does not cover motor vehicles, and the landowner cannot give you permission.
    source: 1998:1276 9 kap. 1 §; 1998:1276 9 kap. 2 §; 1998:1276 8 kap. 1 §; 1998:1276 8 kap. 1 a §; 1975:1313 1 §
  - type: text
    style: tip
    body:
      sv: |
        Kartappar väljer ofta vägen för en bil. Gå igenom rutten innan du startar, och följ vägmärkena om appen vill leda dig fel.
      en: |
        Map apps often choose the route for a car. Check the route before you set off, and follow the road signs if the app tries to lead you astray.
  - type: text
    heading:
      sv: Omkörning
      en: Overtaking
    body:
      sv: |
        Du blir ofta omkörd. Håll då till höger och öka inte farten. Samlas det en kö bakom dig på en smal eller krokig väg ska du sakta in och vid behov köra åt sidan.
        Tvåhjuliga mopeder får köras om även där märket Förbud mot omkörning gäller, och vid korsningar. Du själv måste däremot följa märket och får till exempel inte köra om en A-traktor där.
        Cyklar och andra mopeder kör du om till vänster. Andra fordon får du köra om till höger, men bara när det kan ske utan fara. Se upp för dörrar som öppnas och bilar som svänger.
      en: |
        You will often be overtaken. Keep right and do not speed up. If a queue builds behind you on a narrow or winding road, slow down and pull aside if necessary.
        Two-wheeled mopeds may be overtaken even where the no overtaking sign applies, and at junctions. You yourself must obey the sign and may not, for example, overtake an A-tractor there.
        You overtake bicycles and other mopeds on the left. You may overtake other vehicles on the right, but only when it can be done without danger. Watch for opening doors and turning cars.
    source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 38 §; 1998:1276 3 kap. 39 §; 2007:90 2 kap. 8 §
  - type: videoRef
    film: moped-let-queue-pass
  - type: text
    heading:
      sv: Parkering
      en: Parking
    body:
      sv: |
        Klass I följer samma parkeringsregler som motorcyklar och bilar, även om avgift och tid. Den får inte stå på en gångbana eller cykelbana. En tvåhjulig klass II får stå där, som en cykel, om den inte är i vägen. Lås mopeden och ta med nyckeln, för du är skyldig att hindra obehöriga från att köra den.
      en: |
        Class I follows the same parking rules as motorcycles and cars, including charges and time limits. It may not stand on a pavement or cycle path. A two-wheeled class II may stand there, like a bicycle, if it is not in the way. Lock the moped and take the key, because you must prevent unauthorised people from riding it.
    image: signposts/moped-parking-motorcycle
    caption:
      sv: Motorcykelsymbolen omfattar också tvåhjulig moped klass I.
      en: The motorcycle symbol also covers two-wheeled class I mopeds.
    source: 1998:1276 3 kap. 47 §; 1998:1276 3 kap. 48 §; 1998:1276 3 kap. 50 §; 2007:90 2 kap. 28 §
  - type: exerciseRef
    exercise: moped-street-signs
  - type: text
    style: summary
    body:
      sv: |
        - Klass I kör på vägrenen om den duger, annars till höger på körbanan.
        - Cykelbana, cykelfält och kollektivkörfält är öppna för klass II, inte för klass I.
        - Du har väjningsplikt när du lämnar vägrenen.
        - Ingen moped får köras på motorväg, motortrafikled eller gångbana.
        - Den som leder mopeden är gående.
      en: |
        - Class I uses the hard shoulder if it is suitable, otherwise the right of the carriageway.
        - Cycle paths, cycle lanes and bus lanes are open to class II, not class I.
        - You must give way when you leave the hard shoulder.
        - No moped may be ridden on a motorway, expressway or pavement.
        - Whoever wheels a moped is a pedestrian.
