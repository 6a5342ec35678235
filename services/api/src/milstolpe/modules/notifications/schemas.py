from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from milstolpe.core.errors import ErrorReason
from milstolpe.core.pagination import Page
from milstolpe.core.schemas import ApiModel, TextLine
from milstolpe.modules.notifications.models import NotificationKind


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    subject_id: UUID
    actor_name: str | None = Field(description="Null without an actor, or if they were deleted.")
    school_name: str | None
    starts_at: datetime | None
    previous_starts_at: datetime | None
    read_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationRead]):
    unread_count: int


class NotificationSelection(ApiModel):
    ids: list[UUID] | None = Field(default=None, max_length=500, description="Omit to select all.")


class FrameEnvelope(ApiModel):
    """The fields that the socket reads from a client frame before it selects a handler."""

    type: TextLine
    client_id: TextLine | None = None


class PingFrame(ApiModel):
    type: Literal["ping"] = "ping"


class PongFrame(ApiModel):
    type: Literal["pong"] = "pong"


class NotificationFrame(NotificationRead):
    type: Literal["notification"] = "notification"


class ErrorFrame(ApiModel):
    """The reply to a refused frame, with that frame's `clientId`. The socket stays open."""

    type: Literal["error"] = "error"
    reason: ErrorReason
    message: str
    client_id: str | None


SOCKET_FRAME_MODELS = (PingFrame, PongFrame, NotificationFrame, ErrorFrame)
