order: 310
subjectArea: vehicle
categories: [car, truck, motorcycle, moped]
icon: signs/H2
title:
  sv: Kontroller, besiktning och försäkring
  en: Checks, tests and insurance
learningPoints:
  routine: What a safety check covers and why the driver does it.
  lamps: Know the vehicle's lamps and check that they work and are aimed correctly.
  light-symbols: Recognise the dashboard symbols for the lights.
  warnings: Act correctly on red and yellow warning lights.
  oil: Check the engine oil.
  fluids: Check coolant, brake fluid and washer fluid, and notice leaks.
  electrics: Handle the battery, jump leads and fuses safely.
  visibility: Keep windows, wipers, mirrors and plates in order.
  exhaust: A leaking exhaust can poison the occupants.
  test: When the roadworthiness test is due (2009:211 6 kap. 5 §).
  ban: When a driving ban starts and what it allows (2009:211 6 kap. 15 §; 2009:211 6 kap. 16 §; 2009:211 6 kap. 21 §).
  inspection: Roadside inspections and registration inspections (2009:211 6 kap. 23 §; 2009:211 4 kap. 20 §).
  insurance: Traffic insurance is compulsory; what the voluntary levels add (1975:1410 2 §; 1975:1410 10 §; 1975:1410 11 §).
  registration: The registration certificate, change of owner and off-road notification.
