- key: mc-position-far-right
  learningPoint: lane
  categories: [motorcycle]
  free: true
  image: diagrams/mc-position-tracks
  source: driving technique
  sv:
    text: Vad är nackdelen med att hela tiden ligga i spår 3 på en rak landsväg?
    correct: Bilar lockas att köra om i mitt körfält
    wrong:
      - Jag hamnar för nära den mötande trafiken
      - Vindstötarna från mötande blir starkare
      - Det är förbjudet för motorcykel
    explanation: Långt till höger ser körfältet ledigt ut, och du har liten marginal mot diket. Lite till vänster om mitten tar du din plats.
  en:
    text: What is the drawback of always riding in track 3 on a straight country road?
    correct: Cars are tempted to pass within my lane
    wrong:
      - I end up too close to the oncoming traffic
      - Gusts from oncoming vehicles are stronger
      - It is prohibited for motorcycles
    explanation: On the far right the lane looks free, and you have little margin to the ditch. A little left of the middle, you claim your space.

- key: mc-position-truck-with-tail
  learningPoint: lane
  categories: [motorcycle]
  image: scenes/mc-position-meeting-truck
  source: driving technique
  sv:
    text: Hur placerar du A inför mötet?
    correct: Längre till höger i körfältet, i god tid före
    wrong:
      - Kvar, så att lastbilen håller undan
      - Närmare mittlinjen för att se bakom den
      - Utanför asfaltkanten tills den passerat
    explanation: Till höger minskar vindstöten, och du får marginal om bilen bakom lastbilen svänger ut för att köra om.
  en:
    text: How do you position A for the oncoming vehicles?
    correct: Further to the right in the lane, in good time
    wrong:
      - As I am, so that the truck keeps away
      - Nearer the centre line to see behind it
      - Off the asphalt until it has passed
    explanation: On the right the gust is weaker, and you have room if the car behind the truck pulls out to overtake.

- key: mc-position-past-parked
  learningPoint: lane
  categories: [motorcycle]
  image: scenes/mc-position-parked-row
  source: driving technique
  sv:
    text: Du har inget möte. Var kör du A förbi bilarna?
    correct: I körfältets vänstra del
    wrong:
      - I körfältets högra del
      - I det mötande körfältets bortre del
      - Omväxlande till höger och vänster
    explanation: Till vänster är du utom räckhåll för dörrar och ser tidigare om någon kliver ut mellan bilarna.
  en:
    text: Nothing is coming towards you. Where do you ride A past the cars?
    correct: In the left part of the lane
    wrong:
      - In the right part of the lane
      - On the far side of the oncoming lane
      - Alternately on the right and left
    explanation: On the left you are out of reach of doors and see sooner if someone steps out between the cars.

- key: mc-position-squeezed
  learningPoint: lane
  categories: [motorcycle]
  image: scenes/mc-position-both-sides
  source: driving technique
  sv:
    text: Du kör A och möter bussen just vid de parkerade bilarna. Vad gör du?
    correct: Saktar in och kör mitt i körfältet
    wrong:
      - Håller farten och kör tätt intill bilarna
      - Håller farten och kör tätt intill mittlinjen
      - Ökar farten för att hinna förbi
    explanation: När du inte kan flytta dig från den ena faran utan att närma dig den andra är det farten som måste ge marginalen.
  en:
    text: You are riding A and will meet the bus right beside the parked cars. What do you do?
    correct: Slow down and ride in mid-lane
    wrong:
      - Keep my speed and ride close to the cars
      - Keep my speed and hug the centre line
      - Speed up to get past first
    explanation: When you cannot move away from one danger without approaching the other, lower speed must provide the margin.

- key: mc-position-before-crest
  learningPoint: lane
  categories: [motorcycle]
  image: diagrams/mc-position-crest
  source: driving technique
  sv:
    text: Du närmar dig krönet på en smal väg. Var i körfältet bör du ligga?
    correct: Till höger, eftersom mötande kan ligga över mitten
    wrong:
      - Till vänster, eftersom jag då ser över krönet
      - På mittlinjen, så att jag syns tidigt
      - Det saknar betydelse på rak väg
    explanation: Ingen placering i sidled låter dig se över ett krön. Välj därför den som ger störst avstånd till mötande, och sänk farten.
  en:
    text: You are approaching the crest on a narrow road. Where in the lane should you be?
    correct: On the right, as oncoming traffic may be over the middle
    wrong:
      - On the left, as I can then see over the crest
      - On the centre line, to be seen early
      - It does not matter on a straight road
    explanation: No sideways position lets you see over a crest. So choose the one furthest from oncoming traffic, and slow down.

