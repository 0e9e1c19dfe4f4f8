"""The limits of one road, and which of them a truck exceeds."""

from enum import StrEnum
from typing import Literal

from pydantic import BaseModel

from haulpost.schemas.common import ApiModel
from haulpost.schemas.trucks import TruckDimensions

# The value of a ban, and of a limit whose number is unknown. Every truck exceeds it.
NO_ALLOWANCE = 0


class RestrictionKind(StrEnum):
    HEIGHT = "height"
    WEIGHT = "weight"
    AXLE_LOAD = "axle_load"
    LENGTH = "length"
    WIDTH = "width"
    AXLES = "axles"
    HAZMAT = "hazmat"
    TRUCK_BAN = "truck_ban"


Limits = dict[RestrictionKind, int]


class RoadLimits(BaseModel):
    """Maximum values in inches, pounds or axles."""

    absolute: Limits = {}
    # Limits that a truck may exceed in order to reach a stop on the road.
    through_traffic: Limits = {}

    @property
    def is_empty(self) -> bool:
        return not self.absolute and not self.through_traffic


class RouteRestriction(ApiModel):
    kind: RestrictionKind
    limit: int | None
    title: str
    road_name: str | None
    note: str
    lat: float
    lng: float


class Maneuver(ApiModel):
    """One written direction. `distance_mi` is how far the truck drives after it."""

    kind: Literal["start", "straight", "left", "right", "u_turn", "merge", "roundabout", "stop"]
    instruction: str
    distance_mi: float
    distance_from_origin_mi: float
    driving_min_from_origin: float
    lat: float
    lng: float


def select_exceeded_limits(limits: Limits, truck: TruckDimensions) -> Limits:
    """Return the limits that `truck` exceeds. A truck equal to a limit passes."""
    truck_values = {
        RestrictionKind.HEIGHT: truck.height_in,
        RestrictionKind.WEIGHT: truck.weight_lb,
        RestrictionKind.AXLE_LOAD: truck.axle_load_lb,
        RestrictionKind.LENGTH: truck.length_ft * 12,
        RestrictionKind.WIDTH: truck.width_in,
        RestrictionKind.AXLES: truck.axles,
        RestrictionKind.HAZMAT: int(truck.hazmat),
        RestrictionKind.TRUCK_BAN: 1,
    }
    return {kind: limit for kind, limit in limits.items() if truck_values[kind] > limit}
