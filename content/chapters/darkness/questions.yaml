- key: darkness-dark-clothes
  learningPoint: seeing-in-dark
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/darkness-dipped
  source: physiology
  sv:
    text: Du kör A med halvljus. På ungefär vilket avstånd upptäcker du en mörkklädd gående utan reflex?
    correct: 25 meter
    wrong:
      - 75 meter
      - 125 meter
      - 200 meter
    explanation: Mörka kläder kastar tillbaka mycket lite ljus, så personen syns först på 20 till 30 meter. Omkring 125 meter gäller den som har reflex.
  en:
    text: You are driving A on dipped beam. At roughly what distance do you notice a pedestrian in dark clothes with no reflector?
    correct: 25 metres
    wrong:
      - 75 metres
      - 125 metres
      - 200 metres
    explanation: Dark clothes reflect very little light, so the person shows only at 20 to 30 metres. About 125 metres applies to someone with a reflector.

- key: darkness-marker-posts
  learningPoint: seeing-in-dark
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du ser kantstolparnas reflexer flera hundra meter fram på en mörk väg. Vad säger det om sikten?
    correct: Jag ser vart vägen går, men inte om den är fri
    wrong:
      - Vägen är fri så långt reflexerna syns
      - Jag ser djur på samma avstånd
      - Halvljuset räcker för högsta tillåtna fart
    explanation: Reflexer syns mycket längre än mörka hinder. Väljer du fart efter stolparna kan du inte stanna för en älg eller en gående.
  en:
    text: You can see the reflectors on marker posts several hundred metres ahead on a dark road. What does that say about your view?
    correct: I see where the road goes, not whether it is clear
    wrong:
      - The road is clear as far as the reflectors show
      - I can see animals at the same distance
      - Dipped beam is enough for the full speed limit
    explanation: Reflectors show from much further away than dark obstacles. If you choose your speed by the posts, you cannot stop for an elk or a pedestrian.

- key: darkness-judging-lights
  learningPoint: seeing-in-dark
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-junction
  source: physiology
  sv:
    text: Du väntar med A i mörker och ser bara B:s lyktor. Varför bör du kräva en större lucka än på dagen?
    correct: Avstånd och fart är svårare att bedöma
    wrong:
      - Mina blinkers syns sämre i mörker än på dagen
      - Asfalten ger sämre grepp i mörker
      - Väjningsplikten är strängare på natten
    explanation: Utan omgivning att jämföra med ger två ljuspunkter dålig information. Fordonen fungerar som på dagen, men din bedömning gör det inte.
  en:
    text: You are waiting in A in the dark and see only B's lights. Why should you want a larger gap than by day?
    correct: Distance and speed are harder to judge
    wrong:
      - My indicators show less well in the dark than by day
      - Asphalt gives less grip in the dark
      - The duty to give way is stricter at night
    explanation: With no surroundings for comparison, two points of light tell you little. The vehicles work as they do by day, but your judgement does not.

- key: darkness-reflector-gain
  learningPoint: reflectors
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Hur mycket tidigare ser du i halvljus en gående med reflex än en mörkklädd utan?
    correct: På ungefär fem gånger så långt håll
    wrong:
      - På ungefär dubbelt så långt håll
      - På omkring tio meter längre håll
      - Lika tidigt, reflexer kräver helljus
    explanation: Avståndet ökar från omkring 25 till omkring 125 meter. Reflexen fungerar även i halvljus, särskilt om den sitter lågt.
  en:
    text: On dipped beam, how much sooner do you see a pedestrian with a reflector than one in dark clothes without?
    correct: At about five times the distance
    wrong:
      - At about twice the distance
      - About ten metres further away
      - No sooner, as reflectors need main beam
    explanation: The distance grows from about 25 to about 125 metres. A reflector works on dipped beam too, especially if it is worn low.

- key: darkness-walker-believes
  learningPoint: reflectors
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-no-reflector
  source: traffic psychology
  sv:
    text: Du kör A. Varför går en person utan reflex kanske inte åt sidan i tid?
    correct: Personen ser mina lyktor och tror sig vara sedd
    wrong:
      - Personen ser halvljus först på 25 meters håll
      - Personen har rätt till hela körfältet
      - Personen hör fordon sämre i mörker än i dagsljus
    explanation: Den gående ser dig på långt håll och känner sig upplyst. Det är lätt att tro att sikten är lika bra åt båda hållen.
  en:
    text: You are driving A. Why might a person with no reflector not step aside in time?
    correct: They see my lights and think they are seen
    wrong:
      - They see dipped beam only from 25 metres
      - They are entitled to the whole lane
      - They hear vehicles less well in the dark than by day
    explanation: The pedestrian sees you from far away and feels lit up. It is easy to believe that the view is equally good both ways.

