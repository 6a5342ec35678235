- key: basic-rules-care-depends-on-conditions
  learningPoint: duty-of-care
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Du håller hastighetsgränsen och följer alla vägmärken. Vad kräver trafikens grundregel dessutom av dig?
    correct: Att jag är så försiktig som omständigheterna kräver
    wrong:
      - Att jag håller samma fart som de andra fordonen på vägen
      - Att jag släpper fram alla större fordon
      - Inget mer, så länge jag följer märkena
    explanation: Du ska visa den omsorg och varsamhet som behövs för att undvika olyckor just där och då. Att följa märkena räcker inte när det till exempel är halt, mörkt eller trångt.
  en:
    text: You keep to the speed limit and obey every sign. What else does the basic rule of the road require of you?
    correct: That I take as much care as the circumstances demand
    wrong:
      - That I keep to the same speed as the other vehicles on the road
      - That I let all larger vehicles go first
      - Nothing more, as long as I obey the signs
    explanation: You must show the care and caution needed to avoid accidents there and then. Obeying the signs is not enough when it is slippery, dark or crowded, for example.

- key: basic-rules-rules-give-duties
  learningPoint: duties-not-rights
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Vad innebär det för dig att en annan förare har väjningsplikt mot dig?
    correct: Föraren ska väja, men jag måste ändå vara uppmärksam
    wrong:
      - Jag har rätt att köra först, vad föraren än gör
      - Jag är fri från ansvar om vi skulle krocka med varandra
      - Jag måste köra först för att inte bryta mot regeln
    explanation: Trafikreglerna ger skyldigheter, inte rättigheter. Den andra förarens väjningsplikt tar inte bort din skyldighet att köra försiktigt.
  en:
    text: What does it mean for you that another driver has a duty to give way to you?
    correct: The driver must give way, but I still have to stay alert
    wrong:
      - I am entitled to go first, whatever the driver does
      - I am free of responsibility if we should collide with each other
      - I have to go first so as not to break the rule
    explanation: Traffic rules create duties, not rights. The other driver's duty to give way does not remove your duty to drive with care.

- key: basic-rules-who-gets-special-consideration
  learningPoint: special-consideration
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §
  sv:
    text: Vilka ska du enligt trafikreglerna visa särskild hänsyn?
    correct: Barn, äldre, skolpatruller och personer med funktionsnedsättning
    wrong:
      - Övningsförare, nyblivna förare och förare av utländska fordon
      - Taxiförare, bussförare och andra som har trafiken som arbetsplats
      - Motorcyklister, mopedförare och traktorförare
    explanation: Regeln pekar ut barn, äldre, skolpatruller och personer som märkbart har en funktionsnedsättning eller sjukdom som hindrar dem i trafiken. Du ska visa hänsyn mot de andra också, men de nämns inte särskilt.
  en:
    text: Who must you show special consideration to under the traffic rules?
    correct: Children, older people, school patrols and disabled people
    wrong:
      - Learners, newly qualified drivers and foreign drivers
      - Taxi drivers, bus drivers and others who work on the road
      - Motorcyclists, moped riders and tractor drivers
    explanation: The rule names children, older people, school patrols and people with an evident disability or illness that hinders them in traffic. You must be considerate to the others too, but they are not singled out.

- key: basic-rules-valid-reason-to-go-slowly
  learningPoint: slow-driving-and-braking
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 16 §
  sv:
    text: Du kör långt under hastighetsgränsen på en landsväg. Vilket är ett giltigt skäl till det?
    correct: Vägen är hal och sikten dålig
    wrong:
      - Jag vill få föraren bakom att lugna ner sig
      - Jag vill hinna titta på utsikten
      - Jag väntar på att en kompis ska köra i kapp
    explanation: Farten ska anpassas till väglag och sikt, så då är det rätt att köra sakta. Att uppfostra andra eller titta på utsikten är inga giltiga skäl att hindra trafiken.
  en:
    text: You are driving far below the speed limit on a country road. Which is a valid reason for that?
    correct: The road is icy and visibility poor
    wrong:
      - I want to make the driver behind me calm down
      - I want time to take a look at the view
      - I am waiting for a friend to catch up
    explanation: Speed must suit the road surface and visibility, so driving slowly is right then. Teaching others a lesson or admiring the view is no valid reason to hold up traffic.

