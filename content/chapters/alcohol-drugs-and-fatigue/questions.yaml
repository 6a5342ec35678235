- key: impairment-too-tired-is-illegal
  learningPoint: fitness-to-drive
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:1276 3 kap. 1 §
  sv:
    text: Du är så trött att du har svårt att hålla ögonen öppna. Får du köra?
    correct: Nej, det är förbjudet
    wrong:
      - Ja, det är olämpligt men inte förbjudet
      - Ja, om jag håller låg fart
      - Ja, om jag inte kör i yrkestrafik
    explanation: Den som är för trött för att köra säkert får inte föra ett fordon. Förbudet står i samma regel som förbudet mot att köra påverkad och gäller alla förare.
  en:
    text: You are so tired that you can hardly keep your eyes open. May you drive?
    correct: No, it is prohibited
    wrong:
      - Yes, it is unwise but not prohibited
      - Yes, if I keep my speed low
      - Yes, unless I am driving commercially
    explanation: Anyone who is too tired to drive safely must not drive a vehicle. The ban is in the same rule as the ban on driving while intoxicated and applies to all drivers.

- key: impairment-fever-and-dizziness
  learningPoint: fitness-to-drive
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 1 §
  sv:
    text: Du har hög feber och känner dig yr. Vad avgör om du får köra?
    correct: Om jag kan köra på ett säkert sätt
    wrong:
      - Om en läkare har sjukskrivit mig
      - Om jag har tagit febernedsättande medicin
      - Om resan går till en vårdcentral
    explanation: Sjukdom som gör att du inte kan köra säkert innebär att du inte får köra. Det behövs inget läkarbesked för det, och ärendet spelar ingen roll. Be någon annan köra.
  en:
    text: You have a high fever and feel dizzy. What decides whether you may drive?
    correct: Whether I am able to drive safely
    wrong:
      - Whether a doctor has signed me off sick
      - Whether I have taken medicine for the fever
      - Whether I am going to a clinic
    explanation: An illness that stops you driving safely means that you must not drive. No doctor's decision is needed, and your errand makes no difference. Ask someone else to drive.

- key: impairment-cycling-drunk
  learningPoint: fitness-to-drive
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 1 §
  sv:
    text: Du är så berusad att du vinglar och tänker därför ta en vanlig cykel hem. Vad gäller?
    correct: Jag får inte cykla, eftersom jag inte kan göra det säkert
    wrong:
      - Jag får cykla, eftersom cykeln saknar motor
      - Jag får cykla om jag håller mig på cykelbanan
      - Jag får cykla om jag har under 1,0 promille
    explanation: Det finns ingen promillegräns för cykel, men inget fordon får föras av den som är för påverkad för att göra det säkert. Gå eller åk med någon som är nykter.
  en:
    text: You are so drunk that you are unsteady, so you plan to ride an ordinary bicycle home. What applies?
    correct: I may not cycle, because I cannot do so safely
    wrong:
      - I may cycle, because a bicycle does not have an engine
      - I may cycle if I keep to the cycle path
      - I may cycle if I am below 1.0 per mille
    explanation: There is no per mille limit for bicycles, but nobody who is too intoxicated to do so safely may use any vehicle. Walk, or ride with someone who is sober.

- key: impairment-first-effect
  learningPoint: alcohol-effects
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vad försämras redan av en liten mängd alkohol, innan du ser berusad ut?
    correct: Omdömet
    wrong:
      - Uttalet
      - Förmågan att gå rakt
      - Muskelstyrkan
    explanation: Alkohol påverkar tidigt de delar av hjärnan som bedömer risker. Sluddrigt tal och ostadig gång kommer senare, så en förare kan vara farlig utan att det syns.
  en:
    text: What is impaired by even a small amount of alcohol, before you look drunk?
    correct: Judgement
    wrong:
      - Pronunciation
      - Walking in a straight line
      - Muscle strength
    explanation: Alcohol soon affects the parts of the brain that assess risk. Slurred speech and an unsteady walk come later, so a driver can be dangerous without it showing.

- key: impairment-feels-like-better-driver
  learningPoint: alcohol-effects
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: En vän säger sig köra bättre efter ett par öl, eftersom nervositeten släpper. Vad är det som händer?
    correct: Självförtroendet ökar medan förmågan minskar
    wrong:
      - Avslappningen gör reaktionstiden kortare
      - Förmågan ökar först och minskar vid större mängder
      - Koncentrationen ökar men synen försämras
    explanation: Alkohol dämpar självkritiken, så vännen märker inte sina egna misstag. Reaktionerna blir långsammare även när körningen känns lättare.
  en:
    text: A friend claims to drive better after a couple of beers, because the nerves go away. What is really happening?
    correct: Confidence rises while ability falls
    wrong:
      - Relaxation shortens the reaction time
      - Ability rises at first and falls with larger amounts
      - Concentration improves but vision worsens
    explanation: Alcohol dulls self-criticism, so your friend does not notice their own mistakes. Reactions become slower even when driving feels easier.

- key: impairment-alcohol-and-vision
  learningPoint: alcohol-effects
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Hur påverkar alkohol synen när du kör i mörker?
    correct: Synfältet krymper och jag bländas lättare
    wrong:
      - Synfältet vidgas men jag bländas lättare
      - Större pupiller ger bättre mörkerseende
      - Synen är opåverkad tills jag ser dubbelt
    explanation: Alkohol gör att du uppfattar mindre åt sidorna och att ögonen hämtar sig långsammare efter bländning. Det händer långt innan du börjar se dubbelt.
  en:
    text: How does alcohol affect your vision when you drive in the dark?
    correct: My field of vision narrows and I am dazzled more easily
    wrong:
      - My field of vision widens but I am dazzled more easily
      - My night vision improves because my pupils are larger
      - My vision is unaffected until I see double
    explanation: Alcohol makes you notice less to the sides, and your eyes recover more slowly from dazzle. This happens long before you start seeing double.

- key: impairment-unexpected-event
  learningPoint: alcohol-effects
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: En förare har druckit lite alkohol men styr och håller farten som vanligt. När märks försämringen tydligast?
    correct: När något oväntat kräver ett snabbt beslut
    wrong:
      - När vägen är rak och trafiken är gles
      - När föraren gör väl invanda handgrepp på en känd väg
      - När motorn ska startas
    explanation: Invanda rörelser fungerar länge, och det ger en falsk trygghet. Förmågan att uppfatta flera saker och snabbt välja rätt försämras mycket tidigare.
  en:
    text: A driver has had a little alcohol but steers and keeps speed as usual. When does the impairment show most clearly?
    correct: When something unexpected calls for a quick decision
    wrong:
      - When the road is straight and traffic is light
      - When the driver performs well-practised actions on a familiar road
      - When starting the engine
    explanation: Practised movements keep working for a long time, which gives false confidence. The ability to take in several things and quickly choose correctly is impaired much sooner.

