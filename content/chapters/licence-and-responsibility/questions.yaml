- key: licence-permit-after-break
  learningPoint: permit
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:980 3 kap. 3 §
  sv:
    text: Du fick körkortstillstånd för tre år sedan men tog en paus i utbildningen. Hur länge till gäller tillståndet?
    correct: I två år
    wrong:
      - I ett år
      - I sju år
      - Tills jag har tagit körkort
    explanation: Ett körkortstillstånd gäller i fem år, så två år återstår. Hinner du inte bli klar måste du ansöka om ett nytt.
  en:
    text: You got a learner permit three years ago but took a break from training. How much longer is the permit valid?
    correct: Two years
    wrong:
      - One year
      - Seven years
      - Until I get my licence
    explanation: A learner permit is valid for five years, so two remain. If you do not finish in time, you must apply for a new one.

- key: licence-permit-revoked
  learningPoint: permit
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 2 §; 1998:488 5 kap. 3 §
  sv:
    text: En elev som har körkortstillstånd men inget körkort döms för ett allvarligt trafikbrott. Vad kan hända med tillståndet?
    correct: Det kan återkallas
    wrong:
      - Ingenting, bara körkort kan återkallas
      - Det gäller, men prövotiden fördubblas
      - Det gäller, men bara på trafikskola
    explanation: Reglerna om återkallelse gäller också körkortstillstånd. Utan tillstånd får eleven varken övningsköra eller göra prov.
  en:
    text: A learner with a permit but no licence is convicted of a serious traffic offence. What can happen to the permit?
    correct: It can be revoked
    wrong:
      - Nothing, as only licences can be revoked
      - It stays valid, but probation is doubled
      - It stays valid, but only at a driving school
    explanation: The rules on revocation also cover learner permits. Without one, the learner may neither practise nor take tests.

- key: licence-who-can-supervise
  learningPoint: supervisor
  categories: [car, truck, motorcycle]
  image: diagrams/licence-supervisors
  source: 1998:488 4 kap. 7 §
  sv:
    text: Bilden visar fyra personers ålder och hur många år de har haft körkort för fordonsslaget. Vem kan godkännas som handledare?
    correct: Person B
    wrong:
      - Person A
      - Person C
      - Person D
    explanation: Handledaren ska ha fyllt 24 år och ha haft behörigheten i minst fem av de senaste tio åren. A är för ung, och C och D har haft körkort för kort tid.
  en:
    text: The picture shows four people's ages and how many years they have held their licence for the type of vehicle. Who can be approved as a supervisor?
    correct: Person B
    wrong:
      - Person A
      - Person C
      - Person D
    explanation: A supervisor must be at least 24 and have held the category for at least five of the last ten years. A is too young, and C and D have not held a licence long enough.

- key: licence-approved-per-learner
  learningPoint: supervisor
  categories: [car, truck, motorcycle]
  source: 1998:980 4 kap. 8 §
  sv:
    text: Din granne är godkänd handledare för sin dotter. Du har körkortstillstånd och vill öva med samma slags fordon. Får grannen övningsköra med dig?
    correct: Först när grannen är godkänd även för mig
    wrong:
      - Ja, godkännandet gäller alla elever
      - Ja, om dottern följer med
      - Nej, handledaren måste vara en släkting
    explanation: Ett godkännande som handledare gäller för en bestämd elev. Handledaren behöver inte vara släkt med dig men måste ansöka för just dig.
  en:
    text: Your neighbour is an approved supervisor for her daughter. You have a permit and want to practise with the same type of vehicle. May she supervise you?
    correct: Only once she is approved for me too
    wrong:
      - Yes, the approval covers all learners
      - Yes, if the daughter comes along
      - No, a supervisor must be a relative
    explanation: A supervisor's approval is for a particular learner. The supervisor need not be related to you but must apply for you personally.

