- key: attitudes-main-accident-factor
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vad bidrar till flest trafikolyckor?
    correct: Trafikanternas beteende
    wrong:
      - Tekniska fel på fordonen
      - Brister i vägens beläggning
      - Dåligt väder
    explanation: Ouppmärksamhet, felbedömningar och risktagande finns med i de flesta olyckor. Även i dåligt väder är det oftast förarens val av fart och avstånd som avgör.
  en:
    text: What contributes to most road accidents?
    correct: The behaviour of road users
    wrong:
      - Technical faults in vehicles
      - Defects in the road surface
      - Bad weather
    explanation: Inattention, misjudgement and risk-taking are involved in most accidents. Even in bad weather, the driver's choice of speed and distance usually decides the outcome.

- key: attitudes-hand-held-speaker
  learningPoint: phone-rule
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:1276 4 kap. 10 e §
  sv:
    text: Får du hålla mobilen i handen och prata i den medan du kör?
    correct: Nej, inte ens om körningen är opåverkad
    wrong:
      - Ja, om jag använder högtalarfunktionen
      - Ja, om samtalet inte påverkar min körning
      - Ja, om jag kör högst 30 km/h
    explanation: Du får inte använda en mobil som du håller i handen när du kör ett motordrivet fordon på väg. Det hjälper inte att högtalaren är på eller att farten är låg.
  en:
    text: May you hold your phone in your hand and talk on it while driving?
    correct: No, not even if my driving is unaffected
    wrong:
      - Yes, if I use the loudspeaker
      - Yes, if the call does not affect my driving
      - Yes, at up to 30 km/h
    explanation: You must not use a phone held in your hand when driving a motor-driven vehicle on a road. It does not help that the loudspeaker is on or that your speed is low.

- key: attitudes-phone-in-holder
  learningPoint: phone-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 4 kap. 10 e §
  sv:
    text: Mobilen sitter i en hållare på ditt fordon. Vad gäller för att använda den under färd?
    correct: Det är tillåtet om körningen inte försämras
    wrong:
      - Det är tillåtet utan villkor när den sitter fast
      - Det är tillåtet för kartor men inte för samtal
      - Det är förbjudet att röra den
    explanation: En hållare gör inte all användning laglig. Du får bara ägna dig åt mobilen om det inte påverkar körningen negativt, vad du än använder den till.
  en:
    text: Your phone is in a holder on your vehicle. What applies to using it while driving?
    correct: It is allowed if my driving does not suffer
    wrong:
      - It is allowed without conditions when it is mounted
      - It is allowed for maps but not for calls
      - It is prohibited to touch it
    explanation: A holder does not make all use legal. You may only attend to the phone if it does not impair your driving, whatever you use it for.

- key: attitudes-phone-in-slow-queue
  learningPoint: phone-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 4 kap. 10 e §
  sv:
    text: Du rullar fram i gångfart i en kö och vill ta upp mobilen för att titta på kartan. Vad gäller?
    correct: Det är förbjudet, eftersom jag då håller den i handen
    wrong:
      - Det är tillåtet, eftersom jag varken ringer eller skriver
      - Det är tillåtet, eftersom jag kör i gångfart
      - Det är tillåtet om jag tittar högst två sekunder
    explanation: Förbudet gäller all användning av en mobil som hålls i handen under färd, också kartor. I en kö kan fordonet framför dessutom stanna när som helst.
  en:
    text: You are rolling at walking speed in a queue and want to pick up your phone to look at the map. What applies?
    correct: It is prohibited, because I would be holding it
    wrong:
      - It is allowed, because I am neither calling nor typing
      - It is allowed, because I am at walking speed
      - It is allowed if I look for two seconds at most
    explanation: The ban covers all use of a hand-held phone while driving, including maps. In a queue, the vehicle ahead can also stop at any moment.

- key: attitudes-hands-free-risk
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Varför kan ett samtal vara farligt även med handsfree?
    correct: Jag missar saker trots att jag tittar på vägen
    wrong:
      - Jag får sämre synskärpa av ljudet
      - Fordonets bromssträcka blir längre
      - Mobilen stör elektroniken i fordonet
    explanation: Samtalet upptar tankarna, så hjärnan bearbetar mindre av det ögonen ser. Det är reaktionstiden som blir längre, inte bromssträckan.
  en:
    text: Why can a call be dangerous even with a hands-free phone?
    correct: I miss things although I am looking at the road
    wrong:
      - The sound reduces my visual acuity
      - The vehicle's braking distance gets longer
      - The phone disturbs the vehicle's electronics
    explanation: The call occupies your thoughts, so your brain processes less of what your eyes see. It is your reaction time that gets longer, not the braking distance.

- key: attitudes-distance-while-looking-away
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Du kör i 36 km/h och tittar på en skärm i tre sekunder. Hur långt kör du utan att se vägen?
    correct: 30 meter
    wrong:
      - 10 meter
      - 18 meter
      - 108 meter
    explanation: 36 km/h är 10 meter per sekund, så det blir 30 meter. På den sträckan hinner ett barn springa ut eller en kö stanna.
  en:
    text: You are driving at 36 km/h and look at a screen for three seconds. How far do you travel without seeing the road?
    correct: 30 metres
    wrong:
      - 10 metres
      - 18 metres
      - 108 metres
    explanation: 36 km/h is 10 metres per second, which makes 30 metres. In that distance a child can run out or a queue can stop.

- key: attitudes-worst-distraction
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken syssla ökar olycksrisken mest under körning?
    correct: Att skriva ett meddelande
    wrong:
      - Att lyssna på talade väganvisningar
      - Att kasta en blick på hastighetsmätaren
      - Att lyssna på radio
    explanation: När du skriver lämnar både blicken, handen och tanken körningen, ofta i flera sekunder. Att lyssna tar en del uppmärksamhet, men du ser fortfarande vägen.
  en:
    text: Which activity raises the accident risk most while driving?
    correct: Typing a message
    wrong:
      - Listening to spoken directions
      - Glancing at the speedometer
      - Listening to the radio
    explanation: When you type, your eyes, hand and mind all leave the driving, often for several seconds. Listening takes some attention, but you can still see the road.

