- key: moped-gear-class-two-scooter
  learningPoint: helmet-duty
  categories: [moped]
  free: true
  image: diagrams/moped-data-slow
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Du ska köra den här skotern, en klass II utan trampor, 500 meter på en cykelbana. Vad måste du ha på huvudet?
    correct: En godkänd skyddshjälm
    wrong:
      - Minst en cykelhjälm
      - Inget, om jag har fyllt 15 år
      - Inget, så länge jag är på cykelbanan
    explanation: Kravet på skyddshjälm gäller båda klasserna, oavsett ålder och sträcka. Cykelhjälm räcker för föraren bara på en klass II som är byggd för att trampas.
  en:
    text: You are going to ride this scooter, a class II without pedals, 500 metres along a cycle path. What must you wear on your head?
    correct: An approved protective helmet
    wrong:
      - At least a cycle helmet
      - Nothing, if I have turned 15
      - Nothing, as long as I am on the cycle path
    explanation: A protective helmet is required on both classes, whatever your age and the distance. A cycle helmet is enough for the rider only on a class II built to be pedalled.

- key: moped-gear-one-helmet
  learningPoint: helmet-duty
  categories: [moped]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Din EU-moped är byggd för två, men du och din jämnåriga kompis har bara en hjälm. Hur löser ni det lagligt?
    correct: Kompisen får ta sig hem på annat sätt
    wrong:
      - Kompisen tar hjälmen och jag kör utan
      - Kompisen lånar en cykelhjälm
      - Jag tar hjälmen och kör i 25 km/h
    explanation: Alla som färdas på mopeden ska ha skyddshjälm. En cykelhjälm duger bara för passagerare under sju år, och låg fart ger inget undantag.
  en:
    text: Your EU moped is built for two, but you and a friend of your age have only one helmet. How do you solve this legally?
    correct: My friend has to get home some other way
    wrong:
      - My friend takes the helmet and I go without
      - My friend borrows a cycle helmet
      - I take the helmet and ride at 25 km/h
    explanation: Everyone on the moped must wear a protective helmet. A cycle helmet will only do for passengers under seven, and low speed is no exception.

- key: moped-gear-six-year-old
  learningPoint: helmet-exceptions
  categories: [moped]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Du ska skjutsa din sexåriga lillebror på en moped där han får åka. Vad gäller för hans huvudskydd?
    correct: Han får ha en cykelhjälm som passar
    wrong:
      - Han måste ha mopedhjälm, även om den är för stor
      - Han behöver inget om han sitter i barnsits
      - Han behöver inget på klass II
    explanation: Passagerare under sju år får använda ett annat lämpligt huvudskydd i stället för skyddshjälm. Helt utan skydd får han inte åka.
  en:
    text: You are going to carry your six-year-old brother on a moped that he may ride on. What applies to his head protection?
    correct: He may wear a cycle helmet that fits
    wrong:
      - He must wear a moped helmet, even if it is too big
      - He needs none if he is in a child seat
      - He needs none on class II
    explanation: Passengers under seven may use other suitable head protection instead of a protective helmet. He may not travel with no protection at all.

- key: moped-gear-moped-car-belt
  learningPoint: helmet-exceptions
  categories: [moped]
  image: diagrams/moped-car
  source: 1998:1276 4 kap. 9 §; 1998:1276 4 kap. 10 §
  sv:
    text: Mopedbilen på bilden har kaross och bilbälten. Vad måste du använda när du kör den?
    correct: Bälte, men inte hjälm
    wrong:
      - Både bälte och hjälm
      - Antingen bälte eller hjälm, jag väljer själv
      - Hjälm, men inte bälte
    explanation: Finns det bälten i en moped med kaross ska de användas, och då behövs ingen hjälm. Du kan inte välja bort bältet genom att ta på hjälm.
  en:
    text: The moped car in the picture has a body and seat belts. What must you use when you drive it?
    correct: The belt, but not a helmet
    wrong:
      - Both the belt and a helmet
      - Either the belt or a helmet, as I choose
      - A helmet, but not the belt
    explanation: If a moped with a body has belts they must be worn, and no helmet is then needed. You cannot opt out of the belt by wearing a helmet.

