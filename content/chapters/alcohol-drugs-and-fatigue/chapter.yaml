order: 500
subjectArea: personal
categories: [car, truck, motorcycle, moped]
icon: signs/H13
title: { sv: 'Alkohol, droger och trötthet', en: 'Alcohol, drugs and fatigue' }
learningPoints:
  fitness-to-drive: Nobody may drive any vehicle who cannot do so safely (1998:1276 3 kap. 1 §).
  alcohol-effects: Small amounts of alcohol impair judgement, reactions and vision.
  alcohol-level: The level depends on the amount, body, food and pace; a standard drink holds 12 g.
  alcohol-elimination: The liver removes alcohol at a steady rate that cannot be raised.
  morning-after: Alcohol and hangover impair driving the next day.
  drink-driving-limit: The limit is 0.2 per mille or 0.10 mg per litre of breath (1951:649 4 §).
  aggravated-drink-driving: The offence is aggravated from 1.0 per mille, or by impairment or danger (1951:649 4 a §).
  scope-of-the-law: The law covers motor-driven vehicles everywhere, and supervisors (1951:649 4 §).
  consequences: Breath tests, revocation, alcohol interlock and forfeiture (1998:488 5 kap.; 1951:649 7 §).
  preventing-drink-driving: Plan the journey home and stop others from driving drunk.
  narcotics: Any narcotic in the blood is an offence, and drugs impair in different ways (1951:649 4 §).
  medicines: The driver is responsible for judging the effect of a medicine (1951:649 4 §).
  fatigue-causes: Lack of sleep, time of day, monotony and sleep disorders cause fatigue.
  fatigue-signs: Early and late signs of fatigue, microsleep and the typical accident.
  fatigue-remedies: Only sleep cures sleepiness; planning prevents it.
