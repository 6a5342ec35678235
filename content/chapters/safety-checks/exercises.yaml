- key: checks-match-warnings
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad varnar lampan för?
    en: What does each light warn of?
  pairs:
    - image: diagrams/checks-lamp-oil
      right:
        sv: Lågt oljetryck
        en: Low oil pressure
    - image: diagrams/checks-lamp-temperature
      right:
        sv: Överhettad motor
        en: An overheated engine
    - image: diagrams/checks-lamp-charging
      right:
        sv: Ingen laddning
        en: No charging
    - image: diagrams/checks-lamp-brake
      right:
        sv: Fel på bromsarna
        en: A brake fault
  explanation:
    sv: De röda lamporna kräver att du stannar och tar reda på felet.
    en: The red lights require you to stop and find the fault.

- key: checks-match-lights
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vilket ljus är tänt?
    en: Which light is on?
  pairs:
    - image: diagrams/checks-lamp-dipped-beam
      right:
        sv: Halvljus
        en: Dipped beam
    - image: diagrams/checks-lamp-main-beam
      right:
        sv: Helljus
        en: Main beam
    - image: diagrams/checks-lamp-parking-lights
      right:
        sv: Parkeringsljus
        en: Parking lights
    - image: diagrams/checks-lamp-front-fog
      right:
        sv: Främre dimljus
        en: Front fog lights
    - image: diagrams/checks-lamp-rear-fog
      right:
        sv: Dimbakljus
        en: Rear fog light
  explanation:
    sv: Halvljusets strålar pekar nedåt och helljusets rakt fram. Den vågiga linjen betyder dimma.
    en: The dipped beam's rays point down and the main beam's straight ahead. The wavy line means fog.

- key: checks-order-jump-leads
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: I vilken ordning sätter du fast startkablarna?
    en: In which order do you attach the jump leads?
  steps:
    - sv: Röd kabel mellan batteriernas pluspoler
      en: Red lead between the positive terminals
    - sv: Svart kabel på hjälpbatteriets minuspol
      en: Black lead on the donor battery's negative terminal
    - sv: Svart kabel på en jordpunkt i fordonet som inte startar
      en: Black lead on an earth point of the vehicle that will not start
    - sv: Starta fordonet med det tomma batteriet
      en: Start the vehicle with the flat battery
  explanation:
    sv: Den sista klämman kan ge en gnista och sätts därför en bit från batteriet.
    en: The last clamp may spark, so it goes away from the battery.

- key: checks-match-inspections
  kind: matchPairs
  source: 2009:211 6 kap. 1 §; 2009:211 4 kap. 20 §
  prompt:
    sv: Vilken kontroll är det?
    en: Which check is it?
  pairs:
    - left:
        sv: Återkommer med bestämda mellanrum
        en: Recurs at set intervals
      right:
        sv: Kontrollbesiktning
        en: Roadworthiness test
    - left:
        sv: Görs av polisen vid vägen
        en: Done by the police on the road
      right:
        sv: Flygande inspektion
        en: Roadside inspection
    - left:
        sv: Krävs efter en ombyggnad
        en: Required after a modification
      right:
        sv: Registreringsbesiktning
        en: Registration inspection
    - left:
        sv: Görs av dig före färden
        en: Done by you before a journey
      right:
        sv: Säkerhetskontroll
        en: Safety check
  explanation:
    sv: Besiktningen visar bara skicket den dagen. Däremellan behövs din egen kontroll.
    en: A test only shows the condition on that day. In between, your own checks are needed.

- key: checks-match-cover
  kind: matchPairs
  source: 1975:1410 10 §; 1975:1410 11 §
  prompt:
    sv: Vilken är den lägsta nivå som normalt ersätter skadan?
    en: What is the lowest level that normally covers the loss?
  pairs:
    - left:
        sv: Din passagerare skadas
        en: Your passenger is injured
      right:
        sv: Trafikförsäkring
        en: Traffic insurance
    - left:
        sv: Ditt fordon blir stulet
        en: Your vehicle is stolen
      right:
        sv: Halvförsäkring
        en: Partial cover
    - left:
        sv: Du kör i diket och fordonet skadas
        en: You drive into a ditch and damage the vehicle
      right:
        sv: Helförsäkring
        en: Comprehensive cover
  explanation:
    sv: Bara trafikförsäkringen är obligatorisk. De andra skyddar ditt eget fordon.
    en: Only traffic insurance is compulsory. The others protect your own vehicle.
