"""Builds the sample road network that dev/routing/sampleRoads.json describes."""

import json
import math
import random
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path

from sqlalchemy import select

from dev.osm_writer import OsmBuilder
from haulpost.extensions import db
from haulpost.models.geocoding import Locality, LocalityKind
from haulpost.services.geocoding import build_city_key
from haulpost.utils.geography import Position, compute_distance_mi

DESCRIPTION_PATH = Path(__file__).parents[2] / "dev" / "routing" / "sampleRoads.json"
DESCRIPTION = json.loads(DESCRIPTION_PATH.read_text())
# Towns are far from the few sample roads, so the engine must look much farther than on real ones.
SEARCH_CUTOFF_M = 200_000
VERTEX_SPACING_MI = 2
ROAD_TAGS = {"highway": "trunk", "oneway": "no", "maxspeed": "62 mph"}


@dataclass(frozen=True)
class SampleRoad:
    """The stretch of a road between two neighboring towns."""

    name: str
    start_town: str
    end_town: str
    positions: list[Position]


def list_interstate_stretches() -> list[SampleRoad]:
    """A stretch that two interstates share is listed once."""
    stretches: dict[frozenset[str], SampleRoad] = {}
    for interstate in DESCRIPTION["interstates"]:
        for start_town, end_town in pairwise(interstate["towns"]):
            positions = _draw_line(get_town_position(start_town), get_town_position(end_town), 0.03)
            stretch = SampleRoad(interstate["name"], start_town, end_town, positions)
            stretches.setdefault(frozenset((start_town, end_town)), stretch)
    return list(stretches.values())


def write_sample_extract(path: Path) -> None:
    builder = OsmBuilder()
    for stretch in list_interstate_stretches():
        builder.add_way(stretch.positions, {**ROAD_TAGS, "ref": stretch.name})
    for road in DESCRIPTION["restrictedRoads"]:
        start, end = get_town_position(road["from"]), get_town_position(road["to"])
        _add_restricted_road(builder, road["name"], start, end, road["tags"])
    depot = DESCRIPTION["depot"]
    depot_position = Position(depot["lat"], depot["lng"])
    start = get_town_position(depot["from"])
    _add_restricted_road(builder, depot["road"], start, depot_position, depot["tags"])
    _add_depot_yard(builder, depot_position)
    builder.write(path)


def add_depot_locality() -> None:
    """Make the depot, which no tall truck can reach, searchable as a destination."""
    depot = DESCRIPTION["depot"]
    db.session.add(
        Locality(
            kind=LocalityKind.CITY,
            search_key=build_city_key(depot["name"]),
            population=0,
            **{name: depot[name] for name in ("name", "state", "lat", "lng")},
        )
    )


@cache
def get_town_position(label: str) -> Position:
    name, state = label.split(", ")
    row = db.session.execute(
        select(Locality.lat, Locality.lng).where(
            Locality.search_key == build_city_key(name), Locality.state == state
        )
    ).first()
    if row is None:
        raise LookupError(f"town {label!r} of {DESCRIPTION_PATH.name} is not a known city")
    return Position(*row)


def _add_restricted_road(
    builder: OsmBuilder, name: str, start: Position, end: Position, limit_tags: dict[str, str]
) -> None:
    """A straight road whose middle segment carries `limit_tags`."""
    positions = _draw_line(start, end, 0)
    middle = len(positions) // 2
    tags = {**ROAD_TAGS, "name": name}
    builder.add_way(positions[:middle], tags)
    builder.add_way(positions[middle - 1 : middle + 1], {**tags, **limit_tags})
    builder.add_way(positions[middle:], tags)


def _add_depot_yard(builder: OsmBuilder, corner: Position) -> None:
    """A grid of lanes, large enough that the engine does not dismiss it as a mapping error."""
    size = 10
    grid = [
        [Position(corner.lat - row / 1000, corner.lng + column / 1000) for column in range(size)]
        for row in range(size)
    ]
    for line in [*grid, *zip(*grid, strict=True)]:
        builder.add_way(line, {"highway": "unclassified"})


def _draw_line(start: Position, end: Position, curvature: float) -> list[Position]:
    """A line that swings to each side by up to `curvature` times its length."""
    segment_count = max(4, round(compute_distance_mi(start, end) / VERTEX_SPACING_MI))
    generator = random.Random(str(start))
    amplitudes = [generator.uniform(-curvature, curvature) / wave for wave in (1, 2, 3, 4)]
    lat_span, lng_span = end.lat - start.lat, end.lng - start.lng
    positions = [start]
    for step in range(1, segment_count):
        fraction = step / segment_count
        offset = sum(
            amplitude * math.sin(math.pi * fraction * (2 * index + 1))
            for index, amplitude in enumerate(amplitudes)
        )
        lat = start.lat + lat_span * fraction + lng_span * offset
        lng = start.lng + lng_span * fraction - lat_span * offset
        positions.append(Position(round(lat, 6), round(lng, 6)))
    return [*positions, end]
