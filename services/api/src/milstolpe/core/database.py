"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, cast

from fastapi import Depends
from psycopg.errors import ForeignKeyViolation
from pydantic_core import from_json
from sqlalchemy import URL, QueuePool, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm.exc import StaleDataError
from starlette.requests import HTTPConnection

from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.events import EVENT_BUS_INFO_KEY, EventBus, PostgresEventBus
from milstolpe.core.settings import DatabaseSettings

logger = logging.getLogger(__name__)

POOL_TIMEOUT_SEC = 10

# With libpq's own defaults, a connection to an unreachable host blocks for minutes.
DEFAULT_CONNECTION_PARAMETERS = {
    "connect_timeout": "3",
    "keepalives_idle": "10",
    "keepalives_interval": "2",
    "tcp_user_timeout": "5000",
}

# The default random_page_cost of 4 assumes a rotating disk. With it, PostgreSQL scans all users to
# list one large school's students. Instants that arrive in UTC need no conversion.
SESSION_SETTINGS_SQL = "SET random_page_cost = 1.1; SET TIME ZONE 'UTC'"


def build_engine_url(database_url: str) -> URL:
    """Add the driver and the default timeouts to a `postgresql://` URL."""
    url = make_url(database_url)
    return url.set(
        drivername="postgresql+psycopg", query={**DEFAULT_CONNECTION_PARAMETERS, **url.query}
    )


def apply_session_settings(connection: DBAPIConnection, _record: object) -> None:
    connection.cursor().execute(SESSION_SETTINGS_SQL)
    connection.commit()


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "connect", apply_session_settings)
    return engine


class Database:
    """Opens transactions. A task must never hold two at once: that can exhaust the pool."""

    def __init__(self, engine: AsyncEngine, event_bus: EventBus) -> None:
        self._session_factory = async_sessionmaker(
            engine, expire_on_commit=False, info={EVENT_BUS_INFO_KEY: event_bus}
        )
        # Unlike the pool's queue, a semaphore serves waiters in order, which bounds tail latency.
        self._semaphore = asyncio.Semaphore(cast(QueuePool, engine.pool).size())

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit, or roll back on an exception.

        Raise ServiceUnavailableError when the database is unreachable or overloaded, or when a
        concurrent transaction, such as an account deletion, has deleted a row that this one uses.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SEC):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise ServiceUnavailableError(
                f"No database connection became free within {POOL_TIMEOUT_SEC} s"
            ) from error
        try:
            async with self._session_factory.begin() as db_session:
                yield db_session
        except (OperationalError, InterfaceError) as error:
            logger.warning("Database operation failed: %s", error.orig)
            raise ServiceUnavailableError("The database is unavailable") from error
        except IntegrityError as error:
            if not isinstance(error.orig, ForeignKeyViolation):
                raise
            logger.warning("Foreign key %s was violated", error.orig.diag.constraint_name)
            raise ServiceUnavailableError("A referenced row was deleted concurrently") from error
        except StaleDataError as error:
            raise ServiceUnavailableError("An updated row was deleted concurrently") from error
        finally:
            self._semaphore.release()


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    """Connect for the duration of a command-line task."""
    engine = create_database_engine(settings)
    try:
        yield Database(engine, PostgresEventBus(engine.url))
    finally:
        await engine.dispose()


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    database = await get_database(connection)
    async with database.begin_transaction() as db_session:
        yield db_session


# The request's transaction. The function scope commits it before the response is sent.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]

# For routes that do slow work between short transactions. Such a route must not use DbSession.
AppDatabase = Annotated[Database, Depends(get_database)]
