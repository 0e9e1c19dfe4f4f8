"""Reads OpenStreetMap `opening_hours` text in a location's own time zone."""

from datetime import date, datetime, time, timedelta
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from opening_hours import OpeningHours, State, validate

from haulpost.utils.time_zones import load_time_zone

ALWAYS_OPEN_HOURS = "24/7"


class OpenState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class DailyHours(NamedTuple):
    date: date
    periods: list[tuple[time, time]]


def is_readable(hours: str) -> bool:
    return _parse_hours(hours) is not None


def get_open_state(hours: str | None, time_zone: str, moment: datetime) -> OpenState:
    """Missing or unreadable hours are unknown, never closed."""
    if hours == ALWAYS_OPEN_HOURS:
        return OpenState.OPEN
    if not hours:
        return OpenState.UNKNOWN
    return _get_state_at(hours, _to_local_minute(moment, time_zone))


def get_next_change(hours: str | None, time_zone: str, moment: datetime) -> datetime | None:
    """The local time at which the location next opens or closes, within a week."""
    schedule = _parse_hours(hours)
    if schedule is None:
        return None
    start = _to_local_minute(moment, time_zone)
    end = start + timedelta(days=7)
    current_state = schedule.state(start)[0]
    for interval_start, _, state, _ in schedule.intervals(start, end):
        if state != current_state:
            return interval_start.replace(tzinfo=load_time_zone(time_zone))
    return None


def list_daily_hours(hours: str | None, time_zone: str, moment: datetime) -> list[DailyHours]:
    """The open periods of seven days from today; empty if any of them is unknown."""
    schedule = _parse_hours(hours)
    if schedule is None:
        return []
    midnight = datetime.combine(_to_local_minute(moment, time_zone), time())
    days = []
    for day_start in (midnight + timedelta(days=offset) for offset in range(7)):
        intervals = list(schedule.intervals(day_start, day_start + timedelta(days=1)))
        if any(state == State.UNKNOWN for _, _, state, _ in intervals):
            return []
        periods = [
            (start.time(), end.time() if end else time())
            for start, end, state, _ in intervals
            if state == State.OPEN
        ]
        days.append(DailyHours(day_start.date(), periods))
    return days


def _to_local_minute(moment: datetime, time_zone: str) -> datetime:
    return moment.astimezone(load_time_zone(time_zone)).replace(
        tzinfo=None, second=0, microsecond=0
    )


@lru_cache(maxsize=8192)
def _get_state_at(hours: str, local_time: datetime) -> OpenState:
    schedule = _parse_hours(hours)
    state = schedule.state(local_time)[0] if schedule else State.UNKNOWN
    if state == State.UNKNOWN:
        return OpenState.UNKNOWN
    return OpenState.OPEN if state == State.OPEN else OpenState.CLOSED


@lru_cache(maxsize=4096)
def _parse_hours(hours: str | None) -> OpeningHours | None:
    # A quoted comment alone is valid syntax that the library reads as always open.
    if not hours or hours.startswith('"') or not validate(hours):
        return None
    return OpeningHours(hours, country="US")
