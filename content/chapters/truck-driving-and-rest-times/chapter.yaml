order: 660
subjectArea: personal
categories: [truck]
icon: signs/H13
title: { sv: Kör- och vilotider och färdskrivare, en: Driving and rest times and the tachograph }
learningPoints:
  scope: Which journeys the rules cover (EU 561/2006 art. 2, 3).
  breaks: 45 minutes after 4.5 hours of driving, or 15 followed by 30 (EU 561/2006 art. 7).
  daily-driving: Nine hours, or ten twice a week (EU 561/2006 art. 6).
  weekly-driving: 56 hours a week and 90 in two weeks (EU 561/2006 art. 6).
  daily-rest: Regular, split and reduced daily rest within 24 hours (EU 561/2006 art. 4, 8).
  weekly-rest: Regular and reduced weekly rest, compensation and accommodation (EU 561/2006 art. 8).
  multi-manning: Nine hours of rest within 30 hours for two drivers (EU 561/2006 art. 8).
  departures: Departing from the rules to reach a stopping place (EU 561/2006 art. 12).
  working-time: Six hours without a break, weekly limits and night work (2005:395).
  tachograph-modes: The four activities, manual entries and UTC (EU 165/2014 art. 34).
  driver-card: The card is personal; what to do when it is lost (EU 165/2014 art. 27, 29, 35).
  records: Roadside checks, downloads and a faulty tachograph (2004:865; EU 165/2014 art. 36, 37).
  responsibility: The company plans lawful work, and a tired driver stops (EU 561/2006 art. 10; 1998:1276 3 kap. 1 §).