- key: darkness-after-dipping
  learningPoint: speed-in-dark
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-meeting@3
  source: 1998:1276 3 kap. 14 §
  sv:
    text: Du kör A och har just bländat av. Hur bör farten ändras?
    correct: Den ska ner, eftersom jag ser kortare
    wrong:
      - Den kan behållas, eftersom B lyser upp vägen
      - Den ska upp, så att mötet går fort
      - Den kan behållas om den är laglig
    explanation: Stoppsträckan ska rymmas inom det du ser, och den sträckan har just krympt. B:s lyktor bländar mer än de hjälper.
  en:
    text: You are driving A and have just dipped. How should your speed change?
    correct: It should drop, as I see less far
    wrong:
      - It can stay, as B lights up the road
      - It should rise, to get the meeting over
      - It can stay if it is within the limit
    explanation: Your stopping distance must fit within what you see, and that has just shrunk. B's lights dazzle more than they help.

- key: darkness-outdriving-lights
  learningPoint: speed-in-dark
  categories: [car, truck, motorcycle, moped]
  image: diagrams/darkness-outdriving
  source: physics
  sv:
    text: Bilen kör i 70 km/h på torr väg, och föraren upptäcker personen på 25 meters håll. Hinner bilen stanna?
    correct: Nej, nästan hela sträckan går åt till att reagera
    wrong:
      - Ja, med ungefär tio meters marginal
      - Ja, om bilen har låsningsfria bromsar
      - Ja, precis, om däcken är nya
    explanation: Reaktionssträckan är omkring 20 meter och bromssträckan lika lång. Bra bromsar och däck hjälper inte under reaktionstiden.
  en:
    text: The car is doing 70 km/h on a dry road, and the driver notices the person at 25 metres. Can the car stop in time?
    correct: No, reacting takes almost the whole distance
    wrong:
      - Yes, with about ten metres to spare
      - Yes, if the car has anti-lock brakes
      - Yes, just, if the tyres are new
    explanation: The reaction distance is about 20 metres and the braking distance as long again. Good brakes and tyres are no help during the reaction time.

- key: darkness-dusk
  learningPoint: daytime-lights
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 71 §
  sv:
    text: Du har kört med varselljus och det börjar skymma. Vad gäller?
    correct: Jag ska byta till halvljus nu
    wrong:
      - Varselljus räcker tills det är helt mörkt
      - Varselljus räcker om gatlyktorna lyser
      - Jag ska lägga till parkeringsljus
    explanation: Varselljus får inte ersätta halvljus i skymning, gryning eller mörker. Gatubelysning ändrar inte det.
  en:
    text: You have been using daytime running lights and dusk is falling. What applies?
    correct: I must change to dipped beam now
    wrong:
      - They are enough until it is fully dark
      - They are enough if street lights are on
      - I must add parking lights
    explanation: Daytime running lights may not replace dipped beam at dusk, at dawn or in darkness. Street lighting does not change that.

- key: darkness-automatic-lights
  learningPoint: daytime-lights
  categories: [car, truck]
  image: scenes/darkness-fog-alone
  source: 1998:1276 3 kap. 68 §; 1998:1276 3 kap. 71 §
  sv:
    text: Du kör A i dimma mitt på dagen med ljuset i autoläge. Vad är risken?
    correct: Baklyktorna kan vara släckta
    wrong:
      - Helljuset kan inte släckas
      - Bromsljusen slutar fungera
      - Blinkersen lyser svagare än vanligt
    explanation: Automatiken kan uppfatta dimman som dagsljus och bara tända varselljuset. Slå på halvljuset själv så att du syns bakifrån.
  en:
    text: You are driving A in fog at midday with the lights on automatic. What is the risk?
    correct: The rear lights may be off
    wrong:
      - Main beam cannot be switched off
      - The brake lights stop working
      - The indicators are dimmer
    explanation: The automatic system may take the fog for daylight and use only the daytime running lights. Switch on dipped beam yourself so that you show from behind.

- key: darkness-sunny-day
  learningPoint: daytime-lights
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 68 §; 1998:1276 3 kap. 69 §; 1998:1276 3 kap. 71 §
  sv:
    text: Vilket ljus får du köra med en klar sommardag?
    correct: Halvljus eller varselljus
    wrong:
      - Enbart parkeringsljus
      - Inget ljus alls
      - Enbart baklyktor och dimbakljus
    explanation: Ljuset ska vara tänt även på dagen för att andra ska upptäcka dig. Parkeringsljus är för svagt för det.
  en:
    text: Which lights may you drive with on a clear summer day?
    correct: Dipped beam or daytime running lights
    wrong:
      - Parking lights alone
      - No lights at all
      - Rear lights and rear fog light alone
    explanation: Lights must be on by day too, so that others notice you. Parking lights are too weak for that.

- key: darkness-alone-on-road
  learningPoint: main-beam
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-dipped
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A ensam på en obelyst väg. Halvljuset räcker inte för din fart. Vad säger reglerna om helljus?
    correct: Jag ska använda det
    wrong:
      - Det är frivilligt i alla lägen
      - Det är tillåtet först över 70 km/h
      - Det får bara användas i korta blinkar
    explanation: Helljus ska användas när sikten annars inte räcker för att köra säkert i den fart du håller. Regeln har ingen fartgräns.
  en:
    text: You are driving A alone on an unlit road. Dipped beam is not enough for your speed. What do the rules say about main beam?
    correct: I must use it
    wrong:
      - It is optional in every case
      - It is allowed only above 70 km/h
      - It may be used only in short flashes
    explanation: Main beam must be used when your view is otherwise too short to drive safely at your speed. The rule has no speed threshold.

