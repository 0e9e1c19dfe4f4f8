"""Finds the restricted ways that a route drives along, and the restricted nodes that it passes.

Both are found by the vertices that they share with the route, because matching by distance alone
confuses a street with the tunnel beneath it, and a ramp with one that forks from it. A leg starts
and ends between two vertices, so its two ends are looked up by geometry.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
import shapely
from sqlalchemy import text

from haulpost.extensions import db
from haulpost.schemas.roads import RoadLimits
from haulpost.utils.geography import Position
from haulpost.utils.vertices import Coordinates, compute_possible_vertex_keys, compute_vertex_keys

# About 30 cm, which covers the engine's rounding of coordinates.
TOLERANCE_DEGREES = 3e-6

# The subqueries hide the parameters from the planner, so that it reuses one plan for every route.
CANDIDATE_RESTRICTIONS = text("""
    SELECT id, road_name, CAST(limits AS text) AS limits, ST_AsBinary(shape) AS shape
    FROM road_restrictions
    WHERE id = ANY(ARRAY(
            SELECT restriction_id FROM road_restriction_vertices
            WHERE vertex_key = ANY(CAST((SELECT CAST(:vertex_keys AS bigint[])) AS bigint[]))
        ))
        OR shape && (SELECT ST_Expand(ST_Point(:start_lng, :start_lat, 4326), :tolerance))
        OR shape && (SELECT ST_Expand(ST_Point(:end_lng, :end_lat, 4326), :tolerance))
""")


@dataclass(frozen=True)
class RestrictedSegment:
    """The segment from vertex `index` to vertex `index + 1` of a leg, under a restriction."""

    index: int
    position: Position
    restriction_id: int
    road_name: str | None
    limits: RoadLimits


def find_restricted_segments(
    leg: Coordinates, is_relevant: Callable[[RoadLimits], bool]
) -> list[RestrictedSegment]:
    """Return the segments whose limits `is_relevant` accepts, in driving order."""
    vertex_keys = compute_vertex_keys(leg)
    candidates = _load_candidate_restrictions(leg, vertex_keys.tolist())
    # Many roads have the same limits, which are parsed once.
    limits_by_json = {
        limits_json: limits
        for limits_json in {candidate.limits for candidate in candidates}
        if is_relevant(limits := RoadLimits.model_validate_json(limits_json))
    }
    restrictions = [candidate for candidate in candidates if candidate.limits in limits_by_json]
    if not restrictions or len(leg) < 2:
        return []
    shapes = shapely.from_wkb([restriction.shape for restriction in restrictions])
    is_shared = np.isin(vertex_keys, compute_possible_vertex_keys(shapely.get_coordinates(shapes)))
    indexes, shape_numbers = _find_touching_pairs(leg, is_shared, shapes)

    starts, ends, paired_shapes = leg[indexes], leg[indexes + 1], shapes[shape_numbers]
    midpoints = (starts + ends) / 2
    paired_vertices = shapely.extract_unique_points(shapes)[shape_numbers]
    has_start, has_end = (
        _is_near(np.where(_is_leg_end(leg, points), paired_shapes, paired_vertices), points)
        for points in (starts, ends)
    )
    has_midpoint = _is_near(paired_shapes, midpoints)
    is_node = shapely.get_dimensions(paired_shapes) == 0
    is_match = np.where(is_node, has_start | has_end, has_start & has_midpoint & has_end)
    node_positions = np.where(has_start[:, np.newaxis], starts, ends)
    positions = np.where(is_node[:, np.newaxis], node_positions, midpoints)

    return [
        RestrictedSegment(
            index=index,
            position=Position(lat, lng),
            restriction_id=restrictions[number].id,
            road_name=restrictions[number].road_name,
            limits=limits_by_json[restrictions[number].limits],
        )
        for index, number, (lng, lat) in zip(
            indexes[is_match].tolist(),
            shape_numbers[is_match].tolist(),
            positions[is_match].tolist(),
            strict=True,
        )
    ]


def _is_near(shapes: Any, points: Coordinates) -> Any:
    return shapely.dwithin(shapes, shapely.points(points), TOLERANCE_DEGREES)


def _is_leg_end(leg: Coordinates, points: Coordinates) -> Any:
    return (points == leg[0]).all(axis=1) | (points == leg[-1]).all(axis=1)


def _load_candidate_restrictions(leg: Coordinates, vertex_keys: list[int]) -> Sequence[Any]:
    (start_lng, start_lat), (end_lng, end_lat) = leg[[0, -1]].tolist()
    parameters = {
        # An array literal is much faster to send than a list of thousands of values.
        "vertex_keys": "{" + ",".join(map(str, vertex_keys)) + "}",
        "start_lng": start_lng,
        "start_lat": start_lat,
        "end_lng": end_lng,
        "end_lat": end_lat,
        "tolerance": TOLERANCE_DEGREES,
    }
    return db.session.execute(CANDIDATE_RESTRICTIONS, parameters).all()


def _find_touching_pairs(leg: Coordinates, is_shared: Any, shapes: Any) -> tuple[Any, Any]:
    """Return (segment indexes, shape numbers) of each segment and shape that touch.

    Only segments with a shared vertex, and the first and last, can be on a restriction. One about
    as short as the tolerance would lie on any way that merely meets it, so it is skipped.
    """
    is_candidate = is_shared[:-1] | is_shared[1:]
    is_candidate[[0, -1]] = True
    is_measurable = np.linalg.norm(np.diff(leg, axis=0), axis=1) > 2 * TOLERANCE_DEGREES
    indexes = np.flatnonzero(is_candidate & is_measurable)
    segments = shapely.linestrings(np.stack([leg[indexes], leg[indexes + 1]], axis=1))
    segment_numbers, shape_numbers = shapely.STRtree(shapes).query(
        segments, predicate="dwithin", distance=TOLERANCE_DEGREES
    )
    return indexes[segment_numbers], shape_numbers
