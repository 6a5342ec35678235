checklist:
  - key: car-licence
    ownerRole: student
    title:
      sv: B-körkort
      en: Category B licence
    help:
      sv: Du behöver B-körkort för att ta behörighet C. Åldersgränsen för C är normalt 21 år.
      en: You need a category B licence to take category C. The minimum age for C is normally 21.
  - key: medical-certificate
    ownerRole: student
    title:
      sv: Läkarintyg
      en: Doctor's certificate
    help:
      sv: En läkare undersöker din hälsa och din syn. Intyget behövs till ditt körkortstillstånd.
      en: A doctor examines your health and eyesight. You need the certificate for your learner permit.
  - key: learner-permit
    ownerRole: student
    title:
      sv: Körkortstillstånd
      en: Learner permit
    help:
      sv: Ansök hos Transportstyrelsen med hälsodeklaration och läkarintyg. Tillståndet gäller i fem år.
      en: Apply to Transportstyrelsen with a health declaration and the doctor's certificate. The permit is valid for five years.
  - key: first-lesson
    ownerRole: instructor
    title:
      sv: Första körlektionen
      en: First driving lesson
    help:
      sv: Du och din lärare går igenom vad du redan kan och planerar utbildningen.
      en: You and your instructor go through what you can already do and plan your training.
  - key: professional-competence
    ownerRole: student
    title:
      sv: Ta reda på om du behöver YKB
      en: Find out whether you need a Driver CPC
    help:
      sv: För att köra gods i yrket krävs oftast även yrkeskompetensbevis, YKB. Det har en egen utbildning och ett eget prov.
      en: Carrying goods for a living usually also requires a certificate of professional competence (YKB). It has its own course and test.
  - key: theory-course
    ownerRole: student
    title:
      sv: Läs all teori
      en: Read all the theory
    help:
      sv: Läs varje kapitel och gör övningarna. Du lär dig mest om du varvar teori med körning.
      en: Read every chapter and do the exercises. You learn most by alternating theory with practice.
  - key: checks-and-load
    ownerRole: instructor
    title:
      sv: Säkerhetskontroll och lastsäkring
      en: Safety check and load securing
    help:
      sv: Du visar din lärare att du kan kontrollera lastbilen och säkra en last på egen hand.
      en: You show your instructor that you can check the truck and secure a load on your own.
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
      sv: Boka kunskapsprov och körprov hos Trafikverket. Stäm av datumen med din lärare.
      en: Book the theory test and the driving test with Trafikverket. Agree the dates with your instructor.
  - key: theory-test
    ownerRole: student
    title:
      sv: Kunskapsprov
      en: Theory test
    help:
      sv: Du får 60 frågor på 40 minuter. 55 av dem ger poäng och du behöver 44 rätt. Ta med giltig legitimation.
      en: You get 60 questions in 40 minutes. Of these, 55 are scored and you need 44 right. Bring valid ID.
  - key: driving-test
    ownerRole: student
    title:
      sv: Körprov
      en: Driving test
    help:
      sv: Du gör en säkerhetskontroll, manövrerar lastbilen och kör i trafik. Ta med giltig legitimation.
      en: You carry out a safety check, manoeuvre the truck and drive in traffic. Bring valid ID.

drivingSteps:
  - key: seating-position
    title:
      sv: Förarplats och speglar
      en: Cab and mirrors
    help:
      sv: Du ställer in stol, ratt och alla speglar och vet var de döda vinklarna finns.
      en: You adjust the seat, wheel and every mirror, and know where the blind spots are.
  - key: safety-checks
    title:
      sv: Funktion och säkerhetskontroll
      en: Function and safety checks
    help:
      sv: Du kontrollerar tryckluftsbromsar, hjul, styrning, ljus och påbyggnad.
      en: You check the air brakes, wheels, steering, lights and bodywork.
  - key: load-securing
    title:
      sv: Last och lastsäkring
      en: Loading and load securing
    help:
      sv: Du räknar ut tillåten last, fördelar den över axlarna och säkrar den åt alla håll.
      en: You work out the permitted load, spread it over the axles and secure it in every direction.
  - key: tachograph
    title:
      sv: Färdskrivare
      en: Tachograph
    help:
      sv: Du använder förarkortet och registrerar körning, annat arbete och vila.
      en: You use the driver card and record driving, other work and rest.
  - key: basic-control
    title:
      sv: Manövrering och växling
      en: Basic control and changing gear
    help:
      sv: Du startar, växlar och stannar mjukt och vet var bakhjul och överhäng går.
      en: You move off, change gear and stop smoothly, and know the path of the rear wheels and the overhang.
  - key: reversing
    title:
      sv: Backning och lastkaj
      en: Reversing and loading bays
    help:
      sv: Du backar rakt och i sväng med speglarna, och går ur och tittar när du är osäker.
      en: You reverse straight and round a corner using the mirrors, and get out to look when in doubt.
  - key: braking
    title:
      sv: Bromsning och lutning
      en: Braking and slopes
    help:
      sv: Du startar i backe och använder hjälpbromsen så att färdbromsen inte blir överhettad.
      en: You move off on a hill and use the auxiliary brake so that the service brake does not overheat.
  - key: narrow-roads
    title:
      sv: Smala vägar och industriområden
      en: Narrow roads and industrial areas
    help:
      sv: Du planerar möten och följer begränsningar för höjd, bredd, längd och vikt.
      en: You plan for oncoming traffic and observe limits on height, width, length and weight.
  - key: town
    title:
      sv: Stadstrafik
      en: Town driving
    help:
      sv: Du tar den plats som svängen kräver och letar efter gående och cyklister, särskilt till höger.
      en: You take the room that a turn needs and look for pedestrians and cyclists, especially on your right.
  - key: country-roads
    title:
      sv: Landsväg
      en: Country roads
    help:
      sv: Du anpassar farten efter kurvor och lastens tyngdpunkt och underlättar för andra att köra om.
      en: You match your speed to bends and the load's centre of gravity, and make it easy for others to overtake.
  - key: motorways
    title:
      sv: Motorväg och motortrafikled
      en: Motorways and expressways
    help:
      sv: Du planerar påfarten, håller stort avstånd och sänker farten i tid före avfartens kurva.
      en: You plan your entry, keep a long distance and slow down in time for the bend of the exit.
  - key: difficult-conditions
    title:
      sv: Mörker, halka och vind
      en: Darkness, slippery roads and wind
    help:
      sv: Du anpassar körningen efter sikt, väggrepp och sidvind, både med och utan last.
      en: You adapt to visibility, grip and crosswinds, both with and without a load.
  - key: eco-driving
    title:
      sv: Sparsam körning
      en: Eco-driving
    help:
      sv: Du ser långt fram, låter lastbilen rulla och undviker onödiga stopp.
      en: You look far ahead, let the truck roll and avoid needless stops.
  - key: final-check
    title:
      sv: Utbildningskontroll
      en: Final check
    help:
      sv: Du väljer en väg som passar lastbilen och kör säkert och utan hjälp i blandad trafik.
      en: You choose a route that suits the truck and drive safely and without help in mixed traffic.