- key: licence-learner-id
  learningPoint: practice
  categories: [car, truck, motorcycle]
  source: 1998:488 3 kap. 15 a §; 1998:980 4 kap. 9 §
  sv:
    text: Vad måste du som elev ha med dig när du övningskör privat?
    correct: En id-handling
    wrong:
      - Ett intyg om synprövning
      - Ett intyg om riskutbildning
      - Inget, om handledaren har körkort
    explanation: Eleven ska kunna styrka sin identitet vid en kontroll. Handledaren ska dessutom ha med sig sitt körkort och sitt bevis om godkännande.
  en:
    text: What must you, as the learner, carry when practising privately?
    correct: An identity document
    wrong:
      - An eye test certificate
      - A risk course certificate
      - Nothing, if the supervisor has a licence
    explanation: The learner must be able to prove their identity at a check. The supervisor must also carry their licence and certificate of approval.

- key: licence-green-plate
  learningPoint: practice
  categories: [car, truck, motorcycle, moped]
  image: diagrams/licence-learner-plate
  source: 1998:980 4 kap. 5 §; 1998:1276 3 kap. 2 §
  sv:
    text: Du står bakom den här bilen i en uppförsbacke. Vad säger skylten dig?
    correct: En elev kör, så jag bör hålla extra avstånd
    wrong:
      - Föraren har prövotid och får köra högst 70 km/h
      - Bilen får inte köras om
      - Jag har väjningsplikt mot bilen
    explanation: Den gröna skylten visar privat övningskörning. Den ändrar inga trafikregler, men eleven kan rulla bakåt eller få motorstopp.
  en:
    text: You are waiting behind this car on an uphill slope. What does the plate tell you?
    correct: A learner is driving, so I should keep extra distance
    wrong:
      - The driver is on probation and limited to 70 km/h
      - The car may not be overtaken
      - I must give way to the car
    explanation: The green plate shows private driving practice. It changes no traffic rules, but the learner may roll back or stall.

- key: licence-photo-of-licence
  learningPoint: carrying
  categories: [car, truck, motorcycle]
  image: diagrams/licence-phone-photo
  source: 1998:488 3 kap. 15 §
  sv:
    text: Körkortet ligger hemma, men du har ett foto av det i mobilen. Uppfyller du kravet på att ha körkortet med dig?
    correct: Nej, jag ska ha med själva körkortet
    wrong:
      - Ja, om båda sidorna är fotograferade
      - Ja, så länge jag kör i Sverige
      - Nej, inte förrän prövotiden är slut
    explanation: Du ska ha körkortet med dig och kunna lämna över det till en polis eller bilinspektör. Ett foto är inget körkort.
  en:
    text: Your licence is at home, but you have a photo of it on your phone. Does that meet the requirement to carry it?
    correct: No, I must carry the licence itself
    wrong:
      - Yes, if both sides are photographed
      - Yes, as long as I drive in Sweden
      - No, not until my probation is over
    explanation: You must carry your licence and be able to hand it to a police officer or vehicle inspector. A photo is not a licence.

- key: licence-code-78
  learningPoint: conditions
  categories: [car, truck]
  image: diagrams/licence-code-78
  source: 1998:488 3 kap. 10 §; EU 2006/126 bilaga I
  sv:
    text: På körkortet står koden 78 vid behörighet B. Vad innebär det?
    correct: Behörigheten gäller bara automatväxlade fordon
    wrong:
      - Föraren måste använda glasögon eller linser
      - Fordonet måste ha alkolås
      - Föraren får dra ett tyngre släp
    explanation: Kod 78 är ett villkor om automatväxel. Den som har villkoret får inte köra en manuellt växlad bil på egen hand.
  en:
    text: A licence shows code 78 beside category B. What does it mean?
    correct: The category covers only automatic vehicles
    wrong:
      - The driver must wear glasses or contact lenses
      - The vehicle must have an alcohol interlock
      - The driver may tow a heavier trailer
    explanation: Code 78 is a condition of automatic transmission. A driver with this condition may not drive a manual car unsupervised.

