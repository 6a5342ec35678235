from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.core.events import Event, publish_events
from milstolpe.core.pagination import fetch_page
from milstolpe.core.throttle import RateLimit, count_attempt_in_transaction
from milstolpe.modules.chat import conversation_service
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.chat.schemas import MessagePage, MessageQuery, SendMessageFrame
from milstolpe.modules.chat.statements import IS_READ_ONLY, match_participant
from milstolpe.modules.media import service as media_service
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.users.models import User

MESSAGE_TOPIC = "chat_message"


def build_message_limits(user_id: UUID) -> list[RateLimit]:
    return [RateLimit(f"chat:{user_id}", max_count=600, window=timedelta(minutes=5))]


async def list_messages(
    db_session: AsyncSession, *, conversation_id: UUID, user: User, query: MessageQuery
) -> MessagePage:
    is_participant = exists().where(ChatConversation.id == conversation_id, match_participant(user))
    if not await db_session.scalar(select(is_participant)):
        raise NotFoundError("Conversation", conversation_id)

    statement = select(ChatMessage.__table__).where(ChatMessage.conversation_id == conversation_id)
    if query.since is not None:
        statement = statement.where(ChatMessage.sequence > query.since)
    if query.before is not None:
        statement = statement.where(ChatMessage.sequence < query.before)
    rows = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[ChatMessage.sequence],
        descending=query.since is None,
    )
    page = MessagePage.model_validate(rows)
    page.items.sort(key=lambda message: message.sequence)
    return page


async def find_repeated_message(
    db_session: AsyncSession, *, sender: User, frame: SendMessageFrame
) -> ChatMessage | None:
    if frame.client_id is None:
        return None
    return await db_session.scalar(
        select(ChatMessage).filter_by(
            sender_id=sender.id, conversation_id=frame.conversation_id, client_id=frame.client_id
        )
    )


async def check_writable(db_session: AsyncSession, *, conversation_id: UUID) -> None:
    if await db_session.scalar(select(IS_READ_ONLY).where(ChatConversation.id == conversation_id)):
        raise ForbiddenError(
            ErrorReason.CONVERSATION_READ_ONLY,
            f"The participants of conversation {conversation_id} no longer share a school",
        )


async def publish_message(
    db_session: AsyncSession, *, conversation: ChatConversation, message: ChatMessage
) -> None:
    """Push `message` to both participants, and replace the recipient's earlier notification."""
    participant_ids = {conversation.student_id, conversation.instructor_id}
    events = [
        Event(topic=MESSAGE_TOPIC, user_id=user_id, subject_id=message.id)
        for user_id in participant_ids
    ]
    await publish_events(db_session, events)

    [recipient_id] = participant_ids - {message.sender_id}
    await notification_service.delete_subject_notifications(
        db_session, user_id=recipient_id, subject_id=conversation.id
    )
    await notification_service.notify_users(
        db_session,
        user_ids=[recipient_id],
        kind=NotificationKind.CHAT_MESSAGE,
        subject_id=conversation.id,
        actor_id=message.sender_id,
    )


async def send_message(
    db_session: AsyncSession, *, sender: User, frame: SendMessageFrame
) -> ChatMessage:
    """Store and publish a new message, or return the stored one if `frame.client_id` repeats."""
    conversation = await conversation_service.lock_conversation(
        db_session, conversation_id=frame.conversation_id, user=sender
    )
    if repeated_message := await find_repeated_message(db_session, sender=sender, frame=frame):
        return repeated_message

    await check_writable(db_session, conversation_id=conversation.id)
    if frame.photo_path is not None:
        await media_service.check_own_upload(
            db_session, photo_path=frame.photo_path, user_id=sender.id
        )
    await count_attempt_in_transaction(db_session, build_message_limits(sender.id))

    conversation.last_sequence += 1
    conversation.last_activity_at = get_now()
    if sender.is_staff:
        conversation.student_unread_count += 1
    else:
        conversation.instructor_unread_count += 1
    message = ChatMessage(
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=sender.id,
        client_id=frame.client_id,
        text=frame.text,
        photo_path=frame.photo_path,
        created_at=conversation.last_activity_at,
    )
    db_session.add(message)
    await db_session.flush()
    await publish_message(db_session, conversation=conversation, message=message)
    return message


async def can_read_photo(db_session: AsyncSession, *, photo_path: str, user: User) -> bool:
    is_in_own_conversation = exists().where(
        ChatMessage.photo_path == photo_path,
        ChatMessage.conversation_id == ChatConversation.id,
        match_participant(user),
    )
    return bool(await db_session.scalar(select(is_in_own_conversation)))
