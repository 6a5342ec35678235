- key: mc-steer-rear-brake-control
  learningPoint: controls
  categories: [motorcycle]
  image: diagrams/mc-steer-controls
  source: vehicle technology
  sv:
    text: Bilden visar en växlad motorcykel från sadeln. Vilket reglage är bakbromsen?
    correct: '5'
    wrong:
      - '1'
      - '2'
      - '4'
    explanation: Bakbromsen är pedalen vid höger fot. Handtaget 1 är koppling, till skillnad från på en cykel eller skoter.
  en:
    text: The picture shows a geared motorcycle from the seat. Which control is the rear brake?
    correct: '5'
    wrong:
      - '1'
      - '2'
      - '4'
    explanation: The rear brake is the pedal by your right foot. Lever 1 is the clutch, unlike on a bicycle or scooter.

- key: mc-steer-stuck-throttle
  learningPoint: controls
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Gasen fastnar i öppet läge under färd. Vad gör du?
    correct: Drar in kopplingen och använder nödstoppet
    wrong:
      - Växlar ner så att motorn bromsar
      - Släpper styret och vrider om nyckeln
      - Bromsar enbart med bakbromsen
    explanation: Kopplingen bryter drivningen direkt och nödstoppet stänger av motorn. Båda når du utan att släppa styret.
  en:
    text: The throttle sticks open while you are riding. What do you do?
    correct: Pull in the clutch and use the kill switch
    wrong:
      - Change down for engine braking
      - Let go of the bar and turn the key
      - Brake with the rear brake alone
    explanation: The clutch cuts the drive at once and the kill switch stops the engine. You can reach both without letting go of the bars.

- key: mc-steer-scooter-left-lever
  learningPoint: controls
  categories: [motorcycle]
  source: vehicle technology
  sv:
    text: Du lånar en skoter med automatlåda och drar av gammal vana in vänster handtag helt under färd. Vad händer?
    correct: Skotern bromsar kraftigt
    wrong:
      - Motorn kopplas ur och skotern rullar fritt
      - Växellådan lägger i en lägre växel
      - Motorn stängs av
    explanation: På en skoter med automatlåda är vänster handtag en broms, inte en koppling. Ett hastigt grepp kan låsa ett hjul, så prova reglagen i låg fart.
  en:
    text: You borrow an automatic scooter and, out of habit, pull the left lever right in while moving. What happens?
    correct: The scooter brakes hard
    wrong:
      - The drive disengages and the scooter coasts
      - The transmission selects a lower gear
      - The engine stops
    explanation: On an automatic scooter the left lever is a brake, not a clutch. Grabbing it can lock a wheel, so try the controls at low speed.

- key: mc-steer-clutch-at-start
  learningPoint: controls
  categories: [motorcycle]
  image: diagrams/mc-steer-neutral
  source: vehicle technology
  sv:
    text: Lampan lyser. Varför bör du ändå hålla in kopplingen när du startar motorn?
    correct: En växel kan ligga i trots lampan
    wrong:
      - Bromsarna fungerar annars inte förrän jag rullar
      - Batteriet laddas bara när kopplingen är inne
      - Styrlåset släpper då
    explanation: Lampan för friläge kan visa fel. Med kopplingen inne hoppar motorcykeln inte framåt om en växel ligger i.
  en:
    text: This light is on. Why should you still hold in the clutch when starting the engine?
    correct: A gear may be engaged despite the light
    wrong:
      - Otherwise the brakes do not work until I am moving
      - The battery charges only with the clutch held in
      - It releases the steering lock
    explanation: The neutral light can be wrong. With the clutch in, the motorcycle does not jump forward if it is in gear.

- key: mc-steer-hold-with-legs
  learningPoint: posture
  categories: [motorcycle]
  free: true
  image: diagrams/mc-steer-posture
  source: driving technique
  sv:
    text: Vad ska främst hålla dig på plats på motorcykeln?
    correct: Benen, med knäna mot tanken
    wrong:
      - Händerna, med ett hårt grepp om styret
      - Armarna, genom att de hålls raka
      - Ryggen, lutad bakåt
    explanation: När benen bär dig kan armarna vara avslappnade och styra exakt. Hänger du i styret stör du motorcykelns balans.
  en:
    text: What should mainly keep you in place on the motorcycle?
    correct: My legs, with knees against the tank
    wrong:
      - My hands, with a hard grip on the bars
      - My arms, by keeping them quite straight
      - My back, leaning rearwards
    explanation: When your legs support you, your arms can relax and steer precisely. Hanging on the bars upsets the motorcycle's balance.

