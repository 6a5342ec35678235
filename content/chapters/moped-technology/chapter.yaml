order: 850
subjectArea: vehicle
categories: [moped]
icon: signs/H2
title:
  sv: Mopedens teknik och säkerhetskontroll
  en: Moped technology and safety check
learningPoints:
  controls: The throttle and front brake are on the right; the throttle must return by itself (vehicle technology).
  engine-oil: Two-stroke engines burn their oil; four-stroke engines keep it in the crankcase (vehicle technology).
  engine-care: Choke, air filter, refuelling and exhaust fumes (vehicle technology; environmental science).
  electric: Range, charging and quietness of electric mopeds (vehicle technology).
  chain: Chain tension, lubrication and wear; scooters use a belt (vehicle technology).
  disc-brake: Checking a hydraulic disc brake (vehicle technology).
  drum-brake: Checking a cable-operated drum brake, and wet brakes (vehicle technology).
  tyre-pressure: Correct pressure is checked on cold tyres (vehicle technology).
  tyre-condition: Tread clears water; cracks and visible cord mean replacement (vehicle technology).
  bearings: Play in steering and wheel bearings, and leaking forks (vehicle technology).
  lights: Lights are on by day too, and all lamps are checked (1998:1276 3 kap. 68 §; 1998:1276 3 kap. 69 §; vehicle technology).
  mirrors: Mirrors are set in the riding position (vehicle technology).
  daily-check: A short check before every ride and after a fall (vehicle technology).
