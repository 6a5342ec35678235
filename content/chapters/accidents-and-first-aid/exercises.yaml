- key: accident-unsafe-place
  kind: findHazard
  scene: accident-unsafe-place
  target: exposed
  source: first aid
  prompt:
    sv: Två bilar har krockat lindrigt. Tryck på den person som står farligast.
    en: Two cars have had a minor collision. Tap the person standing in the most dangerous place.
  explanation:
    sv: Den som står på körbanan bakom bilarna kan bli påkörd och klämd. Vänta bakom räcket.
    en: Someone standing on the carriageway behind the cars can be hit and crushed. Wait behind the barrier.

- key: accident-order-labc
  kind: orderSteps
  source: first aid
  prompt:
    sv: I vilken ordning hjälper du enligt L-ABC?
    en: In what order do you help according to L-ABC?
  steps:
    - { sv: Flytta personen ur ett livsfarligt läge, en: Move the person from a life-threatening position }
    - { sv: Se till att personen andas, en: Make sure that the person is breathing }
    - { sv: Stoppa blödningar, en: Stop any bleeding }
    - { sv: Motverka cirkulationssvikt, en: Counteract circulatory shock }
  explanation:
    sv: Ta det som dödar snabbast först. En blödning som sprutar eller forsar är därför ett undantag och stoppas genast.
    en: Deal first with what kills fastest. Bleeding that spurts or gushes is therefore an exception and is stopped at once.

- key: accident-match-aid
  kind: matchPairs
  source: first aid
  prompt:
    sv: Para ihop den skadades tillstånd med rätt hjälp.
    en: Match the casualty's condition with the right aid.
  pairs:
    - left: { sv: "Medvetslös, andas normalt", en: "Unconscious, breathing normally" }
      right: { sv: Stabilt sidoläge, en: Recovery position }
    - left: { sv: "Medvetslös, andas inte", en: "Unconscious, not breathing" }
      right: { sv: Hjärt-lungräddning, en: CPR }
    - left: { sv: Blöder kraftigt, en: Bleeding heavily }
      right: { sv: Hårt tryck mot såret, en: Firm pressure on the wound }
    - left: { sv: "Vaken, blek och kallsvettig", en: "Conscious, pale and clammy" }
      right: { sv: "Vila, värme och ingen dryck", en: "Rest, warmth and no drink" }
  explanation:
    sv: Hos en medvetslös är det andningen som avgör om du väljer sidoläge eller HLR. Larma 112 i alla fyra fallen.
    en: In an unconscious person, breathing decides between the recovery position and CPR. Call 112 in all four cases.

- key: accident-match-duties
  kind: matchPairs
  source: 1998:1276 2 kap. 8 §
  prompt:
    sv: Para ihop händelsen med det du ska göra.
    en: Match each event with what you must do.
  pairs:
    - left: { sv: "Plåtskada, båda förarna är där", en: "Vehicle damage, both drivers present" }
      right: { sv: Byt namn och adress, en: Exchange names and addresses }
    - left: { sv: Du har skadat en tom parkerad bil, en: You have damaged an empty parked car }
      right: { sv: Underrätta ägaren eller polisen, en: Notify the owner or the police }
    - left: { sv: Någon är svårt skadad, en: Someone is seriously injured }
      right: { sv: Larma 112 och bevara spåren, en: Call 112 and preserve the traces }
    - left: { sv: "Andras olycka, hjälp finns på plats", en: "Other people's accident, help present" }
      right: { sv: Kör sakta förbi, en: Drive past slowly }
  explanation:
    sv: Du ska stanna efter varje olycka som du har del i. Vad som krävs därefter beror på skadorna och på vem som är där.
    en: You must stop after any accident that you are involved in. What is needed next depends on the damage and on who is there.
