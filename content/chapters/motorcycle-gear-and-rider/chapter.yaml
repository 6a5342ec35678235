order: 710
subjectArea: personal
categories: [motorcycle]
icon: signs/A40
title:
  sv: Skyddsutrustning och omdöme
  en: Protective gear and judgement
learningPoints:
  helmet-type: Choose an approved helmet; a full-face helmet protects most.
  helmet-fit: A helmet fits snugly, is fastened and is replaced after an impact.
  visor: Keep the visor clear, unscratched and untinted in darkness.
  clothing: Clothing resists abrasion and holds impact protectors in place.
  hands-feet: Gloves and boots protect the most exposed parts.
  conspicuity: Fluorescent colours work by day and reflectors by night.
  hearing: Wind noise damages hearing and tires the rider.
  temperature: Cold, wet and heat impair the rider.
  fitness: Alcohol and fatigue impair balance and judgement.
  judgement: Overconfidence, a winter break and an unfamiliar motorcycle raise the risk.
  limits: Gear helps little against fixed objects at speed.
blocks:
  - type: text
    heading:
      sv: Hjälmen
      en: The helmet
    body:
      sv: |
        På en motorcykel har du varken kaross eller bälte. Det du har på dig är ditt enda skydd. Lagen kräver bara hjälm, men du behöver skydd för hela kroppen på varje tur.
        Välj en hjälm som är godkänd för motorcykel. Märkningen är ett E och en siffra i en ring, ofta på hakremmen. Siffran visar vilket land som godkände hjälmen och är inget betyg. Integralhjälmen skyddar bäst, eftersom den har ett fast hakskydd. En öppen hjälm lämnar ansiktet oskyddat, och en öppningsbar hjälm skyddar hakan bara när den är stängd och låst.
      en: |
        On a motorcycle you have neither bodywork nor a belt. What you wear is your only protection. The law requires only a helmet, but you need protection for your whole body on every ride.
        Choose a helmet approved for motorcycles. The mark is an E and a number in a circle, often on the chin strap. The number shows which country approved the helmet and is not a rating. A full-face helmet protects best, because it has a fixed chin bar. An open-face helmet leaves the face exposed, and a flip-front helmet protects the chin only when closed and locked.
    image: diagrams/mc-gear-helmet-types
    caption:
      sv: 'A: integralhjälm. B: öppen hjälm.'
      en: 'A: full-face helmet. B: open-face helmet.'
    source: 1998:1276 4 kap. 9 §; UN Regulation 22
  - type: text
    heading:
      sv: Passform och skötsel
      en: Fit and care
    body:
      sv: |
        Hjälmen ska sitta tätt runt hela huvudet utan att göra ont. Stoppningen ger efter med tiden, så en hjälm som är rymlig i butiken blir för stor. Knäpp alltid hakremmen, annars kan hjälmen flyga av.
        Innanför skalet finns ett skum som trycks ihop vid ett slag och inte återtar formen. Byt därför hjälmen efter en hård smäll, även om den ser hel ut, och köp inte begagnat. Tvätta med vatten och mild tvål. Bensin, lösningsmedel och färg kan försvaga skalet.
        Ett repigt visir sprider ljuset från mötande, och ett tonat visir hör inte hemma i mörker. Mot imma hjälper ett innervisir och öppen ventilation. Saknar hjälmen visir behöver du skyddsglasögon.
      en: |
        The helmet should fit snugly all round without hurting. The padding gives with time, so one that is roomy in the shop will be too big. Always fasten the chin strap, or the helmet can fly off.
        Inside the shell is a foam that crushes in an impact and does not recover. So replace the helmet after a hard knock, even if it looks intact, and do not buy second-hand. Wash it with water and mild soap. Petrol, solvents and paint can weaken the shell.
        A scratched visor scatters oncoming light, and a tinted visor has no place in the dark. An anti-fog insert and open vents help against misting. If the helmet has no visor, you need goggles.
    source: vehicle technology
  - type: imageSeries
    key: mc-gear-trying-helmet
    title:
      sv: Så provar du en hjälm
      en: How to try on a helmet
    steps:
      - image: diagrams/mc-gear-approval
        caption:
          sv: Leta upp E-märkningen.
          en: Find the E mark.
      - image: diagrams/mc-gear-strap
        caption:
          sv: Knäpp remmen så att den ligger an under hakan.
          en: Fasten the strap so that it rests under your chin.
      - image: diagrams/mc-gear-shake
        caption:
          sv: Vrid på hjälmen. Huden ska följa med.
          en: Twist the helmet. Your skin should move with it.
      - image: diagrams/mc-gear-roll-off
        caption:
          sv: Lyft i bakkanten. Hjälmen får inte gå att rulla av.
          en: Lift the rear edge. The helmet must not roll off.
  - type: text
    heading:
      sv: Kläder och skydd
      en: Clothing and protectors
    body:
      sv: |
        Kläderna ska klara två saker: nötning när du glider och slag när du landar. Skinn och mc-textil tål nötning, medan vanliga jeans slits igenom nästan direkt. CE-märkta skydd för axlar, armbågar, höfter, knän och rygg tar upp slag. Plaggen måste sitta så tätt att skydden stannar på plats. Koppla ihop jacka och byxor, så att jackan inte åker upp. Den tunna skumskivan i ryggen på många jackor är inget riktigt ryggskydd. En airbagväst ger extra skydd åt överkroppen men ersätter inte resten.
        Du tar emot dig med händerna av ren reflex. Använd därför mc-handskar som går att spänna runt handleden. Stövlarna ska täcka och stödja fotleden och ha en sula som greppar. Lösa snören och halsdukar kan fastna i reglage, kedja eller hjul.
      en: |
        Your clothing must cope with two things: abrasion when you slide and impact when you land. Leather and motorcycle textiles resist abrasion, while ordinary jeans wear through almost at once. CE-marked protectors for shoulders, elbows, hips, knees and back absorb impacts. The garments must fit closely enough to hold them in place. Zip jacket and trousers together so that the jacket cannot ride up. The thin foam pad in the back of many jackets is not a real back protector. An airbag vest adds protection for the upper body but does not replace the rest.
        You put out your hands by reflex, so wear motorcycle gloves that fasten round the wrist. Boots should cover and support the ankle and have a sole that grips. Loose laces and scarves can catch in the controls, chain or wheel.
    image: diagrams/mc-gear-protectors
    caption:
      sv: Skydd för axlar (1), armbågar (2), rygg (3), höfter (4) och knän (5).
      en: Protectors for shoulders (1), elbows (2), back (3), hips (4) and knees (5).
    source: vehicle technology
  - type: exerciseRef
    exercise: mc-gear-match-protection
  - type: text
    heading:
      sv: Syns och hör
      en: Be seen and keep your hearing
    body:
      sv: |
        En ljus hjälm och en väst i fluorescerande färg gör dig lättare att upptäcka på dagen. I mörker är det reflexer som syns. En ryggsäck kan dölja västen. Sätt därför reflexer även på armar, ben och hjälm, så att du syns från sidan. Smutsiga och blekta plagg förlorar mycket av sin verkan. Räkna ändå aldrig med att någon har sett dig.
        Vindbruset i hjälmen kan skada hörseln redan i landsvägsfart, och det gör dig trött. Öronproppar dämpar bruset, men du hör fortfarande signalhorn och sirener.
      en: |
        A light helmet and a fluorescent vest make you easier to notice by day. In darkness it is reflectors that show. A rucksack can hide the vest. So put reflectors on your arms, legs and helmet too, to be seen from the side. Dirty and faded garments lose much of their effect. Even so, never assume that anyone has seen you.
        Wind noise in the helmet can damage your hearing even at country-road speeds, and it tires you. Earplugs cut the noise, but you still hear horns and sirens.
    image: diagrams/mc-gear-visibility
    caption:
      sv: Mot en mörk bakgrund syns förare B tidigare än förare A.
      en: Against a dark background, rider B is seen sooner than rider A.
    source: driving technique
  - type: text
    heading:
      sv: Kyla, värme och trötthet
      en: Cold, heat and fatigue
    body:
      sv: |
        Fartvinden kyler långt mer än termometern visar, särskilt om du är våt. När du fryser blir fingrarna stela och du tänker och reagerar långsammare. Klä dig i lager, med ull eller funktionsmaterial innerst och något vindtätt ytterst. Ta på regnstället innan du blir blöt. Börjar du huttra ska du stanna och värma dig.
        I värme förlorar du mycket vätska. Huvudvärk och dålig koncentration är varningstecken. Drick ofta, vila i skugga och öppna klädernas ventilation, men behåll skydden på.
        Det är mer tröttande att köra motorcykel än bil. Ta paus ungefär varje timme, och tidigare om du börjar missa växlar eller bli överraskad av kurvor. Alkohol försämrar balansen och omdömet redan i små mängder, och dagen efter kan du vara en sämre förare även när alkoholen är borta.
      en: |
        The airflow chills you far more than the thermometer suggests, especially if you are wet. When you are cold, your fingers stiffen and you think and react more slowly. Dress in layers, with wool or technical fabric inside and something windproof outside. Put on waterproofs before you get wet. If you start to shiver, stop and warm up.
        In heat you lose a lot of fluid. Headache and poor concentration are warning signs. Drink often, rest in the shade and open your vents, but keep your protection on.
        Riding is more tiring than driving a car. Take a break about every hour, and sooner if you start missing gears or being surprised by bends. Even small amounts of alcohol impair balance and judgement, and the next day you may ride worse even when the alcohol has gone.
    source: physiology
  - type: exerciseRef
    exercise: mc-gear-match-signals
  - type: text
    heading:
      sv: Ditt omdöme skyddar mest
      en: Your judgement protects you most
    body:
      sv: |
        Utrustningen gör stor nytta när du glider på vägen, men liten om du träffar en bil, ett träd eller en räckesstolpe i hög fart. Kör du fortare för att du känner dig skyddad försvinner vinsten.
        Självförtroendet växer ofta snabbare än förmågan att upptäcka faror. Se varje tillbud som ett tecken på att marginalen var för liten. En motorcykel accelererar så snabbt att du lätt kör fortare än du tror, så kontrollera mätaren.
        Efter vintern är du ovan, det ligger grus på vägarna och bilisterna har glömt att titta efter motorcyklar. Börja säsongen med att öva bromsning och balans på en lugn plats. Gör likadant med en motorcykel som är ny för dig. Låna aldrig ut din till någon som saknar behörighet.
      en: |
        Gear helps a great deal when you slide along the road, but little if you hit a car, a tree or a barrier post at speed. If you ride faster because you feel protected, the gain is lost.
        Confidence often grows faster than the ability to spot hazards. Treat every near miss as a sign that your margin was too small. A motorcycle accelerates so quickly that you easily go faster than you think, so check the speedometer.
        After winter you are out of practice, there is grit on the roads and drivers have forgotten to look for motorcycles. Start the season by practising braking and balance somewhere quiet. Do the same on a motorcycle that is new to you. Never lend yours to someone without the right licence.
    source: traffic psychology; physics
  - type: exerciseRef
    exercise: mc-gear-order-season
  - type: text
    style: tip
    body:
      sv: |
        Håll utrustningen samlad vid dörren. Då är det lika lätt att ta på allt för en kort tur som för en lång.
      en: |
        Keep your gear together by the door. Then it is as easy to put it all on for a short ride as for a long one.
  - type: text
    style: summary
    heading:
      sv: Sammanfattning
      en: Summary
    body:
      sv: |
        - En godkänd integralhjälm som sitter tätt skyddar bäst. Byt den efter en smäll.
        - Använd mc-kläder, ryggskydd, handskar och stövlar på varje tur.
        - Kyla, värme, buller och trötthet gör dig till en sämre förare.
        - Ingen utrustning ersätter marginaler.
      en: |
        - An approved, snug full-face helmet protects best. Replace it after an impact.
        - Wear motorcycle clothing, a back protector, gloves and boots on every ride.
        - Cold, heat, noise and fatigue make you a worse rider.
        - No gear replaces safety margins.
