- key: overtaking-parked-on-my-side
  learningPoint: obstacle
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/overtaking-own-obstacle
  source: 1998:1276 3 kap. 30 §
  sv:
    text: Du kör fordon A. Du och B får inte plats samtidigt vid den parkerade bilen. Vem ska stanna?
    correct: Jag, eftersom hindret är på min sida
    wrong:
      - B, eftersom jag är närmast hindret
      - B, om jag blinkar åt vänster
      - Den av oss som kör saktast
    explanation: Den som har hindret på sin sida ska stanna om det behövs för att den mötande ska kunna passera. Att du är närmast eller blinkar ändrar inte det.
  en:
    text: You are driving vehicle A. You and B cannot both fit past the parked car. Who must stop?
    correct: I must, as the obstacle is on my side
    wrong:
      - B, as I am nearest the obstacle
      - B, if I indicate left
      - Whichever of us is going slower
    explanation: The driver with the obstacle on their side stops if that is needed to let the other pass. Being nearer or indicating does not change that.

- key: overtaking-skip-on-other-side
  learningPoint: obstacle
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-other-obstacle
  source: 1998:1276 3 kap. 30 §
  sv:
    text: Du kör fordon A och möter lastbilen B vid en container. Bara ett fordon får plats. Vad gäller?
    correct: B ska vänta, och jag kör försiktigt förbi
    wrong:
      - Jag ska vänta, eftersom B är ett tungt fordon
      - Jag ska vänta, eftersom B har svårare att starta igen
      - Båda ska stanna
    explanation: Containern står på lastbilens sida, så det är B som ska vänta. Fordonens storlek avgör inte, men kontrollera att B verkligen stannar.
  en:
    text: You are driving vehicle A and meet truck B at a skip. There is room for only one vehicle. What applies?
    correct: B must wait, and I drive past carefully
    wrong:
      - I must wait, because B is a heavy vehicle
      - I must wait, because B finds it harder to move off
      - We must both stop
    explanation: The skip is on the truck's side, so B must wait. The size of the vehicles does not decide, but check that B really stops.

- key: overtaking-where-to-wait
  learningPoint: obstacle
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: En skåpbil står parkerad på din sida och du måste vänta på mötande trafik. Var är det bäst att stanna?
    correct: En bit före skåpbilen
    wrong:
      - Så tätt bakom skåpbilen som möjligt
      - Bredvid skåpbilen
      - Med framhjulen över på den mötande sidan
    explanation: Med lite avstånd ser du förbi skåpbilen och kan styra ut mjukt. Står du tätt bakom måste du svänga ut för att se något alls.
  en:
    text: A van is parked on your side and you must wait for oncoming traffic. Where is it best to stop?
    correct: A little way before the van
    wrong:
      - As close behind the van as possible
      - Alongside the van
      - With my front over on the oncoming side
    explanation: With some distance you can see past the van and pull out smoothly. Close behind it, you must swing out to see anything at all.

- key: overtaking-round-sign-narrowing
  learningPoint: narrowing-signs
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/overtaking-narrowing
  source: 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A och kommer till avsmalningen strax före B. Kör du in måste B bromsa. Vad gör du?
    correct: Väntar tills B har passerat
    wrong:
      - Kör, eftersom jag kommer fram först
      - Kör, eftersom märket visar att B ska väja
      - Blinkar med helljuset och kör
    explanation: Märket betyder att du har väjningsplikt mot mötande trafik. Du får inte köra in om B hindras, även om du kommer fram först.
  en:
    text: You are driving vehicle A and reach the narrow stretch just before B. If you enter, B must brake. What do you do?
    correct: Wait until B has passed
    wrong:
      - Go, because I get there first
      - Go, because the sign says that B gives way
      - Flash my main beam and go
    explanation: The sign means that you must give way to oncoming traffic. You may not enter if B would be obstructed, even if you arrive first.

- key: overtaking-blue-sign
  learningPoint: narrowing-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/B7
  source: 2007:90 2 kap. 6 §
  sv:
    text: Du ser det här märket före en smal bro. Vad betyder det?
    correct: Mötande trafik ska väja för mig
    wrong:
      - Jag ska väja för mötande trafik
      - Bron är enkelriktad åt mitt håll
      - Det är förbjudet att köra om på bron
    explanation: Den vita pilen visar din riktning och den röda visar dem som ska vänta. Bron är inte enkelriktad, så räkna med möte.
  en:
    text: You see this sign before a narrow bridge. What does it mean?
    correct: Oncoming traffic must give way to me
    wrong:
      - I must give way to oncoming traffic
      - The bridge is one-way in my direction
      - Overtaking is prohibited on the bridge
    explanation: The white arrow shows your direction and the red one shows those who must wait. The bridge is not one-way, so expect oncoming traffic.

- key: overtaking-round-sign-empty
  learningPoint: narrowing-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/B6
  source: 2007:90 2 kap. 6 §
  sv:
    text: Du kommer till det här märket. Du ser hela den smala sträckan och ingen kommer emot dig. Vad gäller?
    correct: Jag får köra utan att stanna
    wrong:
      - Jag måste stanna helt innan jag kör
      - Jag måste signalera innan jag kör in
      - Jag får inte köra in från det här hållet
    explanation: Märket förbjuder dig att köra in bara om mötande fordon skulle hindras. Det innebär ingen stopplikt.
  en:
    text: You come to this sign. You can see the whole narrow stretch and nothing is coming. What applies?
    correct: I may go without stopping
    wrong:
      - I must stop fully before going
      - I must sound the horn before entering
      - I may not enter from this direction
    explanation: The sign bars you from entering only if oncoming vehicles would be obstructed. It does not impose a duty to stop.

- key: overtaking-already-in-narrowing
  learningPoint: narrowing-signs
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-narrowing-occupied
  source: 1998:1276 2 kap. 1 §; 2007:90 2 kap. 6 §
  sv:
    text: Du kör fordon A och har det blå märket. B är redan inne i avsmalningen. Vad gör du?
    correct: Saktar in och låter B köra klart
    wrong:
      - Kör fram så att B får backa ut
      - Håller farten, eftersom B har väjningsplikt
      - Kör upp på gångbanan för att mötas
    explanation: Att den mötande har väjningsplikt ger dig ingen rätt att skapa fara. Vänta före avsmalningen tills B har kommit ut.
  en:
    text: You are driving vehicle A and have the blue sign. B is already in the narrow stretch. What do you do?
    correct: Slow down and let B finish
    wrong:
      - Drive up so that B has to reverse
      - Keep my speed, since B must give way
      - Mount the pavement to get past
    explanation: The other driver's duty to give way gives you no right to create danger. Wait before the narrow stretch until B is out.

