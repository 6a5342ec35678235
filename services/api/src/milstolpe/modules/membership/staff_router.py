from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.pagination import PageQuery
from milstolpe.core.settings import AppSettings
from milstolpe.core.throttle import ClientAddress, RateLimit, count_attempt
from milstolpe.modules.auth.dependencies import AppPasswordHasher, DetachedUser
from milstolpe.modules.auth.schemas import TokenRead
from milstolpe.modules.membership import invitation_service, staff_service
from milstolpe.modules.membership.schemas import (
    InvitationAcceptance,
    InvitationCode,
    InvitationCreate,
    InvitationPage,
    InvitationPreview,
    InvitationRead,
    StaffMemberPage,
    StaffMemberRead,
)
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import CurrentAdmin

router = APIRouter()


async def throttle_invitation_mail(user: DetachedUser, database: AppDatabase) -> None:
    limit = RateLimit(f"invite:{user.id}", max_count=50, window=timedelta(hours=1))
    await count_attempt(database, [limit])


async def throttle_invitation_code(client_address: ClientAddress, database: AppDatabase) -> None:
    limit = RateLimit(f"invitation:{client_address}", max_count=100, window=timedelta(minutes=15))
    await count_attempt(database, [limit])


@router.get("/staff", responses=describe_errors(403))
async def list_staff(admin: CurrentAdmin, db_session: DbSession) -> StaffMemberPage:
    users = await school_service.list_staff(db_session, school_id=admin.school_id)
    items = [StaffMemberRead.model_validate(user) for user in users]
    return StaffMemberPage(items=items, next_cursor=None)


@router.delete("/staff/{user_id}", status_code=204, responses=describe_errors(403, 404, 409))
async def remove_staff_member(user_id: UUID, admin: CurrentAdmin, db_session: DbSession) -> None:
    """Sign the user out everywhere, and cancel their future lessons."""
    await staff_service.remove_staff_member(db_session, user_id=user_id, admin=admin)


@router.get("/invitations", responses=describe_errors(403))
async def list_invitations(
    query: Annotated[PageQuery, Query()], admin: CurrentAdmin, db_session: DbSession
) -> InvitationPage:
    """List the invitations that have not been accepted, expired ones included, newest first."""
    return await invitation_service.list_invitations(
        db_session, school_id=admin.school_id, query=query
    )


@router.post(
    "/invitations",
    status_code=201,
    dependencies=[Depends(throttle_invitation_mail)],
    responses=describe_errors(403, 409, 429),
)
async def create_invitation(
    body: InvitationCreate, admin: CurrentAdmin, db_session: DbSession
) -> InvitationRead:
    invitation = await invitation_service.send_invitation(
        db_session,
        school_id=admin.school_id,
        email=body.email,
        role=body.role,
        locale=admin.user.locale,
    )
    return InvitationRead.model_validate(invitation)


@router.post(
    "/invitations/{invitation_id}/resend",
    dependencies=[Depends(throttle_invitation_mail)],
    responses=describe_errors(403, 404, 409, 429),
)
async def resend_invitation(
    invitation_id: UUID, admin: CurrentAdmin, db_session: DbSession
) -> InvitationRead:
    """E-mail a new code. The previous one stops working."""
    invitation = await invitation_service.lock_invitation(
        db_session, school_id=admin.school_id, invitation_id=invitation_id
    )
    renewed_invitation = await invitation_service.send_invitation(
        db_session,
        school_id=admin.school_id,
        email=invitation.email,
        role=invitation.role,
        locale=admin.user.locale,
    )
    return InvitationRead.model_validate(renewed_invitation)


@router.post(
    "/invitations/{invitation_id}/revoke", status_code=204, responses=describe_errors(403, 404)
)
async def revoke_invitation(
    invitation_id: UUID, admin: CurrentAdmin, db_session: DbSession
) -> None:
    invitation = await invitation_service.lock_invitation(
        db_session, school_id=admin.school_id, invitation_id=invitation_id
    )
    await db_session.delete(invitation)


@router.post(
    "/invitations/preview",
    dependencies=[Depends(throttle_invitation_code)],
    responses=describe_errors(429),
)
async def preview_invitation(body: InvitationCode, db_session: DbSession) -> InvitationPreview:
    """Describe the invitation for a code. The code is in the body to keep it out of logs."""
    return await invitation_service.preview_invitation(db_session, code=body.code)


@router.post(
    "/invitations/accept",
    dependencies=[Depends(throttle_invitation_code)],
    responses=describe_errors(403, 409, 429),
)
async def accept_invitation(
    body: InvitationAcceptance,
    database: AppDatabase,
    hasher: AppPasswordHasher,
    settings: AppSettings,
) -> TokenRead:
    token = await invitation_service.accept_invitation(
        database, acceptance=body, hasher=hasher, settings=settings
    )
    return TokenRead(token=token)
