import uuid

from haulpost.errors import InvalidInputError, NotFoundError, UnavailableError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.trips import Route
from haulpost.providers import get_providers
from haulpost.providers.routing import NoRoute, PlannedRoute, UnreachableStop
from haulpost.schemas.trips import RouteRequest, RouteStop, StopRequest
from haulpost.schemas.trucks import TruckDimensions
from haulpost.services.trucks import get_truck_profile
from haulpost.utils.geography import compute_distance_mi


def plan_route(user: User, request: RouteRequest) -> Route:
    truck = TruckDimensions.model_validate(get_truck_profile(user, request.truck_profile_id))
    planned_route = _request_route(truck, request.stops)
    stops = [
        RouteStop(
            **stop.model_dump(), offset_mi=round(compute_distance_mi(stop.position, position), 2)
        )
        for stop, position in zip(request.stops, planned_route.stop_positions, strict=True)
    ]
    route = Route(
        user_id=user.id,
        truck_profile_id=request.truck_profile_id,
        truck=truck.model_dump(),
        stops=[stop.model_dump() for stop in stops],
        geometry=planned_route.geometry,
        distance_mi=round(planned_route.distance_mi, 2),
        duration_min=round(planned_route.duration_min),
        avoided_restrictions=[item.model_dump() for item in planned_route.avoided_restrictions],
        local_access_restrictions=[
            item.model_dump() for item in planned_route.local_access_restrictions
        ],
        is_sample=planned_route.is_sample,
    )
    db.session.add(route)
    db.session.flush()
    return route


def get_route(user: User, route_id: uuid.UUID) -> Route:
    route = db.session.get(Route, route_id)
    if route is None or route.user_id != user.id:
        raise NotFoundError("route", route_id)
    return route


def _request_route(truck: TruckDimensions, stops: list[StopRequest]) -> PlannedRoute:
    provider = get_providers().routing
    if provider is None:
        raise UnavailableError("routing_unavailable", "VALHALLA_URL is not set")
    match provider.route(truck, [stop.position for stop in stops]):
        case NoRoute(blocking_restrictions):
            raise InvalidInputError(
                "no_compliant_route",
                f"no route between the stops complies with the truck profile ({truck})",
                details={"blockingRestrictions": blocking_restrictions},
            )
        case UnreachableStop(stop_index):
            raise InvalidInputError(
                "stop_unreachable",
                f"stops.{stop_index}: no road that the truck may use is near this stop",
                field=f"stops.{stop_index}",
                details={"stopIndex": stop_index},
            )
        case planned_route:
            return planned_route
