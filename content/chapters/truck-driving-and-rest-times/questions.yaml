- key: truck-hours-private-move
  learningPoint: scope
  categories: [truck]
  source: EU 561/2006 art. 2; EU 561/2006 art. 3
  sv:
    text: Du hyr en modern lastbil med totalvikten 12 ton för din egen flytt. Gäller reglerna om kör- och vilotider?
    correct: Ja, privata transporter är undantagna bara upp till 7,5 ton
    wrong:
      - Nej, reglerna gäller bara den som får betalt för att köra
      - Nej, hyrda lastbilar är undantagna
      - Ja, men bara om jag kör utanför Sverige
    explanation: Undantaget för transporter som inte är kommersiella gäller fordon på högst 7,5 ton. Med en tyngre bil måste du följa reglerna och använda förarkort, även privat.
  en:
    text: You hire a modern truck with a total weight of 12 tonnes for your own house move. Do the rules on driving and rest times apply?
    correct: Yes, private transport is exempt only up to 7.5 tonnes
    wrong:
      - No, the rules apply only to people paid to drive
      - No, hired trucks are exempt
      - Yes, but only if I drive outside Sweden
    explanation: The exemption for non-commercial transport covers vehicles of up to 7.5 tonnes. With a heavier truck you must follow the rules and use a driver card, even privately.

- key: truck-hours-latest-break
  learningPoint: breaks
  categories: [truck]
  free: true
  source: EU 561/2006 art. 7
  sv:
    text: Du börjar arbetsdagen med att köra klockan 07.00 och kör utan uppehåll. När måste du senast börja din rast?
    correct: Klockan 11.30
    wrong:
      - Klockan 11.00
      - Klockan 12.00
      - Klockan 13.00
    explanation: Du får köra högst 4,5 timmar innan du tar rast. Sex timmar är gränsen för arbete i följd, men körtiden tar slut före den.
  en:
    text: You start your working day by driving at 07:00 and drive without stopping. When must you start your break at the latest?
    correct: At 11:30
    wrong:
      - At 11:00
      - At 12:00
      - At 13:00
    explanation: You may drive for no more than 4.5 hours before a break. Six hours is the limit for continuous work, but the driving time runs out before that.

- key: truck-hours-second-part
  learningPoint: breaks
  categories: [truck]
  free: true
  image: diagrams/truck-hours-first-part-25
  source: EU 561/2006 art. 7
  sv:
    text: Din dag har hittills sett ut som på bilden. Hur lång rast måste du minst ta nu innan du kör vidare?
    correct: 30 minuter
    wrong:
      - 15 minuter
      - 20 minuter
      - 45 minuter
    explanation: De 25 minuterna räknas som rastens första del. Den andra delen måste ändå vara minst 30 minuter, så det räcker inte att fylla på till 45.
  en:
    text: Your day so far looks like the picture. What is the shortest break you must take now before driving on?
    correct: 30 minutes
    wrong:
      - 15 minutes
      - 20 minutes
      - 45 minutes
    explanation: The 25 minutes count as the first part of the break. The second part must still be at least 30 minutes, so topping up to 45 is not enough.

- key: truck-hours-wrong-order
  learningPoint: breaks
  categories: [truck]
  image: diagrams/truck-hours-wrong-order
  source: EU 561/2006 art. 7
  sv:
    text: En lastbilsförare har kört och tagit rast som på bilden. Följer det reglerna?
    correct: Nej, rastens andra del är för kort
    wrong:
      - Ja, rasterna är 45 minuter tillsammans
      - Ja, inget körpass är längre än 4,5 timmar
      - Nej, rasten får inte delas upp
    explanation: En delad rast ska vara minst 15 minuter följt av minst 30. Här är ordningen omvänd, så föraren har kört 6,5 timmar utan en fullständig rast.
  en:
    text: A truck driver has driven and taken breaks as shown. Does this follow the rules?
    correct: No, the second part of the break is too short
    wrong:
      - Yes, the breaks add up to 45 minutes
      - Yes, no single stint is longer than 4.5 hours
      - No, the break may not be split
    explanation: A split break must be at least 15 minutes followed by at least 30. Here the order is reversed, so the driver has driven 6.5 hours without a complete break.

