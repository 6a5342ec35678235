"""Reads slots, limited to those that the caller may see."""

from collections import Counter
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import STOCKHOLM, combine_local_time, get_now
from milstolpe.core.pagination import fetch_page
from milstolpe.modules.lessons import access, feedback_service
from milstolpe.modules.lessons.errors import SlotNotFoundError
from milstolpe.modules.lessons.models import LessonCancellation, LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import (
    CancellationRead,
    FeedbackRead,
    OpenDayRead,
    SlotDetail,
    SlotPage,
    SlotQuery,
    SlotRead,
)
from milstolpe.modules.lessons.statements import (
    LESSON_STATUSES,
    OPEN_SLOT_STATEMENT,
    SLOT_STATEMENT,
    Student,
)
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller, require_staff
from milstolpe.modules.users.models import User

SlotFilters = list[ColumnElement[bool]]


def build_query_filters(query: SlotQuery) -> SlotFilters:
    """These filters only narrow the slots that the caller may see."""
    filters: SlotFilters = []
    if query.instructor_id:
        filters.append(LessonSlot.instructor_id == query.instructor_id)
    if query.category:
        filters.append(LessonSlot.category == query.category)
    if query.status:
        filters.append(LessonSlot.status == query.status)
    if query.needs_feedback:
        filters += [LessonSlot.status == SlotStatus.BOOKED, LessonSlot.starts_at <= get_now()]
    if query.from_date:
        filters.append(LessonSlot.starts_at >= combine_local_time(query.from_date))
    if query.to_date:
        filters.append(LessonSlot.starts_at < combine_local_time(query.to_date + timedelta(days=1)))
    return filters


def build_open_slot_filters(caller: Caller, query: SlotQuery) -> SlotFilters:
    """Match nothing for a student without an active link."""
    filters = [
        LessonSlot.school_id == caller.school_id,
        LessonSlot.status == SlotStatus.OPEN,
        LessonSlot.starts_at > get_now(),
    ]
    if query.category is None and caller.user.active_category and not caller.user.is_staff:
        filters.append(LessonSlot.category == caller.user.active_category)
    return filters


async def build_lesson_filters(
    db_session: AsyncSession, *, caller: Caller, query: SlotQuery
) -> SlotFilters:
    if not caller.user.is_staff and query.student_id in (None, caller.user.id):
        return [LessonSlot.student_id == caller.user.id]

    staff = require_staff(caller)
    is_at_school = LessonSlot.school_id == staff.school_id
    if query.student_id:
        student = await school_service.get_linked_student(
            db_session, school_id=staff.school_id, student_id=query.student_id
        )
        return [is_at_school, LessonSlot.student_id == student.id]
    if query.all_instructors or query.instructor_id:
        access.check_schedule_access(staff, query.instructor_id)
        return [is_at_school]
    return [is_at_school, LessonSlot.instructor_id == staff.user.id]


async def list_slots(db_session: AsyncSession, *, caller: Caller, query: SlotQuery) -> SlotPage:
    if query.open:
        statement = OPEN_SLOT_STATEMENT
        filters = build_open_slot_filters(caller, query)
    else:
        statement = SLOT_STATEMENT
        filters = await build_lesson_filters(db_session, caller=caller, query=query)
    page = await fetch_page(
        db_session,
        statement.where(*filters, *build_query_filters(query)),
        query=query,
        order_by=[LessonSlot.starts_at, LessonSlot.id],
        descending=query.newest_first,
    )
    return SlotPage.model_validate(page)


async def list_open_days(
    db_session: AsyncSession, *, caller: Caller, query: SlotQuery
) -> list[OpenDayRead]:
    starts = await db_session.scalars(
        select(LessonSlot.starts_at)
        .where(*build_open_slot_filters(caller, query), *build_query_filters(query))
        .order_by(LessonSlot.starts_at)
    )
    count_by_date = Counter(start.astimezone(STOCKHOLM).date() for start in starts)
    return [OpenDayRead(date=day, open_slot_count=count) for day, count in count_by_date.items()]


async def find_first_slot(
    db_session: AsyncSession, *filters: ColumnElement[bool]
) -> SlotRead | None:
    result = await db_session.execute(
        SLOT_STATEMENT.where(*filters).order_by(LessonSlot.starts_at).limit(1)
    )
    row = result.first()
    return None if row is None else SlotRead.model_validate(row)


async def load_slots(db_session: AsyncSession, *, slot_ids: Collection[UUID]) -> list[SlotRead]:
    """Build the response for slots that the caller has just changed. Checks no access."""
    rows = await db_session.execute(
        SLOT_STATEMENT.where(LessonSlot.id.in_(slot_ids)).order_by(LessonSlot.starts_at)
    )
    return [SlotRead.model_validate(row) for row in rows]


async def load_slot(db_session: AsyncSession, *, slot_id: UUID) -> SlotRead:
    [slot] = await load_slots(db_session, slot_ids=[slot_id])
    return slot


async def list_cancellations(
    db_session: AsyncSession, *, slot_id: UUID, caller: Caller
) -> list[CancellationRead]:
    statement = (
        select(
            LessonCancellation.__table__,
            Student.display_name.label("student_name"),
            User.display_name.label("cancelled_by_name"),
        )
        .join_from(LessonCancellation, Student, Student.id == LessonCancellation.student_id)
        .outerjoin(User, User.id == LessonCancellation.cancelled_by_id)
        .where(LessonCancellation.slot_id == slot_id)
        .order_by(LessonCancellation.cancelled_at.desc())
    )
    if not caller.user.is_staff:
        statement = statement.where(LessonCancellation.student_id == caller.user.id)
    return [CancellationRead.model_validate(row) for row in await db_session.execute(statement)]


def match_visible_slots(caller: Caller) -> ColumnElement[bool]:
    """Staff see their school's slots. A student sees their own and their school's open ones."""
    is_at_school = LessonSlot.school_id == caller.school_id
    if caller.user.is_staff:
        return is_at_school
    is_open = and_(is_at_school, LessonSlot.status == SlotStatus.OPEN)
    return or_(LessonSlot.student_id == caller.user.id, is_open)


async def get_slot_detail(db_session: AsyncSession, *, slot_id: UUID, caller: Caller) -> SlotDetail:
    slot = await find_first_slot(db_session, LessonSlot.id == slot_id, match_visible_slots(caller))
    if slot is None:
        raise SlotNotFoundError(slot_id)
    is_same_training = and_(
        LessonSlot.student_id.is_not(None),
        LessonSlot.student_id == slot.student_id,
        LessonSlot.school_id == slot.school_id,
        LessonSlot.category == slot.category,
        LessonSlot.status.in_(LESSON_STATUSES),
    )
    school = await school_service.get_school(db_session, school_id=slot.school_id)
    feedback = await feedback_service.find_feedback(db_session, slot_id=slot_id)
    return SlotDetail(
        **dict(slot),
        school_phone=school.phone,
        plan=await feedback_service.get_latest_plan(
            db_session, is_same_training, LessonSlot.starts_at < slot.start
        ),
        feedback=FeedbackRead.model_validate(feedback) if feedback else None,
        next_lesson=await find_first_slot(
            db_session, is_same_training, LessonSlot.starts_at > slot.start
        ),
        cancellations=await list_cancellations(db_session, slot_id=slot_id, caller=caller),
    )