- key: basic-rules-when-sudden-braking-is-allowed
  learningPoint: slow-driving-and-braking
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 16 §
  sv:
    text: I vilket fall får du bromsa plötsligt?
    correct: När ett barn springer ut framför mig
    wrong:
      - När jag vill visa att någon ligger för nära
      - När jag får syn på en ledig parkeringsplats
      - När en vän vinkar åt mig
    explanation: Att undvika en olycka är ett giltigt skäl att bromsa hårt. Att bromsa för att markera mot föraren bakom är förbjudet och kan orsaka en påkörning.
  en:
    text: In which case may you brake suddenly?
    correct: When a child runs out in front of me
    wrong:
      - When I want to show that someone is too close
      - When I catch sight of an empty parking space
      - When a friend waves at me
    explanation: Avoiding an accident is a valid reason to brake hard. Braking to make a point to the driver behind is prohibited and may cause a collision.

- key: basic-rules-circling-residential-area
  learningPoint: people-by-the-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 1 §; 1998:1276 4 kap. 8 §
  sv:
    text: Några vänner kör varv på varv med motorfordon eller moped i ett villaområde och stör de boende. De håller hastighetsgränsen. Är det tillåtet?
    correct: Nej, onödig och störande körning vid bostäder är förbjuden
    wrong:
      - Ja, fram till klockan 22 på kvällen
      - Ja, om inget vägmärke förbjuder motortrafik
      - Ja, om någon av dem bor i området
    explanation: Du ska visa hänsyn mot dem som bor vid vägen. Förbudet mot onödig och störande körning vid bostäder gäller hela dygnet och behöver inget vägmärke.
  en:
    text: Some friends drive motor vehicles or mopeds round and round a residential area, disturbing the residents. They keep to the speed limit. Is that allowed?
    correct: No, needless and disturbing driving near homes is prohibited
    wrong:
      - Yes, until 10 o'clock in the evening
      - Yes, unless a sign prohibits motor traffic
      - Yes, if one of them lives in the area
    explanation: You must be considerate to people who live by the road. The ban on needless and disturbing driving near homes applies round the clock and needs no sign.

- key: basic-rules-who-is-road-user
  learningPoint: road-user
  categories: [car, truck, motorcycle, moped]
  source: 2001:651 2 §
  sv:
    text: En buss med passagerare kör förbi en person som står på gångbanan. Vilka är trafikanter?
    correct: Föraren, passagerarna och personen på gångbanan
    wrong:
      - Föraren och passagerarna
      - Föraren och personen på gångbanan
      - Föraren, men ingen av de andra
    explanation: Trafikant är den som färdas eller uppehåller sig på en väg eller i ett fordon på en väg. Man behöver alltså inte köra, och gångbanan är en del av vägen.
  en:
    text: A bus with passengers drives past a person standing on the pavement. Who counts as a road user?
    correct: The driver, the passengers and the person on the pavement
    wrong:
      - The driver and the passengers
      - The driver and the person on the pavement
      - The driver, but none of the others
    explanation: A road user is anyone who travels or is present on a road, or in a vehicle on a road. You do not have to be driving, and the pavement is part of the road.

- key: basic-rules-pushing-a-moped
  learningPoint: who-is-pedestrian
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 1 kap. 4 §
  sv:
    text: En person leder sin moped, som har fått motorstopp. Vilka regler gäller för personen?
    correct: Reglerna för gående
    wrong:
      - Reglerna för mopedförare
      - Reglerna för cyklister
      - Reglerna för långsamma fordon
    explanation: Den som leder en cykel, moped eller motorcykel räknas som gående. Reglerna för förare gäller först när personen åker på fordonet.
  en:
    text: A person is pushing a moped whose engine has failed. Which rules apply to that person?
    correct: The rules for pedestrians
    wrong:
      - The rules for moped riders
      - The rules for people who cycle
      - The rules for slow vehicles
    explanation: Anyone pushing a bicycle, moped or motorcycle counts as a pedestrian. The rules for drivers apply once the person rides the vehicle.