- key: darkness-lit-street
  learningPoint: main-beam
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör ensam mitt i natten på en gata med god belysning. Får du köra med helljus?
    correct: Nej, inte där vägen är tillräckligt belyst
    wrong:
      - Ja, så länge jag inte har möte
      - Ja, om gränsen är högre än 50 km/h
      - Nej, helljus är förbjudet i all tättbebyggelse
    explanation: Det är belysningen som avgör, inte trafiken eller bebyggelsen. På en obelyst gata i en tätort får helljus användas.
  en:
    text: You are driving alone in the middle of the night along a well-lit street. May you use main beam?
    correct: No, not where the road is adequately lit
    wrong:
      - Yes, as long as nothing is oncoming
      - Yes, if the limit is above 50 km/h
      - No, main beam is banned in all built-up areas
    explanation: It is the lighting that decides, not the traffic or the buildings. Main beam may be used in an unlit street in a town.

- key: darkness-oncoming-cyclist
  learningPoint: main-beam
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-cyclist
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A med helljus och får möte med en cyklist. Måste du blända av?
    correct: Ja, innan cyklisten kan bländas
    wrong:
      - Nej, kravet gäller möte med motorfordon
      - Ja, men bara om cykeln har lyse
      - Nej, inte om cyklisten håller sig vid kanten
    explanation: En cykel är ett fordon, och helljus får inte blända en mötande förare. En bländad cyklist kan vingla ut eller köra i diket.
  en:
    text: You are driving A on main beam and meet a cyclist. Must you dip?
    correct: Yes, before the cyclist can be dazzled
    wrong:
      - No, the rule covers meeting motor vehicles
      - Yes, but only if the bicycle has lights
      - No, not if the cyclist keeps to the edge
    explanation: A bicycle is a vehicle, and main beam must not dazzle an oncoming driver. A dazzled cyclist may swerve out or ride into the ditch.

- key: darkness-train-alongside
  learningPoint: main-beam
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Järnvägen går tätt intill den mörka vägen, och ett tåg kommer emot dig. Vad gäller för ditt helljus?
    correct: Jag bländar av om lokföraren kan bländas
    wrong:
      - Jag behåller det, eftersom tåget inte är på vägen
      - Jag blinkar för att visa var vägen går
      - Jag bländar av först vid en plankorsning
    explanation: Förbudet mot att blända gäller också spårtrafik och fartyg längs vägen. Lokföraren måste kunna se sina signaler.
  en:
    text: The railway runs close beside the dark road, and a train is coming towards you. What applies to your main beam?
    correct: I dip if the train driver could be dazzled
    wrong:
      - I keep it on, as the train is not on the road
      - I flash to show where the road runs
      - I dip only at a level crossing
    explanation: The ban on dazzling also covers rail traffic and vessels alongside the road. The train driver must be able to see the signals.

- key: darkness-where-to-look
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/darkness-gaze
  source: driving technique
  sv:
    text: Du kör A. Var bör du ha blicken under mötet?
    correct: Vid 3
    wrong:
      - Vid 1
      - Vid 2
    explanation: Långt fram längs högerkanten bländas du minst och kan upptäcka gående. Tittar du mot lyktorna förlorar du mörkerseendet.
  en:
    text: You are driving A. Where should you look during the meeting?
    correct: At 3
    wrong:
      - At 1
      - At 2
    explanation: Far ahead along the right edge you are dazzled least and can spot pedestrians. Looking at the lights costs you your night vision.

- key: darkness-back-to-main
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-meeting@6
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A och ingen kommer efter B. När slår du på helljuset igen?
    correct: När vi är jämsides
    wrong:
      - Så snart B har bländat av
      - Några sekunder efter mötet
      - När B:s baklyktor har försvunnit
    explanation: När ni är jämsides kan B inte längre bländas. Väntar du längre kör du in i en sträcka som du inte har kunnat se.
  en:
    text: You are driving A and nobody is following B. When do you switch main beam back on?
    correct: When we are level
    wrong:
      - As soon as B has dipped
      - A few seconds after passing
      - When B's rear lights have vanished
    explanation: Once you are level, B can no longer be dazzled. If you wait longer, you drive into a stretch that you have not been able to see.

- key: darkness-too-early
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: På en lång raksträcka ser du ett möte ett par kilometer bort. Vad är nackdelen med att blända av direkt?
    correct: Jag kör länge med kort sikt
    wrong:
      - Den mötande kan inte se mig
      - Halvljuset bländar mer på långt håll
      - Det är förbjudet att blända av först
    explanation: På så långt håll bländar helljuset normalt inte. Använd det till att söka av vägen, och blända av innan det börjar störa.
  en:
    text: On a long straight you see an oncoming vehicle a couple of kilometres away. What is the drawback of dipping at once?
    correct: I drive a long way with a short view
    wrong:
      - The other driver cannot see me
      - Dipped beam dazzles more at a distance
      - It is prohibited to dip first
    explanation: At that distance main beam does not normally dazzle. Use it to scan the road, and dip before it starts to trouble the other driver.

