"""What the test school's instructors and students have written about their lessons."""

from typing import NamedTuple


class FeedbackSample(NamedTuple):
    text: str
    next_plan: str
    focus_step_keys: tuple[str, ...]


# The test student's completed lessons, oldest first.
TEST_STUDENT_FEEDBACK = [
    FeedbackSample(
        "Fin första lektion! Du ställer in stol och speglar själv och hittade dragläget snabbt.",
        "Krypkörning och växling upp till trean.",
        ("basic-control", "changing-gear"),
    ),
    FeedbackSample(
        "Mjuka starter i dag. Du tittar ner på spaken när du växlar, så håll blicken på vägen.",
        "Nedväxling och start i backe.",
        ("changing-gear", "slopes"),
    ),
    FeedbackSample(
        "Start i backe sitter med parkeringsbroms. Två motorstopp, som du löste lugnt.",
        "Backning runt hörn och säkerhetskontroll.",
        ("manoeuvring", "safety-checks"),
    ),
    FeedbackSample(
        "Bra ordning på säkerhetskontrollen. Kom ihåg att titta framåt också när du backar.",
        "Hård inbromsning från 50 km/h.",
        ("braking",),
    ),
    FeedbackSample(
        "Nu vågar du trampa ordentligt på bromsen. Växlingen går av sig själv.",
        "Högerregeln i villaområdet.",
        ("residential-areas",),
    ),
    FeedbackSample(
        "Du upptäcker korsningarna i tid. Sänk farten mer där häckar skymmer sikten.",
        "Mer villaområde, sedan mindre landsväg.",
        ("residential-areas", "minor-country-roads"),
    ),
    FeedbackSample(
        "Bra placering vid möten. Bromsa före kurvan i stället för i den.",
        "Första gången i centrum.",
        ("town",),
    ),
    FeedbackSample(
        "Fint samspel med gående. Du missade döda vinkeln två gånger vid högersväng.",
        "Körfältsbyten och cirkulationsplatser.",
        ("town",),
    ),
    FeedbackSample(
        "Bra jobbat i cirkulationsplatserna! Du väljer körfält tidigt och blinkar ut varje gång.",
        "Vi backar in i parkeringsruta och kör sedan tvåfältiga cirkulationsplatser.",
        ("manoeuvring", "town"),
    ),
]

TEST_STUDENT_REQUEST = "Jag vill gärna prova fickparkering."

# These suit every category.
GENERAL_FEEDBACK_TEXTS = [
    "Lugn och planerad körning. Fortsätt att lyfta blicken.",
    "Tydliga framsteg sedan sist. Ge tecken lite tidigare.",
    "Bra fartanpassning. Träna mer på avsökningen före korsningar.",
    "Lite stressigt i början, men du hittade ett bra tempo.",
    "Säker manövrering i låg fart. Håll längre avstånd framåt.",
]
GENERAL_STUDENT_REQUESTS = [
    "Kan vi repetera säkerhetskontrollen?",
    "Jag känner mig osäker på vänstersvängar.",
    "Jag behöver sluta fem minuter tidigare.",
]
