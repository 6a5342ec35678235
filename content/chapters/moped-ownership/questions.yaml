- key: moped-owner-tuned-to-seventy
  learningPoint: tuning-class
  categories: [moped]
  free: true
  image: diagrams/moped-speedometer-70
  source: 2001:559 2 §
  sv:
    text: En EU-moped har byggts om så att den når farten på bilden på plan väg. Vad räknas den som?
    correct: En motorcykel
    wrong:
      - En moped klass I med fel på motorn
      - En moped, så länge skylten sitter kvar
      - Ett motorredskap
    explanation: En moped får vara konstruerad för högst 45 km/h. Efter trimningen är fordonet en motorcykel, vad det än står i registret.
  en:
    text: An EU moped has been modified to reach the speed in the picture on a level road. What does it count as?
    correct: A motorcycle
    wrong:
      - A class I moped with an engine fault
      - A moped, as long as it keeps its plate
      - Mobile machinery
    explanation: A moped may be designed for at most 45 km/h. After tuning, the vehicle is a motorcycle, whatever the register says.

- key: moped-owner-tuned-class-two
  learningPoint: tuning-class
  categories: [moped]
  image: diagrams/moped-speedometer-40
  source: 2001:559 2 §; 2019:370 5 §
  sv:
    text: Du har AM-körkort. Din moped klass II har trimmats och går nu så fort som bilden visar. Får du köra den?
    correct: Nej, den är inte godkänd och registrerad som klass I
    wrong:
      - Ja, eftersom AM gäller upp till 45 km/h
      - Ja, om jag håller mig borta från cykelbanorna
      - Ja, om jag håller högst 25 km/h
    explanation: Mopeden har blivit en klass I, och en sådan måste vara godkänd, registrerad och rätt försäkrad. Att ditt körkort räcker för farten gör inte fordonet lagligt.
  en:
    text: You hold an AM licence. Your class II moped has been tuned and now goes as fast as the picture shows. May you ride it?
    correct: No, it is not approved and registered as a class I moped
    wrong:
      - Yes, because AM is valid up to 45 km/h
      - Yes, if I stay away from cycle paths
      - Yes, if I keep to 25 km/h or less
    explanation: The moped has become class I, which must be approved, registered and correctly insured. That your licence covers the speed does not make the vehicle legal.

- key: moped-owner-software-unlock
  learningPoint: tuning-class
  categories: [moped]
  source: 2001:559 2 §
  sv:
    text: Med en app kan du låsa upp din elmoped så att den går i 60 km/h. Inga delar byts. Vad gäller?
    correct: Det är trimning, precis som att byta delar
    wrong:
      - Det är tillåtet, eftersom motorn är original
      - Det är tillåtet, om det går att ändra tillbaka
      - Det är tillåtet på 70-vägar
    explanation: Det avgörande är att mopeden blir snabbare än den är godkänd för. Om det sker med verktyg eller programvara spelar ingen roll.
  en:
    text: An app can unlock your electric moped so that it does 60 km/h. No parts are changed. What applies?
    correct: It is tuning, just like changing parts
    wrong:
      - It is allowed, because the motor is original
      - It is allowed, if it can be changed back
      - It is allowed on 70 roads
    explanation: What matters is that the moped becomes faster than it was approved for. Whether this is done with tools or software makes no difference.

- key: moped-owner-tuned-but-slow
  learningPoint: tuning-offence
  categories: [moped]
  image: signs/C31-40
  source: 1951:649 3 §; 2001:559 2 §
  sv:
    text: Du har bara AM och vet att din moped är trimmad till 70 km/h. Du håller gränsen på märket när polisen stoppar dig. Vad kan du dömas för?
    correct: Olovlig körning
    wrong:
      - Fortkörning
      - Grov vårdslöshet i trafik
      - Inget, eftersom farten var laglig
    explanation: Fordonet är en motorcykel, och den har du inte behörighet för. Brottet beror på vad fordonet är, inte på hur fort du körde just då.
  en:
    text: You hold only AM and know that your moped is tuned to do 70 km/h. You are keeping to the limit on the sign when the police stop you. What can you be convicted of?
    correct: Unlicensed driving
    wrong:
      - Speeding
      - Gross negligence in traffic
      - Nothing, as my speed was legal
    explanation: The vehicle is a motorcycle, for which you have no entitlement. The offence depends on what the vehicle is, not on how fast you were going.

