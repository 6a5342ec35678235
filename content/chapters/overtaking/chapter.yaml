order: 110
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/C27
title: { sv: Möte och omkörning, en: Meeting and overtaking }
learningPoints:
  meeting: Keep right, leave room and slow down when meeting on a narrow road (1998:1276 3 kap. 30 §; 1998:1276 3 kap. 15 §).
  obstacle: The driver with the obstacle on their side waits (1998:1276 3 kap. 30 §).
  narrowing-signs: Signs B6 and B7 decide who waits at a narrow stretch (2007:90 2 kap. 6 §).
  oncoming-overtaker: Expect and make room for an oncoming driver who overtakes (1998:1276 2 kap. 1 §).
  which-side: Overtake on the left, but pass a left-turning vehicle on the right (1998:1276 3 kap. 31 §).
  passing-on-right: Know when passing on the right is allowed (1998:1276 3 kap. 31 §; 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 41 §).
  checks: Do not overtake when the driver behind or ahead has begun to (1998:1276 3 kap. 32 §).
  clear-stretch: The lane must be clear, with a gap to return to (1998:1276 3 kap. 36 §).
  distance-needed: Estimate the distance that overtaking takes and the time that it saves (physics).
  technique: Hang back, signal, keep to the limit and abort in time (1998:1276 3 kap. 65 §; 1998:1276 3 kap. 17 §).
  side-clearance: Leave a safe distance at the side (1998:1276 3 kap. 33 §).
  returning: Return to the right as soon as it is safe (1998:1276 3 kap. 37 §).
  junctions: Overtaking at junctions is prohibited, with exceptions (1998:1276 3 kap. 39 §).
  blocked-view: Do not use the oncoming lane at a blind crest or bend (1998:1276 3 kap. 39 §).
  two-wheelers: Some bans do not cover the overtaking of two-wheelers (1998:1276 3 kap. 39 §; 2007:90 2 kap. 8 §).
  signs-and-lines: Signs and solid lines restrict overtaking (2007:90 2 kap. 8 §; 1998:1276 3 kap. 11 §).
  being-overtaken: Keep right and do not speed up when overtaken (1998:1276 3 kap. 38 §; 1998:1276 3 kap. 2 §).
  hard-shoulder: The hard shoulder may be used briefly to let others pass (1998:1276 3 kap. 12 §).
