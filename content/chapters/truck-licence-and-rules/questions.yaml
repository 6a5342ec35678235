- key: truck-rules-empty-truck-licence
  learningPoint: heavy-truck
  categories: [truck]
  free: true
  source: 2001:559 2 §; 1998:488 2 kap. 5 §
  sv:
    text: En diesellastbil har tjänstevikten 3 100 kg och totalvikten 5 000 kg. Den ska köras utan last. Vilken är den lägsta behörighet som räcker?
    correct: C1, eftersom totalvikten är över 3,5 ton
    wrong:
      - B, eftersom bilen väger under 3,5 ton utan last
      - BE, eftersom totalvikten är under 7 ton
      - C, eftersom bilen är en tung lastbil
    explanation: Totalvikten avgör behörigheten, inte vad bilen väger för tillfället. 5 000 kg är över gränsen för B men ryms inom C1, som gäller upp till 7,5 ton.
  en:
    text: A diesel truck has a kerb weight of 3,100 kg and a total weight of 5,000 kg. It is to be driven empty. What is the lowest licence that covers it?
    correct: C1, because the total weight is above 3.5 tonnes
    wrong:
      - B, because the truck weighs under 3.5 tonnes when empty
      - BE, because the total weight is under 7 tonnes
      - C, because it is a heavy truck
    explanation: Total weight decides the licence, not what the truck weighs at the moment. 5,000 kg is above the limit for B but within C1, which goes up to 7.5 tonnes.

- key: truck-rules-trailer-900
  learningPoint: licence-scope
  categories: [truck]
  image: diagrams/truck-trailer-900
  source: 1998:488 2 kap. 5 §; 2001:559 2 §
  sv:
    text: Du har behörighet C. Bilden visar fordonens totalvikter. Släpet är tomt och väger 300 kg. Får du köra ekipaget?
    correct: Nej, släpets totalvikt är för hög för min behörighet
    wrong:
      - Ja, släpet väger mindre än 750 kg just nu
      - Ja, släpet är lättare än lastbilen
      - Nej, C ger inte rätt att dra släp
    explanation: Med C får du dra ett släp med högst 750 kg totalvikt. Det här släpet har totalvikten 900 kg, så det krävs CE även när det är tomt.
  en:
    text: You hold licence C. The picture shows the vehicles' total weights. The trailer is empty and weighs 300 kg. May you drive the combination?
    correct: No, the trailer's total weight is too high
    wrong:
      - Yes, the trailer weighs less than 750 kg right now
      - Yes, the trailer is lighter than the truck
      - No, C gives no right to tow a trailer
    explanation: With C you may tow a trailer of up to 750 kg total weight. This trailer has a total weight of 900 kg, so CE is required even when it is empty.

- key: truck-rules-motorhome
  learningPoint: licence-scope
  categories: [truck]
  source: 1998:488 2 kap. 5 §
  sv:
    text: Du har behörigheterna B och C. Vilket av de här fordonen får du köra på allmän väg?
    correct: En husbil med totalvikten 8 ton
    wrong:
      - En buss med 30 platser, utan passagerare
      - En dragbil med tom påhängsvagn
      - En tvåhjulig tung motorcykel
    explanation: C gäller också personbilar över 3,5 ton, till exempel tunga husbilar. Bussen kräver D även när den är tom, och påhängsvagnen kräver CE.
  en:
    text: You hold licences B and C. Which of these vehicles may you drive on a public road?
    correct: A motorhome with a total weight of 8 tonnes
    wrong:
      - A 30-seat bus without passengers
      - A tractor unit with an empty semi-trailer
      - A heavy two-wheeled motorcycle
    explanation: C also covers cars above 3.5 tonnes, such as heavy motorhomes. The bus requires D even when empty, and the semi-trailer requires CE.

- key: truck-rules-colleague-c1
  learningPoint: licence-scope
  categories: [truck]
  source: 1998:488 2 kap. 5 §
  sv:
    text: Din kollega har behörighet C1 och vill ta över din lastbil. Den har totalvikten 12 ton och väger 7 ton efter lossningen. Får hon köra den?
    correct: Nej, C1 gäller upp till 7,5 ton totalvikt
    wrong:
      - Ja, C1 gäller upp till 12 ton totalvikt
      - Ja, så länge bruttovikten är högst 7,5 ton
      - Nej, C1 gäller upp till 5 ton totalvikt
    explanation: C1 gäller lastbilar med högst 7,5 ton totalvikt. Totalvikten ändras inte när du lossar, så den här bilen kräver C.
  en:
    text: Your colleague holds licence C1 and wants to take over your truck. Its total weight is 12 tonnes and it weighs 7 tonnes after unloading. May she drive it?
    correct: No, C1 goes up to 7.5 tonnes total weight
    wrong:
      - Yes, C1 goes up to 12 tonnes total weight
      - Yes, as long as the gross weight is at most 7.5 tonnes
      - No, C1 goes up to 5 tonnes total weight
    explanation: C1 covers trucks of up to 7.5 tonnes total weight. Total weight does not change when you unload, so this truck requires C.