- key: moped-owner-future-car-licence
  learningPoint: tuning-offence
  categories: [moped]
  source: 1998:488 3 kap. 2 §; 1998:488 5 kap. 3 §
  sv:
    text: Du åker fast flera gånger med trimmad moped när du är 16. Hur kan det påverka dina planer på bilkörkort?
    correct: Jag kan få vänta på körkortstillstånd
    wrong:
      - Inte alls, behörigheterna prövas var för sig
      - Jag måste ha fler rätt på provet
      - Inte alls, om böterna är betalda
    explanation: Körkortstillstånd ges bara till den som kan antas respektera trafikreglerna. Brott med moped vägs in, även när du söker för bil.
  en:
    text: You are caught several times on a tuned moped at 16. How can this affect your plans for a car licence?
    correct: I may have to wait for a learner permit
    wrong:
      - Not at all, as each category is assessed separately
      - I must score higher in the test
      - Not at all, if the fines are paid
    explanation: A learner permit is granted only to someone who can be expected to respect the traffic rules. Moped offences are taken into account even when you apply for a car.

- key: moped-owner-parent-knows
  learningPoint: tuning-others
  categories: [moped]
  source: 1951:649 3 §
  sv:
    text: En mamma äger mopeden, vet att den är trimmad och låter sin son med AM köra den. Vad riskerar hon?
    correct: Att dömas för att ha tillåtit olovlig körning
    wrong:
      - Inget, eftersom sonen har fyllt 15 år
      - Inget, om någon annan gjorde trimningen
      - Att dömas i stället för sonen
    explanation: Den som låter någon köra utan rätt behörighet begår ett eget brott. Sonen ansvarar samtidigt för sin körning, så båda kan dömas.
  en:
    text: A mother owns the moped, knows that it is tuned and lets her son, who holds AM, ride it. What does she risk?
    correct: Being convicted of allowing unlicensed driving
    wrong:
      - Nothing, because her son has turned 15
      - Nothing, if someone else did the tuning
      - Being convicted instead of her son
    explanation: Anyone who lets a person ride without the right entitlement commits an offence of their own. The son is also responsible for his riding, so both can be convicted.

- key: moped-owner-forfeiture
  learningPoint: tuning-others
  categories: [moped]
  source: 1951:649 7 §
  sv:
    text: Leo döms för tredje gången för olovlig körning med sin trimmade moped. Vad kan hända med mopeden?
    correct: Den kan tas ifrån honom för gott
    wrong:
      - Den registreras automatiskt om till motorcykel
      - Polisen återställer den gratis
      - Inget, eftersom den är hans egendom
    explanation: Ett fordon som använts vid trafikbrott kan förverkas för att hindra nya brott. Att han har dömts tidigare väger tungt i den bedömningen.
  en:
    text: Leo is convicted for the third time of unlicensed driving on his tuned moped. What can happen to the moped?
    correct: It can be taken from him for good
    wrong:
      - It is automatically re-registered as a motorcycle
      - The police restore it for free
      - Nothing, because it is his property
    explanation: A vehicle used in a traffic offence can be forfeited to prevent further offences. His earlier convictions weigh heavily in that assessment.

- key: moped-owner-class-two-uninsured
  learningPoint: uninsured
  categories: [moped]
  image: diagrams/moped-data-slow
  source: 1975:1410 36 §
  sv:
    text: Du äger mopeden på bilden, en klass II, och kör den utan trafikförsäkring. Vad kan följden bli i en poliskontroll?
    correct: Böter
    wrong:
      - En avgift för varje dag sedan köpet
      - Att mopeden ställs av i registret
      - Ingen, så länge inget har hänt
    explanation: Den som använder sin oregistrerade moped utan försäkring kan få böter. Den dagliga avgiften gäller registrerade fordon, som klass I.
  en:
    text: You own the moped in the picture, a class II, and ride it without traffic insurance. What can the result be at a police check?
    correct: A fine
    wrong:
      - A charge for each day since I bought it
      - The moped being declared off road
      - None, as long as nothing has happened
    explanation: Anyone who uses their unregistered moped without insurance can be fined. The daily charge applies to registered vehicles, such as class I.

