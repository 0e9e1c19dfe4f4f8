"""Reads the truck locations of an OpenStreetMap extract: nodes, and ways at their center."""

from pathlib import Path
from statistics import fmean
from typing import Any, NamedTuple

import osmium
from osmium.filter import TagFilter
from tqdm import tqdm

from haulpost.errors import InvalidInputError
from haulpost.importers.locations.records import ParsedFile, SourceRecord, is_in_united_states
from haulpost.importers.locations.tags import CANDIDATE_TAGS, build_tagged_record, classify_tags
from haulpost.models.locations import LocationType
from haulpost.utils.geography import Position


class TaggedObject(NamedTuple):
    reference: str
    type: LocationType
    tags: dict[str, str]
    node_ids: set[int]


def read_extract(path: Path) -> ParsedFile:
    try:
        objects, positions_by_node_id = _scan_extract(path)
    except RuntimeError as error:  # osmium's only error type for an unreadable file.
        raise InvalidInputError("invalid_file", f"{path.name}: {error}") from error
    parsed = ParsedFile()
    for reference, location_type, tags, node_ids in objects:
        # A clipped extract can lack a way's nodes.
        positions = [positions_by_node_id[id_] for id_ in node_ids if id_ in positions_by_node_id]
        center = Position(*map(fmean, zip(*positions, strict=True))) if positions else None
        if center is None or not is_in_united_states(center):
            parsed.ignored_count += 1
            continue
        # A service area, its pumps and its lot are one site, so each kind is a dataset of its own.
        kind = tags.get("highway") or tags.get("shop") or tags["amenity"]
        try:
            record = build_tagged_record(location_type, center, tags)
            parsed.records.append(SourceRecord(f"osm:{kind}", reference, record))
        except ValueError as error:
            parsed.problems.append(f"{reference}: {error}")
    return parsed


def _scan_extract(path: Path) -> tuple[list[TaggedObject], dict[int, Position]]:
    """Two passes, so that only the nodes of locations are ever held in memory."""
    objects = []
    tracker = osmium.IdTracker()
    candidates: Any = osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY).with_filter(
        TagFilter(*CANDIDATE_TAGS)
    )
    for item in tqdm(candidates, desc="Reading tags", unit=" objects", leave=False):
        tags = dict(item.tags)
        if location_type := classify_tags(tags):
            node_ids = {node.ref for node in item.nodes} if item.is_way() else {item.id}
            reference = f"{'way' if item.is_way() else 'node'}/{item.id}"
            objects.append(TaggedObject(reference, location_type, tags, node_ids))
            for node_id in node_ids:
                tracker.add_node(node_id)
    nodes: Any = osmium.FileProcessor(path, osmium.osm.NODE).with_filter(tracker.id_filter())
    return objects, {node.id: Position(node.lat, node.lon) for node in nodes}