- key: truck-hours-work-between
  learningPoint: breaks
  categories: [truck]
  image: diagrams/truck-hours-work-between
  source: EU 561/2006 art. 4; EU 561/2006 art. 7
  sv:
    text: Du har kört, lossat gods och kört igen som på bilden. Hur länge till får du köra innan du måste ta rast?
    correct: 30 minuter
    wrong:
      - Inte alls
      - 3 timmar
      - 4,5 timmar
    explanation: Lossningen är annat arbete. Den är ingen rast, men räknas inte heller som körtid. Du har kört 4 timmar och har 30 minuter kvar.
  en:
    text: You have driven, unloaded goods and driven again as shown. How much longer may you drive before you must take a break?
    correct: 30 minutes
    wrong:
      - Not at all
      - 3 hours
      - 4.5 hours
    explanation: Unloading is other work. It is not a break, but does not count as driving time either. You have driven 4 hours and have 30 minutes left.

- key: truck-hours-early-full-break
  learningPoint: breaks
  categories: [truck]
  image: diagrams/truck-hours-early-break
  source: EU 561/2006 art. 7
  sv:
    text: Du har börjat dagen som på bilden. Hur länge får du nu köra innan nästa rast?
    correct: 4,5 timmar
    wrong:
      - 2,5 timmar
      - 6 timmar
      - 7 timmar
    explanation: Efter en hel rast på 45 minuter börjar en ny körperiod på 4,5 timmar, även om du tog rasten tidigt. Outnyttjad tid från den förra perioden kan du inte spara.
  en:
    text: You have started the day as shown. How long may you now drive before the next break?
    correct: 4.5 hours
    wrong:
      - 2.5 hours
      - 6 hours
      - 7 hours
    explanation: After a full 45-minute break a new driving period of 4.5 hours starts, even if you took the break early. You cannot save unused time from the previous period.

- key: truck-hours-short-stops
  learningPoint: breaks
  categories: [truck]
  image: diagrams/truck-hours-short-stops
  source: EU 561/2006 art. 7
  sv:
    text: Du har kört och gjort två korta pauser som på bilden. Hur lång rast måste du minst ta nu?
    correct: 45 minuter
    wrong:
      - 15 minuter
      - 25 minuter
      - 30 minuter
    explanation: Pauser som är kortare än 15 minuter räknas inte som en del av rasten, och de kan inte läggas ihop. Efter 4,5 timmars körning återstår därför hela rasten.
  en:
    text: You have driven and made two short stops as shown. What is the shortest break you must take now?
    correct: 45 minutes
    wrong:
      - 15 minutes
      - 25 minutes
      - 30 minutes
    explanation: Stops shorter than 15 minutes do not count as part of the break, and they cannot be added together. After 4.5 hours of driving, the whole break therefore remains.

- key: truck-hours-what-is-break
  learningPoint: breaks
  categories: [truck]
  source: EU 561/2006 art. 4
  sv:
    text: Vad får du göra under tid som du registrerar som rast?
    correct: Äta i hytten
    wrong:
      - Tanka lastbilen
      - Fylla i fraktsedlar
      - Övervaka lossningen
    explanation: En rast ska användas bara till återhämtning, men du får sitta kvar i bilen. Tankning, pappersarbete och övervakning är annat arbete.
  en:
    text: What may you do during time that you record as a break?
    correct: Eat in the cab
    wrong:
      - Refuel the truck
      - Fill in consignment notes
      - Supervise the unloading
    explanation: A break must be used only for recovery, but you may stay in the truck. Refuelling, paperwork and supervising are other work.

- key: truck-hours-third-long-day
  learningPoint: daily-driving
  categories: [truck]
  source: EU 561/2006 art. 6
  sv:
    text: Den här veckan körde du 10 timmar på måndagen, 8 på tisdagen och 9,5 på onsdagen. Hur länge får du högst köra på torsdagen?
    correct: 9 timmar
    wrong:
      - 8,5 timmar
      - 9,5 timmar
      - 10 timmar
    explanation: Du får köra mer än 9 timmar två gånger per vecka. Både måndagen och onsdagen räknas som förlängda, även om du inte använde hela den tionde timmen.
  en:
    text: This week you drove 10 hours on Monday, 8 on Tuesday and 9.5 on Wednesday. What is the longest you may drive on Thursday?
    correct: 9 hours
    wrong:
      - 8.5 hours
      - 9.5 hours
      - 10 hours
    explanation: You may drive more than 9 hours twice a week. Both Monday and Wednesday count as extended, even though you did not use the whole tenth hour.