- key: overtaking-narrow-gravel-road
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-narrow-road
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 30 §
  sv:
    text: Du kör fordon A och ska möta B på en smal grusväg. Hur gör du?
    correct: Sänker farten i god tid och håller till höger
    wrong:
      - Håller farten och kör ytterst på kanten
      - Ligger kvar i mitten tills B saktar in
      - Ökar farten så att mötet blir kort
    explanation: Vid möte på smal väg ska du hålla tillräckligt låg fart och lämna ett säkert avstånd i sidled. Vägkanten kan vara lös, så den är farlig i hög fart.
  en:
    text: You are driving vehicle A and will meet B on a narrow gravel road. What do you do?
    correct: Slow down in good time and keep to the right
    wrong:
      - Keep my speed and use the very edge
      - Stay in the middle until B slows down
      - Speed up to make the meeting brief
    explanation: When meeting on a narrow road you must keep your speed low enough and leave a safe distance at the side. The edge may be soft, which is dangerous at speed.

- key: overtaking-passing-place-left
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-passing-place
  source: 1998:1276 3 kap. 30 §
  sv:
    text: Du kör fordon A. Vägen är för smal för möte och mötesplatsen ligger på vänster sida. Vad gör du?
    correct: Stannar till höger, mitt för mötesplatsen
    wrong:
      - Kör in på mötesplatsen och väntar där
      - Fortsätter förbi den och låter B backa
      - Stannar mitt på vägen
    explanation: Vid möte ska du hålla till höger. Stannar du mitt för mötesplatsen kan B använda den för att köra runt dig.
  en:
    text: You are driving vehicle A. The road is too narrow to meet and the passing place is on the left. What do you do?
    correct: Stop on the right, opposite the passing place
    wrong:
      - Pull into the passing place and wait there
      - Continue past it and let B reverse
      - Stop in the middle of the road
    explanation: When meeting, you must keep right. If you stop opposite the passing place, B can use it to drive round you.

- key: overtaking-oncoming-queue
  learningPoint: oncoming-overtaker
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-oncoming-queue
  source: driving technique
  sv:
    text: Du kör fordon A. Vilken risk ska du främst vara beredd på här?
    correct: Att en bil bakom traktorn svänger ut
    wrong:
      - Att traktorn plötsligt börjar backa
      - Att kön stannar i det mötande körfältet
      - Att vinddraget från traktorn ger sladd
    explanation: Förare som ligger bakom ett långsamt fordon ser dåligt och vill gärna köra om. Håll till höger och var beredd att bromsa.
  en:
    text: You are driving vehicle A. Which risk should you mainly be ready for here?
    correct: A car behind the tractor pulling out
    wrong:
      - The tractor suddenly reversing
      - The queue stopping in the oncoming lane
      - The tractor's slipstream causing a skid
    explanation: Drivers behind a slow vehicle have a poor view and are keen to overtake. Keep right and be ready to brake.

- key: overtaking-head-on
  learningPoint: oncoming-overtaker
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-head-on
  source: 1998:1276 2 kap. 1 §; 1998:1276 3 kap. 30 §
  sv:
    text: Du kör fordon A. B kör om en lastbil och kommer emot dig i ditt körfält. Vad gör du?
    correct: Bromsar och styr ut åt höger
    wrong:
      - Bromsar och styr ut åt vänster
      - Håller min plats och blinkar med helljuset
      - Håller farten och signalerar
    explanation: Lägre fart ger B mer tid, och åt höger finns det plats. Åt vänster finns lastbilen, och dit är också B på väg.
  en:
    text: You are driving vehicle A. B is overtaking a truck and coming towards you in your lane. What do you do?
    correct: Brake and steer to the right
    wrong:
      - Brake and steer to the left
      - Hold my position and flash my main beam
      - Keep my speed and sound the horn
    explanation: A lower speed gives B more time, and there is room on the right. The truck is on the left, which is also where B is heading.

- key: overtaking-left-turner
  learningPoint: which-side
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-left-turner
  source: 1998:1276 3 kap. 31 §
  sv:
    text: Du kör fordon A och ska rakt fram. B väntar på att svänga vänster. Körbanan är bred. Hur får du köra om?
    correct: Till höger om B
    wrong:
      - Till vänster om B, när den mötande har passerat
      - På valfri sida
      - Inte alls, eftersom det är en korsning
    explanation: Den som tydligt förbereder en vänstersväng ska köras om till höger. Förbudet mot omkörning i korsningar gäller inte en sådan omkörning.
  en:
    text: You are driving vehicle A straight on. B is waiting to turn left. The carriageway is wide. How may you overtake?
    correct: To the right of B
    wrong:
      - To the left of B, once the oncoming car has gone
      - On either side
      - Not at all, because it is a junction
    explanation: A driver clearly preparing to turn left is overtaken on the right. The ban on overtaking at junctions does not cover this.

- key: overtaking-near-centre-no-signal
  learningPoint: which-side
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 32 §
  sv:
    text: En bil kör sakta nära mittlinjen på en väg med ett körfält åt varje håll. Inget tyder på att den ska svänga. Får en bilförare bakom köra om till höger?
    correct: Nej, omkörningen ska ske till vänster
    wrong:
      - Ja, eftersom bilen kör sakta
      - Ja, om vägrenen är tillräckligt bred
      - Nej, inte utan att först ge en ljudsignal
    explanation: Huvudregeln är omkörning till vänster. Låg fart räcker inte för ett undantag, utan föraren framför måste svänga vänster eller tydligt förbereda det.
  en:
    text: A car is moving slowly near the centre line on a road with one lane each way. Nothing suggests it will turn. May a car driver behind overtake on the right?
    correct: No, overtaking must be done on the left
    wrong:
      - Yes, because the car is slow
      - Yes, if the hard shoulder is wide
      - No, not without first sounding the horn
    explanation: "The main rule is to overtake on the left. Low speed is not enough for an exception: the driver ahead must be turning left or clearly preparing to."

- key: overtaking-right-at-sixty
  learningPoint: passing-on-right
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-two-lanes-60
  source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 7 §
  sv:
    text: Du kör fordon A. Trafiken är gles och B kör sakta i vänster körfält. Får du köra om i ditt körfält?
    correct: Ja, med två markerade körfält och högst 70 km/h
    wrong:
      - Nej, det får jag bara göra i tät kö
      - Nej, gränsen måste vara högst 50 km/h
      - Ja, men bara om B blinkar åt vänster
    explanation: Där gränsen är högst 70 km/h och minst två markerade körfält går i din riktning får du köra om till höger. Var beredd på att B byter körfält.
  en:
    text: You are driving vehicle A. Traffic is light and B is going slowly in the left lane. May you overtake in your lane?
    correct: Yes, with two marked lanes and at most 70 km/h
    wrong:
      - No, I may do that only in dense queues
      - No, the limit must be 50 km/h or lower
      - Yes, but only if B indicates left
    explanation: Where the limit is 70 km/h or lower and at least two marked lanes run in your direction, you may overtake on the right. Be ready for B to change lanes.