- key: attitudes-changing-destination
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology; 1998:1276 4 kap. 10 e §
  sv:
    text: Du behöver skriva in en ny adress i navigatorn under en resa. Hur gör du?
    correct: Stannar på en lämplig plats och skriver
    wrong:
      - Skriver några bokstäver i taget på en raksträcka
      - Sänker farten och skriver snabbt
      - Skriver medan jag följer fordonet framför
    explanation: Att skriva en adress kräver många blickar bort från vägen, och tankarna är kvar på skärmen även mellan dem. Lägre fart eller rak väg gör det inte säkert.
  en:
    text: You need to enter a new address in the satnav during a journey. How do you do it?
    correct: Stop in a suitable place and type it
    wrong:
      - Type a few letters at a time on a straight road
      - Slow down and type quickly
      - Type while following the vehicle ahead
    explanation: Typing an address takes many glances away from the road, and your mind stays on the screen between them. A lower speed or a straight road does not make it safe.

- key: attitudes-dropped-object
  learningPoint: distraction
  categories: [car, truck]
  source: traffic psychology
  sv:
    text: Dina solglasögon faller ner på golvet på passagerarsidan medan du kör. Vad gör du?
    correct: Låter dem ligga tills jag har stannat säkert
    wrong:
      - Tar upp dem snabbt när vägen är rak och fri från möten
      - Slår på farthållaren och tar upp dem
      - Känner efter dem med blicken på vägen
    explanation: När du sträcker dig vrider du lätt på ratten och tappar uppsikten. Det gäller även om du försöker hålla blicken på vägen.
  en:
    text: Your sunglasses fall on the passenger-side floor while you are driving. What do you do?
    correct: Leave them until I have stopped safely
    wrong:
      - Grab them quickly when the road is straight and clear
      - Set the cruise control and pick them up
      - Feel for them with my eyes on the road
    explanation: When you reach for something, you easily turn the wheel and lose your view. That happens even if you try to keep your eyes on the road.

- key: attitudes-passenger-conversation
  learningPoint: distraction
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du är mitt i ett samtal när du närmar dig en korsning med mycket trafik. Vad är lämpligast?
    correct: Att pausa samtalet tills jag är igenom
    wrong:
      - Att prata vidare så att jag håller mig avspänd
      - Att prata vidare och följa fordonet framför
      - Att skynda mig igenom korsningen
    explanation: Uppmärksamheten räcker inte till två krävande uppgifter samtidigt. Samtalet kan vänta. Att fordonet framför kör betyder inte att det är fritt för dig.
  en:
    text: You are in the middle of a conversation as you approach a busy junction. What is most suitable?
    correct: Pausing the conversation until I am through
    wrong:
      - Talking on so that I stay relaxed
      - Talking on and following the vehicle ahead
      - Hurrying through the junction
    explanation: Your attention is not enough for two demanding tasks at once. The conversation can wait. That the vehicle ahead goes does not mean that it is clear for you.

- key: attitudes-peripheral-vision
  learningPoint: field-of-vision
  categories: [car, truck, motorcycle, moped]
  image: diagrams/attitudes-field-of-vision
  source: physiology
  sv:
    text: Bilden visar en förares synfält. Vad är seendet i område B bäst på?
    correct: Att upptäcka rörelser
    wrong:
      - Att läsa text på skyltar
      - Att skilja färger åt
      - Att bedöma avstånd exakt
    explanation: B är periferiseendet. Det är oskarpt men reagerar på rörelse, så att du kan flytta blicken dit. Detaljer och text ser du bara i det smala området A.
  en:
    text: The picture shows a driver's field of vision. What is the vision in area B best at?
    correct: Detecting movement
    wrong:
      - Reading text on signs
      - Telling colours apart
      - Judging distances exactly
    explanation: B is peripheral vision. It is blurred but reacts to movement, so that you can turn your eyes there. You only see details and text in the narrow area A.

- key: attitudes-sharp-vision
  learningPoint: field-of-vision
  categories: [car, truck, motorcycle, moped]
  free: true
  source: physiology
  sv:
    text: Varför behöver du flytta blicken ofta när du kör?
    correct: Jag ser skarpt i en mycket liten del av synfältet
    wrong:
      - Mitt synfält är normalt inte bredare än 45 grader
      - Ögonen uppfattar inte rörelser när de hålls stilla
      - Det hindrar mig från att bli bländad
    explanation: Synfältet är ungefär 180 grader, men bara ett par grader i mitten är skarpa. För att förstå vad som händer vid sidan måste du titta dit.
  en:
    text: Why do you need to move your eyes often when driving?
    correct: I see sharply in a very small part of my field of vision
    wrong:
      - My field of vision is normally no wider than 45 degrees
      - My eyes cannot detect movement when they are still
      - It stops me from being dazzled
    explanation: Your field of vision is about 180 degrees, but only a couple of degrees in the middle are sharp. To understand what is happening to the side, you have to look there.

- key: attitudes-sensing-lost-grip
  learningPoint: other-senses
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vägen ser torr ut, men fordonet börjar glida lite i en kurva. Vilka sinnen brukar varna dig först?
    correct: Känseln och balansen
    wrong:
      - Synen och hörseln
      - Hörseln och lukten
      - Lukten och periferiseendet
    explanation: Kroppen känner små rörelser i sidled och att styrningen blir lätt, ofta innan det syns att kursen ändras. På halt underlag glider däcken nästan ljudlöst.
  en:
    text: The road looks dry, but your vehicle starts to slide slightly in a bend. Which senses usually warn you first?
    correct: Touch and balance
    wrong:
      - Sight and hearing
      - Hearing and smell
      - Smell and peripheral vision
    explanation: Your body feels small sideways movements and the steering going light, often before you can see your course change. On a slippery surface the tyres slide almost silently.

- key: attitudes-tunnel-vision-meaning
  learningPoint: field-of-vision
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vad innebär det att en förare får tunnelseende?
    correct: Föraren uppfattar mindre av det som sker vid sidorna
    wrong:
      - Föraren ser dåligt vid infarten i en tunnel
      - Föraren ser suddigt rakt framför sig
      - Föraren ser två bilder av samma sak
    explanation: Vid tunnelseende krymper uppmärksamheten till det som är rakt fram. Det kan orsakas av stress, trötthet, berusning eller hög fart och har inget med vägtunnlar att göra.
  en:
    text: What does it mean when a driver gets tunnel vision?
    correct: The driver notices less of what happens at the sides
    wrong:
      - The driver sees poorly on entering a tunnel
      - The driver's view straight ahead is blurred
      - The driver sees two images of one thing
    explanation: With tunnel vision, attention shrinks to what is straight ahead. It can be caused by stress, fatigue, intoxication or high speed and has nothing to do with road tunnels.

