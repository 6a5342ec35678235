"""Refuses database work at once while the database is known not to answer."""

import asyncio
import logging

from psycopg.errors import ConnectionTimeout
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.timeouts import ResponseTimeoutError

logger = logging.getLogger(__name__)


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
    """Opens at the first timeout, and closes when its background probe gets an answer."""

    def __init__(self) -> None:
        self._probe_task: asyncio.Task[None] | None = None

    @property
    def is_open(self) -> bool:
        return self._probe_task is not None and not self._probe_task.done()

    def check_closed(self) -> None:
        if self.is_open:
            raise ServiceUnavailableError("The database does not answer")

    def record_failure(self, engine: AsyncEngine, error: DBAPIError) -> None:
        if is_unanswered(error) and not self.is_open:
            self._probe_task = asyncio.create_task(wait_for_database(engine))
