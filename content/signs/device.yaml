- code: X1
  name:
    sv: Markeringspil
    en: Chevron marker
  meaning:
    sv: Vägen svänger kraftigt åt det håll den gula pilen pekar, så sänk farten. Vid vägarbeten är bottnen röd.
    en: The road turns sharply in the direction of the yellow chevron, so slow down. At roadworks the background is red.
- code: X2
  name:
    sv: Markeringsskärm för hinder
    en: Obstacle marker
  meaning:
    sv: Skärmen visar ett hinder, eller att vägen är helt eller delvis avstängd. Sakta in och var beredd att stanna. Vid vägarbeten är den röd och gul.
    en: The board marks an obstacle, or a road that is fully or partly closed. Slow down and be ready to stop. At roadworks it is red and yellow.
- code: X3
  name:
    sv: Markeringsskärm för sidohinder, farthinder med mera
    en: Side obstacle marker
  meaning:
    sv: Skärmen visar vägens kant eller ett hinder vid sidan. Kör på den sida som de gula fälten lutar ner mot. Är fälten vågräta får du välja sida.
    en: The board marks the edge of the road or an obstacle at the side. Pass on the side that the yellow stripes slope down towards. If they are horizontal, you may pass on either side.
- code: X4
  name:
    sv: Avfartsskärm
    en: Exit marker
  meaning:
    sv: Skärmen står där avfarten skiljs från vägen. Bestäm dig långt före den, och fortsätt till nästa avfart om du är för sent ute.
    en: The board stands where the exit splits from the road. Decide well before it, and carry on to the next exit if you are too late.
- code: X5
  name:
    sv: Gul ljuspil eller ljuspilar
    en: Amber light arrow or arrows
  meaning:
    sv: Passera på den sida som ljuspilen pekar mot. Pilen sitter ofta på ett arbetsfordon, så sänk farten och byt körfält i tid.
    en: Pass on the side that the light arrow points to. It is often mounted on a works vehicle, so slow down and change lanes in time.
- code: X6
  name:
    sv: Särskild varningsanordning
    en: Special warning device
  meaning:
    sv: Ett tillfälligt hinder gör det svårt att komma fram, och texten säger varför. Sänk farten och var beredd att stanna.
    en: A temporary obstacle restricts the road, and the text says why. Slow down and be ready to stop.
- code: X7
  name:
    sv: Vägbom
    en: Road barrier
  meaning:
    sv: Bommen stänger av hela vägen eller en del av den. Kör inte in på den avstängda delen.
    en: The barrier closes all or part of the road. Do not drive into the closed part.
- code: X8
  name:
    sv: Tillfällig stängning
    en: Temporary closure
  meaning:
    sv: Krysset visar att vägvisningen på märket inte gäller just nu, till exempel för att stället är stängt. Följ den inte.
    en: The cross shows that the directions on the sign do not apply at present, for example because the place is closed. Do not follow them.
- code: X9
  name:
    sv: Cirkulationstrafik
    en: Roundabout island marker
  meaning:
    sv: Pilarna sitter mitt i en cirkulationsplats. Kör runt rondellen åt det håll de pekar.
    en: The arrows stand in the middle of a roundabout. Drive round the island in the direction they point.
- code: X10
  name:
    sv: Stolpmarkeringsanordning
    en: Post marker
  meaning:
    sv: Den randiga stolpen gör märket lättare att upptäcka och har normalt samma färger som det. Titta efter märket ovanför och följ det.
    en: The striped post makes a sign easier to notice and normally shares its colours. Look for the sign above and follow it.