- key: mc-steer-stiff-arms
  learningPoint: posture
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Vad händer om du kör med raka och spända armar på ojämn väg?
    correct: Kroppens rörelser går in i styret
    wrong:
      - Motorcykeln går stadigare över guppen
      - Framfjädringen får arbeta mindre
      - Bromssträckan blir kortare
    explanation: Varje stöt blir en oavsiktlig styrrörelse. Med böjda armar kan framhjulet själv hitta tillbaka till rak kurs.
  en:
    text: What happens if you ride with straight, tense arms on an uneven road?
    correct: My body's movements go into the bars
    wrong:
      - The motorcycle is steadier over the bumps
      - The front suspension has less work to do
      - The braking distance is shorter
    explanation: Every jolt becomes an unintended steering input. With bent arms, the front wheel can find its own way back to straight.

- key: mc-steer-low-wrist
  learningPoint: posture
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför ska höger handled hållas låg när du greppar gashandtaget?
    correct: För att inte ge för mycket gas av misstag
    wrong:
      - För att nå blinkersknappen
      - För att kunna ge full gas fortare
      - För att se bättre i spegeln
    explanation: Med hög handled vrider du lätt på gas när kroppen rycks bakåt eller när du griper efter bromsen.
  en:
    text: Why should your right wrist be low when you hold the throttle?
    correct: To avoid opening it too far by mistake
    wrong:
      - To reach the indicator switch
      - To reach full throttle sooner
      - To see better in the mirror
    explanation: With a high wrist you easily roll on throttle when your body is jerked back or when you reach for the brake.

- key: mc-steer-stare-at-hole
  learningPoint: gaze
  categories: [motorcycle]
  image: scenes/mc-steer-pothole
  source: driving technique
  sv:
    text: Du kör A och håller blicken fäst på hålet i vägen. Vad blir den troliga följden?
    correct: Jag styr rakt mot hålet
    wrong:
      - Jag passerar med god marginal
      - Jag sänker farten utan att märka det
      - Jag drar mig ut mot vägkanten
    explanation: Du styr omedvetet dit du tittar. Notera hålet och flytta sedan blicken till spåret där du vill köra.
  en:
    text: You are riding A and keep your eyes fixed on the pothole. What is the likely result?
    correct: I steer straight at the hole
    wrong:
      - I pass it with a good margin to spare
      - I slow down without noticing it
      - I drift out towards the roadside
    explanation: You unconsciously steer where you look. Note the hole, then move your eyes to the path that you want to take.

- key: mc-steer-gaze-when-creeping
  learningPoint: gaze
  categories: [motorcycle]
  image: diagrams/mc-steer-gaze
  source: driving technique
  sv:
    text: Du vinglar när du kör rakt fram i gångfart. Vart bör du rikta blicken?
    correct: Mot C
    wrong:
      - Mot A
      - Mot B
    explanation: Med blicken långt fram märker du små lutningar tidigt. Tittar du ner mot framhjulet eller strax framför det blir balansen sämre.
  en:
    text: You wobble when riding straight at walking speed. Where should you look?
    correct: Towards C
    wrong:
      - Towards A
      - Towards B
    explanation: Looking far ahead, you notice small leans early. Looking down at the front wheel or just ahead of it makes your balance worse.

- key: mc-steer-creep-speed
  learningPoint: slow
  categories: [motorcycle]
  free: true
  source: driving technique
  sv:
    text: Hur håller du jämn gångfart på en växlad motorcykel?
    correct: Med jämn gas och kopplingen i dragläge
    wrong:
      - Med korta gaspådrag och kopplingen helt ute
      - Med kopplingen inne och fötterna i marken
      - Med små ryck i frambromsen
    explanation: Dragläget låter dig dosera drivningen mjukt. Med kopplingen helt ute blir varje liten gasrörelse ett ryck.
  en:
    text: How do you keep a steady walking speed on a geared motorcycle?
    correct: Steady throttle and the clutch at its biting point
    wrong:
      - Short bursts of throttle with the clutch fully released
      - The clutch in and both feet on the ground
      - Small tugs on the front brake
    explanation: The biting point lets you meter the drive smoothly. With the clutch fully out, every small throttle movement becomes a jerk.