- key: mc-position-after-truck
  learningPoint: lane
  categories: [motorcycle]
  image: scenes/mc-position-changing-film@5.5
  source: driving technique
  sv:
    text: Du kör A och har gått åt höger för lastbilen. Inget mer möte kommer. Hur placerar du dig när den har passerat?
    correct: Åt vänster i körfältet, bort från den gående
    wrong:
      - Kvar till höger, så att den gående ser mig bättre
      - Ute på kantlinjen, tills jag är förbi den gående
      - Kvar, och väjer först vid behov
    explanation: Placeringen ska följa den närmaste risken. Efter mötet är det den gående, som kan ta ett steg ut. Flytta dig i god tid, så slipper du väja.
  en:
    text: You are riding A and have moved right for the truck. Nothing else is coming. Where do you ride once it has passed?
    correct: Left in the lane, away from the pedestrian
    wrong:
      - Still on the right, so that the pedestrian sees me better
      - Out on the edge line, until I am past the pedestrian
      - As I am, swerving if I need to
    explanation: Your position should follow the nearest risk. After the truck, that is the pedestrian, who may step out. Move in good time, so that you need not swerve.

- key: mc-position-straddled-object
  learningPoint: following
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför är det riskabelt att ligga nära och mitt bakom en bil?
    correct: Föremål som bilen gränslar dyker upp för sent
    wrong:
      - Bilens bromsljus syns inte rakt bakifrån
      - Motorcykeln får sämre kylning där
      - Bilens sug drar motorcykeln åt sidan
    explanation: Bilen kan passera ett hål eller ett avgasrör mellan hjulen utan att bromsa. Du får det rakt framför framhjulet.
  en:
    text: Why is it risky to ride close behind the middle of a car?
    correct: Objects that the car straddles appear too late
    wrong:
      - The brake lights cannot be seen from directly behind
      - The motorcycle is cooled less well there
      - The car's draught pulls me sideways
    explanation: The car can pass over a hole or an exhaust pipe between its wheels without braking. You get it straight in front of your wheel.

- key: mc-position-behind-pillar
  learningPoint: overlooked
  categories: [motorcycle]
  free: true
  image: diagrams/mc-position-same-distance
  source: traffic psychology
  sv:
    text: En bilist på en sidoväg kastar en snabb blick mot de här fordonen och ser bara bilen. Vad är en trolig orsak?
    correct: Vindrutestolpen döljer hela motorcykeln
    wrong:
      - Motorcykelns halvljus syns inte i dagsljus
      - Motorcykeln är för låg för att synas genom sidorutan
      - Motorcykeln håller för låg fart
    explanation: En motorcykel är så smal att den får plats bakom stolpen, medan en del av bilen syns bredvid. Halvljuset syns även på dagen, men inte när det är skymt.
  en:
    text: A driver in a side road glances at these vehicles and sees only the car. What is a likely reason?
    correct: The windscreen pillar hides the motorcycle
    wrong:
      - The motorcycle's dipped beam is invisible in daylight
      - The motorcycle is too low to show in the side window
      - The motorcycle is going too slowly
    explanation: A motorcycle is narrow enough to fit behind the pillar, while part of the car shows beside it. Dipped beam is visible by day too, but not when it is hidden.

