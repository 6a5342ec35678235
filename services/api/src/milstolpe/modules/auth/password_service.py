"""Checking, changing and resetting passwords.

A function that takes `database` opens its own short transactions and hashes between them.
"""

import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.codes import generate_code, hash_code
from milstolpe.core.database import Database
from milstolpe.core.errors import (
    ErrorReason,
    ForbiddenError,
    UnauthorizedError,
    UnprocessableError,
)
from milstolpe.core.mail import enqueue_mail
from milstolpe.core.settings import Settings
from milstolpe.core.throttle import check_limits, count_attempt, refund_attempt
from milstolpe.modules.auth import rate_limits
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.mail_templates import PASSWORD_RESET_MAIL
from milstolpe.modules.auth.models import PasswordResetCode
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.schemas import SignInRequest
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME_MIN = 30


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.INVALID_CREDENTIALS, "email or password is incorrect")


class WrongPasswordError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.WRONG_PASSWORD, "The current password is incorrect")


class InvalidResetCodeError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.INVALID_RESET_CODE, "code is incorrect, expired or used")


async def sign_in(
    database: Database,
    *,
    credentials: SignInRequest,
    client_address: str,
    hasher: PasswordHasher,
    settings: Settings,
) -> str:
    """Return a new token. Only failed attempts count toward the rate limits."""
    limits = rate_limits.build_sign_in_limits(credentials.email, client_address)
    async with database.begin_transaction() as db_session:
        await check_limits(db_session, limits)
        password_hash = await db_session.scalar(
            select(User.password_hash).where(User.email == credentials.email)
        )

    if not await hasher.verify_password(credentials.password, password_hash):
        await count_attempt(database, limits)
        raise InvalidCredentialsError

    # During hashing, parallel guesses can have reached a limit or the password can have changed.
    async with database.begin_transaction() as db_session:
        await check_limits(db_session, limits)
        user = await db_session.scalar(
            select(User)
            .where(User.email == credentials.email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is None:
            raise InvalidCredentialsError
        return await auth_service.issue_token(db_session, user=user, settings=settings)


async def confirm_password(
    database: Database, *, user: User, password: str, hasher: PasswordHasher
) -> None:
    """Guard a sensitive change. A wrong password is a 403, since a 401 signs the app out."""
    limits = rate_limits.build_password_confirmation_limits(user.id)
    await count_attempt(database, limits)
    if not await hasher.verify_password(password, user.password_hash):
        raise WrongPasswordError
    async with database.begin_transaction() as db_session:
        await refund_attempt(db_session, limits)


async def replace_password(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    password_hash: str,
    current_auth_session_id: UUID | None = None,
) -> None:
    """Store the hash, and revoke the reset code and every token except the current one."""
    await db_session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    await auth_service.revoke_all_auth_sessions(
        db_session, user_id=user_id, except_id=current_auth_session_id
    )


async def send_reset_code(db_session: AsyncSession, *, email: str) -> None:
    """E-mail a code that replaces any earlier one. Do nothing if no user has `email`."""
    user = await user_service.find_user_by_email(db_session, email=email)
    if user is None:
        return
    await user_service.lock_users(db_session, user_ids=[user.id])
    code = generate_code(string.digits, RESET_CODE_LENGTH)
    await db_session.merge(
        PasswordResetCode(
            user_id=user.id,
            email=email,
            code_hash=hash_code(code),
            expires_at=get_now() + timedelta(minutes=RESET_CODE_LIFETIME_MIN),
        )
    )
    enqueue_mail(
        db_session,
        recipient=email,
        template=PASSWORD_RESET_MAIL[user.locale],
        code=code,
        lifetime_min=RESET_CODE_LIFETIME_MIN,
    )


async def reset_password(
    db_session: AsyncSession, *, email: str, code: str, password_hash: str
) -> User:
    """Consume `code` and replace the password. Raise InvalidResetCodeError on any mismatch."""
    user = await user_service.find_user_by_email(db_session, email=email)
    if user is None:
        raise InvalidResetCodeError
    await user_service.lock_users(db_session, user_ids=[user.id])
    reset_code = await db_session.scalar(
        select(PasswordResetCode).where(
            PasswordResetCode.user_id == user.id,
            PasswordResetCode.email == email,
            PasswordResetCode.code_hash == hash_code(code),
            PasswordResetCode.expires_at > get_now(),
        )
    )
    if reset_code is None:
        raise InvalidResetCodeError
    await replace_password(db_session, user_id=user.id, password_hash=password_hash)
    return user