blocks:
  - type: text
    heading:
      sv: Kontrollera innan du kör
      en: Check before you drive
    body:
      sv: |
        Ägaren ska hålla fordonet i skick, men du som kör har också ett ansvar. Gör därför en säkerhetskontroll regelbundet, före långresor och när du lånar ett fordon. Den ingår också i körprovet för bil, lastbil och motorcykel. Hittar du ett fel på bromsar, styrning eller däck ska det lagas innan du kör.
      en: |
        The owner must keep the vehicle in order, but you as the driver are responsible too. So do a safety check regularly, before long journeys and when you borrow a vehicle. It is also part of the driving test for cars, trucks and motorcycles. A fault in the brakes, steering or tyres must be repaired before you drive.
    source: 2009:211 8 kap. 9 §; vehicle technology
  - type: imageSeries
    key: checks-walk-round
    title:
      sv: Säkerhetskontroll i fyra steg
      en: A safety check in four steps
    steps:
      - image: diagrams/checks-step-lights
        caption:
          sv: Gå runt fordonet. Prova lyktor, blinkers och signalhorn.
          en: Walk round the vehicle. Test the lamps, indicators and horn.
      - image: diagrams/checks-step-tyres
        caption:
          sv: Se över däckens mönster, tryck och skador.
          en: Check the tyres for tread, pressure and damage.
      - image: diagrams/checks-step-fluids
        caption:
          sv: Kontrollera vätskorna och titta efter läckor.
          en: Check the fluids and look for leaks.
      - image: diagrams/checks-step-controls
        caption:
          sv: Känn på styrningen och provbromsa i låg fart.
          en: Feel the steering and test the brakes at low speed.
  - type: text
    heading:
      sv: Lyktor och sikt
      en: Lamps and visibility
    body:
      sv: |
        Lyktor, reflexer och registreringsskyltar ska vara hela och rena. Smuts tar bort mycket av ljuset. Bromsljuset kan du prova ensam genom att se skenet mot en vägg. Blinkar en blinkers ovanligt fort är ofta en lampa på den sidan trasig. Tung last bak får strålkastarna att peka uppåt och blända, så ställ ner dem.
        Skrapa rutorna helt rena från is, och byt torkarblad som lämnar ränder. Imma går bort fortast med fläkten mot rutan och luftkonditioneringen på. Återcirkulation håller kvar fukten. Ställ in speglarna när du sitter i körställning. En buktig spegel får fordon att verka längre bort än de är.
      en: |
        Lamps, reflectors and number plates must be intact and clean. Dirt blocks much of the light. You can test the brake light alone by watching its glow on a wall. If an indicator flashes unusually fast, a bulb on that side has often failed. A heavy load at the rear makes the headlights point up and dazzle, so lower them.
        Scrape the windows completely clear of ice, and replace wiper blades that leave streaks. Mist clears fastest with the fan on the windscreen and the air conditioning on. Recirculation traps the moisture. Adjust the mirrors from your driving position. A convex mirror makes vehicles seem further away than they are.
    image: diagrams/checks-rear-lamps
    caption:
      sv: 'A: blinkers. B: bak- och bromsljus. C: vitt backljus. D: högt bromsljus.'
      en: 'A: indicator. B: rear and brake light. C: white reversing light. D: high-level brake light.'
    source: vehicle technology
  - type: text
    heading:
      sv: Lamporna på instrumentpanelen
      en: The dashboard lights
    body:
      sv: |
        Varningslamporna tänds en kort stund när du slår på tändningen. Det är ett självtest. Under färd visar färgen hur bråttom det är: rött betyder stanna säkert och ta reda på felet, gult betyder kontrollera snart. Grönt och blått visar att något är påslaget. Dimbakljuset har en gul symbol, eftersom det kan blända.
        - Oljekannan: oljetrycket är för lågt. Stanna och stäng av motorn direkt.
        - Termometern: motorn är överhettad. Stanna och låt den svalna.
        - Utropstecknet i en ring: parkeringsbromsen är åtdragen, eller så är det fel på bromsarna.
        - Batteriet: det laddas inte, till exempel för att generatorns rem har gått av.
        - Den gula motorn: fel i motorstyrningen eller avgasreningen. Boka verkstad.
      en: |
        The warning lights come on briefly when you switch on the ignition. This is a self-test. On the move, the colour shows the urgency: red means stop safely and find the fault, yellow means check soon. Green and blue show that something is switched on. The rear fog light has a yellow symbol, because it can dazzle.
        - The oil can: oil pressure is too low. Stop and switch off at once.
        - The thermometer: the engine is overheating. Stop and let it cool.
        - The exclamation mark in a ring: the parking brake is on, or the brakes are faulty.
        - The battery: it is not charging, perhaps because the alternator belt has broken.
        - The yellow engine: a fault in engine management or emission control. Book a garage visit.
    image: diagrams/checks-lamp-colours
    caption:
      sv: '1: oljetryck, temperatur, broms, laddning. 2: motor, ABS, däcktryck, spolarvätska. 3: parkeringsljus, halvljus, dimljus, helljus.'
      en: '1: oil pressure, temperature, brakes, charging. 2: engine, ABS, tyre pressure, washer fluid. 3: parking lights, dipped beam, fog lights, main beam.'
    source: vehicle technology
  - type: exerciseRef
    exercise: checks-match-warnings
  - type: exerciseRef
    exercise: checks-match-lights
  - type: text
    heading:
      sv: Vätskorna
      en: The fluids
    body:
      sv: |
        - Motoroljan smörjer och kyler. Nivån ska ligga mellan märkena. Även för mycket olja kan skada motorn.
        - Kylarvätskan är vatten och glykol, som skyddar mot frost och rost. Öppna aldrig locket när motorn är het. Vätskan står under tryck och kan skålla dig.
        - Bromsvätska under MIN tyder på en läcka eller slitna belägg. Orsaken måste undersökas.
        - Spolarvätskan behöver frostskydd på vintern.
        En oljig eller färgad fläck under fordonet tyder på en läcka. Luktar det bensin ska du inte starta, eftersom ångorna lätt tar eld. Ett otätt avgassystem låter mer och kan släppa in kolmonoxid i kupén. Gasen luktar inte, men ger huvudvärk och illamående och kan döda.
      en: |
        - Engine oil lubricates and cools. The level should be between the marks. Too much oil can also damage the engine.
        - Coolant is water and glycol, which protects against frost and rust. Never open the cap when the engine is hot. The fluid is under pressure and can scald you.
        - Brake fluid below MIN suggests a leak or worn pads. The cause must be found.
        - Washer fluid needs antifreeze in winter.
        An oily or coloured patch under the vehicle suggests a leak. If you smell petrol, do not start, as the vapour ignites easily. A leaking exhaust is louder and can let carbon monoxide into the cabin. The gas has no smell, but causes headache and nausea and can kill.
    source: vehicle technology
  - type: imageSeries
    key: checks-oil-level
    title:
      sv: Så mäter du oljan
      en: How to check the oil
    steps:
      - image: diagrams/checks-oil-park
        caption:
          sv: Ställ fordonet plant. Stäng av motorn och vänta några minuter.
          en: Park on level ground. Switch off and wait a few minutes.
      - image: diagrams/checks-oil-wiped
        caption:
          sv: Dra upp stickan, torka av den och sätt tillbaka den.
          en: Pull out the dipstick, wipe it and put it back.
      - image: diagrams/checks-oil-correct
        caption:
          sv: Dra upp den igen. Oljan ska nå mellan MIN och MAX.
          en: Pull it out again. The oil should be between MIN and MAX.
  - type: text
    heading:
      sv: Batteri och säkringar
      en: Battery and fuses
    body:
      sv: |
        Generatorn laddar batteriet när motorn går. Kyla och många korta turer tär på det. Ett blybatteri innehåller frätande syra och kan avge explosiv gas, så undvik gnistor. Får du syra på dig sköljer du genast med mycket vatten.
        En säkring bryter strömmen innan kabeln blir för het. Byt till en med samma amperetal. Rör aldrig elfordonens orange kablar, som har livsfarlig spänning.
        Vid starthjälp ska batterierna ha samma spänning. Följ instruktionsboken, och sätt den sista klämman på en jordpunkt en bit från det tomma batteriet.
      en: |
        The alternator charges the battery while the engine runs. Cold and many short trips drain it. A lead battery contains corrosive acid and can give off explosive gas, so avoid sparks. If you get acid on you, rinse at once with plenty of water.
        A fuse cuts the current before the cable gets too hot. Replace it with one of the same rating. Never touch the orange cables in electric vehicles, which carry a lethal voltage.
        For a jump start, the batteries must have the same voltage. Follow the handbook, and put the last clamp on an earth point away from the flat battery.
    image: diagrams/checks-jump-leads
    caption:
      sv: 'Röd kabel: plus på det tomma batteriet (1), plus på det fulla (2). Svart: minus på det fulla (3), jordpunkt (4).'
      en: 'Red lead: positive on the flat battery (1), positive on the full one (2). Black: negative on the full one (3), earth point (4).'
    source: vehicle technology
  - type: exerciseRef
    exercise: checks-order-jump-leads
  - type: text
    heading:
      sv: Besiktning
      en: Roadworthiness tests
    body:
      sv: |
        Kontrollbesiktningen gäller trafiksäkerhet och miljö. En personbil besiktas första gången inom tre år, andra gången inom två år och sedan inom 14 månader efter förra besiktningsmånaden. Tunga lastbilar besiktas varje år, och motorcyklar efter fyra år och sedan vartannat. Mopeder kontrollbesiktas inte.
        Missar du tiden får fordonet körförbud. Då får det bara köras kortaste lämpliga väg till verkstad eller besiktning. Har det fått körförbud för att det är trafikfarligt måste det bärgas till verkstaden. Även enkla brister som inte kräver efterkontroll ska lagas.
        Polisen kan kontrollera alla motorfordon på vägen i en flygande inspektion. Ett ombyggt fordon ska registreringsbesiktas inom en månad.
      en: |
        The roadworthiness test covers safety and the environment. A car is first tested within three years, next within two years and then within 14 months of the month of the last test. Heavy trucks are tested every year, and motorcycles after four years and then every two. Mopeds have no such test.
        If you miss the date, the vehicle gets a driving ban. It may then only take the shortest suitable route to a garage or a test. If it was banned for being dangerous, it must be transported to the garage. Even simple defects that need no retest must be repaired.
        The police can check any motor vehicle in a roadside inspection. A modified vehicle needs a registration inspection within one month.
    image: diagrams/checks-test-intervals
    caption:
      sv: Högsta antal månader mellan en ny personbils besiktningar.
      en: The most months allowed between a new car's tests.
    source: 2009:211 6 kap. 5 §; 2009:211 6 kap. 6 §; 2009:211 6 kap. 7 §; 2009:211 6 kap. 15 §; 2009:211 6 kap. 17 §; 2009:211 6 kap. 21 §; 2009:211 4 kap. 20 §
  - type: exerciseRef
    exercise: checks-match-inspections
  - type: text
    heading:
      sv: Försäkring
      en: Insurance
    body:
      sv: |
        Ägaren måste ha trafikförsäkring från första dagen. Den ersätter personskador, även förarens, och skador på andras egendom. Den ersätter inte ditt eget fordon. Saknas försäkringen får ägaren betala en avgift som är mycket högre än premien.
        Halvförsäkring är frivillig och lägger normalt till stöld, brand, glas och bärgning. Helförsäkring lägger dessutom till vagnskada, alltså skador på ditt fordon vid till exempel en olycka som du själv orsakar. Självrisken betalar du själv.
      en: |
        The owner must have traffic insurance from the first day. It covers personal injuries, including the driver's, and damage to other people's property. It does not cover your own vehicle. Without it, the owner pays a charge that is much higher than the premium.
        Partial cover is voluntary and normally adds theft, fire, glass and recovery. Comprehensive cover also adds damage to your own vehicle, for example in an accident that you cause. You pay the excess yourself.
    source: 1975:1410 2 §; 1975:1410 10 §; 1975:1410 11 §; 1975:1410 34 §
  - type: exerciseRef
    exercise: checks-match-cover
  - type: text
    heading:
      sv: Registrering
      en: Registration
    body:
      sv: |
        Registreringsbevisets del 1 visar tekniska uppgifter, som vikter och mått. Del 2 används vid ägarbyte och bör förvaras hemma. Anmäl ägarbytet till Transportstyrelsen inom tio dagar.
        Ett avställt fordon behöver varken skatt eller trafikförsäkring, men får inte användas i vanlig trafik. Försäkra det och ställ på det innan du kör igen.
      en: |
        Part 1 of the registration certificate gives technical data, such as weights and dimensions. Part 2 is used for a change of owner and should be kept at home. Report the change to Transportstyrelsen within ten days.
        A vehicle registered as off the road needs neither tax nor traffic insurance, but may not be used in ordinary traffic. Insure it and register it as in use before you drive again.
    source: 2019:370; 2019:383
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Kontrollera ljus, däck, vätskor, styrning och bromsar.
        - Röd lampa: stanna. Gul lampa: kontrollera snart.
        - Personbilen besiktas efter 36, 24 och sedan 14 månader.
        - Trafikförsäkring krävs, men ersätter inte ditt eget fordon.
      en: |
        - Check lights, tyres, fluids, steering and brakes.
        - Red light: stop. Yellow light: check soon.
        - A car is tested after 36, 24 and then 14 months.
        - Traffic insurance is required, but does not cover your own vehicle.
