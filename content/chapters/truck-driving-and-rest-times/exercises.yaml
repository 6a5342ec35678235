- key: truck-hours-match-limits
  kind: matchPairs
  source: EU 561/2006 art. 6; EU 561/2006 art. 7
  prompt:
    sv: Hur länge får du högst köra?
    en: What is the longest you may drive?
  pairs:
    - left:
        sv: Före en rast
        en: Before a break
      right:
        sv: 4,5 timmar
        en: 4.5 hours
    - left:
        sv: En vanlig dag
        en: On an ordinary day
      right:
        sv: 9 timmar
        en: 9 hours
    - left:
        sv: En förlängd dag
        en: On an extended day
      right:
        sv: 10 timmar
        en: 10 hours
    - left:
        sv: En vecka
        en: In one week
      right:
        sv: 56 timmar
        en: 56 hours
    - left:
        sv: Två veckor i följd
        en: In two consecutive weeks
      right:
        sv: 90 timmar
        en: 90 hours
  explanation:
    sv: Alla gränserna gäller samtidigt. Den du når först avgör när du måste stanna.
    en: All the limits apply at once. The one you reach first decides when you must stop.

- key: truck-hours-order-rests
  kind: orderSteps
  source: EU 561/2006 art. 4
  prompt:
    sv: Ordna efter minsta tillåtna längd. Börja med den kortaste.
    en: Order these by their minimum length. Start with the shortest.
  steps:
    - sv: Rast
      en: Break
    - sv: Reducerad dygnsvila
      en: Reduced daily rest
    - sv: Normal dygnsvila i ett sträck
      en: Regular daily rest in one block
    - sv: Delad dygnsvila, båda delarna
      en: Split daily rest, both parts
    - sv: Reducerad veckovila
      en: Reduced weekly rest
    - sv: Normal veckovila
      en: Regular weekly rest
  explanation:
    sv: Rasten är 45 minuter. Sedan följer 9, 11, 12, 24 och 45 timmar. En delad dygnsvila blir alltså en timme längre än en odelad.
    en: The break is 45 minutes. Then come 9, 11, 12, 24 and 45 hours. A split daily rest is thus one hour longer than an unsplit one.

- key: truck-hours-match-symbols
  kind: matchPairs
  source: EU 165/2014 art. 34
  prompt:
    sv: Vad betyder färdskrivarens symboler?
    en: What do the tachograph symbols mean?
  pairs:
    - image: diagrams/truck-symbol-driving
      right:
        sv: Körning
        en: Driving
    - image: diagrams/truck-symbol-work
      right:
        sv: Annat arbete
        en: Other work
    - image: diagrams/truck-symbol-availability
      right:
        sv: Tillgänglighet
        en: Availability
    - image: diagrams/truck-symbol-rest
      right:
        sv: Rast eller vila
        en: Break or rest
  explanation:
    sv: Körning registreras automatiskt. Kontrollera själv att rätt symbol visas varje gång du stannar.
    en: Driving is recorded automatically. Check that the right symbol is showing every time you stop.

- key: truck-hours-order-shift
  kind: orderSteps
  source: EU 165/2014 art. 34
  prompt:
    sv: Lägg arbetsdagens steg vid färdskrivaren i rätt ordning.
    en: Put the working day's tachograph steps in order.
  steps:
    - sv: Sätt i förarkortet
      en: Insert the driver card
    - sv: Mata in tiden sedan kortet togs ur och ange startland
      en: Enter the time since the card was removed and the starting country
    - sv: Gör säkerhetskontrollen som annat arbete
      en: Do the safety check as other work
    - sv: Kör, och välj sängsymbolen på rasten
      en: Drive, and select the bed symbol for the break
    - sv: Ange slutland och ta ur kortet
      en: Enter the finishing country and remove the card
  explanation:
    sv: Kortet ska visa hela dygnet utan luckor. Därför sätter du i det innan du börjar arbeta med bilen.
    en: The card must show the whole day without gaps. That is why you insert it before you start working on the truck.