- key: licence-field-4b
  learningPoint: renewal
  categories: [car, truck, motorcycle, moped]
  image: diagrams/licence-card
  source: 1998:488 3 kap. 14 §; EU 2006/126 bilaga I
  sv:
    text: Vad visar datumet i fält 4b på körkortet?
    correct: När kortet senast måste förnyas
    wrong:
      - När prövotiden tar slut
      - När förarprovet måste göras om
      - När körkortstillståndet går ut
    explanation: Fält 4b är kortets sista giltighetsdag. En vanlig förnyelse kräver inget nytt prov.
  en:
    text: What does the date in field 4b of the licence show?
    correct: When the card must be renewed
    wrong:
      - When the probationary period ends
      - When the tests must be retaken
      - When the learner permit expires
    explanation: Field 4b is the card's last day of validity. An ordinary renewal requires no new test.

- key: licence-renewal-interval
  learningPoint: renewal
  categories: [car, motorcycle, moped]
  source: 1998:488 3 kap. 14 §
  sv:
    text: Hur ofta måste ett körkort med bara behörigheterna AM, A och B förnyas?
    correct: Minst vart tionde år
    wrong:
      - Minst vartannat år
      - Minst vart femte år
      - Minst vart femtonde år
    explanation: Körkort för moped, motorcykel och personbil ska förnyas inom tio år. Fem år gäller för tung lastbil och buss.
  en:
    text: How often must a licence with only categories AM, A and B be renewed?
    correct: At least every ten years
    wrong:
      - At least every two years
      - At least every five years
      - At least every fifteen years
    explanation: Moped, motorcycle and car licences must be renewed within ten years. Five years applies to heavy trucks and buses.

- key: licence-new-surname
  learningPoint: renewal
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 3 kap. 14 §
  sv:
    text: Du byter efternamn. Ditt körkort gäller i fyra år till. Vad ska du göra?
    correct: Förnya körkortet
    wrong:
      - Vänta tills körkortet går ut
      - Ha ett personbevis med mig när jag kör
      - Söka ett nytt körkortstillstånd
    explanation: Körkortet ska förnyas när en uppgift på det har ändrats. Detsamma gäller om det har kommit bort eller förstörts.
  en:
    text: You change your surname. Your licence is valid for four more years. What must you do?
    correct: Renew the licence
    wrong:
      - Wait until the licence expires
      - Carry a register extract when I drive
      - Apply for a new learner permit
    explanation: A licence must be renewed when any detail on it has changed. The same applies if it is lost or destroyed.

- key: licence-probation-ends
  learningPoint: probation
  categories: [car, truck, motorcycle]
  image: diagrams/licence-test-dates
  source: 1998:488 3 kap. 18 §
  sv:
    text: Sara tar sitt första körkort, för bil. Bilden visar godkänt kunskapsprov (1), godkänt körprov (2) och dagen då hon hämtar kortet (3). Hur räknas prövotiden?
    correct: Två år från dag 2
    wrong:
      - Två år från dag 1
      - Två år från dag 3
      - Ett år från dag 2
    explanation: Prövotiden är två år från den dag då förarprovet blir godkänt, alltså vid körprovet. När kortet hämtas ut spelar ingen roll.
  en:
    text: Sara gets her first licence, for a car. The picture shows her passed theory test (1), passed driving test (2) and the day she collects the card (3). How is probation counted?
    correct: Two years from day 2
    wrong:
      - Two years from day 1
      - Two years from day 3
      - One year from day 2
    explanation: Probation lasts two years from the day the tests are completed, which is the day of the driving test. When the card is collected makes no difference.

- key: licence-second-category
  learningPoint: probation
  categories: [car, truck, motorcycle]
  image: diagrams/licence-second-category
  source: 1998:488 3 kap. 18 §
  sv:
    text: Ali tog sitt första körkort, B, och ett år senare behörighet A2. Bilden visar provdagarna. När slutar hans prövotid?
    correct: I juni 2027
    wrong:
      - I juni 2026
      - I juni 2028
      - I juni 2029
    explanation: Den som redan har en annan behörighet än AM får ingen ny prövotid. Det är de två åren från B-provet som gäller.
  en:
    text: Ali got his first licence, B, and category A2 a year later. The picture shows the test dates. When does his probation end?
    correct: In June 2027
    wrong:
      - In June 2026
      - In June 2028
      - In June 2029
    explanation: Someone who already holds a category other than AM gets no new probationary period. The two years from the B test are what count.

