from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from milstolpe.core.enums import Category
from milstolpe.core.models import JSON_DOCUMENT
from milstolpe.modules.content.enums import BlockType, Game, SubjectArea, TextStyle
from milstolpe.modules.content.models.base import ContentItem, ContentRow, ItemKey, MediaPath


class ImageSeriesStepDocument(TypedDict):
    image_path: str
    caption_sv: str
    caption_en: str


class ChapterBlock(ContentRow):
    """Part of its chapter: whoever edits a block sets the chapter's `edited_at`."""

    __tablename__ = "chapter_blocks"

    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapters.id"), index=True)
    order: Mapped[int]
    type: Mapped[BlockType]
    # Empty means all of the chapter's categories.
    categories: Mapped[list[str]] = mapped_column(JSON_DOCUMENT, default=list)

    # text and imageSeries
    heading_sv: Mapped[str | None]
    heading_en: Mapped[str | None]

    # text. Each line of a body is a paragraph, or a bullet if it starts with "- ".
    style: Mapped[TextStyle] = mapped_column(default=TextStyle.BODY)
    body_sv: Mapped[str | None]
    body_en: Mapped[str | None]
    image_path: Mapped[MediaPath | None]
    caption_sv: Mapped[str | None]
    caption_en: Mapped[str | None]
    audio_path_sv: Mapped[MediaPath | None]
    audio_path_en: Mapped[MediaPath | None]
    source: Mapped[str | None]

    # imageSeries, videoRef, exerciseRef and gameRef respectively
    steps: Mapped[list[ImageSeriesStepDocument]] = mapped_column(JSON_DOCUMENT, default=list)
    film_id: Mapped[UUID | None] = mapped_column(ForeignKey("films.id"))
    exercise_id: Mapped[UUID | None] = mapped_column(ForeignKey("exercises.id"))
    game: Mapped[Game | None]

    @property
    def media_paths(self) -> list[str | None]:
        step_paths = [step["image_path"] for step in self.steps]
        return [self.image_path, self.audio_path_sv, self.audio_path_en, *step_paths]

    def applies_to(self, category: Category) -> bool:
        return not self.categories or category in self.categories


class Chapter(ContentItem):
    __tablename__ = "chapters"

    key: Mapped[ItemKey] = mapped_column(unique=True)
    order: Mapped[int]
    subject_area: Mapped[SubjectArea]
    categories: Mapped[list[str]] = mapped_column(JSON_DOCUMENT)
    is_free: Mapped[bool] = mapped_column(default=False)
    icon_path: Mapped[MediaPath]
    title_sv: Mapped[str]
    title_en: Mapped[str]

    blocks: Mapped[list[ChapterBlock]] = relationship(
        order_by=(ChapterBlock.order, ChapterBlock.id), cascade="all, delete-orphan", lazy="raise"
    )
