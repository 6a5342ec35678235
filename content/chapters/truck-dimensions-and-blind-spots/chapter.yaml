order: 620
subjectArea: safety
categories: [truck]
icon: signs/C17
title: { sv: 'Mått, döda vinklar och manövrering', en: 'Dimensions, blind spots and manoeuvring' }
learningPoints:
  width: At most 2.60 m wide, with the load at most 20 cm outside either side (1998:1276 4 kap. 15 §).
  length: At most 24 m including the load; longer combinations on conditions (1998:1276 4 kap. 17 §).
  height: Clearances under 4.5 m are signed; the driver must know the height (2007:90 2 kap. 8 §).
  blind-spots: Where a truck's blind spots are and how to check them.
  mirrors: What each mirror shows; aids do not replace looking.
  off-tracking: The rear wheels cut inside the front wheels.
  tail-swing: The rear overhang swings out opposite to the turn.
  right-turn: Position and cyclists in a right turn (1998:1276 3 kap. 25, 26, 61 §§).
  extra-space: When a large vehicle may use another lane or cross a solid line (1998:1276 3 kap. 11, 25 §§).
  reversing: Checking first, using a signaller and reversing on the driver's side (1998:1276 3 kap. 46 §).
  clearing-crossings: The whole vehicle must fit beyond a level crossing (1998:1276 2 kap. 7 §).
  country-roads: Weak edges, side wind, slipstream and slow acceleration.
