checklist:
  - key: eye-test
    ownerRole: student
    title:
      sv: Synprövning
      en: Eye test
    help:
      sv: Testa synen hos en optiker eller på trafikskolan. Intyget behövs till ditt körkortstillstånd.
      en: Have your eyesight tested by an optician or at your traffic school. You need the certificate for your learner permit.
  - key: learner-permit
    ownerRole: student
    title:
      sv: Körkortstillstånd
      en: Learner permit
    help:
      sv: Ansök hos Transportstyrelsen. Tillståndet gäller i fem år. Din ålder avgör om du kan ta A1, A2 eller A.
      en: Apply to Transportstyrelsen. The permit is valid for five years. Your age decides whether you can take A1, A2 or A.
  - key: protective-gear
    ownerRole: student
    title:
      sv: Skyddsutrustning
      en: Protective gear
    help:
      sv: Skaffa eller låna hjälm, handskar, stövlar, ryggskydd och skyddskläder som passar dig.
      en: Buy or borrow a helmet, gloves, boots, a back protector and protective clothing that fit you.
  - key: first-lesson
    ownerRole: instructor
    title:
      sv: Första körlektionen
      en: First riding lesson
    help:
      sv: Du och din lärare går igenom vad du redan kan och planerar utbildningen.
      en: You and your instructor go through what you can already do and plan your training.
  - key: theory-course
    ownerRole: student
    title:
      sv: Läs all teori
      en: Read all the theory
    help:
      sv: Läs varje kapitel och gör övningarna. Du lär dig mest om du varvar teori med körning.
      en: Read every chapter and do the exercises. You learn most by alternating theory with practice.
  - key: risk-1
    ownerRole: student
    title:
      sv: Riskutbildning del 1 för motorcykel
      en: Motorcycle risk course part 1
    help:
      sv: Handlar om alkohol, droger, trötthet och andra riskbeteenden. Riskutbildningen för bil räknas inte.
      en: Covers alcohol, drugs, fatigue and other risky behaviour. The risk course for cars does not count.
  - key: risk-2
    ownerRole: instructor
    title:
      sv: Riskutbildning del 2 för motorcykel
      en: Motorcycle risk course part 2
    help:
      sv: Du kör själv och upplever hur farten påverkar dina marginaler. Varje del gäller i fem år.
      en: You ride and experience how speed affects your margins. Each part is valid for five years.
  - key: final-tests
    ownerRole: student
    title:
      sv: Tre slutprov i rad
      en: Three final tests in a row
    help:
      sv: Sikta på minst 56 rätt av 70 tre gånger i rad. Det motsvarar gränsen på det riktiga kunskapsprovet.
      en: Aim for at least 56 out of 70 three times in a row. That matches the pass mark of the official theory test.
  - key: training-check
    ownerRole: instructor
    title:
      sv: Utbildningskontroll
      en: Final check
    help:
      sv: Ni kör som på ett riktigt prov, och din lärare bedömer om du är redo.
      en: You ride as in a real test, and your instructor judges whether you are ready.
  - key: book-tests
    ownerRole: student
    title:
      sv: Boka proven
      en: Book your tests
    help:
      sv: Boka kunskapsprov och körprov hos Trafikverket. Riskutbildningen måste vara klar före båda proven. Stäm av datumen med din lärare.
      en: Book the theory test and the driving test with Trafikverket. You must complete the risk course before either test. Agree the dates with your instructor.
  - key: theory-test
    ownerRole: student
    title:
      sv: Kunskapsprov
      en: Theory test
    help:
      sv: Du får 70 frågor på 50 minuter. 65 av dem ger poäng och du behöver 52 rätt. Ta med giltig legitimation. Har du redan A1 eller A2 behövs inget nytt kunskapsprov.
      en: You get 70 questions in 50 minutes. Of these, 65 are scored and you need 52 right. Bring valid ID. If you already hold A1 or A2 you need no new theory test.
  - key: driving-test
    ownerRole: student
    title:
      sv: Körprov
      en: Driving test
    help:
      sv: Du gör en säkerhetskontroll, manövrerar på bana och kör i trafik. Ta med legitimation och skyddsutrustning.
      en: You carry out a safety check, manoeuvre on a track and ride in traffic. Bring ID and your protective gear.

