- key: warning-which-sign-commands
  learningPoint: sign-groups
  categories: [car, truck, motorcycle, moped]
  image: diagrams/warning-sign-groups
  source: 2007:90 2 kap. 1 §; 2007:90 2 kap. 10 §
  sv:
    text: Vilket av märkena hör till den grupp som talar om vad du måste göra?
    correct: Märke A
    wrong:
      - Märke B
      - Märke C
      - Märke D
    explanation: Runda blå märken är påbudsmärken och visar vad du måste göra. Det runda märket med röd kant visar i stället vad du inte får göra.
  en:
    text: Which of the signs belongs to the group that tells you what you must do?
    correct: Sign A
    wrong:
      - Sign B
      - Sign C
      - Sign D
    explanation: Round blue signs are mandatory signs and show what you must do. The round sign with a red border shows what you must not do.

- key: warning-snow-covered-triangle
  learningPoint: sign-groups
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 4 §; 2007:90 2 kap. 5 §
  sv:
    text: Ett vägmärke är täckt av snö. Du ser att det är en triangel med spetsen uppåt. Vad ska du räkna med?
    correct: En fara längre fram
    wrong:
      - Väjningsplikt i nästa korsning
      - Ett förbud som börjar här
      - En påbjuden körriktning
    explanation: En triangel med spetsen uppåt är ett varningsmärke, så sänk farten och spana efter faran. Märket för väjningsplikt har spetsen nedåt.
  en:
    text: A road sign is covered in snow. You can see that it is a triangle pointing upwards. What should you expect?
    correct: A hazard further on
    wrong:
      - A duty to give way at the next junction
      - A prohibition that starts here
      - A mandatory direction
    explanation: A triangle pointing upwards is a warning sign, so slow down and look for the hazard. The Give way sign points downwards.

- key: warning-ban-above-left-lane
  learningPoint: sign-placement
  categories: [car, truck, motorcycle, moped]
  image: signs/C7
  source: 2007:90 2 kap. 3 §
  sv:
    text: Vägen har två körfält i din riktning. Det här märket hänger rakt över det vänstra. Var gäller förbudet?
    correct: I det vänstra körfältet
    wrong:
      - I båda körfälten i min riktning
      - På hela vägen i båda riktningarna
      - På nästa väg till vänster
    explanation: Ett förbudsmärke över körbanan gäller det körfält som det hänger över. Skulle det gälla båda körfälten hade det stått vid sidan av vägen eller hängt över båda.
  en:
    text: The road has two lanes in your direction. This sign hangs directly above the left one. Where does the prohibition apply?
    correct: In the left-hand lane
    wrong:
      - In both lanes in my direction
      - On the whole road in both directions
      - On the next road to the left
    explanation: A prohibitory sign above the carriageway applies to the lane that it hangs over. To cover both lanes it would stand beside the road or hang over both.

- key: warning-illuminated-overtaking-ban
  learningPoint: illuminated-signs
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 1 kap. 4 §; 1998:1276 2 kap. 2 §
  sv:
    text: En mörk tavla vid vägen tänds och visar märket för omkörningsförbud med lysande röd ring. Vad gäller?
    correct: Förbudet gäller som på ett vanligt märke
    wrong:
      - Det är ett råd som jag själv får bedöma
      - Förbudet gäller om det också finns ett plåtmärke
      - Det förvarnar om ett förbud längre fram
    explanation: Vägmärken får vara lysande på mörk botten och betyder då samma sak som annars. Den röda ringen visar att det är ett förbud och inte ett råd.
  en:
    text: A dark panel by the road lights up and shows the No overtaking sign with a glowing red ring. What applies?
    correct: The ban applies as on an ordinary sign
    wrong:
      - It is advice that I may judge for myself
      - The ban applies if there is a metal sign too
      - It gives notice of a ban further on
    explanation: Road signs may be illuminated on a dark background, and they mean the same as usual. The red ring shows that this is a prohibition, not advice.

- key: warning-limit-after-warning
  learningPoint: warning-meaning
  categories: [car, truck, motorcycle, moped]
  image: signs/A1-left
  source: 2007:90 2 kap. 4 §; 1998:1276 3 kap. 14 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du passerar det här märket på en väg där gränsen är 70 km/h. Hur påverkas din hastighet?
    correct: Gränsen är kvar, men jag ska anpassa farten till kurvan
    wrong:
      - Gränsen sänks till 50 km/h tills jag är igenom kurvan
      - Gränsen sänks till 30 km/h fram till nästa korsning
      - Inte alls, för kurvan är byggd för den skyltade hastigheten
    explanation: Ett varningsmärke ändrar inte hastighetsgränsen. Du är ändå skyldig att hålla tillräckligt låg fart i skarpa kurvor, och det kan vara långt under gränsen.
  en:
    text: You pass this sign on a road where the limit is 70 km/h. How is your speed affected?
    correct: The limit stays, but I must adapt my speed to the bend
    wrong:
      - The limit drops to 50 km/h until I am through the bend
      - The limit drops to 30 km/h up to the next junction
      - Not at all, because the bend is built for the signed speed
    explanation: A warning sign does not change the speed limit. You must still keep a sufficiently low speed in sharp bends, which may be well below the limit.

- key: warning-distance-in-town
  learningPoint: warning-distance
  categories: [car, truck, motorcycle, moped]
  image: signs/A9
  source: TSFS 2019:74
  sv:
    text: Gränsen är 40 km/h och märket saknar tilläggstavla. Hur långt är det normalt kvar till farthindret?
    correct: 5–75 meter
    wrong:
      - 100–150 meter
      - 150–250 meter
      - 200–400 meter
    explanation: Där gränsen är 50 km/h eller lägre står varningsmärket 5–75 meter före faran. Den kan alltså komma nästan direkt. De längre avstånden hör till snabbare vägar.
  en:
    text: The limit is 40 km/h and the sign has no additional plate. How far is it normally to the speed hump?
    correct: 5–75 metres
    wrong:
      - 100–150 metres
      - 150–250 metres
      - 200–400 metres
    explanation: Where the limit is 50 km/h or lower, a warning sign stands 5–75 metres before the hazard, so it may come almost at once. The longer distances belong to faster roads.

- key: warning-distance-on-fast-road
  learningPoint: warning-distance
  categories: [car, truck, motorcycle]
  source: TSFS 2019:74
  sv:
    text: På en motorväg med gränsen 110 km/h passerar du ett varningsmärke utan tilläggstavla. När når du normalt faran?
    correct: Efter 200–400 meter
    wrong:
      - Efter 50–100 meter
      - Efter 100–150 meter
      - Efter 800–1 000 meter
    explanation: På vägar med 100 km/h eller mer står varningen 200–400 meter före faran. I motorvägsfart är du framme på omkring tio sekunder, så börja anpassa farten direkt.
  en:
    text: On a motorway with a 110 km/h limit you pass a warning sign with no additional plate. When do you normally reach the hazard?
    correct: After 200–400 metres
    wrong:
      - After 50–100 metres
      - After 100–150 metres
      - After 800–1,000 metres
    explanation: On roads with a limit of 100 km/h or more, the warning stands 200–400 metres before the hazard. At motorway speed that is about ten seconds, so start adapting at once.

- key: warning-first-of-several-bends
  learningPoint: bends-and-slopes
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/A2-left
  source: 2007:90 2 kap. 5 §
  sv:
    text: Det är mörkt och du ser det här märket. Hur går vägen framför dig?
    correct: I flera farliga kurvor, den första åt vänster
    wrong:
      - I flera farliga kurvor, den första åt höger
      - I två kurvor, varav den sista är skarpast
      - I en tillfällig slinga runt ett vägarbete
    explanation: Märket varnar för flera farliga kurvor. Följ symbolen nerifrån, så ser du att den första går åt vänster. Hur många kurvorna är framgår inte.
  en:
    text: It is dark and you see this sign. How does the road run ahead of you?
    correct: Through several dangerous bends, first to the left
    wrong:
      - Through several dangerous bends, first to the right
      - Through exactly two bends, the last being sharper
      - Along a temporary loop around roadworks
    explanation: The sign warns of several dangerous bends. Follow the symbol from the bottom and you see that the first goes left. It does not say how many there are.

