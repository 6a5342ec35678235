- key: instruction-passing-place
  scene: instruction-passing-place
  durationSec: 17
  title: { sv: Använd mötesplatsen, en: Use the passing place }
  captions:
    - { at: 0, sv: Vägen är för smal för ett möte., en: The road is too narrow for two. }
    - { at: 3, sv: Märket med M visar en mötesplats. A kör in där., en: The M sign shows a passing place. A pulls in. }
    - { at: 8, sv: A väntar medan lastbilen passerar., en: A waits while the truck passes. }
    - { at: 12, sv: Sedan kör A vidare och lämnar platsen fri., en: Then A drives on and leaves the place clear. }
- key: instruction-lane-closed
  scene: instruction-lane-closed
  durationSec: 18
  title: { sv: Ett körfält är avstängt, en: A lane is closed }
  captions:
    - { at: 0, sv: Det orange märket visar att höger körfält tar slut., en: The orange sign shows that the right lane ends. }
    - { at: 4, sv: A tittar bakåt och låter B passera., en: A looks behind and lets B pass. }
    - { at: 7, sv: A ger tecken och byter körfält i god tid., en: A signals and changes lane in good time. }
    - { at: 12, sv: Ljuspilen visar på vilken sida A ska passera., en: The light arrow shows which side A must pass. }
