from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, ForbiddenError
from milstolpe.modules.lessons import access, notifier, overlaps
from milstolpe.modules.lessons.errors import SlotInPastError, SlotUnavailableError
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import StaffCaller
from milstolpe.modules.schools.models import LinkStatus
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User


async def book_locked_slot(
    db_session: AsyncSession, *, slot: LessonSlot, student: User, actor: User
) -> None:
    """Repeating a booking succeeds and changes nothing, so a lost response is harmless."""
    if slot.status is SlotStatus.BOOKED and slot.student_id == student.id:
        return
    if slot.status is not SlotStatus.OPEN:
        raise SlotUnavailableError(slot.id)
    if slot.has_started:
        raise SlotInPastError(slot.starts_at)
    await overlaps.check_no_overlap(
        db_session,
        slot_id=slot.id,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        student_id=student.id,
    )
    slot.status = SlotStatus.BOOKED
    slot.student_id = student.id
    await notifier.notify_participants(
        db_session, slot=slot, kind=NotificationKind.LESSON_BOOKED, actor=actor
    )


async def book_slot(db_session: AsyncSession, *, slot_id: UUID, student: User) -> None:
    """A slot that was deleted after the student saw it is unavailable, like one that was taken."""
    await user_service.lock_users(db_session, user_ids=[student.id])
    link = await school_service.find_current_link(db_session, student_id=student.id)
    slot = await access.lock_slot(db_session, slot_id=slot_id)
    if slot is None:
        raise SlotUnavailableError(slot_id)
    if link is None or link.status is not LinkStatus.ACTIVE or link.school_id != slot.school_id:
        raise ForbiddenError(
            ErrorReason.ACTIVE_LINK_REQUIRED, "The caller has no active link to the slot's school"
        )
    await book_locked_slot(db_session, slot=slot, student=student, actor=student)


async def assign_slot(
    db_session: AsyncSession, *, slot_id: UUID, student_id: UUID, staff: StaffCaller
) -> None:
    await user_service.lock_users(db_session, user_ids=[student_id])
    student = await school_service.get_linked_student(
        db_session, school_id=staff.school_id, student_id=student_id
    )
    slot = await access.lock_managed_slot(db_session, slot_id=slot_id, staff=staff)
    await book_locked_slot(db_session, slot=slot, student=student, actor=staff.user)


async def set_student_request(
    db_session: AsyncSession, *, slot_id: UUID, student: User, student_request: str
) -> None:
    slot = await access.lock_own_booking(db_session, slot_id=slot_id, student=student)
    slot.student_request = student_request
