- key: overtaking-order-narrowing
  kind: tapOrder
  scene: overtaking-order-narrowing
  order: [B, C, A]
  source: 2007:90 2 kap. 6 §
  prompt:
    sv: Bara ett fordon får plats i taget. Tryck på fordonen i den ordning de ska köra.
    en: There is room for only one vehicle at a time. Tap the vehicles in the order they should go.
  explanation:
    sv: A har det runda märket och får inte hindra mötande. Därför väntar A på både mopeden B och bilen C.
    en: A has the round sign and must not obstruct oncoming traffic. A therefore waits for both moped B and car C.

- key: overtaking-side-road-hazard
  kind: findHazard
  scene: overtaking-side-road-hazard
  target: emerging
  source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 36 §
  prompt:
    sv: Du kör fordon A och vill köra om traktorn. Tryck på fordonet som kan bli ett oväntat möte.
    en: You are driving vehicle A and want to overtake the tractor. Tap the vehicle that may suddenly come towards you.
  explanation:
    sv: Föraren på sidovägen ska svänga höger och tittar kanske bara åt vänster. Bilen kommer då ut i det körfält där du kör om.
    en: The driver on the side road is turning right and may look only to the left. The car then enters the lane in which you are overtaking.

- key: overtaking-steps
  kind: orderSteps
  source: 1998:1276 3 kap. 32 §; 1998:1276 3 kap. 33 §; 1998:1276 3 kap. 37 §; 1998:1276 3 kap. 65 §
  prompt:
    sv: Lägg stegen i en omkörning i rätt ordning.
    en: Put the steps of overtaking in order.
  steps:
    - { sv: Kontrollera att det är fritt framåt och bakåt, en: Check that it is clear ahead and behind }
    - { sv: Ge tecken åt vänster, en: Indicate left }
    - { sv: Styr ut och passera, en: Move out and pass }
    - { sv: Vänta tills hela fordonet syns i spegeln, en: Wait until the whole vehicle is in the mirror }
    - { sv: Styr tillbaka åt höger, en: Move back to the right }
  explanation:
    sv: Först kontrollerar du, sedan visar du din avsikt. Spegeln talar om när du kan gå tillbaka utan att tränga den andra.
    en: First you check, then you show your intention. The mirror tells you when you can return without cutting in.

- key: overtaking-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 6 §; 2007:90 2 kap. 8 §
  prompt:
    sv: Para ihop varje märke med vad det betyder för dig.
    en: Match each sign with what it means for you.
  pairs:
    - { image: signs/B6, right: { sv: Jag väntar på mötande, en: I wait for oncoming traffic } }
    - { image: signs/B7, right: { sv: Mötande väntar på mig, en: Oncoming traffic waits for me } }
    - { image: signs/C27, right: { sv: Jag får inte köra om bilar, en: I may not overtake cars } }
    - { image: signs/C28, right: { sv: Omkörningsförbudet upphör, en: The overtaking ban ends } }
  explanation:
    sv: Pilen som pekar uppåt är din, och den som har röd pil väntar. Två bilar i en röd ring förbjuder omkörning fram till det överstrukna märket.
    en: The arrow pointing up is yours, and whoever has the red arrow waits. Two cars in a red ring ban overtaking up to the struck-through sign.

- key: overtaking-shoulder-hazard
  kind: findHazard
  scene: overtaking-shoulder-hazard
  target: walker
  source: 1998:1276 3 kap. 12 §; 1998:1276 3 kap. 43 §
  prompt:
    sv: Skåpbilen vill köra om dig i fordon A. Tryck på det som gör att du inte ska köra ut på vägrenen nu.
    en: The van wants to overtake you in vehicle A. Tap the reason not to move onto the hard shoulder now.
  explanation:
    sv: En gående kommer emot dig på vägrenen. Med skåpbilen bredvid dig skulle du inte kunna styra tillbaka.
    en: A pedestrian is coming towards you on the hard shoulder. With the van beside you, you could not steer back.
