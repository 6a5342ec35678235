"""Reads threads and replies as one viewer sees them."""

from uuid import UUID

from sqlalchemy import false, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from milstolpe.core.errors import NotFoundError
from milstolpe.core.pagination import ColumnSelect, PageQuery, fetch_page
from milstolpe.modules.forum.access import is_visible_to
from milstolpe.modules.forum.models import ForumPost, ForumReply, ForumThread
from milstolpe.modules.forum.schemas import (
    ReplyPage,
    ReplyRead,
    ThreadPage,
    ThreadQuery,
    ThreadRead,
)
from milstolpe.modules.forum.search import match_words
from milstolpe.modules.users.models import Role, User

ThreadReply = aliased(ForumReply)
ReplyAuthor = aliased(User)


def select_visible_posts(post: type[ForumPost], viewer_id: UUID) -> ColumnSelect:
    return (
        select(
            post.id,
            post.author_id,
            User.username.label("author_username"),
            func.coalesce(User.role != Role.STUDENT, false()).label("is_by_instructor"),
            post.body,
            post.hidden,
            post.created_at,
        )
        .outerjoin(post.author)
        .where(is_visible_to(post, viewer_id))
    )


def select_visible_threads(viewer_id: UUID) -> ColumnSelect:
    reply_count = select(func.count(ThreadReply.id)).where(
        ThreadReply.thread_id == ForumThread.id, is_visible_to(ThreadReply, viewer_id)
    )
    instructor_reply_count = reply_count.join(ReplyAuthor, ThreadReply.author).where(
        ReplyAuthor.role != Role.STUDENT
    )
    return select_visible_posts(ForumThread, viewer_id).add_columns(
        ForumThread.category,
        ForumThread.title,
        ForumThread.photo_path.label("photo_ref"),
        ForumThread.last_activity_at,
        reply_count.scalar_subquery().label("reply_count"),
        (instructor_reply_count.scalar_subquery() > 0).label("has_instructor_reply"),
    )


def select_visible_replies(viewer_id: UUID) -> ColumnSelect:
    return select_visible_posts(ForumReply, viewer_id).add_columns(ForumReply.thread_id)


async def list_threads(
    db_session: AsyncSession, *, viewer_id: UUID, query: ThreadQuery
) -> ThreadPage:
    statement = select_visible_threads(viewer_id).where(
        ForumThread.category == query.category, match_words(ForumThread.search_text, query.q)
    )
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[ForumThread.last_activity_at, ForumThread.id],
        descending=True,
    )
    return ThreadPage.model_validate(page)


async def get_thread(db_session: AsyncSession, *, thread_id: UUID, viewer_id: UUID) -> ThreadRead:
    statement = select_visible_threads(viewer_id).where(ForumThread.id == thread_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    return ThreadRead.model_validate(row)


async def list_replies(
    db_session: AsyncSession, *, thread_id: UUID, viewer_id: UUID, query: PageQuery
) -> ReplyPage:
    thread = await get_thread(db_session, thread_id=thread_id, viewer_id=viewer_id)
    page = await fetch_page(
        db_session,
        select_visible_replies(viewer_id).where(ForumReply.thread_id == thread.id),
        query=query,
        order_by=[ForumReply.created_at, ForumReply.id],
    )
    return ReplyPage.model_validate(page)


async def get_reply(db_session: AsyncSession, *, reply_id: UUID, viewer_id: UUID) -> ReplyRead:
    statement = select_visible_replies(viewer_id).where(ForumReply.id == reply_id)
    return ReplyRead.model_validate((await db_session.execute(statement)).one())