- key: impairment-compare-drinks
  learningPoint: alcohol-level
  categories: [car, truck, motorcycle, moped]
  image: diagrams/impairment-standard-drinks
  source: physiology
  sv:
    text: Vad stämmer om mängden alkohol i de tre glasen?
    correct: Den är ungefär lika stor i A, B och C
    wrong:
      - C innehåller ungefär tre gånger så mycket som B
      - A innehåller ungefär hälften så mycket som B
      - A innehåller dubbelt så mycket som C
    explanation: Mängden beror på både volymen och styrkan. Varje glas är ett standardglas med ungefär 12 gram alkohol. Ölen är svagast, men glaset är mycket större.
  en:
    text: What is true of the amount of alcohol in the three glasses?
    correct: It is about the same in A, B and C
    wrong:
      - C contains about three times as much as B
      - A contains about half as much as B
      - A contains about twice as much as C
    explanation: The amount depends on both volume and strength. Each glass is a standard drink with about 12 grams of alcohol. The beer is weakest, but its glass is much larger.

- key: impairment-body-weight
  learningPoint: alcohol-level
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Två personer som väger 55 och 95 kg dricker lika mycket på samma tid. Vem får troligen högst promillehalt?
    correct: Den som väger 55 kg
    wrong:
      - Den som väger 95 kg
      - Den som känner sig mest påverkad
      - Båda får samma halt
    explanation: Alkoholen fördelas i kroppens vätska, och en mindre kropp späder ut den mindre. Du kan därför inte jämföra dig med någon annan som har druckit lika mycket.
  en:
    text: Two people weighing 55 and 95 kg drink the same amount in the same time. Who is likely to reach the higher alcohol level?
    correct: The one who weighs 55 kg
    wrong:
      - The one who weighs 95 kg
      - The one who feels more affected
      - Both reach the same
    explanation: Alcohol spreads through the body's water, and a smaller body dilutes it less. So you cannot compare yourself with someone else who has drunk the same amount.

- key: impairment-food-and-alcohol
  learningPoint: alcohol-level
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du äter en stor middag och dricker vin till. Vad gör maten med alkoholen?
    correct: Den gör att alkoholen tas upp långsammare
    wrong:
      - Den hindrar alkoholen från att nå blodet
      - Den gör att alkoholen inte påverkar hjärnan
      - Den gör att alkoholen inte syns i utandningsprov
    explanation: Mat i magen gör att halten stiger långsammare och toppen blir lägre, men alkoholen når ändå blodet och hjärnan. En måltid gör det alltså inte säkert att köra.
  en:
    text: You eat a large dinner and drink wine with it. What does the food do to the alcohol?
    correct: It makes the alcohol absorb more slowly
    wrong:
      - It keeps the alcohol out of the blood
      - It stops the alcohol from affecting the brain
      - It stops the alcohol from showing in a breath test
    explanation: Food in the stomach makes the level rise more slowly and peak lower, but the alcohol still reaches the blood and brain. A meal does not make it safe to drive.

- key: impairment-tolerance
  learningPoint: alcohol-level
  categories: [car, truck, motorcycle, moped]
  source: physiology; 1951:649 4 §
  sv:
    text: En person som dricker ofta känner sig helt nykter efter fyra starköl. Vad säger känslan om promillehalten?
    correct: Ingenting, halten kan ligga långt över gränsen
    wrong:
      - Att halten troligen ligger under gränsen
      - Att levern redan har brutit ner det mesta av alkoholen
      - Att alkoholen inte har tagits upp
    explanation: Hjärnan vänjer sig vid alkohol så att berusningen känns mindre. Alkoholen finns ändå i blodet, och gränsen för rattfylleri är densamma.
  en:
    text: A regular drinker feels completely sober after four strong beers. What does that feeling say about the alcohol level?
    correct: Nothing, the level may be far above the limit
    wrong:
      - That the level is probably below the limit
      - That the liver has already broken down most of the alcohol
      - That the alcohol has not been absorbed
    explanation: The brain gets used to alcohol, so the intoxication is felt less. The alcohol is still in the blood, and the drink-driving limit is the same.

- key: impairment-sobering-up
  learningPoint: alcohol-elimination
  categories: [car, truck, motorcycle, moped]
  free: true
  source: physiology
  sv:
    text: Du har druckit alkohol. Kan du få promillehalten att sjunka fortare?
    correct: Nej, jag kan bara vänta
    wrong:
      - Ja, genom att svettas i en bastu
      - Ja, med starkt kaffe
      - Ja, genom att dricka mycket vatten
    explanation: Levern bryter ner alkoholen i sin egen jämna takt. Kaffe kan få dig att känna dig piggare, men halten är lika hög.
  en:
    text: You have been drinking alcohol. Can you make your alcohol level fall faster?
    correct: No, all I can do is wait
    wrong:
      - Yes, by sweating in a sauna
      - Yes, with strong coffee
      - Yes, by drinking plenty of water
    explanation: The liver breaks down alcohol at its own steady rate. Coffee may make you feel more alert, but your level is just as high.

- key: impairment-time-for-one-drink
  learningPoint: alcohol-elimination
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Ungefär hur lång tid behöver kroppen för att bryta ner alkoholen i 33 cl starköl?
    correct: Två timmar
    wrong:
      - En kvart
      - En halvtimme
      - Åtta timmar
    explanation: Ett standardglas tar omkring två timmar, och längre för vissa. Flera glas bryts ner efter varandra, så tiderna läggs ihop.
  en:
    text: Roughly how long does the body need to break down the alcohol in 33 cl of strong beer?
    correct: Two hours
    wrong:
      - A quarter of an hour
      - Half an hour
      - Eight hours
    explanation: A standard drink takes about two hours, and longer for some people. Several drinks are broken down one after another, so the times add up.

- key: impairment-online-calculator
  learningPoint: alcohol-elimination
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: En promilleräknare på nätet säger att du är nykter klockan 9. Varför kan du inte lita på det?
    correct: Takten i nedbrytningen skiljer sig mellan personer
    wrong:
      - Nedbrytningen står helt stilla medan jag sover
      - Nedbrytningen börjar först efter frukosten
      - Alkohol från vin bryts inte ner i levern
    explanation: Räknaren bygger på genomsnitt och på din egen gissning om hur mycket du drack. Din kropp kan behöva flera timmar mer. Nedbrytningen pågår även när du sover.
  en:
    text: An online alcohol calculator says that you will be sober at 9 a.m. Why can you not rely on that?
    correct: The rate of breakdown differs between people
    wrong:
      - The breakdown stops completely while I sleep
      - The breakdown only starts once I have had breakfast
      - The liver does not break down wine
    explanation: The calculator uses averages and your own guess at how much you drank. Your body may need several hours more. The breakdown continues while you sleep.

- key: impairment-level-next-morning
  learningPoint: morning-after
  categories: [car, truck, motorcycle, moped]
  image: diagrams/impairment-level-question
  source: physiology
  sv:
    text: En person har 1,2 promille klockan 02 och bryter ner 0,15 promille i timmen. Vilken är halten klockan 07?
    correct: 0,45 promille
    wrong:
      - 0,15 promille
      - 0,75 promille
      - 0 promille
    explanation: På fem timmar försvinner 0,75 promille, så 0,45 finns kvar. Det är mer än dubbelt så mycket som gränsen för rattfylleri, även om personen har sovit.
  en:
    text: A person has 1.2 per mille at 02:00 and breaks down 0.15 per mille an hour. What is the level at 07:00?
    correct: 0.45 per mille
    wrong:
      - 0.15 per mille
      - 0.75 per mille
      - 0 per mille
    explanation: In five hours 0.75 per mille disappears, so 0.45 remains. That is more than twice the drink-driving limit, even if the person has slept.