- key: licence-revoked-on-probation
  learningPoint: probation
  categories: [car, truck, motorcycle]
  source: 1998:488 5 kap. 14 §; 1998:488 5 kap. 15 §
  sv:
    text: Du kör för fort en månad innan prövotiden går ut. Två månader senare återkallas körkortet, med tre månaders spärrtid. Vad krävs för ett nytt?
    correct: Nytt tillstånd, kunskapsprov och körprov
    wrong:
      - Bara en ansökan, eftersom prövotiden är slut
      - Bara ett nytt kunskapsprov
      - Bara ett nytt körprov
    explanation: Det som räknas är att händelsen inträffade under prövotiden. Då måste du ta körkortet från början, även om spärrtiden är kort.
  en:
    text: You speed a month before your probation ends. Two months later the licence is revoked, with three months' disqualification. What do you need for a new one?
    correct: A new permit, theory test and driving test
    wrong:
      - Only an application, as probation is over
      - Only a new theory test
      - Only a new driving test
    explanation: What counts is that the offence happened during probation. You must then earn the licence from the beginning, even if the disqualification is short.

- key: licence-probation-meaning
  learningPoint: probation
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 3 kap. 18 §; 1998:488 5 kap. 15 §
  sv:
    text: Vad skiljer en förare med prövotid från andra förare?
    correct: En återkallelse får större följder
    wrong:
      - Föraren har lägre hastighetsgränser
      - Föraren får inte ha passagerare på natten
      - Böterna är dubbelt så höga
    explanation: Trafikreglerna och böterna är desamma för alla. Men den som förlorar körkortet för något som hänt under prövotiden måste göra om förarprovet.
  en:
    text: What sets a driver on probation apart from other drivers?
    correct: Revocation has greater consequences
    wrong:
      - The driver has lower speed limits
      - The driver may not carry passengers at night
      - Fines are twice as high
    explanation: Traffic rules and fines are the same for everyone. But a driver who loses the licence for something done during probation must be tested again.

- key: licence-who-revokes
  learningPoint: authorities
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 1998:488 7 kap. 2 §; 1998:488 7 kap. 4 §
  sv:
    text: Vem beslutar om ett körkort ska återkallas?
    correct: Transportstyrelsen
    wrong:
      - Polismyndigheten
      - Trafikverket
      - Åklagaren
    explanation: Polisen kan omhänderta körkortet på plats, men det är Transportstyrelsen som beslutar om återkallelse. Trafikverket håller i proven.
  en:
    text: Who decides whether a licence is to be revoked?
    correct: Transportstyrelsen
    wrong:
      - The police
      - Trafikverket
      - The prosecutor
    explanation: The police can seize a licence on the spot, but Transportstyrelsen decides on revocation. Trafikverket runs the tests.

- key: licence-after-seizure
  learningPoint: authorities
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-roadside-check
  source: 1998:488 5 kap. 7 §; 1998:488 3 kap. 13 §
  sv:
    text: Polisen stoppar dig i fordon A och omhändertar ditt körkort för fortkörning. Får du köra vidare?
    correct: Bara om jag får lov, och då i 48 timmar
    wrong:
      - Ja, tills Transportstyrelsen har beslutat
      - Ja, om jag nekar till brottet
      - Ja, alla får köra raka vägen hem
    explanation: Ett omhändertaget körkort gäller inte. Du kan få rätt att köra i 48 timmar, men det kräver ett särskilt medgivande.
  en:
    text: The police stop you in vehicle A and seize your licence for speeding. May you drive on?
    correct: Only with permission, and then for 48 hours
    wrong:
      - Yes, until Transportstyrelsen has decided
      - Yes, if I deny the offence
      - Yes, everyone may drive straight home
    explanation: A seized licence is not valid. You may be allowed to drive for 48 hours, but that requires specific permission.

