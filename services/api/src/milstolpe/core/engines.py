"""The connection pools of a process."""

from dataclasses import dataclass

from pydantic_core import from_json
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from milstolpe.core.settings import DatabaseSettings
from milstolpe.core.timeouts import REQUEST_TIMEOUTS, DeadlineConnection, Timeouts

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

READ_ONLY_POOL_SHARE = 0.4


@dataclass(frozen=True)
class Engines:
    """`read_only` is in autocommit mode. Switching a connection's mode for each use is slower."""

    transactional: AsyncEngine
    read_only: AsyncEngine

    @property
    def url(self) -> URL:
        return self.transactional.url

    async def dispose(self) -> None:
        await self.transactional.dispose()
        await self.read_only.dispose()


def build_engine_url(database_url: str) -> URL:
    """Add the driver and the default timeouts to a `postgresql://` URL."""
    url = make_url(database_url)
    return url.set(
        drivername="postgresql+psycopg", query={**DEFAULT_CONNECTION_PARAMETERS, **url.query}
    )


async def open_connection(engine: AsyncEngine, timeouts: Timeouts) -> DeadlineConnection:
    arguments, parameters = engine.dialect.create_connect_args(engine.url)
    connection = await DeadlineConnection.connect(*arguments, **parameters)
    connection.session_timeouts = timeouts
    await connection.execute(f"{SESSION_SETTINGS_SQL}; {timeouts.build_sql(scope='SESSION')}")
    await connection.commit()
    return connection


def forbid_writes(connection: DBAPIConnection, _record: object) -> None:
    connection.cursor().execute("SET default_transaction_read_only = on")


def create_engine(
    database_url: str, *, pool_size: int, timeouts: Timeouts, **options: object
) -> AsyncEngine:
    engine: AsyncEngine = create_async_engine(
        build_engine_url(database_url),
        async_creator=lambda: open_connection(engine, timeouts),
        pool_size=max(pool_size, 1),
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
        **options,
    )
    return engine


def create_engines(settings: DatabaseSettings, timeouts: Timeouts = REQUEST_TIMEOUTS) -> Engines:
    """Divide `database_pool_size` between the engines. Each gets at least one connection."""
    read_only_pool_size = round(settings.database_pool_size * READ_ONLY_POOL_SHARE)
    transactional_engine = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size - read_only_pool_size,
        timeouts=timeouts,
    )
    read_only_engine = create_engine(
        settings.database_url,
        pool_size=read_only_pool_size,
        timeouts=timeouts,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )
    event.listen(read_only_engine.sync_engine, "connect", forbid_writes)
    return Engines(transactional=transactional_engine, read_only=read_only_engine)