- key: attitudes-glasses-condition
  learningPoint: eyesight
  categories: [car, truck, motorcycle, moped]
  source: 1998:980 3 kap. 9 §; 1951:649 3 §
  sv:
    text: Ditt körkort har villkor om glasögon eller linser. Du har inga med dig. Får du köra?
    correct: Nej, villkoret gäller varje körning
    wrong:
      - Ja, i dagsljus
      - Ja, en kort sträcka på en väg som jag känner till
      - Ja, om jag själv tycker att jag ser bra
    explanation: Din rätt att köra gäller bara när du följer villkoret. Att bryta mot det är straffbart, även på dagen och på en kort sträcka.
  en:
    text: Your licence has a condition requiring glasses or lenses. You have none with you. May you drive?
    correct: No, the condition applies to every drive
    wrong:
      - Yes, in daylight
      - Yes, a short way on a road that I know well
      - Yes, if I think that I can see well
    explanation: Your right to drive only applies when you meet the condition. Breaking it is an offence, even by day and over a short distance.

- key: attitudes-worsening-eyesight
  learningPoint: eyesight
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du har fått svårare att läsa vägvisare i skymningen, men på dagen tycker du att du ser bra. Vad bör du göra?
    correct: Kontrollera synen
    wrong:
      - Vänta tills jag ser sämre även på dagen
      - Använda tonade glasögon på kvällen
      - Lita på syntestet för körkortstillståndet
    explanation: Ett synfel märks ofta först i svagt ljus och kommer så gradvis att du vänjer dig. Ett gammalt syntest säger inget om hur du ser i dag.
  en:
    text: You find it harder to read direction signs at dusk, but you think you see well by day. What should you do?
    correct: Have my eyesight checked
    wrong:
      - Wait until I also see worse by day
      - Wear tinted glasses in the evening
      - Rely on the eye test for my learner permit
    explanation: A sight defect often shows first in poor light and comes so gradually that you get used to it. An old eye test says nothing about how you see today.

- key: attitudes-most-important-sense
  learningPoint: other-senses
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Genom vilket sinne får du mest information när du kör?
    correct: Synen
    wrong:
      - Hörseln
      - Känseln
      - Balanssinnet
    explanation: Nästan allt du behöver veta om vägen, märkena och andra trafikanter kommer genom ögonen. De andra sinnena kompletterar men kan inte ersätta en blick som är någon annanstans.
  en:
    text: Through which sense do you get most information when driving?
    correct: Eyesight
    wrong:
      - Hearing
      - Touch
      - The sense of balance
    explanation: Almost everything you need to know about the road, signs and other road users comes through your eyes. The other senses add to this but cannot replace eyes that are elsewhere.

- key: attitudes-loud-music
  learningPoint: other-senses
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Vilken risk tar du när du kör med mycket hög musik?
    correct: Jag kan missa sirener och ljudsignaler
    wrong:
      - Jag får svårare att skilja färger åt
      - Jag blir mer känslig för bländande ljus
      - Jag börjar köra överdrivet försiktigt
    explanation: Hörseln varnar för sådant som du ännu inte ser, till exempel ett utryckningsfordon bakom ett hus. Hög musik döljer också ljud som tyder på fel på fordonet.
  en:
    text: What risk do you take when driving with very loud music?
    correct: I may miss sirens and horns
    wrong:
      - I find it harder to tell colours apart
      - I become more sensitive to dazzle
      - I start driving overcautiously
    explanation: Hearing warns you of things you cannot yet see, such as an emergency vehicle behind a building. Loud music also hides sounds that point to a fault in the vehicle.

- key: attitudes-looked-but-did-not-see
  learningPoint: perception-errors
  categories: [car, truck, motorcycle, moped]
  image: scenes/attitudes-overlooked-cyclist
  source: traffic psychology
  sv:
    text: Föraren i A tittar åt vänster efter bilar och ser B, men märker inte cyklisten som är fullt synlig. Vad är den troliga förklaringen?
    correct: Hjärnan väljer ut det som föraren letar efter
    wrong:
      - Föraren har blivit fartblind
      - Ögat kan inte uppfatta långsamma föremål
      - Föraren har överinlärt manövreringen
    explanation: 'Det kallas selektiv perception: hjärnan sorterar bort det den inte väntar sig. Leta därför medvetet efter cyklister, mopeder och gående, inte bara efter bilar.'
  en:
    text: The driver of A looks left for cars and sees B, but does not notice the cyclist, who is in plain view. What is the likely explanation?
    correct: The brain picks out what the driver is looking for
    wrong:
      - The driver has become speed-blind
      - The eye cannot detect slow-moving objects
      - The driver has overlearnt the controls
    explanation: 'This is called selective perception: the brain filters out what it does not expect. So look deliberately for cyclists, mopeds and pedestrians, not just for cars.'

- key: attitudes-too-little-stress
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  image: diagrams/attitudes-stress-curve
  source: traffic psychology
  sv:
    text: Kurvan visar hur prestationen ändras när stressen ökar. Vilken förare är troligast vid A?
    correct: Den som kör samma tomma väg som varje dag
    wrong:
      - Den som är sen och letar efter en adress
      - Den som kör i en storstad för första gången
      - Den som just har varit nära att krocka
    explanation: Vid A är kraven så låga att uppmärksamheten sjunker, så även en lätt och välkänd väg har sina risker. De andra förarna har mer stress och ligger längre åt höger.
  en:
    text: The curve shows how performance changes as stress rises. Which driver is most likely to be at A?
    correct: One who is on the same empty road as every day
    wrong:
      - One who is late and looking for an address
      - One who is in a big city for the first time
      - One who has just had a near miss
    explanation: At A the demands are so low that attention drops, so even an easy, familiar road has its risks. The other drivers are under more stress and are further to the right.

- key: attitudes-driving-elated
  learningPoint: emotions
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du har just fått ett fantastiskt besked och är överlycklig. Hur kan det påverka din körning?
    correct: Jag kan bli mindre uppmärksam på trafiken
    wrong:
      - Jag upptäcker faror tidigare än vanligt
      - Inte alls, eftersom känslan är positiv
      - Jag bedömer fart och avstånd säkrare
    explanation: Alla starka känslor upptar tankarna, även glädje. Det är alltså inte bara ilska och sorg som är skäl att vänta en stund innan du kör.
  en:
    text: You have just had wonderful news and are overjoyed. How may that affect your driving?
    correct: I may pay less attention to the traffic
    wrong:
      - I will spot hazards sooner than usual
      - Not at all, because the feeling is positive
      - I will judge speed and distance better
    explanation: All strong emotions occupy your thoughts, joy included. So anger and grief are not the only reasons to wait a while before you drive.

