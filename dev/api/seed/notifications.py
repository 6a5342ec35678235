"""The inboxes of the test logins, matching the seeded links and lessons."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.api.seed.accounts import SeededAccounts
from milstolpe.core.clock import get_now
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.notifications.models import Notification, NotificationKind
from milstolpe.modules.schools.models import LinkStatus, SchoolLink
from milstolpe.modules.users.models import User

NOTIFICATIONS_PER_INBOX = 4


async def seed_feedback_notifications(db_session: AsyncSession, student: User) -> None:
    lessons = await db_session.scalars(
        select(LessonSlot)
        .filter_by(student_id=student.id, status=SlotStatus.COMPLETED)
        .order_by(LessonSlot.starts_at.desc())
        .limit(NOTIFICATIONS_PER_INBOX)
    )
    db_session.add_all(
        Notification(
            user_id=student.id,
            kind=NotificationKind.LESSON_FEEDBACK,
            subject_id=lesson.id,
            actor_id=lesson.instructor_id,
            starts_at=lesson.starts_at,
            created_at=lesson.ends_at,
            read_at=lesson.ends_at if index > 0 else None,
        )
        for index, lesson in enumerate(lessons)
    )


async def seed_booking_notifications(db_session: AsyncSession, instructor: User) -> None:
    bookings = await db_session.scalars(
        select(LessonSlot)
        .filter_by(instructor_id=instructor.id, status=SlotStatus.BOOKED)
        .order_by(LessonSlot.starts_at.desc())
        .limit(NOTIFICATIONS_PER_INBOX)
    )
    db_session.add_all(
        Notification(
            user_id=instructor.id,
            kind=NotificationKind.LESSON_BOOKED,
            subject_id=booking.id,
            actor_id=booking.student_id,
            starts_at=booking.starts_at,
            created_at=get_now() - timedelta(hours=1 + 9 * index),
            read_at=get_now() if index > 0 else None,
        )
        for index, booking in enumerate(bookings)
    )


async def seed_link_notifications(db_session: AsyncSession, admin: User) -> None:
    links = await db_session.scalars(
        select(SchoolLink)
        .options(joinedload(SchoolLink.school))
        .filter_by(status=LinkStatus.PENDING)
    )
    db_session.add_all(
        Notification(
            user_id=admin.id,
            kind=NotificationKind.LINK_REQUESTED,
            subject_id=link.id,
            actor_id=link.user_id,
            school_name=link.school.name,
            created_at=link.created_at,
        )
        for link in links
    )


async def seed_notifications(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    await seed_feedback_notifications(db_session, accounts.student)
    await seed_booking_notifications(db_session, accounts.instructor)
    await seed_link_notifications(db_session, accounts.admin)
