- key: moped-symptoms
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Para ihop tecknet med det troliga felet.
    en: Match each symptom with the likely fault.
  pairs:
    - left:
        sv: Svampigt bromshandtag
        en: A spongy brake lever
      right:
        sv: Luft i bromssystemet
        en: Air in the brake system
    - left:
        sv: Skrapande ljud när du bromsar
        en: Scraping when you brake
      right:
        sv: Utslitna belägg
        en: Worn-out pads
    - left:
        sv: Klick vid styret när du gungar
        en: A click at the bars when you rock it
      right:
        sv: Glapp i styrlagret
        en: Play in the steering bearing
    - left:
        sv: Trög och vinglig i kurvor
        en: Sluggish and wobbly in bends
      right:
        sv: För lite luft i däcken
        en: Too little air in the tyres
  explanation:
    sv: Mopeden varnar ofta innan något går sönder. Ta reda på orsaken så fort den låter eller känns annorlunda.
    en: A moped often warns you before something breaks. Find the cause as soon as it sounds or feels different.

- key: moped-parts
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad har delen för uppgift?
    en: What does each part do?
  pairs:
    - left:
        sv: Choke
        en: Choke
      right:
        sv: Ger extra bensin vid kallstart
        en: Supplies extra petrol for a cold start
    - left:
        sv: Tvåtaktsolja
        en: Two-stroke oil
      right:
        sv: Smörjer motorn
        en: Lubricates the engine
    - left:
        sv: Drivrem
        en: Drive belt
      right:
        sv: För kraften till bakhjulet
        en: Takes the power to the rear wheel
    - left:
        sv: Luftfilter
        en: Air filter
      right:
        sv: Håller damm borta från motorn
        en: Keeps dust out of the engine
  explanation:
    sv: Instruktionsboken visar hur ofta delarna ska ses över. En välskött motor drar mindre och stannar inte mitt i trafiken.
    en: The handbook shows how often the parts need attention. A well-kept engine uses less fuel and does not stop in the middle of traffic.

- key: moped-chain-care
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: Du ska se över kedjan. Lägg stegen i rätt ordning.
    en: You are going to check the chain. Put the steps in order.
  steps:
    - sv: Stäng av motorn
      en: Switch off the engine
    - sv: Mät spelet mitt mellan dreven
      en: Measure the slack midway between the sprockets
    - sv: Justera om måttet är fel
      en: Adjust it if the measurement is wrong
    - sv: Dra åt hjulet och mät igen
      en: Tighten the wheel and measure again
  explanation:
    sv: Motorn ska vara avstängd så att fingrarna inte dras in. Spelet kan ändras när hjulet dras åt, så mät en sista gång.
    en: The engine must be off so that your fingers cannot be pulled in. The slack can change when the wheel is tightened, so measure one last time.

- key: moped-controls
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Du lånar en växlad moped. Vad sköter du var?
    en: You borrow a moped with gears. What do you work where?
  pairs:
    - left:
        sv: Handtaget framför höger hand
        en: The lever ahead of your right hand
      right:
        sv: Frambroms
        en: Front brake
    - left:
        sv: Handtaget framför vänster hand
        en: The lever ahead of your left hand
      right:
        sv: Koppling
        en: Clutch
    - left:
        sv: Pedalen vid höger fot
        en: The pedal by your right foot
      right:
        sv: Bakbroms
        en: Rear brake
    - left:
        sv: Det vridbara högra greppet
        en: The twisting right-hand grip
      right:
        sv: Gas
        en: Throttle
  explanation:
    sv: Höger hand gör samma sak som på en skoter. Skillnaden är att vänster handtag inte bromsar, så öva innan du kör ut i trafiken.
    en: Your right hand does the same as on a scooter. The difference is that the left lever does not brake, so practise before riding in traffic.