- key: impairment-hangover
  learningPoint: morning-after
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Dagen efter en fest är du bakfull, men all alkohol har lämnat kroppen. Hur är din körförmåga?
    correct: Den kan vara tydligt nedsatt
    wrong:
      - Den är normal så snart halten är noll
      - Den är normal om jag tar en värktablett
      - Den är bättre, eftersom jag är extra försiktig
    explanation: Baksmälla och dålig sömn gör dig långsammare och mindre uppmärksam i många timmar efter att alkoholen är borta. En värktablett tar huvudvärken men inte tröttheten.
  en:
    text: The day after a party you are hungover, but all the alcohol has left your body. How is your driving ability?
    correct: It may be clearly impaired
    wrong:
      - It is normal as soon as the level is zero
      - It is normal if I take a painkiller
      - It is better, because I am extra careful
    explanation: A hangover and poor sleep make you slower and less attentive for many hours after the alcohol has gone. A painkiller removes the headache but not the tiredness.

- key: impairment-blood-limit
  learningPoint: drink-driving-limit
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1951:649 4 §
  sv:
    text: Vid vilken alkoholhalt i blodet går gränsen för rattfylleri?
    correct: 0,2 promille
    wrong:
      - 0,1 promille
      - 0,5 promille
      - 0,8 promille
    explanation: Det är rattfylleri från och med 0,2 promille. Många andra länder har gränsen 0,5, men den gäller inte i Sverige.
  en:
    text: What is the blood alcohol limit for drink-driving?
    correct: 0.2 per mille
    wrong:
      - 0.1 per mille
      - 0.5 per mille
      - 0.8 per mille
    explanation: Drink-driving starts at 0.2 per mille. Many other countries have a limit of 0.5, but that does not apply in Sweden.

- key: impairment-breath-reading
  learningPoint: drink-driving-limit
  categories: [car, truck, motorcycle, moped]
  image: diagrams/impairment-breath-reading
  source: 1951:649 4 §
  sv:
    text: En förare som har kört felfritt har 0,15 milligram alkohol per liter utandningsluft. Vad innebär det?
    correct: Rattfylleri
    wrong:
      - Inget brott, eftersom värdet är under 0,2
      - Inget brott, eftersom körningen var felfri
      - Grovt rattfylleri
    explanation: I utandningsluft är gränsen 0,10 milligram per liter. Talet 0,2 gäller promille i blodet. Över gränsen är det rattfylleri hur bra föraren än kör.
  en:
    text: A driver who has driven faultlessly has 0.15 milligrams of alcohol per litre of breath. What does that mean?
    correct: Drink-driving
    wrong:
      - No offence, because the reading is below 0.2
      - No offence, because the driving was faultless
      - Aggravated drink-driving
    explanation: In breath the limit is 0.10 milligrams per litre. The figure 0.2 is per mille in the blood. Above the limit it is drink-driving however well the person drives.

- key: impairment-level-rises-after-drive
  learningPoint: drink-driving-limit
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: En förare dricker sprit och kör genast en kort bit hem. Halten passerar 0,2 promille först när färden är slut. Är det rattfylleri?
    correct: Ja, även halten efter färden räknas
    wrong:
      - Ja, om det har hänt en olycka
      - Nej, det är halten under färden som räknas
      - Nej, inte om föraren kände sig nykter
    explanation: Lagen gäller den som har druckit så mycket att halten når gränsen under eller efter färden. Det går alltså inte att skynda sig hem innan alkoholen har tagits upp.
  en:
    text: A driver drinks spirits and immediately drives a short way home. The level only passes 0.2 per mille once the journey is over. Is it drink-driving?
    correct: Yes, the level after the journey also counts
    wrong:
      - Yes, if there has been an accident
      - No, it is the level during the journey that counts
      - No, not if the driver felt sober
    explanation: The law covers anyone who has drunk enough for the level to reach the limit during or after the journey. You cannot hurry home before the alcohol is absorbed.

- key: impairment-impaired-below-limit
  learningPoint: drink-driving-limit
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: Kan en förare som har druckit alkohol dömas för rattfylleri med mindre än 0,2 promille i blodet?
    correct: Ja, om föraren är för påverkad för att köra säkert
    wrong:
      - Ja, om föraren har prövotid på körkortet
      - Ja, om föraren har passagerare med sig
      - Nej, under gränsen är körningen laglig
    explanation: Den som är så påverkad att körningen inte kan antas vara säker döms för rattfylleri oavsett halt. Prövotid och passagerare ändrar inte gränsen.
  en:
    text: Can a driver who has been drinking be convicted of drink-driving with less than 0.2 per mille in the blood?
    correct: Yes, if the driver is too impaired to drive safely
    wrong:
      - Yes, if the driver is in the probationary period
      - Yes, if the driver is carrying passengers
      - No, below the limit driving is legal
    explanation: Anyone so impaired that they cannot be assumed to drive safely commits drink-driving, whatever the level. A probationary period or passengers do not change the limit.

- key: impairment-aggravated-limit
  learningPoint: aggravated-drink-driving
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 a §
  sv:
    text: Från vilken alkoholhalt i blodet bedöms rattfylleri normalt som grovt?
    correct: 1,0 promille
    wrong:
      - 0,5 promille
      - 1,5 promille
      - 2,0 promille
    explanation: Gränsen är 1,0 promille i blodet. Talet 0,50 är samma gräns mätt i milligram per liter utandningsluft.
  en:
    text: From what blood alcohol level is drink-driving normally judged to be aggravated?
    correct: 1.0 per mille
    wrong:
      - 0.5 per mille
      - 1.5 per mille
      - 2.0 per mille
    explanation: The limit is 1.0 per mille in the blood. The figure 0.50 is the same limit measured in milligrams per litre of breath.

- key: impairment-aggravated-by-danger
  learningPoint: aggravated-drink-driving
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 a §
  sv:
    text: En förare med 0,7 promille kör mot rött och är nära att köra på flera gående. Kan rattfylleriet bedömas som grovt?
    correct: Ja, körningen innebar en påtaglig fara
    wrong:
      - Ja, allt över 0,5 promille räknas som grovt
      - Nej, det kräver minst 1,0 promille
      - Nej, det kräver att någon blir skadad
    explanation: Halten är inte det enda som räknas. Brottet kan också vara grovt om föraren var avsevärt påverkad eller om körningen innebar en påtaglig fara för trafiksäkerheten.
  en:
    text: A driver with 0.7 per mille runs a red light and nearly hits several pedestrians. Can the drink-driving be judged aggravated?
    correct: Yes, the driving posed a clear danger
    wrong:
      - Yes, anything above 0.5 per mille is aggravated
      - No, that takes at least 1.0 per mille
      - No, that requires an injury
    explanation: The level is not all that counts. The offence can also be aggravated if the driver was considerably impaired or the driving posed a clear danger to road safety.

