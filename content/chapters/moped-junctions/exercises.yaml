- key: moped-three-at-crossroads
  kind: tapOrder
  scene: moped-three-at-crossroads
  order: [C, A, B]
  source: 1998:1276 3 kap. 18 §
  prompt:
    sv: Korsningen saknar vägmärken och alla ska rakt fram. Tryck på fordonen i den ordning de kör.
    en: The junction has no signs and everyone is going straight on. Tap the vehicles in the order they go.
  explanation:
    sv: C har ingen till höger och kör först. Sedan kör moped A. Lastbilen har mopeden till höger och kör sist, för storleken spelar ingen roll.
    en: C has nobody on the right and goes first. Moped A goes next. The truck has the moped on its right and goes last, because size makes no difference.

- key: moped-passage-order
  kind: tapOrder
  scene: moped-cycle-passage
  order: [B, A]
  source: 1998:1276 3 kap. 21 §; 1998:1276 6 kap. 6 §
  prompt:
    sv: A kör moped klass II och kommer från cykelbanan till en obevakad cykelpassage. Tryck på fordonen i den ordning de kör.
    en: A is on a class II moped, coming from the cycle path to an uncontrolled cycle passage. Tap the vehicles in the order they go.
  explanation:
    sv: Här finns inget märke för cykelöverfart. A kommer från en cykelbana och har därför väjningsplikt mot bilen.
    en: There is no cycle crossing sign here. A is coming from a cycle path and must therefore give way to the car.

- key: moped-find-left-turner
  kind: findHazard
  scene: moped-hidden-behind-bus
  target: turner
  source: traffic psychology; 1998:1276 3 kap. 24 §
  prompt:
    sv: Du kör moped A rakt fram efter bussen. Tryck på det fordon som är farligast för dig.
    en: You are riding moped A straight on behind the bus. Tap the vehicle that is most dangerous to you.
  explanation:
    sv: Den mötande bilen ska svänga vänster, och bussen döljer dig. Föraren kan svänga så fort bussen har passerat. Öka avståndet och var beredd att bromsa.
    en: The oncoming car is about to turn left, and the bus hides you. The driver may turn as soon as the bus has passed. Drop back and be ready to brake.

- key: moped-left-turn-order
  kind: tapOrder
  scene: moped-left-on-priority-road
  order: [B, A, C]
  source: 1998:1276 3 kap. 21 §; 1998:1276 3 kap. 24 §
  prompt:
    sv: Moped A ska svänga vänster från huvudleden. B och C ska rakt fram. Tryck på fordonen i den ordning de kör.
    en: Moped A is turning left off the priority road. B and C are going straight on. Tap the vehicles in the order they go.
  explanation:
    sv: A ska släppa fram mötande B. C har väjningsplikt mot all trafik på huvudleden, också mot en moped som svänger.
    en: A must let oncoming B pass. C must give way to all traffic on the priority road, including a moped that is turning.

- key: moped-left-turn-steps
  kind: orderSteps
  source: 1998:1276 3 kap. 24 §; 1998:1276 3 kap. 26 §; 1998:1276 3 kap. 65 §
  prompt:
    sv: Du ska svänga vänster med klass I. Lägg stegen i rätt ordning.
    en: You are turning left on class I. Put the steps in order.
  steps:
    - sv: Se i spegeln hur trafiken ser ut bakom
      en: Check the traffic behind in the mirror
    - sv: Ge tecken och kontrollera döda vinkeln
      en: Signal and check the blind spot
    - sv: Flytta dig mot körbanans mitt
      en: Move towards the centre of the carriageway
    - sv: Släpp fram mötande trafik
      en: Let oncoming traffic pass
    - sv: Sväng och stäng av blinkersen
      en: Turn and cancel the indicator
  explanation:
    sv: Du måste veta vad som finns bakom dig, och visa vad du vill, innan du lämnar högerkanten. Först därefter handlar det om de mötande.
    en: You must know what is behind you, and show what you intend, before you leave the right-hand edge. Only then is it about the oncoming traffic.

- key: moped-roundabout-order
  kind: tapOrder
  scene: moped-roundabout
  order: [A, B]
  source: 1998:1276 3 kap. 22 §
  prompt:
    sv: Moped A är inne i cirkulationsplatsen och bil B ska in. Tryck på dem i den ordning de ska köra.
    en: Moped A is in the roundabout and car B is about to enter. Tap them in the order they should go.
  explanation:
    sv: B har väjningsplikt mot alla fordon i cirkulationen, också en moped. A kör först men håller sig beredd att bromsa.
    en: B must give way to every vehicle in the roundabout, including a moped. A goes first but stays ready to brake.
