import uuid
from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Any, Self

from pydantic import BeforeValidator, Field, model_validator

from haulpost.models.locations import (
    Amenity,
    LocationReportKind,
    LocationType,
    ParkingLevel,
    ScaleStatus,
    TruckMake,
)
from haulpost.schemas.common import ApiModel, Latitude, Longitude, Page, PageQuery, RequestModel
from haulpost.utils.opening_hours import OpenState


def split_commas(value: Any) -> Any:
    return [item for item in value.split(",") if item] if isinstance(value, str) else value


CommaSeparated = BeforeValidator(split_commas)


class LocationService(StrEnum):
    """What a driver needs, whichever type of location offers it."""

    PARKING = "parking"
    FUEL = "fuel"
    SCALES = "scales"
    WASH = "wash"
    REPAIR = "repair"


class LocationSort(StrEnum):
    DISTANCE = "distance"
    PRICE = "price"
    PARKING = "parking"


class LocationFilters(RequestModel):
    q: Annotated[str, Field(max_length=120)] = ""
    type: Annotated[
        tuple[LocationType, ...],
        CommaSeparated,
        Field(description="Any of these, comma-separated."),
    ] = ()
    service: LocationService | None = None
    brand: Annotated[str, Field(max_length=120)] = ""
    amenities: Annotated[
        tuple[Amenity, ...], CommaSeparated, Field(description="All of these, comma-separated.")
    ] = ()
    truck_make: TruckMake | None = None
    open_now: bool = False


class OptionalPositionQuery(RequestModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class LocationSearchQuery(LocationFilters, OptionalPositionQuery, PageQuery):
    """Nearest first with lat and lng. Without them: by name, or if filtered, from mid-country."""

    sort: LocationSort = LocationSort.DISTANCE
    radius_mi: Annotated[
        float | None,
        Field(gt=0, le=250, description="Default: 50 by price or parking, otherwise unlimited."),
    ] = None

    @model_validator(mode="after")
    def check_sort(self) -> Self:
        if self.lat is None and (self.sort != LocationSort.DISTANCE or self.radius_mi):
            raise ValueError(f"sort={self.sort} and radiusMi require lat and lng")
        return self


class LocationMapQuery(LocationFilters):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude

    @model_validator(mode="after")
    def check_bounds(self) -> Self:
        if self.south >= self.north or self.west >= self.east:
            raise ValueError("south must be less than north, and west less than east")
        return self


class ParkingStatus(ApiModel):
    level: ParkingLevel
    observed_at: datetime


class FuelStatus(ApiModel):
    diesel_per_gal: float
    observed_at: datetime
    is_stale: bool


class ScaleStatusResponse(ApiModel):
    status: ScaleStatus
    observed_at: datetime


class LocationResponse(ApiModel):
    """`parking` and `scale` are null while their status is unknown."""

    id: uuid.UUID
    name: str
    type: LocationType
    brand: str | None
    truck_makes: list[str]
    amenities: list[str]
    lat: float
    lng: float
    address: str | None
    phone: str | None
    hours: str | None
    time_zone: str
    open_state: OpenState
    parking_spaces: int | None
    rating_avg: float
    review_count: int
    is_sample: bool
    distance_mi: float | None = None
    report_kinds: list[LocationReportKind]
    parking: ParkingStatus | None
    fuel: FuelStatus | None
    scale: ScaleStatusResponse | None


class LocationPage(Page[LocationResponse]):
    pass


class LocationCluster(ApiModel):
    id: str
    count: int
    lat: float
    lng: float
    south: float
    west: float
    north: float
    east: float


class LocationMapResponse(ApiModel):
    locations: list[LocationResponse]
    clusters: list[LocationCluster]


class BrandResponse(ApiModel):
    name: str
    location_count: int


class BrandPage(Page[BrandResponse]):
    pass


class DailyHoursResponse(ApiModel):
    date: date
    periods: Annotated[
        list[tuple[time, time]], Field(description="Local times. An end of 00:00 is midnight.")
    ]


class TypicalParkingHour(ApiModel):
    level: ParkingLevel
    fullness: Annotated[float, Field(description="From 0 (many spots) to 1 (full).")]


class TypicalParking(ApiModel):
    report_count: int
    hours: Annotated[
        list[TypicalParkingHour | None],
        Field(description="By local hour from 0 to 23; null where reports are too few."),
    ]


class LocationDetailResponse(LocationResponse):
    utc_offset_min: int
    time_zone_abbreviation: str
    next_change_at: Annotated[datetime | None, Field(description="With the location's offset.")]
    daily_hours: list[DailyHoursResponse]
    typical_parking: TypicalParking | None
    publishers: Annotated[list[str], Field(description="Such as osm, atp, overture, usdot.")]