- key: overtaking-right-at-hundred
  learningPoint: passing-on-right
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-two-lanes-100
  source: 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 7 §
  sv:
    text: Du kör fordon A och hinner i kapp B, som ligger kvar i vänster körfält i 70 km/h. Vad gäller?
    correct: Jag får inte köra om B på höger sida
    wrong:
      - Jag får köra om till höger, eftersom B håller 70 km/h
      - Jag får köra om så länge jag inte byter körfält
      - Jag får köra om efter en ljussignal
    explanation: Det är vägens hastighetsgräns som avgör, inte hur fort B kör. Över 70 km/h ska omkörning ske till vänster, även om B ligger i fel körfält.
  en:
    text: You are driving vehicle A and catch up with B, who stays in the left lane at 70 km/h. What applies?
    correct: I may not overtake B on the right
    wrong:
      - I may overtake on the right, as B is doing 70 km/h
      - I may overtake as long as I do not change lanes
      - I may overtake after flashing
    explanation: The road's speed limit decides, not how fast B is going. Above 70 km/h you overtake on the left, even if B is in the wrong lane.

- key: overtaking-who-passes-right
  learningPoint: passing-on-right
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 31 §
  sv:
    text: En bilkö kryper rakt fram på en gata med ett körfält åt varje håll. Vilka får köra om bilarna på höger sida?
    correct: Cyklister och mopedförare
    wrong:
      - Cyklister, men inte mopedförare
      - Mopedförare och motorcyklister
      - Alla som får plats
    explanation: Cyklister och mopedförare får köra om andra fordon än cyklar och mopeder till höger, om det kan ske utan fara. Undantaget gäller inte motorcyklar.
  en:
    text: A queue of cars is creeping straight ahead on a street with one lane each way. Who may overtake the cars on the right?
    correct: Cyclists and moped riders
    wrong:
      - Cyclists, but not moped riders
      - Moped riders and motorcyclists
      - Anyone who fits
    explanation: Cyclists and moped riders may overtake vehicles other than bicycles and mopeds on the right, if it is safe. The exception does not cover motorcycles.

- key: overtaking-turn-lanes
  learningPoint: passing-on-right
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-turn-lanes
  source: 1998:1276 3 kap. 41 §
  sv:
    text: Du kör fordon A och passerar B, som har valt ett annat körfält inför korsningen. Räknas det som omkörning?
    correct: Nej, vi har skilda körfält vid en korsning
    wrong:
      - Ja, eftersom jag kör fortare än B
      - Ja, om gränsen är högre än 70 km/h
      - Nej, men bara om B står helt stilla
    explanation: När fordon har placerats i skilda körfält vid en korsning räknas det inte som omkörning att det ena passerar det andra. Det gäller oavsett hastighetsgräns.
  en:
    text: You are driving vehicle A and pass B, who has taken another lane for the junction. Does this count as overtaking?
    correct: No, we are in separate lanes at a junction
    wrong:
      - Yes, because I am going faster than B
      - Yes, if the limit is above 70 km/h
      - No, but only if B is stationary
    explanation: When vehicles have taken separate lanes at a junction, one passing the other does not count as overtaking. This applies whatever the speed limit.

- key: overtaking-motorcycle-behind
  learningPoint: checks
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-from-behind
  source: 1998:1276 3 kap. 32 §
  sv:
    text: Du kör fordon A och tänker köra om B. I spegeln ser du C. Vad gäller?
    correct: Jag ska vänta tills C har kört förbi
    wrong:
      - Jag får köra först, eftersom jag är närmast B
      - Jag får köra ut om jag blinkar först
      - C ska avbryta när jag ger tecken
    explanation: Du får inte köra om när någon bakom dig redan har börjat en omkörning. Att du ligger närmast traktorn ger dig ingen förtur.
  en:
    text: You are driving vehicle A and intend to overtake B. You see C in the mirror. What applies?
    correct: I must wait until C has passed
    wrong:
      - I may go first, as I am nearest to B
      - I may pull out if I indicate first
      - C must give up when I signal
    explanation: You may not overtake when someone behind has already begun to. Being nearest to the tractor gives you no precedence.

- key: overtaking-ahead-signals
  learningPoint: checks
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-ahead-signals
  source: 1998:1276 3 kap. 32 §
  sv:
    text: Du kör fordon A och vill köra om både B och traktorn C. B börjar blinka åt vänster. Vad gör du?
    correct: Avstår och låter B köra om först
    wrong:
      - Skyndar mig ut innan B hinner svänga ut
      - Signalerar så att B väntar
      - Kör ut samtidigt och följer tätt efter B
    explanation: Du får inte köra om till vänster när föraren framför har gett tecken åt vänster. Gör sedan en egen bedömning, för luckan som räcker åt B räcker kanske inte åt dig.
  en:
    text: You are driving vehicle A and want to overtake both B and tractor C. B starts indicating left. What do you do?
    correct: Hold back and let B overtake first
    wrong:
      - Hurry out before B has time to pull out
      - Hoot so that B waits
      - Pull out too and follow close behind B
    explanation: You may not overtake on the left when the driver ahead has signalled left. Make your own judgement afterwards, as a gap that suits B may not be enough for you.

- key: overtaking-waved-on
  learningPoint: checks
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 32 §
  sv:
    text: Föraren av ett långsamt fordon vinkar att du kan köra om. Själv ser du inte vägen framför. Vem ansvarar för att en omkörning är säker?
    correct: Jag själv
    wrong:
      - Föraren som vinkade
      - Vi båda, till lika stor del
      - Den som kommer som mötande
    explanation: Du får köra om bara när du vet att det kan ske utan fara. En vinkning flyttar inte ansvaret, så vänta tills du ser själv.
  en:
    text: The driver of a slow vehicle waves you past. You cannot see the road ahead yourself. Who is responsible for overtaking being safe?
    correct: I am
    wrong:
      - The driver who waved
      - Both of us equally
      - Any oncoming driver
    explanation: You may overtake only when you know that it is safe. A wave does not shift the responsibility, so wait until you can see for yourself.

- key: overtaking-tractor-slows
  learningPoint: checks
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-farm-entrance
  source: 1998:1276 3 kap. 32 §
  sv:
    text: Du kör fordon A. Traktorn B saktar in och drar sig mot mitten utan att blinka. Vad är klokast?
    correct: Att vänta, för B kan vara på väg att svänga vänster
    wrong:
      - Att köra om nu, för B saktar in för att hjälpa mig
      - Att signalera och köra om till vänster
      - Att köra tätt intill för att se bättre
    explanation: Farten, placeringen och infarten till vänster tyder på en sväng. En traktors blinkers kan vara smutsig eller dold, så lita inte på att tecken saknas.
  en:
    text: You are driving vehicle A. Tractor B slows and moves towards the centre without indicating. What is wisest?
    correct: To wait, as B may be about to turn left
    wrong:
      - To overtake now, as B is slowing to help me
      - To hoot and overtake on the left
      - To close right up for a better view
    explanation: The speed, the position and the entrance on the left all suggest a turn. A tractor's indicator may be dirty or hidden, so do not rely on the lack of a signal.

