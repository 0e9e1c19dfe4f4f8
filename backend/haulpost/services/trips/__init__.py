"""Planned routes. The modules of this package work along one: its corridor and its itinerary."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import load_only

from haulpost.errors import InvalidInputError, NotFoundError, UnavailableError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.trips import Route
from haulpost.providers import get_providers
from haulpost.providers.routing import NoRoute, PlannedRoute, UnreachableStop
from haulpost.schemas.common import PageQuery
from haulpost.schemas.trips import RoutePage, RouteRequest, RouteStop
from haulpost.schemas.trucks import TruckDimensions
from haulpost.services.pagination import load_page_by_time
from haulpost.services.trucks import get_truck_profile
from haulpost.utils.geography import compute_distance_mi


def plan_route(user: User, request: RouteRequest) -> Route:
    truck = TruckDimensions.model_validate(get_truck_profile(user, request.truck_profile_id))
    truck = truck.model_copy(
        update=request.model_dump(include={"weight_lb", "hazmat"}, exclude_none=True)
    )
    planned_route = _request_route(truck, request)
    clearance, added_distance_mi = planned_route.tightest_clearance, planned_route.added_distance_mi
    stops = [
        RouteStop(
            **stop.model_dump(),
            offset_mi=round(compute_distance_mi(stop.position, position), 2),
            distance_from_origin_mi=round(distance_mi, 2),
        )
        for stop, position, distance_mi in zip(
            request.stops,
            planned_route.stop_positions,
            planned_route.stop_distances_mi,
            strict=True,
        )
    ]
    route = Route(
        user_id=user.id,
        truck_profile_id=request.truck_profile_id,
        truck=truck.model_dump(),
        stops=[stop.model_dump(mode="json") for stop in stops],
        geometry=planned_route.geometry,
        distance_mi=round(planned_route.distance_mi, 2),
        duration_min=round(planned_route.duration_min),
        avoided_restrictions=[item.model_dump() for item in planned_route.avoided_restrictions],
        local_access_restrictions=[
            item.model_dump() for item in planned_route.local_access_restrictions
        ],
        directions=[maneuver.model_dump() for maneuver in planned_route.directions],
        added_distance_mi=added_distance_mi and round(added_distance_mi, 1),
        tightest_clearance=clearance.model_dump() if clearance else None,
        avoid_tolls=request.avoid_tolls,
        has_tolls=planned_route.has_tolls,
        is_sample=planned_route.is_sample,
    )
    db.session.add(route)
    db.session.flush()
    return route


def list_routes(user: User, query: PageQuery) -> RoutePage:
    """Newest first."""
    columns = load_only(Route.stops, Route.distance_mi, Route.duration_min, Route.created_at)
    statement = select(Route).options(columns).where(Route.user_id == user.id)
    return RoutePage.model_validate(load_page_by_time(statement, Route, query))


def get_route(user: User, route_id: uuid.UUID) -> Route:
    route = db.session.get(Route, route_id)
    if route is None or route.user_id != user.id:
        raise NotFoundError("route", route_id)
    return route


def _request_route(truck: TruckDimensions, request: RouteRequest) -> PlannedRoute:
    provider = get_providers().routing
    if provider is None:
        raise UnavailableError("routing_unavailable", "VALHALLA_URL is not set")
    match provider.route(
        truck, [stop.position for stop in request.stops], avoid_tolls=request.avoid_tolls
    ):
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
