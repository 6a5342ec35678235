"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator, Mapping
from contextlib import aclosing, asynccontextmanager
from typing import Annotated, Any, cast

from fastapi import Depends
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import QueuePool, Result, Row, Select
from sqlalchemy.exc import DBAPIError, IntegrityError, InterfaceError, OperationalError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
)
from sqlalchemy.orm.exc import StaleDataError
from starlette.requests import HTTPConnection

from milstolpe.core.circuit_breaker import CircuitBreaker, is_unanswered
from milstolpe.core.engines import Engines, create_engines
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.events import EVENT_BUS_INFO_KEY, EventBus, PostgresEventBus
from milstolpe.core.settings import DatabaseSettings
from milstolpe.core.timeouts import BULK_TIMEOUTS

logger = logging.getLogger(__name__)

# With the response timeout, this stays below the app's 15 s.
POOL_TIMEOUT_SEC = 8

ColumnSelect = Select[*tuple[Any, ...]]
ColumnResult = Result[*tuple[Any, ...]]
ColumnRow = Row[*tuple[Any, ...]]


def is_unavailable(error: DBAPIError) -> bool:
    # The idle transaction timeout ends the connection with an InternalError.
    return isinstance(error, OperationalError | InterfaceError) or error.connection_invalidated


class PoolLimiter:
    """Queues the tasks that need a connection of `engine`.

    Unlike the pool's own queue, a semaphore serves waiters in order, which bounds tail latency.
    """

    def __init__(self, engine: AsyncEngine, circuit_breaker: CircuitBreaker) -> None:
        self._engine = engine
        self._circuit_breaker = circuit_breaker
        self._semaphore = asyncio.Semaphore(cast(QueuePool, engine.pool).size())

    @asynccontextmanager
    async def reserve_connection(self) -> AsyncIterator[None]:
        """Raise ServiceUnavailableError when the database is unreachable, stalled or overloaded."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SEC):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise ServiceUnavailableError(
                f"No database connection became free within {POOL_TIMEOUT_SEC} s"
            ) from error
        try:
            await self._circuit_breaker.check_closed()
            yield
        except DBAPIError as error:
            if not is_unavailable(error):
                raise
            self._circuit_breaker.record_failure(self._engine, error)
            logger.warning("Database operation failed: %s", error.orig)
            raise ServiceUnavailableError("The database is unavailable") from error
        finally:
            self._semaphore.release()


class Reader:
    """Runs a select by itself: one round trip, where a transaction takes three."""

    def __init__(self, engine: AsyncEngine, circuit_breaker: CircuitBreaker) -> None:
        self._engine = engine
        self._limiter = PoolLimiter(engine, circuit_breaker)

    async def execute(
        self, statement: ColumnSelect, parameters: Mapping[str, object]
    ) -> ColumnResult:
        async with self._limiter.reserve_connection():
            try:
                return await self._execute_once(statement, parameters)
            except DBAPIError as error:
                if is_unanswered(error) or not error.connection_invalidated:
                    raise
            # No job uses this pool, so it keeps connections that a database restart has closed.
            return await self._execute_once(statement, parameters)

    async def _execute_once(
        self, statement: ColumnSelect, parameters: Mapping[str, object]
    ) -> ColumnResult:
        # `async with engine.connect()` would close in a new task, although no I/O is needed.
        async with aclosing(await self._engine.connect()) as connection:
            return await connection.execute(statement, parameters)


class Database:
    """A task must never hold two connections at once: that can exhaust a pool."""

    def __init__(self, engines: Engines, event_bus: EventBus) -> None:
        self._session_factory = async_sessionmaker(
            engines.transactional, expire_on_commit=False, info={EVENT_BUS_INFO_KEY: event_bus}
        )
        circuit_breaker = CircuitBreaker()
        self._limiter = PoolLimiter(engines.transactional, circuit_breaker)
        self.reader = Reader(engines.read_only, circuit_breaker)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit, or roll back on an exception.

        Raise ServiceUnavailableError when the database is unreachable or overloaded, or when a
        concurrent transaction, such as an account deletion, has deleted a row that this one uses.
        """
        try:
            async with (
                self._limiter.reserve_connection(),
                self._session_factory.begin() as db_session,
            ):
                yield db_session
        except IntegrityError as error:
            if not isinstance(error.orig, ForeignKeyViolation):
                raise
            logger.warning("Foreign key %s was violated", error.orig.diag.constraint_name)
            raise ServiceUnavailableError("A referenced row was deleted concurrently") from error
        except StaleDataError as error:
            raise ServiceUnavailableError("An updated row was deleted concurrently") from error


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    """Connect for the duration of a command-line task."""
    engines = create_engines(settings, BULK_TIMEOUTS)
    try:
        yield Database(engines, PostgresEventBus(engines.url))
    finally:
        await engines.dispose()


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    database = await get_database(connection)
    async with database.begin_transaction() as db_session:
        yield db_session


# The request's transaction. The function scope commits it before the response is sent.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]

# For routes that use `reader`, or do slow work between short transactions. Such a route must not
# use DbSession.
AppDatabase = Annotated[Database, Depends(get_database)]