- key: impairment-penalty
  learningPoint: drink-driving-limit
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: Vilket straff kan en vuxen dömas till för rattfylleri som inte är grovt?
    correct: Böter eller fängelse
    wrong:
      - Böter, men inte fängelse
      - En avgift till kommunen
      - Inget straff första gången
    explanation: Även rattfylleri som inte är grovt kan ge fängelse, och det är straffbart redan första gången. Dessutom återkallas körkortet normalt.
  en:
    text: What penalty can an adult be given for drink-driving that is not aggravated?
    correct: A fine or prison
    wrong:
      - A fine, but not prison
      - A charge to the municipality
      - No penalty the first time
    explanation: Even drink-driving that is not aggravated can lead to prison, and it is punishable the very first time. The licence is normally revoked as well.

- key: impairment-private-land
  learningPoint: scope-of-the-law
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: Du har 0,6 promille och vill flytta ditt motordrivna fordon några meter på en inhägnad privat gård. Vad gäller?
    correct: Det är rattfylleri att köra även där
    wrong:
      - Det är tillåtet, eftersom gården är inhägnad
      - Det är tillåtet om jag kör i gångfart
      - Det är tillåtet om markägaren går med på det
    explanation: Reglerna om rattfylleri gäller överallt, inte bara på väg. Varken sträckan, farten eller markägarens lov gör körningen laglig.
  en:
    text: You have 0.6 per mille and want to move your motor-driven vehicle a few metres in a fenced private yard. What applies?
    correct: Driving there is drink-driving too
    wrong:
      - It is allowed, because the yard is fenced
      - It is allowed at walking speed
      - It is allowed if the landowner agrees
    explanation: The drink-driving rules apply everywhere, not just on roads. Neither the distance, the speed nor the landowner's permission makes it legal.

- key: impairment-moped-limit
  learningPoint: scope-of-the-law
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: Någon som har druckit låter bilen stå och tar mopeden. Vilken promillegräns gäller då?
    correct: Samma gräns som för bil
    wrong:
      - En högre gräns än för bil
      - Ingen gräns, om mopeden är av klass II
      - Ingen gräns på cykelbana
    explanation: Gränsen 0,2 promille gäller motordrivna fordon, och dit hör mopeder av båda klasserna. Att fordonet är litet och långsamt spelar ingen roll.
  en:
    text: Someone who has been drinking leaves the car and takes a moped. Which alcohol limit applies?
    correct: The same limit as for a car
    wrong:
      - A higher limit than for a car
      - No limit, if it is a class II moped
      - No limit on a cycle path
    explanation: The limit of 0.2 per mille applies to motor-driven vehicles, which include both classes of moped. It makes no difference that the vehicle is small and slow.

- key: impairment-supervisor
  learningPoint: scope-of-the-law
  categories: [car, truck, motorcycle]
  source: 1998:980 4 kap. 7 §; 1951:649 4 §
  sv:
    text: Din handledare har druckit tre glas vin och föreslår att du övningskör hem. Du är nykter. Vad gäller?
    correct: Vi får inte övningsköra, för handledaren räknas som förare
    wrong:
      - Vi får övningsköra, för det är jag som är förare
      - Vi får övningsköra om handledaren har under 1,0 promille
      - Vi får övningsköra om jag snart ska köra upp
    explanation: Den som har uppsikt över övningskörningen anses vara förare och måste kunna ingripa. Kravet på nykterhet gäller därför både dig och handledaren.
  en:
    text: Your supervisor has had three glasses of wine and suggests that you practise by driving home. You are sober. What applies?
    correct: We may not, because the supervisor counts as the driver
    wrong:
      - We may, because I am the one who is driving the vehicle
      - We may if the supervisor is below 1.0 per mille
      - We may if my driving test is coming up
    explanation: The person supervising practice driving is regarded as the driver and must be able to intervene. The sobriety rules therefore apply to both you and the supervisor.

- key: impairment-routine-breath-test
  learningPoint: consequences
  categories: [car, truck, motorcycle, moped]
  source: 1976:1090 2 §
  sv:
    text: Du stoppas i en trafikkontroll och har inte gjort något fel. Får polisen ta ett utandningsprov?
    correct: Ja, utan någon misstanke
    wrong:
      - Ja, men först om jag luktar alkohol
      - Ja, men först efter beslut av åklagare
      - Nej, det krävs en olycka
    explanation: Polisen får ta utandningsprov rutinmässigt på förare som stoppas i en trafikkontroll. Du behöver varken lukta alkohol eller ha kört konstigt.
  en:
    text: You are stopped at a traffic check and have done nothing wrong. May the police take a breath test?
    correct: Yes, without any suspicion
    wrong:
      - Yes, but not unless I smell of alcohol
      - Yes, but not until a prosecutor decides
      - No, there must be an accident
    explanation: The police may routinely breath-test drivers who are stopped at a traffic check. You need not smell of alcohol or have driven oddly.

- key: impairment-disqualification-period
  learningPoint: consequences
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 6 §; 1998:488 5 kap. 16 §; 1998:488 5 kap. 20 §
  sv:
    text: En förare som bor i Sverige döms för grovt rattfylleri med 1,4 promille, och körkortet återkallas. Hur lång blir spärrtiden normalt minst?
    correct: Två år
    wrong:
      - Tre månader
      - Sex månader
      - Fem år
    explanation: Grovt rattfylleri ger minst ett års spärrtid. När brottet beror på alkohol ska spärrtiden dessutom vara minst lika lång som tiden med alkolås hade varit, här två år. Längre än tre år blir den inte.
  en:
    text: A driver who lives in Sweden is convicted of aggravated drink-driving with 1.4 per mille, and the licence is revoked. What is normally the minimum disqualification period?
    correct: Two years
    wrong:
      - Three months
      - Six months
      - Five years
    explanation: Aggravated drink-driving means at least a year of disqualification. When alcohol is the cause, the period must also be at least as long as the time with an interlock would have been, here two years. It never exceeds three years.

- key: impairment-licence-after-offence
  learningPoint: consequences
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 3 §; 1998:488 5 kap. 9 §
  sv:
    text: En förare döms till böter för rattfylleri med 0,7 promille. Vad händer normalt med körkortet?
    correct: Det återkallas
    wrong:
      - Ingenting, eftersom böterna är straffet
      - Föraren får en varning första gången
      - Det gäller tills vidare för resor till jobbet
    explanation: Återkallelsen kommer utöver straffet. En varning kan bara räcka om det finns särskilda skäl och halten var under 0,5 promille.
  en:
    text: A driver is fined for drink-driving with 0.7 per mille. What normally happens to the licence?
    correct: It is revoked
    wrong:
      - Nothing, because the fine is the penalty
      - The driver gets a warning the first time
      - It stays valid for journeys to work
    explanation: Revocation comes in addition to the penalty. A warning can only be enough if there are special reasons and the level was below 0.5 per mille.