- key: truck-rules-age-nineteen
  learningPoint: licence-age
  categories: [truck]
  source: 1998:488 3 kap. 1 §; 1998:488 3 kap. 1 a §; 2007:1157 3 kap. 3 §
  sv:
    text: Amir är 19 år och har körkort B. Vad gör att han kan få behörighet C före 21 års ålder?
    correct: Att han har klarat den fullständiga grundutbildningen för yrkesförare
    wrong:
      - Att han har haft körkort B i ett år utan anmärkning
      - Att ett åkeri intygar att han har fått anställning som förare
      - Att han har övningskört med en godkänd handledare
    explanation: Åldersgränsen för C är 21 år, men 18 år för den som har klarat den fullständiga grundutbildningen för yrkeskompetens. En anställning sänker inte gränsen.
  en:
    text: Amir is 19 and holds licence B. What allows him to get licence C before the age of 21?
    correct: He has passed the full initial training for professional drivers
    wrong:
      - He has held licence B for a year without any offence
      - A haulage firm certifies that it has employed him as a driver
      - He has practised with an approved supervisor
    explanation: The age limit for C is 21, but 18 for someone who has passed the full initial training for professional competence. Having a job does not lower the limit.

- key: truck-rules-renewal
  learningPoint: renewal
  categories: [truck]
  source: 1998:488 3 kap. 12 §; 1998:488 3 kap. 14 §
  sv:
    text: Vad krävs för att din behörighet C ska fortsätta att gälla?
    correct: Förnyelse vart femte år, då jag visar att jag uppfyller de medicinska kraven
    wrong:
      - Förnyelse vart tionde år, då jag visar att jag uppfyller de medicinska kraven
      - Förnyelse vart femte år, då jag gör om kunskapsprovet
      - Förnyelse vart tionde år, då jag lämnar ett nytt foto
    explanation: Körkort med C förnyas vart femte år, och behörigheten följer med bara om du visar att du uppfyller de medicinska kraven. Tio år gäller för till exempel B.
  en:
    text: What is required for your licence C to remain valid?
    correct: Renewal every five years, when I show that I meet the medical requirements
    wrong:
      - Renewal every ten years, when I show that I meet the medical requirements
      - Renewal every five years, when I retake the theory test
      - Renewal every ten years, when I submit a new photo
    explanation: A licence with C is renewed every five years, and you keep C only if you show that you meet the medical requirements. Ten years applies to B, for example.

- key: truck-rules-own-move
  learningPoint: professional-competence
  categories: [truck]
  source: 2007:1157 2 kap. 4 §
  sv:
    text: Du har behörighet C men inget yrkeskompetensbevis. Vilken körning med tung lastbil får du göra?
    correct: Flytta mina egna möbler till en ny bostad
    wrong:
      - Köra ett enstaka pass som vikarie på ett åkeri
      - Köra ut varor åt en grossist inom kommunen
      - Flytta en kunds möbler mot betalning
    explanation: Transporter som inte är kommersiella är undantagna från kravet på YKB. Att en betald körning är kort eller sker en enda gång ger inget undantag.
  en:
    text: You hold licence C but no certificate of professional competence. Which journey may you make in a heavy truck?
    correct: Moving my own furniture to a new home
    wrong:
      - Driving a single shift as a stand-in at a haulage firm
      - Delivering goods for a wholesaler within the municipality
      - Moving a customer's furniture for payment
    explanation: Non-commercial transport is exempt from the YKB requirement. A paid journey is not exempt just because it is short or happens only once.

- key: truck-rules-ykb-expiry
  learningPoint: professional-competence
  categories: [truck]
  source: 2007:1157 5 kap. 2 §; 2007:1157 6 kap. 1 §
  sv:
    text: Det har snart gått fem år sedan du fick ditt yrkeskompetensbevis. Vad måste du göra för att fortsätta köra gods i yrket?
    correct: Gå en fortbildning
    wrong:
      - Göra om grundutbildningen
      - Göra ett nytt körprov
      - Skicka in ett arbetsgivarintyg
    explanation: Beviset gäller i fem år, och du får ett nytt efter fortbildning. Grundutbildningen behöver du inte göra om.
  en:
    text: It is nearly five years since you received your certificate of professional competence. What must you do to keep carrying goods professionally?
    correct: Complete periodic training
    wrong:
      - Repeat the initial training
      - Take a new driving test
      - Send in an employer's certificate
    explanation: The certificate is valid for five years, and you get a new one after periodic training. You do not have to repeat the initial training.

- key: truck-rules-empty-run
  learningPoint: professional-competence
  categories: [truck]
  source: 2007:1157 1 kap. 4 §; 2007:1157 3 kap. 1 §
  sv:
    text: Du är anställd på ett åkeri och ska köra en tom tung lastbil till en kund för att hämta gods. Behöver du yrkeskompetensbevis på vägen dit?
    correct: Ja, den är ett led i en transport
    wrong:
      - Nej, kravet börjar gälla när godset är lastat
      - Nej, om sträckan är kortare än 100 km
      - Ja, men bara om totalvikten är över 7,5 ton
    explanation: Även en körning utan last räknas som godstransport när den är ett led i en sådan transport. Därför behöver du YKB redan på vägen till kunden.
  en:
    text: You work for a haulage firm and are to drive an empty heavy truck to a customer to collect goods. Do you need a certificate of professional competence on the way there?
    correct: Yes, it is part of a transport job
    wrong:
      - No, the requirement starts once the goods are loaded
      - No, if the distance is under 100 km
      - Yes, but only if the total weight is above 7.5 tonnes
    explanation: A journey without a load also counts as goods transport when it is part of such a job. You therefore need YKB on the way to the customer too.

