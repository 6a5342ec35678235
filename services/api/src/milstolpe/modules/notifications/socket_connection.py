"""Serves one authenticated WebSocket, with one transaction per frame."""

import asyncio
from dataclasses import dataclass

from fastapi import WebSocket
from pydantic import ValidationError

from milstolpe.core.database import Database
from milstolpe.core.errors import (
    ApiError,
    ErrorReason,
    FieldReason,
    InvalidFieldError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from milstolpe.core.events import Event
from milstolpe.core.schemas import ApiModel
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.tokens import InvalidTokenError, TokenClaims
from milstolpe.modules.notifications.schemas import ErrorFrame, FrameEnvelope, PongFrame
from milstolpe.modules.notifications.socket_hub import EVENTS_LOST_TOPIC, SocketHub

MAX_FRAME_LENGTH = 32 * 1024


@dataclass(frozen=True)
class SocketConnection:
    websocket: WebSocket
    claims: TokenClaims
    database: Database
    hub: SocketHub

    async def serve_until_disconnect(self) -> None:
        """Raise InvalidTokenError on revocation, and ServiceUnavailableError on lost events."""
        # The queue opens before the token is checked, so that no revocation falls between them.
        with self.hub.open_event_queue(self.claims.user_id) as events:
            async with self.database.begin_transaction() as db_session:
                await auth_service.authenticate_user(db_session, claims=self.claims)
            await self._exchange_frames(events)

    async def _exchange_frames(self, events: asyncio.Queue[Event]) -> None:
        """Process events and client frames one at a time, so a disconnect aborts no commit."""
        next_event = asyncio.create_task(events.get())
        next_message = asyncio.create_task(self.websocket.receive())
        try:
            while True:
                await asyncio.wait([next_event, next_message], return_when=asyncio.FIRST_COMPLETED)
                if next_message.done():
                    message = next_message.result()
                    if message["type"] == "websocket.disconnect":
                        return
                    await self._send_frame(await self._build_reply(message.get("text") or ""))
                    next_message = asyncio.create_task(self.websocket.receive())
                if next_event.done():
                    await self._forward_event(next_event.result())
                    next_event = asyncio.create_task(events.get())
        finally:
            next_event.cancel()
            next_message.cancel()

    async def _forward_event(self, event: Event) -> None:
        if event.topic == EVENTS_LOST_TOPIC:
            raise ServiceUnavailableError("Events were lost while the event bus was disconnected")
        is_revocation = event.topic == auth_service.AUTH_SESSION_REVOKED_TOPIC
        if is_revocation and event.subject_id == self.claims.auth_session_id:
            raise InvalidTokenError
        if load_frame := self.hub.frame_loaders.get(event.topic):
            async with self.database.begin_transaction() as db_session:
                frame = await load_frame(db_session, event)
            if frame is not None:
                await self._send_frame(frame)

    async def _build_reply(self, frame_json: str) -> ApiModel:
        client_id = None
        try:
            if len(frame_json) > MAX_FRAME_LENGTH:
                raise PayloadTooLargeError(f"The frame exceeds {MAX_FRAME_LENGTH} characters")
            envelope = FrameEnvelope.model_validate_json(frame_json)
            client_id = envelope.client_id
            return await self._handle_frame(envelope.type, frame_json)
        except InvalidTokenError:
            raise
        except ApiError as error:
            return ErrorFrame(reason=error.body.reason, message=str(error), client_id=client_id)
        except ValidationError as error:
            message = "; ".join(f"{list(item['loc'])}: {item['msg']}" for item in error.errors())
            return ErrorFrame(
                reason=ErrorReason.VALIDATION_FAILED, message=message, client_id=client_id
            )

    async def _handle_frame(self, frame_type: str, frame_json: str) -> ApiModel:
        if frame_type == "ping":
            return PongFrame()
        handle_frame = self.hub.frame_handlers.get(frame_type)
        if handle_frame is None:
            raise InvalidFieldError("type", FieldReason.INVALID, f"Unknown type {frame_type!r}")
        async with self.database.begin_transaction() as db_session:
            user = await auth_service.authenticate_user(db_session, claims=self.claims)
            return await handle_frame(db_session, user, frame_json)

    async def _send_frame(self, frame: ApiModel) -> None:
        await self.websocket.send_text(frame.model_dump_json())
