- code: T1
  name:
    sv: Vägsträckas längd
    en: Length of the stretch
  meaning:
    sv: Tavlan visar var sträckan som märket gäller börjar och slutar, räknat från märket. Står det 200–800 m har du 200 meter till början och 800 till slutet.
    en: The plate shows where the stretch covered by the sign begins and ends, measured from the sign. With 200–800 m, you have 200 metres to its start and 800 to its end.
- code: T2
  name:
    sv: Avstånd
    en: Distance
  meaning:
    sv: Tavlan visar hur långt du har kvar till det som märket handlar om.
    en: The plate shows how far you are from whatever the sign refers to.
- code: T3
  name:
    sv: Avstånd till stopplikt
    en: Distance to a stop sign
  meaning:
    sv: Tavlan sitter under ett väjningspliktsmärke och visar hur långt det är till en plats med stopplikt. Börja sakta in, för där ska du stanna helt.
    en: The plate sits under a give way sign and shows the distance to a place with a duty to stop. Start slowing down, because you must stop completely there.
- code: T4
  name:
    sv: Fri bredd
    en: Clear width
  meaning:
    sv: Tavlan visar hur brett det är där vägen är som smalast. Kontrollera att fordonet och lasten får plats.
    en: The plate shows how wide the road is at its narrowest. Check that your vehicle and load will fit.
- code: T5
  name:
    sv: Totalvikt
    en: Total weight
  meaning:
    sv: Märket ovanför gäller dig om fordonets totalvikt är högre än tavlan visar. Det är den registrerade totalvikten som räknas, inte vad fordonet väger just nu.
    en: The sign above applies to you if your vehicle's total weight is higher than the plate shows. The registered total weight counts, not what the vehicle weighs right now.
- code: T6
  name:
    sv: Tidsangivelse
    en: Times
  meaning:
    sv: "Läs färgen för att se när märket gäller: svarta eller vita siffror betyder vardagar, utom dagen före söndag och helgdag. Siffror inom parentes betyder vardag före söndag och helgdag, oftast lördag. Röda siffror betyder söndag och helgdag."
    en: "Read the colour to see when the sign applies: black or white figures mean weekdays, except the day before a Sunday or public holiday. Figures in brackets mean a weekday before a Sunday or public holiday, usually Saturday. Red figures mean Sundays and public holidays."
- code: T7
  name:
    sv: Rörelsehindrade
    en: Disabled permit holders
  meaning:
    sv: Du får bara parkera här med parkeringstillstånd för rörelsehindrade. Utan tillstånd får du bara stanna för att släppa av eller på någon.
    en: You may park here only with a disabled parking permit. Without one you may stop only to drop off or pick up someone.
- code: T8
  name:
    sv: Symboltavla
    en: Symbol plate
  meaning:
    sv: Märket ovanför gäller bara det fordon eller den grupp som symbolen visar. Se efter om det är du.
    en: The sign above applies only to the vehicle or group shown by the symbol. Check whether that means you.
- code: T9
  name:
    sv: Nedsatt syn
    en: Visually impaired people
  meaning:
    sv: Här rör sig ofta personer med nedsatt syn. De kanske inte ser dig, så kör sakta och ge dem tid.
    en: People with impaired sight are often about here. They may not see you, so drive slowly and give them time.
- code: T10
  name:
    sv: Nedsatt hörsel
    en: Hearing-impaired people
  meaning:
    sv: Här rör sig ofta personer med nedsatt hörsel. Räkna inte med att de hör ditt fordon eller din signal.
    en: People with impaired hearing are often about here. Do not count on them hearing your vehicle or your horn.
- code: T11
  name:
    sv: Utsträckning
    en: Extent
  meaning:
    sv: Pilarna visar åt vilket håll från märket du ska följa regeln. Två pilar betyder på båda sidor om märket, och en pil nedåt betyder att regeln slutar här.
    en: The arrows show on which side of the sign you must follow the rule. Two arrows mean both sides, and a downward arrow means that the rule ends here.
- code: T12
  name:
    sv: Riktning
    en: Direction
  meaning:
    sv: Det som märket visar finns eller gäller åt det håll pilen pekar. Tänk på det om du ska svänga dit.
    en: What the sign shows lies or applies in the direction of the arrow. Bear it in mind if you are turning that way.