- key: truck-rules-roadside-documents
  learningPoint: documents
  categories: [truck]
  source: 1998:488 3 kap. 15 §; 2007:1157 6 kap. 3 §; EU 165/2014 art. 36
  sv:
    text: Du kör fjärrtransport åt ett åkeri och stoppas av polisen. Vilka personliga handlingar ska du kunna visa?
    correct: Körkort, yrkeskompetensbevis och förarkort
    wrong:
      - Körkort, läkarintyg och förarkort
      - Körkort, anställningsavtal och yrkeskompetensbevis
      - Körkortstillstånd, läkarintyg och förarkort
    explanation: Körkortet visar behörigheten, YKB yrkeskompetensen och förarkortet dina kör- och vilotider. Din hälsa prövas när du ansöker och förnyar, så något läkarintyg behöver du inte ha med.
  en:
    text: You are on a long-distance run for a haulage firm and are stopped by the police. Which personal documents must you be able to show?
    correct: Driving licence, YKB and driver card
    wrong:
      - Driving licence, medical certificate and driver card
      - Driving licence, employment contract and YKB
      - Learner permit, medical certificate and driver card
    explanation: The licence shows your entitlement, YKB your professional competence and the driver card your driving and rest times. Your health is assessed when you apply and renew, so you need not carry a medical certificate.

- key: truck-rules-operator-permit
  learningPoint: documents
  categories: [truck]
  source: 2012:210 2 kap. 1 §
  sv:
    text: Du har C-körkort och YKB och startar ett företag som ska köra andras gods mot betalning. Vad måste företaget ha?
    correct: Yrkestrafiktillstånd
    wrong:
      - Körkortstillstånd
      - ADR-intyg
      - Dispens från väghållaren
    explanation: Den som erbjuder godstransporter mot betalning bedriver yrkesmässig trafik och behöver yrkestrafiktillstånd. ADR-intyg är personligt och gäller farligt gods.
  en:
    text: You hold licence C and YKB and start a company to carry other people's goods for payment. What must the company have?
    correct: An operator's permit
    wrong:
      - A learner permit
      - An ADR certificate
      - An exemption from the road authority
    explanation: Anyone offering goods transport for payment runs a commercial operation and needs an operator's permit. An ADR certificate is personal and concerns dangerous goods.

- key: truck-rules-damaged-goods
  learningPoint: documents
  categories: [truck]
  source: CMR art. 8
  sv:
    text: Du hämtar gods som ska till Tyskland och ser att emballaget på en pall är krossat. Avsändaren vill ändå skicka den. Vad gör du?
    correct: Antecknar skadan på fraktsedeln innan jag kör
    wrong:
      - Berättar om skadan för mottagaren när jag kommer fram
      - Antecknar skadan på en utskrift från färdskrivaren
      - Anmäler skadan till tullen vid gränsen
    explanation: Synliga skador ska skrivas in på fraktsedeln när du tar emot godset. Utan anteckning antas godset ha varit i gott skick, och transportören kan få ansvaret.
  en:
    text: You collect goods bound for Germany and see that the packaging on one pallet is crushed. The sender still wants to ship it. What do you do?
    correct: Record the damage on the consignment note before leaving
    wrong:
      - Tell the recipient about the damage when I reach the destination
      - Record the damage on a tachograph printout
      - Report the damage to customs at the border
    explanation: Visible damage must be entered on the consignment note when you accept the goods. Without an entry the goods are presumed to have been in good condition, and the carrier may be held liable.

- key: truck-rules-country-road-100
  learningPoint: speed
  categories: [truck]
  free: true
  image: signs/C31-100
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du kör en tung lastbil utan släp på en landsväg med mitträcke. Vägen är varken motorväg eller motortrafikled. Hur fort får du högst köra efter märket?
    correct: 80 km/h
    wrong:
      - 70 km/h
      - 90 km/h
      - 100 km/h
    explanation: En tung lastbil får köra i högst 80 km/h på andra vägar än motorväg och motortrafikled. Varken mitträcket eller märket höjer fordonets egen gräns.
  en:
    text: You are driving a heavy truck without a trailer on a country road with a central barrier. It is neither a motorway nor an expressway. What is your maximum speed after this sign?
    correct: 80 km/h
    wrong:
      - 70 km/h
      - 90 km/h
      - 100 km/h
    explanation: A heavy truck may travel at up to 80 km/h on roads other than motorways and expressways. Neither the barrier nor the sign raises the vehicle's own limit.