- key: basic-rules-roller-skater-at-crossing
  learningPoint: who-is-pedestrian
  categories: [car, truck, motorcycle, moped]
  image: signs/B3
  source: 1998:1276 1 kap. 4 §; 1998:1276 3 kap. 61 §
  sv:
    text: Vid det här märket har du väjningsplikt mot gående. Vem räknas som gående?
    correct: Den som åker rullskridskor
    wrong:
      - Den som cyklar i gångfart
      - Den som åker elsparkcykel
      - Den som rider på en häst i skritt
    explanation: Reglerna för gående gäller även den som åker rullskridskor, skidor eller liknande. Cykel och elsparkcykel är fordon också i låg fart, och ryttare följer reglerna för fordon.
  en:
    text: At this sign you must give way to pedestrians. Who counts as a pedestrian?
    correct: Someone on roller skates
    wrong:
      - Someone cycling at walking speed
      - Someone riding an electric scooter
      - Someone riding a horse at a walk
    explanation: The rules for pedestrians also cover people on roller skates, skis and the like. Bicycles and electric scooters are vehicles even at low speed, and horse riders follow the rules for vehicles.

- key: basic-rules-horse-rider-rules
  learningPoint: who-follows-vehicle-rules
  categories: [car, truck, motorcycle, moped]
  image: signs/A18
  source: 1998:1276 1 kap. 4 §
  sv:
    text: Efter det här märket kan du möta ryttare på vägen. Vilka regler följer de?
    correct: Reglerna för fordon, så de håller till höger
    wrong:
      - Reglerna för gående, så de håller till vänster
      - Reglerna för terräng, så de väljer sida själva
      - Inga trafikregler alls
    explanation: Reglerna för fordon gäller i tillämpliga delar även den som rider. Räkna därför med att hinna i kapp ryttare på din egen sida av vägen.
  en:
    text: After this sign you may meet horse riders on the road. Which rules do they follow?
    correct: The rules for vehicles, so they keep to the right
    wrong:
      - The rules for pedestrians, so they keep to the left
      - The rules for off-road travel, so they choose their side
      - No traffic rules at all
    explanation: The rules for vehicles also apply, where relevant, to horse riders. So expect to catch up with riders on your own side of the road.

- key: basic-rules-electric-scooter-is-bicycle
  learningPoint: who-follows-vehicle-rules
  categories: [car, truck, motorcycle, moped]
  source: 2001:559 2 §
  sv:
    text: En elsparkcykel är byggd för högst 20 km/h och har en motor på 250 watt. Vad räknas den som?
    correct: En cykel
    wrong:
      - Ett lekfordon
      - En moped klass II
      - Ett hjälpmedel för gående
    explanation: En sådan elsparkcykel är en cykel och alltså ett fordon. Den är inget lekfordon, så samma väjningsregler gäller som för andra cyklar.
  en:
    text: An electric scooter is built for no more than 20 km/h and has a 250-watt motor. What does it count as?
    correct: A bicycle
    wrong:
      - A toy vehicle
      - A class II moped
      - A walking aid
    explanation: Such a scooter is a bicycle and therefore a vehicle. It is not a toy vehicle, so the same give-way rules apply as for other bicycles.

- key: basic-rules-rules-in-car-park
  learningPoint: road
  categories: [car, truck, motorcycle, moped]
  image: signs/E19
  source: 2001:651 2 §; 1998:1276 1 kap. 1 §
  sv:
    text: Du kör på en stor parkering vid ett köpcentrum, öppen för alla. Gäller trafikreglerna där?
    correct: Ja, platsen räknas som väg
    wrong:
      - Ja, men först när ägaren har satt upp vägmärken
      - Nej, inte om marken är privatägd
      - Nej, där gäller enbart parkeringsreglerna
    explanation: En plats som allmänt används för trafik med motorfordon är en väg, även om den är ett torg eller en parkering. Vem som äger marken spelar ingen roll.
  en:
    text: You are driving in a large shopping-centre car park that is open to everyone. Do the traffic rules apply there?
    correct: Yes, the place counts as a road
    wrong:
      - Yes, but not until the owner has put up road signs
      - No, not if the land is privately owned
      - No, just the parking rules apply there
    explanation: A place in general use by motor vehicles is a road, even if it is a square or a car park. Who owns the land makes no difference.

