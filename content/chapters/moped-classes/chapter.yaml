order: 800
subjectArea: rules
categories: [moped]
icon: signs/C11
title:
  sv: Mopedklasser och körkort
  en: Moped classes and the licence
learningPoints:
  class-one: A class I moped is designed for at most 45 km/h; a two-wheeler has at most 50 cc and 4 kW (2001:559 2 §).
  class-two: A class II moped is designed for at most 25 km/h and has at most 1 kW; older Swedish mopeds also belong here (2001:559 2 §).
  speed-cap: A class I moped may not be ridden faster than 45 km/h, nor above a lower limit (1998:1276 4 kap. 20 §).
  bicycle-boundary: Electric bicycles and scooters count as bicycles only within the power and speed limits (2001:559 2 §).
  entitlement: Class I needs a driving licence; class II a licence, tractor licence or certificate (1998:488 2 kap. 1 §; 1998:488 2 kap. 3 §; 1998:488 2 kap. 5 §).
  moped-car: A moped car is a four-wheeled moped in which belts are worn (2001:559 2 §; 1998:1276 4 kap. 10 §).
  a-tractor: AM covers the A-tractor, which is a tractor limited to 30 km/h (1998:488 2 kap. 2 §; 1998:1276 4 kap. 20 §).
  permit: A learner permit is needed before practising on class I (1998:488 3 kap. 2 §; 1998:488 4 kap. 1 §).
  practice: Practice starts at 14 years and 9 months, only with an authorised trainer (1998:488 4 kap. 2 §; 1998:488 4 kap. 5 §).
  theory-test: The AM test is a theory test, taken from 15 after the course (1998:488 3 kap. 4 §; 1998:488 3 kap. 4 a §).
  carry-licence: The licence is carried; ID suffices for two months while it has not been handed out (1998:488 3 kap. 15 §).
  probation: AM has a probationary period of one year; a later category has two more (1998:488 3 kap. 18 §; 1998:488 5 kap. 15 §).
  offences: Offences on a moped can cost the licence (1998:488 5 kap. 3 §; 1951:649 4 §).
  lending: Riding without entitlement, and allowing it, are offences (1951:649 3 §).
