- key: speed-down-before-the-sign
  scene: speed-down-before-the-sign
  durationSec: 15
  title: { sv: Rätt fart vid märket, en: The right speed at the sign }
  captions:
    - { at: 0, sv: A kör i 70 och ser en lägre gräns längre fram., en: A is doing 70 and sees a lower limit ahead. }
    - { at: 4, sv: A tittar i spegeln och saktar in i god tid., en: A checks the mirror and slows in good time. }
    - { at: 8, sv: Vid märket är farten redan nere i 40., en: At the sign the speed is already down to 40. }
    - { at: 12, sv: Gränsen gäller tills en ny anges., en: It applies until a new limit is shown. }
- key: speed-walking-pace
  scene: speed-walking-pace
  durationSec: 17
  title: { sv: I ett gångfartsområde, en: In a walking-speed area }
  captions:
    - { at: 0, sv: Efter märket kör A inte fortare än man går., en: After the sign A goes no faster than people walk. }
    - { at: 5, sv: B går ut i gatan. A har väjningsplikt och stannar., en: B steps into the street. A must give way and stops. }
    - { at: 9, sv: Det behövs inget övergångsställe., en: No pedestrian crossing is needed. }
    - { at: 12.5, sv: A fortsätter i gångfart när det är fritt., en: A continues at walking speed once it is clear. }
