"""The passes over an OpenStreetMap extract. Filters keep unrestricted objects out of Python."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, NamedTuple

import osmium
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from tqdm import tqdm

from haulpost.importers.roads.normalization import normalize_tags
from haulpost.importers.roads.tags import KINDS_BY_KEY, read_road_limits
from haulpost.schemas.roads import RoadLimits

PUBLIC_ROAD_CLASSES = ["motorway", "trunk", "primary", "secondary", "tertiary", "residential"]


class RoadObject(NamedTuple):
    """A way, or with a single coordinate pair, a node."""

    osm_reference: str
    road_name: str | None
    limits: RoadLimits
    coordinates: list[tuple[float, float]]


@dataclass
class ExtractScan:
    restricted_nodes: list[RoadObject] = field(default_factory=list)
    limits_by_way_id: dict[int, RoadLimits] = field(default_factory=dict)
    # The ways to rewrite and their nodes.
    tracker: osmium.IdTracker = field(default_factory=osmium.IdTracker)
    unreadable_tags: Counter[str] = field(default_factory=Counter)

    def add_way(self, way: Any, limits: RoadLimits) -> None:
        self.limits_by_way_id.setdefault(way.id, limits)
        self.tracker.add_way(way.id)
        self.tracker.add_references(way)


def scan_extract(extract_path: Path) -> ExtractScan:
    """Collect the limits of roads, and of nodes on roads."""
    scan = ExtractScan()
    nodes_by_id: dict[int, RoadObject] = {}
    node_tracker = osmium.IdTracker()
    road_way_filter = KeyFilter("highway")
    road_way_filter.enable_for(osmium.osm.WAY)
    tagged_objects: Any = (
        osmium.FileProcessor(extract_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_filter(KeyFilter(*KINDS_BY_KEY))
        .with_filter(road_way_filter)
    )
    for item in tqdm(tagged_objects, desc="1/3 Reading limits", unit=" objects"):
        limits = read_road_limits(dict(item.tags), scan.unreadable_tags)
        if limits.is_empty:
            continue
        if item.is_way():
            scan.add_way(item, limits)
        else:
            nodes_by_id[item.id] = RoadObject(
                f"node/{item.id}", None, limits, [(item.lon, item.lat)]
            )
            node_tracker.add_node(item.id)

    ways = _read_roads(extract_path, node_tracker.contains_filter())
    for way in tqdm(ways, desc="2/3 Locating limits on nodes", unit=" ways"):
        for reference in way.nodes:
            if node := nodes_by_id.pop(reference.ref, None):
                scan.restricted_nodes.append(node._replace(road_name=_get_road_name(way)))

    # One ordinary road is tracked too, so that an extract without limits still yields a position.
    road_filter = TagFilter(*(("highway", road_class) for road_class in PUBLIC_ROAD_CLASSES))
    for way in _read_roads(extract_path, road_filter):
        scan.add_way(way, RoadLimits())
        break
    return scan


def rewrite_extract(
    extract_path: Path, output_path: Path, scan: ExtractScan
) -> Iterator[RoadObject]:
    """Copy the extract to `output_path` with normalized tags, and yield each tracked way.

    The engine has no limits on nodes. Only the verification of each route enforces those.
    """
    node_locations = osmium.NodeLocationsForWays(osmium.index.create_map("flex_mem"))
    node_locations.ignore_errors()  # A clipped extract lacks some nodes of its border ways.
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        ways: Any = (
            osmium.FileProcessor(extract_path)
            .with_filter(scan.tracker.id_filter())
            .with_filter(node_locations)
            .with_filter(EntityFilter(osmium.osm.WAY))
            .handler_for_filtered(writer)
        )
        way_count = len(scan.limits_by_way_id)
        for way in tqdm(ways, desc="3/3 Writing the extract", unit=" ways", total=way_count):
            limits = scan.limits_by_way_id[way.id]
            writer.add_way(way.replace(tags=normalize_tags(dict(way.tags), limits)))
            coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
            if len(coordinates) >= 2:
                yield RoadObject(f"way/{way.id}", _get_road_name(way), limits, coordinates)


def _read_roads(extract_path: Path, way_filter: Any) -> Any:
    processor = osmium.FileProcessor(extract_path, osmium.osm.WAY)
    return processor.with_filter(KeyFilter("highway")).with_filter(way_filter)


def _get_road_name(way: Any) -> str | None:
    road_name: str | None = way.tags.get("name") or way.tags.get("ref")
    return road_name