- key: mc-position-speeding-and-gaps
  learningPoint: overlooked
  categories: [motorcycle]
  source: traffic psychology
  sv:
    text: Du kör i 80 km/h där gränsen är 50. Varför ökar risken att någon kör ut framför dig?
    correct: Andra bedömer luckan efter normal fart
    wrong:
      - Motorljudet hörs sämre när varvet är högt
      - Strålkastaren lyser svagare i hög fart
      - Väjningsplikten gäller inte mot fortkörare
    explanation: Den som väntar räknar med att du håller ungefär den tillåtna farten. Du är framme mycket tidigare och har längre stoppsträcka.
  en:
    text: You are doing 80 km/h where the limit is 50. Why is someone more likely to pull out in front of you?
    correct: Others judge the gap by normal speeds
    wrong:
      - The engine is harder to hear at high revs
      - The headlight is dimmer at high speed
      - There is no duty to give way to speeders
    explanation: The waiting driver expects you to be doing roughly the limit. You arrive much sooner and have a longer stopping distance.

- key: mc-position-sideways-move
  learningPoint: overlooked
  categories: [motorcycle]
  source: traffic psychology
  sv:
    text: Varför kan en mjuk förflyttning i sidled hjälpa när du närmar dig en bil som väntar på en sidoväg?
    correct: Rörelse mot bakgrunden fångar blicken
    wrong:
      - Den visar att jag avstår från mitt företräde
      - Den värmer däcken inför en inbromsning
      - Den ersätter bromsberedskapen
    explanation: Rakt framifrån ser du nästan ut att stå stilla. En rörelse i sidled syns bättre, men du måste ändå vara beredd att stanna.
  en:
    text: Why can a smooth sideways move help as you approach a car waiting in a side road?
    correct: Movement against the background catches the eye
    wrong:
      - It shows that I am giving up my priority
      - It warms the tyres for braking
      - It replaces covering the brakes
    explanation: Seen head-on, you hardly appear to move. A sideways movement is easier to notice, but you must still be ready to stop.

- key: mc-position-driver-looks-at-you
  learningPoint: junction
  categories: [motorcycle]
  image: scenes/mc-position-side-road
  source: driving technique
  sv:
    text: Du kör A. Föraren i B tittar åt ditt håll. Vilken slutsats drar du?
    correct: Föraren kan ändå ha missat mig
    wrong:
      - Föraren har sett mig och kommer att vänta
      - Jag kan öka farten för att inte hindra B
      - Jag kan flytta blicken till nästa korsning
    explanation: Den som letar efter bilar kan titta rakt på en motorcykel utan att uppfatta den. Behåll bromsberedskapen tills du har passerat.
  en:
    text: You are riding A. The driver of B is looking your way. What do you conclude?
    correct: The driver may still have missed me
    wrong:
      - The driver has seen me and is going to wait
      - I can speed up so as not to hold up B
      - I can shift my attention to the next junction
    explanation: Someone looking for cars can look straight at a motorcycle without noticing it. Keep the brakes covered until you have passed.

- key: mc-position-first-sign-of-moving
  learningPoint: junction
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Var ser du tidigast att en väntande bil börjar rulla ut?
    correct: På framhjulet
    wrong:
      - På blinkersen
      - På förarens händer
      - På strålkastarna
    explanation: Ett hjul som börjar snurra är lättare att se än att hela bilen flyttar sig. Blinkersen visar bara vart föraren ska, inte när.
  en:
    text: Where do you first see that a waiting car is starting to roll out?
    correct: At the front wheel
    wrong:
      - At the front indicator
      - At the driver's hands
      - At the headlights
    explanation: A wheel starting to turn is easier to see than the whole car moving. The indicator shows only where the driver is going, not when.

- key: mc-position-oncoming-left-turn
  learningPoint: junction
  categories: [motorcycle]
  image: scenes/mc-position-left-turner-film
  source: driving technique
  sv:
    text: Du kör A rakt fram, och B ska lämna dig företräde. Hur närmar du dig?
    correct: Med sänkt fart och beredd att bromsa
    wrong:
      - Med ökad fart, så att jag hinner före B
      - Med samma fart, eftersom B måste väja
      - Tätt intill mittlinjen för att spärra vägen
    explanation: Mötande som svänger vänster missar ofta motorcyklar. Att du har rätt skyddar dig inte, så skaffa tid att stanna.
  en:
    text: You are riding A straight on, and B must give way to you. How do you approach?
    correct: At a lower speed, with both of the brakes covered
    wrong:
      - Faster, so that I get there before B
      - At the same speed, since B must give way
      - Close to the centre line to block the way
    explanation: Oncoming drivers turning left often overlook motorcycles. Being in the right does not protect you, so give yourself time to stop.