- key: overtaking-no-gap
  learningPoint: clear-stretch
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-no-gap
  source: 1998:1276 3 kap. 36 §
  sv:
    text: Du kör fordon A sist i en lång, långsam kö utan luckor. Just nu syns inget möte. Får du börja köra om B i det mötande körfältet?
    correct: Nej, jag måste ha en lucka att köra tillbaka till
    wrong:
      - Ja, de andra är skyldiga att släppa in mig
      - Ja, om jag blinkar åt höger i god tid
      - Nej, det är förbjudet att köra om flera fordon
    explanation: Du får inte köra om utan möjlighet att återvända till höger utan fara. Antalet fordon är inte avgörande, men du kan inte räkna med att en lucka uppstår.
  en:
    text: You are driving vehicle A at the back of a long, slow queue with no gaps. Nothing is coming just now. May you start overtaking B in the oncoming lane?
    correct: No, I must have a gap to return to
    wrong:
      - Yes, the others are obliged to let me in
      - Yes, if I indicate right in good time
      - No, overtaking several vehicles is prohibited
    explanation: You may not overtake unless you can return to the right safely. The number of vehicles does not decide, but you cannot count on a gap opening.

- key: overtaking-side-road-left
  learningPoint: clear-stretch
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 32 §; driving technique
  sv:
    text: Du vill köra om på en huvudled. Längre fram väntar en bil på en sidoväg till vänster och blinkar åt höger. Vilken är den största faran?
    correct: Bilen kan svänga ut och möta mig i omkörningsfältet
    wrong:
      - Bilen kan svänga ut och hamna framför mig åt samma håll
      - Jag får väjningsplikt mot bilen
      - Bilen kan skymma ett vägmärke
    explanation: En bil som svänger höger från din vänstra sida kommer rakt emot dig. Föraren tittar ofta bara åt sitt vänstra håll och ser dig inte.
  en:
    text: You want to overtake on a priority road. Ahead, a car is waiting on a side road to the left, indicating right. What is the greatest danger?
    correct: It may pull out and meet me in the overtaking lane
    wrong:
      - It may pull out ahead of me, going in the same direction
      - I will have to give way to it
      - It may hide a road sign
    explanation: A car turning right from your left comes straight towards you. Its driver often looks only to their own left and does not see you.

- key: overtaking-unsure-of-oncoming
  learningPoint: clear-stretch
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 36 §
  sv:
    text: Långt bort på en raksträcka ser du ett mötande fordon. Du är osäker på om du hinner köra om. Vad är rätt?
    correct: Att avstå
    wrong:
      - Att köra ut och bestämma mig när jag är bredvid
      - Att köra om med helljuset tänt
      - Att köra om tätt intill fordonet
    explanation: Det är svårt att bedöma farten hos ett fordon som kommer rakt emot dig. Du får köra om bara när körfältet är fritt på en tillräckligt lång sträcka.
  en:
    text: Far along a straight you see an oncoming vehicle. You are unsure whether you have time to overtake. What is right?
    correct: To hold back
    wrong:
      - To pull out and decide once I am alongside
      - To overtake with main beam on
      - To overtake close to the vehicle
    explanation: It is hard to judge the speed of a vehicle coming straight at you. You may overtake only when the lane is clear for a long enough stretch.

- key: overtaking-meeting-point
  learningPoint: distance-needed
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Ett mötande fordon är 600 meter bort och håller samma fart som du. Hur långt hinner du köra innan ni möts?
    correct: 300 meter
    wrong:
      - 150 meter
      - 450 meter
      - 600 meter
    explanation: Ni kör lika långt var och möts halvvägs. Bara hälften av den fria sträcka du ser är alltså din, och av den behöver du spara en marginal.
  en:
    text: An oncoming vehicle is 600 metres away and going at the same speed as you. How far will you travel before you meet?
    correct: 300 metres
    wrong:
      - 150 metres
      - 450 metres
      - 600 metres
    explanation: You each cover the same distance and meet halfway. Only half of the clear road you see is yours, and you need to keep part of that as a margin.

- key: overtaking-distance-calculation
  learningPoint: distance-needed
  categories: [car, truck, motorcycle]
  source: physics
  sv:
    text: Du håller 80 km/h och kör om ett fordon som håller 70 km/h. Du behöver ta in 50 meter på det. Ungefär hur lång blir omkörningen?
    correct: 400 meter
    wrong:
      - 100 meter
      - 200 meter
      - 800 meter
    explanation: Du tar in 10 meter för varje 80 meter du kör. För 50 meter krävs fem gånger så långt, alltså 400 meter, och sikten måste räcka mer än dubbelt så långt.
  en:
    text: You are doing 80 km/h and overtake a vehicle doing 70 km/h. You need to gain 50 metres on it. About how far will the manoeuvre take you?
    correct: 400 metres
    wrong:
      - 100 metres
      - 200 metres
      - 800 metres
    explanation: You gain 10 metres for every 80 metres you drive. Gaining 50 takes five times that, or 400 metres, and you must be able to see more than twice as far.

- key: overtaking-what-lengthens
  learningPoint: distance-needed
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Vad gör att en omkörning kräver längre sträcka?
    correct: Att skillnaden i fart är liten
    wrong:
      - Att fordonet framför kör mycket sakta
      - Att fordonet framför är kort
      - Att jag har ökat farten innan jag kör ut
    explanation: Det är fartskillnaden som för dig förbi. Är den liten blir du liggande länge i det mötande körfältet.
  en:
    text: What makes overtaking take a longer distance?
    correct: A small difference in speed
    wrong:
      - The vehicle ahead going very slowly
      - The vehicle ahead being short
      - Gaining speed before I pull out
    explanation: It is the speed difference that takes you past. If it is small, you spend a long time in the oncoming lane.

- key: overtaking-gap-for-overtakers
  learningPoint: being-overtaken
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 2 §
  sv:
    text: Du ligger bakom en traktor och tänker inte köra om, men förarna bakom dig vill förbi. Vilket avstånd ska du hålla till traktorn?
    correct: Så långt att den som kör om får plats framför mig
    wrong:
      - Så kort att de kan köra om oss båda på en gång
      - Precis så långt att jag själv hinner stanna, inte mer
      - Så kort att ingen lockas att köra in emellan
    explanation: Avståndet framåt ska både räcka för att stanna och underlätta andras omkörning. Ligger du tätt måste de ta två fordon på en gång, och då blir omkörningen längre och farligare.
  en:
    text: You are behind a tractor and do not intend to overtake, but the drivers behind you want to pass. What gap must you keep to the tractor?
    correct: Long enough for an overtaking vehicle to fit in
    wrong:
      - Short enough for them to pass us both in one go
      - Just long enough for me to stop, and no more
      - Short enough that nobody is tempted to pull in
    explanation: Your gap must both let you stop and make it easier for others to overtake. If you stay close, they must take two vehicles at once, which makes the manoeuvre longer and more dangerous.

