"""Decides whether two records describe one site, and combines the records of a site."""

import re
from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from haulpost.importers.locations.records import DEFAULT_NAMES, LocationRecord
from haulpost.models.locations import LocationType
from haulpost.utils.text import normalize_search_text

# Nearer than the lots on the two sides of a divided highway.
SAME_SPOT_M = 60
# Sources put a site's point anywhere between its ramp and its back row.
SAME_SITE_M = 250
# One site can be any of these to different sources. The first that applies names it.
STOP_TYPES = [
    LocationType.TRUCK_STOP,
    LocationType.REST_AREA,
    LocationType.FUEL,
    LocationType.PARKING,
]
ONE_SIDED_TYPES = {LocationType.REST_AREA, LocationType.WEIGH_STATION, LocationType.PARKING}
DIRECTION = re.compile(
    r"\b([nsew])bl?\b|\b([nsew])(?:orth|outh|ast|est) ?bound\b|\b(?:i|us|sr) ?\d+ ?([nsew])\b"
)
GENERIC_WORDS = {
    *normalize_search_text(" ".join(DEFAULT_NAMES.values())).split(),
    *("and", "auto", "center", "centers", "county", "diesel", "inc", "llc", "of", "plaza"),
    *("service", "shop", "the", "tire", "towing", "trailer", "travel", "trucks", "truckstop"),
}


def is_same_site(first: LocationRecord, second: LocationRecord, distance_m: float) -> bool:
    types = {first.type, second.type}
    if distance_m > SAME_SITE_M or (len(types) > 1 and not types.issubset(STOP_TYPES)):
        return False
    first_directions, second_directions = _find_directions(first), _find_directions(second)
    if first_directions and second_directions:
        return bool(first_directions & second_directions)
    # The sites on both sides of a highway share their name, so it proves nothing.
    if types & ONE_SIDED_TYPES or first_directions or second_directions:
        return distance_m <= SAME_SPOT_M
    first_words, second_words = _find_distinctive_words(first), _find_distinctive_words(second)
    if first_words & second_words or (first.phone and first.phone == second.phone):
        return True
    return distance_m <= SAME_SPOT_M and not (first_words and second_words)


def combine_records(records: Sequence[LocationRecord]) -> LocationRecord:
    """Each field comes from the first record that has it; lists are united."""
    first = records[0]
    if len(records) == 1:
        return first
    optional_fields: dict[str, Any] = {
        name: next((value for record in records if (value := getattr(record, name))), None)
        for name in ("brand", "address", "phone", "email", "hours", "parking_spaces")
    }
    types = {record.type for record in records}
    return replace(
        first,
        name=next((item.name for item in records if _find_distinctive_words(item)), first.name),
        type=next((str(item) for item in STOP_TYPES if item in types), first.type),
        amenities=sorted({item for record in records for item in record.amenities}),
        truck_makes=sorted({item for record in records for item in record.truck_makes}),
        **optional_fields,
    )


def _find_directions(record: LocationRecord) -> set[str]:
    """The sides of the highway that a site serves. "12 US-30 W" is only a street address."""
    address = record.address if record.type in ONE_SIDED_TYPES else None
    text = normalize_search_text(f"{record.name} / {address or ''}")
    return {"".join(groups) for groups in DIRECTION.findall(text)}


def _find_distinctive_words(record: LocationRecord) -> set[str]:
    return set(normalize_search_text(f"{record.name} {record.brand or ''}").split()) - GENERIC_WORDS
