- key: truck-tech-order-drivetrain
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: Följ kraften från motorn till drivhjulen.
    en: Follow the power from the engine to the driven wheels.
  steps:
    - sv: Motor
      en: Engine
    - sv: Koppling
      en: Clutch
    - sv: Växellåda
      en: Gearbox
    - sv: Kardanaxel
      en: Propeller shaft
    - sv: Slutväxel och differential
      en: Final drive and differential
    - sv: Drivhjul
      en: Driven wheels
  explanation:
    sv: Kopplingen sitter mellan motorn och växellådan. Kardanaxeln för kraften bakåt, och differentialen delar den mellan hjulen.
    en: The clutch sits between the engine and gearbox. The propeller shaft carries the power back, and the differential shares it between the wheels.

- key: truck-tech-match-parts
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Para ihop delen med dess uppgift.
    en: Match each part with its job.
  pairs:
    - left:
        sv: Partikelfilter
        en: Particulate filter
      right:
        sv: Fångar sot
        en: Traps soot
    - left:
        sv: Differentialspärr
        en: Differential lock
      right:
        sv: Tvingar drivhjulen att rulla lika fort
        en: Forces the driven wheels to turn together
    - left:
        sv: Rangeväxel
        en: Range change
      right:
        sv: Väljer lågt eller högt växelområde
        en: Selects the low or high set of gears
    - left:
        sv: Huvudströmbrytare
        en: Main switch
      right:
        sv: Kopplar bort batterierna
        en: Disconnects the batteries
    - left:
        sv: Takspoiler
        en: Roof deflector
      right:
        sv: Minskar luftmotståndet
        en: Reduces air resistance
  explanation:
    sv: När du vet vad varje del gör kan du använda den rätt och beskriva ett fel för verkstaden.
    en: When you know what each part does, you can use it correctly and describe a fault to the workshop.

- key: truck-tech-match-findings
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Du hittar det här vid säkerhetskontrollen. Vad kan hända om du kör ändå?
    en: You find these during the safety check. What can happen if you drive anyway?
  pairs:
    - left:
        sv: Rostränder vid hjulmuttrarna
        en: Rust streaks at the wheel nuts
      right:
        sv: Ett hjul lossnar
        en: A wheel comes off
    - left:
        sv: Lågt tryck i ett däck
        en: Low pressure in a tyre
      right:
        sv: Däcket överhettas och exploderar
        en: The tyre overheats and bursts
    - left:
        sv: Den röda oljelampan lyser med motorn i gång
        en: The red oil lamp is on with the engine running
      right:
        sv: Motorn skär
        en: The engine seizes
    - left:
        sv: En läm är inte låst
        en: A drop side is not locked
      right:
        sv: Gods faller av
        en: Goods fall off
  explanation:
    sv: Alla fyra felen ska åtgärdas innan du kör.
    en: All four faults must be fixed before you drive.

- key: truck-tech-order-hill
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du ska köra sparsamt över en lång backe. Lägg stegen i rätt ordning.
    en: You want to drive economically over a long hill. Put the steps in order.
  steps:
    - sv: Ha god fart, inom gränsen, när stigningen börjar
      en: Carry good speed, within the limit, as the climb starts
    - sv: Håll varvtalet i det gröna fältet på väg upp
      en: Keep the revs in the green band on the way up
    - sv: Släpp gasen och rulla över krönet
      en: Ease off and roll over the crest
    - sv: Låt tyngden ge tillbaka farten
      en: Let gravity restore the speed
    - sv: Håll hastighetsgränsen med hjälpbromsen
      en: Hold the speed limit with the auxiliary brake
  explanation:
    sv: Ju lägre fart du har på krönet, desto mindre energi behöver du bromsa bort på vägen ner.
    en: The lower your speed at the crest, the less energy you have to brake away going down.
