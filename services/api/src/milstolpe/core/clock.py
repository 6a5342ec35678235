"""Instants are UTC. Calendar dates and wall-clock times are those of Europe/Stockholm."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

STOCKHOLM = ZoneInfo("Europe/Stockholm")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return datetime.now(STOCKHOLM).date()


def combine_local_time(day: date, time_of_day: time = time.min) -> datetime:
    """Return the UTC instant at which clocks in Stockholm show `time_of_day` on `day`."""
    return datetime.combine(day, time_of_day, STOCKHOLM).astimezone(UTC)
