- code: V1
  name:
    sv: Stopp
    en: Stop for a traffic guard
  meaning:
    sv: Stanna när vakten är vänd mot dig och håller ut flaggan eller ett stoppmärke. I mörker används en lykta med rött ljus.
    en: Stop when the guard faces you and holds out the flag or a stop sign. A red lamp is used in the dark.
- code: V2
  name:
    sv: Kör fram
    en: Proceed past a traffic guard
  meaning:
    sv: Vakten vinkar i din färdriktning, och du får köra vidare. Håll låg fart förbi platsen.
    en: The guard waves in your direction of travel, and you may drive on. Keep your speed low as you pass.
- code: V3
  name:
    sv: Kännetecken
    en: Traffic guard's identification
  meaning:
    sv: Du känner igen en vakt på märkningen, som bärs både fram och bak. Följ vaktens tecken, till exempel vid ett vägarbete.
    en: You can recognise a guard by the marking, worn on both front and back. Follow the guard's signals, for example at roadworks.