- key: truck-rules-expressway-speed
  learningPoint: speed
  categories: [truck]
  image: signs/E3
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du passerar det här märket med en lastbil på 18 ton utan släp. Vägen är skyltad 100 km/h. Vilken är din högsta tillåtna hastighet?
    correct: 90 km/h
    wrong:
      - 70 km/h
      - 80 km/h
      - 100 km/h
    explanation: Märket betyder motortrafikled. Där får en tung lastbil utan släp köra i 90 km/h, precis som på motorväg. 80 km/h gäller på övriga vägar.
  en:
    text: You pass this sign in an 18-tonne truck without a trailer. The posted limit is 100 km/h. What is your maximum permitted speed?
    correct: 90 km/h
    wrong:
      - 70 km/h
      - 80 km/h
      - 100 km/h
    explanation: The sign means expressway. There a heavy truck without a trailer may travel at 90 km/h, just as on a motorway. 80 km/h applies on other roads.

- key: truck-rules-motorway-light-trailer
  learningPoint: speed
  categories: [truck]
  image: signs/E1
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Du har kopplat ett bromsat släp med totalvikten 750 kg till din tunga lastbil. Hur fort får du högst köra på den här vägen, som är skyltad 110 km/h?
    correct: 80 km/h
    wrong:
      - 40 km/h
      - 70 km/h
      - 90 km/h
    explanation: Med ett bromsat släp är gränsen 80 km/h, även på motorväg och även om släpet är litet. 90 km/h gäller bara utan släp.
  en:
    text: You have coupled a braked trailer with a total weight of 750 kg to your heavy truck. What is your maximum speed on this road, where the posted limit is 110 km/h?
    correct: 80 km/h
    wrong:
      - 40 km/h
      - 70 km/h
      - 90 km/h
    explanation: With a braked trailer the limit is 80 km/h, even on a motorway and even if the trailer is small. 90 km/h applies only without a trailer.

- key: truck-rules-towing-speed
  learningPoint: speed
  categories: [truck]
  source: 1998:1276 4 kap. 20 §
  sv:
    text: Din lastbil har fått motorfel och bogseras med stång av en annan lastbil på en 70-väg. Alla hjul rullar på vägen. Hur fort får ni högst köra?
    correct: 30 km/h
    wrong:
      - 20 km/h
      - 40 km/h
      - 50 km/h
    explanation: Vid vanlig bogsering med lina eller stång är gränsen 30 km/h. Högre hastighet är tillåten bara för särskilda bärgningsfordon som lyfter fordonets ena ände.
  en:
    text: Your truck has broken down and is being towed with a bar by another truck on a 70 road. All its wheels are on the road. What is the maximum speed?
    correct: 30 km/h
    wrong:
      - 20 km/h
      - 40 km/h
      - 50 km/h
    explanation: For ordinary towing with a rope or bar the limit is 30 km/h. Higher speeds are allowed only for special recovery vehicles that lift one end of the vehicle.

- key: truck-rules-indicating-others-past
  learningPoint: being-overtaken
  categories: [truck]
  image: scenes/truck-queue-behind
  source: 1998:1276 3 kap. 65 §; 1998:1276 3 kap. 38 §
  sv:
    text: Du kör lastbil A och tycker att det ser fritt ut framåt. Varför ska du inte blinka höger som klartecken åt bilarna bakom?
    correct: Tecknet betyder att jag ska svänga eller köra åt sidan
    wrong:
      - Klartecken ska ges med vänster blinkers
      - Klartecken ska ges med varningsblinkers
      - Tecknet får ges bara på motortrafikled
    explanation: Blinkers ska visa vad du själv tänker göra, och något klartecken för omkörning finns inte. Det kan lura någon att köra om utan egen sikt. Underlätta i stället genom att sakta in och köra åt sidan.
  en:
    text: You are driving truck A and think the road ahead looks clear. Why should you not indicate right as an all-clear to the cars behind?
    correct: The signal means that I am turning or moving aside
    wrong:
      - An all-clear is given with the left indicator
      - An all-clear is given with the hazard lights
      - The signal is allowed only on expressways
    explanation: Indicators show what you yourself intend, and there is no all-clear signal for overtaking. It can lure someone into overtaking blind. Help instead by slowing down and moving aside.

- key: truck-rules-ban-may-overtake
  learningPoint: overtaking-ban
  categories: [truck]
  image: signs/C29
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör tung lastbil och har passerat märket. Vilket fordon får du köra om?
    correct: En tvåhjulig moped
    wrong:
      - En traktor
      - En mopedbil
      - En motorcykel med sidvagn
    explanation: Förbudet gäller omkörning av alla motordrivna fordon utom tvåhjuliga mopeder och tvåhjuliga motorcyklar utan sidvagn. En traktor får du inte köra om, hur sakta den än går.
  en:
    text: You are driving a heavy truck and have passed this sign. Which vehicle may you overtake?
    correct: A two-wheeled moped
    wrong:
      - A tractor
      - A moped car
      - A motorcycle with a sidecar
    explanation: The ban covers overtaking all power-driven vehicles except two-wheeled mopeds and two-wheeled motorcycles without a sidecar. You may not overtake a tractor, however slow it is.

