- key: slippery-shade
  kind: findHazard
  scene: slippery-shade
  target: shade
  source: physics
  prompt:
    sv: Det är en solig morgon efter en frostnatt. Du kör A. Tryck där det troligast är halt.
    en: It is a sunny morning after a frosty night. You are driving A. Tap where it is most likely to be slippery.
  explanation:
    sv: Solen har inte nått vägen bakom träden. Sänk farten medan du är kvar på torr asfalt.
    en: The sun has not reached the road behind the trees. Slow down while you are still on dry asphalt.

- key: slippery-order-aquaplaning
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Du får vattenplaning. Lägg händelserna i ordning.
    en: You start aquaplaning. Put the events in order.
  steps:
    - { sv: Styrningen blir plötsligt lätt, en: The steering suddenly goes light }
    - { sv: Du släpper gasen och håller rakt, en: You ease off and keep straight }
    - { sv: Däcken får tillbaka greppet, en: The tyres regain their grip }
    - { sv: Du fortsätter i lägre fart, en: You continue at a lower speed }
  explanation:
    sv: Utan kontakt med vägen gör styrning och broms ingen nytta. Vänta tills farten har sjunkit och däcken tar igen.
    en: With no road contact, steering and braking do no good. Wait until your speed has dropped and the tyres grip again.

- key: slippery-gust
  kind: findHazard
  scene: slippery-gust
  target: opening
  source: driving technique
  prompt:
    sv: Det blåser hårt från vänster. Du kör A i lä bakom byggnaden. Tryck där vinden tar tag i fordonet.
    en: A strong wind is blowing from the left. You are driving A in the shelter of the building. Tap where the wind will catch the vehicle.
  explanation:
    sv: Där byggnaden tar slut kommer vinden på en gång och trycker dig åt höger. Sänk farten före öppningen.
    en: Where the building ends, the wind hits all at once and pushes you to the right. Slow down before the opening.

- key: slippery-match-seasons
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Para ihop vädret med halkan som det ger.
    en: Match the weather with the slipperiness it causes.
  pairs:
    - left: { sv: "Klar, kall höstnatt", en: "A clear, cold autumn night" }
      right: { sv: Frost på broar, en: Frost on bridges }
    - left: { sv: Första skuren efter torka, en: The first shower after a dry spell }
      right: { sv: Hinna av olja och damm, en: A film of oil and dust }
    - left: { sv: Skyfall på spårig väg, en: A downpour on a rutted road }
      right: { sv: Vattenplaning, en: Aquaplaning }
    - left: { sv: Töväder efter snöfall, en: A thaw after snowfall }
      right: { sv: Strängar av modd, en: Ridges of slush }
  explanation:
    sv: Vägen kan vara hal under alla årstider. Vädret de senaste timmarna är din bästa ledtråd.
    en: The road can be slippery in any season. The weather of the last few hours is your best clue.
