import uuid

from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.rate_limits import limiter
from haulpost.models.trips import Route
from haulpost.schemas.common import PageQuery
from haulpost.schemas.itineraries import CorridorResponse, ItineraryQuery, ItineraryResponse
from haulpost.schemas.trips import RoutePage, RouteRequest, RouteResponse
from haulpost.services import trips
from haulpost.services.trips import corridor, itinerary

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


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(RoutePage)
def list_routes(query_data: PageQuery) -> RoutePage:
    return trips.list_routes(get_current_user(), query_data)


@blueprint.get("/<uuid:route_id>")
@blueprint.output(RouteResponse)
def get_route(route_id: uuid.UUID) -> Route:
    return trips.get_route(get_current_user(), route_id)


@blueprint.get("/<uuid:route_id>/corridor")
@blueprint.output(CorridorResponse)
def get_corridor(route_id: uuid.UUID) -> CorridorResponse:
    """The locations and road-condition posts within 5 miles of the route, in driving order."""
    user = get_current_user()
    return corridor.get_corridor(user, trips.get_route(user, route_id))


@blueprint.get("/<uuid:route_id>/itinerary")
@limiter.limit("60 per minute")
@blueprint.input(ItineraryQuery, location="query")
@blueprint.output(ItineraryResponse)
def get_itinerary(route_id: uuid.UUID, query_data: ItineraryQuery) -> ItineraryResponse:
    """The breaks and rests that the hours of service require, with fuel and weather."""
    return itinerary.plan_itinerary(trips.get_route(get_current_user(), route_id), query_data)
