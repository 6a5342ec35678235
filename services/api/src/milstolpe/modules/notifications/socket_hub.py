"""Routes events from the event bus to the sockets that this process serves."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.events import Event
from milstolpe.core.schemas import ApiModel
from milstolpe.modules.users.models import User

# Takes a client frame as JSON text and returns the reply, which is sent after the commit.
# An ApiError or a pydantic ValidationError becomes an error frame.
FrameHandler = Callable[[AsyncSession, User, str], Awaitable[ApiModel]]

# Returns the frame to push for an event, or None if its subject no longer exists.
FrameLoader = Callable[[AsyncSession, Event], Awaitable[ApiModel | None]]

EVENTS_LOST_TOPIC = "events_lost"


class SocketHub:
    """`frame_handlers` is keyed by the client frame's `type`, `frame_loaders` by event topic."""

    def __init__(
        self,
        *,
        frame_handlers: Mapping[str, FrameHandler],
        frame_loaders: Mapping[str, FrameLoader],
    ) -> None:
        self.frame_handlers = frame_handlers
        self.frame_loaders = frame_loaders
        self._queues_by_user_id: dict[UUID, set[asyncio.Queue[Event]]] = {}

    @contextmanager
    def open_event_queue(self, user_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        """Each socket has its own queue, so that a slow client delays no other."""
        queue: asyncio.Queue[Event] = asyncio.Queue()
        user_queues = self._queues_by_user_id.setdefault(user_id, set())
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[user_id]

    def handle_event(self, event: Event) -> None:
        for queue in self._queues_by_user_id.get(event.user_id, ()):
            queue.put_nowait(event)

    def handle_reconnect(self) -> None:
        for user_id in self._queues_by_user_id:
            self.handle_event(Event(topic=EVENTS_LOST_TOPIC, user_id=user_id, subject_id=user_id))
