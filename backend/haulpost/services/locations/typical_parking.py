"""How full a lot usually is at each local hour, from past reports."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import text

from haulpost.extensions import db
from haulpost.models.locations import ParkingLevel
from haulpost.schemas.locations import TypicalParking, TypicalParkingHour
from haulpost.utils.clock import get_current_time

HISTORY = timedelta(days=90)
MIN_REPORT_COUNT = 12
# An hour is judged by its own reports and by those of the hour before and after.
MIN_REPORT_COUNT_PER_HOUR = 3
LEVELS = list(ParkingLevel)

HOURLY_REPORTS = text("""
    SELECT r.location_id,
        CAST(extract(hour FROM r.observed_at AT TIME ZONE l.time_zone) AS int) AS hour,
        count(*), sum(array_position(CAST(:levels AS text[]), CAST(r.level AS text)) - 1)
    FROM location_reports AS r JOIN locations AS l ON l.id = r.location_id
    WHERE r.location_id = ANY(:ids) AND r.kind = 'parking' AND r.observed_at >= :since
    GROUP BY 1, 2
""")


def load_typical_parking(location_ids: Sequence[uuid.UUID]) -> dict[uuid.UUID, TypicalParking]:
    """A location with too few reports is absent from the result."""
    parameters = {
        "ids": list(location_ids),
        "levels": list(map(str, LEVELS)),
        "since": get_current_time() - HISTORY,
    }
    counts: dict[uuid.UUID, list[int]] = defaultdict(lambda: [0] * 24)
    level_sums: dict[uuid.UUID, list[int]] = defaultdict(lambda: [0] * 24)
    for location_id, hour, count, level_sum in db.session.execute(HOURLY_REPORTS, parameters):
        counts[location_id][hour] = count
        level_sums[location_id][hour] = level_sum
    profiles = {
        location_id: TypicalParking(
            report_count=sum(hourly_counts),
            hours=[_judge_hour(hour, hourly_counts, level_sums[location_id]) for hour in range(24)],
        )
        for location_id, hourly_counts in counts.items()
        if sum(hourly_counts) >= MIN_REPORT_COUNT
    }
    return {location_id: item for location_id, item in profiles.items() if any(item.hours)}


def _judge_hour(hour: int, counts: list[int], level_sums: list[int]) -> TypicalParkingHour | None:
    hours = [(hour + offset) % 24 for offset in (-1, 0, 1)]
    count = sum(counts[index] for index in hours)
    if count < MIN_REPORT_COUNT_PER_HOUR:
        return None
    mean_index = sum(level_sums[index] for index in hours) / count
    return TypicalParkingHour(
        level=LEVELS[int(mean_index + 0.5)], fullness=round(mean_index / (len(LEVELS) - 1), 2)
    )
