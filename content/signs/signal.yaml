- code: SIG1
  name:
    sv: Röd
    en: Red
  meaning:
    sv: Stanna före stopplinjen, eller före signalen om linje saknas. Har ljuset en pil gäller det bara åt det hållet.
    en: Stop before the stop line, or before the signal if there is no line. If the light has an arrow, it applies only in that direction.
- code: SIG2
  name:
    sv: Röd + gul
    en: Red and amber
  meaning:
    sv: Det blir strax grönt, men signalen betyder fortfarande stopp. Gör dig redo och vänta på grönt.
    en: Green is about to show, but the signal still means stop. Get ready and wait for green.
- code: SIG3
  name:
    sv: Grön
    en: Green
  meaning:
    sv: Du får köra. När du svänger på runt grönt ljus kan mötande, gående och cyklister ha grönt samtidigt, och då ska du släppa fram dem. En grön pil gäller bara åt det håll den pekar.
    en: You may go. When you turn on a round green light, oncoming traffic, pedestrians and cyclists may have green too, and you must let them pass. A green arrow applies only in its own direction.
- code: SIG4
  name:
    sv: Gul
    en: Amber
  meaning:
    sv: Stanna. Du får bara fortsätta om du är så nära när det slår om från grönt att du inte kan stanna utan fara.
    en: Stop. You may continue only if you are so close when it changes from green that you cannot stop safely.
- code: SIG5
  name:
    sv: Blinkande gul
    en: Flashing amber
  meaning:
    sv: Signalen är ur drift, så kör extra försiktigt. Följ vägmärkena, eller högerregeln om märken saknas.
    en: The signal is out of service, so take extra care. Follow the road signs, or the right-hand rule if there are none.
- code: SIG6
  name:
    sv: Röd akustisk signal med långsam pulsfrekvens
    en: Red pedestrian signal with slow ticking
  meaning:
    sv: Du som går får inte gå ut på körbanan. Är du redan ute när det blir rött fortsätter du till refugen, eller till andra sidan om refug saknas.
    en: On foot, you must not step onto the carriageway. If you are already on it when the light turns red, continue to the traffic island, or to the other side if there is none.
- code: SIG7
  name:
    sv: Grön akustisk signal med snabb pulsfrekvens
    en: Green pedestrian signal with fast ticking
  meaning:
    sv: Du som går får gå över. När det gröna ljuset blinkar blir det snart rött.
    en: On foot, you may cross. When the green light flashes, it will soon turn red.
- code: SIG8
  name:
    sv: S
    en: "Public transport signal: S"
  meaning:
    sv: Ett vitt S betyder stopp för spårvagnar och fordon i linjetrafik. Står signalen vid ett kollektivkörfält gäller den även dig om du kör där.
    en: A white S means stop for trams and vehicles in scheduled service. If the signal stands by a bus lane, it also applies to you when you use that lane.
- code: SIG9
  name:
    sv: S+vågrätt streck
    en: "Public transport signal: S and horizontal bar"
  meaning:
    sv: Kollektivtrafiksignalen ska strax visa kör, men betyder fortfarande stopp. Vänta om du kör i körfältet som den gäller.
    en: The public transport signal is about to show go, but still means stop. Wait if you are in the lane that it controls.
- code: SIG10
  name:
    sv: Lodrätt streck eller pil
    en: "Public transport signal: vertical bar or arrow"
  meaning:
    sv: Spårvagnar, linjetrafik och andra i kollektivkörfältet får köra, åt pilens håll om en pil visas. I övriga körfält följer du den vanliga signalen.
    en: Trams, scheduled services and others in the bus lane may go, in the arrow's direction if one is shown. In other lanes, follow the ordinary signal.
- code: SIG11
  name:
    sv: Vågrätt streck
    en: "Public transport signal: horizontal bar"
  meaning:
    sv: Strecket motsvarar gult ljus för kollektivtrafiken. Gäller signalen ditt körfält ska du stanna, om du kan göra det utan fara.
    en: The bar is public transport's amber light. If the signal controls your lane, you must stop if you can do so safely.
- code: SIG12
  name:
    sv: Rött kryss
    en: Red cross
  meaning:
    sv: Körfältet under krysset är stängt. Du får inte köra i det, och inte på vägrenen intill.
    en: The lane under the cross is closed. You must not drive in it, or on the hard shoulder beside it.
- code: SIG13
  name:
    sv: Gul pil eller pilar
    en: Amber arrow or arrows
  meaning:
    sv: Du ska lämna körfältet under signalen. Byt åt det håll som pilen pekar.
    en: You must leave the lane under the signal. Move in the direction of the arrow.
- code: SIG14
  name:
    sv: Grön pil
    en: Green arrow
  meaning:
    sv: Körfältet under pilen är öppet, och du får köra i det.
    en: The lane under the arrow is open, and you may drive in it.
- code: SIG16
  name:
    sv: Rött blinkande ljus
    en: Flashing red lights
  meaning:
    sv: Stanna före stopplinjen, eller före signalen om linje saknas. Signalen finns vid till exempel öppningsbara broar, tunnlar och brandstationer.
    en: Stop before the stop line, or before the signal if there is no line. The signal is used at places such as opening bridges, tunnels and fire stations.
- code: SIG17
  name:
    sv: Rött fast ljus
    en: Steady red light
  meaning:
    sv: Vägen är helt avstängd. Stanna och välj en annan väg.
    en: The road is completely closed. Stop and choose another route.
- code: SIG18
  name:
    sv: Gult blinkande ljus för påkallande av särskild försiktighet
    en: Flashing amber warning light
  meaning:
    sv: Ljuset gör dig uppmärksam på ett vägmärke, ett hinder eller en delvis avstängd väg. Sänk farten och kör extra försiktigt.
    en: The light draws your attention to a sign, an obstacle or a partly closed road. Slow down and take extra care.
