import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.inputs.schools import SchoolInput
from milstolpe.back_office.inputs.validation import (
    InvalidInputError,
    assign_values,
    normalize_input,
    parse_input,
)
from milstolpe.back_office.spreadsheets.cells import format_boolean, merge_cells, parse_boolean
from milstolpe.back_office.spreadsheets.tables import (
    Cells,
    Column,
    ImportReport,
    Row,
    Table,
    split_batches,
)
from milstolpe.modules.schools.models import School

COLUMNS = (
    Column(
        "id", "From an export. Without it, a school is matched by name and town.", is_optional=True
    ),
    Column("name", "The school’s name.", aliases=("namn",)),
    Column("town", "Students search by name and town.", aliases=("ort",)),
    Column("address", "The street address.", aliases=("adress",)),
    Column("phone", "A leading zero that Excel removed is restored.", aliases=("telefon",)),
    Column("email", "The school’s contact address.", aliases=("e-post",)),
    Column(
        "opening_hours",
        "Free text, on one or more lines.",
        is_optional=True,
        aliases=("öppettider",),
    ),
    Column(
        "member",
        "yes or no. A new school is a member by default.",
        is_optional=True,
        aliases=("medlem",),
    ),
)

COUNTRY_CODE = "46"
# The length of the longest Swedish number, without its leading zero.
MAX_NATIONAL_DIGIT_COUNT = 9


def format_school(school: School) -> Cells:
    texts = {name: getattr(school, name) for name in SchoolInput.model_fields}
    return {"id": str(school.id), **texts, "member": format_boolean(school.is_member)}


def restore_phone_number(text: str) -> str:
    """Undo the loss of a leading "0" or "+" in a numeric cell, and typographic punctuation."""
    if not re.fullmatch(r"[1-9][0-9]{6,}", text):
        return " ".join(re.sub("[\u2010-\u2015\u2212]", "-", text).split())
    has_country_code = text.startswith(COUNTRY_CODE)
    if len(text) > MAX_NATIONAL_DIGIT_COUNT and has_country_code:
        return f"+{text}"
    # Nine digits that start with 46 can be a number in Lund (046) or an international one.
    if len(text) < MAX_NATIONAL_DIGIT_COUNT or (
        len(text) == MAX_NATIONAL_DIGIT_COUNT and not has_country_code
    ):
        return f"0{text}"
    cause = f"{text} has lost its leading 0 or +. Format the cell as text and type it again."
    raise InvalidInputError({"phone": cause})


def build_name_key(name: str, town: str) -> tuple[str, ...]:
    return tuple(" ".join(text.casefold().split()) for text in (name, town))


class SchoolIndex:
    def __init__(self, schools: Iterable[School]) -> None:
        self._school_by_id: dict[str, School] = {}
        self._schools_by_name: defaultdict[tuple[str, ...], list[School]] = defaultdict(list)
        for school in schools:
            self.add_school(school)

    def add_school(self, school: School) -> None:
        self._school_by_id[str(school.id)] = school
        self._schools_by_name[build_name_key(school.name, school.town)].append(school)

    def find_school(self, cells: Cells) -> School | None:
        if school_id := cells.get("id", "").lower():
            if school_id not in self._school_by_id:
                cause = f"No school has the id “{school_id}”. Leave it empty for a new school."
                raise InvalidInputError({"id": cause})
            return self._school_by_id[school_id]
        schools = self._schools_by_name[build_name_key(cells["name"], cells["town"])]
        if len(schools) > 1:
            cause = "Several schools have this name and town. Copy the id from an export."
            raise InvalidInputError({"id": cause})
        return schools[0] if schools else None


def parse_school(cells: Cells, school: School | None) -> dict[str, object]:
    if school is None or cells["phone"] != school.phone:
        cells = cells | {"phone": restore_phone_number(cells["phone"])}
    values = parse_input(SchoolInput, normalize_input(cells)).model_dump()
    was_member = school is None or school.is_member
    return values | {"is_member": parse_boolean(cells, "member", default=was_member)}


async def import_schools(
    db_session: AsyncSession, rows: Sequence[Row], report: ImportReport
) -> None:
    index = SchoolIndex(await db_session.scalars(select(School)))
    row_number_by_id: dict[UUID, int] = {}
    for batch in split_batches(rows):
        for row in batch:
            with report.collect_problems(row):
                school = index.find_school(row.cells)
                if school and school.id in row_number_by_id:
                    cause = f"Row {row_number_by_id[school.id]} has the same school."
                    raise InvalidInputError({"name": cause})
                old_cells = format_school(school) if school else {}
                cells = merge_cells(old_cells, row.cells)
                if school is None:
                    school = School(id=uuid4(), **parse_school(cells, None))
                    db_session.add(school)
                    index.add_school(school)
                elif cells != old_cells:
                    assign_values(school, parse_school(cells, school))
                row_number_by_id[school.id] = row.number
                title = f"{school.name}, {school.town}, {school.phone}"
                report.record_row(
                    row, title=title, old_cells=old_cells, new_cells=format_school(school)
                )
        await db_session.flush()


async def export_schools(db_session: AsyncSession) -> list[Cells]:
    schools = await db_session.scalars(select(School).order_by(School.sort_key, School.id))
    return [format_school(school) for school in schools]


SCHOOL_TABLE = Table("schools", COLUMNS, export_schools, import_schools)
