from typing import Annotated
from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, Text
from milstolpe.modules.content.enums import SubjectArea
from milstolpe.modules.content.schemas.queries import ContentQuery


class QuestionRead(ApiModel):
    id: UUID
    category: Category
    chapter_id: UUID
    subject_area: SubjectArea
    is_free: bool
    audio_ref: str | None
    image_ref: str | None
    text: str
    options: list[str]
    correct_index: int
    explanation: str
    source: str


class QuestionQuery(PageQuery, ContentQuery):
    chapter_id: UUID | None = None


class QuestionPage(Page[QuestionRead]):
    pass


class QuestionReportCreate(ApiModel):
    reason: Annotated[Text, Field(min_length=1, max_length=500)]