- key: licence-fine-and-revocation
  learningPoint: revocation-offences
  categories: [car, truck, motorcycle, moped]
  free: true
  image: scenes/licence-red-light
  source: 1998:488 5 kap. 1 §; 1998:488 5 kap. 3 §
  sv:
    text: Föraren av fordon A kör mot rött, godkänner böterna och betalar dem. Kan körkortet ändå återkallas?
    correct: Ja, körkortet prövas för sig
    wrong:
      - Nej, saken är avslutad när böterna är betalda
      - Nej, inte första gången
      - Ja, men bara under prövotiden
    explanation: Böterna är straffet, och därefter prövar Transportstyrelsen körkortet. Att köra mot rött kan räcka för återkallelse redan första gången.
  en:
    text: The driver of vehicle A runs a red light, accepts the fine and pays it. Can the licence still be revoked?
    correct: Yes, the licence is assessed separately
    wrong:
      - No, the matter ends when the fine is paid
      - No, not the first time
      - Yes, but only during probation
    explanation: The fine is the penalty, and Transportstyrelsen then assesses the licence. Running a red light can be enough for revocation even the first time.

- key: licence-overtaking-at-crossing
  learningPoint: revocation-offences
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-overtaking-at-crossing
  source: 1998:488 5 kap. 3 §; 1998:1276 3 kap. 40 §
  sv:
    text: Föraren av fordon A kör om som på bilden. Ingen kommer till skada. Vad riskerar föraren?
    correct: Böter och återkallat körkort
    wrong:
      - Böter, men inte körkortet
      - Högst en varning, eftersom ingen skadades
      - Ingenting, om farten var laglig
    explanation: Omkörning vid övergångsställe är en av de överträdelser som lagen pekar ut som skäl för återkallelse. Det krävs ingen olycka.
  en:
    text: The driver of vehicle A overtakes as in the picture. Nobody is hurt. What does the driver risk?
    correct: A fine and a revoked licence
    wrong:
      - A fine, but not the licence
      - A warning at most, as nobody was hurt
      - Nothing, if the speed was legal
    explanation: Overtaking at a pedestrian crossing is one of the offences that the law names as grounds for revocation. No accident is required.

- key: licence-repeated-offences
  learningPoint: revocation-offences
  categories: [car, truck, motorcycle, moped]
  image: diagrams/licence-three-fines
  source: 1998:488 5 kap. 3 §
  sv:
    text: En förare får böter för fortkörningarna på bilden. Ingen av dem räcker ensam för återkallelse. Vad gäller?
    correct: Körkortet kan återkallas för upprepade brott
    wrong:
      - Varje fall bedöms för sig, så körkortet påverkas inte
      - Föraren får automatiskt en ny prövotid
      - Föraren måste gå en kurs
    explanation: Upprepade brott kan visa att föraren inte vill eller kan följa reglerna. Tillsammans kan de därför leda till återkallelse.
  en:
    text: A driver is fined for the speeding offences in the picture. None alone is enough for revocation. What applies?
    correct: The licence can be revoked for repeated offences
    wrong:
      - Each case stands alone, so the licence is safe
      - The driver automatically gets a new probation
      - The driver must take a course
    explanation: Repeated offences can show that a driver is unwilling or unable to follow the rules. Together they can therefore lead to revocation.

- key: licence-outside-traffic
  learningPoint: revocation-other
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 3 §
  sv:
    text: Kan körkortet återkallas för något som har hänt när personen inte körde?
    correct: Ja, till exempel vid missbruk eller allvarliga brott
    wrong:
      - Ja, till exempel vid obetalda parkeringsavgifter
      - Nej, det krävs ett brott i trafiken
      - Nej, inte efter prövotiden
    explanation: Den som är opålitlig i fråga om nykterhet, eller genom andra brott visar sig olämplig som förare, kan förlora körkortet. Parkeringsskulder är inget skäl.
  en:
    text: Can a licence be revoked for something that happened when the person was not driving?
    correct: Yes, for substance abuse or serious crime
    wrong:
      - Yes, for unpaid parking charges
      - No, a traffic offence is required
      - No, not once the probationary period is over
    explanation: Someone who cannot be relied on to stay sober, or whose other crimes show them unsuitable as a driver, can lose the licence. Parking debts are not grounds.

