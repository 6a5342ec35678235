- key: trains-gate-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A35
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vad väntar längre fram när du ser det här märket?
    correct: En järnvägskorsning med bommar
    wrong:
      - En järnvägskorsning utan bommar
      - En grind över en enskild väg
      - Slutet på ett viltstängsel
    explanation: Grinden betyder att korsningen med järnväg eller spårväg har bommar. Saknar en järnvägskorsning bommar visar märket ett lok.
  en:
    text: What lies ahead when you see this sign?
    correct: A level crossing with barriers
    wrong:
      - A level crossing without barriers
      - A gate across a private road
      - The end of a wildlife fence
    explanation: The gate means that the railway or tramway crossing has barriers. If a railway crossing has none, the sign shows a locomotive.

- key: trains-locomotive-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A36
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vad vet du säkert om korsningen efter det här märket?
    correct: Den saknar bommar
    wrong:
      - Den saknar ljussignaler
      - Den har bara ett spår
      - Den används bara av långsamma tåg
    explanation: Märket varnar för en järnvägskorsning utan bommar. Det säger inget om ljussignaler, antal spår eller tågens fart.
  en:
    text: What do you know for certain about the crossing after this sign?
    correct: It has no barriers
    wrong:
      - It has no light signals
      - It has only one track
      - It is used only by slow trains
    explanation: The sign warns of a level crossing without barriers. It says nothing about signals, the number of tracks or the speed of trains.

- key: trains-tram-sign
  learningPoint: warning-signs
  categories: [car, truck, motorcycle, moped]
  image: signs/A37
  source: 2007:90 2 kap. 5 §; 1998:1276 2 kap. 5 §
  sv:
    text: Hur ska du förbereda dig när du ser det här märket?
    correct: Sänka farten och titta efter korsande spårvagnar
    wrong:
      - Hålla farten tills bommarna börjar fällas
      - Byta körfält, för mitt blir ett spårvagnsfält
      - Se upp för bussar som lämnar en hållplats
    explanation: Märket varnar för en korsning med spårväg utan bommar. Du måste själv upptäcka spårvagnen och kunna stanna.
  en:
    text: How should you prepare when you see this sign?
    correct: Slow down and look for crossing trams
    wrong:
      - Keep my speed until the barriers start to lower
      - Change lanes, as mine becomes a tram lane
      - Watch for buses leaving a stop
    explanation: The sign warns of a tramway crossing without barriers. You must spot the tram yourself and be able to stop.

- key: trains-two-stripes
  learningPoint: countdown-and-cross
  categories: [car, truck, motorcycle, moped]
  image: signs/A38-2
  source: 2007:90 2 kap. 5 §
  sv:
    text: Märket med tre streck stod 240 meter före en plankorsning. Ungefär hur långt har du kvar vid det här märket?
    correct: 160 meter
    wrong:
      - 80 meter
      - 120 meter
      - 200 meter
    explanation: Märkena delar sträckan i tredjedelar. Vid två streck återstår två tredjedelar, så ett streck betyder inte alltid 100 meter.
  en:
    text: The marker with three stripes stood 240 metres before a level crossing. About how far is left at this marker?
    correct: 160 metres
    wrong:
      - 80 metres
      - 120 metres
      - 200 metres
    explanation: The markers divide the distance into thirds. At two stripes, two thirds remain, so a stripe does not always mean 100 metres.

- key: trains-several-tracks
  learningPoint: countdown-and-cross
  categories: [car, truck, motorcycle, moped]
  image: signs/A39-multiple
  source: 2007:90 2 kap. 5 §; 1998:1276 2 kap. 7 §
  sv:
    text: Du väntar vid det här märket och ett tåg har just passerat. Varför ska du vara extra försiktig?
    correct: Ett tåg kan komma på ett annat spår
    wrong:
      - Tåget kan backa tillbaka, eftersom spåret slutar här
      - En låg ledning hänger över vägen
      - En ny korsning följer efter 100 meter
    explanation: Den extra vinkeln under krysset visar att det finns flera spår. Det första tåget kan dölja ett som kommer från andra hållet.
  en:
    text: You are waiting at this sign and a train has just passed. Why should you take extra care?
    correct: A train may come on another track
    wrong:
      - The train may reverse, as the line ends here
      - A low cable hangs over the road
      - Another crossing follows in 100 metres
    explanation: The extra angle below the cross shows that there are several tracks. The first train may hide one coming the other way.

- key: trains-cross-position
  learningPoint: countdown-and-cross
  categories: [car, truck, motorcycle, moped]
  image: signs/A39
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du kommer runt en kurva och ser det här märket. Var ligger spåret?
    correct: Direkt efter märket
    wrong:
      - Ungefär 30 meter efter märket
      - Ungefär 100 meter efter märket
      - 150–250 meter efter märket
    explanation: Kryssmärket står omedelbart före plankorsningen. Till skillnad från de flesta varningsmärken ger det ingen förvarning.
  en:
    text: You come round a bend and see this sign. Where is the track?
    correct: Right after the sign
    wrong:
      - About 30 metres after the sign
      - About 100 metres after the sign
      - 150–250 metres after the sign
    explanation: The cross stands immediately before the level crossing. Unlike most warning signs, it gives no advance notice.

- key: trains-approach-speed
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Hur fort får du köra när du närmar dig en plankorsning?
    correct: Inte fortare än att jag kan stanna före den
    wrong:
      - Högst 30 km/h, oavsett sikten
      - Som vanligt, så länge bommarna är uppe
      - Så fort att jag snabbt kommer över
    explanation: Farten ska vara anpassad så att fordonet kan stannas före korsningen. Någon fast siffra finns inte, utan sikt och väglag avgör.
  en:
    text: How fast may you go when approaching a level crossing?
    correct: No faster than lets me stop before it
    wrong:
      - At most 30 km/h, whatever the view
      - As usual, while the barriers are up
      - Fast enough to get across quickly
    explanation: "Your speed must allow the vehicle to be stopped before the crossing. There is no fixed figure: the view and the surface decide."

