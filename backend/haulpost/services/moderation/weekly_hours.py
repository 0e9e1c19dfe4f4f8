"""Converts between the editor's week of periods and OpenStreetMap `opening_hours` text."""

from itertools import groupby

from haulpost.models.locations import Location
from haulpost.schemas.moderation import OpenPeriod
from haulpost.utils.clock import get_current_time
from haulpost.utils.opening_hours import ALWAYS_OPEN_HOURS, list_daily_hours

DAY_NAMES = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]
MIDNIGHT = "00:00"


def read_weekly_hours(location: Location) -> list[list[OpenPeriod]] | None:
    """The coming seven days, Monday first, or None when the hours are unknown."""
    days = list_daily_hours(location.hours, location.time_zone, get_current_time())
    return [
        [OpenPeriod(opens=f"{start:%H:%M}", closes=f"{end:%H:%M}") for start, end in day.periods]
        for day in sorted(days, key=lambda day: day.date.weekday())
    ] or None


def format_weekly_hours(week: list[list[OpenPeriod]]) -> str:
    # In this syntax a day's rule replaces what the night before runs into it, so such a period
    # is written as two.
    spans: list[set[str]] = [set() for _ in DAY_NAMES]
    for index, periods in enumerate(week):
        for period in periods:
            is_overnight = period.closes <= period.opens
            spans[index].add(f"{period.opens}-{'24:00' if is_overnight else period.closes}")
            if is_overnight and period.closes != MIDNIGHT:
                spans[(index + 1) % len(DAY_NAMES)].add(f"{MIDNIGHT}-{period.closes}")
    rules = []
    for day_spans, group in groupby(zip(DAY_NAMES, spans, strict=True), lambda pair: pair[1]):
        names = [name for name, _ in group]
        days = names[0] if len(names) == 1 else f"{names[0]}-{names[-1]}"
        rules.append(f"{days} {','.join(sorted(day_spans)) or 'off'}")
    return ALWAYS_OPEN_HOURS if rules == ["Mo-Su 00:00-24:00"] else "; ".join(rules)
