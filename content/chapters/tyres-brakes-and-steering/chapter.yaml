order: 300
subjectArea: vehicle
categories: [car, truck, motorcycle, moped]
icon: signs/A10
title:
  sv: Däck, bromsar och styrning
  en: Tyres, brakes and steering
learningPoints:
  tread: The tread drains water; wear indicators show when a tyre is worn out.
  tread-limit: A car's summer tyres need at least 1.6 mm of tread.
  pressure: Check the pressure on cold tyres against the vehicle maker's value for the load.
  wear: Wear patterns reveal wrong pressure, wrong alignment and worn shock absorbers.
  damage: Age, cracks and bulges make a tyre unsafe; read the sidewall markings.
  wheels: Fit the best tyres at the rear; change a wheel and handle a puncture safely.
  hydraulics: How hydraulic brakes work and what a soft or sinking control means.
  servo: The brake servo and how to test it.
  brake-care: Heat, water, wear and rust reduce the braking effect.
  abs: ABS prevents locking; keep braking firmly while it works.
  steering: Recognise play, imbalance and failed power steering.
  stability: Stability and traction control use the available grip but add none.
  assistance: Assistance systems have limits and the driver remains responsible.
blocks:
  - type: text
    heading:
      sv: Däcken håller dig på vägen
      en: The tyres keep you on the road
    body:
      sv: |
        När du bromsar, styr och gasar går alla krafter genom däcken. På en personbil är varje däcks kontaktyta ungefär som en handflata. På två hjul är den ännu mindre.
        Mönstrets spår leder undan vatten. Ju grundare de blir, desto längre blir bromssträckan på våt väg. Små klackar i spårens botten är slitagevarnare. När mönstret är i nivå med dem är däcket slut.
        En personbils sommardäck ska ha minst 1,6 mm mönsterdjup. Mät i huvudspåren där däcket är mest slitet, och byt gärna långt före gränsen.
      en: |
        When you brake, steer and accelerate, every force passes through the tyres. On a car, each tyre's contact patch is about the size of a palm. On two wheels it is smaller still.
        The grooves in the tread drain away water. The shallower they get, the longer the braking distance on a wet road. Small bars at the bottom of the grooves are wear indicators. When the tread is level with them, the tyre is worn out.
        A car's summer tyres must have a tread depth of at least 1.6 mm. Measure in the main grooves where the tyre is most worn, and preferably replace it well before the limit.
    image: diagrams/tyres-tread-depth
    caption:
      sv: Ett nytt bildäck i genomskärning. Den gula klacken är slitagevarnaren.
      en: A new car tyre in cross-section. The yellow bar is the wear indicator.
    source: TSFS 2009:19; vehicle technology
  - type: text
    heading:
      sv: Lufttryck och slitage
      en: Pressure and wear
    body:
      sv: |
        Kontrollera trycket minst en gång i månaden, när däcken är kalla. Rätt värde står i instruktionsboken eller på en dekal på fordonet. Tung last kräver ofta högre tryck, och trycket sjunker när det blir kallt ute.
        För lågt tryck gör däcket varmt och fordonet svajigt, och förbrukningen ökar. Ett däck som gång på gång tappar luft har en läcka. Lyser varningslampan för däcktryck stannar du på ett säkert ställe och kontrollerar däcken.
        Slitaget avslöjar fel. Fläckvis slitage tyder på obalans eller slitna stötdämpare. Med dåliga stötdämpare fortsätter fordonet att gunga efter gupp, och hjulen tappar lättare kontakten med vägen.
      en: |
        Check the pressure at least once a month, when the tyres are cold. The right value is in the handbook or on a label on the vehicle. A heavy load often needs higher pressure, and pressure falls in cold weather.
        Low pressure makes the tyre hot and the vehicle unsteady, and raises consumption. A tyre that keeps losing air has a leak. If the tyre pressure light comes on, stop somewhere safe and check the tyres.
        Wear reveals faults. Patchy wear suggests imbalance or worn shock absorbers. With poor shock absorbers the vehicle keeps bouncing after bumps, and the wheels lose contact with the road more easily.
    image: diagrams/tyres-wear-patterns
    caption:
      sv: 'Ljust är slitet. 1: för lågt tryck. 2: för högt tryck. 3: fel hjulinställning.'
      en: 'Pale areas are worn. 1: pressure too low. 2: pressure too high. 3: wrong wheel alignment.'
    source: vehicle technology
  - type: exerciseRef
    exercise: tyres-match-wear
  - type: text
    heading:
      sv: Ålder, skador och punktering
      en: Age, damage and punctures
    body:
      sv: |
        Gummi hårdnar med åren och greppar då sämre, även om mönstret är djupt. En bula på sidan betyder att stommen är skadad. Byt däcket innan du kör vidare. En pil på sidan visar åt vilket håll däcket ska rulla när du kör framåt.
        Får du punktering i fart håller du kursen, släpper gasen mjukt och saktar in utan häftig bromsning.
      en: |
        Rubber hardens over the years and then grips less, even if the tread is deep. A bulge in the sidewall means that the casing is damaged. Replace the tyre before driving on. An arrow on the sidewall shows which way the tyre must turn when you travel forwards.
        If you get a puncture at speed, hold your course, ease off and slow down without harsh braking.
    image: diagrams/tyres-sidewall
    caption:
      sv: Däcket är 205 mm brett och passar en 16-tumsfälg. 2321 betyder tillverkat vecka 23 år 2021.
      en: The tyre is 205 mm wide and fits a 16-inch rim. 2321 means made in week 23 of 2021.
    source: vehicle technology
  - type: text
    categories: [car]
    heading:
      sv: Byta hjul på bilen
      en: Changing a wheel on a car
    body:
      sv: |
        Sätt de bästa däcken bak, oavsett vilka hjul som driver. Det minskar risken för bakhjulssladd.
        Byt hjul på plant, fast underlag med parkeringsbromsen åtdragen. Lossa bultarna lite innan du lyfter bilen, och efterdra dem när du har kört några mil. Ett smalt nödhjul är bara till för att nå en verkstad. Följ hastigheten som står på det.
      en: |
        Fit the best tyres at the rear, whichever wheels are driven. This reduces the risk of a rear-wheel skid.
        Change wheels on firm, level ground with the parking brake on. Slacken the bolts before lifting the car, and retighten them after a few tens of kilometres. A narrow temporary spare is only for reaching a garage. Keep to the speed marked on it.
    source: vehicle technology
  - type: text
    heading:
      sv: Så fungerar bromsarna
      en: How the brakes work
    body:
      sv: |
        Personbilar, motorcyklar och många mopeder har hydrauliska bromsar. Bromsvätska för över din kraft till beläggen, som kläms mot en skiva. En bil har två bromskretsar, så att den ena kan bromsa om den andra läcker. Tunga lastbilar bromsar oftast med tryckluft.
        - Pedalen eller handtaget ska ge ett fast motstånd.
        - Känns bromsen svampig kan det finnas luft i systemet.
        - Sjunker den sakta under hårt tryck finns troligen en läcka. Kör inte.
        Bromsvätska tar upp fukt och kokar då lättare. Därför byts den regelbundet. Bilens bromsservo förstärker din kraft. Utan servo fungerar bromsen, men du måste trampa mycket hårdare.
      en: |
        Cars, motorcycles and many mopeds have hydraulic brakes. Brake fluid carries your effort to the pads, which clamp a disc. A car has two brake circuits, so that one can brake if the other leaks. Heavy trucks usually have air brakes.
        - The pedal or lever should feel firm.
        - If the brake feels spongy, there may be air in the system.
        - If it slowly sinks under hard pressure, there is probably a leak. Do not drive.
        Brake fluid absorbs moisture and then boils more easily, so it is changed regularly. A car's brake servo boosts your effort. Without it the brake works, but you must press much harder.
    image: diagrams/tyres-brake-system
    caption:
      sv: '1: pedal. 2: servo. 3: bromsvätska. 4: två kretsar ut till hjulens bromsar.'
      en: '1: pedal. 2: servo. 3: brake fluid. 4: two circuits to the wheel brakes.'
    source: vehicle technology
  - type: imageSeries
    key: tyres-servo-test
    title:
      sv: Så provas en bils bromsservo
      en: How a car's brake servo is tested
    steps:
      - image: diagrams/tyres-servo-pump
        caption:
          sv: Pumpa några gånger med motorn avstängd, tills pedalen blir hård.
          en: With the engine off, pump a few times until the pedal is hard.
      - image: diagrams/tyres-servo-hold
        caption:
          sv: Håll pedalen nedtryckt.
          en: Keep the pedal pressed.
      - image: diagrams/tyres-servo-start
        caption:
          sv: Starta motorn. Sjunker pedalen en bit fungerar servon.
          en: Start the engine. If the pedal sinks a little, the servo works.
  - type: text
    heading:
      sv: Värme, väta och slitage
      en: Heat, water and wear
    body:
      sv: |
        I långa nedförsbackar kan bromsarna bli så heta att de tappar verkan. Välj en låg växel och motorbromsa. Våta bromsar tar också sämre, så bromsa dem torra efter tvätt eller djupt vatten.
        Ett skrapande metalljud tyder på utslitna belägg. Drar en bil åt sidan just när du bromsar tar bromsarna ojämnt. Låt en verkstad undersöka dem. På elbilar, som mest bromsar med motorn, kan skivorna rosta. Parkeringsbromsen provar du genom att se att den håller fordonet i en backe. I fuktigt väder som slår om till frost kan den frysa fast.
      en: |
        On long descents the brakes can get so hot that they fade. Choose a low gear and use engine braking. Wet brakes are weaker too, so brake them dry after a wash or deep water.
        A metallic scraping suggests worn-out pads. If a car pulls to one side just when you brake, the brakes are uneven. Have a garage examine them. On electric cars, which mostly brake with the motor, the discs can rust. Test the parking brake by seeing that it holds the vehicle on a slope. In damp weather turning to frost it can freeze on.
    source: vehicle technology
  - type: text
    heading:
      sv: 'ABS: låsningsfria bromsar'
      en: 'ABS: anti-lock brakes'
    body:
      sv: |
        Ett låst hjul glider och kan inte styra. ABS lättar på bromsen ett ögonblick när hjulet är på väg att låsa sig. Det känns som pulser i pedalen eller handtaget. Fortsätt att bromsa hårt. I en bil kan du styra undan samtidigt. På två hjul släpper du bromsen innan du väjer, även med ABS.
        ABS ger inte alltid kortare bromssträcka. På löst grus och i snö kan den bli längre. Lyser ABS-lampan under färd fungerar de vanliga bromsarna normalt, men hjulen kan låsa sig.
      en: |
        A locked wheel slides and cannot steer. ABS eases the brake for an instant when the wheel is about to lock. You feel it as pulses in the pedal or lever. Keep braking hard. In a car you can steer aside at the same time. On two wheels, release the brake before you swerve, even with ABS.
        ABS does not always shorten the braking distance. On loose gravel and snow it can be longer. If the ABS light stays on while you drive, the ordinary brakes normally work, but the wheels can lock.
    source: vehicle technology
  - type: videoRef
    film: tyres-brake-and-steer
  - type: text
    heading:
      sv: Styrningen
      en: The steering
    body:
      sv: |
        Styrningen ska gå jämnt och sakna glapp: hjulen ska följa med direkt när du vrider. Skakningar som kommer vid en viss hastighet tyder på obalans i ett framhjul. Drar en bil åt sidan på plan väg kontrollerar du först lufttrycket och sedan hjulinställningen. En smäll mot en trottoarkant kan skada både däck, fälg och styrning.
        Servostyrningen gör ratten lätt när motorn är igång. Slutar den att fungera går det att styra, men mycket tyngre.
      en: |
        The steering should move smoothly and have no play: the wheels should follow as soon as you turn. Shaking that appears at a certain speed suggests an unbalanced front wheel. If a car pulls sideways on a level road, check the tyre pressures first and then the alignment. Hitting a kerb can damage the tyre, the rim and the steering.
        Power steering makes the wheel light when the engine is running. If it fails you can still steer, but it is much heavier.
    source: vehicle technology
  - type: exerciseRef
    exercise: tyres-match-symptoms
  - type: exerciseRef
    exercise: tyres-order-puncture
  - type: text
    heading:
      sv: System som hjälper dig
      en: Systems that help you
    body:
      sv: |
        - Antisladdsystemet (ESC) i en bil bromsar enskilda hjul och minskar motorkraften för att motverka sladd. Blinkar lampan arbetar systemet, och du kör för fort för greppet.
        - Antispinn minskar drivkraften när ett drivhjul spinner.
        - Adaptiv farthållare håller avstånd, men kan missa stillastående fordon och tvåhjulingar. Undvik farthållare i halka.
        - Körfältsstöd läser av väglinjerna och fungerar dåligt när de är täckta.
        - Automatisk nödbroms kan mildra en krock, men hinner inte alltid hindra den.
        - Dödavinkelvarnare ersätter inte din egen blick åt sidan.
      en: |
        - A car's stability control (ESC) brakes individual wheels and cuts engine power to counter a skid. A flashing light means that it is working and you are too fast for the grip.
        - Traction control reduces power when a driven wheel spins.
        - Adaptive cruise control keeps a gap, but can miss stationary vehicles and two-wheelers. Avoid cruise control on slippery roads.
        - Lane assist reads the road markings and works poorly when they are covered.
        - Automatic emergency braking can soften a crash, but cannot always prevent it.
        - A blind spot monitor does not replace your own glance to the side.
    source: vehicle technology
  - type: videoRef
    film: tyres-stationary-queue
  - type: exerciseRef
    exercise: tyres-find-missed-by-radar
  - type: text
    style: warning
    body:
      sv: |
        Inget system skapar mer väggrepp. Kör du fortare för att du litar på tekniken är säkerhetsvinsten borta. Ansvaret är ditt.
      en: |
        No system creates more grip. If you go faster because you trust the technology, the safety gain is lost. You are responsible.
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Kontrollera mönster, skador och lufttryck regelbundet.
        - Bromsen ska kännas fast och ta jämnt.
        - Med ABS bromsar du hårt och håller kvar trycket.
        - Skakningar, glapp och snedslitna däck är tecken på fel.
        - Stödsystem hjälper dig men tar inte över ansvaret.
      en: |
        - Check tread, damage and pressure regularly.
        - The brake should feel firm and act evenly.
        - With ABS, brake hard and keep the pressure on.
        - Shaking, play and unevenly worn tyres are signs of faults.
        - Assistance systems help you but do not take over responsibility.