- key: mc-position-screened-by-truck
  learningPoint: junction
  categories: [motorcycle]
  image: scenes/mc-position-hidden-by-truck
  source: driving technique
  sv:
    text: Du kör A och följer lastbilen genom korsningen. Vilken är den största risken?
    correct: B svänger vänster direkt bakom lastbilen
    wrong:
      - B svänger framför lastbilen och stannar
      - Lastbilen börjar backa i korsningen
      - Den gående går ut framför bil B
    explanation: B ser inte dig och tror att vägen är fri efter lastbilen. Öka avståndet och lägg dig där B kan se dig.
  en:
    text: You are riding A and following the truck through the junction. What is the greatest risk?
    correct: B turns left as soon as the truck has gone past
    wrong:
      - B turns ahead of the truck and stops
      - The truck starts reversing in the junction
      - The pedestrian steps out in front of B
    explanation: B cannot see you and thinks that the road is clear after the truck. Drop back and ride where B can see you.

- key: mc-position-indicator-left-on
  learningPoint: junction
  categories: [motorcycle]
  image: scenes/mc-position-forgotten-indicator
  source: driving technique
  sv:
    text: Du kör A och ska rakt fram men har glömt höger blinkers på. Vad kan det leda till?
    correct: B tror att jag svänger och kör ut
    wrong:
      - B väntar längre än vad som behövs
      - B får företräde enligt reglerna
      - Mitt bromsljus slutar att fungera
    explanation: Ett felaktigt tecken kan locka B att köra ut framför dig, trots väjningsplikten. Gör det till en vana att stänga av efter varje sväng.
  en:
    text: You are riding A and going straight on but have left the right indicator on. What can this lead to?
    correct: B thinks I am turning and pulls out
    wrong:
      - B waits for longer than is really necessary
      - B gains priority under the rules
      - My brake light stops working
    explanation: A false signal can tempt B to pull out in front of you, despite the duty to give way. Make a habit of cancelling after every turn.

- key: mc-position-flashing-beam
  learningPoint: junction
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför är det olämpligt att blinka med helljuset mot en bilist som väntar på att köra ut?
    correct: Det kan tolkas som att jag släpper fram bilen
    wrong:
      - Helljuset syns inte i dagsljus
      - Halvljuset slocknar en stund efteråt
      - Motorcyklar får inte ge ljussignal
    explanation: Många använder en blinkning för att säga varsågod. Sänk hellre farten, och använd signalhornet om du måste avvärja en fara.
  en:
    text: Why is it unwise to flash your main beam at a driver waiting to pull out?
    correct: It can be taken to mean that I am letting the car go
    wrong:
      - Main beam cannot be seen in daylight
      - Dipped beam goes out for a while afterwards
      - Motorcycles may not give light signals
    explanation: Many people use a flash to say go ahead. Slow down instead, and use the horn if you must avert danger.

- key: mc-position-passing-exit
  learningPoint: blind-spot
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du kör i höger körfält och ska fortsätta förbi en avfart. En bil ligger snett framför dig i vänster körfält. Vad ska du främst vara beredd på?
    correct: Att bilen korsar mitt körfält mot avfarten
    wrong:
      - Att bilen ökar farten när avfarten är passerad
      - Att jag måste väja för trafik från avfarten
      - Att mitt körfält blir smalare
    explanation: En förare som upptäcker avfarten sent byter körfält hastigt, och du ligger i döda vinkeln. Släpp bilen ifrån dig i tid. Från en avfart kommer ingen trafik in.
  en:
    text: You are in the right-hand lane and will continue past an exit. A car is just ahead of you in the left lane. What should you mainly be ready for?
    correct: The car cutting across my lane to the exit
    wrong:
      - The car speeding up once it has passed the exit
      - Having to give way to traffic from the exit
      - My lane becoming narrower
    explanation: A driver who notices the exit late changes lane abruptly, and you are in the blind spot. Drop back in good time. No traffic joins from an exit.

