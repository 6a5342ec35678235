"""Users' reports, and the editors' decisions on them."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.modules.forum import access
from milstolpe.modules.forum.models import ForumPost, ForumSuspension, PostReport, get_thread_id
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.notifications.service import notify_users
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User

REPORT_COUNT_TO_HIDE = 3


async def notify_author(db_session: AsyncSession, post: ForumPost, kind: NotificationKind) -> None:
    if post.author_id is not None:
        await notify_users(
            db_session, user_ids=[post.author_id], kind=kind, subject_id=get_thread_id(post)
        )


async def report_post(
    db_session: AsyncSession, *, post_id: UUID, reporter_id: UUID, reason: str
) -> None:
    """Hide the post at REPORT_COUNT_TO_HIDE unresolved reports. A repeat changes nothing."""
    await access.check_not_suspended(db_session, user_id=reporter_id)
    post = await access.lock_post(db_session, post_id=post_id)
    if post.author_id == reporter_id:
        raise ForbiddenError(ErrorReason.FORBIDDEN, f"Post {post_id} is the caller's own")
    await db_session.execute(
        insert(PostReport)
        .values(target_id=post_id, reporter_id=reporter_id, reason=reason)
        .on_conflict_do_nothing()
    )
    report_counts = await db_session.scalars(
        select(func.count(PostReport.id)).filter_by(target_id=post_id, resolved_at=None)
    )
    if report_counts.one() >= REPORT_COUNT_TO_HIDE and not post.hidden:
        post.hidden = True
        await notify_author(db_session, post, NotificationKind.POST_HIDDEN)


async def restore_post(db_session: AsyncSession, *, post_id: UUID) -> None:
    """Resolve the post's reports and show it. Only reports from other users can hide it again."""
    post = await access.lock_post(db_session, post_id=post_id)
    await db_session.execute(
        update(PostReport)
        .filter_by(target_id=post_id, resolved_at=None)
        .values(resolved_at=get_now())
    )
    if post.hidden:
        post.hidden = False
        await notify_author(db_session, post, NotificationKind.POST_RESTORED)


async def remove_post(db_session: AsyncSession, *, post_id: UUID) -> None:
    """Delete the post with its reports, and a thread with its replies."""
    post = await access.lock_post(db_session, post_id=post_id)
    await notify_author(db_session, post, NotificationKind.POST_REMOVED)
    await db_session.delete(post)


async def suspend_author(db_session: AsyncSession, *, user_id: UUID) -> None:
    """The user's existing posts stay. A repeat changes nothing."""
    await user_service.lock_users(db_session, user_ids=[user_id])
    if await db_session.get(User, user_id) is None:
        raise NotFoundError("User", user_id)
    if await db_session.get(ForumSuspension, user_id) is None:
        db_session.add(ForumSuspension(user_id=user_id))
        await notify_users(
            db_session,
            user_ids=[user_id],
            kind=NotificationKind.FORUM_SUSPENDED,
            subject_id=user_id,
        )


async def reinstate_author(db_session: AsyncSession, *, user_id: UUID) -> None:
    reinstated_ids = await db_session.scalars(
        delete(ForumSuspension).filter_by(user_id=user_id).returning(ForumSuspension.user_id)
    )
    await notify_users(
        db_session,
        user_ids=reinstated_ids,
        kind=NotificationKind.FORUM_REINSTATED,
        subject_id=user_id,
    )
