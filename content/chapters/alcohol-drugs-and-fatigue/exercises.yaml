- key: impairment-match-limits
  kind: matchPairs
  source: 1951:649 4 §; 1951:649 4 a §
  prompt:
    sv: Para ihop varje gräns med rätt värde.
    en: Match each limit with its value.
  pairs:
    - left: { sv: 'Rattfylleri, i blod', en: 'Drink-driving, in blood' }
      right: { sv: '0,2 promille', en: 0.2 per mille }
    - left: { sv: 'Grovt rattfylleri, i blod', en: 'Aggravated drink-driving, in blood' }
      right: { sv: '1,0 promille', en: 1.0 per mille }
    - left: { sv: 'Rattfylleri, i utandningsluft', en: 'Drink-driving, in breath' }
      right: { sv: '0,10 mg per liter', en: 0.10 mg per litre }
    - left: { sv: 'Grovt rattfylleri, i utandningsluft', en: 'Aggravated drink-driving, in breath' }
      right: { sv: '0,50 mg per liter', en: 0.50 mg per litre }
    - left: { sv: Narkotika utan ordination, en: Narcotics without a prescription }
      right: { sv: Noll, en: Zero }
  explanation:
    sv: Talet för utandningsluft är hälften av promilletalet. För narkotika räcker det att något finns kvar i blodet.
    en: The figure for breath is half the per mille figure. For narcotics, any amount left in the blood is enough.

- key: impairment-match-substances
  kind: matchPairs
  source: physiology
  prompt:
    sv: Para ihop varje medel med det som är viktigt för en förare att veta.
    en: Match each substance with what a driver needs to know about it.
  pairs:
    - left: { sv: Alkohol, en: Alcohol }
      right: { sv: Ett glas tar cirka två timmar att bryta ner, en: One drink takes about two hours to break down }
    - left: { sv: Cannabis, en: Cannabis }
      right: { sv: Förvränger känslan för tid och avstånd, en: Distorts the sense of time and distance }
    - left: { sv: Amfetamin, en: Amphetamine }
      right: { sv: Gör dig uppvarvad och döljer trötthet, en: Speeds you up and hides tiredness }
    - left: { sv: Receptfri allergimedicin, en: Non-prescription allergy medicine }
      right: { sv: Bipacksedeln kan varna för dåsighet, en: The leaflet may warn of drowsiness }
  explanation:
    sv: Medlen verkar på olika sätt, men alla kan försämra körningen mer än du själv märker.
    en: The substances work in different ways, but all can impair your driving more than you notice.

- key: impairment-order-fatigue-signs
  kind: orderSteps
  source: physiology
  prompt:
    sv: En trött förare kör vidare utan paus. Lägg det som händer i ordning.
    en: A tired driver carries on without a break. Put what happens in order.
  steps:
    - { sv: De första gäspningarna kommer, en: The first yawns come }
    - { sv: Det blir svårt att hålla ögonen öppna, en: It becomes hard to keep the eyes open }
    - { sv: Föraren sover i några sekunder, en: The driver sleeps for a few seconds }
    - { sv: Fordonet lämnar vägen i full fart, en: The vehicle leaves the road at full speed }
  explanation:
    sv: Du märker de första tecknen men inte ögonblicket då du somnar. Ta därför paus redan när du börjar gäspa.
    en: You notice the first signs but not the moment you fall asleep. So take a break as soon as you start yawning.

- key: impairment-find-drifting-driver
  kind: findHazard
  scene: impairment-drifting-oncoming
  target: drifting
  source: driving technique
  prompt:
    sv: Du kör fordon A tidigt en morgon. Tryck på det fordon vars förare kan ha somnat.
    en: You are driving vehicle A early one morning. Tap the vehicle whose driver may have fallen asleep.
  explanation:
    sv: Den mötande bilen glider över mittlinjen utan att blinka och utan att ha något att köra om. Bromsa, håll till höger och varna med ljudsignal.
    en: The oncoming car is drifting over the centre line without indicating and with nothing to overtake. Brake, keep right and sound your horn.
