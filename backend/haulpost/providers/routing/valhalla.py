"""A client of Valhalla's HTTP API."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import httpx
import orjson

from haulpost.errors import UnavailableError
from haulpost.providers.routing.units import (
    convert_truck_size_to_meters,
    convert_truck_weight_to_tonnes,
)
from haulpost.schemas.trucks import TruckDimensions
from haulpost.utils.geography import Position
from haulpost.utils.polylines import decode_polyline
from haulpost.utils.vertices import Coordinates

TIMEOUT_SECONDS = 12
# Path too long, unconnected regions, no road near a location, no path.
NO_ROUTE_ERROR_CODES = {154, 170, 171, 442}

Costing = dict[str, Any]

COMMON_COSTING: Costing = {"top_speed": 105, "exclude_ferries": True}
# A strong preference. The engine still takes a toll road where there is no other way.
TOLL_AVOIDANCE_COSTING: Costing = {"use_tolls": 0}
# A truck that no limit applies to. Its route is only ever used to explain the real one.
BASELINE_COSTING: Costing = {
    **COMMON_COSTING,
    **dict.fromkeys(["height", "width", "length", "weight", "axle_load"], 0.1),
    "axle_count": 2,
    "hgv_no_access_penalty": 0,
}


@dataclass(frozen=True)
class EngineLeg:
    shape: str
    coordinates: Coordinates
    distance_mi: float
    duration_min: float
    has_tolls: bool
    maneuvers: list[dict[str, Any]]


def build_truck_costing(truck: TruckDimensions) -> Costing:
    return {
        **COMMON_COSTING,
        "height": convert_truck_size_to_meters(truck.height_in),
        "width": convert_truck_size_to_meters(truck.width_in),
        "length": convert_truck_size_to_meters(truck.length_ft * 12),
        "weight": convert_truck_weight_to_tonnes(truck.weight_lb),
        "axle_load": convert_truck_weight_to_tonnes(truck.axle_load_lb),
        "axle_count": truck.axles,
        "hazmat": truck.hazmat,
    }


def build_route_request(
    costing: Costing,
    stops: Sequence[Position],
    search_cutoff_m: int,
    *,
    has_directions: bool = False,
) -> dict[str, Any]:
    return {
        "locations": [
            {
                "lat": stop.lat,
                "lon": stop.lng,
                "search_cutoff": search_cutoff_m,
                "search_filter": {"exclude_restricted": True},
            }
            for stop in stops
        ],
        "costing": "truck",
        "costing_options": {"truck": costing},
        "units": "miles",
        "directions_type": "instructions" if has_directions else "none",
    }


class ValhallaClient:
    def __init__(self, base_url: str) -> None:
        self._http_client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)

    def request_route(
        self, request: dict[str, Any], excluded_positions: Sequence[Position] = ()
    ) -> list[EngineLeg] | None:
        """Return one leg per pair of stops, or None when the engine finds no route."""
        exclusions = [{"lat": position.lat, "lon": position.lng} for position in excluded_positions]
        body = self._post("/route", {**request, "exclude_locations": exclusions})
        if body is None:
            return None
        return [
            EngineLeg(
                shape=leg["shape"],
                coordinates=decode_polyline(leg["shape"]),
                distance_mi=leg["summary"]["length"],
                duration_min=leg["summary"]["time"] / 60,
                has_tolls=leg["summary"].get("has_toll", False),
                maneuvers=leg.get("maneuvers", []),
            )
            for leg in body["trip"]["legs"]
        ]

    def locate_stops(self, request: dict[str, Any]) -> list[bool]:
        """For each location of a route request, whether a usable road is near it."""
        results = self._post("/locate", request) or [{} for _ in request["locations"]]
        return [bool(result.get("edges")) for result in results]

    def _post(self, path: str, request: dict[str, Any]) -> Any:
        try:
            response = self._http_client.post(path, json=request)
            body = orjson.loads(response.content)
        except (httpx.HTTPError, orjson.JSONDecodeError) as error:
            message = f"Valhalla {path} failed: {type(error).__name__}"
            raise UnavailableError("routing_unavailable", message) from error
        if response.is_success:
            return body
        if body.get("error_code") in NO_ROUTE_ERROR_CODES:
            return None
        message = f"Valhalla {path} answered {response.status_code}: {body.get('error')}"
        raise UnavailableError("routing_unavailable", message)