- key: attitudes-moderate-stress
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  free: true
  source: traffic psychology
  sv:
    text: Hur påverkar stress din förmåga att köra?
    correct: Lagom stress skärper mig, men stark stress försämrar
    wrong:
      - Ju mer stress, desto bättre blir mina beslut
      - Även lätt stress gör mig till en klart sämre förare
      - Stress påverkar humöret men inte förmågan
    explanation: Lite anspänning gör dig vaken och koncentrerad. När kraven blir för stora missar du information och fattar sämre beslut, även om de går fort.
  en:
    text: How does stress affect your ability to drive?
    correct: Moderate stress sharpens me, but high stress impairs me
    wrong:
      - The more stress, the better my decisions
      - Even slight stress makes me a clearly worse driver
      - Stress affects my mood but not my ability
    explanation: A little tension makes you alert and focused. When the demands become too great, you miss information and make worse decisions, even if you make them quickly.

- key: attitudes-panic-reaction
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vad kan hända med en förare som blir mycket starkt stressad i en farlig situation?
    correct: Föraren låser sig eller handlar i panik
    wrong:
      - Föraren överblickar fler saker än vanligt
      - Föraren minns nyinlärda regler extra bra
      - Föraren bedömer avstånd säkrare
    explanation: Vid mycket stark stress slutar hjärnan att väga olika lösningar mot varandra. Det nyinlärda försvinner först, medan väl inövade handlingar fungerar längre.
  en:
    text: What can happen to a driver who becomes extremely stressed in a dangerous situation?
    correct: The driver freezes or acts in panic
    wrong:
      - The driver takes in more things than usual
      - The driver recalls newly learnt rules extra well
      - The driver judges distances better
    explanation: Under extreme stress the brain stops weighing one solution against another. Newly learnt skills go first, while well-practised actions keep working longer.

- key: attitudes-running-late
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du märker under färden att du kommer för sent till ett viktigt möte och börjar bli stressad. Vad minskar risken mest?
    correct: Att stanna och meddela att jag blir sen
    wrong:
      - Att köra lite fortare där vägen är fri
      - Att leta efter en genväg i mobilen under färden
      - Att hålla noga koll på klockan
    explanation: När de andra vet att du är sen försvinner det mesta av tidspressen. Högre fart sparar mycket lite tid och gör både stressen och risken större.
  en:
    text: On the way, you realise that you will be late for an important meeting and start to feel stressed. What reduces the risk most?
    correct: Stopping to say that I will be late
    wrong:
      - Driving a little faster where the road is clear
      - Looking for a short cut on my phone as I drive
      - Keeping a close eye on the clock
    explanation: Once the others know that you are late, most of the time pressure goes. Higher speed saves very little time and increases both the stress and the risk.

- key: attitudes-unfamiliar-city
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du ska för första gången köra till en adress i en stor stad. Hur förebygger du stress bäst?
    correct: Går igenom vägen i förväg och startar med god marginal
    wrong:
      - Startar sent så att jag inte hinner bli nervös
      - Kör i rusningstid så att jag kan följa de andra
      - Ringer någon som guidar mig under färden
    explanation: Med vägen i huvudet och gott om tid kan du ägna dig åt trafiken, och det gör inget om du kör fel. Ett samtal under färden blir ännu en sak att hantera.
  en:
    text: You are driving to an address in a big city for the first time. How do you best prevent stress?
    correct: Study the route beforehand and leave with plenty of time
    wrong:
      - Leave late so that I have no time to get nervous
      - Drive in the rush hour so that I can follow others
      - Phone someone who guides me as I drive
    explanation: With the route in your head and plenty of time, you can attend to the traffic, and a wrong turn does not matter. A call while driving is one more thing to handle.

- key: attitudes-stress-adds-up
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du har sovit dåligt, oroar dig för ett prov och är lite sen. Var för sig brukar du klara sådant. Vad ska du räkna med när du kör?
    correct: Att påfrestningarna läggs ihop
    wrong:
      - Att bara den största av dem påverkar mig
      - Att brådskan tar bort tröttheten
      - Att oron försvinner när jag börjar köra
    explanation: Flera små påfrestningar kan tillsammans bli mer än du klarar, så att en vanlig korsning räcker för att du ska missa något. Sänk kraven genom att ta det lugnt eller åka med någon.
  en:
    text: You have slept badly, are worried about an exam and are slightly late. You usually cope with each on its own. What should you expect when driving?
    correct: The pressures will add up
    wrong:
      - Only the greatest of them will affect me
      - The hurry will cancel out the tiredness
      - The worry will go once I start driving
    explanation: Several small pressures can together be more than you can handle, so that an ordinary junction is enough to make you miss something. Lower the demands by taking it easy or getting a lift.

- key: attitudes-honking-behind
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  image: scenes/attitudes-pressure-at-junction
  source: traffic psychology; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A och har väjningsplikt. Föraren i B tutar otåligt. Du är osäker på om du hinner ut före C. Vad gör du?
    correct: Väntar tills jag själv bedömer att det är säkert
    wrong:
      - Kör, eftersom B troligen ser trafiken bättre än jag
      - Rullar ut en bit så att C saktar in
      - Kör, eftersom jag inte får hindra B
    explanation: Det är du som har väjningsplikten och ansvaret om det går fel. B ser inte samma sak som du och vet inte hur snabbt du kommer iväg.
  en:
    text: You are driving vehicle A and must give way. The driver of B hoots impatiently. You are not sure that you can pull out before C. What do you do?
    correct: Wait until I myself judge it to be safe
    wrong:
      - Go, because B probably sees the traffic better than I do
      - Edge out so that C slows down
      - Go, because I must not obstruct B
    explanation: You are the one with the duty to give way, and you are responsible if it goes wrong. B does not see what you see and does not know how quickly you can move off.

- key: attitudes-overload
  learningPoint: stress
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Trafiken är tät, skyltarna är många och du känner att du inte hinner uppfatta allt. Vad hjälper direkt?
    correct: Att sänka farten och öka avståndet
    wrong:
      - Att fästa blicken på fordonet framför
      - Att öka farten och komma därifrån
      - Att sätta på lugnande musik
    explanation: Lägre fart ger dig mer tid för varje intryck. Låser du blicken på ett enda fordon känns det enklare, men du missar ännu mer.
  en:
    text: Traffic is dense, there are many signs and you feel that you cannot take everything in. What helps immediately?
    correct: Slowing down and leaving a larger gap
    wrong:
      - Fixing my eyes on the vehicle ahead
      - Speeding up to get away from there
      - Putting on calming music
    explanation: A lower speed gives you more time for each impression. Fixing your eyes on one vehicle feels easier, but you miss even more.

