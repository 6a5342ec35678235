"""Exercises, films and game rounds. Coordinates are fractions of the picture's size."""

from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from milstolpe.core.models import JSON_DOCUMENT
from milstolpe.modules.content.enums import ExerciseKind
from milstolpe.modules.content.models.base import ContentItem, ItemKey, MediaPath
from milstolpe.modules.media.models import MediaAsset


class TapAreaDocument(TypedDict):
    id: str
    kind: str
    label: str | None
    x: float
    y: float
    radius: float


class PairDocument(TypedDict):
    left_sv: str | None
    left_en: str | None
    image_path: str | None
    right_sv: str
    right_en: str


class Exercise(ContentItem):
    __tablename__ = "exercises"

    key: Mapped[ItemKey] = mapped_column(unique=True)
    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapters.id"))
    kind: Mapped[ExerciseKind]
    prompt_sv: Mapped[str]
    prompt_en: Mapped[str]
    explanation_sv: Mapped[str]
    explanation_en: Mapped[str]
    source: Mapped[str]
    # Required for tapOrder and findHazard.
    image_path: Mapped[MediaPath | None]
    # A recording of the prompt.
    audio_path_sv: Mapped[MediaPath | None]
    audio_path_en: Mapped[MediaPath | None]

    # tapOrder and findHazard. `answer_ids` holds the driving order, or the one hazard.
    tap_areas: Mapped[list[TapAreaDocument]] = mapped_column(JSON_DOCUMENT, default=list)
    answer_ids: Mapped[list[str]] = mapped_column(JSON_DOCUMENT, default=list)

    # orderSteps, in the correct order
    steps_sv: Mapped[list[str]] = mapped_column(JSON_DOCUMENT, default=list)
    steps_en: Mapped[list[str]] = mapped_column(JSON_DOCUMENT, default=list)

    # matchPairs
    pairs: Mapped[list[PairDocument]] = mapped_column(JSON_DOCUMENT, default=list)

    @property
    def media_paths(self) -> list[str | None]:
        pair_paths = [pair["image_path"] for pair in self.pairs]
        return [self.image_path, self.audio_path_sv, self.audio_path_en, *pair_paths]


class CaptionDocument(TypedDict):
    at_sec: float
    text_sv: str
    text_en: str


class Film(ContentItem):
    __tablename__ = "films"

    key: Mapped[ItemKey] = mapped_column(unique=True)
    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapters.id"))
    order: Mapped[int] = mapped_column(default=0)
    title_sv: Mapped[str]
    title_en: Mapped[str]
    video_path: Mapped[MediaPath]
    poster_path: Mapped[MediaPath]
    duration_sec: Mapped[int]
    captions: Mapped[list[CaptionDocument]] = mapped_column(JSON_DOCUMENT, default=list)

    video: Mapped[MediaAsset] = relationship(foreign_keys="Film.video_path", lazy="raise")

    @property
    def media_paths(self) -> list[str | None]:
        return [self.video_path, self.poster_path]


class RoadUserDocument(TypedDict):
    id: str
    kind: str
    label: str | None
    sprite_path: str
    length: float
    width: float
    path: list[dict[str, float]]


class PriorityRound(ContentItem):
    """A round of the game "Who drives first"."""

    __tablename__ = "priority_rounds"

    key: Mapped[ItemKey] = mapped_column(unique=True)
    level: Mapped[int]
    background_path: Mapped[MediaPath]
    road_users: Mapped[list[RoadUserDocument]] = mapped_column(JSON_DOCUMENT)
    answer_ids: Mapped[list[str]] = mapped_column(JSON_DOCUMENT)
    explanation_sv: Mapped[str]
    explanation_en: Mapped[str]
    source: Mapped[str]

    @property
    def media_paths(self) -> list[str | None]:
        return [self.background_path, *(road_user["sprite_path"] for road_user in self.road_users)]