- key: truck-rules-ban-ends
  learningPoint: overtaking-ban
  categories: [truck]
  image: signs/C30
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du ligger med din tunga lastbil bakom en långsam personbil och passerar det här märket. Vad innebär det för dig?
    correct: Jag får köra om igen, om det kan ske utan fara
    wrong:
      - Jag får inte köra om förrän efter nästa korsning
      - Jag ska hålla åt sidan och släppa förbi personbilar
      - Jag får inte köra vidare på vägen
    explanation: Märket visar att omkörningsförbudet för tung lastbil slutar här. De vanliga reglerna om sikt och mötande trafik gäller fortfarande.
  en:
    text: You are behind a slow car in your heavy truck and pass this sign. What does it mean for you?
    correct: I may overtake again, if it can be done safely
    wrong:
      - I may not overtake until after the next junction
      - I must move aside and let cars pass
      - I may not continue along the road
    explanation: The sign shows that the overtaking ban for heavy trucks ends here. The usual rules on visibility and oncoming traffic still apply.

- key: truck-rules-ban-empty-truck
  learningPoint: truck-ban
  categories: [truck]
  image: signs/C7
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Du ska leverera ett paket till en adress bakom märket. Din lastbil har totalvikten 7 ton. Ingen tilläggstavla finns. Får du köra in?
    correct: Nej, förbudet gäller även när jag levererar varor
    wrong:
      - Ja, varuleveranser är undantagna
      - Ja, förbudet gäller lastbilar över 7,5 ton
      - Nej, inte så länge det finns last på flaket
    explanation: Märket förbjuder trafik med alla lastbilar över 3,5 ton totalvikt, med eller utan last. Ett undantag för leveranser skulle stå på en tilläggstavla.
  en:
    text: You have a parcel for an address beyond this sign. Your truck has a total weight of 7 tonnes. There is no additional plate. May you enter?
    correct: No, the ban applies to deliveries too
    wrong:
      - Yes, deliveries are exempt
      - Yes, the ban applies to trucks above 7.5 tonnes
      - No, not while there is a load on board
    explanation: The sign prohibits all trucks above 3.5 tonnes total weight, loaded or not. An exemption for deliveries would be stated on an additional plate.

- key: truck-rules-ban-weight-plate
  learningPoint: truck-ban
  categories: [truck]
  image: signposts/truck-ban-above-weight
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Din lastbil har totalvikten 18 ton. Den är tom och väger 9 ton. Får du köra förbi märket?
    correct: Nej, tavlan avser totalvikten
    wrong:
      - Ja, tavlan avser bruttovikten
      - Ja, tavlan avser lastens vikt
      - Ja, tavlan avser axeltrycket
    explanation: En vikt på en tilläggstavla avser totalvikt. Din totalvikt är 18 ton även när bilen är tom, så förbudet gäller dig.
  en:
    text: Your truck has a total weight of 18 tonnes. It is empty and weighs 9 tonnes. May you pass this sign?
    correct: No, the plate refers to total weight
    wrong:
      - Yes, the plate refers to gross weight
      - Yes, the plate refers to the weight of the load
      - Yes, the plate refers to axle load
    explanation: A weight on an additional plate means total weight. Your total weight is 18 tonnes even when the truck is empty, so the ban applies to you.

- key: truck-rules-night-ban
  learningPoint: truck-ban
  categories: [truck]
  image: signposts/truck-ban-at-night
  source: 2007:90 2 kap. 30 §
  sv:
    text: Det är en vecka utan helgdagar. När får du köra förbi märket med tung lastbil?
    correct: Onsdag klockan 07
    wrong:
      - Tisdag klockan 23
      - Torsdag klockan 05
      - Lördag klockan 03
    explanation: Förbudet börjar klockan 22 måndag till fredag och varar till klockan 6 nästa dag. Fredagens förbud gäller därför också natten mot lördag.
  en:
    text: It is a week without public holidays. When may you pass this sign in a heavy truck?
    correct: Wednesday at 07:00
    wrong:
      - Tuesday at 23:00
      - Thursday at 05:00
      - Saturday at 03:00
    explanation: The ban starts at 22:00 from Monday to Friday and lasts until 06:00 the next day. Friday's ban therefore also covers the early hours of Saturday.

- key: truck-rules-trailer-ban-cart
  learningPoint: other-signs
  categories: [truck]
  image: signs/C6
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du drar en enaxlad släpkärra efter lastbilen och kommer till märket. Det har ingen tilläggstavla. Vad gäller?
    correct: Jag får köra vidare, eftersom släpkärror inte omfattas
    wrong:
      - Jag får inte köra vidare, eftersom alla slags släp omfattas
      - Jag får köra vidare bara om kärran är tom
      - Jag får inte köra vidare ens utan kärran
    explanation: Märket förbjuder fordon med släpvagn, men inte med påhängsvagn eller släpkärra. Ska de också omfattas måste det stå på en tilläggstavla.
  en:
    text: You are towing a small centre-axle trailer behind your truck and reach this sign. It has no additional plate. What applies?
    correct: I may continue, as centre-axle trailers are not covered
    wrong:
      - I may not continue, as trailers of every kind are covered
      - I may continue only if the trailer is empty
      - I may not continue even without the trailer
    explanation: The sign prohibits vehicles with a trailer, but not with a semi-trailer or centre-axle trailer. If they are to be covered too, an additional plate must say so.