- key: basic-rules-order-of-instructions
  learningPoint: precedence-order
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §
  sv:
    text: I en korsning säger anvisningarna olika saker om vem som får köra. I vilken ordning gäller de, med den starkaste först?
    correct: Polis, trafiksignal, vägmärke, trafikregel
    wrong:
      - Trafiksignal, polis, vägmärke, trafikregel
      - Polis, vägmärke, trafiksignal, trafikregel
      - Trafikregel, polis, trafiksignal, vägmärke
    explanation: Polisens tecken går före allt annat. En signal med fast sken går före märken om stopplikt och väjningsplikt, och märkena går före allmänna regler som högerregeln.
  en:
    text: At a junction the instructions disagree about who may go. In which order do they apply, strongest first?
    correct: Police, traffic light, road sign, traffic rule
    wrong:
      - Traffic light, police, road sign, traffic rule
      - Police, road sign, traffic light, traffic rule
      - Traffic rule, police, traffic light, road sign
    explanation: A police officer's signal overrides everything else. A steady traffic light overrides stop and give-way signs, and the signs override general rules such as the right-hand rule.

- key: basic-rules-police-directs-past-no-entry
  learningPoint: police-first
  categories: [car, truck, motorcycle, moped]
  image: signs/C1
  source: 1998:1276 2 kap. 3 §
  sv:
    text: Efter en olycka visar en polis att du ska köra in på en gata med det här märket. Vad gäller?
    correct: Jag kör in, eftersom polisens tecken går före märket
    wrong:
      - Jag stannar, eftersom ett förbudsmärke går före polisens tecken
      - Jag kör in först när polisen har täckt över märket
      - Jag väljer själv vilken anvisning jag följer
    explanation: Du ska lyda polisens anvisning även när den strider mot ett vägmärke. Märket behöver inte täckas över, men kör försiktigt eftersom andra kan bli överraskade.
  en:
    text: After an accident, a police officer directs you into a street with this sign. What applies?
    correct: I drive in, because the officer's signal overrides the sign
    wrong:
      - I stop, because a prohibitory sign overrides the officer's signal
      - I drive in once the officer has covered the sign
      - I choose for myself which instruction to follow
    explanation: You must obey the officer even when the instruction conflicts with a sign. The sign need not be covered, but drive carefully since others may be surprised.

- key: basic-rules-escort-officer-stops-traffic
  learningPoint: other-officials
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 3 §
  sv:
    text: Du har grönt ljus, men en vägtransportledare som eskorterar en bred transport ger dig stopptecken. Vad gäller?
    correct: Jag ska stanna, precis som för en polis
    wrong:
      - Jag får köra, eftersom enbart polisens tecken går före signalen
      - Jag får köra om jag hinner före transporten
      - Tecknet är ett råd, inget krav
    explanation: Anvisningar från en vägtransportledare eller en bilinspektör gäller på samma sätt som polisens. De går alltså före trafiksignalen.
  en:
    text: Your light is green, but a road transport escort officer accompanying a wide load signals you to stop. What applies?
    correct: I must stop, just as for a police officer
    wrong:
      - I may go, because police signals alone override the lights
      - I may go if I can get through ahead of the load
      - The signal is advice, not an order
    explanation: Instructions from a road transport escort officer or a vehicle inspector carry the same force as those of the police. So they override the traffic light.

