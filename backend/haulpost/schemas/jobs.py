import uuid
from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from haulpost.models.accounts import Endorsement, JobType
from haulpost.schemas.common import ApiModel, Page, PageQuery, RequestModel, TrimmedText
from haulpost.schemas.urls import WebUrl


def check_listing_time(time: datetime) -> datetime:
    if not 2000 <= time.year <= 2100:
        raise ValueError("must be in the years 2000 to 2100")
    return time.astimezone(UTC)


ListingTime = Annotated[AwareDatetime, AfterValidator(check_listing_time)]


class JobSearchQuery(PageQuery):
    q: Annotated[str, Field(max_length=100)] = ""


class JobQuery(JobSearchQuery):
    job_type: Annotated[
        JobType | Literal["any"] | None, Field(description="Omitted: the driver's preferred type.")
    ] = None


class JobRequest(RequestModel):
    employer: Annotated[TrimmedText, Field(max_length=80)]
    title: Annotated[TrimmedText, Field(max_length=120)]
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2_000)] = ""
    job_type: JobType
    min_experience_years: Annotated[int, Field(ge=0, le=60)]
    required_endorsements: Annotated[list[Endorsement], Field(max_length=len(Endorsement))]
    pay_text: Annotated[TrimmedText, Field(max_length=80)]
    region: Annotated[TrimmedText, Field(max_length=80)]
    apply_url: WebUrl
    # Omitted, a listing keeps its time, and a new one is posted now.
    posted_at: ListingTime | None = None
    expires_at: ListingTime


class JobListing(ApiModel):
    id: uuid.UUID
    employer: str
    title: str
    description: str
    job_type: JobType
    min_experience_years: int
    required_endorsements: list[Endorsement]
    pay_text: str
    region: str
    apply_url: str
    posted_at: datetime
    expires_at: datetime


class JobListingPage(Page[JobListing]):
    pass


class JobResponse(JobListing):
    """A listing as it applies to the signed-in driver."""

    missing_endorsements: list[Endorsement]


class JobPage(Page[JobResponse]):
    pass


class JobSummaryResponse(ApiModel):
    match_count: Annotated[int, Field(description="Counted up to 100.")]
    newest_match: JobResponse | None