- key: moped-gear-open-quad
  learningPoint: helmet-exceptions
  categories: [moped]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Du kör en öppen fyrhjuling som är registrerad som moped klass I. Behöver du hjälm?
    correct: Ja, eftersom den saknar kaross och bälte
    wrong:
      - Nej, kravet gäller bara på två hjul
      - Ja, men bara utanför tättbebyggt område
      - Nej, den räknas som mopedbil
    explanation: Undantaget för tre- och fyrhjuliga mopeder kräver både kaross och att bältet används. Fyra hjul räcker alltså inte.
  en:
    text: You are riding an open quad that is registered as a class I moped. Do you need a helmet?
    correct: Yes, because it has no body or seat belt
    wrong:
      - No, that is only for two-wheelers
      - Yes, but only outside built-up areas
      - No, it counts as a moped car
    explanation: The exception for three- and four-wheeled mopeds requires both a body and a belt in use. Four wheels are not enough.

- key: moped-gear-best-helmet
  learningPoint: helmet-choice
  categories: [moped]
  image: diagrams/moped-helmet-choice
  source: vehicle technology
  sv:
    text: Vilken hjälm skyddar bäst om du kör omkull med mopeden?
    correct: Hjälm B
    wrong:
      - Hjälm A
      - Hjälm C
      - B och C skyddar lika bra
    explanation: Integralhjälmen täcker också hakan och ansiktet, som ofta tar i marken. En öppen hjälm kan vara godkänd men lämnar dem oskyddade.
  en:
    text: Which helmet protects you best if you come off your moped?
    correct: Helmet B
    wrong:
      - Helmet A
      - Helmet C
      - B and C protect equally well
    explanation: The full-face helmet also covers the chin and face, which often hit the ground. An open-face helmet may be approved but leaves them unprotected.

- key: moped-gear-e-mark
  learningPoint: helmet-choice
  categories: [moped]
  image: diagrams/moped-helmet-label
  source: UN Regulation 22
  sv:
    text: Den här etiketten sitter på hjälmens hakband. Vad visar den?
    correct: Att hjälmen är typgodkänd
    wrong:
      - Att hjälmen är avsedd för elmopeder
      - Att hjälmen har storlek 5
      - Att hjälmen håller i fem år
    explanation: E-märket visar att hjälmtypen är provad och godkänd. Siffran anger vilket land som godkände den, inte storlek eller livslängd.
  en:
    text: This label is on the helmet's chin strap. What does it show?
    correct: That the helmet is type-approved
    wrong:
      - That the helmet is meant for electric mopeds
      - That the helmet is size 5
      - That the helmet lasts five years
    explanation: The E mark shows that the helmet type has been tested and approved. The number shows which country approved it, not its size or lifespan.

- key: moped-gear-helmet-fit
  learningPoint: helmet-choice
  categories: [moped]
  source: vehicle technology
  sv:
    text: Du provar en hjälm och vrider på den med händerna. Hur känns rätt storlek?
    correct: Den sitter tätt, så att kinderna följer med
    wrong:
      - Den glider lätt runt huvudet
      - Den har plats för en tjock mössa
      - Den trycker så att pannan värker
    explanation: Hjälmen ska ligga an runt hela huvudet utan att göra ont. En för stor hjälm kan vrida sig eller åka av i en olycka.
  en:
    text: You try on a helmet and twist it with your hands. How does the right size feel?
    correct: It is snug, so that my cheeks move with it
    wrong:
      - It slides easily round my head
      - It has room for a thick woolly hat
      - It presses so that my forehead aches
    explanation: The helmet should touch your head all round without hurting. One that is too big can twist or come off in an accident.

