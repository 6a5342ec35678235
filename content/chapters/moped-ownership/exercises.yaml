- key: moped-insurance-cover
  kind: matchPairs
  source: 1975:1410 10 §; 1975:1410 11 §; 1975:1410 34 §
  prompt:
    sv: Vad hör ihop med vad?
    en: What goes with what?
  pairs:
    - left:
        sv: Du repar en parkerad bil
        en: You scratch a parked car
      right:
        sv: Trafikförsäkring
        en: Traffic insurance
    - left:
        sv: Din låsta moped blir stulen
        en: Your locked moped is stolen
      right:
        sv: Halvförsäkring
        en: Partial cover
    - left:
        sv: Du välter och spräcker kåporna
        en: You fall and crack the panels
      right:
        sv: Helförsäkring
        en: Comprehensive cover
    - left:
        sv: Du har glömt att försäkra mopeden
        en: You forgot to insure the moped
      right:
        sv: Avgift för varje dag
        en: A charge for each day
  explanation:
    sv: Trafikförsäkringen tar skador på andra och på människor. För stöld behövs minst halvförsäkring och för egna krockskador på mopeden helförsäkring.
    en: Traffic insurance covers damage to others and injury to people. Theft needs at least partial cover, and crash damage to your own moped needs comprehensive cover.

- key: moped-back-on-road
  kind: orderSteps
  source: 2019:370 10 §; 1975:1410 2 §
  prompt:
    sv: Din EU-moped ska stå still över vintern och köras igen i vår. Lägg stegen i rätt ordning.
    en: Your EU moped will stand unused over the winter and be ridden again in spring. Put the steps in order.
  steps:
    - sv: Ställ av mopeden
      en: Declare the moped off road
    - sv: Låt trafikförsäkringen upphöra
      en: Let the traffic insurance end
    - sv: Ordna trafikförsäkring igen
      en: Arrange traffic insurance again
    - sv: Ställ på mopeden
      en: Declare the moped back on the road
    - sv: Kör vårens första tur
      en: Take the first ride of spring
  explanation:
    sv: Försäkringen måste gälla varje dag som mopeden är påställd. Därför ställer du av först på hösten och försäkrar först på våren.
    en: The insurance must be valid on every day that the moped is declared on the road. So in autumn you declare it off road first, and in spring you insure it first.

- key: moped-who-does-what
  kind: matchPairs
  source: 1975:1410 34 §; 2019:383 4 kap. 2 §; 2019:383 5 kap. 1 §; 2009:211 6 kap. 1 §
  prompt:
    sv: Vem har hand om vad?
    en: Who handles what?
  pairs:
    - left:
        sv: Ägarbyte och avställning
        en: Change of owner and off-road declaration
      right:
        sv: Transportstyrelsen
        en: Transportstyrelsen
    - left:
        sv: Avgift för oförsäkrad moped
        en: Charge for an uninsured moped
      right:
        sv: Trafikförsäkringsföreningen
        en: Trafikförsäkringsföreningen
    - left:
        sv: Kontroll av mopeden på vägen
        en: Roadside check of the moped
      right:
        sv: Polisen
        en: The police
    - left:
        sv: Ersättning efter en stöld
        en: Compensation after a theft
      right:
        sv: Ditt försäkringsbolag
        en: Your insurer
  explanation:
    sv: Transportstyrelsen för registret, och det visar vem som ska ha försäkring. Saknas den är det Trafikförsäkringsföreningen som tar ut avgiften.
    en: Transportstyrelsen keeps the register, which shows who must have insurance. If it is missing, Trafikförsäkringsföreningen levies the charge.
