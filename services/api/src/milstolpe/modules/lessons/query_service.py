"""Reads single slots, limited to those that the caller may see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.lessons import feedback_service
from milstolpe.modules.lessons.errors import SlotNotFoundError
from milstolpe.modules.lessons.models import LessonCancellation, LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import (
    CancellationRead,
    FeedbackRead,
    SlotDetail,
    SlotRead,
)
from milstolpe.modules.lessons.serializers import serialize_slot
from milstolpe.modules.lessons.statements import (
    LESSON_STATUSES,
    SLOT_STATEMENT,
    Student,
)
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller
from milstolpe.modules.users.models import User


async def find_first_slot(
    db_session: AsyncSession, *filters: ColumnElement[bool]
) -> SlotRead | None:
    result = await db_session.execute(
        SLOT_STATEMENT.where(*filters).order_by(LessonSlot.starts_at).limit(1)
    )
    row = result.first()
    return None if row is None else SlotRead.model_validate(serialize_slot(row))


async def load_slots(db_session: AsyncSession, *, slot_ids: Collection[UUID]) -> list[SlotRead]:
    """Build the response for slots that the caller has just changed. Checks no access."""
    rows = await db_session.execute(
        SLOT_STATEMENT.where(LessonSlot.id.in_(slot_ids)).order_by(LessonSlot.starts_at)
    )
    return [SlotRead.model_validate(serialize_slot(row)) for row in rows]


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