- key: attitudes-after-an-argument
  learningPoint: emotions
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du har just grälat och är mycket upprörd. Du hade tänkt köra hem. Vad är klokast?
    correct: Att vänta tills jag har lugnat mig
    wrong:
      - Att ta en extra runda och köra av mig ilskan
      - Att ringa en vän och prata ut medan jag kör
      - Att köra direkt men välja småvägar
    explanation: Starka känslor tar uppmärksamhet och gör dig mer benägen att ta risker. Lugna dig först, till exempel med en promenad. Trafiken är fel plats för att avreagera sig.
  en:
    text: You have just had a row and are very upset. You were going to drive home. What is wisest?
    correct: Waiting until I have calmed down
    wrong:
      - Taking a longer route to drive off my anger
      - Phoning a friend to talk it over as I drive
      - Leaving at once but using minor roads
    explanation: Strong emotions take attention and make you more likely to take risks. Calm down first, for example with a walk. Traffic is the wrong place to let off steam.

- key: attitudes-cut-up-by-other-driver
  learningPoint: emotions
  categories: [car, truck, motorcycle, moped]
  image: scenes/attitudes-cutting-in
  source: traffic psychology; 1998:1276 3 kap. 2 §
  sv:
    text: Du kör fordon A. B tränger sig in tätt framför dig och du blir arg. Hur bör du reagera?
    correct: Släppa gasen och skapa ett nytt avstånd
    wrong:
      - Ligga kvar nära så att B förstår sitt misstag
      - Blinka med helljuset tills B flyttar sig
      - Köra om och ta tillbaka min plats
    explanation: Det som minskar faran är att få tillbaka avståndet. Försöker du uppfostra B blir ett kort misstag en lång och farlig konflikt.
  en:
    text: You are driving vehicle A. B cuts in close in front of you, and you get angry. How should you react?
    correct: Ease off and open up a new gap
    wrong:
      - Stay close so that B understands the mistake
      - Flash my main beam until B moves
      - Overtake and take my place back
    explanation: What reduces the danger is getting your gap back. If you try to teach B a lesson, a brief mistake turns into a long and dangerous conflict.

- key: attitudes-friends-urge-speed
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  free: true
  source: traffic psychology
  sv:
    text: Dina vänner hetsar dig att köra fortare än du tycker är säkert. Vad gör du?
    correct: Säger nej och behåller min fart
    wrong:
      - Ökar lite, så att de slutar störa mig
      - Ökar om de lovar att betala böterna
      - Låter den mest erfarna av dem avgöra
    explanation: Du är förare och har ansvaret, vem som än hetsar. Ger du efter lite lär sig gruppen att det lönar sig att pressa dig.
  en:
    text: Your friends urge you to drive faster than you think is safe. What do you do?
    correct: Say no and keep to my speed
    wrong:
      - Speed up a little so that they stop bothering me
      - Speed up if they promise to pay the fine
      - Let the most experienced of them decide
    explanation: You are the driver and you are responsible, whoever is urging you on. If you give in a little, the group learns that pressing you works.

- key: attitudes-silent-pressure
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Ingen säger något, men du kör tuffare än vanligt för att du tror att kompisarna väntar sig det. Vad är det ett exempel på?
    correct: Grupptryck
    wrong:
      - Fartblindhet
      - Överinlärning
      - Tunnelseende
    explanation: Grupptryck behöver inte uttalas. Det räcker att du anpassar dig till vad du tror att andra tycker, och ofta vill de egentligen att du kör lugnt.
  en:
    text: Nobody says anything, but you drive more aggressively than usual because you think your friends expect it. What is this an example of?
    correct: Peer pressure
    wrong:
      - Speed blindness
      - Overlearning
      - Tunnel vision
    explanation: Peer pressure need not be spoken. It is enough that you adapt to what you think others want, and often they would really prefer you to drive calmly.

- key: attitudes-positive-pressure
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilket är ett exempel på positivt grupptryck?
    correct: Vännerna får en trött förare att ta en paus
    wrong:
      - Vännerna berömmer föraren för en djärv omkörning
      - Vännerna är tysta för att inte störa en fortkörare
      - Vännerna håller utkik efter poliser
    explanation: Grupptryck är positivt när det leder till säkrare beteende. Beröm kan kännas positivt, men belönar det risktagande ökar faran.
  en:
    text: Which is an example of positive peer pressure?
    correct: Friends persuade a tired driver to take a break
    wrong:
      - Friends praise the driver for a daring overtake
      - Friends keep quiet so as not to disturb a speeding driver
      - Friends keep a lookout for the police
    explanation: Peer pressure is positive when it leads to safer behaviour. Praise may feel positive, but if it rewards risk-taking the danger grows.

- key: attitudes-keeping-up-with-group
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Ni kör flera fordon tillsammans. De framför kör fortare än du klarar av. Vad gör du?
    correct: Kör i min egen takt och möter dem längre fram
    wrong:
      - Följer deras spår, eftersom farten fungerar för dem
      - Tar det lugnt i kurvorna och kör ikapp på raksträckorna
      - Lägger mig närmare så att jag inte tappar dem
    explanation: Att andra klarar en fart säger inget om dina marginaler. Den som ska köra ikapp måste dessutom köra ännu fortare. Bestäm en mötesplats före start.
  en:
    text: Several of you are travelling in separate vehicles. Those ahead are going faster than you can manage. What do you do?
    correct: Keep my own pace and meet them further on
    wrong:
      - Follow their line, since the speed works for them
      - Take the bends gently and catch up on the straights
      - Move closer so that I do not lose them
    explanation: That others can manage a speed says nothing about your margins. Catching up also means going even faster. Agree on a meeting place before you set off.

- key: attitudes-who-yields-to-pressure
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken förare har svårast att stå emot grupptryck?
    correct: Den som är osäker och gärna vill bli accepterad
    wrong:
      - Den som har bestämt sina gränser i förväg
      - Den som öppet vågar erkänna att något känns svårt
      - Den som har god självkänsla
    explanation: Den som är beroende av gruppens gillande har svårt att säga nej. Att våga erkänna sina gränser är tvärtom ett tecken på trygghet.
  en:
    text: Which driver finds it hardest to resist peer pressure?
    correct: One who is insecure and keen to be accepted
    wrong:
      - One who has set limits beforehand
      - One who dares to admit that something is hard
      - One who has good self-esteem
    explanation: Someone who depends on the group's approval finds it hard to say no. Daring to admit your limits is, on the contrary, a sign of confidence.