- key: trains-hidden-track
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-hidden-track
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Du kör fordon A. Korsningen saknar signaler, och träden gör att du inte ser längs spåret. Hur gör du?
    correct: Stannar före spåret, tittar och lyssnar
    wrong:
      - Ökar farten för att komma över snabbt
      - Signalerar och rullar över
      - Stannar på spåret, där sikten är bäst
    explanation: Du måste veta att inget tåg närmar sig innan du kör in. Vid så dålig sikt behöver du stanna på säkert avstånd för att ta reda på det.
  en:
    text: You are driving vehicle A. The crossing has no signals, and trees stop you seeing along the track. What do you do?
    correct: Stop before the track, look and listen
    wrong:
      - Speed up to get across quickly
      - Sound the horn and roll across
      - Stop on the track, where the view is best
    explanation: You must know that no train is approaching before you enter. With such a poor view, you need to stop at a safe distance to find out.

- key: trains-winter-approach
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-winter
  source: 1998:1276 2 kap. 7 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör fordon A på hal väg. Signalen visar inte rött. Varför ska du ändå sakta in redan nu?
    correct: Jag måste kunna stanna om signalen slår om
    wrong:
      - Signalerna stängs av vid sträng kyla
      - Det råder stopplikt vid vinterväglag
      - Tågen kör utan belysning i snö
    explanation: Signalen kan börja blinka rött när som helst, och på halt underlag är bromssträckan mycket längre. Bromsar du sent kan du glida ut på spåret.
  en:
    text: You are driving vehicle A on a slippery road. The signal is not red. Why should you still slow down now?
    correct: I must be able to stop if the signal changes
    wrong:
      - The signals are switched off in severe cold
      - There is a duty to stop in winter
      - Trains run without lights in snow
    explanation: The signal may start flashing red at any time, and braking takes much longer on a slippery surface. If you brake late, you may slide onto the track.

- key: trains-white-light
  learningPoint: signals
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-open
  source: 2007:90 6 kap. 6 §; 1998:1276 2 kap. 7 §
  sv:
    text: Du kör fordon A. Bommarna är uppe och signalen blinkar vitt. Vad gäller?
    correct: Jag får köra, men ska själv se efter tåg
    wrong:
      - Jag får köra och behöver inte se mig för
      - Jag ska stanna, för ett tåg är på väg
      - Jag ska stanna, för signalen är trasig
    explanation: Det vita ljuset är ingen stoppsignal, men heller ingen garanti. Du ska alltid vara uppmärksam på om ett tåg närmar sig.
  en:
    text: You are driving vehicle A. The barriers are up and the signal is flashing white. What applies?
    correct: I may go, but must look for trains myself
    wrong:
      - I may go and need not look around
      - I must stop, as a train is on its way
      - I must stop, as the signal is faulty
    explanation: The white light is not a stop signal, but nor is it a guarantee. You must always watch for an approaching train.

- key: trains-train-in-sight
  learningPoint: approach
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-train-coming
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Du kör fordon A mot en korsning utan bommar och signaler. Ett tåg närmar sig från vänster, men du tror att du hinner. Vad gäller?
    correct: Jag får inte köra in i korsningen
    wrong:
      - Jag får köra, eftersom tåget kommer från vänster
      - Jag får köra ifall tåget inte behöver bromsa
      - Jag får köra tills tåget signalerar
    explanation: Det är förbjudet att köra in i en plankorsning när ett tåg närmar sig. Högerregeln gäller inte, och tågets fart är lätt att underskatta.
  en:
    text: You are driving vehicle A towards a crossing with no barriers or signals. A train is approaching from the left, but you think you can make it. What applies?
    correct: I may not enter the crossing
    wrong:
      - I may go, as the train comes from the left
      - I may go if the train need not brake
      - I may go until the train sounds its horn
    explanation: Entering a level crossing is prohibited when a train is approaching. The right-hand rule does not apply, and a train's speed is easy to underestimate.

- key: trains-train-cannot-stop
  learningPoint: train-physics
  categories: [car, truck, motorcycle, moped]
  source: physics
  sv:
    text: En lokförare i full fart ser ett fordon på spåret 200 meter längre fram och nödbromsar. Vad händer troligen?
    correct: Tåget når korsningen i hög fart
    wrong:
      - Tåget stannar precis före korsningen
      - Tåget hinner ner i gångfart
      - Tåget stannar med god marginal
    explanation: Stålhjul mot stålräls ger dåligt grepp, och ett tåg kan behöva över en kilometer för att stanna. Det är bara du som kan undvika krocken.
  en:
    text: A train driver at full speed sees a vehicle on the track 200 metres ahead and brakes fully. What is likely to happen?
    correct: The train reaches the crossing at speed
    wrong:
      - The train stops just before the crossing
      - The train slows to walking pace
      - The train stops with room to spare
    explanation: Steel wheels on steel rails have little grip, and a train may need over a kilometre to stop. Only you can avoid the collision.

