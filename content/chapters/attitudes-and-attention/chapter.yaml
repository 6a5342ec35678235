order: 510
subjectArea: personal
categories: [car, truck, motorcycle, moped]
icon: signs/A40
title: { sv: Attityd och uppmärksamhet, en: Attitudes and attention }
learningPoints:
  phone-rule: No hand-held devices, and no activity that impairs driving (1998:1276 4 kap. 10 e §).
  distraction: Looking or thinking away from the road costs distance and information.
  field-of-vision: Sharp vision is narrow; peripheral vision detects movement and is lost in tunnel vision.
  eyesight: Eyesight changes slowly, and a licence can require glasses (1998:980 3 kap. 9 §).
  other-senses: Hearing, touch, balance and smell also warn the driver.
  perception-errors: Selective perception, speed blindness and misjudged distance.
  stress: Moderate stress sharpens; high stress narrows attention and can be prevented.
  emotions: Anger and grief impair driving.
  peer-pressure: Peer pressure can be spoken or silent, harmful or helpful.
  maturity: A mature driver follows the rules, allows for mistakes and avoids impulse and prestige.
  excuses: Blaming others and denying risk prevent learning.
  learning: Overlearning, deep learning, imitation and probability learning.
  age-and-experience: Young drivers overrate themselves; older drivers compensate for slower reactions.
  risk-compensation: Feeling safe tempts drivers to use up their margin.
