"""Lists slots, limited to those that the caller may see."""

from collections.abc import Callable
from functools import cache

from sqlalchemy import Date, func, select

from milstolpe.core.clock import STOCKHOLM
from milstolpe.core.database import ColumnRow, ColumnSelect, Database, Reader
from milstolpe.core.pagination import Paginator, RowPage
from milstolpe.core.responses import JsonObject
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.tokens import TokenClaims
from milstolpe.modules.lessons import list_filters
from milstolpe.modules.lessons.list_filters import SlotFilters, apply_filters
from milstolpe.modules.lessons.models import LessonSlot
from milstolpe.modules.lessons.schemas import OpenDayRead, SlotQuery
from milstolpe.modules.lessons.serializers import serialize_open_slot, serialize_slot
from milstolpe.modules.lessons.statements import OPEN_SLOT_STATEMENT, SLOT_STATEMENT
from milstolpe.modules.schools.dependencies import get_current_caller, require_staff
from milstolpe.modules.users.models import Role

START_DATE = func.date(func.timezone(STOCKHOLM.key, LessonSlot.starts_at), type_=Date)
SLOT_COUNT_BY_DATE_STATEMENT = (
    select(START_DATE, func.count()).group_by(START_DATE).order_by(START_DATE)
)


@cache
def get_paginator(statement: ColumnSelect, *filter_names: str, descending: bool) -> Paginator:
    return Paginator(
        apply_filters(statement, *filter_names),
        order_by=[LessonSlot.starts_at, LessonSlot.id],
        descending=descending,
    )


async def fetch_caller_rows(
    reader: Reader,
    statement: ColumnSelect,
    filters: SlotFilters,
    *,
    claims: TokenClaims,
    query: SlotQuery,
) -> RowPage[ColumnRow]:
    """Authenticate and list in one statement: `filters` must match nothing for a revoked token."""
    paginator = get_paginator(statement, *filters, descending=query.newest_first)
    page = await paginator.fetch_rows(
        reader, query, auth_session_id=claims.auth_session_id, **filters
    )
    if not page.items:
        await auth_service.check_auth_session(reader, claims=claims)
    return page


async def fetch_staff_rows(
    database: Database, *, claims: TokenClaims, query: SlotQuery
) -> RowPage[ColumnRow]:
    async with database.begin_transaction() as db_session:
        staff = require_staff(await get_current_caller(claims, db_session))
        filters = await list_filters.build_staff_filters(db_session, staff=staff, query=query)
        paginator = get_paginator(SLOT_STATEMENT, *filters, descending=query.newest_first)
        return await paginator.fetch_rows(db_session, query, **filters)


def serialize_page(
    page: RowPage[ColumnRow], serialize_row: Callable[[ColumnRow], JsonObject]
) -> JsonObject:
    return {"items": [serialize_row(row) for row in page.items], "nextCursor": page.next_cursor}


async def list_slots(database: Database, *, claims: TokenClaims, query: SlotQuery) -> JsonObject:
    """Return the JSON form of `SlotPage`. Raise InvalidTokenError for a revoked token."""
    if query.open:
        filters = list_filters.build_open_slot_filters(claims, query)
        page = await fetch_caller_rows(
            database.reader, OPEN_SLOT_STATEMENT, filters, claims=claims, query=query
        )
        return serialize_page(page, serialize_open_slot)

    if claims.role is Role.STUDENT and query.student_id in (None, claims.user_id):
        filters = list_filters.build_own_lesson_filters(query)
        page = await fetch_caller_rows(
            database.reader, SLOT_STATEMENT, filters, claims=claims, query=query
        )
    else:
        page = await fetch_staff_rows(database, claims=claims, query=query)
    return serialize_page(page, serialize_slot)


async def list_open_days(
    reader: Reader, *, claims: TokenClaims, query: SlotQuery
) -> list[OpenDayRead]:
    await auth_service.check_auth_session(reader, claims=claims)
    filters = list_filters.build_open_slot_filters(claims, query)
    rows = await reader.execute(
        apply_filters(SLOT_COUNT_BY_DATE_STATEMENT, *filters),
        filters | {"auth_session_id": claims.auth_session_id},
    )
    return [OpenDayRead(date=date, open_slot_count=slot_count) for date, slot_count in rows]
