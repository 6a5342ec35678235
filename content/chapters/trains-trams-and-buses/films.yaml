- key: trains-wait-for-lights
  scene: trains-wait-for-lights-film
  durationSec: 24
  title: { sv: Vänta tills det röda slocknar, en: Wait until the red lights go out }
  captions:
    - { at: 0, sv: Signalen börjar blinka rött. A bromsar., en: The signal starts flashing red. A brakes. }
    - { at: 4.5, sv: A står före stopplinjen när bommarna fälls., en: A is behind the stop line as the barriers lower. }
    - { at: 9, sv: Tåget kan varken väja eller stanna i tid., en: The train can neither swerve nor stop in time. }
    - { at: 14.5, sv: A står kvar medan bommarna går upp., en: A stays put while the barriers rise. }
    - { at: 18.5, sv: Det röda är släckt. A ser sig för och kör., en: The red lights are out. A looks and goes. }

- key: trains-tram-stop
  scene: trains-tram-stop-film
  durationSec: 16
  title: { sv: Hållplats utan refug, en: A tram stop without an island }
  captions:
    - { at: 0, sv: Spårvagnen står vid en hållplats utan refug., en: The tram is at a stop with no island. }
    - { at: 4, sv: Passagerarna stiger av rakt ut i körbanan., en: Passengers step straight onto the carriageway. }
    - { at: 7.5, sv: A står stilla och lämnar fri passage., en: A stands still and lets them pass. }
    - { at: 11, sv: När alla är på gångbanan kör A sakta vidare., en: "Once all are on the pavement, A moves on slowly." }

- key: trains-bus-rule
  scene: trains-bus-rule-film
  durationSec: 14
  title: { sv: Bussregeln, en: The bus rule }
  captions:
    - { at: 0, sv: Bussen blinkar och gränsen är 40 km/h., en: The bus indicates and the limit is 40 km/h. }
    - { at: 4, sv: A stannar och låter bussen köra ut., en: A stops and lets the bus pull out. }
    - { at: 9, sv: Regeln gäller där gränsen är högst 50 km/h., en: The rule applies where the limit is 50 km/h or lower. }

- key: trains-emergency-corridor
  scene: trains-emergency-corridor-film
  durationSec: 16
  title: { sv: Fri väg genom kön, en: A corridor through the queue }
  captions:
    - { at: 0, sv: En ambulans närmar sig kön., en: An ambulance approaches the queue. }
    - { at: 3, sv: Förarna håller ut åt var sitt håll., en: The drivers move out to either side. }
    - { at: 8, sv: Ambulansen får en fri gata i mitten., en: The ambulance gets a corridor in the middle. }
    - { at: 12.5, sv: Alla står kvar. Fler fordon kan komma., en: Everyone stays put. More may follow. }
