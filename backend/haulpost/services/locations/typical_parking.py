"""How full a lot usually is at each local hour, from past reports."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import text

from haulpost.extensions import db
from haulpost.models.locations import ParkingLevel
from haulpost.schemas.locations import TypicalParking, TypicalParkingHour
from haulpost.utils.clock import get_current_time

HISTORY = timedelta(days=90)
MIN_REPORT_COUNT = 12
# An hour is estimated from its own reports and from those of the hour before and after.
MIN_REPORT_COUNT_PER_HOUR = 3
LEVELS = list(ParkingLevel)

HOURLY_REPORTS = text("""
    SELECT location_id, array_agg(hour), array_agg(count), array_agg(level_sum)
    FROM (
        SELECT r.location_id, count(*),
            CAST(date_part('hour', r.observed_at AT TIME ZONE l.time_zone) AS int) AS hour,
            sum(array_position(CAST(:levels AS text[]), CAST(r.level AS text)) - 1) AS level_sum
        FROM location_reports AS r JOIN locations AS l ON l.id = r.location_id
        WHERE l.id = ANY(:ids) AND r.kind = 'parking' AND r.observed_at >= :since
        GROUP BY r.location_id, hour
    ) AS hours
    GROUP BY location_id
""")


@dataclass
class ParkingHistory:
    """By local hour, the number of reports and the sum of their indexes in LEVELS."""

    counts: list[int] = field(default_factory=lambda: [0] * 24)
    level_sums: list[int] = field(default_factory=lambda: [0] * 24)

    def estimate_hour(self, hour: int) -> TypicalParkingHour | None:
        """None when the reports are too few."""
        hours = [(hour + offset) % 24 for offset in (-1, 0, 1)]
        count = sum(self.counts[index] for index in hours)
        if count < MIN_REPORT_COUNT_PER_HOUR or sum(self.counts) < MIN_REPORT_COUNT:
            return None
        mean_index = sum(self.level_sums[index] for index in hours) / count
        return TypicalParkingHour(
            level=LEVELS[int(mean_index + 0.5)], fullness=round(mean_index / (len(LEVELS) - 1), 2)
        )


def load_histories(location_ids: Sequence[uuid.UUID]) -> dict[uuid.UUID, ParkingHistory]:
    parameters = {
        "ids": list(location_ids),
        "levels": list(map(str, LEVELS)),
        "since": get_current_time() - HISTORY,
    }
    histories = {location_id: ParkingHistory() for location_id in location_ids}
    for location_id, hours, counts, level_sums in db.session.execute(HOURLY_REPORTS, parameters):
        history = histories[location_id]
        for hour, count, level_sum in zip(hours, counts, level_sums, strict=True):
            history.counts[hour], history.level_sums[hour] = count, level_sum
    return histories


def get_typical_parking(location_id: uuid.UUID) -> TypicalParking | None:
    history = load_histories([location_id])[location_id]
    hours = [history.estimate_hour(hour) for hour in range(24)]
    return TypicalParking(report_count=sum(history.counts), hours=hours) if any(hours) else None
