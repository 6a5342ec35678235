order: 860
subjectArea: vehicle
categories: [moped]
icon: signs/H1
title:
  sv: Trimning, försäkring och ägande
  en: Tuning, insurance and ownership
learningPoints:
  tuning-class: Tuning moves a moped into another vehicle class (2001:559 2 §).
  tuning-offence: Riding a tuned moped is unlicensed driving and affects present and future licences (1951:649 3 §; 1998:488 5 kap. 3 §; 1998:488 3 kap. 2 §).
  tuning-others: Whoever allows the ride can be convicted, and the vehicle can be forfeited (1951:649 3 §; 1951:649 7 §).
  tuning-risk: Braking distance and crash energy grow with the square of the speed (physics).
  insurance-duty: The owner insures a registered moped unless it is declared off road, and any other moped in use (1975:1410 2 §).
  insurance-cover: Traffic insurance pays for personal injury and other people's property, not the own moped (1975:1410 10 §; 1975:1410 11 §).
  voluntary-cover: Theft, fire and own damage need voluntary insurance (1975:1410 11 §).
  uninsured: An uninsured owner pays a daily charge; victims are still compensated (1975:1410 16 §; 1975:1410 34 §).
  recourse: Gross negligence or drink-driving can reduce compensation and lead to repayment (1975:1410 12 §; 1975:1410 20 §).
  off-road: A moped declared off road may not be used (2019:370 10 §; 1975:1410 2 §).
  buying: Check the identity and papers of a used moped, and report the change of owner (2019:383 5 kap. 1 §).
  inspection: Mopeds have no periodic roadworthiness test but can be checked at the roadside (2009:211 6 kap. 3 §).
  noise: Needless noise and disturbing riding near homes are prohibited (1998:1276 4 kap. 7 §; 1998:1276 4 kap. 8 §).
  environment: Engine type, fuel and waste handling decide a moped's environmental impact (environmental science).
