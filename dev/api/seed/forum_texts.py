"""Sample threads. The first post of each is its body, and authors are seeded usernames."""

from milstolpe.core.enums import Category

# The username of the author, and the text.
SamplePost = tuple[str, str]

CAR_THREADS: dict[str, list[SamplePost]] = {
    "Hur blinkar ni i rondeller?": [
        (
            "alva.lindqvist",
            "Pappa säger att jag ska blinka vänster på väg in om jag ska ta tredje avfarten, men "
            "en kompis säger att man bara blinkar ut. Vem har rätt?",
        ),
        ("noah.ek", "Jag har lärt mig vänster in och höger ut. Har aldrig fått klagomål på det."),
        (
            "jonas.berg",
            "Båda har lite rätt. Du måste alltid blinka höger när du lämnar cirkulationsplatsen. "
            "Vänster på väg in är inget krav, men det kan hjälpa andra att förstå vart du ska.",
        ),
        ("ebba.karlsson", "Och kolla döda vinkeln innan du kör ut. Det glömmer jag hela tiden."),
    ],
    "Klarade teoriprovet i dag!": [
        (
            "maja.sjoberg",
            "58 rätt på andra försöket. Det som hjälpte mest var att läsa förklaringen till varje "
            "fel i stället för att bara göra nya prov. Håll ut, allihop!",
        ),
        ("ali.hassan", "Grattis! Hur länge pluggade du?"),
        ("maja.sjoberg", "Ungefär en halvtimme om dagen i sex veckor, mest på bussen."),
    ],
    "Motorstopp i varje backe": [
        (
            "hugo.nilsson",
            "Så fort det står en bil bakom mig i en uppförsbacke får jag motorstopp. På en tom "
            "gata går det bra. Någon som har ett knep?",
        ),
        (
            "samira.lund",
            "Håll bilen med parkeringsbromsen, ge lite gas och leta upp dragläget i lugn och ro. "
            "Släpp bromsen först när du känner att bilen vill framåt. Den bakom kan vänta.",
        ),
        ("alva.lindqvist", "Samma här förut. Tunnare skor gjorde stor skillnad för mig."),
    ],
    "Cykelpassage eller cykelöverfart?": [
        ("wilma.aberg", "Jag blandar ihop dem på varje prov. Hur ser man skillnaden snabbt?"),
        (
            "erik.astrom",
            "Titta efter vägmärket. En cykelöverfart har ett eget märke och en väjningslinje, och "
            "där har du väjningsplikt mot cyklister som är ute på den eller just ska köra ut.",
        ),
    ],
    "Nervös inför uppkörningen på fredag": [
        (
            "liam.forsberg",
            "Det går bra på lektionerna, men jag blir helt stel när någon bedömer mig. Vad gjorde "
            "ni dagen innan?",
        ),
        ("saga.lundgren", "Körde en lugn runda och gick och lade mig tidigt. Ät frukost!"),
        ("nora.ahmed", "Säg till inspektören att du är nervös. Min var jättesnäll."),
    ],
    "Bra ställe att öva fickparkering i Uppsala?": [
        ("freja.nyberg", "Vi letar efter en lugn gata med kantsten där man inte stör någon."),
    ],
    "Vad ska man ha med sig till halkbanan?": [
        ("elias.holmgren", "Ska göra risktvåan nästa vecka och vet inte riktigt vad som väntar."),
        ("oliver.dahl", "Legitimation och varma kläder. Man står ute en del mellan övningarna."),
    ],
}

MOTORCYCLE_THREADS: dict[str, list[SamplePost]] = {
    "Sätter ner foten i lågfartsbanan": [
        ("emma.lofgren", "Det är alltid i vändningen som jag tappar balansen. Vad gör jag fel?"),
        (
            "erik.astrom",
            "Troligen tittar du på konen. Lyft blicken dit du ska, håll jämn gas och reglera "
            "farten med kopplingen och bakbromsen.",
        ),
    ],
    "Skinn eller textil som första ställ?": [
        ("johan.strand", "Jag kommer mest att pendla, även när det regnar."),
        ("klara.vestin", "Textil, med ett ordentligt ryggskydd. Prova det sittande på hojen."),
    ],
}

TRUCK_THREADS: dict[str, list[SamplePost]] = {
    "Hur minns ni säkerhetskontrollen?": [
        ("frida.granberg", "Jag kan alla punkter men glömmer alltid någon när jag står vid bilen."),
        ("lena.oberg", "Gå samma varv varje gång och säg högt vad du kontrollerar och varför."),
    ],
}

MOPED_THREADS: dict[str, list[SamplePost]] = {
    "Får man köra EU-moppe på cykelbanan?": [
        ("sixten.lund", "Det är mycket genare till skolan, och jag ser andra göra det."),
        ("samira.lund", "Nej, moped klass I får inte köras på cykelbana. Du ska köra på vägen."),
    ],
}

THREADS_BY_CATEGORY = {
    Category.CAR: CAR_THREADS,
    Category.MOTORCYCLE: MOTORCYCLE_THREADS,
    Category.TRUCK: TRUCK_THREADS,
    Category.MOPED: MOPED_THREADS,
}

PHOTO_THREAD_TITLE = "Vem kör först här?"
PHOTO_THREAD_POSTS = [
    ("noah.ek", "Jag är den gula bilen och ska rakt fram. Det finns inga skyltar i korsningen."),
    ("lena.oberg", "Den blå bilen kommer från höger, så du har väjningsplikt enligt högerregeln."),
]

HIDDEN_THREAD_TITLE = "Säljer svaren till teoriprovet"
HIDDEN_THREAD_POST = (
    "melvin.bostrom",
    "Alla riktiga frågor för 300 kr. Skriv till mig så fixar vi.",
)
