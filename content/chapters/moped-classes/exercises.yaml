- key: moped-vehicle-speeds
  kind: matchPairs
  source: 2001:559 2 §; 1998:1276 4 kap. 20 §
  prompt:
    sv: Para ihop fordonet med den högsta fart det är gjort för.
    en: Match each vehicle with the top speed it is made for.
  pairs:
    - left:
        sv: Moped klass I
        en: Class I moped
      right:
        sv: 45 km/h
        en: 45 km/h
    - left:
        sv: A-traktor
        en: A-tractor
      right:
        sv: 30 km/h
        en: 30 km/h
    - left:
        sv: Ny moped klass II
        en: New class II moped
      right:
        sv: 25 km/h
        en: 25 km/h
    - left:
        sv: Elsparkcykel som räknas som cykel
        en: E-scooter that counts as a bicycle
      right:
        sv: 20 km/h
        en: 20 km/h
  explanation:
    sv: Farten som fordonet är byggt för är med och avgör vad det räknas som. Därmed avgör den också vilken behörighet du behöver.
    en: The speed a vehicle is built for helps decide what it counts as. It therefore also decides which entitlement you need.

- key: moped-licence-order
  kind: orderSteps
  source: 1998:488 3 kap. 1 §; 1998:488 3 kap. 4 a §; 1998:488 3 kap. 18 §
  prompt:
    sv: Lägg stegen i den ordning de kommer.
    en: Put the steps in the order they come.
  steps:
    - sv: Du får körkortstillstånd
      en: You receive a learner permit
    - sv: Du övningskör moped klass I hos utbildaren
      en: You practise on a class I moped with the trainer
    - sv: Du klarar kunskapsprovet
      en: You pass the theory test
    - sv: Du kör själv, med prövotid
      en: You ride on your own, on probation
  explanation:
    sv: Utan tillstånd får du inte övningsköra klass I, och utan avslutad kurs får du inte göra provet. Prövotiden räknas från provdagen.
    en: Without a permit you may not practise on class I, and without a completed course you may not take the test. The probationary period runs from the day of the test.

- key: moped-documents
  kind: matchPairs
  source: 1998:488 2 kap. 1 §; 1998:488 2 kap. 3 §; 1998:488 2 kap. 5 §; 1998:488 4 kap. 1 §
  prompt:
    sv: Vad är det minsta som krävs? Para ihop.
    en: What is the least you need? Match them.
  pairs:
    - left:
        sv: Övningsköra klass I hos utbildare
        en: Practising on class I with a trainer
      right:
        sv: Körkortstillstånd
        en: Learner permit
    - left:
        sv: Köra moped klass II
        en: Riding a class II moped
      right:
        sv: Förarbevis
        en: Rider's certificate
    - left:
        sv: Köra mopedbil i 45 km/h
        en: Driving a moped car at 45 km/h
      right:
        sv: Körkort AM
        en: AM licence
    - left:
        sv: Köra lätt motorcykel
        en: Riding a light motorcycle
      right:
        sv: Körkort A1
        en: A1 licence
  explanation:
    sv: Ett körkortstillstånd ger bara rätt att övningsköra. Förarbeviset räcker för klass II, AM för alla mopeder och A1 för lätt motorcykel.
    en: A learner permit only lets you practise. The certificate covers class II, AM covers all mopeds and A1 covers light motorcycles.