- key: mc-position-face-in-mirror
  learningPoint: blind-spot
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur vet du att en lastbilsförare har möjlighet att se dig i sin sidospegel?
    correct: Jag ser förarens ansikte i spegeln
    wrong:
      - Jag ser lastbilens båda baklyktor samtidigt
      - Jag har halvljuset tänt och reflexväst på
      - Jag ligger mitt bakom släpet
    explanation: Sikten i en spegel går åt båda håll. Ljus och väst hjälper inte när du är utanför spegelns fält.
  en:
    text: How do you know that a truck driver is able to see you in the side mirror?
    correct: I can see the driver's face in it
    wrong:
      - I can see both of the truck's rear lights
      - I have dipped beam on and wear a vest
      - I am right behind the trailer
    explanation: The view in a mirror works both ways. Lights and a vest do not help when you are outside its field.

- key: mc-position-free-lane-by-queue
  learningPoint: blind-spot
  categories: [motorcycle]
  image: scenes/mc-position-gap-in-queue
  source: driving technique
  sv:
    text: Du kör A. Ditt körfält är fritt medan kön till höger står stilla. Vad ska du främst vara beredd på?
    correct: Att en bil plötsligt byter till mitt körfält
    wrong:
      - Att kön börjar rulla fortare än jag
      - Att sista bilen i kön börjar backa
      - Att mötande vill köra om varandra
    explanation: Ett tomt körfält lockar, och en smal motorcykel missas lätt i spegeln. Håll låg fart och ligg till vänster.
  en:
    text: You are riding A. Your lane is clear while the queue on the right is stationary. What should you mainly be ready for?
    correct: A car suddenly moving into my lane
    wrong:
      - The queue starting to move faster than me
      - The last car in the queue reversing
      - Oncoming cars overtaking each other
    explanation: An empty lane is tempting, and a narrow motorcycle is easily missed in the mirror. Keep your speed low and stay to the left.

- key: mc-position-showing-in-mirrors
  learningPoint: lane
  categories: [motorcycle]
  image: diagrams/mc-position-tracks-behind-car
  source: driving technique
  sv:
    text: Du följer en personbil på rak väg. Vad vinner du på att ligga i spår 1 i stället för spår 3?
    correct: Jag syns i bilens vänstra sidospegel
    wrong:
      - Jag kan hålla kortare avstånd till bilen
      - Jag får större marginal till mötande trafik
      - Jag kan köra om utan att blinka
    explanation: I det vänstra hjulspåret är du lättare att upptäcka för föraren framför. Avståndet ska ändå vara minst tre sekunder, och vid möte kan du behöva gå åt höger.
  en:
    text: You are following a car on a straight road. What do you gain by riding in track 1 instead of track 3?
    correct: I show in the car's left door mirror
    wrong:
      - I can keep a shorter gap to the car ahead
      - I have more room to oncoming traffic
      - I can overtake without indicating
    explanation: In the left wheel track you are easier for the driver ahead to notice. The gap must still be at least three seconds, and you may need to move right for oncoming traffic.

- key: mc-position-last-in-queue
  learningPoint: behind
  categories: [motorcycle]
  image: scenes/mc-position-queue-end
  source: driving technique
  sv:
    text: Du kör A och blir sist i kön. Hur stannar du säkrast?
    correct: Lite åt sidan, med lucka framåt och ettan i
    wrong:
      - Tätt bakom bilens mitt, med växeln i friläge
      - Mitt i körfältet, med motorn avstängd
      - Tätt bakom bilen, med sidostödet nere
    explanation: Då kan du köra undan om spegeln visar att någon inte hinner stanna. Tätt bakom bilen kan du bli klämd.
  en:
    text: You are riding A and will be last in the queue. What is the safest way to stop?
    correct: To one side, with a gap ahead and in first gear
    wrong:
      - Close behind the middle of the car and in neutral
      - In mid-lane, with the engine off
      - Close behind the car, with the stand down
    explanation: You can then ride clear if the mirror shows that someone cannot stop. Close behind the car you could be crushed.