- key: moped-owner-misjudged-speed
  learningPoint: tuning-risk
  categories: [moped]
  image: scenes/moped-side-road-car
  source: traffic psychology
  sv:
    text: Moped A är trimmad och kör i 75 km/h på huvudleden. Varför ökar risken att bil B kör ut framför den?
    correct: B väntar sig en lägre fart
    wrong:
      - B har inte väjningsplikt mot den som kör för fort
      - B ser strålkastaren sämre i hög fart
      - B har företräde enligt högerregeln
    explanation: Förare bedömer luckan efter hur fort en moped brukar gå. B har fortfarande väjningsplikt, men mopeden är framme mycket tidigare än B tror.
  en:
    text: Moped A is tuned and is doing 75 km/h on the priority road. Why is car B more likely to pull out in front of it?
    correct: B expects a lower speed
    wrong:
      - B has no duty to give way to someone who is speeding
      - B sees the headlight less well at speed
      - B has priority by the right-hand rule
    explanation: Drivers judge the gap by how fast a moped usually goes. B still has a duty to give way, but the moped arrives much sooner than B thinks.

- key: moped-owner-bought-tuned
  learningPoint: buying
  categories: [moped]
  image: diagrams/moped-speedometer-70
  source: 1951:649 3 §; 2001:559 2 §
  sv:
    text: Du har AM och har köpt en begagnad EU-moped. Efteråt berättar säljaren att han har trimmat den till farten på bilden. Vad gäller?
    correct: Jag får inte köra den förrän den är återställd
    wrong:
      - Jag får köra, eftersom säljaren ansvarar för trimningen
      - Jag får köra, om kvittot anger att den är en moped
      - Jag får köra den i en månad
    explanation: Det är du som ansvarar när du kör, vem som än har trimmat. Nu vet du att fordonet är en motorcykel, och då är varje tur olovlig körning.
  en:
    text: You hold AM and have bought a used EU moped. Afterwards the seller tells you that he tuned it to the speed in the picture. What applies?
    correct: I may not ride it until it has been restored
    wrong:
      - I may ride, as the seller is responsible for the tuning
      - I may ride, if the receipt says that it is a moped
      - I may ride it for one month
    explanation: You are responsible when you ride, whoever did the tuning. You now know that the vehicle is a motorcycle, so every trip is unlicensed driving.

- key: moped-owner-parts-not-matched
  learningPoint: tuning-risk
  categories: [moped]
  source: vehicle technology
  sv:
    text: Varför är en trimmad moped farligare i 70 km/h än en motorcykel i samma fart?
    correct: Bromsar, däck och ram är gjorda för lägre fart
    wrong:
      - Den väger mer än motorcykeln
      - Förarens reaktionstid blir dubbelt så lång
      - Motorbromsen låser bakhjulet
    explanation: Trimningen gör motorn starkare, men resten av mopeden är densamma. Motorcykeln är byggd för att bromsa och ligga stabilt i den farten.
  en:
    text: Why is a tuned moped more dangerous at 70 km/h than a motorcycle at the same speed?
    correct: Its brakes, tyres and frame are made for a lower speed
    wrong:
      - It weighs more than the motorcycle
      - The rider's reaction time becomes twice as long
      - Engine braking locks the rear wheel
    explanation: Tuning makes the engine more powerful, but the rest of the moped stays the same. The motorcycle is built to brake and stay stable at that speed.

- key: moped-owner-first-day
  learningPoint: insurance-duty
  categories: [moped]
  image: diagrams/moped-with-plate
  source: 1975:1410 2 §
  sv:
    text: Du köper en påställd EU-moped på lördagen men ska inte köra den förrän på onsdagen. Från när måste du ha trafikförsäkring?
    correct: Från lördagen
    wrong:
      - Från första vardagen
      - Från min första körtur
      - Från att säljarens försäkring löper ut
    explanation: Försäkringsplikten går över till dig den dag du blir ägare. Du kan inte räkna med säljarens försäkring, och det spelar ingen roll att mopeden står still.
  en:
    text: You buy an EU moped that is declared on the road on Saturday, but will not ride it until Wednesday. From when must you have traffic insurance?
    correct: From Saturday
    wrong:
      - From the first working day
      - From my first ride
      - From when the seller's policy expires
    explanation: The duty to insure passes to you on the day you become the owner. You cannot rely on the seller's policy, and it makes no difference that the moped is not being used.

