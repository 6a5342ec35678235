"""The chat's part of the `/chat` socket, which `app.create_socket_hub` registers."""

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.events import Event
from milstolpe.modules.chat import message_service
from milstolpe.modules.chat.models import ChatMessage
from milstolpe.modules.chat.schemas import AckFrame, MessageFrame, SendMessageFrame
from milstolpe.modules.users.models import User


async def handle_message_frame(db_session: AsyncSession, user: User, frame_json: str) -> AckFrame:
    frame = SendMessageFrame.model_validate_json(frame_json)
    message = await message_service.send_message(db_session, sender=user, frame=frame)
    return AckFrame.model_validate(message)


async def load_message_frame(db_session: AsyncSession, event: Event) -> MessageFrame | None:
    message = await db_session.get(ChatMessage, event.subject_id)
    return None if message is None else MessageFrame.model_validate(message)