- code: T13
  name:
    sv: Flervägsväjning
    en: All-way give way
  meaning:
    sv: Alla som kör in i korsningen har väjningsplikt. Sakta in, sök ögonkontakt och samspela om vem som kör först.
    en: Everyone entering the junction must give way. Slow down, make eye contact and work out together who goes first.
- code: T14
  name:
    sv: Flervägsstopp
    en: All-way stop
  meaning:
    sv: Alla som kör in i korsningen har stopplikt. Stanna helt och sök ögonkontakt med de andra innan du kör.
    en: Everyone entering the junction has a duty to stop. Stop completely and make eye contact with the others before you go.
- code: T15
  name:
    sv: Vägars fortsättning i korsning
    en: Course of the roads at a junction
  meaning:
    sv: Den som kommer från ett smalt streck har väjningsplikt mot trafiken på det breda. Du kommer nerifrån på tavlan. Blinka när du svänger, även om du följer det breda strecket.
    en: Traffic from a thin line must give way to traffic on the broad line. You approach from the bottom of the plate. Indicate when you turn, even if you follow the broad line.
- code: T16
  name:
    sv: Avgift
    en: Fee
  meaning:
    sv: Du ska betala för att parkera. Står det tider på samma tavla gäller avgiften bara då.
    en: You must pay to park. If the same plate shows times, the fee applies only then.
- code: T17
  name:
    sv: Parkeringsskiva
    en: Parking disc
  meaning:
    sv: Använd parkeringsskiva och ställ den på närmast följande halvtimme. Lägg den framtill så att den syns utifrån.
    en: Use a parking disc and set it to the next half hour. Put it at the front where it can be seen from outside.
- code: T18
  name:
    sv: Tillåten tid för parkering
    en: Maximum parking time
  meaning:
    sv: Du får parkera högst så länge som tavlan visar. Står det klockslag på samma tavla gäller gränsen bara då.
    en: You may park for no longer than the plate shows. If the same plate shows times of day, the limit applies only then.
- code: T19
  name:
    sv: Boende
    en: Residents
  meaning:
    sv: Boende med särskilt tillstånd får parkera på egna villkor. Saknar du tillstånd följer du de andra tavlorna.
    en: Residents with a special permit may park on their own terms. If you have no permit, follow the other plates.
- code: T20
  name:
    sv: Parkeringsbiljett
    en: Parking ticket
  meaning:
    sv: Det är gratis att parkera, men du ska ta en biljett. Lägg den väl synlig framtill i fordonet.
    en: Parking is free, but you must take a ticket. Display it clearly at the front of your vehicle.
- code: T21
  name:
    sv: Uppställning av fordon
    en: Parking position
  meaning:
    sv: Tavlan visar hur du ska ställa fordonet, till exempel rakt in eller snett mot kanten.
    en: The plate shows how you must position your vehicle, for example at right angles or diagonally to the kerb.
- code: T22
  name:
    sv: Text
    en: Text plate
  meaning:
    sv: Texten förklarar eller begränsar märket ovanför när ingen annan tavla passar. Läs dem alltid tillsammans.
    en: The text explains or limits the sign above when no other plate fits. Always read them together.
- code: T23
  name:
    sv: Tunnelkategori
    en: Tunnel category
  meaning:
    sv: Bokstaven B, C, D eller E är tunnelns kategori. Kör du farligt gods ska du kontrollera att lasten är tillåten i den kategorin.
    en: The letter B, C, D or E is the tunnel's category. If you carry dangerous goods, check that your load is allowed in that category.
- code: T24
  name:
    sv: Laddplats
    en: Charging space
  meaning:
    sv: Du får bara parkera här med ett fordon som kan laddas med el utifrån. Med andra fordon får du bara stanna för att släppa av eller på någon.
    en: You may park here only in a vehicle that can be charged from an outside supply. In other vehicles you may stop only to drop off or pick up someone.
- code: T25
  name:
    sv: Öppet dygnet runt
    en: Open 24 hours
  meaning:
    sv: Du kan besöka serveringen eller restaurangen på märket ovanför dygnet runt.
    en: You can visit the café or restaurant on the sign above at any hour.