- key: warning-snowmobiles-behind-snowbanks
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: signs/A33
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Snövallarna är höga när du passerar det här märket. Vart riktar du främst uppmärksamheten?
    correct: Mot öppningar i vallarna på båda sidor
    wrong:
      - Mot mötande körfält, där en plogbil kan komma
      - Mot backspegeln, där snabba skotrar kan dyka upp
      - Mot vägbanan, som snart är oplogad
    explanation: Märket står där snöskotrar ofta korsar eller kör in på vägen. Vallarna kan dölja en skoter tills den är ute på körbanan, så sänk farten. Märket säger inget om plogningen.
  en:
    text: The snowbanks are high as you pass this sign. Where do you mainly direct your attention?
    correct: To gaps in the banks on both sides
    wrong:
      - To the oncoming lane, where a plough may come
      - To the mirror, where fast snowmobiles may appear
      - To the surface, soon to be unploughed
    explanation: The sign stands where snowmobiles often cross or join the road. The banks can hide one until it is on the carriageway, so slow down. The sign says nothing about ploughing.

- key: warning-long-descent
  learningPoint: bends-and-slopes
  categories: [car, truck, motorcycle]
  image: signs/A3-10
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Du kör ett tungt lastat fordon och kommer till det här märket. Hur bör du köra?
    correct: Växla ner och låta motorn bromsa
    wrong:
      - Öka farten för att orka hela vägen upp
      - Frikoppla och styra farten med bromsen
      - Växla upp och ligga på bromsen
    explanation: Märket varnar för en brant nedförsbacke, för backen sjunker från vänster till höger. Motorbroms på låg växel håller farten nere. Bromsar som ligger an länge kan bli överhettade.
  en:
    text: You are driving a heavily loaded vehicle and come to this sign. How should you drive?
    correct: Change down and let the engine brake
    wrong:
      - Speed up to make it all the way to the top
      - Coast and control my speed with the brake
      - Change up and stay on the brake
    explanation: The sign warns of a steep descent, since the slope falls from left to right. Engine braking in a low gear keeps the speed down. Brakes that are applied for long can overheat.

- key: warning-gradient-figure
  learningPoint: bends-and-slopes
  categories: [car, truck, motorcycle, moped]
  image: signs/A4-8
  source: 2007:90 2 kap. 5 §; physics
  sv:
    text: Vad säger märket om de närmaste hundra metrarna av backen?
    correct: Vägen stiger ungefär 8 meter
    wrong:
      - Vägen sjunker ungefär 8 meter
      - Vägen stiger ungefär 80 centimeter
      - Vägen lutar 8 grader i sidled
    explanation: Symbolen läses från vänster till höger och visar en stigning. 8 % är 8 meters höjdskillnad på 100 meter, så tunga fordon kan gå mycket sakta här.
  en:
    text: What does the sign tell you about a hundred metres of the hill?
    correct: The road climbs about 8 metres
    wrong:
      - The road drops about 8 metres
      - The road climbs about 80 centimetres
      - The road tilts 8 degrees sideways
    explanation: The symbol is read from left to right and shows an ascent. 8% is 8 metres of height in 100 metres, so heavy vehicles may be very slow here.

- key: warning-uneven-road-reason
  learningPoint: road-surface
  categories: [car, truck, motorcycle, moped]
  image: signs/A8
  source: 2007:90 2 kap. 5 §
  sv:
    text: Varför bör du sänka farten efter det här märket?
    correct: Vägbanan har gropar eller andra skador
    wrong:
      - Det kommer två anlagda farthinder i rad
      - Det kommer flera backkrön med skymd sikt
      - Snödrivor bildas ofta här
    explanation: Märket varnar för ojämn väg, till exempel tjälskador, som kan få hjulen att tappa kontakten med vägen. Anlagda farthinder har ett eget märke med ett enda gupp.
  en:
    text: Why should you slow down after this sign?
    correct: The surface has potholes or other damage
    wrong:
      - Two purpose-built speed humps follow in a row
      - Several crests with a restricted view follow
      - Snowdrifts often form here
    explanation: The sign warns of an uneven road, such as frost damage, which can make the wheels lose contact. Purpose-built humps have their own sign, with a single hump.

- key: warning-slippery-in-summer
  learningPoint: road-surface
  categories: [car, truck, motorcycle, moped]
  image: signs/A10
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du ser det här märket en varm dag i juli. Vilken slutsats drar du?
    correct: Vägen kan vara hal även nu, till exempel av lera
    wrong:
      - Märket gäller vid temperaturer nära noll
      - Vägen har flera skarpa kurvor efter varandra
      - Vägen används för halkövningar
    explanation: Märket varnar för slirig väg och gäller oavsett årstid. Orsaken är oftast något annat än snö och is, till exempel lera eller en hal beläggning.
  en:
    text: You see this sign on a warm day in July. What do you conclude?
    correct: The road may be slippery even now, from mud perhaps
    wrong:
      - The sign applies at temperatures near zero
      - The road has several sharp bends in a row
      - The road is used for skid training
    explanation: The sign warns of a slippery road in any season. The cause is usually something other than snow and ice, such as mud or a slick surface.

- key: warning-no-sign-for-ice
  learningPoint: road-surface
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 15 §
  sv:
    text: En frostig morgon har du inte sett något märke som varnar för slirig väg. Vad säger det om väglaget?
    correct: Ingenting, för vinterhalka skyltas normalt inte
    wrong:
      - Att vägen har saltats eller sandats under natten
      - Att greppet räcker för den skyltade hastigheten
      - Att det är halt på broar men inte annars
    explanation: Märket används för snö och is bara om det finns särskilda skäl. Att det saknas betyder alltså inte att vägen är halkbekämpad. Du måste bedöma väglaget själv.
  en:
    text: On a frosty morning you have seen no sign warning of a slippery road. What does that tell you about the surface?
    correct: Nothing, as winter ice is not normally signed
    wrong:
      - That the road was salted or gritted overnight
      - That there is enough grip for the signed speed
      - That bridges are icy but nothing else is
    explanation: The sign is used for snow and ice only where there are special reasons. Its absence does not mean that the road has been treated. You must judge the surface yourself.

- key: warning-loose-chippings
  learningPoint: road-surface
  categories: [car, truck, motorcycle, moped]
  image: signs/A11
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Du ligger bakom en lastbil när ni passerar märket. Vad är klokast?
    correct: Sänka farten och öka avståndet
    wrong:
      - Köra närmare så att lastbilen skyddar mig
      - Köra om för att slippa ligga bakom
      - Hålla uppsikt uppåt mot bergväggen
    explanation: Märket varnar för stenskott, alltså löst grus som däcken kastar upp. Lägre fart och längre avstånd minskar risken. En omkörning sprutar sten på andra och sker på dåligt grepp.
  en:
    text: You are behind a truck as you both pass the sign. What is wisest?
    correct: Slowing down and dropping back
    wrong:
      - Closing up so that the truck shields me
      - Overtaking to avoid staying behind it
      - Watching the rock face above the road
    explanation: The sign warns of loose chippings thrown up by tyres. A lower speed and a longer gap reduce the risk. Overtaking sprays stones at others and is done on poor grip.

- key: warning-rocks-behind-bend
  learningPoint: road-surface
  categories: [car, truck, motorcycle, moped]
  image: signs/A12
  source: 2007:90 2 kap. 5 §
  sv:
    text: Märket står före en skymd kurva. Vad ska du främst vara beredd på?
    correct: Att det ligger stenar i mitt körfält
    wrong:
      - Att vägen stängs av för sprängning
      - Att mötande fordon kastar upp löst grus
      - Att asfalten övergår i grusväg
    explanation: Märket varnar för stenras och för att nedfallna stenar kan ligga på vägen. Kör så att du kan stanna på den sträcka du ser. Löst grus har märket för stenskott.
  en:
    text: The sign stands before a blind bend. What should you mainly be prepared for?
    correct: Rocks lying in my lane
    wrong:
      - The road being closed for blasting
      - Oncoming vehicles throwing up loose gravel
      - The asphalt giving way to gravel
    explanation: The sign warns of falling rocks and of fallen rocks lying on the road. Drive so that you can stop within the distance you can see. Loose gravel has the chippings sign.

