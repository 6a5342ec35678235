- code: P1
  name:
    sv: Stopp
    en: "Stop: arm held out"
  meaning:
    sv: Stanna om du kommer framifrån eller bakifrån mot polisen. Kommer du från sidan får du köra. Tecknet gäller så länge polisen står vänd åt samma håll.
    en: Stop if you approach the officer from the front or from behind. If you approach from the side, you may go. The signal applies as long as the officer faces the same way.
- code: P2
  name:
    sv: Stopp
    en: "Stop: hand raised"
  meaning:
    sv: Stanna när polisens handflata är vänd mot dig. Polisens tecken gäller före trafiksignaler och vägmärken.
    en: Stop when the officer's palm is facing you. Police signals override traffic signals and road signs.
- code: P3
  name:
    sv: Stopp
    en: "Stop: red lamp"
  meaning:
    sv: Stanna när polisen vänder en röd lykta mot dig. Tecknet används i mörker och när sikten är dålig.
    en: Stop when the officer turns a red lamp towards you. The signal is used in darkness and poor visibility.
- code: P4
  name:
    sv: Kör fram
    en: Proceed
  meaning:
    sv: Polisen vinkar i din färdriktning. Då får du köra, även om en trafiksignal visar rött.
    en: The officer waves in your direction of travel. You may then go, even if a traffic signal shows red.
- code: P5
  name:
    sv: Minska hastigheten
    en: Slow down
  meaning:
    sv: Polisen är vänd mot dig och för armen upp och ner. Du ska sänka farten.
    en: The officer faces you and moves an arm up and down. You must slow down.
- code: P6
  name:
    sv: Kontroll
    en: Checkpoint
  meaning:
    sv: Kör in på kontrollplatsen. Visas en fordonssymbol gäller det bara dig som kör ett sådant fordon.
    en: Drive into the checkpoint. If a vehicle symbol is shown, this applies only if you are driving that kind of vehicle.
- code: P7
  name:
    sv: Förberedande upplysning om kontroll
    en: Checkpoint ahead
  meaning:
    sv: Det finns en kontrollplats längre fram. Sänk farten och var beredd att köra in.
    en: There is a checkpoint ahead. Slow down and be ready to pull in.
- code: P8
  name:
    sv: Minska hastigheten
    en: "Slow down: police vehicle in front"
  meaning:
    sv: Polisen i fordonet framför dig för armen upp och ner. Du som kör bakom ska sänka farten.
    en: An officer in the vehicle in front moves an arm up and down. If you are behind it, you must slow down.
- code: P9
  name:
    sv: Minska hastigheten
    en: "Slow down: oncoming police vehicle"
  meaning:
    sv: Polisen i ett mötande fordon för armen upp och ner. Sänk farten, för det kan komma ett hinder eller en bred transport.
    en: An officer in an oncoming vehicle moves an arm up and down. Slow down, because an obstacle or a wide load may follow.
- code: P10
  name:
    sv: Följ efter och stanna bakom polisfordonet när detta stannar
    en: Follow the police vehicle and stop behind it
  meaning:
    sv: Polisen ger tecken från fordonet framför dig. Följ efter det, och stanna bakom när det stannar.
    en: An officer signals from the vehicle in front of you. Follow it, and stop behind it when it stops.
- code: P11
  name:
    sv: Kör in till vägkanten och stanna framför polisfordonet
    en: Pull over and stop in front of the police vehicle
  meaning:
    sv: Polisfordonet bakom dig blinkar växelvis med blått och rött ljus. Kör in till vägkanten och stanna.
    en: The police vehicle behind you flashes blue and red lights alternately. Pull over to the side of the road and stop.