- key: mc-position-no-escape-route
  learningPoint: following
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du följer en bil med tre sekunders avstånd. Nu får du räcken tätt på båda sidor och saknar flyktväg. Vad gör du?
    correct: Sänker farten och ökar avståndet
    wrong:
      - Kör närmare så att jag kan följa bilens hjulspår
      - Lägger mig tätt intill det högra räcket
      - Fortsätter precis som förut
    explanation: När du inte kan styra undan är bromsarna din enda utväg, och då behöver du mer plats. Nära räcket ligger ofta grus, och stolparna är farliga att träffa.
  en:
    text: You are three seconds behind a car. Barriers now close in on both sides, leaving no escape route. What do you do?
    correct: Slow down and increase the gap
    wrong:
      - Move closer so that I can follow the car's wheel track
      - Ride close to the right-hand barrier
      - Carry on exactly as before
    explanation: When you cannot swerve, braking is your only way out, so you need more room. There is often grit near the barrier, and its posts are dangerous to hit.

- key: mc-position-slowing-near-turning
  learningPoint: overtaking
  categories: [motorcycle]
  image: scenes/mc-position-slowing-car
  source: driving technique
  sv:
    text: Du kör A. B saktar in utan att blinka och ingen möter. Vad gör du?
    correct: Väntar bakom, eftersom B kan svänga vänster
    wrong:
      - Kör om snabbt innan B hinner fram till korsningen
      - Kör om, eftersom B inte har gett tecken
      - Tutar och kör sedan om till vänster
    explanation: En oväntad inbromsning vid en avtagsväg betyder ofta en sväng. Föraren tittar mot mötande och räknar inte med dig.
  en:
    text: You are riding A. B slows without indicating and nothing is oncoming. What do you do?
    correct: Wait behind, since B may turn left
    wrong:
      - Overtake quickly before B reaches the junction
      - Overtake, since B has not signalled
      - Sound the horn and then overtake
    explanation: Unexpected braking near a side road often means a turn. The driver is looking for oncoming traffic and does not expect you.

- key: mc-position-acceleration-trap
  learningPoint: overtaking
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vilken risk följer med motorcykelns snabba acceleration när du kör om in i en lucka i en bilkö?
    correct: Jag har för hög fart när jag ska in igen
    wrong:
      - Omkörningen tar längre tid än med bil
      - Jag blir kvar för länge i döda vinkeln
      - Däcken hinner kallna under omkörningen
    explanation: Du måste bli av med all extra fart i luckan, framför bilen du just körde om. Se ut var du ska in innan du börjar.
  en:
    text: What risk comes with a motorcycle's quick acceleration when you overtake into a gap in a line of cars?
    correct: I am going too fast when I move back in
    wrong:
      - The overtake takes longer than it does in a car
      - I stay in the blind spot for too long
      - The tyres cool down during the overtake
    explanation: You must lose all the extra speed in the gap, in front of the car that you just passed. Pick your gap before you start.

- key: mc-position-single-headlight
  learningPoint: darkness
  categories: [motorcycle]
  image: diagrams/mc-position-night-lights
  source: driving technique
  sv:
    text: Du kör i mörker med en bil bakom dig. Bilden visar vad en väntande förare ser. Vad är risken?
    correct: Mitt ljus smälter ihop med bilens
    wrong:
      - Mitt ljus får mig att verka närmare än jag är
      - Bilens ljus gör att jag syns för tydligt
      - Föraren tror att jag är en lastbil
    explanation: Föraren kan uppfatta bara bilen, som är längre bort, och tro att det finns tid att köra ut. Sänk farten.
  en:
    text: You are riding in darkness with a car behind you. The picture shows what a waiting driver sees. What is the risk?
    correct: My light blends in with the car's
    wrong:
      - My light makes me seem closer than I am
      - The car's lights make me stand out too much
      - The driver takes me for a heavy truck
    explanation: The driver may notice only the car, which is further away, and think that there is time to pull out. Slow down.

- key: mc-position-beam-in-bend
  learningPoint: darkness
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vad händer med ljuset från en vanlig, fast strålkastare när du lutar i en mörk kurva?
    correct: Det når kortare in i kurvan
    wrong:
      - Det når längre in i kurvan
      - Det följer vägen genom kurvan
      - Det blir bredare åt båda håll
    explanation: Ljusbilden lutar med motorcykeln, så att sidan mot kurvans insida pekar ner i vägen. Du ser minst just dit du ska.
  en:
    text: What happens to the beam of an ordinary fixed headlight when you lean in a dark bend?
    correct: It reaches less far into the bend
    wrong:
      - It reaches further into the bend
      - It follows the road through the bend
      - It spreads wider in both directions
    explanation: The beam tilts with the motorcycle, so the side towards the inside of the bend points down at the road. You see least just where you are going.