blocks:
  - type: text
    heading: { sv: Mobilen och annat som stör, en: Phones and other distractions }
    body:
      sv: |
        I de flesta olyckor spelar människans beteende en större roll än fel på fordon eller väg. Ofta räcker ett ögonblick av ouppmärksamhet. I 36 km/h kör du 10 meter varje sekund, och i 72 km/h 20 meter.
        När du kör ett motordrivet fordon på väg får du inte använda en mobil eller annan kommunikationsutrustning som du håller i handen. Det gäller samtal, meddelanden, musik och kartor, även i en långsam kö. Handsfree och mobil i hållare får du använda bara om körningen inte blir sämre.
        Ett samtal tar uppmärksamhet även när händerna är fria. Att skriva är ännu värre, eftersom det tar både blick, hand och tanke. Skärmar, mat och passagerare kan också störa. Ställ in navigering och musik innan du kör, och stanna på en säker plats om något måste ordnas.
      en: |
        In most accidents, human behaviour matters more than faults in the vehicle or road. A moment's inattention is often enough. At 36 km/h you travel 10 metres every second, and at 72 km/h 20 metres.
        When driving a motor-driven vehicle on a road, you must not use a phone or other communication device held in your hand. That covers calls, messages, music and maps, even in a slow queue. You may use a hands-free or mounted phone only if your driving does not suffer.
        A call takes attention even when your hands are free. Typing is worse still, since it takes your eyes, hand and mind. Screens, food and passengers can also distract. Set navigation and music before you drive, and stop somewhere safe if something needs attention.
    source: 1998:1276 4 kap. 10 e §; traffic psychology
  - type: videoRef
    film: attitudes-two-seconds-on-phone
  - type: text
    heading: { sv: Dina sinnen, en: Your senses }
    body:
      sv: |
        Synen ger dig det mesta av informationen i trafiken. Synfältet är ungefär 180 grader, men du ser skarpt bara i ett par grader i mitten. Resten är periferiseende, som är bra på att upptäcka rörelse. Flytta därför blicken hela tiden. Nybörjare tittar ofta för nära och för länge på samma sak.
        Synen försämras ofta så långsamt att du inte märker det, och det visar sig först i mörker. Kontrollera den då och då. Har körkortet villkor om glasögon eller linser måste du använda dem varje gång du kör.
        Hörseln varnar för sådant du inte ser, som sirener, så undvik hög musik. Känseln och balansen berättar om väggreppet, och lukten kan avslöja läckor och överhettning.
      en: |
        Sight gives you most of your information in traffic. Your field of vision is about 180 degrees, but only a couple of degrees in the middle are sharp. The rest is peripheral vision, which is good at detecting movement. So keep your eyes moving. Beginners often look too close and too long at one thing.
        Eyesight often worsens too slowly to notice, and it shows first in the dark. Have it checked now and then. If your licence requires glasses or lenses, you must wear them every time you drive.
        Hearing warns of things you cannot see, such as sirens, so avoid loud music. Touch and balance tell you about grip, and smell can reveal leaks and overheating.
    image: diagrams/attitudes-field-of-vision
    caption:
      sv: Du ser skarpt i det smala område A. I område B märker du främst rörelser.
      en: You see sharply in the narrow area A. In area B you mainly notice movement.
    source: physiology; 1998:980 3 kap. 9 §; 1951:649 3 §
  - type: text
    heading: { sv: När hjärnan lurar dig, en: When your brain fools you }
    body:
      sv: |
        - Selektiv perception: hjärnan väljer ut det du väntar dig. Letar du bara efter bilar kan du missa en cyklist mitt i synfältet.
        - Synvillor: ett smalt fordon, som en motorcykel, verkar vara längre bort än det är.
        - Fartblindhet: efter en stund i hög fart känns lägre fart långsammare än den är. Titta på hastighetsmätaren.
        - Tunnelseende: vid stark stress, trötthet, berusning eller hög fart uppfattar du mindre åt sidorna.
      en: |
        - Selective perception: the brain picks out what you expect. If you only look for cars, you can miss a cyclist in plain view.
        - Optical illusions: a narrow vehicle, such as a motorcycle, seems further away than it is.
        - Speed blindness: after a while at high speed, a lower speed feels slower than it is. Check the speedometer.
        - Tunnel vision: with high stress, fatigue, intoxication or high speed, you notice less to the sides.
    image: scenes/attitudes-overlooked-cyclist
    caption:
      sv: Föraren i A letar efter bilar och kan titta rakt förbi cyklisten.
      en: The driver of A is looking for cars and may look straight past the cyclist.
    source: traffic psychology
  - type: exerciseRef
    exercise: attitudes-find-overlooked-road-user
  - type: text
    heading: { sv: Stress och känslor, en: Stress and emotions }
    body:
      sv: |
        Lagom stress gör dig skärpt. När kraven blir större än du klarar missar du information, fattar förhastade beslut och kan låsa dig helt. Tidsbrist, oro, sömnbrist och en okänd trafikmiljö läggs ihop.
        Starta i god tid och planera vägen. Blir det för mycket sänker du farten och stänger av sådant som stör. Är du sen kan du stanna och meddela det. Missar du en avtagsväg fortsätter du och vänder där det är säkert. Låt inte någon bakom dig bestämma din fart eller vilken lucka du väljer.
        Ilska, sorg och stark glädje tar också uppmärksamhet. Vänta med att köra tills du är lugn.
      en: |
        Moderate stress sharpens you. When the demands exceed what you can handle, you miss information, make hasty decisions and may freeze. Lack of time, worry, lack of sleep and unfamiliar roads add up.
        Leave in good time and plan your route. If it gets too much, slow down and switch off distractions. If you are late, stop and say so. If you miss a turning, carry on and turn round where it is safe. Do not let someone behind decide your speed or which gap you take.
        Anger, grief and elation also take attention. Wait until you are calm before driving.
    image: diagrams/attitudes-stress-curve
    caption:
      sv: Stressen ökar åt höger. Du presterar bäst vid B, är ouppmärksam vid A och överbelastad vid C.
      en: Stress rises to the right. You perform best at B, are inattentive at A and overloaded at C.
    source: traffic psychology
  - type: imageSeries
    key: attitudes-tunnel-vision
    title: { sv: Så krymper stress din uppmärksamhet, en: How stress narrows your attention }
    steps:
      - image: diagrams/attitudes-tunnel-vision-calm
        caption:
          sv: När du är lugn märker du bilen framför, cyklisten till vänster och barnet till höger.
          en: When calm, you notice the car ahead, the cyclist on the left and the child on the right.
      - image: diagrams/attitudes-tunnel-vision-hurried
        caption:
          sv: Du får bråttom och blicken fastnar på bilen. Det som händer vid sidorna bleknar.
          en: You are in a hurry and your eyes fix on the car. What happens at the sides fades.
      - image: diagrams/attitudes-tunnel-vision-overloaded
        caption:
          sv: Vid stark stress uppfattar du bara det som är rakt fram. Barnet är kvar, men du ser det inte.
          en: Under high stress you only take in what is straight ahead. The child is still there, unseen.
  - type: videoRef
    film: attitudes-pressure-from-behind
  - type: exerciseRef
    exercise: attitudes-order-running-late
  - type: text
    heading: { sv: Grupptryck, en: Peer pressure }
    body:
      sv: |
        Grupptryck får dig att göra sådant du inte hade gjort ensam. Ingen behöver säga något. Det räcker att du tror att de andra väntar sig hög fart. Unga förare tar ofta större risker med jämnåriga i sällskapet, särskilt den som är osäker och vill bli omtyckt.
        Ansvaret för körningen är ditt. Bestäm dina gränser i förväg och säg nej. Kör ni flera fordon ihop kan ni bestämma en mötesplats, så att ingen måste hänga med. Grupptryck kan också vara bra, som när en passagerare säger ifrån om farten.
      en: |
        Peer pressure makes you do things you would not do alone. Nobody needs to say anything. It is enough that you think the others expect speed. Young drivers often take greater risks among people their own age, especially if they are insecure and want to be liked.
        The driving is your responsibility. Set your limits beforehand and say no. If several vehicles travel together, agree on a meeting place so that nobody has to keep up. Peer pressure can also be good, as when a passenger objects to the speed.
    source: traffic psychology
  - type: text
    heading: { sv: Den mogna föraren, en: The mature driver }
    body:
      sv: |
        En omogen förare tänker mest på sig själv. Nästa steg är att följa reglerna men hålla hårt på sin rätt. En mogen förare följer reglerna och ger dessutom plats för andras misstag. Se upp med de här dragen:
        - Impulsivitet: du handlar innan du har tänkt på följderna.
        - Prestige: du ser trafiken som en tävling och tål inte att bli omkörd.
        - Bortförklaring: du skyller dina misstag på annat och lär dig inget.
        - Bortträngning: du vill inte kännas vid en risk och tänker att det inte händer dig.
        - Reaktionsbildning: du döljer en känsla med dess motsats, till exempel rädsla med tuff körning.
      en: |
        Immature drivers think mostly of themselves. The next stage is following the rules but insisting on your rights. A mature driver follows the rules and also leaves room for other people's mistakes. Watch out for these traits:
        - Impulsiveness: you act before considering the consequences.
        - Prestige: you see traffic as a contest and cannot bear being overtaken.
        - Rationalisation: you blame your mistakes on something else and learn nothing.
        - Denial: you refuse to face a risk and think it will not happen to you.
        - Reaction formation: you hide a feeling behind its opposite, such as fear behind tough driving.
    source: traffic psychology
  - type: exerciseRef
    exercise: attitudes-match-traits
  - type: text
    heading: { sv: Så lär du dig, en: How you learn }
    body:
      sv: |
        - Ytinlärning är att plugga in svar utantill. Djupinlärning är att förstå varför, så att du klarar nya situationer.
        - Överinlärning är att öva tills handgreppen går av sig själva. Då kan du ägna dig åt trafiken, även under stress.
        - Imitationsinlärning är att ta efter andra, både deras goda och dåliga vanor.
        - Sannolikhetsinlärning är att lära sig vad som brukar hända. Det hjälper när du saktar in där det ofta finns barn. Det är farligt när du slutar titta där det sällan kommer någon.
      en: |
        - Surface learning is memorising answers. Deep learning is understanding why, so that you can handle new situations.
        - Overlearning is practising until the controls become automatic. You can then attend to the traffic, even under stress.
        - Learning by imitation is copying others, both their good and bad habits.
        - Probability learning is learning what usually happens. It helps when you slow down where there are often children. It is dangerous when you stop looking where someone rarely comes.
    source: traffic psychology
  - type: exerciseRef
    exercise: attitudes-match-learning
  - type: text
    heading: { sv: Ålder och självbild, en: Age and self-image }
    body:
      sv: |
        Unga, nya förare reagerar snabbt men har ändå hög olycksrisk, särskilt unga män. De lär sig fort att hantera fordonet och överskattar sig, medan förmågan att upptäcka faror tar år att bygga upp. Singelolyckor i hög fart är typiska. En erfaren förare ser faran tidigare och behöver sällan reagera blixtsnabbt.
        Medelålders förare har låg risk. I hög ålder stiger den igen, främst i korsningar där mycket händer samtidigt. Många äldre väger upp det genom att undvika mörker och rusningstid.
        Känner du dig trygg tack vare bra däck, teknik eller träning är det lätt att köra fortare. Det kallas riskkompensation och äter upp säkerhetsvinsten.
      en: |
        Young, new drivers react quickly but still have a high accident risk, especially young men. They soon learn to handle the vehicle and overrate themselves, while spotting hazards takes years to learn. Single-vehicle accidents at high speed are typical. An experienced driver sees danger earlier and rarely needs lightning reactions.
        Middle-aged drivers have a low risk. In old age it rises again, mainly at junctions where much happens at once. Many older drivers compensate by avoiding darkness and the rush hour.
        If good tyres, technology or training make you feel safe, it is easy to drive faster. This is called risk compensation, and it uses up the safety gain.
    source: traffic psychology
  - type: text
    style: tip
    body:
      sv: |
        Var det nära ögat? Fråga dig vad du själv kunde ha gjort annorlunda, även om någon annan gjorde fel. Att det gick bra bevisar inte att det var säkert.
      en: |
        Was it a near miss? Ask what you could have done differently, even if someone else was at fault. That it ended well does not prove it was safe.
  - type: text
    style: summary
    body:
      sv: |
        - Använd inte mobilen i handen, och låt inget annat störa körningen.
        - Flytta blicken och leta också efter det du inte väntar dig.
        - Förebygg stress med tid, planering och lägre fart.
        - Du bestämmer över din körning, vad andra än tycker.
        - Ge plats för andras misstag och lär av dina egna.
      en: |
        - Do not use a hand-held phone, and let nothing else disturb your driving.
        - Keep your eyes moving and also look for what you do not expect.
        - Prevent stress with time, planning and lower speed.
        - You decide how you drive, whatever others think.
        - Leave room for other people's mistakes and learn from your own.
    source: 1998:1276 4 kap. 10 e §
