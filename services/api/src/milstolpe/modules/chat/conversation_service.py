from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.database import ColumnSelect
from milstolpe.core.errors import NotFoundError
from milstolpe.core.pagination import PageQuery, fetch_page
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.chat.schemas import ConversationPage, ConversationRead
from milstolpe.modules.chat.statements import get_participant_columns, match_participant
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller
from milstolpe.modules.users.models import User


def select_conversations(user: User) -> ColumnSelect:
    return get_participant_columns(user).conversation_read_statement.where(match_participant(user))


async def list_conversations(
    db_session: AsyncSession, *, user: User, query: PageQuery
) -> ConversationPage:
    page = await fetch_page(
        db_session,
        select_conversations(user),
        query=query,
        order_by=[ChatConversation.last_activity_at, ChatConversation.id],
        descending=True,
    )
    columns = get_participant_columns(user)
    unread_count = await db_session.scalar(
        select(func.sum(columns.unread_count)).where(
            match_participant(user), columns.unread_count > 0
        )
    )
    return ConversationPage(
        items=[ConversationRead.model_validate(row) for row in page.items],
        next_cursor=page.next_cursor,
        unread_count=unread_count or 0,
    )


async def get_conversation(
    db_session: AsyncSession, *, conversation_id: UUID, user: User
) -> ConversationRead:
    result = await db_session.execute(
        select_conversations(user).where(ChatConversation.id == conversation_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Conversation", conversation_id)
    return ConversationRead.model_validate(row)


async def check_partner(db_session: AsyncSession, *, caller: Caller, partner_id: UUID) -> None:
    """Raise NotFoundError unless the two are a student and a staff member of one school."""
    if caller.school_id is None:
        raise NotFoundError("Instructor", partner_id)
    if caller.user.is_staff:
        await school_service.get_linked_student(
            db_session, school_id=caller.school_id, student_id=partner_id
        )
    else:
        await school_service.get_staff_user(
            db_session, school_id=caller.school_id, user_id=partner_id
        )


async def get_or_create_conversation(
    db_session: AsyncSession, *, caller: Caller, partner_id: UUID
) -> ConversationRead:
    columns = get_participant_columns(caller.user)
    statement = select_conversations(caller.user).where(columns.partner_id == partner_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        await check_partner(db_session, caller=caller, partner_id=partner_id)
        await db_session.execute(
            insert(ChatConversation)
            .values({columns.user_id: caller.user.id, columns.partner_id: partner_id})
            .on_conflict_do_nothing()
        )
        row = (await db_session.execute(statement)).one()
    return ConversationRead.model_validate(row)


async def lock_conversation(
    db_session: AsyncSession, *, conversation_id: UUID, user: User
) -> ChatConversation:
    """Raise NotFoundError unless `user` is a participant."""
    conversation = await db_session.scalar(
        select(ChatConversation)
        .where(ChatConversation.id == conversation_id, match_participant(user))
        .with_for_update()
    )
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


async def count_partner_messages(
    db_session: AsyncSession, *, conversation_id: UUID, user: User, after_sequence: int
) -> int:
    statement = select(func.count()).where(
        ChatMessage.conversation_id == conversation_id,
        ChatMessage.sequence > after_sequence,
        ChatMessage.sender_id != user.id,
    )
    return (await db_session.execute(statement)).scalar_one()


async def mark_conversation_read(
    db_session: AsyncSession, *, conversation_id: UUID, user: User, sequence: int
) -> None:
    """Move the user's read position forwards to `sequence`, and at most to the last message."""
    conversation = await lock_conversation(db_session, conversation_id=conversation_id, user=user)
    sequence = min(sequence, conversation.last_sequence)
    if user.is_staff and sequence > conversation.instructor_read_sequence:
        conversation.instructor_unread_count = await count_partner_messages(
            db_session, conversation_id=conversation_id, user=user, after_sequence=sequence
        )
        conversation.instructor_read_sequence = sequence
    if not user.is_staff and sequence > conversation.student_read_sequence:
        conversation.student_unread_count = await count_partner_messages(
            db_session, conversation_id=conversation_id, user=user, after_sequence=sequence
        )
        conversation.student_read_sequence = sequence
    if sequence == conversation.last_sequence:
        await notification_service.delete_subject_notifications(
            db_session, user_id=user.id, subject_id=conversation.id
        )
