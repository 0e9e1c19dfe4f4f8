"""Converts between miles on a route, driving minutes and the time of day."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any

import numpy as np

from haulpost.models.trips import Route
from haulpost.schemas.itineraries import CorridorLocation, ItineraryItem, ItineraryItemKind
from haulpost.services.trips.hours_of_service import Event
from haulpost.utils.geography import Position
from haulpost.utils.outline import build_outline
from haulpost.utils.time_zones import get_time_zone


class Timeline:
    def __init__(self, route: Route, depart_at: datetime) -> None:
        self.outline = build_outline(route.geometry, route.distance_mi)
        self.distance_mi = route.distance_mi
        # In UTC, so that adding minutes is right across a change of daylight saving time.
        self.depart_at = depart_at.astimezone(UTC)
        self.events: Sequence[Event[CorridorLocation]] = []
        # The directions tell how the pace changes along the route.
        maneuvers = route.directions[1:-1]
        miles = [maneuver["distance_from_origin_mi"] for maneuver in maneuvers]
        minutes = [maneuver["driving_min_from_origin"] for maneuver in maneuvers]
        self._miles = np.minimum([0, *miles, route.distance_mi], route.distance_mi)
        self._minutes = np.minimum([0, *minutes, route.duration_min], route.duration_min)

    def get_route_min(self, mile: float) -> int:
        return round(float(np.interp(mile, self._miles, self._minutes)))

    def get_mile(self, route_min: int) -> float:
        return round(float(np.interp(route_min, self._minutes, self._miles)), 1)

    def get_elapsed_min(self, mile: float) -> int:
        """When the truck first passes `mile`, given the events before it."""
        route_min = self.get_route_min(mile)
        earlier_events = [event for event in self.events if event.route_min < max(route_min, 1)]
        last = earlier_events[-1]
        return (
            last.end_min + (last.site.detour_min if last.site else 0) + route_min - last.route_min
        )

    def get_time(self, elapsed_min: int) -> datetime:
        return self.depart_at + timedelta(minutes=elapsed_min)

    def build_item(
        self,
        kind: ItineraryItemKind,
        mile: float,
        position: Position,
        period_min: tuple[int, int] | None = None,
        **fields: Any,
    ) -> ItineraryItem:
        """Without `period_min`, the item is the moment at which the truck passes `mile`."""
        zone = get_time_zone(position)
        arrive_at, depart_at = (
            self.get_time(minutes).astimezone(zone)
            for minutes in period_min or [self.get_elapsed_min(mile)] * 2
        )
        return ItineraryItem(
            kind=kind,
            distance_from_origin_mi=round(mile, 1),
            arrive_at=arrive_at,
            depart_at=depart_at,
            time_zone=zone.key,
            time_zone_abbreviation=arrive_at.tzname() or zone.key,
            **position._asdict(),
            **fields,
        )