- key: trains-red-before-barriers
  learningPoint: signals
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/trains-red-barriers-up
  source: 1998:1276 2 kap. 7 §; 2007:90 6 kap. 6 §
  sv:
    text: Du kör fordon A. Signalen börjar blinka rött, men bommarna är fortfarande uppe. Vad gör du?
    correct: Stannar före stopplinjen
    wrong:
      - Kör över innan bommarna fälls
      - Kör över om jag inte ser något tåg
      - Rullar fram och stannar under bommen
    explanation: Rött blinkande ljus betyder stopp direkt. Tiden innan bommarna fälls är till för att de som redan är i korsningen ska hinna ut.
  en:
    text: You are driving vehicle A. The signal starts flashing red, but the barriers are still up. What do you do?
    correct: Stop before the stop line
    wrong:
      - Cross before the barriers come down
      - Cross if I cannot see a train
      - Roll up and stop under the barrier
    explanation: Flashing red means stop straight away. The time before the barriers lower is there to let those already on the crossing get clear.

- key: trains-barriers-rising
  learningPoint: signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 7 §; 2007:90 6 kap. 7 §
  sv:
    text: Tåget har passerat och bommarna börjar gå upp. När får du köra?
    correct: När bommarna är helt uppe och det röda har slocknat
    wrong:
      - Så snart mitt fordon får plats under bommen
      - När jag ser att spåret är fritt åt båda hållen
      - När fordonet framför mig kör
    explanation: Du får inte köra in medan bommen reses eller signalen visar rött. Bommarna kan vända ner igen om ett nytt tåg är på väg.
  en:
    text: The train has passed and the barriers start to rise. When may you go?
    correct: When the barriers are fully up and the red is out
    wrong:
      - As soon as my vehicle fits under the barrier
      - When I see that the track is clear both ways
      - When the vehicle ahead of me goes
    explanation: You may not enter while the barrier is rising or the signal shows red. The barriers may come down again if another train is on its way.

- key: trains-bell-only
  learningPoint: signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 7 §; 2007:90 6 kap. 6 §
  sv:
    text: Låg sol gör att du inte ser vad ljussignalen vid en plankorsning visar, men du hör klockan ringa. Vad betyder det?
    correct: Jag ska stanna
    wrong:
      - Gående ska stanna, men fordon får köra
      - Det blir rött om en halv minut
      - Tåget har passerat
    explanation: Ljudsignalen betyder stopp för alla trafikanter, precis som det röda ljuset. Vänta före signalen.
  en:
    text: Low sun stops you seeing what the lights at a level crossing show, but you hear the bell. What does it mean?
    correct: I must stop
    wrong:
      - Pedestrians must stop, but vehicles may go
      - The lights turn red in half a minute
      - The train has passed
    explanation: The bell means stop for all road users, just like the red light. Wait before the signal.

- key: trains-long-wait
  learningPoint: signals
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-half-barriers-down
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Du har väntat i tio minuter med fordon A utan att något tåg har kommit. Får du köra runt bommarna?
    correct: Nej, jag får vänta eller välja en annan väg
    wrong:
      - Ja, om jag ser långt åt båda hållen
      - Ja, efter tio minuter räknas de som trasiga
      - Nej, inte förrän jag har väntat i en halvtimme
    explanation: Du får aldrig på egen hand köra in när bommen är fälld. Ett tåg kan komma i full fart även efter en lång väntan.
  en:
    text: You have waited ten minutes in vehicle A and no train has come. May you drive round the barriers?
    correct: No, I have to wait or take another route
    wrong:
      - Yes, if I can see far in both directions
      - Yes, after ten minutes they count as faulty
      - No, not until I have waited half an hour
    explanation: You may never decide for yourself to enter while the barrier is down. A train can come at full speed even after a long wait.

- key: trains-stop-sign
  learningPoint: where-to-stop
  categories: [car, truck, motorcycle, moped]
  image: signposts/trains-stop-at-track
  source: 1998:1276 3 kap. 19 §; 1998:1276 2 kap. 7 §
  sv:
    text: Du kommer till de här märkena och ser att spåret är tomt långt åt båda hållen. Stopplinje saknas. Vad gäller?
    correct: Jag ska stanna före spårområdet
    wrong:
      - Jag får rulla över i gångfart
      - Jag ska stanna bara om ett tåg hörs
      - Jag ska stanna med framhjulen vid rälsen
    explanation: Stopplikten gäller även när inget tåg syns. Utan stopplinje stannar du innan du kör in på spårområdet.
  en:
    text: You come to these signs and can see that the track is empty far in both directions. There is no stop line. What applies?
    correct: I must stop before the track area
    wrong:
      - I may roll across at walking pace
      - I must stop only if I hear a train
      - I must stop with my front at the rail
    explanation: The duty to stop applies even when no train is in sight. With no stop line, you stop before entering the track area.

- key: trains-safe-distance
  learningPoint: where-to-stop
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Du ska vänta på ett tåg där det varken finns stopplinje, signal eller bom. Varför räcker det inte att stanna precis före rälsen?
    correct: Tåget är bredare än spåret
    wrong:
      - Rälsen kan ge elektriska stötar
      - Jag måste stå minst 30 meter bort
      - Tåget måste då stanna för mig
    explanation: Vagnarna sticker ut en bra bit på båda sidor om rälsen och ger ett kraftigt vinddrag. Reglerna kräver ett betryggande avstånd men anger inget mått.
  en:
    text: You must wait for a train where there is no stop line, signal or barrier. Why is it not enough to stop just short of the rail?
    correct: The train is wider than the track
    wrong:
      - The rail can give electric shocks
      - I must be at least 30 metres away
      - The train would then have to stop for me
    explanation: Carriages overhang the rails well on both sides and create a strong draught. The rules require a safe distance but give no figure.

