"""Refuses database work at once while the database is known not to answer."""

import asyncio
import logging
from time import monotonic

from psycopg.errors import ConnectionTimeout
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.timeouts import ResponseTimeoutError

logger = logging.getLogger(__name__)

PROBE_TIMEOUT_SEC = 1


def is_unanswered(error: DBAPIError) -> bool:
    return isinstance(error.orig, ConnectionTimeout | ResponseTimeoutError)


async def probe_database(engine: AsyncEngine) -> bool:
    """Return whether the database answers. A refusal counts, because it delays no request."""
    try:
        async with engine.connect() as connection:
            await connection.execute(select(1))
    except DBAPIError as error:
        return not is_unanswered(error)
    return True


async def wait_for_database(engine: AsyncEngine) -> None:
    while not await probe_database(engine):
        logger.warning("The database still does not answer")


class CircuitBreaker:
    """A timeout starts a probe. The breaker is open while that probe is overdue.

    A timeout alone proves no stall: a long batch or a blocked event loop also causes one.
    """

    def __init__(self) -> None:
        self._probe_task: asyncio.Task[None] | None = None
        self._probe_deadline = 0.0

    async def check_closed(self) -> None:
        if self._probe_task is None or self._probe_task.done():
            return
        await asyncio.wait([self._probe_task], timeout=max(self._probe_deadline - monotonic(), 0))
        if not self._probe_task.done():
            raise ServiceUnavailableError("The database does not answer")

    def record_failure(self, engine: AsyncEngine, error: DBAPIError) -> None:
        if is_unanswered(error) and (self._probe_task is None or self._probe_task.done()):
            self._probe_task = asyncio.create_task(wait_for_database(engine))
            self._probe_deadline = monotonic() + PROBE_TIMEOUT_SEC
