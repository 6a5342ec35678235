- key: stopping-order-a-stop
  kind: orderSteps
  source: physics
  prompt:
    sv: Vad händer när du måste stanna plötsligt? Lägg stegen i ordning.
    en: What happens when you have to stop suddenly? Put the steps in order.
  steps:
    - { sv: Du upptäcker faran, en: You notice the danger }
    - { sv: Du bestämmer dig för att bromsa, en: You decide to brake }
    - { sv: Du flyttar foten eller handen till bromsen, en: You move your foot or hand to the brake }
    - { sv: Bromsarna sänker farten, en: The brakes reduce the speed }
    - { sv: Fordonet står stilla, en: The vehicle is stationary }
  explanation:
    sv: De tre första stegen hör till reaktionssträckan. Farten sjunker inte förrän bromsarna tar.
    en: The first three steps belong to the reaction distance. Your speed does not drop until the brakes act.

- key: stopping-shortest-first
  kind: tapOrder
  scene: stopping-shortest-first
  order: [B, A, C]
  source: physics
  prompt:
    sv: Tre likadana bilar bromsar fullt. C kör på blank is. Tryck på dem från kortast till längst bromssträcka.
    en: Three identical cars brake fully. C is on sheet ice. Tap them from the shortest braking distance to the longest.
  explanation:
    sv: B behöver omkring 4 meter och A omkring 10. C kör lika fort som A, men isen gör sträckan många gånger längre.
    en: B needs about 4 metres and A about 10. C is as fast as A, but the ice makes the distance many times longer.

- key: stopping-cause-and-effect
  kind: matchPairs
  source: physics
  prompt:
    sv: Para ihop förändringen med följden.
    en: Match each change with its effect.
  pairs:
    - left: { sv: Du blir trött, en: You get tired }
      right: { sv: Bara reaktionssträckan ökar, en: Only the reaction distance grows }
    - left: { sv: Vägen blir hal, en: The road gets slippery }
      right: { sv: Bara bromssträckan ökar, en: Only the braking distance grows }
    - left: { sv: Du ökar farten, en: You speed up }
      right: { sv: Båda sträckorna ökar, en: Both distances grow }
    - left: { sv: Du sänker farten, en: You slow down }
      right: { sv: Båda sträckorna minskar, en: Both distances shrink }
  explanation:
    sv: Farten påverkar båda sträckorna. Förarens reaktion påverkar reaktionssträckan och greppet påverkar bromssträckan.
    en: Speed affects both distances. The driver's reaction affects the reaction distance, and grip affects the braking distance.

- key: stopping-too-close
  kind: findHazard
  scene: stopping-too-close
  target: tailgater
  source: 1998:1276 3 kap. 2 §
  prompt:
    sv: Alla kör i 70 km/h. Tryck på fordonet vars förare har minst tid att reagera på en inbromsning.
    en: Everyone is doing 70 km/h. Tap the vehicle whose driver has the least time to react to braking.
  explanation:
    sv: Bilen tätt bakom skåpbilen har en lucka som är mycket kortare än reaktionssträckan. Föraren ser inte heller vad som händer längre fram.
    en: The car right behind the van has a gap much shorter than its reaction distance. Nor can its driver see what is happening further ahead.