- key: trains-queue
  learningPoint: clear-exit
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/trains-queue
  source: 1998:1276 2 kap. 7 §
  sv:
    text: Du kör fordon A. Kön har stannat strax efter plankorsningen. När får du köra in?
    correct: När hela mitt fordon får plats på andra sidan
    wrong:
      - Nu, eftersom bommarna är uppe
      - Så snart B släpper bromsen
      - Nu, om jag kan backa ifall det börjar ringa
    explanation: Du får inte köra in om det finns risk att du måste stanna i korsningen. Att kön börjar röra sig räcker inte, för den kan stanna igen.
  en:
    text: You are driving vehicle A. The queue has stopped just beyond the level crossing. When may you enter?
    correct: When my whole vehicle fits on the other side
    wrong:
      - Now, because the barriers are up
      - As soon as B releases the brake
      - Now, if I can reverse should the bell ring
    explanation: You may not enter if there is a risk of having to stop on the crossing. The queue starting to move is not enough, as it may stop again.

- key: trains-gear-choice
  learningPoint: clear-exit
  categories: [car, truck, motorcycle]
  source: 1998:1276 2 kap. 7 §; driving technique
  sv:
    text: Du har stannat före en plankorsning med ett manuellt växlat fordon. Hur kör du säkrast över?
    correct: På låg växel, utan att växla på spåret
    wrong:
      - På hög växel, så att motorn går tyst
      - Med kopplingen nere, så att fordonet rullar
      - Med en uppväxling mitt på spåret
    explanation: En låg växel ger dragkraft och liten risk för motorstopp. Växla först när hela fordonet har lämnat korsningen.
  en:
    text: You have stopped before a level crossing in a vehicle with manual gears. What is the safest way to cross?
    correct: In a low gear, without changing on the track
    wrong:
      - In a high gear, to keep the engine quiet
      - With the clutch in, letting the vehicle coast
      - Changing up in the middle of the track
    explanation: A low gear gives pulling power and little risk of stalling. Change gear only when the whole vehicle has left the crossing.

- key: trains-trapped
  learningPoint: trapped
  categories: [car, truck]
  image: scenes/trains-trapped
  source: 2007:90 6 kap. 8 §; 1998:1276 2 kap. 7 §
  sv:
    text: Bommarna har fällts framför och bakom ditt fordon A. Motorn går. Vad gör du?
    correct: Kör framåt genom bommen
    wrong:
      - Ringer 112 och väntar på besked
      - Går ur och försöker lyfta bommen
      - Står kvar och blinkar mot tåget
    explanation: Bommen är gjord för att ge vika, och tåget kan vara framme om några sekunder. Att ringa eller lyfta bommen tar för lång tid.
  en:
    text: The barriers have come down in front of and behind your vehicle A. The engine is running. What do you do?
    correct: Drive forward through the barrier
    wrong:
      - Call 112 and wait for instructions
      - Get out and try to lift the barrier
      - Stay and flash at the train
    explanation: The barrier is made to give way, and the train may arrive in seconds. Phoning or lifting the barrier takes too long.

- key: trains-stalled
  learningPoint: trapped
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-stalled
  source: 1998:1276 3 kap. 57 §
  sv:
    text: Ditt fordon A har fastnat på spåret och går inte att rubba. Inget tåg syns. Vad gör du?
    correct: Lämnar spåret och ringer 112
    wrong:
      - Ringer en bärgare och väntar vid fordonet
      - Felsöker tills signalen börjar ringa
      - Går längs spåret för att möta tåget
    explanation: Människorna ska först i säkerhet, och sedan måste tågen stoppas. Ett samtal till 112 är det snabbaste sättet att få lokföraren varnad.
  en:
    text: Your vehicle A is stuck on the track and cannot be shifted. No train is in sight. What do you do?
    correct: Leave the track and call 112
    wrong:
      - Call for recovery and wait by the vehicle
      - Look for the fault until the bell rings
      - Walk along the track to meet the train
    explanation: People must get to safety first, and then trains must be stopped. Calling 112 is the quickest way to have the train driver warned.

- key: trains-overtake-lights-only
  learningPoint: overtaking-and-parking
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tractor-lights-only
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A. Plankorsningen har en signal som blinkar vitt, men inga bommar. Får du köra om traktorn här?
    correct: Nej, en sådan signal ger inget undantag
    wrong:
      - Ja, eftersom korsningen har en ljussignal
      - Ja, eftersom sikten är god
      - Nej, det är förbjudet vid alla plankorsningar
    explanation: Omkörning vid en plankorsning kräver bommar eller sådana trafiksignaler som finns i vägkorsningar. Järnvägens blinkande signal räcker inte.
  en:
    text: You are driving vehicle A. The level crossing has a signal flashing white, but no barriers. May you overtake the tractor here?
    correct: No, that kind of signal is no exception
    wrong:
      - Yes, because the crossing has a light signal
      - Yes, because the view is good
      - No, it is banned at every level crossing
    explanation: Overtaking at a level crossing requires barriers or the kind of traffic lights used at road junctions. The railway's flashing signal is not enough.

- key: trains-overtake-what-lifts
  learningPoint: overtaking-and-parking
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Vilken utrustning gör att det särskilda förbudet mot omkörning vid en plankorsning inte gäller?
    correct: Bommar
    wrong:
      - Kryssmärke och stoppmärke
      - Ljudsignal
      - Vägbelysning
    explanation: Förbudet gäller inte där korsningen har bommar, oavsett om de är hela eller halva. Omkörningen måste ändå kunna ske utan fara.
  en:
    text: Which equipment lifts the specific ban on overtaking at a level crossing?
    correct: Barriers
    wrong:
      - A cross and a stop sign
      - A bell
      - Street lighting
    explanation: The ban does not apply where the crossing has barriers, whether full or half. Overtaking must still be safe.

