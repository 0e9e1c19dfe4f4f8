"""Reads the truck locations of an OpenStreetMap extract: nodes, ways and multipolygons."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path
from statistics import fmean
from typing import Any

import osmium
from osmium.filter import IdFilter, TagFilter
from tqdm import tqdm

from haulpost.errors import InvalidInputError
from haulpost.importers.locations.records import ParsedFile, SourceRecord, is_in_united_states
from haulpost.importers.locations.tags import CANDIDATE_TAGS, build_tagged_record, classify_tags
from haulpost.models.locations import LocationType
from haulpost.utils.geography import Position


@dataclass
class TaggedObject:
    reference: str
    type: LocationType
    tags: dict[str, str]
    # The node itself, or the outline whose center becomes the location's position.
    node_ids: set[int] = field(default_factory=set)
    outer_way_ids: set[int] = field(default_factory=set)


def read_extract(path: Path) -> ParsedFile:
    """One pass for each kind of object, so that only the nodes of locations are held in memory."""
    try:
        objects = _resolve_multipolygons(path, _read_tagged_objects(path))
        positions_by_node_id = _read_positions(path, objects)
    except RuntimeError as error:  # osmium's only error type for an unreadable file.
        raise InvalidInputError("invalid_file", f"{path.name}: {error}") from error
    parsed = ParsedFile()
    for item in objects:
        # A clipped extract can lack a way's nodes, or a relation's ways.
        node_ids = item.node_ids & positions_by_node_id.keys()
        positions = [positions_by_node_id[node_id] for node_id in node_ids]
        center = Position(*map(fmean, zip(*positions, strict=True))) if positions else None
        if center is None or not is_in_united_states(center):
            parsed.ignored_count += 1
            continue
        # A service area, its pumps and its lot are one site, so each kind is a dataset of its own.
        kind = item.tags.get("highway") or item.tags.get("shop") or item.tags["amenity"]
        try:
            record = build_tagged_record(item.type, center, item.tags)
            parsed.records.append(SourceRecord(f"osm:{kind}", item.reference, record))
        except ValueError as error:
            parsed.problems.append(f"{item.reference}: {error}")
    return parsed


def _read_tagged_objects(path: Path) -> list[TaggedObject]:
    objects = []
    candidates: Any = osmium.FileProcessor(path).with_filter(TagFilter(*CANDIDATE_TAGS))
    for item in tqdm(candidates, desc="Reading tags", unit=" objects", leave=False):
        tags = dict(item.tags)
        location_type = classify_tags(tags)
        if location_type is None:
            continue
        if item.is_node():
            objects.append(TaggedObject(f"node/{item.id}", location_type, tags, {item.id}))
        elif item.is_way():
            objects.append(TaggedObject(f"way/{item.id}", location_type, tags, _get_node_ids(item)))
        elif tags.get("type") == "multipolygon":
            way_ids = {way.ref for way in item.members if way.type == "w" and way.role != "inner"}
            objects.append(
                TaggedObject(f"relation/{item.id}", location_type, tags, outer_way_ids=way_ids)
            )
    return objects


def _resolve_multipolygons(path: Path, objects: list[TaggedObject]) -> list[TaggedObject]:
    """Give each multipolygon its nodes, and drop the outer ways that repeat its tags."""
    way_ids = {way_id for item in objects for way_id in item.outer_way_ids}
    ways = _read_by_id(path, osmium.osm.WAY, way_ids)
    node_ids_by_way_id = {way.id: _get_node_ids(way) for way in ways}
    repeated_keys = set()
    for item in objects:
        for way_id in item.outer_way_ids:
            item.node_ids |= node_ids_by_way_id.get(way_id, set())
            repeated_keys.add((f"way/{way_id}", item.type))
    return [item for item in objects if (item.reference, item.type) not in repeated_keys]


def _read_positions(path: Path, objects: list[TaggedObject]) -> dict[int, Position]:
    node_ids = {node_id for item in objects for node_id in item.node_ids}
    nodes = _read_by_id(path, osmium.osm.NODE, node_ids)
    return {node.id: Position(node.lat, node.lon) for node in nodes}


def _read_by_id(path: Path, entity: osmium.osm.osm_entity_bits, ids: set[int]) -> Iterable[Any]:
    return osmium.FileProcessor(path, entity).with_filter(IdFilter(ids)) if ids else []


def _get_node_ids(way: Any) -> set[int]:
    return {node.ref for node in way.nodes}
