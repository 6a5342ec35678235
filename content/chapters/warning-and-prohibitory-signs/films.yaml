- key: warning-before-the-bend
  scene: warning-before-the-bend
  durationSec: 18
  title: { sv: Från varning till handling, en: From warning to action }
  captions:
    - { at: 0, sv: Märket varnar för en högerkurva., en: The sign warns of a right-hand bend. }
    - { at: 3, sv: A bromsar medan vägen ännu är rak., en: A brakes while the road is still straight. }
    - { at: 7, sv: I låg fart är det lätt att hålla sig på sin sida., en: At low speed it is easy to keep to your side. }
    - { at: 13.5, sv: A ökar farten när vägen rätar ut sig., en: A speeds up as the road straightens. }
- key: warning-no-entry
  scene: warning-no-entry
  durationSec: 15
  title: { sv: Förbud mot infart, en: No entry }
  captions:
    - { at: 0, sv: Gatan rakt fram har förbud mot infart., en: The street ahead has a No entry sign. }
    - { at: 4, sv: Förbudet gäller åt ett håll. B får köra ut därifrån., en: The ban applies one way. B may drive out. }
    - { at: 9, sv: A får inte köra in och väljer en annan väg., en: A may not enter and takes another route. }
