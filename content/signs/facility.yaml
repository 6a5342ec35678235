- code: G1
  name:
    sv: Post
    en: Post office
  meaning:
    sv: Här finns ett postombud där du kan skicka brev och paket och köpa frimärken.
    en: There is a postal agent here, where you can send letters and parcels and buy stamps.
- code: G2
  name:
    sv: Hjälptelefon
    en: Emergency telephone
  meaning:
    sv: Här finns en telefon som du kan använda för att kalla på hjälp vid haveri eller olycka.
    en: There is a telephone here that you can use to call for help after a breakdown or accident.
- code: G3
  name:
    sv: Radiostation för vägtrafikinformation
    en: Radio station for traffic information
  meaning:
    sv: Ställ in radion på frekvensen för att höra trafikinformation för området. Gör det när du står stilla, eller be en passagerare.
    en: Tune your radio to this frequency to hear traffic information for the area. Do it while stationary, or ask a passenger.
- code: G4
  name:
    sv: Akutsjukhus
    en: Hospital with emergency department
  meaning:
    sv: Märket visar dig till ett sjukhus med akutmottagning. Var beredd på ambulanser i närheten.
    en: The sign directs you to a hospital with an emergency department. Be ready for ambulances nearby.
- code: G5
  name:
    sv: Industriområde
    en: Industrial estate
  meaning:
    sv: Märket visar dig till ett industriområde. Räkna med tunga fordon som svänger och backar.
    en: The sign directs you to an industrial estate. Expect heavy vehicles turning and reversing.
- code: G6
  name:
    sv: Järnvägsstation
    en: Railway station
  meaning:
    sv: Följ märket för att komma till järnvägsstationen.
    en: Follow the sign to reach the railway station.
- code: G7
  name:
    sv: Busstation
    en: Bus station
  meaning:
    sv: Följ märket för att komma till en station där flera busslinjer möts.
    en: Follow the sign to reach a station where several bus routes meet.
- code: G8
  name:
    sv: Flygplats
    en: Airport
  meaning:
    sv: Följ märket för att komma till en flygplats med reguljärflyg.
    en: Follow the sign to reach an airport with scheduled flights.
- code: G9
  name:
    sv: Brandsläckare
    en: Fire extinguisher
  meaning:
    sv: Här finns en brandsläckare som du kan använda om det börjar brinna, till exempel i en tunnel.
    en: There is a fire extinguisher here that you can use if a fire starts, for example in a tunnel.
- code: G10
  name:
    sv: Handelsområde
    en: Shopping area
  meaning:
    sv: Märket visar dig till ett område med butiker. Räkna med gående och med förare som letar parkering.
    en: The sign directs you to an area with shops. Expect pedestrians and drivers looking for parking.
- code: G11
  name:
    sv: Färja
    en: Ferry
  meaning:
    sv: Märket visar dig till ett färjeläge, eller att du kan nå målet med färja.
    en: The sign directs you to a ferry berth, or shows that you can reach the destination by ferry.
- code: G12
  name:
    sv: Personfärja
    en: Passenger ferry
  meaning:
    sv: Märket visar dig till en färja för passagerare, eller till ett mål som bara nås med en sådan. Du kan inte ta med bilen.
    en: The sign directs you to a passenger ferry, or to a destination reached only by one. You cannot take your car.
