- key: pedestrians-about-to-step-out
  learningPoint: uncontrolled-crossing
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/pedestrians-waiting
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. B är kvar på gångbanan men ska just gå ut på övergångsstället. Vad gäller?
    correct: Jag har väjningsplikt mot B
    wrong:
      - Jag har väjningsplikt först när B är ute på körbanan
      - B ska vänta, eftersom trafiksignal saknas
      - Jag har väjningsplikt om B ger tecken
    explanation: Väjningsplikten gäller både den som har gått ut och den som just ska gå ut. B behöver varken ge tecken eller sätta foten på körbanan.
  en:
    text: You are driving vehicle A. B is still on the pavement but is about to step onto the crossing. What applies?
    correct: I must give way to B
    wrong:
      - I must give way only once B is on the carriageway
      - B must wait, as there are no traffic lights
      - I must give way if B gives a signal
    explanation: The duty covers both those who have stepped out and those about to. B need not signal or set foot on the carriageway.

- key: pedestrians-pram-from-left
  learningPoint: uncontrolled-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-from-left
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du kör fordon A. B har gått ut med en barnvagn från vänster. Hur gör du?
    correct: Saktar in och låter B gå över
    wrong:
      - Ökar farten för att hinna före B
      - Håller farten tills B når mitt körfält
      - Signalerar och kör
    explanation: Väjningsplikten gäller på hela övergångsstället, inte bara i ditt körfält. B ska inte behöva stanna mitt i gatan för din skull.
  en:
    text: You are driving vehicle A. B has stepped out from the left with a pram. What do you do?
    correct: Slow down and let B cross
    wrong:
      - Speed up to get past before B
      - Keep my speed until B reaches my lane
      - Sound the horn and go
    explanation: The duty applies across the whole crossing, not just in your lane. B should not have to stop in the middle of the street for you.

- key: pedestrians-unclear-intention
  learningPoint: approaching
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-hesitating
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. B står tätt intill övergångsstället och tittar i sin mobil. Du vet inte om B ska gå över. Vad gör du?
    correct: Sänker farten så att jag hinner stanna
    wrong:
      - Håller farten, eftersom B inte tittar åt mitt håll
      - Blinkar med helljuset och kör förbi
      - Styr ut mot mitten och håller farten
    explanation: Den som är upptagen av annat kan kliva ut utan att se sig för. Att ögonkontakt saknas är ett skäl att köra saktare, inte ett klartecken.
  en:
    text: You are driving vehicle A. B is standing right by the crossing, looking at a phone. You cannot tell whether B will cross. What do you do?
    correct: Slow down so that I have time to stop
    wrong:
      - Keep my speed, since B is not looking my way
      - Flash my main beam and drive past
      - Move towards the middle at the same speed
    explanation: A distracted person may step out without looking. A lack of eye contact is a reason to go slower, not an all-clear.

- key: pedestrians-empty-crossing
  learningPoint: uncontrolled-crossing
  categories: [car, truck, motorcycle, moped]
  image: signs/B3
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du närmar dig det här märket. Sikten är god och inga människor finns i närheten. Måste du stanna?
    correct: Nej, men jag ska hålla tillräckligt låg fart
    wrong:
      - Ja, märket innebär stopplikt
      - Ja, om det ligger inom tättbebyggt område
      - Nej, och jag får köra om där
    explanation: Märket ger väjningsplikt mot gående, inte stopplikt. Farten ska ändå vara tillräckligt låg, och omkörningsförbudet vid ett obevakat övergångsställe gäller även när det är tomt.
  en:
    text: You are approaching this sign. The view is good and there is nobody nearby. Must you stop?
    correct: No, but I must keep my speed low enough
    wrong:
      - Yes, the sign means a duty to stop
      - Yes, if it is within a built-up area
      - No, and I may overtake there
    explanation: The sign means giving way to pedestrians, not a duty to stop. Your speed must still be low enough, and the overtaking ban at an uncontrolled crossing applies even when it is empty.

- key: pedestrians-snow-covered
  learningPoint: recognising-crossings
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §; 1998:1276 3 kap. 61 §
  sv:
    text: Snö täcker de vita banden, men vägmärket för övergångsställe syns. Trafiksignal saknas. Vad gäller mot en gående som ska över?
    correct: Jag har väjningsplikt som vanligt
    wrong:
      - Väjningsplikten gäller bara när banden syns
      - Den gående ska vänta när det är vinterväglag
      - Den som kom först går före
    explanation: Ett övergångsställe anges med vägmärke eller vägmarkering, så märket räcker. Halkan ändrar inte väjningsplikten, men du måste börja bromsa tidigare.
  en:
    text: Snow covers the white stripes, but the pedestrian crossing sign is visible. There are no lights. What applies towards a pedestrian about to cross?
    correct: I must give way as usual
    wrong:
      - The duty applies only when the stripes are visible
      - The pedestrian must wait in winter conditions
      - Whoever came first goes first
    explanation: A crossing is shown by a sign or a marking, so the sign is enough. A slippery road does not change your duty, but you must start braking earlier.

- key: pedestrians-what-is-controlled
  learningPoint: controlled-or-not
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §
  sv:
    text: När är ett övergångsställe bevakat?
    correct: När trafiksignaler eller en polis reglerar trafiken
    wrong:
      - När en skolpatrull står vid kanten
      - När det övervakas med kamera
      - När det har både vägmärke och vägmarkering
    explanation: Bevakat betyder att trafiken regleras av trafiksignaler eller en polis. En skolpatrull hjälper barnen men reglerar inte trafiken.
  en:
    text: When is a pedestrian crossing controlled?
    correct: When lights or a police officer direct the traffic
    wrong:
      - When a school patrol stands at the kerb
      - When it is monitored by a camera
      - When it has both a sign and a marking
    explanation: Controlled means that traffic lights or a police officer direct the traffic. A school patrol helps the children but does not direct traffic.

- key: pedestrians-lights-off
  learningPoint: controlled-or-not
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-signal-off
  source: 2001:651 2 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. Trafiksignalen är släckt och B ska just gå över. Vad gäller?
    correct: Övergångsstället är obevakat, så jag väjer
    wrong:
      - Övergångsstället är bevakat, så B väntar på grönt
      - Övergångsstället är avstängt, så jag kör
      - Jag har stopplikt vid släckt signal
    explanation: En släckt signal reglerar ingenting. Då gäller reglerna för obevakat övergångsställe, och du har väjningsplikt mot B.
  en:
    text: You are driving vehicle A. The traffic lights are off and B is about to cross. What applies?
    correct: The crossing is uncontrolled, so I give way
    wrong:
      - The crossing is controlled, so B waits for green
      - The crossing is closed, so I drive on
      - Unlit lights mean a duty to stop
    explanation: Lights that are off control nothing. The rules for an uncontrolled crossing then apply, and you must give way to B.

