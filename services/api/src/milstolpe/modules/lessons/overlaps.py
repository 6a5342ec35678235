"""Overlap checks. A result holds only while the user's row is locked."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, SlotConflict
from milstolpe.modules.lessons.errors import OverlapError
from milstolpe.modules.lessons.models import MAX_SLOT_DURATION_MIN, LessonSlot, SlotStatus


async def list_conflicts(
    db_session: AsyncSession, *filters: ColumnElement[bool], starts_at: datetime, ends_at: datetime
) -> list[SlotConflict]:
    """Return the slots that match `filters` and overlap, by start. Adjacent slots do not."""
    slots = await db_session.scalars(
        select(LessonSlot)
        .where(
            *filters,
            LessonSlot.status != SlotStatus.CANCELLED,
            LessonSlot.starts_at < ends_at,
            LessonSlot.ends_at > starts_at,
            # Implied by the line above, but lets the index skip the user's history.
            LessonSlot.starts_at > starts_at - timedelta(minutes=MAX_SLOT_DURATION_MIN),
        )
        .order_by(LessonSlot.starts_at)
    )
    return [
        SlotConflict(slot_id=slot.id, start=slot.starts_at, duration_min=slot.duration_min)
        for slot in slots
    ]


def find_conflict(
    candidates: list[SlotConflict], *, starts_at: datetime, ends_at: datetime
) -> SlotConflict | None:
    for candidate in candidates:
        candidate_end = candidate.start + timedelta(minutes=candidate.duration_min)
        if candidate.start < ends_at and candidate_end > starts_at:
            return candidate
    return None


async def check_no_overlap(
    db_session: AsyncSession,
    *,
    slot_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    instructor_id: UUID | None = None,
    student_id: UUID | None = None,
) -> None:
    """Raise OverlapError if a given user has a slot other than `slot_id` at that time."""
    for column, user_id, reason in (
        (LessonSlot.instructor_id, instructor_id, ErrorReason.INSTRUCTOR_OVERLAP),
        (LessonSlot.student_id, student_id, ErrorReason.STUDENT_OVERLAP),
    ):
        if user_id is None:
            continue
        filters = (column == user_id, LessonSlot.id != slot_id)
        conflicts = await list_conflicts(db_session, *filters, starts_at=starts_at, ends_at=ends_at)
        if conflicts:
            raise OverlapError(reason, conflicts[0])