- key: truck-hours-tenth-hour
  learningPoint: daily-driving
  categories: [truck]
  image: diagrams/truck-break-whole
  source: EU 561/2006 art. 6; EU 561/2006 art. 7
  sv:
    text: Du har kört som på bilden och vill använda veckans första förlängning till 10 timmar. Vad krävs innan du kör den sista timmen?
    correct: En ny rast på 45 minuter
    wrong:
      - En ny rast på 15 minuter
      - En ny rast på 30 minuter
      - Inget, jag har redan haft dagens rast
    explanation: Du har kört 4,5 timmar sedan förra rasten och måste därför ta en hel rast till. Förlängningen ändrar inte reglerna om rast.
  en:
    text: You have driven as shown and want to use the week's first extension to 10 hours. What is required before you drive the last hour?
    correct: Another break of 45 minutes
    wrong:
      - Another break of 15 minutes
      - Another break of 30 minutes
      - Nothing, I have already had today's break
    explanation: You have driven 4.5 hours since the last break and must therefore take another full one. The extension does not change the rules on breaks.

- key: truck-hours-past-midnight
  learningPoint: daily-driving
  categories: [truck]
  source: EU 561/2006 art. 4; EU 561/2006 art. 6
  sv:
    text: Du kör 4 timmar före midnatt, tar rast och kör 4 timmar efter midnatt. Hur lång är din dagliga körtid hittills?
    correct: 8 timmar, eftersom den räknas mellan två dygnsvilor
    wrong:
      - 4 timmar, eftersom den börjar om vid midnatt
      - 4 timmar, eftersom den börjar om efter rasten
      - 8 timmar plus rasten, eftersom rasten räknas in
    explanation: Daglig körtid är all körning från en dygnsvila till nästa. Varken midnatt eller en rast nollställer den.
  en:
    text: You drive for 4 hours before midnight, take a break and drive 4 hours after midnight. What is your daily driving time so far?
    correct: 8 hours, since it is counted between two daily rests
    wrong:
      - 4 hours, since it restarts at midnight
      - 4 hours, since it restarts after the break
      - 8 hours plus the break, since the break is included
    explanation: Daily driving time is all driving from one daily rest to the next. Neither midnight nor a break resets it.

- key: truck-hours-after-long-week
  learningPoint: weekly-driving
  categories: [truck]
  free: true
  source: EU 561/2006 art. 6
  sv:
    text: Förra veckan körde du 52 timmar. Hur många timmar får du högst köra den här veckan?
    correct: 38 timmar
    wrong:
      - 34 timmar
      - 45 timmar
      - 56 timmar
    explanation: Två veckor i följd får innehålla högst 90 timmars körning, och 90 minus 52 är 38. Veckogränsen på 56 timmar går därför inte att utnyttja.
  en:
    text: Last week you drove 52 hours. What is the most you may drive this week?
    correct: 38 hours
    wrong:
      - 34 hours
      - 45 hours
      - 56 hours
    explanation: Two consecutive weeks may contain at most 90 hours of driving, and 90 minus 52 is 38. You therefore cannot use the weekly limit of 56 hours.

- key: truck-hours-after-holiday
  learningPoint: weekly-driving
  categories: [truck]
  source: EU 561/2006 art. 6
  sv:
    text: Du kommer tillbaka från semestern och har inte kört alls på tre veckor. Vilken är den längsta tillåtna körtiden under din första vecka?
    correct: 56 timmar
    wrong:
      - 45 timmar
      - 60 timmar
      - 90 timmar
    explanation: Körtiden under en enskild vecka får aldrig vara mer än 56 timmar, hur lite du än har kört tidigare. 60 timmar är gränsen för all arbetstid.
  en:
    text: You return from holiday and have not driven at all for three weeks. What is the longest permitted driving time in your first week?
    correct: 56 hours
    wrong:
      - 45 hours
      - 60 hours
      - 90 hours
    explanation: Driving time in a single week may never exceed 56 hours, however little you drove before. 60 hours is the limit for all working time.