- key: pedestrians-dark-and-wet
  learningPoint: approaching
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-night
  source: 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A i mörker och regn och ser ingen vid övergångsstället. Hur bör du resonera?
    correct: Någon utan reflex kan stå där, så jag saktar in
    wrong:
      - De gående ser mina lyktor och väntar
      - Jag väjer bara för dem som bär reflex
      - Gatubelysningen gör att jag ser alla i tid
    explanation: Mörka kläder syns dåligt mot våt asfalt, även under gatlyktor. Den gående ser dig tydligt och kan därför tro att du ser lika bra.
  en:
    text: You are driving vehicle A in darkness and rain and see nobody at the crossing. How should you reason?
    correct: Someone without a reflector may be there, so I slow down
    wrong:
      - Pedestrians can see my lights and will wait
      - I give way only to those wearing reflectors
      - Street lighting lets me see everyone in time
    explanation: Dark clothes are hard to see against wet asphalt, even under street lights. The pedestrian sees you clearly and may assume that you see just as well.

- key: pedestrians-parked-van
  learningPoint: approaching
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-parked-van
  source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. Skåpbilen B är felparkerad och skymmer övergångsstället. Vad betyder det för dig?
    correct: Jag måste kunna stanna för någon som kliver fram
    wrong:
      - Ansvaret går över på den som parkerade
      - Jag kan hålla farten om jag signalerar
      - Jag behöver bara väja för dem jag ser nu
    explanation: En gående bakom skåpbilen är ett hinder som går att förutse. Att någon annan har gjort fel minskar inte din skyldighet att anpassa farten.
  en:
    text: You are driving vehicle A. Van B is illegally parked and hides the crossing. What does that mean for you?
    correct: I must be able to stop for someone stepping out
    wrong:
      - Responsibility passes to whoever parked
      - I can keep my speed if I sound the horn
      - I need only give way to those I see now
    explanation: A pedestrian behind the van is a foreseeable obstacle. Someone else's mistake does not reduce your duty to adapt your speed.

- key: pedestrians-waving-child
  learningPoint: no-waving
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-waving
  source: driving technique
  sv:
    text: Du har stannat med fordon A. Barnet B tvekar att gå. Varför ska du låta bli att vinka fram barnet?
    correct: Barnet kan gå utan att se upp för C
    wrong:
      - Vinkningen gör att min väjningsplikt upphör
      - Föraren i C kan tro att jag ska svänga
      - Barn får inte gå över ensamma
    explanation: Barnet kan uppfatta vinkningen som att hela gatan är fri. Du vet inte om C stannar, så vänta lugnt och låt barnet se sig för.
  en:
    text: You have stopped in vehicle A. Child B hesitates. Why should you not wave the child across?
    correct: The child may go without watching for C
    wrong:
      - Waving means that my duty to give way ends
      - The driver of C may think I am turning
      - Children may not cross alone
    explanation: The child may take your wave to mean that the whole street is clear. You do not know whether C will stop, so wait calmly and let the child look.

- key: pedestrians-wheelchair
  learningPoint: who-is-covered
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-wheelchair
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. B kör en eldriven rullstol i gångfart och ska just korsa gatan. Vem ska väja?
    correct: Jag, eftersom B räknas som gående
    wrong:
      - B, eftersom rullstolen har motor
      - B, eftersom jag kommer från B:s högra sida
      - Ingen, vi ska bara visa varandra hänsyn
    explanation: Reglerna för gående gäller den som kör rullstol i gångfart, med eller utan motor. Därför har du väjningsplikt vid övergångsstället.
  en:
    text: You are driving vehicle A. B is using an electric wheelchair at walking pace and is about to cross. Who must give way?
    correct: I must, because B counts as a pedestrian
    wrong:
      - B, because the wheelchair has a motor
      - B, because I am coming from B's right-hand side
      - Neither, we just show each other consideration
    explanation: The rules for pedestrians cover anyone using a wheelchair at walking pace, with or without a motor. You must therefore give way at the crossing.

- key: pedestrians-cycling-on-zebra
  learningPoint: who-is-covered
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-cyclist-on-zebra
  source: 1998:1276 3 kap. 61 §; 1998:1276 2 kap. 1 §
  sv:
    text: Du kör fordon A. B cyklar ut på övergångsstället. Vilket påstående är riktigt?
    correct: B räknas inte som gående, men jag ska undvika en olycka
    wrong:
      - B räknas som gående på övergångsstället
      - Platsen blir en cykelöverfart när någon cyklar där
      - Jag kan hålla farten, eftersom B ska väja
    explanation: Väjningsplikten vid övergångsstället gäller gående, och den som cyklar är fordonsförare. Du ska ändå vara varsam och bromsa om det behövs.
  en:
    text: You are driving vehicle A. B cycles out onto the pedestrian crossing. Which statement is correct?
    correct: B is not a pedestrian, but I must avoid an accident
    wrong:
      - B counts as a pedestrian on the crossing
      - Cycling on it makes it a cycle crossing
      - I can keep my speed, since B must give way
    explanation: The duty at a pedestrian crossing is towards pedestrians, and a person cycling is driving a vehicle. You must still take care and brake if necessary.

- key: pedestrians-duty-of-pedestrian
  learningPoint: pedestrian-duties
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 7 kap. 4 §
  sv:
    text: Vad är en gående skyldig att göra före ett obevakat övergångsställe?
    correct: Ta hänsyn till fordonens avstånd och fart
    wrong:
      - Vänta tills alla fordon har stannat helt
      - Sträcka ut armen för att visa sin avsikt
      - Lämna företräde åt fordon som kommer från höger
    explanation: Gående ska ta hänsyn till hur nära fordonen är och hur fort de kör. Något krav på tecken finns inte, och väjningsplikten är fortfarande förarens.
  en:
    text: What must a pedestrian do before an uncontrolled crossing?
    correct: Allow for the distance and speed of vehicles
    wrong:
      - Wait until all vehicles have fully stopped
      - Hold out an arm to show the intention
      - Give way to vehicles that come from the right
    explanation: Pedestrians must allow for how close vehicles are and how fast they are going. No signal is required, and the duty to give way is still the driver's.

- key: pedestrians-mid-block
  learningPoint: pedestrian-duties
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 7 kap. 4 §; 1998:1276 3 kap. 15 §
  sv:
    text: En vuxen står på gångbanan och vill korsa gatan långt från korsningar och övergångsställen. Vad gäller?
    correct: Personen ska vänta, men jag ska anpassa farten
    wrong:
      - Jag har samma väjningsplikt som vid ett övergångsställe
      - Personen får inte korsa gatan där
      - Jag ska stanna och vinka fram personen
    explanation: Utanför övergångsställen får gående korsa vägen när det kan ske utan fara eller olägenhet. Du ska ändå hålla tillräckligt låg fart där gående korsar vägen.
  en:
    text: An adult on the pavement wants to cross the street, far from any junction or crossing. What applies?
    correct: The person must wait, but I must adapt my speed
    wrong:
      - I have the same duty to give way as at a crossing
      - The person may not cross the street there
      - I must stop and wave the person across
    explanation: Away from crossings, pedestrians may cross when it causes no danger or inconvenience. You must still keep your speed low enough where people cross.

