- key: moped-helmet-on
  kind: orderSteps
  source: vehicle technology
  prompt:
    sv: Du provar en ny hjälm. Lägg stegen i rätt ordning.
    en: You are trying on a new helmet. Put the steps in order.
  steps:
    - sv: Välj en E-märkt hjälm i din storlek
      en: Pick an E-marked helmet in your size
    - sv: Dra den över huvudet
      en: Pull it over your head
    - sv: Spänn hakbandet
      en: Fasten the chin strap
    - sv: Kontrollera att den inte går att rulla av
      en: Check that it cannot be rolled off
  explanation:
    sv: Först med hakbandet spänt märker du om hjälmen sitter kvar. Går den att vrida runt eller rulla av framåt passar den inte.
    en: Only with the strap fastened can you tell whether the helmet stays on. If it can be twisted round or rolled off forwards, it does not fit.

- key: moped-age-limits
  kind: matchPairs
  source: 1998:1276 4 kap. 9 §; 1998:1276 6 kap. 3 §
  prompt:
    sv: Para ihop passagerarens ålder med den regel som har just den gränsen.
    en: Match the passenger's age with the rule that has exactly that limit.
  pairs:
    - left:
        sv: Under 7 år
        en: Under 7
      right:
        sv: Får ha annat lämpligt huvudskydd
        en: May wear other suitable head protection
    - left:
        sv: Under 10 år
        en: Under 10
      right:
        sv: Får åka extra i barnsits på klass II
        en: May ride as an extra in a child seat on class II
    - left:
        sv: Under 15 år
        en: Under 15
      right:
        sv: Föraren ansvarar för hjälmen
        en: The rider is responsible for the helmet
    - left:
        sv: 15 år eller äldre
        en: 15 or older
      right:
        sv: Ansvarar själv för hjälmen
        en: Is responsible for their own helmet
  explanation:
    sv: Alla passagerare ska ha skydd på huvudet. Åldern avgör vilket skydd som räcker och vem som ansvarar för det.
    en: All passengers must have head protection. Age decides which protection is enough and who is responsible for it.

- key: moped-passenger-boarding
  kind: orderSteps
  source: 1998:1276 6 kap. 3 §; 1998:1276 4 kap. 9 §; driving technique
  prompt:
    sv: Du ska skjutsa en kompis. Lägg stegen i rätt ordning.
    en: You are going to carry a friend. Put the steps in order.
  steps:
    - sv: Ta reda på om mopeden är byggd för två
      en: Find out whether the moped is built for two
    - sv: Sätt dig, håll in bromsen och stöd med fötterna
      en: Sit down, hold the brake and plant your feet
    - sv: Låt kompisen kliva på, med hjälmen spänd
      en: Let your friend get on, with the helmet fastened
    - sv: Kör iväg mjukt när kompisen håller i sig
      en: Move off gently once your friend is holding on
  explanation:
    sv: Föraren sitter upp först och håller mopeden stadig. När ni är framme gör ni tvärtom, så att passageraren kliver av först.
    en: The rider gets on first and holds the moped steady. When you arrive you do the opposite, so the passenger gets off first.

- key: moped-gear-purpose
  kind: matchPairs
  source: driving technique
  prompt:
    sv: Vad skyddar mot vad?
    en: What protects against what?
  pairs:
    - left:
        sv: Hakband
        en: Chin strap
      right:
        sv: Att hjälmen flyger av
        en: The helmet flying off
    - left:
        sv: Visir
        en: Visor
      right:
        sv: Grus i ögonen
        en: Grit in your eyes
    - left:
        sv: Handskar
        en: Gloves
      right:
        sv: Skrapsår när du tar emot dig
        en: Grazes when you break a fall
    - left:
        sv: Varselväst
        en: High-visibility vest
      right:
        sv: Att bli upptäckt för sent
        en: Being noticed too late
  explanation:
    sv: Visiret och västen hjälper dig att undvika olyckan. Hakbandet och handskarna minskar skadorna om den ändå händer.
    en: The visor and vest help you avoid the accident. The strap and gloves reduce injury if it happens anyway.