blocks:
  - type: text
    heading: { sv: Möte, en: Meeting traffic }
    body:
      sv: |
        Vid möte håller du till höger och lämnar ett säkert avstånd i sidled. På en smal väg ska du också sänka farten. Ligger närmaste mötesplats till vänster stannar du på din egen sida, mitt för den, så att den mötande kan svänga in.
        Står något i vägen ska den som har hindret på sin sida stanna, om det behövs för att den mötande ska komma förbi. Vem som kom först eller kör störst fordon spelar ingen roll. Stanna en bit före hindret, så ser du bättre och kommer lättare runt.
        Vid en avsmalning kan vägmärken avgöra. Det runda märket med röd kant betyder att du inte får köra in om du hindrar mötande. Det blå, fyrkantiga betyder att mötande ska väja. Är någon redan inne i avsmalningen får du ändå vänta.
      en: |
        When meeting traffic, keep right and leave a safe distance at the side. On a narrow road you must also slow down. If the nearest passing place is on the left, stop on your own side, opposite it, so that the other driver can pull in.
        If something is in the way, the driver with the obstacle on their side stops if that is needed to let the other past. It does not matter who came first or has the larger vehicle. Stop a little before the obstacle, so that you see better and get round more easily.
        Signs may decide at a narrow stretch. The round sign with a red border means that you must not enter if you would obstruct oncoming traffic. The square blue one means that oncoming traffic gives way. If someone is already in the narrow part, you still have to wait.
    image: diagrams/overtaking-narrowing-signs
    caption:
      sv: Vid märke 1 väjer du. Vid märke 2 väjer mötande. Den röda pilen visar vem som ska vänta.
      en: At sign 1 you give way. At sign 2 oncoming traffic does. The red arrow shows who waits.
    source: 1998:1276 3 kap. 30 §; 1998:1276 3 kap. 15 §; 2007:90 2 kap. 6 §
  - type: videoRef
    film: overtaking-obstacle
  - type: exerciseRef
    exercise: overtaking-order-narrowing
  - type: text
    style: warning
    body:
      sv: |
        Bakom ett mötande långsamt fordon kan någon svänga ut för att köra om. Möter du ett fordon i ditt körfält: bromsa och håll så långt åt höger som det går. Väj inte åt vänster, för dit ska den andra tillbaka.
      en: |
        Someone may pull out from behind a slow oncoming vehicle. If a vehicle comes towards you in your lane, brake and keep as far right as you can. Do not swerve left, as that is where the other driver will return.
  - type: text
    heading: { sv: På vilken sida?, en: On which side? }
    body:
      sv: |
        Du kör om till vänster. Om föraren framför svänger vänster, eller tydligt förbereder det, ska du i stället köra om till höger. Finns det inte plats väntar du.
        Du får också köra om till höger där gränsen är högst 70 km/h och det finns minst två markerade körfält i din riktning. Cyklister och mopedförare får köra om andra fordon än cyklar och mopeder till höger.
        Att passera i ett annat körfält räknas inte som omkörning:
        - när det är tät kö i alla körfält
        - när körfältsvägvisare visar olika mål för körfälten
        - när fordonen har valt olika körfält vid en korsning.
      en: |
        You overtake on the left. If the driver ahead is turning left, or clearly preparing to, you overtake on the right instead. If there is no room, wait.
        You may also overtake on the right where the limit is 70 km/h or lower and there are at least two marked lanes in your direction. Cyclists and moped riders may overtake vehicles other than bicycles and mopeds on the right.
        Passing in another lane does not count as overtaking:
        - when there are dense queues in all lanes
        - when lane direction signs show different destinations for the lanes
        - when the vehicles have taken different lanes at a junction.
    source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 7 §; 1998:1276 3 kap. 41 §
  - type: videoRef
    film: overtaking-left-turner
  - type: text
    heading: { sv: Innan du kör om, en: Before you overtake }
    body:
      sv: |
        Du får köra om bara när det kan ske utan fara. Ansvaret är ditt, även om någon vinkar fram dig. Kontrollera att:
        - körfältet är fritt tillräckligt långt, också från fordon som kan komma ut från sidovägar
        - ingen bakom dig har börjat köra om
        - föraren framför inte blinkar åt vänster
        - det finns en lucka att köra tillbaka till.
        Hastighetsgränsen gäller även under omkörningen. Ju mindre fartskillnad och ju längre fordon, desto längre sträcka behövs. Kör du 80 km/h och den andra 70 tar du bara in 10 meter för varje 80 meter du kör.
        Samtidigt närmar sig mötande, och deras fart är svår att bedöma. Håller ni samma fart möts ni halvvägs. Vinsten är ofta liten: 90 i stället för 80 km/h sparar 50 sekunder på en mil.
      en: |
        You may overtake only when it can be done safely. The responsibility is yours, even if someone waves you on. Check that:
        - the lane is clear far enough, also of vehicles that may emerge from side roads
        - nobody behind you has begun to overtake
        - the driver ahead is not indicating left
        - there is a gap to return to.
        The speed limit also applies while overtaking. The smaller the speed difference and the longer the vehicle, the more road you need. At 80 km/h against 70, you gain only 10 metres for every 80 metres you drive.
        Meanwhile oncoming vehicles approach, and their speed is hard to judge. At equal speeds you meet halfway. The gain is often small: 90 instead of 80 km/h saves 50 seconds in ten kilometres.
    image: diagrams/overtaking-clear-distance
    caption:
      sv: På tio sekunder i 90 km/h kör ni 250 meter var. Du behöver 500 meter fri väg, och dessutom marginal.
      en: In ten seconds at 90 km/h you each cover 250 metres. You need 500 metres of clear road, plus a margin.
    source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 36 §; 1998:1276 3 kap. 17 §; physics
  - type: exerciseRef
    exercise: overtaking-side-road-hazard
  - type: text
    heading: { sv: Så kör du om, en: How to overtake }
    body:
      sv: |
        Ligg en bit bakom, så ser du förbi fordonet och kan öka farten redan i ditt eget körfält. Då blir tiden på fel sida kort. Titta framåt, i speglarna och i döda vinkeln. Ge sedan tecken.
        Lämna ett säkert avstånd i sidled. Lagen anger inget mått, men till en cyklist är minst 1,5 meter ett gott råd, eftersom cyklisten kan vingla. Räcker inte utrymmet väntar du.
        Kör tillbaka så snart det går utan fara, när du ser hela det omkörda fordonet i spegeln. Med två körfält i din riktning får du ligga kvar om du strax ska köra om ett fordon till och inte påtagligt hindrar dem bakom.
        Får du möte i början av omkörningen avbryter du. Bromsa och gå tillbaka bakom fordonet.
      en: |
        Hang back, so that you can see past the vehicle and gain speed in your own lane. That keeps your time on the wrong side short. Look ahead, in the mirrors and in the blind spot. Then signal.
        Leave a safe distance at the side. The law gives no figure, but at least 1.5 metres is good advice for a cyclist, who may wobble. If there is not enough room, wait.
        Return as soon as it is safe, when you see the whole overtaken vehicle in your mirror. With two lanes in your direction, you may stay out if you will shortly overtake another vehicle and do not noticeably hold up those behind.
        If oncoming traffic appears early in the manoeuvre, abandon it. Brake and return behind the vehicle.
    source: 1998:1276 3 kap. 33 §; 1998:1276 3 kap. 37 §; 1998:1276 3 kap. 65 §; driving technique
  - type: imageSeries
    key: overtaking-step-by-step
    title: { sv: Omkörning steg för steg, en: Overtaking step by step }
    steps:
      - image: scenes/overtaking-series@0.5
        caption: { sv: Håll avstånd och kontrollera framåt och bakåt., en: Hang back and check ahead and behind. }
      - image: scenes/overtaking-series@3
        caption: { sv: Ge tecken och styr ut mjukt., en: Signal and move out smoothly. }
      - image: scenes/overtaking-series@6.5
        caption: { sv: Passera med gott om plats i sidled., en: Pass with plenty of room at the side. }
      - image: scenes/overtaking-series@10.2
        caption: { sv: Blinka åt höger när hela fordonet syns i spegeln., en: Indicate right when the whole vehicle is in your mirror. }
      - image: scenes/overtaking-series@12
        caption: { sv: Håll farten när du är tillbaka i ditt körfält., en: Keep your speed once you are back in your lane. }
  - type: videoRef
    film: overtaking-cyclist
  - type: videoRef
    film: overtaking-abort
  - type: exerciseRef
    exercise: overtaking-steps
  - type: text
    heading: { sv: Här får du inte köra om, en: Where you must not overtake }
    body:
      sv: |
        Omkörning är förbjuden:
        - Vid backkrön och i kurvor med skymd sikt, om du måste använda ett körfält för mötande trafik.
        - Strax före och i en vägkorsning. Det är ändå tillåtet om korsande trafik har väjningsplikt eller stopplikt, till exempel när du kör på huvudled, om trafiksignaler eller polis reglerar korsningen, eller om du ska köra om till höger.
        - Strax före och i en plankorsning som varken har bommar eller vanliga trafiksignaler.
        De tre förbuden gäller inte när du kör om ett tvåhjuligt fordon utan sidvagn, men det måste ändå ske utan fara. Vid obevakade övergångsställen, obevakade cykelpassager och cykelöverfarter får du inte köra om något fordon alls.
        Märket Förbud mot omkörning förbjuder omkörning av motordrivna fordon, utom tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn. Omkörningen ska vara klar före märket. Efter slutmärket gäller de vanliga reglerna. En heldragen linje på din sida får du inte korsa för att köra om. Får du plats med säkert avstånd utan att korsa den hindrar linjen inte omkörningen.
      en: |
        Overtaking is prohibited:
        - At crests and bends with a blocked view, if you must use a lane for oncoming traffic.
        - Just before and in a junction. It is still allowed if crossing traffic must give way or stop, as when you are on a priority road, if lights or police control the junction, or if you are to overtake on the right.
        - Just before and on a level crossing with neither barriers nor ordinary traffic lights.
        These three bans do not apply when you overtake a two-wheeler without a sidecar, but it must still be safe. At uncontrolled pedestrian crossings, uncontrolled cycle passages and cycle crossings you may not overtake any vehicle.
        The No overtaking sign bans overtaking power-driven vehicles, except two-wheeled mopeds and two-wheeled motorcycles without a sidecar. You must finish before the sign. After the end sign, the usual rules apply. You may not cross a solid line on your side to overtake. If you can pass at a safe distance without crossing it, the line does not prevent overtaking.
    image: diagrams/overtaking-crest
    caption:
      sv: Krönet döljer den mötande bilen. Att du inte ser någon betyder inte att vägen är fri.
      en: The crest hides the oncoming car. Seeing nobody does not mean that the road is clear.
    source: 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 40 §; 1998:1276 3 kap. 11 §; 2007:90 2 kap. 8 §
  - type: videoRef
    film: overtaking-blind-bend
  - type: exerciseRef
    exercise: overtaking-match-signs
  - type: text
    heading: { sv: När du blir omkörd, en: When you are overtaken }
    body:
      sv: |
        Håll till höger och öka inte farten. Det gäller även om omkörningen är olaglig. Blir det trångt bromsar du och släpper in den andra. Håll också så långt avstånd framåt att den som kör om får plats.
        Kör du sakta eller har ett stort fordon på en smal eller krokig väg, eller där mötena är många, ska du sakta in och vid behov köra åt sidan.
        Med bil, lastbil eller motorcykel får du använda vägrenen tillfälligt för att släppa förbi andra, men du måste inte. Gör det bara när kantlinjen är streckad och du ser långt, eftersom gående och cyklister kan finnas där. Mopeder och långsamma fordon ska köra på vägrenen när den är bred nog och lämplig.
      en: |
        Keep right and do not speed up, even if the overtaking is illegal. If it gets tight, brake and let the other driver in. Also leave enough distance ahead for an overtaking vehicle to fit.
        If you are slow or large on a narrow or winding road, or one with much oncoming traffic, you must slow down and move aside if needed.
        In a car or truck or on a motorcycle, you may use the hard shoulder briefly to let others past, but you do not have to. Do so only when the edge line is broken and you can see far, as pedestrians and cyclists may be there. Mopeds and slow vehicles must use the hard shoulder when it is wide enough and suitable.
    image: scenes/overtaking-shoulder-lesson
    caption:
      sv: Sikten är fri och kantlinjen streckad. A får hjälpa B förbi.
      en: The view is clear and the edge line is broken. A may help B past.
    source: 1998:1276 3 kap. 38 §; 1998:1276 3 kap. 2 §; 1998:1276 3 kap. 12 §
  - type: exerciseRef
    exercise: overtaking-shoulder-hazard
  - type: text
    style: summary
    heading: { sv: Sammanfattning, en: Summary }
    body:
      sv: |
        - Den som har hindret på sin sida väntar.
        - Kör om till vänster, men till höger om den som svänger vänster.
        - Du behöver fri sikt, fritt bakåt och en lucka att återvända till.
        - Använd inte mötande körfält vid skymda krön och kurvor.
        - Kör inte om bilar till vänster i korsningar där högerregeln gäller.
        - Blir du omkörd håller du till höger och ökar inte farten.
      en: |
        - The driver with the obstacle on their side waits.
        - Overtake on the left, but on the right of someone turning left.
        - You need a clear view, nobody overtaking behind and a gap to return to.
        - Do not use the oncoming lane at blind crests and bends.
        - Do not overtake cars on the left at junctions under the right-hand rule.
        - When overtaken, keep right and do not speed up.
    source: 1998:1276 3 kap. 30 §; 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 36 §; 1998:1276 3 kap. 38 §; 1998:1276 3 kap. 39 §
