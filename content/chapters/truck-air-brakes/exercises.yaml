- key: truck-brakes-order-air-path
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: Följ luften fram till hjulet. Lägg delarna i rätt ordning.
    en: Follow the air to the wheel. Put the parts in order.
  steps:
    - sv: Kompressor
      en: Compressor
    - sv: Lufttork
      en: Air dryer
    - sv: Bromskretsens lufttank
      en: The brake circuit's air tank
    - sv: Fotbromsventil
      en: Foot brake valve
    - sv: Bromscylinder
      en: Brake chamber
  explanation:
    sv: Luften pumpas in, torkas och lagras. När du trampar på pedalen släpper ventilen fram den till bromscylindern.
    en: The air is pumped in, dried and stored. When you press the pedal, the valve lets it through to the brake chamber.

- key: truck-brakes-match-brakes
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Para ihop bromsen med hur den arbetar.
    en: Match each brake with how it works.
  pairs:
    - left:
        sv: Färdbroms
        en: Service brake
      right:
        sv: Tryckluft pressar beläggen vid alla hjul
        en: Compressed air presses the linings at every wheel
    - left:
        sv: Parkeringsbroms
        en: Parking brake
      right:
        sv: Fjädrar bromsar när luften släpps ut
        en: Springs brake when the air is let out
    - left:
        sv: Avgasbroms
        en: Exhaust brake
      right:
        sv: Ett spjäll ger motorn mottryck
        en: A flap creates back pressure in the engine
    - left:
        sv: Hydraulisk retarder
        en: Hydraulic retarder
      right:
        sv: Vätska bromsar kraftöverföringen
        en: Fluid brakes the drivetrain
  explanation:
    sv: Färdbromsen stannar bilen och parkeringsbromsen håller den stilla. De två hjälpbromsarna håller nere farten utan att värma hjulbromsarna.
    en: The service brake stops the truck and the parking brake holds it. The two auxiliary brakes keep the speed down without heating the wheel brakes.

- key: truck-brakes-match-symptoms
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vilket fel tyder tecknet på?
    en: Which fault does each symptom suggest?
  pairs:
    - left:
        sv: Vatten i lufttanken
        en: Water in the air tank
      right:
        sv: Dålig lufttork
        en: A faulty air dryer
    - left:
        sv: Trycket sjunker med pedalen stilla
        en: Pressure falls with the pedal held still
      right:
        sv: Läckage
        en: A leak
    - left:
        sv: Ett enda hjul är hett
        en: Just one wheel is hot
      right:
        sv: En broms ligger an
        en: A dragging brake
    - left:
        sv: Allt sämre broms i en lång backe
        en: Ever weaker braking on a long hill
      right:
        sv: Fading
        en: Brake fade
    - left:
        sv: Hjulen låser sig vid hård bromsning
        en: The wheels lock under hard braking
      right:
        sv: Fel på ABS
        en: An ABS fault
  explanation:
    sv: Mätare, lukt, värme och ljud avslöjar de flesta bromsfel innan bromsen sviker.
    en: Gauges, smell, heat and sound reveal most brake faults before the brakes fail.