- key: truck-hours-latest-daily-rest
  learningPoint: daily-rest
  categories: [truck]
  free: true
  source: EU 561/2006 art. 8
  sv:
    text: Din dygnsvila slutar klockan 06.00. Du kör ensam. När måste nästa dygnsvila senast börja om den ska vara normal och odelad?
    correct: Klockan 19.00
    wrong:
      - Klockan 17.00
      - Klockan 21.00
      - Klockan 06.00 nästa dag
    explanation: Alla 11 timmarna ska rymmas inom 24 timmar från klockan 06.00, så vilan måste börja efter 13 timmar. Börjar den klockan 21.00 räknas den som reducerad.
  en:
    text: Your daily rest ends at 06:00. You are driving alone. When must the next daily rest start at the latest if it is to be regular and unsplit?
    correct: At 19:00
    wrong:
      - At 17:00
      - At 21:00
      - At 06:00 the next day
    explanation: All 11 hours must fit within 24 hours of 06:00, so the rest must start after 13 hours. If it starts at 21:00, it counts as reduced.

- key: truck-hours-ten-hour-rest
  learningPoint: daily-rest
  categories: [truck]
  image: diagrams/truck-hours-ten-hour-rest
  source: EU 561/2006 art. 4; EU 561/2006 art. 8
  sv:
    text: Bilden visar ditt senaste dygn, med arbetspasset i grått. Du hade bara korta raster under passet. Hur räknas vilan?
    correct: Som en reducerad dygnsvila
    wrong:
      - Som en normal dygnsvila
      - Som en delad dygnsvila
      - Som en rast, eftersom den är för kort
    explanation: En dygnsvila på minst 9 men under 11 timmar är reducerad. Den är tillåten, men räknas som en av de tre du får ta mellan två veckovilor.
  en:
    text: The picture shows your last 24 hours, with the shift in grey. You had only short breaks during the shift. How does the rest count?
    correct: As a reduced daily rest
    wrong:
      - As a regular daily rest
      - As a split daily rest
      - As a break, since it is too short
    explanation: A daily rest of at least 9 but under 11 hours is reduced. It is allowed, but counts as one of the three you may take between two weekly rests.

- key: truck-hours-fourth-reduction
  learningPoint: daily-rest
  categories: [truck]
  source: EU 561/2006 art. 8
  sv:
    text: Sedan din senaste veckovila har du haft tre dygnsvilor på 9 timmar. Hur lång måste nästa odelade dygnsvila minst vara?
    correct: 11 timmar
    wrong:
      - 9 timmar
      - 12 timmar
      - 17 timmar
    explanation: Du har använt dina tre reducerade dygnsvilor, så nästa måste vara normal. Timmarna du har kortat behöver däremot inte tas igen.
  en:
    text: Since your last weekly rest you have had three daily rests of 9 hours. What is the minimum length of your next unsplit daily rest?
    correct: 11 hours
    wrong:
      - 9 hours
      - 12 hours
      - 17 hours
    explanation: You have used your three reduced daily rests, so the next must be regular. The hours you cut do not have to be made up, however.

- key: truck-hours-split-daily-rest
  learningPoint: daily-rest
  categories: [truck]
  source: EU 561/2006 art. 4
  sv:
    text: Du vilar 4 timmar mitt på dagen och vill räkna det som första delen av en normal dygnsvila. Hur lång måste den andra delen minst vara?
    correct: 9 timmar
    wrong:
      - 7 timmar
      - 8 timmar
      - 11 timmar
    explanation: En delad dygnsvila består av minst 3 timmar följt av minst 9. En längre första del gör inte den andra kortare.
  en:
    text: You rest for 4 hours in the middle of the day and want to count it as the first part of a regular daily rest. What is the minimum length of the second part?
    correct: 9 hours
    wrong:
      - 7 hours
      - 8 hours
      - 11 hours
    explanation: A split daily rest consists of at least 3 hours followed by at least 9. A longer first part does not shorten the second.

- key: truck-hours-weekly-rest-start
  learningPoint: weekly-rest
  categories: [truck]
  source: EU 561/2006 art. 8
  sv:
    text: Din veckovila slutar på måndagen klockan 06.00. När måste nästa veckovila senast börja?
    correct: Söndag klockan 06.00
    wrong:
      - Lördag klockan 06.00
      - Söndag klockan 24.00
      - Måndag klockan 06.00
    explanation: Veckovilan ska börja senast efter sex perioder på 24 timmar. Det räknas från slutet av den förra veckovilan, inte efter kalenderveckan.
  en:
    text: Your weekly rest ends on Monday at 06:00. When must the next weekly rest start at the latest?
    correct: Sunday at 06:00
    wrong:
      - Saturday at 06:00
      - Sunday at 24:00
      - Monday at 06:00
    explanation: The weekly rest must start after six 24-hour periods at the latest. This is counted from the end of the last weekly rest, not by the calendar week.