- key: darkness-not-at-edge
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-shoulder
  source: driving technique
  sv:
    text: Du kör A och får möte. Varför är det farligt att dra sig längst ut mot vägkanten i full fart?
    correct: Där kan någon gå som jag inte ser
    wrong:
      - Mitt halvljus bländar mer därifrån
      - Den mötande kan tro att jag ska svänga
      - Reflexerna i kantstolparna bländar mig
    explanation: Under mötet ser du som sämst just där gående och stillastående fordon finns. Sänk farten och behåll marginalen till kanten.
  en:
    text: You are driving A and meet a vehicle. Why is it dangerous to move to the very edge of the road at full speed?
    correct: Someone I cannot see may be walking there
    wrong:
      - My dipped beam dazzles more from there
      - The other driver may think that I am turning
      - The marker posts' reflectors dazzle me
    explanation: During the meeting you see worst just where pedestrians and stationary vehicles are. Slow down and keep a margin to the edge.

- key: darkness-single-light
  learningPoint: meeting
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Du möter en ensam strålkastare på en smal, mörk väg. Hur bör du tänka?
    correct: Det kan vara en bil med en trasig lykta
    wrong:
      - Det är en moped, så det finns gott om plats
      - Det är ett fordon som står stilla
      - Det är en cykel, så helljuset kan vara på
    explanation: Den släckta sidan kan vara den som är närmast dig. Blända av, sakta in och lämna plats för ett brett fordon.
  en:
    text: You meet a single headlight on a narrow, dark road. How should you think?
    correct: It may be a car with a failed lamp
    wrong:
      - It is a moped, so there is plenty of room
      - It is a stationary vehicle
      - It is a bicycle, so main beam can stay on
    explanation: The unlit side may be the one nearest you. Dip, slow down and leave room for a wide vehicle.

- key: darkness-not-dipping
  learningPoint: dazzle
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-dazzled
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. B bländar inte av, och du ser nästan ingenting. Vad gör du?
    correct: Saktar in och tittar mot högerkanten
    wrong:
      - Kör med helljus tills B bländar av
      - Håller farten och följer B:s lyktor med blicken
      - Håller farten och styr ut på vägrenen
    explanation: Vid bländning ska du hålla låg fart och stanna om det behövs. Med eget helljus blir ni två som inte ser.
  en:
    text: You are driving A. B does not dip, and you can hardly see. What do you do?
    correct: Slow down and look to the right edge
    wrong:
      - Use main beam until B dips
      - Keep my speed and watch B's lights
      - Keep my speed and move onto the hard shoulder
    explanation: When dazzled you must keep a low speed, and stop if necessary. Using your own main beam makes two of you who cannot see.

- key: darkness-after-glare
  learningPoint: dazzle
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Du har just blivit kraftigt bländad, och mötet är över. Hur är din syn nu?
    correct: Nedsatt en stund till
    wrong:
      - Normal så fort ljuset är borta
      - Skarpare än före mötet
      - Nedsatt enbart på nära håll
    explanation: Ögat ställer snabbt om till ljus men långsamt tillbaka till mörker. Vänta med att öka farten.
  en:
    text: You have just been badly dazzled, and the vehicle has passed. How is your vision now?
    correct: Reduced for a while longer
    wrong:
      - Normal as soon as the light is gone
      - Sharper than before
      - Reduced only at close range
    explanation: The eye adjusts quickly to light but slowly back to darkness. Wait before speeding up.

- key: darkness-bright-screen
  learningPoint: dazzle
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Varför bör du dämpa en ljusstark navigationsskärm när du kör i mörker?
    correct: Den försämrar mitt mörkerseende
    wrong:
      - Den gör strålkastarna svagare
      - Den bländar främst mötande förare
      - Den räknas annars som ett extra varselljus
    explanation: Ögonen anpassar sig till det ljusaste i synfältet. Då blir mörka hinder på vägen ännu svårare att se.
  en:
    text: Why should you dim a bright navigation screen when driving in the dark?
    correct: It impairs my night vision
    wrong:
      - It weakens the headlights
      - It mainly dazzles oncoming drivers
      - It otherwise counts as an extra running light
    explanation: Your eyes adapt to the brightest thing in view. Dark obstacles on the road then become even harder to see.

- key: darkness-glow-at-bend
  learningPoint: bends-and-crests
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-bend
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A med helljus in i högerkurvan och ser ljusskenet från ett möte. När bländar du av?
    correct: Innan fordonet kommer fram
    wrong:
      - När jag ser båda strålkastarna
      - När den andra föraren blinkar
      - När vägen är rak igen
    explanation: I en högerkurva lyser du rakt över det mötande körfältet. Väntar du tills du ser lyktorna är föraren redan bländad.
  en:
    text: You are driving A on main beam into the right-hand bend and see the glow of an oncoming vehicle. When do you dip?
    correct: Before the vehicle appears
    wrong:
      - When I see both headlights
      - When the other driver flashes
      - When the road is straight
    explanation: In a right-hand bend you shine straight across the oncoming lane. If you wait until you see the lights, the driver is already dazzled.

