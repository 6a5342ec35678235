"""What editors review: reported or hidden posts, and suspended users."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from milstolpe.modules.forum.models import (
    ForumPost,
    ForumReply,
    ForumSuspension,
    ForumThread,
    PostReport,
)

ParentThread = aliased(ForumThread)

QUEUED_POST_IDS = union(
    select(ForumPost.id).where(ForumPost.hidden),
    select(PostReport.target_id).where(PostReport.resolved_at.is_(None)),
)


@dataclass(frozen=True)
class QueuedPost:
    """`post.author` is loaded. For a thread, `thread` is `post` itself."""

    post: ForumPost
    thread: ForumThread
    unresolved_reports: list[PostReport]
    is_author_suspended: bool


async def count_queued_posts(db_session: AsyncSession) -> int:
    counts = await db_session.scalars(select(func.count()).select_from(QUEUED_POST_IDS.subquery()))
    return counts.one()


async def list_queued_posts(
    db_session: AsyncSession, *, offset: int = 0, limit: int = 50
) -> list[QueuedPost]:
    """Return hidden posts first, and within each group the oldest first."""
    thread_id = func.coalesce(ForumReply.__table__.c.thread_id, ForumPost.id)
    result = await db_session.execute(
        select(ForumPost, ParentThread, ForumSuspension.user_id.is_not(None))
        .join(ParentThread, ParentThread.id == thread_id)
        .outerjoin(ForumSuspension, ForumSuspension.user_id == ForumPost.author_id)
        .options(joinedload(ForumPost.author), joinedload(ParentThread.author))
        .where(ForumPost.id.in_(QUEUED_POST_IDS))
        .order_by(ForumPost.hidden.desc(), ForumPost.created_at, ForumPost.id)
        .offset(offset)
        .limit(limit)
    )
    entry_by_post_id = {
        post.id: QueuedPost(post, thread, [], is_author_suspended)
        for post, thread, is_author_suspended in result
    }
    reports = await db_session.scalars(
        select(PostReport)
        .where(PostReport.target_id.in_(entry_by_post_id), PostReport.resolved_at.is_(None))
        .order_by(PostReport.created_at)
    )
    for report in reports:
        entry_by_post_id[report.target_id].unresolved_reports.append(report)
    return list(entry_by_post_id.values())


async def list_suspensions(db_session: AsyncSession) -> Sequence[ForumSuspension]:
    """Return the latest first, with `ForumSuspension.user` loaded."""
    suspensions = await db_session.scalars(
        select(ForumSuspension)
        .options(joinedload(ForumSuspension.user))
        .order_by(ForumSuspension.created_at.desc())
    )
    return suspensions.all()
