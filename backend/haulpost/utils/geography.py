"""Positions, distances and units."""

import math
from typing import NamedTuple

METERS_PER_MILE = 1609.344
EARTH_RADIUS_M = 6_371_008.8


class Position(NamedTuple):
    lat: float
    lng: float

    @property
    def ewkt(self) -> str:
        return f"SRID=4326;POINT({self.lng} {self.lat})"


def compute_distance_m(first: Position, second: Position) -> float:
    """Great-circle distance by the haversine formula."""
    first_lat, second_lat = math.radians(first.lat), math.radians(second.lat)
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat)
        * math.cos(second_lat)
        * math.sin(math.radians(second.lng - first.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def compute_distance_mi(first: Position, second: Position) -> float:
    return compute_distance_m(first, second) / METERS_PER_MILE