- key: moped-owner-class-two-insurance
  learningPoint: insurance-duty
  categories: [moped]
  image: diagrams/moped-data-slow
  source: 1975:1410 2 §
  sv:
    text: Du ska köra den här mopeden klass II till träningen. Den har ingen registreringsskylt. Behöver den trafikförsäkring?
    correct: Ja, när den körs i trafik
    wrong:
      - Nej, eftersom den inte är registrerad
      - Nej, hemförsäkringen räcker
      - Ja, men inte på cykelbanor
    explanation: Också ett oregistrerat motordrivet fordon ska vara trafikförsäkrat när det används. Hemförsäkringen ersätter inte trafikförsäkringen.
  en:
    text: You are going to ride this class II moped to training. It has no number plate. Does it need traffic insurance?
    correct: Yes, when used in traffic
    wrong:
      - No, because it is not registered
      - No, home insurance is enough
      - Yes, but not on cycle paths
    explanation: An unregistered power-driven vehicle must also have traffic insurance when it is used. Home insurance does not replace traffic insurance.

- key: moped-owner-proof-of-insurance
  learningPoint: insurance-duty
  categories: [moped]
  free: true
  source: 1975:1410 37 §
  sv:
    text: Du har AM-körkort och kör en moped klass II. Vilken handling om mopeden måste du ha med dig?
    correct: Ett bevis på att den är trafikförsäkrad
    wrong:
      - Registreringsbeviset
      - Det senaste besiktningsprotokollet
      - Kvittot från köpet
    explanation: En klass II finns inte i vägtrafikregistret, så polisen kan inte se försäkringen där. Därför ska du kunna visa ett försäkringsbevis under färden.
  en:
    text: You hold an AM licence and are riding a class II moped. Which document about the moped must you carry?
    correct: Proof that it has traffic insurance
    wrong:
      - The registration certificate
      - The latest roadworthiness report
      - The purchase receipt
    explanation: A class II is not in the vehicle register, so the police cannot see its insurance there. You must therefore be able to show proof of insurance while riding.

- key: moped-owner-broken-in-garage
  learningPoint: insurance-duty
  categories: [moped]
  source: 1975:1410 2 §
  sv:
    text: Din EU-moped har motorhaveri och ska stå i garaget hela vintern. Hur slipper du lagligt att ha trafikförsäkring?
    correct: Jag ställer av den hos Transportstyrelsen
    wrong:
      - Jag skruvar bort registreringsskylten
      - Jag skaffar ett intyg från verkstaden om felet
      - Jag låter bli att köra den
    explanation: En registrerad moped ska vara försäkrad tills den är avställd. Att den är trasig eller står oanvänd ändrar inte det.
  en:
    text: Your EU moped has a broken engine and will stand in the garage all winter. How can you legally do without traffic insurance?
    correct: I declare it off road with Transportstyrelsen
    wrong:
      - I take off the number plate
      - I get a statement about the fault from a workshop
      - I simply do not ride it
    explanation: A registered moped must be insured until it is declared off road. Being broken or unused does not change that.

- key: moped-owner-who-insures
  learningPoint: insurance-duty
  categories: [moped]
  source: 1975:1410 2 §
  sv:
    text: Din vuxna storebror äger mopeden, men det är oftast du som kör. Vem är skyldig att ha trafikförsäkring på den?
    correct: Min bror, eftersom han är ägare
    wrong:
      - Jag, eftersom jag kör mest
      - Vi båda, med var sin försäkring
      - Våra föräldrar, eftersom jag är omyndig
    explanation: Det är ägaren som ska försäkra fordonet, och en försäkring räcker. Kontrollera ändå att den gäller innan du kör.
  en:
    text: Your adult brother owns the moped, but you ride it most often. Who is obliged to have traffic insurance for it?
    correct: My brother, because he is the owner
    wrong:
      - I am, because I ride it most
      - Both of us, with one policy each
      - Our parents, because I am under age
    explanation: The owner must insure the vehicle, and one policy is enough. Still, check that it is valid before you ride.

