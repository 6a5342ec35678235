"""Reads the cells of a workbook as the text that the editor typed."""

import re
from collections.abc import Iterator, Sequence
from contextlib import closing
from datetime import date, time, timedelta
from decimal import Decimal
from typing import BinaryIO, Protocol, cast
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.utils.escape import unescape

from milstolpe.back_office.spreadsheets.header import Header, check_header, find_header
from milstolpe.back_office.spreadsheets.limits import (
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_MEGABYTES,
    FileTooLargeError,
)
from milstolpe.back_office.spreadsheets.rows import build_rows
from milstolpe.back_office.spreadsheets.tables import Column, InvalidFileError, Problem, Row
from milstolpe.modules.media.course_uploads import MEGABYTE

DECIMAL_PLACES_PATTERN = re.compile(r"0\.(0+)")
ESCAPED_CONTROL_CHARACTER_PATTERN = re.compile(r"_x00[01][0-9A-F]_")

DATE_CAUSE = "Excel made this a date or a time. Format the cell as text and type it again."
UNREADABLE_CAUSE = (
    "The file is damaged, protected by a password or not a workbook. "
    "In Excel, choose Save As and “Excel Workbook (.xlsx)”."
)


class SheetCell(Protocol):
    value: object
    number_format: str


class ReadOnlySheet(Protocol):
    """A worksheet in read-only mode, whose class openpyxl does not export."""

    title: str
    max_row: int | None
    values: Iterator[Sequence[object]]

    def reset_dimensions(self) -> None: ...

    def iter_rows(self, min_row: int) -> Iterator[Sequence[SheetCell]]: ...


def read_xlsx(stream: BinaryIO, columns: Sequence[Column]) -> tuple[Header, list[Row]]:
    try:
        with ZipFile(stream) as archive:
            byte_count = sum(entry.file_size for entry in archive.infolist())
        if byte_count > MAX_UNCOMPRESSED_MEGABYTES * MEGABYTE:
            raise FileTooLargeError(f"{MAX_UNCOMPRESSED_MEGABYTES} MB when uncompressed")
        with closing(load_workbook(stream, read_only=True, data_only=True)) as workbook:
            sheet, header = find_sheet(workbook, columns)
            return header, build_rows(read_records(sheet, header), header)
    except InvalidFileError:
        raise
    # zipfile, the XML parser and openpyxl have no common exception type for corrupt data.
    except Exception as error:
        raise InvalidFileError(Problem(UNREADABLE_CAUSE)) from error


def find_sheet(workbook: Workbook, columns: Sequence[Column]) -> tuple[ReadOnlySheet, Header]:
    """Return the worksheet that holds the table. Others may hold notes."""
    sheets = cast(list[ReadOnlySheet], workbook.worksheets)
    declared_row_counts = {sheet: sheet.max_row or 0 for sheet in sheets}
    headers = {}
    for sheet in sheets:
        # Some programs declare a range smaller than the data, which would hide rows.
        sheet.reset_dimensions()
        headers[sheet] = find_header(sheet.values, columns)
    titles = [sheet.title for sheet in sheets if not headers[sheet].list_missing_names(columns)]
    if len(titles) > 1:
        cause = f"The sheets {', '.join(titles)} each hold a table. Import one sheet per file."
        raise InvalidFileError(Problem(cause))
    sheet = max(sheets, key=lambda sheet: headers[sheet].match_count)
    check_header(headers[sheet], columns)
    if declared_row_counts[sheet] - headers[sheet].row_number > MAX_ROW_COUNT:
        raise FileTooLargeError(f"{MAX_ROW_COUNT:,} rows, counting empty rows with formatting")
    return sheet, headers[sheet]


def read_records(sheet: ReadOnlySheet, header: Header) -> Iterator[list[str]]:
    problems = []
    first_row_number = header.row_number + 1
    for row_number, cells in enumerate(sheet.iter_rows(first_row_number), first_row_number):
        record = []
        for index, cell in enumerate(cells):
            column_name = header.column_name_by_index.get(index, "")
            if column_name and isinstance(cell.value, date | time | timedelta):
                problems.append(Problem(DATE_CAUSE, row_number, column_name))
            record.append(format_cell(cell, column_name))
        yield record
    if problems:
        raise InvalidFileError(*problems)


def format_cell(cell: SheetCell, column_name: str) -> str:
    """A number gets a decimal comma, except in an English column."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return ESCAPED_CONTROL_CHARACTER_PATTERN.sub(lambda match: unescape(match[0]), str(value))
    text = format_number(value, cell.number_format)
    return text if column_name.endswith("_en") else text.replace(".", ",")


def format_number(value: float, number_format: str) -> str:
    """Excel stores "50 %" as 0.5 and "1,0" as 1, and keeps the rest in `number_format`."""
    if "%" in number_format:
        return f"{format_number(value * 100, number_format.replace('%', ''))} %"
    grouping = "," if "#,##0" in number_format else ""
    match = DECIMAL_PLACES_PATTERN.search(number_format)
    precision = f".{len(match[1])}" if match else ""
    # Excel shows 15 significant digits.
    number = Decimal(f"{value:.15g}")
    return f"{number:{grouping}{precision}f}".replace(",", " ")
