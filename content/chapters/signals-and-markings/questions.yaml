- key: signals-about-to-turn-green
  learningPoint: signal-sequence
  categories: [car, truck, motorcycle, moped]
  image: diagrams/signals-four-lights
  source: 2007:90 3 kap. 5 §; 2007:90 3 kap. 6 §
  sv:
    text: Vilken signalbild visar att det är på väg att bli grönt?
    correct: Signal B
    wrong:
      - Signal A
      - Signal C
      - Signal D
    explanation: Rött och gult tillsammans visas strax före grönt. Enbart gult kommer efter grönt och följs normalt av rött. Blinkande gult betyder att signalen är ur funktion.
  en:
    text: Which display shows that the light is about to turn green?
    correct: Signal B
    wrong:
      - Signal A
      - Signal C
      - Signal D
    explanation: Red and amber together are shown just before green. Amber alone comes after green and is normally followed by red. Flashing amber means that the signal is out of order.

- key: signals-rolling-up-to-red-amber
  learningPoint: signal-sequence
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/SIG2
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du rullar sakta mot stopplinjen när signalen börjar visa det här. Får du passera linjen?
    correct: Nej, inte förrän det är grönt
    wrong:
      - Nej, för det blir strax rött igen
      - Ja, eftersom jag redan är i rörelse
      - Ja, om korsningen är tom
    explanation: Rött och gult betyder samma sak som rött. Du får göra dig klar, men andra kan fortfarande vara på väg ut ur korsningen.
  en:
    text: You are rolling slowly towards the stop line when the signal starts to show this. May you cross the line?
    correct: No, not until it is green
    wrong:
      - No, as it is about to go back to red
      - Yes, as I am already moving
      - Yes, if the junction is empty
    explanation: Red and amber mean the same as red. You may get ready, but others may still be on their way out of the junction.

- key: signals-right-turn-on-red
  learningPoint: red-light
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-red-right-turn
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du kör A och ska svänga höger. Inga andra trafikanter syns. Vad gäller?
    correct: Jag väntar tills signalen visar grönt
    wrong:
      - Jag får svänga när jag har stannat helt
      - Jag får svänga i gångfart
      - Jag får köra fram till hörnet
    explanation: Rött utan grön pil gäller alla riktningar. I vissa länder får man svänga höger mot rött, men inte i Sverige.
  en:
    text: You are driving A and turning right. No other road users are in sight. What applies?
    correct: I wait until the signal shows green
    wrong:
      - I may turn after stopping completely
      - I may turn at walking speed
      - I may move up to the corner
    explanation: Red with no green arrow applies to every direction. Some countries allow a right turn on red, but Sweden does not.

- key: signals-red-without-stop-line
  learningPoint: red-light
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG1
  source: 1998:1276 3 kap. 19 §; 2007:90 3 kap. 6 §
  sv:
    text: Gatan är nyasfalterad och stopplinjen är inte målad än. Var stannar du?
    correct: Omedelbart före signalen
    wrong:
      - Där jag ser den korsande trafiken
      - Vid den korsande körbanans kant
      - Tio meter före signalen
    explanation: Utan stopplinje är det signalen som du inte får passera. Att köra fram till den korsande vägen gäller vid stopplikt utan linje, inte vid rött ljus.
  en:
    text: The street has just been resurfaced and the stop line has not been painted yet. Where do you stop?
    correct: Immediately before the signal
    wrong:
      - Where I can see the crossing traffic
      - At the edge of the crossing carriageway
      - Ten metres before the signal
    explanation: With no stop line, it is the signal that you must not pass. Moving up to the crossing road is right at a stop sign with no line, not at a red light.

- key: signals-amber-with-room-to-stop
  learningPoint: amber-light
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-amber-far
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du kör A i 40 km/h på torr väg när signalen slår om från grönt. Vad gör du?
    correct: Bromsar mjukt och stannar vid stopplinjen
    wrong:
      - Ökar farten så att jag hinner över före rött
      - Håller farten så länge det är gult
      - Rullar försiktigt igenom
    explanation: På 60 meter hinner du stanna lugnt, och då måste du göra det. Gult är en stoppsignal och inte en förlängning av grönt.
  en:
    text: You are driving A at 40 km/h on a dry road when the light changes from green. What do you do?
    correct: Brake smoothly and stop at the stop line
    wrong:
      - Speed up to get across before red
      - Keep my speed as long as it is amber
      - Roll through carefully
    explanation: With 60 metres you have time to stop calmly, so you must. Amber is a stop signal, not an extension of green.

- key: signals-amber-too-close
  learningPoint: amber-light
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-amber-near
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du kör A i 40 km/h och är tre meter från stopplinjen när det blir gult. Vad är rätt?
    correct: Att fortsätta genom korsningen
    wrong:
      - Att tvärbromsa, eftersom gult betyder stopp
      - Att stanna inne i korsningen
      - Att stanna och backa till linjen
    explanation: Du kan inte stanna på tre meter, och en tvärnit kan få lastbilen att köra på dig. När du inte kan stanna utan fara får du passera vid gult.
  en:
    text: You are driving A at 40 km/h and are three metres from the stop line when it turns amber. What is right?
    correct: Continuing through the junction
    wrong:
      - Braking hard, since amber means stop
      - Stopping inside the junction
      - Stopping and reversing to the line
    explanation: You cannot stop in three metres, and braking hard could make the truck run into you. When you cannot stop safely, you may pass at amber.

- key: signals-long-green-on-ice
  learningPoint: amber-light
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 15 §; 2007:90 3 kap. 6 §
  sv:
    text: Det är halt och signalen längre fram har visat grönt länge. Hur närmar du dig?
    correct: Med lägre fart, så att jag kan stanna om det slår om
    wrong:
      - Med högre fart, så att jag slipper bromsa på halkan
      - Som vanligt, för i halka får jag köra mot rött
      - Tätt bakom fordonet framför
    explanation: Ett långt grönt slår snart om, och i halka är bromssträckan mycket längre. Du ansvarar för att farten passar väglaget, och halka är ingen ursäkt för att köra mot rött.
  en:
    text: The road is icy and the light ahead has been green for a long time. How do you approach?
    correct: More slowly, so that I can stop if it changes
    wrong:
      - Faster, so that I avoid having to brake on the ice
      - As usual, since on ice I may go through red
      - Close behind the vehicle in front
    explanation: A long green will soon change, and on ice the braking distance is much longer. You are responsible for matching your speed to the surface, and ice is no excuse for running a red light.

- key: signals-white-horizontal-bar
  learningPoint: public-transport-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG11
  source: 2007:90 3 kap. 12 §
  sv:
    text: Du kör bakom en spårvagn. En bit före korsningen växlar dess signal till det här. Vad ska du räkna med?
    correct: Att spårvagnen bromsar och stannar
    wrong:
      - Att spårvagnen fortsätter i samma fart
      - Att spårvagnen svänger in på tvärgatan
      - Att signalen är ur funktion
    explanation: Ett fast vågrätt streck är kollektivtrafikens gula ljus, så föraren ska stanna om det går utan fara. Det är ett lodrätt streck eller en pil som betyder kör.
  en:
    text: You are behind a tram. Some way before the junction, its signal changes to this. What should you expect?
    correct: The tram will brake and stop
    wrong:
      - The tram will continue at the same speed
      - The tram will turn into the side street
      - The signal is out of order
    explanation: A steady horizontal bar is the amber light of public transport, so the driver must stop if that can be done safely. It is a vertical bar or an arrow that means go.

