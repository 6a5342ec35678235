order: 330
subjectArea: vehicle
categories: [car]
icon: signs/C6
title:
  sv: Last och släp
  en: Loads and trailers
learningPoints:
  weights: Kerb weight, maximum load, total weight and gross weight (2001:559 2 §; 2001:651 2 §).
  overload: The total weight may not be exceeded (1998:1276 4 kap. 4 §).
  licence: Licence B covers a car of up to 3,500 kg and one light trailer (1998:488 2 kap. 5 §; 2001:559 2 §).
  extended: What extended B and BE add (1998:488 2 kap. 5 §; 1998:488 2 kap. 7 a §).
  towing-limit: The car's maximum trailer weight limits the trailer's actual weight (1998:1276 4 kap. 3 §).
  securing: Secure the load and keep the view and lamps free (1998:1276 3 kap. 78 §; 1998:1276 3 kap. 80 §; 1998:1276 3 kap. 81 §).
  marking: Mark a load that projects at the front or more than one metre at the rear (1998:1276 3 kap. 82 §).
  width: A load may project 20 cm sideways, within a width of 260 cm (1998:1276 4 kap. 15 §).
  balance: Load placement decides nose weight and stability.
  coupling: Couple a trailer and check its brakes, cable and lamps.
  speed: Speed limits with a trailer and when towing a car (1998:1276 4 kap. 20 §).
  driving: Handle snaking, turns and reversing with a trailer.
