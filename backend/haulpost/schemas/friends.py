import uuid
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page, PageQuery, RequestModel


class Relationship(StrEnum):
    """How a driver stands to the viewer. An incoming request waits for the viewer's answer."""

    NONE = "none"
    INCOMING = "incoming"
    OUTGOING = "outgoing"
    FRIEND = "friend"
    SELF = "self"


class FriendshipRequest(RequestModel):
    driver_id: uuid.UUID


class FriendListQuery(PageQuery):
    q: Annotated[str, Field(max_length=100)] = ""


class FriendRequestListQuery(PageQuery):
    direction: Literal["incoming", "outgoing"] = "incoming"


class RelationshipResponse(ApiModel):
    driver: DriverResponse
    relationship: Relationship


class DriverPage(Page[DriverResponse]):
    total_count: int