- key: darkness-truck-over-crest
  learningPoint: bends-and-crests
  categories: [car, truck, motorcycle, moped]
  image: diagrams/darkness-truck-crest
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du ser lyktorna på en lastbils tak över krönet, men inte strålkastarna. Varför ska du blända av nu?
    correct: Föraren sitter högt och nås redan av mitt ljus
    wrong:
      - Helljus är förbjudet i uppförsbackar
      - Taklyktorna betyder att lastbilen står stilla
      - Mitt helljus når ändå inte över krönet
    explanation: Förarens ögon kommer över krönet långt före lastbilens strålkastare. Du kan alltså blända utan att själv vara bländad.
  en:
    text: You see the lamps on a truck's roof over the crest, but not its headlights. Why should you dip now?
    correct: The driver sits high and my light already reaches them
    wrong:
      - Main beam is prohibited when going uphill
      - Roof lamps mean that the truck is stationary
      - My main beam does not reach over the crest anyway
    explanation: The driver's eyes clear the crest long before the truck's headlights. So you can dazzle without being dazzled yourself.

- key: darkness-catching-up
  learningPoint: following-and-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-following
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A och har kommit ikapp B på en obelyst väg. Varför ska du ha halvljus?
    correct: Helljus bländar B genom speglarna
    wrong:
      - Helljus gör B:s bromsljus osynliga
      - Två fordon får inte lysa på samma sträcka
      - Halvljus visar att jag inte tänker köra om
    explanation: Helljus är förbjudet på kort avstånd bakom ett annat fordon. Ljuset i speglarna kan blända lika mycket som ett möte.
  en:
    text: You are driving A and have caught up with B on an unlit road. Why must you use dipped beam?
    correct: Main beam dazzles B through the mirrors
    wrong:
      - Main beam makes B's brake lights invisible
      - Two vehicles may not light the same stretch
      - It shows that I will not overtake
    explanation: Main beam is prohibited a short distance behind another vehicle. Light in the mirrors can dazzle as much as an oncoming vehicle.

- key: darkness-being-overtaken
  learningPoint: following-and-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-overtaken
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A med helljus, och B börjar köra om. Ni har inget möte. När bländar du av?
    correct: När B kommer upp jämsides
    wrong:
      - Så fort B blinkar
      - När B är tillbaka i mitt körfält
      - Inte alls, eftersom B kör ifrån mig
    explanation: Ditt helljus hjälper B att se vägen i början av omkörningen. När B passerar skulle det däremot blända i speglarna.
  en:
    text: You are driving A on main beam, and B starts to overtake. Nothing is oncoming. When do you dip?
    correct: As B draws level
    wrong:
      - As soon as B indicates
      - When B is back in my lane
      - Not at all, as B is pulling away
    explanation: Your main beam helps B to see the road at the start of the manoeuvre. Once B passes, however, it would dazzle through the mirrors.

- key: darkness-overtaker-main
  learningPoint: following-and-overtaking
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-passing-tractor
  source: 1998:1276 3 kap. 70 §
  sv:
    text: Du kör A och kör om traktorn på en mörk väg utan möte. När kan du tidigast slå på helljuset?
    correct: När jag är jämsides med traktorn
    wrong:
      - När jag ger tecken bakom traktorn
      - När jag är tillbaka i mitt körfält
      - När traktorn inte syns i spegeln
    explanation: Jämsides kan ljuset inte längre nå traktorns speglar. Väntar du längre gör du resten av omkörningen med onödigt kort sikt.
  en:
    text: You are driving A and overtaking the tractor on a dark road with nothing oncoming. When is the earliest you can use main beam?
    correct: When I am level with the tractor
    wrong:
      - When I signal behind the tractor
      - When I am back in my lane
      - When the tractor has left my mirror
    explanation: Once you are level, your light cannot reach the tractor's mirrors. Waiting longer means finishing the manoeuvre with a needlessly short view.

- key: darkness-waiting-at-roadside
  learningPoint: stopping-in-dark
  categories: [car, truck]
  source: 1998:1276 3 kap. 74 §
  sv:
    text: Du stannar på vägrenen på en obelyst väg i mörker för att vänta på en passagerare. Vilket ljus ska vara tänt?
    correct: Parkeringsljus och baklyktor
    wrong:
      - Halvljus och baklyktor
      - Dimljus och dimbakljus
      - Inget, om fordonet har reflexer
    explanation: Parkeringsljus visar fordonet utan att blända. Halvljus får inte vara tänt, eftersom mötande då inte ser människor intill fordonet.
  en:
    text: You stop on the hard shoulder of an unlit road in the dark to wait for a passenger. Which lights must be on?
    correct: Parking lights and rear lights
    wrong:
      - Dipped beam and rear lights
      - Front and rear fog lights
      - None, if the vehicle has reflectors
    explanation: Parking lights show the vehicle without dazzling. Dipped beam must not be on, since oncoming drivers then cannot see people beside the vehicle.

