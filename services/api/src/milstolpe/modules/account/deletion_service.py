"""Account deletion. Foreign keys delete or anonymise most rows; this module handles the rest."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.mail import OutboxMail
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.battles import closing_service
from milstolpe.modules.chat.models import ChatConversation
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.lessons import cancellation_service
from milstolpe.modules.lessons.models import LessonFeedback, LessonSlot
from milstolpe.modules.media.models import MediaAsset
from milstolpe.modules.membership.models import StaffInvitation
from milstolpe.modules.notifications.models import Notification, NotificationKind
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User

# The subjects of these notifications are deleted together with their actor.
OBSOLETE_NOTIFICATION_KINDS = (NotificationKind.CHAT_MESSAGE, NotificationKind.LINK_REQUESTED)


async def end_shared_activities(db_session: AsyncSession, *, user: User) -> None:
    """Free or cancel future lessons, end open battles and delete conversations."""
    await cancellation_service.free_future_lessons(
        db_session, student_id=user.id, actor=user, enforce_deadline=False
    )
    await cancellation_service.clear_future_schedule(db_session, instructor_id=user.id, actor=user)
    await closing_service.withdraw_player(db_session, user_id=user.id)
    await db_session.execute(
        delete(ChatConversation).where(
            or_(ChatConversation.student_id == user.id, ChatConversation.instructor_id == user.id)
        )
    )
    await db_session.execute(
        delete(Notification).where(
            Notification.actor_id == user.id, Notification.kind.in_(OBSOLETE_NOTIFICATION_KINDS)
        )
    )


async def anonymize_school_records(db_session: AsyncSession, *, user_id: UUID) -> None:
    """The school keeps its past lessons and used codes, but no text about the student."""
    lesson_ids = select(LessonSlot.id).filter_by(student_id=user_id)
    await db_session.execute(
        update(LessonSlot).filter_by(student_id=user_id).values(student_request="")
    )
    await db_session.execute(delete(LessonFeedback).where(LessonFeedback.slot_id.in_(lesson_ids)))
    # A bulk UPDATE would bypass the ORM event that also removes the note from `search_text`.
    for grant in await grant_service.list_user_grants(db_session, user_id=user_id):
        grant.buyer_note = ""


async def delete_account(db_session: AsyncSession, *, user: User) -> list[str]:
    """Return the paths of the user's photos, whose files the caller deletes after the commit."""
    await user_service.lock_users(db_session, user_ids=[user.id])
    await end_shared_activities(db_session, user=user)
    await anonymize_school_records(db_session, user_id=user.id)
    await db_session.execute(delete(StaffInvitation).filter_by(email=user.email))
    await db_session.execute(delete(OutboxMail).filter_by(recipient=user.email))
    await auth_service.revoke_all_auth_sessions(db_session, user_id=user.id)

    # Unlike `lock_users`, FOR UPDATE also blocks an upload, whose file would otherwise remain.
    await db_session.execute(select(User.id).filter_by(id=user.id).with_for_update())
    photo_paths = list(
        await db_session.scalars(select(MediaAsset.path).filter_by(owner_id=user.id))
    )
    await db_session.execute(delete(User).filter_by(id=user.id))
    return photo_paths
