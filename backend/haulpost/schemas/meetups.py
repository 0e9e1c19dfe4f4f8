import uuid
from datetime import datetime
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, Field, NaiveDatetime, computed_field, model_validator

from haulpost.models.meetups import Attendance
from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import (
    ApiModel,
    Latitude,
    Longitude,
    Page,
    PageQuery,
    PositionRequest,
    RequestModel,
    TrimmedText,
)

MAX_INVITEE_COUNT = 30


class MeetupRequest(RequestModel):
    """The place is `locationId`, or else a pin of `lat`, `lng` and `placeName`."""

    title: Annotated[TrimmedText, Field(max_length=80)]
    location_id: uuid.UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    place_name: Annotated[TrimmedText, Field(max_length=200)] = "Map pin"
    starts_at: AwareDatetime
    invitee_ids: Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_INVITEE_COUNT)]


class AttendanceRequest(RequestModel):
    response: Literal["going", "declined"]


class MeetupListQuery(PageQuery):
    period: Literal["upcoming", "past"] = "upcoming"


class VenueTimeQuery(PositionRequest):
    local_time: Annotated[NaiveDatetime, Field(gt=datetime(2000, 1, 1), lt=datetime(3000, 1, 1))]  # noqa: DTZ001


class VenueTimeResponse(ApiModel):
    starts_at: Annotated[datetime, Field(description="With the offset of the venue's time zone.")]
    time_zone: str

    @model_validator(mode="after")
    def convert_to_venue_zone(self) -> Self:
        self.starts_at = self.starts_at.astimezone(ZoneInfo(self.time_zone))
        return self

    @computed_field  # type: ignore[prop-decorator]
    @property
    def time_zone_abbreviation(self) -> str:
        return self.starts_at.strftime("%Z")


class MeetupSummaryResponse(VenueTimeResponse):
    id: uuid.UUID
    host_id: uuid.UUID
    title: str
    place_name: str
    cancelled: bool
    going_count: int
    own_response: Attendance


class MeetupPage(Page[MeetupSummaryResponse]):
    pass


class MeetupParticipantResponse(ApiModel):
    driver: DriverResponse
    response: Attendance
    invited_at: datetime


class MeetupResponse(MeetupSummaryResponse):
    location_id: uuid.UUID | None
    lat: float
    lng: float
    has_ended: bool
    participants: Annotated[list[MeetupParticipantResponse], Field(description="The host first.")]
