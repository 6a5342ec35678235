"""Enumerations that several modules share."""

from enum import StrEnum


class Category(StrEnum):
    CAR = "car"
    TRUCK = "truck"
    MOTORCYCLE = "motorcycle"
    MOPED = "moped"


class Locale(StrEnum):
    SV = "sv"
    EN = "en"