- key: warning-weak-edge-meeting
  learningPoint: road-surface
  categories: [car, motorcycle, moped]
  image: signs/A27
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 15 §
  sv:
    text: Efter det här märket möter du en buss på en smal väg. Hur gör du?
    correct: Saktar in ordentligt och håller hjulen innanför kanten
    wrong:
      - Håller farten och lägger mig ute i gruset
      - Saktar in och kör långt ut i dikeskanten
      - Håller mitten så att bussen stannar
    explanation: Vägkanten kan ge vika eller ligga mycket lägre än asfalten. Skapa marginal med låg fart, och stanna om det behövs, i stället för att köra ut på kanten.
  en:
    text: After this sign you meet a bus on a narrow road. What do you do?
    correct: Slow right down and keep my wheels inside the edge
    wrong:
      - Keep my speed and move out onto the gravel
      - Slow down and go far out onto the verge
      - Hold the middle so that the bus stops
    explanation: The verge may give way or lie much lower than the asphalt. Create a margin by going slowly, and stop if necessary, instead of driving onto the edge.

- key: warning-narrows-from-right
  learningPoint: less-room
  categories: [car, truck, motorcycle, moped]
  image: signs/A5-right
  source: 2007:90 2 kap. 5 §
  sv:
    text: En cyklist kör längs högerkanten framför dig när ni närmar er märket. Vad bör du räkna med?
    correct: Att cyklisten måste flytta sig åt vänster
    wrong:
      - Att cyklisten får en egen bana till höger
      - Att cyklisten får mer plats vid kanten
      - Att en väg ansluter till min från höger sida
    explanation: Vägen smalnar av från höger, så cyklisten tvingas ut mot mitten. Vänta med att köra om. Symbolen visar vägens kanter, inte en anslutande väg.
  en:
    text: A cyclist is riding along the right-hand edge ahead of you as you approach the sign. What should you expect?
    correct: The cyclist will have to move left
    wrong:
      - The cyclist will get a separate path on the right
      - The cyclist will get more room at the edge
      - A road will join mine from the right
    explanation: The road narrows from the right, so the cyclist is forced towards the middle. Wait before overtaking. The symbol shows the road's edges, not a joining road.

- key: warning-one-way-becomes-two-way
  learningPoint: less-room
  categories: [car, truck, motorcycle, moped]
  image: signs/A25
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 7 §
  sv:
    text: Du kör till vänster på en enkelriktad körbana och ser märket. Vad behöver du göra?
    correct: Flytta mig åt höger, för jag kan få möte
    wrong:
      - Vända, för jag kör mot färdriktningen
      - Stanna, för mötande trafik ska köra först
      - Ingenting, för enkelriktningen fortsätter
    explanation: Märket varnar för att den enkelriktade körbanan övergår i en med trafik åt båda hållen. Det säger inget om vem som ska köra först.
  en:
    text: You are on the left of a one-way carriageway and see the sign. What do you need to do?
    correct: Move to the right, as I may meet traffic
    wrong:
      - Turn round, as I am going the wrong way
      - Stop, as oncoming traffic must go first
      - Nothing, as the one-way section continues
    explanation: The sign warns that the one-way carriageway becomes one with traffic in both directions. It says nothing about who goes first.

- key: warning-opening-bridge-queue
  learningPoint: surroundings
  categories: [car, truck, motorcycle, moped]
  image: signs/A6
  source: 2007:90 2 kap. 5 §
  sv:
    text: Varför kan trafiken stå helt stilla efter det här märket?
    correct: En bro kan vara öppnad för båtar
    wrong:
      - Fordon väntar på att köra ombord på en färja
      - Bron bär ett fordon i taget
      - Vägen svämmas ofta över av vatten
    explanation: Märket varnar för en öppningsbar bro. När den öppnas stoppas trafiken och kön kan bli lång. En väg som slutar mot vatten, som vid ett färjeläge, har märket för kaj.
  en:
    text: Why might traffic be at a standstill after this sign?
    correct: A bridge may be open for boats
    wrong:
      - Vehicles are waiting to board a ferry
      - The bridge carries one vehicle at a time
      - The road is often flooded
    explanation: The sign warns of an opening bridge. When it opens, traffic is stopped and the queue can be long. A road that ends at water, as at a ferry berth, has the quay sign.

- key: warning-quay-in-fog
  learningPoint: surroundings
  categories: [car, truck, motorcycle, moped]
  image: signs/A7
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du letar efter en adress i tät dimma och passerar märket. Vilken är faran?
    correct: Vägen slutar mot vatten
    wrong:
      - Vägen kan stå under vatten
      - Vägkanten kan rasa ner i ett dike
      - Vägen fortsätter ut på en isväg
    explanation: Märket varnar för kaj, alltså en plats där vägen slutar mot vatten. Det behöver inte finnas något räcke, så kör mycket sakta. Svag vägkant har ett annat märke, utan vågor.
  en:
    text: You are looking for an address in thick fog and pass the sign. What is the hazard?
    correct: The road ends at water
    wrong:
      - The road may be under water
      - The verge may collapse into a ditch
      - The road continues onto an ice road
    explanation: The sign warns of a quay, a place where the road ends at water. There may be no barrier, so drive very slowly. A soft verge has a different sign, without waves.

- key: warning-side-wind-open-field
  learningPoint: surroundings
  categories: [car, truck, motorcycle, moped]
  image: signs/A24
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Märket står där skogen tar slut och en hög bro börjar. Vad förbereder du dig på?
    correct: Att fordonet plötsligt trycks åt sidan
    wrong:
      - Att ett flygplan passerar lågt
      - Att motvinden kräver högre fart
      - Att dimma driver in över vägbanan
    explanation: Vindstruten varnar för stark sidvind, som slår till när du lämnar lä. Sänk farten och håll marginal i sidled. Lågt flygande plan har ett eget märke med ett flygplan.
  en:
    text: The sign stands where the forest ends and a high bridge begins. What do you prepare for?
    correct: The vehicle suddenly being pushed sideways
    wrong:
      - An aircraft passing low over the road
      - A headwind that calls for more speed
      - Fog drifting in across the road
    explanation: The windsock warns of strong side winds, which strike as you leave shelter. Slow down and keep a margin on both sides. Low-flying aircraft have their own sign, showing a plane.

- key: warning-aircraft-overhead
  learningPoint: surroundings
  categories: [car, truck, motorcycle, moped]
  image: signs/A23
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Varför behöver du som kör på vägen känna till det som märket visar?
    correct: Plötsligt buller kan skrämma eller distrahera mig
    wrong:
      - Jag måste stanna när ett plan närmar sig
      - Nästa avtagsväg leder till en flygplats
      - Höga fordon är förbjudna på sträckan
    explanation: Märket varnar för lågt flygande flygplan. Är du beredd är det lättare att hålla blicken på vägen. Ska trafiken stanna vid ett flygfält visas det med rött blinkande ljus.
  en:
    text: Why do you, as a driver on the road, need to know what this sign shows?
    correct: Sudden noise may startle or distract me
    wrong:
      - I must stop when a plane approaches
      - The next turning leads to an airport
      - Tall vehicles are banned on this stretch
    explanation: The sign warns of low-flying aircraft. If you are prepared, it is easier to keep your eyes on the road. Where traffic must stop at an airfield, flashing red lights show it.

- key: warning-crossing-further-on
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: diagrams/warning-four-people
  source: 2007:90 2 kap. 5 §; 2007:90 2 kap. 6 §
  sv:
    text: Vilket märke berättar att det kommer ett övergångsställe en bit längre fram?
    correct: Märke D
    wrong:
      - Märke A
      - Märke B
      - Märke C
    explanation: Triangeln med en gående på ränder varnar i förväg för ett övergångsställe. Det blå märket står vid själva övergångsstället. De andra varnar för barn och för gående.
  en:
    text: Which sign tells you that there is a pedestrian crossing some way further on?
    correct: Sign D
    wrong:
      - Sign A
      - Sign B
      - Sign C
    explanation: The triangle with a pedestrian on stripes gives advance warning of a crossing. The blue sign stands at the crossing itself. The others warn of children and of pedestrians.

- key: warning-pedestrians-along-stretch
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: signs/A14
  source: 2007:90 2 kap. 5 §
  sv:
    text: Var ska du vänta dig gående efter det här märket?
    correct: Var som helst på eller vid vägen
    wrong:
      - På ett markerat övergångsställe
      - På en gångbana som är skild från vägen
      - På en gågata som korsar min väg
    explanation: Märket anger en sträcka där gående ofta korsar eller går längs vägen. Det finns inga ränder i symbolen, så du kan inte räkna med att de samlas vid ett övergångsställe.
  en:
    text: Where should you expect pedestrians after this sign?
    correct: Anywhere on or beside the road
    wrong:
      - On a marked pedestrian crossing
      - On a pavement separated from the road
      - On a pedestrian street that crosses my road
    explanation: The sign marks a stretch where pedestrians often cross or walk along the road. The symbol has no stripes, so you cannot expect them to keep to a crossing.

