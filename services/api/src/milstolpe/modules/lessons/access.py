"""Locks a slot for the user who may change it. Lock any users first, with `lock_users`."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, ForbiddenError
from milstolpe.modules.lessons.errors import SlotNotFoundError, SlotStatusError
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import StaffCaller
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User


def check_schedule_access(staff: StaffCaller, instructor_id: UUID | None) -> None:
    """An instructor manages their own schedule, and an admin every schedule of the school."""
    if instructor_id != staff.user.id and not staff.is_admin:
        raise ForbiddenError(
            ErrorReason.FORBIDDEN, "Only an admin may access another instructor's schedule"
        )


def check_booked(slot: LessonSlot) -> None:
    if slot.status is not SlotStatus.BOOKED:
        raise SlotStatusError(ErrorReason.SLOT_NOT_BOOKED, slot)


def require_managed_slot(
    slot: LessonSlot | None, *, slot_id: UUID, staff: StaffCaller
) -> LessonSlot:
    if slot is None or slot.school_id != staff.school_id:
        raise SlotNotFoundError(slot_id)
    check_schedule_access(staff, slot.instructor_id)
    return slot


def require_own_booking(slot: LessonSlot | None, *, slot_id: UUID, student: User) -> LessonSlot:
    if slot is None or slot.student_id != student.id:
        raise SlotNotFoundError(slot_id)
    check_booked(slot)
    return slot


async def lock_slot(db_session: AsyncSession, *, slot_id: UUID) -> LessonSlot | None:
    return await db_session.get(LessonSlot, slot_id, with_for_update=True, populate_existing=True)


async def lock_managed_slot(
    db_session: AsyncSession, *, slot_id: UUID, staff: StaffCaller
) -> LessonSlot:
    slot = await lock_slot(db_session, slot_id=slot_id)
    return require_managed_slot(slot, slot_id=slot_id, staff=staff)


async def lock_own_booking(db_session: AsyncSession, *, slot_id: UUID, student: User) -> LessonSlot:
    slot = await lock_slot(db_session, slot_id=slot_id)
    return require_own_booking(slot, slot_id=slot_id, student=student)


async def lock_managed_instructor(
    db_session: AsyncSession, *, instructor_id: UUID | None, staff: StaffCaller
) -> User:
    """Lock the schedule of `instructor_id`, or the caller's own if it is None."""
    instructor_id = instructor_id or staff.user.id
    check_schedule_access(staff, instructor_id)
    await user_service.lock_users(db_session, user_ids=[instructor_id])
    return await school_service.get_staff_user(
        db_session, school_id=staff.school_id, user_id=instructor_id
    )
