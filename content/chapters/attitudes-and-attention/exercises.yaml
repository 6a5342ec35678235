- key: attitudes-find-overlooked-road-user
  kind: findHazard
  scene: attitudes-overlooked-moped
  target: moped
  source: traffic psychology
  prompt:
    sv: Föraren i A ska köra ut och letar efter bilar. Tryck på den trafikant som föraren lättast missar.
    en: The driver of A is about to pull out and is looking for cars. Tap the road user that the driver is most likely to miss.
  explanation:
    sv: Mopeden är närmast, men den är smal och smälter ihop med lastbilen bakom. Hjärnan väljer ut det den letar efter, så sök medvetet efter tvåhjulingar.
    en: The moped is closest, but it is narrow and blends in with the truck behind it. The brain picks out what it is looking for, so search deliberately for two-wheelers.

- key: attitudes-order-running-late
  kind: orderSteps
  source: traffic psychology; 1998:1276 4 kap. 10 e §
  prompt:
    sv: Du är sen och behöver skicka ett meddelande. Lägg stegen i ordning.
    en: You are late and need to send a message. Put the steps in order.
  steps:
    - { sv: Låt mobilen ligga och leta efter en parkering, en: Leave the phone alone and look for a parking place }
    - { sv: Ge tecken och sväng av, en: Signal and pull off the road }
    - { sv: Parkera fordonet, en: Park the vehicle }
    - { sv: Skriv att du blir sen, en: Write that you will be late }
    - { sv: Lägg undan mobilen och kör lugnt vidare, en: Put the phone away and drive on calmly }
  explanation:
    sv: Stoppet tar ett par minuter men tar bort både tidspressen och lusten att titta på mobilen.
    en: The stop takes a couple of minutes but removes both the time pressure and the urge to look at your phone.

- key: attitudes-match-traits
  kind: matchPairs
  source: traffic psychology
  prompt:
    sv: Para ihop varje tanke med det den visar.
    en: Match each thought with what it shows.
  pairs:
    - left: { sv: Ingen kör om mig, en: Nobody overtakes me }
      right: { sv: Prestige, en: Prestige }
    - left: { sv: Det var kurvans fel att jag körde av, en: It was the bend's fault that I went off }
      right: { sv: Bortförklaring, en: Rationalisation }
    - left: { sv: En glasskiosk! Jag svänger nu, en: An ice cream stall! I'm turning now }
      right: { sv: Impulsivitet, en: Impulsiveness }
    - left: { sv: De tycker nog att jag är feg, en: They probably think I'm a coward }
      right: { sv: Grupptryck, en: Peer pressure }
    - left: { sv: 'Hon såg mig inte, så jag väntar', en: "She didn't see me, so I'll wait" }
      right: { sv: Mognad, en: Maturity }
  explanation:
    sv: Alla får sådana tankar ibland. Känner du igen dem hinner du välja hur du ska handla.
    en: Everyone has such thoughts at times. If you recognise them, you have time to choose how to act.

- key: attitudes-match-learning
  kind: matchPairs
  source: traffic psychology
  prompt:
    sv: Para ihop varje exempel med rätt sorts inlärning.
    en: Match each example with its kind of learning.
  pairs:
    - left: { sv: Jag pluggar in rätt svar utantill, en: I memorise the right answers }
      right: { sv: Ytinlärning, en: Surface learning }
    - left: { sv: Jag förstår varför regeln finns, en: I understand why the rule exists }
      right: { sv: Djupinlärning, en: Deep learning }
    - left: { sv: Jag sköter reglagen utan att tänka, en: I work the controls without thinking }
      right: { sv: Överinlärning, en: Overlearning }
    - left: { sv: Jag kör som min storasyster, en: I drive like my big sister }
      right: { sv: Imitationsinlärning, en: Learning by imitation }
    - left: { sv: Här brukar det aldrig komma någon, en: Nobody ever comes this way }
      right: { sv: Sannolikhetsinlärning, en: Probability learning }
  explanation:
    sv: Sikta på djupinlärning av reglerna och överinlärning av handgreppen. Imitation och sannolikhetsinlärning kan ge både bra och dåliga vanor.
    en: Aim for deep learning of the rules and overlearning of the controls. Imitation and probability learning can give both good and bad habits.