- key: mc-steer-brake-at-full-lock
  learningPoint: slow
  categories: [motorcycle]
  image: scenes/mc-steer-tight-turn-film@6.5
  source: driving technique
  sv:
    text: Du vänder i gångfart med styret kraftigt vridet och behöver minska farten lite. Vad använder du?
    correct: Bakbromsen, med lätt tryck
    wrong:
      - Frambromsen, med ett snabbt grepp
      - Vänster fot, släpad mot marken
      - Nödstoppet, så att motorn bromsar
    explanation: Bakbromsen sänker farten utan att störa styrningen. Frambromsen får motorcykeln att falla inåt när styret är vridet.
  en:
    text: You are turning at walking speed with the bars turned sharply and need to slow a little. What do you use?
    correct: The rear brake, lightly
    wrong:
      - The front brake, with a quick grab
      - My left foot, dragged on the ground
      - The kill switch, for engine braking
    explanation: The rear brake slows you without upsetting the steering. The front brake makes the motorcycle fall inwards when the bars are turned.

- key: mc-steer-feet-up
  learningPoint: slow
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Varför bör fötterna vara på fotpinnarna även i en krypande kö?
    correct: Jag får bättre balans och når bakbromsen
    wrong:
      - Motorn stannar annars av sig själv
      - Bromsljuset tänds annars inte
      - Kopplingen slits mindre
    explanation: Med fötterna uppe kan knäna stödja mot tanken och höger fot bromsa. En släpande fot kan dessutom fastna.
  en:
    text: Why should your feet be on the footrests even in a crawling queue?
    correct: I balance better and can reach the rear brake
    wrong:
      - Otherwise the engine stops by itself
      - Otherwise the brake light stays off
      - The clutch wears less
    explanation: With your feet up, your knees can brace on the tank and your right foot can brake. A trailing foot may also get caught.

- key: mc-steer-counterweight
  learningPoint: tight-turn
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur använder du kroppen i en mycket snäv sväng i gångfart?
    correct: Jag sitter upprätt och låter motorcykeln luta
    wrong:
      - Jag hänger inåt och håller motorcykeln upprätt
      - Jag lutar mig bakåt och sträcker ut det inre benet
      - Jag ligger över tanken
    explanation: Kroppen blir en motvikt, så att motorcykeln kan luta mer och svänga snävare. Hänger du inåt i så låg fart tappar du lätt balansen.
  en:
    text: How do you use your body in a very tight turn at walking speed?
    correct: I sit upright and let the motorcycle lean
    wrong:
      - I hang inwards and keep the motorcycle upright
      - I lean backwards and stretch out my inside leg
      - I lie over the tank
    explanation: Your body acts as a counterweight, so the motorcycle can lean more and turn tighter. Hanging inwards at such low speed easily upsets your balance.

- key: mc-steer-falling-inwards
  learningPoint: tight-turn
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Mitt i en långsam vändning börjar motorcykeln falla inåt. Vad rätar upp den?
    correct: Lite mer drivning
    wrong:
      - Att jag drar in kopplingen helt
      - Ett grepp om frambromsen
      - Att jag släpper gasen
    explanation: När farten ökar lite reser sig motorcykeln. Tar du bort drivningen eller bromsar faller den fortare.
  en:
    text: Halfway through a slow U-turn the motorcycle starts to fall inwards. What brings it up?
    correct: A little more drive
    wrong:
      - Pulling the clutch right in
      - A grab of the front brake
      - Closing the throttle fully
    explanation: As the speed rises slightly, the motorcycle stands up. If you remove the drive or brake, it falls faster.

