"""Bounds the e-mail that one student's cancellations send to one instructor."""

from datetime import datetime, timedelta
from uuid import uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.mail import OutboxMail, render_mail
from milstolpe.core.throttle import RateLimit, increment_counter
from milstolpe.modules.lessons.mail_templates import CANCELLATION_DIGEST_MAIL
from milstolpe.modules.lessons.models import LessonSlot
from milstolpe.modules.lessons.notifier import format_lesson_time
from milstolpe.modules.users.models import User

# Lets the window's last cancellation commit before a worker sends the digest.
DELAY_AFTER_WINDOW = timedelta(minutes=1)


async def count_cancellation(db_session: AsyncSession, *, slot: LessonSlot) -> datetime | None:
    """Return when the digest is due, or None if this cancellation gets an e-mail of its own."""
    key = f"cancellation-mail:{slot.student_id}:{slot.instructor_id}"
    limit = RateLimit(key, max_count=3, window=timedelta(hours=1))
    counter = await increment_counter(db_session, limit)
    if counter.attempt_count <= limit.max_count:
        return None
    return counter.expires_at + DELAY_AFTER_WINDOW


async def add_lesson(
    db_session: AsyncSession, *, slot: LessonSlot, student: User, due_at: datetime
) -> None:
    """List the lesson in the digest. The lock from `count_cancellation` serialises the calls."""
    instructor = await db_session.get_one(User, slot.instructor_id)
    digest_id = uuid5(student.id, f"{instructor.id},{due_at.isoformat()}")
    digest = await db_session.get(OutboxMail, digest_id)
    if digest is None:
        digest = render_mail(
            instructor.email,
            CANCELLATION_DIGEST_MAIL[instructor.locale],
            {"recipient_name": instructor.display_name, "student_name": student.display_name},
        )
        digest.id = digest_id
        digest.next_attempt_at = due_at
        db_session.add(digest)
    line = f"- {format_lesson_time(slot.starts_at, instructor.locale)}\n"
    if line not in digest.body:
        digest.body += line
