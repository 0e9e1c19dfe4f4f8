"""A route's line, simplified, on which each vertex knows its distance from the origin."""

from collections.abc import Sequence
from functools import cached_property, lru_cache
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from haulpost.utils.geography import EARTH_RADIUS_M, METERS_PER_MILE, Position
from haulpost.utils.polylines import decode_polyline, encode_polyline

Floats = NDArray[np.float64]

MAX_VERTEX_COUNT = 2000
# About 10 m. It doubles until the line is short enough.
FIRST_TOLERANCE_DEGREES = 1e-4
MILES_PER_DEGREE = np.radians(EARTH_RADIUS_M / METERS_PER_MILE)
BOX_LENGTH_MI = 30
MAX_SEGMENT_MI = 20


class Passage(NamedTuple):
    """The route's closest approach to the position at `index`. A round trip has two."""

    position_index: int
    distance_from_origin_mi: float
    off_route_mi: float


class Outline:
    def __init__(self, vertices: Floats) -> None:
        self._vertices = vertices
        lngs, lats, miles = vertices.T
        # The projection's scale must be all but constant along each segment.
        self.miles = np.sort([*miles, *np.arange(MAX_SEGMENT_MI, miles[-1], MAX_SEGMENT_MI)])
        self.lngs, self.lats = (np.interp(self.miles, miles, axis) for axis in (lngs, lats))
        self._points = _project(self.lats, self.lngs)

    @cached_property
    def _segment_tree(self) -> shapely.STRtree:
        segments = shapely.linestrings(np.stack([self._points[:-1], self._points[1:]], axis=1))
        return shapely.STRtree(np.asarray(segments))

    def encode(self) -> str:
        return encode_polyline(self._vertices[:, :2])

    def get_position(self, mile: float) -> Position:
        return Position(
            *(float(np.interp(mile, self.miles, axis)) for axis in (self.lats, self.lngs))
        )

    def list_boxes(self, margin_mi: float) -> dict[str, list[float]]:
        """The edges of boxes that together cover everything within `margin_mi` of the line."""
        box_count = max(1, int(np.ceil(self.miles[-1] / BOX_LENGTH_MI)))
        limits = np.linspace(0, self.miles[-1], box_count + 1)
        miles = np.union1d(self.miles, limits)
        starts = np.minimum(np.searchsorted(miles, limits), len(miles) - 1)

        def find_extremes(axis: Floats) -> tuple[Floats, Floats]:
            values = np.interp(miles, self.miles, axis)
            ends = values[starts[1:]]
            return (
                np.minimum(np.minimum.reduceat(values, starts[:-1]), ends),
                np.maximum(np.maximum.reduceat(values, starts[:-1]), ends),
            )

        (souths, norths), (wests, easts) = find_extremes(self.lats), find_extremes(self.lngs)
        lat_margin = margin_mi / MILES_PER_DEGREE
        lng_margins = lat_margin / np.cos(np.radians(norths + lat_margin))
        return {
            "souths": (souths - lat_margin).tolist(),
            "norths": (norths + lat_margin).tolist(),
            "wests": (wests - lng_margins).tolist(),
            "easts": (easts + lng_margins).tolist(),
        }

    def find_passages(
        self, positions: Sequence[tuple[float, float]], width_mi: float
    ) -> list[Passage]:
        """Each time that the route comes within `width_mi` of a (lat, lng), in driving order."""
        if not positions:
            return []
        lats, lngs = np.array(positions).T
        points = _project(lats, lngs)
        miles_per_unit = MILES_PER_DEGREE * np.cos(np.radians(lats))
        indexes, segments = self._segment_tree.query(
            shapely.points(points), predicate="dwithin", distance=width_mi / miles_per_unit
        )
        starts = self._points[segments]
        directions, offsets = self._points[segments + 1] - starts, points[indexes] - starts
        squared_lengths = np.maximum((directions**2).sum(axis=1), 1e-18)
        fractions = np.clip((offsets * directions).sum(axis=1) / squared_lengths, 0, 1)
        remainders = offsets - directions * fractions[:, np.newaxis]
        distances = np.linalg.norm(remainders, axis=1) * miles_per_unit[indexes]
        miles = self.miles[segments] + fractions * np.diff(self.miles)[segments]

        # Nearby segments of one position form a passage, of which the closest is kept.
        order = np.lexsort((miles, indexes))
        is_new = (np.diff(indexes[order], prepend=-1) != 0) | (
            np.diff(miles[order], prepend=0) > 2 * width_mi
        )
        closest = order[np.lexsort((distances[order], np.cumsum(is_new)))][is_new]
        closest = closest[np.argsort(miles[closest], kind="stable")]
        columns = (indexes[closest], miles[closest].round(1), distances[closest].round(1))
        return list(map(Passage, *(column.tolist() for column in columns)))


@lru_cache(maxsize=64)
def build_outline(geometry: str, distance_mi: float) -> Outline:
    """Distances are measured on the full line, and scaled to the engine's `distance_mi`."""
    lngs, lats = decode_polyline(geometry).T
    lng_steps = np.diff(lngs) * np.cos(np.radians((lats[:-1] + lats[1:]) / 2))
    lengths = np.concatenate([[0], np.cumsum(np.hypot(np.diff(lats), lng_steps))])
    miles = lengths * distance_mi / (lengths[-1] or 1)
    vertices = np.column_stack([lngs, lats, miles])
    # Simplifying keeps the third coordinate of the vertices that remain.
    line, tolerance = shapely.LineString(vertices), FIRST_TOLERANCE_DEGREES
    while len(vertices) > MAX_VERTEX_COUNT:
        simplified = shapely.simplify(line, tolerance, preserve_topology=False)
        vertices = shapely.get_coordinates(simplified, include_z=True)
        tolerance *= 2
    return Outline(vertices)


def _project(lats: Floats, lngs: Floats) -> Floats:
    """Mercator, in degrees at the equator. It keeps angles, so the nearest point stays nearest."""
    return np.column_stack([lngs, np.degrees(np.arcsinh(np.tan(np.radians(lats))))])
