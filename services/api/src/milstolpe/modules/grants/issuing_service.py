"""A school's side of access codes: generating, listing and revoking them."""

from datetime import date, timedelta
from uuid import UUID, uuid5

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
from milstolpe.core.idempotency import derive_request_id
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
from milstolpe.modules.schools.dependencies import StaffCaller
from milstolpe.modules.users import service as user_service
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


def check_validity(valid_until: date) -> None:
    today = get_today()
    if valid_until < today:
        raise InvalidFieldError(
            "validUntil", FieldReason.TOO_SMALL, f"validUntil must be {today} or later"
        )
    if valid_until > today + MAX_VALIDITY:
        raise InvalidFieldError(
            "validUntil", FieldReason.TOO_LARGE, f"validUntil is after {today + MAX_VALIDITY}"
        )


async def store_batch(
    db_session: AsyncSession,
    *,
    school_id: UUID,
    batch: AccessCodeBatchCreate,
    grant_ids: list[UUID],
) -> None:
    school = await school_service.get_member_school(db_session, school_id=school_id)
    check_validity(batch.valid_until)
    created_at = get_now()
    db_session.add_all(
        AccessGrant(
            id=grant_id,
            code=generate_code(),
            category=batch.category,
            issued_by_school_id=school.id,
            valid_until=batch.valid_until,
            buyer_note=batch.buyer_note,
            created_at=created_at,
        )
        for grant_id in grant_ids
    )
    await db_session.flush()


async def create_access_codes(
    db_session: AsyncSession, *, admin: StaffCaller, batch: AccessCodeBatchCreate
) -> list[AccessCodeRead]:
    """The codes of one batch share their `created_at`. A repeat returns the same codes."""
    request_id = derive_request_id(batch.client_id, user_id=admin.user.id, body=batch)
    grant_ids = [uuid5(request_id, str(index)) for index in range(batch.code_count)]
    await user_service.lock_users(db_session, user_ids=[admin.user.id])
    if await db_session.get(AccessGrant, grant_ids[0]) is None:
        await store_batch(db_session, school_id=admin.school_id, batch=batch, grant_ids=grant_ids)
    rows = await db_session.execute(
        select_access_codes(admin.school_id).where(AccessGrant.id.in_(grant_ids))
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
