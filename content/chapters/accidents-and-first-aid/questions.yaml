- key: accident-very-first
  learningPoint: first-on-scene
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/accident-crash
  source: first aid
  sv:
    text: Du kör A och är först framme vid olyckan. Du har stannat säkert. Vad börjar du med?
    correct: Att snabbt skaffa överblick
    wrong:
      - Att dra ut alla ur bilarna
      - Att fotografera fordonens läge
      - Att ta reda på vem som gjorde fel
    explanation: Några sekunders överblick visar vilka faror som finns och vem som behöver hjälp först. Skadade flyttas bara om läget är livsfarligt.
  en:
    text: You are driving A and are first at the accident. You have stopped safely. What do you start with?
    correct: Quickly surveying the scene
    wrong:
      - Pulling everyone out of the cars
      - Photographing the vehicles' positions
      - Finding out who was at fault
    explanation: A few seconds' survey shows what dangers there are and who needs help first. Casualties are moved only if their position is life-threatening.

- key: accident-why-warn
  learningPoint: first-on-scene
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-crash-bend
  source: first aid
  sv:
    text: Olyckan har hänt strax efter en skymd kurva. Varför är det bråttom att varna trafiken?
    correct: Nästa fordon kan köra in i skadade och hjälpare
    wrong:
      - Försäkringen gäller inte annars
      - Ambulansen kommer inte förrän platsen är utmärkt
      - Jag behöver få vittnen att stanna
    explanation: Den som kommer runt kurvan ser olyckan för sent. En ny krock kan skada både dem du vill hjälpa och dig själv.
  en:
    text: The accident has happened just after a blind bend. Why is it urgent to warn the traffic?
    correct: The next vehicle may hit casualties and helpers
    wrong:
      - The insurance is not valid otherwise
      - The ambulance will not come until the scene is marked
      - I need to get witnesses to stop
    explanation: Anyone coming round the bend sees the accident too late. A second crash can hurt both those you want to help and you.

- key: accident-bystanders
  learningPoint: first-on-scene
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Du hjälper en skadad. Flera personer står och tittar. Hur får du säkrast någon att larma?
    correct: Jag pekar ut en person och ber den ringa 112
    wrong:
      - Jag ropar att någon borde ringa
      - Jag utgår från att någon redan har ringt
      - Jag väntar tills någon frågar om jag behöver hjälp
    explanation: I en grupp tror var och en lätt att någon annan agerar. En tydlig uppgift till en bestämd person blir gjord.
  en:
    text: You are helping a casualty. Several people are watching. What is the surest way to get someone to call for help?
    correct: I point at one person and ask them to call 112
    wrong:
      - I shout that somebody ought to call
      - I assume that somebody has already called
      - I wait until somebody asks whether I need any help
    explanation: In a group, each person easily assumes that someone else is acting. A clear task given to one particular person gets done.

- key: accident-where-to-wait
  learningPoint: first-on-scene
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-wait-points
  source: first aid
  sv:
    text: Fordon A går inte att flytta efter en krock. Du är oskadd och har varnat trafiken. Var väntar du?
    correct: Vid 3
    wrong:
      - Vid 1
      - Vid 2
    explanation: Bakom räcket är du skyddad om någon kör in i fordonet. På körbanan kan du bli påkörd eller få fordonet över dig, även framför det.
  en:
    text: Vehicle A cannot be moved after a crash. You are unhurt and have warned the traffic. Where do you wait?
    correct: At 3
    wrong:
      - At 1
      - At 2
    explanation: Behind the barrier you are protected if someone hits the vehicle. On the carriageway you can be hit, or have the vehicle pushed into you, even in front of it.

- key: accident-triangle-crest
  learningPoint: warning-others
  categories: [car, truck]
  image: diagrams/accident-triangle-points
  source: 1998:1276 3 kap. 57 §
  sv:
    text: Din bil har blivit stående efter ett krön på en 80-väg. Var gör varningstriangeln mest nytta?
    correct: Vid 1
    wrong:
      - Vid 2
      - Vid 3
    explanation: Triangeln ska varna andra i god tid, alltså före krönet. Står den tätt bakom bilen syns den inte förrän bilen själv gör det.
  en:
    text: Your vehicle is stranded beyond a crest on an 80 km/h road. Where does the warning triangle do most good?
    correct: At 1
    wrong:
      - At 2
      - At 3
    explanation: The triangle must warn others in good time, so before the crest. Close behind the vehicle, it is not seen until the vehicle itself is.

- key: accident-triangle-required
  learningPoint: warning-others
  categories: [car, truck]
  image: scenes/accident-stranded-bend
  source: 1998:1276 3 kap. 57 §
  sv:
    text: Du har fått motorstopp med A i den skymda kurvan och slagit på varningsblinkers. Måste du sätta ut varningstriangel?
    correct: Ja, eftersom gränsen är över 50 km/h
    wrong:
      - Nej, varningsblinkers räcker i dagsljus
      - Nej, den krävs först vid en olycka
      - Ja, men först efter en halvtimme
    explanation: Triangel krävs när bilen blir stående i en skymd kurva där gränsen är högre än 50 km/h. Det gäller också vid motorfel, och varningsblinkers ersätter den inte.
  en:
    text: A has broken down in the blind bend and you have switched on the hazard lights. Must you put out a warning triangle?
    correct: Yes, since the limit is above 50 km/h
    wrong:
      - No, hazard lights are enough in daylight
      - No, it is required only after an accident
      - Yes, but only after half an hour
    explanation: A triangle is required when the vehicle is stranded in a blind bend where the limit is above 50 km/h. That includes breakdowns, and hazard lights do not replace it.

