"""700 fictional schools in real towns."""

from itertools import product
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.search import build_search_text
from milstolpe.modules.schools.models import School

SCHOOL_COUNT = 700
TEST_SCHOOL_ID = UUID("6f1d3c52-8a47-4e0b-9c35-2d7b5e9a1f04")
TEST_SCHOOL_ADDRESS = "Storgatan 14"

TOWNS = """
    Alingsås Arvika Avesta Boden Bollnäs Borlänge Borås Enköping Eskilstuna Eslöv Falkenberg
    Falköping Falun Gällivare Gävle Göteborg Halmstad Helsingborg Hudiksvall Härnösand Hässleholm
    Jönköping Kalmar Karlshamn Karlskoga Karlskrona Karlstad Katrineholm Kiruna Kristianstad
    Kungsbacka Kungälv Köping Landskrona Lidköping Linköping Ljungby Ludvika Luleå Lund Malmö
    Mariestad Mjölby Mora Motala Norrköping Norrtälje Nyköping Nässjö Oskarshamn Piteå Sandviken
    Skellefteå Skövde Stockholm Strängnäs Sundsvall Södertälje Trelleborg Trollhättan Uddevalla
    Umeå Uppsala Varberg Visby Värnamo Västervik Västerås Växjö Ystad Åmål Åre Älmhult Ängelholm
    Örebro Örnsköldsvik Östersund
""".split()
NAME_PREFIXES = """
    Almens Aspens Björkens Blåklintens Bryggans Bäckens Dalens Ekens Fjärdens Forsens Fyrens
    Granens Hamnens Hedens Holmens Kajens Kastanjens Klippans Kompassens Kullens Kvarnens Lindens
    Lärkans Lönnens Måsens Parkens Pilens Rondellens Rönnens Slussens Strandens Svalans Tallens
    Torgets Tranans Uddens Vikens Åsens Älvens Ängens Örnens
""".split()
NAME_SUFFIXES = ["Trafikskola", "Körskola", "Trafikutbildning", "Förarskola", "Trafikcenter"]
STREETS = ["Storgatan", "Kyrkogatan", "Järnvägsgatan", "Skolgatan", "Nygatan", "Parkvägen"]
OPENING_HOURS = [
    "Mån–fre 08–17",
    "Mån–tor 09–18\nFre 09–15",
    "Mån–fre 08–18\nLör 10–14",
]


def build_school(town: str, name_prefix: str, random: Random) -> School:
    subdomain = build_search_text(f"{name_prefix}-{town}")
    return School(
        name=f"{name_prefix} {random.choice(NAME_SUFFIXES)}",
        town=town,
        address=f"{random.choice(STREETS)} {random.randint(1, 60)}",
        phone=f"08-465 004 {random.randint(0, 99):02}",
        email=f"info@{subdomain}.example.com",
        opening_hours=random.choice(OPENING_HOURS),
    )


async def seed_schools(db_session: AsyncSession) -> None:
    db_session.add(
        School(
            id=TEST_SCHOOL_ID,
            name="Norrsken Trafikskola",
            town="Umeå",
            address=TEST_SCHOOL_ADDRESS,
            phone="070-174 06 14",
            email="info@norrsken.example.com",
            opening_hours="Mån–tor 08–18\nFre 08–16\nLör 10–14",
        )
    )
    random = Random(1)
    combinations = random.sample(list(product(TOWNS, NAME_PREFIXES)), SCHOOL_COUNT - 1)
    db_session.add_all(build_school(town, prefix, random) for town, prefix in combinations)
    await db_session.flush()
