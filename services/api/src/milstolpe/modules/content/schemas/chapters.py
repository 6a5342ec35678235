from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from milstolpe.core.enums import Category
from milstolpe.core.pagination import Page
from milstolpe.core.schemas import ApiModel
from milstolpe.modules.content.enums import Game, SubjectArea, TextStyle


class Paragraph(ApiModel):
    text: str
    is_bullet: bool


class TextBlock(ApiModel):
    type: Literal["text"] = "text"
    style: TextStyle
    heading: str | None
    paragraphs: list[Paragraph]
    image_ref: str | None
    caption: str | None
    audio_ref: str | None
    source: str | None


class ImageSeriesStep(ApiModel):
    image_ref: str
    caption: str


class ImageSeriesBlock(ApiModel):
    type: Literal["imageSeries"] = "imageSeries"
    title: str
    steps: list[ImageSeriesStep]


class VideoBlock(ApiModel):
    type: Literal["videoRef"] = "videoRef"
    film_id: UUID


class ExerciseBlock(ApiModel):
    type: Literal["exerciseRef"] = "exerciseRef"
    exercise_id: UUID


class GameBlock(ApiModel):
    type: Literal["gameRef"] = "gameRef"
    game: Game


BlockRead = TypeAliasType(
    "BlockRead",
    Annotated[
        TextBlock | ImageSeriesBlock | VideoBlock | ExerciseBlock | GameBlock,
        Field(discriminator="type"),
    ],
)


class ChapterSummary(ApiModel):
    """The counts include what is locked for the caller."""

    id: UUID
    category: Category
    order: int
    subject_area: SubjectArea
    title: str
    icon_ref: str
    is_free: bool
    is_locked: bool
    reading_min: int
    question_count: int
    exercise_count: int
    film_count: int


class ChapterRead(ChapterSummary):
    blocks: list[BlockRead] = Field(description="Empty when `isLocked`.")


class ChapterPage(Page[ChapterSummary]):
    pass
