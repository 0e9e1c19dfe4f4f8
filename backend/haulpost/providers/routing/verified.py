"""The production RoutingProvider: route with Valhalla, verify the result, then explain it."""

from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from itertools import accumulate
from typing import Any

import numpy as np
import structlog
from sqlalchemy import select

from haulpost.errors import UnavailableError
from haulpost.extensions import db, release_connection
from haulpost.models.roads import RoadNetwork
from haulpost.providers.routing import NoRoute, PlannedRoute, RoutingResult, UnreachableStop
from haulpost.providers.routing.compliance import ComplianceReport, ExceededLimit, check_compliance
from haulpost.providers.routing.directions import list_directions
from haulpost.providers.routing.notes import describe_restrictions
from haulpost.providers.routing.valhalla import (
    BASELINE_COSTING,
    TOLL_AVOIDANCE_COSTING,
    EngineLeg,
    ValhallaClient,
    build_route_request,
    build_truck_costing,
)
from haulpost.schemas.trucks import TruckDimensions
from haulpost.utils.geography import Position
from haulpost.utils.polylines import encode_polyline

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 6
# Valhalla accepts 50 excluded locations in all.
MAX_EXCLUSIONS_PER_ATTEMPT = 10


class VerifiedRoutingProvider:
    def __init__(self, client: ValhallaClient) -> None:
        self._client = client

    def route(
        self, profile: TruckDimensions, stops: Sequence[Position], *, avoid_tolls: bool = False
    ) -> RoutingResult:
        network = _get_road_network()
        options = TOLL_AVOIDANCE_COSTING if avoid_tolls else {}
        cutoff_m = network.search_cutoff_m
        request = build_route_request(
            build_truck_costing(profile) | options, stops, cutoff_m, has_directions=True
        )
        baseline_request = build_route_request(BASELINE_COSTING | options, stops, cutoff_m)
        with ThreadPoolExecutor(max_workers=1) as executor:
            baseline = executor.submit(self._client.request_route, baseline_request)
            legs, report = self._find_compliant_legs(request, profile)
            baseline_legs = _wait_for_baseline(baseline)
        baseline_violations = _find_baseline_violations(baseline_legs, legs or [], profile)
        if legs is None:
            return self._explain_failure(request, network, baseline_violations or report.violations)
        distance_mi = sum(leg.distance_mi for leg in legs)
        added_distance_mi = max(0, distance_mi - sum(leg.distance_mi for leg in baseline_legs))
        clearances = describe_restrictions(
            sorted(report.passed_clearances, key=lambda item: item.limit)[:1]
        )
        return PlannedRoute(
            geometry=_join_shapes(legs),
            distance_mi=distance_mi,
            duration_min=sum(leg.duration_min for leg in legs),
            stop_positions=_list_stop_positions(legs),
            avoided_restrictions=describe_restrictions(baseline_violations),
            local_access_restrictions=describe_restrictions(report.local_access_uses),
            is_sample=network.is_sample,
            stop_distances_mi=list(accumulate((leg.distance_mi for leg in legs), initial=0.0)),
            directions=list_directions(legs),
            added_distance_mi=added_distance_mi if baseline_violations else None,
            tightest_clearance=clearances[0] if clearances else None,
            has_tolls=any(leg.has_tolls for leg in legs),
        )

    def is_available(self) -> bool:
        try:
            self._require_tiles(_get_road_network())
        except UnavailableError:
            return False
        return True

    def _find_compliant_legs(
        self, request: dict[str, Any], truck: TruckDimensions
    ) -> tuple[list[EngineLeg] | None, ComplianceReport]:
        """Retry with each violation excluded. The truck's dimensions are never relaxed."""
        excluded_positions: list[Position] = []
        report = ComplianceReport()
        for _ in range(MAX_ATTEMPT_COUNT):
            release_connection()
            legs = self._client.request_route(request, excluded_positions)
            if legs is None:
                break
            report = check_compliance((leg.coordinates for leg in legs), truck)
            if not report.violations:
                return legs, report
            positions = {
                item.segment.restriction_id: item.segment.position for item in report.violations
            }
            excluded_positions += list(positions.values())[:MAX_EXCLUSIONS_PER_ATTEMPT]
        return None, report

    def _explain_failure(
        self, request: dict[str, Any], network: RoadNetwork, violations: list[ExceededLimit]
    ) -> NoRoute | UnreachableStop:
        has_road = self._client.locate_stops(request)
        if not any(has_road):
            self._require_tiles(network)
        if all(has_road) or violations:
            return NoRoute(describe_restrictions(violations))
        return UnreachableStop(has_road.index(False))

    def _require_tiles(self, network: RoadNetwork) -> None:
        """An engine without tiles reports itself healthy, and finds no road anywhere."""
        probe = Position(network.probe_lat, network.probe_lng)
        request = build_route_request(BASELINE_COSTING, [probe], network.search_cutoff_m)
        release_connection()
        if not any(self._client.locate_stops(request)):
            message = f"Valhalla has no tiles for the imported extract {network.source_name}"
            raise UnavailableError("routing_unavailable", message)


def _get_road_network() -> RoadNetwork:
    network = db.session.scalar(select(RoadNetwork))
    if network is None:
        message = "routes cannot be verified until `flask roads import` has run"
        raise UnavailableError("routing_unavailable", message)
    return network


def _wait_for_baseline(baseline: Future[list[EngineLeg] | None]) -> list[EngineLeg]:
    """A failed baseline costs only the explanation, never the plan."""
    try:
        return baseline.result() or []
    except UnavailableError as error:
        logger.warning("baseline_route_failed", reason=error.message)
        return []


def _find_baseline_violations(
    baseline_legs: list[EngineLeg], verified_legs: list[EngineLeg], truck: TruckDimensions
) -> list[ExceededLimit]:
    """A leg that the verified route shares needs no second check."""
    verified_shapes = {leg.shape for leg in verified_legs}
    other_legs = (leg.coordinates for leg in baseline_legs if leg.shape not in verified_shapes)
    return check_compliance(other_legs, truck).violations


def _join_shapes(legs: list[EngineLeg]) -> str:
    return encode_polyline(np.concatenate([leg.coordinates for leg in legs]))


def _list_stop_positions(legs: list[EngineLeg]) -> list[Position]:
    vertices = [legs[0].coordinates[0], *(leg.coordinates[-1] for leg in legs)]
    return [Position(float(lat), float(lng)) for lng, lat in vertices]