blocks:
  - type: text
    heading:
      sv: Trimning ändrar fordonet
      en: Tuning changes the vehicle
    body:
      sv: |
        Att trimma är att ändra mopeden så att den blir snabbare eller starkare än den är godkänd för. Det kan vara en större cylinder, en borttagen strypning eller ändrad programvara i en elmoped.
        En trimmad klass I räknas som motorcykel. En trimmad klass II räknas som klass I eller motorcykel. Fordonet är då inte godkänt eller registrerat för det som det har blivit. Det hjälper inte att du kör sakta, för det är vad mopeden kan som räknas.
        - Du kan dömas för olovlig körning om du saknar rätt behörighet.
        - Körkortet kan återkallas, och du kan få vänta på körkortstillstånd för bil.
        - En förälder eller ägare som låter dig köra kan också dömas.
        - Mopeden kan förverkas, alltså tas ifrån ägaren för gott, särskilt vid upprepade brott.
      en: |
        Tuning means changing a moped so that it is faster or more powerful than it was approved for. It may be a larger cylinder, a removed restrictor or altered software in an electric moped.
        A tuned class I counts as a motorcycle. A tuned class II counts as class I or as a motorcycle. The vehicle is then neither approved nor registered as what it has become. Riding slowly does not help, because what counts is what the moped can do.
        - You can be convicted of unlicensed driving if you lack the right entitlement.
        - Your licence can be revoked, and you may have to wait for a learner permit for a car.
        - A parent or owner who lets you ride can also be convicted.
        - The moped can be forfeited, meaning taken from its owner for good, especially after repeated offences.
    image: diagrams/moped-speed-classes
    caption:
      sv: Över 25 km/h är mopeden inte längre klass II. Över 45 km/h är den ingen moped.
      en: Above 25 km/h a moped is no longer class II. Above 45 km/h it is no moped at all.
    source: 2001:559 2 §; 1951:649 3 §; 1951:649 7 §; 1998:488 3 kap. 2 §; 1998:488 5 kap. 3 §
  - type: text
    heading:
      sv: Farten som bromsarna inte är gjorda för
      en: A speed the brakes were not made for
    body:
      sv: |
        Bromsar, däck och ram är valda för mopedens ursprungliga fart. Dubbel fart ger fyra gånger så lång bromssträcka och fyra gånger så stor rörelseenergi. Motorn slits dessutom fortare och släpper ut mer.
        Andra räknar med att en moped kommer långsamt. Kör du mycket fortare kan en bilist svänga ut i tron att det finns gott om tid.
        Tidsvinsten är mindre än många tror. Tre kilometer tar fyra minuter i 45 km/h och tre minuter i 60 km/h. I verklig trafik äter rödljus och korsningar upp det mesta av den minuten. Tjatar kompisarna om att trimma är det ändå du som riskerar körkortet och kroppen.
      en: |
        The brakes, tyres and frame were chosen for the moped's original speed. Twice the speed gives four times the braking distance and four times the kinetic energy. The engine also wears faster and pollutes more.
        Others expect a moped to approach slowly. If you are going much faster, a driver may pull out believing there is plenty of time.
        The time saved is less than many think. Three kilometres takes four minutes at 45 km/h and three minutes at 60 km/h. In real traffic, red lights and junctions eat up most of that minute. If friends nag you to tune, it is still your licence and your body at risk.
    source: physics
  - type: videoRef
    film: moped-tuned-stopping
  - type: imageSeries
    key: moped-stopping-by-speed
    title:
      sv: Stoppsträckan växer med farten
      en: Stopping distance grows with speed
    steps:
      - image: diagrams/moped-stop-25
        caption:
          sv: I 25 km/h stannar du på ungefär 11 meter. Exemplet gäller torr asfalt och en sekunds reaktionstid.
          en: At 25 km/h you stop in about 11 metres. The example assumes dry asphalt and one second to react.
      - image: diagrams/moped-stop-45
        caption:
          sv: I 45 km/h behövs ungefär 26 meter. Gult är reaktionssträckan och rött är bromssträckan.
          en: At 45 km/h you need about 26 metres. Yellow is the reaction distance and red is the braking distance.
      - image: diagrams/moped-stop-70
        caption:
          sv: Trimmad till 70 km/h behöver mopeden ungefär 51 meter, om bromsarna alls orkar.
          en: Tuned to 70 km/h, the moped needs about 51 metres, if the brakes can cope at all.
  - type: text
    heading:
      sv: Försäkringen
      en: Insurance
    body:
      sv: |
        Ägaren ska ha trafikförsäkring från första dagen. En klass I ska vara försäkrad så länge den inte är avställd, även om den står trasig i garaget. En klass II ska vara försäkrad när den används i trafik. Eftersom den inte finns i registret ska du då ha med dig ett bevis på försäkringen och kunna visa det för polisen.
        - Trafikförsäkringen ersätter personskador, även dina och passagerarens, och skador på andras egendom. Den ersätter inte din egen moped.
        - Halvförsäkring är frivillig och brukar lägga till stöld och brand. Ofta krävs ett godkänt extra lås.
        - Helförsäkring lägger också till skador på din egen moped vid en olycka.
        Självrisken är den del av kostnaden som du betalar själv. Saknar en påställd klass I trafikförsäkring får ägaren betala en avgift för varje dag till Trafikförsäkringsföreningen. Den är mycket högre än en vanlig premie. För en oförsäkrad klass II som används i trafik blir det i stället böter. Den som skadas av en oförsäkrad moped får ändå ersättning.
        Har du varit med om en olycka ska du meddela försäkringsbolaget så snart du kan. Gör det även om du bara körde omkull själv och skadan verkar liten, för besvären kan komma senare. Läs också villkoren. De frivilliga delarna av försäkringen kan ge mindre eller ingen ersättning om mopeden är trimmad.
      en: |
        The owner must have traffic insurance from the first day. A class I must be insured unless it is declared off road, even if it stands broken in the garage. A class II must be insured when it is used in traffic. As it is not in the register, you must then carry proof of insurance and be able to show it to the police.
        - Traffic insurance pays for personal injury, including yours and your passenger's, and damage to other people's property. It does not pay for your own moped.
        - Partial cover is voluntary and usually adds theft and fire. An approved extra lock is often required.
        - Comprehensive cover also adds accident damage to your own moped.
        The excess is the part of the cost that you pay yourself. If a class I that is declared on the road has no traffic insurance, the owner pays a charge for each day to Trafikförsäkringsföreningen, the motor insurers' association. It is much higher than a normal premium. For an uninsured class II used in traffic there is a fine instead. Anyone injured by an uninsured moped is still compensated.
        If you have been in an accident, tell the insurer as soon as you can. Do so even if you simply fell off on your own and the injury seems minor, because problems can appear later. Read the policy too. The voluntary parts of the insurance may pay less or nothing if the moped is tuned.
    image: diagrams/moped-insurance-levels
    caption:
      sv: Trafikförsäkringen (1) är grunden. Halvförsäkring (2) och helförsäkring (3) bygger på den.
      en: Traffic insurance (1) is the base. Partial cover (2) and comprehensive cover (3) build on it.
    source: 1975:1410 2 §; 1975:1410 10 §; 1975:1410 11 §; 1975:1410 16 §; 1975:1410 30 §; 1975:1410 34 §; 1975:1410 36 §; 1975:1410 37 §
  - type: text
    style: warning
    body:
      sv: |
        Orsakar du en olycka genom grov vårdslöshet, eller genom vårdslöshet när du kör rattfull, kan din egen ersättning sättas ned. Försäkringsbolaget kan också kräva dig på det som det har betalat till andra.
      en: |
        If you cause an accident through gross negligence, or through negligence while drink-driving, your own compensation can be reduced. The insurer can also reclaim from you what it has paid to others.
    source: 1975:1410 12 §; 1975:1410 20 §
  - type: exerciseRef
    exercise: moped-insurance-cover
  - type: text
    heading:
      sv: Köpa och äga
      en: Buying and owning
    body:
      sv: |
        En klass I har ett registreringsbevis. En klass II har i stället ett intyg om överensstämmelse, CoC, eller ett äldre typintyg. Jämför ramnumret med papperen och kontrollera att säljaren äger mopeden. Köp inte en trimmad moped, för det är du som ansvarar när du kör. Fråga om cylinder, avgassystem eller styrenhet har bytts, och låt en verkstad titta om du är osäker. Skriv ett kvitto med datum, ramnummer och bådas namn.
        Ägarbyte för klass I anmäls till Transportstyrelsen. Där kan du också ställa av mopeden, till exempel över vintern. En avställd moped behöver ingen trafikförsäkring men får inte köras. Försäkra den och ställ på den innan du kör igen.
        När du säljer mopeden ska du se till att ägarbytet verkligen blir anmält. Så länge du står som ägare i registret är det till dig kraven skickas.
        Mopeder kallas inte till regelbunden kontrollbesiktning. Polisen kan ändå kontrollera mopeden på vägen och ge körförbud om den är trafikfarlig.
      en: |
        A class I has a registration certificate. A class II has a certificate of conformity, CoC, or an older type certificate instead. Compare the frame number with the papers and check that the seller owns the moped. Do not buy a tuned moped, because you are responsible when you ride it. Ask whether the cylinder, exhaust or control unit has been changed, and have a workshop look if you are unsure. Write a receipt with the date, frame number and both your names.
        A change of owner for class I is reported to Transportstyrelsen. There you can also declare the moped off road, for example over the winter. It then needs no traffic insurance but may not be ridden. Insure it and declare it back on the road before you ride again.
        When you sell the moped, make sure that the change of owner really is reported. As long as you are the owner in the register, any demands are sent to you.
        Mopeds have no regular roadworthiness test. The police can still check a moped at the roadside and ban it from use if it is dangerous.
    image: diagrams/moped-frame-number
    caption:
      sv: Numret på ramen ska vara detsamma som i mopedens papper.
      en: The number on the frame must be the same as in the moped's papers.
    source: 2019:370 10 §; 2019:383 4 kap. 2 §; 2019:383 5 kap. 1 §; 2009:211 2 kap. 2 §; 2009:211 6 kap. 3 §; 2009:211 6 kap. 26 §; 1975:1410 2 §
  - type: exerciseRef
    exercise: moped-back-on-road
  - type: text
    heading:
      sv: Grannarna och miljön
      en: Neighbours and the environment
    body:
      sv: |
        Du får inte köra onödigt och störande vid bostäder, till exempel varv efter varv runt kvarteret. Du får inte heller rusa motorn eller bullra i onödan, och ljuddämparen ska vara hel. Reglerna gäller dygnet runt.
        En tvåtaktsmotor bränner olja och släpper ut mer oförbrända kolväten än en fyrtaktsmotor. Alkylatbensin ger mindre hälsofarliga avgaser, men ungefär lika mycket koldioxid. En elmoped är tyst och ger inga avgaser där den körs. Spillolja och gamla batterier lämnar du som farligt avfall.
      en: |
        You may not ride needlessly and disturbingly near homes, for example lap after lap around the block. Nor may you rev the engine or make needless noise, and the silencer must be intact. These rules apply around the clock.
        A two-stroke engine burns oil and emits more unburnt hydrocarbons than a four-stroke. Alkylate petrol makes the exhaust less harmful to health but gives about as much carbon dioxide. An electric moped is quiet and has no exhaust where it is ridden. Hand in waste oil and old batteries as hazardous waste.
    source: 1998:1276 4 kap. 7 §; 1998:1276 4 kap. 8 §; environmental science
  - type: exerciseRef
    exercise: moped-who-does-what
  - type: text
    style: summary
    body:
      sv: |
        - En trimmad EU-moped är en motorcykel, och AM räcker inte.
        - Dubbel fart ger fyra gånger så lång bromssträcka.
        - Trafikförsäkring krävs för båda klasserna men ersätter inte din egen moped.
        - En avställd moped får inte köras.
        - Kör tyst och inte i onödan där folk bor.
      en: |
        - A tuned EU moped is a motorcycle, and AM is not enough.
        - Twice the speed gives four times the braking distance.
        - Both classes need traffic insurance, but it does not pay for your own moped.
        - A moped declared off road may not be ridden.
        - Ride quietly, and not needlessly, where people live.