blocks:
  - type: text
    heading:
      sv: Två klasser
      en: Two classes
    body:
      sv: |
        En moped är ett motorfordon med två, tre eller fyra hjul. Klassen avgör vem som får köra den och var på vägen den hör hemma.
        Moped klass I kallas också EU-moped. Den är konstruerad för högst 45 km/h och har registreringsskylt bak. En tvåhjulig moped får ha en effekt på högst 4 kW, och en bensinmotor får vara på högst 50 kubikcentimeter. En tvåhjuling som går över någon av gränserna är en motorcykel.
        Moped klass II är konstruerad för högst 25 km/h och har högst 1 kW. Den saknar registreringsskylt. Äldre svenska mopeder som godkändes för 30 km/h räknas också till klass II.
        Klasserna är desamma för el och bensin. Två skotrar kan se likadana ut och ändå höra till olika klasser, så ta reda på vad du lånar. Det är konstruktionen som räknas. En klass I blir alltså inte en klass II för att du kör den sakta.
      en: |
        A moped is a motor vehicle with two, three or four wheels. Its class decides who may ride it and where on the road it belongs.
        A class I moped is also called an EU moped. It is designed for at most 45 km/h and has a number plate at the rear. A two-wheeled moped may have at most 4 kW of power, and a petrol engine may be at most 50 cubic centimetres. A two-wheeler that exceeds any of these limits is a motorcycle.
        A class II moped is designed for at most 25 km/h and has at most 1 kW. It has no number plate. Older Swedish mopeds that were approved for 30 km/h also count as class II.
        The classes are the same for electric and petrol mopeds. Two scooters can look alike and still belong to different classes, so find out what you are borrowing. The design is what counts. A class I does not become class II because you ride it slowly.
    image: diagrams/moped-two-classes
    caption:
      sv: Klass I är byggd för högst 45 km/h och klass II för högst 25 km/h.
      en: Class I is built for at most 45 km/h and class II for at most 25 km/h.
    source: 2001:559 2 §; 1998:1276 4 kap. 20 §
  - type: text
    style: warning
    body:
      sv: |
        45 km/h är också en fartgräns. Du får inte köra en moped klass I fortare, inte ens i nedförsbacke på en 70-väg. Är vägens gräns lägre gäller den.
      en: |
        45 km/h is also a speed limit. You may not ride a class I moped faster, even downhill on a 70 road. If the road's limit is lower, that limit applies.
    source: 1998:1276 4 kap. 20 §; 1998:1276 3 kap. 14 §
  - type: text
    heading:
      sv: Cykel eller moped?
      en: Bicycle or moped?
    body:
      sv: |
        En elcykel räknas som cykel om motorn är på högst 250 watt, bara hjälper till när du trampar och slutar hjälpa vid 25 km/h. En elsparkcykel räknas som cykel om den är byggd för högst 20 km/h och har högst 250 watt.
        Ett starkare eller snabbare fordon är ingen cykel. Det får köras i trafik bara om det är godkänt som exempelvis moped, och du har rätt behörighet.
      en: |
        An electric bike counts as a bicycle if its motor is at most 250 watts, helps only while you pedal and stops helping at 25 km/h. An e-scooter counts as a bicycle if it is built for at most 20 km/h and has at most 250 watts.
        A more powerful or faster vehicle is not a bicycle. It may be used in traffic only if it is approved as, for example, a moped and you hold the right entitlement.
    source: 2001:559 2 §
  - type: text
    heading:
      sv: Det här får du köra med AM
      en: What AM lets you drive
    body:
      sv: |
        Med körkortsbehörigheten AM får du köra:
        - moped klass I och klass II
        - mopedbil, som är en fyrhjulig moped med kaross
        - traktor a, dit A-traktorn hör, och motorredskap klass II.
        Mopedbilen följer mopedens trafikregler. Den är mycket lättare än en personbil och skyddar sämre i en krock. A-traktorn är en ombyggd bil som räknas som traktor och får köras i högst 30 km/h. Baktill har den en trekantig LGF-skylt, som betyder långsamtgående fordon. I båda fordonen ska bältena användas.
        Skillnaden märks också på vägen. Ett märke som förbjuder traktorer stoppar A-traktorn men inte mopedbilen. A-traktorn ska dessutom ha vinterdäck från 1 december till 31 mars när det är vinterväglag. Kursen går du oftast på en tvåhjulig moped, så lär känna ett fyrhjuligt fordon på en lugn plats innan du ger dig ut i tät trafik.
        AM ingår i alla andra körkort. För klass II räcker ett förarbevis eller ett traktorkort, men förarbeviset för klass II gäller inte för klass I. För motorcykel, snöskoter och terränghjuling räcker inte AM.
      en: |
        Licence category AM lets you drive:
        - class I and class II mopeds
        - a moped car, which is a four-wheeled moped with a body
        - a category a tractor, which includes the A-tractor, and class II mobile machinery.
        A moped car follows the traffic rules for mopeds. It is much lighter than a car and protects you less in a crash. An A-tractor is a converted car that counts as a tractor and may be driven at no more than 30 km/h. At the rear it has a triangular LGF plate, which means slow-moving vehicle. Seat belts must be worn in both vehicles.
        The difference also shows on the road. A sign that prohibits tractors stops the A-tractor but not the moped car. The A-tractor must also have winter tyres from 1 December to 31 March in winter road conditions. You usually take the course on a two-wheeled moped, so get to know a four-wheeler somewhere quiet before driving in heavy traffic.
        Every other driving licence includes AM. A rider's certificate or a tractor licence is enough for class II, but the class II certificate does not cover class I. AM is not enough for a motorcycle, a snowmobile or an off-road quad.
    image: diagrams/moped-car-and-tractor
    caption:
      sv: Mopedbilen får köras i 45 km/h, A-traktorn i 30 km/h.
      en: The moped car may be driven at 45 km/h, the A-tractor at 30 km/h.
    source: 1998:488 2 kap. 1 §; 1998:488 2 kap. 2 §; 1998:488 2 kap. 3 §; 1998:488 2 kap. 5 §; 1998:488 2 kap. 7 b §; 1998:1276 4 kap. 10 §; 1998:1276 4 kap. 18 a §; 1998:1276 4 kap. 20 §; 2007:90 2 kap. 8 §
  - type: exerciseRef
    exercise: moped-vehicle-speeds
  - type: text
    heading:
      sv: Vägen till körkortet
      en: The way to the licence
    body:
      sv: |
        Först söker du körkortstillstånd hos Transportstyrelsen. Du lämnar en hälsodeklaration och gör ett synprov. Myndigheten prövar också om du är lämplig som förare, så brott och missbruk kan försena tillståndet.
        Sedan går du en kurs på minst tolv timmar hos en behörig utbildare, med teori och körning i trafik. Du får övningsköra från 14 år och 9 månader, men bara hos utbildaren. Privat övningskörning med moped är inte tillåten, inte ens med en förälder som är handledare för bil.
        När kursen är klar och du har fyllt 15 år gör du kunskapsprovet hos Trafikverket. Något körprov finns inte för AM. Provet har 70 frågor och tar högst 50 minuter. Fem av frågorna räknas inte, och du behöver 52 rätt av de övriga 65. På egen hand får du köra först när provet är godkänt och körkortet är utfärdat.
      en: |
        First you apply to Transportstyrelsen for a learner permit. You submit a health declaration and take an eye test. The agency also assesses whether you are suitable as a driver, so crime and substance abuse can delay the permit.
        Then you take a course of at least twelve hours with an authorised trainer, with theory and riding in traffic. You may practise from 14 years and 9 months, but only with the trainer. Private practice on a moped is not allowed, even with a parent who is a supervisor for cars.
        Once the course is complete and you have turned 15, you take the theory test at Trafikverket. There is no driving test for AM. The test has 70 questions and lasts up to 50 minutes. Five questions do not count, and you need 52 correct out of the other 65. You may ride on your own only once you have passed and the licence has been issued.
    source: 1998:488 3 kap. 1 §; 1998:488 3 kap. 2 §; 1998:488 3 kap. 4 §; 1998:488 3 kap. 4 a §; 1998:488 4 kap. 1 §; 1998:488 4 kap. 2 §; 1998:488 4 kap. 5 §
  - type: imageSeries
    key: moped-licence-steps
    title:
      sv: Fyra steg till AM
      en: Four steps to AM
    steps:
      - image: diagrams/moped-step-permit
        caption:
          sv: Gör synprovet och sök körkortstillstånd.
          en: Take the eye test and apply for a learner permit.
      - image: diagrams/moped-step-course
        caption:
          sv: Gå kursen, minst tolv timmar, hos en behörig utbildare.
          en: Take the course, at least twelve hours, with an authorised trainer.
      - image: diagrams/moped-step-test
        caption:
          sv: Gör kunskapsprovet när du har fyllt 15 år.
          en: Take the theory test once you have turned 15.
      - image: diagrams/moped-licence-card
        caption:
          sv: Du får ett körkort med behörigheten AM.
          en: You receive a driving licence with category AM.
  - type: exerciseRef
    exercise: moped-licence-order
  - type: text
    heading:
      sv: När du har körkortet
      en: Once you have the licence
    body:
      sv: |
        Du ska ha körkortet med dig och lämna fram det när en polis eller bilinspektör begär det. Ett foto av kortet i mobilen duger inte, och inte heller beslutet om körkortstillstånd. Har kortet ännu inte lämnats ut får du köra med en id-handling i upp till två månader från att körkortet utfärdades.
        AM har ett års prövotid. Återkallas körkortet för något du gjort under den tiden behöver du nytt körkortstillstånd och måste göra om både kursen och provet. Tar du senare ditt första körkort för motorcykel eller bil får du en ny prövotid på två år.
        Körkortet kan återkallas om du till exempel kör mot rött, struntar i stopplikt eller kör påverkad. Gränsen för rattfylleri, 0,2 promille, gäller båda mopedklasserna.
      en: |
        You must carry the licence and hand it over when a police officer or vehicle inspector asks. A photo of it on your phone will not do, nor will your learner permit decision. If the card has not yet been handed out, you may ride with an identity document for up to two months from the day the licence was issued.
        AM has a probationary period of one year. If the licence is revoked for something you did in that time, you need a new learner permit and must retake both the course and the test. If you later take your first motorcycle or car licence, a new probationary period of two years begins.
        The licence can be revoked if, for example, you run a red light, ignore a duty to stop or ride under the influence. The drink-driving limit, 0.2 per mille, applies to both moped classes.
    image: diagrams/moped-licence-card
    caption:
      sv: Körkortet ska vara med varje gång du kör.
      en: Carry the licence every time you ride.
    source: 1998:488 3 kap. 4 a §; 1998:488 3 kap. 15 §; 1998:488 3 kap. 18 §; 1998:488 5 kap. 3 §; 1998:488 5 kap. 14 §; 1998:488 5 kap. 15 §; 1951:649 4 §
  - type: text
    style: tip
    body:
      sv: |
        Be att få se körkortet innan du lånar ut mopeden. Den som kör utan behörighet gör sig skyldig till olovlig körning, och du som tillåter det kan också dömas. Det gäller även en kort provtur på en parkering.
      en: |
        Ask to see the licence before you lend your moped. Anyone who rides without entitlement commits unlicensed driving, and you can also be convicted for allowing it. That includes a short test ride in a car park.
    source: 1951:649 3 §
  - type: exerciseRef
    exercise: moped-documents
  - type: text
    style: summary
    body:
      sv: |
        - Klass I: högst 45 km/h, registreringsskylt och körkort.
        - Klass II: högst 25 km/h och 1 kW. Förarbevis räcker.
        - AM gäller också för mopedbil och A-traktor.
        - Du får övningsköra från 14 år och 9 månader, bara hos en behörig utbildare.
        - Prövotiden är ett år. Ha körkortet med dig.
      en: |
        - Class I: at most 45 km/h, a number plate and a driving licence.
        - Class II: at most 25 km/h and 1 kW. A rider's certificate is enough.
        - AM also covers moped cars and A-tractors.
        - You may practise from 14 years and 9 months, only with an authorised trainer.
        - The probationary period is one year. Carry your licence.
