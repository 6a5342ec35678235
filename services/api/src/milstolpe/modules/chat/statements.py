"""Conversations as each of the two participants sees them. Statements are constructed once."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from milstolpe.core.database import ColumnSelect
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.schools.models import LinkStatus, SchoolLink, StaffMember
from milstolpe.modules.users.models import User

STUDENT_SCHOOL_ID = (
    select(SchoolLink.school_id)
    .filter_by(user_id=ChatConversation.student_id, status=LinkStatus.ACTIVE)
    .scalar_subquery()
)
INSTRUCTOR_SCHOOL_ID = (
    select(StaffMember.school_id)
    .filter_by(user_id=ChatConversation.instructor_id)
    .scalar_subquery()
)

# Two index lookups. For an EXISTS, PostgreSQL may join all links to all staff instead.
IS_READ_ONLY = (STUDENT_SCHOOL_ID == INSTRUCTOR_SCHOOL_ID).is_not(True)

EMPLOYMENT_START = (
    select(StaffMember.created_at)
    .filter_by(user_id=ChatConversation.instructor_id)
    .scalar_subquery()
)
# A read-only conversation gets no activity, so its last activity identifies the employment.
IS_OF_CURRENT_EMPLOYMENT = or_(ChatConversation.last_activity_at >= EMPLOYMENT_START, ~IS_READ_ONLY)
IS_LAST_MESSAGE = and_(
    ChatMessage.conversation_id == ChatConversation.id,
    ChatMessage.sequence == ChatConversation.last_sequence,
)


@dataclass(frozen=True)
class ParticipantColumns:
    user_id: InstrumentedAttribute[UUID]
    partner_id: InstrumentedAttribute[UUID]
    unread_count: InstrumentedAttribute[int]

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
    unread_count=ChatConversation.student_unread_count,
)
INSTRUCTOR_COLUMNS = ParticipantColumns(
    user_id=ChatConversation.instructor_id,
    partner_id=ChatConversation.student_id,
    unread_count=ChatConversation.instructor_unread_count,
)


def get_participant_columns(user: User) -> ParticipantColumns:
    return INSTRUCTOR_COLUMNS if user.is_staff else STUDENT_COLUMNS


def match_participant(user: User) -> ColumnElement[bool]:
    """A removed instructor loses the students' messages, also after joining another school."""
    if user.is_staff:
        return and_(ChatConversation.instructor_id == user.id, IS_OF_CURRENT_EMPLOYMENT)
    return ChatConversation.student_id == user.id
