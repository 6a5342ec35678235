order: 140
subjectArea: rules
categories: [car, truck, motorcycle, moped]
icon: signs/P1
title: { sv: Körkort och ansvar, en: Your licence and your responsibility }
learningPoints:
  permit: A learner permit lasts five years and can be revoked (1998:980 3 kap. 3 §; 1998:488 5 kap. 2 §).
  supervisor: A supervisor is 24 or older, experienced and approved for each learner (1998:488 4 kap. 7 §; 1998:980 4 kap. 8 §).
  practice: Practice requires a plate, identification and the supervisor's certificate (1998:980 4 kap. 5 §; 1998:488 3 kap. 15 a §).
  carrying: Carry the licence and hand it over on request (1998:488 3 kap. 15 §).
  conditions: A condition on the licence limits what you may drive (1998:488 3 kap. 10 §).
  renewal: Renew the licence in time, and when it is lost or its details change (1998:488 3 kap. 14 §).
  probation: Probation runs from the test, and revocation during it means a new test (1998:488 3 kap. 18 §; 1998:488 5 kap. 15 §).
  authorities: The police seize a licence and Transportstyrelsen revokes it (1998:488 5 kap. 7 §; 1998:488 7 kap. 2 §).
  revocation-offences: Serious or repeated offences lead to revocation as well as a penalty (1998:488 5 kap. 3 §).
  revocation-other: Illness, insobriety and other crime can also lead to revocation (1998:488 5 kap. 3 §).
  warning: A warning may replace revocation (1998:488 5 kap. 9 §).
  disqualification: A disqualification period lasts from one month to three years (1998:488 5 kap. 6 §).
  careless-driving: Careless and grossly careless driving, and serious obstruction, are offences (1951:649 1 §; 1951:649 2 §).
  unlicensed-driving: Driving without entitlement, and allowing it, are offences (1951:649 3 §).
  leaving-the-scene: Leaving an accident is an offence regardless of fault (1951:649 5 §).
  driver-responsibility: The driver answers for how the vehicle is driven (1998:1276 14 kap. 3 §).
