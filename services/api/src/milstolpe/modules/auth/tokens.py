"""Bearer tokens: JWTs with the claims `sub`, `role`, `auth_session_id` and `exp`."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ErrorReason, UnauthorizedError
from milstolpe.core.settings import Settings
from milstolpe.modules.users.models import Role

SIGNING_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 10_000


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            ErrorReason.UNAUTHENTICATED, "The bearer token is missing, invalid, expired or revoked"
        )


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    role: Role
    auth_session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(claims: TokenClaims, *, settings: Settings) -> str:
    payload = {
        "sub": str(claims.user_id),
        "role": claims.role,
        "auth_session_id": str(claims.auth_session_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, load_signing_key(settings.signing_key), SIGNING_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret: SecretStr) -> TokenClaims:
    """Only a valid token is cached. It can expire while it is in the cache."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["sub", "role", "auth_session_id", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        role=Role(payload["role"]),
        auth_session_id=UUID(payload["auth_session_id"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def decode_token(token: str, *, settings: Settings) -> TokenClaims:
    """Verify the signature and the expiry. Only the database knows of a revocation."""
    claims = verify_token(token, settings.signing_key)
    if claims.expires_at <= get_now():
        raise InvalidTokenError
    return claims
