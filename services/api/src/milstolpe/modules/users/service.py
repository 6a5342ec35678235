from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ConflictError, ErrorReason
from milstolpe.modules.users.models import Role, User
from milstolpe.modules.users.schemas import UserCreate


async def find_user_by_email(db_session: AsyncSession, *, email: str) -> User | None:
    return await db_session.scalar(select(User).where(User.email == email))


async def lock_users(db_session: AsyncSession, *, user_ids: Iterable[UUID]) -> None:
    """Serialise the transactions that concern these users.

    To avoid deadlocks, lock all users in one call and before any other row. The lock mode,
    FOR NO KEY UPDATE, does not block inserting rows that refer to the users.
    """
    await db_session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def save_identifiers(
    db_session: AsyncSession, *, user: User, email: str, username: str
) -> None:
    """Store `user` with `email` and `username`. Raise ConflictError if another user has either."""
    try:
        async with db_session.begin_nested():
            user.email = email
            user.username = username
            db_session.add(user)
    except IntegrityError:
        email_owner = await find_user_by_email(db_session, email=email)
        if email_owner is not None and email_owner is not user:
            raise ConflictError(ErrorReason.EMAIL_TAKEN, "email belongs to another user") from None
        raise ConflictError(
            ErrorReason.USERNAME_TAKEN, f"username {username!r} belongs to another user"
        ) from None


async def create_student(
    db_session: AsyncSession, *, profile: UserCreate, password_hash: str
) -> User:
    user = User(
        display_name=profile.display_name,
        locale=profile.locale,
        password_hash=password_hash,
        role=Role.STUDENT,
    )
    await save_identifiers(db_session, user=user, email=profile.email, username=profile.username)
    return user