- key: darkness-unlit-parking
  learningPoint: stopping-in-dark
  categories: [car, truck]
  source: 1998:1276 3 kap. 75 §
  sv:
    text: När får du lämna bilen parkerad utan ljus på en gata under natten?
    correct: När gatan är så belyst att bilen syns tydligt
    wrong:
      - När hastighetsgränsen är högst 50 km/h
      - När jag står kortare tid än en timme
      - När bilen har ljus färg och hela reflexer
    explanation: Undantaget gäller där belysningen gör fordonet tydligt på tillräckligt avstånd. Låg hastighetsgräns räcker inte på en mörk gata.
  en:
    text: When may you leave your vehicle parked without lights in a street overnight?
    correct: When the street is lit so that it shows clearly
    wrong:
      - When the speed limit is 50 km/h or less
      - When I stay for less than an hour
      - When it is light in colour and has intact reflectors
    explanation: The exception applies where lighting makes the vehicle clear at a sufficient distance. A low speed limit is not enough in a dark street.

- key: darkness-standing-with-lights
  learningPoint: stopping-in-dark
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-standing
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. B står stilla vid kanten med halvljuset på. Vad ska du särskilt räkna med?
    correct: Att människor är dolda bakom ljuset
    wrong:
      - Att B är tom, eftersom den står stilla
      - Att B lyser upp alla hinder åt mig
      - Att B vill att jag ökar farten
    explanation: Du ser nästan ingenting bredvid och bakom tända strålkastare. Vid ett stannat fordon rör sig ofta någon, så passera sakta.
  en:
    text: You are driving A. B is standing at the edge with dipped beam on. What should you particularly expect?
    correct: People hidden behind the light
    wrong:
      - B being empty, since it is stationary
      - B lighting up every obstacle for me
      - B wanting me to speed up
    explanation: You can see almost nothing beside and behind lit headlights. Someone is often moving about by a stopped vehicle, so pass slowly.

- key: darkness-wet-night
  learningPoint: lit-streets
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-wet-street
  source: driving technique
  sv:
    text: Du kör A i mörker och regn. Varför verkar halvljuset svagare än vanligt?
    correct: Våt asfalt speglar ljuset bort från mig
    wrong:
      - Lamporna kyls av och lyser sämre
      - Torkare och fläkt tar ström från lamporna
      - Ljuset sänks automatiskt i regn
    explanation: Mindre av ditt ljus kommer tillbaka från vägen, medan andras ljus speglas mot dig. Lamporna lyser som vanligt, men du ser gående senare.
  en:
    text: You are driving A in darkness and rain. Why does dipped beam seem weaker than usual?
    correct: Wet asphalt reflects the light away from me
    wrong:
      - The lamps cool down and shine less
      - Wipers and fans take power from the lamps
      - The beam is lowered automatically in the rain
    explanation: Less of your light comes back from the road, while other lights are reflected towards you. The lamps shine as usual, but you see pedestrians later.

- key: darkness-between-lamps
  learningPoint: lit-streets
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Var är en gående svårast att upptäcka på en gata med gatlyktor?
    correct: I det mörka partiet mellan två lyktor
    wrong:
      - Rakt under en lykta
      - Framför ett jämnt upplyst skyltfönster
      - På ett särskilt belyst övergångsställe
    explanation: Ögonen ställer in sig efter de ljusa partierna, så skuggorna blir nästan svarta. Mot en ljus bakgrund syns personen som en siluett.
  en:
    text: Where is a pedestrian hardest to notice in a street with street lights?
    correct: In the dark patch between two lamps
    wrong:
      - Directly under a lamp
      - In front of an evenly lit shop window
      - On a specially lit pedestrian crossing
    explanation: Your eyes adjust to the bright areas, so the shadows become almost black. Against a bright background, the person shows as a silhouette.

- key: darkness-fog-combination
  learningPoint: fog-lights
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 71 §
  sv:
    text: Du kör i mörker och tät dimma. Vilket ljus framåt är tillåtet?
    correct: Dimljus i stället för halvljus
    wrong:
      - Dimljus tillsammans med halvljus
      - Enbart varselljus
      - Varselljus tillsammans med dimljus
    explanation: I dimma får dimljus ersätta halvljuset, men de får inte lysa samtidigt i mörker. Varselljus räcker inte.
  en:
    text: You are driving in darkness and thick fog. Which front lighting is permitted?
    correct: Fog lights instead of dipped beam
    wrong:
      - Fog lights together with dipped beam
      - Daytime running lights alone
      - Daytime running lights with fog lights
    explanation: In fog, fog lights may replace dipped beam, but the two must not be on together in the dark. Daytime running lights are not enough.

- key: darkness-clear-night
  learningPoint: fog-lights
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 71 §
  sv:
    text: Får du köra med dimljus i stället för halvljus en klar natt?
    correct: Nej, det kräver dimma eller kraftig nederbörd
    wrong:
      - Ja, om vägen har gatubelysning
      - Ja, om en halvljuslampa är trasig
      - Ja, om jag håller högst 50 km/h
    explanation: I mörker får dimljus ersätta halvljus bara i dimma och kraftig nederbörd. Dimljuset lyser brett men kort.
  en:
    text: May you drive with fog lights instead of dipped beam on a clear night?
    correct: No, that requires fog or heavy precipitation
    wrong:
      - Yes, if the road has street lighting
      - Yes, if a dipped beam bulb has failed
      - Yes, if I keep to 50 km/h or less
    explanation: In the dark, fog lights may replace dipped beam only in fog and heavy precipitation. Their beam is wide but short.

