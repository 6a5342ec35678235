"""The codes that the test school has issued."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.factories import create_grant
from dev.api.seed.accounts import SeededAccounts
from dev.api.seed.schools import TEST_SCHOOL_ID
from milstolpe.core.clock import get_today
from milstolpe.core.enums import Category
from milstolpe.modules.grants.models import AccessGrant


async def seed_access_codes(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    for index, student in enumerate([accounts.student, *accounts.classmates]):
        purchased_at = student.created_at + timedelta(hours=9 * index)
        await create_grant(
            db_session,
            school_id=TEST_SCHOOL_ID,
            user=student,
            category=student.active_category,
            buyer_note=f"Teoripaket, kvitto {2041 + index}",
            created_at=purchased_at,
            redeemed_at=purchased_at + timedelta(hours=1),
        )


async def get_or_create_unused_code(db_session: AsyncSession, category: Category) -> str:
    grant = await db_session.scalar(
        select(AccessGrant)
        .filter_by(category=category, redeemed_at=None, revoked_at=None)
        .where(AccessGrant.valid_until >= get_today())
        .order_by(AccessGrant.created_at)
        .limit(1)
    )
    if grant is None:
        grant = await create_grant(db_session, school_id=TEST_SCHOOL_ID, category=category)
    return grant.code
