import unicodedata
from io import BytesIO

import pytest
from openpyxl import load_workbook

from milstolpe.back_office.spreadsheets.csv_reader import read_csv
from milstolpe.back_office.spreadsheets.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from milstolpe.back_office.spreadsheets.tables import Column, InvalidFileError
from milstolpe.back_office.spreadsheets.writer import write_csv, write_xlsx
from milstolpe.back_office.spreadsheets.xlsx_reader import read_xlsx
from tests.back_office.spreadsheet_files import build_workbook, save_workbook

COLUMNS = [Column("text_sv", ""), Column("option_1_sv", "")]
CELLS = {"text_sv": "Gräns?", "option_1_sv": "0,2"}
SWEDISH_CSV = "text_sv;option_1_sv\nGräns?;0,2\n"


def read_cells(read_file, content):
    _header, rows = read_file(BytesIO(content), COLUMNS)
    return [row.cells for row in rows]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param('text_sv,option_1_sv\nGräns?,"0,2"', id="commas"),
        pytest.param(SWEDISH_CSV, id="semicolons"),
        pytest.param(SWEDISH_CSV.replace(";", "\t"), id="tabs"),
        pytest.param(f"\ufeff{SWEDISH_CSV}", id="byte-order mark"),
        pytest.param(SWEDISH_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(" Text SV ;OPTION 1 (sv)\nGräns?;0,2", id="header case and spaces"),
        pytest.param(SWEDISH_CSV.replace("\n", "\n\n;\n"), id="empty rows"),
        pytest.param(f"Frågor, våren 2026;\n;\n{SWEDISH_CSV}", id="title"),
        pytest.param("option_1_sv;Notes;text_sv\n0,2;Check;Gräns?", id="other columns"),
        pytest.param(unicodedata.normalize("NFD", SWEDISH_CSV), id="decomposed letters"),
    ],
)
def test_csv_variant_reads_like_a_clean_file(text):
    assert read_cells(read_csv, text.encode()) == [CELLS]


def test_no_break_space_reads_as_a_space():
    content = SWEDISH_CSV.replace("0,2", "3\u00a0500").encode()

    assert read_cells(read_csv, content)[0]["option_1_sv"] == "3 500"


def test_row_numbers_are_those_of_a_spreadsheet_program():
    content = b'Title\n\ntext_sv;option_1_sv\n"Two\nlines";A\n\nLast;B'

    _header, rows = read_csv(BytesIO(content), COLUMNS)

    assert [row.number for row in rows] == [4, 6]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_explains_how_to_save(encoding):
    with pytest.raises(InvalidFileError, match="choose Save As and “CSV UTF-8”"):
        read_cells(read_csv, SWEDISH_CSV.encode(encoding))


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row was found"),
        ("text_sv\nA", "Row 1, column option_1_sv: The column is missing"),
        ("text_sv;text_sv;option_1_sv", "Row 1, column text_sv: The column occurs twice"),
        ("text_sv,option_1_sv\nA,0,2", "Row 2, column 3: “2” stands in a column without a heading"),
        ('text_sv;option_1_sv\nA;"B\nC;D', "Row 2: A cell is too long, or starts with a quotation"),
        ("text_sv;option_1_sv\nA;#NAMN?", "Row 2, column option_1_sv: The cell holds the formula"),
    ],
)
def test_malformed_csv_names_the_cause(text, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_cells(read_csv, text.encode())


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (0.2, "General", "0,2"),
        (1, "0.0", "1,0"),
        (0.07, "0%", "7 %"),
        (3500, "General", "3500"),
        (3500, "#,##0", "3 500"),
    ],
)
def test_number_reads_as_it_was_typed(value, number_format, expected_text):
    workbook = build_workbook(CELLS | {"option_1_sv": value})
    workbook.active["B2"].number_format = number_format

    assert read_cells(read_xlsx, save_workbook(workbook))[0]["option_1_sv"] == expected_text


def test_table_is_found_below_a_title_on_a_later_sheet():
    workbook = build_workbook(CELLS)
    workbook.active.insert_rows(1, 2)
    workbook.active["A1"] = "Frågor"
    workbook.create_sheet("Läs först", 0).append(["Instruktioner"])

    assert read_cells(read_xlsx, save_workbook(workbook)) == [CELLS]


def test_second_sheet_with_a_table_is_refused():
    workbook = build_workbook(CELLS)
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(InvalidFileError, match="Import one sheet per file"):
        read_cells(read_xlsx, save_workbook(workbook))


def test_damaged_workbook_explains_how_to_save():
    with pytest.raises(InvalidFileError, match="The file is damaged"):
        read_cells(read_xlsx, save_workbook(build_workbook(CELLS))[:1000])


def test_too_many_rows_are_refused():
    with pytest.raises(InvalidFileError, match="exceeds 30,000 rows"):
        read_cells(read_csv, SWEDISH_CSV.encode() + b"A;B\n" * MAX_ROW_COUNT)


async def test_oversized_file_is_refused(import_table):
    with pytest.raises(InvalidFileError, match="exceeds 40 MB"):
        await import_table("schools", bytes(MAX_FILE_MEGABYTES * 1024 * 1024 + 1))


def test_formula_stays_text_in_a_csv_export():
    assert b'"\'=1+1"' in write_csv(COLUMNS, [CELLS | {"text_sv": "=1+1"}])


@pytest.mark.parametrize("text", ["<r>A & B</r>", "_x0041_", "A\x0bB", "'=1"])
def test_text_that_resembles_markup_survives_an_xlsx_export(text):
    rows = [CELLS | {"text_sv": text}]

    assert read_cells(read_xlsx, write_xlsx(COLUMNS, rows)) == rows


def test_formula_stays_text_in_an_xlsx_export():
    content = write_xlsx(COLUMNS, [CELLS | {"text_sv": "=1+1"}])

    cell = load_workbook(BytesIO(content)).active["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")