- key: mc-position-why-staggered
  learningPoint: group
  categories: [motorcycle]
  free: true
  image: scenes/mc-position-staggered
  source: driving technique
  sv:
    text: Varför kör gruppen så här på raksträckan?
    correct: Var och en får bättre sikt och mer bromsutrymme
    wrong:
      - Gruppen räknas då som ett enda fordon
      - Bilar hindras från att köra om
      - Luftmotståndet blir så litet som möjligt
    explanation: I sicksack ser du förbi den närmaste och har långt till nästa i ditt eget spår. Varje motorcykel är fortfarande ett eget fordon.
  en:
    text: Why is the group riding like this on the straight?
    correct: Each has a better view and more braking room
    wrong:
      - The group then counts as a single vehicle
      - Cars are prevented from overtaking
      - Air resistance is as low as possible
    explanation: Staggered, you see past the nearest rider and have a long way to the next in your own track. Each motorcycle is still a separate vehicle.

- key: mc-position-three-seconds-to-whom
  learningPoint: group
  categories: [motorcycle]
  image: scenes/mc-position-staggered
  source: driving technique
  sv:
    text: Du kör D. Hur långt bör du minst ha till B, som ligger i samma spår?
    correct: Tre sekunder
    wrong:
      - En sekund
      - Två mc-längder
      - Tio meter
    explanation: Till den som ligger rakt framför behöver du samma avstånd som annars i trafiken. Att ni känner varandra kortar inte reaktionstiden.
  en:
    text: You are riding D. What is the least gap that you should keep to B, who is in the same track?
    correct: Three seconds
    wrong:
      - One second
      - Two bike lengths
      - Ten metres
    explanation: To the rider directly ahead you need the same gap as in any traffic. Knowing each other does not shorten reaction time.

- key: mc-position-group-in-bends
  learningPoint: group
  categories: [motorcycle]
  image: signs/A2
  source: driving technique
  sv:
    text: Gruppen kör i sicksack och passerar märket. Vad bör ni göra?
    correct: Gå över till ett led med större luckor
    wrong:
      - Behålla våra spår genom alla kurvorna
      - Sluta tätare så att ingen kommer efter
      - Köra två och två i bredd genom kurvorna
    explanation: I kurvor behöver var och en hela körfältet för att välja spår. Sicksack passar bara på rakare väg.
  en:
    text: The group is riding staggered and passes this sign. What should you do?
    correct: Change to single file with larger gaps
    wrong:
      - Keep to our own tracks through all the bends
      - Close up so that nobody falls behind
      - Ride two abreast through the bends
    explanation: In bends, each rider needs the whole lane to choose a line. Staggered riding suits only straighter roads.

- key: mc-position-side-by-side
  learningPoint: group
  categories: [motorcycle]
  image: scenes/mc-position-abreast
  source: driving technique
  sv:
    text: Varför bör A och B inte köra så här i landsvägsfart?
    correct: Ingen av dem har plats att väja
    wrong:
      - De blir svårare att se bakifrån
      - Deras bromsar får sämre kylning
      - De bländar varandra i speglarna
    explanation: Ett hål eller en vindby kräver utrymme i sidled. I bredd blir den enda vägen ut diket, mötande körfält eller kamraten.
  en:
    text: Why should A and B not ride like this at country-road speed?
    correct: Neither of them has any room to swerve
    wrong:
      - They are harder to see from behind
      - Their brakes are cooled less well
      - They dazzle each other in the mirrors
    explanation: A pothole or a gust calls for room to the side. Abreast, the only way out is the ditch, the oncoming lane or your friend.