- key: signals-what-round-green-promises
  learningPoint: green-light
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG3
  source: 2007:90 3 kap. 6 §; 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 60 §
  sv:
    text: Du ska svänga i en korsning och signalen ser ut så här. Vilka kan ha grönt samtidigt och korsa din väg?
    correct: Både mötande fordon och gående
    wrong:
      - Mötande fordon, men inte gående
      - Gående, men inte mötande fordon
      - Varken gående eller mötande fordon
    explanation: Vid runt grönt ljus kan mötande ha grönt, liksom gående och cyklister över gatan du svänger in på. Du måste släppa fram dem.
  en:
    text: You are going to turn at a junction and the signal looks like this. Who may have green at the same time and cross your path?
    correct: Both oncoming vehicles and pedestrians
    wrong:
      - Oncoming vehicles but not pedestrians
      - Pedestrians but not oncoming vehicles
      - Neither pedestrians nor oncoming vehicles
    explanation: With a round green light, oncoming traffic may have green, as may pedestrians and cyclists crossing the street you turn into. You must let them pass.

- key: signals-who-goes-on-extra-arrow
  learningPoint: arrow-signals
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-green-arrow
  source: 2007:90 3 kap. 6 §
  sv:
    text: Signalen gäller både A och B, som ska köra enligt pilarna. Vem får köra nu?
    correct: A, men inte B
    wrong:
      - B, men inte A
      - Både A och B
      - Varken A eller B
    explanation: Den gröna pilen tillåter körning åt höger även om huvudsignalen är röd. För den som ska rakt fram gäller det röda ljuset.
  en:
    text: The signal applies to both A and B, who intend to follow their arrows. Who may go now?
    correct: A but not B
    wrong:
      - B but not A
      - Both A and B
      - Neither A nor B
    explanation: The green arrow allows a right turn even though the main signal is red. For someone going straight on, the red light applies.

- key: signals-stop-first-at-extra-arrow
  learningPoint: arrow-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG1-green-right
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du ska svänga höger och vägen är fri. Måste du stanna vid stopplinjen först?
    correct: Nej, jag får svänga direkt
    wrong:
      - Nej, men jag får högst hålla gångfart
      - Ja, sedan får jag svänga som vid stopplikt
      - Ja, och vänta tills det röda slocknar
    explanation: Du får köra i den gröna pilens riktning även när en annan signalbild visas samtidigt. Det röda ljuset gäller de andra riktningarna.
  en:
    text: You are turning right and the way is clear. Must you stop at the stop line first?
    correct: No, I may turn straight away
    wrong:
      - No, but I must keep to walking speed
      - Yes, then I may turn as at a stop sign
      - Yes, and wait until the red goes out
    explanation: You may drive in the direction of the green arrow even when another light is showing at the same time. The red light is for the other directions.

- key: signals-straight-on-at-left-arrow
  learningPoint: arrow-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG3-left
  source: 2007:90 3 kap. 6 §
  sv:
    text: Den här signalen tänds för ditt körfält. Vad ger den dig lov att göra?
    correct: Svänga vänster
    wrong:
      - Svänga vänster eller köra rakt fram
      - Byta till körfältet till vänster
      - Köra åt valfritt håll
    explanation: En grön pil gäller bara den riktning som pilen visar. Andra riktningar styrs av egna signaler och kan ha rött.
  en:
    text: This signal lights up for your lane. What does it permit you to do?
    correct: Turn left
    wrong:
      - Turn left or go straight on
      - Change to the lane on the left
      - Go in any direction
    explanation: A green arrow applies only to the direction it shows. Other directions have their own signals and may be at red.

- key: signals-red-arrow-beside-green
  learningPoint: arrow-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG1-left
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du ska rakt fram och har runt grönt ljus. Signalen vid körfältet till vänster ser ut så här. Vad gör du?
    correct: Kör, för den gäller dem som ska svänga vänster
    wrong:
      - Stannar, för rött går före grönt
      - Stannar och väjer för trafik från vänster
      - Kör som om signalerna vore trasiga
    explanation: En röd signal med pil gäller bara den riktning som pilen visar. Körfälten i samma tillfart kan alltså ha olika signalbilder samtidigt.
  en:
    text: You are going straight on and have a round green light. The signal for the lane on your left looks like this. What do you do?
    correct: Go, as it applies to those who are turning left
    wrong:
      - Stop, as red overrides green at one junction
      - Stop and give way to traffic from the left
      - Drive as if the lights were faulty
    explanation: A red signal with an arrow applies only to the direction shown. Lanes on the same approach can therefore have different lights at the same time.

- key: signals-flashing-without-signs
  learningPoint: signal-out-of-order
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-flashing-no-signs
  source: 2007:90 3 kap. 6 §; 1998:1276 3 kap. 18 §
  sv:
    text: Du kör A. Signalerna blinkar gult och det finns inga vägmärken. Hur löser ni situationen?
    correct: Jag väjer för B enligt högerregeln
    wrong:
      - B väjer, för blinkande gult ger mig klartecken
      - Båda väntar tills det blir grönt
      - Båda stannar, och den som kom först kör
    explanation: Blinkande gult betyder att signalen är ur funktion och kräver särskild försiktighet. Utan vägmärken gäller högerregeln, och B kommer från ditt högra håll.
  en:
    text: You are driving A. The lights are flashing amber and there are no road signs. How is the situation resolved?
    correct: I give way to B under the right-hand rule
    wrong:
      - B gives way, as flashing amber clears me to go
      - We both wait until it turns green
      - We both stop, and the first to arrive goes
    explanation: Flashing amber means that the signal is out of order and calls for special care. With no signs the right-hand rule applies, and B is coming from your right.

- key: signals-who-follows-cycle-signal
  learningPoint: cycle-and-pedestrian-signals
  categories: [car, truck, motorcycle]
  image: signs/SIG3-bicycle
  source: 2007:90 3 kap. 2 §
  sv:
    text: Den vanliga signalen visar rött när den här lilla signalen blir grön. Vilka får köra?
    correct: Cyklister och förare av moped klass II
    wrong:
      - Cyklister och alla mopedförare
      - Alla som kör ett tvåhjuligt fordon
      - Cyklister, men inga mopedförare
    explanation: Cykelsignalen gäller cyklister och förare av moped klass II. Den som kör moped klass I eller motorcykel följer den vanliga signalen och ska stå kvar.
  en:
    text: The ordinary signal is red when this small signal turns green. Who may go?
    correct: Cyclists and class II moped riders
    wrong:
      - Cyclists and all moped riders
      - Everyone on a two-wheeled vehicle
      - Cyclists but no moped riders
    explanation: The cycle signal applies to cyclists and class II moped riders. Someone on a class I moped or a motorcycle follows the ordinary signal and must wait.