- key: impairment-alcohol-interlock
  learningPoint: consequences
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 16-19 §§
  sv:
    text: Vem kan efter ansökan få körkort med villkor om alkolås i stället för att få det återkallat?
    correct: Den som har kört alkoholpåverkad och inte använder narkotika
    wrong:
      - Den som har kört narkotikapåverkad och inte dricker alkohol
      - Den som har kört mycket för fort men varit nykter
      - Den som har somnat under körningen
    explanation: Alkolås är en möjlighet efter rattfylleri som beror på alkohol. Låset mäter alkohol i utandningsluften och hjälper inte mot narkotika, så den som använder narkotika får avslag.
  en:
    text: Who can apply for, and be granted, a licence with an alcohol interlock condition instead of having it revoked?
    correct: Someone who drove after drinking and uses no narcotics
    wrong:
      - Someone who drove on narcotics and does not drink alcohol
      - Someone who drove far too fast but was sober
      - Someone who fell asleep while driving
    explanation: An interlock is an option after drink-driving caused by alcohol. It measures alcohol in the breath and is no help against narcotics, so users of narcotics are refused.

- key: impairment-forfeiture
  learningPoint: consequences
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 7 §
  sv:
    text: En person döms gång på gång för rattfylleri med sitt eget fordon. Vad kan hända med fordonet?
    correct: Det kan förverkas, så att ägaren förlorar det
    wrong:
      - Det kan hållas kvar i högst ett dygn
      - Det måste genomgå en extra kontrollbesiktning
      - Ingenting, så länge det är försäkrat
    explanation: Ett fordon som har använts vid rattfylleri får förverkas om det behövs för att förebygga nya brott. Tidigare rattfylleri väger tungt i den bedömningen.
  en:
    text: A person is convicted again and again of drink-driving in their own vehicle. What can happen to the vehicle?
    correct: It can be forfeited, so that the owner loses it
    wrong:
      - It can be held for 24 hours at most
      - It must pass an extra roadworthiness test
      - Nothing, as long as it is insured
    explanation: A vehicle used for drink-driving may be forfeited if that is needed to prevent new offences. Earlier drink-driving weighs heavily in that decision.

- key: impairment-lending-to-drunk-friend
  learningPoint: preventing-drink-driving
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §; 1962:700 23 kap. 4 §
  sv:
    text: Du lånar ut ditt fordon till en vän som du vet är berusad. Du åker inte med. Vem kan straffas?
    correct: Både vännen och jag
    wrong:
      - Vännen, men inte jag
      - Jag som ägare, men inte vännen
      - Vännen, och jag först om det sker en olycka
    explanation: Vännen begår rattfylleri, och du kan dömas för medhjälp eftersom du gjorde körningen möjlig. Det krävs varken att du åker med eller att något händer.
  en:
    text: You lend your vehicle to a friend who you know is drunk. You do not go along. Who can be punished?
    correct: Both my friend and I
    wrong:
      - My friend, but not I
      - I as the owner, but not my friend
      - My friend, and I too if there is an accident
    explanation: Your friend commits drink-driving, and you can be convicted of aiding it because you made the drive possible. You need not go along, and nothing needs to happen.

- key: impairment-drunk-guest-drives-off
  learningPoint: preventing-drink-driving
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En tydligt berusad gäst kör iväg från en fest trots att du har försökt hindra det. Vad gör du?
    correct: Ringer 112 direkt
    wrong:
      - Kör efter och försöker stoppa fordonet
      - Ringer föraren och ber om försiktig körning
      - Tipsar polisen nästa dag
    explanation: Ett pågående rattfylleri är akut fara för liv, så ring 112. Att jaga fordonet eller ringa föraren gör körningen ännu farligare.
  en:
    text: A clearly drunk guest drives away from a party although you have tried to prevent it. What do you do?
    correct: Call 112 at once
    wrong:
      - Follow and try to stop the vehicle
      - Phone the driver and ask them to take care
      - Tell the police the next day
    explanation: Drink-driving in progress is an immediate danger to life, so call 112. Chasing the vehicle or phoning the driver makes the drive even more dangerous.

- key: impairment-planning-journey-home
  learningPoint: preventing-drink-driving
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du ska på en fest där det serveras alkohol. Vilken plan skyddar bäst mot rattfylleri?
    correct: Att ordna hemresan i förväg och lämna fordonet hemma
    wrong:
      - Att köra dit och känna efter när festen är slut
      - Att köra dit och sluta dricka en timme före hemfärden
      - Att låta den som har druckit minst köra hem
    explanation: Alkohol försämrar just det omdöme som du behöver för att avstå från att köra. Fatta därför beslutet medan du är nykter. Den som har druckit minst kan ändå ligga över gränsen.
  en:
    text: You are going to a party where alcohol is served. Which plan protects best against drink-driving?
    correct: Arranging the journey home beforehand and leaving the vehicle behind
    wrong:
      - Driving there and seeing how I feel when the party ends
      - Driving there and stopping drinking an hour before leaving
      - Letting whoever has drunk least drive home
    explanation: Alcohol impairs the very judgement you need to decide not to drive. So make the decision while you are sober. Whoever has drunk least can still be over the limit.

- key: impairment-weaving-vehicle-ahead
  learningPoint: preventing-drink-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/impairment-weaving-vehicle
  source: driving technique
  sv:
    text: Du kör fordon A. B har länge vinglat över vägen och hållit ojämn fart. Vad gör du?
    correct: Ökar avståndet och larmar 112 när jag kan ringa säkert
    wrong:
      - Kör om så snart som möjligt för att få B bakom mig
      - Kör nära och signalerar tills B stannar vid vägkanten
      - Kör upp bredvid för att se hur föraren mår
    explanation: Föraren kan vara påverkad, sjuk eller på väg att somna och kan svänga ut när som helst. Bakom B och på långt avstånd har du kontroll. Bredvid B har du ingen marginal.
  en:
    text: You are driving vehicle A. B has been weaving across the road at an uneven speed for some time. What do you do?
    correct: Drop back and call 112 when I can do so safely
    wrong:
      - Overtake as soon as possible to get B behind me
      - Drive close and signal until B stops at the roadside
      - Pull alongside to see how the driver is
    explanation: The driver may be intoxicated, ill or falling asleep, and could swerve at any moment. Well behind B you are in control. Beside B you have no margin.

- key: impairment-narcotics-limit
  learningPoint: narcotics
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1951:649 4 §
  sv:
    text: En förare rökte cannabis i går och känner sig opåverkad. Ett blodprov visar en liten mängd av det narkotiska ämnet. Vad gäller?
    correct: Det är rattfylleri, eftersom gränsen är noll
    wrong:
      - Det är rattfylleri först om körningen var osäker
      - Det är tillåtet efter tolv timmar
      - Det är tillåtet, eftersom mängden är liten
    explanation: Det räcker att ett narkotiskt ämne finns kvar i blodet under eller efter färden. Hur föraren känner sig eller kör har ingen betydelse.
  en:
    text: A driver smoked cannabis yesterday and feels unaffected. A blood test shows a small amount of the narcotic. What applies?
    correct: It is drink-driving, because the limit is zero
    wrong:
      - It is drink-driving if the driving was also unsafe
      - It is allowed after twelve hours
      - It is allowed, because the amount is small
    explanation: It is enough that a narcotic remains in the blood during or after the journey. How the driver feels or drives makes no difference.