- key: moped-owner-not-covered
  learningPoint: insurance-cover
  categories: [moped]
  free: true
  image: scenes/moped-parked-car-ahead
  source: 1975:1410 10 §; 1975:1410 11 §
  sv:
    text: Du kör moped A in i den parkerade bilen och har bara trafikförsäkring. Vad ersätts inte?
    correct: Skadorna på min moped
    wrong:
      - Skadorna på bilen
      - Min brutna handled
      - Min passagerares skador
    explanation: Trafikförsäkringen ersätter personskador och andras egendom, även när olyckan är ditt fel. För din egen moped behövs helförsäkring.
  en:
    text: You ride moped A into the parked car and have only traffic insurance. What is not paid for?
    correct: The damage to my moped
    wrong:
      - The damage to the car
      - My broken wrist
      - My passenger's injuries
    explanation: Traffic insurance pays for personal injury and other people's property, even when the accident is your fault. Your own moped needs comprehensive cover.

- key: moped-owner-single-accident
  learningPoint: insurance-cover
  categories: [moped]
  source: 1975:1410 10 §
  sv:
    text: Du kör omkull på grus utan att någon annan är inblandad och skadar knät. Kan mopedens trafikförsäkring ersätta skadan?
    correct: Ja, den gäller även föraren
    wrong:
      - Nej, den gäller skador på andra
      - Nej, den kräver att två fordon är inblandade
      - Ja, men först om jag har helförsäkring
    explanation: Förare och passagerare får ersättning för personskador från det egna fordonets trafikförsäkring. Det gäller också vid en singelolycka.
  en:
    text: You fall on gravel with nobody else involved and injure your knee. Can the moped's traffic insurance pay for the injury?
    correct: Yes, it covers the rider too
    wrong:
      - No, it covers harm to others
      - No, it requires two vehicles to be involved
      - Yes, but only with comprehensive cover
    explanation: Riders and passengers are compensated for personal injury by their own vehicle's traffic insurance. That includes single-vehicle accidents.

- key: moped-owner-theft-cover
  learningPoint: voluntary-cover
  categories: [moped]
  source: 1975:1410 11 §
  sv:
    text: Du vill kunna få ersättning om mopeden blir stulen. Vad behöver du normalt?
    correct: Minst halvförsäkring, och att låsa som villkoren kräver
    wrong:
      - Trafikförsäkring och en polisanmälan
      - Trafikförsäkring och ett godkänt lås
      - En olycksfallsförsäkring genom skolan
    explanation: Stöld ingår inte i trafikförsäkringen, hur väl du än låser. Halvförsäkringen brukar täcka stöld, men ofta bara fullt ut om du har använt ett godkänt lås.
  en:
    text: You want to be able to claim if your moped is stolen. What do you normally need?
    correct: At least partial cover, and to lock it as the policy requires
    wrong:
      - Traffic insurance and a police report
      - Traffic insurance and an approved lock
      - Accident insurance through my school
    explanation: Traffic insurance does not include theft, however well you lock up. Partial cover usually does, but often pays in full only if you used an approved lock.

- key: moped-owner-excess
  learningPoint: voluntary-cover
  categories: [moped]
  source: 1975:1410 21 §
  sv:
    text: Reparationen av din helförsäkrade moped kostar 7 000 kronor och självrisken är 2 000 kronor. Hur mycket betalar du själv?
    correct: 2 000 kronor
    wrong:
      - 5 000 kronor
      - 7 000 kronor
      - 9 000 kronor
    explanation: Självrisken är din del av kostnaden. Försäkringsbolaget betalar resten, här 5 000 kronor.
  en:
    text: Repairing your comprehensively insured moped costs 7,000 kronor and the excess is 2,000 kronor. How much do you pay yourself?
    correct: 2,000 kronor
    wrong:
      - 5,000 kronor
      - 7,000 kronor
      - 9,000 kronor
    explanation: The excess is your share of the cost. The insurer pays the rest, here 5,000 kronor.

