"""Password hashing. A call takes about 250 ms, so never make one inside a transaction."""

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# A burst of sign-ins must leave CPU time and threads for other requests.
MAX_CONCURRENT_HASHES = 2


class PasswordHasher:
    """Uses `bcrypt_sha256`, because plain bcrypt reads only the first 72 bytes."""

    def __init__(self, bcrypt_rounds: int) -> None:
        self._context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=bcrypt_rounds)
        self._limiter = CapacityLimiter(MAX_CONCURRENT_HASHES)

    async def hash_password(self, password: str) -> str:
        return str(await to_thread.run_sync(self._context.hash, password, limiter=self._limiter))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With `password_hash=None`, return False in the time that a real check takes."""
        is_match: bool = await to_thread.run_sync(
            self._context.verify, password, password_hash, limiter=self._limiter
        )
        return is_match
