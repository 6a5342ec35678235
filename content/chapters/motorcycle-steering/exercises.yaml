- key: mc-steer-match-controls
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad sköter du med vad?
    en: What do you operate with what?
  pairs:
    - left:
        sv: Höger hand
        en: Right hand
      right:
        sv: Gas och frambroms
        en: Throttle and front brake
    - left:
        sv: Vänster hand
        en: Left hand
      right:
        sv: Koppling
        en: Clutch
    - left:
        sv: Höger fot
        en: Right foot
      right:
        sv: Bakbroms
        en: Rear brake
    - left:
        sv: Vänster fot
        en: Left foot
      right:
        sv: Växlar
        en: Gears
  explanation:
    sv: Bromsarna sitter till höger. Koppling och växel sitter till vänster.
    en: The brakes are on the right. Clutch and gears are on the left.

- key: mc-steer-order-hill-start
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna stegen när du startar i uppförsbacke.
    en: Order the steps of an uphill start.
  steps:
    - sv: Stå med ettan i och håll bakbromsen
      en: Wait in first gear, holding the rear brake
    - sv: Ge lite gas och hitta dragläget
      en: Add a little throttle and find the biting point
    - sv: Släpp bakbromsen
      en: Release the rear brake
    - sv: Släpp ut kopplingen helt när du rullar
      en: Let the clutch right out once you are moving
  explanation:
    sv: Med foten på bakbromsen är höger hand fri att sköta gasen.
    en: With your foot on the rear brake, your right hand is free for the throttle.

- key: mc-steer-find-escape
  kind: findHazard
  scene: mc-steer-escape
  target: gap
  source: driving technique
  prompt:
    sv: Du kör A och hinner inte stanna före lådan. Tryck där du ska fästa blicken.
    en: You are riding A and cannot stop before the box. Tap where you should look.
  explanation:
    sv: Titta på den fria asfalten till höger om lådan. Till vänster kommer en lastbil.
    en: Look at the clear asphalt to the right of the box. A truck is coming on the left.

- key: mc-steer-match-technique
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Vilken teknik passar?
    en: Which technique fits?
  pairs:
    - left:
        sv: Kö i gångfart
        en: A queue at walking speed
      right:
        sv: Dragläge och bakbroms
        en: Biting point and rear brake
    - left:
        sv: Kurva i 70 km/h
        en: A bend at 70 km/h
      right:
        sv: Tryck på inre handtaget
        en: Press the inner grip
    - left:
        sv: Styret börjar slå
        en: The bars start to flap
      right:
        sv: Mjuka armar och mindre gas
        en: Relaxed arms and less throttle
    - left:
        sv: Gasen har fastnat
        en: The throttle is stuck
      right:
        sv: Koppling och nödstopp
        en: Clutch and kill switch
  explanation:
    sv: Tekniken beror på farten, men blicken ska alltid vara lyft.
    en: The technique depends on speed, but your eyes should always be up.