- key: mc-steer-look-in-u-turn
  learningPoint: tight-turn
  categories: [motorcycle]
  image: scenes/mc-steer-tight-turn-film
  source: driving technique
  sv:
    text: Du ska vända runt konen med A. Var har du blicken när svängen börjar?
    correct: Över axeln, dit svängen slutar
    wrong:
      - På konen som jag ska köra runt
      - På den yttre konen, så att jag undviker den
      - På framhjulet
    explanation: Vrid huvudet mot utgången, så följer motorcykeln med. Tittar du på den yttre konen blir svängen för vid.
  en:
    text: You are going to turn round the cone on A. Where are you looking as the turn begins?
    correct: Over my shoulder, to where it ends
    wrong:
      - At the cone that I am going to ride round
      - At the outer cone, so that I avoid it
      - At the front wheel
    explanation: Turn your head to the exit and the motorcycle follows. If you look at the outer cone, the turn becomes too wide.

- key: mc-steer-right-turn-from-stop
  learningPoint: tight-turn
  categories: [motorcycle]
  image: scenes/mc-steer-turn-from-stop
  source: driving technique
  sv:
    text: Du hamnar ofta nära mittlinjen när du svänger höger från stillastående, som A. Vad hjälper?
    correct: Att titta in i mitt körfält och köra på dragläget
    wrong:
      - Att ge mer gas och släppa kopplingen fort
      - Att titta på mittlinjen under hela svängen
      - Att starta på tvåan
    explanation: Låg, jämn fart och blicken dit du ska ger en snäv sväng. Mycket gas rätar upp motorcykeln och för den mot mötande trafik.
  en:
    text: You often end up near the centre line when turning right from a standstill, like A. What helps?
    correct: Looking into my lane and slipping the clutch
    wrong:
      - More throttle and a quick clutch release
      - Watching the centre line all the way
      - Starting in second gear
    explanation: Low, steady speed and looking where you are going give a tight turn. A lot of throttle stands the motorcycle up and takes it towards oncoming traffic.

- key: mc-steer-hill-start
  learningPoint: stop-start
  categories: [motorcycle]
  image: diagrams/mc-steer-uphill
  source: driving technique
  sv:
    text: Du ska starta här. Hur hindrar du enklast motorcykeln från att rulla bakåt?
    correct: Håller bakbromsen tills kopplingen drar
    wrong:
      - Håller emot med båda fötterna i marken
      - Släpper bromsen och ger sedan snabbt mycket gas
      - Står på sidostödet
    explanation: Bakbromsen håller motorcykeln medan höger hand sköter gasen. Mycket gas och snabb koppling kan lyfta framhjulet.
  en:
    text: You are about to move off here. What is the easiest way to stop the motorcycle rolling back?
    correct: Hold the rear brake until the clutch bites
    wrong:
      - Brace with both feet on the ground
      - Release the brake and then quickly add a lot of throttle
      - Rest on the side stand
    explanation: The rear brake holds the motorcycle while your right hand works the throttle. A lot of throttle and a quick clutch can lift the front wheel.

- key: mc-steer-side-slope
  learningPoint: stop-start
  categories: [motorcycle]
  image: diagrams/mc-steer-side-slope
  source: driving technique
  sv:
    text: Du ser dig själv bakifrån och ska stanna där marken lutar så här. Vilken fot sätter du ner?
    correct: Vänster, där marken är högre
    wrong:
      - Höger, där marken är lägre
      - Den som jag brukar använda på plan mark
      - Ingen förrän motorcykeln börjar luta
    explanation: På den höga sidan når du marken medan motorcykeln är upprätt. Åt andra hållet hinner den luta så mycket att du inte orkar hålla den.
  en:
    text: You see yourself from behind and are about to stop where the ground slopes like this. Which foot do you put down?
    correct: The left, where the ground is higher
    wrong:
      - The right, where the ground is lower
      - The one that I normally use on level ground
      - Neither until it starts to lean
    explanation: On the high side you reach the ground with the motorcycle upright. The other way, it leans so far that you cannot hold it.

- key: mc-steer-last-metre
  learningPoint: stop-start
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur undviker du att välta just när du stannar?
    correct: Jag har styret rakt och lättar lite på frambromsen
    wrong:
      - Jag vrider styret mot stödfoten
      - Jag bromsar hårdast sista metern
      - Jag tittar ner på framhjulet
    explanation: Rakt styre och ett mjukt avslut håller motorcykeln upprätt. Vridet styre och hård frambroms får den att tippa.
  en:
    text: How do you avoid falling over just as you stop?
    correct: I keep the bars straight and ease the front brake
    wrong:
      - I turn the bars towards my supporting foot
      - I brake hardest in the last metre
      - I look down at the front wheel
    explanation: Straight bars and a gentle finish keep the motorcycle upright. Turned bars and a hard front brake make it tip.