- key: pedestrians-red-for-pedestrian
  learningPoint: controlled-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-green-straight
  source: 1998:1276 3 kap. 60 §; 2007:90 3 kap. 6 §
  sv:
    text: Du kör fordon A och har grönt. B står stilla på gångbanan och har röd signal. Vad gör du?
    correct: Kör vidare och håller uppsikt på B
    wrong:
      - Stannar, eftersom B tänker gå över gatan
      - Stannar och vinkar fram B
      - Ökar farten så att B inte hinner gå ut
    explanation: Här bestämmer signalerna, och B ska vänta. Stannar du kan du locka ut B mot rött framför andra fordon.
  en:
    text: You are driving vehicle A and have green. B is standing on the pavement with a red signal. What do you do?
    correct: Drive on and keep an eye on B
    wrong:
      - Stop, because B intends to cross the street
      - Stop and wave B across
      - Speed up so that B has no time to step out
    explanation: The lights decide here, and B must wait. If you stop, you may tempt B to cross on red in front of other vehicles.

- key: pedestrians-right-on-green
  learningPoint: turning-on-green
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/pedestrians-right-turn-green
  source: 1998:1276 3 kap. 60 §
  sv:
    text: Du kör fordon A och svänger höger mot grönt. B har också grönt och ska just gå ut. Vad gäller?
    correct: Jag ska köra sakta och väja för B
    wrong:
      - B ska vänta, eftersom jag har grönt
      - Jag får köra först om jag hinner före B
      - Signalen måste vara trasig
    explanation: Svängande fordon och gående har ofta grönt samtidigt. Du har då väjningsplikt mot dem som har gått ut eller just ska gå ut.
  en:
    text: You are driving vehicle A and turning right on green. B also has green and is about to step out. What applies?
    correct: I must drive slowly and give way to B
    wrong:
      - B must wait, because I have green
      - I may go first if I get there before B
      - The lights must be faulty
    explanation: Turning vehicles and pedestrians often have green at the same time. You must then give way to those who have stepped out or are about to.

- key: pedestrians-left-on-green
  learningPoint: turning-on-green
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-left-turn-green
  source: 1998:1276 3 kap. 60 §; 1998:1276 3 kap. 24 §
  sv:
    text: Du kör fordon A och ska svänga vänster. Du hinner precis före B, men C går över mot grönt. Vad gör du?
    correct: Väntar tills både B och C har passerat
    wrong:
      - Svänger nu och stannar sedan för C
      - Svänger snabbt och passerar framför C
      - Signalerar så att C stannar
    explanation: Du får varken hindra mötande B eller C. Svänger du nu måste du stanna för C och blir stående i vägen för B.
  en:
    text: You are driving vehicle A and turning left. You could just get ahead of B, but C is crossing on green. What do you do?
    correct: Wait until both B and C have passed
    wrong:
      - Turn now and then stop for C
      - Turn quickly and pass in front of C
      - Sound the horn so that C stops
    explanation: You must obstruct neither oncoming B nor C. If you turn now, you have to stop for C and end up in B's way.

- key: pedestrians-cyclist-green-turn
  learningPoint: turning-on-green
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-signal-cycle-turn
  source: 1998:1276 3 kap. 60 §
  sv:
    text: Du kör fordon A och ska svänga. Cykelpassagen har egen signal, som visar grönt för cyklisten B. Vem har väjningsplikt?
    correct: Jag, eftersom jag svänger över passagen
    wrong:
      - B, eftersom det inte är en cykelöverfart
      - B, eftersom B kommer från en cykelbana
      - Ingen, eftersom båda har grönt
    explanation: Efter en sväng har du väjningsplikt mot cyklister som på rätt sätt kör ut på en bevakad cykelpassage. Ditt gröna ljus ändrar inte det.
  en:
    text: You are driving vehicle A and turning. The cycle passage has its own signal, showing green for cyclist B. Who must give way?
    correct: I must, as I am turning across the passage
    wrong:
      - B, as this is a passage and not a cycle crossing
      - B, as B comes from a cycle path
      - Neither, as both have green
    explanation: After turning, you must give way to cyclists who correctly enter a controlled cycle passage. Your green light does not change that.

- key: pedestrians-cyclist-finishing
  learningPoint: controlled-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-cyclist-finishing
  source: 1998:1276 3 kap. 60 §
  sv:
    text: Cyklisten B körde ut mot grönt men är bara halvvägs när du i fordon A får grönt. Vad gäller?
    correct: B ska få fortsätta över
    wrong:
      - B ska stanna vid mittlinjen och vänta
      - B ska vända tillbaka till kanten
      - Jag får köra om det finns plats framför B
    explanation: Den som har kört ut på rätt sätt på en bevakad cykelpassage ska få möjlighet att passera. Det gäller även efter att din signal har slagit om.
  en:
    text: Cyclist B set off on green but is only halfway when you, in vehicle A, get green. What applies?
    correct: B must be allowed to finish
    wrong:
      - B must stop at the centre line and wait
      - B must turn back to the kerb
      - I may go if there is room in front of B
    explanation: Anyone who has correctly entered a controlled cycle passage must be allowed to pass. This applies even after your light has changed.

- key: pedestrians-van-stopped
  learningPoint: no-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-van-stopped
  source: 1998:1276 3 kap. 40 §; 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A i vänster körfält. B har just stannat i körfältet bredvid. Du ser ingen gående. Vad gör du?
    correct: Bromsar och är beredd att stanna före övergångsstället
    wrong:
      - Passerar i samma fart, eftersom mitt körfält är fritt
      - Signalerar och passerar B
      - Håller långt åt vänster och kör förbi
    explanation: B har troligen stannat för någon som du inte kan se. Större avstånd i sidled hjälper inte när en gående kliver fram i ditt körfält.
  en:
    text: You are driving vehicle A in the left lane. B has just stopped in the next lane. You see no pedestrian. What do you do?
    correct: Brake and be ready to stop before the crossing
    wrong:
      - Pass at the same speed, as my lane is clear
      - Sound the horn and pass B
      - Keep well to the left and drive past
    explanation: B has probably stopped for someone you cannot see. Extra room at the side is no help when a pedestrian steps into your lane.

- key: pedestrians-overtake-cyclist
  learningPoint: no-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-cyclist-ahead
  source: 1998:1276 3 kap. 40 §
  sv:
    text: Du kör fordon A och skulle komma i jämnhöjd med cyklisten B vid övergångsstället. Får du köra om där?
    correct: Nej, förbudet gäller även omkörning av cyklar
    wrong:
      - Ja, tvåhjuliga fordon är undantagna från förbudet
      - Ja, om inga gående syns
      - Nej, cyklar får inte köras om inom tättbebyggt område
    explanation: Inga fordon får köras om strax före eller på ett obevakat övergångsställe. Undantaget för tvåhjuliga fordon gäller korsningar och skymd sikt, men inte här.
  en:
    text: You are driving vehicle A and would draw level with cyclist B at the crossing. May you overtake there?
    correct: No, the ban also covers overtaking bicycles
    wrong:
      - Yes, two-wheeled vehicles are exempt from the ban
      - Yes, if no pedestrians are in sight
      - No, bicycles may not be overtaken in built-up areas
    explanation: No vehicle may be overtaken just before or on an uncontrolled crossing. The exception for two-wheelers applies at junctions and where the view is blocked, but not here.

