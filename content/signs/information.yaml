- code: J2
  name:
    sv: Upplysningsmärke
    en: Information sign
  meaning:
    sv: Texten berättar något som är viktigt för säkerheten eller framkomligheten, till exempel att vägen inte längre saltas. Läs den och anpassa körningen.
    en: The text tells you something important for safety or for getting through, for example that road salting ends. Read it and adapt your driving.
- code: J3
  name:
    sv: Livsfarlig ledning
    en: Dangerous overhead cable
  meaning:
    sv: En elledning går över vägen. Håll höga fordon, kranar och last långt från den, för strömmen kan slå över utan att du nuddar ledningen.
    en: An electric cable runs above the road. Keep tall vehicles, cranes and loads well away, because the current can jump without you touching the cable.