- key: truck-hours-compensation
  learningPoint: weekly-rest
  categories: [truck]
  source: EU 561/2006 art. 8
  sv:
    text: Du har tagit en reducerad veckovila på 30 timmar. Hur ska den kompenseras?
    correct: Med 15 timmar i ett sträck, ihop med en annan vila
    wrong:
      - Med 15 timmar, fördelade på valfritt antal dygnsvilor
      - Med 6 timmar i ett sträck, ihop med en annan vila
      - Inte alls, eftersom den var längre än 24 timmar
    explanation: Det fattas 15 timmar till en normal veckovila på 45. De ska tas ut samlat, ihop med en vila på minst 9 timmar, före slutet av den tredje veckan därefter.
  en:
    text: You have taken a reduced weekly rest of 30 hours. How must it be compensated?
    correct: With 15 hours in one block, attached to another rest
    wrong:
      - With 15 hours, spread over any number of daily rests
      - With 6 hours in one block, attached to another rest
      - Not at all, since it was longer than 24 hours
    explanation: It is 15 hours short of a regular weekly rest of 45. They must be taken in one block, attached to a rest of at least 9 hours, before the end of the third following week.

- key: truck-hours-rest-in-cab
  learningPoint: weekly-rest
  categories: [truck]
  image: signs/H13
  source: EU 561/2006 art. 8
  sv:
    text: Du står på en rastplats och hytten har en bra sovplats. Vilken vila får du ändå inte ta i bilen?
    correct: En normal veckovila
    wrong:
      - En reducerad veckovila
      - En normal dygnsvila
      - En delad dygnsvila
    explanation: En veckovila på 45 timmar eller mer ska tas hemma eller i ett lämpligt boende som arbetsgivaren betalar. Dygnsvila och reducerad veckovila får tas i en stillastående bil.
  en:
    text: You are at a rest area and the cab has a good bunk. Which rest may you still not take in the truck?
    correct: A regular weekly rest
    wrong:
      - A reduced weekly rest
      - A regular daily rest
      - A split daily rest
    explanation: A weekly rest of 45 hours or more must be taken at home or in suitable accommodation paid for by the employer. Daily rest and reduced weekly rest may be taken in a stationary truck.

- key: truck-hours-sleeping-while-moving
  learningPoint: multi-manning
  categories: [truck]
  source: EU 561/2006 art. 8
  sv:
    text: Ni är två förare som turas om att köra samma lastbil. Vad gäller för dygnsvilan?
    correct: Minst 9 timmar inom 30 timmar, med bilen stillastående
    wrong:
      - Minst 9 timmar inom 30 timmar, medan den andra kör
      - Minst 11 timmar inom 48 timmar, med bilen stillastående
      - Minst 8 timmar inom 24 timmar, medan den andra kör
    explanation: Vid dubbelbemanning ska båda ha minst 9 timmars dygnsvila inom 30 timmar. Tid i en bil som rullar kan aldrig vara dygnsvila.
  en:
    text: You are two drivers taking turns in the same truck. What applies to the daily rest?
    correct: At least 9 hours within 30 hours, with the truck stationary
    wrong:
      - At least 9 hours within 30 hours, while the other drives
      - At least 11 hours within 48 hours, with the truck stationary
      - At least 8 hours within 24 hours, while the other drives
    explanation: With two drivers, both must have at least 9 hours of daily rest within 30 hours. Time in a moving truck can never be daily rest.

- key: truck-hours-stuck-after-accident
  learningPoint: departures
  categories: [truck]
  source: EU 561/2006 art. 12
  sv:
    text: En olycka ger krypkö på motorvägen, och din körtid tar slut innan du når rastplatsen du planerat för. Vad gör du?
    correct: Kör till närmaste lämpliga plats och skriver orsaken på en utskrift
    wrong:
      - Stannar på vägrenen i samma minut som körtiden tar slut
      - Tar ur förarkortet och kör till närmaste lämpliga plats
      - Kör ända till kunden och tar en längre rast där
    explanation: Vid oförutsedda händelser får du avvika så mycket som behövs för att nå en lämplig plats. Orsaken ska antecknas senast när du stannar. Vägrenen på en motorväg är ingen tillåten rastplats.
  en:
    text: An accident causes a crawling queue on the motorway, and your driving time runs out before the rest area you planned for. What do you do?
    correct: Drive to the nearest suitable place and write the reason on a printout
    wrong:
      - Stop on the hard shoulder the minute the driving time runs out
      - Remove the driver card and drive to the nearest suitable place
      - Drive all the way to the customer and take a longer break there
    explanation: In unforeseen events you may depart from the rules as far as needed to reach a suitable place. The reason must be recorded as soon as you stop. A motorway's hard shoulder is not a permitted place for a break.

