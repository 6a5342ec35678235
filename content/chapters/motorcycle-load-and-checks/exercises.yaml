- key: mc-care-order-mounting
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna stegen när du tar med en ny passagerare.
    en: Order the steps for taking a new passenger.
  steps:
    - sv: Justera motorcykeln och gå igenom tecknen
      en: Adjust the motorcycle and agree on signals
    - sv: Sitt upp, sätt ner fötterna och håll bromsen
      en: Get on, put your feet down and hold the brake
    - sv: Säg till passageraren att stiga på
      en: Tell the passenger to get on
    - sv: Kör mjukt iväg när passageraren är klar
      en: Move off gently when the passenger is ready
  explanation:
    sv: Passageraren stiger på först när du håller motorcykeln stadigt.
    en: The passenger gets on only when you are holding the motorcycle steady.

- key: mc-care-match-tests
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad kontrollerar du med greppet?
    en: What does each action check?
  pairs:
    - left:
        sv: Gungar med frambromsen ansatt
        en: Rocking with the front brake on
      right:
        sv: Styrlagret
        en: The steering bearings
    - left:
        sv: Vickar hjulet i sidled
        en: Rocking the wheel sideways
      right:
        sv: Hjullagret
        en: The wheel bearings
    - left:
        sv: Lägger i ettan med stödet nere
        en: Selecting first with the stand down
      right:
        sv: Sidostödets brytare
        en: The side stand switch
    - left:
        sv: Jämför märkena på svingen
        en: Comparing the swingarm marks
      right:
        sv: Hjulens spårning
        en: The wheel alignment
  explanation:
    sv: Glapp i ett lager gör motorcykeln ostadig och ska lagas innan du kör.
    en: Play in a bearing makes the motorcycle unstable and must be repaired before you ride.

- key: mc-care-match-faults
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad kan felet leda till?
    en: What can each fault lead to?
  pairs:
    - image: diagrams/mc-care-chain-loose
      right:
        sv: Kedjan hoppar av
        en: The chain jumps off
    - image: diagrams/mc-care-fork-leak
      right:
        sv: Olja på frambromsen
        en: Oil on the front brake
    - image: diagrams/mc-care-heavy-top-box
      right:
        sv: Lätt framhjul och wobbling
        en: A light front wheel and wobble
  explanation:
    sv: Små fel får stora följder på två hjul.
    en: Small faults have big consequences on two wheels.

- key: mc-care-order-chain
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: Ordna stegen när du spänner kedjan.
    en: Order the steps for adjusting the chain.
  steps:
    - sv: Stäng av motorn och mät spelet
      en: Switch off and measure the slack
    - sv: Lossa bakaxeln
      en: Loosen the rear axle
    - sv: Justera lika mycket på båda sidor
      en: Adjust equally on both sides
    - sv: Dra åt axeln och mät igen
      en: Tighten the axle and measure again
  explanation:
    sv: Spelet kan ändras när axeln dras åt, så mät en gång till.
    en: The slack can change as the axle is tightened, so measure once more.
