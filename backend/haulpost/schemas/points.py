from datetime import datetime
from typing import Annotated

from pydantic import Field

from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page


class LeaderboardEntry(ApiModel):
    rank: int
    points: int
    user: Annotated[DriverResponse | None, Field(description="Null when blocked or gone.")]


class OwnStanding(ApiModel):
    rank: Annotated[int | None, Field(description="Null without points this week.")]
    points: int
    points_behind_next: int | None
    points_today: int
    daily_limit: int


class LeaderboardResponse(ApiModel):
    week_key: str
    resets_at: datetime
    items: list[LeaderboardEntry]
    me: OwnStanding


class BadgeResponse(ApiModel):
    id: str
    name: str
    criteria: str
    threshold: int
    progress: int
    earned_at: datetime | None
    is_new: Annotated[bool, Field(description="Earned, and not yet celebrated in the app.")]


class BadgePage(Page[BadgeResponse]):
    pass