- key: moped-gear-open-strap
  learningPoint: helmet-choice
  categories: [moped]
  source: vehicle technology
  sv:
    text: Din hjälm sitter tätt, så du funderar på att strunta i hakbandet. Vad är risken?
    correct: Hjälmen kan slitas av innan huvudet slår i
    wrong:
      - Ingen, så länge det är en integralhjälm
      - Bara att bandet fladdrar och stör
      - Ingen under 30 km/h
    explanation: Krafterna i en krock kan dra av även en tät integralhjälm. Utan spänt hakband kan du alltså vara helt oskyddad när du landar.
  en:
    text: Your helmet fits snugly, so you are thinking of leaving the chin strap undone. What is the risk?
    correct: The helmet can be torn off before my head hits
    wrong:
      - None, as long as it is a full-face helmet
      - Only that the strap flaps and distracts me
      - None below 30 km/h
    explanation: The forces in a crash can pull off even a snug full-face helmet. With the strap undone you may be completely unprotected when you land.

- key: moped-gear-after-impact
  learningPoint: helmet-care
  categories: [moped]
  free: true
  source: vehicle technology
  sv:
    text: Du har kört omkull och slagit hjälmen hårt i asfalten. Den har bara några repor. Vad gör du med den?
    correct: Byter ut den
    wrong:
      - Använder den, eftersom skalet är helt
      - Lackar över reporna
      - Sparar den åt passagerare
    explanation: Det stötdämpande lagret under skalet kan vara hoptryckt utan att det syns. Då skyddar hjälmen sämre nästa gång, vem som än bär den.
  en:
    text: You have fallen and hit your helmet hard on the asphalt. It has only a few scratches. What do you do with it?
    correct: Replace it
    wrong:
      - Keep using it, as the shell is intact
      - Paint over the scratches
      - Keep it for passengers
    explanation: The shock-absorbing layer under the shell may be crushed without showing it. The helmet then protects less well next time, whoever wears it.

- key: moped-gear-cleaning
  learningPoint: helmet-care
  categories: [moped]
  source: vehicle technology
  sv:
    text: Vad bör du använda för att få bort insekter och smuts från hjälmen?
    correct: Ljummet vatten och mild tvål
    wrong:
      - En trasa med lite bensin
      - Samma avfettning som till motorn
      - Aceton
    explanation: Bensin och andra lösningsmedel kan göra skalet sprött och förstöra det dämpande lagret. Skadan behöver inte synas.
  en:
    text: What should you use to get insects and dirt off your helmet?
    correct: Lukewarm water and mild soap
    wrong:
      - A cloth with a little petrol
      - The same degreaser as for the engine
      - Acetone
    explanation: Petrol and other solvents can make the shell brittle and destroy the absorbing layer. The damage may not be visible.

- key: moped-gear-scratched-visor
  learningPoint: visor
  categories: [moped]
  image: scenes/moped-night-meeting
  source: driving technique
  sv:
    text: Du kör moped A och ditt visir är fullt av små repor. Vad händer när du möter bilen?
    correct: Ljuset sprids i reporna och bländar mig
    wrong:
      - Reporna dämpar det starka ljuset
      - Inget, repor stör bara i solsken
      - Bilen ser ut att stå still
    explanation: Varje repa bryter ljuset och lägger en slöja över synfältet. Byt ett repigt visir, annars kan du missa både vägkanten och gående.
  en:
    text: You are riding moped A and your visor is covered in small scratches. What happens when you meet the car?
    correct: The light scatters in the scratches and dazzles me
    wrong:
      - The scratches soften the bright light
      - Nothing, as scratches only matter in sunshine
      - The car appears to stand still
    explanation: Each scratch bends the light and casts a veil over your view. Replace a scratched visor, or you may miss both the road edge and pedestrians.

- key: moped-gear-tinted-visor
  learningPoint: visor
  categories: [moped]
  source: driving technique
  sv:
    text: Du kör till en kompis i solsken med mörkt visir och ska hem sent på kvällen. Hur planerar du?
    correct: Jag tar med ett klart visir och byter
    wrong:
      - Jag behåller det mörka, som skyddar mot bländning
      - Jag kör hem med visiret uppfällt
      - Jag behåller det mörka och använder helljus
    explanation: Ett tonat visir tar bort för mycket ljus i mörker. Med visiret uppfällt ser du bättre, men då är ögonen oskyddade mot insekter och grus.
  en:
    text: You ride to a friend's in sunshine with a dark visor and will go home late at night. How do you plan?
    correct: I take a clear visor along and swap
    wrong:
      - I keep the dark one, which protects against dazzle
      - I ride home with the visor up
      - I keep the dark one and use main beam
    explanation: A tinted visor removes too much light in the dark. With the visor up you see better, but your eyes are then unprotected from insects and grit.