- key: truck-hours-six-hours-work
  learningPoint: working-time
  categories: [truck]
  image: diagrams/truck-hours-six-hours-work
  source: 2005:395 18 §
  sv:
    text: Du har lastat och sedan kört utan rast som på bilden. Får du fortsätta köra?
    correct: Nej, jag har arbetat sex timmar i följd
    wrong:
      - Ja, i 2 timmar till
      - Ja, tills arbetsdagen är nio timmar lång
      - Nej, lastningen räknas som körtid
    explanation: Du har bara kört 2,5 timmar, men lastning och körning är tillsammans sex timmars arbete. Längre än så får du inte arbeta utan rast.
  en:
    text: You have loaded and then driven without a break, as shown. May you keep driving?
    correct: No, I have worked for six consecutive hours
    wrong:
      - Yes, for another 2 hours
      - Yes, until the working day is nine hours long
      - No, the loading counts as driving time
    explanation: You have driven only 2.5 hours, but loading and driving together make six hours of work. You may not work longer than that without a break.

- key: truck-hours-night-work
  learningPoint: working-time
  categories: [truck]
  source: 2005:395 14 §; 2005:395 15 §
  sv:
    text: Ditt pass börjar klockan 03.00. Inget kollektivavtal eller undantag ändrar lagens regler. Hur lång får arbetstiden högst vara under de följande 24 timmarna?
    correct: 10 timmar
    wrong:
      - 8 timmar
      - 13 timmar
      - 15 timmar
    explanation: Arbete mellan klockan 1 och 5 är nattarbete, och då får arbetstiden vara högst 10 timmar. 13 och 15 timmar anger när dygnsvilan senast ska börja.
  en:
    text: Your shift starts at 03:00. No collective agreement or exemption changes the statutory rules. What is the maximum working time in the following 24 hours?
    correct: 10 hours
    wrong:
      - 8 hours
      - 13 hours
      - 15 hours
    explanation: Work between 01:00 and 05:00 is night work, and working time may then be no more than 10 hours. 13 and 15 hours are the latest starts for the daily rest.

- key: truck-hours-symbol-for-check
  learningPoint: tachograph-modes
  categories: [truck]
  free: true
  image: diagrams/truck-tachograph-symbols
  source: EU 165/2014 art. 34
  sv:
    text: Du gör säkerhetskontroll och spänner lasten före avfärd. Vilken symbol ska färdskrivaren visa?
    correct: Symbol B
    wrong:
      - Symbol A
      - Symbol C
      - Symbol D
    explanation: De korslagda hammarna betyder annat arbete, alltså allt arbete utom körning. Rutan med snedstreck är tillgänglighet och används när du väntar utan att arbeta.
  en:
    text: You are doing the safety check and tightening the load before leaving. Which symbol must the tachograph show?
    correct: Symbol B
    wrong:
      - Symbol A
      - Symbol C
      - Symbol D
    explanation: The crossed hammers mean other work, which is all work except driving. The square with a diagonal line is availability, used when you wait without working.

- key: truck-hours-availability
  learningPoint: tachograph-modes
  categories: [truck]
  image: diagrams/truck-symbol-availability
  source: EU 165/2014 art. 34
  sv:
    text: Vilken tid ska registreras med den här symbolen?
    correct: Tid då jag åker med som andreförare utan att arbeta
    wrong:
      - Tid då jag kör lastbilen utan last
      - Tid då jag hjälper kunden att lossa
      - Tid då jag tar min dygnsvila i hyttens sovplats
    explanation: Symbolen betyder tillgänglighet. Du arbetar inte, men är beredd att ta över. Dygnsvila registreras med sängen och lossning med hammarna.
  en:
    text: Which time should be recorded with this symbol?
    correct: Time riding along as second driver without working
    wrong:
      - Time driving the truck without a load
      - Time helping the customer to unload
      - Time taking my daily rest in the cab's bunk
    explanation: The symbol means availability. You are not working, but are ready to take over. Daily rest is recorded with the bed and unloading with the hammers.