- key: truck-rules-long-combination-route
  learningPoint: other-signs
  categories: [truck]
  image: signs/F31a
  source: 2007:90 2 kap. 17 §; 1998:1276 4 kap. 17 f §
  sv:
    text: Du kör en 10 meter lång lastbil utan släp. Vägen du tänkt ta visas med det här märket. Vad innebär det?
    correct: Jag får köra där, men kan möta mycket långa fordonståg
    wrong:
      - Jag får inte köra där, eftersom vägen är reserverad för fordonståg
      - Jag får köra där bara med släp
      - Jag måste ha dispens för att köra där
    explanation: Märket visar en färdväg där fordonståg på upp till 34,5 meter är tillåtna. Det är en vägvisning och stänger inte ute andra fordon.
  en:
    text: You are driving a 10-metre truck without a trailer. The road you plan to take is shown with this sign. What does it mean?
    correct: I may use it, but may meet very long combinations
    wrong:
      - I may not use it, as it is reserved for combinations
      - I may use it only with a trailer
      - I need an exemption to use it
    explanation: The sign shows a route where combinations of up to 34.5 metres are allowed. It gives directions and does not exclude other vehicles.

- key: truck-rules-suitable-route
  learningPoint: other-signs
  categories: [truck]
  image: signs/F31
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du närmar dig en tätort med tung lastbil och ser det här märket. Vad visar det?
    correct: En väg som är lämplig för tunga lastbilar
    wrong:
      - En väg som tunga lastbilar är skyldiga att ta
      - En väg där andra fordon är förbjudna
      - En plats där lastbilar ska vägas
    explanation: Märket är en vägvisning till en lämplig väg eller förbifart för fordonsslaget på symbolen. Det är inget påbud. Påbudsmärken är runda.
  en:
    text: You are approaching a town in a heavy truck and see this sign. What does it show?
    correct: A route that is suitable for heavy trucks
    wrong:
      - A route that heavy trucks are obliged to take
      - A road where other vehicles are prohibited
      - A place where trucks must be weighed
    explanation: The sign points to a suitable route or bypass for the type of vehicle shown. It is not mandatory. Mandatory signs are round.

- key: truck-rules-car-only-parking
  learningPoint: other-signs
  categories: [truck]
  image: signposts/truck-parking-for-cars
  source: 2007:90 2 kap. 30 §
  sv:
    text: Du behöver ta rast med din tunga lastbil och hittar lediga platser vid den här skylten. Får du parkera där?
    correct: Nej, de är till för personbilar
    wrong:
      - Ja, symbolen gäller alla slags bilar
      - Ja, om jag sitter kvar i hytten under hela rasten
      - Ja, om rasten krävs enligt körtidsreglerna
    explanation: Symboltavlan visar att parkeringen gäller personbilar. En rast är parkering även om du sitter kvar, så du måste hitta en plats där lastbilar får stå.
  en:
    text: You need to take a break in your heavy truck and find free spaces at this sign. May you park there?
    correct: No, the spaces are intended for cars
    wrong:
      - Yes, the symbol covers trucks too
      - Yes, if I stay in the cab for the whole break
      - Yes, if the driving time rules require the break
    explanation: The symbol plate shows that the parking is for cars. A break is parking even if you stay in the cab, so you must find a place where trucks are allowed.

- key: truck-rules-loading-bay
  learningPoint: deliveries
  categories: [truck]
  free: true
  image: signs/C40
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 54 §
  sv:
    text: Du kör distribution och hittar en ledig plats med det här märket. Vad får du använda den till?
    correct: Att lossa två tunga pallar
    wrong:
      - Att gå in med ett kuvert till en kund
      - Att vänta tills butiken öppnar
      - Att ta min lagstadgade rast
    explanation: En lastplats är till för att lasta eller lossa tungt eller skrymmande gods. Att du kör lastbil i yrket ger dig inte rätt att stå där för småärenden, väntan eller rast.
  en:
    text: You are on a delivery round and find a free space with this sign. “Lastplats” means loading bay. What may you use it for?
    correct: Unloading two heavy pallets
    wrong:
      - Taking an envelope in to a customer
      - Waiting for the shop to open
      - Taking my statutory break
    explanation: A loading bay is for loading or unloading heavy or bulky goods. Driving a truck for work gives you no right to stand there for small errands, waiting or breaks.

- key: truck-rules-unload-no-stopping
  learningPoint: deliveries
  categories: [truck]
  image: signs/C39
  source: 2001:651 2 §; 2007:90 2 kap. 8 §
  sv:
    text: Kunden vill att du lossar en rullbur precis utanför porten, där det här märket gäller. Det tar två minuter. Vad gör du?
    correct: Lossar på en annan plats där jag får stanna och rullar dit buren
    wrong:
      - Lossar vid porten, eftersom yrkestrafik är undantagen
      - Lossar vid porten med varningsblinkern på
      - Lossar med två hjul uppe på gångbanan
    explanation: Märket förbjuder dig att stanna, och det gäller även en kort lossning. Varningsblinkers ger inget undantag.
  en:
    text: The customer wants you to unload a roll cage right outside the door, where this sign applies. It takes two minutes. What do you do?
    correct: Unload where stopping is allowed and wheel the cage over
    wrong:
      - Unload at the door, since commercial traffic is exempt
      - Unload at the door with the hazard lights on
      - Unload with two wheels on the pavement
    explanation: The sign prohibits stopping, and that includes brief unloading. Hazard lights give no exemption.