- key: impairment-cannabis-effect
  learningPoint: narcotics
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Hur påverkar cannabis en förare?
    correct: Uppmärksamheten och känslan för tid och avstånd försämras
    wrong:
      - Föraren blir lugnare och upptäcker därför fler risker
      - Reaktionerna blir snabbare men mindre exakta
      - Balansen försämras men inte tankeförmågan
    explanation: Cannabis gör det svårare att ta in flera saker samtidigt och att bedöma fart och avstånd. Att föraren känner sig lugn gör inte körningen säkrare.
  en:
    text: How does cannabis affect a driver?
    correct: Attention and the sense of time and distance get worse
    wrong:
      - The driver is calmer and therefore spots more risks
      - Reactions become faster but less precise
      - Balance gets worse but thinking does not
    explanation: Cannabis makes it harder to take in several things at once and to judge speed and distance. Feeling calm does not make the driving safer.

- key: impairment-stimulant-effect
  learningPoint: narcotics
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vilken är den typiska trafikfaran med amfetamin och kokain?
    correct: Föraren överskattar sig och märker inte sin trötthet
    wrong:
      - Föraren blir för försiktig och kör för långsamt
      - Föraren blir sömnig direkt efter intaget
      - Föraren tappar kraften i armar och ben
    explanation: Drogerna ger en falsk känsla av skärpa, och det leder till hög fart och stora risker. Tröttheten finns kvar och kan slå till plötsligt när verkan avtar.
  en:
    text: What is the typical traffic danger of amphetamine and cocaine?
    correct: Drivers overrate themselves and miss their tiredness
    wrong:
      - Drivers become overcautious and drive much too slowly
      - Drivers get sleepy right after taking them
      - Drivers lose strength in their arms and legs
    explanation: These drugs give a false sense of sharpness, which leads to high speed and great risks. The tiredness remains and can strike suddenly as the effect wears off.

- key: impairment-medicine-responsibility
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:1276 3 kap. 1 §
  sv:
    text: Vem ansvarar för att du inte kör när ett läkemedel gör dig trafikfarlig?
    correct: Jag som förare
    wrong:
      - Läkaren som skrev receptet
      - Apoteket
      - Tillverkaren av läkemedlet
    explanation: Läkare, apotek och bipacksedel ger dig information, men det är du som måste avgöra om du kan köra säkert. Det gäller även om ingen har varnat dig.
  en:
    text: Who is responsible for you not driving when a medicine makes you unsafe in traffic?
    correct: I, as the driver
    wrong:
      - The doctor who prescribed it
      - The pharmacy
      - The maker of the medicine
    explanation: Doctors, pharmacies and the leaflet give you information, but you must decide whether you can drive safely. That applies even if nobody has warned you.

- key: impairment-prescribed-but-drowsy
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: Du tar ett starkt smärtstillande medel precis som läkaren har sagt och blir så dåsig att du inte kör säkert. Kan du dömas för rattfylleri?
    correct: Ja, trots att jag följer ordinationen
    wrong:
      - Ja, men först om jag också har druckit alkohol
      - Nej, inte om jag har receptet med mig
      - Nej, läkemedel omfattas inte
    explanation: Ordinationen ger undantag från nollgränsen för narkotika, men inte rätt att köra påverkad. Kan du inte köra säkert är det rattfylleri.
  en:
    text: You take a strong painkiller exactly as your doctor said and become too drowsy to drive safely. Can you be convicted of drink-driving?
    correct: Yes, even though I follow the prescription
    wrong:
      - Yes, but not unless I have also drunk alcohol
      - No, not if I carry the prescription
      - No, medicines are not covered
    explanation: A prescription exempts you from the zero limit for narcotics, but gives no right to drive impaired. If you cannot drive safely, it is drink-driving.

- key: impairment-narcotic-medicine-allowed
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 4 §
  sv:
    text: När får du köra med ett narkotikaklassat läkemedel i blodet?
    correct: När jag följer min ordination och kan köra säkert
    wrong:
      - När jag har fått det av en anhörig och kan köra säkert
      - När jag har recept, oavsett vilken dos jag tar
      - När det har gått minst fyra timmar
    explanation: 'Två saker krävs: läkemedlet ska vara taget enligt en ordination till dig, och det får inte göra körningen osäker. Någon annans tabletter eller en högre dos omfattas av nollgränsen.'
  en:
    text: When may you drive with a medicine classed as a narcotic in your blood?
    correct: When I follow my prescription and can drive safely
    wrong:
      - When a relative gave it to me and I can drive safely
      - When I have a prescription, whatever dose I take
      - When at least four hours have passed
    explanation: 'Two things are required: the medicine must be taken as prescribed for you, and it must not make your driving unsafe. Someone else''s tablets or a higher dose fall under the zero limit.'

- key: impairment-non-prescription-medicine
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du har köpt receptfria tabletter mot åksjuka. Hur får du veta om de kan påverka körningen?
    correct: Jag läser bipacksedeln eller frågar på apoteket
    wrong:
      - Jag provkör en kort sträcka och känner efter
      - Jag utgår från att receptfria medel är ofarliga i trafiken
      - Jag frågar en vän som har tagit dem
    explanation: Även receptfria läkemedel kan göra dig dåsig, och det står i så fall i bipacksedeln. Verkan skiljer sig mellan personer, och trafiken är fel plats att prova på.
  en:
    text: You have bought non-prescription tablets for travel sickness. How do you find out whether they can affect your driving?
    correct: I read the leaflet or ask at the pharmacy
    wrong:
      - I drive a short way and see how I feel
      - I assume that non-prescription medicines are safe in traffic
      - I ask a friend who has taken them
    explanation: Non-prescription medicines can also make you drowsy, and if so the leaflet says so. The effect differs between people, and traffic is the wrong place to test it.

- key: impairment-medicine-with-alcohol
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du tar ett lugnande läkemedel och dricker ett enda glas vin. Vad måste du räkna med?
    correct: Att de kan förstärka varandras verkan
    wrong:
      - Att vinet tar bort läkemedlets biverkningar
      - Att läkemedlet bryter ner alkoholen
      - Att inget händer under 0,2 promille
    explanation: Både alkohol och lugnande medel dämpar hjärnan. Tillsammans kan de göra dig kraftigt påverkad även om alkoholhalten är låg.
  en:
    text: You take a sedative and drink a single glass of wine. What must you expect?
    correct: That they can strengthen each other's effect
    wrong:
      - That the wine removes the side effects
      - That the medicine breaks down the alcohol
      - That nothing happens below 0.2 per mille
    explanation: Both alcohol and sedatives slow the brain. Together they can leave you heavily impaired even though your alcohol level is low.

