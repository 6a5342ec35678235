"""Events that reach every API process when the publishing transaction commits."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from typing import Protocol
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlalchemy import ARRAY, URL, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

logger = logging.getLogger(__name__)

EVENT_BUS_INFO_KEY = "event_bus"
CHANNEL_NAME = "milstolpe_events"
RECONNECT_DELAY_SEC = 1


class Event(BaseModel):
    """Addressed to the sockets of `user_id`. Holds only ids: NOTIFY allows 8,000 bytes."""

    topic: str
    user_id: UUID
    subject_id: UUID


class EventSubscriber(Protocol):
    def handle_event(self, event: Event) -> None: ...

    def handle_reconnect(self) -> None:
        """React to the loss of any events that were published while the bus was disconnected."""


class EventBus(Protocol):
    async def publish_events(self, db_session: AsyncSession, events: Sequence[Event]) -> None:
        """Deliver `events` if and when `db_session` commits."""

    def attach_subscriber(self, subscriber: EventSubscriber) -> AbstractAsyncContextManager[None]:
        """Pass all events to `subscriber` while the context is open."""


async def publish_events(db_session: AsyncSession, events: Sequence[Event]) -> None:
    """Deliver `events` if and when `db_session` commits."""
    event_bus: EventBus = db_session.info[EVENT_BUS_INFO_KEY]
    if events:
        await event_bus.publish_events(db_session, events)


class PostgresEventBus:
    """LISTEN/NOTIFY. The listener has its own connection, outside the pool."""

    def __init__(self, url: URL) -> None:
        self._conninfo = url.set(drivername="postgresql").render_as_string(hide_password=False)

    async def publish_events(self, db_session: AsyncSession, events: Sequence[Event]) -> None:
        payloads = literal([event.model_dump_json() for event in events], ARRAY(Text))
        await db_session.execute(select(func.pg_notify(CHANNEL_NAME, func.unnest(payloads))))

    @asynccontextmanager
    async def attach_subscriber(self, subscriber: EventSubscriber) -> AsyncIterator[None]:
        connection_attempted = asyncio.Event()
        listener = asyncio.create_task(self._run_listener(subscriber, connection_attempted))
        try:
            await connection_attempted.wait()
            yield
        finally:
            listener.cancel()
            with suppress(asyncio.CancelledError):
                await listener

    async def _run_listener(
        self, subscriber: EventSubscriber, connection_attempted: asyncio.Event
    ) -> None:
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
                async with connection:
                    await connection.execute(f"LISTEN {CHANNEL_NAME}")
                    subscriber.handle_reconnect()
                    connection_attempted.set()
                    async for notification in connection.notifies():
                        subscriber.handle_event(Event.model_validate_json(notification.payload))
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
                connection_attempted.set()
                await asyncio.sleep(RECONNECT_DELAY_SEC)
