- key: parking-hidden-pedestrian
  scene: parking-hidden-pedestrian
  durationSec: 17
  title: { sv: Därför behövs tio meter, en: Why ten metres matter }
  captions:
    - { at: 0, sv: B står olagligt precis före övergångsstället., en: B is standing illegally just before the crossing. }
    - { at: 4, sv: A och den gående kan inte se varandra., en: A and the pedestrian cannot see each other. }
    - { at: 8, sv: A hinner stanna bara tack vare låg fart., en: A stops in time only thanks to a low speed. }
    - { at: 12, sv: Med tio meter fritt hade de sett varandra i tid., en: With ten clear metres they would have seen each other. }
- key: parking-after-the-crossing
  scene: parking-after-the-crossing
  durationSec: 15
  title: { sv: Släpp av på rätt ställe, en: Drop off in the right place }
  captions:
    - { at: 0, sv: A ska släppa av en passagerare., en: A is going to drop off a passenger. }
    - { at: 3, sv: På övergångsstället och tio meter före är det förbjudet., en: That is banned on the crossing and for ten metres before it. }
    - { at: 8, sv: A kör förbi och in till kanten., en: A drives past and pulls over. }
    - { at: 11, sv: Efter övergångsstället får A stanna., en: After the crossing A may stop. }
- key: parking-door-and-cyclist
  scene: parking-door-and-cyclist
  durationSec: 15
  title: { sv: Titta innan du öppnar, en: Look before you open }
  captions:
    - { at: 0, sv: A har parkerat och ska stiga ur., en: A has parked and wants to get out. }
    - { at: 3, sv: En blick bakåt avslöjar cyklisten B., en: A look behind reveals cyclist B. }
    - { at: 6.5, sv: En öppnad dörr hade varit rakt i B:s väg., en: An opened door would be right in B's path. }
    - { at: 10.5, sv: A tittar igen och öppnar när det är fritt., en: A looks again and opens once it is clear. }