- key: attitudes-scared-passenger
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du åker med en kompis som kör så fort att du blir rädd. De andra skrattar. Vad bör du göra?
    correct: Säga ifrån, och be att få kliva av om det fortsätter
    wrong:
      - Vara tyst så att föraren kan koncentrera sig
      - Skratta med och ta upp saken en annan dag
      - Ta tag i ratten eller handbromsen
    explanation: Föraren kan tolka tystnad och skratt som uppmuntran. Ofta är fler än du rädda och håller med när någon vågar säga till. Att ingripa i manövreringen kan orsaka en olycka.
  en:
    text: You are riding with a friend who drives so fast that you are scared. The others are laughing. What should you do?
    correct: Speak up, and ask to get out if it continues
    wrong:
      - Keep quiet so that the driver can concentrate
      - Laugh along and bring it up another day
      - Grab the wheel or the handbrake
    explanation: The driver may take silence and laughter as encouragement. Others are often scared too and agree once someone dares to speak. Interfering with the controls can cause an accident.

- key: attitudes-young-passengers
  learningPoint: peer-pressure
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: I vilket sällskap brukar en ung, ny förare ta störst risker?
    correct: Med flera jämnåriga vänner
    wrong:
      - Med en förälder
      - Med en äldre och mer erfaren kollega
      - Utan sällskap
    explanation: Jämnåriga kan både distrahera och väcka lusten att imponera. Med en äldre vuxen i sällskapet kör unga oftast lugnare.
  en:
    text: In whose company does a young, new driver tend to take the greatest risks?
    correct: Several friends of the same age
    wrong:
      - A parent
      - An older, more experienced colleague
      - Nobody's
    explanation: People of the same age can both distract and create an urge to impress. With an older adult present, young people usually drive more calmly.

- key: attitudes-other-driver-fails-to-yield
  learningPoint: maturity
  categories: [car, truck, motorcycle, moped]
  image: scenes/attitudes-failing-to-give-way
  source: 1998:1276 2 kap. 1 §; traffic psychology
  sv:
    text: Du kör fordon A på huvudled. B har väjningsplikt men är på väg ut framför dig. Vad gör en mogen förare?
    correct: Bromsar och låter B köra
    wrong:
      - Håller farten, eftersom B ska väja
      - Tutar och behåller både fart och kurs
      - Bromsar sent så att B lär sig något
    explanation: Alla ska göra vad de kan för att undvika en olycka, även när någon annan gör fel. Att hålla på sin rätt eller markera gör bara marginalen mindre.
  en:
    text: You are driving vehicle A on a priority road. B must give way but is pulling out in front of you. What does a mature driver do?
    correct: Brakes and lets B go
    wrong:
      - Keeps going, because B must give way
      - Hoots and keeps both speed and course
      - Brakes late so that B learns a lesson
    explanation: Everyone must do what they can to avoid an accident, even when someone else is at fault. Insisting on your rights or making a point only shrinks the margin.

- key: attitudes-good-driver
  learningPoint: maturity
  categories: [car, truck, motorcycle, moped]
  free: true
  source: traffic psychology
  sv:
    text: Vad kännetecknar främst en säker förare?
    correct: Goda marginaler som gör att det sällan blir kritiskt
    wrong:
      - Snabba reflexer som löser de kritiska situationerna
      - Stor skicklighet i att köra fort
      - Att bestämt hålla på sin rätt
    explanation: En säker förare upptäcker risker tidigt och behöver därför sällan visa sin skicklighet. Snabba reflexer räcker inte när marginalen redan är borta.
  en:
    text: What mainly marks out a safe driver?
    correct: Good margins, so that things rarely become critical
    wrong:
      - Quick reflexes that solve critical situations
      - Great skill at driving fast
      - Firmly insisting on their rights
    explanation: A safe driver spots risks early and so rarely needs to show any skill. Quick reflexes are not enough once the margin has gone.

- key: attitudes-impulsive-driver
  learningPoint: maturity
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken förare handlar impulsivt?
    correct: Den som ser en ledig parkeringsplats och svänger utan att titta
    wrong:
      - Den som väntar länge på en stor lucka trots att det är kö bakom
      - Den som av vana kör samma väg varje dag
      - Den som bromsar när ett barn springer ut
    explanation: Att vara impulsiv är att följa ett infall utan att tänka på följderna. Att bromsa snabbt för ett barn är däremot en riktig reaktion på en fara.
  en:
    text: Which driver is acting impulsively?
    correct: One who sees a free parking space and turns without looking
    wrong:
      - One who waits a long time for a large gap despite a queue behind
      - One who takes the same route every day out of habit
      - One who brakes when a child runs out
    explanation: Being impulsive means following a whim without considering the consequences. Braking quickly for a child, by contrast, is the right reaction to a danger.

- key: attitudes-prestige
  learningPoint: maturity
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En förare tar det som en förolämpning att bli omkörd och vill genast köra om tillbaka. Vad styr föraren?
    correct: Prestige
    wrong:
      - Selektiv perception
      - Fartblindhet
      - Ytinlärning
    explanation: 'Den som styrs av prestige ser trafiken som en tävling och tar risker för att inte känna sig underlägsen. Fartblindhet är något annat: att missbedöma sin egen fart.'
  en:
    text: A driver takes being overtaken as an insult and immediately wants to overtake back. What is driving this behaviour?
    correct: Prestige
    wrong:
      - Selective perception
      - Speed blindness
      - Surface learning
    explanation: 'Someone ruled by prestige sees traffic as a contest and takes risks so as not to feel inferior. Speed blindness is something else: misjudging your own speed.'

- key: attitudes-stalled-learner
  learningPoint: maturity
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology; 1998:1276 2 kap. 1 §
  sv:
    text: En övningsförare framför dig får motorstopp när signalen slår om till grönt. Hur visar du mognad?
    correct: Jag väntar lugnt och håller avstånd
    wrong:
      - Jag tutar kort så att föraren skyndar sig
      - Jag kör fram tätt för att visa att det är kö
      - Jag tränger mig förbi
    explanation: Föraren vet redan att det är grönt, och mer press gör det svårare att komma iväg. Tålamod är både hänsynsfullt och oftast snabbast.
  en:
    text: A learner in front of you stalls as the lights turn green. How do you show maturity?
    correct: I wait calmly and keep my distance
    wrong:
      - I hoot briefly so that the driver hurries
      - I move up close to show that there is a queue
      - I squeeze past
    explanation: The driver already knows that the lights are green, and more pressure makes it harder to move off. Patience is both considerate and usually quickest.

