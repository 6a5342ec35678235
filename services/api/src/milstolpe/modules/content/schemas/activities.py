from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from milstolpe.core.schemas import ApiModel


class TapArea(ApiModel):
    """`x` and `radius` are fractions of the picture's width, and `y` of its height."""

    id: str
    kind: str = Field(description="The road user's type, or `area`.")
    label: str | None
    x: float
    y: float
    radius: float


class BaseExercise(ApiModel):
    id: UUID
    chapter_id: UUID
    is_free: bool
    audio_ref: str | None
    prompt: str
    explanation: str
    source: str


class TapOrderExercise(BaseExercise):
    kind: Literal["tapOrder"]
    image_ref: str
    tap_areas: list[TapArea]
    order: list[str] = Field(description="Ids of `tapAreas` in driving order.")


class FindHazardExercise(BaseExercise):
    kind: Literal["findHazard"]
    image_ref: str
    tap_areas: list[TapArea]
    target: str = Field(description="The id of the hazard in `tapAreas`.")


class OrderStepsExercise(BaseExercise):
    kind: Literal["orderSteps"]
    image_ref: str | None
    steps: list[str] = Field(description="In the correct order.")


class ExercisePair(ApiModel):
    """The left side is either `left` or `imageRef`."""

    left: str | None
    image_ref: str | None
    right: str


class MatchPairsExercise(BaseExercise):
    kind: Literal["matchPairs"]
    pairs: list[ExercisePair]


ExerciseRead = TypeAliasType(
    "ExerciseRead",
    Annotated[
        TapOrderExercise | FindHazardExercise | OrderStepsExercise | MatchPairsExercise,
        Field(discriminator="kind"),
    ],
)


class FilmCaption(ApiModel):
    """Shown from `atSec` until the next caption."""

    at_sec: float
    text: str


class FilmRead(ApiModel):
    id: UUID
    chapter_id: UUID
    is_free: bool
    title: str
    video_ref: str
    poster_ref: str
    duration_sec: int
    byte_size: int
    captions: list[FilmCaption]


class PathPoint(ApiModel):
    x: float
    y: float
    heading: float = Field(description="Degrees clockwise from up, without jumps.")


class RoadUser(ApiModel):
    """`length` and `width` are fractions of the background's width. The sprite points up."""

    id: str
    kind: str
    label: str | None
    sprite_ref: str
    length: float
    width: float
    path: list[PathPoint]


class PriorityRoundRead(ApiModel):
    id: UUID
    level: int
    background_ref: str
    road_users: list[RoadUser]
    order: list[str] = Field(description="Ids of `roadUsers` in driving order.")
    explanation: str
    source: str
