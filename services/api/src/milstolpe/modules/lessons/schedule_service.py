"""Creating, moving and deleting slots."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import STOCKHOLM, combine_local_time, get_now
from milstolpe.core.errors import ConflictError, ErrorReason
from milstolpe.core.idempotency import derive_request_id
from milstolpe.modules.lessons import access, notifier, overlaps
from milstolpe.modules.lessons.errors import OverlapError, SlotInPastError, SlotStatusError
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import (
    OccurrenceRead,
    SlotCreate,
    SlotRecurrence,
    SlotSeriesCreate,
    SlotUpdate,
)
from milstolpe.modules.schools.dependencies import StaffCaller
from milstolpe.modules.users import service as user_service


def list_weekly_starts(first_start: datetime, week_count: int) -> list[datetime]:
    """Repeat the Stockholm wall-clock time, also across a change to or from summer time."""
    local_start = first_start.astimezone(STOCKHOLM)
    return [
        combine_local_time(local_start.date() + timedelta(weeks=week_index), local_start.time())
        for week_index in range(week_count)
    ]


def list_series_starts(recurrence: SlotRecurrence) -> list[datetime]:
    interval = timedelta(minutes=recurrence.duration_min + recurrence.break_min)
    return [
        first_start + slot_index * interval
        for first_start in list_weekly_starts(recurrence.start, recurrence.week_count)
        for slot_index in range(recurrence.consecutive_count)
    ]


async def list_occurrences(
    db_session: AsyncSession,
    *,
    recurrence: SlotRecurrence,
    staff: StaffCaller,
    moved_slot_id: UUID | None = None,
) -> list[OccurrenceRead]:
    """Return each start with the slot it overlaps. The schedule stays locked until the commit."""
    instructor = await access.lock_managed_instructor(
        db_session, instructor_id=recurrence.instructor_id, staff=staff
    )
    starts = list_series_starts(recurrence)
    duration = timedelta(minutes=recurrence.duration_min)
    existing_slots = await overlaps.list_conflicts(
        db_session,
        LessonSlot.instructor_id == instructor.id,
        LessonSlot.id != moved_slot_id,
        starts_at=starts[0],
        ends_at=starts[-1] + duration,
    )
    return [
        OccurrenceRead(
            start=start,
            conflict=overlaps.find_conflict(
                existing_slots, starts_at=start, ends_at=start + duration
            ),
        )
        for start in starts
    ]


def derive_slot_id(request_id: UUID, start: datetime) -> UUID:
    return uuid5(request_id, start.isoformat())


async def store_slot_series(
    db_session: AsyncSession, *, series: SlotSeriesCreate, staff: StaffCaller, request_id: UUID
) -> list[LessonSlot]:
    if series.start <= get_now():
        raise SlotInPastError(series.start)
    occurrences = await list_occurrences(db_session, recurrence=series, staff=staff)
    conflicts = [occurrence.conflict for occurrence in occurrences if occurrence.conflict]
    free_starts = [occurrence.start for occurrence in occurrences if not occurrence.conflict]
    if conflicts and not (series.skip_conflicts and free_starts):
        raise OverlapError(ErrorReason.INSTRUCTOR_OVERLAP, conflicts[0])

    slots = [
        LessonSlot(
            id=derive_slot_id(request_id, start),
            school_id=staff.school_id,
            instructor_id=series.instructor_id or staff.user.id,
            category=series.category,
            starts_at=start,
            ends_at=start + timedelta(minutes=series.duration_min),
            place=series.place,
        )
        for start in free_starts
    ]
    db_session.add_all(slots)
    await db_session.flush()
    return slots


async def create_slot_series(
    db_session: AsyncSession,
    *,
    series: SlotSeriesCreate,
    staff: StaffCaller,
    client_id: UUID | None,
) -> list[LessonSlot]:
    """A repeat with the same `client_id` returns the slots that it created."""
    await access.lock_managed_instructor(
        db_session, instructor_id=series.instructor_id, staff=staff
    )
    request_id = derive_request_id(client_id, user_id=staff.user.id, body=series)
    slot_ids = [derive_slot_id(request_id, start) for start in list_series_starts(series)]
    stored_slots = await db_session.scalars(
        select(LessonSlot)
        .where(LessonSlot.id.in_(slot_ids), LessonSlot.school_id == staff.school_id)
        .order_by(LessonSlot.starts_at)
    )
    return list(stored_slots) or await store_slot_series(
        db_session, series=series, staff=staff, request_id=request_id
    )


async def create_slot(
    db_session: AsyncSession, *, values: SlotCreate, staff: StaffCaller, client_id: UUID | None
) -> LessonSlot:
    series = SlotSeriesCreate(**dict(values), week_count=1)
    [slot] = await create_slot_series(db_session, series=series, staff=staff, client_id=client_id)
    return slot


async def lock_slot_with_participants(
    db_session: AsyncSession, *, slot_id: UUID, new_instructor_id: UUID | None, staff: StaffCaller
) -> LessonSlot:
    """Users are locked before slots, so read the slot's users first and verify them afterwards."""
    unlocked_slot = access.require_managed_slot(
        await db_session.get(LessonSlot, slot_id), slot_id=slot_id, staff=staff
    )
    participant_ids = unlocked_slot.participant_ids
    user_ids = participant_ids | {new_instructor_id} if new_instructor_id else participant_ids
    await user_service.lock_users(db_session, user_ids=user_ids)
    slot = await access.lock_managed_slot(db_session, slot_id=slot_id, staff=staff)
    if slot.participant_ids != participant_ids:
        raise ConflictError(ErrorReason.SLOT_CHANGED, f"Slot {slot_id} was changed concurrently")
    return slot