- key: accident-key-information
  learningPoint: emergency-call
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Du ringer 112 från en olycka och batteriet är nästan slut. Vilken uppgift är viktigast att hinna lämna?
    correct: Var olyckan har hänt
    wrong:
      - Fordonens registreringsnummer
      - De skadades namn och ålder
      - Vem som orsakade olyckan
    explanation: Utan platsen kan hjälpen inte hitta fram. Berätta sedan vad som har hänt och hur många som är skadade.
  en:
    text: You call 112 from an accident and your battery is almost flat. Which information is most important to give?
    correct: Where the accident has happened
    wrong:
      - The vehicles' registration numbers
      - The casualties' names and ages
      - Who caused the accident
    explanation: Without the location, help cannot find you. Then say what has happened and how many are hurt.

- key: accident-which-number
  learningPoint: emergency-call
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En cyklist har blivit påkörd och svarar inte på tilltal. Vilket nummer ringer du?
    correct: "112"
    wrong:
      - 114 14
      - "1177"
      - 113 13
    explanation: 112 är nödnumret när liv kan vara i fara. 114 14 går till polisen i ärenden som inte är akuta.
  en:
    text: A cyclist has been hit and does not respond. Which number do you call?
    correct: "112"
    wrong:
      - 114 14
      - "1177"
      - 113 13
    explanation: 112 is the emergency number when life may be at risk. 114 14 reaches the police for matters that are not urgent.

- key: accident-unsure-what-to-do
  learningPoint: emergency-call
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Du är ensam med en svårt skadad, har nått 112 och minns inte hur man ger första hjälpen. Vad gör du?
    correct: Slår på högtalaren och följer operatörens råd
    wrong:
      - Lägger på och söker på nätet
      - Låter bli att röra personen
      - Kör iväg för att hämta någon som kan
    explanation: Operatören leder dig steg för steg medan hjälpen är på väg. Att inte göra något är ofta farligare än att göra det lite fel.
  en:
    text: You are alone with a seriously injured person, have reached 112 and cannot remember first aid. What do you do?
    correct: Use the speaker and follow the operator's advice
    wrong:
      - Hang up and search online
      - Avoid touching the person
      - Drive off to fetch someone who knows
    explanation: The operator guides you step by step while help is on its way. Doing nothing is often more dangerous than doing it imperfectly.

- key: accident-burning-car
  learningPoint: life-threatening-position
  categories: [car, truck, motorcycle, moped]
  image: diagrams/accident-fire
  source: first aid
  sv:
    text: Bilen har börjat brinna. Föraren sitter kvar, har ont i nacken och kan inte ta sig ut själv. Du kan nå dörren utan att skadas. Vad gör du?
    correct: Hjälper ut föraren direkt
    wrong:
      - Stöder nacken och väntar på ambulans
      - Öppnar motorhuven och letar efter orsaken
      - Lägger en filt om föraren
    explanation: Att sitta kvar i en brinnande bil är livsfarligt, och det går före risken för nackskada. Utan branden hade det varit rätt att låta föraren sitta kvar.
  en:
    text: The car has caught fire. The driver is still inside, has neck pain and cannot get out alone. You can reach the door without being hurt. What do you do?
    correct: Help the driver out of the car straight away
    wrong:
      - Support the neck and wait for the ambulance
      - Open the bonnet and look for the cause
      - Put a blanket around the driver
    explanation: Staying in a burning car is life-threatening, and that outweighs the risk of neck injury. Without the fire, it would be right to leave the driver seated.

- key: accident-stay-seated
  learningPoint: life-threatening-position
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Efter en krock sitter en vaken passagerare kvar med ont i ryggen. Platsen är säkrad och inget brinner. Vad är bäst?
    correct: Låta personen sitta stilla under uppsikt
    wrong:
      - Lyfta ut personen och lägga den på marken
      - Be personen gå några steg
      - Fälla sätet och vrida personen på sidan
    explanation: Läget är inte livsfarligt och personen andas. En onödig förflyttning kan förvärra en ryggskada.
  en:
    text: After a crash, a conscious passenger is still seated and has back pain. The scene is secured and nothing is burning. What is best?
    correct: Keep them sitting still and watch them
    wrong:
      - Lift them out and lay them on the ground
      - Ask them to walk a few steps
      - Recline the seat and turn them on their side
    explanation: The position is not life-threatening and the person is breathing. Needless movement can worsen a back injury.

- key: accident-who-first
  learningPoint: priorities
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Fyra personer är skadade och platsen är säker. Vem går du till först?
    correct: Den som ligger tyst och orörlig
    wrong:
      - Den som skriker och håller om sitt ben
      - Den som gråter och blöder näsblod
      - Den som går omkring och är upprörd
    explanation: Den tysta kan vara medvetslös och ha stopp i luftvägen. De som skriker, gråter eller går andas i alla fall.
  en:
    text: Four people are hurt and the scene is safe. Who do you go to first?
    correct: The one lying silent and still
    wrong:
      - The one screaming and holding a leg
      - The one crying with a nosebleed
      - The one walking about in distress
    explanation: The silent one may be unconscious with a blocked airway. Those who scream, cry or walk are at least breathing.