- key: basic-rules-flashing-amber-and-stop-sign
  learningPoint: signal-out-of-order
  categories: [car, truck, motorcycle, moped]
  image: signs/B2
  source: 1998:1276 2 kap. 2 §; 2007:90 3 kap. 6 §
  sv:
    text: En trafiksignal blinkar gult. På samma stolpe sitter det här märket. Vad gör du?
    correct: Stannar helt och väjer för korsande trafik
    wrong:
      - Kör försiktigt utan att stanna, eftersom signalen går före märket
      - Väntar tills signalen visar grönt
      - Saktar in och följer högerregeln
    explanation: Det är fast sken som går före ett stoppmärke. Blinkande gult betyder att signalen är ur funktion och att du ska vara särskilt försiktig, så stopplikten gäller.
  en:
    text: A traffic light is flashing amber. This sign is on the same post. What do you do?
    correct: Stop completely and give way to crossing traffic
    wrong:
      - Go carefully without stopping, because the light overrides the sign
      - Wait until the light turns green
      - Slow down and follow the right-hand rule
    explanation: It is a steady light that overrides a stop sign. Flashing amber means that the lights are out of order and you must take special care, so the duty to stop applies.

- key: basic-rules-sign-overrides-general-rule
  learningPoint: sign-over-rule
  categories: [car, truck, motorcycle, moped]
  image: signs/D2-left
  source: 1998:1276 2 kap. 2 §
  sv:
    text: Enligt trafikreglerna ska du passera till höger om en refug mitt i vägen. Vid ett vägarbete står det här märket på refugen. Vad gäller?
    correct: Jag passerar till vänster, eftersom märket går före regeln
    wrong:
      - Jag passerar till höger, eftersom regeln går före märket
      - Jag väljer den sida där det finns mest plats
      - Jag väntar tills en vakt vinkar fram mig
    explanation: När ett vägmärke avviker från en trafikregel gäller märket. Det gäller lika mycket när märket är tillfälligt uppsatt, och pilen är inget du kan välja bort.
  en:
    text: The traffic rules say that you pass to the right of an island in the middle of the road. At some roadworks this sign stands on the island. What applies?
    correct: I pass on the left, because the sign overrides the rule
    wrong:
      - I pass on the right, because the rule overrides the sign
      - I choose the side where there is most room
      - I wait until a guard waves me on
    explanation: Where a road sign departs from a traffic rule, the sign applies. That is just as true of a temporary sign, and the arrow is not optional.

- key: basic-rules-guard-at-roadworks
  learningPoint: other-officials
  categories: [car, truck, motorcycle, moped]
  image: signs/V1
  source: 1998:1276 2 kap. 2 §; 2007:90 5 kap. 2 §
  sv:
    text: En vakt vid ett vägarbete ger dig stopptecken. Vägen ser fri ut. Vad gäller?
    correct: Jag måste stanna och vänta på tecken att köra
    wrong:
      - Jag får köra förbi i gångfart
      - Jag får köra, eftersom vakten inte är polis
      - Jag stannar kort och kör sedan om det är fritt
    explanation: Du är skyldig att följa en vakts tecken, precis som vägmärken och signaler. Vakten kan veta att en maskin eller mötande trafik är på väg.
  en:
    text: A guard at roadworks signals you to stop. The road looks clear. What applies?
    correct: I must stop and wait for a signal to go
    wrong:
      - I may drive past at walking speed
      - I may go, because the guard is not a police officer
      - I stop briefly and then go if it is clear
    explanation: You must obey a guard's signals, just like signs and traffic lights. The guard may know that a machine or oncoming traffic is on its way.

- key: basic-rules-police-car-without-alarm
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: En polisbil kör utan blåljus och siren och ger inga tecken. Vad gäller när ni möts i en korsning?
    correct: De vanliga väjningsreglerna
    wrong:
      - Jag ska lämna fri väg för polisbilen
      - Polisbilen ska väja för all annan trafik
      - Jag ska stanna tills polisen vinkar fram mig
    explanation: Skyldigheten att lämna fri väg gäller när utryckningsfordonet larmar. Annars följer ni samma väjningsregler som alla andra.
  en:
    text: A police car is driving without blue lights or siren and gives no signals. What applies when you meet it at a junction?
    correct: The ordinary give-way rules
    wrong:
      - I must give the police car free passage
      - The police car must give way to all other traffic
      - I must stop until the officer waves me on
    explanation: The duty to give free passage applies when the emergency vehicle is using its warning devices. Otherwise you both follow the same give-way rules as everyone else.