def check_changes_allowed(slot: LessonSlot, changes: SlotUpdate) -> None:
    if slot.status in (SlotStatus.CANCELLED, SlotStatus.COMPLETED):
        raise SlotStatusError(ErrorReason.SLOT_NOT_OPEN, slot)
    if slot.status is SlotStatus.BOOKED and changes.category not in (None, slot.category):
        raise SlotStatusError(ErrorReason.SLOT_NOT_OPEN, slot)
    if changes.start and changes.start != slot.starts_at and changes.start <= get_now():
        raise SlotInPastError(changes.start)


async def update_slot(
    db_session: AsyncSession, *, slot_id: UUID, changes: SlotUpdate, staff: StaffCaller
) -> None:
    """Edit an open slot, or move a booked lesson and notify its participants."""
    slot = await lock_slot_with_participants(
        db_session, slot_id=slot_id, new_instructor_id=changes.instructor_id, staff=staff
    )
    check_changes_allowed(slot, changes)
    instructor = await access.lock_managed_instructor(
        db_session, instructor_id=changes.instructor_id or slot.instructor_id, staff=staff
    )
    starts_at = changes.start or slot.starts_at
    ends_at = starts_at + timedelta(minutes=changes.duration_min or slot.duration_min)
    await overlaps.check_no_overlap(
        db_session,
        slot_id=slot.id,
        starts_at=starts_at,
        ends_at=ends_at,
        instructor_id=instructor.id,
        student_id=slot.student_id,
    )

    previous_starts_at = slot.starts_at
    previous_participant_ids = slot.participant_ids
    slot.instructor_id = instructor.id
    slot.starts_at = starts_at
    slot.ends_at = ends_at
    slot.place = changes.place or slot.place
    slot.category = changes.category or slot.category
    if slot.status is SlotStatus.BOOKED and db_session.is_modified(slot):
        await notifier.notify_move(
            db_session,
            slot=slot,
            previous_starts_at=previous_starts_at,
            previous_participant_ids=previous_participant_ids,
            actor=staff.user,
        )


async def delete_slot(db_session: AsyncSession, *, slot_id: UUID, staff: StaffCaller) -> None:
    slot = await access.lock_managed_slot(db_session, slot_id=slot_id, staff=staff)
    if slot.status is not SlotStatus.OPEN:
        raise SlotStatusError(ErrorReason.SLOT_NOT_OPEN, slot)
    await db_session.delete(slot)
