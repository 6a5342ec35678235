from fastapi import APIRouter

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import FieldReason, InvalidFieldError, describe_errors
from milstolpe.core.settings import AppSettings
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.account import deletion_service, export_service
from milstolpe.modules.account import service as account_service
from milstolpe.modules.account.schemas import (
    AccountDeletion,
    AccountExport,
    AccountRead,
    AccountUpdate,
)
from milstolpe.modules.auth import password_service
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.dependencies import (
    AppPasswordHasher,
    CurrentClaims,
    CurrentUser,
    DetachedUser,
)
from milstolpe.modules.media import storage

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(user: CurrentUser, db_session: DbSession) -> AccountRead:
    return await account_service.get_account(db_session, user=user)


@router.patch("/me", responses=describe_errors(403, 409, 429))
async def update_account(
    body: AccountUpdate,
    detached_user: DetachedUser,
    claims: CurrentClaims,
    database: AppDatabase,
    hasher: AppPasswordHasher,
) -> AccountRead:
    if body.email is not None and body.email != detached_user.email:
        if body.password is None:
            raise InvalidFieldError(
                "password", FieldReason.REQUIRED, "password is required when email changes"
            )
        await password_service.confirm_password(
            database, user=detached_user, password=body.password, hasher=hasher
        )
    async with database.begin_transaction() as db_session:
        user = await auth_service.lock_authenticated_user(db_session, claims=claims)
        await account_service.update_account(db_session, user=user, changes=body)
        return await account_service.get_account(db_session, user=user)


@router.get("/me/export", responses=describe_errors(429))
async def export_account(user: CurrentUser, db_session: DbSession) -> AccountExport:
    return await export_service.export_account(db_session, user=user)


@router.delete("/me", status_code=204, responses=describe_errors(403, 429))
async def delete_account(
    body: AccountDeletion,
    user: DetachedUser,
    claims: CurrentClaims,
    database: AppDatabase,
    hasher: AppPasswordHasher,
    settings: AppSettings,
) -> None:
    """Delete the caller's personal records and photos. Forum posts stay, without an author."""
    await password_service.confirm_password(
        database, user=user, password=body.password, hasher=hasher
    )
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        await auth_service.lock_authenticated_user(db_session, claims=claims)
        photo_paths = await deletion_service.delete_account(db_session, user=user)
    await storage.delete_files(settings.media_directory, photo_paths)
