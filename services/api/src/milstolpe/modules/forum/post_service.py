"""Creating and deleting posts."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID, uuid5

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.errors import NotFoundError
from milstolpe.core.idempotency import derive_request_id
from milstolpe.modules.forum import access
from milstolpe.modules.forum.models import ForumPost, ForumReply, ForumThread
from milstolpe.modules.forum.schemas import ReplyCreate, ThreadCreate
from milstolpe.modules.media import service as media_service
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.notifications.service import notify_users
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.blocks import select_blocked_user_ids
from milstolpe.modules.users.models import User

PostT = TypeVar("PostT", bound=ForumPost)

# An identical post within this window is stored once, also without a repeated client id.
DUPLICATE_WINDOW = timedelta(minutes=5)
# The authors of this many of a thread's latest replies are notified of the next one.
NOTIFIED_REPLY_COUNT = 10


async def find_duplicate(
    db_session: AsyncSession, model: type[PostT], post_id: UUID, columns: dict[str, object]
) -> PostT | None:
    posts = await db_session.scalars(
        select(model)
        .filter_by(**columns)
        .where(or_(model.id == post_id, model.created_at > get_now() - DUPLICATE_WINDOW))
    )
    return posts.first()


async def create_thread(
    db_session: AsyncSession, *, draft: ThreadCreate, author_id: UUID
) -> ForumThread:
    await user_service.lock_users(db_session, user_ids=[author_id])
    await access.check_not_suspended(db_session, user_id=author_id)
    if draft.photo_ref is not None:
        await media_service.check_own_upload(
            db_session, photo_path=draft.photo_ref, user_id=author_id, field="photoRef"
        )
    columns: dict[str, object] = {
        "author_id": author_id,
        "category": draft.category,
        "title": draft.title,
        "body": draft.body,
        "photo_path": draft.photo_ref,
    }
    thread_id = derive_request_id(draft.client_id, user_id=author_id, body=draft)
    if duplicate := await find_duplicate(db_session, ForumThread, thread_id, columns):
        return duplicate

    thread = ForumThread(id=thread_id, **columns)
    db_session.add(thread)
    await db_session.flush()
    return thread


async def lock_open_thread(
    db_session: AsyncSession, *, thread_id: UUID, viewer_id: UUID
) -> ForumThread:
    thread = await db_session.scalar(
        select(ForumThread)
        .filter_by(id=thread_id, hidden=False)
        .where(access.is_visible_to(ForumThread, viewer_id))
        .with_for_update(key_share=True)
    )
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def notify_participants(
    db_session: AsyncSession, *, thread: ForumThread, reply_author_id: UUID
) -> None:
    latest_author_ids = (
        select(ForumReply.author_id)
        .where(ForumReply.thread_id == thread.id)
        .order_by(ForumReply.created_at.desc())
        .limit(NOTIFIED_REPLY_COUNT)
    )
    participants = select(User.id).where(
        or_(User.id == thread.author_id, User.id.in_(await db_session.scalars(latest_author_ids)))
    )
    for author_id in filter(None, {reply_author_id, thread.author_id}):
        participants = participants.where(User.id.not_in(select_blocked_user_ids(author_id)))
    await notify_users(
        db_session,
        user_ids=await db_session.scalars(participants),
        kind=NotificationKind.FORUM_REPLY,
        subject_id=thread.id,
        actor_id=reply_author_id,
    )


async def create_reply(
    db_session: AsyncSession, *, thread_id: UUID, draft: ReplyCreate, author_id: UUID
) -> ForumReply:
    await user_service.lock_users(db_session, user_ids=[author_id])
    await access.check_not_suspended(db_session, user_id=author_id)
    thread = await lock_open_thread(db_session, thread_id=thread_id, viewer_id=author_id)
    columns: dict[str, object] = {
        "author_id": author_id,
        "thread_id": thread_id,
        "body": draft.body,
    }
    request_id = derive_request_id(draft.client_id, user_id=author_id, body=draft)
    reply_id = uuid5(request_id, str(thread_id))
    if duplicate := await find_duplicate(db_session, ForumReply, reply_id, columns):
        return duplicate

    await notify_participants(db_session, thread=thread, reply_author_id=author_id)
    reply = ForumReply(id=reply_id, **columns, created_at=get_now())
    thread.last_activity_at = reply.created_at
    db_session.add(reply)
    await db_session.flush()
    return reply


async def delete_own_post(db_session: AsyncSession, *, post_id: UUID, author_id: UUID) -> None:
    """Deleting a thread also deletes its replies."""
    deleted_id = await db_session.scalar(
        delete(ForumPost).filter_by(id=post_id, author_id=author_id).returning(ForumPost.id)
    )
    if deleted_id is None:
        raise NotFoundError("Post", post_id)
