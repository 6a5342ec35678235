"""Assigns the cells below the header to their columns, for both file formats."""

from collections.abc import Iterable, Sequence

from openpyxl.cell.cell import ERROR_CODES

from milstolpe.back_office.spreadsheets.cells import normalize_text, unescape_formula
from milstolpe.back_office.spreadsheets.header import Header
from milstolpe.back_office.spreadsheets.limits import MAX_ROW_COUNT, FileTooLargeError
from milstolpe.back_office.spreadsheets.tables import InvalidFileError, Problem, Row

FORMULA_ERRORS = {*ERROR_CODES, "#NAMN?", "#VÄRDEFEL!", "#REFERENS!", "#SAKNAS!", "#DIVISION/0!"}


def find_text_problem(text: str) -> str | None:
    if text in FORMULA_ERRORS:
        return f"The cell holds the formula error {text}. Type its text again."
    if "\0" in text:
        return "The cell contains a NUL character."
    return None


def build_rows(records: Iterable[Sequence[str]], header: Header) -> list[Row]:
    """Skip empty rows and repetitions of the header."""
    rows: list[Row] = []
    problems = []
    for row_number, record in enumerate(records, header.row_number + 1):
        texts = [unescape_formula(normalize_text(text)) for text in record]
        if not any(texts) or texts == header.headings:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise FileTooLargeError(f"{MAX_ROW_COUNT:,} rows")
        cells = dict.fromkeys(header.column_name_by_index.values(), "")
        for index, text in enumerate(texts):
            if column_name := header.column_name_by_index.get(index):
                cells[column_name] = text
                if cause := find_text_problem(text):
                    problems.append(Problem(cause, row_number, column_name))
            elif text and not header.has_heading(index):
                cause = f"“{text}” stands in a column without a heading."
                problems.append(Problem(cause, row_number, str(index + 1)))
                break
        rows.append(Row(row_number, cells))
    if problems:
        raise InvalidFileError(*problems)
    return rows