- key: moped-owner-month-uninsured
  learningPoint: uninsured
  categories: [moped]
  source: 1975:1410 34 §
  sv:
    text: Din påställda EU-moped har varit oförsäkrad i en månad, men ingen har kört den. Vad händer?
    correct: Jag får betala en hög avgift för varje dag
    wrong:
      - Inget, eftersom den har stått still
      - Jag får betala den vanliga premien i efterhand
      - Den ställs av automatiskt
    explanation: Trafikförsäkringsföreningen tar ut en avgift för varje oförsäkrad dag, även om mopeden inte körs. Avgiften är mycket högre än en vanlig premie.
  en:
    text: Your EU moped is declared on the road and has been uninsured for a month, but nobody has ridden it. What happens?
    correct: I must pay a high charge for each day
    wrong:
      - Nothing, as it has not been used
      - I must pay the normal premium afterwards
      - It goes off road automatically
    explanation: Trafikförsäkringsföreningen levies a charge for each uninsured day, even if the moped is not ridden. The charge is much higher than a normal premium.

- key: moped-owner-repayment
  learningPoint: recourse
  categories: [moped]
  source: 1975:1410 20 §
  sv:
    text: Du kör berusad och vårdslöst och skadar en cyklist. Trafikförsäkringen betalar cyklistens ersättning. Vad kan hända sedan?
    correct: Bolaget kan kräva mig på pengarna
    wrong:
      - Cyklisten kan få betala tillbaka pengarna
      - Staten tar över hela kostnaden
      - Jag kan som mest få betala självrisken
    explanation: Den skadade får sin ersättning, men bolaget kan kräva tillbaka den av en förare som var rattfull och vårdslös. Skulden kan bli mycket större än självrisken.
  en:
    text: You ride drunk and carelessly and injure a cyclist. The traffic insurance pays the cyclist's compensation. What can happen next?
    correct: The insurer can reclaim the money from me
    wrong:
      - The cyclist can be made to pay the money back
      - The state takes over the whole cost
      - At most I can be made to pay the excess
    explanation: The injured person keeps the compensation, but the insurer can reclaim it from a rider who was drunk and negligent. The debt can be far larger than the excess.

- key: moped-owner-off-road-test-ride
  learningPoint: off-road
  categories: [moped]
  source: 2019:370 10 §; 1975:1410 2 §
  sv:
    text: Din EU-moped är avställd. Du har lagat den och vill provköra runt kvarteret. Vad krävs?
    correct: Att den är trafikförsäkrad och påställd
    wrong:
      - Att turen är kortare än en kilometer
      - Att jag ställer på den senast dagen efter turen
      - Att jag har registreringsbeviset med mig
    explanation: En avställd moped får inte användas för en provtur, hur kort den än är. Ordna försäkringen och ställ på mopeden först.
  en:
    text: Your EU moped is declared off road. You have repaired it and want a test ride around the block. What is required?
    correct: That it is insured and declared on the road
    wrong:
      - That the ride is shorter than a kilometre
      - That I declare it on the road by the following day
      - That I carry the registration certificate
    explanation: A moped declared off road may not be used for a test ride, however short. Arrange insurance and declare it on the road first.

- key: moped-owner-frame-number
  learningPoint: buying
  categories: [moped]
  image: diagrams/moped-frame-number-mismatch
  source: 2019:383 3 kap. 2 §; vehicle technology
  sv:
    text: Du tittar på en begagnad moped. Bilden visar numret på ramen och numret i registreringsbeviset. Vad bör du göra?
    correct: Avstå, eftersom papperen hör till en annan moped
    wrong:
      - Köpa, om registreringsskylten stämmer med beviset
      - Köpa, och själv rätta numret i beviset
      - Köpa, om säljaren skriver ett kvitto
    explanation: Ramnumret är mopedens identitet, och här stämmer det inte med beviset. En skylt är lätt att flytta, så mopeden kan vara stulen.
  en:
    text: You are looking at a used moped. The picture shows the number on the frame and the number in the registration certificate. What should you do?
    correct: Walk away, as the papers belong to another moped
    wrong:
      - Buy it, if the number plate matches the certificate
      - Buy it and correct the certificate myself
      - Buy it, if the seller writes a receipt
    explanation: The frame number is the moped's identity, and here it does not match the certificate. A plate is easy to move, so the moped may be stolen.

