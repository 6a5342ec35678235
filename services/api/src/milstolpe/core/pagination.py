"""Keyset pagination: a cursor holds the sort values of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, JsonValue, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Date, Integer, LargeBinary, String, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from milstolpe.core.database import ColumnRow, ColumnSelect, Reader
from milstolpe.core.errors import FieldReason, InvalidFieldError
from milstolpe.core.models import UtcDateTime
from milstolpe.core.schemas import ApiModel, CalendarDate, Instant, Text

ItemT = TypeVar("ItemT")
SortColumn = InstrumentedAttribute[Any]

PageLimit = Annotated[int, Field(ge=1, le=500)]

ROW_LIMIT = bindparam("row_limit", type_=Integer)

CURSOR_ADAPTER = TypeAdapter(list[JsonValue])
VALUE_ADAPTER_BY_COLUMN_TYPE: dict[type, TypeAdapter[Any]] = {
    Uuid: TypeAdapter(UUID),
    UtcDateTime: TypeAdapter(Instant),
    Date: TypeAdapter(CalendarDate),
    Integer: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    String: TypeAdapter(Text),
    LargeBinary: TypeAdapter(bytes),
}


class PageQuery(ApiModel):
    """Query parameters of a list route. Subclass it to add filters."""

    cursor: Text | None = None
    limit: PageLimit = 50


class Page(ApiModel, Generic[ItemT]):
    """Subclass it to name the schema: `class SchoolPage(Page[SchoolSummary])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def parse_sort_value(column: SortColumn, value: JsonValue) -> object:
    for column_type, adapter in VALUE_ADAPTER_BY_COLUMN_TYPE.items():
        if isinstance(column.type, column_type):
            return adapter.validate_python(value)
    raise TypeError(f"Sort column {column.key} has the unsupported type {column.type!r}")


def decode_cursor(cursor: str, columns: Sequence[SortColumn]) -> tuple[object, ...]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return tuple(
            parse_sort_value(column, value) for column, value in zip(columns, values, strict=True)
        )
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", FieldReason.INVALID, "cursor is not a nextCursor value of this route"
        ) from error


def encode_cursor(row: ColumnRow, columns: Sequence[SortColumn]) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in columns])).decode()


class Paginator:
    """Fetches one page with one SQL statement.

    `statement` must select the `order_by` columns, which are not null and together unique. An
    instance that is reused, with `bindparam` for the values, saves constructing the statement.
    """

    def __init__(
        self, statement: ColumnSelect, *, order_by: Sequence[SortColumn], descending: bool = False
    ) -> None:
        self._order_by = order_by
        self._descending = descending
        ordering = [column.desc() if descending else column.asc() for column in order_by]
        self._statement = statement.order_by(*ordering).limit(ROW_LIMIT)

    async def fetch_rows(
        self, executor: AsyncSession | Reader, query: PageQuery, **parameters: object
    ) -> RowPage[ColumnRow]:
        statement = self._statement
        if query.cursor:
            sort_values = tuple_(*self._order_by)
            boundary = decode_cursor(query.cursor, self._order_by)
            statement = statement.where(
                sort_values < boundary if self._descending else sort_values > boundary
            )
        result = await executor.execute(statement, {**parameters, ROW_LIMIT.key: query.limit + 1})

        rows = result.all()
        items = rows[: query.limit]
        has_next_page = len(rows) > query.limit
        return RowPage(items, encode_cursor(items[-1], self._order_by) if has_next_page else None)

    async def fetch_page(
        self, executor: AsyncSession | Reader, query: PageQuery, **parameters: object
    ) -> RowPage[dict[str, Any]]:
        """Key the rows by column name, ready for `Page.model_validate`."""
        page = await self.fetch_rows(executor, query, **parameters)
        column_names = page.items[0]._fields if page.items else ()
        items = [dict(zip(column_names, row, strict=True)) for row in page.items]
        return RowPage(items, page.next_cursor)


async def fetch_page(
    executor: AsyncSession | Reader,
    statement: ColumnSelect,
    *,
    query: PageQuery,
    order_by: Sequence[SortColumn],
    descending: bool = False,
) -> RowPage[dict[str, Any]]:
    """Use a `Paginator` once."""
    paginator = Paginator(statement, order_by=order_by, descending=descending)
    return await paginator.fetch_page(executor, query)
