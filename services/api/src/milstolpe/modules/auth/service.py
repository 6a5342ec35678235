"""Auth sessions: issuing, checking and revoking tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database, Reader
from milstolpe.core.events import Event, publish_events
from milstolpe.core.settings import Settings
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.auth.models import AuthSession, PasswordResetCode
from milstolpe.modules.auth.tokens import InvalidTokenError, TokenClaims, encode_token
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User

AUTH_SESSION_LIFETIME = timedelta(days=365)
AUTH_SESSION_REVOKED_TOPIC = "auth_session_revoked"

# Every request runs this statement, so it is constructed once.
AUTHENTICATED_USER_STATEMENT = (
    select(User).join_from(User, AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)

# For statements that authenticate the caller themselves. NULL if the auth session is revoked.
AUTHENTICATED_USER_ID = (
    select(AuthSession.user_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .scalar_subquery()
)


async def issue_token(db_session: AsyncSession, *, user: User, settings: Settings) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + AUTH_SESSION_LIFETIME)
    db_session.add(auth_session)
    await db_session.flush()
    # `user` can have been loaded before a concurrent change of role.
    roles = await db_session.scalars(select(User.role).where(User.id == user.id))
    claims = TokenClaims(
        user_id=user.id,
        role=roles.one(),
        auth_session_id=auth_session.id,
        expires_at=auth_session.expires_at,
    )
    return encode_token(claims, settings=settings)


async def authenticate_user(db_session: AsyncSession, *, claims: TokenClaims) -> User:
    """Raise InvalidTokenError if the token's auth session has been revoked."""
    user = await db_session.scalar(
        AUTHENTICATED_USER_STATEMENT, {"auth_session_id": claims.auth_session_id}
    )
    if user is None:
        raise InvalidTokenError
    return user


async def check_auth_session(reader: Reader, *, claims: TokenClaims) -> None:
    """Raise InvalidTokenError if the token's auth session has been revoked."""
    result = await reader.execute(
        select(AUTHENTICATED_USER_ID), {"auth_session_id": claims.auth_session_id}
    )
    if result.scalar() is None:
        raise InvalidTokenError


async def lock_authenticated_user(db_session: AsyncSession, *, claims: TokenClaims) -> User:
    """Authenticate again after a password check, during which a reset can revoke the token."""
    await user_service.lock_users(db_session, user_ids=[claims.user_id])
    return await authenticate_user(db_session, claims=claims)


def build_revocation_event(user_id: UUID, auth_session_id: UUID) -> Event:
    return Event(topic=AUTH_SESSION_REVOKED_TOPIC, user_id=user_id, subject_id=auth_session_id)


async def revoke_auth_session(db_session: AsyncSession, *, claims: TokenClaims) -> None:
    """Invalidate one token and close its sockets."""
    await db_session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
    event = build_revocation_event(claims.user_id, claims.auth_session_id)
    await publish_events(db_session, [event])


async def revoke_all_auth_sessions(
    db_session: AsyncSession, *, user_id: UUID, except_id: UUID | None = None
) -> None:
    """Invalidate the user's tokens, except auth session `except_id`, and close their sockets."""
    revoked_ids = await db_session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.id != except_id)
        .returning(AuthSession.id)
    )
    events = [build_revocation_event(user_id, revoked_id) for revoked_id in revoked_ids]
    await publish_events(db_session, events)


async def delete_expired_credentials(database: Database) -> None:
    now = get_now()
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        await db_session.execute(
            delete(PasswordResetCode).where(PasswordResetCode.expires_at < now)
        )
        await db_session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