- key: warning-children-in-holidays
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: signs/A15
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 15 §
  sv:
    text: Du passerar märket en kväll under sommarlovet. Hur bör du köra?
    correct: Sakta och beredd att bromsa
    wrong:
      - Som vanligt, eftersom märket gäller under skoltid
      - Som vanligt tills jag ser ett barn på körbanan
      - I 30 km/h, som är den gräns märket anger
    explanation: Märket visar att barn ofta finns på eller vid vägen, och det gäller alla tider. Det anger ingen hastighetsgräns, men du ska kunna stanna om ett barn springer ut.
  en:
    text: You pass the sign one evening in the summer holidays. How should you drive?
    correct: Slowly and ready to brake
    wrong:
      - As usual, since the sign applies in school hours
      - As usual until I see a child on the carriageway
      - At 30 km/h, which is the limit the sign sets
    explanation: The sign shows that children are often on or by the road, and it applies at all times. It sets no speed limit, but you must be able to stop if a child runs out.

- key: warning-cyclists-joining
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: signs/A16
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vad ska du vara beredd på efter det här märket?
    correct: Att cyklister och mopedförare kör ut på vägen
    wrong:
      - Att vägen övergår i en cykelbana
      - Att vägen är stängd för cyklar och mopeder
      - Att en cykelgata börjar här
    explanation: Märket varnar för en sträcka där cyklister eller mopedförare ofta korsar eller kör in på vägen. Det ändrar inga regler. Cykelbanor och cykelgator har blå märken.
  en:
    text: What should you be prepared for after this sign?
    correct: Cyclists and moped riders coming onto the road
    wrong:
      - The road turning into a cycle path
      - A ban on bicycles and mopeds
      - A cycle street starting here
    explanation: The sign warns of a stretch where cyclists or moped riders often cross or join the road. It changes no rules. Cycle paths and cycle streets have blue signs.

- key: warning-where-to-look-for-elk
  learningPoint: people-and-animals
  categories: [car, truck, motorcycle, moped]
  image: signs/A19
  source: 2007:90 2 kap. 5 §; driving technique
  sv:
    text: Älgen på märket går åt vänster. Varifrån kan djuren komma?
    correct: Från båda sidorna av vägen
    wrong:
      - Från höger, som symbolen visar
      - Från vänster, dit symbolen pekar
      - Från en viltpassage precis vid märket
    explanation: Märket visar en plats eller sträcka med särskild risk för djur. Symbolens riktning säger inget om varifrån de kommer, så sök av båda vägkanterna.
  en:
    text: The elk on the sign is walking to the left. Where might animals come from?
    correct: From either side of the road
    wrong:
      - From the right, as the symbol shows
      - From the left, where the symbol points
      - From a wildlife crossing right by the sign
    explanation: The sign marks a place or stretch with a particular risk of animals. The symbol's direction says nothing about where they come from, so scan both roadsides.

- key: warning-queue-behind-crest
  learningPoint: traffic-ahead
  categories: [car, truck, motorcycle, moped]
  image: signs/A34
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 14 §
  sv:
    text: Märket står före ett backkrön och trafiken flyter bra. Vad gör du?
    correct: Tittar i spegeln, saktar in mjukt och ökar avståndet
    wrong:
      - Håller farten tills jag ser bromsljusen framför mig
      - Bromsar hårt direkt för att varna dem bakom
      - Minskar luckan så att kön blir kortare
    explanation: Märket varnar för kö, och den kan stå precis bakom krönet. En tidig och mjuk fartsänkning skyddar dig också mot att bli påkörd bakifrån.
  en:
    text: The sign stands before a crest and traffic is flowing well. What do you do?
    correct: Check my mirror, slow down smoothly and drop back
    wrong:
      - Keep my speed until I see brake lights
      - Brake hard at once to warn those behind
      - Close the gap to keep the queue short
    explanation: The sign warns of queues, and one may be standing just beyond the crest. Slowing early and smoothly also protects you from being hit from behind.

- key: warning-signals-on-country-road
  learningPoint: traffic-ahead
  categories: [car, truck, motorcycle, moped]
  image: signs/A22
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du har kört länge på landsväg när det här märket dyker upp. Vad säger det dig?
    correct: Jag kan snart behöva stanna för rött
    wrong:
      - Trafiksignalen längre fram är ur funktion
      - Jag får grönt om jag håller hastighetsgränsen
      - Jag ska stanna vid märket
    explanation: Märket varnar för en trafiksignal på en plats där du kanske inte väntar dig en. Det kan stå fordon och vänta där. Märket säger inget om vad signalen visar.
  en:
    text: You have been on a country road for a long time when this sign appears. What does it tell you?
    correct: I may soon have to stop at a red light
    wrong:
      - The traffic lights ahead are out of order
      - I will get a green light if I keep to the limit
      - I must stop at the sign
    explanation: The sign warns of traffic lights where you might not expect them. Vehicles may be waiting there. The sign says nothing about what the lights are showing.

- key: warning-tractors-joining
  learningPoint: traffic-ahead
  categories: [car, truck, motorcycle, moped]
  image: signs/A31
  source: 2007:90 2 kap. 5 §
  sv:
    text: Vilken situation förbereder märket dig på?
    correct: Ett långsamt fordon svänger ut framför mig
    wrong:
      - Vägen blir en ägoväg som är till för lantbruket
      - Ett vägarbete med stora maskiner börjar
      - Traktorer får ett eget körfält
    explanation: Märket står där långsamtgående fordon ofta korsar eller kör in på vägen. Du kommer ikapp dem fort. Vägarbeten har ett märke med en person som gräver.
  en:
    text: What situation does the sign prepare you for?
    correct: A slow vehicle pulling out in front of me
    wrong:
      - The road becoming a track meant for farm traffic
      - Roadworks with large machines starting
      - Tractors getting a lane of their own
    explanation: The sign stands where slow-moving vehicles often cross or join the road. You catch up with them quickly. Roadworks have a sign showing a person digging.

- key: warning-other-hazard-plate
  learningPoint: traffic-ahead
  categories: [car, truck, motorcycle, moped]
  image: signs/A40
  source: 2007:90 2 kap. 5 §
  sv:
    text: Hur får du veta vilken fara det här märket gäller?
    correct: Det står på en tilläggstavla under märket
    wrong:
      - Det visas på nästa varningsmärke
      - Strecket betyder ett enda körfält
      - Det står målat på körbanan
    explanation: Märket används för faror som saknar eget varningsmärke, och farans art anges på en tilläggstavla. Strecket föreställer inte vägen.
  en:
    text: How do you find out which hazard this sign refers to?
    correct: It is stated on a plate below the sign
    wrong:
      - It is shown on the next warning sign along the road
      - The bar means that the road becomes a single lane
      - It is painted on the carriageway
    explanation: The sign is used for hazards that have no warning sign of their own, and an additional plate names the hazard. The bar does not depict the road.

- key: warning-accident-ahead
  learningPoint: traffic-ahead
  categories: [car, truck, motorcycle, moped]
  image: signs/A41
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 15 §
  sv:
    text: Det här märket har ställts ut vid vägkanten. Vad kan du möta längre fram?
    correct: Skadade fordon och människor på vägen
    wrong:
      - En kurva där fordon riskerar att välta
      - En sträcka där det ofta blåser hård sidvind
      - En hög kant utanför asfalten
    explanation: Märket varnar för en olycka. Där kan både skadade och räddningspersonal röra sig på vägen, och du ska hålla tillräckligt låg fart förbi platsen.
  en:
    text: This sign has been put out at the roadside. What might you meet further on?
    correct: Damaged vehicles and people on the road
    wrong:
      - A bend where vehicles risk overturning
      - A stretch with frequent strong winds
      - A high edge beyond the asphalt
    explanation: The sign warns of an accident. Injured people and rescue workers may be moving about on the road, and you must keep a sufficiently low speed past the scene.

