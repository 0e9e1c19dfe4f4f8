"""Reads the plain CSV layout and the USDOT Truck Stop Parking exports."""

import re
from collections.abc import Callable, Mapping
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import TypeVar

from haulpost.importers.locations.records import (
    ParsedFile,
    SourceRecord,
    build_record,
    is_placeholder,
)
from haulpost.importers.spreadsheet import (
    MissingColumnsError,
    SpreadsheetRow,
    parse_decimal,
    parse_integer,
    read_spreadsheet,
    split_list,
)
from haulpost.models.locations import Amenity, LocationType, TruckMake
from haulpost.utils.geography import Position
from haulpost.utils.text import normalize_search_text

Value = TypeVar("Value")
Member = TypeVar("Member", bound=StrEnum)

POSITION_COLUMNS = {"lat": ["latitude"], "lng": ["longitude", "lon", "long"]}
PLAIN_COLUMNS = {
    **POSITION_COLUMNS,
    "id": [],
    "name": [],
    "type": ["category"],
    "brand": [],
    "address": [],
    "phone": ["phone number", "telephone"],
    "email": ["email address"],
    "hours": ["opening hours"],
    "parking_spaces": ["spaces"],
    "amenities": [],
    "truck_makes": ["makes"],
    "source": [],
}
# The older export cuts its headers to ten characters.
USDOT_COLUMNS = {
    **POSITION_COLUMNS,
    "nhs_rest_stop": ["nhs_rest_s"],
    "highway_route": ["highway_ro"],
    "mile_post": [],
    "municipality": ["municipali"],
    "state": [],
    "number_of_spots": ["number_of"],
}
LOT_WITHOUT_FACILITIES = re.compile(r"no facilities|turnout|weigh|^truck parking", re.I)


def read_table(path: Path) -> ParsedFile:
    try:
        rows = read_spreadsheet(path, PLAIN_COLUMNS, ["name", "type", "lat", "lng"])
    except MissingColumnsError as plain_error:
        try:
            rows = read_spreadsheet(path, USDOT_COLUMNS, ["nhs_rest_stop", "lat", "lng"])
        except MissingColumnsError:
            raise plain_error from None
        return _parse_rows(rows, parse_usdot_row)
    return _parse_rows(rows, lambda values: _parse_plain_row(values, f"csv:{path.stem}"))


def parse_usdot_row(values: Mapping[str, str]) -> SourceRecord:
    # A cell of two lines has the category first and the site's own name second.
    name = values["nhs_rest_stop"].split("\n")[-1].strip().removeprefix("NHS Parking Area, ")
    mile_post = values["mile_post"].replace(",", ".")
    road = values["highway_route"] + ("" if is_placeholder(mile_post) else f" mile {mile_post}")
    parts = [road.strip(), values["municipality"], values["state"]]
    record = build_record(
        LocationType.PARKING if LOT_WITHOUT_FACILITIES.search(name) else LocationType.REST_AREA,
        _parse_position(values),
        name=None if name == "No Facilities" else name,
        address=", ".join(part for part in parts if not is_placeholder(part)),
        parking_spaces=_parse_count(values, "number_of_spots"),
    )
    # OBJECTID is renumbered by each export, so the position on the road is the identity.
    return SourceRecord("usdot", road, record)


def _parse_rows(
    rows: list[SpreadsheetRow], parse_row: Callable[[Mapping[str, str]], SourceRecord]
) -> ParsedFile:
    parsed = ParsedFile()
    for row in rows:
        try:
            if row.problem:
                raise ValueError(row.problem)
            parsed.records.append(parse_row(row.values))
        except ValueError as error:
            parsed.problems.append(f"line {row.line_number}: {error}")
    return parsed


def _parse_plain_row(values: Mapping[str, str], default_dataset: str) -> SourceRecord:
    record = build_record(
        _parse_member(LocationType, "type", values["type"]),
        _parse_position(values),
        parking_spaces=_parse_count(values, "parking_spaces"),
        amenities=_parse_members(Amenity, values, "amenities"),
        truck_makes=_parse_members(TruckMake, values, "truck_makes"),
        **{name: values[name] for name in ("name", "brand", "address", "phone", "email", "hours")},
    )
    dataset = default_dataset if is_placeholder(values["source"]) else values["source"].lower()
    return SourceRecord(dataset, values["id"], record)


def _parse_cell(values: Mapping[str, str], column: str, parse: Callable[[str], Value]) -> Value:
    try:
        return parse(values[column])
    except ValueError as error:
        raise ValueError(f"{column}: {error}, got {values[column][:40]!r}") from None


def _parse_position(values: Mapping[str, str]) -> Position:
    return Position(*(_parse_cell(values, column, parse_decimal) for column in ("lat", "lng")))


def _parse_count(values: Mapping[str, str], column: str) -> int | None:
    return None if is_placeholder(values[column]) else _parse_cell(values, column, parse_integer)


def _parse_members(enum: type[Member], values: Mapping[str, str], column: str) -> list[Member]:
    items = [] if is_placeholder(values[column]) else split_list(values[column])
    return [_parse_member(enum, column, item) for item in items]


@cache
def _parse_member(enum: type[Member], column: str, text: str) -> Member:
    """Accepts "Truck Stop" for truck_stop and "Wi-Fi" for wifi."""
    key = normalize_search_text(text).replace(" ", "")
    for member in enum:
        if member.replace("_", "") == key:
            return member
    raise ValueError(f"{column}: must be one of {', '.join(enum)}, got {text[:40]!r}")
