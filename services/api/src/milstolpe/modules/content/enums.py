from enum import StrEnum


class ReviewStatus(StrEnum):
    UNREVIEWED = "unreviewed"
    APPROVED = "approved"
    CHANGES_REQUESTED = "changesRequested"


class BlockType(StrEnum):
    TEXT = "text"
    IMAGE_SERIES = "imageSeries"
    VIDEO_REF = "videoRef"
    EXERCISE_REF = "exerciseRef"
    GAME_REF = "gameRef"


class ExerciseKind(StrEnum):
    TAP_ORDER = "tapOrder"
    FIND_HAZARD = "findHazard"
    ORDER_STEPS = "orderSteps"
    MATCH_PAIRS = "matchPairs"


class SubjectArea(StrEnum):
    RULES = "rules"
    SAFETY = "safety"
    VEHICLE = "vehicle"
    ENVIRONMENT = "environment"
    PERSONAL = "personal"


class TextStyle(StrEnum):
    BODY = "body"
    TIP = "tip"
    WARNING = "warning"
    SUMMARY = "summary"


class Game(StrEnum):
    SIGNS = "signs"
    PRIORITY = "priority"
    BRAKING = "braking"


class SignGroup(StrEnum):
    """Declared in display order."""

    WARNING = "warning"
    PRIORITY = "priority"
    PROHIBITORY = "prohibitory"
    MANDATORY = "mandatory"
    INSTRUCTION = "instruction"
    DIRECTION = "direction"
    FACILITY = "facility"
    SERVICE = "service"
    TOURIST = "tourist"
    INFORMATION = "information"
    SYMBOL = "symbol"
    PLATE = "plate"
    SIGNAL = "signal"
    MARKING = "marking"
    DEVICE = "device"
    LEVEL_CROSSING = "level-crossing"
    POLICE = "police"
    GUARD = "guard"


class StepOwnerRole(StrEnum):
    STUDENT = "student"
    INSTRUCTOR = "instructor"
