"""Lists slots, limited to those that the caller may see.

These are the most frequent requests, so each combination of filters is constructed only once.
"""

from collections import Counter
from datetime import date, timedelta
from functools import cache

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import STOCKHOLM, combine_local_time, get_now
from milstolpe.core.pagination import ColumnSelect, Paginator
from milstolpe.modules.lessons import access
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import OpenDayRead, SlotPage, SlotQuery
from milstolpe.modules.lessons.statements import OPEN_SLOT_STATEMENT, SLOT_STATEMENT
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller, require_staff

# Each condition is keyed by the name of its bind parameter.
CONDITION_BY_FILTER_NAME = {
    "school_id": LessonSlot.school_id == bindparam("school_id"),
    "student_id": LessonSlot.student_id == bindparam("student_id"),
    "instructor_id": LessonSlot.instructor_id == bindparam("instructor_id"),
    "category": LessonSlot.category == bindparam("category"),
    "status": LessonSlot.status == bindparam("status"),
    "starts_from": LessonSlot.starts_at >= bindparam("starts_from"),
    "starts_before": LessonSlot.starts_at < bindparam("starts_before"),
    "open_after": and_(
        LessonSlot.status == SlotStatus.OPEN, LessonSlot.starts_at > bindparam("open_after")
    ),
    "booked_until": and_(
        LessonSlot.status == SlotStatus.BOOKED, LessonSlot.starts_at <= bindparam("booked_until")
    ),
}

SLOT_COUNT_BY_START_STATEMENT = (
    select(LessonSlot.starts_at, func.count())
    .group_by(LessonSlot.starts_at)
    .order_by(LessonSlot.starts_at)
)

# The values of the conditions that apply, keyed as in CONDITION_BY_FILTER_NAME.
SlotFilters = dict[str, object]


@cache
def apply_filters(statement: ColumnSelect, *filter_names: str) -> ColumnSelect:
    return statement.where(*(CONDITION_BY_FILTER_NAME[name] for name in filter_names))


@cache
def get_paginator(statement: ColumnSelect, *, descending: bool) -> Paginator:
    return Paginator(
        statement, order_by=[LessonSlot.starts_at, LessonSlot.id], descending=descending
    )


def build_query_filters(query: SlotQuery) -> SlotFilters:
    """These filters only narrow the slots that the caller may see."""
    filters: SlotFilters = {}
    if query.instructor_id:
        filters["instructor_id"] = query.instructor_id
    if query.category:
        filters["category"] = query.category
    if query.status:
        filters["status"] = query.status
    if query.needs_feedback:
        filters["booked_until"] = get_now()
    if query.from_date:
        filters["starts_from"] = combine_local_time(query.from_date)
    if query.to_date:
        filters["starts_before"] = combine_local_time(query.to_date + timedelta(days=1))
    return filters


def build_open_slot_filters(caller: Caller, query: SlotQuery) -> SlotFilters:
    """Match nothing for a student without an active link."""
    filters: SlotFilters = {"school_id": caller.school_id, "open_after": get_now()}
    if query.category is None and caller.user.active_category and not caller.user.is_staff:
        filters["category"] = caller.user.active_category
    return filters


async def build_lesson_filters(
    db_session: AsyncSession, *, caller: Caller, query: SlotQuery
) -> SlotFilters:
    if not caller.user.is_staff and query.student_id in (None, caller.user.id):
        return {"student_id": caller.user.id}

    staff = require_staff(caller)
    if query.student_id:
        student = await school_service.get_linked_student(
            db_session, school_id=staff.school_id, student_id=query.student_id
        )
        return {"school_id": staff.school_id, "student_id": student.id}
    if query.all_instructors or query.instructor_id:
        access.check_schedule_access(staff, query.instructor_id)
        return {"school_id": staff.school_id}
    return {"school_id": staff.school_id, "instructor_id": staff.user.id}


async def list_slots(db_session: AsyncSession, *, caller: Caller, query: SlotQuery) -> SlotPage:
    filters = build_query_filters(query)
    if query.open:
        filters |= build_open_slot_filters(caller, query)
        statement = apply_filters(OPEN_SLOT_STATEMENT, *filters)
    else:
        filters |= await build_lesson_filters(db_session, caller=caller, query=query)
        statement = apply_filters(SLOT_STATEMENT, *filters)
    paginator = get_paginator(statement, descending=query.newest_first)
    return SlotPage.model_validate(await paginator.fetch_page(db_session, query, **filters))


async def list_open_days(
    db_session: AsyncSession, *, caller: Caller, query: SlotQuery
) -> list[OpenDayRead]:
    filters = build_query_filters(query) | build_open_slot_filters(caller, query)
    rows = await db_session.execute(apply_filters(SLOT_COUNT_BY_START_STATEMENT, *filters), filters)
    count_by_date: Counter[date] = Counter()
    for start, slot_count in rows:
        count_by_date[start.astimezone(STOCKHOLM).date()] += slot_count
    return [OpenDayRead(date=day, open_slot_count=count) for day, count in count_by_date.items()]