- key: mc-steer-why-stable
  learningPoint: stability
  categories: [motorcycle]
  source: physics
  sv:
    text: Vad bidrar till att en motorcykel är stadigare i 70 km/h än i gångfart?
    correct: Hjulens gyroverkan
    wrong:
      - Att däcken blir bredare
      - Att tyngdpunkten flyttas uppåt
      - Att luften trycker från sidorna
    explanation: Snurrande hjul och framgaffelns geometri hjälper motorcykeln att hålla kursen. I gångfart måste du sköta balansen själv.
  en:
    text: What helps make a motorcycle steadier at 70 km/h than at walking speed?
    correct: The wheels' gyroscopic effect
    wrong:
      - The tyres becoming a little wider
      - The centre of gravity moving upwards
      - The air pressing in from both sides
    explanation: Spinning wheels and the geometry of the fork help the motorcycle hold its course. At walking speed you must do the balancing yourself.

- key: mc-steer-effort-at-speed
  learningPoint: stability
  categories: [motorcycle]
  source: physics
  sv:
    text: Hur skiljer sig en snabb kursändring i 100 km/h från en i 50 km/h?
    correct: Den kräver mer kraft och längre sträcka
    wrong:
      - Den kräver mindre kraft, eftersom farten hjälper till
      - Den görs genom att styret vrids åt andra hållet
      - Den känns likadan
    explanation: Motorcykeln vill fortsätta rakt fram mer ju fortare den går. Tekniken är densamma, men du måste trycka hårdare och börja tidigare.
  en:
    text: How does a quick change of course at 100 km/h differ from one at 50 km/h?
    correct: It takes more force and more distance
    wrong:
      - It takes less force, since the speed helps
      - It is done by turning the bars the other way
      - It feels the same
    explanation: The faster it goes, the more the motorcycle wants to carry straight on. The technique is the same, but you must press harder and start sooner.

- key: mc-steer-press-left
  learningPoint: countersteering
  categories: [motorcycle]
  free: true
  image: diagrams/mc-steer-press-left
  source: physics
  sv:
    text: Du kör rakt fram i 70 km/h och trycker styret framåt som pilen visar. Vad gör motorcykeln?
    correct: Lutar och svänger åt vänster
    wrong:
      - Lutar och svänger åt höger
      - Lutar åt vänster men svänger åt höger
      - Fortsätter upprätt rakt fram
    explanation: Ett tryck framåt på vänster handtag lutar motorcykeln åt vänster. Bara i mycket låg fart svänger den dit styret först pekar.
  en:
    text: You are riding straight at 70 km/h and press the bar forward as the arrow shows. What does the motorcycle do?
    correct: It leans and turns left
    wrong:
      - It leans and turns right
      - It leans left but turns right
      - It stays upright
    explanation: Pressing the left grip forward leans the motorcycle to the left. Only at very low speed does it turn the way the bars first point.

- key: mc-steer-stand-it-up
  learningPoint: countersteering
  categories: [motorcycle]
  image: diagrams/mc-steer-leaning-right
  source: physics
  sv:
    text: Du ligger så här i slutet av en kurva i 80 km/h. Hur rätar du upp motorcykeln med styret?
    correct: Trycker vänster handtag framåt
    wrong:
      - Trycker höger handtag framåt
      - Drar båda handtagen mot mig samtidigt
      - Trycker höger handtag rakt nedåt
    explanation: Ett tryck på det yttre handtaget reser motorcykeln. Trycker du på det inre, här det högra, lutar den mer.
  en:
    text: You are leaning like this at the end of a bend at 80 km/h. How do you bring the motorcycle upright with the bars?
    correct: Press the left grip forward
    wrong:
      - Press the right grip forward
      - Pull both grips towards me
      - Press the right grip straight down
    explanation: Pressing the outer grip stands the motorcycle up. If you press the inner one, here the right, it leans more.

