- code: C1
  name:
    sv: Förbud mot infart med fordon
    en: No entry
  meaning:
    sv: Du får inte köra in här med något fordon, inte heller med cykel. Ofta är gatan enkelriktad från andra hållet.
    en: You must not enter with any vehicle, not even a bicycle. The street is often one-way from the other end.
- code: C2
  name:
    sv: Förbud mot trafik med fordon
    en: No vehicles
  meaning:
    sv: Inga fordon får köra här, åt något håll. Du får gå, och leda en cykel eller moped.
    en: No vehicles may drive here in either direction. You may walk, and wheel a bicycle or moped.
- code: C3
  name:
    sv: Förbud mot trafik med annat motordrivet fordon än moped klass II
    en: No motor-driven vehicles except class II mopeds
  meaning:
    sv: Du får inte köra här med bil, motorcykel, moped klass I eller något annat motordrivet fordon. Undantaget är moped klass II, om inte en tilläggstavla förbjuder även den.
    en: You must not drive a car, motorcycle, class I moped or other motor-driven vehicle here. Class II mopeds are the exception, unless an additional plate bans them too.
- code: C4
  name:
    sv: Förbud mot trafik med motordrivet fordon med fler än två hjul
    en: No motor-driven vehicles with more than two wheels
  meaning:
    sv: Du får inte köra här med bil eller något annat motordrivet fordon som har fler än två hjul. Tvåhjuliga motorcyklar och mopeder får köra.
    en: You must not drive a car or any other motor-driven vehicle with more than two wheels here. Two-wheeled motorcycles and mopeds are allowed.
- code: C5
  name:
    sv: Förbud mot trafik med motorcykel och moped klass I
    en: No motorcycles or class I mopeds
  meaning:
    sv: Du får inte köra motorcykel eller moped klass I här. Förbudet gäller inte moped klass II.
    en: You must not ride a motorcycle or a class I moped here. The ban does not cover class II mopeds.
- code: C6
  name:
    sv: Förbud mot trafik med motordrivet fordon med tillkopplad släpvagn
    en: No motor-driven vehicles with a trailer
  meaning:
    sv: Du får inte köra här med släpvagn. Släpkärra och påhängsvagn är undantagna, om inte en tilläggstavla säger något annat.
    en: You must not tow a trailer here. Centre-axle trailers and semi-trailers are exempt, unless an additional plate says otherwise.
- code: C7
  name:
    sv: Förbud mot trafik med tung lastbil
    en: No heavy trucks
  meaning:
    sv: Du får inte köra här med en lastbil vars totalvikt är över 3,5 ton. En tilläggstavla kan förbjuda lätta lastbilar också.
    en: You must not drive a truck with a total weight over 3.5 tonnes here. An additional plate can ban light trucks too.
- code: C8
  name:
    sv: Förbud mot trafik med traktor och motorredskap klass II
    en: No tractors or class II mobile machinery
  meaning:
    sv: Du får inte köra traktor a eller motorredskap klass II här. En tilläggstavla kan förbjuda även traktor b och motorredskap klass I, som är snabbare.
    en: You must not drive a category a tractor or class II mobile machinery here. An additional plate can also ban the faster category b tractors and class I machinery.
- code: C9
  name:
    sv: Förbud mot trafik med fordon lastat med farligt gods
    en: No vehicles carrying dangerous goods
  meaning:
    sv: Du får inte köra här med farligt gods som kräver orange skylt på fordonet. Vid en tunnel visar en tilläggstavla tunnelns kategori.
    en: You must not drive here with dangerous goods that require an orange plate on the vehicle. At a tunnel, an additional plate shows the tunnel's category.
- code: C10
  name:
    sv: Förbud mot trafik med cykel och moped klass II
    en: No bicycles or class II mopeds
  meaning:
    sv: Du får inte cykla eller köra moped klass II här. För moped klass I gäller förbudet bara om det står på en tilläggstavla.
    en: You must not cycle or ride a class II moped here. The ban covers class I mopeds only if an additional plate says so.
- code: C11
  name:
    sv: Förbud mot trafik med moped klass II
    en: No class II mopeds
  meaning:
    sv: Du får inte köra moped klass II här, men du får cykla. För moped klass I gäller förbudet bara om det står på en tilläggstavla.
    en: You must not ride a class II moped here, but you may cycle. The ban covers class I mopeds only if an additional plate says so.
