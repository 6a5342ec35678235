from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.pagination import PageQuery
from milstolpe.modules.auth.dependencies import CurrentUser
from milstolpe.modules.blocking import service as blocking_service
from milstolpe.modules.blocking.schemas import UserBlockPage

router = APIRouter(tags=["blocking"])


@router.get("/blocks")
async def list_blocks(
    query: Annotated[PageQuery, Query()], user: CurrentUser, db_session: DbSession
) -> UserBlockPage:
    """List the users whom the caller has blocked, the latest first."""
    return await blocking_service.list_blocks(db_session, blocker_id=user.id, query=query)


@router.put("/blocks/{user_id}", status_code=204, responses=describe_errors(403, 404))
async def block_user(user_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    """Hide the two users' forum posts from each other, and stop battle invitations."""
    await blocking_service.block_user(db_session, blocker_id=user.id, blocked_id=user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await blocking_service.unblock_user(db_session, blocker_id=user.id, blocked_id=user_id)
