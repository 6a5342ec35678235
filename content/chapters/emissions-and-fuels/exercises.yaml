- key: emissions-match-pollutants
  kind: matchPairs
  source: environmental science
  prompt:
    sv: Para ihop varje ämne med den skada det gör.
    en: Match each substance with the harm it does.
  pairs:
    - left: { sv: Koldioxid, en: Carbon dioxide }
      right: { sv: Gör klimatet varmare, en: Warms the climate }
    - left: { sv: Kolmonoxid, en: Carbon monoxide }
      right: { sv: Tar syrets plats i blodet, en: Takes the place of oxygen in the blood }
    - left: { sv: Kväveoxider, en: Nitrogen oxides }
      right: { sv: Försurar och övergöder, en: Cause acidification and eutrophication }
    - left: { sv: Kolväten, en: Hydrocarbons }
      right: { sv: Kan ge cancer, en: Can cause cancer }
  explanation:
    sv: Koldioxid påverkar hela jordens klimat. De andra tre skadar hälsan eller naturen, och dem kan en varm katalysator minska.
    en: Carbon dioxide affects the climate of the whole planet. The other three harm health or nature, and a hot catalytic converter can reduce them.

- key: emissions-order-biogas-cycle
  kind: orderSteps
  source: environmental science
  prompt:
    sv: Följ kolet från åkern till avgasröret på ett biogasfordon. Lägg stegen i ordning.
    en: Follow the carbon from the field to the exhaust pipe of a biogas vehicle. Put the steps in order.
  steps:
    - { sv: Grödor tar upp koldioxid ur luften, en: Crops absorb carbon dioxide from the air }
    - { sv: Grödorna blir mat och matavfall, en: The crops become food and food waste }
    - { sv: Avfallet bryts ner till biogas, en: The waste breaks down into biogas }
    - { sv: Fordonet tankas med gasen, en: The vehicle is filled with the gas }
    - { sv: Motorn släpper ut kolet som koldioxid, en: The engine emits the carbon as carbon dioxide }
  explanation:
    sv: Kolet hamnar i luften, där det fanns från början. Därför räknas biogas som förnybar, till skillnad från naturgas.
    en: The carbon ends up in the air, where it started. That is why biogas counts as renewable, unlike natural gas.

- key: emissions-match-fuels
  kind: matchPairs
  source: vehicle technology
  prompt:
    sv: Para ihop varje fordon med det som driver det.
    en: Match each vehicle with what powers it.
  pairs:
    - left: { sv: Batterielbil, en: Battery electric car }
      right: { sv: Enbart el från elnätet, en: Mains electricity alone }
    - left: { sv: Laddhybrid, en: Plug-in hybrid }
      right: { sv: Både bränsle och el från elnätet, en: Both fuel and mains electricity }
    - left: { sv: Hybrid utan laddkabel, en: Hybrid without a charging cable }
      right: { sv: Bensin och el som bilen själv alstrar, en: Petrol and electricity that the car generates }
    - left: { sv: Bränslecellsbil, en: Fuel cell car }
      right: { sv: El som görs av vätgas, en: Electricity made from hydrogen }
  explanation:
    sv: Alla fyra har elmotor. Hybriderna har dessutom en förbränningsmotor och ger avgaser när den går.
    en: All four have an electric motor. The hybrids also have a combustion engine and give exhaust when it runs.

- key: emissions-match-signs
  kind: matchPairs
  source: 2007:90 2 kap. 8 §; 2007:90 2 kap. 12 §; 2007:90 2 kap. 24 §
  prompt:
    sv: Para ihop varje märke med vad det betyder för dig.
    en: Match each sign with what it means for you.
  pairs:
    - image: signs/E31
      right: { sv: Utsläppskrav börjar gälla, en: Emission requirements start }
    - image: signs/E32
      right: { sv: Utsläppskraven slutar gälla, en: Emission requirements end }
    - image: signs/C44
      right: { sv: Dubbdäck är förbjudna, en: Studded tyres are banned }
    - image: signs/H27
      right: { sv: Du kan ladda ett elfordon, en: You can charge an electric vehicle }
    - image: signs/H4
      right: { sv: Du kan tanka gas, en: You can fill up with gas }
  explanation:
    sv: Miljözoner minskar avgaserna och dubbdäcksförbud minskar slitagepartiklarna. Servicemärkena visar var det finns el och gas.
    en: Low emission zones reduce exhaust, and bans on studded tyres reduce wear particles. The service signs show where to find electricity and gas.