- key: trains-overtake-cyclist
  learningPoint: overtaking-and-parking
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-cyclist
  source: 1998:1276 3 kap. 39 §
  sv:
    text: Du kör fordon A mot en plankorsning utan bommar och signaler. Sikten är fri och inget tåg kommer. Får du köra om cyklisten?
    correct: Ja, förbudet gäller inte tvåhjuliga fordon
    wrong:
      - Nej, eftersom korsningen saknar bommar
      - Nej, inte inom 30 meter från spåret
      - Ja, men bara om cyklisten stannar
    explanation: Tvåhjuliga fordon utan sidvagn får köras om vid en plankorsning. Lämna extra plats, eftersom cyklisten kan vingla på rälsen.
  en:
    text: You are driving vehicle A towards a level crossing with no barriers or signals. The view is clear and no train is coming. May you overtake the cyclist?
    correct: Yes, the ban does not cover two-wheelers
    wrong:
      - No, because the crossing has no barriers
      - No, not within 30 metres of the track
      - Yes, but only if the cyclist stops
    explanation: Two-wheelers without a sidecar may be overtaken at a level crossing. Leave extra room, as the cyclist may wobble on the rails.

- key: trains-tram-from-left
  learningPoint: tram-free-passage
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-from-left
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du kör fordon A. Korsningen saknar märken och signaler, och B är en spårvagn. Vem kör först?
    correct: Spårvagnen, eftersom jag ska lämna fri väg
    wrong:
      - Jag, eftersom spårvagnen kommer från vänster
      - Den som når korsningen först
      - Jag, om spårvagnen inte ringer
    explanation: Högerregeln gäller inte mot spårvagnar. Du ska lämna fri väg oavsett från vilket håll spårvagnen kommer.
  en:
    text: You are driving vehicle A. The junction has no signs or lights, and B is a tram. Who goes first?
    correct: The tram, as I must give free passage
    wrong:
      - I do, as the tram comes from the left
      - Whoever reaches the junction first
      - I do, unless the tram rings its bell
    explanation: The right-hand rule does not apply towards trams. You must give free passage whichever side the tram comes from.

- key: trains-tram-with-sign
  learningPoint: tram-free-passage
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-gives-way
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du kör fordon A. Vägmärket på tvärgatan gäller även föraren av spårvagnen B. Vad innebär det?
    correct: Spårvagnen ska väja för mig
    wrong:
      - Jag ska ändå lämna fri väg
      - Både jag och spårvagnen har stopplikt
      - Spårvagnen väjer bara när den är tom
    explanation: Skyldigheten att lämna fri väg gäller inte när spårvagnsföraren har väjningsplikt enligt ett vägmärke. Kontrollera ändå att spårvagnen bromsar.
  en:
    text: You are driving vehicle A. The sign on the cross street also applies to the driver of tram B. What does that mean?
    correct: The tram must give way to me
    wrong:
      - I must still give free passage
      - The tram and I must both stop
      - The tram gives way only when empty
    explanation: The duty to give free passage does not apply when a road sign requires the tram driver to give way. Still check that the tram is braking.

- key: trains-tram-behind
  learningPoint: tram-free-passage
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-behind
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A och vill ut i körfältet med spår för att svänga vänster. Spårvagnen B kommer bakifrån. Vad gör du?
    correct: Håller mig utanför spåret tills B har passerat
    wrong:
      - Kör ut på spåret, eftersom jag ligger före B
      - Kör ut på spåret, eftersom jag har gett tecken
      - Ställer mig med ett hjul på spåret
    explanation: Du ska lämna fri väg även för en spårvagn som kommer bakifrån. Den kan inte styra undan och behöver lång sträcka för att stanna.
  en:
    text: You are driving vehicle A and want the lane with rails in order to turn left. Tram B is coming from behind. What do you do?
    correct: Keep off the track until B has passed
    wrong:
      - Move onto the track, as I am ahead of B
      - Move onto the track, as I have signalled
      - Wait with one wheel on the track
    explanation: You must give free passage to a tram from behind as well. It cannot swerve and needs a long distance to stop.

- key: trains-tram-turning
  learningPoint: tram-free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du ska rakt fram i en korsning utan märken och signaler. En mötande spårvagn svänger vänster över din väg. Vad gäller?
    correct: Jag ska släppa fram spårvagnen
    wrong:
      - Spårvagnen ska vänta enligt svängningsregeln
      - Spårvagnen ska vänta enligt högerregeln
      - Den som signalerar kör först
    explanation: En mötande bil som svänger vänster ska vänta på dig, men för en spårvagn ska du lämna fri väg. Stanna om det behövs.
  en:
    text: You are going straight on at a junction with no signs or lights. An oncoming tram turns left across your path. What applies?
    correct: I must let the tram through
    wrong:
      - The tram must wait under the turning rule
      - The tram must wait under the right-hand rule
      - Whoever hoots goes first
    explanation: An oncoming car turning left must wait for you, but you must give a tram free passage. Stop if necessary.

- key: trains-overtake-tram
  learningPoint: passing-trams
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-ahead
  source: 1998:1276 3 kap. 35 §
  sv:
    text: Du kör fordon A på en dubbelriktad gata och vill köra om spårvagnen. På vilken sida gör du det?
    correct: Till höger
    wrong:
      - Till vänster, som med andra fordon
      - På den sida där det är mest plats
      - Ingen, spårvagnar får inte köras om
    explanation: En spårvagn ska köras om till höger. Här finns ett fritt körfält på den sidan, så inget undantag gäller.
  en:
    text: You are driving vehicle A on a two-way street and want to overtake the tram. On which side do you do so?
    correct: On the right
    wrong:
      - On the left, as with other vehicles
      - On whichever side has more room
      - Neither, as trams may not be overtaken
    explanation: A tram is overtaken on the right. Here there is a clear lane on that side, so no exception applies.