- key: moped-gear-hot-day
  learningPoint: clothing
  categories: [moped]
  source: driving technique; physiology
  sv:
    text: Det är 28 grader varmt och du ska köra moped till badplatsen. Vad bör du ha på dig förutom hjälm?
    correct: Jacka, långbyxor, handskar och rejäla skor
    wrong:
      - Shorts och t-tröja, om jag har varselväst
      - Långbyxor, linne och sandaler
      - Vad som helst, om jag håller mig under 30 km/h
    explanation: Asfalten är lika hård en varm dag, och bar hud skadas även i låg fart. En väst gör dig synlig men skyddar inte när du faller.
  en:
    text: It is 28 degrees and you are riding your moped to the beach. What should you wear besides a helmet?
    correct: A jacket, long trousers, gloves and sturdy shoes
    wrong:
      - Shorts and a T-shirt, if I wear a high-visibility vest
      - Long trousers, a vest top and sandals
      - Anything, if I stay below 30 km/h
    explanation: Asphalt is just as hard on a hot day, and bare skin is injured even at low speed. A vest makes you visible but does not protect you in a fall.

- key: moped-gear-rucksack-over-vest
  learningPoint: clothing
  categories: [moped]
  source: driving technique
  sv:
    text: Du kör moped i mörker med reflexväst och en stor svart ryggsäck utanpå. Vad är problemet?
    correct: De som kommer bakifrån ser knappt reflexerna
    wrong:
      - Inget, baklyset syns tillräckligt bra
      - De mötande bländas av västen
      - Inget, reflexer behövs bara framåt
    explanation: Snabbare trafik hinner ikapp dig bakifrån, och ett litet baklyse är lätt att missa. Sätt västen eller ett reflexöverdrag utanpå ryggsäcken.
  en:
    text: You are riding your moped in the dark in a reflective vest with a big black rucksack over it. What is the problem?
    correct: Those coming from behind can hardly see the reflectors
    wrong:
      - None, as my rear light shows well enough
      - Oncoming drivers are dazzled by the vest
      - None, as reflectors are only needed in front
    explanation: Faster traffic catches up with you from behind, and one small rear light is easy to miss. Put the vest or a reflective cover over the rucksack.

- key: moped-gear-long-scarf
  learningPoint: clothing
  categories: [moped]
  source: driving technique
  sv:
    text: Din passagerare har en lång halsduk som hänger löst. Varför ska den stoppas in?
    correct: Den kan dras in i bakhjulet
    wrong:
      - Den ökar luftmotståndet och förbrukningen
      - Den kan tolkas som ett tecken för sväng
      - Den gör att mitt visir immar igen
    explanation: Löst tyg som fastnar i hjulet eller kedjan kan dras åt runt halsen och låsa hjulet. Även långa remmar och skosnören kan fastna.
  en:
    text: Your passenger has a long scarf hanging loose. Why should it be tucked in?
    correct: It can be drawn into the rear wheel
    wrong:
      - It increases drag and fuel consumption
      - It can be mistaken for a turn signal
      - It makes the inside of my visor mist up
    explanation: Loose fabric caught in the wheel or chain can tighten round the neck and lock the wheel. Long straps and laces can also get caught.

- key: moped-gear-long-seat
  learningPoint: passenger-count
  categories: [moped]
  image: diagrams/moped-with-plate
  source: 1998:1276 6 kap. 3 §
  sv:
    text: Vad avgör om du får skjutsa en kompis på din EU-moped?
    correct: Att mopeden är byggd för två personer
    wrong:
      - Att sadeln är så lång att båda får plats
      - Att min prövotid är slut
      - Att jag har fyllt 18 år
    explanation: Du får inte ta med fler än mopeden är byggd för, och det framgår av registreringsbeviset. Någon särskild ålder eller körkortstid krävs inte.
  en:
    text: What decides whether you may carry a friend on your EU moped?
    correct: That the moped is built for two people
    wrong:
      - That the seat is long enough for both of us
      - That my probation has ended
      - That I have turned 18
    explanation: You may not carry more people than the moped is built for, which the registration certificate shows. No particular age or time with a licence is required.