- key: moped-owner-class-two-papers
  learningPoint: buying
  categories: [moped]
  source: 2009:211 2 kap. 2 §
  sv:
    text: Vilken handling visar att en ny moped är godkänd som klass II?
    correct: Intyget om överensstämmelse, CoC
    wrong:
      - Registreringsbeviset
      - Säljarens förarbevis
      - Kvittot på försäkringen
    explanation: Tillverkarens intyg visar vilken typ mopeden är godkänd som. En klass II registreras inte och har därför inget registreringsbevis.
  en:
    text: Which document shows that a new moped is approved as class II?
    correct: The certificate of conformity, CoC
    wrong:
      - The registration certificate
      - The seller's rider's certificate
      - The insurance receipt
    explanation: The manufacturer's certificate shows which type the moped is approved as. A class II is not registered and so has no registration certificate.

- key: moped-owner-report-sale
  learningPoint: buying
  categories: [moped]
  source: 2019:383 5 kap. 1 §
  sv:
    text: Du säljer din EU-moped. Vart ska ägarbytet anmälas?
    correct: Till Transportstyrelsen
    wrong:
      - Till Trafikverket
      - Till Polisen
      - Till Trafikförsäkringsföreningen
    explanation: Transportstyrelsen för registret över fordon och ägare. Trafikverket har hand om proven, men inte om ägarbyten.
  en:
    text: You sell your EU moped. Where must the change of owner be reported?
    correct: To Transportstyrelsen
    wrong:
      - To Trafikverket
      - To the police
      - To Trafikförsäkringsföreningen
    explanation: Transportstyrelsen keeps the register of vehicles and owners. Trafikverket handles the tests, but not changes of owner.

- key: moped-owner-periodic-test
  learningPoint: inspection
  categories: [moped]
  source: 2009:211 6 kap. 3 §; 2009:211 6 kap. 26 §
  sv:
    text: Hur kontrolleras det att en EU-moped i trafik är i lagligt skick?
    correct: Polisen kan kontrollera den på vägen
    wrong:
      - Den ska kontrollbesiktas varje år
      - Den ska kontrollbesiktas när den är tre år gammal
      - Den besiktas vid varje ägarbyte
    explanation: Mopeder har ingen regelbunden kontrollbesiktning, som bilar har. Du måste själv hålla den i skick, och polisen kan ge körförbud om den är trafikfarlig.
  en:
    text: How is it checked that an EU moped in use is in legal condition?
    correct: The police can check it at the roadside
    wrong:
      - It needs a roadworthiness test every year
      - It needs a roadworthiness test when it is three years old
      - It is tested at each change of owner
    explanation: Unlike cars, mopeds have no regular roadworthiness test. You must keep it in order yourself, and the police can ban it from use if it is dangerous.

- key: moped-owner-victim-of-uninsured
  learningPoint: uninsured
  categories: [moped]
  image: scenes/moped-pedestrian-ahead
  source: 1975:1410 16 §
  sv:
    text: Moped A saknar trafikförsäkring och kör på den gående, som skadas. Kan den gående få trafikskadeersättning?
    correct: Ja, ersättningen betalas ändå
    wrong:
      - Nej, det finns ingen försäkring att ta den från
      - Ja, men bara om föraren kan betala
      - Ja, men bara om den gående har hemförsäkring
    explanation: Försäkringsbolagen svarar tillsammans för skador som oförsäkrade fordon orsakar. Den skadade är alltså inte beroende av förarens pengar, men ägaren får avgift eller böter.
  en:
    text: Moped A has no traffic insurance and hits the pedestrian, who is injured. Can the pedestrian get traffic injury compensation?
    correct: Yes, it is paid all the same
    wrong:
      - No, there is no policy to take it from
      - Yes, but only if the rider can pay
      - Yes, but only if the pedestrian has home insurance
    explanation: The insurers are jointly liable for harm caused by uninsured vehicles. The victim therefore does not depend on the rider's money, but the owner faces a charge or a fine.

