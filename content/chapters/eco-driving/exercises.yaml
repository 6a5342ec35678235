- key: eco-find-early-clue
  kind: findHazard
  scene: eco-early-clue
  target: pedestrian
  source: driving technique; 1998:1276 3 kap. 61 §
  prompt:
    sv: Du kör fordon A. Tryck på den trafikant som gör att du bör släppa gasen redan nu.
    en: You are driving vehicle A. Tap the road user who gives you reason to release the throttle right now.
  explanation:
    sv: Den gående är på väg ut på övergångsstället, så B har väjningsplikt. Släpper du gasen innan B bromsar får du större marginal och kan kanske fortsätta rulla.
    en: The pedestrian is about to step onto the crossing, so B must give way. If you ease off before B brakes, you get a larger margin and may be able to keep rolling.

- key: eco-order-red-light
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du ska stanna sparsamt vid ett rödljus. Lägg stegen i ordning.
    en: You are going to stop economically at a red light. Put the steps in order.
  steps:
    - { sv: Upptäck rödljuset på långt håll, en: Spot the red light from far away }
    - { sv: Se i backspegeln och släpp gasen, en: Check the mirror and release the throttle }
    - { sv: Låt motorbromsen sänka farten, en: Let engine braking reduce your speed }
    - { sv: Bromsa mjukt den sista biten, en: Brake gently for the last stretch }
    - { sv: Vänta på grönt utan att gasa, en: Wait for green without revving }
  explanation:
    sv: Ju tidigare du ser signalen, desto längre kan du rulla utan gas. Hjulbromsarna behövs bara på slutet.
    en: The sooner you see the light, the further you can roll without throttle. The wheel brakes are only needed at the end.

- key: eco-match-energy-losses
  kind: matchPairs
  source: physics
  prompt:
    sv: Para ihop varje bränsletjuv med orsaken till att den kostar.
    en: Match each waste of fuel with the reason why it costs.
  pairs:
    - left: { sv: Tom takbox, en: Empty roof box }
      right: { sv: Större luftmotstånd, en: More air resistance }
    - left: { sv: Mjuka däck, en: Soft tyres }
      right: { sv: Större rullmotstånd, en: More rolling resistance }
    - left: { sv: Hård inbromsning, en: Hard braking }
      right: { sv: Rörelseenergi blir värme, en: Kinetic energy becomes heat }
    - left: { sv: Tomgång, en: Idling }
      right: { sv: Förbrukning utan förflyttning, en: Consumption without movement }
    - left: { sv: Många korta turer, en: Many short trips }
      right: { sv: Motorn hinner inte bli varm, en: The engine has no time to warm up }
  explanation:
    sv: Du kan påverka alla fem själv, de flesta redan innan du startar.
    en: You can influence all five yourself, most of them before you even start.

- key: eco-order-cold-morning
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Det är frost, och fordonet har elektrisk motorvärmare. Lägg stegen i den ordning som ger lägst utsläpp.
    en: There is frost, and the vehicle has an electric engine heater. Put the steps in the order that gives the lowest emissions.
  steps:
    - { sv: Ställ in motorvärmarens timer, en: Set the timer of the engine heater }
    - { sv: Låt värmaren gå i drygt en timme, en: Let the heater run for just over an hour }
    - { sv: Skrapa rutorna och dra ur kabeln, en: Scrape the windows and unplug the cable }
    - { sv: Starta motorn, en: Start the engine }
    - { sv: Kör lugnt iväg direkt, en: Drive off gently at once }
  explanation:
    sv: Motorn startas först när allt annat är klart. Då slipper du tomgång, och den förvärmda motorn når snabbt arbetstemperatur.
    en: The engine is only started when everything else is ready. You avoid idling, and the preheated engine soon reaches working temperature.
