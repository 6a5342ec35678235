from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database
from milstolpe.core.events import Event, publish_events
from milstolpe.core.pagination import PageQuery, fetch_page
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.notifications.models import Notification, NotificationKind
from milstolpe.modules.notifications.schemas import (
    NotificationFrame,
    NotificationPage,
    NotificationRead,
)
from milstolpe.modules.users.models import User

NOTIFICATION_TOPIC = "notification"
NOTIFICATION_RETENTION = timedelta(days=180)

# Real names are shared only within a school. All other kinds show the actor's username.
SCHOOL_KINDS = (
    NotificationKind.LINK_REQUESTED,
    NotificationKind.LINK_APPROVED,
    NotificationKind.LINK_REJECTED,
    NotificationKind.LINK_ENDED,
    NotificationKind.LESSON_BOOKED,
    NotificationKind.LESSON_CANCELLED,
    NotificationKind.LESSON_MOVED,
    NotificationKind.LESSON_FEEDBACK,
    NotificationKind.CHAT_MESSAGE,
)

ACTOR_NAME = case((Notification.kind.in_(SCHOOL_KINDS), User.display_name), else_=User.username)
NOTIFICATION_READ_STATEMENT = select(
    Notification.id,
    Notification.kind,
    Notification.subject_id,
    ACTOR_NAME.label("actor_name"),
    Notification.school_name,
    Notification.starts_at,
    Notification.previous_starts_at,
    Notification.read_at,
    Notification.created_at,
).outerjoin_from(Notification, User, User.id == Notification.actor_id)


async def notify_users(
    db_session: AsyncSession,
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    subject_id: UUID,
    actor_id: UUID | None = None,
    school_name: str | None = None,
    starts_at: datetime | None = None,
    previous_starts_at: datetime | None = None,
) -> None:
    """Store a notification for each user except the actor, and push it after the commit."""
    notifications = [
        Notification(
            user_id=user_id,
            kind=kind,
            subject_id=subject_id,
            actor_id=actor_id,
            school_name=school_name,
            starts_at=starts_at,
            previous_starts_at=previous_starts_at,
        )
        for user_id in user_ids
        if user_id != actor_id
    ]
    db_session.add_all(notifications)
    await db_session.flush()
    events = [
        Event(topic=NOTIFICATION_TOPIC, user_id=notification.user_id, subject_id=notification.id)
        for notification in notifications
    ]
    await publish_events(db_session, events)


async def list_notifications(
    db_session: AsyncSession, *, user_id: UUID, query: PageQuery
) -> NotificationPage:
    page = await fetch_page(
        db_session,
        NOTIFICATION_READ_STATEMENT.where(Notification.user_id == user_id),
        query=query,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
    )
    unread_counts = await db_session.scalars(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return NotificationPage(
        items=[NotificationRead.model_validate(row) for row in page.items],
        next_cursor=page.next_cursor,
        unread_count=unread_counts.one(),
    )


async def mark_notifications_read(
    db_session: AsyncSession, *, user_id: UUID, notification_ids: list[UUID] | None
) -> None:
    """With `notification_ids=None`, mark all of the user's notifications."""
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    await db_session.execute(statement.values(read_at=get_now()))


async def delete_subject_notifications(
    db_session: AsyncSession, *, user_id: UUID, subject_id: UUID
) -> None:
    await db_session.execute(delete(Notification).filter_by(user_id=user_id, subject_id=subject_id))


async def delete_school_notifications(db_session: AsyncSession, *, user_id: UUID) -> None:
    await db_session.execute(
        delete(Notification).filter_by(user_id=user_id).where(Notification.kind.in_(SCHOOL_KINDS))
    )


async def load_notification_frame(
    db_session: AsyncSession, event: Event
) -> NotificationFrame | None:
    result = await db_session.execute(
        NOTIFICATION_READ_STATEMENT.where(Notification.id == event.subject_id)
    )
    row = result.one_or_none()
    return None if row is None else NotificationFrame.model_validate(row)


async def delete_old_notifications(database: Database) -> None:
    cutoff = get_now() - NOTIFICATION_RETENTION
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        await db_session.execute(delete(Notification).where(Notification.created_at < cutoff))