- key: overtaking-long-vehicle
  learningPoint: distance-needed
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-long-vehicle
  source: 1998:1276 3 kap. 36 §
  sv:
    text: Du kör fordon A och vill köra om B. Vad skiljer det från att köra om en personbil i samma fart?
    correct: Jag behöver fri sikt på en längre sträcka
    wrong:
      - Jag får överskrida hastighetsgränsen något
      - Jag bör börja närmare fordonet
      - B är skyldig att köra ut på vägrenen
    explanation: Ett långt ekipage tar längre tid att passera, och under tiden hinner mötande längre. Börjar du nära ser du dessutom sämre.
  en:
    text: You are driving vehicle A and want to overtake B. How does this differ from overtaking a car at the same speed?
    correct: I need a clear view over a longer stretch
    wrong:
      - I may exceed the speed limit slightly
      - I should start closer to the vehicle
      - B is obliged to use the hard shoulder
    explanation: A long combination takes longer to pass, and oncoming traffic covers more ground meanwhile. Starting close also gives you a poorer view.

- key: overtaking-too-close
  learningPoint: technique
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-too-close
  source: driving technique
  sv:
    text: Du kör fordon A och väntar på ett tillfälle att köra om den långsamma lastbilen. Vad bör du ändra?
    correct: Öka avståndet så att jag ser förbi den
    wrong:
      - Köra närmare så att omkörningen blir kort
      - Ligga längre åt höger i körfältet
      - Låta vänster blinkers vara på
    explanation: Tätt bakom en lastbil ser du nästan inget av vägen framför. Längre bak får du både sikt och plats att öka farten.
  en:
    text: You are driving vehicle A, waiting for a chance to overtake the slow truck. What should you change?
    correct: Drop back so that I can see past it
    wrong:
      - Close up to make the manoeuvre short
      - Keep further right in my lane
      - Leave my left indicator on
    explanation: Close behind a truck you see almost nothing of the road ahead. Further back you get both a view and room to gain speed.

- key: overtaking-gain-speed-first
  learningPoint: technique
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Varför är det bra att öka farten redan i det egna körfältet före en omkörning?
    correct: Tiden i det mötande körfältet blir kortare
    wrong:
      - Jag behöver då inte ge tecken
      - Min bromssträcka blir kortare
      - Fordon bakom måste då vänta
    explanation: Har du redan högre fart när du styr ut går passagen fortare. Du måste ändå ge tecken och kontrollera bakåt.
  en:
    text: Why is it good to gain speed in your own lane before overtaking?
    correct: I spend less time in the oncoming lane
    wrong:
      - I then need not signal
      - My braking distance gets shorter
      - Vehicles behind must then wait
    explanation: If you are already faster when you move out, passing takes less time. You must still signal and check behind.

- key: overtaking-abort
  learningPoint: technique
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-just-out
  source: 1998:1276 3 kap. 32 §; driving technique
  sv:
    text: Du har just kört ut med fordon A för att köra om när C dyker upp. Det är fritt bakom dig. Vad gör du?
    correct: Bromsar och går tillbaka bakom B
    wrong:
      - Ger full gas för att hinna förbi B
      - Fortsätter på mittlinjen så att alla får plats
      - Blinkar så att C bromsar
    explanation: Du är fortfarande bakom B och kan avbryta direkt. Ökar du farten minskar marginalen, och en krock blir våldsammare.
  en:
    text: You have just pulled out in vehicle A to overtake when C appears. It is clear behind you. What do you do?
    correct: Brake and return behind B
    wrong:
      - Accelerate hard to get past B
      - Continue on the centre line so that all fit
      - Flash so that C brakes
    explanation: You are still behind B and can abandon the manoeuvre at once. Speeding up shrinks the margin and makes any crash more violent.

- key: overtaking-cyclist-and-truck
  learningPoint: side-clearance
  categories: [car, truck]
  image: scenes/overtaking-cyclist-and-oncoming
  source: 1998:1276 3 kap. 33 §; 1998:1276 3 kap. 36 §
  sv:
    text: Du kör fordon A och hinner i kapp cyklisten B. Hur kör du?
    correct: Väntar bakom B tills lastbilen har passerat
    wrong:
      - Kör om nu, utan att lämna mitt körfält
      - Signalerar så att B håller undan
      - Kör om nu, eftersom C ska hålla åt sidan
    explanation: Under mötet kan du inte lämna ett säkert avstånd till cyklisten. Att du får plats i körfältet betyder inte att avståndet räcker.
  en:
    text: You are driving vehicle A and catch up with cyclist B. What do you do?
    correct: Wait behind B until the truck has passed
    wrong:
      - Overtake now, without leaving my lane
      - Hoot so that B moves aside
      - Overtake now, as C must move over
    explanation: While meeting the truck you cannot leave a safe distance to the cyclist. Fitting within the lane does not mean that the distance is enough.

- key: overtaking-side-distance-rule
  learningPoint: side-clearance
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 33 §
  sv:
    text: Vad kräver reglerna av avståndet i sidled när du kör om en cyklist?
    correct: Att det är betryggande i just den situationen
    wrong:
      - Att det är minst en halv meter
      - Att jag har alla hjul på andra sidan mittlinjen
      - Ingenting, om jag kör under 30 km/h
    explanation: Lagen anger inget mått utan kräver ett betryggande avstånd. En cyklist kan vingla eller väja för en grop, så minst 1,5 meter är ett gott råd.
  en:
    text: What do the rules require of your side clearance when you overtake a cyclist?
    correct: That it is safe in that particular situation
    wrong:
      - That it is at least half a metre
      - That all my wheels are across the centre line
      - Nothing, if I am below 30 km/h
    explanation: The law gives no figure but requires a safe distance. A cyclist may wobble or avoid a pothole, so at least 1.5 metres is good advice.

- key: overtaking-when-to-return
  learningPoint: returning
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-past
  source: 1998:1276 3 kap. 37 §; driving technique
  sv:
    text: Du kör om traktorn med fordon A och har inget möte. När är det lagom att gå tillbaka till höger?
    correct: När jag ser hela traktorn i spegeln
    wrong:
      - Så snart min bakdel är förbi traktorns framhjul
      - Först när jag får möte
      - När traktorföraren ger tecken
    explanation: Du ska tillbaka så snart det kan ske utan fara eller olägenhet. Går du in direkt framför traktorn tar du dess säkerhetsavstånd.
  en:
    text: You are overtaking the tractor in vehicle A and nothing is coming. When is the right time to return to the right?
    correct: When I see the whole tractor in my mirror
    wrong:
      - As soon as my rear is past its front wheels
      - Only when something comes towards me
      - When the tractor driver signals
    explanation: You must return as soon as it causes no danger or inconvenience. Cutting in right ahead of the tractor takes away its safety gap.