- key: signals-white-bar-for-bus
  learningPoint: public-transport-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG10
  source: 2007:90 3 kap. 9 §; 2007:90 3 kap. 12 §
  sv:
    text: Du väntar vid rött i ett vanligt körfält. Signalen vid körfältet intill visar det här. Vad händer?
    correct: Bussen bredvid får köra, men jag står kvar
    wrong:
      - Både bussen och jag får köra rakt fram
      - Bussen ska stanna, och jag får strax grönt
      - Signalerna är ur funktion
    explanation: Vita signaler gäller kollektivtrafiken och andra i dess körfält, och lodrätt streck betyder kör. Följ inte med av vana när bussen startar.
  en:
    text: You are waiting at red in an ordinary lane. The signal for the next lane shows this. What happens?
    correct: The bus beside me may go, but I stay
    wrong:
      - Both the bus and I may go straight on
      - The bus must stop, and I will soon get green
      - The signals are out of order
    explanation: White signals apply to public transport and others in its lane, and a vertical bar means go. Do not follow out of habit when the bus moves off.

- key: signals-white-s-in-bus-lane
  learningPoint: public-transport-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG8
  source: 2007:90 3 kap. 9 §; 2007:90 3 kap. 12 §
  sv:
    text: En tilläggstavla tillåter ditt fordon i kollektivkörfältet. Körfältets signal visar det här. Vad gör du?
    correct: Stannar, för signalen gäller alla i körfältet
    wrong:
      - Kör, för signalen gäller bussar
      - Kör sakta, för S betyder sakta
      - Följer signalen för körfältet intill
    explanation: S betyder stopp. En kollektivtrafiksignal som står vid ett kollektivkörfält gäller alla som kör i det körfältet, inte bara bussar.
  en:
    text: A plate allows your vehicle in the bus lane. The lane's signal shows this. What do you do?
    correct: Stop, as it applies to everyone in the lane
    wrong:
      - Go, as it applies to buses and trams
      - Drive slowly, as S means slow
      - Follow the signal for the next lane
    explanation: S means stop. A public transport signal at a bus lane applies to everyone using that lane, not just buses.

- key: signals-red-cross-and-shoulder
  learningPoint: lane-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG12
  source: 2007:90 3 kap. 15 §
  sv:
    text: Signalen lyser över höger körfält, och över det vänstra lyser en grön pil. Var får du köra?
    correct: I vänster körfält
    wrong:
      - I vänster körfält eller på den högra vägrenen
      - I båda körfälten, men sakta i det högra
      - Ingenstans förrän krysset släcks
    explanation: Rött kryss stänger körfältet under signalen och dessutom vägrenen intill det. Det stoppar inte trafiken i ett körfält som har grön pil.
  en:
    text: The signal is lit above the right-hand lane, and a green arrow is lit above the left. Where may you drive?
    correct: In the left-hand lane
    wrong:
      - In the left-hand lane or on the right hard shoulder
      - In both lanes, but slowly in the right
      - Nowhere until the cross goes out
    explanation: A red cross closes the lane below it and also the adjoining hard shoulder. It does not stop traffic in a lane that has a green arrow.

- key: signals-slanted-amber-arrow
  learningPoint: lane-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG13-left
  source: 2007:90 3 kap. 15 §
  sv:
    text: Signalen tänds över ditt körfält. Du ser inget hinder. Vad ska du göra?
    correct: Byta till körfältet till vänster
    wrong:
      - Ligga kvar tills jag ser ett hinder
      - Ta nästa avfart åt vänster
      - Stanna, om det går utan fara
    explanation: En gul sned pil betyder att du ska byta körfält åt det håll den pekar. Det är ett krav, och hindret kan ligga längre fram än du ser.
  en:
    text: The signal lights up above your lane. You can see no obstacle. What must you do?
    correct: Change to the lane on the left
    wrong:
      - Stay until I can see an obstacle
      - Take the next exit on the left
      - Stop, if I can do so safely
    explanation: A slanted amber arrow means that you must change lane in the direction it points. It is a requirement, and the obstacle may be further on than you can see.

- key: signals-flashing-red-at-fire-station
  learningPoint: flashing-red
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG16
  source: 2007:90 3 kap. 19 §; 2007:90 3 kap. 20 §
  sv:
    text: Utanför en brandstation börjar de här lamporna blinka växelvis. Du ser ingen brandbil. Vad gör du?
    correct: Stannar och väntar så länge de blinkar
    wrong:
      - Stannar kort och kör om det är fritt
      - Kör förbi sakta och uppmärksamt
      - Skyndar förbi innan brandbilen kommer ut
    explanation: Blinkande rött betyder stopp, och du får inte passera stopplinjen eller signalen. Det är blinkande gult som bara kräver försiktighet.
  en:
    text: Outside a fire station these lamps start flashing alternately. You can see no fire engine. What do you do?
    correct: Stop and wait for as long as they flash
    wrong:
      - Stop briefly and go if it is clear
      - Drive past slowly and attentively
      - Hurry past before the fire engine comes out
    explanation: Flashing red means stop, and you may not pass the stop line or the signal. It is flashing amber that merely calls for care.

- key: signals-green-straight-after-amber
  learningPoint: signal-sequence
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 3 kap. 5 §; 2007:90 3 kap. 6 §
  sv:
    text: Du saktar in för gult ljus när signalen går direkt tillbaka till grönt. Vad gäller?
    correct: Jag får köra, som vid vanligt grönt ljus
    wrong:
      - Signalen är trasig, så högerregeln gäller
      - Jag måste ändå stanna vid stopplinjen
      - Jag får köra först efter nästa röda ljus
    explanation: En signal som styrs av trafiken kan visa grönt direkt efter gult, och det gröna gäller som vanligt. Räkna aldrig med det i förväg, för gult följs normalt av rött.
  en:
    text: You are slowing for an amber light when the signal goes straight back to green. What applies?
    correct: I may go, as at any other green light
    wrong:
      - The signal is faulty, so the right-hand rule applies
      - I must still stop at the stop line
      - I may not go until after the next red
    explanation: A signal that responds to the traffic can show green straight after amber, and that green applies as usual. Never count on it beforehand, since amber is normally followed by red.

- key: signals-steady-red-on-barrier
  learningPoint: caution-lights
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG17
  source: 2007:90 3 kap. 21 §
  sv:
    text: I mörkret ser du en avspärrning där lyktorna lyser med fast rött sken. Vad betyder det?
    correct: Vägen är helt avstängd
    wrong:
      - Vägen är avstängd i ett av körfälten
      - Jag ska vänta tills lyktorna blir gröna
      - Jag får passera i gångfart
    explanation: Fast rött ljus på en avspärrning visar att vägen är helt avstängd, så du måste ta en annan väg. Där vägen bara är delvis avstängd används blinkande gult.
  en:
    text: In the dark you see a barrier whose lamps show a steady red light. What does that mean?
    correct: The road is completely closed
    wrong:
      - The road is closed in one of its lanes
      - I must wait until the lamps turn green
      - I may pass at walking speed
    explanation: A steady red light on a barrier shows that the road is completely closed, so you must take another route. Where it is only partly closed, flashing amber is used.