- key: moped-owner-hole-in-silencer
  learningPoint: noise
  categories: [moped]
  source: 1998:1276 4 kap. 7 §; vehicle technology
  sv:
    text: Ljuddämparen har rostat sönder och mopeden låter mycket mer än förut, men går inte fortare. Vad gäller?
    correct: Jag måste laga eller byta den
    wrong:
      - Jag får köra, eftersom det inte är trimning
      - Jag får köra utanför tättbebyggt område
      - Jag får köra så länge det är dagtid
    explanation: Mopeden ska ha en fungerande ljuddämpare och får inte bullra i onödan. Det gäller överallt, även om felet inte påverkar farten.
  en:
    text: The silencer has rusted through and the moped is much louder than before, but no faster. What applies?
    correct: I must repair or replace it
    wrong:
      - I may ride, because this is not tuning
      - I may ride outside built-up areas
      - I may ride as long as it is daytime
    explanation: The moped must have a working silencer and may not make needless noise. This applies everywhere, even if the fault does not affect its speed.

- key: moped-owner-most-hydrocarbons
  learningPoint: environment
  categories: [moped]
  source: environmental science
  sv:
    text: Vilken moped släpper normalt ut mest oförbrända kolväten?
    correct: En äldre moped med tvåtaktsmotor
    wrong:
      - En äldre moped med fyrtaktsmotor
      - En ny fyrtaktsmoped med katalysator
      - En moped med elmotor
    explanation: I en enkel tvåtaktsmotor följer en del bensin och olja med avgaserna ut utan att förbrännas. Fyrtaktsmotorn förbränner bränslet mer fullständigt.
  en:
    text: Which moped normally emits the most unburnt hydrocarbons?
    correct: An older moped with a two-stroke engine
    wrong:
      - An older moped with a four-stroke engine
      - A new four-stroke with a catalytic converter
      - A moped with an electric motor
    explanation: In a simple two-stroke engine, some petrol and oil leave with the exhaust without being burnt. A four-stroke burns its fuel more completely.

- key: moped-owner-alkylate
  learningPoint: environment
  categories: [moped]
  source: environmental science
  sv:
    text: Vad vinner du på att tanka mopeden med alkylatbensin?
    correct: Avgaserna blir mindre skadliga för hälsan
    wrong:
      - Utsläppet av koldioxid försvinner
      - Tvåtaktsmotorn klarar sig utan olja
      - Förbrukningen halveras
    explanation: Alkylatbensin innehåller mycket mindre av skadliga ämnen som bensen. Den är fortfarande ett fossilt bränsle och ger ungefär lika mycket koldioxid.
  en:
    text: What do you gain by filling your moped with alkylate petrol?
    correct: The exhaust becomes less harmful to health
    wrong:
      - Carbon dioxide emissions disappear
      - A two-stroke engine can do without oil
      - Fuel consumption is halved
    explanation: Alkylate petrol contains far less of harmful substances such as benzene. It is still a fossil fuel and gives about as much carbon dioxide.

- key: moped-owner-sale-not-reported
  learningPoint: buying
  categories: [moped]
  source: 2019:383 5 kap. 1 §; 1975:1410 34 §
  sv:
    text: Du har sålt din påställda EU-moped, men ingen anmälde ägarbytet. Nu står den oförsäkrad. Till vem skickas kravet på avgift?
    correct: Till mig, eftersom jag står som ägare i registret
    wrong:
      - Till köparen, eftersom vi skrev ett kvitto
      - Till den som senast körde mopeden
      - Till mitt gamla försäkringsbolag
    explanation: Kravet går till den registrerade ägaren. Ett kvitto kan hjälpa dig att invända mot det, men ändrar inte registret. Se därför till att ägarbytet anmäls direkt.
  en:
    text: You have sold your EU moped, which is declared on the road, but nobody reported the change of owner. It is now uninsured. Who is sent the demand for the charge?
    correct: I am, because the register shows me as the owner
    wrong:
      - The buyer, because we wrote a receipt
      - Whoever last rode the moped
      - My former insurer
    explanation: The demand goes to the registered owner. A receipt can help you contest it, but does not change the register. So make sure the change of owner is reported at once.
