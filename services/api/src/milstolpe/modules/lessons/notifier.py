"""Notifications and e-mail about lessons. The user who makes a change receives neither."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import STOCKHOLM, get_now
from milstolpe.core.enums import Locale
from milstolpe.core.mail import MailTemplate, enqueue_mail
from milstolpe.modules.lessons import mail_templates
from milstolpe.modules.lessons.models import LessonSlot
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.models import Notification, NotificationKind
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.models import LinkStatus, SchoolLink
from milstolpe.modules.users.models import User

# Within this window, an unread alert suppresses further ones for the same slot.
DUPLICATE_ALERT_WINDOW = timedelta(hours=1)


def format_lesson_time(starts_at: datetime, locale: Locale) -> str:
    local_start = starts_at.astimezone(STOCKHOLM)
    weekday_name = mail_templates.WEEKDAY_NAMES[locale][local_start.weekday()]
    return f"{weekday_name} {local_start:%Y-%m-%d %H:%M}"


async def enqueue_lesson_mail(
    db_session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    slot: LessonSlot,
    templates: dict[Locale, MailTemplate],
    previous_starts_at: datetime | None = None,
    **values: str,
) -> None:
    school = await school_service.get_school(db_session, school_id=slot.school_id)
    for user in await db_session.scalars(select(User).where(User.id.in_(user_ids))):
        enqueue_mail(
            db_session,
            recipient=user.email,
            template=templates[user.locale],
            recipient_name=user.display_name,
            lesson_time=format_lesson_time(slot.starts_at, user.locale),
            previous_time=format_lesson_time(previous_starts_at or slot.starts_at, user.locale),
            duration_min=slot.duration_min,
            place=slot.place,
            school_name=school.name,
            school_phone=school.phone,
            **values,
        )


async def notify_participants(
    db_session: AsyncSession, *, slot: LessonSlot, kind: NotificationKind, actor: User
) -> None:
    await notification_service.notify_users(
        db_session,
        user_ids=slot.participant_ids,
        kind=kind,
        subject_id=slot.id,
        actor_id=actor.id,
        starts_at=slot.starts_at,
    )


async def notify_cancellation(
    db_session: AsyncSession, *, slot: LessonSlot, actor: User, send_mail: bool
) -> None:
    await notify_participants(
        db_session, slot=slot, kind=NotificationKind.LESSON_CANCELLED, actor=actor
    )
    if send_mail:
        await enqueue_lesson_mail(
            db_session,
            user_ids=slot.participant_ids - {actor.id},
            slot=slot,
            templates=mail_templates.LESSON_CANCELLED_MAIL,
            actor_name=actor.display_name,
        )


async def notify_move(
    db_session: AsyncSession,
    *,
    slot: LessonSlot,
    previous_starts_at: datetime,
    previous_participant_ids: set[UUID],
    actor: User,
) -> None:
    user_ids = (slot.participant_ids | previous_participant_ids) - {actor.id}
    await notification_service.notify_users(
        db_session,
        user_ids=user_ids,
        kind=NotificationKind.LESSON_MOVED,
        subject_id=slot.id,
        actor_id=actor.id,
        starts_at=slot.starts_at,
        previous_starts_at=previous_starts_at,
    )
    instructor = await db_session.get_one(User, slot.instructor_id)
    await enqueue_lesson_mail(
        db_session,
        user_ids=user_ids,
        slot=slot,
        templates=mail_templates.LESSON_MOVED_MAIL,
        previous_starts_at=previous_starts_at,
        actor_name=actor.display_name,
        instructor_name=instructor.display_name,
    )


async def notify_slot_opened(
    db_session: AsyncSession, *, slot: LessonSlot, send_mail: bool
) -> None:
    """Alert the school's subscribed students in the slot's category, except its own student."""
    has_unread_alert = exists().where(
        Notification.user_id == User.id,
        Notification.kind == NotificationKind.SLOT_OPENED,
        Notification.subject_id == slot.id,
        Notification.read_at.is_(None),
        Notification.created_at > get_now() - DUPLICATE_ALERT_WINDOW,
    )
    subscriber_ids = await db_session.scalars(
        select(User.id)
        .join(SchoolLink)
        .where(
            SchoolLink.school_id == slot.school_id,
            SchoolLink.status == LinkStatus.ACTIVE,
            User.open_slot_alerts_enabled,
            User.active_category == slot.category,
            User.id != slot.student_id,
            ~has_unread_alert,
        )
    )
    user_ids = subscriber_ids.all()
    await notification_service.notify_users(
        db_session,
        user_ids=user_ids,
        kind=NotificationKind.SLOT_OPENED,
        subject_id=slot.id,
        starts_at=slot.starts_at,
    )
    if send_mail and user_ids:
        await enqueue_lesson_mail(
            db_session, user_ids=user_ids, slot=slot, templates=mail_templates.SLOT_OPENED_MAIL
        )