- key: overtaking-stay-left
  learningPoint: returning
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-two-trucks
  source: 1998:1276 3 kap. 37 §
  sv:
    text: Du har kört om B med fordon A och ska strax köra om C. Gränsen är 100 km/h och ingen kommer bakifrån. Får du ligga kvar i vänster körfält?
    correct: Ja, eftersom jag strax ska köra om igen
    wrong:
      - Nej, jag måste gå in mellan lastbilarna
      - Ja, här får jag välja körfält fritt
      - Nej, inte när gränsen är över 70 km/h
    explanation: Med minst två körfält i din riktning får du ligga kvar inför nästa omkörning, om du inte påtagligt hindrar någon bakom. Därefter ska du tillbaka till höger.
  en:
    text: You have overtaken B in vehicle A and will shortly overtake C. The limit is 100 km/h and nobody is behind. May you stay in the left lane?
    correct: Yes, because I am about to overtake again
    wrong:
      - No, I must move in between the trucks
      - Yes, I may choose any lane here
      - No, not with a limit above 70 km/h
    explanation: With at least two lanes in your direction you may stay out for the next vehicle, if you do not noticeably hold anyone up. After that you must return to the right.

- key: overtaking-unmarked-junction
  learningPoint: junctions
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-unmarked-junction
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A. Korsningen saknar vägmärken, sikten är fri och B ska rakt fram. Får du köra om i korsningen?
    correct: Nej, inte där högerregeln gäller
    wrong:
      - Ja, eftersom sikten är fri åt alla håll
      - Ja, eftersom B är ett långsamt fordon
      - Nej, det är förbjudet i alla korsningar
    explanation: Omkörning är förbjuden strax före och i en korsning där högerregeln gäller. Fri sikt och låg fart ger inget undantag.
  en:
    text: You are driving vehicle A. The junction has no signs, the view is clear and B is going straight on. May you overtake in the junction?
    correct: No, not where the right-hand rule applies
    wrong:
      - Yes, because the view is clear all round
      - Yes, because B is a slow vehicle
      - No, it is prohibited at every junction
    explanation: Overtaking is prohibited just before and in a junction where the right-hand rule applies. A clear view and low speed are no exception.

- key: overtaking-priority-junction
  learningPoint: junctions
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-priority-junction
  source: 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 32 §
  sv:
    text: Se på vägmärkena. Vad gäller om du i fordon A vill köra om traktorn vid korsningen?
    correct: Det är tillåtet om det kan ske utan fara
    wrong:
      - Det är förbjudet, eftersom trafiksignal saknas
      - Det är tillåtet bara på höger sida
      - Det är förbjudet på huvudled
    explanation: Förbudet i korsningar gäller inte när den korsande trafiken har väjningsplikt. Avstå ändå om någon närmar sig på sidovägen eller traktorn kan tänkas svänga.
  en:
    text: Look at the signs. What applies if you, in vehicle A, want to overtake the tractor at the junction?
    correct: It is allowed if it can be done safely
    wrong:
      - It is prohibited, as there are no traffic lights
      - It is allowed only on the right
      - It is prohibited on a priority road
    explanation: The ban at junctions does not apply when crossing traffic must give way. Still hold back if someone is approaching on the side road or the tractor might turn.

- key: overtaking-which-junction
  learningPoint: junctions
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Vad gör att förbudet mot omkörning i en vägkorsning inte gäller?
    correct: Att trafiksignaler reglerar korsningen
    wrong:
      - Att korsningen har gatubelysning
      - Att korsningen ligger utanför tättbebyggt område
      - Att det är en trevägskorsning
    explanation: När trafiksignaler eller en polis reglerar korsningen gäller inte förbudet. Korsningens form, läge och belysning saknar betydelse.
  en:
    text: What lifts the ban on overtaking at a junction?
    correct: Traffic lights control the junction
    wrong:
      - The junction has street lighting
      - The junction is outside a built-up area
      - It is a T-junction
    explanation: The ban does not apply when traffic lights or a police officer control the junction. Its shape, location and lighting make no difference.

- key: overtaking-cyclist-at-junction
  learningPoint: two-wheelers
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-cyclist-at-junction
  source: 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 32 §
  sv:
    text: Du kör fordon A mot en korsning där högerregeln gäller. Cyklisten B ska rakt fram och ingen annan trafik finns. Får du köra om B?
    correct: Ja, tvåhjuliga fordon får köras om här
    wrong:
      - Nej, inga fordon får köras om här
      - Ja, men bara på höger sida
      - Nej, inte inom tättbebyggt område
    explanation: Förbudet i korsningar gäller inte omkörning av tvåhjuliga fordon utan sidvagn. Det måste ändå ske utan fara, och vid ett obevakat övergångsställe hade det varit förbjudet.
  en:
    text: You are driving vehicle A towards a junction under the right-hand rule. Cyclist B is going straight on and there is no other traffic. May you overtake B?
    correct: Yes, two-wheelers may be overtaken here
    wrong:
      - No, no vehicle may be overtaken here
      - Yes, but only on the right
      - No, not in a built-up area
    explanation: The ban at junctions does not cover overtaking two-wheelers without a sidecar. It must still be safe, and at an uncontrolled pedestrian crossing it would be prohibited.

- key: overtaking-crest
  learningPoint: blocked-view
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/overtaking-before-crest
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A. Traktorn håller 20 km/h, och för att komma förbi måste du ut i mötande körfält. Vad gäller?
    correct: Jag ska vänta tills jag ser vägen efter krönet
    wrong:
      - Jag får köra om, eftersom traktorn kör under 30 km/h
      - Jag får köra om efter en ljudsignal
      - Jag får köra om när mittlinjen är streckad
    explanation: Vid ett backkrön med skymd sikt får du inte köra om i mötande körfält. Förbudet gäller utan vägmärke och även när mittlinjen är streckad.
  en:
    text: You are driving vehicle A. The tractor is doing 20 km/h, and to pass you must use the oncoming lane. What applies?
    correct: I must wait until I can see beyond the crest
    wrong:
      - I may overtake, as the tractor is below 30 km/h
      - I may overtake if I sound the horn
      - I may overtake if the centre line is broken
    explanation: At a crest with a blocked view you may not overtake in the oncoming lane. The ban needs no sign and applies even where the centre line is broken.

- key: overtaking-blind-bend
  learningPoint: blocked-view
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-bend
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A. Skogen skymmer kurvan, men du har inte mött någon på länge. Får du köra om B här?
    correct: Nej, sikten är för kort
    wrong:
      - Ja, trafiken är gles och förbudsmärke saknas
      - Ja, eftersom kurvan går åt höger
      - Nej, omkörning är förbjuden i alla kurvor
    explanation: Det är den skymda sikten som gör omkörningen förbjuden, inte kurvan i sig. Att vägen har varit tom säger inget om vad som finns bakom träden.
  en:
    text: You are driving vehicle A. Trees hide the bend, but you have met nobody for a long time. May you overtake B here?
    correct: No, I cannot see far enough
    wrong:
      - Yes, traffic is light and there is no sign
      - Yes, because the bend goes to the right
      - No, overtaking is banned on every bend
    explanation: It is the blocked view that makes overtaking illegal, not the bend itself. An empty road so far says nothing about what is behind the trees.

