from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.pagination import PageQuery
from milstolpe.core.settings import AppSettings
from milstolpe.modules.auth.dependencies import CurrentUser
from milstolpe.modules.auth.tokens import InvalidTokenError, decode_token
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.schemas import NotificationPage, NotificationSelection
from milstolpe.modules.notifications.socket_connection import SocketConnection

UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, db_session: DbSession
) -> NotificationPage:
    """List the caller's notifications, newest first."""
    return await notification_service.list_notifications(db_session, user_id=user.id, query=query)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationSelection, user: CurrentUser, db_session: DbSession
) -> None:
    await notification_service.mark_notifications_read(
        db_session, user_id=user.id, notification_ids=body.ids
    )


@router.websocket("/chat")
async def serve_socket(
    websocket: WebSocket, database: AppDatabase, settings: AppSettings, token: str = ""
) -> None:
    # A client can read a close code only after a completed handshake.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_token(token, settings=settings)
            hub = websocket.app.state.socket_hub
            await SocketConnection(websocket, claims, database, hub).serve_until_disconnect()
        except InvalidTokenError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except ServiceUnavailableError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
