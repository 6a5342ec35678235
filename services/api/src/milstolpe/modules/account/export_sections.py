"""Which records an export holds. Each column that refers to users is listed here."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import InstrumentedAttribute

from milstolpe.core.database import ColumnSelect
from milstolpe.core.models import Base
from milstolpe.modules.attempts.models import Attempt, ChapterCompletion
from milstolpe.modules.auth.models import AuthSession, PasswordResetCode
from milstolpe.modules.battles.models import Battle
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.content.models import Chapter, ChecklistStep, DrivingStep, QuestionReport
from milstolpe.modules.forum.models import ForumPost, ForumSuspension, PostReport
from milstolpe.modules.grants.models import AccessGrant
from milstolpe.modules.lessons.models import LessonCancellation, LessonFeedback, LessonSlot
from milstolpe.modules.media.models import MediaAsset
from milstolpe.modules.notifications.models import Notification
from milstolpe.modules.schools.models import School, SchoolLink, StaffMember
from milstolpe.modules.training.models import ChecklistProgress, PrivateSession, SelfAssessment
from milstolpe.modules.users.blocks import UserBlock
from milstolpe.modules.users.models import User


@dataclass(frozen=True)
class ExportSection:
    """The rows of `statement` in which one of `owner_columns` is the user's id."""

    name: str
    owner_columns: list[InstrumentedAttribute[Any]]
    statement: ColumnSelect

    def select_rows(self, user_id: UUID) -> ColumnSelect:
        return self.statement.where(or_(*(column == user_id for column in self.owner_columns)))


def select_table(model: type[Base], *, without: tuple[str, ...] = ()) -> ColumnSelect:
    return select(*(column for column in model.__table__.columns if column.name not in without))


def select_with_school_name(model: type[Base], *, without: tuple[str, ...] = ()) -> ColumnSelect:
    return (
        select_table(model, without=without)
        .join_from(model, School)
        .add_columns(School.name.label("school_name"))
    )


def select_with_title(
    model: type[Base], titled_model: type[Chapter | ChecklistStep | DrivingStep]
) -> ColumnSelect:
    return (
        select_table(model)
        .join_from(model, titled_model)
        .add_columns(titled_model.title_sv, titled_model.title_en)
    )


LESSON_STATEMENT = (
    select_table(LessonSlot)
    .outerjoin(LessonFeedback)
    .add_columns(
        LessonFeedback.text.label("feedback"),
        LessonFeedback.focus_step_ids,
        LessonFeedback.next_plan,
    )
    .order_by(LessonSlot.starts_at)
)

MESSAGE_STATEMENT = select_table(ChatMessage).order_by(ChatMessage.created_at)

EXPORT_SECTIONS = [
    ExportSection("signIns", [AuthSession.user_id], select(AuthSession.created_at)),
    ExportSection(
        "schoolLinks",
        [SchoolLink.user_id],
        select_with_school_name(SchoolLink, without=("search_text", "sort_key")),
    ),
    ExportSection("employments", [StaffMember.user_id], select_with_school_name(StaffMember)),
    ExportSection(
        "accessGrants",
        [AccessGrant.user_id],
        select_with_school_name(AccessGrant, without=("buyer_note",)),
    ),
    ExportSection("attempts", [Attempt.user_id], select_table(Attempt)),
    ExportSection(
        "chapterCompletions",
        [ChapterCompletion.user_id],
        select_with_title(ChapterCompletion, Chapter),
    ),
    ExportSection("questionReports", [QuestionReport.reporter_id], select_table(QuestionReport)),
    ExportSection(
        "checklistProgress",
        [ChecklistProgress.user_id],
        select_with_title(ChecklistProgress, ChecklistStep),
    ),
    ExportSection(
        "selfAssessments", [SelfAssessment.user_id], select_with_title(SelfAssessment, DrivingStep)
    ),
    ExportSection("privateSessions", [PrivateSession.user_id], select_table(PrivateSession)),
    ExportSection("lessons", [LessonSlot.student_id], LESSON_STATEMENT),
    ExportSection(
        "lessonCancellations", [LessonCancellation.student_id], select_table(LessonCancellation)
    ),
    ExportSection(
        "instructorSlots",
        [LessonSlot.instructor_id],
        select_table(LessonSlot, without=("student_id", "student_request", "is_no_show")),
    ),
    ExportSection(
        "conversations",
        [ChatConversation.student_id, ChatConversation.instructor_id],
        select(ChatConversation.id, ChatConversation.student_id, ChatConversation.instructor_id),
    ),
    ExportSection("sentMessages", [ChatMessage.sender_id], MESSAGE_STATEMENT),
    # Staff do not take their students' messages with them.
    ExportSection(
        "receivedMessages",
        [ChatConversation.student_id],
        MESSAGE_STATEMENT.join(ChatConversation).where(
            ChatMessage.sender_id == ChatConversation.instructor_id
        ),
    ),
    ExportSection(
        "photos",
        [MediaAsset.owner_id],
        select(MediaAsset.path, MediaAsset.byte_size, MediaAsset.created_at),
    ),
    ExportSection(
        "forumPosts", [ForumPost.author_id], select_table(ForumPost, without=("search_text",))
    ),
    ExportSection("forumReports", [PostReport.reporter_id], select_table(PostReport)),
    ExportSection("forumSuspensions", [ForumSuspension.user_id], select_table(ForumSuspension)),
    ExportSection(
        "blockedUsers",
        [UserBlock.blocker_id],
        select(UserBlock.created_at, User.username).join(User, User.id == UserBlock.blocked_id),
    ),
    ExportSection(
        "notifications", [Notification.user_id], select_table(Notification, without=("actor_id",))
    ),
]

USER_COLUMNS_WITHOUT_SECTION: list[InstrumentedAttribute[Any]] = [
    # `export_battles` exports these, without the results that are still hidden.
    Battle.challenger_id,
    Battle.opponent_id,
    # A credential.
    PasswordResetCode.user_id,
    # These name the user in a record that belongs to someone else.
    ChecklistProgress.done_by,
    LessonCancellation.cancelled_by_id,
    Notification.actor_id,
    UserBlock.blocked_id,
]