blocks:
  - type: text
    heading: { sv: Vägen till körkortet, en: The road to a licence }
    body:
      sv: |
        Innan du övningskör behöver du ett körkortstillstånd från Transportstyrelsen. Myndigheten prövar din syn, din hälsa och om du kan antas vara nykter och följa reglerna. Tillståndet gäller i fem år. Det ger dig ingen rätt att köra ensam.
        För bil och motorcykel ska du gå en riskutbildning före proven. Den gäller också i fem år. För moped går du en kurs hos en behörig utbildare och gör ett kunskapsprov. Övriga behörigheter kräver både kunskapsprov och körprov. Proven gör du hos Trafikverket.
      en: |
        Before you practise, you need a learner permit from Transportstyrelsen. The agency assesses your eyesight, your health and whether you can be expected to stay sober and follow the rules. The permit is valid for five years. It gives you no right to drive alone.
        For a car or motorcycle you take a risk course before the tests. It is also valid for five years. For a moped you take a course with an authorised trainer, and a theory test. Other categories require both a theory test and a driving test. You take the tests at Trafikverket.
    source: 1998:488 3 kap. 2 §; 1998:488 3 kap. 4 §; 1998:488 3 kap. 4 a §; 1998:488 3 kap. 4 b §; 1998:488 4 kap. 1 §; 1998:980 3 kap. 3 §; 1998:980 4 kap. 14 §
  - type: imageSeries
    key: licence-four-steps
    title: { sv: Fyra steg till körkortet, en: Four steps to a licence }
    steps:
      - image: diagrams/licence-step-permit
        caption: { sv: Syn och hälsa prövas när du söker körkortstillstånd., en: Eyesight and health are assessed for the learner permit. }
      - image: diagrams/licence-step-training
        caption: { sv: "Läs teori, öva och gå de kurser som krävs.", en: "Study, practise and take the required courses." }
      - image: diagrams/licence-step-test
        caption: { sv: "Gör kunskapsprovet och, utom för moped, körprovet.", en: "Take the theory test and, except for mopeds, the driving test." }
      - image: diagrams/licence-step-probation
        caption: { sv: Körkortet utfärdas och prövotiden börjar., en: The licence is issued and the probationary period begins. }
  - type: text
    heading: { sv: Övningskörning, en: Driving practice }
    body:
      sv: |
        Med bil, lastbil och motorcykel får du öva privat med en handledare. Handledaren ska ha fyllt 24 år och ha haft körkort för fordonsslaget i minst fem av de senaste tio åren. Transportstyrelsen ska ha godkänt handledaren för just dig. Moped får du bara öva hos en behörig utbildare.
        Handledaren räknas som förare och ska ha sitt bevis om godkännande med sig. Du som övar privat ska ha en id-handling med dig.
        Det ska synas att fordonet används för övningskörning. Vid privat övning används en grön skylt. Ser du en sådan håller du extra avstånd, för eleven kan få motorstopp eller bromsa oväntat.
      en: |
        With a car, truck or motorcycle you may practise privately with a supervisor. The supervisor must be at least 24 and have held a licence for that type of vehicle for at least five of the last ten years. Transportstyrelsen must have approved the supervisor for you personally. Moped practice is allowed only with an authorised trainer.
        The supervisor counts as the driver and must carry the certificate of approval. When practising privately, you must carry an identity document.
        The vehicle must show that it is being used for practice. Private practice uses a green plate. If you see one, keep extra distance, as the learner may stall or brake unexpectedly.
    image: diagrams/licence-learner-plate
    caption:
      sv: Den gröna skylten visar privat övningskörning.
      en: The green plate shows private driving practice.
    source: 1998:488 4 kap. 5 §; 1998:488 4 kap. 7 §; 1998:488 3 kap. 15 a §; 1998:980 4 kap. 5 §; 1998:980 4 kap. 7 §; 1998:980 4 kap. 8 §; 1998:980 4 kap. 9 §
  - type: text
    heading: { sv: När du har körkort, en: Once you have a licence }
    body:
      sv: |
        Ha körkortet med dig när du kör, och lämna fram det om en polis eller bilinspektör ber om det. Ett foto av kortet räcker inte. Har du ännu inte fått ditt nya kort får du köra med id-handling i två månader.
        På kortet visar fält 4a när det utfärdades, 4b hur länge det gäller och 9 dina behörigheter. Villkor står som koder i fält 12. Kod 78 betyder att behörigheten bara gäller automatväxlade fordon.
        Körkort för moped, motorcykel och personbil ska förnyas inom tio år. För tung lastbil gäller fem år. Du ska också förnya kortet om det kommer bort, förstörs eller om en uppgift, till exempel ditt namn, ändras. Du behöver inte göra nya prov.
      en: |
        Carry your licence when you drive, and hand it over if a police officer or vehicle inspector asks. A photo of the card is not enough. If you have not yet received your new card, you may drive with an identity document for two months.
        Field 4a on the card shows when it was issued, 4b how long it is valid and 9 your categories. Conditions appear as codes in field 12. Code 78 means that the category covers only vehicles with automatic transmission.
        Moped, motorcycle and car licences must be renewed within ten years. For heavy trucks it is five years. You must also renew the card if it is lost or destroyed, or if a detail such as your name changes. No new tests are needed.
    image: diagrams/licence-card
    caption:
      sv: Ett förenklat körkort. Datumet i fält 4b är sista giltighetsdag.
      en: A simplified licence. The date in field 4b is its last day of validity.
    source: 1998:488 3 kap. 15 §; 1998:488 3 kap. 14 §; 1998:488 3 kap. 10 §; EU 2006/126 bilaga I
  - type: text
    heading: { sv: Prövotid, en: The probationary period }
    body:
      sv: |
        Ett nytt körkort har prövotid i två år, räknat från dagen för provet. För AM är den ett år. Du får köra på samma villkor som alla andra. Men återkallas körkortet för något du gör under prövotiden behöver du ett nytt körkortstillstånd och måste göra om hela förarprovet.
        Tar du ytterligare en behörighet börjar prövotiden inte om, utan du har kvar den tid som återstår. Undantaget är om du tidigare bara hade AM. Då får du två nya år.
      en: |
        A new licence has a probationary period of two years from the day of the test. For AM it is one year. You drive on the same terms as everyone else. But if the licence is revoked for something you do during this period, you need a new learner permit and must retake all the tests.
        If you add another category, the period does not restart: you keep whatever time remains. The exception is if you previously held only AM. You then get two new years.
    source: 1998:488 3 kap. 18 §; 1998:488 5 kap. 14 §; 1998:488 5 kap. 15 §
  - type: exerciseRef
    exercise: licence-match-periods
  - type: text
    heading: { sv: Så kan du förlora körkortet, en: How you can lose your licence }
    body:
      sv: |
        Transportstyrelsen återkallar körkortet bland annat om du:
        - gör dig skyldig till rattfylleri, grov vårdslöshet i trafik eller smitning
        - kör mycket för fort, kör mot rött, bryter mot stopplikt eller kör om vid ett övergångsställe
        - begår upprepade mindre trafikbrott
        - inte är pålitlig i fråga om nykterhet, eller begår andra brott som gör dig olämplig som förare
        - har en sjukdom som gör dig trafikfarlig, eller inte lämnar ett läkarintyg som myndigheten kräver.
        Det behöver inte ha hänt någon olycka, och återkallelsen kommer utöver böter eller fängelse. Även ett körkortstillstånd kan återkallas. I lindrigare fall kan du få en varning och behålla körkortet. Transportstyrelsen gör en egen prövning, så saken är inte avslutad bara för att du har betalat böterna.
        Efter ett brott bestäms en spärrtid på en månad till tre år. Under den kan du inte få något nytt körkort. Är den längre än ett år måste du göra om proven. Återkallelsen gäller normalt alla behörigheter, även AM.
      en: |
        Transportstyrelsen revokes a licence if, among other things, you:
        - are guilty of drink-driving, grossly careless driving or leaving the scene of an accident
        - drive much too fast, run a red light, ignore a duty to stop or overtake at a pedestrian crossing
        - commit repeated minor traffic offences
        - cannot be relied on to stay sober, or commit other crimes that make you unsuitable as a driver
        - have an illness that makes you unsafe, or fail to submit a medical certificate that the agency demands.
        No accident need have happened, and revocation comes on top of a fine or prison sentence. A learner permit can be revoked too. In milder cases you may get a warning and keep the licence. Transportstyrelsen makes its own assessment, so paying the fine does not end the matter.
        After an offence, a disqualification period of one month to three years is set. During it you cannot get a new licence. If it exceeds a year, you must retake the tests. Revocation normally covers all categories, including AM.
    source: 1998:488 5 kap. 2 §; 1998:488 5 kap. 3 §; 1998:488 5 kap. 6 §; 1998:488 5 kap. 9 §; 1998:488 5 kap. 14 §; 1998:488 7 kap. 2 §
  - type: text
    style: warning
    body:
      sv: |
        Polisen kan omhänderta körkortet direkt på plats. Då gäller det inte längre. Vid till exempel fortkörning kan du få lov att köra i 48 timmar till, men det är inget du har rätt till automatiskt.
      en: |
        The police can seize your licence on the spot. It is then no longer valid. After speeding, for example, you may be given permission to drive for another 48 hours, but this is not an automatic right.
    source: 1998:488 5 kap. 7 §; 1998:488 3 kap. 13 §; 1998:488 7 kap. 4 §
  - type: exerciseRef
    exercise: licence-revocation-steps
  - type: text
    heading: { sv: Trafikbrott, en: Traffic offences }
    body:
      sv: |
        Det är föraren, inte ägaren, som straffas för exempelvis fortkörning. De flesta regelbrott ger böter. De här brotten står i en egen lag:
        - Vårdslöshet i trafik: du brister väsentligt i försiktighet. Även gående och cyklister kan dömas.
        - Grov vårdslöshet: du kör grovt oaktsamt eller visar tydlig likgiltighet för andras liv eller egendom. Straffet är fängelse i högst två år.
        - Olovlig körning: du kör utan rätt behörighet. Har körkortet återkallats kan du få fängelse i högst sex månader.
        - Smitning: du lämnar en olycka som du haft del i utan att hjälpa till eller uppge vem du är. Det är ett brott även om olyckan inte var ditt fel.
        Det är också straffbart att i onödan hindra trafiken väsentligt, och att låta någon köra utan behörighet. Slarv räcker, så be att få se körkortet innan du lånar ut ditt fordon.
      en: |
        It is the driver, not the owner, who is punished for speeding and the like. Most breaches bring a fine. These offences have their own Act:
        - Carelessness in traffic: you fall well short of the care required. Pedestrians and cyclists can be convicted too.
        - Grossly careless driving: you are grossly negligent or plainly indifferent to others' lives or property. The penalty is up to two years in prison.
        - Unlicensed driving: you drive without the right category. If your licence has been revoked, you risk up to six months in prison.
        - Leaving the scene: you leave an accident you were involved in without helping or saying who you are. It is an offence even if you were not at fault.
        It is also an offence to obstruct traffic seriously without need, and to let someone drive unlicensed. Negligence is enough, so ask to see the licence before lending your vehicle.
    image: scenes/licence-roadside-check
    caption:
      sv: Ett trafikbrott kan både ge ett straff och kosta dig körkortet.
      en: A traffic offence can both bring a penalty and cost you your licence.
    source: 1951:649 1 §; 1951:649 2 §; 1951:649 3 §; 1951:649 5 §; 1998:1276 14 kap. 3 §
  - type: exerciseRef
    exercise: licence-match-offences
  - type: text
    style: summary
    heading: { sv: Sammanfattning, en: Summary }
    body:
      sv: |
        - Körkortstillståndet gäller i fem år.
        - Vid övningskörning räknas handledaren som förare.
        - Ha körkortet med dig och följ dess villkor.
        - Prövotiden är två år, för AM ett år. Återkallelse för något du gör då innebär nya prov.
        - Polisen omhändertar och Transportstyrelsen återkallar.
        - Spärrtiden är mellan en månad och tre år.
      en: |
        - The learner permit is valid for five years.
        - During practice, the supervisor counts as the driver.
        - Carry your licence and follow its conditions.
        - Probation lasts two years, or one for AM. Revocation for something you do then means new tests.
        - The police seize and Transportstyrelsen revokes.
        - Disqualification lasts between one month and three years.
    source: 1998:980 3 kap. 3 §; 1998:980 4 kap. 7 §; 1998:488 3 kap. 15 §; 1998:488 3 kap. 18 §; 1998:488 5 kap. 6 §; 1998:488 7 kap. 2 §
