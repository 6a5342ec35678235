from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from milstolpe.core.enums import Category
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, Instant, UuidText
from milstolpe.modules.attempts.models import AttemptType
from milstolpe.modules.content.enums import SubjectArea
from milstolpe.modules.content.limits import ATTEMPT_LIMITS
from milstolpe.modules.content.schemas.questions import QuestionRead

MAX_QUESTION_COUNT = max(
    ATTEMPT_LIMITS.final_question_count, ATTEMPT_LIMITS.custom_max_question_count
)

OptionIndex = Annotated[int, Field(strict=True, ge=0, le=3)]


class AttemptCreate(ApiModel):
    id: UUID
    type: AttemptType
    category: Category
    question_ids: list[UUID] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)
    answers: list[OptionIndex | None] = Field(
        max_length=MAX_QUESTION_COUNT, description="One per question; null is unanswered."
    )
    started_at: Instant
    finished_at: Instant
    time_limit_min: int | None = Field(
        default=None, description="Only for a final test. Default: `finalTimeLimitMin`."
    )


class AttemptRead(ApiModel):
    """`answers`, `correctness`, `chapterIds` and `subjectAreas` are parallel to `questionIds`."""

    # Strings serialise faster than the members of SubjectArea.
    model_config = ConfigDict(use_enum_values=True)

    id: UUID
    user_id: UUID
    type: AttemptType
    category: Category
    question_ids: list[UuidText]
    answers: list[int | None]
    correctness: list[bool]
    chapter_ids: list[UuidText]
    subject_areas: list[SubjectArea]
    started_at: datetime
    finished_at: datetime
    received_at: datetime
    time_limit_min: int | None
    score: int
    passed: bool | None = Field(description="Null unless `type` is `final`.")


class AttemptDetail(AttemptRead):
    questions: list[QuestionRead] = Field(description="In order, retired ones included.")


class AttemptQuery(PageQuery):
    category: Category | None = None
    received_after: Instant | None = Field(
        default=None, description="The latest `receivedAt` of the previous complete listing."
    )


class AttemptPage(Page[AttemptRead]):
    pass


class ChapterCompletions(ApiModel):
    chapter_ids: list[UUID] = Field(max_length=5000)