- key: attitudes-blaming-others
  learningPoint: excuses
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En förare har flera gånger varit nära att köra in i fordonet framför och säger varje gång att den andra bromsade konstigt. Vilken är den största risken med det?
    correct: Föraren fortsätter att hålla för kort avstånd
    wrong:
      - Föraren tappar självförtroendet och slutar köra
      - Föraren börjar hålla onödigt långt avstånd
      - Föraren bromsar för tidigt i fortsättningen
    explanation: Det är en bortförklaring. Den som lägger skulden på andra ser ingen anledning att ändra sig och gör om samma misstag.
  en:
    text: A driver has nearly run into the vehicle ahead several times and says each time that the other driver braked oddly. What is the greatest risk in that?
    correct: The driver goes on following too closely
    wrong:
      - The driver loses confidence and gives up driving
      - The driver starts leaving needlessly large gaps
      - The driver brakes too early in future
    explanation: This is rationalisation. Someone who blames others sees no reason to change and repeats the same mistake.

- key: attitudes-denial
  learningPoint: excuses
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken tanke tyder på att en förare tränger bort en risk?
    correct: Olyckor händer andra, inte mig
    wrong:
      - Här kan det komma någon bakom kurvan
      - Jag är för trött för att köra i kväll
      - Jag borde öva mer
    explanation: Bortträngning är att skjuta undan en obehaglig sanning. Föraren vet att faran finns men kör som om den inte gjorde det. De andra tankarna visar självinsikt och riskmedvetenhet.
  en:
    text: Which thought suggests that a driver is in denial about a risk?
    correct: Accidents happen to other people, not to me
    wrong:
      - Someone could be coming round this bend
      - I am too tired to drive tonight
      - I ought to practise more
    explanation: Denial is pushing away an unpleasant truth. The driver knows that the danger exists but drives as if it did not. The other thoughts show self-knowledge and awareness of risk.

- key: attitudes-reaction-formation
  learningPoint: excuses
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: En förare är egentligen rädd i trafiken men döljer det genom att köra tufft och håna försiktiga förare. Vad kallas det?
    correct: Reaktionsbildning
    wrong:
      - Riskkompensation
      - Sannolikhetsinlärning
      - Tunnelseende
    explanation: Vid reaktionsbildning visar man motsatsen till det man känner. Riskkompensation är att ta större risker för att man faktiskt känner sig trygg.
  en:
    text: A driver is really afraid in traffic but hides it by driving aggressively and mocking careful drivers. What is this called?
    correct: Reaction formation
    wrong:
      - Risk compensation
      - Probability learning
      - Tunnel vision
    explanation: In reaction formation, people show the opposite of what they feel. Risk compensation is taking greater risks because you actually feel safe.

- key: attitudes-after-near-miss
  learningPoint: excuses
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du var nära att krocka men klarade dig. Vilken slutsats gör dig till en säkrare förare?
    correct: Jag behöver förstå vad jag kunde ha gjort tidigare
    wrong:
      - Jag har visat att mina reflexer räcker
      - Jag kan köra som förut om den andra gjorde fel
      - Jag bör glömma det så fort som möjligt
    explanation: Ett tillbud visar att marginalen var för liten. Tar du det som bevis på din skicklighet lär du dig i stället att ta samma risk igen.
  en:
    text: You nearly crashed but got away with it. Which conclusion makes you a safer driver?
    correct: I need to understand what I could have done earlier
    wrong:
      - I have shown that my reflexes are good enough
      - I can drive as before if the other driver was at fault
      - I should forget it as soon as possible
    explanation: A near miss shows that the margin was too small. If you take it as proof of your skill, you learn to take the same risk again instead.

- key: attitudes-overlearning
  learningPoint: learning
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Varför ska du öva på att manövrera fordonet tills det går av sig självt?
    correct: Då kan jag ägna uppmärksamheten åt trafiken
    wrong:
      - Då kan jag göra annat medan jag kör
      - Då kan jag hålla kortare avstånd till andra fordon
      - Då blir bromssträckan kortare
    explanation: Det kallas överinlärning. När handgreppen inte kräver eftertanke kan du leta efter risker, och de fungerar även under stress. Avstånden behöver vara lika stora som förut.
  en:
    text: Why should you practise handling the vehicle until it becomes automatic?
    correct: I can then give my attention to the traffic
    wrong:
      - I can then do other things while driving
      - I can then keep a shorter gap to other vehicles
      - The braking distance is then shorter
    explanation: This is called overlearning. When the controls need no thought, you can look for risks, and your handling also works under stress. Your gaps need to be as large as before.

- key: attitudes-quiet-level-crossing
  learningPoint: learning
  categories: [car, truck, motorcycle, moped]
  image: signs/A36
  source: traffic psychology
  sv:
    text: Du passerar det här märket varje dag och har aldrig sett något tåg. Till slut slutar du att titta. Vad har hänt?
    correct: Jag har påverkats av sannolikhetsinlärning
    wrong:
      - Jag har påverkats av imitationsinlärning
      - Jag har fått djupinlärning om plankorsningar
      - Jag har blivit fartblind
    explanation: Erfarenheten har lärt dig att det inte brukar komma något tåg, och du kör som om det aldrig gör det. Imitation hade varit att ta efter någon annan. Titta varje gång.
  en:
    text: You pass this sign every day and have never seen a train. In the end you stop looking. What has happened?
    correct: I have been affected by probability learning
    wrong:
      - I have been affected by learning by imitation
      - I have gained deep learning about level crossings
      - I have become speed-blind
    explanation: Experience has taught you that a train does not usually come, and you drive as if one never does. Imitation would be copying someone else. Look every time.

- key: attitudes-imitation
  learningPoint: learning
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Din förälder brukar låta bli att blinka, och nu märker du att du gör likadant. Vilken sorts inlärning är det?
    correct: Imitationsinlärning
    wrong:
      - Sannolikhetsinlärning
      - Djupinlärning
      - Överinlärning
    explanation: Du har tagit efter en förebild utan att tänka på det. Imitation för vidare både bra och dåliga vanor, så jämför det du ser med reglerna.
  en:
    text: Your parent tends not to indicate, and now you notice that you do the same. What kind of learning is that?
    correct: Learning by imitation
    wrong:
      - Probability learning
      - Deep learning
      - Overlearning
    explanation: You have copied a role model without thinking about it. Imitation passes on both good and bad habits, so compare what you see with the rules.