- key: signals-long-dashes
  learningPoint: broken-lines
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/M3
  source: 2007:90 4 kap. 4 §
  sv:
    text: Mittlinjens streck blir långa och mellanrummen korta. Vad innebär det om du vill köra om?
    correct: Linjen får korsas, men det är olämpligt här
    wrong:
      - Linjen får inte korsas med något hjul
      - Sikten är god, så platsen är lämplig
      - Linjen får korsas av mötande, men inte av mig
    explanation: Det är en varningslinje. Den förbjuder inget men visar att det är olämpligt att köra över, till exempel för att sikten är begränsad.
  en:
    text: The dashes of the centre line become long and the gaps short. What does that mean if you want to overtake?
    correct: The line may be crossed, but it is unwise here
    wrong:
      - No wheel may cross the line
      - The view is good, so the place is suitable
      - Oncoming traffic may cross it, but I may not
    explanation: It is a warning line. It prohibits nothing but shows that crossing is unwise, for example because the view is limited.

- key: signals-guide-line-in-junction
  learningPoint: broken-lines
  categories: [car, truck, motorcycle, moped]
  image: signs/M4
  source: 2007:90 4 kap. 4 §
  sv:
    text: I en stor korsning finns en tunn linje med korta, täta streck. Hur ska du använda den?
    correct: Som stöd för att hitta rätt väg igenom
    wrong:
      - Som gräns där jag ska stanna och väja
      - Som tecken på att jag kör på huvudled
      - Som gräns mot ett körfält för spårvagnar
    explanation: En ledlinje visar lämplig färdväg i en krånglig korsning. Den säger inget om väjningsplikt. En väjningslinje består av trianglar.
  en:
    text: A large junction has a thin line of short, closely spaced dashes. How should you use it?
    correct: As help in finding the right way through
    wrong:
      - As the point where I must stop and give way
      - As a sign that I am on a priority road
      - As the boundary of a lane for trams
    explanation: A guide line shows a suitable path through a complex junction. It says nothing about giving way. A give way line is made of triangles.

- key: signals-broken-down-van
  learningPoint: solid-line
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-obstacle-at-solid-line
  source: 1998:1276 3 kap. 11 §
  sv:
    text: Du kör A. B har fått motorstopp, och du kommer inte förbi utan att korsa mittlinjen. Vad gäller?
    correct: Jag får korsa den med särskild försiktighet
    wrong:
      - Jag måste vänta tills B har flyttats
      - Jag får korsa den först när polis ger tecken
      - Jag måste vända och ta en annan väg
    explanation: Du får korsa en heldragen linje när det behövs för att passera ett hinder på vägen. Mötande räknar inte med dig, så försäkra dig om att det är fritt.
  en:
    text: You are driving A. B has broken down, and you cannot get past without crossing the centre line. What applies?
    correct: I may cross it if I take special care
    wrong:
      - I must wait until B has been moved
      - I may cross it only on a police signal
      - I must turn round and take another route
    explanation: You may cross a solid line when necessary to pass an obstacle on the road. Oncoming drivers will not expect you, so make sure that it is clear.

- key: signals-pedestrian-caught-by-red
  learningPoint: cycle-and-pedestrian-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG6
  source: 2007:90 3 kap. 8 §
  sv:
    text: En gående är på väg mot refugen mitt i gatan när gångsignalen slår om till det här. Vad ska den gående göra?
    correct: Fortsätta till refugen och vänta där
    wrong:
      - Fortsätta förbi refugen till andra sidan
      - Vända och gå tillbaka till gångbanan
      - Stanna på körbanan och släppa fram fordonen
    explanation: Den som redan är ute på körbanan fortsätter framåt, men stannar på refugen om det finns en. Som förare låter du personen komma fram, även om du har fått grönt.
  en:
    text: A pedestrian is heading for the island in the middle of the street when the signal changes to this. What must the pedestrian do?
    correct: Continue to the island and wait there
    wrong:
      - Continue past the island to the far side
      - Turn round and go back to the pavement
      - Stop on the carriageway and let vehicles by
    explanation: Someone already on the carriageway carries on, but stops on the island if there is one. As a driver you let the person get there, even if your light has turned green.

- key: signals-cutting-a-bend
  learningPoint: solid-line
  categories: [car, truck, motorcycle, moped]
  image: signs/M8
  source: 1998:1276 3 kap. 11 §
  sv:
    text: Du vill gena lite i en vänsterkurva med den här mittlinjen. Hur mycket av fordonet får rulla på andra sidan?
    correct: Inte ett enda hjul
    wrong:
      - Ett hjul, om ingen möter
      - Hälften av hjulen
      - Hela fordonet, om sikten är fri
    explanation: Fordonet får inte föras över en heldragen linje med något hjul. Att vägen ser tom ut är inget undantag.
  en:
    text: You want to cut a left-hand bend slightly where there is this centre line. How much of the vehicle may run on the other side?
    correct: Not a single wheel
    wrong:
      - One wheel, if nobody is coming
      - Half the wheels
      - All of it, if the view is clear
    explanation: No wheel of the vehicle may cross a solid line. The road looking empty is not an exception.

- key: signals-long-vehicle-in-tight-junction
  learningPoint: solid-line
  categories: [car, motorcycle, moped]
  source: 1998:1276 3 kap. 11 §
  sv:
    text: En lång lastbil svänger i en trång korsning och kommer över den heldragna linjen. Kan det vara tillåtet?
    correct: Ja, om utrymmet annars inte räcker
    wrong:
      - Ja, tunga fordon behöver inte följa linjer
      - Nej, inte utan en vägtransportledare
      - Nej, föraren måste välja en annan väg
    explanation: En heldragen linje får korsas med särskild försiktighet när utrymmet i en korsning annars inte räcker för fordonet. Lämna därför extra plats när långa fordon svänger.
  en:
    text: A long truck turns at a tight junction and crosses the solid line. Can that be allowed?
    correct: Yes, if there is not enough room otherwise
    wrong:
      - Yes, heavy vehicles need not follow lines
      - No, not without an escort officer
      - No, the driver must choose a different route
    explanation: A solid line may be crossed with special care when a junction otherwise has too little room for the vehicle. So leave extra space when long vehicles turn.

- key: signals-nearest-line-decides
  learningPoint: combined-lines
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-combined-line
  source: 2007:90 4 kap. 7 §; 1998:1276 3 kap. 11 §
  sv:
    text: När A och B har mötts vill båda köra om var sitt fordon. Vem får korsa mittlinjen här?
    correct: A, men inte B
    wrong:
      - B, men inte A
      - Både A och B
      - Varken A eller B
    explanation: Det är linjen närmast det egna körfältet som gäller. A har den streckade linjen närmast, medan B har den heldragna.
  en:
    text: Once A and B have passed each other, each wants to overtake a vehicle. Who may cross the centre line here?
    correct: A but not B
    wrong:
      - B but not A
      - Both A and B
      - Neither A nor B
    explanation: The line nearest your own lane is the one that applies. A has the broken line nearest, while B has the solid one.

- key: signals-returning-over-combined-line
  learningPoint: combined-lines
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-line-turns-solid
  source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 37 §
  sv:
    text: Du kör A och har kört om B från den streckade sidan. Nu har du den heldragna linjen närmast. Vad gör du?
    correct: Kör tillbaka så snart det går utan fara
    wrong:
      - Ligger kvar tills den heldragna linjen slutar
      - Bromsar och lägger mig bakom B igen
      - Ligger kvar tills jag får möte
    explanation: Du får korsa linjerna när den streckade ligger till höger om den heldragna i din färdriktning. Det gäller också på vägen tillbaka, och du ska inte ligga kvar i mötande körfält.
  en:
    text: You are driving A and have overtaken B from the broken side. The solid line is now nearest you. What do you do?
    correct: Move back as soon as it is safe
    wrong:
      - Stay out until the solid line ends
      - Brake and drop in behind B again
      - Stay out until traffic comes
    explanation: You may cross the lines when the broken one lies to the right of the solid one in your direction of travel. That holds on the way back too, and you must not stay in the oncoming lane.