blocks:
  - type: text
    heading: { sv: När gäller reglerna?, en: When do the rules apply? }
    body:
      sv: |
        Kör- och vilotiderna ska ge utvilade förare, rimliga arbetsvillkor och rättvis konkurrens. De är gemensamma i EU och gäller godstransporter när totalvikten, med släp, är över 3,5 ton. De gäller både anställda och egna företagare, med eller utan last.
        Några transporter är undantagna, till exempel räddningstjänstens. Privata transporter som inte är kommersiella är undantagna upp till 7,5 ton totalvikt.
      en: |
        The rules on driving and rest times are meant to ensure rested drivers, reasonable working conditions and fair competition. They are common to the EU and apply to goods transport when the total weight, including any trailer, is above 3.5 tonnes. They cover employees and the self-employed, loaded or empty.
        Some transport is exempt, such as that of the rescue services. Private, non-commercial transport is exempt up to 7.5 tonnes total weight.
    source: EU 561/2006 art. 1-4
  - type: text
    heading: { sv: Körtid och rast, en: Driving time and breaks }
    body:
      sv: |
        Efter sammanlagt 4,5 timmars körning ska du ha minst 45 minuters rast. Du får dela den i två delar: först minst 15 minuter och sedan minst 30. Efter en hel rast börjar en ny körperiod. Under rasten får du inte arbeta, så lastning och tankning räknas inte.
        - Mellan två dygnsvilor får du köra högst 9 timmar. Två gånger i veckan får du förlänga till 10.
        - Under en vecka får du köra högst 56 timmar.
        - Under två veckor i följd får du köra högst 90 timmar.
        En vecka räknas från måndag klockan 00.00 till söndag klockan 24.00.
        Planera rasten med marginal. Rastplatsen kan vara full, och krypkörning i kö räknas också som körtid.
      en: |
        After a total of 4.5 hours of driving you must take a break of at least 45 minutes. You may split it in two: first at least 15 minutes and then at least 30. After a full break, a new driving period starts. You may not work during a break, so loading and refuelling do not count.
        - Between two daily rests you may drive up to 9 hours. Twice a week you may extend this to 10.
        - In one week you may drive up to 56 hours.
        - In two consecutive weeks you may drive up to 90 hours.
        A week runs from 00:00 on Monday to 24:00 on Sunday.
        Plan your break with time to spare. The rest area may be full, and crawling in a queue also counts as driving time.
    image: signs/H13
    caption: { sv: Välj ut rastplatser innan du kör., en: Choose your rest areas before you set off. }
    source: EU 561/2006 art. 4; EU 561/2006 art. 6; EU 561/2006 art. 7
  - type: imageSeries
    key: truck-hours-placing-breaks
    title: { sv: Så lägger du rasten, en: How to place your break }
    steps:
      - image: diagrams/truck-break-whole
        caption:
          sv: Efter 4,5 timmars körning (blått) tar du 45 minuters rast (grönt). Sedan får du köra 4,5 timmar till.
          en: After 4.5 hours of driving (blue) you take a 45-minute break (green). You may then drive another 4.5 hours.
      - image: diagrams/truck-break-split
        caption:
          sv: Du kan dela rasten i 15 och 30 minuter. Den andra delen börjar senast efter 4,5 timmars körning.
          en: You can split the break into 15 and 30 minutes. The second part starts after 4.5 hours of driving at the latest.
      - image: diagrams/truck-break-with-work
        caption:
          sv: Annat arbete (orange) är varken körtid eller rast. Körtiden före och efter läggs ihop.
          en: Other work (orange) is neither driving time nor a break. The driving before and after it is added up.
  - type: text
    heading: { sv: Dygnsvila, en: Daily rest }
    body:
      sv: |
        Inom 24 timmar från att din förra vila slutade ska du ha hunnit med en ny dygnsvila.
        - Normal dygnsvila är minst 11 timmar i följd. Den måste alltså börja senast efter 13 timmar.
        - Den får delas i två delar, först minst 3 timmar och sedan minst 9.
        - Reducerad dygnsvila är minst 9 timmar. Du får ta högst tre sådana mellan två veckovilor.
        Är ni två förare i bilen ska båda ha minst 9 timmars dygnsvila inom 30 timmar. Dygnsvilan får tas i hytten om bilen står stilla och varje förare har en lämplig sovplats.
      en: |
        Within 24 hours of the end of your last rest, you must have completed a new daily rest.
        - A regular daily rest is at least 11 consecutive hours. It must therefore start after 13 hours at the latest.
        - It may be split in two, first at least 3 hours and then at least 9.
        - A reduced daily rest is at least 9 hours. You may take no more than three between two weekly rests.
        With two drivers in the truck, both must have at least 9 hours of daily rest within 30 hours. Daily rest may be taken in the cab if the truck is stationary and each driver has a suitable bunk.
    image: diagrams/truck-daily-rest
    caption:
      sv: Normal, delad och reducerad dygnsvila (grönt) inom 24 timmar.
      en: Regular, split and reduced daily rest (green) within 24 hours.
    source: EU 561/2006 art. 4; EU 561/2006 art. 8
  - type: text
    heading: { sv: Veckovila, en: Weekly rest }
    body:
      sv: |
        Veckovilan ska börja senast sex dygn efter att den förra slutade. En normal veckovila är minst 45 timmar och får inte tas i bilen. Arbetsgivaren betalar boendet om du inte är hemma.
        En reducerad veckovila är minst 24 timmar. Huvudregeln är att du under två veckor i följd ska ha två veckovilor, varav minst en normal. Timmarna som fattas ska du ta igen i ett sträck före slutet av den tredje veckan därefter, ihop med en annan vila på minst 9 timmar.
      en: |
        The weekly rest must start no later than six 24-hour periods after the last one ended. A regular weekly rest is at least 45 hours and may not be taken in the truck. The employer pays for accommodation if you are away from home.
        A reduced weekly rest is at least 24 hours. The main rule is that any two consecutive weeks must contain two weekly rests, at least one of them regular. You must make up the missing hours in one block before the end of the third following week, attached to another rest of at least 9 hours.
    source: EU 561/2006 art. 8
  - type: exerciseRef
    exercise: truck-hours-match-limits
  - type: exerciseRef
    exercise: truck-hours-order-rests
  - type: text
    heading: { sv: Arbetstid och ansvar, en: Working time and responsibility }
    body:
      sv: |
        Arbetstiden är både körning och annat arbete, och den har egna gränser. Du får inte arbeta mer än 6 timmar i följd utan rast. Veckans arbetstid får vara högst 60 timmar, och i genomsnitt högst 48. Arbetar du någon gång mellan klockan 1 och 5 är gränsen normalt 10 timmar det dygnet.
        Företaget ska planera så att du kan följa reglerna. Du ansvarar ändå själv för din körning, och både du och företaget kan straffas.
        Händer något oförutsett, som ett långt stopp efter en olycka, får du avvika så mycket som behövs för att nå en lämplig plats att stanna på. Trafiksäkerheten får inte äventyras. Skriv orsaken på en utskrift från färdskrivaren senast när du har stannat.
      en: |
        Working time is both driving and other work, and has its own limits. You may not work more than 6 consecutive hours without a break. Weekly working time may not exceed 60 hours, or 48 on average. If you work at any time between 01:00 and 05:00, the limit for that 24-hour period is normally 10 hours.
        The company must plan so that you can follow the rules. You are still responsible for your own driving, and both you and the company can be penalised.
        If something unforeseen happens, such as a long hold-up after an accident, you may depart from the rules as far as necessary to reach a suitable stopping place. Road safety must not be put at risk. Write the reason on a tachograph printout as soon as you stop.
    source: 2005:395 12 §; 2005:395 15 §; 2005:395 18 §; EU 561/2006 art. 10; EU 561/2006 art. 12
  - type: text
    style: warning
    body:
      sv: Att du har körtid kvar betyder inte att du är pigg. Är du för trött för att köra säkert får du inte köra, vad färdskrivaren än visar.
      en: Having driving time left does not mean you are alert. If you are too tired to drive safely you may not drive, whatever the tachograph shows.
    source: 1998:1276 3 kap. 1 §
  - type: text
    heading: { sv: Färdskrivaren, en: The tachograph }
    body:
      sv: |
        Färdskrivaren registrerar tid, fart och sträcka. Körning registreras automatiskt. När bilen står still väljer du själv annat arbete, tillgänglighet eller rast och vila. Tillgänglighet är väntetid som du känner till i förväg och då du inte behöver arbeta, till exempel som andreförare.
        Sätt i förarkortet när passet börjar. Mata in vad du har gjort sedan kortet togs ur, och ange land när passet börjar och slutar. Tiden lagras i UTC. Svensk tid ligger en timme före på vintern och två på sommaren.
      en: |
        The tachograph records time, speed and distance. Driving is recorded automatically. When the truck is stationary, you select other work, availability, or break and rest yourself. Availability is waiting time that you know of in advance and when you need not work, for example as second driver.
        Insert your driver card when the shift starts. Enter what you have done since it was removed, and enter the country at the start and end of the shift. Time is stored in UTC. Swedish time is one hour ahead in winter and two in summer.
    image: diagrams/truck-tachograph-symbols
    caption:
      sv: Körning (A), annat arbete (B), tillgänglighet (C) och rast eller vila (D).
      en: Driving (A), other work (B), availability (C) and break or rest (D).
    source: EU 165/2014 art. 34
  - type: exerciseRef
    exercise: truck-hours-match-symbols
  - type: text
    heading: { sv: Förarkort och kontroll, en: Driver card and checks }
    body:
      sv: |
        Förarkortet är personligt och gäller i fem år. Du får aldrig använda någon annans. Om kortet går sönder, tappas bort eller blir stulet ska du ansöka om ett nytt hos Transportstyrelsen inom 7 dagar. Du får då köra utan kort i normalt högst 15 dagar. Gör en utskrift när körningen börjar och slutar, och skriv på namn, kort- eller körkortsnummer och namnteckning. Ett glömt kort ger inget sådant undantag.
        Går färdskrivaren sönder antecknar du tiderna för hand tills en godkänd verkstad har lagat den. Det ska ske så snart som möjligt.
        Vid en vägkontroll ska du kunna visa uppgifter för samma dag och de 56 föregående dagarna. Företaget ska kopiera förarkortet minst var 28:e dag och färdskrivaren minst var 90:e. Färdskrivaren besiktas vartannat år.
      en: |
        The driver card is personal and valid for five years. Never use someone else's. If it is damaged, lost or stolen, apply to Transportstyrelsen for a new one within 7 days. You may then drive without a card, normally for up to 15 days. Make a printout at the start and end of the journey, and add your name, card or licence number and signature. A forgotten card gives no such exemption.
        If the tachograph fails, record your times by hand until an approved workshop has repaired it. That must be done as soon as possible.
        At a roadside check you must be able to show records for that day and the previous 56 days. The company must download the driver card at least every 28 days and the tachograph at least every 90. The tachograph is inspected every two years.
    source: EU 165/2014 art. 27; EU 165/2014 art. 29; EU 165/2014 art. 35-37; 2004:865 4 kap. 5 §; 2004:865 5 kap. 3 §; 2004:865 6 kap. 2 §
  - type: exerciseRef
    exercise: truck-hours-order-shift
  - type: text
    style: summary
    body:
      sv: |
        - Ta 45 minuters rast efter 4,5 timmars körning, eller 15 följt av 30.
        - Kör högst 9 timmar per dag, 56 per vecka och 90 på två veckor.
        - Dygnsvilan är 11 timmar, reducerad 9. Veckovilan är 45 timmar, reducerad 24.
        - Lastning är annat arbete, inte rast.
        - Använd ditt eget förarkort. Du ska kunna visa 56 dagar bakåt.
      en: |
        - Take a 45-minute break after 4.5 hours of driving, or 15 followed by 30.
        - Drive at most 9 hours a day, 56 a week and 90 in two weeks.
        - Daily rest is 11 hours, or 9 reduced. Weekly rest is 45 hours, or 24 reduced.
        - Loading is other work, not a break.
        - Use your own driver card and be able to show the last 56 days.