- key: truck-hours-manual-entry
  learningPoint: tachograph-modes
  categories: [truck]
  source: EU 165/2014 art. 34
  sv:
    text: Du arbetar två timmar på lagret innan du hämtar lastbilen. Hur ska de timmarna hanteras i färdskrivaren?
    correct: Jag matar in dem som annat arbete
    wrong:
      - Jag matar in dem som tillgänglighet
      - Jag matar in dem som vila, eftersom jag inte körde
      - De ska inte registreras, eftersom jag inte var i bilen
    explanation: Allt arbete ska registreras, även det du gör borta från bilen. Du matar in det manuellt när du sätter i förarkortet. Annars ser dygnsvilan längre ut än den var.
  en:
    text: You work for two hours in the warehouse before collecting the truck. How must those hours be handled in the tachograph?
    correct: I enter them as other work
    wrong:
      - I enter them as availability
      - I enter them as rest, since I was not driving
      - They are not recorded, since I was not in the truck
    explanation: All work must be recorded, including work away from the truck. You enter it manually when you insert your driver card. Otherwise the daily rest looks longer than it was.

- key: truck-hours-utc-time
  learningPoint: tachograph-modes
  categories: [truck]
  image: diagrams/truck-printout-utc
  source: EU 165/2014 art. 34; EU 2016/799
  sv:
    text: Utskriften är från en dag i juli och visar när du började köra. Vad var klockan då i Sverige?
    correct: '07.00'
    wrong:
      - '03.00'
      - '05.00'
      - '06.00'
    explanation: Färdskrivaren lagrar tiden i UTC. Svensk sommartid ligger två timmar före, så 05.00 UTC är 07.00. På vintern är skillnaden en timme.
  en:
    text: The printout is from a day in July and shows when you started driving. What time was it in Sweden?
    correct: 07:00
    wrong:
      - 03:00
      - 05:00
      - 06:00
    explanation: The tachograph stores time in UTC. Swedish summer time is two hours ahead, so 05:00 UTC is 07:00. In winter the difference is one hour.

- key: truck-hours-forgotten-card
  learningPoint: driver-card
  categories: [truck]
  source: EU 165/2014 art. 27; EU 165/2014 art. 29; EU 165/2014 art. 34
  sv:
    text: Du har glömt ditt förarkort hemma och ska köra en transport som omfattas av kör- och vilotidsreglerna. Vad gäller?
    correct: Jag måste hämta kortet innan jag kör
    wrong:
      - Jag får låna kortet av en kollega som är ledig
      - Jag får köra om jag gör utskrifter före och efter
      - Jag får köra i högst 4,5 timmar utan kort
    explanation: Du får köra utan kort bara om det är trasigt, borttappat eller stulet. Kortet är personligt, så du får aldrig använda någon annans.
  en:
    text: You have left your driver card at home and are due to drive a job covered by the rules on driving and rest times. What applies?
    correct: I must fetch the card before I drive
    wrong:
      - I may borrow the card of a colleague who is off duty
      - I may drive if I make printouts before and after
      - I may drive for up to 4.5 hours without a card
    explanation: You may drive without a card only if it is damaged, lost or stolen. The card is personal, so you may never use someone else's.

- key: truck-hours-stolen-card
  learningPoint: driver-card
  categories: [truck]
  source: EU 165/2014 art. 29; EU 165/2014 art. 35
  sv:
    text: Ditt förarkort har blivit stulet. Du har anmält det och ansökt om ett nytt. Får du köra under tiden?
    correct: Ja, normalt i högst 15 dagar, med signerade utskrifter
    wrong:
      - Ja, normalt i högst 28 dagar, med signerade utskrifter
      - Ja, utan tidsgräns om jag har med mig polisanmälan
      - Nej, inte förrän det nya kortet har kommit
    explanation: Du får köra utan kort i högst 15 kalenderdagar. Gör en utskrift när körningen börjar och slutar, och skriv på vem du är. Ansökan ska göras inom 7 dagar.
  en:
    text: Your driver card has been stolen. You have reported it and applied for a new one. May you drive in the meantime?
    correct: Yes, normally for up to 15 days, with signed printouts
    wrong:
      - Yes, normally for up to 28 days, with signed printouts
      - Yes, with no time limit if I carry the police report
      - No, not until the new card has arrived
    explanation: You may drive without a card for up to 15 calendar days. Make a printout at the start and end of the journey, and add your details. You must apply within 7 days.