- key: impairment-new-medicine
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du använder ett läkemedel som kan ge dåsighet. När är risken i trafiken oftast störst?
    correct: I början av behandlingen och när dosen höjs
    wrong:
      - När jag har tagit samma dos i flera månader
      - När jag tar det vid samma tid varje dag
      - När förpackningen nästan är slut
    explanation: Biverkningarna är ofta starkast innan kroppen har vant sig. Avstå från att köra tills du vet hur du reagerar på läkemedlet eller den nya dosen.
  en:
    text: You use a medicine that can cause drowsiness. When is the risk in traffic usually greatest?
    correct: At the start of treatment and when the dose is raised
    wrong:
      - When I have taken the same dose for several months
      - When I take it at the same time every day
      - When the packet is almost empty
    explanation: Side effects are often strongest before the body has adjusted. Do not drive until you know how you react to the medicine or the new dose.

- key: impairment-sleeping-pill
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du tog en sömntablett sent i natt och ska köra tidigt på morgonen. Vad bör du tänka på?
    correct: Den kan fortfarande göra mig långsam
    wrong:
      - Den slutar verka i samma stund som jag vaknar
      - Den gör mig säkrare, eftersom jag sov djupt
      - Den slutar verka om jag dricker kaffe
    explanation: Sömnmedel kan finnas kvar i kroppen långt in på nästa dag och förlänga reaktionstiden. Att du är vaken eller har druckit kaffe betyder inte att verkan är över.
  en:
    text: You took a sleeping pill late last night and are due to drive early in the morning. What should you bear in mind?
    correct: It may still slow me down
    wrong:
      - It stops working the moment I wake up
      - It makes me safer, because I slept deeply
      - It stops working if I drink coffee
    explanation: Sleeping pills can stay in the body well into the next day and lengthen your reaction time. Being awake or having had coffee does not mean that the effect is over.

- key: impairment-skipping-medicine
  learningPoint: medicines
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du tar medicin varje dag mot en sjukdom och undrar om den påverkar körningen. Vad gör du inför en långresa?
    correct: Rådgör med läkare eller apotek
    wrong:
      - Hoppar över medicinen på resdagen
      - Halverar dosen på egen hand
      - Tar dubbel dos kvällen före
    explanation: Sjukdomen kan vara farligare i trafiken än läkemedlet, och en ändrad dos kan ge nya biverkningar. Ändra därför inget utan att fråga.
  en:
    text: You take medicine every day for an illness and wonder whether it affects your driving. What do you do before a long journey?
    correct: Ask a doctor or pharmacist for advice
    wrong:
      - Skip the medicine on the day
      - Halve the dose on my own
      - Take a double dose the night before
    explanation: The illness may be more dangerous in traffic than the medicine, and a changed dose can bring new side effects. So change nothing without asking.

- key: impairment-riskiest-hours
  learningPoint: fatigue-causes
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: När på dygnet är risken störst att en förare somnar?
    correct: Mellan klockan 02 och 05
    wrong:
      - Mellan klockan 09 och 12
      - Mellan klockan 17 och 20
      - Mellan klockan 20 och 23
    explanation: Sent på natten är kroppens dygnsrytm inställd på sömn, även om du har vilat innan. På kvällen är de flesta betydligt piggare, trots att det kan vara mörkt.
  en:
    text: At what time of day is a driver most likely to fall asleep?
    correct: Between 02:00 and 05:00
    wrong:
      - Between 09:00 and 12:00
      - Between 17:00 and 20:00
      - Between 20:00 and 23:00
    explanation: In the small hours your body clock is set for sleep, even if you have rested beforehand. In the evening most people are far more alert, although it may be dark.

- key: impairment-monotony
  learningPoint: fatigue-causes
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: I vilken miljö blir du lättast sömnig när du kör?
    correct: På en rak och jämn väg med lite trafik
    wrong:
      - På en smal och kurvig väg med många möten
      - I tät stadstrafik
      - På en okänd väg med många korsningar
    explanation: När nästan inget händer får hjärnan för lite att göra, och tröttheten tar över. Den väg som känns lättast är därför den där du lättast somnar.
  en:
    text: In which setting do you most easily get sleepy while driving?
    correct: On a straight, smooth road with little traffic
    wrong:
      - On a narrow, winding road with much oncoming traffic
      - In dense town traffic
      - On an unfamiliar road with many junctions
    explanation: When almost nothing happens, the brain has too little to do and tiredness takes over. The road that feels easiest is therefore the one where you most easily fall asleep.

- key: impairment-awake-all-night
  learningPoint: fatigue-causes
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du har varit vaken i ett helt dygn men är nykter. Hur är din körförmåga?
    correct: Ungefär som hos en rattfull förare
    wrong:
      - Normal, så länge det är ljust ute
      - Normal, så länge jag inte gäspar
      - Något sämre, men reaktionstiden är som vanligt
    explanation: Ett dygn utan sömn försämrar reaktion och omdöme lika mycket som en alkoholhalt klart över gränsen. Dagsljus tar inte bort sömnbristen.
  en:
    text: You have been awake for a full 24 hours but are sober. How is your driving ability?
    correct: About the same as a drunk driver's
    wrong:
      - Normal, as long as it is daylight
      - Normal, as long as I am not yawning
      - Slightly worse, but with my usual reaction time
    explanation: Twenty-four hours without sleep impairs reactions and judgement as much as an alcohol level well over the limit. Daylight does not remove the lack of sleep.

- key: impairment-sleep-apnoea
  learningPoint: fatigue-causes
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du snarkar kraftigt och håller ofta på att somna på dagen, trots åtta timmar i sängen. Vad bör du göra som förare?
    correct: Söka vård och inte köra när jag är sömnig
    wrong:
      - Dricka energidryck före varje körning
      - Ta sömntabletter så att jag sover djupare på natten
      - Köra som vanligt men undvika mörker
    explanation: Det kan vara sömnapné, där andningsuppehåll förstör sömnen. Obehandlad ökar den risken att somna i trafiken även mitt på dagen, men den går att behandla.
  en:
    text: You snore heavily and often nearly fall asleep by day, despite eight hours in bed. What should you do as a driver?
    correct: See a doctor and not drive when I am sleepy
    wrong:
      - Have an energy drink before every drive
      - Take sleeping pills to sleep more deeply at night
      - Drive as usual but avoid darkness
    explanation: It may be sleep apnoea, in which pauses in breathing ruin your sleep. Untreated, it raises the risk of falling asleep in traffic even at midday, but it can be treated.

- key: impairment-early-sign
  learningPoint: fatigue-signs
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vilket är ett tidigt tecken på att du börjar bli för trött för att köra?
    correct: Jag får svårt att hålla jämn fart
    wrong:
      - Jag tittar oftare i speglarna
      - Jag får snabbare puls och svettiga händer
      - Jag upptäcker vägmärken tidigare
    explanation: Ojämn fart, gäspningar och tankar som vandrar visar att koncentrationen sviktar. Snabb puls och svettiga händer tyder snarare på stress.
  en:
    text: Which is an early sign that you are getting too tired to drive?
    correct: I find it hard to keep a steady speed
    wrong:
      - I check the mirrors more often
      - I get a faster pulse and sweaty hands
      - I notice road signs earlier
    explanation: An uneven speed, yawning and wandering thoughts show that your concentration is failing. A fast pulse and sweaty hands point to stress instead.