- key: mc-position-follow-overtake
  learningPoint: group
  categories: [motorcycle]
  image: scenes/mc-position-group-overtake
  source: driving technique
  sv:
    text: Du kör A. Din vän B kör om lastbilen. Vad gör du?
    correct: Väntar tills jag själv ser att det är fritt
    wrong:
      - Följer direkt efter, eftersom B ser längre än jag
      - Kör om när B vinkar fram mig
      - Kör om till höger för att hinna med
    explanation: Luckan som räcker för B kanske inte räcker för dig. Du ansvarar själv för varje omkörning.
  en:
    text: You are riding A. Your friend B is overtaking the truck. What do you do?
    correct: Wait until I can see for myself that it is clear
    wrong:
      - Follow straight away, since B can see further than I can
      - Overtake when B waves me on
      - Pass on the right to keep up
    explanation: A gap that is enough for B may not be enough for you. You are responsible for every overtake yourself.

- key: mc-position-novice-place
  learningPoint: group
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Var i en grupp bör den minst erfarna föraren köra?
    correct: Direkt bakom ledaren
    wrong:
      - Allra sist i gruppen
      - Bredvid den mest erfarna
      - På olika platser hela tiden
    explanation: Där är tempot jämnast, och ledaren kan anpassa det. Sist i gruppen måste man ofta köra fortare för att komma ikapp.
  en:
    text: Where in a group should the least experienced rider be?
    correct: Second, just behind the leader
    wrong:
      - At the very back of the group
      - Beside the most experienced
      - In a different place all the time
    explanation: The pace is steadiest there, and the leader can adapt it. At the back you often have to go faster to catch up.

- key: mc-position-watch-rider-behind
  learningPoint: group
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur håller en grupp bäst ihop utan att någon behöver jaga ikapp?
    correct: Var och en anpassar farten efter föraren bakom
    wrong:
      - Var och en ser till att hänga med föraren framför
      - Den snabbaste kör först och sätter tempot
      - Alla kortar luckorna till en sekund
    explanation: Saktar du in när föraren i spegeln kommer efter sprids det fram till ledaren. Försöker alla hänga med framåt pressas de sista att köra för fort.
  en:
    text: How does a group best stay together without anyone having to chase?
    correct: Each adapts their speed to the rider behind
    wrong:
      - Each makes sure to keep up with the rider ahead
      - The fastest leads and sets the pace
      - Everyone closes up to one second
    explanation: If you slow down when the rider in your mirror falls behind, it passes forward to the leader. If everyone tries to keep up, those at the back are pushed to ride too fast.

- key: mc-position-block-junction
  learningPoint: group
  categories: [motorcycle]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: En i gruppen vill ställa sig i vägen för trafiken på huvudleden så att alla kommer ut samtidigt. Vad gäller?
    correct: Det får hen inte, och var och en ska väja
    wrong:
      - Det är tillåtet om hen har reflexväst på sig
      - Det är tillåtet för grupper på minst tio
      - Det räcker att den första väjer
    explanation: Ingen får hindra annan trafik för att hålla ihop ett sällskap. Väjningsplikten gäller varje förare. Vänta in varandra längre fram.
  en:
    text: One of the group wants to block the traffic on the priority road so that everyone can pull out together. What applies?
    correct: That is not allowed, and each must give way
    wrong:
      - It is allowed if the rider wears a reflective vest
      - It is allowed for groups of ten or more
      - Only the first rider need give way
    explanation: Nobody may obstruct other traffic to keep a party together. The duty to give way applies to each rider. Wait for each other further on.

- key: mc-position-large-group
  learningPoint: group
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Ni är arton motorcyklister som ska köra på landsväg. Hur underlättar ni för annan trafik?
    correct: Delar upp oss i små grupper med luckor
    wrong:
      - Kör så tätt att ingen bil kommer emellan
      - Kör i bredd så att kön blir kortare
      - Låter den sista hindra omkörningar
    explanation: Små grupper går att köra om en i taget och är lättare att hålla ihop. En lång, tät rad lockar till farliga omkörningar.
  en:
    text: Eighteen of you are going to ride on a country road. How do you make things easier for other traffic?
    correct: Split into small groups with gaps
    wrong:
      - Ride so close that no car gets between us
      - Ride abreast to shorten the line
      - Have the last rider block overtaking
    explanation: Small groups can be overtaken one at a time and are easier to keep together. A long, tight line invites dangerous overtaking.