- key: warning-roadworks-without-end-sign
  learningPoint: roadworks
  categories: [car, truck, motorcycle, moped]
  image: signs/A20
  source: 2007:90 2 kap. 5 §
  sv:
    text: Du har passerat det här märket. Hur vet du var sträckan tar slut?
    correct: Ett slutmärke visar det, om det inte syns tydligt ändå
    wrong:
      - Den slutar vid nästa korsning
      - Den slutar 250 meter efter varningsmärket
      - Den slutar vid den första arbetsmaskinen
    explanation: Märket Slut på sträcka med vägarbete sätts upp när det annars är oklart var arbetet slutar. Regeln om nästa korsning gäller förbud och påbud, inte varningar.
  en:
    text: You have passed this sign. How do you know where the stretch ends?
    correct: An end sign shows it, unless it is obvious anyway
    wrong:
      - It ends at the next junction
      - It ends 250 metres after the warning sign
      - It ends at the first piece of machinery
    explanation: The End of roadworks sign is put up when it is otherwise unclear where the works end. The next-junction rule is for prohibitory and mandatory signs, not warnings.

- key: warning-main-rule-for-extent
  learningPoint: prohibition-extent
  categories: [car, truck, motorcycle, moped]
  free: true
  source: 2007:90 2 kap. 7 §
  sv:
    text: Ett förbudsmärke saknar tilläggstavla. Hur långt gäller det enligt huvudregeln?
    correct: Till nästa korsning
    wrong:
      - Tills jag lämnar det tättbebyggda området
      - Till nästa vägmärke av något slag
      - I 500 meter
    explanation: Ett förbud gäller normalt från märket till nästa korsning och måste upprepas för att fortsätta. Omkörningsförbud och hastighetsgränser är viktiga undantag.
  en:
    text: A prohibitory sign has no additional plate. How far does it apply under the main rule?
    correct: To the next junction
    wrong:
      - Until I leave the built-up area
      - To the next road sign of any kind
      - For 500 metres
    explanation: A prohibition normally applies from the sign to the next junction and must be repeated to continue. Overtaking bans and speed limits are important exceptions.

- key: warning-ban-past-car-park-exit
  learningPoint: prohibition-extent
  categories: [car, truck, motorcycle, moped]
  image: scenes/warning-ban-past-exit
  source: 2007:90 2 kap. 7 §; 1998:1276 3 kap. 21 §
  sv:
    text: Du kör A och passerar först märket och sedan utfarten från en parkering. Gäller förbudet efter utfarten?
    correct: Ja, en sådan utfart avslutar inte förbudet
    wrong:
      - Ja, men bara de första 30 metrarna
      - Nej, märket måste upprepas efter varje utfart
      - Nej, inte när utfarten ligger på höger sida
    explanation: Förbudet gäller till nästa korsning. Utfarter från parkeringar, fastigheter och bensinstationer räknas inte, så märket behöver inte upprepas efter dem.
  en:
    text: You are driving A and pass first the sign and then a car park exit. Does the prohibition apply after the exit?
    correct: Yes, such an exit does not end it
    wrong:
      - Yes, but only for the first 30 metres
      - No, the sign must be repeated after every exit
      - No, not when the exit is on the right
    explanation: The prohibition applies up to the next junction. Exits from car parks, properties and petrol stations do not count, so the sign need not be repeated after them.

- key: warning-inset-in-direction-sign
  learningPoint: advance-notice
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 7 §
  sv:
    text: På en blå vägvisningstavla finns ett litet märke för begränsad höjd vid pilen åt höger. Vad innebär det?
    correct: Vägen åt höger har en höjdgräns längre fram
    wrong:
      - Höjdgränsen börjar redan vid tavlan
      - Högre fordon ska svänga åt höger
      - Tavlan hänger på den höjden
    explanation: Ett förbudsmärke som är infogat i en vägvisningstavla är en förvarning. Det ger dig chansen att välja en annan väg innan du kommer fram till själva förbudet.
  en:
    text: A blue direction sign has a small height limit sign beside the arrow to the right. What does that mean?
    correct: The road to the right has a height limit further on
    wrong:
      - The limit starts right at the board
      - Vehicles higher than that must turn to the right
      - The board hangs at that height
    explanation: A prohibitory sign inset in a direction sign is advance notice. It gives you the chance to choose another route before you reach the prohibition itself.

- key: warning-ban-with-town-sign
  learningPoint: whole-built-up-area
  categories: [car, truck, motorcycle, moped]
  image: signposts/warning-truck-ban-in-town
  source: 2007:90 2 kap. 7 §
  sv:
    text: Märkena sitter tillsammans vid infarten till en ort. Var gäller förbudet?
    correct: I hela det tättbebyggda området
    wrong:
      - Fram till den första korsningen
      - På infartsvägen, men inte på sidogatorna
      - I hela kommunen
    explanation: Tillsammans med märket Tättbebyggt område gäller ett förbud i hela området, om inget annat anges för en viss väg. Det behöver då inte upprepas efter korsningarna.
  en:
    text: The signs stand together at the entrance to a town. Where does the prohibition apply?
    correct: Throughout the built-up area
    wrong:
      - Up to the first junction
      - On the approach road but not on side streets
      - Throughout the municipality
    explanation: Together with the Built-up area sign, a prohibition covers the whole area unless a particular road is signed otherwise. It need not be repeated after junctions.

- key: warning-traffic-out-of-no-entry
  learningPoint: entry-bans
  categories: [car, truck, motorcycle, moped]
  image: signs/C1
  source: 2007:90 2 kap. 8 §; 1998:1276 3 kap. 18 §
  sv:
    text: Tvärgatan till höger har det här märket vänt mot korsningen. Behöver du titta åt det hållet?
    correct: Ja, fordon kan komma ut därifrån
    wrong:
      - Ja, men bara efter gående och cyklister
      - Nej, gatan är stängd åt båda hållen
      - Nej, trafiken där går bort från mig
    explanation: Märket förbjuder infart från ditt håll, men trafik får köra ut ur gatan. Gäller högerregeln ska du dessutom väja för den.
  en:
    text: The side street on your right has this sign facing the junction. Do you need to look that way?
    correct: Yes, vehicles may come out of it
    wrong:
      - Yes, but only for pedestrians and cyclists
      - No, the street is closed both ways
      - No, its traffic moves away from me
    explanation: The sign prohibits entry from your side, but traffic may drive out of the street. If the right-hand rule applies, you must also give way to it.

- key: warning-short-errand-past-no-entry
  learningPoint: entry-bans
  categories: [car, truck, motorcycle, moped]
  image: signs/C1
  source: 2007:90 2 kap. 8 §; 1998:1276 2 kap. 2 §
  sv:
    text: Porten du ska till ligger tio meter bakom märket. Gatan är tom. Får du köra dit härifrån?
    correct: Nej, jag måste ta en annan väg
    wrong:
      - Ja, om jag håller gångfart
      - Ja, om jag bor på adressen
      - Ja, om jag ska lasta eller lossa
    explanation: Förbudet gäller alla fordon, hur kort sträckan än är. Undantag för till exempel boende finns bara om en tilläggstavla anger det.
  en:
    text: The door you are heading for is ten metres beyond the sign. The street is empty. May you drive there from here?
    correct: No, I must take another route
    wrong:
      - Yes, if I keep to walking speed
      - Yes, if I live at the address
      - Yes, if I am loading or unloading
    explanation: The prohibition covers all vehicles, however short the distance. Exceptions, for residents for example, exist only if an additional plate says so.

- key: warning-closed-both-ways
  learningPoint: entry-bans
  categories: [car, truck, motorcycle, moped]
  image: diagrams/warning-four-bans
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vilket märke stänger en väg för alla fordon i båda riktningarna?
    correct: Märke C
    wrong:
      - Märke A
      - Märke B
      - Märke D
    explanation: Den tomma ringen betyder förbud mot trafik med fordon och avser båda riktningarna. Det röda märket med gult streck förbjuder bara infart från ett håll.
  en:
    text: Which sign closes a road to all vehicles in both directions?
    correct: Sign C
    wrong:
      - Sign A
      - Sign B
      - Sign D
    explanation: The empty ring means No vehicles and covers both directions. The red sign with a yellow bar prohibits entry from one side only.

- key: warning-who-passes-no-vehicles
  learningPoint: pushing-a-vehicle
  categories: [car, truck, motorcycle, moped]
  free: true
  image: signs/C2
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §; 1998:1276 1 kap. 4 §
  sv:
    text: Vem får fortsätta förbi märket?
    correct: Den som leder sin motorcykel
    wrong:
      - Den som cyklar i gångfart
      - Den som kör moped klass II
      - Den som kör en elsparkcykel
    explanation: Den som leder en cykel, moped eller motorcykel räknas som gående och berörs inte. Cyklar, elsparkcyklar och mopeder är fordon och får inte köras här, inte ens sakta.
  en:
    text: Who may continue past the sign?
    correct: Someone pushing a motorcycle
    wrong:
      - Someone cycling at walking speed
      - Someone riding a class II moped
      - Someone riding an electric scooter
    explanation: Someone pushing a bicycle, moped or motorcycle counts as a pedestrian and is not affected. Bicycles, electric scooters and mopeds are vehicles and may not be ridden here, even slowly.

