"""Route parameters that identify the caller. `schools.dependencies` has those for staff."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import ErrorReason, ForbiddenError
from milstolpe.core.settings import AppSettings, get_settings
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from milstolpe.modules.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class RoleNotAllowedError(ForbiddenError):
    def __init__(self, role: Role) -> None:
        super().__init__(ErrorReason.FORBIDDEN, f"Role {role} may not make this request")


async def get_token_claims(bearer: BearerCredentials, request: Request) -> TokenClaims:
    if bearer is None:
        raise InvalidTokenError
    return decode_token(bearer.credentials, settings=await get_settings(request))


# Needs no database and so ignores revocation: the route must also check the auth session.
CurrentClaims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: CurrentClaims, db_session: DbSession) -> User:
    return await auth_service.authenticate_user(db_session, claims=claims)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_student(user: CurrentUser) -> User:
    if user.role is not Role.STUDENT:
        raise RoleNotAllowedError(user.role)
    return user


CurrentStudent = Annotated[User, Depends(get_current_student)]


async def get_optional_user(
    bearer: BearerCredentials, settings: AppSettings, db_session: DbSession
) -> User | None:
    if bearer is None:
        return None
    claims = decode_token(bearer.credentials, settings=settings)
    return await auth_service.authenticate_user(db_session, claims=claims)


# None without a token. An invalid token is still a 401.
OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_detached_user(claims: CurrentClaims, database: AppDatabase) -> User:
    async with database.begin_transaction() as db_session:
        return await auth_service.authenticate_user(db_session, claims=claims)


# For routes that use AppDatabase: holds no connection, and changes to it are not saved.
DetachedUser = Annotated[User, Depends(get_detached_user)]


async def get_password_hasher(request: Request) -> PasswordHasher:
    password_hasher: PasswordHasher = request.app.state.password_hasher
    return password_hasher


AppPasswordHasher = Annotated[PasswordHasher, Depends(get_password_hasher)]
