- key: truck-size-moving-off
  scene: truck-moving-off-film
  durationSec: 18
  title: { sv: Dold framför hytten, en: Hidden in front of the cab }
  captions:
    - { at: 0, sv: Lastbil A har stannat för en gående., en: Truck A has stopped for a pedestrian. }
    - { at: 4.5, sv: Ett barn följer efter och döljs nedanför vindrutan., en: A child follows and is hidden below the windscreen. }
    - { at: 9, sv: Föraren såg barnet i frontspegeln och väntar., en: The driver saw the child in the front mirror and waits. }
    - { at: 14, sv: Kör först när du vet att det är fritt., en: Move off only when you know it is clear. }
- key: truck-size-right-turn
  scene: truck-right-turn-film
  durationSec: 18
  title: { sv: Högersväng med cyklist, en: Turning right with a cyclist }
  captions:
    - { at: 0, sv: Lastbil A blinkar höger. Cyklist B ska rakt fram., en: Truck A indicates right. Cyclist B is going straight on. }
    - { at: 4.5, sv: Bredvid lastbilen är B svår att se., en: Alongside the truck B is hard to see. }
    - { at: 8, sv: A står still tills B har passerat., en: A stays still until B has passed. }
    - { at: 13, sv: Sedan svänger A sakta och tittar i speglarna igen., en: Then A turns slowly and checks the mirrors again. }
- key: truck-size-level-crossing
  scene: truck-level-crossing-film
  durationSec: 20
  title: { sv: Hela bilen måste få plats, en: The whole truck must fit }
  captions:
    - { at: 0, sv: Det är kö på andra sidan spåret., en: There is a queue beyond the track. }
    - { at: 4, sv: Luckan räcker för en personbil men inte för A., en: The gap is enough for a car but not for A. }
    - { at: 8.5, sv: A väntar före bommen medan kön börjar rulla., en: A waits before the barrier as the queue moves off. }
    - { at: 13, sv: Nu får hela lastbilen plats och A kör över., en: Now the whole truck fits and A crosses. }
- key: truck-size-lane-change
  scene: truck-lane-change-film
  durationSec: 18
  title: { sv: Bilen som försvann ur spegeln, en: The car that vanished from the mirror }
  captions:
    - { at: 0, sv: Lastbil A vill byta till höger körfält., en: Truck A wants to move into the right-hand lane. }
    - { at: 3.5, sv: Bil B glider in i döda vinkeln vid hytten., en: Car B slips into the blind spot beside the cab. }
    - { at: 7.5, sv: A ligger kvar tills föraren ser B igen., en: A stays in lane until the driver sees B again. }
    - { at: 12, sv: Efter en ny titt i speglarna byter A körfält., en: After another mirror check A changes lanes. }