- key: warning-who-passes-motor-ban
  learningPoint: vehicle-type-bans
  categories: [car, truck, motorcycle]
  image: signs/C3
  source: 2007:90 2 kap. 8 §
  sv:
    text: Fyra vänner ska till en badplats bakom märket. Vem får köra hela vägen?
    correct: Den som kör moped klass II
    wrong:
      - Den som kör moped klass I
      - Den som kör en eldriven bil
      - Den som kör A-traktor
    explanation: Märket förbjuder alla motordrivna fordon utom moped klass II. Det gäller alltså fler än bilen och motorcykeln på bilden, och drivmedlet spelar ingen roll.
  en:
    text: Four friends are going to a beach beyond the sign. Who may drive all the way?
    correct: The one on a class II moped
    wrong:
      - The one on a class I moped
      - The one in an electric car
      - The one driving an A-tractor
    explanation: The sign bans all motor-driven vehicles except class II mopeds. It covers more than the car and motorcycle pictured, and the type of fuel makes no difference.

- key: warning-more-than-two-wheels
  learningPoint: vehicle-type-bans
  categories: [car, truck, motorcycle]
  image: signs/C4
  source: 2007:90 2 kap. 8 §
  sv:
    text: Med vilket fordon får du köra in på en gata som är skyltad så här?
    correct: En tvåhjulig tung motorcykel
    wrong:
      - En fyrhjulig mopedbil
      - En lätt lastbil
      - En jordbrukstraktor
    explanation: Förbudet gäller alla motordrivna fordon med fler än två hjul, inte bara personbilar. Det är antalet hjul som avgör, så mopedbilen stoppas men inte motorcykeln.
  en:
    text: With which vehicle may you enter a street that is signed like this?
    correct: A heavy two-wheeled motorcycle
    wrong:
      - A four-wheeled moped car
      - A light truck
      - A farm tractor
    explanation: The ban covers all motor-driven vehicles with more than two wheels, not just cars. The number of wheels decides, so the moped car is stopped but the motorcycle is not.

- key: warning-motorcycle-symbol-covers
  learningPoint: vehicle-type-bans
  categories: [car, truck, motorcycle]
  image: signs/C5
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vilket fordon, förutom motorcykel, måste ta en annan väg vid det här märket?
    correct: Moped klass I
    wrong:
      - Moped klass II
      - Elcykel
      - Personbil
    explanation: Motorcykelsymbolen omfattar också moped klass I. Moped klass II hör i stället ihop med cykeln och får köra här.
  en:
    text: Which vehicle, besides a motorcycle, must take another route at this sign?
    correct: A class I moped
    wrong:
      - A class II moped
      - An electric bicycle
      - A car
    explanation: The motorcycle symbol also covers class I mopeds. Class II mopeds are grouped with bicycles instead and may be ridden here.

- key: warning-bicycle-ban-in-tunnel
  learningPoint: vehicle-type-bans
  categories: [car, truck, motorcycle]
  image: signs/C10
  source: 2007:90 2 kap. 8 §
  sv:
    text: Märket står utan tilläggstavla före en tunnel. Vilka mopeder får köra igenom?
    correct: Klass I, men inte klass II
    wrong:
      - Klass II, men inte klass I
      - Både klass I och klass II
      - Varken klass I eller klass II
    explanation: Märket förbjuder cykel och moped klass II. Moped klass I omfattas bara om det står på en tilläggstavla.
  en:
    text: The sign stands before a tunnel, with no additional plate. Which mopeds may go through?
    correct: Class I but not class II
    wrong:
      - Class II but not class I
      - Both class I and class II
      - Neither class I nor class II
    explanation: The sign bans bicycles and class II mopeds. Class I mopeds are covered only if an additional plate says so.

- key: warning-caravan-past-trailer-ban
  learningPoint: vehicle-type-bans
  categories: [car]
  image: signs/C6
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Du drar en vanlig enaxlad husvagn med din personbil. Märket saknar tilläggstavla. Får du köra vidare?
    correct: Ja, förbudet gäller inte släpkärror
    wrong:
      - Ja, förbudet gäller inte personbilar
      - Nej, förbudet gäller alla slags släp
      - Nej, inte om husvagnen väger över 750 kg
    explanation: En vanlig husvagn har oledad dragstång och är en släpkärra. Släpkärror och påhängsvagnar är undantagna om ingen tavla säger annat. Det är typen av släp som avgör, inte dragfordonet.
  en:
    text: You are towing an ordinary single-axle caravan with your car. The sign has no plate. May you drive on?
    correct: Yes, the ban excludes centre-axle trailers
    wrong:
      - Yes, the ban excludes passenger cars
      - No, the ban covers every kind of trailer
      - No, not if the caravan weighs over 750 kg
    explanation: An ordinary caravan has a rigid drawbar and is a centre-axle trailer. These and semi-trailers are exempt unless a plate says otherwise. The type of trailer decides, not the towing vehicle.

- key: warning-empty-heavy-truck
  learningPoint: vehicle-type-bans
  categories: [car, truck]
  image: signs/C7
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Vilket av fordonen får inte köra förbi märket?
    correct: En tom lastbil med totalvikten 7,5 ton
    wrong:
      - En fullastad lastbil med totalvikten 3,5 ton
      - En buss med totalvikten 18 ton
      - En personbil med släp, tillsammans 4 ton
    explanation: Märket gäller tung lastbil, alltså en lastbil med totalvikt över 3,5 ton. Totalvikten är densamma med och utan last. Bussar och personbilar berörs inte.
  en:
    text: Which of the vehicles may not pass the sign?
    correct: An empty truck with a total weight of 7.5 t
    wrong:
      - A fully loaded truck with a total weight of 3.5 t
      - A bus with a total weight of 18 t
      - A car and trailer weighing 4 t together
    explanation: The sign covers heavy trucks, meaning trucks with a total weight over 3.5 tonnes. Total weight is the same with or without a load. Buses and cars are not affected.

- key: warning-which-sign-is-width
  learningPoint: size-limits
  categories: [car, truck, motorcycle, moped]
  image: diagrams/warning-four-limits
  source: 2007:90 2 kap. 8 §
  sv:
    text: Ett fordon är 2,5 meter brett, 2,8 meter högt och 7 meter långt. Vilket märke stoppar det?
    correct: Märke D
    wrong:
      - Märke A
      - Märke B
      - Märke C
    explanation: Pilspetsarna från sidorna anger största bredd, här 2,4 meter. Höjden 3,1 meter och längden 12 meter klarar fordonet, och märket med två bilar gäller avstånd.
  en:
    text: A vehicle is 2.5 metres wide, 2.8 metres high and 7 metres long. Which sign stops it?
    correct: Sign D
    wrong:
      - Sign A
      - Sign B
      - Sign C
    explanation: Arrowheads at the sides give the maximum width, here 2.4 metres. The vehicle is within the 3.1 metre height and the 12 metre length, and the sign with two cars is about distance.

- key: warning-roof-load-height
  learningPoint: size-limits
  categories: [car]
  image: signs/C17-2.8
  source: 2007:90 2 kap. 8 §
  sv:
    text: Din skåpbil är 2,5 meter hög. Lasten på taket bygger ytterligare 40 centimeter. Får du passera märket?
    correct: Nej, med lasten är jag för hög
    wrong:
      - Nej, det krävs en halv meters marginal
      - Ja, det är bilens registrerade höjd som räknas
      - Ja, märket gäller bredden
    explanation: Med lasten är fordonet 2,9 meter högt, och gränsen är 2,8 meter. Det är den verkliga höjden som slår i, inte den som står i registreringsbeviset.
  en:
    text: Your van is 2.5 metres high. The load on the roof adds another 40 centimetres. May you pass the sign?
    correct: No, with the load I am too high
    wrong:
      - No, a margin of half a metre is required
      - Yes, the van's registered height is what counts
      - Yes, the sign is about width
    explanation: With the load the vehicle is 2.9 metres high, and the limit is 2.8 metres. It is the real height that hits the bridge, not the one on the registration certificate.