- key: truck-rules-tunnel-category
  learningPoint: dangerous-goods
  categories: [truck]
  image: signposts/truck-tunnel-category
  source: 2007:90 2 kap. 30 §; 1998:1276 3 kap. 83 a §
  sv:
    text: Din last kräver orangefärgade skyltar, och du ser den här skyltningen före en tunnel. Vad anger bokstaven?
    correct: Tunnelns kategori, som avgör vilket gods som är förbjudet
    wrong:
      - Den körkortsbehörighet som krävs i tunneln
      - Det körfält som farligt gods ska använda
      - Den utsläppsklass som bilen måste ha
    explanation: Tunnlar delas in i kategorierna A till E, där E har de strängaste förbuden mot farligt gods. Bokstaven handlar om lasten och har inget med körkortet att göra.
  en:
    text: Your load requires orange plates, and you see these signs before a tunnel. What does the letter show?
    correct: The tunnel's category, which decides what goods are banned
    wrong:
      - The licence category required in the tunnel
      - The lane that dangerous goods must use
      - The emission class that the truck must have
    explanation: Tunnels are divided into categories A to E, and E has the strictest bans on dangerous goods. The letter concerns the load and has nothing to do with your licence.

- key: truck-rules-dangerous-goods-direction
  learningPoint: dangerous-goods
  categories: [truck]
  image: signs/D12
  source: 2007:90 2 kap. 10 §
  sv:
    text: Din last kräver orangefärgade skyltar och får inte köras genom tunneln längre fram. Vad innebär det här märket för dig?
    correct: Jag måste följa pilen
    wrong:
      - Pilen är ett råd som jag får avstå från
      - Jag får inte köra åt pilens håll
      - Jag måste följa pilen bara om jag kör tankbil
    explanation: Märket är ett påbud om körriktning för last som kräver orangefärgade skyltar. Det är vägvisaren för farligt gods, utan rund blå skylt, som bara rekommenderar en väg.
  en:
    text: Your load requires orange plates and may not go through the tunnel ahead. What does this sign mean for you?
    correct: I must follow the arrow
    wrong:
      - The arrow is advice that I may ignore
      - I may not go the way the arrow points
      - I must follow the arrow only in a tanker
    explanation: The sign is a mandatory direction for loads that require orange plates. It is the direction sign for dangerous goods, without a round blue sign, that only recommends a route.

- key: truck-rules-zone-one
  learningPoint: low-emission-zones
  categories: [truck]
  source: 1998:1276 4 kap. 22 a §; 1998:1276 4 kap. 23 §
  sv:
    text: Din tunga diesellastbil är nio år gammal och uppfyller Euro 6. Får du köra i miljözon klass 1?
    correct: Ja, Euro 6 är tillåtet oavsett bilens ålder
    wrong:
      - Nej, bilen är äldre än sex år
      - Nej, diesellastbilar är förbjudna i miljözoner
      - Ja, men bara om jag tankar HVO
    explanation: Huvudregeln i klass 1 är en åldersgräns på sex år, men fordon som uppfyller Euro 6 är undantagna från den. Vilket dieselbränsle du tankar spelar ingen roll.
  en:
    text: Your heavy diesel truck is nine years old and meets Euro 6. May you drive in a class 1 low emission zone?
    correct: Yes, Euro 6 is allowed whatever the truck's age
    wrong:
      - No, the truck is more than six years old
      - No, diesel trucks are banned in low emission zones
      - Yes, but only if I fill up with HVO
    explanation: The main rule in class 1 is an age limit of six years, but vehicles that meet Euro 6 are exempt from it. Which diesel fuel you use makes no difference.

- key: truck-rules-zone-three
  learningPoint: low-emission-zones
  categories: [truck]
  source: 1998:1276 4 kap. 22 c §
  sv:
    text: Åkeriet ska leverera i en miljözon klass 3. Vilken av de tunga lastbilarna får användas?
    correct: En gasdriven som uppfyller Euro 6
    wrong:
      - En dieseldriven som uppfyller Euro 6
      - En gasdriven som uppfyller Euro 5
      - En ny dieseldriven som tankas med HVO
    explanation: I klass 3 tillåts tunga lastbilar med el- eller bränslecellsdrift samt gasbilar och laddhybrider som uppfyller Euro 6. En vanlig diesellastbil är inte tillåten, oavsett bränsle.
  en:
    text: The haulage firm has a delivery in a class 3 low emission zone. Which of its heavy trucks may be used?
    correct: A gas-powered one that meets Euro 6
    wrong:
      - A diesel one that meets Euro 6
      - A gas-powered one that meets Euro 5
      - A new diesel one that is running on HVO
    explanation: Class 3 admits heavy trucks powered by electricity or fuel cells, and gas vehicles and plug-in hybrids that meet Euro 6. An ordinary diesel truck is not allowed, whatever its fuel.

