from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.core.pagination import PageQuery, fetch_page
from milstolpe.modules.battles import invitation_service
from milstolpe.modules.blocking.schemas import UserBlockPage
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.blocks import UserBlock
from milstolpe.modules.users.models import User


async def block_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Also declines the battle invitations between the two. A repeat changes nothing."""
    if blocker_id == blocked_id:
        raise ForbiddenError(ErrorReason.FORBIDDEN, "user_id is the caller's own id")
    await user_service.lock_users(db_session, user_ids=[blocker_id, blocked_id])
    if await db_session.get(User, blocked_id) is None:
        raise NotFoundError("User", blocked_id)
    await db_session.merge(UserBlock(blocker_id=blocker_id, blocked_id=blocked_id))
    await invitation_service.decline_invitations_between(
        db_session, user_ids=[blocker_id, blocked_id]
    )


async def unblock_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id)
    )


async def list_blocks(
    db_session: AsyncSession, *, blocker_id: UUID, query: PageQuery
) -> UserBlockPage:
    statement = (
        select(UserBlock.blocked_id, User.username, UserBlock.created_at)
        .join(User, User.id == UserBlock.blocked_id)
        .where(UserBlock.blocker_id == blocker_id)
    )
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[UserBlock.created_at, UserBlock.blocked_id],
        descending=True,
    )
    return UserBlockPage.model_validate(page)
