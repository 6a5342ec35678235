from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.pagination import PageQuery
from milstolpe.core.throttle import RateLimit, count_attempt
from milstolpe.modules.auth.dependencies import CurrentUser, DetachedUser
from milstolpe.modules.forum import moderation_service, post_service, query_service
from milstolpe.modules.forum.schemas import (
    ReplyCreate,
    ReplyPage,
    ReplyRead,
    ReportCreate,
    ThreadCreate,
    ThreadPage,
    ThreadQuery,
    ThreadRead,
)

router = APIRouter(tags=["forum"])


def build_write_limit(user_id: UUID) -> RateLimit:
    """Threads, replies and reports count together."""
    return RateLimit(f"forum:{user_id}", max_count=120, window=timedelta(hours=1))


async def throttle_write(user: DetachedUser, database: AppDatabase) -> None:
    await count_attempt(database, [build_write_limit(user.id)])


@router.get("/threads")
async def list_threads(
    query: Annotated[ThreadQuery, Query()], user: CurrentUser, db_session: DbSession
) -> ThreadPage:
    """List a category's threads, the latest `lastActivityAt` first."""
    return await query_service.list_threads(db_session, viewer_id=user.id, query=query)


@router.post(
    "/threads",
    status_code=201,
    responses=describe_errors(403, 429),
    dependencies=[Depends(throttle_write)],
)
async def create_thread(body: ThreadCreate, user: CurrentUser, db_session: DbSession) -> ThreadRead:
    thread = await post_service.create_thread(db_session, draft=body, author_id=user.id)
    return await query_service.get_thread(db_session, thread_id=thread.id, viewer_id=user.id)


@router.get("/threads/{thread_id}", responses=describe_errors(404))
async def get_thread(thread_id: UUID, user: CurrentUser, db_session: DbSession) -> ThreadRead:
    return await query_service.get_thread(db_session, thread_id=thread_id, viewer_id=user.id)


@router.get("/threads/{thread_id}/replies", responses=describe_errors(404))
async def list_replies(
    thread_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser, db_session: DbSession
) -> ReplyPage:
    """List the replies, oldest first."""
    return await query_service.list_replies(
        db_session, thread_id=thread_id, viewer_id=user.id, query=query
    )


@router.post(
    "/threads/{thread_id}/replies",
    status_code=201,
    responses=describe_errors(403, 404, 429),
    dependencies=[Depends(throttle_write)],
)
async def create_reply(
    thread_id: UUID, body: ReplyCreate, user: CurrentUser, db_session: DbSession
) -> ReplyRead:
    reply = await post_service.create_reply(
        db_session, thread_id=thread_id, draft=body, author_id=user.id
    )
    return await query_service.get_reply(db_session, reply_id=reply.id, viewer_id=user.id)


@router.delete("/posts/{post_id}", status_code=204, responses=describe_errors(404))
async def delete_post(post_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    """Delete the caller's own reply, or their own thread with its replies."""
    await post_service.delete_own_post(db_session, post_id=post_id, author_id=user.id)


@router.post(
    "/reports",
    status_code=204,
    responses=describe_errors(403, 404, 429),
    dependencies=[Depends(throttle_write)],
)
async def report_post(body: ReportCreate, user: CurrentUser, db_session: DbSession) -> None:
    """Reports from three different users hide the post until an editor has reviewed it."""
    await moderation_service.report_post(
        db_session, post_id=body.target_id, reporter_id=user.id, reason=body.reason
    )
