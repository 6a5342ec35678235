- code: M1
  name:
    sv: Mittlinje eller körfältslinje
    en: Centre line or lane line
  meaning:
    sv: Linjen skiljer ditt körfält från mötande trafik eller från körfältet bredvid. Du får köra över den när det kan ske utan fara.
    en: The line separates your lane from oncoming traffic or from the next lane. You may cross it when it is safe.
- code: M2
  name:
    sv: Kantlinje
    en: Edge line
  meaning:
    sv: Linjen visar var körbanan slutar, och utanför ligger vägrenen. När linjen är streckad får du tillfälligt köra ut där för att släppa fram andra.
    en: The line marks the edge of the carriageway, with the hard shoulder beyond it. When the line is broken, you may move onto the shoulder briefly to let others past.
- code: M3
  name:
    sv: Varningslinje
    en: Warning line
  meaning:
    sv: Långa streck med korta mellanrum varnar för att det är olämpligt att korsa linjen, ofta för att sikten är dålig. Det är inte förbjudet, men undvik att köra om. En heldragen linje kan följa.
    en: Long dashes with short gaps warn that crossing is unwise, often because the view is poor. It is not forbidden, but avoid overtaking. A solid line may follow.
- code: M4
  name:
    sv: Ledlinje
    en: Guide line
  meaning:
    sv: Linjen visar en lämplig väg genom till exempel en krånglig korsning. Följ den så hamnar du i rätt körfält.
    en: The line shows a suitable path, for example through a complicated junction. Follow it to end up in the correct lane.
- code: M5
  name:
    sv: Cykelfältslinje
    en: Cycle lane line
  meaning:
    sv: Linjen avgränsar ett cykelfält, där du inte får stanna eller parkera. Titta efter cyklister och mopeder innan du korsar det.
    en: The line marks off a cycle lane, where you must not stop or park. Look for cyclists and mopeds before you cross it.
- code: M6
  name:
    sv: Linje för fordon i linjetrafik med flera
    en: Bus lane line
  meaning:
    sv: Den breda streckade linjen avgränsar ett kollektivkörfält. Håll dig utanför om ditt fordon inte får köra där.
    en: The broad broken line marks off a bus lane. Stay out of it unless your vehicle is allowed there.
- code: M7
  name:
    sv: Reversibelt körfält
    en: Reversible lane
  meaning:
    sv: Dubbla streckade linjer avgränsar ett körfält där trafiken går åt olika håll vid olika tider. Kontrollera signaler och märken innan du kör in i det.
    en: Double broken lines mark a lane where traffic runs in different directions at different times. Check the signals and signs before you enter it.
- code: M8
  name:
    sv: Heldragen linje
    en: Solid line
  meaning:
    sv: Du får inte köra över linjen med något hjul. Det finns några undantag, till exempel för att försiktigt passera ett hinder eller köra till eller från en fastighet.
    en: You must not cross the line with any wheel. There are a few exceptions, such as carefully passing an obstacle or driving to or from a property.
- code: M9
  name:
    sv: Spärrområde
    en: Hatched area
  meaning:
    sv: Ytan håller isär trafiken. Du får inte köra, stanna eller parkera på den. Det finns några undantag, till exempel för att försiktigt passera ett hinder.
    en: The area keeps streams of traffic apart. You must not drive, stop or park on it. There are a few exceptions, such as carefully passing an obstacle.
- code: M10
  name:
    sv: Mittlinje eller körfältslinje och heldragen linje
    en: Centre or lane line with a solid line
  meaning:
    sv: Linjen närmast dig avgör vad som gäller. Är den heldragen får du inte köra över, och är den streckad får du det.
    en: The line nearest you decides what applies. If it is solid you must not cross, and if it is broken you may.
- code: M11
  name:
    sv: Varningslinje och heldragen linje
    en: Warning line with a solid line
  meaning:
    sv: Har du den heldragna linjen på din sida får du inte köra över. Har du varningslinjen på din sida är det tillåtet men olämpligt.
    en: If the solid line is on your side, you must not cross. If the warning line is on your side, crossing is allowed but unwise.
