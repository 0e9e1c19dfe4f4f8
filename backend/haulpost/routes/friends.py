import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.rate_limits import limiter
from haulpost.schemas.common import PageQuery
from haulpost.schemas.friends import (
    DriverPage,
    FriendListQuery,
    FriendRequestListQuery,
    FriendshipRequest,
    RelationshipResponse,
)
from haulpost.services import friends
from haulpost.services.driver_lists import list_drivers

blueprint = APIBlueprint("friends", __name__)


@blueprint.get("/friends")
@blueprint.input(FriendListQuery, location="query")
@blueprint.output(DriverPage)
def list_friends(query_data: FriendListQuery) -> DriverPage:
    return list_drivers(get_current_user(), "friends", query_data, query_data.q)


@blueprint.post("/friends")
@limiter.limit("60 per hour")
@blueprint.input(FriendshipRequest)
@blueprint.output(RelationshipResponse, status_code=201)
def request_friendship(json_data: FriendshipRequest) -> RelationshipResponse:
    """Send a friend request, or accept the one that this driver has already sent."""
    return friends.request_friendship(get_current_user(), json_data.driver_id)


@blueprint.get("/friends/requests")
@blueprint.input(FriendRequestListQuery, location="query")
@blueprint.output(DriverPage)
def list_friend_requests(query_data: FriendRequestListQuery) -> DriverPage:
    return list_drivers(get_current_user(), query_data.direction, query_data)


@blueprint.get("/friends/<uuid:driver_id>")
@blueprint.output(RelationshipResponse)
def get_relationship(driver_id: uuid.UUID) -> RelationshipResponse:
    return friends.get_relationship(get_current_user(), driver_id)


@blueprint.post("/friends/<uuid:driver_id>/accept")
@blueprint.output(RelationshipResponse)
def accept_friendship(driver_id: uuid.UUID) -> RelationshipResponse:
    return friends.accept_friendship(get_current_user(), driver_id)


@blueprint.post("/friends/<uuid:driver_id>/decline")
@blueprint.output(RelationshipResponse)
def decline_friendship(driver_id: uuid.UUID) -> RelationshipResponse:
    return friends.decline_friendship(get_current_user(), driver_id)


@blueprint.delete("/friends/<uuid:driver_id>")
@blueprint.output(EmptySchema, status_code=204)
def end_friendship(driver_id: uuid.UUID) -> None:
    """Remove a friend, or cancel a request."""
    friends.end_friendship(get_current_user(), driver_id)


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query")
@blueprint.output(DriverPage)
def list_blocked_drivers(query_data: PageQuery) -> DriverPage:
    return list_drivers(get_current_user(), "blocked", query_data)


@blueprint.put("/blocks/<uuid:driver_id>")
@blueprint.output(EmptySchema, status_code=204)
def block_driver(driver_id: uuid.UUID) -> None:
    """End any friendship, and hide the two drivers from each other."""
    friends.block_driver(get_current_user(), driver_id)


@blueprint.delete("/blocks/<uuid:driver_id>")
@blueprint.output(EmptySchema, status_code=204)
def unblock_driver(driver_id: uuid.UUID) -> None:
    friends.unblock_driver(get_current_user(), driver_id)