- key: accident-what-first
  learningPoint: priorities
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En medvetslös person har ett skrubbsår i pannan och en arm som ser bruten ut. Platsen är säker. Vad tar du hand om först?
    correct: Andningen
    wrong:
      - Såret i pannan
      - Den brutna armen
      - Risken för nedkylning
    explanation: Utan syre skadas hjärnan inom några minuter. Ett skrubbsår och ett benbrott syns mer men kan vänta.
  en:
    text: An unconscious person has a graze on the forehead and an arm that looks broken. The scene is safe. What do you deal with first?
    correct: The breathing
    wrong:
      - The forehead wound
      - The broken arm
      - The risk of getting cold
    explanation: Without oxygen the brain is damaged within minutes. A graze and a fracture are more visible but can wait.

- key: accident-open-airway
  learningPoint: breathing
  categories: [car, truck, motorcycle, moped]
  image: diagrams/accident-lying
  source: first aid
  sv:
    text: Personen reagerar inte. Hur öppnar du luftvägen?
    correct: Lyfter hakan och böjer huvudet försiktigt bakåt
    wrong:
      - Lägger en hopvikt jacka under huvudet
      - Böjer huvudet framåt mot bröstet
      - Sätter personen upp
    explanation: När hakan lyfts följer tungan med bort från svalget. En kudde under huvudet böjer nacken framåt och kan täppa till luftvägen.
  en:
    text: The person does not respond. How do you open the airway?
    correct: Lift the chin and gently tilt the head back
    wrong:
      - Put a folded jacket under the head
      - Bend the head forwards to the chest
      - Sit the person up
    explanation: Lifting the chin draws the tongue away from the throat. A pillow under the head bends the neck forwards and can block the airway.

- key: accident-check-time
  learningPoint: breathing
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Hur länge ska du som mest kontrollera andningen hos en medvetslös innan du bestämmer dig?
    correct: 10 sekunder
    wrong:
      - 2 sekunder
      - 45 sekunder
      - 2 minuter
    explanation: Tio sekunder räcker för att se, lyssna och känna. Är du fortfarande osäker på om andningen är normal startar du HLR.
  en:
    text: For how long at most should you check an unconscious person's breathing before deciding?
    correct: 10 seconds
    wrong:
      - 2 seconds
      - 45 seconds
      - 2 minutes
    explanation: Ten seconds is enough to look, listen and feel. If you are still unsure whether the breathing is normal, start CPR.

- key: accident-unconscious-breathing
  learningPoint: breathing
  categories: [car, truck, motorcycle, moped]
  free: true
  image: diagrams/accident-lying
  source: first aid
  sv:
    text: Personen är medvetslös men andas normalt. 112 är larmat. Vad gör du?
    correct: Lägger personen i stabilt sidoläge
    wrong:
      - Startar hjärt-lungräddning
      - Försöker ge personen lite vatten
      - Låter personen ligga på rygg med en kudde
    explanation: I sidoläge hålls luftvägen fri från tunga, blod och kräkningar. HLR ges när andningen saknas eller inte är normal.
  en:
    text: The person is unconscious but breathing normally. 112 has been called. What do you do?
    correct: Put them in the recovery position
    wrong:
      - Start CPR
      - Try to give them some water
      - Leave them on their back with a pillow
    explanation: The recovery position keeps the airway clear of the tongue, blood and vomit. CPR is given when breathing is absent or not normal.

- key: accident-after-recovery-position
  learningPoint: breathing
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Du har lagt den enda skadade i stabilt sidoläge och ambulansen är på väg. Vad är viktigast nu?
    correct: Att fortsätta kontrollera andningen
    wrong:
      - Att samla ihop personens saker
      - Att försöka väcka personen genom att skaka
      - Att skriva ner vad som hände
    explanation: Andningen kan upphöra när som helst, och då måste du starta HLR. Sidoläget gör inte att du kan lämna personen.
  en:
    text: You have put the only casualty in the recovery position and the ambulance is coming. What matters most now?
    correct: Continuing to check the breathing
    wrong:
      - Gathering the person's belongings
      - Trying to wake the person by shaking
      - Writing down what happened
    explanation: Breathing may stop at any time, and then you must start CPR. The recovery position does not mean that you can leave the person.

- key: accident-gasping
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En medvetslös vuxen drar enstaka, suckande andetag med långa pauser. Du har larmat. Vad gör du?
    correct: Startar hjärt-lungräddning genast
    wrong:
      - Lägger personen i sidoläge
      - Väntar tills andningen upphör
      - Höjer personens ben
    explanation: Enstaka suckar är inte normal andning utan ett tecken på hjärtstopp. Sidoläge räcker bara när andningen är normal.
  en:
    text: An unconscious adult gives occasional gasps with long pauses. You have called for help. What do you do?
    correct: Start CPR at once
    wrong:
      - Use the recovery position
      - Wait until the breathing stops
      - Raise the person's legs
    explanation: Occasional gasps are not normal breathing but a sign of cardiac arrest. The recovery position is enough only when breathing is normal.

