import csv
from collections.abc import Iterable, Sequence
from io import BytesIO, StringIO

from xlsxwriter import Workbook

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
    output = BytesIO()
    with Workbook(output) as workbook:
        sheet = workbook.add_worksheet("Milstolpe")
        sheet.set_column(
            0, len(columns) - 1, COLUMN_WIDTH, workbook.add_format({"num_format": "@"})
        )
        sheet.freeze_panes(1, 0)
        sheet.write_row(
            0, 0, [column.name for column in columns], workbook.add_format({"bold": True})
        )
        for row_index, cells in enumerate(rows, 1):
            for column_index, column in enumerate(columns):
                if text := cells[column.name]:
                    sheet.write_string(row_index, column_index, escape_xlsx_text(text))
    return output.getvalue()


def escape_xlsx_text(text: str) -> str:
    """A string cell is never evaluated, but the import would remove its leading apostrophe."""
    return escape_formula(text) if text.startswith("'") else text


WRITER_BY_SUFFIX = {".csv": write_csv, ".xlsx": write_xlsx}