- key: overtaking-bend-with-barrier
  learningPoint: blocked-view
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-bend-barrier
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A på en väg med mitträcke och två körfält i din riktning. Kurvan är skymd. Får du köra om B?
    correct: Ja, ingen mötande trafik får finnas i körfältet
    wrong:
      - Nej, inte i en kurva med skymd sikt
      - Ja, men bara om B är ett tvåhjuligt fordon
      - Nej, inte när B är en lastbil
    explanation: Förbudet vid skymd sikt gäller inte när du har minst två körfält utan mötande trafik. Du måste ändå kunna stanna på den sträcka du ser.
  en:
    text: You are driving vehicle A on a road with a central barrier and two lanes your way. The bend is blind. May you overtake B?
    correct: Yes, no oncoming traffic may use that lane
    wrong:
      - No, not on a bend with a blocked view
      - Yes, but only if B is a two-wheeler
      - No, not when B is a truck
    explanation: The ban where the view is blocked does not apply when you have at least two lanes free of oncoming traffic. You must still be able to stop within the distance you see.

- key: overtaking-tractor-on-shoulder
  learningPoint: blocked-view
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 39 §; 1998:1276 3 kap. 33 §
  sv:
    text: Före ett backkrön kör en traktor helt ute på en bred vägren. Du kan passera med god marginal utan att lämna ditt körfält. Är det tillåtet?
    correct: Ja, jag använder inte det mötande körfältet
    wrong:
      - Nej, all omkörning är förbjuden före ett krön
      - Nej, inte om traktorn har fyra hjul
      - Ja, men bara om traktorn stannar
    explanation: Vid skymd sikt får du köra om när det går utan att använda ett körfält för mötande trafik. Avståndet i sidled måste vara betryggande.
  en:
    text: Before a crest, a tractor is driving entirely on a wide hard shoulder. You can pass with a good margin without leaving your lane. Is this allowed?
    correct: Yes, I am not using the oncoming lane
    wrong:
      - No, all overtaking is banned before a crest
      - No, not if the tractor has four wheels
      - Yes, but only if the tractor stops
    explanation: Where the view is blocked you may overtake if you can do so without using a lane for oncoming traffic. The side clearance must be safe.

- key: overtaking-sign-and-moped
  learningPoint: two-wheelers
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-sign-moped
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du har passerat märket med fordon A. B är en tvåhjulig moped som håller 25 km/h. Får du köra om?
    correct: Ja, om det kan ske utan fara
    wrong:
      - Nej, en moped är ett motordrivet fordon
      - Ja, men bara om B kör på vägrenen
      - Nej, inte förrän efter nästa korsning
    explanation: Märket gäller inte omkörning av tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn. De vanliga kraven på sikt och avstånd gäller fortfarande.
  en:
    text: You have passed the sign in vehicle A. B is a two-wheeled moped doing 25 km/h. May you overtake?
    correct: Yes, if it can be done safely
    wrong:
      - No, a moped is a power-driven vehicle
      - Yes, but only if B is on the hard shoulder
      - No, not until after the next junction
    explanation: The sign does not cover overtaking two-wheeled mopeds or two-wheeled motorcycles without a sidecar. The usual demands on view and clearance still apply.

- key: overtaking-sidecar
  learningPoint: two-wheelers
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Vilket fordon får du inte köra om till vänster i en korsning där högerregeln gäller?
    correct: En motorcykel med sidvagn
    wrong:
      - En tvåhjulig motorcykel med passagerare
      - En tvåhjulig moped klass II
      - En tvåhjulig elcykel
    explanation: Undantaget från förbudet gäller tvåhjuliga fordon utan sidvagn. Med sidvagn behandlas motorcykeln här på samma sätt som en bil.
  en:
    text: Which vehicle may you not overtake on the left at a junction under the right-hand rule?
    correct: A motorcycle with a sidecar
    wrong:
      - A two-wheeled motorcycle with a passenger
      - A two-wheeled class II moped
      - A two-wheeled electric bicycle
    explanation: The exception to the ban covers two-wheelers without a sidecar. With a sidecar, the motorcycle is treated like a car under this rule.

- key: overtaking-finish-before-sign
  learningPoint: signs-and-lines
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-sign-ahead
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör fordon A. Börjar du köra om nu är du bredvid B när ni passerar märket. Vad gäller?
    correct: Jag ska avstå från omkörningen
    wrong:
      - Jag får fullfölja den, eftersom jag börjar före märket
      - Jag har 50 meter på mig efter märket
      - Jag får köra om när det saknas möte
    explanation: Förbudet gäller från märket, så omkörningen måste vara avslutad där. Det hjälper inte att du började tidigare.
  en:
    text: You are driving vehicle A. If you start overtaking now, you will be beside B as you pass the sign. What applies?
    correct: I must not start overtaking
    wrong:
      - I may finish, because I start before the sign
      - I have 50 metres to finish after the sign
      - I may overtake if nothing is coming
    explanation: The ban applies from the sign, so the manoeuvre must be complete by then. Having started earlier does not help.

- key: overtaking-within-solid-line
  learningPoint: signs-and-lines
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-solid-line
  source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 33 §
  sv:
    text: Du kör fordon A och hinner i kapp mopeden B, som håller 25 km/h. Du kan passera med god marginal utan att röra mittlinjen. Får du köra om?
    correct: Ja, linjen hindrar inte det
    wrong:
      - Nej, en heldragen linje betyder omkörningsförbud
      - Nej, inte när linjen är dubbel
      - Ja, och jag får korsa linjen eftersom B är tvåhjulig
    explanation: En heldragen linje förbjuder dig att föra något hjul över den, men är inget omkörningsförbud. Räcker inte utrymmet på din sida till ett säkert avstånd måste du vänta.
  en:
    text: You are driving vehicle A and catch up with moped B, which is doing 25 km/h. You can pass with a good margin without touching the centre line. May you overtake?
    correct: Yes, the line does not prevent it
    wrong:
      - No, a solid line means no overtaking
      - No, not when the line is double
      - Yes, and I may cross the line as B is a two-wheeler
    explanation: A solid line forbids you to put any wheel across it, but it is not an overtaking ban. If there is too little room on your side for a safe distance, you must wait.

- key: overtaking-end-sign
  learningPoint: signs-and-lines
  categories: [car, truck, motorcycle, moped]
  image: signs/C28
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 39 §
  sv:
    text: Du passerar det här märket bakom en långsam lastbil. Strax därefter kommer ett skymt backkrön. Får du köra om i mötande körfält?
    correct: Nej, förbudet vid skymd sikt gäller ändå
    wrong:
      - Ja, märket visar att sikten räcker
      - Ja, märket går före reglerna om sikt
      - Nej, märket betyder att ett förbud börjar
    explanation: Märket avslutar bara det förbud som skyltades tidigare. Alla vanliga regler för omkörning fortsätter att gälla.
  en:
    text: You pass this sign behind a slow truck. Just afterwards comes a blind crest. May you overtake in the oncoming lane?
    correct: No, the ban at blind crests still applies
    wrong:
      - Yes, the sign shows that the view is enough
      - Yes, the sign overrides the rules on view
      - No, the sign means that a ban begins
    explanation: The sign ends only the ban that was signed earlier. All the usual overtaking rules continue to apply.

