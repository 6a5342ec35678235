"""Who may see a post, and who may write one."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.modules.forum.models import ForumPost, ForumSuspension, ForumThread
from milstolpe.modules.users.blocks import select_blocked_user_ids


def is_visible_to(
    post: type[ForumPost], viewer_id: UUID | BindParameter[UUID]
) -> ColumnElement[bool]:
    """Exclude other users' hidden posts, and the posts of blocked users."""
    return and_(
        or_(~post.hidden, post.author_id == viewer_id),
        or_(post.author_id.is_(None), post.author_id.not_in(select_blocked_user_ids(viewer_id))),
    )


async def can_read_photo(db_session: AsyncSession, *, photo_path: str, viewer_id: UUID) -> bool:
    thread_id = await db_session.scalar(
        select(ForumThread.id)
        .where(ForumThread.photo_path == photo_path, is_visible_to(ForumThread, viewer_id))
        .limit(1)
    )
    return thread_id is not None


async def check_not_suspended(db_session: AsyncSession, *, user_id: UUID) -> None:
    if await db_session.get(ForumSuspension, user_id) is not None:
        raise ForbiddenError(ErrorReason.FORUM_SUSPENDED, "The caller is suspended from the forum")


async def lock_post(db_session: AsyncSession, *, post_id: UUID) -> ForumPost:
    post = await db_session.get(ForumPost, post_id, with_for_update={"key_share": True})
    if post is None:
        raise NotFoundError("Post", post_id)
    return post