- key: attitudes-deep-learning
  learningPoint: learning
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilket sätt att läsa teori hjälper dig mest i en trafiksituation som du aldrig har mött?
    correct: Att förstå varför reglerna finns
    wrong:
      - Att lära mig provfrågornas svar utantill
      - Att läsa allt kvällen före provet
      - Att kunna reglerna ordagrant
    explanation: Den som förstår syftet med en regel kan använda den i nya lägen och minns den längre. Det är djupinlärning. Utantillkunskap passar bara de exempel du har sett.
  en:
    text: Which way of studying theory helps you most in a traffic situation that you have never met?
    correct: Understanding why the rules exist
    wrong:
      - Memorising the answers to test questions
      - Reading everything the night before
      - Knowing the rules word for word
    explanation: If you understand the purpose of a rule, you can use it in new situations and you remember it longer. That is deep learning. Memorised answers only fit the examples you have seen.

- key: attitudes-young-drivers-risk
  learningPoint: age-and-experience
  categories: [car, truck, motorcycle, moped]
  free: true
  source: traffic psychology
  sv:
    text: Varför råkar unga, nya förare oftare ut för olyckor än medelålders förare?
    correct: De överskattar sin förmåga och upptäcker faror senare
    wrong:
      - De har långsammare reflexer
      - De har sämre syn i mörker
      - De har hunnit glömma fler trafikregler
    explanation: Unga har oftast både bra syn och snabba reflexer. Det som saknas är erfarenhet av att läsa trafiken och en riktig bild av den egna förmågan.
  en:
    text: Why do young, new drivers have accidents more often than middle-aged drivers?
    correct: They overrate their ability and spot hazards later
    wrong:
      - They have slower reflexes
      - They see less well in the dark
      - They have forgotten more traffic rules
    explanation: Young people usually have both good eyesight and quick reflexes. What they lack is experience of reading traffic and a true picture of their own ability.

- key: attitudes-young-men-accident-type
  learningPoint: age-and-experience
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken sorts allvarlig olycka är särskilt typisk för unga manliga förare?
    correct: Singelolycka i hög fart
    wrong:
      - Krock vid vänstersväng i låg fart
      - Påkörning vid backning
      - Krock med tåg
    explanation: Hög fart och övertro på den egna förmågan gör att föraren tappar kontrollen och kör av vägen. Olyckor i korsningar är mer typiska för de äldsta förarna.
  en:
    text: What kind of serious accident is especially typical of young male drivers?
    correct: A single-vehicle accident at high speed
    wrong:
      - A collision when turning left at low speed
      - A collision while reversing
      - A collision with a train
    explanation: High speed and overconfidence make the driver lose control and leave the road. Accidents at junctions are more typical of the oldest drivers.

- key: attitudes-confidence-after-months
  learningPoint: age-and-experience
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du har haft körkort i ett halvår utan tillbud och tycker att du kör bättre än de flesta. Vad bör du tänka på?
    correct: Självförtroendet växer ofta fortare än förmågan
    wrong:
      - Ett halvår utan tillbud visar att jag är fullärd
      - Den farligaste tiden är över, så marginalerna kan minskas
      - Känslan är ett bra mått på min förmåga
    explanation: Du lär dig snabbt att hantera fordonet, men många farliga situationer är så ovanliga att du ännu inte har mött dem. Behåll marginalerna.
  en:
    text: You have had your licence for six months without incident and think that you drive better than most. What should you bear in mind?
    correct: Confidence often grows faster than ability
    wrong:
      - Six months without incident show that I am fully trained
      - The riskiest time is over, so I can cut my margins
      - The feeling is a good measure of my ability
    explanation: You soon learn to handle the vehicle, but many dangerous situations are so rare that you have not met them yet. Keep your margins.

- key: attitudes-older-drivers
  learningPoint: age-and-experience
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken situation brukar bli svårast för förare i hög ålder?
    correct: Vänstersväng i en livlig korsning
    wrong:
      - Körning i jämn fart på en rak landsväg
      - Körning på välkända gator i dagsljus
      - Start från den egna uppfarten
    explanation: Med åldern tar det längre tid att uppfatta och värdera flera saker samtidigt. Det märks mest i korsningar. I lugna och kända miljöer väger erfarenheten upp mycket.
  en:
    text: Which situation tends to become hardest for drivers of advanced age?
    correct: Turning left at a busy junction
    wrong:
      - Driving at a steady speed on a straight country road
      - Driving on familiar streets in daylight
      - Moving off from home
    explanation: With age it takes longer to take in and assess several things at once. This shows most at junctions. In calm, familiar settings experience makes up for a lot.

- key: attitudes-lowest-risk-age
  learningPoint: age-and-experience
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vilken av de här åldersgrupperna av bilförare har lägst olycksrisk per körd kilometer?
    correct: 45–54 år
    wrong:
      - 18–19 år
      - 20–24 år
      - 80–89 år
    explanation: Medelålders förare har lång erfarenhet och fortfarande god syn och reaktionsförmåga. De yngsta reagerar snabbare men tar större risker och ser farorna senare.
  en:
    text: Which of these age groups of car drivers has the lowest accident risk per kilometre driven?
    correct: 45–54 years
    wrong:
      - 18–19 years
      - 20–24 years
      - 80–89 years
    explanation: Middle-aged drivers have long experience and still have good eyesight and reactions. The youngest react faster but take greater risks and see hazards later.

- key: attitudes-safer-vehicle-faster-driving
  learningPoint: risk-compensation
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Du har skaffat ett fordon med bättre bromsar och märker att du nu kör fortare och närmare andra. Vad blir följden?
    correct: Säkerhetsvinsten kan försvinna helt
    wrong:
      - Risken är ändå lägre tack vare bromsarna
      - Min reaktionstid blir kortare
      - Risken ökar för andra men inte för mig
    explanation: 'Det kallas riskkompensation: du använder tryggheten till att ta större risker. Bättre bromsar gör ingenting åt din reaktionstid och hjälper bara om du behåller marginalerna.'
  en:
    text: You have bought a vehicle with better brakes and notice that you now drive faster and closer to others. What is the result?
    correct: The safety gain may disappear completely
    wrong:
      - The risk is still lower thanks to the brakes
      - My reaction time gets shorter
      - The risk rises for others but not for me
    explanation: 'This is called risk compensation: you use the feeling of safety to take greater risks. Better brakes do nothing for your reaction time and only help if you keep your margins.'
