import csv
from collections.abc import Iterator, Sequence
from io import TextIOWrapper
from itertools import islice
from typing import BinaryIO, TextIO

from milstolpe.back_office.spreadsheets.header import Header, check_header, find_header
from milstolpe.back_office.spreadsheets.limits import MAX_ROW_COUNT, FileTooLargeError
from milstolpe.back_office.spreadsheets.rows import build_rows
from milstolpe.back_office.spreadsheets.tables import Column, InvalidFileError, Problem, Row

DELIMITERS = ";,\t|"

ENCODING_CAUSE = (
    "The file is not UTF-8 text. In Excel, choose Save As and “CSV UTF-8” "
    "or “Excel Workbook (.xlsx)”."
)
QUOTING_CAUSE = "A cell is too long, or starts with a quotation mark and does not end with one."


def read_csv(stream: BinaryIO, columns: Sequence[Column]) -> tuple[Header, list[Row]]:
    """The delimiter is the one that splits a row near the top into the most column names."""
    text = TextIOWrapper(stream, encoding="utf-8-sig", newline="")
    try:
        headers = {
            delimiter: find_header(read_records(text, delimiter, is_strict=False), columns)
            for delimiter in DELIMITERS
        }
        delimiter = max(headers, key=lambda delimiter: headers[delimiter].match_count)
        header = headers[delimiter]
        check_header(header, columns)
        # Counting is much faster than building rows, so an oversized file is refused first.
        records = islice(read_records(text, delimiter), header.row_number, None)
        if sum(map(any, records)) > MAX_ROW_COUNT:
            raise FileTooLargeError(f"{MAX_ROW_COUNT:,} rows")
        records = islice(read_records(text, delimiter), header.row_number, None)
        return header, build_rows(records, header)
    except UnicodeDecodeError as error:
        raise InvalidFileError(Problem(ENCODING_CAUSE)) from error
    finally:
        text.detach()


def read_records(text: TextIO, delimiter: str, *, is_strict: bool = True) -> Iterator[list[str]]:
    """Read from the start. Without `is_strict`, an unclosed quote absorbs the following rows."""
    text.seek(0)
    row_number = 1
    try:
        for record in csv.reader(
            text, delimiter=delimiter, skipinitialspace=True, strict=is_strict
        ):
            yield record
            row_number += 1
    except csv.Error as error:
        raise InvalidFileError(Problem(QUOTING_CAUSE, row_number)) from error
