order: 730
subjectArea: safety
categories: [motorcycle]
icon: signs/A2
title:
  sv: Kurvteknik
  en: Cornering
learningPoints:
  forces: Lean and the need for grip grow with speed and a tighter radius.
  grip-budget: Leaning, braking and accelerating share the same grip.
  reading: Read a bend from signs, the vanishing point and the camber.
  entry: Choose speed and gear before the bend so that you can stop within sight.
  gaze: Look through the bend.
  line: Enter wide, turn in late and keep a margin to both edges of the lane.
  throttle: Keep a light, steady throttle and accelerate as the bend opens.
  too-fast: If the bend tightens, look through it and lean more.
  braking: Brake gently in a bend and harder as the motorcycle comes upright.
  slides: How lowsides, highsides and grounding happen.
blocks:
  - type: text
    heading:
      sv: Därför lutar du
      en: Why you lean
    body:
      sv: |
        Många svåra motorcykelolyckor är singelolyckor i kurvor. Ofta hade motorcykeln klarat kurvan, men föraren kom in för fort, blev rädd och slutade styra.
        I en kurva pressar däcken motorcykeln inåt. Du lutar för att inte välta utåt. Ju högre fart och ju snävare kurva, desto mer måste du luta och desto mer grepp går åt. Dubbel fart kräver fyra gånger så stor sidkraft.
        Samma grepp ska räcka till att svänga, bromsa och gasa. När du lutar mycket finns nästan inget över. På våt väg och med kalla däck är greppet mindre från början, så då måste farten vara lägre. Spara alltid en reserv för det du ännu inte ser.
        Lutar du överkroppen något inåt behöver motorcykeln luta lite mindre i samma fart. På vanlig väg räcker det att sitta i linje med motorcykeln. Behöver du hänga vid sidan av sadeln för att klara kurvan kör du för fort.
      en: |
        Many serious motorcycle accidents are single-vehicle crashes in bends. Often the motorcycle could have made it, but the rider came in too fast, took fright and stopped steering.
        In a bend, the tyres push the motorcycle inwards. You lean so as not to topple outwards. The higher the speed and the tighter the bend, the more you must lean and the more grip you use. Twice the speed needs four times the side force.
        The same grip has to cover turning, braking and accelerating. When you lean a long way, almost none is left. On a wet road or cold tyres there is less to begin with, so your speed must be lower. Always keep a reserve for what you cannot yet see.
        If you lean your upper body slightly inwards, the motorcycle needs a little less lean at the same speed. On public roads it is enough to sit in line with it. If you need to hang off the seat to make the bend, you are going too fast.
    image: diagrams/mc-bend-grip-budget
    caption:
      sv: Gult är grepp som går åt till att svänga. Grönt är det som finns kvar att bromsa med.
      en: Yellow is grip used for turning. Green is what remains for braking.
    source: physics
  - type: text
    heading:
      sv: Läs kurvan
      en: Read the bend
    body:
      sv: |
        Du ska kunna stanna på den sträcka som du ser är fri. Hastighetsgränsen säger inget om hur fort en viss kurva går att ta. Varningsmärken och pilskärmar visar att kurvan är skarpare än du kan vänta dig.
        Följ punkten längst bort där vägkanterna ser ut att mötas. Kommer den närmare dig blir kurvan snävare, och du måste sänka farten. Flyttar den sig bort öppnar sig kurvan. Trädrader och stolpar kan ge en ledtråd, men de följer inte alltid vägen.
        Lägg också märke till hur vägen lutar. En kurva som lutar utåt ger sämre grepp och mindre markfrigång. I nedförsbacke ökar farten av sig själv, så gå in långsammare och på lägre växel.
        På ett krön lättar motorcykeln och däcken greppar sämre, samtidigt som du inte ser hur vägen fortsätter. Sänk farten före krönet. Låt inte heller en annan förare bestämma din fart. Den som kör före kan motorbromsa utan att bromsljuset tänds, eller helt enkelt göra fel. Måste du ofta bromsa mitt i kurvor går du in för fort.
      en: |
        You must be able to stop within the distance that you can see is clear. The speed limit says nothing about how fast a given bend can be taken. Warning signs and chevron boards show that a bend is sharper than you might expect.
        Watch the furthest point, where the road edges seem to meet. If it comes closer, the bend is tightening and you must slow down. If it moves away, the bend is opening. Rows of trees and poles can give a clue, but they do not always follow the road.
        Notice how the road slopes too. A bend that slopes outwards gives less grip and less ground clearance. Downhill your speed rises by itself, so enter more slowly and in a lower gear.
        On a crest the motorcycle goes light and the tyres grip less, just when you cannot see where the road goes. Slow down before it. Do not let another rider set your speed either. The one ahead may use engine braking without showing a brake light, or simply get it wrong. If you often have to brake in mid-bend, you are entering too fast.
    source: driving technique; 1998:1276 3 kap. 14 §
  - type: exerciseRef
    exercise: mc-bend-match-clues
  - type: text
    heading:
      sv: Fart, blick och gas
      en: Speed, gaze and throttle
    body:
      sv: |
        Bromsa och växla ner medan du fortfarande kör rakt. Vrid sedan huvudet och titta genom kurvan, med ögonen i våg. Styr in med ett tryck på det inre handtaget och följ med i lutningen med avslappnade armar.
        Håll lätt och jämn gas genom kurvan. Det håller farten uppe och fördelar tyngden mellan hjulen. Slår du av gasen tvärt sjunker fronten och framdäcket belastas mer. Rulla inte med kopplingen inne, för då kan du inte styra farten med gasen. Öka gasen gradvis först när du ser ut ur kurvan och börjar räta upp.
      en: |
        Brake and change down while you are still going straight. Then turn your head and look through the bend, with your eyes level. Steer in with a press on the inner grip and lean with the motorcycle, arms relaxed.
        Keep a light, steady throttle through the bend. It maintains your speed and shares the weight between the wheels. If you snap it shut, the front dips and the front tyre takes more load. Do not coast with the clutch in, as you then cannot control speed with the throttle. Add throttle gradually only when you can see the exit and begin to straighten up.
    source: driving technique
  - type: imageSeries
    key: mc-bend-phases
    title:
      sv: En kurva i fyra steg
      en: A bend in four steps
    steps:
      - image: scenes/mc-bend-left-line-film@1.5
        caption:
          sv: Bromsa och växla ner. Ligg till höger före vänsterkurvan.
          en: Brake and change down. Keep right before the left-hand bend.
      - image: scenes/mc-bend-left-line-film@4.5
        caption:
          sv: Titta genom kurvan och styr in.
          en: Look through the bend and steer in.
      - image: scenes/mc-bend-left-line-film@7.5
        caption:
          sv: Håll jämn gas och avstånd till mittlinjen.
          en: Keep a steady throttle and clear of the centre line.
      - image: scenes/mc-bend-left-line-film@11
        caption:
          sv: Räta upp och öka farten när du ser utgången.
          en: Straighten up and accelerate when you see the exit.
  - type: exerciseRef
    exercise: mc-bend-order-phases
  - type: text
    heading:
      sv: Välj spår för sikt och marginal
      en: Choose a line for view and margin
    body:
      sv: |
        Börja i den yttre delen av ditt körfält: till höger före en vänsterkurva och till vänster före en högerkurva. Där ser du längst och syns tidigast. Gå inåt först när du ser var kurvan slutar. Svänger du in för tidigt hamnar du långt ut i slutet, och i en högerkurva betyder det mötande körfält.
        Säkerhet går före sikt. Flytta dig åt höger om du får möte, och undvik gruset vid kanten. I en vänsterkurva lutar huvudet och axlarna långt innanför hjulen. Hela du ska vara på rätt sida om mittlinjen.
        När flera kurvor följer på varandra planerar du så att utgången ur den första blir en bra ingång i nästa.
      en: |
        Start in the outer part of your lane: on the right before a left-hand bend and on the left before a right-hand bend. There you see furthest and are seen soonest. Move inwards only when you can see where the bend ends. If you turn in too early you run wide at the end, which in a right-hand bend means the oncoming lane.
        Safety comes before view. Move right if traffic is coming, and avoid the grit at the edge. In a left-hand bend, your head and shoulders lean far inside the wheels. All of you must be on your side of the centre line.
        When bends follow each other, plan so that the exit from the first is a good entry to the next.
    image: diagrams/mc-bend-head-over-line
    caption:
      sv: Hjulen är i rätt körfält, men huvudet är i den mötandes väg.
      en: The wheels are in the correct lane, but the head is in the path of oncoming traffic.
    source: driving technique
  - type: videoRef
    film: mc-bend-left-line
  - type: videoRef
    film: mc-bend-right-line
  - type: exerciseRef
    exercise: mc-bend-find-exposed-rider
  - type: text
    heading:
      sv: När kurvan överraskar
      en: When the bend surprises you
    body:
      sv: |
        Blir kurvan snävare än du trodde vill kroppen stelna, stirra på diket och gripa om bromsen. Gör tvärtom. Titta dit vägen går, tryck mer på det inre handtaget och låt farten sjunka mjukt.
        Måste du bromsa börjar du försiktigt. Frambromsen får många motorcyklar att resa sig och gå rakt fram. Behöver du stanna ökar du bromskraften i takt med att lutningen minskar. Vanlig ABS är gjord för bromsning rakt fram och hindrar inte ett däck från att glida i sidled.
        Ser du grus väljer du ett rent spår inom körfältet. Går det inte rätar du upp så mycket du kan och rullar över utan att bromsa eller gasa.
      en: |
        If the bend is tighter than you thought, your body wants to stiffen, stare at the ditch and grab the brake. Do the opposite. Look where the road goes, press more on the inner grip and let the speed fall gently.
        If you must brake, start carefully. The front brake makes many motorcycles stand up and run straight. If you need to stop, increase the braking as the lean decreases. Ordinary ABS is designed for straight-line braking and does not stop a tyre sliding sideways.
        If you see grit, choose a clean line within your lane. If there is none, straighten up as much as you can and roll over it without braking or accelerating.
    source: driving technique
  - type: exerciseRef
    exercise: mc-bend-find-gravel
  - type: text
    style: warning
    heading:
      sv: Två sätt att gå omkull
      en: Two ways to fall
    body:
      sv: |
        Tappar däcken greppet i lutning glider motorcykeln undan och du faller inåt. Det kallas lowside. Om bakhjulet sladdar och sedan plötsligt får fäste, till exempel när du slår av gasen tvärt, kan du i stället kastas över motorcykeln. Det kallas highside.
        En fotpinne som skrapar betyder att markfrigången nästan är slut. Räta inte upp i panik, men ta nästa kurva långsammare. Tar en fast del i kan ett hjul lyftas från vägen.
      en: |
        If the tyres lose grip while leaning, the motorcycle slides away and you fall inwards. This is a lowside. If the rear wheel skids and then suddenly grips, for example when you snap the throttle shut, you can be thrown over the motorcycle instead. This is a highside.
        A scraping footrest means that your ground clearance is almost gone. Do not straighten up in panic, but take the next bend more slowly. If a rigid part touches down, it can lift a wheel off the road.
    image: diagrams/mc-bend-camber
    caption:
      sv: 'Samma lutning i en högerkurva. A: vägen lutar inåt. B: vägen lutar utåt, och marginalen är mindre.'
      en: 'The same lean in a right-hand bend. A: the road slopes inwards. B: it slopes outwards, leaving less margin.'
    source: physics
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Välj fart och växel före kurvan.
        - Börja ytterst i körfältet och gå inåt sent.
        - Titta genom kurvan och håll jämn gas.
        - Ju mer du lutar, desto mindre kan du bromsa.
        - Blir kurvan snäv: titta dit du ska och tryck mer.
      en: |
        - Choose speed and gear before the bend.
        - Start wide in your lane and move in late.
        - Look through the bend and keep a steady throttle.
        - The more you lean, the less you can brake.
        - If the bend tightens: look where you are going and press more.