- key: licence-illness
  learningPoint: revocation-other
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 3 §
  sv:
    text: En förare som aldrig har brutit mot någon regel får en sjukdom som ger plötslig medvetslöshet. Kan körkortet återkallas?
    correct: Ja, av trafiksäkerhetsskäl
    wrong:
      - Nej, inte utan ett brott
      - Nej, inte förrän det ska förnyas
      - Ja, men först efter en olycka
    explanation: Körkortet ska återkallas om en sjukdom eller skada gör att föraren inte längre kan köra säkert. Det är en skyddsåtgärd och inget straff.
  en:
    text: A driver who has never broken a rule develops an illness that causes sudden blackouts. Can the licence be revoked?
    correct: Yes, for road safety reasons
    wrong:
      - No, not without an offence
      - No, not until it is due for renewal
      - Yes, but only after an accident
    explanation: A licence must be revoked if illness or injury means that the driver can no longer drive safely. It is a safeguard, not a punishment.

- key: licence-medical-certificate
  learningPoint: revocation-other
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 3 §
  sv:
    text: Transportstyrelsen kräver att du skickar in ett läkarintyg. Du känner dig frisk och låter bli. Vad blir följden?
    correct: Körkortet återkallas
    wrong:
      - Ärendet läggs ner
      - Jag får böter men behåller körkortet
      - Frågan tas upp vid nästa förnyelse
    explanation: Att inte följa ett föreläggande om läkarintyg är i sig ett skäl för återkallelse. Din egen bedömning av hälsan ersätter inte intyget.
  en:
    text: Transportstyrelsen orders you to submit a medical certificate. You feel well and do not. What is the result?
    correct: The licence is revoked
    wrong:
      - The case is dropped
      - I am fined but keep the licence
      - It is raised at the next renewal
    explanation: Failing to comply with an order for a medical certificate is itself grounds for revocation. Your own view of your health does not replace the certificate.

- key: licence-warning
  learningPoint: warning
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 9 §
  sv:
    text: Du får en varning av Transportstyrelsen efter ett trafikbrott. Vad betyder det för ditt körkort?
    correct: Jag får behålla det och fortsätta köra
    wrong:
      - Det gäller inte under en månad
      - Det gäller bara för resor till arbete och skola
      - Jag måste göra om kunskapsprovet
    explanation: En varning ges i stället för återkallelse när den bedöms vara tillräcklig. Nya brott kan däremot leda till att körkortet återkallas.
  en:
    text: You get a warning from Transportstyrelsen after a traffic offence. What does it mean for your licence?
    correct: I keep it and may go on driving
    wrong:
      - It is invalid for one month
      - It is valid only for work and school journeys
      - I must retake the theory test
    explanation: A warning is given instead of revocation when it is judged sufficient. Further offences can, however, lead to revocation.

- key: licence-disqualification
  learningPoint: disqualification
  categories: [car, truck, motorcycle, moped]
  source: 1998:488 5 kap. 6 §
  sv:
    text: Ett körkort återkallas med sex månaders spärrtid. Vad betyder spärrtiden?
    correct: Inget nytt körkort får utfärdas under tiden
    wrong:
      - Körkortet gäller bara för resor till arbetet under tiden
      - Fordonet får inte användas under tiden
      - Föraren har så lång tid på sig att lämna in kortet
    explanation: Spärrtiden är den tid då personen inte kan få ett nytt körkort. Den är lägst en månad och högst tre år, och gäller personen och inte fordonet.
  en:
    text: A licence is revoked with a disqualification period of six months. What does the period mean?
    correct: No new licence may be issued during it
    wrong:
      - The licence is valid only for journeys to work
      - The vehicle may not be used during it
      - The person has that long to hand in the card
    explanation: It is the time during which the person cannot get a new licence. It lasts from one month to three years, and concerns the person, not the vehicle.