- key: pedestrians-overtake-at-passage
  learningPoint: no-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-tractor-at-passage
  source: 1998:1276 3 kap. 40 §
  sv:
    text: Du kör fordon A bakom traktorn B. Inga cyklister syns och du har inget möte. När får du tidigast köra om?
    correct: Efter cykelpassagen
    wrong:
      - Genast, eftersom passagen är tom
      - Genast, eftersom B är ett långsamt fordon
      - Medan B kör över passagen
    explanation: Omkörning är förbjuden strax före och på en obevakad cykelpassage. Traktorn kan dölja en cyklist, och förbudet gäller även när passagen ser tom ut.
  en:
    text: You are driving vehicle A behind tractor B. No cyclists or oncoming vehicles are in sight. When is the earliest you may overtake?
    correct: After the cycle passage
    wrong:
      - At once, as the passage is empty
      - At once, as B is a slow vehicle
      - While B is driving over the passage
    explanation: Overtaking is prohibited just before and on an uncontrolled cycle passage. The tractor may hide a cyclist, and the ban applies even when the passage looks empty.

- key: pedestrians-where-no-ban
  learningPoint: no-overtaking
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 40 §
  sv:
    text: Vid vilken av platserna finns det inget särskilt förbud mot omkörning?
    correct: Ett övergångsställe där signalen visar grönt för mig
    wrong:
      - Ett övergångsställe där signalen blinkar gult
      - En cykelöverfart på en gata med två körfält åt mitt håll
      - En cykelpassage utan trafiksignal
    explanation: Förbudet gäller obevakade övergångsställen, obevakade cykelpassager och cykelöverfarter. En signal som blinkar gult reglerar inte trafiken, så då är platsen obevakad.
  en:
    text: At which of these places is there no specific ban on overtaking?
    correct: A pedestrian crossing where my light is green
    wrong:
      - A pedestrian crossing where the light flashes amber
      - A cycle crossing on a street with two lanes my way
      - A cycle passage without lights
    explanation: The ban covers uncontrolled pedestrian crossings, uncontrolled cycle passages and cycle crossings. A flashing amber light does not direct traffic, so that place is uncontrolled.

- key: pedestrians-queue-passing
  learningPoint: passing-in-queues
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-queues
  source: 1998:1276 3 kap. 41 §
  sv:
    text: Det är tät kö i båda körfälten. Ditt körfält börjar rulla medan lastbilen B står kvar. Hur får du i fordon A passera B?
    correct: Så sakta att jag kan stanna omedelbart
    wrong:
      - I samma fart som fordonet framför mig håller
      - I högst 30 km/h
      - Inte alls förrän B börjar köra
    explanation: I tät kö räknas det inte som omkörning, så du får passera. Lastbilen kan dölja en gående, och därför måste du kunna stanna omedelbart.
  en:
    text: There are dense queues in both lanes. Your lane starts moving while truck B stays still. How may you, in vehicle A, pass B?
    correct: So slowly that I can stop at once
    wrong:
      - At the same speed as the vehicle ahead of me
      - At no more than 30 km/h
      - Not at all until B moves off
    explanation: In dense queues this is not overtaking, so you may pass. The truck may hide a pedestrian, which is why you must be able to stop at once.

- key: pedestrians-queue-beyond
  learningPoint: keeping-clear
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-queue-beyond
  source: 1998:1276 3 kap. 62 §
  sv:
    text: Du kör fordon A. Kön har stannat strax efter cykelöverfarten och inga cyklister syns. Var stannar du?
    correct: Före väjningslinjen
    wrong:
      - Tätt bakom B, så att kön blir kort
      - På överfarten, med en lucka framför mig
      - På överfarten, och backar om någon kommer
    explanation: Du ska köra så att du inte tvingas stanna på överfarten. En cyklist kan komma medan kön står still, och då kan du ha fordon tätt bakom dig.
  en:
    text: You are driving vehicle A. The queue has stopped just beyond the cycle crossing and no cyclists are in sight. Where do you stop?
    correct: Before the give-way line
    wrong:
      - Close behind B, to keep the queue short
      - On the crossing, leaving a gap in front
      - On the crossing, reversing if someone comes
    explanation: You must drive so that you are not forced to stop on the crossing. A cyclist may arrive while the queue is still, and by then there may be vehicles close behind you.

- key: pedestrians-why-not-stop-before
  learningPoint: keeping-clear
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 53 §
  sv:
    text: Varför är det farligt att släppa av en passagerare fem meter före ett övergångsställe?
    correct: Mitt fordon döljer gående för andra förare
    wrong:
      - Passageraren räknas inte som gående
      - Andra förares väjningsplikt upphör
      - Vägmarkeringen är hal att stanna på
    explanation: Ett stillastående fordon skymmer sikten mellan gående och förare som kommer bakifrån. Därför är det förbjudet att stanna inom tio meter före övergångsstället.
  en:
    text: Why is it dangerous to drop off a passenger five metres before a pedestrian crossing?
    correct: My vehicle hides pedestrians from other drivers
    wrong:
      - The passenger does not count as a pedestrian
      - Other drivers no longer have to give way
      - The marking is slippery to stop on
    explanation: A stationary vehicle blocks the view between pedestrians and drivers coming from behind. That is why stopping within ten metres before the crossing is prohibited.

- key: pedestrians-name-the-place
  learningPoint: passage-or-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-passage-empty
  source: 2001:651 2 §
  sv:
    text: Vad är det för plats som fordon A närmar sig?
    correct: En cykelpassage
    wrong:
      - En cykelöverfart
      - Ett övergångsställe
      - Ett cykelfält
    explanation: Två rader rutor utan vägmärke visar en cykelpassage. En cykelöverfart har dessutom eget vägmärke och väjningslinje.
  en:
    text: What kind of place is vehicle A approaching?
    correct: A cycle passage
    wrong:
      - A cycle crossing
      - A pedestrian crossing
      - A cycle lane
    explanation: Two rows of squares with no sign show a cycle passage. A cycle crossing also has its own sign and a give-way line.

- key: pedestrians-tell-apart
  learningPoint: passage-or-crossing
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §
  sv:
    text: Vad visar säkert att du kommer till en cykelöverfart och inte en cykelpassage?
    correct: Att platsen har ett särskilt vägmärke
    wrong:
      - Att vita rutor är målade tvärs över körbanan
      - Att asfalten är röd
      - Att det ligger ett övergångsställe intill
    explanation: En cykelöverfart anges med både vägmärke och vägmarkering. Rutorna finns på båda, och färgad asfalt avgör ingenting.
  en:
    text: What shows for certain that you are coming to a cycle crossing and not a cycle passage?
    correct: The place has a special road sign
    wrong:
      - White squares are painted across the carriageway
      - The asphalt is red
      - There is a pedestrian crossing beside it
    explanation: A cycle crossing is shown by both a sign and a marking. Both kinds have squares, and coloured asphalt decides nothing.

