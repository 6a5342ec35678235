from enum import StrEnum


class Category(StrEnum):
    CAR = "car"
    TRUCK = "truck"
    MOTORCYCLE = "motorcycle"
    MOPED = "moped"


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