- key: accident-ratio
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Hur växlar du mellan bröstkompressioner och inblåsningar vid HLR på en vuxen?
    correct: 30 tryck och 2 inblåsningar
    wrong:
      - 15 tryck och 5 inblåsningar
      - 5 tryck och 1 inblåsning
      - 60 tryck och 10 inblåsningar
    explanation: Serien är 30 tryck och 2 inblåsningar. Fler inblåsningar ger för långa pauser i blodflödet.
  en:
    text: How do you alternate chest compressions and rescue breaths in CPR on an adult?
    correct: 30 compressions and 2 breaths
    wrong:
      - 15 compressions and 5 breaths
      - 5 compressions and 1 breath
      - 60 compressions and 10 breaths
    explanation: The cycle is 30 compressions and 2 breaths. More breaths make the pauses in blood flow too long.

- key: accident-hand-position
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  image: diagrams/accident-chest-points
  source: first aid
  sv:
    text: Var placerar du händerna när du gör bröstkompressioner?
    correct: Vid 2
    wrong:
      - Vid 1
      - Vid 3
    explanation: Tryck mitt på bröstet, på bröstbenet, med raka armar. Tryck mot magen eller uppe vid halsen pumpar inget blod.
  en:
    text: Where do you place your hands for chest compressions?
    correct: At 2
    wrong:
      - At 1
      - At 3
    explanation: Press on the centre of the chest, on the breastbone, with straight arms. Pressing on the stomach or up by the neck pumps no blood.

- key: accident-depth-and-rate
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Hur ska bröstkompressionerna vara på en vuxen?
    correct: 5–6 cm djupa, 100–120 per minut
    wrong:
      - 1–2 cm djupa, 100–120 per minut
      - 5–6 cm djupa, 40–60 per minut
      - 1–2 cm djupa, 40–60 per minut
    explanation: Du måste trycka både hårt och fort för att blodet ska nå hjärnan. Försiktiga tryck skonar revbenen men hjälper inte.
  en:
    text: What should chest compressions on an adult be like?
    correct: 5–6 cm deep, 100–120 a minute
    wrong:
      - 1–2 cm deep, 100–120 a minute
      - 5–6 cm deep, 40–60 a minute
      - 1–2 cm deep, 40–60 a minute
    explanation: You must press both hard and fast for blood to reach the brain. Gentle compressions spare the ribs but do not help.

- key: accident-keep-going
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Du har gjort HLR i fem minuter utan att personen reagerar. Ambulansen är på väg. Vad gör du?
    correct: Fortsätter tills någon tar över
    wrong:
      - Avbryter och lägger personen i sidoläge
      - Pausar en minut för att känna efter puls
      - Går över till enbart inblåsningar
    explanation: HLR håller hjärnan vid liv även när du inte ser något resultat. Varje paus stoppar blodflödet.
  en:
    text: You have given CPR for five minutes with no response. The ambulance is on its way. What do you do?
    correct: Continue until someone takes over
    wrong:
      - Stop and use the recovery position
      - Pause for a minute to feel for a pulse
      - Change to rescue breaths alone
    explanation: CPR keeps the brain alive even when you see no result. Every pause stops the blood flow.

- key: accident-defibrillator
  learningPoint: resuscitation
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: Någon kommer med en hjärtstartare medan du gör HLR. Ingen av er har använt en förut. Vad gör ni?
    correct: Startar den och följer rösten
    wrong:
      - Väntar på utbildad personal
      - Sparar den tills HLR har pågått i tio minuter
      - Använder den om personen vaknar
    explanation: Alla får använda en hjärtstartare, och den ger en stöt bara när det behövs. Ju tidigare den kopplas på, desto större är chansen.
  en:
    text: Someone brings a defibrillator while you are giving CPR. Neither of you has used one. What do you do?
    correct: Switch it on and follow the voice
    wrong:
      - Wait for trained staff
      - Save it until CPR has lasted ten minutes
      - Use it if the person wakes up
    explanation: Anyone may use a defibrillator, and it gives a shock only when needed. The sooner it is attached, the better the chances.

- key: accident-heavy-bleeding
  learningPoint: bleeding
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En vaken person blöder kraftigt från underarmen. Du har inget förband. Vad gör du först?
    correct: Trycker hårt mot såret med ett plagg
    wrong:
      - Sköljer såret rent med vatten
      - Letar efter en förbandslåda i andra fordon
      - Täcker såret löst
    explanation: Direkt tryck minskar blodförlusten genast. Att såret blir rent är mindre viktigt än tiden.
  en:
    text: A conscious person is bleeding heavily from the forearm. You have no dressing. What do you do first?
    correct: Press hard on the wound with a garment
    wrong:
      - Rinse the wound clean with water
      - Look for a first aid kit in other vehicles
      - Cover the wound loosely
    explanation: Direct pressure reduces the blood loss at once. A clean wound matters less than time.