- key: signals-when-hatched-area-is-allowed
  learningPoint: hatched-area
  categories: [car, truck, motorcycle, moped]
  image: signs/M9
  source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 53 §; 2007:90 4 kap. 6 §
  sv:
    text: I vilket fall får du, med särskild försiktighet, köra in på den randiga ytan?
    correct: När tappad last spärrar mitt körfält
    wrong:
      - När jag har upptäckt min avfart för sent
      - När jag vill släppa förbi snabbare trafik
      - När en passagerare ska stiga av
    explanation: Ytan är ett spärrområde. Du får köra på det när det behövs för att passera ett hinder på vägen. Det är varken en genväg till en avfart eller en plats att stanna på.
  en:
    text: In which case may you drive onto the striped area, taking special care?
    correct: When a fallen load is blocking my lane
    wrong:
      - When I have noticed my exit too late
      - When I want to let faster traffic get past
      - When a passenger wants to get off
    explanation: It is a hatched area. You may drive on it when that is necessary to pass an obstacle on the road. It is neither a short cut to an exit nor a place to stop.

- key: signals-who-crosses-solid-edge
  learningPoint: edge-lines
  categories: [car, truck, motorcycle]
  source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 12 §
  sv:
    text: En landsväg har bred vägren och heldragen kantlinje. Vem får köra på vägrenen?
    correct: En mopedförare
    wrong:
      - En bilförare som släpper fram andra
      - En motorcyklist som passerar en kö
      - En lastbilsförare i 70 km/h
    explanation: Med heldragen kantlinje får vägrenen bara användas av dem som ska köra där, som cyklar, mopeder och långsamma fordon. Andra får köra ut tillfälligt bara om linjen är streckad.
  en:
    text: A country road has a wide hard shoulder and a solid edge line. Who may drive on the shoulder?
    correct: A moped rider
    wrong:
      - A car driver letting others past
      - A motorcyclist passing a queue
      - A truck driver doing 70 km/h
    explanation: With a solid edge line, the shoulder may be used only by those who belong there, such as bicycles, mopeds and slow vehicles. Others may move out briefly only if the line is broken.

- key: signals-open-lane-and-red-light
  learningPoint: lane-signals
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG14
  source: 2007:90 3 kap. 6 §; 2007:90 3 kap. 15 §
  sv:
    text: Signalen lyser över ditt körfält. I korsningen längre fram visar trafiksignalen rött. Vad gäller?
    correct: Jag får använda körfältet men ska stanna för rött
    wrong:
      - Jag får köra rakt fram genom korsningen trots rött ljus
      - Jag ska stanna under pilen och vänta på grönt
      - Jag ska lämna körfältet före korsningen
    explanation: En grön pil nedåt betyder bara att körfältet är öppet för trafik. Det är en grön pil på själva trafiksignalen som låter dig köra i pilens riktning när huvudsignalen är röd.
  en:
    text: The signal is lit above your lane. At the junction further on, the traffic light is red. What applies?
    correct: I may use the lane but must stop at the red light
    wrong:
      - I may go straight through the junction despite the red
      - I must stop below the arrow and wait for green
      - I must leave the lane before the junction
    explanation: A green arrow pointing down only means that the lane is open to traffic. It is a green arrow on the traffic light itself that lets you go in its direction while the main light is red.

- key: signals-double-broken-lines
  learningPoint: special-lanes
  categories: [car, truck, motorcycle, moped]
  image: signs/M7
  source: 2007:90 4 kap. 4 §
  sv:
    text: I morse körde du i mittkörfältet på den här vägen. Vad måste du tänka på i eftermiddag?
    correct: Körfältet kan ha bytt körriktning
    wrong:
      - Körfältet kan ha blivit parkering
      - Körfältet kan vara avgiftsbelagt
      - Körfältet kan ha högre hastighetsgräns
    explanation: Dubbla streckade linjer avgränsar ett reversibelt körfält, som används omväxlande åt ena och andra hållet. Kontrollera signaler och märken innan du kör in i det.
  en:
    text: This morning you drove in the middle lane of this road. What must you bear in mind this afternoon?
    correct: The lane may have changed direction
    wrong:
      - The lane may have become parking
      - The lane may be subject to a toll
      - The lane may have a higher speed limit
    explanation: Double broken lines mark a reversible lane, used alternately in one direction and the other. Check the signals and signs before you enter it.

- key: signals-which-marking-is-stop-line
  learningPoint: transverse-markings
  categories: [car, truck, motorcycle, moped]
  image: diagrams/signals-four-across
  source: 2007:90 4 kap. 8 §
  sv:
    text: Vilken markering visar var du ska stanna när en trafiksignal är röd?
    correct: Markering C
    wrong:
      - Markering A
      - Markering B
      - Markering D
    explanation: Stopplinjen är en bred, hel linje tvärs över körfältet. Trianglarna är en väjningslinje, och de rutiga markeringarna visar farthinder och cykelpassage.
  en:
    text: Which marking shows where to stop when a traffic light is red?
    correct: Marking C
    wrong:
      - Marking A
      - Marking B
      - Marking D
    explanation: The stop line is a broad, unbroken line across the lane. The triangles are a give way line, and the markings with squares show a speed hump and a cycle passage.

- key: signals-chequered-bands
  learningPoint: transverse-markings
  categories: [car, truck, motorcycle, moped]
  image: signs/M17
  source: 2007:90 4 kap. 8 §
  sv:
    text: Du ser det här mönstret tvärs över gatan. Varför ska du sakta in?
    correct: Där finns ett gupp eller en grop
    wrong:
      - Där korsar en cykelbana gatan
      - Där börjar en sträcka med fartkamera
      - Där har jag väjningsplikt
    explanation: Schackmönstret markerar ett farthinder. En cykelpassage har i stället två enkla rader med större rutor.
  en:
    text: You see this pattern across the street. Why should you slow down?
    correct: There is a hump or a dip
    wrong:
      - A cycle path crosses the street
      - A stretch with speed cameras begins
      - I have a duty to give way
    explanation: The chequered pattern marks a speed hump. A cycle passage has two single rows of larger squares instead.

- key: signals-empty-cycle-box
  learningPoint: transverse-markings
  categories: [car, truck, motorcycle]
  image: scenes/signals-cycle-box
  source: 2007:90 4 kap. 8 §; 1998:1276 3 kap. 19 §
  sv:
    text: Du kör A, som inte är en cykel eller moped klass II. Den färgade rutan vid signalen är tom. Var stannar du?
    correct: Vid linjen före rutan
    wrong:
      - Vid linjen efter rutan
      - I rutan, så långt åt vänster som möjligt
      - I rutan, tills en cyklist kommer
    explanation: Cykelboxen är till för cyklister och förare av moped klass II, som ska kunna ställa sig synligt framför dig. Du stannar vid den första stopplinjen även när boxen är tom.
  en:
    text: You are driving A, which is not a bicycle or class II moped. The coloured box at the signal is empty. Where do you stop?
    correct: At the line before the box
    wrong:
      - At the line after the box
      - In the box, as far left as possible
      - In the box, until a cyclist arrives
    explanation: The cycle box is for cyclists and class II moped riders, so that they can wait where you see them. You stop at the first stop line even when the box is empty.

