"""The rules for changing content, which the course import and the back office share."""

from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.core.schemas import Text
from milstolpe.modules.content.enums import ReviewStatus
from milstolpe.modules.content.models import ContentItem, ContentVersion, Question

RequiredText = Annotated[Text, Field(min_length=1)]
Options = Annotated[list[RequiredText], Field(min_length=2, max_length=4)]


async def lock_content(db_session: AsyncSession) -> None:
    """Block other content changes until commit. Each of them updates the locked row."""
    await db_session.execute(select(ContentVersion.id).with_for_update())


def record_review(item: ContentItem, *, status: ReviewStatus, reviewer_name: str) -> None:
    item.review_status = status
    item.reviewer_name = reviewer_name
    item.reviewed_at = get_now()


def discard_review(item: ContentItem) -> None:
    item.review_status = ReviewStatus.UNREVIEWED
    item.reviewer_name = None
    item.reviewed_at = None


def record_edit(item: ContentItem) -> None:
    """Protect `item` from the course import, and discard the review of its previous content."""
    item.edited_at = get_now()
    discard_review(item)


def set_retired(item: ContentItem, *, is_retired: bool) -> None:
    """Retire or publish `item` so that the course import does not reverse it."""
    if item.is_retired != is_retired:
        item.is_retired = is_retired
        item.edited_at = get_now()


class QuestionFields(BaseModel):
    """The editable columns of `Question`. `model_validate(question)` reads them from a row."""

    model_config = ConfigDict(from_attributes=True, extra="forbid")

    chapter_id: UUID
    categories: list[Category] = Field(min_length=1)
    is_free: bool
    text_sv: RequiredText
    text_en: RequiredText
    options_sv: Options
    options_en: Options
    correct_index: int = Field(ge=0)
    explanation_sv: RequiredText
    explanation_en: RequiredText
    source: RequiredText
    image_path: str | None = None
    audio_path_sv: str | None = None
    audio_path_en: str | None = None

    @model_validator(mode="after")
    def check_options(self) -> Self:
        option_count = len(self.options_sv)
        if len(self.options_en) != option_count:
            raise ValueError(f"options_en must have {option_count} items, as options_sv has")
        if self.correct_index >= option_count:
            raise ValueError(f"correct_index must be less than the option count, {option_count}")
        return self


class SupersededQuestionError(Exception):
    def __init__(self, question: Question) -> None:
        super().__init__(f"Version {question.version} of question {question.key} is not the latest")


def change_question(
    db_session: AsyncSession, *, question: Question, fields: QuestionFields
) -> Question:
    """Apply `fields`, and return the row that now holds the question.

    If the change could alter or invalidate a past or unsynchronised attempt, that row is a new,
    unreviewed version and `question` is retired. An editor's caller sets `edited_at` on the result.
    """
    if not question.is_latest_version:
        raise SupersededQuestionError(question)
    values = remove_stale_recordings(question, fields).model_dump()
    if not requires_new_version(question, fields):
        for name, value in values.items():
            setattr(question, name, value)
        return question

    new_version = Question(
        id=uuid4(),
        key=question.key,
        version=question.version + 1,
        is_latest_version=True,
        edited_at=question.edited_at,
        is_retired=question.is_retired,
        **values,
    )
    db_session.add(new_version)
    question.is_latest_version = False
    question.is_retired = True
    return new_version


def requires_new_version(question: Question, fields: QuestionFields) -> bool:
    changes_scoring = (
        fields.options_sv != question.options_sv
        or fields.options_en != question.options_en
        or fields.correct_index != question.correct_index
    )
    becomes_locked = question.is_free and not fields.is_free
    loses_category = not set(question.categories) <= set(fields.categories)
    return changes_scoring or becomes_locked or loses_category


def remove_stale_recordings(question: Question, fields: QuestionFields) -> QuestionFields:
    """Detach a recording that reads out options which `fields` replaces."""
    result = fields.model_copy()
    if fields.options_sv != question.options_sv and fields.audio_path_sv == question.audio_path_sv:
        result.audio_path_sv = None
    if fields.options_en != question.options_en and fields.audio_path_en == question.audio_path_en:
        result.audio_path_en = None
    return result
