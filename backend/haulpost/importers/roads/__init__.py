"""Imports an OpenStreetMap extract for routing: one normalized copy and the restrictions table."""

from array import array
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import numpy as np
import shapely
from sqlalchemy import delete, func, select

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.bulk_copy import copy_rows
from haulpost.importers.roads.extract import RoadObject, rewrite_extract, scan_extract
from haulpost.models.roads import RoadNetwork, RoadRestriction, RoadRestrictionVertex
from haulpost.utils.vertices import compute_possible_vertex_keys

DEFAULT_SEARCH_CUTOFF_M = 1600


@dataclass(frozen=True)
class RoadImportSummary:
    network: RoadNetwork
    restriction_count: int
    unreadable_tags: Counter[str]


def import_roads(extract_path: Path, output_path: Path) -> RoadImportSummary:
    """Replace the road tables in the current transaction, and write the extract for Valhalla."""
    if output_path.resolve() == extract_path.resolve():
        raise InvalidInputError("invalid_extract", f"output_path {output_path} is the input file")
    for model in (RoadNetwork, RoadRestriction, RoadRestrictionVertex):
        db.session.execute(delete(model))
    try:
        scan = scan_extract(extract_path)
        ways = rewrite_extract(extract_path, output_path, scan)
        road_position = _store_restrictions(chain(scan.restricted_nodes, ways))
    except RuntimeError as error:  # osmium's only error type for unreadable and unwritable files.
        raise InvalidInputError("invalid_extract", f"{extract_path}: {error}") from error
    if road_position is None:
        raise InvalidInputError("invalid_extract", f"{extract_path} contains no roads")

    network = RoadNetwork(
        source_name=extract_path.name,
        is_sample=False,
        search_cutoff_m=DEFAULT_SEARCH_CUTOFF_M,
        probe_lng=road_position[0],
        probe_lat=road_position[1],
    )
    db.session.add(network)
    restriction_count = db.session.scalar(select(func.count()).select_from(RoadRestriction)) or 0
    return RoadImportSummary(network, restriction_count, scan.unreadable_tags)


def _store_restrictions(objects: Iterable[RoadObject]) -> tuple[float, float] | None:
    """Fill both restriction tables, and return (lng, lat) of a point on the last road."""
    vertex_keys, restriction_ids = array("q"), array("q")
    road_position = None

    def generate_rows() -> Iterator[tuple[int, str, str | None, str, str]]:
        nonlocal road_position
        for restriction_id, (osm_reference, road_name, limits, coordinates) in enumerate(objects):
            road_position = coordinates[0]
            if limits.is_empty:
                continue
            keys = compute_possible_vertex_keys(np.array(coordinates))
            vertex_keys.extend(keys)
            restriction_ids.extend([restriction_id] * len(keys))
            is_way = len(coordinates) > 1
            shape = shapely.LineString(coordinates) if is_way else shapely.Point(coordinates[0])
            ewkt = f"SRID=4326;{shape.wkt}"
            yield restriction_id, osm_reference, road_name, limits.model_dump_json(), ewkt

    column_names = ["id", "osm_reference", "road_name", "limits", "shape"]
    copy_rows(RoadRestriction.__tablename__, column_names, generate_rows())
    vertex_rows = zip(vertex_keys, restriction_ids, strict=True)
    copy_rows(RoadRestrictionVertex.__tablename__, ["vertex_key", "restriction_id"], vertex_rows)
    return road_position