- key: pedestrians-built-for-thirty
  learningPoint: passage-or-crossing
  categories: [car, truck, motorcycle, moped]
  image: signs/B8
  source: 2001:651 2 §
  sv:
    text: Vilken högsta fart ska platsen vid det här märket vara byggd för?
    correct: 30 km/h
    wrong:
      - Gångfart
      - 40 km/h
      - 50 km/h
    explanation: Vid en cykelöverfart ska miljön vara utformad så att fordon inte kör fortare än 30 km/h. Räkna därför med ett gupp eller en upphöjning.
  en:
    text: What is the highest speed for which the site at this sign must be built?
    correct: 30 km/h
    wrong:
      - Walking pace
      - 40 km/h
      - 50 km/h
    explanation: A cycle crossing must be designed so that vehicles do not exceed 30 km/h. Expect a hump or a raised surface.

- key: pedestrians-passage-from-right
  learningPoint: passage-straight-on
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-passage
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 21 §; 1998:1276 6 kap. 6 §
  sv:
    text: Du kör fordon A rakt fram. Cyklisten B närmar sig på cykelbanan från höger. Vad gäller?
    correct: B har väjningsplikt, men jag ska anpassa farten
    wrong:
      - Jag har väjningsplikt, eftersom B kommer från höger
      - Jag har stopplikt före rutorna
      - B har väjningsplikt, så jag kan hålla farten
    explanation: Det här är en cykelpassage, och B kommer från en cykelbana och ska väja. Du ska ändå anpassa farten så att ingen som är ute på passagen utsätts för fara.
  en:
    text: You are driving vehicle A straight on. Cyclist B is approaching on the cycle path from the right. What applies?
    correct: B must give way, but I must adapt my speed
    wrong:
      - I must give way, because B comes from the right
      - I have a duty to stop before the squares
      - B must give way, so I can keep my speed
    explanation: This is a cycle passage, and B comes from a cycle path and must give way. You must still adapt your speed so that nobody on the passage is endangered.

- key: pedestrians-passage-occupied
  learningPoint: passage-straight-on
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-passage-occupied
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A. Cyklisten B är redan ute på cykelpassagen. Vad är du skyldig att göra?
    correct: Anpassa farten så att B inte utsätts för fara
    wrong:
      - Signalera så att B stannar vid mittlinjen
      - Ingenting, eftersom B borde ha väntat
      - Hålla åt höger och passera framför B
    explanation: Du ska anpassa farten så att det inte uppstår fara för den som är ute på passagen. Det gäller även om cyklisten borde ha väntat.
  en:
    text: You are driving vehicle A. Cyclist B is already on the cycle passage. What are you obliged to do?
    correct: Adapt my speed so that B is not endangered
    wrong:
      - Hoot so that B stops at the centre line
      - Nothing, since B should have waited
      - Keep right and pass in front of B
    explanation: You must adapt your speed so that nobody on the passage is endangered. This applies even if the cyclist should have waited.

- key: pedestrians-combined-passage
  learningPoint: passage-straight-on
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-combined
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A rakt fram. Den gående B ska just gå ut och cyklisten C närmar sig. Mot vem har du väjningsplikt?
    correct: Mot B, men inte mot C
    wrong:
      - Mot C, men inte mot B
      - Mot både B och C
      - Varken mot B eller mot C
    explanation: B använder ett obevakat övergångsställe, där du har väjningsplikt. C kommer till en cykelpassage, där du ska anpassa farten men C ska väja.
  en:
    text: You are driving vehicle A straight on. Pedestrian B is about to step out and cyclist C is approaching. To whom must you give way?
    correct: To B, but not to C
    wrong:
      - To C, but not to B
      - To both B and C
      - Neither to B nor to C
    explanation: B is using an uncontrolled pedestrian crossing, where you must give way. C is coming to a cycle passage, where you adapt your speed but C must give way.

- key: pedestrians-combined-crossing
  learningPoint: cycle-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-combined-crossing
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 61 a §
  sv:
    text: Se på vägmärkena. B går och C cyklar, och båda ska just korsa gatan. Vem ska du i fordon A släppa fram?
    correct: Både B och C
    wrong:
      - Bara den gående B
      - Bara cyklisten C
      - Den av dem som kommer ut först
    explanation: Märkena visar både övergångsställe och cykelöverfart. Du har därför väjningsplikt mot både den gående och cyklisten.
  en:
    text: Look at the signs. B is walking and C is cycling, and both are about to cross. Whom must you, in vehicle A, let across?
    correct: Both B and C
    wrong:
      - Only pedestrian B
      - Only cyclist C
      - Whichever of them comes out first
    explanation: The signs show both a pedestrian crossing and a cycle crossing. You must therefore give way to the pedestrian and to the cyclist.

- key: pedestrians-passage-right-turn
  learningPoint: passage-after-turning
  categories: [car, truck, motorcycle]
  image: scenes/pedestrians-passage-right-turn
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A och svänger höger. B ska just cykla ut på den obevakade cykelpassagen. Vad ska du göra?
    correct: Köra sakta och låta B passera
    wrong:
      - Svänga före B, som ännu inte är ute på passagen
      - Svänga först, eftersom jag har gett tecken
      - Signalera och svänga
    explanation: Efter en sväng ska du hålla låg fart och låta cyklister passera. Det gäller även den som just ska ut på passagen.
  en:
    text: You are driving vehicle A and turning right. B is about to ride onto the uncontrolled cycle passage. What must you do?
    correct: Drive slowly and let B pass
    wrong:
      - Turn ahead of B, who is not yet on the passage
      - Turn first, because I have signalled
      - Hoot and turn
    explanation: After turning, you must keep your speed low and let cyclists pass. That includes those about to enter the passage.

- key: pedestrians-passage-left-turn
  learningPoint: passage-after-turning
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-passage-left-turn
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör fordon A och ska svänga vänster över cykelpassagen. Varifrån ska du räkna med cyklister?
    correct: Både framifrån och bakifrån
    wrong:
      - Bara framifrån, som den mötande trafiken
      - Bara bakifrån, i min egen färdriktning
      - Bara från sidogatan
    explanation: Cykelbanor är ofta dubbelriktade. Cyklister som kommer bakifrån är lättast att missa, eftersom du tittar på den mötande trafiken.
  en:
    text: You are driving vehicle A and turning left across the cycle passage. From where should you expect cyclists?
    correct: From both ahead and behind
    wrong:
      - Only from ahead, like the oncoming traffic
      - Only from behind, in my own direction
      - Only from the side street
    explanation: Cycle paths are often two-way. Cyclists coming from behind are the easiest to miss, because you are watching oncoming traffic.

