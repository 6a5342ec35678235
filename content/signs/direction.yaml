- code: F1
  name:
    sv: Orienteringstavla
    en: Advance direction sign
  meaning:
    sv: Tavlan är en enkel karta över nästa korsning eller cirkulationsplats. Använd den för att välja väg och körfält i god tid.
    en: The sign is a simple map of the next junction or roundabout. Use it to choose your route and lane in good time.
- code: F2
  name:
    sv: Orienteringstavla vid förbjuden sväng i korsning
    en: Advance direction sign for a banned turn
  meaning:
    sv: En sväng är förbjuden i nästa korsning. Följ den väg som tavlan visar för att ändå komma åt det hållet.
    en: A turn is banned at the next junction. Follow the route on the sign to go that way all the same.
- code: F3
  name:
    sv: Tabellorienteringstavla
    en: Stacked advance direction sign
  meaning:
    sv: Varje rad visar en riktning i nästa korsning, och längst ner står avståndet dit. Hitta ditt mål och placera dig i tid.
    en: Each row shows one direction at the next junction, with the distance to it at the bottom. Find your destination and get into position in time.
- code: F4
  name:
    sv: Avfartsorienteringstavla
    en: Advance exit sign
  meaning:
    sv: Tavlan visar vart nästa avfart leder och hur långt det är dit. Byt till rätt körfält i god tid om du ska av.
    en: The sign shows where the next exit leads and how far away it is. Move to the correct lane in good time if you are leaving.
- code: F5
  name:
    sv: Vägvisare
    en: Direction sign
  meaning:
    sv: Vägvisaren står vid korsningen och pekar mot målet, med avståndet i kilometer. Följer du blått kommer du på allmän väg, och grönt leder till motorväg eller motortrafikled.
    en: The sign stands at the junction and points to the destination, with the distance in kilometres. Blue takes you along public roads, and green leads to a motorway or expressway.
- code: F6
  name:
    sv: Tabellvägvisare
    en: Stacked direction sign
  meaning:
    sv: Märket står nära korsningen och visar en riktning på varje rad. Följ pilen vid ditt mål.
    en: The sign stands close to the junction and shows one direction on each row. Follow the arrow beside your destination.
- code: F7
  name:
    sv: Avfartsvisare
    en: Exit sign
  meaning:
    sv: Här börjar avfarten till målen på märket. Kör in i avfartsfältet så tidigt du kan och sänk farten där.
    en: The exit to the destinations shown begins here. Move into the exit lane as early as you can and slow down there.
- code: F8
  name:
    sv: Körfältsvägvisare
    en: Lane direction sign
  meaning:
    sv: Märket hänger över det körfält som leder till målet. Lägg dig under rätt märke i god tid.
    en: The sign hangs over the lane that leads to the destination. Get under the right sign in good time.
- code: F9
  name:
    sv: Samlingsmärke för vägvisning
    en: Grouped destinations sign
  meaning:
    sv: Ska du till något av målen inom klammern följer du skyltarna mot det mål som står under spetsen.
    en: To reach any destination inside the bracket, follow the signs to the one written under its point.
- code: F10
  name:
    sv: Platsmärke
    en: Place name
  meaning:
    sv: Du har kommit till orten eller platsen på märket. Märket ändrar inte hastighetsgränsen.
    en: You have reached the town or place shown. The sign does not change the speed limit.
- code: F11
  name:
    sv: Vägnamn
    en: Road name
  meaning:
    sv: Märket visar vad vägen eller leden heter, så att du kan hitta rätt.
    en: The sign gives the name of the road or route, to help you find your way.
- code: F12
  name:
    sv: Vattendrag
    en: Watercourse
  meaning:
    sv: Märket visar namnet på den älv, å eller annat vattendrag som du passerar.
    en: The sign names the river or other watercourse that you are crossing.
- code: F13
  name:
    sv: Avståndstavla
    en: Distance sign
  meaning:
    sv: Tavlan visar hur många kilometer du har kvar till orterna längs vägen.
    en: The sign shows how many kilometres you have left to the places along the road.