- key: truck-rules-orange-plate
  learningPoint: dangerous-goods
  categories: [truck]
  image: diagrams/truck-orange-plate
  source: ADR 8.2.1
  sv:
    text: Lasten kräver att lastbilen skyltas som på bilden. Vad behöver du som förare utöver körkort och YKB?
    correct: Ett ADR-intyg
    wrong:
      - Behörighet CE
      - En dispens för bred last
      - Ett truckkort
    explanation: Den orangefärgade skylten visar att fordonet transporterar farligt gods. Då måste föraren ha ett ADR-intyg, som kräver särskild utbildning.
  en:
    text: The load requires the truck to be marked as in the picture. What do you need as the driver besides your licence and YKB?
    correct: An ADR certificate
    wrong:
      - Licence CE
      - An exemption for a wide load
      - A forklift certificate
    explanation: The orange plate shows that the vehicle is carrying dangerous goods. The driver must then hold an ADR certificate, which requires special training.

- key: truck-rules-dangerous-goods-ban
  learningPoint: dangerous-goods
  categories: [truck]
  image: signs/C9
  source: 2007:90 2 kap. 8 §
  sv:
    text: Bland ditt gods finns några burkar brandfarlig färg. Mängden är så liten att bilen inte behöver orangefärgade skyltar. Får du passera märket, som saknar tilläggstavla?
    correct: Ja, förbudet gäller last som kräver orangefärgade skyltar
    wrong:
      - Nej, förbudet gäller farligt gods i alla mängder
      - Ja, förbudet gäller bara tankbilar
      - Nej, inte utan att jag har ett ADR-intyg
    explanation: Märket gäller fordon med last som måste märkas med orangefärgad skylt. Det är lasten som avgör, inte om fordonet är en tankbil.
  en:
    text: Your goods include a few tins of flammable paint. The quantity is so small that the truck needs no orange plates. May you pass this sign, which has no additional plate?
    correct: Yes, the ban applies to loads that require orange plates
    wrong:
      - No, the ban applies to any amount of dangerous goods
      - Yes, the ban applies only to tankers
      - No, not unless I hold an ADR certificate
    explanation: The sign applies to vehicles whose load must be marked with an orange plate. The load decides, not whether the vehicle is a tanker.

- key: truck-rules-dangerous-goods-route
  learningPoint: dangerous-goods
  categories: [truck]
  image: signs/F32
  source: 2007:90 2 kap. 17 §
  sv:
    text: Du kör en tankbil med bensin och ser det här märket. Vad betyder det?
    correct: Rekommenderad väg för farligt gods
    wrong:
      - Förbud mot fordon med farligt gods
      - Uppställningsplats för farligt gods
      - Kontrollplats för farligt gods
    explanation: Märket visar den väg som rekommenderas för last som kräver orangefärgade skyltar. Förbudsmärket är runt och har röd kant.
  en:
    text: You are driving a petrol tanker and see this sign. What does it mean?
    correct: Recommended route for dangerous goods
    wrong:
      - No vehicles carrying dangerous goods
      - Parking area for dangerous goods
      - Checkpoint for dangerous goods
    explanation: The sign shows the recommended route for loads that require orange plates. The prohibitory sign is round with a red border.

- key: truck-rules-carpenter
  learningPoint: professional-competence
  categories: [truck]
  source: 2007:1157 2 kap. 4 §
  sv:
    text: En snickare med C-körkort kör virke med firmans tunga lastbil till bygget där hon själv ska använda det. Körningen är en liten del av arbetet. Behöver hon YKB?
    correct: Nej, materialet är till hennes eget arbete och körningen är en bisyssla
    wrong:
      - Ja, all körning med tung lastbil på arbetstid kräver YKB
      - Ja, eftersom lastbilen ägs av ett företag
      - Nej, transporter av byggmaterial är undantagna
    explanation: Den som kör material eller utrustning till sitt eget arbete är undantagen, om körningen inte är huvudsysslan. En förare som bara levererar virket behöver däremot YKB.
  en:
    text: A carpenter with licence C takes timber in the firm's heavy truck to the site where she will use it herself. Driving is a small part of her job. Does she need YKB?
    correct: No, the material is for her own work and driving is not her main job
    wrong:
      - Yes, all heavy truck driving in working hours requires YKB
      - Yes, because the truck is owned by a company
      - No, transport of building materials is exempt
    explanation: Someone carrying materials or equipment for their own work is exempt, if driving is not their main occupation. A driver who only delivers the timber does need YKB.

- key: truck-rules-definition-heavy
  learningPoint: heavy-truck
  categories: [truck]
  source: 2001:559 2 §
  sv:
    text: Vilket av fordonen räknas som tung lastbil?
    correct: En skåplastbil med totalvikten 3 800 kg
    wrong:
      - En flaklastbil med totalvikten 3 500 kg
      - En personbil klass II med totalvikten 4 500 kg
      - En lastbil på 3 000 kg totalvikt med ett släp på 2 000 kg
    explanation: En lastbil är tung när dess egen totalvikt är över 3 500 kg. Släpets vikt räknas inte in, och en personbil blir inte en lastbil för att den är tung.
  en:
    text: Which of these vehicles counts as a heavy truck?
    correct: A box truck with a total weight of 3,800 kg
    wrong:
      - A flatbed truck with a total weight of 3,500 kg
      - A class II car with a total weight of 4,500 kg
      - A truck of 3,000 kg total weight with a 2,000 kg trailer
    explanation: A truck is heavy when its own total weight is above 3,500 kg. The trailer's weight is not included, and a car does not become a truck by being heavy.