- key: pedestrians-stricter-duty
  learningPoint: passage-after-turning
  categories: [car, truck, motorcycle, moped]
  image: signs/M16
  source: 1998:1276 3 kap. 61 §
  sv:
    text: När måste du släppa fram även en cyklist som just ska ut på en obevakad cykelpassage?
    correct: När jag har svängt eller lämnar en cirkulationsplats
    wrong:
      - När jag kör rakt fram inom tättbebyggt område
      - När cyklisten ger tecken med armen
      - När passagen ligger vid ett övergångsställe
    explanation: Efter en sväng och på väg ut ur en cirkulationsplats ska du låta cyklister passera. Kör du rakt fram ska du anpassa farten till dem som är ute på passagen.
  en:
    text: When must you also let through a cyclist who is about to enter an uncontrolled cycle passage?
    correct: When I have turned or am leaving a roundabout
    wrong:
      - When I go straight on in a built-up area
      - When the cyclist gives an arm signal
      - When it lies beside a pedestrian crossing
    explanation: After a turn and when leaving a roundabout, you must let cyclists pass. Going straight on, you adapt your speed to those who are on the passage.

- key: pedestrians-cyclist-at-passage
  learningPoint: cyclist-duties
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 6 kap. 6 §
  sv:
    text: Vad kräver reglerna av en cyklist som ska ut på en obevakad cykelpassage?
    correct: Att sänka farten och korsa bara om det kan ske utan fara
    wrong:
      - Att kliva av och leda cykeln över vägen
      - Att ringa i klockan och sedan cykla över
      - Att stanna helt även när vägen är tom
    explanation: Cyklisten ska sänka farten, ta hänsyn till fordon som närmar sig och korsa bara om det är ofarligt. Alla känner inte till regeln, så var beredd att bromsa.
  en:
    text: What do the rules require of a cyclist about to enter an uncontrolled cycle passage?
    correct: To slow down and cross only if it can be done safely
    wrong:
      - To get off and push the bicycle across
      - To ring the bell and then ride across
      - To stop fully even when the road is empty
    explanation: The cyclist must slow down, allow for approaching vehicles and cross only if it is safe. Not everyone knows the rule, so be ready to brake.

- key: pedestrians-crossing-from-left
  learningPoint: cycle-crossing
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/pedestrians-cycle-crossing
  source: 1998:1276 3 kap. 61 a §
  sv:
    text: Du kör fordon A rakt fram. Cyklisten B kommer från vänster och ska just korsa gatan. Vem ska väja?
    correct: Jag, eftersom det är en cykelöverfart
    wrong:
      - B, eftersom jag kommer från B:s högra sida
      - B, eftersom B kommer ut från en cykelbana
      - B, eftersom jag kör rakt fram utan att svänga
    explanation: Vid en cykelöverfart har du väjningsplikt mot cyklister från båda hållen. Varken högerregeln eller utfartsregeln ger dig rätt att köra först.
  en:
    text: You are driving vehicle A straight on. Cyclist B comes from the left and is about to cross. Who must give way?
    correct: I must, because it is a cycle crossing
    wrong:
      - B, because I am coming from B's right
      - B, because B is coming out from a cycle path
      - B, because I am going straight on, not turning
    explanation: At a cycle crossing you must give way to cyclists from both sides. Neither the right-hand rule nor the exit rule lets you go first.

- key: pedestrians-crossing-who
  learningPoint: cycle-crossing
  categories: [car, truck, motorcycle, moped]
  image: signs/B8
  source: 1998:1276 3 kap. 61 a §
  sv:
    text: Mot vilka trafikanter ger det här märket dig väjningsplikt?
    correct: Cyklister och förare av moped klass II
    wrong:
      - Cyklister, men inga mopedförare
      - Cyklister och förare av moped klass I och II
      - Förare av alla tvåhjuliga fordon
    explanation: Cykelöverfarten är till för cyklar och moped klass II. Moped klass I och motorcykel får inte köra på cykelbanan.
  en:
    text: To which road users does this sign require you to give way?
    correct: Cyclists and class II moped riders
    wrong:
      - Cyclists, but no moped riders
      - Cyclists and class I and II moped riders
      - Riders of all two-wheeled vehicles
    explanation: A cycle crossing is for bicycles and class II mopeds. Class I mopeds and motorcycles may not use the cycle path.

- key: pedestrians-crossing-scooter
  learningPoint: cycle-crossing
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-crossing-scooter
  source: 1998:1276 3 kap. 61 a §; 2001:559 2 §
  sv:
    text: Du kör fordon A. B kör en vanlig elsparkcykel och ska just ut på överfarten. Vad gäller?
    correct: Jag väjer, eftersom B räknas som cyklist
    wrong:
      - Jag väjer, eftersom B räknas som gående
      - B väjer, eftersom elsparkcykeln har motor
      - B måste kliva av innan jag behöver väja
    explanation: En vanlig elsparkcykel är en cykel enligt reglerna. Din väjningsplikt vid cykelöverfarten gäller därför också mot B.
  en:
    text: You are driving vehicle A. B is riding an ordinary electric scooter and is about to enter the crossing. What applies?
    correct: I give way, because B counts as a cyclist
    wrong:
      - I give way, because B counts as a pedestrian
      - B gives way, because the scooter has a motor
      - B must get off before I need to give way
    explanation: An ordinary electric scooter is a bicycle under the rules. Your duty at the cycle crossing therefore covers B too.

- key: pedestrians-cyclist-at-crossing
  learningPoint: cyclist-duties
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 6 kap. 6 §; 1998:1276 3 kap. 61 a §
  sv:
    text: Har en cyklist någon egen skyldighet vid en cykelöverfart?
    correct: Ja, att ta hänsyn till fordonens avstånd och fart
    wrong:
      - Ja, att väja för motorfordon som närmar sig
      - Ja, att stanna före överfarten
      - Nej, hela ansvaret ligger på föraren
    explanation: Cyklisten ska ta hänsyn till hur nära fordonen är och hur fort de kör. Det är ändå du som korsar överfarten som har väjningsplikt.
  en:
    text: Does a cyclist have any duty of their own at a cycle crossing?
    correct: Yes, to allow for how near and fast vehicles are
    wrong:
      - Yes, to give way to approaching motor vehicles
      - Yes, to stop before the crossing
      - No, the driver bears all responsibility
    explanation: The cyclist must allow for the distance and speed of vehicles. It is still you, driving over the crossing, who must give way.

- key: pedestrians-moped-on-cycle-path
  learningPoint: cycle-path
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-across-cycle-path
  source: 1998:1276 3 kap. 59 §
  sv:
    text: Du kör fordon A och ska korsa cykelbanan för att komma in på en tomt. B kör moped klass II på cykelbanan. Vad gäller?
    correct: Jag ska låta B köra först
    wrong:
      - B ska väja, eftersom bara cyklister går före
      - B ska väja, eftersom jag kommer från körbanan
      - Den som är närmast infarten kör först
    explanation: På en cykelbana ska andra förare lämna företräde åt både cyklister och förare av moped klass II. Vänta tills B har passerat.
  en:
    text: You are driving vehicle A and will cross the cycle path to enter a property. B is riding a class II moped on the cycle path. What applies?
    correct: I must let B go first
    wrong:
      - B must give way, as only cyclists go first
      - B must give way, as I come from the carriageway
      - Whoever is nearest the entrance goes first
    explanation: On a cycle path, other drivers must let both cyclists and class II moped riders go first. Wait until B has passed.

