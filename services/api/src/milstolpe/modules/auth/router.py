from fastapi import APIRouter, Depends

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.settings import AppSettings
from milstolpe.core.throttle import (
    ClientAddress,
    count_attempt,
    count_attempt_in_transaction,
    refund_attempt,
)
from milstolpe.modules.auth import password_service, rate_limits
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.dependencies import (
    AppPasswordHasher,
    CurrentClaims,
    DetachedUser,
    get_current_user,
)
from milstolpe.modules.auth.schemas import (
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
    TokenRead,
)
from milstolpe.modules.users import service as user_service

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201, responses=describe_errors(409, 429))
async def sign_up(
    body: SignUpRequest,
    client_address: ClientAddress,
    database: AppDatabase,
    hasher: AppPasswordHasher,
    settings: AppSettings,
) -> TokenRead:
    """Create a student account. Staff accounts come from invitations."""
    await count_attempt(database, rate_limits.build_sign_up_limits(client_address))
    password_hash = await hasher.hash_password(body.password)
    async with database.begin_transaction() as db_session:
        user = await user_service.create_student(
            db_session, profile=body, password_hash=password_hash
        )
        token = await auth_service.issue_token(db_session, user=user, settings=settings)
    return TokenRead(token=token)


@router.post("/auth/signin", responses=describe_errors(429))
async def sign_in(
    body: SignInRequest,
    client_address: ClientAddress,
    database: AppDatabase,
    hasher: AppPasswordHasher,
    settings: AppSettings,
) -> TokenRead:
    token = await password_service.sign_in(
        database, credentials=body, client_address=client_address, hasher=hasher, settings=settings
    )
    return TokenRead(token=token)


@router.post("/auth/signout", status_code=204, dependencies=[Depends(get_current_user)])
async def sign_out(claims: CurrentClaims, db_session: DbSession) -> None:
    await auth_service.revoke_auth_session(db_session, claims=claims)


@router.post("/auth/password-reset", status_code=204, responses=describe_errors(429))
async def request_password_reset(
    body: PasswordResetRequest, client_address: ClientAddress, database: AppDatabase
) -> None:
    """E-mail a six-digit code. The response is the same for an unknown address."""
    limits = rate_limits.build_reset_request_limits(body.email, client_address)
    async with database.begin_transaction() as db_session:
        await count_attempt_in_transaction(db_session, limits)
        await password_service.send_reset_code(db_session, email=body.email)


@router.post("/auth/password-reset/confirm", responses=describe_errors(429))
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    client_address: ClientAddress,
    database: AppDatabase,
    hasher: AppPasswordHasher,
    settings: AppSettings,
) -> TokenRead:
    """Set a new password, sign out every device and sign in this one."""
    limits = rate_limits.build_reset_code_limits(body.email, client_address)
    await count_attempt(database, limits)
    password_hash = await hasher.hash_password(body.new_password)
    async with database.begin_transaction() as db_session:
        user = await password_service.reset_password(
            db_session, email=body.email, code=body.code, password_hash=password_hash
        )
        await refund_attempt(db_session, limits)
        token = await auth_service.issue_token(db_session, user=user, settings=settings)
    return TokenRead(token=token)


@router.post("/auth/password", status_code=204, responses=describe_errors(403, 429))
async def change_password(
    body: PasswordChange,
    user: DetachedUser,
    claims: CurrentClaims,
    database: AppDatabase,
    hasher: AppPasswordHasher,
) -> None:
    """Set a new password and sign out every other device."""
    await password_service.confirm_password(
        database, user=user, password=body.current_password, hasher=hasher
    )
    password_hash = await hasher.hash_password(body.new_password)
    async with database.begin_transaction() as db_session:
        await auth_service.lock_authenticated_user(db_session, claims=claims)
        await password_service.replace_password(
            db_session,
            user_id=user.id,
            password_hash=password_hash,
            current_auth_session_id=claims.auth_session_id,
        )
