- key: signals-flashing-order
  kind: tapOrder
  scene: signals-flashing-order
  order: [C, A, B]
  source: 2007:90 3 kap. 6 §; 1998:1276 3 kap. 18 §
  prompt: { sv: Signalerna blinkar gult. Tryck på fordonen i den ordning de kör., en: The lights are flashing amber. Tap the vehicles in the order they drive. }
  explanation:
    sv: Signalerna är ur funktion och märken saknas, så högerregeln gäller. C har ingen till höger. A väjer för C, och B väjer för A.
    en: The lights are out of order and there are no signs, so the right-hand rule applies. C has nobody on the right. A gives way to C, and B gives way to A.
- key: signals-special-meanings
  kind: matchPairs
  source: 2007:90 3 kap. 12 §; 2007:90 3 kap. 15 §; 2007:90 3 kap. 20 §
  prompt: { sv: Para ihop signalen med vad den säger., en: Match each signal with its message. }
  pairs:
    - { image: signs/SIG10, right: { sv: Bussen får köra, en: The bus may go } }
    - { image: signs/SIG12, right: { sv: Körfältet är stängt, en: The lane is closed } }
    - { image: signs/SIG13-right, right: { sv: Byt körfält, en: Change lane } }
    - { image: signs/SIG14, right: { sv: Körfältet är öppet, en: The lane is open } }
    - { image: signs/SIG16, right: { sv: Alla ska stanna, en: Everyone must stop } }
  explanation:
    sv: Kryss och nedåtriktade pilar gäller körfältet under signalen. Vitt ljus gäller kollektivtrafiken, och blinkande rött stoppar alla.
    en: Crosses and downward arrows apply to the lane below the signal. White lights are for public transport, and flashing red stops everyone.
- key: signals-who-may-cross
  kind: findHazard
  scene: signals-who-may-cross
  target: C
  source: 2007:90 4 kap. 7 §; 1998:1276 3 kap. 11 §
  prompt: { sv: Tryck på det fordon som får korsa mittlinjen när vägen blir fri., en: Tap the vehicle that may cross the centre line once the road is clear. }
  explanation:
    sv: C har den streckade linjen närmast sig. A och B har den heldragna närmast och måste stanna i sitt körfält.
    en: C has the broken line nearest. A and B have the solid line nearest and must stay in their lane.
- key: signals-police-lets-go
  kind: findHazard
  scene: signals-police-side
  target: B
  source: 2007:90 7 kap. 2 §
  prompt: { sv: Polisen står vänd mot A med armarna ut. Tryck på den som får köra., en: The officer faces A with arms outstretched. Tap the one who may go. }
  explanation:
    sv: B kommer från sidan och får köra. Tecknet betyder stopp både för A, som kommer framifrån, och för C, som kommer bakifrån.
    en: B comes from the side and may go. The signal means stop both for A, who comes from the front, and for C, who comes from behind.
- key: signals-pulled-over
  kind: orderSteps
  image: signs/P11
  source: 2007:90 7 kap. 2 §; 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 65 §
  prompt: { sv: En polisbil bakom dig blinkar med blått och rött. Ordna stegen., en: A police car behind you flashes blue and red. Put the steps in order. }
  steps:
    - { sv: Välj en säker plats och titta bakåt, en: Pick a safe place and check behind }
    - { sv: Ge tecken åt höger, en: Signal right }
    - { sv: Sakta in och kör in till kanten, en: Slow down and pull over }
    - { sv: Stå kvar framför polisbilen och vänta, en: Stay in front of the police car and wait }
  explanation:
    sv: Tecknet betyder att du ska stanna vid vägkanten framför polisfordonet. Gör det lugnt och tydligt, utan att tvärbromsa.
    en: The signal means that you must stop at the roadside in front of the police vehicle. Do so calmly and clearly, without braking hard.