- key: accident-embedded-object
  learningPoint: bleeding
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En stor glasbit sitter djupt i en skadads lår. Hur hjälper du?
    correct: Låter den sitta och trycker runt den
    wrong:
      - Drar ut den och trycker på såret
      - Trycker rakt på glasbiten
      - Lossar den försiktigt så att såret kan sköljas
    explanation: Föremålet kan täppa till skadade blodkärl. Drar du ut det kan blödningen bli mycket värre.
  en:
    text: A large piece of glass is embedded deep in a casualty's thigh. How do you help?
    correct: Leave it in and press around it
    wrong:
      - Pull it out and press on the wound
      - Press straight on the glass
      - Ease it out so that the wound can be rinsed
    explanation: The object may be plugging damaged blood vessels. Pulling it out can make the bleeding much worse.

- key: accident-shock-signs
  learningPoint: shock
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En förare har inga synliga sår men är blek, kallsvettig och har snabb puls. Vad ska du misstänka?
    correct: Cirkulationssvikt av en inre blödning
    wrong:
      - Ofarlig nervositet efter krocken
      - Att föraren är berusad
      - Att föraren behöver röra på sig och få frisk luft
    explanation: Tecknen tyder på att kroppen får för lite blod, vilket är livshotande. Larma 112 i stället för att avfärda det som rädsla.
  en:
    text: A driver has no visible wounds but is pale and clammy, with a rapid pulse. What should you suspect?
    correct: Shock from internal bleeding
    wrong:
      - Harmless nerves after the crash
      - That the driver is drunk
      - That the driver needs exercise and fresh air
    explanation: The signs suggest that the body is getting too little blood, which is life-threatening. Call 112 rather than dismissing it as fright.

- key: accident-thirsty
  learningPoint: shock
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En svårt skadad person fryser och ber om något att dricka. Vad gör du?
    correct: Värmer personen men ger ingen dryck
    wrong:
      - Ger varm och söt dryck
      - Ger vatten i små klunkar
      - Hjälper personen att gå omkring för att få upp värmen
    explanation: Personen kan kräkas och få det i luftvägen, och kan behöva opereras. Värme och vila motverkar däremot cirkulationssvikt.
  en:
    text: A seriously injured person feels cold and asks for a drink. What do you do?
    correct: Keep them warm but give no drink
    wrong:
      - Give a hot, sweet drink
      - Give water in small sips
      - Help them walk about to warm up again
    explanation: The person may vomit and inhale it, and may need surgery. Warmth and rest, on the other hand, counteract shock.

- key: accident-helmet-stays
  learningPoint: head-and-neck
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En motorcyklist har kört omkull, är vaken och andas utan problem men har ont i nacken. Vad gör du med hjälmen?
    correct: Låter den sitta och öppnar visiret
    wrong:
      - Drar av den för att se skadorna
      - Ber föraren ta av den själv
      - Vrider den försiktigt för att känna om den sitter fast
    explanation: Att ta av hjälmen rör nacken, och här behövs det inte för andningen. Håll huvudet stilla och fortsätt prata med föraren.
  en:
    text: A motorcyclist has come off, is conscious and breathing easily, but has neck pain. What do you do with the helmet?
    correct: Leave it on and open the visor
    wrong:
      - Pull it off to see the injuries
      - Ask the rider to take it off
      - Twist it gently to feel whether it is stuck
    explanation: Removing the helmet moves the neck, and here it is not needed for breathing. Keep the head still and go on talking to the rider.

- key: accident-helmet-off
  learningPoint: head-and-neck
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En mopedist med heltäckande hjälm är medvetslös och andas inte. Vad väger tyngst?
    correct: Att ge HLR, även om hjälmen måste av
    wrong:
      - Att nacken inte rörs innan ambulansen kommer
      - Att få personen i sidoläge med hjälmen på
      - Att bevara läget för polisens utredning
    explanation: Utan andning dör personen inom minuter, så HLR går före risken för nackskada. Ta av hjälmen så försiktigt det går, helst med hjälp.
  en:
    text: A moped rider in a full-face helmet is unconscious and not breathing. What matters most?
    correct: Giving CPR, even if the helmet must come off
    wrong:
      - Not moving the neck before the ambulance arrives
      - Using the recovery position with the helmet on
      - Preserving the scene for the police
    explanation: Without breathing the person dies within minutes, so CPR outweighs the risk of neck injury. Remove the helmet as carefully as you can, preferably with help.

- key: accident-head-injury
  learningPoint: head-and-neck
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En cyklist slog i huvudet och mådde först bra. Nu blir hen dåsig och kräks. Vad gör du?
    correct: Ringer 112
    wrong:
      - Låter cyklisten sova en stund
      - Ger en värktablett
      - Följer cyklisten hem
    explanation: Dåsighet och kräkningar kan bero på en blödning innanför skallen. Att det först verkade bra utesluter inte en allvarlig skada.
  en:
    text: A cyclist hit their head and felt fine at first. Now they are drowsy and vomiting. What do you do?
    correct: Call 112
    wrong:
      - Let them sleep for a while
      - Give them a painkiller
      - Walk them home
    explanation: Drowsiness and vomiting may be caused by bleeding inside the skull. Seeming fine at first does not rule out a serious injury.

