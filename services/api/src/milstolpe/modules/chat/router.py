from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.pagination import PageQuery
from milstolpe.modules.auth.dependencies import CurrentUser
from milstolpe.modules.chat import conversation_service, message_service
from milstolpe.modules.chat.schemas import (
    ConversationCreate,
    ConversationPage,
    ConversationRead,
    MessagePage,
    MessageQuery,
    ReadPosition,
)
from milstolpe.modules.schools.dependencies import CurrentCaller

router = APIRouter(tags=["chat"])


@router.get("/chats")
async def list_conversations(
    query: Annotated[PageQuery, Query()], user: CurrentUser, db_session: DbSession
) -> ConversationPage:
    """List the caller's conversations, the most recently active first."""
    return await conversation_service.list_conversations(db_session, user=user, query=query)


@router.post("/chats", responses=describe_errors(404))
async def open_conversation(
    body: ConversationCreate, caller: CurrentCaller, db_session: DbSession
) -> ConversationRead:
    """Return the conversation with `partnerId`, which is created on first use."""
    return await conversation_service.get_or_create_conversation(
        db_session, caller=caller, partner_id=body.partner_id
    )


@router.get("/chats/{conversation_id}", responses=describe_errors(404))
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, db_session: DbSession
) -> ConversationRead:
    return await conversation_service.get_conversation(
        db_session, conversation_id=conversation_id, user=user
    )


@router.get("/chats/{conversation_id}/messages", responses=describe_errors(404))
async def list_messages(
    conversation_id: UUID,
    query: Annotated[MessageQuery, Query()],
    user: CurrentUser,
    db_session: DbSession,
) -> MessagePage:
    """Page forwards from `since`, or without it backwards from the latest message.

    Within a page, the oldest message is first. Messages are sent over the `/chat` socket.
    """
    return await message_service.list_messages(
        db_session, conversation_id=conversation_id, user=user, query=query
    )


@router.post("/chats/{conversation_id}/read", status_code=204, responses=describe_errors(404))
async def mark_conversation_read(
    conversation_id: UUID, body: ReadPosition, user: CurrentUser, db_session: DbSession
) -> None:
    await conversation_service.mark_conversation_read(
        db_session, conversation_id=conversation_id, user=user, sequence=body.sequence
    )