- key: licence-moped-while-revoked
  learningPoint: disqualification
  categories: [car, truck, motorcycle, moped]
  image: diagrams/licence-moped
  source: 1998:488 2 kap. 1 §; 1998:488 3 kap. 13 §
  sv:
    text: Kims körkort är återkallat i sin helhet. Får Kim köra en moped klass I under spärrtiden?
    correct: Nej, den kräver ett gällande körkort
    wrong:
      - Ja, behörigheten AM kan inte återkallas
      - Ja, om Kim kör den i högst 25 km/h
      - Nej, inte förrän halva spärrtiden har gått
    explanation: När hela körkortet återkallas försvinner även behörigheten AM. Att köra moped klass I är då olovlig körning.
  en:
    text: Kim's entire licence has been revoked. May Kim ride a class I moped during the disqualification period?
    correct: No, it requires a valid licence
    wrong:
      - Yes, category AM cannot be revoked
      - Yes, at no more than 25 km/h
      - No, not until half the period has passed
    explanation: When the whole licence is revoked, category AM goes too. Riding a class I moped is then unlicensed driving.

- key: licence-driving-while-revoked
  learningPoint: unlicensed-driving
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 3 §
  sv:
    text: En person kör till jobbet fast hen vet att körkortet är återkallat. Vilket straff kan det ge?
    correct: Böter eller fängelse i högst sex månader
    wrong:
      - Bara samma böter som för ett glömt körkort
      - Inget straff, men längre spärrtid
      - Inget straff, om resan var nödvändig
    explanation: Det är olovlig körning, och efter en återkallelse kan straffet bli fängelse. Att glömma ett giltigt körkort hemma är en helt annan och lindrigare sak.
  en:
    text: Someone drives to work knowing that their licence has been revoked. What penalty can this bring?
    correct: A fine or up to six months in prison
    wrong:
      - Only the same fine as for a forgotten licence
      - No penalty, but a longer disqualification
      - No penalty, if the journey was necessary
    explanation: This is unlicensed driving, and after a revocation the penalty can be prison. Leaving a valid licence at home is a quite different and lesser matter.

- key: licence-lending-without-asking
  learningPoint: unlicensed-driving
  categories: [car, truck, motorcycle, moped]
  source: 1951:649 3 §
  sv:
    text: Du har hört att en bekant kan ha förlorat körkortet men lånar ut ditt fordon utan att fråga. Ryktet stämmer. Kan du straffas?
    correct: Ja, det räcker att jag var oaktsam
    wrong:
      - Nej, det är bara den som kör som kan straffas
      - Nej, eftersom jag inte visste säkert
      - Ja, men bara om jag själv följer med på färden
    explanation: Det är straffbart att med avsikt eller av oaktsamhet låta någon köra utan behörighet. Be att få se körkortet innan du lånar ut fordonet.
  en:
    text: You have heard that an acquaintance may have lost their licence, but lend your vehicle without asking. The rumour is true. Can you be punished?
    correct: Yes, being negligent is enough
    wrong:
      - No, only the driver can be punished
      - No, because I did not know for certain
      - Yes, but only if I ride along
    explanation: It is an offence to let someone drive unlicensed, whether deliberately or through negligence. Ask to see the licence before lending the vehicle.

- key: licence-cyclist-careless
  learningPoint: careless-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-cyclist-on-red
  source: 1951:649 1 §
  sv:
    text: Den vuxna cyklisten B kör i hög fart mot rött, rakt in bland de gående. Kan B dömas för vårdslöshet i trafik?
    correct: Ja, alla vägtrafikanter kan dömas
    wrong:
      - Nej, brottet gäller bara motorfordon
      - Ja, men bara om B också har körkort
      - Nej, inte om ingen av de gående skadas
    explanation: Varje vägtrafikant som väsentligt brister i omsorg och varsamhet kan dömas. Det behöver inte ha hänt någon olycka.
  en:
    text: Adult cyclist B rides through a red light at speed, straight among the pedestrians. Can B be convicted of carelessness in traffic?
    correct: Yes, any road user can be convicted
    wrong:
      - No, it covers only motor vehicles
      - Yes, but only if B has a licence
      - No, not if nobody is hurt
    explanation: Any road user who falls well short of the required care can be convicted. No accident need have happened.