- key: darkness-white-wall
  learningPoint: fog-lights
  categories: [car, truck, motorcycle, moped]
  image: scenes/darkness-snowfall
  source: driving technique
  sv:
    text: Du kör A med helljus i tätt snöfall och ser bara en vit vägg. Vad hjälper?
    correct: Halvljus och lägre fart
    wrong:
      - Helljus och varningsblinkers
      - Parkeringsljus och lägre fart
      - Att blinka med helljuset
    explanation: Flingorna kastar tillbaka helljuset i ögonen. Halvljuset är riktat nedåt, medan parkeringsljus inte lyser upp vägen alls.
  en:
    text: You are driving A on main beam in heavy snow and see only a white wall. What helps?
    correct: Dipped beam and a lower speed
    wrong:
      - Main beam and hazard lights
      - Parking lights and a lower speed
      - Flashing the main beam
    explanation: The flakes throw main beam back into your eyes. Dipped beam points downwards, whereas parking lights do not light the road at all.

- key: darkness-rear-fog-off
  learningPoint: rear-fog-light
  categories: [car, truck, motorcycle]
  image: scenes/darkness-fog-followed
  source: 1998:1276 3 kap. 72 §
  sv:
    text: Du kör A med dimbakljuset tänt. B har kommit ikapp och ligger kvar bakom dig. Vad gör du?
    correct: Släcker dimbakljuset
    wrong:
      - Låter det lysa så länge det är dimma
      - Tänder även varningsblinkers
      - Släcker all belysning bak
    explanation: B har redan sett dig, och på nära håll bländar dimbakljuset. Det får inte användas så att föraren bakom bländas.
  en:
    text: You are driving A with the rear fog light on. B has caught up and stays behind you. What do you do?
    correct: Switch off the rear fog light
    wrong:
      - Leave it on as long as there is fog
      - Switch on the hazard lights too
      - Switch off all rear lights
    explanation: B has already seen you, and at close range the rear fog light dazzles. It must not be used so that it dazzles the driver behind.

- key: darkness-rear-fog-when
  learningPoint: rear-fog-light
  categories: [car, truck, motorcycle]
  image: diagrams/darkness-rear-fog-symbol
  source: 1998:1276 3 kap. 72 §
  sv:
    text: När får du använda ljuset som har den här symbolen?
    correct: I tät snörök
    wrong:
      - På alla obelysta vägar i mörker
      - I lätt duggregn
      - När någon ligger för nära bakom
    explanation: Symbolen visar dimbakljus, som får användas i dimma, kraftig nederbörd och jämförbar sikt. Enbart mörker räcker inte.
  en:
    text: When may you use the light that has this symbol?
    correct: In thick blowing snow
    wrong:
      - On any unlit road in the dark
      - In light drizzle
      - When someone follows too closely
    explanation: The symbol shows the rear fog light, which may be used in fog, heavy precipitation and comparable visibility. Darkness alone is not enough.

- key: darkness-tail-lights
  learningPoint: driving-in-fog
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/darkness-fog-following
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A i tät dimma. B kör fortare än du tycker är säkert och håller på att försvinna. Vad gör du?
    correct: Låter B försvinna och kör efter min egen sikt
    wrong:
      - Ökar så att jag kan följa B:s baklyktor
      - Tänder helljuset för att se B längre
      - Stannar i körfältet tills det lättar
    explanation: För att se baklyktorna måste du ligga för nära. B:s fart säger inget om ifall vägen är fri.
  en:
    text: You are driving A in thick fog. B is going faster than you think is safe and is about to vanish. What do you do?
    correct: Let B go and drive by my own view
    wrong:
      - Speed up so that I can follow B's rear lights
      - Use main beam to see B for longer
      - Stop in the lane until it lifts
    explanation: To see the rear lights you have to be too close. B's speed says nothing about whether the road is clear.

- key: darkness-fog-illusion
  learningPoint: driving-in-fog
  categories: [car, truck, motorcycle, moped]
  source: physiology
  sv:
    text: Hur påverkar dimma din bedömning av fordonet framför?
    correct: Det verkar vara längre bort än det är
    wrong:
      - Det verkar vara närmare än det är
      - Det verkar bredare men lika nära
      - Bedömningen påverkas inte om det har ljus
    explanation: Hjärnan tolkar suddiga, bleka föremål som avlägsna. Därför är luckan ofta mindre än den känns.
  en:
    text: How does fog affect your judgement of the vehicle ahead?
    correct: It seems further away than it is
    wrong:
      - It seems closer than it is
      - It seems wider but just as close
      - There is no effect if it has lights on
    explanation: The brain takes blurred, pale objects to be distant. So the gap is often smaller than it feels.

- key: darkness-fog-bank
  learningPoint: driving-in-fog
  categories: [car, truck, motorcycle, moped]
  image: diagrams/darkness-fog-bank
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du närmar dig dimman i svackan och har trafik bakom dig. När sänker du farten?
    correct: Innan jag kör in i dimman
    wrong:
      - När jag märker hur tät den är
      - När jag ser baklyktor i dimman
      - När fordonet bakom saktar in
    explanation: Före dimman ser de bakom att du bromsar, och du kommer in med rätt fart. Inne i den kan ett fordon redan stå stilla.
  en:
    text: You are approaching the fog in the dip with traffic behind you. When do you slow down?
    correct: Before I enter the fog
    wrong:
      - When I find out how thick it is
      - When I see rear lights in the fog
      - When the vehicle behind slows
    explanation: Before the fog, those behind can see you brake, and you enter at the right speed. Inside it, a vehicle may already be standing still.

