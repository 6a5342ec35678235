"""A school's side of access codes: generating, listing and revoking them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now, get_today
from milstolpe.core.codes import generate_code
from milstolpe.core.database import ColumnSelect
from milstolpe.core.errors import (
    ConflictError,
    ErrorReason,
    FieldReason,
    InvalidFieldError,
    NotFoundError,
)
from milstolpe.core.pagination import fetch_page
from milstolpe.core.search import match_search_terms
from milstolpe.modules.grants.models import AccessGrant
from milstolpe.modules.grants.schemas import (
    AccessCodeBatchCreate,
    AccessCodePage,
    AccessCodeQuery,
    AccessCodeRead,
    AccessCodeStatus,
)
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.users.models import User

# A learner permit is valid for five years.
MAX_VALIDITY = timedelta(days=5 * 366)


def select_access_codes(school_id: UUID) -> ColumnSelect:
    status = case(
        (AccessGrant.redeemed_at.is_not(None), AccessCodeStatus.REDEEMED.value),
        (AccessGrant.revoked_at.is_not(None), AccessCodeStatus.REVOKED.value),
        (AccessGrant.valid_until < get_today(), AccessCodeStatus.EXPIRED.value),
        else_=AccessCodeStatus.UNUSED.value,
    )
    return (
        select(
            *AccessGrant.__table__.columns,
            status.label("status"),
            User.display_name.label("redeemed_by_name"),
        )
        .outerjoin_from(AccessGrant, User)
        .where(AccessGrant.issued_by_school_id == school_id)
    )


async def list_access_codes(
    db_session: AsyncSession, *, school_id: UUID, query: AccessCodeQuery
) -> AccessCodePage:
    # The app shows a code with a hyphen, which is not stored.
    search = query.q.replace("-", " ")
    statement = select_access_codes(school_id).where(
        match_search_terms(AccessGrant.search_text, search)
        | match_search_terms(User.search_text, search)
    )
    if query.created_at is not None:
        statement = statement.where(AccessGrant.created_at == query.created_at)
    if query.status is not None:
        statement = statement.where(statement.selected_columns.status == query.status.value)
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[AccessGrant.created_at, AccessGrant.id],
        descending=True,
    )
    return AccessCodePage.model_validate(page)


async def create_access_codes(
    db_session: AsyncSession, *, school_id: UUID, batch: AccessCodeBatchCreate
) -> list[AccessCodeRead]:
    """The codes of one batch share their `created_at`."""
    school = await school_service.get_member_school(db_session, school_id=school_id)
    today = get_today()
    if batch.valid_until < today:
        raise InvalidFieldError(
            "validUntil", FieldReason.TOO_SMALL, f"validUntil must be {today} or later"
        )
    if batch.valid_until > today + MAX_VALIDITY:
        raise InvalidFieldError(
            "validUntil", FieldReason.TOO_LARGE, f"validUntil is after {today + MAX_VALIDITY}"
        )

    created_at = get_now()
    grants = [
        AccessGrant(
            code=generate_code(),
            category=batch.category,
            issued_by_school_id=school.id,
            valid_until=batch.valid_until,
            buyer_note=batch.buyer_note,
            created_at=created_at,
        )
        for _ in range(batch.code_count)
    ]
    db_session.add_all(grants)
    await db_session.flush()
    rows = await db_session.execute(
        select_access_codes(school_id).where(AccessGrant.id.in_([grant.id for grant in grants]))
    )
    return [AccessCodeRead.model_validate(row) for row in rows]


async def revoke_access_code(db_session: AsyncSession, *, school_id: UUID, grant_id: UUID) -> None:
    """Raise ConflictError if the code has been redeemed: paid access is never withdrawn."""
    grant = await db_session.get(AccessGrant, grant_id, with_for_update=True)
    if grant is None or grant.issued_by_school_id != school_id:
        raise NotFoundError("Grant", grant_id)
    if grant.redeemed_at is not None:
        raise ConflictError(ErrorReason.USED, f"Grant {grant_id} is already redeemed")
    grant.revoked_at = grant.revoked_at or get_now()
