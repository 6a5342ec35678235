- code: B1
  name:
    sv: Väjningsplikt
    en: Give way
  meaning:
    sv: Du har väjningsplikt mot fordon på den korsande vägen. Visa det genom att sakta in eller stanna i god tid, och kör först när du inte hindrar någon.
    en: You must give way to vehicles on the crossing road. Show this by slowing down or stopping in good time, and go only when you will not obstruct anyone.
- code: B2
  name:
    sv: Stopplikt
    en: Stop and give way
  meaning:
    sv: Du ska stanna helt, även om vägen är tom. Stanna vid stopplinjen, eller precis före den korsande vägen om linje saknas. Sedan har du väjningsplikt.
    en: You must stop completely, even if the road is empty. Stop at the stop line, or just before the crossing road if there is no line. Then give way.
- code: B3
  name:
    sv: Övergångsställe
    en: Pedestrian crossing
  meaning:
    sv: Här är ett övergångsställe. Om det är obevakat har du väjningsplikt mot gående som är ute på det eller just ska gå ut.
    en: This is a pedestrian crossing. If it is uncontrolled, you must give way to pedestrians who are on it or just about to step onto it.
- code: B4
  name:
    sv: Huvudled
    en: Priority road
  meaning:
    sv: Du kör på en huvudled, och de som ska in på den har väjningsplikt mot dig. Du får inte parkera på en huvudled.
    en: You are on a priority road, and traffic joining it must give way to you. You must not park on a priority road.
- code: B5
  name:
    sv: Huvudled upphör
    en: End of priority road
  meaning:
    sv: Huvudleden tar slut. I korsningarna framöver gäller högerregeln, om inget annat visas.
    en: The priority road ends. The right-hand rule applies at the junctions ahead, unless something else is shown.
- code: B6
  name:
    sv: Väjningsplikt mot mötande trafik
    en: Give way to oncoming traffic
  meaning:
    sv: Vägen är för smal för möte. Vänta före den smala delen om du annars skulle hindra ett mötande fordon.
    en: The road is too narrow for vehicles to meet. Wait before the narrow part if you would otherwise obstruct an oncoming vehicle.
- code: B7
  name:
    sv: Mötande trafik har väjningsplikt
    en: Oncoming traffic must give way
  meaning:
    sv: Mötande ska vänta på dig vid den smala delen av vägen. Kontrollera att de verkligen gör det innan du kör in.
    en: Oncoming traffic must wait for you at the narrow part of the road. Check that it really does before you drive in.
- code: B8
  name:
    sv: Cykelöverfart
    en: Cycle crossing
  meaning:
    sv: Du har väjningsplikt mot cyklister och förare av moped klass II som är på cykelöverfarten eller just ska ut på den. Sänk farten i god tid.
    en: You must give way to cyclists and class II moped riders who are on the cycle crossing or just about to enter it. Slow down in good time.