- key: licence-street-race
  learningPoint: careless-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-street-race
  source: 1951:649 1 §; 1998:488 5 kap. 3 §; 1998:488 5 kap. 6 §
  sv:
    text: B och C kappkör i 100 km/h förbi barnen och döms för grov vårdslöshet i trafik. Vad riskerar de?
    correct: Fängelse i upp till två år och återkallat körkort
    wrong:
      - Höga böter och en varning, men inte fängelse
      - Återkallat körkort, men inget annat straff
      - Fängelse i högst en månad
    explanation: Den som visar uppenbar likgiltighet för andras liv kan få fängelse i högst två år. Körkortet återkallas dessutom, med minst ett års spärrtid.
  en:
    text: B and C race past the children at 100 km/h and are convicted of grossly careless driving. What do they risk?
    correct: Up to two years in prison and a revoked licence
    wrong:
      - A large fine and a warning, but not prison
      - A revoked licence, but no other penalty
      - At most one month in prison
    explanation: Someone plainly indifferent to others' lives can get up to two years in prison. The licence is also revoked, with at least a year's disqualification.

- key: licence-blocking-street
  learningPoint: careless-driving
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-blocking
  source: 1951:649 2 §
  sv:
    text: Förarna B och C står länge och pratar så att all trafik på gatan stoppas. Kan det vara straffbart?
    correct: Ja, de hindrar trafiken väsentligt i onödan
    wrong:
      - Nej, inte så länge de sitter kvar i fordonen
      - Nej, eftersom ingen utsätts för fara
      - Ja, men bara om de hindrar en ambulans
    explanation: Den som i onödan hindrar eller stör trafiken i väsentlig mån kan dömas till böter. Det krävs inte att någon utsätts för fara.
  en:
    text: Drivers B and C stop for a long chat, halting all traffic in the street. Can this be an offence?
    correct: Yes, they seriously and needlessly obstruct traffic
    wrong:
      - No, not while they stay in their vehicles
      - No, because nobody is put in danger
      - Yes, but only if they block an ambulance
    explanation: Anyone who needlessly obstructs or disturbs traffic to a serious degree can be fined. Nobody has to be put in danger.

- key: licence-leaving-without-fault
  learningPoint: leaving-the-scene
  categories: [car, truck, motorcycle, moped]
  image: scenes/licence-minor-collision
  source: 1951:649 5 §
  sv:
    text: B backar in i ditt fordon A, och B:s bil skadas. Du har bråttom och kör i väg utan att säga vem du är. Kan du dömas för smitning?
    correct: Ja, även om olyckan inte var mitt fel
    wrong:
      - Nej, eftersom B orsakade olyckan
      - Nej, eftersom ingen människa skadades
      - Ja, men bara om polisen redan var tillkallad
    explanation: Alla som har haft del i en olycka, med eller utan skuld, ska stanna och uppge namn och adress. Det gäller också när bara egendom har skadats.
  en:
    text: B reverses into your vehicle A, and B's car is damaged. You are in a hurry and drive off without saying who you are. Can you be convicted of leaving the scene?
    correct: Yes, even if it was not my fault
    wrong:
      - No, because B caused the accident
      - No, because nobody was injured
      - Yes, but only if the police had been called
    explanation: Everyone involved in an accident, at fault or not, must stay and give their name and address. This also applies when only property is damaged.

- key: licence-speed-camera
  learningPoint: driver-responsibility
  categories: [car, truck, motorcycle, moped]
  image: signs/E24
  source: 1998:1276 14 kap. 3 §; 1998:1276 3 kap. 17 §
  sv:
    text: Du lånar en väns fordon och fotograferas när du kör för fort efter det här märket. Vem kan få böter för fortkörningen?
    correct: Jag, som körde
    wrong:
      - Vännen, som äger fordonet
      - Vi båda, med hälften var
      - Den som har tecknat försäkringen
    explanation: Det är föraren som ansvarar för hastigheten. Ägaren straffas inte för att någon annan har kört för fort.
  en:
    text: You borrow a friend's vehicle and are photographed speeding after this sign. Who can be fined for the speeding?
    correct: I can, as the driver
    wrong:
      - My friend, as the owner
      - Both of us, half each
      - Whoever took out the insurance
    explanation: The driver is responsible for the speed. The owner is not punished for someone else's speeding.
