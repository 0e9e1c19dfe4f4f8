import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, computed_field

from haulpost.schemas.common import ApiModel, Page, PositionRequest, RequestModel, TrimmedText
from haulpost.schemas.roads import Maneuver, RouteRestriction
from haulpost.schemas.trucks import GrossWeight, TruckDimensions
from haulpost.utils.outline import build_outline

MAX_INTERMEDIATE_STOP_COUNT = 5


class StopRequest(PositionRequest):
    label: Annotated[TrimmedText, Field(max_length=200)] = "Map pin"
    location_id: uuid.UUID | None = None


class RouteRequest(RequestModel):
    truck_profile_id: uuid.UUID
    stops: Annotated[
        list[StopRequest], Field(min_length=2, max_length=MAX_INTERMEDIATE_STOP_COUNT + 2)
    ]
    weight_lb: Annotated[GrossWeight | None, Field(description="For this trip only.")] = None
    hazmat: Annotated[bool | None, Field(description="For this trip only.")] = None
    avoid_tolls: bool = False


class RouteStop(ApiModel):
    lat: float
    lng: float
    label: str
    location_id: uuid.UUID | None = None
    distance_from_origin_mi: float
    offset_mi: Annotated[
        float, Field(description="Distance from the stop to the route's nearest legal point.")
    ]


class RouteSummaryResponse(ApiModel):
    id: uuid.UUID
    stops: list[RouteStop]
    distance_mi: float
    duration_min: int
    created_at: datetime


class RoutePage(Page[RouteSummaryResponse]):
    pass


class RouteResponse(RouteSummaryResponse):
    truck_profile_id: uuid.UUID | None
    truck: TruckDimensions
    geometry: Annotated[str, Field(description="Encoded polyline of precision 6.")]
    avoided_restrictions: list[RouteRestriction]
    local_access_restrictions: list[RouteRestriction]
    directions: list[Maneuver]
    added_distance_mi: Annotated[float | None, Field(description="By the avoided restrictions.")]
    tightest_clearance: RouteRestriction | None
    avoid_tolls: bool
    has_tolls: bool
    is_sample: bool

    @computed_field  # type: ignore[prop-decorator]
    @property
    def display_geometry(self) -> str:
        """`geometry` with at most 2,000 vertices, for the map."""
        return build_outline(self.geometry, self.distance_mi).encode()

    @computed_field  # type: ignore[prop-decorator]
    @property
    def avoided_notes(self) -> list[str]:
        return [restriction.note for restriction in self.avoided_restrictions]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def may_need_permit(self) -> bool:
        return self.truck.exceeds_standard_limits