- key: moped-gear-three-up
  learningPoint: passenger-count
  categories: [moped]
  source: 1998:1276 6 kap. 3 §
  sv:
    text: Din moped klass I är byggd för två. Får du skjutsa två små syskon, som tillsammans väger mindre än en vuxen?
    correct: Nej, bara ett av dem
    wrong:
      - Ja, eftersom maxlasten inte överskrids
      - Ja, om båda är under tio år
      - Ja, om den ena står framför mig
    explanation: Antalet personer får inte vara större än mopeden är byggd för, oavsett vad de väger. Undantaget för barn i barnsits gäller inte klass I.
  en:
    text: Your class I moped is built for two. May you carry two small siblings who together weigh less than one adult?
    correct: No, only one of them
    wrong:
      - Yes, because the maximum load is not exceeded
      - Yes, if both are under ten
      - Yes, if one stands in front of me
    explanation: The number of people may not exceed what the moped is built for, whatever they weigh. The exception for children in child seats does not apply to class I.

- key: moped-gear-child-seat
  learningPoint: passenger-count
  categories: [moped]
  source: 1998:1276 6 kap. 3 §
  sv:
    text: Du är 16 år. Din moped klass II är byggd för en person men har en lämplig barnsits och ekerskydd. Vem får du skjutsa?
    correct: Ett barn under tio år
    wrong:
      - Ett barn under femton år
      - Två barn under sex år
      - Ingen alls
    explanation: Den som har fyllt 15 får skjutsa ett barn under tio år på en sådan klass II. För två barn under sex år måste föraren ha fyllt 18 och båda ha en lämplig sits.
  en:
    text: You are 16. Your class II moped is built for one person but has a suitable child seat and spoke guards. Whom may you carry?
    correct: One child under ten
    wrong:
      - One child under fifteen
      - Two children under six
      - Nobody at all
    explanation: From 15 you may carry one child under ten on such a class II. For two children under six, the rider must be 18 and both need a suitable seat.

- key: moped-gear-a-tractor-seat
  learningPoint: passenger-count
  categories: [moped]
  image: diagrams/moped-a-tractor
  source: 1998:1276 4 kap. 6 a §; 1998:1276 4 kap. 10 §
  sv:
    text: Din A-traktor har en passagerarplats. Två kompisar vill åka med. Vad gäller?
    correct: Bara en får åka med
    wrong:
      - Båda får åka, om de delar på sätet och bältet
      - Båda får åka, om den ena sitter på flaket
      - Båda får åka en kort sträcka
    explanation: I en A-traktor ska passagerare sitta på en plats som är avsedd för dem, en person per plats. Flaket är ingen passagerarplats.
  en:
    text: Your A-tractor has one passenger seat. Two friends want a lift. What applies?
    correct: Only one may come along
    wrong:
      - Both may come if they share the seat and the belt
      - Both may come if one sits on the load bed
      - Both may come a short way
    explanation: In an A-tractor, passengers must use a seat intended for them, one person per seat. The load bed is not a passenger seat.

- key: moped-gear-fourteen-year-old
  learningPoint: passenger-duty
  categories: [moped]
  source: 1998:1276 4 kap. 9 §
  sv:
    text: Du är 15 år och skjutsar en 14-åring som inte har hjälm. Vem ansvarar för att hon använder hjälm?
    correct: Jag, som förare
    wrong:
      - Hon själv
      - Hennes vårdnadshavare
      - Den som äger mopeden
    explanation: Föraren ska se till att passagerare under 15 år har hjälm och kan få böter annars. Först från 15 år ansvarar passageraren själv.
  en:
    text: You are 15 and are carrying a 14-year-old who has no helmet. Who is responsible for her wearing one?
    correct: I am, as the rider
    wrong:
      - She is
      - Her parent or guardian
      - The moped's owner
    explanation: The rider must make sure that passengers under 15 wear a helmet and can be fined otherwise. Only from 15 is the passenger responsible.