- key: truck-hours-roadside-days
  learningPoint: records
  categories: [truck]
  source: EU 165/2014 art. 36; 2004:865 7 kap. 8 §
  sv:
    text: Polisen kontrollerar dina kör- och vilotider på vägen. Hur långt bakåt ska du kunna visa uppgifter, utöver samma dag?
    correct: 56 dagar
    wrong:
      - 15 dagar
      - 28 dagar
      - 90 dagar
    explanation: Kontrollen omfattar samma dag och de 56 föregående dagarna. 28 och 90 dagar är företagets frister för att kopiera förarkortet och färdskrivaren.
  en:
    text: The police check your driving and rest times at the roadside. How far back must you be able to show records, besides the current day?
    correct: 56 days
    wrong:
      - 15 days
      - 28 days
      - 90 days
    explanation: The check covers the current day and the previous 56 days. 28 and 90 days are the company's deadlines for downloading the driver card and the tachograph.

- key: truck-hours-broken-tachograph
  learningPoint: records
  categories: [truck]
  source: EU 165/2014 art. 37
  sv:
    text: Färdskrivaren slutar registrera mitt under en transport. Vad ska du göra tills den är lagad?
    correct: Anteckna körning, arbete och vila för hand
    wrong:
      - Köra som vanligt, eftersom tiderna sparas på förarkortet
      - Anteckna bara mätarställningen varje kväll
      - Köra utan tidsgränser, eftersom inget kan registreras
    explanation: Reglerna gäller även när färdskrivaren är trasig, och då måste du själv föra anteckningar. Kortet lagrar bara det som färdskrivaren registrerar.
  en:
    text: The tachograph stops recording in the middle of a job. What must you do until it is repaired?
    correct: Record driving, work and rest by hand
    wrong:
      - Drive as usual, since the times are saved on the driver card
      - Note only the odometer reading each evening
      - Drive without time limits, since nothing can be recorded
    explanation: The rules apply even when the tachograph is faulty, and you must then keep records yourself. The card stores only what the tachograph records.

- key: truck-hours-dispatcher-pressure
  learningPoint: responsibility
  categories: [truck]
  source: EU 561/2006 art. 10; 2004:865 9 kap. 5 §
  sv:
    text: Trafikledaren ber dig hoppa över rasten för att hinna till en kund och lovar att företaget tar ansvaret. Vad gäller?
    correct: Jag ska ta rasten, annars kan både jag och företaget straffas
    wrong:
      - Jag får köra vidare om företaget först ger mig beskedet skriftligt
      - Jag får köra vidare om jag tar dubbel rast efteråt
      - Jag ska ta rasten, men bara företaget kan straffas
    explanation: Företaget ska planera så att reglerna kan följas, men det kan inte ta över ditt ansvar. En snäv leveranstid är inget skäl att avvika.
  en:
    text: The dispatcher asks you to skip your break to reach a customer in time and promises that the company will take responsibility. What applies?
    correct: I must take the break, or both the company and I can be penalised
    wrong:
      - I may drive on if the company gives me the instruction in writing first
      - I may drive on if I take a double break afterwards
      - I must take the break, but only the company can be penalised
    explanation: The company must plan so that the rules can be followed, but it cannot take over your responsibility. A tight delivery time is no reason to depart from them.

- key: truck-hours-crawling-in-queue
  learningPoint: breaks
  categories: [truck]
  free: true
  source: EU 561/2006 art. 4; EU 561/2006 art. 7
  sv:
    text: Du har kört i 4 timmar utan rast och rullar sedan i gångfart i en kö i 20 minuter. Hur räknas tiden i kön?
    correct: Som körtid, så jag har 10 minuter kvar
    wrong:
      - Som annat arbete, så jag har 30 minuter kvar
      - Som första delen av rasten
      - Som tillgänglighet, eftersom jag väntar
    explanation: Färdskrivaren registrerar körning när bilen rullar, även i låg fart. Planera därför rasten med marginal till 4,5 timmar.
  en:
    text: You have driven for 4 hours without a break and then roll at walking speed in a queue for 20 minutes. How does the time in the queue count?
    correct: As driving time, so I have 10 minutes left
    wrong:
      - As other work, so I have 30 minutes left
      - As the first part of a break that is split in two
      - As availability, since I am waiting
    explanation: The tachograph records driving whenever the truck is moving, even slowly. So plan your break with time to spare before 4.5 hours.