- key: mc-steer-why-it-works
  learningPoint: countersteering
  categories: [motorcycle]
  source: physics
  sv:
    text: Varför lutar motorcykeln åt höger när du trycker höger handtag framåt?
    correct: Hjulen styr ut åt vänster under mig
    wrong:
      - Min tyngd pressar ner den högra sidan
      - Framhjulet bromsas på sin högra sida
      - Bakhjulet styr åt höger
    explanation: Framhjulet går ett ögonblick åt vänster, så att motorcykeln tippar åt höger. Det är styrningen och inte din tyngd på handtaget som gör det.
  en:
    text: Why does the motorcycle lean right when you press the right grip forward?
    correct: The wheels steer out to the left beneath me
    wrong:
      - My weight presses the right-hand side downwards
      - The front wheel is braked on its right-hand side
      - The rear wheel steers right
    explanation: The front wheel goes left for an instant, so the motorcycle tips to the right. It is the steering, not your weight on the grip, that does it.

- key: mc-steer-body-only
  learningPoint: countersteering
  categories: [motorcycle]
  source: physics
  sv:
    text: Varför räcker det inte att luta kroppen när du snabbt måste ändra kurs i landsvägsfart?
    correct: Motorcykeln reagerar för långsamt
    wrong:
      - Motorcykeln svänger då åt motsatt håll
      - Bakhjulet lättar då från vägbanan
      - Svängen blir för tvär
    explanation: Kroppens tyngd påverkar en stabil motorcykel ganska lite. Motstyrning ger lutning snabbt och exakt.
  en:
    text: Why is leaning your body not enough when you must change course quickly at country-road speed?
    correct: The motorcycle responds too slowly
    wrong:
      - The motorcycle then turns the opposite way
      - The rear wheel then lifts off the road
      - The turn becomes too sharp
    explanation: Your body weight has fairly little effect on a stable motorcycle. Countersteering creates lean quickly and precisely.

- key: mc-steer-when-direct-steering
  learningPoint: countersteering
  categories: [motorcycle]
  source: physics
  sv:
    text: I vilken situation svänger du främst genom att vrida styret dit du ska?
    correct: När jag kryper in i en parkeringsficka
    wrong:
      - När jag byter körfält på en motorväg i 110 km/h
      - När jag väjer för ett hinder i 50 km/h
      - När jag tar en landsvägskurva
    explanation: I gångfart vrider du styret åt det håll du ska. I de högre farterna inleder du svängen med motstyrning.
  en:
    text: In which situation do you turn mainly by pointing the bars where you want to go?
    correct: When creeping into a parking space
    wrong:
      - When changing lane on a motorway at 110 km/h
      - When avoiding an obstacle at 50 km/h
      - When taking a country-road bend
    explanation: At walking speed you turn the bars the way you are going. At the higher speeds you start the turn by countersteering.

- key: mc-steer-brake-then-swerve
  learningPoint: swerve
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du bromsar hårt men ser att du måste styra förbi hindret. Vad gör du med bromsen?
    correct: Släpper den innan jag styr
    wrong:
      - Håller den lika hårt genom hela manövern
      - Bromsar ännu hårdare just när jag styr
      - Låser bakhjulet så att det sladdar
    explanation: Hård bromsning använder nästan allt grepp. Släpp bromsen, så att däcken klarar svängen, och bromsa igen när du kör rakt.
  en:
    text: You are braking hard but see that you must steer round the obstacle. What do you do with the brake?
    correct: Release it before I steer
    wrong:
      - Hold it just as hard all the way through
      - Brake even harder just as I steer
      - Lock the rear wheel to make it skid
    explanation: Hard braking uses almost all the grip. Release the brake so that the tyres can make the turn, and brake again once you are straight.

- key: mc-steer-choose-side
  learningPoint: swerve
  categories: [motorcycle]
  image: scenes/mc-steer-escape
  source: driving technique
  sv:
    text: Du kör A i 60 km/h och hinner inte stanna före lådan. Hur inleder du undanmanövern?
    correct: Trycker höger handtag framåt
    wrong:
      - Trycker vänster handtag framåt
      - Drar höger handtag mot mig
      - Lutar kroppen åt vänster
    explanation: Den fria vägen finns till höger, och dit kommer du med ett tryck på höger handtag. De andra rörelserna för dig mot lastbilen.
  en:
    text: You are riding A at 60 km/h and cannot stop before the box. How do you start the swerve?
    correct: Press the right grip forward
    wrong:
      - Press the left grip forward
      - Pull the right grip towards me
      - Lean my body to the left
    explanation: The clear path is on the right, and a press on the right grip takes you there. The other movements take you towards the truck.

