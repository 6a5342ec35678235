"""The stand-in server: the production application on an in-memory SQLite database."""

import sqlite3
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, closing
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

from fastapi import FastAPI
from sqlalchemy import AsyncAdaptedQueuePool, Connection
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from dev.api.mailers import ConsoleMailer
from dev.api.server import ALL_INTERFACES, run_until_signal, serve_app
from dev.api.settings import DevelopmentSettings, build_app_settings
from milstolpe.app import create_app
from milstolpe.core.commands import load_settings
from milstolpe.core.engines import Engines
from milstolpe.core.events import Event, EventSubscriber
from milstolpe.core.models import Base

SQLITE_URI = "file:/milstolpe?vfs=memdb"


class InMemoryEventBus:
    def __init__(self) -> None:
        self._subscribers: list[EventSubscriber] = []

    async def publish_events(self, db_session: AsyncSession, events: Sequence[Event]) -> None:
        @listens_for(db_session.sync_session, "after_commit", once=True)
        def deliver_events(_db_session: object) -> None:
            for subscriber in self._subscribers:
                for event in events:
                    subscriber.handle_event(event)

    @asynccontextmanager
    async def attach_subscriber(self, subscriber: EventSubscriber) -> AsyncIterator[None]:
        self._subscribers.append(subscriber)
        try:
            yield
        finally:
            self._subscribers.remove(subscriber)


def convert_time_zone(zone_name: str, utc_text: str) -> str:
    """PostgreSQL's `timezone` function, for SQLite's instants, which are text in UTC."""
    instant = datetime.fromisoformat(utc_text).replace(tzinfo=UTC)
    return f"{instant.astimezone(ZoneInfo(zone_name)):%Y-%m-%d %H:%M:%S}"


def create_in_memory_engines() -> Engines:
    """A pool of one connection serialises transactions, in place of PostgreSQL's row locks."""
    engine = create_async_engine(
        f"sqlite+aiosqlite:///{SQLITE_URI}&uri=true",
        poolclass=AsyncAdaptedQueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"isolation_level": None},
    )

    @listens_for(engine.sync_engine, "connect")
    def configure_connection(connection: DBAPIConnection, _record: object) -> None:
        connection.cursor().execute("PRAGMA foreign_keys=ON")
        connection.create_function("timezone", 2, convert_time_zone)

    # The driver's implicit BEGIN starts only at the first write, which breaks savepoints.
    @listens_for(engine.sync_engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql("BEGIN")

    return Engines(transactional=engine, read_only=engine)


@asynccontextmanager
async def create_in_memory_app() -> AsyncIterator[FastAPI]:
    # SQLite discards the database with its last connection, so one stays open outside the pool.
    with closing(sqlite3.connect(SQLITE_URI, uri=True)), TemporaryDirectory() as media_directory:
        engines = create_in_memory_engines()
        try:
            async with engines.transactional.begin() as connection:
                await connection.run_sync(Base.metadata.create_all)
            settings = build_app_settings(Path(media_directory))
            yield create_app(settings, engines, InMemoryEventBus(), ConsoleMailer())
        finally:
            await engines.dispose()


async def serve_in_memory_app() -> None:
    async with create_in_memory_app() as app:
        await serve_app(app, host=ALL_INTERFACES, port=load_settings(DevelopmentSettings).api_port)


if __name__ == "__main__":
    run_until_signal(serve_in_memory_app())
