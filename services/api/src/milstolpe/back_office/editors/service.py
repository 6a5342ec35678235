from dataclasses import replace
from datetime import timedelta
from secrets import token_urlsafe

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.editors.models import Editor, EditorAuthSession
from milstolpe.core.clock import get_now
from milstolpe.core.codes import hash_code
from milstolpe.core.database import Database
from milstolpe.core.errors import ConflictError, ErrorReason, NotFoundError
from milstolpe.core.throttle import count_attempt, refund_attempt
from milstolpe.modules.auth.password_service import InvalidCredentialsError
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.rate_limits import build_sign_in_limits
from milstolpe.modules.auth.schemas import SignInRequest

AUTH_SESSION_LIFETIME = timedelta(hours=12)


async def find_editor(db_session: AsyncSession, *, email: str) -> Editor | None:
    return await db_session.scalar(select(Editor).where(Editor.email == email))


async def get_editor(db_session: AsyncSession, *, email: str) -> Editor:
    editor = await find_editor(db_session, email=email)
    if editor is None:
        raise NotFoundError("Editor", email)
    return editor


async def create_editor(
    db_session: AsyncSession, *, email: str, name: str, password_hash: str
) -> None:
    if await find_editor(db_session, email=email) is not None:
        raise ConflictError(ErrorReason.EMAIL_TAKEN, f"Editor {email} already exists")
    db_session.add(Editor(email=email, name=name, password_hash=password_hash))


async def replace_password(db_session: AsyncSession, *, email: str, password_hash: str) -> None:
    """Also sign the editor out of every browser."""
    editor = await get_editor(db_session, email=email)
    editor.password_hash = password_hash
    await db_session.execute(delete(EditorAuthSession).filter_by(editor_id=editor.id))


async def delete_editor(db_session: AsyncSession, *, email: str) -> None:
    await db_session.delete(await get_editor(db_session, email=email))


async def sign_in(
    database: Database, *, credentials: SignInRequest, client_address: str, hasher: PasswordHasher
) -> str:
    """Return a new auth session's token. Raise UnauthorizedError or ThrottledError."""
    limits = [
        replace(limit, key=f"editor-{limit.key}")
        for limit in build_sign_in_limits(credentials.email, client_address)
    ]
    await count_attempt(database, limits)
    async with database.begin_transaction() as db_session:
        editor = await find_editor(db_session, email=credentials.email)
    password_hash = editor.password_hash if editor else None
    if not await hasher.verify_password(credentials.password, password_hash) or editor is None:
        raise InvalidCredentialsError

    token = token_urlsafe(32)
    async with database.begin_transaction() as db_session:
        # The password can have been reset while it was verified. A later reset waits for the lock.
        editor_id = await db_session.scalar(
            select(Editor.id)
            .filter_by(id=editor.id, password_hash=password_hash)
            .with_for_update(read=True)
        )
        if editor_id is None:
            raise InvalidCredentialsError
        await refund_attempt(db_session, limits)
        await db_session.execute(
            delete(EditorAuthSession).where(EditorAuthSession.expires_at <= get_now())
        )
        auth_session = EditorAuthSession(
            token_hash=hash_code(token),
            editor_id=editor.id,
            expires_at=get_now() + AUTH_SESSION_LIFETIME,
        )
        db_session.add(auth_session)
    return token


async def find_editor_by_token(db_session: AsyncSession, *, token: str) -> Editor | None:
    return await db_session.scalar(
        select(Editor)
        .join(EditorAuthSession)
        .where(
            EditorAuthSession.token_hash == hash_code(token),
            EditorAuthSession.expires_at > get_now(),
        )
    )


async def revoke_token(db_session: AsyncSession, *, token: str) -> None:
    await db_session.execute(delete(EditorAuthSession).filter_by(token_hash=hash_code(token)))