- key: accident-fuel-smell
  learningPoint: fire-and-dangerous-goods
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-leak
  source: first aid
  sv:
    text: Det luktar bensin vid de krockade bilarna, och en motor går fortfarande. Hur minskar du brandrisken?
    correct: Stänger av motorn och ser till att ingen röker
    wrong:
      - Kör bilen bort från pölen
      - Låter motorn gå så att fläkten vädrar
      - Märker ut pölen med en marschall
    explanation: Bensinångor antänds av minsta gnista eller låga. En motor som går är en tändkälla och kan pumpa ut mer bränsle.
  en:
    text: There is a smell of petrol by the crashed cars, and one engine is still running. How do you reduce the fire risk?
    correct: Switch off the engine and let nobody smoke
    wrong:
      - Drive the car away from the puddle
      - Leave it running so that the fan clears the air
      - Mark the puddle with an outdoor candle
    explanation: Petrol vapour is ignited by the smallest spark or flame. A running engine is a source of ignition and may pump out more fuel.

- key: accident-orange-plate
  learningPoint: fire-and-dangerous-goods
  categories: [car, truck, motorcycle, moped]
  image: diagrams/accident-orange-plate
  source: first aid
  sv:
    text: En lastbil med den här skylten har kört av vägen och något läcker ut. Vad gör du?
    correct: Håller stort avstånd, varnar andra och larmar
    wrong:
      - Går fram och försöker täta läckan
      - Går fram och luktar så att jag kan beskriva ämnet
      - Parkerar intill och larmar därifrån
    explanation: Orange skylt betyder farligt gods, som kan vara giftigt eller explosivt. Berätta om skylten för 112, men gå inte närmare för att undersöka.
  en:
    text: A truck with this plate has left the road and something is leaking. What do you do?
    correct: Keep well away, warn others and call for help
    wrong:
      - Go up and try to seal the leak
      - Go up and smell it so that I can describe the substance
      - Park beside it and call from there
    explanation: An orange plate means dangerous goods, which may be toxic or explosive. Tell 112 about the plate, but do not go closer to investigate.

- key: accident-upwind
  learningPoint: fire-and-dangerous-goods
  categories: [car, truck, motorcycle, moped]
  image: diagrams/accident-wind
  source: first aid
  sv:
    text: Gas läcker från lastbilen. Pilarna visar vinden. Åt vilket håll är det säkrast att hålla sig?
    correct: Långt bort åt 1
    wrong:
      - Långt bort åt 3
      - Nära fordonet, vid 2
    explanation: Vid 1 blåser vinden från dig mot olyckan och för gasen bort. På andra sidan kan gasen nå dig även på långt håll.
  en:
    text: Gas is leaking from the truck. The arrows show the wind. In which direction is it safest to stay?
    correct: Far off towards 1
    wrong:
      - Far off towards 3
      - Near the vehicle, at 2
    explanation: At 1 the wind blows from you towards the accident and carries the gas away. On the other side, the gas can reach you even at a distance.

- key: accident-electric-car
  learningPoint: fire-and-dangerous-goods
  categories: [car, truck, motorcycle, moped]
  source: first aid
  sv:
    text: En krockad elbil är helt tyst, och orange kablar har blottats. Vad ska du utgå från?
    correct: Bilen kan vara på och kablarna strömförande
    wrong:
      - Strömmen är bruten när bilen är tyst
      - Kablarna ska dras loss för att hindra brand
      - Kablarna har samma låga spänning som ett startbatteri
    explanation: Orange kablar hör till högspänningssystemet och ska inte röras. En elbil låter inte när den står påslagen och kan börja rulla.
  en:
    text: A crashed electric car is completely silent, and orange cables are exposed. What should you assume?
    correct: The car may be on and the cables live
    wrong:
      - The power is off when the car is silent
      - The cables should be pulled out to prevent fire
      - The cables have the low voltage of a starter battery
    explanation: Orange cables belong to the high-voltage system and must not be touched. An electric car makes no sound when standing switched on, and may start to move.

- key: accident-not-my-fault
  learningPoint: duty-to-stay
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-minor
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Du kör A och har blivit påkörd bakifrån av B. Du har bråttom och ser ingen skada på ditt fordon. Måste du stanna kvar?
    correct: Ja, alla som har del i olyckan ska stanna
    wrong:
      - Nej, det måste bara den som orsakat den
      - Nej, inte när mitt fordon är helt
      - Ja, men bara om B kräver att polisen kommer
    explanation: Skyldigheten gäller med eller utan egen skuld. B kan ha skador och har rätt att få ditt namn och din adress.
  en:
    text: You are driving A and have been hit from behind by B. You are in a hurry and see no damage to your vehicle. Must you stay?
    correct: Yes, everyone involved in an accident must stay
    wrong:
      - No, only the one who caused it must
      - No, not when my vehicle is undamaged
      - Yes, but only if B demands the police
    explanation: The duty applies whether or not you are at fault. B may have suffered damage and is entitled to your name and address.

- key: accident-no-contact
  learningPoint: duty-to-stay
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 8 §
  sv:
    text: En cyklist väjer för ditt fordon och kör omkull. Ni nuddar aldrig varandra. Vad gäller?
    correct: Jag har del i olyckan och ska stanna
    wrong:
      - Det är en singelolycka, så jag får köra
      - Jag ska stanna om jag bröt mot en regel
      - Det räcker att jag ringer polisen senare
    explanation: Du kan ha del i en olycka utan sammanstötning och utan att ha gjort fel. Stanna och hjälp så gott du kan.
  en:
    text: A cyclist swerves to avoid your vehicle and falls. You never touch each other. What applies?
    correct: I am involved and must stop
    wrong:
      - It is a single-vehicle accident, so I may go
      - I must stop if I broke a rule
      - Calling the police later is enough
    explanation: You can be involved in an accident without a collision and without being at fault. Stop and help as best you can.

