"""The description of a table, and the results of importing one."""

from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.inputs.validation import InvalidInputError

BATCH_SIZE = 250
MAX_LISTED_PROBLEMS = 100

# The text of each cell by its column's name.
Cells = dict[str, str]


@dataclass(frozen=True)
class Column:
    """A file may omit an optional column. Existing rows then keep their value."""

    name: str
    description: str
    is_optional: bool = False
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Row:
    """`number` is the row's number in a spreadsheet program."""

    number: int
    cells: Cells


def split_batches(rows: Sequence[Row]) -> list[Sequence[Row]]:
    """Flushing after each batch bounds memory use, and lets the event loop serve other requests."""
    return [rows[start : start + BATCH_SIZE] for start in range(0, len(rows), BATCH_SIZE)]


@dataclass(frozen=True)
class Problem:
    cause: str
    row_number: int | None = None
    column_name: str | None = None

    def __str__(self) -> str:
        if self.row_number is None:
            return self.cause
        column = f", column {self.column_name}" if self.column_name else ""
        return f"Row {self.row_number}{column}: {self.cause}"


class InvalidFileError(Exception):
    def __init__(self, *problems: Problem) -> None:
        self.problems = list(problems[:MAX_LISTED_PROBLEMS])
        if omitted_count := len(problems) - len(self.problems):
            self.problems.append(Problem(f"{omitted_count} more problems are not listed."))
        super().__init__("\n".join(map(str, self.problems)))


@dataclass(frozen=True)
class RowChange:
    """`differences` holds the old and new text by column, and is empty for a new row."""

    row_number: int
    title: str
    differences: dict[str, tuple[str, str]]

    def __str__(self) -> str:
        verb = "update" if self.differences else "create"
        lines = [f"  {name}: {old!r} -> {new!r}" for name, (old, new) in self.differences.items()]
        return "\n".join([f"Row {self.row_number}: {verb} {self.title!r}", *lines])


@dataclass
class ImportReport:
    ignored_headings: list[str]
    changes: list[RowChange] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0

    def record_row(self, row: Row, *, title: str, old_cells: Cells, new_cells: Cells) -> None:
        """`old_cells` is empty for a new row."""
        if old_cells == new_cells:
            self.unchanged_count += 1
            return
        if old_cells:
            self.updated_count += 1
        else:
            self.created_count += 1
        differences = {
            name: (text, new_cells[name])
            for name, text in old_cells.items()
            if text != new_cells[name]
        }
        self.changes.append(RowChange(row.number, title, differences))

    @contextmanager
    def collect_problems(self, row: Row) -> Iterator[None]:
        try:
            yield
        except InvalidInputError as error:
            for column_name, cause in error.message_by_field.items():
                self.problems.append(Problem(cause, row.number, column_name))

    def __str__(self) -> str:
        return (
            f"{self.created_count} created, {self.updated_count} updated, "
            f"{self.unchanged_count} unchanged"
        )


@dataclass(frozen=True)
class Table:
    name: str
    columns: Sequence[Column]
    export_rows: Callable[[AsyncSession], Awaitable[list[Cells]]]
    import_rows: Callable[[AsyncSession, Sequence[Row], ImportReport], Awaitable[None]]
