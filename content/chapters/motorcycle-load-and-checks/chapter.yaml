order: 760
subjectArea: vehicle
categories: [motorcycle]
icon: signs/H2
title:
  sv: Passagerare, last och kontroll
  en: Passengers, luggage and checks
learningPoints:
  passenger: Brief the passenger on mounting, holding on and leaning.
  two-up: A passenger changes handling and calls for adjustments.
  weight: A motorcycle's maximum load includes the rider (2001:559 2 §; 1998:1276 4 kap. 4 §).
  luggage: Carry luggage low, central, balanced and secured.
  tyres: Check a motorcycle tyre's pressure, profile and damage.
  drive: Check and maintain the chain and sprockets.
  brakes: Check pads, fluid, hoses and both brake light switches.
  bearings: Check the steering, wheel and swingarm bearings and the suspension.
  controls: Check the throttle, side stand switch, kill switch and oil.
blocks:
  - type: text
    heading:
      sv: Förbered passageraren
      en: Prepare your passenger
    body:
      sv: |
        Passageraren behöver lika bra skydd som du och måste nå fotpinnarna. Gå igenom det här innan ni åker:
        - Stig på och av först när föraren säger till. Då står motorcykeln stadigt med bromsen ansatt.
        - Sitt nära och håll om förarens midja eller i handtagen.
        - Ha fötterna på fotpinnarna hela tiden, även när ni står stilla. Akta det heta avgasröret.
        - Följ med i lutningen och titta över förarens inre axel. Luta dig inte åt andra hållet.
        Bestäm också ett tecken för att sakta in eller stanna, eftersom ni knappt hör varandra under färden. Vänta med att skjutsa tills du är trygg med att köra ensam, och börja med en kort tur i lugn trafik. Ta paus oftare än vanligt. Passageraren sitter stilla och blir fortare kall och trött, och ett barn kan somna bakom dig.
      en: |
        Your passenger needs protection as good as yours and must reach the footrests. Go through this before you leave:
        - Get on and off only when the rider says so. The motorcycle is then steady, with the brake on.
        - Sit close and hold the rider's waist or the grab handles.
        - Keep your feet on the footrests all the time, even at a standstill. Mind the hot exhaust.
        - Lean with the motorcycle and look over the rider's inside shoulder. Do not lean the other way.
        Also agree on a signal for slowing or stopping, since you can hardly hear each other on the move. Do not carry anyone until you are confident alone, and start with a short ride in light traffic. Take more breaks than usual. A passenger sits still and gets cold and tired sooner, and a child may fall asleep behind you.
    image: diagrams/mc-care-passenger
    caption:
      sv: Passageraren sitter nära, håller i sig (1) och har fötterna på pinnarna (2).
      en: The passenger sits close, holds on (1) and keeps both feet on the footrests (2).
    source: driving technique
  - type: text
    heading:
      sv: Motorcykeln blir en annan
      en: The motorcycle changes
    body:
      sv: |
        Med passagerare sjunker bakänden och framhjulet blir lättare. Styrningen känns vagare, markfrigången minskar och strålkastaren pekar högre. Öka bakfjäderns förspänning och däckens tryck enligt instruktionsboken, och kontrollera ljusets höjd.
        Du behöver längre sträcka både för att bromsa och för att köra om, och balansen är svårare i låg fart. Gasa, växla och bromsa mjukt. Slår hjälmarna ihop kör du för ryckigt.
      en: |
        With a passenger the rear sinks and the front wheel gets lighter. The steering feels vaguer, ground clearance shrinks and the headlight points higher. Increase the rear spring preload and the tyre pressures as the handbook says, and check the beam height.
        You need more distance both to brake and to overtake, and balance is harder at low speed. Accelerate, change gear and brake smoothly. If your helmets knock together, you are riding too jerkily.
    source: vehicle technology
  - type: exerciseRef
    exercise: mc-care-order-mounting
  - type: text
    heading:
      sv: Packa rätt
      en: Pack correctly
    body:
      sv: |
        Maximilasten är totalvikten minus tjänstevikten. I en motorcykels tjänstevikt ingår bränsle men inte föraren. Du ska alltså räkna in dig själv, till skillnad från i en bil.
        Lägg det tunga lågt och nära motorcykelns mitt, och fördela vikten jämnt mellan sidoväskorna. Toppboxen sitter högt och bakom bakaxeln. Tung last där avlastar framhjulet och kan ge wobbling, så använd den till lätta saker. Följ väskornas gränser för vikt och fart.
        En tankväska får inte hindra styret, och inget får skymma lyktorna. Spänn fast packningen med remmar och fäst alla lösa ändar. En rem som kommer in i hjulet eller kedjan kan låsa bakhjulet. Håll mjuka väskor borta från avgasröret. Provkör med packningen före resan och känn på remmarna vid varje stopp. Kom ihåg att sidoväskor kan vara bredare än styret.
      en: |
        The maximum load is the total weight minus the kerb weight. A motorcycle's kerb weight includes fuel but not the rider. Unlike in a car, you must therefore count yourself.
        Put heavy items low and near the middle of the motorcycle, and share the weight evenly between the panniers. The top box is high and behind the rear axle. A heavy load there lightens the front wheel and can cause wobble, so use it for light things. Keep to the weight and speed limits of your luggage.
        A tank bag must not obstruct the bars, and nothing may hide the lamps. Strap the luggage down and secure all loose ends. A strap caught in the wheel or chain can lock the rear wheel. Keep soft bags away from the exhaust. Take a test ride with the luggage before the trip, and check the straps at every stop. Remember that panniers can be wider than the bars.
    image: diagrams/mc-care-luggage
    caption:
      sv: 'A: toppbox för lätta saker. B: sidoväska för tunga. C: packrulle för det som är skrymmande.'
      en: 'A: top box for light things. B: pannier for heavy ones. C: roll bag for bulky ones.'
    source: 2001:559 2 §; 1998:1276 4 kap. 4 §; 1998:1276 3 kap. 78 §; 1998:1276 3 kap. 81 §
  - type: text
    heading:
      sv: Däck och bromsar
      en: Tyres and brakes
    body:
      sv: |
        Med bara två däck märks varje fel. För lågt tryck fram gör styrningen tung och trög. Mät med mätare, för ett styvt mc-däck kan se fullt ut fast det saknar mycket luft. Kontrollera mönstret både i mitten och på sidorna. Mycket körning rakt fram sliter bakdäcket platt, så att motorcykeln tippar ojämnt in i kurvor. Nya däck kan vara hala, så öka lutningen gradvis under de första milen.
        Se efter att bromsbeläggen har belägg kvar, att slangarna är torra och utan sprickor och att vätskan står över minimimärket. Nivån sjunker sakta när beläggen slits. Handtaget och pedalen har var sin kontakt för bromsljuset, så prova dem en i taget.
      en: |
        With only two tyres, every fault shows. Low front pressure makes the steering heavy and sluggish. Use a gauge, because a stiff motorcycle tyre can look full although it is very short of air. Check the tread both in the middle and at the sides. A lot of straight riding wears the rear tyre flat, so that the motorcycle tips unevenly into bends. New tyres can be slippery, so build up your lean gradually at first.
        See that the brake pads have material left, that the hoses are dry and free of cracks and that the fluid is above the minimum mark. The level falls slowly as the pads wear. The lever and the pedal each have a brake light switch, so test them one at a time.
    source: vehicle technology
  - type: text
    heading:
      sv: Kedjan
      en: The chain
    body:
      sv: |
        Kedjan ska ha det spel som instruktionsboken anger, ofta några centimeter. Mät mitt mellan dreven och på flera ställen längs kedjan. En för slak kedja kan hoppa av och låsa bakhjulet. En för spänd sliter på lager och kan gå av när fjädringen trycks ihop. Efter en justering ska märkena på båda sidor av svingen stå lika, så att hjulen spårar.
        Smörj kedjan regelbundet och efter regn, alltid med motorn avstängd. Spetsiga eller krokiga kuggar betyder att kedja och drev ska bytas tillsammans. Detsamma gäller om kedjan har stela länkar eller om spelet skiljer mycket mellan olika ställen.
        Alla motorcyklar har inte kedja. En drivrem ska inte smörjas, men du kontrollerar spänningen och letar efter sprickor och skadade tänder. På en kardandriven motorcykel ser du efter att ingen olja läcker ut vid bakhjulet.
      en: |
        The chain should have the slack given in the handbook, often a few centimetres. Measure midway between the sprockets and at several places along the chain. A chain that is too slack can jump off and lock the rear wheel. One that is too tight wears the bearings and can snap when the suspension compresses. After adjusting, the marks on both sides of the swingarm must match, so that the wheels are in line.
        Lubricate the chain regularly and after rain, always with the engine off. Pointed or hooked teeth mean that chain and sprockets must be replaced together. The same applies if the chain has stiff links or the slack varies a lot from place to place.
        Not all motorcycles have a chain. A drive belt is not lubricated, but you check its tension and look for cracks and damaged teeth. With shaft drive, see that no oil is leaking at the rear wheel.
    image: diagrams/mc-care-chain
    caption:
      sv: Mät hur långt kedjan går att föra upp och ner mitt mellan dreven.
      en: Measure how far the chain moves up and down midway between the sprockets.
    source: vehicle technology
  - type: text
    heading:
      sv: Lager, fjädring och reglage
      en: Bearings, suspension and controls
    body:
      sv: |
        - Styrlager: håll frambromsen och gunga. Det får inte klicka. Med framhjulet avlastat ska styret gå lätt från sida till sida, utan hack.
        - Hjullager: ta tag i det avlastade hjulet och vicka det i sidled. Det får inte glappa.
        - Svinglager: för hela baksvingen i sidled. Den får inte heller glappa.
        - Fjädring: gaffelbenen ska vara torra. Läckande olja försämrar dämpningen och kan hamna på bromsen.
        Gasen ska fjädra tillbaka av sig själv i alla styrlägen. Prova nödstoppet, och kontrollera att motorn stannar om du lägger i en växel med sidostödet nere. Läs av oljan med motorcykeln upprätt på plan mark.
      en: |
        - Steering bearings: hold the front brake and rock. There must be no click. With the front wheel unloaded, the bars should swing freely without notches.
        - Wheel bearings: grasp the unloaded wheel and rock it sideways. There must be no play.
        - Swingarm bearings: push the whole swingarm sideways. It must have no play either.
        - Suspension: the fork legs should be dry. Leaking oil impairs the damping and can reach the brake.
        The throttle should spring back by itself in every steering position. Test the kill switch, and check that the engine stops if you select a gear with the side stand down. Read the oil level with the motorcycle upright on level ground.
    source: vehicle technology
  - type: imageSeries
    key: mc-care-check-round
    title:
      sv: Säkerhetskontroll framifrån och bakåt
      en: A safety check from front to rear
    steps:
      - image: diagrams/mc-care-check-front
        caption:
          sv: 'Framhjulet: däck, broms, lager och gaffelben.'
          en: 'The front wheel: tyre, brake, bearings and fork legs.'
      - image: diagrams/mc-care-check-bars
        caption:
          sv: 'Styret: styrlager, reglage, speglar, ljus och signalhorn.'
          en: 'The bars: steering bearings, controls, mirrors, lights and horn.'
      - image: diagrams/mc-care-check-engine
        caption:
          sv: 'Motorn: olja, kylvätska, läckor och sidostöd.'
          en: 'The engine: oil, coolant, leaks and side stand.'
      - image: diagrams/mc-care-check-rear
        caption:
          sv: 'Bakänden: kedja, däck, broms, fjädring, lykta och reflex.'
          en: 'The rear: chain, tyre, brake, suspension, lamp and reflector.'
  - type: exerciseRef
    exercise: mc-care-match-tests
  - type: exerciseRef
    exercise: mc-care-match-faults
  - type: exerciseRef
    exercise: mc-care-order-chain
  - type: text
    style: tip
    body:
      sv: |
        Gör kontrollen i samma ordning varje gång, så glömmer du inget. På körprovet ska du också kunna säga vad du gör åt ett fel.
      en: |
        Do the check in the same order every time, so that you forget nothing. In the riding test you must also be able to say what you would do about a fault.
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - Passageraren följer med i lutningen och har fötterna på pinnarna.
        - Anpassa fjädring, lufttryck och ljus efter lasten.
        - Packa tungt lågt och nära mitten. Räkna in din egen vikt.
        - Kontrollera däck, bromsar, kedja, lager och reglage ofta.
      en: |
        - The passenger leans with you and keeps both feet on the footrests.
        - Adapt suspension, tyre pressures and lights to the load.
        - Pack heavy items low and central. Count your own weight.
        - Check tyres, brakes, chain, bearings and controls often.