- key: moped-gear-passenger-in-bend
  learningPoint: passenger-technique
  categories: [moped]
  image: signs/A2
  source: driving technique
  sv:
    text: Du skjutsar en ovan passagerare och närmar dig det här märket. Hur ska hon göra i kurvorna?
    correct: Sitta stilla och luta lika mycket som jag
    wrong:
      - Luta åt motsatt håll, som motvikt
      - Luta sig inåt så långt hon kan
      - Sträcka ut det inre benet
    explanation: När ni följer mopedens lutning tillsammans går den dit du styr. Lutar passageraren åt ett annat håll ändras kursen mitt i kurvan.
  en:
    text: You are carrying an inexperienced passenger and approach this sign. What should she do in the bends?
    correct: Sit still and lean as much as I do
    wrong:
      - Lean the other way to balance us
      - Lean in as far as she can
      - Stick out her inside leg
    explanation: When you both follow the moped's lean, it goes where you steer. If the passenger leans another way, your line changes in mid-bend.

- key: moped-gear-passenger-at-red
  learningPoint: passenger-technique
  categories: [moped]
  image: signs/SIG1
  source: driving technique
  sv:
    text: Du stannar mopeden vid den här signalen. Vad ska din passagerare göra med fötterna?
    correct: Ha kvar dem på fotstöden
    wrong:
      - Sätta ned båda och hjälpa till med balansen
      - Sätta ned samma fot som jag
      - Låta dem hänga strax över marken
    explanation: Det är föraren som håller balansen. En passagerare som flyttar fötterna rubbar mopeden och sitter inte stadigt när du startar igen.
  en:
    text: You stop your moped at this signal. What should your passenger do with their feet?
    correct: Keep them on the footrests
    wrong:
      - Put both down and help with the balance
      - Put down the same foot as I do
      - Let them hang just above the ground
    explanation: It is the rider who keeps the balance. A passenger who moves their feet unsettles the moped and is not secure when you move off again.

- key: moped-gear-gap-with-passenger
  learningPoint: passenger-technique
  categories: [moped]
  free: true
  image: diagrams/moped-passenger
  source: physics; driving technique
  sv:
    text: Du skjutsar för första gången och ska köra ut på en större väg. Vad måste du ändra jämfört med när du kör ensam?
    correct: Vänta på en större lucka och bromsa tidigare
    wrong:
      - Bromsa senare, för tyngden ger grepp
      - Sluta använda bakbromsen
      - Inget, om mopeden är byggd för två
    explanation: Den lilla motorn och bromsarna har mycket mer vikt att arbeta med. Det tar längre tid att få upp farten och du behöver mer plats för att stanna.
  en:
    text: You are carrying a passenger for the first time and are about to join a main road. What must you change compared with riding alone?
    correct: Wait for a bigger gap and brake earlier
    wrong:
      - Brake later, as the weight adds grip
      - Stop using the rear brake
      - Nothing, if the moped is built for two
    explanation: The small engine and brakes have much more weight to deal with. It takes longer to gain speed and you need more room to stop.

- key: moped-gear-headlight-with-load
  learningPoint: passenger-technique
  categories: [moped]
  source: vehicle technology
  sv:
    text: Mötande förare blinkar åt dig när du skjutsar i mörker, fast du har halvljus. Vad är den troliga orsaken?
    correct: Baken har sjunkit, så att ljuset pekar för högt
    wrong:
      - Framgaffeln har tryckts ihop, så att ljuset pekar för lågt
      - Lampan lyser starkare när motorn arbetar hårt
      - Passageraren skymmer baklyset
    explanation: Vikt långt bak får mopeden att luta bakåt, och då kan halvljuset blända. Justera fjädringen eller strålkastaren enligt instruktionsboken.
  en:
    text: Oncoming drivers flash at you when you carry a passenger in the dark, although you are on dipped beam. What is the likely cause?
    correct: The rear has sunk, so the light points too high
    wrong:
      - The front fork is compressed, so the light points too low
      - The bulb is brighter when the engine works hard
      - The passenger hides the rear light
    explanation: Weight at the back tilts the moped backwards, and the dipped beam can then dazzle. Adjust the suspension or headlight as the handbook describes.

