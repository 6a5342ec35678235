- code: S1
  name:
    sv: Tung lastbil
    en: Heavy truck
  meaning:
    sv: Symbolen betyder lastbil med en totalvikt över 3,5 ton. Anvisningen gäller dig när du kör en sådan.
    en: The symbol means a truck with a total weight over 3.5 tonnes. The instruction applies to you when you drive one.
- code: S2
  name:
    sv: Tung lastbil med tillkopplad släpvagn
    en: Heavy truck with trailer
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör tung lastbil med släp.
    en: The symbol shows that the instruction applies when you drive a heavy truck with a trailer.
- code: S3
  name:
    sv: Personbil
    en: Car
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör personbil.
    en: The symbol shows that the instruction applies when you drive a car.
- code: S4
  name:
    sv: Personbil med tillkopplad släpkärra
    en: Car with centre-axle trailer
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör personbil med släpkärra, till exempel en husvagn.
    en: The symbol shows that the instruction applies when you drive a car with a centre-axle trailer, such as a caravan.
- code: S5
  name:
    sv: Buss
    en: Bus
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör buss.
    en: The symbol shows that the instruction applies when you drive a bus.
- code: S6
  name:
    sv: Traktor och motorredskap klass II
    en: Tractor and class II mobile machinery
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör traktor a eller motorredskap klass II.
    en: The symbol shows that the instruction applies when you drive a category a tractor or class II mobile machinery.
- code: S7
  name:
    sv: Motorcykel
    en: Motorcycle
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör motorcykel eller moped klass I, med två hjul och utan sidvagn.
    en: The symbol shows that the instruction applies when you ride a motorcycle or class I moped with two wheels and no sidecar.
- code: S8
  name:
    sv: Cykel och moped klass II
    en: Bicycle and class II moped
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som cyklar eller kör moped klass II. Den gäller inte moped klass I.
    en: The symbol shows that the instruction applies when you cycle or ride a class II moped. It does not cover class I mopeds.
- code: S9
  name:
    sv: Släpkärra
    en: Centre-axle trailer
  meaning:
    sv: Symbolen visar att anvisningen gäller din släpkärra, till exempel en husvagn.
    en: The symbol shows that the instruction applies to your centre-axle trailer, such as a caravan.
- code: S10
  name:
    sv: Gående
    en: Pedestrians
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som går.
    en: The symbol shows that the instruction applies when you are on foot.
- code: S11
  name:
    sv: Rörelsehindrade
    en: People with reduced mobility
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som är rörelsehindrad.
    en: The symbol shows that the instruction applies if you have reduced mobility.
- code: S12
  name:
    sv: Personbil klass II
    en: Class II car (motorhome)
  meaning:
    sv: Symbolen visar att anvisningen gäller dig som kör personbil klass II, alltså husbil.
    en: The symbol shows that the instruction applies when you drive a class II car, which is a motorhome.
- code: S13
  name:
    sv: Personfärja
    en: Passenger ferry symbol
  meaning:
    sv: Symbolen visar att du reser vidare med en färja som tar passagerare men inte bilar.
    en: The symbol shows that you continue by a ferry that carries passengers but not cars.
