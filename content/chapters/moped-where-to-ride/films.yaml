- key: moped-leave-shoulder
  scene: moped-leave-shoulder-film
  durationSec: 16
  title:
    sv: Hinder på vägrenen
    en: An obstacle on the hard shoulder
  captions:
    - at: 0
      sv: En bil står på vägrenen framför moped A.
      en: A car stands on the shoulder ahead of moped A.
    - at: 4
      sv: A har väjningsplikt och släpper fram bil B.
      en: A must give way and lets car B pass.
    - at: 9
      sv: När det är fritt kör A förbi och tillbaka in på vägrenen.
      en: When it is clear, A passes and returns to the shoulder.

- key: moped-let-queue-pass
  scene: moped-let-queue-pass-film
  durationSec: 16
  title:
    sv: Släpp förbi kön
    en: Let the queue pass
  captions:
    - at: 0
      sv: Två bilar har fastnat bakom moped A.
      en: Two cars are stuck behind moped A.
    - at: 4
      sv: A ger tecken, kör åt sidan och saktar in.
      en: A signals, pulls aside and slows down.
    - at: 9
      sv: Bilarna passerar, och A kan köra vidare i lugn och ro.
      en: The cars pass, and A can ride on in peace.