- code: M12
  name:
    sv: Mittlinje och varningslinje
    en: Centre line with a warning line
  meaning:
    sv: Linjerna får korsas från båda håll. Har du de långa strecken på din sida är det olämpligt, så vänta med att köra om.
    en: The lines may be crossed from either side. If the long dashes are on your side it is unwise, so wait before overtaking.
- code: M13
  name:
    sv: Stopplinje
    en: Stop line
  meaning:
    sv: Stanna före linjen när du har stopplikt eller när en signal visar stopp.
    en: Stop before the line when you have a duty to stop or a signal shows stop.
- code: M14
  name:
    sv: Väjningslinje
    en: Give way line
  meaning:
    sv: Trianglarna visar var du har väjningsplikt. Behöver du vänta på någon gör du det före linjen.
    en: The triangles show where you must give way. If you need to wait for someone, do so before the line.
- code: M15
  name:
    sv: Övergångsställe
    en: Pedestrian crossing marking
  meaning:
    sv: De breda banden markerar ett övergångsställe, och är det obevakat ska du väja för gående. Du får inte stanna eller parkera på det eller inom tio meter före.
    en: The broad stripes mark a pedestrian crossing, and if it is uncontrolled you must give way to pedestrians. You must not stop or park on it or within ten metres before it.
- code: M16
  name:
    sv: Cykelpassage eller cykelöverfart
    en: Cycle passage or cycle crossing
  meaning:
    sv: Rutorna visar var cyklister korsar vägen, så anpassa farten. Har du svängt eller lämnar en cirkulationsplats ska du låta dem passera. Finns också väjningslinje och märket för cykelöverfart har du alltid väjningsplikt mot dem.
    en: The squares show where cyclists cross the road, so adjust your speed. After turning or when leaving a roundabout, you must let them pass. If there is also a give way line and a cycle crossing sign, you must always give way to them.
- code: M17
  name:
    sv: Farthinder
    en: Speed hump marking
  meaning:
    sv: Rutmönstret visar ett gupp eller en grop som ska få ner farten. Bromsa innan du kommer fram.
    en: The chequered pattern marks a hump or dip meant to slow traffic. Brake before you reach it.
- code: M17a
  name:
    sv: Cykelbox
    en: Cycle box
  meaning:
    sv: I rutan väntar cyklister och förare av moped klass II framför den övriga trafiken. Med andra fordon stannar du vid stopplinjen före rutan.
    en: Cyclists and class II moped riders wait in the box, ahead of other traffic. In any other vehicle, stop at the stop line before the box.
- code: M18
  name:
    sv: Förberedande upplysning om väjningsplikt eller stopplikt
    en: Give way or stop ahead
  meaning:
    sv: Den stora triangeln visar att du snart får väjningsplikt eller stopplikt. Börja sakta in.
    en: The large triangle shows that you will soon have to give way or stop. Start slowing down.
- code: M19
  name:
    sv: Körfältspilar
    en: Lane arrows
  meaning:
    sv: Pilarna visar vart körfältet leder i nästa korsning, så välj körfält tidigt. Är linjerna runt körfältet heldragna måste du följa pilen.
    en: The arrows show where the lane leads at the next junction, so choose early. If the lane is bounded by solid lines, you must follow the arrow.
- code: M19a
  name:
    sv: Körfältspil för cirkulationsplatser
    en: Roundabout lane arrow
  meaning:
    sv: Pilen visar vilka utfarter ur cirkulationsplatsen som körfältet passar för. Välj körfält innan du kör in.
    en: The arrow shows which roundabout exits the lane suits. Choose your lane before you enter.
- code: M20
  name:
    sv: Körfältsbyte
    en: Lane change arrow
  meaning:
    sv: Du måste byta körfält så snart som möjligt, åt det håll pilen böjer. Titta i speglarna och döda vinkeln och ge tecken.
    en: You must change lanes as soon as possible, in the direction the arrow bends. Check your mirrors and blind spot, and indicate.
- code: M20a
  name:
    sv: Förberedande upplysning om heldragen mittlinje m.m.
    en: Solid centre line ahead
  meaning:
    sv: Pilen mitt i vägen varnar för att en heldragen mittlinje eller till exempel ett mitträcke börjar. Avsluta omkörningen och håll dig på din sida.
    en: The arrow in the middle of the road warns that a solid centre line, or a divider such as a barrier, is about to begin. Finish overtaking and keep to your own side.