- key: impairment-afternoon-dip
  learningPoint: fatigue-causes
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du ska köra en hel dag i dagsljus. När bör du vara mest vaksam på sömnighet?
    correct: På eftermiddagen, efter en stor lunch
    wrong:
      - På förmiddagen, ett par timmar efter frukost
      - Strax före lunch, när jag börjar bli hungrig
      - Direkt efter en paus med en promenad
    explanation: Dygnsrytmen har en svacka på eftermiddagen, och tung mat förstärker den. Dagsljus skyddar alltså inte mot att somna. På förmiddagen är de flesta som piggast.
  en:
    text: You will be driving all day in daylight. When should you be most on guard against sleepiness?
    correct: In the afternoon, after a large lunch
    wrong:
      - In the morning, two hours after breakfast
      - Just before lunch, as I start to get hungry
      - Straight after a break with a walk
    explanation: Your body clock has a dip in the afternoon, and a heavy meal deepens it. So daylight is no protection against falling asleep. Most people are at their most alert in the morning.

- key: impairment-drifting-at-night
  learningPoint: fatigue-signs
  categories: [car, truck, motorcycle, moped]
  image: scenes/impairment-drifting-at-night
  source: physiology
  sv:
    text: Du kör fordon A, rycker till och märker att du har hamnat så här. Du minns inte de senaste sekunderna. Vad har troligen hänt?
    correct: Jag har sovit en kort stund och kan snart somna igen
    wrong:
      - Jag har vilat en kort stund och är nu piggare än förut
      - Jag har kört på rutin, vilket är ofarligt
      - Jag har fått tunnelseende av farten
    explanation: Minnesluckan och kursen tyder på mikrosömn. Skrämseln piggar upp en kort stund, men sömnbehovet är kvar. Stanna på närmaste säkra plats.
  en:
    text: You are driving vehicle A, give a start and find yourself in this position. You cannot remember the last few seconds. What has probably happened?
    correct: I slept briefly and may soon fall asleep again
    wrong:
      - I rested briefly and am now more alert than before
      - I was driving from habit, which is harmless
      - My speed gave me tunnel vision
    explanation: The gap in your memory and your course point to microsleep. The fright wakes you up for a moment, but the need for sleep remains. Stop at the nearest safe place.

- key: impairment-typical-accident
  learningPoint: fatigue-signs
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vilken olycka är mest typisk för en förare som somnar?
    correct: En singelolycka utan bromsspår
    wrong:
      - En sladd efter en hård inbromsning
      - En krock under en omkörning
      - En krock vid backning
    explanation: Den som sover varken styr eller bromsar, så fordonet lämnar vägen i full fart. Därför blir trötthetsolyckor ofta mycket allvarliga.
  en:
    text: Which accident is most typical of a driver who falls asleep?
    correct: A single-vehicle accident with no skid marks
    wrong:
      - A skid after hard braking
      - A collision while overtaking
      - A collision while reversing
    explanation: A sleeping driver neither steers nor brakes, so the vehicle leaves the road at full speed. That is why fatigue accidents are often very serious.

- key: impairment-rest-area
  learningPoint: fatigue-remedies
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/H13
  source: physiology
  sv:
    text: Dina ögonlock känns tunga när du ser det här märket. Vad hjälper bäst?
    correct: Att stanna där och sova omkring 20 minuter
    wrong:
      - Att stanna där och sträcka på benen i fem minuter
      - Att köra vidare med kall luft mot ansiktet
      - Att köra vidare och sjunga högt
    explanation: Märket visar en rastplats. En kort sömn minskar själva sömnbehovet, medan rörelse, kyla och ljud bara piggar upp i några minuter.
  en:
    text: Your eyelids feel heavy when you see this sign. What helps most?
    correct: Stopping there and sleeping for about 20 minutes
    wrong:
      - Stopping there and stretching my legs for five minutes
      - Driving on with cold air on my face
      - Driving on and singing loudly
    explanation: The sign shows a rest area. A short sleep reduces the need for sleep itself, while movement, cold and noise only perk you up for a few minutes.

- key: impairment-nearly-home
  learningPoint: fatigue-remedies
  categories: [car, truck, motorcycle, moped]
  source: physiology; 1998:1276 3 kap. 1 §
  sv:
    text: Du kör hem efter ett nattpass och har tio minuter kvar när du märker att du är nära att nicka till. Vad gör du?
    correct: Stannar på en säker plats och sover eller ordnar skjuts
    wrong:
      - Fortsätter, eftersom jag kan vägen utantill
      - Ökar farten för att hinna hem innan jag somnar
      - Sänker farten och anstränger mig att vara vaken
    explanation: Du kan inte hindra mikrosömn med viljan, och några sekunder räcker för en olycka. En välkänd väg gör snarare att du slappnar av ännu mer.
  en:
    text: You are driving home after a night shift, with ten minutes to go, when you notice that you are about to nod off. What do you do?
    correct: Stop somewhere safe and sleep or arrange a lift
    wrong:
      - Carry on, because I know the road by heart
      - Speed up to get home before I fall asleep
      - Slow down and try hard to stay awake
    explanation: You cannot prevent microsleep by willpower, and a few seconds are enough for an accident. A familiar road tends to make you relax even more.

- key: impairment-planning-long-drive
  learningPoint: fatigue-remedies
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du ska köra en långtur på flera timmar. Vilket upplägg ger minst risk för trötthet?
    correct: Starta utsövd på morgonen och ta paus minst varannan timme
    wrong:
      - Starta direkt efter jobbet och ta paus när jag blir sömnig
      - Köra på natten, när trafiken är lugn
      - Äta ett stort mål först och sedan köra utan paus
    explanation: God sömn, körning på dagen och regelbundna pauser förebygger trötthet. Väntar du med pausen tills du är sömnig har du redan kört sämre en bra stund.
  en:
    text: You are planning a journey of several hours. Which plan gives the lowest risk of fatigue?
    correct: Start rested in the morning and break at least every two hours
    wrong:
      - Start straight after work and take a break once I become sleepy
      - Drive at night, when traffic is calm
      - Eat a large meal first and then drive without a break
    explanation: Good sleep, daytime driving and regular breaks prevent fatigue. If you put off the break until you are sleepy, you have already been driving worse for some time.

- key: impairment-caffeine
  learningPoint: fatigue-remedies
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vad stämmer om kaffe och energidryck när du har sovit för lite?
    correct: De kan hjälpa en stund, men sömnbehovet är kvar
    wrong:
      - De ersätter ungefär en timmes sömn per kopp eller burk
      - De hindrar mikrosömn så länge jag fyller på
      - De verkar direkt och räcker hela natten
    explanation: Koffein döljer tröttheten en tid men tar inte bort den. Är sömnbristen stor kan du somna trots koffeinet.
  en:
    text: What is true of coffee and energy drinks when you have slept too little?
    correct: They may help for a while, but I still need sleep
    wrong:
      - They replace about an hour of sleep per cup or can
      - They prevent microsleep as long as I top up
      - They work at once and last all night
    explanation: Caffeine hides tiredness for a time but does not remove it. If you are very short of sleep, you can fall asleep despite the caffeine.