- key: basic-rules-who-gets-free-passage
  learningPoint: free-passage
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 5 §
  sv:
    text: Vilket av fordonen ska du lämna fri väg för?
    correct: En brandbil med blinkande blåljus
    wrong:
      - En bärgningsbil med blinkande orange ljus
      - En taxi som tutar
      - En väktarbil med varningsblinkers på
    explanation: Fri väg ska lämnas för utryckningsfordon som larmar med blåljus eller siren. Orange ljus och varningsblinkers varnar dig men begär inte fri väg.
  en:
    text: Which of these vehicles must you give free passage to?
    correct: A fire engine with flashing blue lights
    wrong:
      - A recovery truck with flashing amber lights
      - A taxi sounding its horn
      - A security van with its hazard lights on
    explanation: Free passage is owed to emergency vehicles using blue lights or a siren. Amber lights and hazard lights warn you but do not demand free passage.

- key: basic-rules-which-group-not-to-break
  learningPoint: processions
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 6 §
  sv:
    text: Vilket av följande får du enligt en särskild regel inte bryta eller hindra?
    correct: Ett begravningsfölje
    wrong:
      - En rad turistbussar
      - En kö av taxibilar vid en station
      - Flera lastbilar från samma åkeri
    explanation: Regeln skyddar begravningsföljen och andra processioner, barngrupper med ledare samt militärens och räddningstjänstens kolonner. Fordon som råkar köra efter varandra omfattas inte.
  en:
    text: Which of the following does a special rule forbid you to cut through or obstruct?
    correct: A funeral procession
    wrong:
      - A line of coaches
      - A queue of taxis at a station
      - Several trucks from the same haulier
    explanation: The rule protects funeral and other processions, groups of children with a leader, and military and rescue service convoys. Vehicles that merely follow one another are not covered.

- key: basic-rules-knocked-over-sign
  learningPoint: traffic-devices
  categories: [car, truck, motorcycle, moped]
  image: signs/B1
  source: 1998:1276 2 kap. 9 §
  sv:
    text: Du råkar köra omkull det här märket och kan inte resa det igen. Vad ska du göra?
    correct: Snarast meddela polisen eller väghållaren och varna andra vid behov
    wrong:
      - Lägga märket vid sidan av vägen och köra vidare
      - Anmäla skadan till mitt försäkringsbolag inom en vecka
      - Fästa en lapp med mitt telefonnummer på stolpen
    explanation: Kan du inte återställa märket ska du snarast underrätta polisen eller den som sköter det, och göra det som trafiken kräver. En försäkringsanmälan hjälper inte nästa förare, som inte ser sin väjningsplikt.
  en:
    text: You accidentally knock this sign over and cannot put it back up. What must you do?
    correct: Promptly tell the police or the road authority and warn others if needed
    wrong:
      - Lay the sign at the side of the road and drive on
      - Report the damage to my insurer within a week
      - Leave a note with my phone number on the post
    explanation: If you cannot restore the sign, you must promptly inform the police or whoever maintains it, and do what the traffic requires. An insurance claim does not help the next driver, who cannot see the duty to give way.

- key: basic-rules-oil-spill
  learningPoint: objects-on-road
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 2 kap. 10 §
  sv:
    text: Ditt fordon har läckt olja i en kurva, och du kan inte få bort den själv. Vad ska du göra?
    correct: Varna andra och se till att oljan tas bort
    wrong:
      - Köra till en verkstad och berätta om oljan där
      - Flytta fordonet och låta oljan torka
      - Ingenting, eftersom läckan inte var avsiktlig
    explanation: Går faran inte att ta bort direkt ska du märka ut den eller varna på annat sätt tills du har fått den undanröjd. Skyldigheten gäller även när det var en olyckshändelse.
  en:
    text: Your vehicle has leaked oil on a bend and you cannot remove it yourself. What must you do?
    correct: Warn others and arrange for the oil to be removed
    wrong:
      - Drive to a garage and tell them about the oil there
      - Move the vehicle and let the oil dry
      - Nothing, because the leak was not deliberate
    explanation: If the danger cannot be removed at once, you must mark it or warn others in some way until you have had it cleared. The duty applies even when it was an accident.