- key: pedestrians-cycle-lane-shortcut
  learningPoint: cycle-lane
  categories: [car, truck, motorcycle]
  image: scenes/pedestrians-cycle-lane-queue
  source: 1998:1276 3 kap. 10 §
  sv:
    text: Du står i kö med fordon A och ska svänga höger 100 meter längre fram. Får du köra dit i det tomma cykelfältet?
    correct: Nej, jag får bara korsa det
    wrong:
      - Ja, om jag blinkar åt höger hela vägen
      - Nej, inte förrän det är 50 meter kvar
      - Ja, eftersom linjen är streckad
    explanation: Cykelfältet är till för cyklar och moped klass II. Andra fordon får korsa det men inte köra längs det, inte ens när det är tomt.
  en:
    text: You are queuing in vehicle A and will turn right 100 metres ahead. May you drive there in the empty cycle lane?
    correct: No, I may only cross it
    wrong:
      - Yes, if I indicate right all the way
      - No, not until 50 metres remain
      - Yes, because the line is broken
    explanation: The cycle lane is for bicycles and class II mopeds. Other vehicles may cross it but not drive along it, even when it is empty.

- key: pedestrians-cycle-lane-users
  learningPoint: cycle-lane
  categories: [car, truck, motorcycle, moped]
  image: signs/M5
  source: 2001:651 2 §; 1998:1276 3 kap. 10 §
  sv:
    text: Linjen avgränsar ett cykelfält. Vilket motordrivet fordon får köra längs fältet?
    correct: Moped klass II
    wrong:
      - Moped klass I
      - Lätt motorcykel
      - Mopedbil klass I
    explanation: Ett cykelfält är anvisat för cyklister och förare av moped klass II. Moped klass I ska köra i det vanliga körfältet.
  en:
    text: The line marks off a cycle lane. Which power-driven vehicle may travel along the lane?
    correct: A class II moped
    wrong:
      - A class I moped
      - A light motorcycle
      - A class I moped car
    explanation: A cycle lane is assigned to cyclists and class II moped riders. A class I moped must use the ordinary lane.

- key: pedestrians-just-passed-cyclist
  learningPoint: cycle-lane
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 26 §; driving technique
  sv:
    text: Du har nyss passerat en cyklist i cykelfältet och saktar nu in för en högersväng. Cyklisten syns inte i spegeln. Vad bör du utgå från?
    correct: Cyklisten kan ligga i döda vinkeln
    wrong:
      - Cyklisten har svängt av eller stannat
      - Cyklisten har sett min blinkers och väntar
      - Cyklisten är långt bakom mig
    explanation: När du saktar in hinner cyklisten snabbt i kapp. Spegeln visar inte allt, så kontrollera döda vinkeln innan du svänger.
  en:
    text: You have just passed a cyclist in the cycle lane and are now slowing for a right turn. The cyclist is not in your mirror. What should you assume?
    correct: The cyclist may be in my blind spot
    wrong:
      - The cyclist has turned off or stopped
      - The cyclist has seen my indicator and is waiting
      - The cyclist is far behind me
    explanation: As you slow down, the cyclist quickly catches up. The mirror does not show everything, so check the blind spot before you turn.

- key: pedestrians-adult-on-carriageway
  learningPoint: cyclists-on-carriageway
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 6 §
  sv:
    text: En vuxen cyklar på körbanan fast det finns en cykelbana intill. Hastighetsgränsen är 40 km/h. Är det tillåtet?
    correct: Ja, om cyklisten är särskilt försiktig
    wrong:
      - Nej, cykelbanan måste användas när den finns
      - Ja, men bara med elcykel
      - Nej, det kräver högst 30 km/h
    explanation: Den som har fyllt 15 år får med särskild försiktighet välja körbanan där gränsen är högst 50 km/h. Räkna alltså med cyklister även när det finns cykelbana.
  en:
    text: An adult is cycling on the carriageway although there is a cycle path beside it. The limit is 40 km/h. Is this allowed?
    correct: Yes, if the cyclist takes special care
    wrong:
      - No, a cycle path must be used where there is one
      - Yes, but only on an electric bicycle
      - No, the limit must be 30 km/h or less
    explanation: From the age of 15, cyclists taking special care may choose the carriageway where the limit is 50 km/h or lower. So expect cyclists even where there is a cycle path.

- key: pedestrians-two-abreast
  learningPoint: cyclists-on-carriageway
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-two-abreast
  source: 1998:1276 6 kap. 1 §
  sv:
    text: Får två cyklister köra bredvid varandra, som på bilden?
    correct: Ja, när det inte orsakar fara eller olägenhet
    wrong:
      - Ja, och då får ingen köra om dem
      - Nej, det är tillåtet enbart på en cykelbana
      - Nej, om inte en av dem är ett barn
    explanation: Huvudregeln är att cyklister kör efter varandra. De får köra i bredd när det kan ske utan fara eller olägenhet för trafiken.
  en:
    text: May two cyclists ride side by side, as in the picture?
    correct: Yes, when it causes no danger or inconvenience
    wrong:
      - Yes, and others may not overtake them then
      - No, it is allowed only on a cycle path
      - No, unless one of them is a child
    explanation: The main rule is that cyclists ride in single file. They may ride abreast when it causes no danger or inconvenience to traffic.

- key: pedestrians-into-driveway
  learningPoint: pavement
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-driveway-in
  source: 1998:1276 3 kap. 58 §
  sv:
    text: Du kör fordon A och ska in på en parkering. B går på gångbanan, som fortsätter förbi infarten. Vad gäller?
    correct: Jag har väjningsplikt mot B
    wrong:
      - B ska vänta, eftersom övergångsställe saknas
      - Jag väjer bara när jag kör ut därifrån
      - B ska vänta när jag blinkar
    explanation: På en gångbana har förare väjningsplikt mot gående. Det gäller både på väg in och på väg ut, och det behövs inget övergångsställe.
  en:
    text: You are driving vehicle A into a car park. B is walking on the pavement, which continues past the entrance. What applies?
    correct: I have to give way to B
    wrong:
      - B must wait, as there is no pedestrian crossing
      - I give way only when I drive out again
      - B must wait when I indicate
    explanation: On a pavement, drivers must give way to pedestrians. This applies on the way in and on the way out, and no crossing is needed.