blocks:
  - type: text
    heading: { sv: Är du i skick att köra?, en: Are you fit to drive? }
    body:
      sv: |
        Du får inte köra om du är så sjuk, trött eller påverkad att du inte kan göra det säkert. Regeln gäller alla fordon, även cykel. Det är du själv som ska göra bedömningen före varje färd. Hög feber, yrsel eller migrän kan räcka för att du måste avstå.
      en: |
        You must not drive if you are too ill, tired or intoxicated to do so safely. The rule covers all vehicles, even bicycles. You must make that judgement yourself before every journey. A high fever, dizziness or a migraine can be enough to rule out driving.
    source: 1998:1276 3 kap. 1 §
  - type: text
    heading: { sv: Så påverkar alkohol, en: How alcohol affects you }
    body:
      sv: |
        Redan små mängder försämrar omdömet. Du känner dig säkrare samtidigt som du reagerar långsammare och får svårare att följa flera saker på en gång. Synfältet krymper och du bländas lättare. Dålig balans, sluddrigt tal och dubbelseende kommer först vid högre halter.
        Halten i blodet mäts i promille. Den beror på mängden alkohol, din vikt och ditt kön, hur fort du dricker och om du har ätit. En lätt person får högre halt än en tung. Mat fördröjer upptaget men hindrar det inte. Den som dricker ofta känner av alkoholen mindre, men halten kan vara lika hög.
        Ett standardglas innehåller ungefär 12 gram alkohol, vare sig det är öl, vin eller sprit.
      en: |
        Even small amounts impair your judgement. You feel more confident while reacting more slowly and finding it harder to follow several things at once. Your field of vision narrows and you are dazzled more easily. Poor balance, slurred speech and double vision only come at higher levels.
        The level in the blood is measured in per mille. It depends on the amount of alcohol, your weight and sex, how fast you drink and whether you have eaten. A light person reaches a higher level than a heavy one. Food delays absorption but does not prevent it. Regular drinkers feel the alcohol less, but their level can be just as high.
        A standard drink contains about 12 grams of alcohol, whether it is beer, wine or spirits.
    image: diagrams/impairment-standard-drinks
    caption:
      sv: 33 cl starköl, 12 cl vin och 4 cl sprit innehåller ungefär lika mycket alkohol.
      en: 33 cl of strong beer, 12 cl of wine and 4 cl of spirits contain about the same amount of alcohol.
    source: physiology
  - type: text
    heading: { sv: Bara tiden gör dig nykter, en: Only time sobers you up }
    body:
      sv: |
        Levern bryter ner alkoholen i jämn takt, i genomsnitt omkring 0,15 promille i timmen. Ett standardglas tar ungefär två timmar. Takten skiljer sig mellan personer, så du kan inte räkna ut exakt när du är nykter. Kaffe, bastu, motion och sömn skyndar inte på något.
        Efter en sen fest kan du ha alkohol i blodet långt in på nästa dag. Även när halten är noll gör baksmällan dig till en sämre förare. Planera därför så att du inte behöver köra dagen efter.
      en: |
        The liver breaks down alcohol at a steady rate, on average about 0.15 per mille an hour. A standard drink takes about two hours. The rate differs between people, so you cannot calculate exactly when you will be sober. Coffee, a sauna, exercise and sleep do not speed it up.
        After a late party you can have alcohol in your blood well into the next day. Even when the level is zero, a hangover makes you a worse driver. Plan so that you need not drive the day after.
    source: physiology
  - type: imageSeries
    key: impairment-morning-after
    title: { sv: Dagen efter, en: The morning after }
    steps:
      - image: diagrams/impairment-morning-after-night
        caption:
          sv: Ett exempel. Kim lägger sig klockan 02 med 1,5 promille i blodet.
          en: An example. Kim goes to bed at 02:00 with 1.5 per mille in the blood.
      - image: diagrams/impairment-morning-after-morning
        caption:
          sv: Klockan 08 känner sig Kim ganska pigg men har 0,6 promille, tre gånger gränsen.
          en: At 08:00 Kim feels fairly alert but has 0.6 per mille, three times the limit.
      - image: diagrams/impairment-morning-after-breakfast
        caption:
          sv: Dusch och kaffe ändrar ingenting. Klockan 10 vore det fortfarande rattfylleri att köra.
          en: A shower and coffee change nothing. At 10:00 driving would still be an offence.
      - image: diagrams/impairment-morning-after-noon
        caption:
          sv: Vid lunch är alkoholen borta, men Kim är bakfull och bör låta fordonet stå.
          en: By noon the alcohol has gone, but Kim is hungover and should not drive.
  - type: text
    heading: { sv: Rattfylleri, en: Drink-driving }
    body:
      sv: |
        - Rattfylleri är det från 0,2 promille i blodet eller 0,10 milligram per liter utandningsluft. Straffet är böter eller fängelse.
        - Grovt rattfylleri är det normalt från 1,0 promille eller 0,50 milligram per liter. Straffskalan innehåller bara fängelse.
        Halten under eller efter färden räknas, alltså även alkohol som ännu inte hade nått blodet när du körde. Du kan dömas under 0,2 promille om du är för påverkad för att köra säkert. Brottet kan vara grovt under 1,0 om du är avsevärt påverkad eller kör påtagligt farligt.
        Gränserna är desamma för alla åldrar och gäller motordrivna fordon, även moped. De gäller överallt, också på privat mark. Vid övningskörning måste både eleven och handledaren vara nyktra, eftersom handledaren räknas som förare.
      en: |
        - Drink-driving starts at 0.2 per mille in the blood or 0.10 milligrams per litre of breath. The penalty is a fine or prison.
        - Aggravated drink-driving normally starts at 1.0 per mille or 0.50 milligrams per litre. Its penalty scale has only prison.
        The level during or after the journey counts, including alcohol that had not yet reached your blood while you drove. You can be convicted below 0.2 per mille if you are too impaired to drive safely. The offence can be aggravated below 1.0 if you are considerably impaired or clearly endanger traffic.
        The limits are the same at every age and cover motor-driven vehicles, including mopeds. They apply everywhere, even on private land. In practice driving both learner and supervisor must be sober, because the supervisor counts as the driver.
    image: diagrams/impairment-legal-limits
    caption:
      sv: Gränserna för rattfylleri och grovt rattfylleri, överst i blod och nederst i utandningsluft.
      en: The limits for drink-driving and aggravated drink-driving, in blood above and in breath below.
    source: 1951:649 4 §; 1951:649 4 a §; 1998:980 4 kap. 7 §
  - type: exerciseRef
    exercise: impairment-match-limits
  - type: text
    heading: { sv: Följder och ansvar, en: Consequences and responsibility }
    body:
      sv: |
        I en trafikkontroll får polisen ta utandningsprov utan att misstänka dig. Vid rattfylleri återkallas körkortet normalt, utöver straffet. Under spärrtiden får du inget nytt körkort. Beror brottet på alkohol är den normalt minst ett år, och minst två år om brottet är grovt.
        Den som har kört med alkohol i kroppen kan ansöka om att få fortsätta köra med alkolås. Det går inte för den som använder narkotika. Fordonet kan förverkas, alltså tas ifrån ägaren, om det behövs för att hindra nya brott.
        Lånar du ut ett fordon till någon som du vet är berusad kan du dömas för medhjälp.
      en: |
        At a traffic check the police may take a breath test without suspecting you. After drink-driving the licence is normally revoked, in addition to the penalty. During the disqualification period you cannot get a new licence. If alcohol was the cause, it is normally at least a year, and at least two years if the offence is aggravated.
        Someone who drove after drinking can apply to keep driving with an alcohol interlock. This is not open to users of narcotics. The vehicle can be forfeited, that is, taken from its owner, if this is needed to prevent new offences.
        If you lend a vehicle to someone you know is drunk, you can be convicted of aiding the offence.
    source: 1976:1090 2 §; 1998:488 5 kap. 3 §; 1998:488 5 kap. 6 §; 1998:488 5 kap. 16-20 §§; 1951:649 7 §; 1962:700 23 kap. 4 §
  - type: text
    style: tip
    body:
      sv: |
        Bestäm hur du ska ta dig hem innan festen börjar, medan omdömet fungerar. Åk inte med en förare som har druckit. Försök stoppa körningen och ring 112 om personen ändå kör.
      en: |
        Decide how you will get home before the party starts, while your judgement still works. Do not ride with a driver who has been drinking. Try to stop them, and call 112 if they drive anyway.
  - type: text
    heading: { sv: Narkotika och läkemedel, en: Narcotics and medicines }
    body:
      sv: |
        För narkotika är gränsen noll. Finns ett narkotiskt ämne kvar i blodet är det rattfylleri, även om ruset är över.
        - Cannabis försämrar uppmärksamheten, minnet och känslan för tid och avstånd, också efter ruset.
        - Amfetamin och kokain gör att du överskattar dig själv och inte märker hur trött du är.
        - Opioider, sömnmedel och lugnande medel gör dig dåsig och långsam. Sömnmedel kan verka även nästa morgon.
        Nollgränsen gäller inte läkemedel som du tar enligt läkarens ordination. Men kan du inte köra säkert är det ändå rattfylleri, med eller utan recept.
        Även receptfria medel, till exempel mot allergi och åksjuka, kan göra dig trött. Alkohol kan förstärka verkan. Läs bipacksedeln och fråga läkare eller apotek. Var extra försiktig när du börjar med ett läkemedel eller ändrar dosen. Sluta inte på egen hand, för vissa sjukdomar måste behandlas för att du ska kunna köra säkert.
      en: |
        For narcotics the limit is zero. Driving with any narcotic left in your blood counts as drink-driving, even when the high is over.
        - Cannabis impairs attention, memory and your sense of time and distance, also after the high.
        - Amphetamine and cocaine make you overrate yourself and miss how tired you are.
        - Opioids, sleeping pills and sedatives make you drowsy and slow. Sleeping pills can still act the next morning.
        The zero limit does not apply to medicine taken as prescribed. But if you cannot drive safely it is still drink-driving, with or without a prescription.
        Non-prescription medicines, such as those for allergy and travel sickness, can also make you tired. Alcohol can strengthen the effect. Read the leaflet and ask a doctor or pharmacist. Take extra care when starting a medicine or changing the dose. Do not stop on your own, since some illnesses must be treated for you to drive safely.
    source: 1951:649 4 §; physiology
  - type: exerciseRef
    exercise: impairment-match-substances
  - type: text
    heading: { sv: Trötthet, en: Fatigue }
    body:
      sv: |
        Trötthet försämrar reaktion och omdöme på liknande sätt som alkohol. Efter ett dygn utan sömn kör du som om du låg klart över promillegränsen. Risken att somna är störst mellan klockan 2 och 5 på natten och ökar också på eftermiddagen. Enformig väg, värme, tung mat och alkohol gör det värre. Unga, skiftarbetare och personer med sömnapné, alltså andningsuppehåll i sömnen, är särskilt utsatta. Sök vård om du ofta är sömnig på dagen.
        Tidiga tecken är att du gäspar, tappar koncentrationen och håller ojämn fart. Sedan blir ögonlocken tunga, du vinglar och minns inte den senaste sträckan. Till sist kommer mikrosömnen: du sover några sekunder utan att kunna hindra det. I 90 km/h rullar du 25 meter varje sekund. Den typiska trötthetsolyckan är en singelolycka utan bromsspår.
      en: |
        Fatigue impairs reactions and judgement much as alcohol does. After 24 hours without sleep you drive as if well over the alcohol limit. The risk of falling asleep is greatest between 2 and 5 a.m. and also rises in the afternoon. Monotonous roads, warmth, heavy meals and alcohol make it worse. Young people, shift workers and people with sleep apnoea (pauses in breathing during sleep) are especially at risk. See a doctor if you are often sleepy by day.
        Early signs are yawning, losing concentration and an uneven speed. Then your eyelids grow heavy, you weave and cannot remember the last stretch. Finally comes microsleep: you sleep for a few seconds and cannot prevent it. At 90 km/h you travel 25 metres every second. The typical fatigue crash is a single-vehicle accident with no skid marks.
    image: diagrams/impairment-sleepiness-by-hour
    caption:
      sv: Så växlar sömnigheten över dygnet. Den är störst sent på natten.
      en: How sleepiness varies over 24 hours. It is greatest in the small hours.
    source: physiology
  - type: videoRef
    film: impairment-microsleep
  - type: exerciseRef
    exercise: impairment-order-fatigue-signs
  - type: text
    style: warning
    body:
      sv: |
        Musik och kall luft håller dig inte vaken. Stanna på en säker plats, till exempel en rastplats, och sov omkring 20 minuter, även om du snart är framme. Kaffe hjälper en stund men ersätter inte sömn. Börja en långresa utsövd och ta paus minst varannan timme.
        Ser du ett fordon som vinglar och håller ojämn fart kan föraren vara trött eller påverkad. Håll stort avstånd och larma 112 när du kan ringa säkert.
      en: |
        Music and cold air will not keep you awake. Stop somewhere safe, such as a rest area, and sleep for about 20 minutes, even if you are nearly there. Coffee helps for a while but does not replace sleep. Start a long journey well rested and take a break at least every two hours.
        If you see a vehicle weaving at an uneven speed, its driver may be tired or intoxicated. Keep well back and call 112 when you can do so safely.
    image: signs/H13
    caption: { sv: Rastplats., en: Rest area. }
  - type: exerciseRef
    exercise: impairment-find-drifting-driver
  - type: text
    style: summary
    body:
      sv: |
        - Rattfylleri börjar vid 0,2 promille och grovt rattfylleri vid 1,0.
        - Du kan inte skynda på nedbrytningen av alkohol.
        - För narkotika är gränsen noll.
        - Du ansvarar själv för att du kan köra säkert med dina läkemedel.
        - Mot sömnighet hjälper bara sömn.
      en: |
        - Drink-driving starts at 0.2 per mille and aggravated drink-driving at 1.0.
        - You cannot speed up the breakdown of alcohol.
        - For narcotics the limit is zero.
        - You are responsible for being able to drive safely on your medicines.
        - Only sleep cures sleepiness.
    source: 1951:649 4 §; 1951:649 4 a §
