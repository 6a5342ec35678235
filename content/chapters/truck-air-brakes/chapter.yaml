order: 630
subjectArea: vehicle
categories: [truck]
icon: signs/A3
title: { sv: Tryckluftsbromsar, en: Air brakes }
learningPoints:
  air-supply: The compressor, pressure regulator and tanks supply the air.
  moisture: The air dryer removes water, which can freeze and corrode.
  circuits: Separate circuits and the protection valve limit the effect of a leak.
  service-brake: The pedal meters air to the brake chambers, with a short delay.
  air-consumption: Every application and release uses air.
  spring-brake: Springs apply the parking brake and air releases it.
  low-pressure: What to do when the pressure is low or falling.
  load-sensing: Brake force is adapted to the load.
  abs: What ABS and EBS do, and what a fault means.
  fade: Overheating, dragging and uneven brakes.
  auxiliary-brakes: Exhaust brakes and retarders act on the driven wheels.
  descents: Choosing speed and gear before a long descent.
  brake-checks: Checking the warning, the pressure build-up, leaks and braking effect.
blocks:
  - type: text
    heading: { sv: Luften gör jobbet, en: Air does the work }
    body:
      sv: |
        Din fot orkar inte stoppa en tung lastbil. Bromsarna drivs därför med tryckluft.
        - Kompressorn drivs av motorn och pumpar in luft.
        - Tryckregulatorn avlastar kompressorn när arbetstrycket är nått.
        - Lufttorken tar bort fukt. Den blåser ut vattnet med en kort pysning när systemet är fulladdat.
        - Skyddsventilen fördelar luften till flera kretsar och stänger av mot en krets som läcker.
        - Tankarna lagrar luften.
        Färdbromsen har två kretsar, oftast en för framaxeln och en för bakaxeln. Faller den ena bort kan du stanna med den andra, men bromssträckan blir längre. Mätarna i hytten visar trycket i varje krets.
        Vatten i systemet ger rost och kan frysa så att luften inte kommer fram. Kommer det vatten när du öppnar tankarnas dräneringsventiler behöver lufttorken service.
      en: |
        Your foot is not strong enough to stop a heavy truck. The brakes are therefore powered by compressed air.
        - The compressor is driven by the engine and pumps in air.
        - The pressure regulator unloads the compressor at working pressure.
        - The air dryer removes moisture. It blows the water out with a short hiss when the system is fully charged.
        - The protection valve shares the air between several circuits and shuts off one that leaks.
        - The tanks store the air.
        The service brake has two circuits, usually one for the front axle and one for the rear. If one fails you can stop with the other, but the braking distance is longer. Gauges in the cab show the pressure in each circuit.
        Water in the system causes rust and can freeze, blocking the air. If water comes out when you open the tanks' drain valves, the air dryer needs servicing.
    image: diagrams/truck-air-system
    caption:
      sv: Kompressor (A), lufttork (B), skyddsventil (C), tankar (D), fotbromsventil (E) och bromscylindrar (F).
      en: Compressor (A), air dryer (B), protection valve (C), tanks (D), foot brake valve (E) and brake chambers (F).
    source: vehicle technology
  - type: exerciseRef
    exercise: truck-brakes-order-air-path
  - type: text
    heading: { sv: Färdbromsen, en: The service brake }
    body:
      sv: |
        Pedalen styr en ventil. Ju längre du trycker ner den, desto högre tryck släpps fram till bromscylindrarna. De pressar beläggen mot en skiva eller trumma vid varje hjul. Det tar ett ögonblick att bygga upp trycket, och under tiden rullar bilen vidare. Håll därför längre avstånd än med en personbil.
        Varje gång du släpper pedalen går den använda luften ut. Pumpar du på pedalen kan luften ta slut fortare än kompressorn fyller på.
        Bromskraften anpassas efter lasten, så att hjulen på en tom bil inte låser sig. Det sköts av en lastkännande ventil eller av EBS. Med EBS går signalen från pedalen elektriskt och bromsarna reagerar snabbare, men kraften kommer fortfarande från luften.
        ABS hindrar hjulen från att låsa sig, så att du kan styra. I ett nödläge trampar du hårt och håller kvar. ABS gör av med mycket luft när det arbetar, så håll ett öga på trycket vid halka. Lyser ABS-lampan under färd fungerar bromsarna normalt ändå, men hjulen kan låsa sig. Kör försiktigt och få felet lagat.
      en: |
        The pedal controls a valve. The further you press it, the more pressure reaches the brake chambers. They press the linings against a disc or drum at each wheel. The pressure takes a moment to build, and meanwhile the truck rolls on. So keep a longer distance than in a car.
        Each time you release the pedal, the used air is let out. Pumping the pedal can use air faster than the compressor replaces it.
        Brake force is adapted to the load, so that an empty truck's wheels do not lock. A load-sensing valve or EBS does this. With EBS the pedal's signal travels electrically and the brakes respond faster, but the force still comes from air.
        ABS stops the wheels locking, so that you can steer. In an emergency, press hard and hold. ABS uses a lot of air as it works, so watch the pressure on slippery roads. If the ABS lamp is on while driving, the brakes normally still work, but the wheels can lock. Drive carefully and have it repaired.
    source: vehicle technology
  - type: videoRef
    film: truck-brakes-following-distance
  - type: text
    heading: { sv: Parkeringsbromsen, en: The parking brake }
    body:
      sv: |
        Parkeringsbromsen fungerar tvärtom mot färdbromsen. Kraftiga fjädrar bromsar, och tryckluft behövs för att lossa dem. Därför kallas den fjäderbroms. Den håller även om all luft läcker ut, och den går inte att lossa förrän trycket är tillräckligt högt.
        Dra alltid åt parkeringsbromsen innan du lämnar förarplatsen. Vid bärgning kan fjädrarna skruvas tillbaka för hand. Då saknar bilen parkeringsbroms, så den måste först säkras med stoppklossar.
      en: |
        The parking brake works the opposite way to the service brake. Powerful springs apply it, and compressed air is needed to release them. It is therefore called a spring brake. It holds even if all the air leaks out, and cannot be released until the pressure is high enough.
        Always apply the parking brake before leaving the driver's seat. For recovery, the springs can be wound back by hand. The truck then has no parking brake, so it must first be secured with wheel chocks.
    source: vehicle technology
  - type: imageSeries
    key: truck-brakes-spring-brake
    title: { sv: Inne i bromscylindern, en: Inside the brake chamber }
    steps:
      - image: diagrams/truck-chamber-released
        caption:
          sv: Under körning håller tryckluft (blå) fjädern hoptryckt. Hjulet rullar fritt.
          en: While driving, compressed air (blue) keeps the spring compressed. The wheel turns freely.
      - image: diagrams/truck-chamber-service
        caption:
          sv: När du trampar på pedalen fylls den främre kammaren. Luften trycker ut stången och bromsar.
          en: When you press the pedal, the front chamber fills. The air pushes the rod out and brakes.
      - image: diagrams/truck-chamber-parked
        caption:
          sv: När du parkerar släpps luften ut. Fjädern trycker ut stången och håller bilen stilla.
          en: When you park, the air is let out. The spring pushes the rod out and holds the truck still.
  - type: text
    style: warning
    body:
      sv: Kör aldrig i väg medan varningen för lågt tryck är på. Kommer den under färd ska du genast stanna på en så säker plats som möjligt. Färdbromsen blir svagare, och fjäderbromsen kan slå till av sig själv.
      en: Never move off while the low-pressure warning is on. If it comes on while driving, stop at once in the safest place you can. The service brake weakens, and the spring brake may apply by itself.
    source: vehicle technology
  - type: text
    heading: { sv: Hjälpbromsar och långa backar, en: Auxiliary brakes and long descents }
    body:
      sv: |
        Bromsar gör om rörelse till värme. Ligger du på färdbromsen i en lång backe blir den så het att verkan minskar eller försvinner. Det kallas fading. Trumbromsar är känsligast, eftersom trumman vidgar sig bort från beläggen. Luktar det bränt eller tar bromsen sämre ska du stanna och låta den svalna.
        Spara färdbromsen med hjälpbromsarna. Avgasbromsen stryper avgasflödet så att motorn bromsar. Den tar bäst på högt varvtal, alltså på låg växel. En retarder bromsar kraftöverföringen. I en hydraulisk retarder leds värmen till kylvätskan, så håll ett öga på temperaturen.
        Sänk farten och välj växel före backen. Räcker inte hjälpbromsen bromsar du ner farten kort och bestämt med färdbromsen och väljer en lägre växel. Rulla aldrig med växeln i friläge utför en brant backe.
        Vikten avgör hur mycket värme som bildas. En bil som väger dubbelt så mycket måste bli av med dubbelt så mycket energi i samma backe. En växel som räckte när du körde tom kan därför vara för hög med last.
        Hjälpbromsarna verkar bara på drivhjulen. På halt väglag kan de ge sladd, särskilt med tom bil. Minska eller stäng av dem och bromsa mjukt med färdbromsen, som verkar på alla hjul. De kan inte hålla en stillastående bil.
      en: |
        Brakes turn motion into heat. If you ride the service brake down a long hill, it gets so hot that its effect weakens or disappears. This is brake fade. Drum brakes are most sensitive, because the drum expands away from the linings. If you smell burning or the brake weakens, stop and let it cool.
        Spare the service brake by using the auxiliary brakes. The exhaust brake restricts the exhaust flow so that the engine brakes. It works best at high revs, meaning a low gear. A retarder brakes the drivetrain. A hydraulic retarder passes its heat to the coolant, so watch the temperature.
        Slow down and select a gear before the hill. If the auxiliary brake is not enough, slow down briefly and firmly with the service brake and select a lower gear. Never coast down a steep hill in neutral.
        Weight decides how much heat is produced. A truck twice as heavy must shed twice the energy on the same hill. A gear that was right when empty may therefore be too high when loaded.
        Auxiliary brakes act only on the driven wheels. On slippery roads they can cause a skid, especially when empty. Reduce or switch them off and brake gently with the service brake, which acts on all wheels. They cannot hold a stationary truck.
    image: signs/A3
    caption:
      sv: Sänk farten och växla ner redan vid varningsmärket.
      en: Slow down and change down as soon as you see the warning sign.
    source: vehicle technology; driving technique
  - type: exerciseRef
    exercise: truck-brakes-match-brakes
  - type: text
    heading: { sv: Kontrollera bromsarna, en: Checking the brakes }
    body:
      sv: |
        Gör kontrollen före dagens första körning, med bilen säkrad så att den inte kan rulla. Rätt värden står i instruktionsboken.
        - Pumpa ner trycket med motorn avstängd och tändningen på. Lågtrycksvarningen ska lösa ut.
        - Starta motorn och se att trycket stiger i normal takt. Går det sakta kan kompressorn vara sliten eller systemet läcka.
        - Stäng av motorn vid fullt tryck och håll pedalen nedtryckt. Trycket sjunker lite direkt, men ska sedan stå still. Lyssna efter pysande ljud.
        - Provbromsa i låg fart. Bilen ska bromsa jämnt utan att dra snett.
        Ett ovanligt stort tryckfall vid varje bromsning tyder på vatten i tankarna eller för lång slaglängd i bromscylindrarna. Ett hjul som är mycket varmare än de andra tyder på att bromsen ligger an. Efter tvätt eller djupt vatten torkar du bromsarna med några lätta inbromsningar.
      en: |
        Do the check before the day's first journey, with the truck secured against rolling. The correct values are in the handbook.
        - Pump the pressure down with the engine off and ignition on. The low-pressure warning must come on.
        - Start the engine and see that the pressure rises at the normal rate. If it is slow, the compressor may be worn or the system leaking.
        - Switch off at full pressure and hold the pedal down. The pressure drops a little at once, but must then hold steady. Listen for hissing.
        - Test the brakes at low speed. The truck must brake evenly without pulling to one side.
        An unusually large pressure drop at each application suggests water in the tanks or too long a stroke in the brake chambers. One wheel much hotter than the others suggests a dragging brake. After washing or deep water, dry the brakes with a few light applications.
    image: diagrams/truck-gauges-normal
    caption:
      sv: Båda kretsarna ska ha nått arbetstrycket. Hur högt det är skiljer mellan olika bilar.
      en: Both circuits must have reached working pressure. Its value differs between trucks.
    source: vehicle technology
  - type: exerciseRef
    exercise: truck-brakes-match-symptoms
  - type: text
    style: summary
    body:
      sv: |
        - Luft ansätter färdbromsen. Fjädrar ansätter parkeringsbromsen.
        - Vänta på fullt tryck innan du kör, och stanna om trycket faller.
        - Pumpa inte på pedalen under körning.
        - Använd låg växel och hjälpbroms i långa backar, men var försiktig vid halka.
        - Kontrollera varning, laddning, täthet och bromsverkan varje dag.
      en: |
        - Air applies the service brake. Springs apply the parking brake.
        - Wait for full pressure before driving, and stop if the pressure falls.
        - Do not pump the pedal while driving.
        - Use a low gear and the auxiliary brake on long descents, but take care when it is slippery.
        - Check the warning, charging, leaks and braking effect every day.
