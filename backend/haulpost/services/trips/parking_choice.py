"""Chooses the lot for a pause: late, close to the route, and likely to have room."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from haulpost.models.locations import ParkingLevel
from haulpost.schemas.itineraries import CorridorLocation
from haulpost.services.locations.status import PARKING_LIFETIME
from haulpost.services.locations.typical_parking import ParkingHistory, load_histories
from haulpost.services.trips.hours_of_service import Site
from haulpost.utils.opening_hours import OpenState, get_open_state

# The minutes of progress that a driver would give up to avoid each outlook. None is unknown.
PENALTIES_MIN = {
    ParkingLevel.MANY: 0,
    ParkingLevel.SOME: 10,
    None: 35,
    ParkingLevel.FEW: 50,
    ParkingLevel.FULL: 240,
}
CLOSED_PENALTY_MIN = 480


class ParkingChooser:
    def __init__(self, depart_at: datetime) -> None:
        self._depart_at = depart_at
        self._histories: dict[uuid.UUID, ParkingHistory] = {}

    def choose_site(
        self, arrivals: Sequence[tuple[Site[CorridorLocation], int]]
    ) -> Site[CorridorLocation]:
        self._histories |= load_histories([site.place.id for site, _ in arrivals])
        return max(arrivals, key=lambda arrival: self._compute_score(*arrival))[0]

    def get_typical_level(
        self, location: CorridorLocation, elapsed_min: int
    ) -> ParkingLevel | None:
        local_time = self._get_time(elapsed_min).astimezone(ZoneInfo(location.time_zone))
        hour = self._histories[location.id].estimate_hour(local_time.hour)
        return hour.level if hour else None

    def _compute_score(self, site: Site[CorridorLocation], elapsed_min: int) -> int:
        location, arrival_time = site.place, self._get_time(elapsed_min)
        level = self.get_typical_level(location, elapsed_min)
        if location.parking and arrival_time - location.parking.observed_at <= PARKING_LIFETIME:
            level = location.parking.level
        open_state = get_open_state(location.hours, location.time_zone, arrival_time)
        penalty_min = CLOSED_PENALTY_MIN if open_state == OpenState.CLOSED else PENALTIES_MIN[level]
        # A detour costs its time twice, and gains no ground.
        return site.route_min - 3 * site.detour_min - penalty_min

    def _get_time(self, elapsed_min: int) -> datetime:
        return self._depart_at + timedelta(minutes=elapsed_min)
