import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, computed_field

from haulpost.schemas.common import ApiModel, PositionRequest, RequestModel, TrimmedText
from haulpost.schemas.roads import RouteRestriction
from haulpost.schemas.trucks import TruckDimensions

MAX_INTERMEDIATE_STOP_COUNT = 5


class StopRequest(PositionRequest):
    label: Annotated[TrimmedText, Field(max_length=200)] = "Map pin"


class RouteRequest(RequestModel):
    truck_profile_id: uuid.UUID
    stops: Annotated[
        list[StopRequest], Field(min_length=2, max_length=MAX_INTERMEDIATE_STOP_COUNT + 2)
    ]


class RouteStop(ApiModel):
    lat: float
    lng: float
    label: str
    offset_mi: Annotated[
        float, Field(description="Distance from the stop to the route's nearest legal point.")
    ]


class RouteResponse(ApiModel):
    id: uuid.UUID
    truck_profile_id: uuid.UUID | None
    truck: TruckDimensions
    stops: list[RouteStop]
    geometry: Annotated[str, Field(description="Encoded polyline of precision 6.")]
    distance_mi: float
    duration_min: int
    avoided_restrictions: list[RouteRestriction]
    local_access_restrictions: list[RouteRestriction]
    is_sample: bool
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def avoided_notes(self) -> list[str]:
        return [restriction.note for restriction in self.avoided_restrictions]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def may_need_permit(self) -> bool:
        return self.truck.exceeds_standard_limits
