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
      sv: Ansök hos Transportstyrelsen med en hälsodeklaration. Tillståndet gäller i fem år.
      en: Apply to Transportstyrelsen with a health declaration. The permit is valid for five years.
  - key: first-lesson
    ownerRole: instructor
    title:
      sv: Första körlektionen
      en: First driving lesson
    help:
      sv: Du och din lärare går igenom vad du redan kan och planerar utbildningen.
      en: You and your instructor go through what you can already do and plan your training.
  - key: practice-plan
    ownerRole: student
    title:
      sv: Planera din övningskörning
      en: Plan your driving practice
    help:
      sv: Ska du öva privat måste din handledare vara godkänd. Aktuella krav finns hos Transportstyrelsen.
      en: To practise privately you need an approved supervisor. Transportstyrelsen lists the current requirements.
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
      sv: Riskutbildning del 1
      en: Risk course part 1
    help:
      sv: Handlar om alkohol, droger, trötthet och andra riskbeteenden. Utbildningen gäller i fem år.
      en: Covers alcohol, drugs, fatigue and other risky behaviour. The course is valid for five years.
  - key: risk-2
    ownerRole: instructor
    title:
      sv: Riskutbildning del 2
      en: Risk course part 2
    help:
      sv: På en övningsbana får du uppleva vad fart och halka gör med bilen. Utbildningen gäller i fem år.
      en: On a training track you experience what speed and a slippery surface do to the car. The course is valid for five years.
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
      en: You drive as in a real test, and your instructor judges whether you are ready.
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
      sv: Du behöver 52 rätt på de 65 frågor som ger poäng. Se hos Transportstyrelsen hur länge ett godkänt prov gäller.
      en: You need 52 right out of the 65 scored questions. Check with Transportstyrelsen how long a pass is valid.
  - key: driving-test
    ownerRole: student
    title:
      sv: Körprov
      en: Driving test
    help:
      sv: Du gör en säkerhetskontroll och visar att du kör säkert och självständigt. Ta med giltig legitimation.
      en: You carry out a safety check and show that you drive safely and independently. Bring valid ID.

drivingSteps:
  - key: seating-position
    title:
      sv: Körställning
      en: Seating position
    help:
      sv: Du ställer in stol, ratt, speglar och huvudstöd och använder bältet rätt.
      en: You adjust the seat, wheel, mirrors and head restraint, and wear the belt correctly.
  - key: basic-control
    title:
      sv: Inledande manövrering
      en: Basic control
    help:
      sv: Du startar, krypkör, styr och stannar mjukt.
      en: You move off, creep, steer and stop smoothly.
  - key: changing-gear
    title:
      sv: Växling
      en: Changing gear
    help:
      sv: Du väljer växel efter farten och växlar utan att ta blicken från vägen.
      en: You choose the gear to suit your speed and change it without taking your eyes off the road.
  - key: slopes
    title:
      sv: Lutning
      en: Slopes
    help:
      sv: Du stannar och startar i backe utan att rulla, och motorbromsar nedför.
      en: You stop and move off on a hill without rolling, and use engine braking downhill.
  - key: manoeuvring
    title:
      sv: Backning, vändning och parkering
      en: Reversing, turning and parking
    help:
      sv: Du backar, vänder och parkerar i låg fart med uppsikt runt hela bilen.
      en: You reverse, turn round and park at low speed while watching all round the car.
  - key: safety-checks
    title:
      sv: Funktion och säkerhetskontroll
      en: Function and safety checks
    help:
      sv: Du kontrollerar ljus, däck, bromsar, styrning och vätskor och vet vad ett fel innebär.
      en: You check the lights, tyres, brakes, steering and fluids, and know what a fault means.
  - key: braking
    title:
      sv: Samordning och bromsning
      en: Coordination and braking
    help:
      sv: Du sköter reglagen utan att tänka på dem och kan bromsa både mjukt och så hårt det går.
      en: You work the controls without thinking about them, and can brake both gently and as hard as possible.
  - key: residential-areas
    title:
      sv: Bostadsområden
      en: Residential areas
    help:
      sv: Du anpassar farten till sikten, följer högerregeln och är beredd på barn.
      en: You match your speed to the view, follow the right-hand rule and are ready for children.
  - key: minor-country-roads
    title:
      sv: Mindre landsvägar
      en: Minor country roads
    help:
      sv: Du väljer fart och placering före kurvor, backkrön och möten på smal väg.
      en: You choose your speed and position before bends, crests and oncoming traffic on narrow roads.
  - key: town
    title:
      sv: Stadstrafik
      en: Town driving
    help:
      sv: Du klarar körfältsbyten, trafiksignaler och cirkulationsplatser och samspelar med gående och cyklister.
      en: You handle lane changes, traffic lights and roundabouts, and interact well with pedestrians and cyclists.
  - key: main-country-roads
    title:
      sv: Större landsvägar
      en: Main country roads
    help:
      sv: Du kör ut, håller avstånd, svänger av och bedömer omkörningar i hög fart.
      en: You join the road, keep your distance, turn off and judge overtaking at high speed.
  - key: motorways
    title:
      sv: Motorväg och motortrafikled
      en: Motorways and expressways
    help:
      sv: Du anpassar farten på påfarten, byter körfält säkert och planerar avfarten i tid.
      en: You match your speed on the slip road, change lanes safely and plan your exit in good time.
  - key: darkness
    title:
      sv: Mörker
      en: Darkness
    help:
      sv: Du växlar mellan helljus och halvljus vid rätt tillfälle och kan stanna på den sträcka du ser.
      en: You switch between main and dipped beam at the right moment, and can stop within the distance you can see.
  - key: slippery-roads
    title:
      sv: Halt väglag
      en: Slippery roads
    help:
      sv: Du upptäcker var det kan vara halt, sänker farten och ökar avståndet.
      en: You spot where it may be slippery, slow down and increase your distance.
  - key: final-check
    title:
      sv: Utbildningskontroll
      en: Final check
    help:
      sv: Du kör säkert, sparsamt och utan hjälp mot ett mål i blandad trafik.
      en: You drive safely, economically and without help to a destination in mixed traffic.
