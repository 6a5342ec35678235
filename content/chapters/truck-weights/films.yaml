- key: truck-weights-weight-limit
  scene: truck-weight-limit-film
  durationSec: 18
  title: { sv: Den verkliga vikten avgör, en: The actual weight decides }
  captions:
    - { at: 0, sv: Rakt fram är bruttovikten begränsad till 12 ton., en: Straight ahead the gross weight limit is 12 tonnes. }
    - { at: 4, sv: B är tom och väger 9 ton. Den får köra vidare., en: B is empty and weighs 9 tonnes. It may continue. }
    - { at: 8.5, sv: A är en likadan bil men väger 16 ton med last., en: A is an identical truck but weighs 16 tonnes loaded. }
    - { at: 13.5, sv: Därför måste A välja en annan väg., en: So A must take another route. }