- key: accident-what-to-give
  learningPoint: duty-to-stay
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Ni är oense om vem som orsakade krocken. Vad är du skyldig att lämna när den andra föraren ber om det?
    correct: Namn, adress och upplysningar om händelsen
    wrong:
      - Ett skriftligt besked om vems felet var
      - Mitt körkort som säkerhet
      - Ingenting förrän polisen har kommit
    explanation: Du ska uppge namn och adress och berätta om händelsen även när ni är oense. Skuldfrågan behöver inte avgöras på platsen.
  en:
    text: You disagree about who caused the crash. What must you provide when the other driver asks?
    correct: My name, address and details of the incident
    wrong:
      - A written statement of who was at fault
      - My driving licence as security
      - Nothing until the police have arrived
    explanation: You must give your name and address and details of the incident even when you disagree. Blame need not be settled at the scene.

- key: accident-parked-car
  learningPoint: property-damage
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/accident-parking-scrape
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Du har repat den parkerade bilen med fordon A. Du får inte tag i ägaren. Vad ska du göra?
    correct: Underrätta polisen snarast
    wrong:
      - Vänta en kvart och sedan köra
      - Anmäla enbart till mitt försäkringsbolag
      - Köra vidare om repan är liten
    explanation: När ingen kan ta emot dina uppgifter ska du snarast underrätta ägaren eller polisen. Det gäller även små skador, och försäkringsbolaget ersätter inte den kontakten.
  en:
    text: You have scratched the parked car with vehicle A. You cannot reach the owner. What must you do?
    correct: Notify the police promptly
    wrong:
      - Wait a quarter of an hour, then go
      - Report it to my insurer alone
      - Drive on if the scratch is small
    explanation: When nobody can take your details, you must notify the owner or the police as soon as possible. That includes minor damage, and telling your insurer does not replace it.

- key: accident-when-police
  learningPoint: reporting-injury
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 8 §
  sv:
    text: I vilket fall måste du underrätta polisen efter en olycka som du har del i?
    correct: När en passagerare har brutit armen
    wrong:
      - När två bilar har fått bucklor och förarna byter uppgifter
      - När mitt eget fordon måste bärgas
      - När olyckan har hänt på en huvudled
    explanation: Polisen ska underrättas när någon har fått en skada som inte är obetydlig. Vid enbart plåtskador räcker det att de berörda får varandras uppgifter.
  en:
    text: In which case must you notify the police after an accident that you are involved in?
    correct: When a passenger has broken an arm
    wrong:
      - When two cars are dented and the drivers exchange details
      - When my own vehicle has to be recovered
      - When it happened on a priority road
    explanation: The police must be notified when someone has an injury that is not minor. With vehicle damage only, it is enough for those concerned to exchange details.

- key: accident-clear-the-junction
  learningPoint: moving-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-junction-crash
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Du har krockat lätt med A. Ingen är skadad, och båda fordonen går att köra. Vad gör ni med dem?
    correct: Flyttar dem genast till en lämplig plats
    wrong:
      - Låter dem stå tills polisen har kommit
      - Låter dem stå tills skadeanmälan är ifylld
      - Flyttar dem när vi är överens om skulden
    explanation: Fordon som är till fara eller hinder ska flyttas omedelbart. Kravet att låta dem stå gäller när någon har dött eller skadats svårt.
  en:
    text: You have had a minor collision in A. Nobody is hurt and both vehicles can be driven. What do you do with them?
    correct: Move them to a suitable place without any delay
    wrong:
      - Leave them until the police have arrived
      - Leave them until the claim form is filled in
      - Move them once we agree on who is to blame
    explanation: Vehicles that are a danger or obstruction must be moved immediately. The duty to leave them applies when someone has died or been seriously injured.

- key: accident-serious-leave
  learningPoint: moving-vehicles
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 8 §
  sv:
    text: En person har skadats svårt i en krock. När får du flytta ett av fordonen?
    correct: När det är en fara för annan trafik
    wrong:
      - När det orsakar en lång kö
      - När jag har fotograferat platsen
      - När fordonets ägare har gett sitt tillstånd
    explanation: Efter en svår olycka ska platsen bevaras för utredningen. Att fordonet hindrar trafiken räcker då inte, det måste vara en fara.
  en:
    text: Someone has been seriously injured in a crash. When may you move one of the vehicles?
    correct: When it endangers other traffic
    wrong:
      - When it causes a long queue
      - When I have photographed the scene
      - When its owner has given permission
    explanation: After a serious accident the scene must be preserved for the investigation. Obstructing traffic is then not enough; the vehicle must be a danger.

