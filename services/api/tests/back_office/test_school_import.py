from functools import partial

import pytest

from milstolpe.back_office.spreadsheets.tables import InvalidFileError
from milstolpe.modules.schools.models import School
from tests.back_office.spreadsheet_files import build_csv, build_workbook, save_workbook

ROW = {
    "name": "Centrum Trafikskola",
    "town": "Uppsala",
    "address": "Ågatan 1",
    "phone": "018-12 34 56",
    "email": "info@example.com",
}


@pytest.fixture
def import_schools(import_table):
    return partial(import_table, "schools")


@pytest.mark.parametrize(
    ("value", "expected_phone"),
    [
        ("018123456", "018123456"),
        (18123456, "018123456"),
        ("701740605", "0701740605"),
        (46123456, "046123456"),
        (46701740605, "+46701740605"),
        ("018–12\u00a034\u00a056", "018-12 34 56"),
    ],
)
async def test_phone_number_is_restored(import_schools, find_row, value, expected_phone):
    await import_schools(save_workbook(build_workbook(ROW | {"phone": value})), file_name="a.xlsx")

    assert (await find_row(School)).phone == expected_phone


@pytest.mark.parametrize("phone", ["468123456", "4,67017E+10"])
async def test_phone_number_that_cannot_be_restored_is_refused(import_schools, phone):
    with pytest.raises(InvalidFileError, match="Row 2, column phone"):
        await import_schools(build_csv(ROW | {"phone": phone}))


async def test_row_without_id_updates_the_school_of_that_name_and_town(
    import_schools, school, find_row
):
    await import_schools(build_csv(ROW | {"town": "UPPSALA"}))

    assert (await find_row(School, id=school.id)).address == "Ågatan 1"


async def test_omitted_member_column_does_not_resume_membership(
    import_schools, create_school, find_row
):
    await create_school(is_member=False)

    await import_schools(build_csv(ROW))

    assert not (await find_row(School)).is_member


async def test_ambiguous_name_asks_for_the_id(import_schools, create_school):
    await create_school()
    await create_school()

    with pytest.raises(InvalidFileError, match="Several schools have this name and town"):
        await import_schools(build_csv(ROW))


async def test_repeated_school_is_refused(import_schools):
    with pytest.raises(InvalidFileError, match="Row 3, column name: Row 2 has the same school"):
        await import_schools(build_csv(ROW, ROW))


@pytest.mark.parametrize("file_name", ["export.csv", "export.xlsx"])
async def test_importing_an_export_changes_nothing(
    import_schools, editor_client, create_school, file_name
):
    await create_school(name="=Kör; nu", phone="+46 18 12 34 56", opening_hours="Mån\r\nTis\x0bOns")
    await create_school(name="'=Kör", phone="701740605", address='"Gården"', is_member=False)
    export = await editor_client.get(f"/spreadsheets/schools/{file_name}")

    report = await import_schools(export.content, file_name=file_name)

    assert str(report) == "0 created, 0 updated, 2 unchanged"