- code: C12
  name:
    sv: Förbud mot trafik med fordon förspänt med dragdjur
    en: No animal-drawn vehicles
  meaning:
    sv: Du får inte köra här med en vagn eller släde som dras av en häst eller något annat djur.
    en: You must not drive a cart or sleigh drawn by a horse or any other animal here.
- code: C13
  name:
    sv: Förbud mot trafik med terrängmotorfordon och terrängsläp
    en: No off-road motor vehicles or off-road trailers
  meaning:
    sv: Du får inte köra snöskoter eller något annat terrängmotorfordon här, och inte heller dra terrängsläp.
    en: You must not drive a snowmobile or any other off-road motor vehicle here, or tow an off-road trailer.
- code: C14
  name:
    sv: Förbud mot ridning
    en: No horse riding
  meaning:
    sv: Du får inte rida här. Du får leda hästen, om inte en tilläggstavla förbjuder det.
    en: You must not ride here. You may lead the horse, unless an additional plate forbids it.
- code: C15
  name:
    sv: Förbud mot gångtrafik
    en: No pedestrians
  meaning:
    sv: Du får inte gå här. Välj en annan väg, till exempel en gångtunnel eller gångbro.
    en: You must not walk here. Take another route, such as a subway or footbridge.
- code: C16
  name:
    sv: Begränsad fordonsbredd
    en: Width limit
  meaning:
    sv: Du får inte köra här om fordonet är bredare än måttet på märket. Räkna med lasten.
    en: You must not drive here if your vehicle is wider than the sign shows. Include the load.
- code: C17
  name:
    sv: Begränsad fordonshöjd
    en: Height limit
  meaning:
    sv: Du får inte köra här om fordonet med last är högre än måttet på märket. Märket används där den fria höjden är under 4,5 meter.
    en: You must not drive here if your vehicle and load are higher than the sign shows. The sign is used where the clearance is under 4.5 metres.
- code: C18
  name:
    sv: Begränsad fordonslängd
    en: Length limit
  meaning:
    sv: Du får inte köra här om fordonet är längre än måttet på märket. Räkna med både släp och last.
    en: You must not drive here if your vehicle is longer than the sign shows. Include both trailer and load.
- code: C19
  name:
    sv: Minsta avstånd
    en: Minimum distance
  meaning:
    sv: Håll minst det avstånd som står på märket till det motordrivna fordonet framför dig.
    en: Keep at least the distance shown between you and the motor-driven vehicle in front.
- code: C20
  name:
    sv: Begränsad bruttovikt på fordon
    en: Gross weight limit per vehicle
  meaning:
    sv: Du får inte köra här om fordonets bruttovikt, alltså vad det väger just nu, är högre än märket visar. Dragfordon och släp räknas var för sig.
    en: You must not drive here if your vehicle's gross weight, which is what it weighs right now, is above the figure shown. The towing vehicle and trailer count separately.
- code: C21
  name:
    sv: Begränsad bruttovikt på fordon och fordonståg
    en: Gross weight limit for vehicles and combinations
  meaning:
    sv: Du får inte köra här om fordonet och ett eventuellt släp tillsammans väger mer än märket visar. Det är den verkliga vikten som räknas.
    en: You must not drive here if your vehicle and any trailer together weigh more than the sign shows. It is the actual weight that counts.
- code: C22
  name:
    sv: Bärighetsklass
    en: Bearing capacity class
  meaning:
    sv: Märket visar vägens bärighetsklass, som avgör hur tunga fordon den tål. Kontrollera att din bruttovikt och ditt axeltryck är tillåtna i den klassen.
    en: The sign shows the road's bearing capacity class, which decides how heavy vehicles may be. Check that your gross weight and axle loads are allowed in that class.
- code: C23
  name:
    sv: Begränsat axeltryck
    en: Axle load limit
  meaning:
    sv: Du får inte köra här om någon av fordonets axlar belastar vägen med mer än vikten på märket.
    en: You must not drive here if any one axle puts more weight on the road than the sign shows.