- key: signals-wrong-arrow-broken-line
  learningPoint: painted-arrows
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-arrows-broken-line
  source: 2007:90 4 kap. 9 §; 1998:1276 3 kap. 43 §
  sv:
    text: Du kör A och ska rakt fram, men ser att ditt körfält har en vänsterpil. Körfältslinjen är streckad. Vad gör du?
    correct: Byter till höger körfält när det kan ske säkert
    wrong:
      - Svänger vänster, för jag får inte byta fält
      - Stannar och backar till pilarnas början
      - Gör en U-sväng i korsningen
    explanation: Pilarna visar lämpligt körfält, och så länge linjen är streckad får du byta. Det är först när körfältslinjen är heldragen som du måste följa pilen.
  en:
    text: You are driving A and going straight on, but see that your lane has a left arrow. The lane line is broken. What do you do?
    correct: Change to the right-hand lane when it is safe
    wrong:
      - Turn left, as I may no longer change lane
      - Stop and reverse to where the arrows begin
      - Make a U-turn at the junction
    explanation: The arrows show the suitable lane, and you may change as long as the line is broken. Only when the lane line is solid must you follow the arrow.

- key: signals-arrows-pointing-at-you
  learningPoint: painted-arrows
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 4 kap. 9 §
  sv:
    text: Efter en sväng ser du att de målade pilarna i ditt körfält pekar rakt mot dig. Vad betyder det?
    correct: Jag kör mot körfältets färdriktning
    wrong:
      - Jag har väjningsplikt längre fram
      - Körfältet används åt båda hållen
      - Det finns en vändplats längre fram
    explanation: Körfältspilar visar också att fordon inte får köras åt motsatt håll. Sakta in och lämna körfältet så snart det går säkert. Väjningsplikt förvarnas med en stor triangel.
  en:
    text: After a turn you notice that the arrows painted in your lane point straight at you. What does that mean?
    correct: I am driving against the lane's direction
    wrong:
      - I must give way further on
      - The lane is used in both directions
      - There is a turning area further on
    explanation: Lane arrows also show that vehicles may not travel the opposite way. Slow down and leave the lane as soon as it is safe. Advance notice of giving way is a large triangle.

- key: signals-arrows-in-centre-line
  learningPoint: painted-arrows
  categories: [car, truck, motorcycle, moped]
  image: signs/M20a
  source: 2007:90 4 kap. 9 §
  sv:
    text: Du funderar på att köra om när den här markeringen dyker upp i mittlinjen. Vad väntar?
    correct: En heldragen linje eller ett mitträcke
    wrong:
      - Ett extra körfält som är avsett för omkörning
      - En avfart åt höger
      - En plats där jag får vända
    explanation: Markeringen förvarnar om att en heldragen mittlinje eller en fysisk avgränsning kommer. Börja inte köra om, och avsluta en påbörjad omkörning.
  en:
    text: You are thinking of overtaking when this marking appears in the centre line. What lies ahead?
    correct: A solid line or a central barrier
    wrong:
      - An extra lane meant for overtaking
      - An exit on the right
      - A place where I may turn round
    explanation: The marking gives notice of a solid centre line or a physical divider. Do not start to overtake, and finish any overtaking you have begun.

- key: signals-yellow-over-white
  learningPoint: temporary-markings
  categories: [car, truck, motorcycle, moped]
  image: scenes/signals-yellow-lines
  source: 2007:90 4 kap. 3 §
  sv:
    text: Du kör A förbi ett vägarbete där gula och vita linjer går olika. Vilka följer du?
    correct: De gula
    wrong:
      - De vita
      - De vita, när ingen arbetar på platsen
      - De som ger mig mest plats
    explanation: Tillfälliga gula markeringar gäller i stället för de ordinarie vita. De gäller så länge de ligger kvar, även när ingen arbetar.
  en:
    text: You are driving A past roadworks where yellow and white lines differ. Which do you follow?
    correct: The yellow ones
    wrong:
      - The white ones
      - The white ones, when nobody is working
      - Whichever give me most room
    explanation: Temporary yellow markings apply instead of the regular white ones. They apply for as long as they are there, even when nobody is working.

- key: signals-officers-back
  learningPoint: police-on-foot
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 2007:90 7 kap. 2 §
  sv:
    text: En polis står i korsningen med ryggen mot dig och ena armen rakt ut åt sidan. Vad gör du?
    correct: Stannar före korsningen
    wrong:
      - Kör, för tecknet gäller dem som polisen ser
      - Svänger åt det håll armen pekar
      - Kör sakta förbi
    explanation: Utsträckt arm betyder stopp för dem som kommer framifrån och bakifrån. Armen fungerar som en bom och är ingen vägvisare.
  en:
    text: A police officer stands in the junction facing away from you, with one arm straight out to the side. What do you do?
    correct: Stop before the junction
    wrong:
      - Go, as the signal is for those the officer can see
      - Turn the way the arm points
      - Drive slowly past
    explanation: An outstretched arm means stop for those coming from the front and from behind. The arm acts as a barrier, not as a pointer.

- key: signals-officer-lowers-arm
  learningPoint: police-on-foot
  categories: [car, truck, motorcycle, moped]
  image: signs/P1
  source: 2007:90 7 kap. 2 §
  sv:
    text: Du har stannat för det här tecknet. Polisen tar ner armen men står kvar vänd mot dig. Vad gäller?
    correct: Jag ska fortfarande stå kvar
    wrong:
      - Jag får köra med försiktighet
      - Jag får köra om jag ska åt höger
      - Högerregeln gäller
    explanation: Stopptecknet gäller så länge polisen står vänd åt samma håll. Trafiken från sidorna kör fortfarande, så vänta tills polisen vänder sig eller vinkar fram dig.
  en:
    text: You have stopped for this signal. The officer lowers the arm but keeps facing you. What applies?
    correct: I must still stay where I am
    wrong:
      - I may go with care
      - I may go if I am turning right
      - The right-hand rule applies
    explanation: The stop signal applies for as long as the officer faces the same way. Traffic from the sides is still moving, so wait until the officer turns or waves you on.

- key: signals-officer-from-the-side
  learningPoint: police-on-foot
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 7 kap. 2 §; 1998:1276 2 kap. 3 §
  sv:
    text: En polis dirigerar trafiken med utsträckta armar. Du kommer mot polisens sida, och din väg har stoppmärke. Vad gäller?
    correct: Jag får köra utan att stanna
    wrong:
      - Jag ska stanna vid märket och sedan köra
      - Jag ska vänta tills polisen vänder sig mot mig
      - Jag ska väja åt höger
    explanation: För den som kommer från sidan betyder tecknet att vägen är fri. Polisens tecken går före stoppmärket.
  en:
    text: An officer is directing traffic with outstretched arms. You approach the officer's side, and your road has a stop sign. What applies?
    correct: I may go without stopping
    wrong:
      - I must stop at the sign and then go
      - I must wait until the officer faces me
      - I must give way to the right
    explanation: For someone coming from the side, the signal means that the way is clear. The officer's signal overrides the stop sign.