- key: moped-gear-bag-on-rack
  learningPoint: load
  categories: [moped]
  image: diagrams/moped-load-choice
  source: physics
  sv:
    text: Du flyttar en tung väska från B till A och spänner fast den. Hur förändras mopeden?
    correct: Framhjulet blir lättare och styrningen vingligare
    wrong:
      - Framhjulet pressas ned och styrningen blir tyngre
      - Bakhjulet avlastas och börjar lättare att spinna
      - Den går stadigare, eftersom tyngdpunkten hamnar högre
    explanation: Vid A ligger vikten högt och bakom bakhjulet, så den lyfter framvagnen som på en gungbräda. En högre tyngdpunkt gör mopeden svårare att balansera, inte stadigare.
  en:
    text: You move a heavy bag from B to A and strap it down. How does the moped change?
    correct: The front wheel gets lighter and the steering wobbly
    wrong:
      - The front wheel is pressed down and the steering heavy
      - The rear wheel is unloaded and spins more easily
      - It is steadier, because the centre of gravity is higher
    explanation: At A the weight is high and behind the rear wheel, so it lifts the front like a seesaw. A higher centre of gravity makes the moped harder to balance, not steadier.

- key: moped-gear-bag-over-lamp
  learningPoint: load
  categories: [moped]
  image: diagrams/moped-load-covers-lamp
  source: 1998:1276 3 kap. 78 §
  sv:
    text: Träningsväskan sitter stadigt men hänger ned över baklyset. Får du köra så i dagsljus?
    correct: Nej, jag måste lasta om
    wrong:
      - Ja, baklyset behövs bara i mörker
      - Ja, om jag höjer armen när jag bromsar
      - Ja, om väskan har reflex
    explanation: Last får inte skymma lyktor, bromsljus eller blinkers. De bakom behöver se att du bromsar även mitt på dagen.
  en:
    text: Your sports bag is firmly secured but hangs over the rear light. May you ride like this in daylight?
    correct: No, I must reload it
    wrong:
      - Yes, the rear light is only needed in the dark
      - Yes, if I raise my arm when I brake
      - Yes, if the bag has a reflector
    explanation: A load may not hide lamps, the brake light or indicators. Those behind need to see you braking even in the middle of the day.

- key: moped-gear-bulky-box
  learningPoint: load
  categories: [moped]
  source: 1998:1276 6 kap. 4 §
  sv:
    text: Du har köpt en bildskärm. Kartongen är lätt, men så stor att du inte kan vrida styret fullt när den står framför dig. Får du köra?
    correct: Nej, den är för stor
    wrong:
      - Ja, eftersom den väger mindre än maxlasten
      - Ja, om jag ser över kartongen
      - Ja, om den är fastspänd
    explanation: Gods får varken vara så tungt eller så stort att mopeden inte kan manövreras säkert. Det räcker alltså inte att vikten är tillåten.
  en:
    text: You have bought a monitor. The box is light, but so big that you cannot turn the handlebars properly with it in front of you. May you ride?
    correct: No, it is too big
    wrong:
      - Yes, because it weighs less than the maximum load
      - Yes, if I can see over the box
      - Yes, if it is strapped down
    explanation: Goods may be neither so heavy nor so large that the moped cannot be manoeuvred safely. So a permitted weight is not enough.

- key: moped-gear-weight-left
  learningPoint: load-weight
  categories: [moped]
  source: vehicle technology
  sv:
    text: Enligt instruktionsboken får förare, passagerare och bagage väga högst 150 kg. Du väger 65 kg och kompisen 75 kg, med kläder och hjälm. Hur mycket bagage kan ni ta?
    correct: 10 kg
    wrong:
      - 20 kg
      - 75 kg
      - 85 kg
    explanation: Ni väger 140 kg tillsammans, så 10 kg återstår. Gränsen i boken omfattar både dig och passageraren.
  en:
    text: The handbook says that rider, passenger and luggage may weigh at most 150 kg. You weigh 65 kg and your friend 75 kg, with clothes and helmets. How much luggage can you take?
    correct: 10 kg
    wrong:
      - 20 kg
      - 75 kg
      - 85 kg
    explanation: Together you weigh 140 kg, so 10 kg remains. The limit in the handbook includes both you and the passenger.

