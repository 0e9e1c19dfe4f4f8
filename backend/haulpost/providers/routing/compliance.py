"""Checks a route against the restrictions table."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from haulpost.providers.routing.matching import RestrictedSegment, find_restricted_segments
from haulpost.schemas.roads import RestrictionKind, RoadLimits, select_exceeded_limits
from haulpost.schemas.trucks import TruckDimensions
from haulpost.utils.geography import Position, compute_distance_m
from haulpost.utils.vertices import Coordinates

# A local-access road still serves a stop when this much driveway or lot lies between them.
MAX_DRIVEWAY_LENGTH_M = 400


@dataclass(frozen=True)
class ExceededLimit:
    segment: RestrictedSegment
    kind: RestrictionKind
    limit: int
    is_through_traffic_only: bool


@dataclass
class ComplianceReport:
    violations: list[ExceededLimit] = field(default_factory=list)
    # Through-traffic limits that the route exceeds lawfully, next to a stop.
    local_access_uses: list[ExceededLimit] = field(default_factory=list)
    # The height limits that the truck fits under.
    passed_clearances: list[ExceededLimit] = field(default_factory=list)


def check_compliance(legs: Iterable[Coordinates], truck: TruckDimensions) -> ComplianceReport:
    def is_relevant(limits: RoadLimits) -> bool:
        return RestrictionKind.HEIGHT in limits.absolute or any(
            select_exceeded_limits(group, truck)
            for group in (limits.absolute, limits.through_traffic)
        )

    report = ComplianceReport()
    for leg in legs:
        segments = find_restricted_segments(leg, is_relevant)
        exceeded_limits = _list_exceeded_limits(segments, truck)
        report.passed_clearances += [
            ExceededLimit(segment, RestrictionKind.HEIGHT, limit, is_through_traffic_only=False)
            for segment in segments
            if (limit := segment.limits.absolute.get(RestrictionKind.HEIGHT, 0)) >= truck.height_in
        ]
        local_indexes = {
            item.segment.index for item in exceeded_limits if item.is_through_traffic_only
        }
        permitted_indexes = _select_segments_serving_stops(leg, local_indexes)
        for item in exceeded_limits:
            is_permitted = item.is_through_traffic_only and item.segment.index in permitted_indexes
            (report.local_access_uses if is_permitted else report.violations).append(item)
    return report


def _list_exceeded_limits(
    segments: Sequence[RestrictedSegment], truck: TruckDimensions
) -> list[ExceededLimit]:
    return [
        ExceededLimit(segment, kind, limit, is_through_traffic_only)
        for segment in segments
        for limits, is_through_traffic_only in (
            (segment.limits.absolute, False),
            (segment.limits.through_traffic, True),
        )
        if limits
        for kind, limit in select_exceeded_limits(limits, truck).items()
    ]


def _select_segments_serving_stops(leg: Coordinates, local_indexes: set[int]) -> set[int]:
    """Walk inward from both ends of the leg, until the driveway allowance is used up."""
    serving_indexes = set()
    segment_indexes = range(len(leg) - 1)
    for indexes in (segment_indexes, reversed(segment_indexes)) if local_indexes else ():
        driveway_length_m = 0.0
        for index in indexes:
            if index in local_indexes:
                serving_indexes.add(index)
                continue
            start, end = (Position(lat, lng) for lng, lat in leg[index : index + 2])
            driveway_length_m += compute_distance_m(start, end)
            if driveway_length_m > MAX_DRIVEWAY_LENGTH_M:
                break
    return serving_indexes
