- key: truck-tech-rolling-to-green
  scene: truck-rolling-to-green-film
  durationSec: 18
  title: { sv: Håll lastbilen rullande, en: Keep the truck rolling }
  captions:
    - { at: 0, sv: Signalen är röd. A släpper gasen tidigt., en: The light is red. A eases off early. }
    - { at: 5.5, sv: B håller farten och måste bromsa till stopp., en: B keeps its speed and has to brake to a stop. }
    - { at: 11, sv: När det blir grönt rullar A fortfarande., en: At green A is still rolling. }
    - { at: 14, sv: B måste få i gång hela sin vikt igen., en: B has to get its whole weight moving again. }