- key: signals-raised-palm
  learningPoint: police-on-foot
  categories: [car, truck, motorcycle, moped]
  image: signs/P2
  source: 2007:90 7 kap. 2 §
  sv:
    text: En polis vid vägkanten vänder sig mot dig och håller handen stilla så här. Vad ska du göra?
    correct: Stanna
    wrong:
      - Sänka farten och fortsätta
      - Köra rakt fram
      - Byta körfält
    explanation: En höjd hand med handflatan mot dig betyder stopp. Vill polisen bara att du saktar in förs armen upp och ner.
  en:
    text: A police officer at the roadside turns towards you and holds a hand still like this. What must you do?
    correct: Stop
    wrong:
      - Slow down and continue
      - Go straight on
      - Change lane
    explanation: A raised hand with the palm towards you means stop. If the officer only wants you to slow down, the arm is moved up and down.

- key: signals-arm-from-oncoming-police-car
  learningPoint: police-vehicles
  categories: [car, truck, motorcycle, moped]
  image: signs/P9
  source: 2007:90 7 kap. 2 §
  sv:
    text: Du möter en polisbil där föraren för armen upp och ner utanför fönstret. Vad gör du?
    correct: Sänker farten
    wrong:
      - Vänder och följer efter polisbilen
      - Stannar direkt i körfältet
      - Bländar av
    explanation: En arm som förs upp och ner betyder att du ska minska hastigheten. Det kan till exempel komma en bred transport bakom polisbilen.
  en:
    text: You meet a police car whose driver is moving an arm up and down outside the window. What do you do?
    correct: Reduce my speed
    wrong:
      - Turn round and follow the police car
      - Stop at once in my lane
      - Dip my lights
    explanation: An arm moved up and down means that you must slow down. A wide load, for example, may be following the police car.

- key: signals-blue-and-red-behind
  learningPoint: police-vehicles
  categories: [car, truck, motorcycle, moped]
  image: signs/P11
  source: 2007:90 7 kap. 2 §
  sv:
    text: En polisbil ligger kvar bakom dig och blinkar växelvis med blått och rött. Vad vill polisen?
    correct: Att jag kör in till kanten och stannar
    wrong:
      - Att jag saktar in och släpper förbi bilen
      - Att jag ökar farten och lämnar fri väg
      - Att jag kör till närmaste polisstation
    explanation: Blått och rött omväxlande betyder att just du ska stanna vid vägkanten framför polisbilen. Enbart blått ljus betyder att du ska lämna fri väg.
  en:
    text: A police car stays behind you, flashing blue and red alternately. What do the police want?
    correct: Me to pull over and stop
    wrong:
      - Me to slow down and let the car past
      - Me to speed up and clear the way
      - Me to drive to the nearest police station
    explanation: Alternating blue and red means that you in particular must stop at the roadside in front of the police car. Blue lights alone mean that you must give free passage.

- key: signals-stop-signal-from-car-ahead
  learningPoint: police-vehicles
  categories: [car, truck, motorcycle, moped]
  image: signs/P10
  source: 2007:90 7 kap. 2 §
  sv:
    text: En polisbil kör om dig, lägger sig framför och ger det här tecknet. Hur gör du?
    correct: Följer efter och stannar bakom när den stannar
    wrong:
      - Stannar genast och låter den köra
      - Kör om och stannar framför den vid kanten
      - Sänker farten och fortsätter min resa
    explanation: Tecknet betyder att du ska följa polisfordonet och stanna bakom det. Polisen väljer en säker plats, så du ska inte stanna på egen hand.
  en:
    text: A police car overtakes you, pulls in ahead and gives this signal. What do you do?
    correct: Follow it and stop behind it when it stops
    wrong:
      - Stop at once where I am and let it drive on
      - Overtake and stop in front of it
      - Slow down and continue my journey
    explanation: The signal means that you must follow the police vehicle and stop behind it. The police choose a safe place, so you should not stop on your own.

- key: signals-checkpoint-with-symbol
  learningPoint: police-vehicles
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 7 kap. 2 §
  sv:
    text: Polisen har ställt ut skylten Kontroll med en pil och symbolen för tung lastbil. Vilka ska köra in?
    correct: De som kör tung lastbil
    wrong:
      - Alla utom de som kör tung lastbil
      - Alla som har last på fordonet
      - Alla förare
    explanation: Visar skylten en fordonssymbol gäller skyldigheten bara förare av sådana fordon. Utan symbol hade den gällt alla fordonsförare.
  en:
    text: The police have put out a Kontroll sign with an arrow and the symbol for a heavy truck. Who must drive in?
    correct: Drivers of heavy trucks
    wrong:
      - Everyone except drivers of heavy trucks
      - Everyone carrying a load
      - All drivers
    explanation: If the sign shows a vehicle symbol, the duty applies only to drivers of such vehicles. Without a symbol it would apply to all drivers.

- key: signals-guard-with-red-lamp
  learningPoint: guard-signals
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 5 kap. 2 §; 1998:1276 2 kap. 2 §
  sv:
    text: Det är mörkt. En vakt vid ett vägarbete håller upp en röd lykta mot dig. När får du köra vidare?
    correct: När vakten vinkar fram mig
    wrong:
      - När jag har stannat och sett att det är fritt
      - När det sista mötande fordonet har passerat
      - Direkt, men i gångfart
    explanation: Den röda lyktan är vaktens stopptecken i mörker. Vakten vet om fler fordon eller maskiner är på väg, så du väntar på tecknet Kör fram.
  en:
    text: It is dark. A guard at roadworks holds up a red lamp towards you. When may you drive on?
    correct: When the guard waves me on
    wrong:
      - When I have stopped and seen that it is clear
      - When the last oncoming vehicle has passed
      - At once, at walking speed
    explanation: The red lamp is the guard's stop signal in the dark. The guard knows whether more vehicles or machines are coming, so you wait for the signal to drive on.

- key: signals-crossing-traffic-gets-red
  learningPoint: red-light
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 3 kap. 6 §
  sv:
    text: Du väntar vid rött och ser att den korsande trafiken också får rött. Vad kan du dra för slutsats?
    correct: Ingen, för någon annan kan få grönt före mig
    wrong:
      - Att jag får börja rulla över stopplinjen
      - Att det säkert är min tur härnäst
      - Att signalen är trasig
    explanation: Gående, bussar eller svängande fordon kan stå på tur, och alla har rött en kort stund medan korsningen töms. Det är bara din egen signal som ger dig lov att köra.
  en:
    text: You are waiting at red and see that the crossing traffic gets red too. What can you conclude?
    correct: Nothing, as someone else may get green before me
    wrong:
      - That I may start rolling over the stop line
      - That it is certainly my turn next
      - That the lights have failed
    explanation: Pedestrians, buses or turning vehicles may be next, and everyone has red for a moment while the junction clears. Only your own signal permits you to go.

