- key: truck-load-match-methods
  kind: matchPairs
  source: TSFS 2017:25
  prompt:
    sv: Vad heter metoden på bilden?
    en: What is each method called?
  pairs:
    - image: diagrams/truck-lashing-top-over
      right:
        sv: Överfallssurrning
        en: Top-over lashing
    - image: diagrams/truck-lashing-loop
      right:
        sv: Loopsurrning
        en: Loop lashing
    - image: diagrams/truck-lashing-spring
      right:
        sv: Grimma
        en: Spring lashing
    - image: diagrams/truck-lashing-direct
      right:
        sv: Rak surrning
        en: Direct lashing
    - image: diagrams/truck-blocking
      right:
        sv: Förstängning
        en: Blocking
  explanation:
    sv: Överfallssurrningen ökar friktionen. De andra metoderna håller emot direkt.
    en: Top-over lashing increases friction. The other methods hold the load directly.

- key: truck-load-match-equipment
  kind: matchPairs
  source: EN 12195-2; physics
  prompt:
    sv: Vilket hjälpmedel löser problemet?
    en: Which equipment solves each problem?
  pairs:
    - left:
        sv: Godset glider lätt på flaket
        en: The goods slide easily on the platform
      right:
        sv: Friktionsmatta
        en: Friction mat
    - left:
        sv: Bandet går över en vass kant
        en: The strap crosses a sharp corner
      right:
        sv: Kantskydd
        en: Edge protector
    - left:
        sv: Det är glapp mot framstammen
        en: There is a gap to the headboard
      right:
        sv: Stående tompallar
        en: Upright empty pallets
    - left:
        sv: Lasten dammar
        en: The load raises dust
      right:
        sv: Presenning
        en: Tarpaulin
  explanation:
    sv: Välj utrustning efter hur lasten kan röra sig eller orsaka skada. Ofta behöver du kombinera flera.
    en: Choose equipment by how the load could move or cause harm. You often need to combine several.

- key: truck-load-order-loading
  kind: orderSteps
  source: 1998:1276 3 kap. 80 §; driving technique
  prompt:
    sv: Du ska lasta och säkra en tung låda. Lägg stegen i rätt ordning.
    en: You are loading and securing a heavy crate. Put the steps in order.
  steps:
    - sv: Sopa flaket
      en: Sweep the platform
    - sv: Lägg ut friktionsmattor
      en: Lay out friction mats
    - sv: Ställ lådan på plats
      en: Set the crate in place
    - sv: Lägg på band och kantskydd
      en: Fit straps and edge protectors
    - sv: Spänn banden och fäst lösa ändar
      en: Tension the straps and fasten loose ends
    - sv: Kör en kort sträcka och efterspänn
      en: Drive a short way and retighten
  explanation:
    sv: Säkringen byggs nerifrån och upp. Den är klar först när du har kontrollerat banden efter att lasten satt sig.
    en: The securing is built from the bottom up. It is finished only when you have checked the straps after the load has settled.

- key: truck-load-match-marking
  kind: matchPairs
  source: 1998:1276 3 kap. 82 §
  prompt:
    sv: Vilken utmärkning behöver den utskjutande lasten?
    en: What marking does each projecting load need?
  pairs:
    - left:
        sv: 0,5 meter bakåt i dagsljus
        en: 0.5 metres behind in daylight
      right:
        sv: Ingen
        en: None
    - left:
        sv: 1,5 meter bakåt i dagsljus
        en: 1.5 metres behind in daylight
      right:
        sv: Till exempel en flagga
        en: A flag, for example
    - left:
        sv: 1,5 meter bakåt i mörker
        en: 1.5 metres behind in the dark
      right:
        sv: Röd lykta och röda reflexer
        en: A red lamp and red reflectors
    - left:
        sv: 1,5 meter framåt i mörker
        en: 1.5 metres in front in the dark
      right:
        sv: Vit lykta och vita reflexer
        en: A white lamp and white reflectors
  explanation:
    sv: 'Bakåt går gränsen vid en meter. I mörker är färgerna desamma som på bilen: vitt fram och rött bak.'
    en: 'At the rear the limit is one metre. In the dark the colours match the truck''s: white in front and red behind.'
