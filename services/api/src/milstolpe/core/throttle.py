"""Fixed-window rate limits, counted in the database so that they hold across workers."""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database
from milstolpe.core.errors import ThrottledError
from milstolpe.core.models import Base
from milstolpe.core.timeouts import extend_timeouts


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` attempts per `window` for `key`, such as `f"redeem:{user_id}"`."""

    key: str
    max_count: int
    window: timedelta

    @property
    def key_hash(self) -> str:
        """Keys contain e-mail and IP addresses, so only their hash is stored."""
        return hashlib.sha256(self.key.encode()).hexdigest()


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

    @property
    def remaining_sec(self) -> int:
        return max(1, math.ceil((self.expires_at - get_now()).total_seconds()))


async def increment_counter(db_session: AsyncSession, limit: RateLimit) -> ThrottleCounter:
    now = get_now()
    is_current = ThrottleCounter.expires_at > now
    statement = insert(ThrottleCounter).values(
        key_hash=limit.key_hash, attempt_count=1, expires_at=now + limit.window
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[ThrottleCounter.key_hash],
        set_={
            "attempt_count": case((is_current, ThrottleCounter.attempt_count + 1), else_=1),
            "expires_at": case(
                (is_current, ThrottleCounter.expires_at), else_=statement.excluded.expires_at
            ),
        },
    )
    return (await db_session.scalars(upsert.returning(ThrottleCounter))).one()


async def count_attempt_in_transaction(
    db_session: AsyncSession, limits: Sequence[RateLimit]
) -> None:
    """Like `count_attempt`, but the attempt counts only if `db_session` commits."""
    for limit in limits:
        counter = await increment_counter(db_session, limit)
        if counter.attempt_count > limit.max_count:
            raise ThrottledError(counter.remaining_sec)


async def count_attempt(database: Database, limits: Sequence[RateLimit]) -> None:
    """Count one attempt, or raise ThrottledError if it exceeds one of `limits`.

    The count commits in its own transaction, so that it survives the request's rollback. Call
    this before the request's transaction opens, for example from a route's `dependencies`.
    """
    async with database.begin_transaction() as db_session:
        await count_attempt_in_transaction(db_session, limits)


async def refund_attempt(db_session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Undo `count_attempt` after a success, for limits that apply to failures only."""
    for limit in limits:
        await db_session.execute(
            update(ThrottleCounter)
            .where(ThrottleCounter.key_hash == limit.key_hash, ThrottleCounter.attempt_count > 0)
            .values(attempt_count=ThrottleCounter.attempt_count - 1)
        )


async def check_limits(db_session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Raise ThrottledError if one of `limits` has been reached. Counts nothing."""
    max_count_by_key_hash = {limit.key_hash: limit.max_count for limit in limits}
    counters = await db_session.scalars(
        select(ThrottleCounter).where(
            ThrottleCounter.key_hash.in_(max_count_by_key_hash),
            ThrottleCounter.expires_at > get_now(),
        )
    )
    for counter in counters:
        if counter.attempt_count >= max_count_by_key_hash[counter.key_hash]:
            raise ThrottledError(counter.remaining_sec)


async def delete_expired_counters(database: Database) -> None:
    expired_key_hashes = (
        select(ThrottleCounter.key_hash)
        .where(ThrottleCounter.expires_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        await db_session.execute(
            delete(ThrottleCounter).where(ThrottleCounter.key_hash.in_(expired_key_hashes))
        )


async def get_client_address(request: Request) -> str:
    """Behind a proxy listed in FORWARDED_ALLOW_IPS, uvicorn takes it from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
