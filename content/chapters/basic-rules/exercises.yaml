- key: basic-rules-special-consideration
  kind: findHazard
  scene: basic-rules-special-consideration
  target: wheelchair-user
  source: 1998:1276 2 kap. 1 §
  prompt:
    sv: Du kör fordon A. Tryck på den trafikant som du ska visa särskild hänsyn.
    en: You are driving vehicle A. Tap the road user to whom you must show special consideration.
  explanation:
    sv: Personen i rullstol är vänd mot gatan och kan behöva extra tid. Du ska vara försiktig mot alla, men visa särskild hänsyn mot den som har en funktionsnedsättning.
    en: The wheelchair user is facing the street and may need extra time. You must take care around everyone, but show special consideration to a disabled person.

- key: basic-rules-road-terms
  kind: matchPairs
  source: 2001:651 2 §
  prompt: { sv: Para ihop varje ord med rätt förklaring., en: Match each term with its meaning. }
  pairs:
    - left: { sv: Körfält, en: Lane }
      right: { sv: Plats för en rad fordon, en: Room for one line of vehicles }
    - left: { sv: Körbana, en: Carriageway }
      right: { sv: Körfälten tillsammans, en: The lanes taken together }
    - left: { sv: Vägren, en: Hard shoulder }
      right: { sv: Remsan utanför kantlinjen, en: The strip outside the edge line }
    - left: { sv: Väg, en: Road }
      right: { sv: Helheten med gång- och cykelbanor, en: The whole with pavements and cycle paths }
  explanation:
    sv: Körfälten bildar körbanan. Vägen är större och omfattar också vägrenar, cykelbanor och gångbanor intill.
    en: The lanes make up the carriageway. The road is wider and also includes hard shoulders, cycle paths and adjoining pavements.

- key: basic-rules-rank-instructions
  kind: orderSteps
  source: 1998:1276 2 kap. 2 §; 1998:1276 2 kap. 3 §
  prompt:
    sv: Vad bestämmer i en korsning? Börja med det som går före allt annat.
    en: What decides at a junction? Start with what overrides everything else.
  steps:
    - { sv: En polis som ger tecken, en: A police officer giving a signal }
    - { sv: En trafiksignal med fast sken, en: A steady traffic light }
    - { sv: Ett stoppmärke, en: A stop sign }
    - { sv: Högerregeln, en: The right-hand rule }
  explanation:
    sv: Polisen går före signalen och signalen före stoppmärket. Högerregeln gäller först när det inte finns någon annan anvisning.
    en: The police override the light, and the light overrides the stop sign. The right-hand rule applies only when there is no other instruction.

- key: basic-rules-who-goes-at-green
  kind: tapOrder
  scene: basic-rules-who-goes-at-green
  order: [C, A, B]
  source: 1998:1276 2 kap. 5 §; 1998:1276 2 kap. 2 §
  prompt:
    sv: Brandbilen har blåljus och siren på. Tryck på fordonen i den ordning de ska köra.
    en: The fire engine has its blue lights and siren on. Tap the vehicles in the order they should go.
  explanation:
    sv: Alla lämnar fri väg för brandbilen C, även A som har grönt. Sedan kör A, medan B väntar på grönt.
    en: Everyone gives free passage to fire engine C, including A, whose light is green. Then A goes, while B waits for green.
