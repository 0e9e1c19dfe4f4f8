import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page, RequestModel


class ReviewRequest(RequestModel):
    rating: Annotated[int, Field(ge=1, le=5)]
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)] = ""


class ReviewResponse(ApiModel):
    id: uuid.UUID
    location_id: uuid.UUID
    author: DriverResponse
    rating: int
    text: str
    hidden: Annotated[bool, Field(description="Removed by a moderator. Only its author sees it.")]
    created_at: datetime


class SavedReviewResponse(ReviewResponse):
    points_earned: int


class ReviewPage(Page[ReviewResponse]):
    """Other drivers' reviews, newest first. The first page also has the caller's own."""

    own_review: ReviewResponse | None