drivingSteps:
  - key: riding-position
    title:
      sv: Utrustning och körställning
      en: Gear and riding position
    help:
      sv: Du bär skydden rätt och sitter avspänt, med knäna mot tanken och blicken långt fram.
      en: You wear your gear correctly and sit relaxed, with your knees against the tank and your eyes well ahead.
  - key: safety-checks
    title:
      sv: Funktion och säkerhetskontroll
      en: Function and safety checks
    help:
      sv: Du kontrollerar däck, bromsar, kedja, lager, ljus och vätskor.
      en: You check the tyres, brakes, chain, bearings, lights and fluids.
  - key: basic-control
    title:
      sv: Inledande manövrering
      en: Basic control
    help:
      sv: Du leder och parkerar motorcykeln, och startar och stannar i balans, även i backe.
      en: You wheel and park the motorcycle, and move off and stop in balance, on a hill too.
  - key: changing-gear
    title:
      sv: Växling och gaskontroll
      en: Changing gear and throttle control
    help:
      sv: Du växlar upp och ned och doserar gasen utan ryck.
      en: You change up and down and use the throttle without jerks.
  - key: low-speed
    title:
      sv: Manövrering i låg fart
      en: Low-speed manoeuvres
    help:
      sv: Du krypkör och svänger snävt med hjälp av koppling, bakbroms och blick.
      en: You creep and turn tightly using the clutch, the rear brake and your eyes.
  - key: high-speed
    title:
      sv: Manövrering i högre fart
      en: Higher-speed manoeuvres
    help:
      sv: Du motstyr för att svänga och väja undan för hinder.
      en: You countersteer to turn and to swerve round obstacles.
  - key: braking
    title:
      sv: Bromsning
      en: Braking
    help:
      sv: Du använder båda bromsarna och stannar kort och stabilt även från landsvägsfart.
      en: You use both brakes and make a short, stable stop, even from country-road speed.
  - key: cornering
    title:
      sv: Kurvteknik
      en: Cornering
    help:
      sv: Du väljer fart före kurvan, ser genom den och håller ett spår med marginal.
      en: You choose your speed before the bend, look through it and hold a line with a margin.
  - key: residential-areas
    title:
      sv: Bostadsområden
      en: Residential areas
    help:
      sv: Du anpassar farten till sikten, följer högerregeln och ser upp för grus i korsningar.
      en: You match your speed to the view, follow the right-hand rule and watch for gravel at junctions.
  - key: town
    title:
      sv: Stadstrafik
      en: Town riding
    help:
      sv: Du placerar dig så att du ser och syns i körfält, korsningar och cirkulationsplatser.
      en: You position yourself to see and be seen in lanes, at junctions and on roundabouts.
  - key: country-roads
    title:
      sv: Landsväg
      en: Country roads
    help:
      sv: Du läser vägen, håller avstånd och planerar svängar och omkörningar.
      en: You read the road, keep your distance and plan turns and overtaking.
  - key: motorways
    title:
      sv: Motorväg och motortrafikled
      en: Motorways and expressways
    help:
      sv: Du kör på och av i rätt fart och är beredd på sidvind och luftvirvlar.
      en: You join and leave at the right speed and are ready for crosswinds and turbulence.
  - key: difficult-conditions
    title:
      sv: Mörker, regn och dåligt grepp
      en: Darkness, rain and poor grip
    help:
      sv: Du upptäcker hala ytor i tid och kör mjukt när sikten eller greppet är sämre.
      en: You spot slippery surfaces in time and ride smoothly when visibility or grip is poor.
  - key: passenger-and-load
    title:
      sv: Passagerare och last
      en: Passenger and load
    help:
      sv: Du anpassar fjädring, lufttryck och körsätt efter den extra vikten. Passagerare får du skjutsa först när du har fyllt 18 år.
      en: You adapt the suspension, tyre pressure and your riding to the extra weight. You may carry a passenger only once you are 18.
  - key: final-check
    title:
      sv: Utbildningskontroll
      en: Final check
    help:
      sv: Du klarar manöverbanan och kör säkert och utan hjälp i blandad trafik.
      en: You complete the manoeuvring track and ride safely and without help in mixed traffic.
