"""How enumeration members and instants are shown to editors."""

from datetime import datetime
from enum import StrEnum

from milstolpe.core.clock import STOCKHOLM
from milstolpe.modules.content.enums import BlockType, ExerciseKind, Game, ReviewStatus
from milstolpe.modules.media.models import MediaKind

LABELS_BY_ENUM: dict[type[StrEnum], dict[StrEnum, str]] = {
    ReviewStatus: {ReviewStatus.UNREVIEWED: "Awaits review"},
    BlockType: {
        BlockType.VIDEO_REF: "Film",
        BlockType.EXERCISE_REF: "Exercise",
        BlockType.GAME_REF: "Game",
    },
    ExerciseKind: {
        ExerciseKind.TAP_ORDER: "Tap in order",
        ExerciseKind.FIND_HAZARD: "Find the hazard",
        ExerciseKind.ORDER_STEPS: "Order the steps",
    },
    Game: {
        Game.SIGNS: "Road signs",
        Game.PRIORITY: "Who drives first",
        Game.BRAKING: "Stopping distance",
    },
    MediaKind: {MediaKind.IMAGE: "Picture", MediaKind.VIDEO: "Film", MediaKind.AUDIO: "Recording"},
}


def get_label(member: StrEnum) -> str:
    default_label = member.name.replace("_", " ").capitalize()
    return LABELS_BY_ENUM.get(type(member), {}).get(member, default_label)


def list_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, get_label(member)) for member in enum_class]


def format_instant(instant: datetime) -> str:
    return instant.astimezone(STOCKHOLM).strftime("%Y-%m-%d %H:%M")