- key: signals-stop-line-at-green
  learningPoint: transverse-markings
  categories: [car, truck, motorcycle, moped]
  image: signs/M13
  source: 2007:90 4 kap. 8 §
  sv:
    text: När är du skyldig att stanna vid en sådan här linje?
    correct: När ett märke eller en signal kräver stopp
    wrong:
      - Varje gång, oavsett vad signalen visar
      - Bara när det kommer korsande trafik
      - När jag ska svänga, men inte rakt fram
    explanation: Stopplinjen visar var du ska stanna, men det är märket eller signalen som avgör om du ska göra det. Vid grönt ljus kör du över den utan att stanna.
  en:
    text: When are you obliged to stop at a line like this?
    correct: When a sign or a signal requires a stop
    wrong:
      - Every time, whatever the signal is showing
      - Only when crossing traffic is coming
      - When turning, but not going straight on
    explanation: The stop line shows where to stop, but the sign or signal decides whether you must. At a green light you cross it without stopping.

- key: signals-wide-dashes-at-turn
  learningPoint: special-lanes
  categories: [car, truck, motorcycle, moped]
  image: signs/M6
  source: 2007:90 4 kap. 4 §; 1998:1276 3 kap. 10 §
  sv:
    text: Du ska in på en gård på andra sidan det här körfältet, som inte är öppet för ditt fordon. Får du köra över den breda linjen?
    correct: Ja, för att korsa körfältet
    wrong:
      - Ja, och jag får köra i fältet sista kvarteret
      - Nej, den gäller som en heldragen linje
      - Nej, inte under bussarnas trafiktid
    explanation: De breda strecken avgränsar ett kollektivkörfält. Du får korsa det när det kan ske utan fara eller hinder, men inte köra längs med det.
  en:
    text: You are heading for a yard beyond this lane, which is not open to your vehicle. May you drive over the wide line?
    correct: Yes, in order to cross the lane
    wrong:
      - Yes, and I may use the lane for the last block
      - No, it counts as a solid line
      - No, not while buses are running
    explanation: The wide dashes mark off a bus lane. You may cross it when that causes no danger or obstruction, but not drive along it.

- key: signals-amber-lamps-at-works
  learningPoint: caution-lights
  categories: [car, truck, motorcycle, moped]
  image: signs/SIG18
  source: 2007:90 3 kap. 21 §
  sv:
    text: Sådana här lyktor blinkar på en avspärrning vid vägkanten. Hur kör du?
    correct: Vidare förbi, med särskild försiktighet
    wrong:
      - Fram till lyktorna, där jag har stopplikt
      - Tillbaka, för vägen är helt avstängd
      - Vidare först när de har slocknat
    explanation: Blinkande gult används där vägen är delvis avstängd eller för att du ska upptäcka ett märke. Du får passera försiktigt. En helt avstängd väg har fast rött ljus.
  en:
    text: Lamps like this are flashing on a barrier at the side of the road. How do you drive?
    correct: On past it, taking special care
    wrong:
      - Up to the lamps, where I must stop
      - Back, as the road is completely closed
      - On, once they have gone out
    explanation: Flashing amber is used where the road is partly closed, or to draw attention to a sign. You may pass with care. A completely closed road has a steady red light.

- key: signals-fast-ticking
  learningPoint: cycle-and-pedestrian-signals
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 3 kap. 8 §; 1998:1276 3 kap. 60 §
  sv:
    text: Du ska svänga över ett övergångsställe och hör att gångsignalen där tickar snabbt. Vad säger ljudet?
    correct: De gående har grönt och kan kliva ut
    wrong:
      - De gående har rött och ska vänta
      - Någon har tryckt på knappen och väntar
      - Signalen är ur funktion
    explanation: Snabbt tickande betyder grönt för gående och långsamt tickande rött. En person med nedsatt syn går på ljudet och kan inte se att du kommer.
  en:
    text: You are about to turn across a pedestrian crossing and hear its signal ticking quickly. What does the sound tell you?
    correct: Pedestrians have green and may step out
    wrong:
      - Pedestrians have red and must wait
      - Someone has pressed the button and is waiting
      - The signal is out of order
    explanation: Fast ticking means green for pedestrians and slow ticking means red. A visually impaired person goes by the sound and cannot see you coming.

- key: signals-warning-line-on-your-side
  learningPoint: combined-lines
  categories: [car, truck, motorcycle, moped]
  image: signs/M12
  source: 2007:90 4 kap. 7 §
  sv:
    text: Du kör uppåt i bilden, i höger körfält. Vad säger linjerna i mitten?
    correct: Det är olämpligt för mig att korsa dem
    wrong:
      - Det är förbjudet för mig att korsa dem
      - Det är förbjudet för mötande att korsa dem
      - Körfältet byter riktning ibland
    explanation: Du har en varningslinje närmast dig, medan mötande har en vanlig mittlinje. Ingen av linjerna är heldragen, så det är inte förbjudet för någon att korsa dem.
  en:
    text: You are driving up the picture, in the right-hand lane. What do the lines in the middle say?
    correct: It is unwise for me to cross them
    wrong:
      - It is prohibited for me to cross them
      - It is prohibited for oncoming traffic to cross
      - The lane sometimes reverses
    explanation: You have a warning line nearest you, while oncoming traffic has an ordinary centre line. Neither line is solid, so nobody is prohibited from crossing.

- key: signals-which-signal-slows
  learningPoint: police-on-foot
  categories: [car, truck, motorcycle, moped]
  image: diagrams/signals-four-police
  source: 2007:90 7 kap. 2 §
  sv:
    text: Vid vilket av polisens tecken ska du sänka farten men inte behöva stanna?
    correct: Tecken C
    wrong:
      - Tecken A
      - Tecken B
      - Tecken D
    explanation: En arm som förs upp och ner betyder minska hastigheten. En stilla, utsträckt arm eller en höjd handflata betyder stopp, och en vinkning i färdriktningen betyder kör fram.
  en:
    text: At which of the police signals must you reduce your speed without having to stop?
    correct: Signal C
    wrong:
      - Signal A
      - Signal B
      - Signal D
    explanation: An arm moved up and down means slow down. A still, outstretched arm or a raised palm means stop, and a wave in your direction of travel means drive on.

- key: signals-left-turn-when-light-changes
  learningPoint: amber-light
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 3 kap. 6 §; 1998:1276 3 kap. 20 §; 1998:1276 3 kap. 24 §
  sv:
    text: Du körde in på grönt och väntar mitt i korsningen på att svänga vänster. Nu slår signalen om till rött. Vad gör du?
    correct: Svänger klart när de mötande har stannat
    wrong:
      - Står kvar tills signalen blir grön igen
      - Backar tillbaka bakom stopplinjen
      - Svänger direkt, för de mötande måste stanna
    explanation: Rött förbjuder dig att passera stopplinjen, och den är du redan förbi. Lämna korsningen, men se först efter att de mötande verkligen stannar.
  en:
    text: You entered on green and are waiting in the middle of the junction to turn left. Now the light turns red. What do you do?
    correct: Complete the turn once oncoming traffic has stopped
    wrong:
      - Stay where I am until the light turns green again
      - Reverse back behind the stop line
      - Turn at once, as oncoming traffic has to stop
    explanation: Red prohibits you from crossing the stop line, and you are already past it. Leave the junction, but first check that oncoming traffic really is stopping.
