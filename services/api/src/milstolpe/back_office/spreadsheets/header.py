"""Finds the header row, which may stand below a title."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from milstolpe.back_office.spreadsheets.tables import Column, InvalidFileError, Problem
from milstolpe.core.search import build_search_text

MAX_HEADER_ROW_NUMBER = 20


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: Sequence[str]
    column_name_by_index: dict[int, str]

    @property
    def match_count(self) -> int:
        return len(self.column_name_by_index)

    @property
    def ignored_headings(self) -> list[str]:
        return [
            heading
            for index, heading in enumerate(self.headings)
            if heading and index not in self.column_name_by_index
        ]

    def has_heading(self, index: int) -> bool:
        return index < len(self.headings) and bool(self.headings[index])

    def list_missing_names(self, columns: Sequence[Column]) -> list[str]:
        names = self.column_name_by_index.values()
        return [
            column.name for column in columns if not (column.is_optional or column.name in names)
        ]


def normalize_heading(heading: str) -> str:
    """Make "Option 1 (SV)" equal to "option_1_sv"."""
    return "".join(filter(str.isalnum, build_search_text(heading)))


def find_header(records: Iterable[Sequence[object]], columns: Sequence[Column]) -> Header:
    """Return the row near the top that names the most `columns`."""
    name_by_heading = {
        normalize_heading(heading): column.name
        for column in columns
        for heading in (column.name, *column.aliases)
    }
    best_header = Header(0, [], {})
    for row_number, record in enumerate(islice(records, MAX_HEADER_ROW_NUMBER), 1):
        headings = [str(value or "").strip() for value in record]
        column_name_by_index = {
            index: name_by_heading[heading]
            for index, heading in enumerate(map(normalize_heading, headings))
            if heading in name_by_heading
        }
        if len(column_name_by_index) > best_header.match_count:
            best_header = Header(row_number, headings, column_name_by_index)
    return best_header


def check_header(header: Header, columns: Sequence[Column]) -> None:
    missing_names = header.list_missing_names(columns)
    if header.match_count == 0:
        cause = f"No header row was found. It must name the columns {', '.join(missing_names)}."
        raise InvalidFileError(Problem(cause))
    names = list(header.column_name_by_index.values())
    repeated_names = [column.name for column in columns if names.count(column.name) > 1]
    problems = [
        *(Problem("The column is missing.", header.row_number, name) for name in missing_names),
        *(Problem("The column occurs twice.", header.row_number, name) for name in repeated_names),
    ]
    if problems:
        raise InvalidFileError(*problems)
