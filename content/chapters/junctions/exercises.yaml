- key: junctions-hidden-motorcycle
  kind: findHazard
  scene: junctions-hidden-motorcycle
  target: motorcycle
  source: 1998:1276 3 kap. 5 §
  prompt:
    sv: Du kör fordon A. Lastbilen ska svänga in på din gata. Tryck på fordonet som du lätt missar.
    en: You are driving vehicle A. The truck is turning into your street. Tap the vehicle that you could easily miss.
  explanation:
    sv: Motorcykeln ska rakt fram och är dold av lastbilen. Vänta tills du ser båda körfälten.
    en: The motorcycle is going straight on and is hidden by the truck. Wait until you can see both lanes.

- key: junctions-order-right-hand
  kind: tapOrder
  scene: junctions-order-right-hand
  order: [C, B, A]
  source: 1998:1276 3 kap. 18 §
  prompt:
    sv: Alla ska rakt fram. Tryck på fordonen i den ordning de ska köra.
    en: Everyone is going straight on. Tap the vehicles in the order they should go.
  explanation:
    sv: Cyklisten C har ingen till höger och kör först. Lastbilen B väjer för C, och A väjer för B.
    en: Cyclist C has nobody on the right and goes first. Truck B gives way to C, and A gives way to B.

- key: junctions-order-t-junction
  kind: tapOrder
  scene: junctions-order-t-junction
  order: [B, C, A]
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: A ska svänga vänster, B ska svänga höger och C ska rakt fram. Tryck på dem i den ordning de ska köra.
    en: A is turning left, B is turning right and C is going straight on. Tap them in the order they should go.
  explanation:
    sv: B korsar inte A:s kurs och kör först. C väjer för B enligt högerregeln, och A väntar på mötande C enligt svängningsregeln.
    en: B does not cross A's path and goes first. C gives way to B under the right-hand rule, and A waits for oncoming C under the turning rule.

- key: junctions-overtaker-from-right
  kind: findHazard
  scene: junctions-overtaker-from-right
  target: overtaker
  source: 1998:1276 3 kap. 5 §
  prompt:
    sv: Du kör fordon A och ska svänga höger. Tryck på fordonet som gör att du måste vänta.
    en: You are driving vehicle A and turning right. Tap the vehicle that means you have to wait.
  explanation:
    sv: Bilen som kör om traktorn ligger i körfältet som du ska in i. Tittar du bara åt vänster svänger du rakt mot den.
    en: The car overtaking the tractor is in the lane that you are entering. If you look only to the left, you turn straight towards it.

- key: junctions-stop-in-order
  kind: orderSteps
  image: signs/B2
  source: 1998:1276 3 kap. 19 §; 1998:1276 3 kap. 5 §
  prompt:
    sv: Du är tvåa i kön vid ett stoppmärke. Lägg stegen i rätt ordning.
    en: You are second in the queue at a stop sign. Put the steps in order.
  steps:
    - { sv: Vänta tills fordonet framför har kört, en: Wait until the vehicle in front has gone }
    - { sv: Rulla fram till stopplinjen, en: Roll up to the stop line }
    - { sv: Stå helt stilla vid linjen och sök en lucka, en: Stand completely still at the line and look for a gap }
    - { sv: Kör ut utan att hindra någon, en: Pull out without obstructing anyone }
  explanation:
    sv: Det är stoppet vid linjen som räknas. Därefter har du väjningsplikt mot all trafik på den korsande vägen.
    en: It is the stop at the line that counts. After that you must give way to all traffic on the crossing road.

- key: junctions-order-priority-road
  kind: tapOrder
  scene: junctions-order-priority-road
  order: [C, B, A, D]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: A och C ska rakt fram. B och D ska svänga vänster. Tryck på dem i den ordning de ska köra.
    en: A and C are going straight on. B and D are turning left. Tap them in the order they should go.
  explanation:
    sv: Huvudleden töms först, och där väntar B på mötande C. Sedan är det sidovägarnas tur, och där väntar D på mötande A.
    en: The priority road clears first, and there B waits for oncoming C. Then it is the side roads' turn, and there D waits for oncoming A.

- key: junctions-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 5 §; 2007:90 2 kap. 6 §
  prompt: { sv: Para ihop varje märke med vad det betyder för dig., en: Match each sign with what it means for you. }
  pairs:
    - { image: signs/A28, right: { sv: Högerregeln gäller i korsningen, en: The right-hand rule applies at the junction } }
    - { image: signs/A29, right: { sv: Sidovägarna väjer i just nästa korsning, en: Side roads give way at the very next junction } }
    - { image: signs/B1, right: { sv: Jag väjer åt båda hållen, en: I give way in both directions } }
    - { image: signs/B4, right: { sv: Jag kör på huvudled, en: I am on a priority road } }
    - { image: signs/B5, right: { sv: Huvudleden tar slut, en: The priority road ends } }
  explanation:
    sv: Krysset varnar för högerregeln, medan det breda strecket visar att sidovägarna ska väja. Den gula fyrkanten betyder huvudled tills den visas överstruken.
    en: The cross warns of the right-hand rule, while the broad line shows that the side roads give way. The yellow diamond means priority road until it appears crossed out.

- key: junctions-order-exit
  kind: tapOrder
  scene: junctions-order-exit
  order: [A, C, B]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: B ska ut från en fastighet och C ska in på den. A ska rakt fram. Tryck på dem i den ordning de ska köra.
    en: B is leaving a property and C is entering it. A is going straight on. Tap them in the order they should go.
  explanation:
    sv: C svänger vänster och väntar på mötande A. B kommer från en utfart och väjer för båda, trots att B är till höger om A.
    en: C is turning left and waits for oncoming A. B is coming from an exit and gives way to both, although B is on A's right.

- key: junctions-match-rules
  kind: matchPairs
  source: 1998:1276 3 kap. 18 §; 1998:1276 3 kap. 20 §; 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  prompt: { sv: Para ihop varje situation med regeln som får dig att vänta., en: Match each situation with the rule that makes you wait. }
  pairs:
    - left: { sv: Du lämnar en gågata, en: You leave a pedestrian street }
      right: { sv: Utfartsregeln, en: The exit rule }
    - left: { sv: Du ska vänster och får möte, en: You are going left and meet traffic }
      right: { sv: Svängningsregeln, en: The turning rule }
    - left: { sv: Det är kö efter korsningen, en: There is a queue beyond the junction }
      right: { sv: Blockeringsregeln, en: The blocking rule }
    - left: { sv: Två villagator utan märken korsas, en: Two unsigned residential streets cross }
      right: { sv: Högerregeln, en: The right-hand rule }
  explanation:
    sv: Ingen av de fyra reglerna behöver något vägmärke. Du måste känna igen dem på platsen och på vart du ska.
    en: None of the four rules needs a road sign. You have to recognise them from the place and from where you are going.