- key: basic-rules-proper-use-of-horn
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 64 §
  sv:
    text: I vilken situation är det rätt att tuta?
    correct: En gående är på väg ut i gatan utan att se mig
    wrong:
      - En förare har nyss trängt sig före mig i en lång kö
      - Jag är framme hos en vän som jag ska hämta
      - Jag vill tacka en förare som släppte fram mig
    explanation: Ljudsignalen är till för att förebygga eller avvärja fara. När faran redan är över, eller när du vill hälsa eller tacka, stör den i onödan.
  en:
    text: In which situation is it right to sound the horn?
    correct: A pedestrian is stepping into the street without seeing me
    wrong:
      - A driver has just pushed in ahead of me in a long traffic queue
      - I have arrived to pick up a friend
      - I want to thank a driver who let me through
    explanation: The horn is for preventing or averting danger. When the danger is already over, or you want to greet or thank someone, it is a needless disturbance.

- key: basic-rules-length-of-signal
  learningPoint: warning-signals
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 64 §
  sv:
    text: Du behöver varna en annan trafikant med ljudsignal. Hur länge får du signalera?
    correct: Inte längre än vad som behövs
    wrong:
      - Högst en sekund
      - Tills jag har passerat trafikanten
      - Hur länge jag vill under dagtid
    explanation: Signalen får inte vara längre än nödvändigt. Det finns ingen gräns i sekunder, utan du slutar när den andra har uppmärksammat faran.
  en:
    text: You need to warn another road user with the horn. How long may you sound it?
    correct: No longer than is necessary
    wrong:
      - One second at most
      - Until I have passed the road user
      - As long as I like in the daytime
    explanation: A signal must not last longer than necessary. There is no limit in seconds; you stop once the other person has noticed the danger.

- key: basic-rules-towing-a-sledge
  learningPoint: riding-and-towing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 4 §
  sv:
    text: En kompis vill åka pulka efter ditt fordon på en snöig villagata. Är det tillåtet?
    correct: Nej, det är förbjudet på en sådan väg
    wrong:
      - Ja, om jag kör i högst 20 km/h
      - Ja, om kompisen har hjälm och har fyllt 15 år
      - Ja, om linan är tydligt utmärkt
    explanation: Den som åker pulka, skidor eller liknande får inte dras av ett motordrivet fordon på väg. Undantaget gäller ägovägar och liknande med mycket lite trafik, och varken hjälm eller låg fart ändrar det.
  en:
    text: A friend wants to be towed on a sledge behind your vehicle along a snowy residential street. Is that allowed?
    correct: No, it is prohibited on such a road
    wrong:
      - Yes, if I keep below 20 km/h
      - Yes, if my friend wears a helmet and is at least 15
      - Yes, if the rope is clearly marked
    explanation: Someone on a sledge, skis or the like must not be towed by a power-driven vehicle on a road. The exception is farm tracks and similar roads with very little traffic, and neither a helmet nor a low speed changes that.

- key: basic-rules-passenger-leaves-moving-vehicle
  learningPoint: riding-and-towing
  categories: [car, truck, motorcycle, moped]
  source: 1998:1276 3 kap. 3 §
  sv:
    text: Du rullar sakta i en kö, och din passagerare vill stiga av. När får det ske?
    correct: När fordonet står helt stilla
    wrong:
      - När farten är lägre än gångfart
      - När jag har gett tecken åt höger
      - När vi rullar intill trottoarkanten
    explanation: Ingen får stiga på eller av ett fordon som är i rörelse, hur sakta det än går. Stanna först på en plats där det är tillåtet och säkert.
  en:
    text: You are rolling slowly in a queue and your passenger wants to get off. When may that happen?
    correct: When the vehicle is completely still
    wrong:
      - When we are below walking speed
      - When I have signalled to the right
      - When we are rolling right next to the kerb
    explanation: Nobody may get on or off a moving vehicle, however slowly it is going. Stop first, in a place where it is legal and safe.
