from typing import Annotated

from pydantic import Field

from haulpost.schemas.common import ApiModel, Page, RequestModel, TrimmedText


class PlaceSearchQuery(RequestModel):
    q: Annotated[TrimmedText, Field(max_length=120)]


class PlaceResponse(ApiModel):
    kind: str
    label: str
    lat: float
    lng: float


class PlacePage(Page[PlaceResponse]):
    pass
