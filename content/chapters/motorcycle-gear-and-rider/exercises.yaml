- key: mc-gear-match-protection
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Vad skyddar utrustningen främst mot?
    en: What does each item mainly protect against?
  pairs:
    - left:
        sv: Skinnställ
        en: Leather suit
      right:
        sv: Nötning mot asfalten
        en: Abrasion on the asphalt
    - left:
        sv: Ryggskydd
        en: Back protector
      right:
        sv: Slag mot ryggraden
        en: Blows to the spine
    - left:
        sv: Höga stövlar
        en: High boots
      right:
        sv: Vridna och klämda fotleder
        en: Twisted and crushed ankles
    - left:
        sv: Öronproppar
        en: Earplugs
      right:
        sv: Vindbrus
        en: Wind noise
    - left:
        sv: Visir
        en: Visor
      right:
        sv: Insekter och stenskott
        en: Insects and flying stones
  explanation:
    sv: Varje del har sin uppgift, så du behöver dem alla.
    en: Each item has its own job, so you need them all.

- key: mc-gear-match-signals
  kind: matchPairs
  source: physiology
  prompt:
    sv: Kroppen varnar. Vad behöver du?
    en: Your body is warning you. What do you need?
  pairs:
    - left:
        sv: Stela fingrar och huttrande
        en: Stiff fingers and shivering
      right:
        sv: Värme och torra kläder
        en: Warmth and dry clothes
    - left:
        sv: Törst och huvudvärk i solen
        en: Thirst and headache in the sun
      right:
        sv: Vatten och skugga
        en: Water and shade
    - left:
        sv: Gäspningar och missade växlar
        en: Yawning and missed gears
      right:
        sv: Vila eller sömn
        en: Rest or sleep
    - left:
        sv: Det piper i öronen efter turen
        en: Ringing ears after the ride
      right:
        sv: Hörselskydd
        en: Hearing protection
  explanation:
    sv: Stanna vid första tecknet. Omdömet blir sämre ju längre du väntar.
    en: Stop at the first sign. Your judgement worsens the longer you wait.

- key: mc-gear-order-season
  kind: orderSteps
  source: driving technique
  prompt:
    sv: Ordna stegen till en säker start på säsongen.
    en: Order the steps for a safe start to the season.
  steps:
    - sv: Kontrollera motorcykeln och utrustningen
      en: Check the motorcycle and your gear
    - sv: Öva balans och bromsning på en tom yta
      en: Practise balance and braking in an empty area
    - sv: Kör korta turer på kända vägar
      en: Take short rides on familiar roads
    - sv: Ge dig ut på långtur
      en: Set off on a long tour
  explanation:
    sv: Öka svårigheten stegvis, så hinner vanan komma tillbaka.
    en: Raise the difficulty step by step, so that your skills have time to return.