- key: overtaking-being-passed
  learningPoint: being-overtaken
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-being-passed
  source: 1998:1276 3 kap. 38 §
  sv:
    text: Du kör fordon A och märker att B tänker köra om. Vad är du skyldig att göra?
    correct: Hålla till höger och inte öka farten
    wrong:
      - Bromsa tydligt och blinka åt höger
      - Visa med handen när det är fritt framför
      - Hålla mig nära mittlinjen
    explanation: Du ska hålla så långt till höger som möjligt och får inte försvåra omkörningen. Att bromsa behövs bara om det blir trångt, och B måste själv bedöma om det är fritt.
  en:
    text: You are driving vehicle A and notice that B intends to overtake. What are you obliged to do?
    correct: Keep right and not speed up
    wrong:
      - Brake clearly and indicate right
      - Signal by hand when it is clear ahead
      - Stay near the centre line
    explanation: You must keep as far right as possible and not make overtaking harder. Braking is needed only if it gets tight, and B must judge whether it is clear.

- key: overtaking-tight
  learningPoint: being-overtaken
  categories: [car, truck, motorcycle, moped]
  image: scenes/overtaking-tight
  source: 1998:1276 3 kap. 38 §; 1998:1276 2 kap. 1 §
  sv:
    text: B har nästan kört om dig i fordon A när C dyker upp. Hur minskar du faran?
    correct: Saktar in och håller åt höger
    wrong:
      - Ökar farten så att B kan gå in bakom mig
      - Håller exakt samma fart och placering
      - Signalerar åt B
    explanation: B är redan före dig och vill in åt höger. Saktar du in öppnas luckan fortare, medan högre fart håller kvar B i fel körfält.
  en:
    text: B has almost overtaken you in vehicle A when C appears. How do you reduce the danger?
    correct: Slow down and keep right
    wrong:
      - Speed up so that B can move in behind me
      - Keep exactly the same speed and position
      - Hoot at B
    explanation: B is already ahead of you and wants to move right. Slowing down opens the gap sooner, whereas speeding up keeps B in the wrong lane.

- key: overtaking-illegal-overtaker
  learningPoint: being-overtaken
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 38 §
  sv:
    text: Du håller högsta tillåtna hastighet när en bil börjar köra om dig i alldeles för hög fart. Vad gäller för dig?
    correct: Jag ska underlätta som vid andra omkörningar
    wrong:
      - Jag får hålla mig nära mitten för att hindra bilen
      - Jag har inga skyldigheter mot en fortkörare
      - Jag ska tända varningsblinkers
    explanation: Du får inte försvåra en omkörning, inte ens en olaglig. Att försöka uppfostra andra gör läget farligare.
  en:
    text: You are at the speed limit when a car starts overtaking you much too fast. What applies to you?
    correct: I must make it easy, as with any overtaking
    wrong:
      - I may keep near the centre to stop the car
      - I have no duties towards a speeding driver
      - I must switch on my hazard lights
    explanation: You must not make overtaking harder, even when it is illegal. Trying to teach others a lesson makes things more dangerous.

- key: overtaking-slow-with-queue
  learningPoint: being-overtaken
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 38 §
  sv:
    text: Du kör mycket saktare än övrig trafik på en smal och krokig väg, och en kö växer bakom dig. Vad ska du göra?
    correct: Sakta in och köra åt sidan så snart det går
    wrong:
      - Fortsätta som förut, eftersom jag inte kör för fort
      - Köra fortare än jag tycker är säkert
      - Vinka förbi kön i nästa kurva
    explanation: Den som kör sakta på en smal eller krokig väg ska underlätta omkörning genom att minska farten och vid behov köra åt sidan. Välj en plats med god sikt.
  en:
    text: You are going much slower than other traffic on a narrow, winding road, and a queue is building. What must you do?
    correct: Slow down and move aside as soon as I can
    wrong:
      - Carry on as before, since I am not speeding
      - Go faster than I feel is safe
      - Wave the queue past on the next bend
    explanation: A slow driver on a narrow or winding road must ease overtaking by slowing down and moving aside if needed. Choose a place with a good view.

- key: overtaking-shoulder-optional
  learningPoint: hard-shoulder
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-shoulder
  source: 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 38 §
  sv:
    text: Du kör fordon A i tillåten fart och B vill köra om. Måste du köra ut på vägrenen?
    correct: Nej, men jag får göra det tillfälligt
    wrong:
      - Ja, när kantlinjen är streckad
      - Ja, om B blinkar med helljuset
      - Nej, vägrenen får bara användas vid nödstopp
    explanation: Du får använda vägrenen tillfälligt för att hjälpa andra fram, men det är frivilligt. Din skyldighet är att hålla till höger i körfältet och inte öka farten.
  en:
    text: You are driving vehicle A at the permitted speed and B wants to overtake. Must you move onto the hard shoulder?
    correct: No, but I may do so briefly
    wrong:
      - Yes, when the edge line is broken
      - Yes, if B flashes the main beam
      - No, it may be used only for emergency stops
    explanation: You may use the hard shoulder briefly to help others past, but it is voluntary. Your duty is to keep right in the lane and not speed up.

- key: overtaking-shoulder-in-bend
  learningPoint: hard-shoulder
  categories: [car, truck, motorcycle]
  image: scenes/overtaking-shoulder-bend
  source: 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A mot en skymd kurva och B ligger nära bakom. Varför bör du inte köra ut på vägrenen nu?
    correct: Där kan finnas gående som jag inte ser
    wrong:
      - Kantlinjen får inte korsas i kurvor
      - B får då väjningsplikt mot mig
      - Vägrenen får bara användas på motorväg
    explanation: Gående, cyklister och stillastående fordon kan finnas på vägrenen bakom kurvan. Med B bredvid dig har du då ingenstans att ta vägen.
  en:
    text: You are driving vehicle A towards a blind bend with B close behind. Why should you not move onto the hard shoulder now?
    correct: There may be pedestrians I cannot see
    wrong:
      - An edge line may not be crossed on bends
      - B would then have to give way to me
      - Hard shoulders may be used only on motorways
    explanation: Pedestrians, cyclists and stationary vehicles may be on the hard shoulder beyond the bend. With B beside you, you would have nowhere to go.

- key: overtaking-who-must-use-shoulder
  learningPoint: hard-shoulder
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 12 §
  sv:
    text: En landsväg har en bred och jämn vägren. Vilket fordon ska köras där?
    correct: En traktor som är byggd för högst 40 km/h
    wrong:
      - En personbil som drar en husvagn
      - En tung lastbil med släp
      - En lätt motorcykel
    explanation: Fordon som är byggda för eller får köras i högst 40 km/h ska använda en lämplig vägren, liksom mopeder. De andra ska köra på körbanan.
  en:
    text: A country road has a wide, even hard shoulder. Which vehicle must be driven there?
    correct: A tractor built for at most 40 km/h
    wrong:
      - A car towing a caravan
      - A heavy truck with a trailer
      - A light motorcycle
    explanation: Vehicles built for or limited to 40 km/h must use a suitable hard shoulder, as must mopeds. The others use the carriageway.