blocks:
  - type: text
    heading:
      sv: Fyra vikter
      en: Four weights
    body:
      sv: |
        - Tjänstevikt är den körklara bilen med bränsle och förare. För ett släp är det vikten utan last.
        - Maximilast är det mesta du får lasta. Passagerarna räknas in.
        - Totalvikt är tjänstevikt plus maximilast. Den står i registreringsbeviset och ändras inte när du lastar.
        - Bruttovikt är vad fordonet väger just nu. Den får inte vara högre än totalvikten.
        Ett exempel: bilen har tjänstevikt 1 400 kg och totalvikt 1 900 kg. Maximilasten är då 500 kg. Väger passagerarna 320 kg finns 180 kg kvar till bagage. Dig själv behöver du inte räkna, eftersom föraren ingår i tjänstevikten. En överlastad bil bromsar och styr sämre, och däcken kan bli överhettade. Släpet har en egen totalvikt, som inte heller får överskridas.
      en: |
        - Kerb weight is the car ready to drive, with fuel and driver. For a trailer it is the weight without load.
        - Maximum load is the most that you may load. Passengers count towards it.
        - Total weight is kerb weight plus maximum load. It is in the registration certificate and does not change when you load.
        - Gross weight is what the vehicle weighs right now. It may not exceed the total weight.
        An example: the car has a kerb weight of 1,400 kg and a total weight of 1,900 kg. The maximum load is then 500 kg. If the passengers weigh 320 kg, 180 kg is left for luggage. You need not count yourself, as the driver is part of the kerb weight. An overloaded car brakes and steers worse, and its tyres can overheat. A trailer has its own total weight, which may not be exceeded either.
    image: diagrams/loads-weights
    caption:
      sv: Tjänstevikt (1) plus maximilast (2) är totalvikt (3).
      en: Kerb weight (1) plus maximum load (2) is total weight (3).
    source: 2001:559 2 §; 2001:651 2 §; 1998:1276 4 kap. 4 §
  - type: exerciseRef
    exercise: loads-match-weights
  - type: text
    heading:
      sv: Får du dra släpet?
      en: May you tow the trailer?
    body:
      sv: |
        Med B-körkort får du köra en personbil eller lätt lastbil med totalvikt på högst 3 500 kg. Du får också dra ett lätt släp. Släpet är lätt om dess totalvikt är högst 750 kg, eller om bilens och släpets totalvikter tillsammans är högst 3 500 kg.
        Utökad B, ofta kallad B96, höjer summan till 4 250 kg. Med BE får släpets totalvikt vara upp till 3 500 kg. För körkortet räknas alltid totalvikterna, även när släpet är tomt.
        Bilen har dessutom en egen gräns, högsta släpvagnsvikt. Den står i registreringsbeviset och gäller vad släpet verkligen väger. Båda villkoren måste vara uppfyllda.
        Säg att bilen får dra 1 100 kg, och att släpet väger 350 kg tomt och har totalvikten 1 300 kg. Räcker körkortet får du koppla det, men du får bara lasta 750 kg. Kontrollera uppgifterna för både bil och släp innan du hyr eller lånar. Att dra ett släp som körkortet inte räcker till är olovlig körning.
      en: |
        With a B licence you may drive a car or light truck with a total weight of up to 3,500 kg. You may also tow one light trailer. A trailer is light if its total weight is at most 750 kg, or if the total weights of car and trailer together are at most 3,500 kg.
        Extended B, often called B96, raises the sum to 4,250 kg. With BE, the trailer's total weight may be up to 3,500 kg. For the licence it is always the total weights that count, even when the trailer is empty.
        The car also has its own limit, the maximum trailer weight. It is in the registration certificate and concerns what the trailer actually weighs. Both conditions must be met.
        Say that the car may tow 1,100 kg, and that the trailer weighs 350 kg empty and has a total weight of 1,300 kg. If your licence is enough you may couple it, but you may only load 750 kg. Check the data for both car and trailer before you hire or borrow. Towing a trailer that your licence does not cover is unlicensed driving.
    image: diagrams/loads-pair-within
    caption:
      sv: Totalvikterna är tillsammans 3 400 kg, så B-körkort räcker.
      en: The total weights add up to 3,400 kg, so a B licence is enough.
    source: 1998:488 2 kap. 5 §; 1998:488 2 kap. 7 a §; 2001:559 2 §; 1998:1276 4 kap. 3 §; 1951:649 3 §
  - type: text
    heading:
      sv: Säkra lasten
      en: Secure the load
    body:
      sv: |
        Lasten får inte kunna falla av, damma eller skada någon. Den får inte heller skymma din sikt eller bilens lyktor. Lägg det tyngsta lågt och tätt mot ryggstödet, och spänn fast det i lastöglorna. På ett släp använder du spännband, och nät eller presenning över sådant som kan blåsa av. Inga band får hänga löst. Stanna efter en kort sträcka och efterspänn.
        Taklast höjer tyngdpunkten och gör bilen känsligare i kurvor och sidvind. Högsta taklast står i instruktionsboken, och takräckets och boxens egen vikt räknas in. Med tung last behöver du ofta höja trycket i däcken och ställa ner strålkastarna.
      en: |
        The load must not be able to fall off, spread dust or hurt anyone. Nor may it block your view or the car's lamps. Put the heaviest items low and tight against the backrest, and strap them to the lashing eyes. On a trailer, use ratchet straps, with a net or sheet over anything that can blow off. No straps may hang loose. Stop after a short distance and retighten.
        A roof load raises the centre of gravity and makes the car more sensitive in bends and crosswinds. The maximum roof load is in the handbook, and includes the weight of the rack and box. With a heavy load you often need to raise the tyre pressures and lower the headlights.
    image: diagrams/loads-boot
    caption:
      sv: Tungt längst ner och längst fram, med band över.
      en: Heavy items at the bottom and front, with a strap over them.
    source: 1998:1276 3 kap. 78 §; 1998:1276 3 kap. 80 §; 1998:1276 3 kap. 81 §
  - type: text
    heading:
      sv: Last som sticker ut
      en: Loads that project
    body:
      sv: |
        Märk ut last som skjuter ut mer än en meter bakom fordonet. Framtill ska all utskjutande last märkas ut, utom när den sticker ut mindre än en meter och syns tydligt. I dagsljus passar en flagga i klara färger. I mörker krävs lykta och reflexer: vitt fram och rött bak.
        På allmän väg får lasten normalt skjuta ut högst 20 cm på varje sida, och hela bredden får vara högst 260 cm.
      en: |
        Mark a load that projects more than one metre behind the vehicle. At the front, any projecting load must be marked, unless it sticks out less than a metre and is clearly visible. In daylight a brightly coloured flag will do. In darkness you need a lamp and reflectors: white at the front and red at the rear.
        On a public road the load may normally project at most 20 cm on each side, and the overall width may be at most 260 cm.
    image: diagrams/loads-night-marking
    caption:
      sv: 'I mörker: röd lykta och reflex bak, vit lykta och reflex fram.'
      en: 'In darkness: red lamp and reflector at the rear, white at the front.'
    source: 1998:1276 3 kap. 82 §; 1998:1276 4 kap. 15 §
  - type: text
    heading:
      sv: Koppla och lasta släpet
      en: Coupling and loading the trailer
    body:
      sv: |
        Kultrycket är den tyngd som släpet lägger på dragkroken. Tillåtna värden står i bilens och släpets handlingar. Last långt bak ger för lågt kultryck, och släpet kan börja slingra. Last långt fram trycker ner bilens bakdel, så att framhjulen greppar sämre och ljuset bländar.
        Påskjutsbromsen bromsar släpet när det trycker på mot bilen. Katastrofvajern drar åt bromsen om släpet lossnar. Skymmer en husvagn sikten bakåt behöver du extra backspeglar.
      en: |
        Nose weight is the weight that the trailer puts on the towbar. The permitted values are in the papers of the car and the trailer. A load far back gives too little nose weight, and the trailer may start to snake. A load far forward presses down the rear of the car, so that the front wheels grip less and the lights dazzle.
        The overrun brake slows the trailer when it pushes against the car. The breakaway cable applies the brake if the trailer comes loose. If a caravan blocks your view to the rear, you need extension mirrors.
    source: vehicle technology
  - type: imageSeries
    key: loads-coupling
    title:
      sv: Koppla släpet
      en: Coupling the trailer
    steps:
      - image: diagrams/loads-step-ball
        caption:
          sv: Sänk kopplingen över kulan och kontrollera att den har låst.
          en: Lower the coupling onto the ball and check that it has locked.
      - image: diagrams/loads-step-wire
        caption:
          sv: Fäst katastrofvajern i bilen.
          en: Attach the breakaway cable to the car.
      - image: diagrams/loads-step-plug
        caption:
          sv: Anslut elkontakten och prova alla lyktor.
          en: Connect the plug and test all the lamps.
      - image: diagrams/loads-strapped
        caption:
          sv: Hissa upp stödhjulet, lossa släpets broms och känn på banden.
          en: Raise the jockey wheel, release the trailer's brake and check the straps.
  - type: exerciseRef
    exercise: loads-match-balance
  - type: text
    heading:
      sv: Kör med släp
      en: Driving with a trailer
    body:
      sv: |
        Med ett bromsat släp får du köra högst 80 km/h. Samma gräns gäller ett obromsat släp om dess totalvikt är högst halva bilens tjänstevikt och högst 750 kg. Är släpet tomt räknar du med dess tjänstevikt. Med ett tyngre obromsat släp gäller 40 km/h, så länge det inte väger mer än bilen.
        Räkna med längre bromssträcka, och ta ut svängarna eftersom släpet genar. När du backar går släpet åt motsatt håll mot det du vrider ratten. Börjar släpet slingra släpper du gasen och håller ratten stilla.
        Pendlingen börjar ofta i en nedförsbacke, i sidvind eller när en lastbil passerar. Sänk därför farten i förväg. Omkörningar tar mycket längre tid med släp, och du måste komma längre förbi innan du går tillbaka.
        Bogserar du en bil med lina är gränsen 30 km/h. Linan ska märkas ut om avståndet mellan bilarna är över två meter. Håll linan sträckt. När motorn står stilla i den bogserade bilen saknas servo, så både broms och ratt går tungt.
      en: |
        With a braked trailer you may drive at up to 80 km/h. The same limit applies to an unbraked trailer if its total weight is at most half the car's kerb weight and at most 750 kg. If the trailer is empty, use its kerb weight. With a heavier unbraked trailer the limit is 40 km/h, as long as it weighs no more than the car.
        Expect a longer braking distance, and take turns wide because the trailer cuts the corner. When you reverse, the trailer goes the opposite way to the way you turn the wheel. If it starts to snake, ease off and hold the wheel still.
        Snaking often starts downhill, in a crosswind or when a truck passes, so slow down beforehand. Overtaking takes much longer with a trailer, and you must get further past before moving back.
        When towing a car on a rope, the limit is 30 km/h. The rope must be marked if the cars are more than two metres apart. Keep the rope taut. With its engine off, the towed car has no power assistance, so both the brake and the steering are heavy.
    source: 1998:1276 4 kap. 20 §; 1998:1276 4 kap. 5 §
  - type: videoRef
    film: loads-wide-turn
  - type: exerciseRef
    exercise: loads-find-inside-corner
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Körkortet begränsar totalvikterna. Bilen begränsar släpets verkliga vikt.
        - Lasta tungt och lågt, och spänn fast allt.
        - Märk ut last som sticker ut mer än en meter bak.
        - Högst 80 km/h med släp och 30 km/h vid bogsering.
      en: |
        - The licence limits the total weights. The car limits the trailer's actual weight.
        - Load heavy items low, and strap everything down.
        - Mark a load that projects more than a metre at the rear.
        - At most 80 km/h with a trailer and 30 km/h when towing a car.