blocks:
  - type: text
    heading:
      sv: Reglagen
      en: The controls
    body:
      sv: |
        Gasen och frambromsen sköter du med höger hand. På en automatväxlad skoter är vänster handtag bakbroms. På en växlad moped är det koppling, och bakbromsen är en pedal vid höger fot. Känn efter var allt sitter innan du kör en moped som är ny för dig.
        Gashandtaget ska fjädra tillbaka av sig självt, även med styret fullt vridet. Ställ in speglarna när du sitter i körställning, så att du ser vägen bakom och bara en skymt av armen.
        Speglarna är ofta välvda, så fordonen bakom är närmare än de ser ut. Lär dig hitta blinkers, tuta och ljusomkopplare med vänster tumme utan att titta ned. Fäll alltid upp stödet före start, för ett nedfällt sidostöd kan ta i marken i första vänstersvängen.
      en: |
        You work the throttle and front brake with your right hand. On an automatic scooter the left lever is the rear brake. On a moped with gears it is the clutch, and the rear brake is a pedal by your right foot. Find out where everything is before riding a moped that is new to you.
        The throttle must spring back by itself, even with the handlebars fully turned. Set the mirrors while sitting in your riding position, so that you see the road behind and only a glimpse of your arm.
        The mirrors are often curved, so vehicles behind are closer than they look. Learn to find the indicators, horn and dip switch with your left thumb without looking down. Always raise the stand before setting off, because a lowered side stand can hit the ground in the first left turn.
    image: diagrams/moped-handlebar
    caption:
      sv: 'En skoters styre: bakbroms (1), blinkers och tuta (2), gas (3) och frambroms (4).'
      en: 'A scooter''s handlebars: rear brake (1), indicators and horn (2), throttle (3) and front brake (4).'
    source: vehicle technology
  - type: text
    heading:
      sv: Motor och drivning
      en: Engine and drive
    body:
      sv: |
        En tvåtaktsmotor smörjs av olja som förbränns med bensinen. Oljan blandas i tanken eller fylls i en egen behållare. Utan olja kan motorn skära och bakhjulet låsa sig. En fyrtaktsmotor går på ren bensin och har oljan i motorn. Mät nivån med mopeden upprätt på plan mark. Den ska ligga mellan märkena för min och max. Tänds en röd lampa med en oljekanna ska du stanna och kontrollera oljan.
        Choken ger extra bensin vid kallstart och ska stängas när motorn går jämnt. Ett igensatt luftfilter ökar också förbrukningen. Tanka med motorn avstängd, och kör den aldrig i ett stängt garage. Avgaserna innehåller giftig kolmonoxid, som inte luktar.
        En skoter drivs oftast med en rem, en växlad moped med kedja. Kedjan ska vara smord och lagom spänd. En slak kedja kan hoppa av och låsa hjulet, och en för hård sliter på lager och drev. Stäng av motorn innan du rör den.
      en: |
        A two-stroke engine is lubricated by oil that burns with the petrol. The oil is mixed in the tank or poured into a separate reservoir. Without oil the engine can seize and lock the rear wheel. A four-stroke runs on plain petrol and keeps its oil in the engine. Check the level with the moped upright on level ground. It should be between the minimum and maximum marks. If a red lamp with an oil can lights up, stop and check the oil.
        The choke supplies extra petrol for a cold start and should be turned off once the engine runs evenly. A clogged air filter also raises consumption. Refuel with the engine off, and never run it in a closed garage. The exhaust contains poisonous carbon monoxide, which has no smell.
        A scooter is usually driven by a belt, a geared moped by a chain. The chain must be lubricated and correctly tensioned. A slack chain can jump off and lock the wheel, and a tight one wears bearings and sprockets. Switch off the engine before touching it.
    image: diagrams/moped-chain-slack
    caption:
      sv: Mät kedjans spel mitt mellan dreven och jämför med instruktionsboken.
      en: Measure the chain's slack midway between the sprockets and compare it with the handbook.
    source: vehicle technology; environmental science
  - type: text
    style: tip
    body:
      sv: |
        En elmoped kan vara körklar utan att låta, och gående hör dig inte komma. Slå av den innan du leder den. Kyla, backar och last kortar räckvidden. Ladda med rätt laddare när någon är vaken, och ladda aldrig ett skadat eller svullet batteri.
      en: |
        An electric moped can be ready to go without a sound, and pedestrians do not hear you coming. Switch it off before wheeling it. Cold, hills and loads shorten its range. Use the right charger while someone is awake, and never charge a damaged or swollen battery.
    source: vehicle technology
  - type: text
    heading:
      sv: Bromsarna
      en: The brakes
    body:
      sv: |
        Både frambromsen och bakbromsen måste fungera. Prova en i taget medan du rullar mopeden. Handtaget ska ge ett fast motstånd långt innan det når styret.
        En skivbroms drivs av bromsvätska. Känns handtaget svampigt kan det finnas luft i systemet. Låg nivå tyder på slitna belägg eller läckage, och ett skrapande metalljud på att beläggen är slut.
        En trumbroms dras oftast av en vajer, som ska justeras när spelet ökar och bytas om den fransar sig. Efter tvätt eller djupa pölar torkar du bromsarna genom att bromsa lätt några gånger.
        Olja och fett får aldrig hamna på skivor eller belägg, för då försvinner nästan all bromsverkan. Skivan måste då rengöras och beläggen bytas. Bromsar slits så långsamt att du lätt vänjer dig vid att de blir sämre. Titta därför på beläggen med jämna mellanrum, och lämna mopeden till en verkstad om du är osäker.
      en: |
        Both the front and rear brakes must work. Try one at a time while you roll the moped. The lever should give firm resistance well before it reaches the handlebar.
        A disc brake is operated by brake fluid. If the lever feels spongy there may be air in the system. A low level points to worn pads or a leak, and a metallic scraping sound to worn-out pads.
        A drum brake is usually pulled by a cable, which needs adjusting when the play increases and replacing if it frays. After washing or deep puddles, dry the brakes by braking lightly a few times.
        Oil and grease must never get on discs or pads, because almost all braking effect is then lost. The disc must then be cleaned and the pads replaced. Brakes wear so slowly that you easily get used to them getting worse. So look at the pads regularly, and take the moped to a workshop if you are unsure.
    source: vehicle technology
  - type: text
    heading:
      sv: Däck och styrning
      en: Tyres and steering
    body:
      sv: |
        Mät lufttrycket när däcken är kalla och följ instruktionsboken. För lite luft gör mopeden vinglig och trög och ökar förbrukningen. För mycket ger mindre yta mot vägen och en studsig gång.
        Mönstret leder undan vatten, så slitna däck är farligast i regn. Byt senast när mönstret är nere vid slitagevarnarna, de små klackarna i spåren. Ett däck med bulor, djupa sprickor eller synlig väv ska du inte köra på alls.
        Håll in frambromsen och gunga mopeden fram och tillbaka. Ett klick vid styret tyder på glapp i styrlagret. Går ett hjul att vicka i sidled kan hjullagret vara slitet. Olja på framgaffeln betyder att den läcker, och oljan kan rinna ned på bromsen.
        Börjar mopeden plötsligt kännas vinglig under färd kan du ha fått punktering. Håll styret rakt, släpp gasen mjukt och undvik hård bromsning. Stanna sedan vid kanten och titta på däcken.
      en: |
        Measure the pressure when the tyres are cold and follow the handbook. Too little air makes the moped wobbly and sluggish and raises consumption. Too much gives a smaller contact area and a bouncy ride.
        The tread clears water, so worn tyres are most dangerous in rain. Replace them at the latest when the tread is down to the wear indicators, the small bars in the grooves. Do not ride at all on a tyre with bulges, deep cracks or visible cord.
        Hold the front brake and rock the moped back and forth. A click at the handlebars points to play in the steering bearing. If a wheel can be rocked sideways, its bearing may be worn. Oil on the front fork means that it is leaking, and the oil can run down onto the brake.
        If the moped suddenly feels wobbly as you ride, you may have a puncture. Hold the handlebars straight, close the throttle gently and avoid hard braking. Then stop at the edge and look at the tyres.
    image: diagrams/moped-tyre-pressure
    caption:
      sv: För lite luft (A), lagom (B) och för mycket (C).
      en: Too little air (A), the right amount (B) and too much (C).
    source: vehicle technology
  - type: exerciseRef
    exercise: moped-symptoms
  - type: text
    heading:
      sv: Ljus och daglig kontroll
      en: Lights and the daily check
    body:
      sv: |
        Belysningen ska vara tänd även på dagen. Använd halvljus. På klass I får varselljus ersätta det i dagsljus och klart väder. Baklyse, bromsljus och den bakre reflexen är röda. Prova bromsljuset med en broms i taget. Blinkar en blinkers ovanligt fort är ofta en lampa trasig. En blå kontrollampa betyder helljus.
        Som förare ansvarar du för att mopeden är säker att köra, även om den är lånad. Gör en snabb kontroll före varje tur och en noggrann efter varje vurpa.
        Är du ensam kan du ställa mopeden nära en vägg och se ljusen lysa på den. Torka av lyktor, reflexer och registreringsskylt. Titta också under mopeden, för en fläck på marken kan vara bensin, olja eller bromsvätska.
      en: |
        Your lights must be on in the daytime too. Use dipped beam. On class I, daytime running lights may replace it in daylight and clear weather. The rear light, brake light and rear reflector are red. Test the brake light with one brake at a time. If an indicator flashes unusually fast, a bulb has often failed. A blue warning lamp means main beam.
        As the rider you are responsible for the moped being safe to ride, even if it is borrowed. Make a quick check before every ride and a thorough one after any fall.
        If you are alone, put the moped near a wall and watch the lights shine on it. Wipe the lamps, reflectors and number plate. Look under the moped too, because a patch on the ground may be petrol, oil or brake fluid.
    source: 1998:1276 3 kap. 68 §; 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §; vehicle technology
  - type: imageSeries
    key: moped-walk-round
    title:
      sv: Kontroll på en minut
      en: A one-minute check
    steps:
      - image: diagrams/moped-check-tyres
        caption:
          sv: 'Däcken: rätt tryck, mönster kvar och inga skador.'
          en: 'Tyres: correct pressure, tread remaining and no damage.'
      - image: diagrams/moped-check-controls
        caption:
          sv: 'Styret: inget glapp, gasen fjädrar tillbaka och speglarna sitter rätt.'
          en: 'Handlebars: no play, the throttle springs back and the mirrors are set.'
      - image: diagrams/moped-check-lights
        caption:
          sv: 'Ljusen: strålkastare, baklyse, bromsljus och blinkers. Prova tutan också.'
          en: 'Lights: headlight, rear light, brake light and indicators. Try the horn too.'
      - image: diagrams/moped-check-brakes
        caption:
          sv: 'Bromsarna: fast motstånd i båda. Provbromsa sedan i låg fart.'
          en: 'Brakes: firm resistance in both. Then test them at low speed.'
  - type: videoRef
    film: moped-brake-test
  - type: exerciseRef
    exercise: moped-parts
  - type: exerciseRef
    exercise: moped-chain-care
  - type: exerciseRef
    exercise: moped-controls
  - type: text
    style: summary
    body:
      sv: |
        - Frambromsen sitter till höger. Gasen ska fjädra tillbaka.
        - Båda bromsarna ska ge fast motstånd.
        - Håll koll på lufttryck, mönster, olja och kedja.
        - Kör med ljuset tänt, även på dagen.
        - Låt mopeden stå om bromsar, styrning, däck eller ljus inte fungerar.
      en: |
        - The front brake is on the right. The throttle must spring back.
        - Both brakes must give firm resistance.
        - Keep an eye on tyre pressure, tread, oil and chain.
        - Ride with your lights on, in the daytime too.
        - Leave the moped if its brakes, steering, tyres or lights are faulty.
