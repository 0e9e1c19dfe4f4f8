from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.rate_limits import limiter
from haulpost.schemas.common import PositionRequest
from haulpost.schemas.nearby import NearbyPage, NearbyQuery
from haulpost.services import nearby

blueprint = APIBlueprint("nearby", __name__)


@blueprint.put("/me/position")
@blueprint.input(PositionRequest)
@blueprint.output(EmptySchema, status_code=204)
def update_position(json_data: PositionRequest) -> None:
    """Store the position's grid cell. Needs nearbyVisible, and is 429 within 5 minutes."""
    nearby.update_position(get_current_user(), json_data.position)


@blueprint.get("/nearby")
@limiter.limit("30 per minute;300 per hour")
@blueprint.input(NearbyQuery, location="query")
@blueprint.output(NearbyPage)
def list_nearby_drivers(query_data: NearbyQuery) -> NearbyPage:
    """Visible drivers within 25 miles, nearest first. Fails with 429 position_moved_too_fast."""
    return nearby.list_nearby_drivers(get_current_user(), query_data)
