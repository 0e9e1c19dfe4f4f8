import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from haulpost.models.locations import Amenity, LocationType, TruckMake
from haulpost.models.moderation import ActionKind, ActionTargetType
from haulpost.models.reports import ReportTargetType
from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.auth import EmailAddress
from haulpost.schemas.common import ApiModel, Page, PositionRequest, RequestModel, TrimmedText
from haulpost.schemas.photos import PhotoResponse

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
LocationText = Annotated[TrimmedText, Field(max_length=255)]
# Also short codes and extensions, which imported locations have.
ListedPhoneNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=r"([0-9][^0-9]*){3}")
]


class ModerationSummaryResponse(ApiModel):
    verification_count: int
    reported_target_count: Annotated[int, Field(description="Counted up to 100.")]
    failing_source_count: int


class ReportReason(ApiModel):
    reporter_name: str
    reason: str


class ReportedTargetResponse(ApiModel):
    """A target with its open reports. A field that its type lacks is null."""

    target_type: ReportTargetType
    target_id: uuid.UUID
    created_at: Annotated[datetime, Field(description="Of the oldest open report.")]
    report_count: int
    reasons: Annotated[list[ReportReason], Field(description="Of the 5 oldest reports.")]
    driver: Annotated[DriverResponse | None, Field(description="The author, or the target.")]
    is_driver_suspended: bool
    text: str | None
    photos: list[PhotoResponse] | None
    rating: int | None
    is_hidden: bool
    location_name: str | None


class ReportedTargetPage(Page[ReportedTargetResponse]):
    pass


class DecisionRequest(RequestModel):
    """suspend also removes the content. resolve is for a location that has been corrected."""

    action: Literal["remove", "dismiss", "resolve", "suspend"]


class ModerationActionResponse(ApiModel):
    id: uuid.UUID
    kind: ActionKind
    target_type: ActionTargetType
    moderator_name: Annotated[str | None, Field(description="Null once the account is deleted.")]
    driver_name: str | None
    target_name: str | None
    created_at: datetime


class ModerationActionPage(Page[ModerationActionResponse]):
    pass


class SuspendedDriverPage(Page[DriverResponse]):
    pass


class OpenPeriod(ApiModel):
    """A period that does not close after it opens ends on the next day."""

    opens: ClockTime
    closes: ClockTime


WeeklyHours = Annotated[
    list[Annotated[list[OpenPeriod], Field(max_length=6)]],
    Field(min_length=7, max_length=7, description="The periods of each day, from Monday."),
]


class LocationEditRequest(PositionRequest):
    """An omitted weeklyHours keeps the stored hours, and a null one makes them unknown."""

    name: LocationText
    type: LocationType
    brand: LocationText | None = None
    address: LocationText | None = None
    phone: ListedPhoneNumber | None = None
    email: EmailAddress | None = None
    parking_spaces: Annotated[int, Field(ge=0, le=10_000)] | None = None
    amenities: Annotated[list[Amenity], Field(max_length=len(Amenity), default_factory=list)]
    truck_makes: Annotated[list[TruckMake], Field(max_length=len(TruckMake), default_factory=list)]
    weekly_hours: WeeklyHours | None = None
    is_hidden: bool = False


class ManagedLocationResponse(ApiModel):
    id: uuid.UUID
    name: str
    type: LocationType
    brand: str | None
    address: str | None
    phone: str | None
    email: str | None
    lat: float
    lng: float
    parking_spaces: int | None
    amenities: list[str]
    truck_makes: list[str]
    weekly_hours: WeeklyHours | None = None
    is_hidden: bool


class ManagedLocationPage(Page[ManagedLocationResponse]):
    pass