- code: F14
  name:
    sv: Vägnummer
    en: Road number
  meaning:
    sv: Märket visar numret på vägen du kör på. Är ramen streckad är du på en väg som leder fram till den med numret.
    en: The sign shows the number of the road you are on. If its border is dashed, your road leads to the one with that number.
- code: F15
  name:
    sv: Omledning
    en: Diversion route
  meaning:
    sv: Märket visar en fast omledningsväg för vägen med samma nummer. Följ det när den vanliga vägen är avstängd.
    en: The sign marks a permanent diversion route for the road with the same number. Follow it when the usual road is closed.
- code: F16
  name:
    sv: Ökning av antal körfält
    en: Additional lane
  meaning:
    sv: Vägen får ett körfält till. Var beredd på att andra byter körfält och kör om.
    en: The road gains another lane. Be ready for others to change lanes and overtake.
- code: F17
  name:
    sv: Minskning av antal körfält
    en: Fewer lanes ahead
  meaning:
    sv: Körfälten blir färre. Avsluta omkörningar i tid och lämna luckor så att trafiken kan gå ihop.
    en: There are fewer lanes ahead. Finish overtaking in time and leave gaps so that traffic can merge.
- code: F18
  name:
    sv: Körfältsindelning på sträcka
    en: Lane layout
  meaning:
    sv: Pilarna visar hur många körfält vägen har och åt vilket håll de går. Använd bara dem där pilen pekar uppåt.
    en: The arrows show how many lanes the road has and which way they run. Use only those whose arrow points up.
- code: F19
  name:
    sv: Väganslutning med accelerationsfält
    en: Joining road with an acceleration lane
  meaning:
    sv: En påfart ansluter med ett accelerationsfält som tar slut. Kör du på ska du anpassa farten till trafiken. Är du redan på vägen bör du underlätta för den som kör på.
    en: A slip road joins by an acceleration lane that comes to an end. If you are joining, match your speed to the traffic. If you are already on the road, make it easy for others to join.
- code: F20
  name:
    sv: Väganslutning med separat körfält
    en: Joining road with its own lane
  meaning:
    sv: Påfarten fortsätter som ett eget körfält. Du behöver inte byta körfält för att komma in på vägen.
    en: The slip road continues as a lane of its own. You do not need to change lanes to join the road.
- code: F21
  name:
    sv: Körfältsindelning före korsning
    en: Lanes before a junction
  meaning:
    sv: Pilarna visar vart varje körfält leder i nästa korsning. Välj körfält i god tid.
    en: The arrows show where each lane leads at the next junction. Choose your lane in good time.
- code: F22
  name:
    sv: Riksmärke
    en: National border
  meaning:
    sv: Du passerar gränsen till Sverige eller ett annat EU-land. Tänk på att trafikreglerna skiljer sig mellan länder.
    en: You are crossing the border into Sweden or another EU country. Remember that traffic rules differ between countries.
- code: F23
  name:
    sv: Orienteringstavla för omledningsväg
    en: Advance diversion sign
  meaning:
    sv: Den vanliga vägen är tillfälligt avstängd. Tavlan visar hur du kör runt avstängningen.
    en: The usual road is temporarily closed. The sign shows how you get round the closure.
- code: F24
  name:
    sv: Färdriktning vid omledning
    en: Diversion direction
  meaning:
    sv: Trafiken leds tillfälligt om. Kör åt det håll som den orange pilen pekar.
    en: Traffic is being temporarily diverted. Go in the direction of the orange arrow.
- code: F25
  name:
    sv: Körfält upphör
    en: Lane ends
  meaning:
    sv: Ett körfält är tillfälligt avstängt, men ett annat i din riktning är öppet. Byt i god tid och släpp in andra.
    en: One lane is temporarily closed, but another in your direction is open. Change in good time and let others in.
- code: F26
  name:
    sv: Körfält avstängt
    en: Lane closed
  meaning:
    sv: Ditt körfält är tillfälligt avstängt, och det finns inget annat i din riktning. Sänk farten och var beredd att vänta på mötande trafik.
    en: Your lane is temporarily closed, and there is no other in your direction. Slow down and be ready to wait for oncoming traffic.
