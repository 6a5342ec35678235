- key: junctions-right-hand-rule
  scene: junctions-right-hand-rule-film
  durationSec: 16
  title: { sv: Högerregeln, en: The right-hand rule }
  captions:
    - { at: 0, sv: A närmar sig en korsning utan märken., en: A approaches a junction with no signs. }
    - { at: 4.5, sv: B kommer från A:s högra sida., en: B is coming from A's right. }
    - { at: 7.5, sv: A stannar i god tid och låter B köra., en: A stops in good time and lets B go. }
    - { at: 11, sv: A tittar åt båda hållen igen och kör vidare., en: A looks both ways again and drives on. }

- key: junctions-three-vehicles
  scene: junctions-three-vehicles-film
  durationSec: 21
  title: { sv: Tre fordon och två regler, en: Three vehicles and two rules }
  captions:
    - { at: 0, sv: A har B till höger och måste vänta., en: A has B on the right and must wait. }
    - { at: 3.5, sv: B ska svänga vänster och väntar på mötande C., en: B is turning left and waits for oncoming C. }
    - { at: 7.5, sv: C korsar inte A:s väg och kör först., en: C does not cross A's path and goes first. }
    - { at: 12, sv: Nu har B inget möte och kan svänga., en: Now B has no oncoming traffic and can turn. }
    - { at: 16.5, sv: Till sist är det fritt för A., en: Finally the way is clear for A. }

- key: junctions-giving-way
  scene: junctions-giving-way-film
  durationSec: 18
  title: { sv: Väj åt båda hållen, en: Give way in both directions }
  captions:
    - { at: 0, sv: A har väjningsplikt och sänker farten tidigt., en: A must give way and slows down early. }
    - { at: 4.5, sv: A väntar bakom linjen på B från vänster., en: A waits behind the line for B from the left. }
    - { at: 9, sv: En ny blick visar motorcykeln C från höger., en: Another look reveals motorcycle C from the right. }
    - { at: 13, sv: A kör när ingen behöver bromsa., en: A goes when nobody will have to brake. }

- key: junctions-everyone-stops
  scene: junctions-everyone-stops-film
  durationSec: 19
  title: { sv: Alla stannar vid linjen, en: Everyone stops at the line }
  captions:
    - { at: 0, sv: B stannar vid stopplinjen. A stannar bakom., en: B stops at the stop line. A stops behind. }
    - { at: 5, sv: B kör. A:s stopp i kön räknas inte., en: B goes. A's stop in the queue does not count. }
    - { at: 9.5, sv: A stannar igen vid linjen och ser mopeden C., en: A stops again at the line and sees moped C. }
    - { at: 14, sv: När vägen är fri kör A., en: When the road is clear A goes. }

- key: junctions-priority-road-turns
  scene: junctions-priority-road-turns-film
  durationSec: 18
  title: { sv: När huvudleden svänger, en: When the priority road turns }
  captions:
    - { at: 0, sv: Tavlan visar att huvudleden svänger vänster., en: The plate shows that the priority road turns left. }
    - { at: 4, sv: B kommer från en sidoväg och har väjningsplikt., en: B comes from a side road and must give way. }
    - { at: 8, sv: A ger tecken och följer huvudleden., en: A signals and follows the priority road. }
    - { at: 13, sv: Först därefter kör B in på huvudleden., en: Only then does B enter the priority road. }

- key: junctions-exit-rule
  scene: junctions-exit-rule-film
  durationSec: 18
  title: { sv: Ut från en fastighet, en: Leaving a property }
  captions:
    - { at: 0, sv: A ska ut från en fastighet. Här finns inget märke., en: A is leaving a property. There is no sign here. }
    - { at: 4.5, sv: Först väjer A för den som går på gångbanan., en: First A gives way to the person on the pavement. }
    - { at: 9, sv: A väjer också för B som kommer från vänster., en: A also gives way to B coming from the left. }
    - { at: 13.5, sv: När både gångbanan och gatan är fria kör A ut., en: A pulls out when pavement and street are both clear. }

- key: junctions-keeping-clear
  scene: junctions-keeping-clear-film
  durationSec: 19
  title: { sv: Lämna korsningen fri, en: Keep the junction clear }
  captions:
    - { at: 0, sv: Kön står stilla på andra sidan korsningen., en: The queue beyond the junction is at a standstill. }
    - { at: 4, sv: A kör på huvudled men väntar före korsningen., en: A is on a priority road but waits before the junction. }
    - { at: 8.5, sv: Då kan B korsa vägen., en: That lets B cross the road. }
    - { at: 13.5, sv: A kör när det finns plats på andra sidan., en: A goes when there is room on the far side. }
