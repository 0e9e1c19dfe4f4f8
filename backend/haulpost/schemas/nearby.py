from datetime import datetime
from typing import Annotated

from pydantic import Field

from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page, PageQuery, PositionRequest


class NearbyQuery(PositionRequest, PageQuery):
    pass


class NearbyDriverResponse(ApiModel):
    user: DriverResponse
    is_friend: bool
    distance_mi: Annotated[int, Field(description="Between the two cells; at least 1.")]
    lat: Annotated[float, Field(description="Of the center of the driver's grid cell.")]
    lng: float
    seen_at: datetime


class NearbyPage(Page[NearbyDriverResponse]):
    pass
