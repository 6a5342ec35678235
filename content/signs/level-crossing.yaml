- code: Y1
  name:
    sv: Rött blinkande ljus
    en: Flashing red lights at a level crossing
  meaning:
    sv: Stanna före stopplinjen eller signalen, och vänta tills det röda ljuset har slocknat. Ett vitt blinkande ljus gör bara korsningen lättare att se, så titta ändå efter tåg.
    en: Stop before the stop line or the signal, and wait until the red lights go out. A flashing white light only makes the crossing easier to see, so still look for trains.
- code: Y2
  name:
    sv: Ljudsignal
    en: Level crossing bell
  meaning:
    sv: När det ringer vid en plankorsning ska du stanna före stopplinjen eller signalen. Ljudet betyder stopp, precis som rött ljus.
    en: When the bell rings at a level crossing, you must stop before the stop line or the signal. The sound means stop, just like a red light.
- code: Y3
  name:
    sv: Bom
    en: Level crossing barrier
  meaning:
    sv: Du får inte köra in när bommen fälls, är nere eller är på väg upp. Blir du instängd mellan bommarna ska du köra igenom, för de ger vika.
    en: You must not enter while the barrier is lowering, down or rising. If you are trapped between the barriers, drive through, because they are made to break away.
- code: Y4
  name:
    sv: Plankorsningsskärm
    en: Level crossing marker
  meaning:
    sv: Skärmen gör en plankorsning lättare att upptäcka. Sänk farten och titta efter tåg åt båda hållen.
    en: The board makes a level crossing easier to notice. Slow down and look both ways for trains.
