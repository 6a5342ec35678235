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
  - key: book-course
    ownerRole: student
    title:
      sv: Boka mopedkursen
      en: Book the moped course
    help:
      sv: Kursen är minst 12 timmar hos en behörig utbildare. Du får inte övningsköra privat med moped.
      en: The course is at least 12 hours with an authorised trainer. You may not practise privately on a moped.
  - key: protective-gear
    ownerRole: student
    title:
      sv: Hjälm och kläder
      en: Helmet and clothing
    help:
      sv: Skaffa eller låna en godkänd hjälm som passar. Ha handskar, stadiga skor och kläder som täcker armar och ben.
      en: Buy or borrow an approved helmet that fits. Wear gloves, sturdy shoes and clothes that cover your arms and legs.
  - key: theory-course
    ownerRole: student
    title:
      sv: Läs all teori
      en: Read all the theory
    help:
      sv: Läs varje kapitel och gör övningarna. Börja före kursen, så blir den lättare att följa.
      en: Read every chapter and do the exercises. Start before the course and you will find it easier to follow.
  - key: course-theory
    ownerRole: instructor
    title:
      sv: Kursens teoridel
      en: The course's theory lessons
    help:
      sv: Ni går igenom trafikregler, risker och hur mopeden fungerar.
      en: You go through traffic rules, risks and how the moped works.
  - key: course-manoeuvring
    ownerRole: instructor
    title:
      sv: Manöverkörning
      en: Manoeuvring practice
    help:
      sv: Du övar på att starta, svänga och bromsa på en plats utan trafik.
      en: You practise moving off, turning and braking in an area without traffic.
  - key: course-traffic
    ownerRole: instructor
    title:
      sv: Körning i trafik
      en: Riding in traffic
    help:
      sv: Du kör bland andra trafikanter tillsammans med din lärare.
      en: You ride among other road users together with your instructor.
  - key: course-completed
    ownerRole: instructor
    title:
      sv: Mopedkursen klar
      en: Moped course completed
    help:
      sv: Utbildaren rapporterar kursen till Transportstyrelsen. Det måste vara gjort före provet.
      en: The trainer reports the course to Transportstyrelsen. This must be done before the test.
  - key: final-tests
    ownerRole: student
    title:
      sv: Tre slutprov i rad
      en: Three final tests in a row
    help:
      sv: Sikta på minst 56 rätt av 70 tre gånger i rad. Det motsvarar gränsen på det riktiga kunskapsprovet.
      en: Aim for at least 56 out of 70 three times in a row. That matches the pass mark of the official theory test.
  - key: book-tests
    ownerRole: student
    title:
      sv: Boka kunskapsprovet
      en: Book the theory test
    help:
      sv: Boka hos Trafikverket. Du ska ha fyllt 15 år. För moped finns inget körprov.
      en: Book with Trafikverket. You must be 15 or older. There is no driving test for mopeds.
  - key: theory-test
    ownerRole: student
    title:
      sv: Kunskapsprov
      en: Theory test
    help:
      sv: Du får 70 frågor på 50 minuter. 65 av dem ger poäng och du behöver 52 rätt. Ta med giltig legitimation.
      en: You get 70 questions in 50 minutes. Of these, 65 are scored and you need 52 right. Bring valid ID.

drivingSteps:
  - key: riding-position
    title:
      sv: Hjälm och körställning
      en: Helmet and riding position
    help:
      sv: Du spänner hjälmen, ställer in speglarna och sitter avspänt med blicken långt fram.
      en: You fasten your helmet, adjust the mirrors and sit relaxed with your eyes well ahead.
  - key: safety-checks
    title:
      sv: Säkerhetskontroll
      en: Safety checks
    help:
      sv: Du kontrollerar bromsar, däck, ljus, blinkers och signalhorn innan du kör.
      en: You check the brakes, tyres, lights, indicators and horn before you ride.
  - key: basic-control
    title:
      sv: Start och stopp
      en: Moving off and stopping
    help:
      sv: Du gasar mjukt, stannar där du har tänkt och parkerar mopeden stadigt.
      en: You accelerate gently, stop where you meant to and park the moped securely.
  - key: low-speed
    title:
      sv: Balans i låg fart
      en: Balance at low speed
    help:
      sv: Du kör i gångfart, kör slalom och vänder utan att sätta ned fötterna.
      en: You ride at walking pace, weave between cones and turn round without putting your feet down.
  - key: braking
    title:
      sv: Bromsning
      en: Braking
    help:
      sv: Du använder båda bromsarna och stannar snabbt utan att hjulen låser sig.
      en: You use both brakes and stop quickly without locking the wheels.
  - key: cornering
    title:
      sv: Kurvor och undanmanöver
      en: Bends and swerving
    help:
      sv: Du sänker farten före kurvan, tittar dit du ska och kan väja för ett hinder.
      en: You slow down before the bend, look where you want to go and can swerve round an obstacle.
  - key: position
    title:
      sv: Placering och tecken
      en: Position and signals
    help:
      sv: Du vet var mopeden ska köras, ser dig om och ger tecken i god tid.
      en: You know where a moped belongs, look around you and signal in good time.
  - key: junctions
    title:
      sv: Korsningar
      en: Junctions
    help:
      sv: Du ser vem som ska väja och svänger säkert åt både höger och vänster.
      en: You see who must give way and turn safely both right and left.
  - key: roundabouts
    title:
      sv: Cirkulationsplatser
      en: Roundabouts
    help:
      sv: Du väjer när du kör in, väljer körfält och blinkar när du ska ut.
      en: You give way on entry, choose your lane and indicate when you leave.
  - key: town
    title:
      sv: Stadstrafik
      en: Town riding
    help:
      sv: Du samspelar med gående, cyklister och bussar och håller dig borta från döda vinklar.
      en: You interact well with pedestrians, cyclists and buses, and stay out of blind spots.
  - key: country-roads
    title:
      sv: Landsväg
      en: Country roads
    help:
      sv: Du använder vägrenen och har uppsikt över snabbare trafik bakifrån, särskilt före en vänstersväng.
      en: You use the hard shoulder and watch for faster traffic from behind, especially before a left turn.
  - key: difficult-conditions
    title:
      sv: Mörker och halka
      en: Darkness and slippery roads
    help:
      sv: Du ser till att synas och sänker farten på grus, löv och våt väg.
      en: You make sure you can be seen and slow down on gravel, leaves and wet roads.
  - key: final-check
    title:
      sv: Självständig körning
      en: Independent riding
    help:
      sv: Du kör säkert och utan hjälp mot ett mål i blandad trafik.
      en: You ride safely and without help to a destination in mixed traffic.
