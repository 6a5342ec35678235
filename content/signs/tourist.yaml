- code: I1
  name:
    sv: Turistväg
    en: Tourist route
  meaning:
    sv: Följ blomman om du vill köra en väg som är särskilt sevärd. Räkna med att andra kör sakta för att titta.
    en: Follow the flower if you want an especially scenic route. Expect others to drive slowly to look around.
- code: I2
  name:
    sv: Turistområde
    en: Tourist area
  meaning:
    sv: Du kommer till ett område med flera besöksmål. Symbolen visar vad området är känt för.
    en: You are coming to an area with several attractions. The symbol shows what the area is known for.
- code: I3
  name:
    sv: Landmärke
    en: Landmark
  meaning:
    sv: Märket berättar om något sevärt som syns från vägen. Stanna på en säker plats om du vill titta.
    en: The sign tells you about a sight that is visible from the road. Stop somewhere safe if you want to look.
- code: I4
  name:
    sv: Världsarv
    en: World Heritage Site
  meaning:
    sv: Märket visar dig till en plats som Unesco har utsett till världsarv.
    en: The sign directs you to a place that UNESCO has named a World Heritage Site.
