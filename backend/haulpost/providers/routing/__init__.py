"""The truck routing interface and its results."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Protocol

from haulpost.schemas.roads import Maneuver, RouteRestriction
from haulpost.schemas.trucks import TruckDimensions
from haulpost.utils.geography import Position


@dataclass(frozen=True)
class PlannedRoute:
    geometry: str
    distance_mi: float
    duration_min: float
    # Where the route starts, pauses and ends: the nearest legal point to each stop.
    stop_positions: list[Position]
    avoided_restrictions: list[RouteRestriction]
    local_access_restrictions: list[RouteRestriction]
    is_sample: bool
    # The miles from the origin to each stop.
    stop_distances_mi: list[float]
    directions: list[Maneuver] = field(default_factory=list)
    # How much longer the route is than one that ignores every restriction; None if unknown.
    added_distance_mi: float | None = None
    tightest_clearance: RouteRestriction | None = None
    has_tolls: bool = False


@dataclass(frozen=True)
class NoRoute:
    blocking_restrictions: list[RouteRestriction]


@dataclass(frozen=True)
class UnreachableStop:
    stop_index: int


RoutingResult = PlannedRoute | NoRoute | UnreachableStop


class RoutingProvider(Protocol):
    def route(
        self, profile: TruckDimensions, stops: Sequence[Position], *, avoid_tolls: bool = False
    ) -> RoutingResult:
        """Plan a route that complies with `profile`. Raises UnavailableError in an outage."""

    def is_available(self) -> bool: ...
