- key: tyres-match-wear
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: De ljusa delarna av bildäcket är slitna. Vad är orsaken?
    en: The pale parts of the car tyre are worn. What is the cause?
  pairs:
    - image: diagrams/tyres-wear-edges
      right:
        sv: För lågt tryck
        en: Pressure too low
    - image: diagrams/tyres-wear-centre
      right:
        sv: För högt tryck
        en: Pressure too high
    - image: diagrams/tyres-wear-side
      right:
        sv: Fel hjulinställning
        en: Wrong wheel alignment
    - image: diagrams/tyres-wear-patches
      right:
        sv: Obalans eller slitna stötdämpare
        en: Imbalance or worn shock absorbers
  explanation:
    sv: Däcket slits mest där det pressas hårdast mot vägen.
    en: A tyre wears most where it presses hardest on the road.

- key: tyres-match-symptoms
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Para ihop det du märker med det troliga felet.
    en: Match what you notice with the likely fault.
  pairs:
    - left:
        sv: Bromsen känns svampig
        en: The brake feels spongy
      right:
        sv: Luft i bromssystemet
        en: Air in the brake system
    - left:
        sv: Det skrapar när du bromsar
        en: Scraping when you brake
      right:
        sv: Utslitna belägg
        en: Worn-out pads
    - left:
        sv: Det skakar vid en viss fart
        en: Shaking at a certain speed
      right:
        sv: Obalans i ett hjul
        en: An unbalanced wheel
    - left:
        sv: Det gungar länge efter gupp
        en: Long bouncing after bumps
      right:
        sv: Slitna stötdämpare
        en: Worn shock absorbers
  explanation:
    sv: Fordonet varnar ofta innan något går sönder helt. Ta reda på orsaken direkt.
    en: A vehicle often warns you before something fails completely. Find the cause at once.

- key: tyres-order-puncture
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du får punktering på en landsväg. Ordna det du gör.
    en: You get a puncture on a country road. Put your actions in order.
  steps:
    - sv: Håll kursen och släpp gasen mjukt
      en: Hold your course and ease off
    - sv: Styr mot kanten när farten har sjunkit
      en: Steer to the side once the speed has dropped
    - sv: Stanna utanför körbanan
      en: Stop off the carriageway
    - sv: Undersök däcket
      en: Examine the tyre
  explanation:
    sv: Få först kontroll över kursen och farten. Däcket undersöker du när du står säkert.
    en: First control your course and speed. Examine the tyre once you have stopped safely.

- key: tyres-find-missed-by-radar
  kind: findHazard
  scene: tyres-narrow-target
  target: rider
  source: vehicle technology
  prompt:
    sv: Bil A kör med adaptiv farthållare. Tryck på fordonet i A:s körfält som systemet lättast missar.
    en: Car A is using adaptive cruise control. Tap the vehicle in A's lane that the system is most likely to miss.
  explanation:
    sv: Motorcykeln är smal och ligger i kanten av körfältet. Systemet kan mäta mot lastbilen i stället.
    en: The motorcycle is narrow and at the edge of the lane. The system may measure to the truck instead.
