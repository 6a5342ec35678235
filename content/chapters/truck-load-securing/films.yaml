- key: truck-load-roundabout
  scene: truck-roundabout-film
  durationSec: 21
  title: { sv: Hög last i cirkulationsplats, en: A high load in a roundabout }
  captions:
    - { at: 0, sv: Bromsa medan bilen ännu går rakt., en: Brake while the truck is still straight. }
    - { at: 3.5, sv: Du styr åt höger och bilen kränger åt vänster., en: You steer right and the truck leans left. }
    - { at: 8.5, sv: Runt rondellen kränger den över åt höger., en: Round the island it leans over to the right. }
    - { at: 13.5, sv: I utfarten vänder kraften igen., en: At the exit the force reverses again. }
    - { at: 17.5, sv: Gasa först när bilen är rak., en: Accelerate only when the truck is straight. }