- code: C24
  name:
    sv: Begränsat boggitryck
    en: Bogie load limit
  meaning:
    sv: Du får inte köra här om en boggi, alltså två axlar tätt ihop, belastar vägen med mer än vikten på märket.
    en: You must not drive here if a bogie, which is two axles close together, puts more weight on the road than the sign shows.
- code: C25
  name:
    sv: Förbud mot sväng i korsning
    en: No turning at the junction
  meaning:
    sv: Du får inte svänga åt det håll pilen visar i den här korsningen. Gäller förbudet flera korsningar står sträckan på en tilläggstavla.
    en: You must not turn in the direction of the arrow at this junction. If the ban covers several junctions, an additional plate gives the distance.
- code: C26
  name:
    sv: Förbud mot U-sväng
    en: No U-turns
  meaning:
    sv: Du får inte vända med en U-sväng i korsningen vid eller efter märket. En tilläggstavla kan förlänga förbudet till en längre sträcka.
    en: You must not make a U-turn at the junction by or after the sign. An additional plate can extend the ban over a longer stretch.
- code: C27
  name:
    sv: Förbud mot omkörning
    en: No overtaking
  meaning:
    sv: Du får inte köra om motordrivna fordon, inte ens en traktor. Tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn får du köra om. Förbudet gäller fram till slutmärket.
    en: You must not overtake motor-driven vehicles, not even a tractor. You may overtake two-wheeled mopeds and two-wheeled motorcycles without a sidecar. The ban lasts until the end sign.
- code: C28
  name:
    sv: Slut på förbud mot omkörning
    en: End of no overtaking
  meaning:
    sv: Omkörningsförbudet slutar här. Du får köra om igen när sikten och de vanliga reglerna tillåter det.
    en: The overtaking ban ends here. You may overtake again when the view and the usual rules allow it.
- code: C29
  name:
    sv: Förbud mot omkörning med tung lastbil
    en: No overtaking by heavy trucks
  meaning:
    sv: Kör du tung lastbil får du inte köra om motordrivna fordon, förutom tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn. Förbudet gäller fram till slutmärket.
    en: In a heavy truck you must not overtake motor-driven vehicles, except two-wheeled mopeds and two-wheeled motorcycles without a sidecar. The ban lasts until the end sign.
- code: C30
  name:
    sv: Slut på förbud mot omkörning med tung lastbil
    en: End of no overtaking by heavy trucks
  meaning:
    sv: Omkörningsförbudet för tunga lastbilar slutar här. Du får köra om igen när det kan ske säkert.
    en: The overtaking ban for heavy trucks ends here. You may overtake again when it is safe.
- code: C31
  name:
    sv: Hastighetsbegränsning
    en: Speed limit
  meaning:
    sv: Du får inte köra fortare än siffran visar, i kilometer i timmen. Gränsen gäller tills en annan anges, även efter korsningar. Kör saktare när sikten, väglaget eller trafiken kräver det.
    en: You must not drive faster than the figure shown, in kilometres per hour. The limit applies until another is shown, even after junctions. Go slower when the view, road surface or traffic requires it.
- code: C32
  name:
    sv: Tillfällig hastighetsbegränsning upphör
    en: End of temporary speed limit
  meaning:
    sv: Den tillfälliga hastighetsbegränsningen slutar här. Följ vägens vanliga hastighetsgräns igen.
    en: The temporary speed limit ends here. Follow the road's normal speed limit again.
- code: C33
  name:
    sv: Stopp vid tull
    en: Stop at customs
  meaning:
    sv: Du ska stanna för tullen. Stanna vid stopplinjen, eller vid märket om linje saknas.
    en: You must stop for customs. Stop at the stop line, or at the sign if there is no line.
- code: C34
  name:
    sv: Stopp för angivet ändamål
    en: Stop for the reason shown
  meaning:
    sv: Du ska stanna av det skäl som står under strecket, vid stopplinjen eller annars vid märket. Före en trafiksignal betyder märket att du stannar här när det är rött.
    en: You must stop for the reason given under the bar, at the stop line or otherwise at the sign. Before a traffic signal, it means that you stop here when the light is red.
- code: C35
  name:
    sv: Förbud mot att parkera fordon
    en: No parking
  meaning:
    sv: Du får inte parkera på den sida av vägen där märket står, normalt fram till nästa korsning. Du får stanna för att släppa av eller på någon, eller för att lasta och lossa.
    en: You must not park on the side of the road where the sign stands, normally up to the next junction. You may stop to drop off or pick up someone, or to load and unload.