- key: trains-tram-on-left
  learningPoint: passing-trams
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 35 §
  sv:
    text: I vilket fall kan det vara tillåtet att köra om en spårvagn till vänster?
    correct: När gatan är enkelriktad
    wrong:
      - När den kör under 20 km/h
      - När det är kö i körfältet till höger
      - När den saknar passagerare
    explanation: På en enkelriktad körbana får du köra om till vänster om trafiken medger det. Det får du också när spårets läge kräver det, men inte bara för att det går sakta.
  en:
    text: In which case may overtaking a tram on the left be allowed?
    correct: When the street is one-way
    wrong:
      - When it is below 20 km/h
      - When the lane on the right has a queue
      - When it has no passengers
    explanation: On a one-way carriageway you may overtake on the left if traffic permits. You may also do so where the position of the rails requires it, but not merely because things are slow.

- key: trains-tram-stop
  learningPoint: tram-stop
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-stop
  source: 1998:1276 3 kap. 58 §
  sv:
    text: Du kör fordon A. Spårvagnen har stannat vid en hållplats. Vad ska du göra?
    correct: Stanna och låta passagerarna stiga av och på
    wrong:
      - Passera i gångfart mellan passagerarna
      - Signalera och köra, eftersom övergångsställe saknas
      - Passera spårvagnen på vänster sida
    explanation: Hållplatsen saknar refug, så passagerarna måste gå över ditt körfält. Då ska du stanna och lämna fri passage, och låg fart räcker inte.
  en:
    text: You are driving vehicle A. The tram has stopped at a tram stop. What must you do?
    correct: Stop and let the passengers get off and on
    wrong:
      - Pass between the passengers at walking pace
      - Hoot and go, as there is no crossing
      - Pass the tram on the left
    explanation: "The stop has no island, so passengers must cross your lane. You must then stop and let them pass: low speed is not enough."

- key: trains-tram-island
  learningPoint: tram-stop
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-tram-island
  source: 1998:1276 3 kap. 58 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du kör fordon A. Spårvagnens passagerare stiger av på en refug, och ingen är på väg ut i körbanan. Vad gäller?
    correct: Jag får passera i tillräckligt låg fart
    wrong:
      - Jag måste stanna tills dörrarna har stängts
      - Jag måste vänta tills spårvagnen kör
      - Jag kan passera utan att tänka på farten
    explanation: Skyldigheten att stanna gäller hållplatser utan refug. Du ska ändå hålla låg fart, eftersom någon snabbt kan kliva ut från refugen.
  en:
    text: You are driving vehicle A. The tram's passengers are getting off onto an island, and nobody is heading into the carriageway. What applies?
    correct: I may pass at a low enough speed
    wrong:
      - I must stop until the doors have closed
      - I must wait until the tram moves off
      - I can pass at my usual speed
    explanation: The duty to stop applies at stops without an island. You must still go slowly, as someone may quickly step off the island.

- key: trains-cyclist-at-rails
  learningPoint: rails
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-cyclist-at-rails
  source: driving technique
  sv:
    text: Du kör fordon A i regn. Cyklisten B måste korsa spårvagnsspåret för att komma runt containern. Vad ska du räkna med?
    correct: Att B svänger tvärt eller halkar på skenan
    wrong:
      - Att B ökar farten för att få bättre grepp
      - Att B måste stanna, eftersom spåret inte får korsas
      - Att B följer skenan, där greppet är bäst
    explanation: Våta skenor är hala och kan fånga ett smalt hjul, så cyklisten behöver korsa dem i stor vinkel. Håll avstånd och vänta med att köra om.
  en:
    text: You are driving vehicle A in rain. Cyclist B must cross the tram rails to get round the skip. What should you expect?
    correct: B may turn sharply or slip on the rail
    wrong:
      - B will speed up to get better grip
      - B must stop, as rails may not be crossed
      - B will follow the rail, where grip is best
    explanation: Wet rails are slippery and can trap a narrow wheel, so the cyclist needs to cross them at a wide angle. Keep back and do not overtake yet.

- key: trains-bus-at-fifty
  learningPoint: bus-rule
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/trains-bus-50
  source: 1998:1276 3 kap. 45 §
  sv:
    text: Du kör fordon A. Bussen ger tecken för att lämna hållplatsen. Vad gäller?
    correct: Jag ska sakta in och släppa ut bussen
    wrong:
      - Bussen ska vänta, eftersom gränsen är över 40 km/h
      - Bussen ska vänta, eftersom den står i en ficka
      - Jag väljer själv om jag släpper ut den
    explanation: Bussregeln gäller där gränsen är 50 km/h eller lägre, alltså även vid precis 50. Du ska stanna om det behövs.
  en:
    text: You are driving vehicle A. The bus signals to leave the stop. What applies?
    correct: I must slow down and let the bus out
    wrong:
      - The bus must wait, as the limit is above 40 km/h
      - The bus must wait, as it is in a bay
      - It is my choice whether to let it out
    explanation: The bus rule applies where the limit is 50 km/h or lower, so also at exactly 50. You must stop if necessary.

- key: trains-bus-at-sixty
  learningPoint: bus-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-bus-60
  source: 1998:1276 3 kap. 45 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A i 40 km/h. Bussen blinkar för att köra ut. Vem ska vänta?
    correct: Bussen, eftersom gränsen är över 50 km/h
    wrong:
      - Jag, eftersom jag kör under 50 km/h
      - Jag, eftersom gränsen är under 70 km/h
      - Jag, eftersom det är tättbebyggt
    explanation: Det är vägens hastighetsgräns som avgör, inte din fart. Vid 60 km/h ska bussföraren vänta, men var beredd om bussen ändå kör ut.
  en:
    text: You are driving vehicle A at 40 km/h. The bus indicates to pull out. Who must wait?
    correct: The bus, as the limit is above 50 km/h
    wrong:
      - I must, as I am going below 50 km/h
      - I must, as the limit is below 70 km/h
      - I must, as this is a built-up area
    explanation: The road's speed limit decides, not your speed. At 60 km/h the bus driver must wait, but be ready in case the bus pulls out anyway.

