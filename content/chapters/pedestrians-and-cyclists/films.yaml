- key: pedestrians-giving-way
  scene: pedestrians-giving-way-film
  durationSec: 16
  title: { sv: Väj vid övergångsstället, en: Giving way at a crossing }
  captions:
    - { at: 0, sv: B är på väg mot övergångsstället., en: B is heading for the crossing. }
    - { at: 3, sv: A saktar in tidigt och visar sin avsikt., en: A slows down early to show the intention. }
    - { at: 7.5, sv: A väntar lugnt utan att vinka., en: A waits calmly without waving. }
    - { at: 12, sv: A tittar åt båda hållen och kör vidare., en: A looks both ways and drives on. }

- key: pedestrians-turning-on-green
  scene: pedestrians-turning-on-green-film
  durationSec: 15
  title: { sv: Grönt för båda, en: Green for both }
  captions:
    - { at: 0, sv: A har grönt och ska svänga höger., en: A has green and is turning right. }
    - { at: 3.5, sv: Den gående B har grönt samtidigt., en: Pedestrian B has green at the same time. }
    - { at: 7, sv: A har väjningsplikt och stannar., en: A must give way and stops. }
    - { at: 11.5, sv: När B är över fullföljer A svängen., en: "Once B is across, A completes the turn." }

- key: pedestrians-hidden-by-van
  scene: pedestrians-hidden-by-van-film
  durationSec: 15
  title: { sv: Dold bakom skåpbilen, en: Hidden by the van }
  captions:
    - { at: 0, sv: B har stannat vid övergångsstället., en: B has stopped at the crossing. }
    - { at: 3.5, sv: A ser inte framför B och bromsar., en: A cannot see in front of B and brakes. }
    - { at: 7.5, sv: En gående kommer fram i A:s körfält., en: A pedestrian emerges into A's lane. }
    - { at: 11, sv: Därför är det förbjudet att köra om här., en: That is why overtaking is prohibited here. }

- key: pedestrians-passage-turn
  scene: pedestrians-passage-turn-film
  durationSec: 16
  title: { sv: Sväng över en cykelpassage, en: Turning across a cycle passage }
  captions:
    - { at: 0, sv: A ska svänga. B cyklar åt samma håll., en: A is turning. B is cycling the same way. }
    - { at: 3.5, sv: A kör sakta och stannar före passagen., en: A drives slowly and stops before the passage. }
    - { at: 7, sv: Den som svänger ska låta cyklisten passera., en: A turning driver must let the cyclist pass. }
    - { at: 11, sv: A ser efter fler cyklister åt båda hållen., en: A checks both ways for more cyclists. }

- key: pedestrians-cycle-crossing
  scene: pedestrians-cycle-crossing-film
  durationSec: 15
  title: { sv: Väjningsplikt vid cykelöverfart, en: Giving way at a cycle crossing }
  captions:
    - { at: 0, sv: Märket och väjningslinjen visar en cykelöverfart., en: The sign and give-way line show a cycle crossing. }
    - { at: 4, sv: B ska just cykla ut. A stannar., en: B is about to ride out. A stops. }
    - { at: 7, sv: Du väjer även för cyklister från vänster., en: You also give way to cyclists from the left. }
    - { at: 11, sv: A kör när överfarten är fri., en: A goes when the crossing is clear. }
