"""Reads the truck limits of an OpenStreetMap object from its tags. The strictest tag wins."""

import re
from collections import Counter
from collections.abc import Callable, Mapping
from functools import partial
from itertools import product

from haulpost.importers.roads.values import parse_count, parse_inches, parse_pounds
from haulpost.schemas.roads import NO_ALLOWANCE, Limits, RestrictionKind, RoadLimits

VEHICLE_SUFFIXES = ["", ":hgv", ":hgv_articulated", ":goods", ":trailer"]
SIZE_SUFFIXES = [*VEHICLE_SUFFIXES, ":physical", ":legal"]
HAZMAT_CLASSES = [*"ABCDE123456789", "water", "explosive", "flammable", "radioactive", "toxic"]
WEIGHT_KEYS = ["maxweight", "maxweightrating", "maxgcweight", "maxgcweightrating"]
BASE_KEYS = {
    RestrictionKind.HEIGHT: ["maxheight" + suffix for suffix in SIZE_SUFFIXES],
    RestrictionKind.WIDTH: ["maxwidth" + suffix for suffix in SIZE_SUFFIXES],
    RestrictionKind.LENGTH: ["maxlength" + suffix for suffix in SIZE_SUFFIXES],
    RestrictionKind.WEIGHT: [key + suffix for key in WEIGHT_KEYS for suffix in VEHICLE_SUFFIXES],
    RestrictionKind.AXLE_LOAD: ["maxaxleload" + suffix for suffix in VEHICLE_SUFFIXES],
    RestrictionKind.AXLES: ["maxaxles" + suffix for suffix in VEHICLE_SUFFIXES],
    RestrictionKind.HAZMAT: ["hazmat", *(f"hazmat:{name}" for name in HAZMAT_CLASSES)],
    RestrictionKind.TRUCK_BAN: ["hgv", "hgv_articulated", "goods", "trailer"],
}
KINDS_BY_KEY = {
    "".join(parts): kind
    for kind, base_keys in BASE_KEYS.items()
    for parts in product(
        base_keys, ["", ":lanes"], ["", ":forward", ":backward"], ["", ":conditional"]
    )
}

BANNED_VALUES = {"no", "private", "permit", "agricultural", "forestry", "discouraged", "unsuitable"}
LOCAL_ACCESS_VALUES = {"destination", "delivery", "local", "customers"}
LOCAL_ACCESS_EXEMPTION = re.compile(r"\b(none|yes|no_limit)\s*@\s*\(?(destination|delivery)\b")
MEASURE_PARSERS: dict[RestrictionKind, Callable[[str], int | None]] = {
    RestrictionKind.HEIGHT: partial(parse_inches, smallest_bare_feet=7),
    RestrictionKind.WIDTH: partial(parse_inches, smallest_bare_feet=6),
    RestrictionKind.LENGTH: partial(parse_inches, smallest_bare_feet=20),
    RestrictionKind.WEIGHT: parse_pounds,
    RestrictionKind.AXLE_LOAD: parse_pounds,
    RestrictionKind.AXLES: parse_count,
}


def read_road_limits(tags: Mapping[str, str], unreadable_tags: Counter[str]) -> RoadLimits:
    """Conditional, one-direction and one-lane limits count as always in force for the whole way.

    A value that cannot be read closes the road, and is counted in `unreadable_tags`.
    """
    limits = RoadLimits()
    for key, tag_value in tags.items():
        kind = KINDS_BY_KEY.get(key)
        if kind is None:
            continue
        is_exempt = LOCAL_ACCESS_EXEMPTION.search(tags.get(f"{key}:conditional", "")) is not None
        target = limits.through_traffic if is_exempt else limits.absolute
        values = _split_values(tag_value)
        if kind in MEASURE_PARSERS:
            for value in values:
                try:
                    _tighten(target, kind, MEASURE_PARSERS[kind](value))
                except ValueError:
                    unreadable_tags[f"{key}={tag_value}"] += 1
                    _tighten(target, kind, NO_ALLOWANCE)
        elif ":lanes" in key and not set(values) <= BANNED_VALUES:
            continue  # A lane remains open to trucks.
        elif LOCAL_ACCESS_VALUES.intersection(values):
            _tighten(limits.through_traffic, kind, NO_ALLOWANCE)
        elif BANNED_VALUES.intersection(values):
            _tighten(target, kind, NO_ALLOWANCE)
    return limits


def _split_values(tag_value: str) -> list[str]:
    """Split alternatives and lanes, and drop conditions: "5 st @ (Mo; Tu);none" is two values."""
    without_conditions = re.sub(r"@[^;|]*", "", re.sub(r"\([^)]*\)", "", tag_value))
    return [value.strip().lower() for value in re.split(r"[;|]", without_conditions)]


def _tighten(limits: Limits, kind: RestrictionKind, limit: int | None) -> None:
    if limit is not None:
        limits[kind] = min(limit, limits.get(kind, limit))