- key: trains-bus-from-parking
  learningPoint: bus-rule
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-bus-at-kerb
  source: 1998:1276 3 kap. 45 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör fordon A. Turistbussen B har stått parkerad på en vanlig parkeringsplats och blinkar nu. Gäller bussregeln?
    correct: Nej, bussen står inte vid en hållplats
    wrong:
      - Ja, den gäller alla bussar som blinkar
      - Ja, eftersom gränsen är 40 km/h
      - Nej, den gäller bara vid 30 km/h
    explanation: Bussregeln gäller när en buss ska starta från en busshållplats. Här får bussföraren köra ut bara om det kan ske utan fara eller onödigt hinder.
  en:
    text: You are driving vehicle A. Coach B has been parked in an ordinary parking space and is now indicating. Does the bus rule apply?
    correct: No, the coach is not at a bus stop
    wrong:
      - Yes, it covers every bus that indicates
      - Yes, because the limit is 40 km/h
      - No, it applies only at 30 km/h
    explanation: The bus rule applies when a bus is leaving a bus stop. Here the driver may pull out only if it causes no danger or needless obstruction.

- key: trains-bus-driver-duty
  learningPoint: bus-rule
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 45 §
  sv:
    text: Du är redan jämsides med en buss vid en hållplats på en 30-gata när den börjar blinka. Vad gäller för bussföraren?
    correct: Föraren ska vänta så att det inte uppstår fara
    wrong:
      - Föraren får köra ut så snart blinkersen är på
      - Föraren får köra ut efter tre blinkningar
      - Föraren får köra ut om bussen är försenad
    explanation: Även där bussregeln gäller ska bussföraren vara särskilt försiktig. Tecknet ger ingen rätt att tränga ett fordon som redan är bredvid.
  en:
    text: You are already alongside a bus at a stop on a 30 km/h street when it starts indicating. What applies to the bus driver?
    correct: The driver must wait so that no danger arises
    wrong:
      - The driver may pull out once the indicator is on
      - The driver may pull out after three flashes
      - The driver may pull out if the bus is late
    explanation: Even where the bus rule applies, the bus driver must take special care. The signal gives no right to force aside a vehicle that is already alongside.

- key: trains-bus-standing
  learningPoint: stationary-bus
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-bus-standing
  source: 1998:1276 3 kap. 15 §
  sv:
    text: Du kör fordon A. Bussen släpper av passagerare och blinkar inte. Hur passerar du?
    correct: Sakta, beredd på att någon kliver ut
    wrong:
      - I vanlig fart, eftersom bussregeln inte gäller här
      - Snabbt, innan bussen börjar blinka
      - Först när bussen har kört
    explanation: Du ska hålla tillräckligt låg fart vid en buss som stannat för på- eller avstigning. Det gäller oavsett hastighetsgräns.
  en:
    text: You are driving vehicle A. The bus is setting down passengers and is not indicating. How do you pass?
    correct: Slowly, ready for someone to step out
    wrong:
      - At normal speed, as the bus rule does not apply here
      - Quickly, before the bus starts indicating
      - Only once the bus has left
    explanation: You must keep your speed low enough near a bus that has stopped for passengers. This applies whatever the speed limit.

- key: trains-ambulance-behind
  learningPoint: making-room
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-ambulance-behind
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du kör fordon A. Ambulansen B närmar sig med blåljus och siren. Vad gör du?
    correct: Blinkar höger, håller åt sidan och saktar in
    wrong:
      - Tvärbromsar och stannar mitt i körfältet
      - Ökar farten för att inte vara i vägen
      - Håller mot mitten så att B kan passera till höger
    explanation: Visa vad du tänker göra och ge plats lugnt. En tvärbromsning mitt i körfältet kan orsaka en ny olycka och hindrar ambulansen.
  en:
    text: You are driving vehicle A. Ambulance B is approaching with blue lights and siren. What do you do?
    correct: Indicate right, move aside and slow down
    wrong:
      - Brake hard and stop in the middle of the lane
      - Speed up so as not to be in the way
      - Move left so that B can pass on the right
    explanation: Show what you intend and make room calmly. Braking hard in the middle of the lane can cause another accident and obstructs the ambulance.

- key: trains-beside-island
  learningPoint: making-room
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-ambulance-island
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du är bredvid en refug med fordon A när brandbilen B kommer med blåljus. Hur lämnar du bäst fri väg?
    correct: Kör förbi refugen och håller sedan åt sidan
    wrong:
      - Stannar genast där jag är
      - Backar ut från refugen
      - Stannar och tänder varningsblinkers
    explanation: Stannar du vid refugen täpper du till körfältet. Att lämna fri väg kan betyda att du först kör en bit framåt.
  en:
    text: You are beside an island in vehicle A when fire engine B comes with blue lights. How do you best give free passage?
    correct: Drive past the island and then move aside
    wrong:
      - Stop at once where I am
      - Reverse away from the island
      - Stop and switch on the hazard lights
    explanation: If you stop beside the island, you block the lane. Giving free passage can mean first driving on a little.

