"""Conversations as each of the two participants sees them. Statements are constructed once."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute

from milstolpe.core.pagination import ColumnSelect
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.schools.models import LinkStatus, SchoolLink, StaffMember
from milstolpe.modules.users.models import User

IS_READ_ONLY = ~exists().where(
    SchoolLink.user_id == ChatConversation.student_id,
    SchoolLink.status == LinkStatus.ACTIVE,
    StaffMember.user_id == ChatConversation.instructor_id,
    StaffMember.school_id == SchoolLink.school_id,
)

IS_LAST_MESSAGE = and_(
    ChatMessage.conversation_id == ChatConversation.id,
    ChatMessage.sequence == ChatConversation.last_sequence,
)


@dataclass(frozen=True)
class ParticipantColumns:
    user_id: InstrumentedAttribute[UUID]
    partner_id: InstrumentedAttribute[UUID]
    read_sequence: InstrumentedAttribute[int]

    @cached_property
    def unread_count(self) -> ColumnElement[int]:
        return (
            select(func.count())
            .where(
                ChatMessage.conversation_id == ChatConversation.id,
                ChatMessage.sequence > self.read_sequence,
                ChatMessage.sender_id != self.user_id,
            )
            .correlate(ChatConversation)
            .scalar_subquery()
        )

    @cached_property
    def conversation_read_statement(self) -> ColumnSelect:
        return (
            select(
                ChatConversation.id,
                ChatConversation.student_id,
                ChatConversation.instructor_id,
                User.id.label("partner_id"),
                User.display_name.label("partner_name"),
                IS_READ_ONLY.label("is_read_only"),
                self.unread_count.label("unread_count"),
                ChatConversation.last_activity_at,
                ChatMessage.sender_id.label("last_sender_id"),
                ChatMessage.text.label("last_text"),
            )
            .join_from(ChatConversation, User, User.id == self.partner_id)
            .outerjoin(ChatMessage, IS_LAST_MESSAGE)
        )


STUDENT_COLUMNS = ParticipantColumns(
    user_id=ChatConversation.student_id,
    partner_id=ChatConversation.instructor_id,
    read_sequence=ChatConversation.student_read_sequence,
)
INSTRUCTOR_COLUMNS = ParticipantColumns(
    user_id=ChatConversation.instructor_id,
    partner_id=ChatConversation.student_id,
    read_sequence=ChatConversation.instructor_read_sequence,
)


def get_participant_columns(user: User) -> ParticipantColumns:
    return INSTRUCTOR_COLUMNS if user.is_staff else STUDENT_COLUMNS


def match_participant(user: User) -> ColumnElement[bool]:
    """The current role decides, so a removed instructor loses access to the students' messages."""
    return get_participant_columns(user).user_id == user.id