- key: mc-steer-second-press
  learningPoint: swerve
  categories: [motorcycle]
  image: scenes/mc-steer-swerve-film@5.4
  source: driving technique
  sv:
    text: Du har väjt åt höger och är på väg förbi lådan. Vad behövs nu för att du ska hålla dig kvar på vägen?
    correct: Ett tryck på vänster handtag
    wrong:
      - Ett nytt tryck på höger handtag
      - Full broms medan motorcykeln lutar
      - Att jag släpper styret
    explanation: En undanmanöver består av två styrrörelser. Den andra, åt motsatt håll, för dig tillbaka till vägens riktning.
  en:
    text: You have swerved right and are about to pass the box. What is needed now to keep you on the road?
    correct: A press on the left grip
    wrong:
      - Another press on the right grip
      - Full braking while still leaning
      - Letting go of the bars
    explanation: A swerve consists of two steering inputs. The second, in the opposite direction, brings you back in line with the road.

- key: mc-steer-body-in-swerve
  learningPoint: swerve
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur sitter du för att en undanmanöver ska gå så snabbt som möjligt?
    correct: Upprätt, medan motorcykeln lutar under mig
    wrong:
      - Hängande på insidan av sadeln
      - Bakåtlutad med raka armar
      - Med fötterna lyfta från pinnarna
    explanation: När överkroppen inte behöver flyttas kan motorcykeln snabbt läggas från sida till sida. Knäna ska ligga kvar mot tanken.
  en:
    text: How do you sit to make a swerve as quick as possible?
    correct: Upright, while the motorcycle leans under me
    wrong:
      - Hanging off the inside of the seat
      - Leaning back with straight arms
      - With my feet off the footrests
    explanation: When your upper body need not move, the motorcycle can be flicked quickly from side to side. Your knees stay against the tank.

- key: mc-steer-bars-flap
  learningPoint: wobble
  categories: [motorcycle]
  image: diagrams/mc-steer-wobble
  source: driving technique
  sv:
    text: Styret börjar slå snabbt fram och tillbaka. Vad gör du?
    correct: Kniper om tanken och minskar gasen mjukt
    wrong:
      - Låser armarna och håller emot med all kraft
      - Bromsar så hårt jag kan med frambromsen
      - Lutar mig bakåt för att avlasta framhjulet
    explanation: Spända armar för svängningen vidare till hela motorcykeln, och hård bromsning kan förvärra den. Låt farten sjunka lugnt.
  en:
    text: The bars start flapping rapidly from side to side. What do you do?
    correct: Grip the tank and ease off gently
    wrong:
      - Lock my arms and resist with all my strength
      - Brake as hard as I can with the front brake
      - Lean backwards to unload the front wheel
    explanation: Tense arms pass the oscillation on to the whole motorcycle, and hard braking can make it worse. Let the speed fall calmly.

- key: mc-steer-after-wobble
  learningPoint: wobble
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Motorcykeln wobblade på semesterresan och du har stannat. Vad kontrollerar du först?
    correct: Lufttrycket och lastens placering
    wrong:
      - Oljenivån och kylvätskans temperatur
      - Bromsvätskan och bromsljusets funktion
      - Tändstiften och batteriets laddning
    explanation: Fel däcktryck och tung last långt bak är vanliga orsaker. Hittar du inget bör en verkstad se över däck och lager.
  en:
    text: The motorcycle wobbled on your holiday trip and you have stopped. What do you check first?
    correct: Tyre pressures and load position
    wrong:
      - Oil level and coolant temperature
      - Brake fluid and brake light operation
      - The spark plugs and battery charge
    explanation: Wrong tyre pressure and a heavy load far back are common causes. If you find nothing, a garage should check the tyres and bearings.