- key: darkness-too-thick
  learningPoint: driving-in-fog
  categories: [car, truck, motorcycle, moped]
  source: driving technique
  sv:
    text: Dimman är så tät att du inte vågar fortsätta. Var väntar du?
    correct: På en parkeringsplats utanför vägen
    wrong:
      - I körfältet med varningsblinkers
      - Vid kantlinjen med halvljus
      - På vägrenen med släckta lyktor
    explanation: Andra förare ser dig för sent och kan styra efter dina baklyktor. Bara utanför vägen är du skyddad.
  en:
    text: The fog is so thick that you dare not continue. Where do you wait?
    correct: In a parking area off the road
    wrong:
      - In the lane with hazard lights on
      - By the edge line on dipped beam
      - On the hard shoulder, unlit
    explanation: Other drivers see you too late and may steer by your rear lights. Only off the road are you protected.

- key: darkness-sun-ahead
  learningPoint: low-sun
  categories: [car, truck, motorcycle, moped]
  image: diagrams/darkness-sun-ahead
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du närmar dig ett övergångsställe och ser inte om någon är där, eftersom solen bländar. Vad gör du?
    correct: Saktar in tills jag ser att det är fritt
    wrong:
      - Håller farten, för gående ser mig bra
      - Tänder helljuset och håller farten
      - Följer tätt efter fordonet framför
    explanation: Vid risk för bländning ska farten vara så låg att du kan stanna. Gående ser dig tydligt och anar därför inte att du inte ser dem.
  en:
    text: You are approaching a pedestrian crossing and cannot see whether anyone is there, because the sun dazzles you. What do you do?
    correct: Slow down until I can see that it is clear
    wrong:
      - Keep my speed, as pedestrians see me well
      - Use main beam and keep my speed
      - Follow the vehicle ahead closely
    explanation: Where there is a risk of dazzle, your speed must be low enough to stop. Pedestrians see you clearly and so do not suspect that you cannot see them.

- key: darkness-sun-behind
  learningPoint: low-sun
  categories: [car, truck, motorcycle, moped]
  image: diagrams/darkness-sun-behind
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör det gula fordonet och har låg sol i ryggen. Vilken är den särskilda risken?
    correct: Mötande kanske inte ser mig
    wrong:
      - Jag ser inte mötande
      - Vägmärkena framför mig hamnar i motljus
      - Min bromssträcka blir längre
    explanation: Du ser själv utmärkt, men de som tittar mot dig har solen i ögonen. Någon kan svänga eller gå ut rakt framför dig.
  en:
    text: You are driving the yellow vehicle with low sun behind you. What is the particular risk?
    correct: Oncoming drivers may not see me
    wrong:
      - I cannot see oncoming vehicles
      - The signs ahead of me are against the light
      - My braking distance is longer
    explanation: You see very well yourself, but those looking towards you have the sun in their eyes. Someone may turn or step out just in front of you.

- key: darkness-dirty-glass
  learningPoint: clean-and-aimed
  categories: [car, truck, motorcycle, moped]
  source: vehicle technology
  sv:
    text: Varje mötande lykta ger stora strålar och slöjor över hela synfältet. Vad bör du kontrollera först?
    correct: Om rutan eller visiret är smutsigt
    wrong:
      - Om mina strålkastare pekar för lågt
      - Om batteriet laddas
      - Om speglarna är rätt inställda
    explanation: Smuts, fett och repor sprider ljuset på väg in till ögat. Dina egna strålkastares höjd påverkar inte hur andras ljus ser ut.
  en:
    text: Every oncoming light makes large streaks and haze across your whole view. What should you check first?
    correct: Whether the windscreen or visor is dirty
    wrong:
      - Whether my headlights point too low
      - Whether the battery is charging
      - Whether the mirrors are adjusted
    explanation: Dirt, grease and scratches scatter light on its way to your eye. The aim of your own headlights does not affect how other lights look.

- key: darkness-reflector-position
  learningPoint: reflectors
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: Ditt fordon har stannat, och du måste gå längs en mörk väg med en enda reflex. Var syns den bäst för förare med halvljus?
    correct: Hängande löst i knähöjd
    wrong:
      - Fäst högt upp på mössan
      - Fäst mitt på bröstet
      - Fastsatt på axeln närmast diket
    explanation: Halvljuset är riktat nedåt och träffar en låg reflex först, och rörelsen drar till sig blicken. En reflex högt upp hamnar ovanför ljuset.
  en:
    text: Your vehicle has broken down, and you must walk along a dark road with one reflector. Where does it show best to drivers on dipped beam?
    correct: Dangling at knee height
    wrong:
      - Fixed high up on my hat
      - Fixed to my chest
      - Fastened on the shoulder nearest the ditch
    explanation: Dipped beam points downwards and reaches a low reflector first, and the movement catches the eye. A reflector worn high up is above the beam.
