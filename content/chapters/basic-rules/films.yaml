- key: basic-rules-others-mistakes
  scene: basic-rules-others-mistakes-film
  durationSec: 17
  title: { sv: När någon annan gör fel, en: When someone else gets it wrong }
  captions:
    - { at: 0, sv: A kör på huvudled men håller ändå uppsikt åt sidorna., en: A is on a priority road but still watches both sides. }
    - { at: 5, sv: B ska väja men saktar inte in. A bromsar., en: B should give way but keeps going. A brakes. }
    - { at: 8.5, sv: B gör fel. Ändå blir det ingen olycka., en: B is at fault. Yet there is no accident. }
    - { at: 12, sv: Du ska alltid göra vad du kan för att undvika en krock., en: You must always do what you can to avoid a collision. }

- key: basic-rules-group-of-children
  scene: basic-rules-group-of-children-film
  durationSec: 18
  title: { sv: Bryt inte en barngrupp, en: Do not split a group of children }
  captions:
    - { at: 0, sv: En barngrupp med ledare går över gatan., en: A group of children with a leader is crossing. }
    - { at: 4, sv: Det blir en lucka. A står ändå kvar., en: A gap opens. A still stays put. }
    - { at: 8, sv: De sista barnen springer för att hinna i kapp., en: The last children run to catch up. }
    - { at: 13, sv: A kör först när hela gruppen är över., en: A goes only when the whole group is across. }