- key: warning-length-with-trailer
  learningPoint: size-limits
  categories: [car, truck]
  image: signs/C18-10
  source: 2007:90 2 kap. 8 §
  sv:
    text: Din bil är 5 meter lång och släpet gör ekipaget 6 meter längre. Vad gäller vid märket?
    correct: Jag får inte köra in, för längderna räknas ihop
    wrong:
      - Jag får köra in, för varje del är under 10 meter
      - Jag får köra in, för märket gäller bara tunga lastbilar
      - Jag ska hålla 10 meter till fordonet framför
    explanation: Längdgränsen gäller både enskilda fordon och hela fordonståg, och ditt är 11 meter. Lastbilen på märket är bara en symbol.
  en:
    text: Your vehicle is 5 metres long and the trailer adds 6 metres. What applies at the sign?
    correct: I may not enter, as the lengths are added together
    wrong:
      - I may enter, as each part is under 10 metres long
      - I may enter, as the sign applies to heavy trucks only
      - I must keep 10 metres from the vehicle in front
    explanation: The length limit applies to single vehicles and to whole combinations, and yours is 11 metres. The truck on the sign is just a symbol.

- key: warning-which-weight-counts
  learningPoint: weight-limits
  categories: [car, truck, motorcycle, moped]
  image: signs/C20-3
  source: 2007:90 2 kap. 8 §; 2001:559 2 §
  sv:
    text: Märket står före en liten bro. Vilken vikt avgör om ett fordon får köra över?
    correct: Det som fordonet väger just då
    wrong:
      - Det som fordonet högst får väga med last
      - Det som fordonet väger utan last
      - Det som lasten väger
    explanation: Märket gäller bruttovikt, alltså den verkliga vikten med förare, passagerare och last. Ett fordon med högre totalvikt får köra över om det just då väger högst 3 ton.
  en:
    text: The sign stands before a small bridge. Which weight decides whether a vehicle may cross?
    correct: What the vehicle weighs at that moment
    wrong:
      - The most the vehicle may weigh when loaded
      - What the vehicle weighs unloaded
      - What the load weighs
    explanation: The sign refers to gross weight, the actual weight with driver, passengers and load. A vehicle with a higher total weight may cross if it weighs no more than 3 tonnes at the time.

- key: warning-combination-weight
  learningPoint: weight-limits
  categories: [car]
  image: signs/C21-3
  source: 2007:90 2 kap. 8 §
  sv:
    text: Din bil väger just nu 2 000 kg och släpet 1 200 kg. Får du köra förbi märket?
    correct: Nej, tillsammans väger de för mycket
    wrong:
      - Nej, märket förbjuder alla släp
      - Ja, båda väger under 3 ton
      - Ja, gränsen gäller släpets vikt
    explanation: När märket visar ett fordon med släp gäller gränsen hela fordonstågets bruttovikt, här 3,2 ton. Det är märket med enbart ett tal som gäller varje fordon för sig.
  en:
    text: Your vehicle currently weighs 2,000 kg and the trailer 1,200 kg. May you pass the sign?
    correct: No, together they weigh too much
    wrong:
      - No, the sign bans all vehicles with a trailer
      - Yes, neither vehicle weighs over 3 tonnes
      - Yes, the limit is for the trailer's weight
    explanation: When the sign shows a vehicle with a trailer, the limit covers the gross weight of the whole combination, here 3.2 tonnes. It is the sign with just a figure that applies to each vehicle separately.

- key: warning-axle-load
  learningPoint: weight-limits
  categories: [car]
  image: signs/C23-2
  source: 2007:90 2 kap. 8 §
  sv:
    text: En lastad skåpbil vilar med 1,2 ton på framaxeln och 2,2 ton på bakaxeln. Får den passera?
    correct: Nej, bakaxeln belastar vägen för mycket
    wrong:
      - Nej, hela bilen får väga högst 2 ton
      - Ja, i genomsnitt är trycket under 2 ton per axel
      - Ja, det är framaxeln som räknas
    explanation: Märket anger högsta axeltryck, och ingen axel får ligga över det. Genomsnittet hjälper inte, men med lasten längre fram hade samma bil kunnat klara gränsen.
  en:
    text: A loaded van has 1.2 tonnes on its front axle and 2.2 tonnes on its rear axle. May it pass?
    correct: No, the rear axle puts too much on the road
    wrong:
      - No, the whole van may weigh 2 tonnes at most
      - Yes, the average is under 2 tonnes per axle
      - Yes, it is the front axle that counts
    explanation: The sign gives the maximum axle load, and no axle may exceed it. The average does not help, but with the load further forward the same van could have met the limit.

- key: warning-minimum-gap-on-bridge
  learningPoint: minimum-distance
  categories: [car, truck, motorcycle, moped]
  image: signs/C19-50
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du följer en bil ut på en bro med det här märket. Vad kräver märket av dig?
    correct: Minst 50 meter till bilen framför
    wrong:
      - Högst 50 meter till bilen framför
      - Minst 50 meter fri sikt vid omkörning
      - Att jag undviker möte i 50 meter
    explanation: Märket förbjuder kortare avstånd än 50 meter till det motordrivna fordonet framför dig. Det är ett krav och inte ett råd, och det handlar inte om mötande trafik.
  en:
    text: You follow a car onto a bridge with this sign. What does the sign require of you?
    correct: At least 50 metres to the car in front
    wrong:
      - At most 50 metres to the car in front
      - At least 50 metres of clear view to overtake
      - That I avoid meeting traffic for 50 metres
    explanation: The sign prohibits a gap shorter than 50 metres to the motor-driven vehicle in front. It is a requirement, not advice, and it has nothing to do with oncoming traffic.

- key: warning-two-bans-at-junction
  learningPoint: turning-bans
  categories: [car, truck, motorcycle, moped]
  image: scenes/warning-no-left-turn
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör A och ser två förbudsmärken vid korsningen. Vart får du köra?
    correct: Åt höger, men inte rakt fram
    wrong:
      - Rakt fram, men inte åt höger
      - Både rakt fram och åt höger
      - Både åt vänster och åt höger
    explanation: Märket närmast dig förbjuder vänstersväng, och gatan rakt fram har förbud mot infart. Då återstår högersvängen. Läs alltid märkena på andra sidan korsningen också.
  en:
    text: You are driving A and see two prohibitory signs at the junction. Where may you go?
    correct: Right, but not straight on
    wrong:
      - Straight on, but not right
      - Both straight on and right
      - Both left and right
    explanation: The nearest sign bans a left turn, and the street ahead has No entry. That leaves the right turn. Always read the signs on the far side of the junction too.

- key: warning-turn-ban-next-junction
  learningPoint: turning-bans
  categories: [car, truck, motorcycle, moped]
  image: signs/C25-right
  source: 2007:90 2 kap. 8 §
  sv:
    text: Märket stod utan tavla före en korsning som du nu har passerat. Nästa korsning saknar märken. Får du svänga höger där?
    correct: Ja, förbudet gällde den förra korsningen
    wrong:
      - Ja, men bara om jag först stannar helt
      - Nej, förbudet gäller fram till ett slutmärke
      - Nej, förbudet gäller längs hela gatan
    explanation: Ett svängförbud gäller den korsning som märket står i eller före. Ska det gälla flera korsningar anges sträckans längd på en tilläggstavla.
  en:
    text: The sign stood without a plate before a junction that you have now passed. The next junction has no signs. May you turn right there?
    correct: Yes, the ban was for the previous junction
    wrong:
      - Yes, but only if I first stop completely
      - No, the ban applies up to an end sign
      - No, the ban applies along the whole street
    explanation: A turning ban applies to the junction at or before which the sign stands. To cover several junctions, the length of the stretch is given on an additional plate.

- key: warning-turn-ban-with-stretch
  learningPoint: turning-bans
  categories: [car, truck, motorcycle, moped]
  image: signposts/warning-no-left-turn-stretch
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 30 §
  sv:
    text: Det går gator åt vänster 100, 300, 500 och 700 meter efter skylten. Vilken är den första du får svänga in på?
    correct: Gatan efter 700 meter
    wrong:
      - Gatan efter 100 meter
      - Gatan efter 300 meter
      - Gatan efter 500 meter
    explanation: Tavlan gör att svängförbudet gäller alla korsningar från märket och 600 meter framåt. Utan tavla hade det bara gällt den första korsningen.
  en:
    text: There are streets to the left 100, 300, 500 and 700 metres after the sign. Which is the first you may turn into?
    correct: The street after 700 metres
    wrong:
      - The street after 100 metres
      - The street after 300 metres
      - The street after 500 metres
    explanation: The plate makes the turning ban cover every junction from the sign and 600 metres on. Without it, the ban would have covered the first junction only.

