- key: warning-sign-to-action
  kind: matchPairs
  source: 2007:90 2 kap. 5 §; driving technique
  prompt: { sv: Para ihop varningen med det du bör göra., en: Match each warning with what you should do. }
  pairs:
    - { image: signs/A3, right: { sv: Motorbromsa, en: Use engine braking } }
    - { image: signs/A11, right: { sv: Öka avståndet framåt, en: Drop further back } }
    - { image: signs/A19, right: { sv: Sök av skogsbrynet, en: Scan the edge of the forest } }
    - { image: signs/A25, right: { sv: Räkna med möte, en: Expect oncoming traffic } }
  explanation:
    sv: Motorbroms sparar bromsarna utför och avstånd skyddar mot stenskott. Djur kommer från sidan, och två pilar betyder att körbanan blir dubbelriktad.
    en: Engine braking spares the brakes downhill, and distance protects you from chippings. Animals come from the side, and two arrows mean that the carriageway becomes two-way.
- key: warning-find-the-reason
  kind: findHazard
  scene: warning-find-the-reason
  target: child
  source: 2007:90 2 kap. 5 §; 1998:1276 3 kap. 15 §
  prompt: { sv: Du kör A. Tryck på den fara som märket varnar för., en: You are driving A. Tap the hazard that the sign warns of. }
  explanation:
    sv: Märket varnar för barn, och ett barn står dolt mellan de parkerade bilarna. Sänk farten redan vid märket, innan du ser någon.
    en: The sign warns of children, and a child is hidden between the parked cars. Slow down at the sign, before you see anyone.
- key: warning-open-street
  kind: findHazard
  scene: warning-open-street
  target: left-street
  source: 2007:90 2 kap. 8 §
  prompt: { sv: Du kör A. Tryck på den enda gata du får köra in på., en: You are driving A. Tap the only street that you may enter. }
  explanation:
    sv: Märket till vänster förbjuder bara gångtrafik. Rakt fram är infart förbjuden, och till höger är all trafik med fordon förbjuden.
    en: The sign on the left bans pedestrians only. Entry is prohibited straight ahead, and all vehicles are banned on the right.
- key: warning-who-is-banned
  kind: matchPairs
  source: 2007:90 2 kap. 8 §
  prompt: { sv: Vilka stoppas av märket? Para ihop., en: Whom does each sign stop? Match them up. }
  pairs:
    - { image: signs/C2, right: { sv: Alla fordon, en: All vehicles } }
    - { image: signs/C3, right: { sv: Motordrivna fordon utom moped klass II, en: Motor-driven vehicles except class II mopeds } }
    - { image: signs/C4, right: { sv: Motordrivna fordon med fler än två hjul, en: Motor-driven vehicles with over two wheels } }
    - { image: signs/C5, right: { sv: Motorcykel och moped klass I, en: Motorcycles and class I mopeds } }
    - { image: signs/C10, right: { sv: Cykel och moped klass II, en: Bicycles and class II mopeds } }
  explanation:
    sv: En symbol står ofta för fler fordon än den visar. Moped klass I följer motorcykeln och moped klass II följer cykeln.
    en: A symbol often stands for more vehicles than it shows. Class I mopeds go with motorcycles, and class II mopeds with bicycles.
- key: warning-where-it-ends
  kind: matchPairs
  source: 2007:90 2 kap. 7 §; 2007:90 2 kap. 8 §
  prompt: { sv: Hur långt gäller förbudet? Para ihop., en: How far does each prohibition apply? Match them up. }
  pairs:
    - { image: signs/C7, right: { sv: Fram till nästa korsning, en: Up to the next junction } }
    - { image: signs/C27, right: { sv: Fram till sitt slutmärke, en: Up to its end sign } }
    - { image: signs/C25-right, right: { sv: I korsningen vid märket, en: At the junction by the sign } }
    - { image: signs/C31-60, right: { sv: Tills en ny gräns anges, en: Until a new limit is shown } }
  explanation:
    sv: Huvudregeln är att ett förbud gäller till nästa korsning. Omkörningsförbud, svängförbud och hastighetsgränser har egna regler.
    en: The main rule is that a prohibition applies up to the next junction. Overtaking bans, turning bans and speed limits have rules of their own.
