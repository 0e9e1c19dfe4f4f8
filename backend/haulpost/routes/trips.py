import uuid

from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.rate_limits import limiter
from haulpost.models.trips import Route
from haulpost.schemas.trips import RouteRequest, RouteResponse
from haulpost.services import trips

blueprint = APIBlueprint("trips", __name__, url_prefix="/routes")


@blueprint.post("")
@limiter.limit("30 per minute")
@blueprint.input(RouteRequest)
@blueprint.output(RouteResponse, status_code=201)
def plan_route(json_data: RouteRequest) -> Route:
    """Plan a route that is verified against the truck's dimensions.

    Fails with 422 no_compliant_route (details.blockingRestrictions), 422 stop_unreachable
    (details.stopIndex) or 503 routing_unavailable.
    """
    return trips.plan_route(get_current_user(), json_data)


@blueprint.get("/<uuid:route_id>")
@blueprint.output(RouteResponse)
def get_route(route_id: uuid.UUID) -> Route:
    return trips.get_route(get_current_user(), route_id)
