"""Redeeming codes, and the access that they give."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now, get_today
from milstolpe.core.enums import Category
from milstolpe.core.errors import ErrorReason, UnprocessableError
from milstolpe.modules.grants.models import AccessGrant
from milstolpe.modules.users.models import User


async def redeem_code(db_session: AsyncSession, *, code: str, student: User) -> AccessGrant:
    """Raise UnprocessableError, leaving the code as it was, unless `student` may redeem it."""
    grant = await db_session.scalar(
        select(AccessGrant)
        .where(AccessGrant.code == code, AccessGrant.revoked_at.is_(None))
        .with_for_update()
    )
    if grant is None:
        raise UnprocessableError(ErrorReason.NOT_FOUND, "code is unknown or revoked")
    if grant.redeemed_at is not None:
        raise UnprocessableError(ErrorReason.USED, "code is already used")
    if grant.valid_until < get_today():
        raise UnprocessableError(ErrorReason.EXPIRED, f"code was valid until {grant.valid_until}")
    if grant.category is not student.active_category:
        raise UnprocessableError(
            ErrorReason.WRONG_CATEGORY,
            f"code is for {grant.category}, but activeCategory is {student.active_category}",
            category=grant.category,
        )
    grant.user_id = student.id
    grant.redeemed_at = get_now()
    return grant


async def list_user_grants(db_session: AsyncSession, *, user_id: UUID) -> list[AccessGrant]:
    """Return valid and expired grants, the latest `valid_until` first."""
    grants = await db_session.scalars(
        select(AccessGrant)
        .where(AccessGrant.user_id == user_id)
        .order_by(AccessGrant.valid_until.desc())
    )
    return list(grants)


async def get_unlocked_categories(db_session: AsyncSession, *, user: User | None) -> set[Category]:
    """Return the categories whose locked content `user` may read today. Staff may read all."""
    if user is None:
        return set()
    if user.is_staff:
        return set(Category)
    categories = await db_session.scalars(
        select(AccessGrant.category).where(
            AccessGrant.user_id == user.id, AccessGrant.valid_until >= get_today()
        )
    )
    return set(categories)


async def has_ever_held_grant(
    db_session: AsyncSession, *, user_id: UUID, category: Category
) -> bool:
    grant_exists = exists().where(AccessGrant.user_id == user_id, AccessGrant.category == category)
    return bool(await db_session.scalar(select(grant_exists)))
