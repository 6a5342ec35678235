from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.throttle import ClientAddress, RateLimit, count_attempt, refund_attempt
from milstolpe.modules.auth.dependencies import DetachedUser, RoleNotAllowedError
from milstolpe.modules.grants import issuing_service
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.grants.schemas import (
    AccessCodeBatchCreate,
    AccessCodePage,
    AccessCodeQuery,
    GrantRead,
    RedeemRequest,
)
from milstolpe.modules.schools.dependencies import CurrentAdmin

router = APIRouter(tags=["grants"])


def build_redeem_limits(user_id: UUID, client_address: str) -> list[RateLimit]:
    window = timedelta(minutes=15)
    return [
        RateLimit(f"redeem:{user_id}", max_count=10, window=window),
        RateLimit(f"redeem:{client_address}", max_count=500, window=window),
    ]


@router.post("/grants/redeem", responses=describe_errors(403, 429))
async def redeem_access_code(
    body: RedeemRequest, user: DetachedUser, client_address: ClientAddress, database: AppDatabase
) -> GrantRead:
    """A refusal is a 422 with the reason `expired`, `used`, `wrong_category` or `not_found`."""
    if user.is_staff:
        raise RoleNotAllowedError(user.role)
    limits = build_redeem_limits(user.id, client_address)
    await count_attempt(database, limits)
    async with database.begin_transaction() as db_session:
        grant = await grant_service.redeem_code(db_session, code=body.code, student=user)
        await refund_attempt(db_session, limits)
    return GrantRead.model_validate(grant)


@router.post("/grants", status_code=201, responses=describe_errors(403))
async def create_access_codes(
    body: AccessCodeBatchCreate, admin: CurrentAdmin, db_session: DbSession
) -> AccessCodePage:
    access_codes = await issuing_service.create_access_codes(db_session, admin=admin, batch=body)
    return AccessCodePage(items=access_codes, next_cursor=None)


@router.get("/grants", responses=describe_errors(403))
async def list_access_codes(
    query: Annotated[AccessCodeQuery, Query()], admin: CurrentAdmin, db_session: DbSession
) -> AccessCodePage:
    """List the codes that the caller's school has issued, newest first."""
    return await issuing_service.list_access_codes(
        db_session, school_id=admin.school_id, query=query
    )


@router.post("/grants/{grant_id}/revoke", status_code=204, responses=describe_errors(403, 404, 409))
async def revoke_access_code(grant_id: UUID, admin: CurrentAdmin, db_session: DbSession) -> None:
    await issuing_service.revoke_access_code(
        db_session, school_id=admin.school_id, grant_id=grant_id
    )