- key: accident-sweeping
  learningPoint: moving-vehicles
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-traces
  source: 1998:1276 2 kap. 8 §
  sv:
    text: Du har del i en olycka med en svårt skadad. Trafiken är stoppad. Någon vill sopa undan splitter och spår. Vad gör du?
    correct: Ber personen låta allt ligga kvar
    wrong:
      - Hjälper till så att vägen kan öppnas
      - Låter det ske, för det är inte mitt ansvar
      - Samlar delarna i en hög åt polisen
    explanation: Spår kan vara viktiga för utredningen och får inte tas bort. Du ska också försöka se till att ingen annan ändrar något.
  en:
    text: You are involved in an accident with a serious injury. Traffic has been stopped. Someone wants to sweep away debris and traces. What do you do?
    correct: Ask them to leave everything where it is
    wrong:
      - Help, so that the road can reopen
      - Let it happen, as it is not my responsibility
      - Gather the parts in a pile for the police
    explanation: Traces may matter to the investigation and must not be removed. You must also try to make sure that nobody else changes anything.

- key: accident-hit-and-run
  learningPoint: leaving-the-scene
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 5 §; 1998:488 5 kap. 3 §
  sv:
    text: Vad riskerar en förare som kör från en olycka för att slippa uppge sitt namn?
    correct: Böter eller fängelse och återkallat körkort
    wrong:
      - Enbart högre försäkringspremie
      - Straff endast om någon blev skadad
      - Straff endast om föraren vållade olyckan
    explanation: Smitning är ett eget brott. Det gäller oavsett vem som orsakade olyckan och även när bara egendom har skadats.
  en:
    text: What does a driver risk by leaving an accident to avoid giving their name?
    correct: A fine or prison and a revoked licence
    wrong:
      - Only a higher insurance premium
      - A penalty only if someone was hurt
      - A penalty only if they caused the accident
    explanation: Leaving the scene is an offence in itself. It applies whoever caused the accident, and also when only property was damaged.

- key: accident-help-present
  learningPoint: passing-an-accident
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-rescue
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör A. Ambulans och polis är på plats, och du såg inte olyckan hända. Vad gör du?
    correct: Kör förbi i låg fart
    wrong:
      - Stannar och frågar om jag kan hjälpa
      - Kör förbi i vanlig fart för att undvika kö
      - Stannar till och tar en bild
    explanation: Du ska hålla tillräckligt låg fart förbi en olycksplats, där personal kan kliva ut. Stannar du i onödan hindrar du räddningsarbetet.
  en:
    text: You are driving A. An ambulance and the police are there, and you did not see the accident happen. What do you do?
    correct: Drive past at low speed
    wrong:
      - Stop and ask whether I can help
      - Pass at normal speed to avoid a queue
      - Pause and take a picture
    explanation: You must keep a sufficiently low speed past an accident, where crew may step out. Stopping needlessly hinders the rescue work.

- key: accident-goal
  learningPoint: vision-zero
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Vad är målet med Nollvisionen?
    correct: Att ingen dödas eller skadas allvarligt i trafiken
    wrong:
      - Att det inte sker några trafikolyckor
      - Att ingen kör med alkohol i blodet
      - Att trafiken inte ger några utsläpp
    explanation: Nollvisionen utgår från att misstag och olyckor kommer att ske. Det är de svåra följderna som ska bort.
  en:
    text: What is the goal of Vision Zero?
    correct: That nobody is killed or seriously injured in traffic
    wrong:
      - That no road accidents happen
      - That nobody drives after drinking alcohol
      - That traffic produces no emissions
    explanation: Vision Zero assumes that mistakes and accidents will happen. It is the serious consequences that must go.

- key: accident-forgiving-road
  learningPoint: vision-zero
  categories: [car, truck, motorcycle, moped]
  image: scenes/accident-barrier
  source: traffic psychology
  sv:
    text: Vilken tanke i Nollvisionen ligger bakom mitträcket på bilden?
    correct: Ett misstag ska inte behöva kosta liv
    wrong:
      - Förare ska fostras till att sluta göra fel
      - Trafiken ska komma fram fortare
      - Antalet plåtskador ska bli så litet som möjligt
    explanation: Vägen utformas för att människor ibland gör fel. Räcket kan ge fler plåtskador, men det hindrar frontalkrockar som kroppen inte tål.
  en:
    text: Which idea in Vision Zero lies behind the central barrier in the picture?
    correct: A mistake should not have to cost a life
    wrong:
      - Drivers should be trained to stop making errors
      - Traffic should get there faster
      - Damage to vehicles should be kept to a minimum
    explanation: The road is designed for people who sometimes make mistakes. The barrier may cause more damage to vehicles, but it prevents head-on crashes that the body cannot withstand.

- key: accident-shared-responsibility
  learningPoint: vision-zero
  categories: [car, truck, motorcycle, moped]
  source: traffic psychology
  sv:
    text: Hur fördelas ansvaret för trafiksäkerheten enligt Nollvisionen?
    correct: Det delas mellan dem som utformar systemet och trafikanterna
    wrong:
      - Det ligger helt på den enskilda föraren
      - Det ligger helt på den som bygger vägen
      - Det ligger på polisen och domstolarna
    explanation: Vägar och fordon ska utformas så att misstag inte dödar, och trafikanterna ska följa reglerna. En säker väg hjälper inte fullt ut om du kör för fort.
  en:
    text: How is responsibility for road safety divided under Vision Zero?
    correct: It is shared by system designers and road users
    wrong:
      - It lies wholly with the individual driver
      - It lies wholly with whoever builds the road
      - It lies with the police and the courts
    explanation: Roads and vehicles must be designed so that mistakes do not kill, and road users must follow the rules. A safe road cannot fully protect you if you speed.