- key: moped-gear-tow-cyclist
  learningPoint: towing
  categories: [moped]
  image: scenes/moped-cyclist-alongside
  source: 1998:1276 6 kap. 5 §
  sv:
    text: Din kompis på cykel B vill hålla i din axel och dras med av moped A. Vem bryter då mot reglerna?
    correct: Både jag och kompisen
    wrong:
      - Bara jag, som kör motorfordonet
      - Bara kompisen
      - Ingen, om vi håller cykelfart
    explanation: En mopedförare får inte dra en annan trafikant, och en cyklist får inte låta sig dras. En liten vingling räcker för att båda ska falla.
  en:
    text: Your friend on bicycle B wants to hold your shoulder and be pulled along by moped A. Who would be breaking the rules?
    correct: Both my friend and I
    wrong:
      - Only I, as I am on the motor vehicle
      - Only my friend
      - Neither, if we keep to cycling speed
    explanation: A moped rider may not pull another road user, and a cyclist may not be pulled. One small wobble is enough to bring you both down.

- key: moped-gear-out-of-petrol
  learningPoint: towing
  categories: [moped]
  source: 1998:1276 6 kap. 5 §
  sv:
    text: Bensinen tar slut två kilometer hemifrån. Vilket sätt att få hem mopeden är tillåtet?
    correct: Jag går och leder den hela vägen
    wrong:
      - Jag styr medan en bil bogserar sakta med lina
      - En kompis på moped skjuter på med foten
      - Jag håller i en A-traktor
    explanation: På väg får du inte låta mopeden dras eller skjutas av ett annat fordon, hur sakta det än går. Led den, hämta bensin eller frakta den på ett släp.
  en:
    text: You run out of petrol two kilometres from home. Which way of getting the moped home is allowed?
    correct: I walk and wheel it all the way
    wrong:
      - I steer while a car tows me slowly on a rope
      - A friend on a moped pushes me with a foot
      - I hold on to an A-tractor
    explanation: On a road you may not let your moped be pulled or pushed by another vehicle, however slowly. Wheel it, fetch petrol or carry it on a trailer.

- key: moped-gear-ride-in-trailer
  learningPoint: trailer
  categories: [moped]
  source: 1998:1276 4 kap. 15 b §
  sv:
    text: Du har ett tillåtet släp efter din EU-moped. Får din lillasyster åka i det?
    correct: Nej, ingen får åka i släpet
    wrong:
      - Ja, om hon har hjälm
      - Ja, om hon är under tio år och sitter ned
      - Ja, om jag kör högst 25 km/h
    explanation: Ett släp efter en moped klass I får inte användas för att transportera personer. Hjälm, ålder och fart ändrar inte det.
  en:
    text: You have a legal trailer behind your EU moped. May your little sister ride in it?
    correct: No, nobody may ride in the trailer
    wrong:
      - Yes, if she wears a helmet
      - Yes, if she is under ten and sits down
      - Yes, if I ride at no more than 25 km/h
    explanation: A trailer behind a class I moped may not be used to carry people. A helmet, her age and your speed do not change that.

- key: moped-gear-trailer-width
  learningPoint: trailer
  categories: [moped]
  source: 1998:1276 4 kap. 15 a §
  sv:
    text: Hur brett får ett släp efter en tvåhjulig moped klass I vara som mest?
    correct: 125 centimeter
    wrong:
      - 80 centimeter
      - 200 centimeter
      - Lika brett som styret
    explanation: Gränsen är 125 centimeter för en tvåhjulig klass I. Släpet kan alltså vara bredare än mopeden, vilket du måste tänka på nära kanten.
  en:
    text: What is the greatest permitted width of a trailer behind a two-wheeled class I moped?
    correct: 125 centimetres
    wrong:
      - 80 centimetres
      - 200 centimetres
      - As wide as the handlebars
    explanation: The limit is 125 centimetres for a two-wheeled class I. The trailer can therefore be wider than the moped, which you must remember near the edge.
