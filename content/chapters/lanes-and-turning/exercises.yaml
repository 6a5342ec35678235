- key: lanes-blind-spot
  kind: findHazard
  scene: lanes-blind-spot
  target: motorcycle
  source: 1998:1276 3 kap. 43 §
  prompt:
    sv: Du kör fordon A och vill byta till vänster körfält. Tryck på fordonet som gör att du måste vänta.
    en: You are driving vehicle A and want to move to the left lane. Tap the vehicle that means you have to wait.
  explanation:
    sv: Motorcykeln ligger snett bakom dig, där speglarna kanske inte visar den. Därför kontrollerar du döda vinkeln innan du styr över.
    en: The motorcycle is diagonally behind you, where the mirrors may not show it. That is why you check the blind spot before steering across.

- key: lanes-match-positions
  kind: matchPairs
  source: 1998:1276 3 kap. 25 §; 1998:1276 3 kap. 26 §
  prompt: { sv: Para ihop varje vägval med rätt placering., en: Match each route with the correct position. }
  pairs:
    - left: { sv: Högersväng, en: Right turn }
      right: { sv: Nära högerkanten, en: Near the right edge }
    - left: { sv: Vänstersväng från dubbelriktad gata, en: Left turn from a two-way street }
      right: { sv: Nära körbanans mitt, en: Near the centre of the carriageway }
    - left: { sv: Vänstersväng från enkelriktad gata, en: Left turn from a one-way street }
      right: { sv: Nära vänsterkanten, en: Near the left edge }
    - left: { sv: Rakt fram med flera körfält, en: Straight on with several lanes }
      right: { sv: Det körfält som passar färden, en: The lane that suits the journey }
  explanation:
    sv: Du placerar dig så långt åt svängens håll som det går utan att hamna på de mötandes sida. På en enkelriktad gata finns ingen sådan sida.
    en: You move as far towards the turn as you can without ending up on the oncoming side. A one-way street has no such side.

- key: lanes-order-left-turn
  kind: tapOrder
  scene: lanes-order-left-turn
  order: [C, B, A]
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 61 §
  prompt:
    sv: A och B ska in på samma gata. Tryck på trafikanterna i den ordning de ska passera.
    en: A and B are turning into the same street. Tap the road users in the order they should pass.
  explanation:
    sv: Båda förarna väjer för den gående C. Sedan svänger B höger, och A som svänger vänster väntar på mötande B.
    en: Both drivers give way to pedestrian C. Then B turns right, and A, who is turning left, waits for oncoming B.

- key: lanes-right-turn-in-order
  kind: orderSteps
  source: 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 65 §; driving technique
  prompt: { sv: Du ska svänga höger. Lägg stegen i rätt ordning., en: You are going to turn right. Put the steps in order. }
  steps:
    - { sv: Ta en första titt i speglarna, en: Take a first look in the mirrors }
    - { sv: Ge tecken åt höger, en: Signal to the right }
    - { sv: Placera dig till höger och bromsa in, en: Move to the right and brake }
    - { sv: Gör en sista kontroll av döda vinkeln, en: Make a last check of the blind spot }
    - { sv: Sväng i låg fart, en: Turn at low speed }
  explanation:
    sv: Först tar du reda på vad som finns bakom dig, och tecknet kommer innan du flyttar dig. Den sista kontrollen görs precis före svängen, eftersom en cyklist kan ha hunnit i kapp.
    en: First you find out what is behind you, and the signal comes before you move. The last check is made just before the turn, because a cyclist may have caught up.

- key: lanes-behind-reversing-car
  kind: findHazard
  scene: lanes-behind-reversing-car
  target: child
  source: 1998:1276 3 kap. 46 §
  prompt:
    sv: Den gula bilen ska backa ut ur parkeringsrutan. Tryck på den trafikant som är i störst fara.
    en: The yellow car is about to reverse out of the parking space. Tap the road user who is in most danger.
  explanation:
    sv: Barnet är på väg in bakom den gula bilen och döljs av bilen bredvid. Den som backar måste förvissa sig om att ingen finns där.
    en: The child is heading behind the yellow car and is hidden by the next car. A reversing driver must make sure that nobody is there.

- key: lanes-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 10 §; 2007:90 2 kap. 12 §
  prompt: { sv: Para ihop varje märke med hur du ska köra., en: Match each sign with how you must drive. }
  pairs:
    - { image: signs/C26, right: { sv: Jag får inte göra en U-sväng, en: I may not make a U-turn } }
    - { image: signs/D1-straight, right: { sv: Jag måste köra rakt fram, en: I must go straight on } }
    - { image: signs/E16-straight, right: { sv: Gatan är enkelriktad, en: The street is one-way } }
    - { image: signs/E15, right: { sv: Vi anpassar oss till varandra, en: We adapt to each other } }
    - { image: signs/D10, right: { sv: Körfältet är reserverat, en: The lane is reserved } }
  explanation:
    sv: Skilj på de två pilarna. Det runda märket bestämmer vart du ska köra, medan det fyrkantiga talar om att gatan är enkelriktad.
    en: Tell the two arrows apart. The round sign dictates where you must go, while the rectangular one tells you that the street is one-way.
