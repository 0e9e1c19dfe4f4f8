"""Reads All The Places files, and USDOT's parking layer as GeoJSON."""

from pathlib import Path
from typing import Any

import orjson

from haulpost.errors import InvalidInputError
from haulpost.importers.locations.records import ParsedFile, SourceRecord, is_in_united_states
from haulpost.importers.locations.tables import USDOT_COLUMNS, parse_usdot_row
from haulpost.importers.locations.tags import build_tagged_record, classify_tags
from haulpost.importers.spreadsheet import read_text_file
from haulpost.models.locations import LocationType
from haulpost.utils.geography import Position

# Chains whose every site serves trucks, whether or not its tags say so.
TYPES_BY_SPIDER = {
    "blue_beacon_us": LocationType.TRUCK_WASH,
    "cat_scale_ca_us": LocationType.SCALE,
    "fleetpride_us": LocationType.MAINTENANCE,
    "roadys_us": LocationType.TRUCK_STOP,
}


def read_geojson(path: Path) -> ParsedFile:
    try:
        document = orjson.loads(read_text_file(path))
    except orjson.JSONDecodeError as error:
        raise InvalidInputError("invalid_file", f"{path.name} is not JSON: {error}") from error
    if not isinstance(document, dict) or not isinstance(document.get("features"), list):
        raise InvalidInputError("invalid_file", f"{path.name} is not a GeoJSON FeatureCollection")
    parsed = ParsedFile()
    for number, feature in enumerate(document["features"], start=1):
        try:
            record = _parse_feature(feature, path.stem)
        except ValueError as error:
            parsed.problems.append(f"feature {number}: {error}")
            continue
        if record:
            parsed.records.append(record)
        else:
            parsed.ignored_count += 1
    return parsed


def _parse_feature(feature: Any, default_spider: str) -> SourceRecord | None:
    if not isinstance(feature, dict) or not isinstance(feature.get("properties"), dict):
        raise ValueError("properties: must be an object")
    # Some runs prefix ordinary keys with "@".
    tags = {
        key.removeprefix("@"): str(value).strip()
        for key, value in feature["properties"].items()
        if value is not None
    }
    if "nhs_rest_stop" in tags:
        values = {**tags, "lat": tags.get("latitude", ""), "lng": tags.get("longitude", "")}
        return parse_usdot_row({name: values.get(name, "") for name in USDOT_COLUMNS})
    spider = tags.get("spider", default_spider)
    location_type = TYPES_BY_SPIDER.get(spider) or classify_tags(tags)
    if location_type is None or tags.get("addr:country", "US") != "US":
        return None
    position = _parse_point(feature.get("geometry"))
    if not is_in_united_states(position) and "addr:country" not in tags:
        return None
    record = build_tagged_record(location_type, position, tags)
    return SourceRecord(f"atp:{spider}", tags.get("ref") or tags.get("place_id", ""), record)


def _parse_point(geometry: Any) -> Position:
    match geometry:
        case {"type": "Point", "coordinates": [int() | float() as lng, int() | float() as lat, *_]}:
            return Position(lat, lng)
    raise ValueError("geometry: must be a Point")
