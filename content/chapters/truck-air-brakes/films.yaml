- key: truck-brakes-following-distance
  scene: truck-following-distance-film
  durationSec: 15
  title: { sv: Lastbilen behöver mer plats, en: The truck needs more room }
  captions:
    - { at: 0, sv: Lastbil A håller långt avstånd till B., en: Truck A keeps well back from B. }
    - { at: 4, sv: B tvärbromsar för ett rådjur., en: B brakes hard for a deer. }
    - { at: 6.3, sv: A rullar vidare tills föraren reagerat och bromsarna tar., en: A rolls on until the driver reacts and the brakes take hold. }
    - { at: 11, sv: Större delen av avståndet gick åt., en: Most of the gap was used up. }
