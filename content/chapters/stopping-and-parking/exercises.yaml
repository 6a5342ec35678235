- key: parking-find-the-offender
  kind: findHazard
  scene: parking-find-the-offender
  target: C
  source: 1998:1276 3 kap. 53 §
  prompt: { sv: Fyra bilar står vid kanten. Tryck på den som står fel., en: Four cars are standing at the kerb. Tap the one that is breaking the rules. }
  explanation:
    sv: C står mindre än tio meter före övergångsstället i sin färdriktning. B och D står efter det, och A står tillräckligt långt före.
    en: C is less than ten metres before the crossing in its direction of travel. B and D are after it, and A is far enough before it.
- key: parking-distances
  kind: matchPairs
  source: 1998:1276 3 kap. 53 §; 1998:1276 3 kap. 54 §; 1998:1276 3 kap. 55 §
  prompt: { sv: Hur nära får du parkera? Para ihop., en: How close may you park? Match them up. }
  pairs:
    - { left: { sv: Från en heldragen mittlinje, en: From a solid centre line }, right: { sv: 3 meter, en: 3 metres } }
    - { left: { sv: Efter ett hållplatsmärke, en: After a bus stop sign }, right: { sv: 5 meter, en: 5 metres } }
    - { left: { sv: Från en korsande körbana, en: From a crossing carriageway }, right: { sv: 10 meter, en: 10 metres } }
    - { left: { sv: Före ett hållplatsmärke, en: Before a bus stop sign }, right: { sv: 20 meter, en: 20 metres } }
    - { left: { sv: Från en plankorsning, en: From a level crossing }, right: { sv: 30 meter, en: 30 metres } }
  explanation:
    sv: Tre meter låter andra passera utan att korsa linjen. Bussen behöver mer plats för att köra in än ut. Vid korsningar och spår handlar det om fri sikt.
    en: Three metres lets others pass without crossing the line. A bus needs more room to pull in than out. At junctions and tracks, the point is a clear view.
- key: parking-set-the-disc
  kind: matchPairs
  source: 1998:1276 3 kap. 49 a §
  prompt: { sv: P-skiva krävs 8–17 och du ska stå i två timmar. Vilken tid ställer du in?, en: A disc is required from 8 to 17 and you will stay two hours. What time do you set? }
  pairs:
    - { left: { sv: Du kommer 7.10, en: 'You arrive at 7:10' }, right: { sv: Skivan på 8.00, en: 'Disc at 8:00' } }
    - { left: { sv: Du kommer 8.05, en: 'You arrive at 8:05' }, right: { sv: Skivan på 8.30, en: 'Disc at 8:30' } }
    - { left: { sv: Du kommer 8.35, en: 'You arrive at 8:35' }, right: { sv: Skivan på 9.00, en: 'Disc at 9:00' } }
    - { left: { sv: Du kommer 18.10, en: 'You arrive at 18:10' }, right: { sv: Ingen skiva behövs, en: No disc is needed } }
  explanation:
    sv: Du avrundar framåt till nästa halvtimme. Kommer du före klockan 8 ställer du in 8.00, och står du bara utanför den begränsade tiden behövs ingen skiva.
    en: You round forwards to the next half hour. If you arrive before 8 you set 8:00, and if you stay only outside the limited hours you need no disc.
- key: parking-find-the-space
  kind: findHazard
  scene: parking-find-the-space
  target: open-kerb
  source: 1998:1276 3 kap. 53 §; 1998:1276 3 kap. 55 §
  prompt: { sv: Tryck på den av de tre platserna där en bil får parkeras., en: Tap the one of the three places where a car may be parked. }
  explanation:
    sv: Plats 1 är tillåten. Plats 2 ligger framför en infart, och på plats 3 blir det mindre än tre meter kvar till den heldragna linjen.
    en: Place 1 is allowed. Place 2 is in front of an entrance, and place 3 leaves less than three metres to the solid line.
- key: parking-from-road-to-kerb
  kind: orderSteps
  source: 1998:1276 3 kap. 43 §; 1998:1276 3 kap. 50 §; 1998:1276 3 kap. 52 §
  prompt: { sv: Du ska parkera längs en gata. Ordna stegen., en: You are going to park along a street. Put the steps in order. }
  steps:
    - { sv: Läs skyltarna och välj en tillåten plats, en: Read the signs and pick a legal space }
    - { sv: Titta i speglarna och ge tecken, en: Check your mirrors and signal }
    - { sv: Kör in till kanten och stanna, en: Pull in to the kerb and stop }
    - { sv: Stig av när ingen kommer bakifrån, en: Get out or off when nobody is coming }
    - { sv: Lås fordonet och gå därifrån, en: Lock the vehicle and walk away }
  explanation:
    sv: Välj plats innan du bromsar, så att de bakom hinner förstå vad du gör. Du ansvarar också för att avstigningen är säker och att ingen obehörig kan ta fordonet.
    en: Choose a space before braking, so that those behind can tell what you are doing. You are also responsible for getting out safely and for preventing unauthorised use.