- key: mc-steer-out-of-shelter
  learningPoint: wobble
  categories: [motorcycle]
  image: scenes/mc-steer-truck-shelter
  source: driving technique
  sv:
    text: Du kör A. Det blåser hårt från höger. Vad ska du vara beredd på när du kommer förbi lastbilen?
    correct: En knuff åt vänster
    wrong:
      - En knuff åt höger
      - Att vinden plötsligt upphör
      - Att farten plötsligt ökar
    explanation: Bredvid lastbilen är du i lä. Framför den träffar vinden dig igen och för dig åt vänster, så ha marginal åt det hållet.
  en:
    text: You are riding A. A strong wind is blowing from the right. What should you expect as you clear the truck?
    correct: A push to the left
    wrong:
      - A push to the right
      - The wind suddenly dropping
      - My speed suddenly rising
    explanation: Beside the truck you are sheltered. Ahead of it the wind hits you again and pushes you left, so leave room on that side.

- key: mc-steer-steady-crosswind
  learningPoint: wobble
  categories: [motorcycle]
  image: signs/A24
  source: driving technique
  sv:
    text: Efter märket trycker en jämn vind från vänster dig mot vägkanten. Hur håller du kursen?
    correct: Sänker farten och trycker på vänster handtag
    wrong:
      - Sänker farten och trycker på höger handtag
      - Ökar farten och spänner armarna så mycket jag kan
      - Sätter ner vänster fot
    explanation: Ett tryck på vindsidans handtag lutar motorcykeln mot vinden. Spända armar gör att vindbyarna går in i styret.
  en:
    text: After this sign, a steady wind from the left pushes you towards the roadside. How do you hold your course?
    correct: Slow down and press the left grip
    wrong:
      - Slow down and press the right grip
      - Speed up and tense my arms as much as I can
      - Put my left foot down
    explanation: Pressing the windward grip leans the motorcycle into the wind. Tense arms feed the gusts into the bars.

- key: mc-steer-park-on-hill
  learningPoint: parking
  categories: [motorcycle]
  image: diagrams/mc-steer-parking-slope
  source: driving technique
  sv:
    text: Hur står motorcykeln säkrast på sidostödet i en backe?
    correct: Som A, med ettan i
    wrong:
      - Som A, i friläge
      - Som B, med ettan i
      - Som B, i friläge och med styrlås
    explanation: Med fronten uppåt kan motorcykeln inte rulla framåt av stödet. Växeln fungerar som parkeringsbroms.
  en:
    text: How is the motorcycle safest on its side stand on a hill?
    correct: Like A, in first gear
    wrong:
      - Like A, in neutral
      - Like B, in first gear
      - Like B, in neutral and locked
    explanation: Facing uphill, the motorcycle cannot roll forward off its stand. The gear acts as a parking brake.

- key: mc-steer-soft-ground
  learningPoint: parking
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Du måste parkera på en gräsyta vid en camping. Vad gör du?
    correct: Lägger en platta under sidostödet
    wrong:
      - Lutar motorcykeln extra mycket mot stödet
      - Fäller ut sidostödet bara till hälften
      - Hänger packningen på stödsidan
    explanation: Stödets lilla fot sjunker lätt i mjuk mark, så att motorcykeln välter. En platta fördelar tyngden.
  en:
    text: You have to park on grass at a campsite. What do you do?
    correct: Put a plate under the side stand
    wrong:
      - Lean the motorcycle extra hard on the stand
      - Fold the side stand only halfway out
      - Hang the luggage on the stand side
    explanation: The stand's small foot easily sinks into soft ground, and the motorcycle falls. A plate spreads the weight.

- key: mc-steer-pushing
  learningPoint: parking
  categories: [motorcycle]
  source: driving technique
  sv:
    text: Hur leder du en tung motorcykel säkrast?
    correct: Lätt lutad mot mig, med fingrarna på frambromsen
    wrong:
      - Lätt lutad bort från mig, med armarna helt utsträckta
      - Med en hand på tanken och en på sadeln
      - Med styrlåset i
    explanation: Lutar den lite mot dig kan du stödja den med höften. Börjar den falla åt andra hållet är den nästan omöjlig att hålla.
  en:
    text: What is the safest way to push a heavy motorcycle?
    correct: Leaning slightly towards me, fingers on the front brake
    wrong:
      - Leaning slightly away from me, with my arms fully stretched
      - With one hand on the tank and one on the seat
      - With the steering lock on
    explanation: If it leans a little towards you, you can support it with your hip. If it starts to fall the other way, it is almost impossible to hold.