- key: warning-tractor-waves-you-past
  learningPoint: overtaking-bans
  categories: [car, truck, motorcycle, moped]
  image: scenes/warning-tractor-ban
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kör A. Efter märket vinkar traktorföraren B att du kan köra om. Traktorn håller 20 km/h. Vad gäller?
    correct: Jag ska ligga kvar bakom
    wrong:
      - Jag får köra om, eftersom föraren vinkar
      - Jag får köra om, eftersom traktorn går så sakta
      - Jag får köra om, eftersom mittlinjen är streckad
    explanation: Märket förbjuder omkörning av motordrivna fordon, och dit hör traktorer. Varken låg fart, en vinkning eller en streckad linje upphäver förbudet.
  en:
    text: You are driving A. After the sign, tractor driver B waves you past. The tractor is doing 20 km/h. What applies?
    correct: I must stay behind
    wrong:
      - I may overtake, since the driver is waving
      - I may overtake, since the tractor is so slow
      - I may overtake, since the centre line is broken
    explanation: The sign bans overtaking motor-driven vehicles, which include tractors. Neither a low speed, a wave nor a broken line lifts the ban.

- key: warning-ban-that-survives-junction
  learningPoint: overtaking-bans
  categories: [car, truck, motorcycle, moped]
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
  sv:
    text: Du kör rakt genom en korsning. Vilket förbud fortsätter att gälla utan att märket upprepas?
    correct: Förbud mot omkörning
    wrong:
      - Förbud mot att parkera
      - Förbud mot dubbdäck
      - Förbud mot tung lastbil
    explanation: Omkörningsförbudet gäller på samma väg ända fram till slutmärket. De andra förbuden följer huvudregeln och slutar vid korsningen.
  en:
    text: You drive straight through a junction. Which prohibition continues without its sign being repeated?
    correct: No overtaking
    wrong:
      - No parking
      - No studded tyres
      - No heavy trucks
    explanation: An overtaking ban applies on the same road all the way to its end sign. The other prohibitions follow the main rule and end at the junction.

- key: warning-red-truck-on-sign
  learningPoint: overtaking-bans
  categories: [car, truck, motorcycle, moped]
  image: signs/C29
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vilken omkörning förbjuds av det här märket?
    correct: En tung lastbil kör om en personbil
    wrong:
      - En personbil kör om en tung lastbil
      - En tung lastbil kör om en tvåhjulig moped
      - En buss kör om en lätt lastbil
    explanation: Det röda fordonet visar vem förbudet gäller, nämligen den som kör tung lastbil. Andra får köra om lastbilar, och lastbilen får fortfarande köra om tvåhjuliga mopeder.
  en:
    text: Which overtaking manoeuvre does this sign prohibit?
    correct: A heavy truck overtaking a car
    wrong:
      - A car overtaking a heavy truck
      - A heavy truck overtaking a two-wheeled moped
      - A bus overtaking a van
    explanation: 'The red vehicle shows whom the ban binds: drivers of heavy trucks. Others may overtake trucks, and the truck may still overtake two-wheeled mopeds.'

- key: warning-customs-without-line
  learningPoint: stop-for-a-reason
  categories: [car, truck, motorcycle, moped]
  image: signs/C33
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du kommer till märket vid gränsen. Det finns ingen stopplinje. Vad gör du?
    correct: Stannar vid märket
    wrong:
      - Rullar förbi i gångfart
      - Stannar om jag har varor att anmäla
      - Kör tills en tulltjänsteman vinkar in mig
    explanation: Märket innebär att du måste stanna för tullen. Saknas stopplinje stannar du vid märket, även om du inte har något att anmäla.
  en:
    text: You come to the sign at the border. There is no stop line. What do you do?
    correct: Stop at the sign
    wrong:
      - Roll past at walking speed
      - Stop if I have goods to declare
      - Drive on until a customs officer waves me in
    explanation: The sign means that you must stop for customs. If there is no stop line you stop at the sign, even with nothing to declare.

- key: warning-stop-sign-before-signal
  learningPoint: stop-for-a-reason
  categories: [car, truck, motorcycle, moped]
  image: signs/C34
  source: 2007:90 2 kap. 8 §
  sv:
    text: Vid ett vägarbete står märket tio meter före en trafiksignal som visar rött. Stopplinje saknas. Var stannar du?
    correct: Vid märket
    wrong:
      - Vid signalen
      - Mitt emellan märket och signalen
      - Där vägen smalnar av
    explanation: Märket visar var du ska stanna när signalen är röd. Kör du fram till signalen kan du stå i vägen för mötande fordon som ska tillbaka till sin sida.
  en:
    text: At roadworks the sign stands ten metres before a traffic light showing red. There is no stop line. Where do you stop?
    correct: At the sign
    wrong:
      - At the traffic light
      - Halfway between the sign and the light
      - Where the road narrows
    explanation: The sign shows where to stop when the light is red. If you drive up to the light, you may block oncoming vehicles returning to their own side.

- key: warning-studs-in-january
  learningPoint: studded-tyres
  categories: [car, truck, motorcycle]
  image: signs/C44
  source: 2007:90 2 kap. 8 §
  sv:
    text: Det är januari och halt. Ditt fordon har dubbdäck. Får du köra in på gatan?
    correct: Nej, förbudet gäller även vid vinterväglag
    wrong:
      - Ja, vid vinterväglag går säkerheten före förbudet
      - Ja, förbudet gäller under sommarhalvåret
      - Ja, om jag håller högst 30 km/h
    explanation: Märket förbjuder dubbdäck på motordrivna fordon, utom moped klass II, oavsett datum och väglag. Med dubbfria vinterdäck får du köra in.
  en:
    text: It is January and icy. Your vehicle has studded tyres. May you enter the street?
    correct: No, the ban applies in winter conditions too
    wrong:
      - Yes, in winter conditions safety overrides the ban
      - Yes, the ban applies in the summer months
      - Yes, if I keep to 30 km/h or less
    explanation: The sign bans studded tyres on motor-driven vehicles, except class II mopeds, whatever the date or conditions. With studless winter tyres you may enter.

- key: warning-dangerous-goods-spare-can
  learningPoint: vehicle-type-bans
  categories: [car, motorcycle, moped]
  image: signs/C9
  source: 2007:90 2 kap. 8 §
  sv:
    text: Du har en liten reservdunk med bensin med dig. Hindrar märket dig från att köra vidare?
    correct: Nej, det gäller last som kräver orange skylt
    wrong:
      - Nej, det gäller gas men inte vätskor
      - Ja, det gäller all last som kan brinna
      - Ja, om dunken är fylld till mer än hälften
    explanation: Märket förbjuder fordon med så mycket farligt gods att de måste vara märkta med orange skylt. En liten reservdunk kräver ingen sådan märkning.
  en:
    text: You are carrying a small spare can of petrol. Does the sign stop you from driving on?
    correct: No, it is for loads that require an orange plate
    wrong:
      - No, it is for gas but not for liquids
      - Yes, it is for any load that can burn
      - Yes, if the can is more than half full
    explanation: The sign bans vehicles carrying so much dangerous goods that they must display an orange plate. A small spare can requires no such marking.

- key: warning-moped-symbol-class
  learningPoint: vehicle-type-bans
  categories: [car, truck, motorcycle]
  image: signs/C11
  source: 2007:90 2 kap. 8 §
  sv:
    text: En cyklist, en förare av moped klass I och en förare av moped klass II kommer till märket. Vem måste vända eller gå?
    correct: Föraren av moped klass II
    wrong:
      - Föraren av moped klass I
      - Båda mopedförarna
      - Cyklisten och båda mopedförarna
    explanation: Utan tilläggstavla gäller märket med en moped bara klass II. Klass I stoppas i stället av märket med en motorcykel, och cyklisten berörs inte av något av dem.
  en:
    text: A cyclist, a class I moped rider and a class II moped rider come to the sign. Who must turn back or walk?
    correct: The class II moped rider
    wrong:
      - The class I moped rider
      - Both moped riders
      - The cyclist and both moped riders
    explanation: Without an additional plate, the sign showing a moped covers class II only. Class I is stopped by the motorcycle sign instead, and neither sign affects the cyclist.