blocks:
  - type: text
    heading: { sv: 'Bredd, längd och höjd', en: 'Width, length and height' }
    body:
      sv: |
        Ta reda på bilens mått innan du kör. Lasten räknas alltid in, också när du jämför med ett vägmärke.
        - Bredden får vara högst 2,60 meter på vägar som inte är enskilda. Lasten får inte skjuta ut mer än 20 cm på någon sida.
        - Längden får vara högst 24 meter. Fordonståg som uppfyller särskilda villkor får vara 25,25 meter, och på utpekade vägar 34,5 meter.
        - Det finns ingen allmän höjdgräns i Sverige. Märket för begränsad höjd används där den fria höjden är lägre än 4,5 meter.
        Bredare eller längre last som inte går att dela kräver att du följer särskilda föreskrifter eller har dispens.
        Höjden ändras. En tom bil är högre än en lastad, och packad snö minskar utrymmet under en bro. Kontrollera att kran och tippflak är nedfällda. Skärmtak och portar på en gård kan sakna märken.
      en: |
        Find out the truck's dimensions before you drive. The load is always included, also when you compare with a road sign.
        - The width may not exceed 2.60 metres on roads that are not private. The load may not project more than 20 cm on either side.
        - The length may not exceed 24 metres. Combinations that meet special conditions may be 25.25 metres, and 34.5 metres on designated roads.
        - Sweden has no general height limit. The height limit sign is used where the clearance is under 4.5 metres.
        A wider or longer load that cannot be divided requires you to follow special regulations or hold an exemption.
        Height changes. An empty truck is taller than a loaded one, and packed snow reduces the clearance under a bridge. Check that the crane and tipper body are down. Canopies and gateways in a yard may have no signs.
    image: signs/C17
    caption:
      sv: Fordon som är högre än 3,5 meter med last får inte passera.
      en: Vehicles taller than 3.5 metres including their load may not pass.
    source: 1998:1276 4 kap. 15 §; 1998:1276 4 kap. 17 §; 1998:1276 4 kap. 17 f §; 2007:90 2 kap. 8 §
  - type: text
    heading: { sv: Döda vinklar, en: Blind spots }
    body:
      sv: |
        Från hytten ser du långt, men dåligt nära bilen. En människa kan vara helt dold tätt framför hytten, längs högra sidan eller rakt bakom skåpet.
        - Huvudspeglarna visar trafiken långt bakåt.
        - Vidvinkelspeglarna visar ett bredare område, men får allt att verka längre bort.
        - Närzonsspegeln visar marken vid högra dörren.
        - Frontspegeln visar området tätt framför hytten.
        Ställ in stolen först och sedan speglarna. Håll rutorna fria från gardiner och prylar. Luta dig fram och tillbaka i korsningar, för spegelhusen och stolparna kan dölja ett helt fordon. Kameror och sensorer hjälper, men de kan vara smutsiga eller missa någon.
        Titta i front- och närzonsspegeln innan du rullar igen efter ett stopp. Har någon försvunnit ur spegeln utan att dyka upp igen, ska du räkna med att personen är kvar bredvid dig.
      en: |
        From the cab you see far, but poorly close to the truck. A person can be completely hidden just ahead of the cab, along the right side or directly behind the body.
        - The main mirrors show traffic far behind.
        - The wide-angle mirrors show a wider area, but make everything seem further away.
        - The close-proximity mirror shows the ground by the right-hand door.
        - The front mirror shows the area just ahead of the cab.
        Adjust the seat first and then the mirrors. Keep the windows free of curtains and clutter. Lean back and forth at junctions, because mirror housings and pillars can hide a whole vehicle. Cameras and sensors help, but can be dirty or miss someone.
        Check the front and close-proximity mirrors before moving off. If someone has vanished from the mirror without reappearing, assume they are still beside you.
    image: diagrams/truck-blind-spots
    caption:
      sv: De röda fälten ser du inte genom rutorna. Området rakt bakom syns inte heller i speglarna.
      en: You cannot see the red areas through the windows. The area directly behind is not in the mirrors either.
    source: driving technique
  - type: videoRef
    film: truck-size-moving-off
  - type: exerciseRef
    exercise: truck-size-find-hidden-pedestrian
  - type: videoRef
    film: truck-size-lane-change
  - type: text
    heading: { sv: Bilen tar plats i svängen, en: The truck needs room to turn }
    body:
      sv: |
        Bakhjulen går i en snävare bana än framhjulen. Ju längre axelavståndet är, desto mer genar de. Kör därför längre fram än med en personbil innan du vrider på ratten, och följ det inre bakhjulet i spegeln.
        Delen bakom bakaxeln kallas överhäng. Den sveper ut åt motsatt håll: svänger du höger går bakänden ut åt vänster. Ett långt överhäng och ett stort rattutslag ger störst utsvep.
        Räcker utrymmet i en korsning inte till får du använda ett annat körfält och köra över en heldragen linje, om du är särskilt försiktig. I en liten cirkulationsplats kan du behöva båda körfälten. Undvik då att ligga jämsides med någon.
      en: |
        The rear wheels follow a tighter path than the front wheels. The longer the wheelbase, the more they cut in. So drive further forward than in a car before you steer, and follow the inner rear wheel in the mirror.
        The part behind the rear axle is the overhang. It swings out the opposite way: when you turn right, the tail moves left. A long overhang and a large steering angle give the biggest swing.
        If a junction has too little room, you may use another lane and cross a solid line, provided you take special care. In a small roundabout you may need both lanes. Avoid driving alongside anyone there.
    image: diagrams/truck-swept-path
    caption:
      sv: Det inre bakhjulet (rött spår) går innanför framhjulet (blått). Det yttre bakre hörnet (grönt) sveper utåt.
      en: The inner rear wheel (red track) runs inside the front wheel (blue). The outer rear corner (green) swings out.
    source: 1998:1276 3 kap. 11 §; 1998:1276 3 kap. 25 §
  - type: text
    heading: { sv: Högersvängen, en: The right turn }
    body:
      sv: |
        Cyklister och mopedförare får köra om dig på höger sida. I en högersväng kan de hamna precis där bakhjulen genar. Blinka i god tid och lämna inte en större lucka till höger än svängen kräver. Sväng i krypfart och titta i högerspeglarna både före och under svängen.
        Ska du efter svängen passera en obevakad cykelpassage, ska du köra sakta. Låt cyklister som är ute på den, eller just ska ut på den, passera.
      en: |
        Cyclists and moped riders may overtake you on the right. In a right turn they can end up exactly where the rear wheels cut in. Indicate in good time and leave no larger gap on the right than the turn requires. Turn at a crawl and check the right-hand mirrors both before and during the turn.
        If you cross an uncontrolled cycle passage after turning, you must drive slowly. Let cyclists who are on it, or about to enter it, pass.
    source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 31 §; 1998:1276 3 kap. 61 §
  - type: imageSeries
    key: truck-size-turning-right
    title: { sv: Så svänger du höger med lastbil, en: How to turn right in a truck }
    steps:
      - image: scenes/truck-right-turn-film@1.5
        caption:
          sv: Blinka tidigt och lägg märke till cyklister på din högra sida.
          en: Indicate early and take note of cyclists on your right.
      - image: scenes/truck-right-turn-film@5
        caption:
          sv: Stanna före svängen och sök av alla högerspeglar.
          en: Stop before the turn and scan all the right-hand mirrors.
      - image: scenes/truck-right-turn-film@8
        caption:
          sv: Vänta tills du ser att cyklisten har passerat.
          en: Wait until you can see that the cyclist has passed.
      - image: scenes/truck-right-turn-film@14
        caption:
          sv: Sväng i krypfart och följ det högra bakhjulet i spegeln.
          en: Turn at a crawl and follow the right rear wheel in the mirror.
  - type: videoRef
    film: truck-size-right-turn
  - type: exerciseRef
    exercise: truck-size-find-moped
  - type: exerciseRef
    exercise: truck-size-find-tail-swing
  - type: text
    heading: { sv: Backning, en: Reversing }
    body:
      sv: |
        Du får backa bara om det kan ske utan fara eller hinder för andra. Planera så att du slipper. Måste du backa är det säkrare att backa in på en gård än ut på gatan. Välj helst en sväng åt vänster, där du ser mest.
        Gå ut och titta först, även uppåt. Tar du hjälp av någon ska ni komma överens om tecknen. Medhjälparen ska stå vid sidan av bilens väg och synas i din spegel. Ansvaret är fortfarande ditt, också med backkamera och backvarnare.
        Backa i krypfart med sidorutan nere och radion avstängd. Flytta blicken mellan speglarna på båda sidor. Glöm inte fronten, som sveper ut åt sidan när du backar i en sväng. Blir du osäker på avståndet ska du stanna, gå ut och titta en gång till.
      en: |
        You may reverse only if it can be done without endangering or obstructing others. Plan to avoid it. If you must reverse, it is safer to back into a yard than out onto the street. Preferably reverse round to the left, where you see most.
        Get out and look first, upwards too. If someone helps you, agree on the signals. The signaller must stand to the side of the truck's path and be visible in your mirror. You remain responsible, even with a reversing camera and alarm.
        Reverse at a crawl with the window down and the radio off. Keep checking the mirrors on both sides. Remember the front, which swings out when you reverse round a corner. If you are unsure of the distance, stop, get out and look again.
    source: 1998:1276 3 kap. 46 §
  - type: text
    style: warning
    body:
      sv: Stanna direkt om du inte längre ser din medhjälpare. Ingen får stå mellan bilen och en lastkaj eller vägg.
      en: Stop at once if you can no longer see your signaller. Nobody may stand between the truck and a loading dock or wall.
    source: driving technique
  - type: exerciseRef
    exercise: truck-size-order-reversing
  - type: text
    heading: { sv: På landsvägen, en: On country roads }
    body:
      sv: |
        En lastad bil är lång och accelererar sakta. Du behöver en mycket större lucka när du kör ut på en väg och längre tid för att komma över ett spår. Kör inte in i en plankorsning förrän hela bilen får plats på andra sidan.
        Vägkanten kan ge vika under en tung bil. Sakta in eller stanna hellre än att köra längst ut vid ett möte. Har hjulen hamnat utanför asfaltkanten släpper du gasen, håller rak kurs och styr upp först när farten är låg.
        Ett högt och tomt skåp är känsligast för sidvind, särskilt på broar och öppna fält. Din egen fartvind kan först knuffa bort en cyklist och sedan suga den mot bilen. Sänk farten och håll stort avstånd i sidled.
      en: |
        A loaded truck is long and accelerates slowly. You need a much larger gap when joining a road and more time to get across a railway. Do not enter a level crossing until the whole truck fits on the other side.
        The road edge can give way under a heavy truck. When meeting traffic, slow down or stop rather than drive at the very edge. If the wheels drop off the asphalt, ease off, hold a straight course and steer back only at low speed.
        A tall, empty box body is most sensitive to side wind, especially on bridges and open fields. Your own slipstream can first push a cyclist away and then pull them towards the truck. Slow down and leave plenty of room.
    source: 1998:1276 2 kap. 7 §; driving technique
  - type: videoRef
    film: truck-size-level-crossing
  - type: text
    style: summary
    body:
      sv: |
        - Största bredd är 2,60 meter. Fri höjd under 4,5 meter skyltas.
        - Du ser sämst tätt framför, till höger om och bakom bilen.
        - Bakhjulen genar inåt och överhänget sveper utåt.
        - Sväng inte höger förrän du vet var cyklisten är.
        - Gå ut och titta innan du backar.
      en: |
        - The maximum width is 2.60 metres. Clearances under 4.5 metres are signed.
        - You see least just ahead of, to the right of and behind the truck.
        - The rear wheels cut in and the overhang swings out.
        - Do not turn right until you know where the cyclist is.
        - Get out and look before you reverse.
