"""Reads threads and replies as one viewer sees them."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from milstolpe.core.database import ColumnSelect
from milstolpe.core.errors import NotFoundError
from milstolpe.core.pagination import PageQuery, Paginator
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

RECENT_THREAD_COUNT = 1000

ThreadReply = aliased(ForumReply)
ReplyAuthor = aliased(User)

# The statements are constructed once, and each request passes this parameter.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def select_visible_posts(post: type[ForumPost]) -> ColumnSelect:
    """Unlike a join, the subqueries look up the authors only of the page's rows."""
    is_author = User.id == post.author_id
    author_role = select(User.role).where(is_author).scalar_subquery()
    return select(
        post.id,
        post.author_id,
        select(User.username).where(is_author).label("author_username"),
        func.coalesce(author_role != Role.STUDENT, false()).label("is_by_instructor"),
        post.body,
        post.hidden,
        post.created_at,
    ).where(is_visible_to(post, VIEWER_ID))


REPLY_COUNT = select(func.count(ThreadReply.id)).where(
    ThreadReply.thread_id == ForumThread.id, is_visible_to(ThreadReply, VIEWER_ID)
)
INSTRUCTOR_REPLY_COUNT = REPLY_COUNT.join(ReplyAuthor, ThreadReply.author).where(
    ReplyAuthor.role != Role.STUDENT
)
THREAD_STATEMENT = select_visible_posts(ForumThread).add_columns(
    ForumThread.category,
    ForumThread.title,
    ForumThread.photo_path.label("photo_ref"),
    ForumThread.last_activity_at,
    REPLY_COUNT.label("reply_count"),
    (INSTRUCTOR_REPLY_COUNT.scalar_subquery() > 0).label("has_instructor_reply"),
)
REPLY_STATEMENT = select_visible_posts(ForumReply).add_columns(ForumReply.thread_id)

IS_IN_CATEGORY = ForumThread.category == bindparam("category")
IS_RECENT = ForumThread.last_activity_at > (
    select(ForumThread.last_activity_at)
    .where(IS_IN_CATEGORY)
    .order_by(ForumThread.last_activity_at.desc())
    .offset(RECENT_THREAD_COUNT)
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)


async def fetch_thread_page(
    db_session: AsyncSession, statement: ColumnSelect, *, viewer_id: UUID, query: ThreadQuery
) -> ThreadPage:
    paginator = Paginator(
        statement, order_by=[ForumThread.last_activity_at, ForumThread.id], descending=True
    )
    page = await paginator.fetch_page(
        db_session, query, viewer_id=viewer_id, category=query.category
    )
    return ThreadPage.model_validate(page)


async def list_threads(
    db_session: AsyncSession, *, viewer_id: UUID, query: ThreadQuery
) -> ThreadPage:
    statement = THREAD_STATEMENT.where(
        IS_IN_CATEGORY, match_words(ForumThread.search_text, query.q)
    )
    if query.q:
        # A frequent word fills the page from recent threads, which saves sorting all its matches.
        recent_page = await fetch_thread_page(
            db_session, statement.where(IS_RECENT), viewer_id=viewer_id, query=query
        )
        if recent_page.next_cursor is not None:
            return recent_page
    return await fetch_thread_page(db_session, statement, viewer_id=viewer_id, query=query)


async def get_thread(db_session: AsyncSession, *, thread_id: UUID, viewer_id: UUID) -> ThreadRead:
    statement = THREAD_STATEMENT.where(ForumThread.id == thread_id)
    row = (await db_session.execute(statement, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    return ThreadRead.model_validate(row)


async def list_replies(
    db_session: AsyncSession, *, thread_id: UUID, viewer_id: UUID, query: PageQuery
) -> ReplyPage:
    thread = await get_thread(db_session, thread_id=thread_id, viewer_id=viewer_id)
    statement = REPLY_STATEMENT.where(ForumReply.thread_id == thread.id)
    paginator = Paginator(statement, order_by=[ForumReply.created_at, ForumReply.id])
    page = await paginator.fetch_page(db_session, query, viewer_id=viewer_id)
    return ReplyPage.model_validate(page)


async def get_reply(db_session: AsyncSession, *, reply_id: UUID, viewer_id: UUID) -> ReplyRead:
    statement = REPLY_STATEMENT.where(ForumReply.id == reply_id)
    result = await db_session.execute(statement, {"viewer_id": viewer_id})
    return ReplyRead.model_validate(result.one())
