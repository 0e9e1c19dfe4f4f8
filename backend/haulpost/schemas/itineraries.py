"""What lies along a route, and the plan of the driver's days on it."""

import uuid
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AwareDatetime, BeforeValidator, Field

from haulpost.models.locations import ParkingLevel
from haulpost.schemas.common import ApiModel, RequestModel
from haulpost.schemas.locations import CommaSeparated, LocationResponse, LocationService
from haulpost.schemas.trips import MAX_INTERMEDIATE_STOP_COUNT

MAX_STOP_MIN = 12 * 60


class CorridorLocation(LocationResponse):
    distance_from_origin_mi: float
    off_route_mi: float
    services: list[LocationService]


class CorridorPost(ApiModel):
    id: uuid.UUID
    text: str
    author_name: str
    town: str | None
    distance_from_origin_mi: Annotated[
        int, Field(description="To the nearest 10 miles, since a post shows only its town.")
    ]
    created_at: datetime


class CorridorResponse(ApiModel):
    """A location that the route passes twice is listed twice."""

    locations: list[CorridorLocation]
    posts: list[CorridorPost]


class ItineraryQuery(RequestModel):
    """The minutes left on each clock at departure. An omitted clock is full."""

    depart_at: (
        Annotated[
            AwareDatetime,
            Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
        ]
        | None
    ) = None
    driving_min: Annotated[int, Field(ge=0, le=11 * 60)] = 11 * 60
    shift_min: Annotated[int, Field(ge=0, le=14 * 60)] = 14 * 60
    break_min: Annotated[int, Field(ge=0, le=8 * 60)] = 8 * 60
    cycle_min: Annotated[int, Field(ge=0, le=70 * 60)] = 70 * 60
    cycle_hours: Annotated[
        Literal[60, 70], BeforeValidator(int), Field(description="The cycle after a restart.")
    ] = 70
    stop_minutes: Annotated[
        tuple[Annotated[int, Field(ge=0, le=MAX_STOP_MIN)], ...],
        CommaSeparated,
        Field(
            max_length=MAX_INTERMEDIATE_STOP_COUNT + 1,
            description="On-duty minutes at the origin and each later stop, comma-separated.",
        ),
    ] = ()


class ItineraryItemKind(StrEnum):
    DEPARTURE = "departure"
    STOP = "stop"
    BREAK = "break"
    REST = "rest"
    RESTART = "restart"
    FUEL = "fuel"
    WEATHER = "weather"
    ARRIVAL = "arrival"


class ItineraryWeather(ApiModel):
    hazard: Literal["wind", "snow", "ice"]
    severity: Literal["caution", "warning"]
    gust_mph: int | None
    until_mi: float
    is_sample: bool


class ItineraryItem(ApiModel):
    """Times carry the offset of the item's own position. Fuel and weather take no time."""

    kind: ItineraryItemKind
    distance_from_origin_mi: float
    arrive_at: datetime
    depart_at: datetime
    time_zone: str
    time_zone_abbreviation: str
    lat: float
    lng: float
    label: Annotated[
        str | None, Field(description="Null for a break, rest or restart that no location fits.")
    ] = None
    location: CorridorLocation | None = None
    spare_min: Annotated[int | None, Field(description="Left before the limit, on arrival.")] = None
    typical_parking: ParkingLevel | None = None
    backups: list[CorridorLocation] = Field(default_factory=list)
    weather: ItineraryWeather | None = None


class ItineraryResponse(ApiModel):
    depart_at: datetime
    arrive_at: datetime
    items: list[ItineraryItem]
    average_diesel_per_gal: float | None
    weather_coverage: Literal["full", "partial", "none"]
