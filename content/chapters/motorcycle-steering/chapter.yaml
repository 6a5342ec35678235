order: 720
subjectArea: safety
categories: [motorcycle]
icon: signs/D2-both
title:
  sv: Balans och styrning
  en: Balance and steering
learningPoints:
  controls: Where the controls are and how to change gear.
  posture: Hold on with the legs and keep the arms relaxed.
  gaze: The motorcycle follows the rider's gaze.
  slow: Control walking speed with clutch, steady throttle and rear brake.
  tight-turn: Counterbalance and turn the head in tight turns.
  stop-start: Stop upright and start on a hill with the rear brake.
  stability: Speed makes a motorcycle stable and slower to turn.
  countersteering: Press the handlebar forward on the side to which you want to turn.
  swerve: Brake first, release, then swerve with two presses.
  wobble: Calm a wobble and handle crosswinds with relaxed arms.
  parking: Push and park a motorcycle so that it does not fall.
blocks:
  - type: text
    heading:
      sv: Reglagen
      en: The controls
    body:
      sv: |
        Höger hand sköter gasen och frambromsen, och höger fot bakbromsen. Vänster hand sköter kopplingen och vänster fot växlarna. Ettan ligger oftast längst ner, med friläget mellan ettan och tvåan. En grön lampa med N visar friläge. Håll ändå in kopplingen när du startar. Det röda nödstoppet vid höger tumme stänger av motorn utan att du släpper styret. Fastnar gasen drar du in kopplingen och använder nödstoppet. På en skoter med automatlåda är vänster handtag en broms.
        Växla ner ett steg i taget och släpp kopplingen mjukt. En alltför låg växel motorbromsar så hårt att bakhjulet kan tappa greppet.
      en: |
        Your right hand works the throttle and front brake, and your right foot the rear brake. Your left hand works the clutch and your left foot the gears. First is usually at the bottom, with neutral between first and second. A green N light shows neutral. Hold the clutch in when starting all the same. The red kill switch by your right thumb stops the engine without your letting go of the bars. If the throttle sticks, pull in the clutch and use the kill switch. On an automatic scooter, the left lever is a brake.
        Change down one gear at a time and release the clutch gently. Too low a gear gives so much engine braking that the rear wheel can lose grip.
    image: diagrams/mc-steer-controls
    caption:
      sv: 'Sett från sadeln. 1: koppling. 2: frambroms. 3: gas. 4: växelpedal. 5: bakbroms.'
      en: 'Seen from the seat. 1: clutch. 2: front brake. 3: throttle. 4: gear lever. 5: rear brake.'
    source: vehicle technology
  - type: exerciseRef
    exercise: mc-steer-match-controls
  - type: text
    heading:
      sv: Körställning och blick
      en: Posture and gaze
    body:
      sv: |
        Håll dig fast med benen, inte med händerna. Ha knäna mot tanken och fötterna på fotpinnarna. Slappna av i axlarna och böj armarna. Med raka, spända armar går varje gupp in i styret och det blir svårt att styra. Håll höger handled låg, så att du inte ger gas av misstag. Ställ in handtag och speglar medan du sitter i körställning. Du ska nå broms och koppling utan att sträcka fingrarna, och få ner foten stadigt när du stannar.
        Motorcykeln går dit du tittar. Lyft blicken och se dit du vill komma. Tittar du ner på framhjulet blir balansen sämre, och stirrar du på ett hinder styr du lätt rakt mot det.
      en: |
        Hold on with your legs, not your hands. Keep your knees against the tank and your feet on the footrests. Relax your shoulders and bend your arms. With straight, tense arms, every bump goes into the bars and steering is hard. Keep your right wrist low, so that you do not open the throttle by mistake. Adjust the levers and mirrors while in your riding position. You should reach brake and clutch without stretching, and get a foot down firmly when you stop.
        The motorcycle goes where you look. Raise your eyes and look where you want to go. Looking down at the front wheel upsets your balance, and if you stare at an obstacle you tend to steer straight at it.
    image: diagrams/mc-steer-posture
    caption:
      sv: '1: blicken långt fram. 2: böjda armar. 3: knäna mot tanken.'
      en: '1: eyes far ahead. 2: bent arms. 3: knees against the tank.'
    source: driving technique
  - type: text
    heading:
      sv: Krypkörning och snäva svängar
      en: Slow riding and tight turns
    body:
      sv: |
        I gångfart är motorcykeln ostadig, och du styr genom att vrida styret dit du ska. Håll ett jämnt, lite förhöjt varvtal och reglera farten med kopplingen i dragläge. Behåll fötterna på fotpinnarna, så att knäna kan stödja mot tanken. Bromsa lätt med bakbromsen om det behövs. Ett grepp om frambromsen när styret är vridet kan fälla motorcykeln.
        I en snäv sväng lutar du motorcykeln inåt men håller kroppen upprätt, som motvikt. Vrid huvudet och titta dit svängen slutar. Börjar motorcykeln falla inåt behöver den mer drivning, så släpp ut kopplingen lite.
        Stanna med rakt styre och upprätt motorcykel, och se efter var du sätter foten. Lutar marken i sidled sätter du ner foten på den högre sidan. I uppförsbacke håller du bakbromsen tills kopplingen börjar dra.
      en: |
        At walking speed the motorcycle is unsteady, and you steer by turning the bars the way you want to go. Keep steady, slightly raised revs and control your speed with the clutch at its biting point. Keep your feet on the footrests, so that your knees can brace on the tank. Use the rear brake lightly if needed. Grabbing the front brake with the bars turned can bring the motorcycle down.
        In a tight turn, lean the motorcycle in but keep your body upright as a counterweight. Turn your head and look to where the turn ends. If the motorcycle starts to fall inwards it needs more drive, so let the clutch out a little.
        Stop with the bars straight and the motorcycle upright, and watch where you put your foot. If the ground slopes sideways, put your foot down on the higher side. Uphill, hold the rear brake until the clutch starts to bite.
    source: driving technique
  - type: videoRef
    film: mc-steer-tight-turn
  - type: exerciseRef
    exercise: mc-steer-order-hill-start
  - type: text
    heading:
      sv: Motstyrning
      en: Countersteering
    body:
      sv: |
        När farten ökar blir motorcykeln stabil. Det beror på framgaffelns geometri och på de roterande hjulens gyroverkan. För att svänga måste den nu luta, och lutningen skapar du med motstyrning.
        Tryck höger handtag framåt för att svänga höger, och vänster för att svänga vänster. Framhjulet styr då ett ögonblick åt andra hållet. Hjulen flyttas undan under dig, och motorcykeln lutar åt den sida där du tryckte. Ett längre eller fastare tryck ger mer lutning. Du rätar upp den genom att trycka på det yttre handtaget.
        Ju fortare du kör, desto mer kraft behövs. Att bara luta kroppen ändrar kursen långsamt och räcker inte i ett nödläge.
        Du motstyr redan utan att tänka på det, men du behöver kunna göra det medvetet. Öva på en tom, rak sträcka i omkring 40 km/h. Tryck lätt på ett handtag i taget och känn hur motorcykeln svarar. Tryck framåt, inte nedåt. Det går lättast när underarmarna är nästan vågräta.
      en: |
        As speed rises, the motorcycle becomes stable. This is due to the geometry of the front fork and the gyroscopic effect of the spinning wheels. To turn it must now lean, and you create the lean by countersteering.
        Press the right grip forward to turn right, and the left to turn left. The front wheel then steers the other way for an instant. The wheels move out from under you, and the motorcycle leans to the side on which you pressed. A longer or firmer press gives more lean. You bring it upright by pressing the outer grip.
        The faster you go, the more force is needed. Merely leaning your body changes course slowly and is not enough in an emergency.
        You already countersteer without thinking, but you need to be able to do it deliberately. Practise on an empty, straight stretch at about 40 km/h. Press lightly on one grip at a time and feel the response. Press forwards, not down. This is easiest with your forearms almost level.
    image: diagrams/mc-steer-countersteering
    caption:
      sv: Tryck höger handtag framåt, så lutar och svänger motorcykeln åt höger.
      en: Press the right grip forward, and the motorcycle leans and turns right.
    source: physics
  - type: text
    heading:
      sv: Undanmanöver
      en: Swerving
    body:
      sv: |
        Hinner du inte stanna kan du ofta styra förbi. Bromsa först, så länge du kör rakt. Släpp sedan bromsen innan du styr, eftersom däckens grepp inte räcker till både hård bromsning och en tvär sväng. Titta på den fria vägen och tryck bestämt på styret. Ett tryck på andra sidan tar dig tillbaka. Låt motorcykeln luta under dig medan överkroppen är upprätt. Välj en väg som inte leder mot mötande trafik.
      en: |
        If you cannot stop in time, you can often steer past. Brake first, while you are going straight. Then release the brake before steering, because the tyres do not have enough grip for both hard braking and a sharp turn. Look at the clear path and press the bar firmly. A press on the other side brings you back. Let the motorcycle lean beneath you while your upper body stays upright. Choose a path that does not lead towards oncoming traffic.
    source: driving technique
  - type: imageSeries
    key: mc-steer-swerve-steps
    title:
      sv: Förbi hindret
      en: Past the obstacle
    steps:
      - image: scenes/mc-steer-swerve-film@2
        caption:
          sv: Bromsa medan motorcykeln är upprätt.
          en: Brake while the motorcycle is upright.
      - image: scenes/mc-steer-swerve-film@4.6
        caption:
          sv: Släpp bromsen, titta på luckan och tryck på höger handtag.
          en: Release the brake, look at the gap and press the right grip.
      - image: scenes/mc-steer-swerve-film@6.2
        caption:
          sv: Tryck på vänster handtag för att svänga tillbaka.
          en: Press the left grip to turn back.
      - image: scenes/mc-steer-swerve-film@9
        caption:
          sv: Räta upp. Nu kan du bromsa igen om det behövs.
          en: Straighten up. Now you can brake again if needed.
  - type: videoRef
    film: mc-steer-swerve
  - type: exerciseRef
    exercise: mc-steer-find-escape
  - type: text
    heading:
      sv: Wobbling och vind
      en: Wobble and wind
    body:
      sv: |
        Ibland börjar styret slå fram och tillbaka, eller hela motorcykeln slingra. Det kallas wobbling och kan bero på fel lufttryck, slitna däck eller lager, eller tung last långt bak. Knip om tanken, håll i styret utan att spänna armarna och minska gasen mjukt. Bromsa inte hårt. Stanna sedan och leta efter orsaken.
        I sidvind sänker du farten och trycker på handtaget på den sida som vinden kommer från. Var beredd på kast på broar, där skogen tar slut och när du kommer ut ur lä bakom en lastbil.
      en: |
        Sometimes the bars start to flap from side to side, or the whole motorcycle weaves. This wobble can be caused by wrong tyre pressure, worn tyres or bearings, or a heavy load far back. Grip the tank, hold the bars without tensing your arms and ease off gently. Do not brake hard. Then stop and look for the cause.
        In a crosswind, slow down and press the grip on the side that the wind comes from. Expect gusts on bridges, where forest ends and when you leave the shelter of a truck.
    source: driving technique
  - type: exerciseRef
    exercise: mc-steer-match-technique
  - type: text
    style: tip
    heading:
      sv: Leda och parkera
      en: Pushing and parking
    body:
      sv: |
        Led motorcykeln lätt lutad mot dig, med fingrarna på frambromsen. Parkera på fast mark, för sidostödet sjunker i gräs och varm asfalt. I en backe ställer du fronten uppåt och lägger i ettan. Fäll upp stödet innan du kör.
      en: |
        Push the motorcycle leaning slightly towards you, with your fingers on the front brake. Park on firm ground, as the side stand sinks into grass and hot asphalt. On a hill, point the front uphill and leave it in first gear. Raise the stand before riding off.
    source: driving technique
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Håll i dig med benen och titta dit du ska.
        - I låg fart: jämn gas, dragläge och bakbroms.
        - I högre fart: tryck höger för att svänga höger.
        - Bromsa först och styr sedan, inte båda hårt på en gång.
      en: |
        - Hold on with your legs and look where you are going.
        - At low speed: steady throttle, biting point and rear brake.
        - At higher speed: press right to turn right.
        - Brake first and then steer, not both hard at once.