- key: pedestrians-child-on-pavement
  learningPoint: pavement
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 12 a §
  sv:
    text: Du ska korsa en gångbana på en gata utan cykelbana. Vem får lagligt komma cyklande på gångbanan?
    correct: Ett barn som fyller sju år i år
    wrong:
      - Ett barn som fyller tolv år i år
      - En vuxen som cyklar i gångfart
      - En vuxen som skjutsar ett litet barn
    explanation: Barn får cykla på gångbanan till och med det år de fyller åtta, om cykelbana saknas. De kommer fortare än gående och syns dåligt bakom häckar.
  en:
    text: You are about to cross a pavement on a street with no cycle path. Who may lawfully come cycling along the pavement?
    correct: A child who turns seven this year
    wrong:
      - A child who turns twelve this year
      - An adult cycling at walking pace
      - An adult carrying a small child
    explanation: Children may cycle on the pavement up to and including the year they turn eight, if there is no cycle path. They come faster than pedestrians and are hard to see behind hedges.

- key: pedestrians-walker-and-oncoming
  learningPoint: walking-along-road
  categories: [car, truck, motorcycle, moped]
  image: scenes/pedestrians-country-walker
  source: 1998:1276 3 kap. 58 §
  sv:
    text: Du kör fordon A och kommer att möta C just där B går. Vad är rätt?
    correct: Sakta in och passera B efter mötet
    wrong:
      - Signalera så att B går ner i diket
      - Hålla farten och köra mitt emellan B och C
      - Öka farten och hinna förbi B före mötet
    explanation: Du ska ge gående tillräckligt utrymme och tid. Genom att sakta in flyttar du mötet, så att du sedan kan hålla ut ordentligt från B.
  en:
    text: You are driving vehicle A and will meet C just where B is walking. What is right?
    correct: Slow down and pass B after meeting C
    wrong:
      - Hoot so that B steps into the ditch
      - Keep my speed and drive midway between B and C
      - Speed up to pass B before C gets there
    explanation: You must give pedestrians enough room and time. By slowing down you move the meeting point, so that you can then give B a wide berth.

- key: pedestrians-which-side
  learningPoint: walking-along-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 7 kap. 1 §
  sv:
    text: Du kör in i en skymd högerkurva på en landsväg utan gångbana. En ensam gående följer reglerna och går på din sida. Åt vilket håll går personen normalt?
    correct: Mot mig, eftersom gående håller till vänster
    wrong:
      - Åt samma håll som jag, eftersom högertrafik gäller
      - Mot mig i mörker, annars åt samma håll
      - Åt valfritt håll, eftersom regel saknas
    explanation: Gående ska om möjligt gå längst till vänster i sin färdriktning. På din sida kommer de därför emot dig, både i dagsljus och i mörker.
  en:
    text: You enter a blind right-hand bend on a country road with no pavement. A lone pedestrian, following the rules, is on your side. Which way is the person normally walking?
    correct: Towards me, as pedestrians keep left
    wrong:
      - The same way as me, as all traffic keeps right
      - Towards me in the dark, otherwise my way
      - Either way, as there is no rule
    explanation: Pedestrians should if possible keep to the far left in their direction of travel. On your side they therefore come towards you, by day and by night.

- key: pedestrians-group-with-leader
  learningPoint: walking-along-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 7 kap. 1 §; 1998:1276 3 kap. 58 §
  sv:
    text: Du hinner i kapp en grupp vuxna som går med en ledare på vägens högra sida. Vad gäller?
    correct: De får gå där, och jag ska ge dem gott om plats
    wrong:
      - De går på fel sida och ska lämna vägen
      - Jag får inte passera förrän ledaren vinkar
      - Jag får passera tätt om jag signalerar
    explanation: En grupp med ledare ska använda vägrenen eller körbanans högra sida om det är lämpligt. Du ska lämna tillräckligt utrymme oavsett vilken sida gående använder.
  en:
    text: You catch up with a group of adults walking with a leader on the right of the road. What applies?
    correct: They may walk there, and I must give them room
    wrong:
      - They are on the wrong side and must move off
      - I may not pass until the leader waves
      - I may pass closely if I sound the horn
    explanation: A group with a leader uses the hard shoulder or the right of the carriageway where suitable. You must leave enough room whichever side pedestrians use.

- key: pedestrians-stream-of-people
  learningPoint: uncontrolled-crossing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 61 §; 1998:1276 3 kap. 5 §
  sv:
    text: Du har väntat länge vid ett obevakat övergångsställe utanför en station. Nya gående fortsätter att komma. Vad gäller?
    correct: Jag väntar tills jag kan köra utan att hindra någon
    wrong:
      - De som kom efter att jag stannade ska släppa fram mig
      - Jag får rulla fram sakta så att de lämnar en lucka
      - Jag får signalera och köra
    explanation: Väjningsplikten gäller mot varje gående som går ut eller just ska gå ut. Den upphör inte för att du har väntat länge.
  en:
    text: You have waited a long time at an uncontrolled crossing outside a station. More pedestrians keep coming. What applies?
    correct: I wait until I can go without obstructing anyone
    wrong:
      - Those who arrived after I stopped must let me through
      - I may creep forward so that they leave a gap
      - I may sound the horn and go
    explanation: The duty applies towards every pedestrian who steps out or is about to. It does not end because you have waited a long time.

- key: pedestrians-priority-road
  learningPoint: uncontrolled-crossing
  categories: [car, truck, motorcycle, moped]
  image: signs/B4
  source: 1998:1276 3 kap. 61 §
  sv:
    text: Du kör på en väg med det här märket och kommer till ett obevakat övergångsställe. Hur påverkar märket din skyldighet mot gående?
    correct: Inte alls
    wrong:
      - Gående ska vänta tills jag har passerat
      - Jag väjer bara för dem som redan är i mitt körfält
      - Jag väjer bara för barn och äldre
    explanation: Huvudled reglerar väjningsplikten mellan fordon i korsningar. Vid ett obevakat övergångsställe har du samma väjningsplikt som på andra vägar.
  en:
    text: You are on a road with this sign and come to an uncontrolled pedestrian crossing. How does the sign affect your duty towards pedestrians?
    correct: Not at all
    wrong:
      - Pedestrians must wait until I have passed
      - I give way only to those already in my lane
      - I give way only to children and older people
    explanation: A priority road governs who gives way between vehicles at junctions. At an uncontrolled crossing you have the same duty as on other roads.

- key: pedestrians-cyclist-dismounts
  learningPoint: who-is-covered
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 61 §
  sv:
    text: En cyklist stannar vid ett obevakat övergångsställe, kliver av och börjar leda cykeln över. Vad ändras för dig som kör rakt fram?
    correct: Jag får väjningsplikt mot personen
    wrong:
      - Ingenting, eftersom cykeln fortfarande är ett fordon
      - Jag får stopplikt vid övergångsstället
      - Högerregeln börjar gälla
    explanation: Den som leder en cykel följer reglerna för gående. Du har då väjningsplikt, vilket betyder att du saktar in eller stannar i god tid.
  en:
    text: A cyclist stops at an uncontrolled pedestrian crossing, gets off and starts pushing the bicycle across. What changes for you, going straight on?
    correct: I now have to give way to the person
    wrong:
      - Nothing, because the bicycle is still a vehicle
      - The crossing now works like a stop sign
      - The right-hand rule now applies
    explanation: A person pushing a bicycle follows the rules for pedestrians. You must then give way, which means slowing down or stopping in good time.