- code: M21
  name:
    sv: Förbud mot att stanna och parkera
    en: No stopping or parking line
  meaning:
    sv: Längs den heldragna gula linjen får du varken stanna eller parkera.
    en: You must not stop or park along the solid yellow line.
- code: M22
  name:
    sv: Förbud mot att parkera
    en: No parking line
  meaning:
    sv: Längs den streckade gula linjen får du inte parkera. Linjen kan också visa hur lång en busshållplats är.
    en: You must not park along the broken yellow line. The line can also show the length of a bus stop.
- code: M23
  name:
    sv: Förbud mot att stanna och parkera eller att parkera
    en: No stopping or no parking zigzag
  meaning:
    sv: Den gula sicksacklinjen gör ett förbud mot att stanna eller parkera tydligare. Se på kantlinjen eller vägmärket vilket förbud som gäller.
    en: The yellow zigzag emphasises a ban on stopping or parking. Check the kerb line or the sign to see which ban applies.
- code: M24
  name:
    sv: Uppställningsplats
    en: Parking bay
  meaning:
    sv: Linjerna visar var fordonet ska stå. Parkera med alla hjul innanför rutan.
    en: The lines show where your vehicle must stand. Park with all wheels inside the bay.
- code: M25
  name:
    sv: Gång- och cykelpil
    en: Pedestrian and cycle arrow
  meaning:
    sv: Pilen visar lämplig väg när du går, cyklar eller kör moped klass II.
    en: The arrow shows a suitable route when you walk, cycle or ride a class II moped.
- code: M26
  name:
    sv: Cykel
    en: Bicycle marking
  meaning:
    sv: Symbolen visar en bana eller lämplig väg för cyklar och moped klass II. Se upp för dem när du korsar den.
    en: The symbol marks a path or suitable route for bicycles and class II mopeds. Watch for them when you cross it.
- code: M27
  name:
    sv: Gående
    en: Pedestrian marking
  meaning:
    sv: Symbolen visar en bana eller lämplig väg för gående. Lämna ytan åt dem.
    en: The symbol marks a path or suitable route for pedestrians. Leave the space to them.
- code: M28
  name:
    sv: Buss
    en: Bus lane marking
  meaning:
    sv: Texten visar att körfältet är ett kollektivkörfält. Kör där bara om ditt fordon är tillåtet.
    en: The word shows that this is a bus lane. Use it only if your vehicle is allowed there.
- code: M29
  name:
    sv: Hastighet
    en: Speed limit marking
  meaning:
    sv: Siffran på vägen påminner om högsta tillåtna hastighet. Kontrollera din fart.
    en: The figure on the road is a reminder of the speed limit. Check your speed.
- code: M30
  name:
    sv: Vägnummer
    en: Road number marking
  meaning:
    sv: Numret i körfältet visar vilken väg det hör till. Använd det för att välja rätt körfält.
    en: The number in the lane shows which road it belongs to. Use it to choose the correct lane.
- code: M31
  name:
    sv: Ändamålsplats
    en: Reserved space marking
  meaning:
    sv: Texten visar vad platsen är till för, till exempel lastning. Håll den fri om du har ett annat ärende.
    en: The text shows what the space is for, such as loading. Keep it clear if you are there for something else.
- code: M32
  name:
    sv: Stopp
    en: Stop marking
  meaning:
    sv: Texten påminner om stoppmärket vid korsningen. Du ska stanna helt vid stopplinjen.
    en: The word is a reminder of the stop sign at the junction. You must stop completely at the stop line.
- code: M33
  name:
    sv: Rörelsehindrad
    en: Disabled parking marking
  meaning:
    sv: Platsen är bara till för rörelsehindrade. Du behöver ett särskilt parkeringstillstånd för att parkera här.
    en: The space is only for people with reduced mobility. You need a disabled parking permit to park here.
- code: M34
  name:
    sv: Information
    en: Information marking
  meaning:
    sv: Texten på vägen varnar eller vägleder dig, till exempel nära en skola. Läs den och anpassa körningen.
    en: The text on the road warns or guides you, for example near a school. Read it and adapt your driving.