- code: F27
  name:
    sv: Trafikplatsnummer
    en: Junction number
  meaning:
    sv: Märket visar trafikplatsens nummer. Använd det för att hitta rätt avfart.
    en: The sign shows the number of the interchange. Use it to find the right exit.
- code: F28
  name:
    sv: Parkeringshus
    en: Multi-storey car park
  meaning:
    sv: Märket visar dig till ett parkeringshus. Kontrollera takhöjden och villkoren vid infarten.
    en: The sign directs you to a multi-storey car park. Check the headroom and terms at the entrance.
- code: F29
  name:
    sv: Infartsparkering
    en: Park and ride
  meaning:
    sv: Här kan du parkera och resa vidare med kollektivtrafik. Symbolen visar vilket trafikslag som finns.
    en: You can park here and continue by public transport. The symbol shows which kind is available.
- code: F30
  name:
    sv: Lokal slinga
    en: Local ring route
  meaning:
    sv: Märket visar en ringväg eller liknande slinga. Följ det för att ta dig runt ett område, till exempel ett centrum.
    en: The sign marks a ring road or similar loop. Follow it to get round an area such as a town centre.
- code: F31
  name:
    sv: Lämplig väg eller förbifart för visst fordonsslag eller trafikantgrupp
    en: Suitable route for the traffic shown
  meaning:
    sv: Vägen är lämplig för det fordon eller den grupp som symbolen visar. Följ gärna märket om det gäller dig.
    en: The route suits the vehicle or group shown by the symbol. It is worth following if it applies to you.
- code: F31a
  name:
    sv: Färdväg för långa fordonståg
    en: Route for long vehicle combinations
  meaning:
    sv: Märket visar en väg där fordonståg på upp till 34,5 meter får köra, om de uppfyller villkoren. Räkna med att det tar längre tid att köra om dem.
    en: The sign marks a route open to vehicle combinations up to 34.5 metres long that meet the conditions. Expect them to take longer to overtake.
- code: F32
  name:
    sv: Farligt gods
    en: Route for dangerous goods
  meaning:
    sv: Märket visar den väg som rekommenderas när du kör farligt gods som kräver orange skylt.
    en: The sign shows the recommended route when you carry dangerous goods that require an orange plate.
- code: F33
  name:
    sv: Räddningsplats
    en: Rescue point
  meaning:
    sv: Märket visar en numrerad räddningsplats vid till exempel ett vägarbete. Uppge numret om du ringer 112 därifrån.
    en: The sign marks a numbered rescue point, for example at roadworks. Give the number if you call 112 from there.
- code: F34
  name:
    sv: Vägvisare
    en: Direction sign for pedestrians and cyclists
  meaning:
    sv: Märket pekar ut vägen till ett mål när du går eller cyklar. Följ det inte med bil eller motorcykel.
    en: The sign points the way to a destination when you walk or cycle. Do not follow it in a car or on a motorcycle.
- code: F35
  name:
    sv: Tabellvägvisare
    en: Stacked direction sign for pedestrians and cyclists
  meaning:
    sv: Varje rad visar riktningen och antalet kilometer till ett mål när du går eller cyklar.
    en: Each row shows the direction and the number of kilometres to a destination when you walk or cycle.
- code: F36
  name:
    sv: Platsmärke
    en: Place name for pedestrians and cyclists
  meaning:
    sv: Märket visar vilken ort eller plats du har kommit till längs gång- eller cykelvägen.
    en: The sign shows which town or place you have reached on the walking or cycling route.
- code: F37
  name:
    sv: Avståndstavla
    en: Distance sign for pedestrians and cyclists
  meaning:
    sv: Tavlan visar hur många kilometer du har kvar att gå eller cykla till målet.
    en: The sign shows how many kilometres you have left to walk or cycle to the destination.
- code: F38
  name:
    sv: Cykelled
    en: Cycle route
  meaning:
    sv: Följ märket för att hålla dig på en anordnad cykelled. Färgen kan vara olika på olika leder.
    en: Follow the sign to stay on a designated cycle route. Its colour can differ from route to route.
