- code: H1
  name:
    sv: Informationsplats
    en: Information point
  meaning:
    sv: Här kan du stanna och få information, till exempel om trakten.
    en: You can stop here for information, for example about the local area.
- code: H2
  name:
    sv: Fordonsverkstad
    en: Vehicle workshop
  meaning:
    sv: Här finns en verkstad där du kan få fordonet lagat.
    en: There is a workshop here where you can have your vehicle repaired.
- code: H3
  name:
    sv: Drivmedel
    en: Fuel
  meaning:
    sv: Här finns en station där du kan tanka.
    en: There is a station here where you can refuel.
- code: H4
  name:
    sv: Gas för fordonsdrift
    en: Vehicle gas
  meaning:
    sv: Här kan du tanka fordonsgas. Förkortningen visar sorten, och CNG är komprimerad naturgas.
    en: You can fill up with vehicle gas here. The abbreviation shows the type, and CNG is compressed natural gas.
- code: H5
  name:
    sv: Servering
    en: Refreshments
  meaning:
    sv: Här kan du ta en paus och köpa dryck och enklare mat.
    en: You can take a break here and buy drinks and light meals.
- code: H6
  name:
    sv: Restaurang
    en: Restaurant
  meaning:
    sv: Här finns en restaurang där du kan äta en måltid.
    en: There is a restaurant here where you can have a meal.
- code: H7
  name:
    sv: Hotell
    en: Hotel
  meaning:
    sv: Här finns ett hotell där du kan övernatta.
    en: There is a hotel here where you can stay the night.
- code: H8
  name:
    sv: Vandrarhem
    en: Youth hostel
  meaning:
    sv: Här finns ett vandrarhem där du kan övernatta enkelt.
    en: There is a hostel here where you can find simple lodging.
- code: H9
  name:
    sv: Stugby
    en: Holiday village
  meaning:
    sv: Här finns en anläggning med många stugor som du kan hyra.
    en: There is a site here with many cabins that you can rent.
- code: H10
  name:
    sv: Stuga
    en: Cabin
  meaning:
    sv: Här finns ett fåtal stugor som du kan hyra.
    en: There are a few cabins here that you can rent.
- code: H11
  name:
    sv: Campingplats
    en: Campsite
  meaning:
    sv: Här kan du campa med tält, husvagn eller husbil.
    en: You can camp here with a tent, caravan or motorhome.
- code: H12
  name:
    sv: Husvagnsplats
    en: Caravan site
  meaning:
    sv: Här kan du stå med husvagn eller husbil. Det finns inga platser för tält.
    en: You can stay here with a caravan or motorhome. There are no pitches for tents.
- code: H13
  name:
    sv: Rastplats
    en: Rest area
  meaning:
    sv: Här kan du stanna och vila. Det finns en toalett som även rörelsehindrade kan använda.
    en: You can stop and rest here. There is a toilet that is also accessible to disabled people.
- code: H14
  name:
    sv: Toalett
    en: Toilet
  meaning:
    sv: Här hittar du en toalett som även rörelsehindrade kan använda.
    en: You will find a toilet here that is also accessible to disabled people.
- code: H15
  name:
    sv: Badplats
    en: Bathing place
  meaning:
    sv: Märket visar dig till en badstrand eller ett annat bad. Räkna med barn och cyklister på vägen dit.
    en: The sign directs you to a beach or other place to swim. Expect children and cyclists on the way there.
- code: H16
  name:
    sv: Friluftsområde
    en: Outdoor recreation area
  meaning:
    sv: Märket visar dig till ett område för promenader, motion och annat friluftsliv.
    en: The sign directs you to an area for walks, exercise and other outdoor activities.
- code: H17
  name:
    sv: Vandringsled
    en: Hiking trail
  meaning:
    sv: Här kan du gå ut på en vandringsled.
    en: You can join a hiking trail here.
- code: H18
  name:
    sv: Stollift
    en: Chairlift
  meaning:
    sv: Märket visar dig till en lift där du åker sittande.
    en: The sign directs you to a lift that you ride sitting down.
- code: H19
  name:
    sv: Släplift
    en: Drag lift
  meaning:
    sv: Märket visar dig till en lift som drar dig uppför backen på skidor.
    en: The sign directs you to a lift that pulls you up the slope on skis.
- code: H20
  name:
    sv: Golfbana
    en: Golf course
  meaning:
    sv: Följ märket för att komma till en golfbana.
    en: Follow the sign to reach a golf course.
- code: H21
  name:
    sv: Försäljningsställe för fiskekort
    en: Fishing permits for sale
  meaning:
    sv: Här kan du köpa fiskekort för vattnen i trakten.
    en: You can buy a permit here to fish in local waters.
- code: H22
  name:
    sv: Sevärdhet
    en: Place of interest
  meaning:
    sv: Märket visar dig till en sevärdhet av nationellt intresse. Vad det är står intill märket.
    en: The sign directs you to a sight of national interest. What it is appears beside the sign.
- code: H23
  name:
    sv: Förberedande upplysning om vägnära service
    en: Roadside services ahead
  meaning:
    sv: Tavlan visar vilken service som finns nära vägen och hur långt det är till avfarten. Använd den för att planera nästa stopp.
    en: The sign shows the services near the road and the distance to the exit. Use it to plan your next stop.
- code: H24
  name:
    sv: Rum och frukost
    en: Bed and breakfast
  meaning:
    sv: Här kan du hyra ett rum över natten och få frukost.
    en: You can rent a room for the night here and have breakfast.
- code: H25
  name:
    sv: Gårdsbutik
    en: Farm shop
  meaning:
    sv: Här kan du köpa varor som är odlade eller tillverkade i trakten.
    en: You can buy locally grown or locally made goods here.
- code: H26
  name:
    sv: Hantverk
    en: Handicrafts
  meaning:
    sv: Här tillverkas hantverk som du också kan köpa.
    en: Handicrafts are made here, and you can buy them too.
- code: H27
  name:
    sv: Laddstation
    en: Charging station
  meaning:
    sv: Här kan du ladda ett eldrivet fordon.
    en: You can charge an electric vehicle here.
- code: H28
  name:
    sv: Anläggning som enbart tillhandahåller platser för bilar med bostadsutrymme
    en: Motorhome site
  meaning:
    sv: Här kan du stå med husbil. Det finns inga platser för husvagnar eller tält.
    en: You can stay here with a motorhome. There are no pitches for caravans or tents.
