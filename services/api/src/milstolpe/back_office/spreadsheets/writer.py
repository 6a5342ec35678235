import csv
from collections.abc import Iterable, Sequence
from io import BytesIO, StringIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from milstolpe.back_office.spreadsheets.cells import escape_formula
from milstolpe.back_office.spreadsheets.tables import Cells, Column

COLUMN_WIDTH = 28


def write_csv(columns: Sequence[Column], rows: Iterable[Cells]) -> bytes:
    """Use semicolons and a byte-order mark, which Swedish Excel expects."""
    output = StringIO()
    writer = csv.writer(output, delimiter=";", quoting=csv.QUOTE_ALL)
    writer.writerow(column.name for column in columns)
    writer.writerows([escape_formula(cells[column.name]) for column in columns] for cells in rows)
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(columns: Sequence[Column], rows: Iterable[Cells]) -> bytes:
    """Format all columns as text, so that Excel converts nothing that an editor types."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Milstolpe")
    sheet.freeze_panes = "A2"
    for column_number in range(1, len(columns) + 1):
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = COLUMN_WIDTH
        dimension.number_format = FORMAT_TEXT

    def create_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(sheet, escape_xlsx_text(text))
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
        return cell

    heading_cells = [create_text_cell(column.name) for column in columns]
    for cell in heading_cells:
        cell.font = Font(bold=True)
    sheet.append(heading_cells)
    for cells in rows:
        sheet.append([create_text_cell(cells[column.name]) for column in columns])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def escape_xlsx_text(text: str) -> str:
    """Escape control characters, and an apostrophe that the import would otherwise remove."""
    escaped_text = escape_formula(text) if text.startswith("'") else text
    return ILLEGAL_CHARACTERS_RE.sub(lambda match: f"_x{ord(match[0]):04X}_", escaped_text)


WRITER_BY_SUFFIX = {".csv": write_csv, ".xlsx": write_xlsx}
