"""The leaderboard's days and ISO weeks, both in US Central time."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

CENTRAL_TIME = ZoneInfo("America/Chicago")


def get_week_key(moment: datetime) -> str:
    year, week, _ = moment.astimezone(CENTRAL_TIME).isocalendar()
    return f"{year}-W{week:02d}"


def get_day_start(moment: datetime) -> datetime:
    return datetime.combine(moment.astimezone(CENTRAL_TIME).date(), time(), CENTRAL_TIME)


def get_week_start(moment: datetime) -> datetime:
    day_start = get_day_start(moment)
    return day_start - timedelta(days=day_start.weekday())


def get_week_end(moment: datetime) -> datetime:
    """Arithmetic on a zoned datetime keeps the wall clock, so this is midnight across DST too."""
    return get_week_start(moment) + timedelta(weeks=1)