- code: C36
  name:
    sv: Förbud mot att parkera fordon på dag med udda datum
    en: No parking on odd dates
  meaning:
    sv: Du får inte parkera på den här sidan av vägen när datumet är udda, som den 1, 3 eller 5.
    en: You must not park on this side of the road when the date is odd, such as the 1st, 3rd or 5th.
- code: C37
  name:
    sv: Förbud mot att parkera fordon på dag med jämnt datum
    en: No parking on even dates
  meaning:
    sv: Du får inte parkera på den här sidan av vägen när datumet är jämnt, som den 2, 4 eller 6.
    en: You must not park on this side of the road when the date is even, such as the 2nd, 4th or 6th.
- code: C38
  name:
    sv: Datumparkering
    en: Date parking
  meaning:
    sv: På jämna datum får du inte parkera på sidan med jämna husnummer. På udda datum får du inte parkera på sidan med udda husnummer.
    en: On even dates you must not park on the side with even house numbers. On odd dates you must not park on the side with odd house numbers.
- code: C39
  name:
    sv: Förbud mot att stanna och parkera fordon
    en: No stopping or parking
  meaning:
    sv: Du får varken stanna eller parkera på den här sidan av vägen, inte ens för att släppa av någon. Du får bara stanna när trafiken kräver det eller för att undvika fara.
    en: You must not stop or park on this side of the road, not even to drop someone off. You may stop only when traffic requires it or to avoid danger.
- code: C40
  name:
    sv: Ändamålsplats
    en: Space reserved for a purpose
  meaning:
    sv: Platsen är till för det som står på märket, till exempel lastning av tungt eller skrymmande gods. Annars får du bara stanna för att släppa av eller på någon, och bara om du inte är i vägen.
    en: The space is for the purpose on the sign, such as loading heavy or bulky goods. Otherwise you may stop only to drop off or pick up someone, and only if you are not in the way.
- code: C41
  name:
    sv: Slut på ändamålsplats
    en: End of reserved space
  meaning:
    sv: Här slutar ändamålsplatsen, till exempel en lastplats. Kontrollera vad som gäller på resten av gatan innan du stannar.
    en: The reserved space, such as a loading bay, ends here. Check what applies on the rest of the street before you stop.
- code: C42
  name:
    sv: Vändplats
    en: Turning area
  meaning:
    sv: Platsen behövs för att fordon ska kunna vända, så du får inte parkera. Har det lilla märket ett kryss får du inte heller stanna.
    en: Vehicles need this space to turn round, so you must not park. If the small sign has a cross, you must not stop either.
- code: C43
  name:
    sv: Slut på vändplats
    en: End of turning area
  meaning:
    sv: Här slutar vändplatsen och dess förbud. Följ gatans övriga regler om du vill stanna eller parkera.
    en: The turning area and its ban end here. Follow the street's other rules if you want to stop or park.
- code: C44
  name:
    sv: Förbud mot trafik med annat motordrivet fordon med dubbdäck än moped klass II
    en: No studded tyres
  meaning:
    sv: Du får inte köra ett motordrivet fordon med dubbdäck här. Moped klass II är undantagen, om inte en tilläggstavla säger något annat.
    en: You must not drive a motor-driven vehicle on studded tyres here. Class II mopeds are exempt, unless an additional plate says otherwise.
- code: C45
  name:
    sv: Särskilda bestämmelser för stannande och parkering
    en: Special stopping and parking rules
  meaning:
    sv: Det lilla förbudsmärket gäller under den tid som står bredvid. Läs det ihop med märket ovanför, för det kan vara ett undantag från vad som annars gäller.
    en: The small prohibitory sign applies at the times beside it. Read it together with the sign above, because it may be an exception to what otherwise applies.
- code: C46
  name:
    sv: Begränsat trippelaxeltryck
    en: Triple axle load limit
  meaning:
    sv: Du får inte köra här om tre axlar som sitter tätt ihop tillsammans belastar vägen med mer än vikten på märket.
    en: You must not drive here if three closely spaced axles together put more weight on the road than the sign shows.