- key: trains-single-lane
  learningPoint: making-room
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-ambulance-barrier
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Bilen A kör mellan två räcken. Ambulansen B har blåljus men får inte plats att passera. Hur lämnar bilföraren bäst fri väg?
    correct: Fortsätter tills vägen blir bredare
    wrong:
      - Stannar tätt intill det högra räcket
      - Saktar ner till gångfart
      - Stannar tätt intill mitträcket
    explanation: Om du stannar eller kryper fram blir ambulansen fast bakom dig. Kör vidare utan att bryta mot hastighetsgränsen, och släpp förbi den så snart det finns plats.
  en:
    text: Car A is travelling between two barriers. Ambulance B has blue lights on but no room to pass. What should the car driver do to give free passage?
    correct: Continue until the road widens
    wrong:
      - Stop close to the right-hand barrier
      - Slow to walking pace
      - Stop close to the central barrier
    explanation: If you stop or crawl, the ambulance is stuck behind you. Drive on within the speed limit, and let it pass as soon as there is room.

- key: trains-corridor
  learningPoint: making-room
  categories: [car, truck, motorcycle]
  image: scenes/trains-two-queues
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du står med fordon A i vänster körfält på en enkelriktad gata. Båda körfälten står still när ambulansen B kommer. Vart flyttar du dig?
    correct: Åt vänster, så att det blir fritt i mitten
    wrong:
      - Åt höger, in mot fordonet bredvid
      - Rakt fram, tätt intill fordonet framför
      - Ingenstans, eftersom kön står still
    explanation: När vänster fil håller åt vänster och höger fil åt höger bildas en fri gata mellan dem. Styr du åt höger stänger du den.
  en:
    text: You are in vehicle A in the left lane of a one-way street. Both lanes are stationary when ambulance B arrives. Where do you move?
    correct: To the left, leaving the middle clear
    wrong:
      - To the right, towards the vehicle beside me
      - Straight on, close up to the vehicle ahead
      - Nowhere, since the queue is stationary
    explanation: When the left lane moves left and the right lane moves right, a corridor opens between them. Steering right would close it.

- key: trains-roundabout
  learningPoint: emergency-free-passage
  categories: [car, truck, motorcycle, moped]
  image: scenes/trains-police-at-roundabout
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du kör fordon A inne i cirkulationen. Polisbilen B är på väg in med blåljus och siren. Vad gäller?
    correct: Jag ska lämna fri väg för B
    wrong:
      - B ska väja som alla andra som kör in
      - Jag ska skynda mig förbi B:s infart
      - Jag får inte bromsa inne i cirkulationen
    explanation: Skyldigheten att lämna fri väg går före de vanliga väjningsreglerna. Sakta in, och stanna om det behövs, utan att spärra polisbilens väg.
  en:
    text: You are driving vehicle A on the roundabout. Police car B is entering with blue lights and siren. What applies?
    correct: I must give B free passage
    wrong:
      - B must give way like anyone entering
      - I must hurry past B's entry
      - I may not brake on the roundabout
    explanation: The duty to give free passage overrides the usual give-way rules. Slow down, and stop if necessary, without blocking the police car's path.

- key: trains-siren-unseen
  learningPoint: making-room
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Du närmar dig en korsning och hör en siren, men ser inget utryckningsfordon. Vad är rätt?
    correct: Att sakta in och ta reda på varifrån det kommer
    wrong:
      - Att köra som vanligt tills jag ser blåljus
      - Att skynda mig genom korsningen
      - Att köra ut i korsningen och stanna där för att se
    explanation: Ljud studsar mellan hus, så fordonet kan komma från vilket håll som helst. Med låg fart hinner du lämna fri väg när det dyker upp.
  en:
    text: You are approaching a junction and hear a siren, but see no emergency vehicle. What is right?
    correct: To slow down and find out where it is coming from
    wrong:
      - To drive as usual until I see blue lights
      - To hurry through the junction
      - To enter the junction and stop there to look
    explanation: Sound bounces between buildings, so the vehicle may come from any direction. At low speed you have time to give free passage when it appears.

- key: trains-after-passing
  learningPoint: making-room
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 43 §; 1998:1276 2 kap. 5 §
  sv:
    text: Du har stannat vid kanten och en brandbil har just passerat. Vad är viktigast innan du kör ut?
    correct: Att se efter om fler utryckningsfordon kommer
    wrong:
      - Att hinna ut före fordonen bakom mig
      - Att komma tätt efter brandbilen medan vägen är fri
      - Att vänta tills sirenen inte hörs
    explanation: Till en olycka åker ofta flera fordon efter varandra. Den första sirenen kan dölja ljudet av nästa, så titta bakåt.
  en:
    text: You have stopped at the kerb and a fire engine has just passed. What matters most before you pull out?
    correct: Checking whether more emergency vehicles are coming
    wrong:
      - Getting out ahead of the vehicles behind
      - Following it closely while the road is clear
      - Waiting until the siren cannot be heard
    explanation: Several vehicles often go to an accident one after another. The first siren can mask the next, so look behind.

- key: trains-orange-beacon
  learningPoint: emergency-free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §; 1998:1276 3 kap. 76 §
  sv:
    text: En bärgningsbil kommer bakifrån med orange blinkande ljus. Vad betyder ljuset?
    correct: Det varnar, men kräver inte fri väg
    wrong:
      - Jag ska lämna fri väg som för en ambulans
      - Jag ska stanna vid vägkanten
      - Föraren får köra mot rött
    explanation: Bara utryckningsfordon kan kräva fri väg med sina larmanordningar. Orange ljus gör dig uppmärksam på ett fordon som kan vara brett, långsamt eller i arbete.
  en:
    text: A recovery truck comes from behind with a flashing amber light. What does the light mean?
    correct: It warns, but does not demand free passage
    wrong:
      - I must give free passage as for an ambulance
      - I must stop at the roadside
      - The driver may go through red lights
    explanation: Only emergency vehicles can demand free passage with their warning devices. An amber light alerts you to a vehicle that may be wide, slow or at work.
