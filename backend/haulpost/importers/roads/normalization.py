"""Rewrites a way's limits as the few tags and units that Valhalla reads correctly."""

from collections.abc import Callable, Mapping

from haulpost.importers.roads.tags import KINDS_BY_KEY
from haulpost.providers.routing.units import convert_inches_to_meters, round_up_pounds
from haulpost.schemas.roads import RestrictionKind, RoadLimits

# The engine reads a limit of zero as no limit. These are below every truck's size and weight.
SMALLEST_LIMIT_IN = 24
SMALLEST_LIMIT_LB = 1000


def _format_meters(inches: int) -> str:
    return f"{convert_inches_to_meters(max(inches, SMALLEST_LIMIT_IN)):.2f}"


def _format_pounds(pounds: int) -> str:
    """Pounds, because in the US the engine reads "t" and "kg" as if they were short tons."""
    return f"{round_up_pounds(max(pounds, SMALLEST_LIMIT_LB))} lbs"


ENGINE_TAGS: dict[RestrictionKind, tuple[str, Callable[[int], str]]] = {
    RestrictionKind.HEIGHT: ("maxheight", _format_meters),
    RestrictionKind.WIDTH: ("maxwidth", _format_meters),
    RestrictionKind.LENGTH: ("maxlength", _format_meters),
    RestrictionKind.WEIGHT: ("maxweight", _format_pounds),
    RestrictionKind.AXLE_LOAD: ("maxaxleload", _format_pounds),
    RestrictionKind.AXLES: ("maxaxles", lambda count: str(max(count, 1))),
    RestrictionKind.HAZMAT: ("hazmat", lambda _: "no"),
}


def normalize_tags(tags: Mapping[str, str], limits: RoadLimits) -> dict[str, str]:
    normalized = {key: value for key, value in tags.items() if key not in KINDS_BY_KEY}
    for kind, (key, format_limit) in ENGINE_TAGS.items():
        if kind in limits.absolute:
            normalized[key] = format_limit(limits.absolute[kind])
        elif kind in limits.through_traffic:
            normalized[key] = format_limit(limits.through_traffic[kind])
            normalized[f"{key}:conditional"] = "none @ destination"
    if RestrictionKind.TRUCK_BAN in limits.absolute:
        normalized["hgv"] = "no"
    elif "hgv" in tags:
        # Never add hgv=destination to a way without the key: it would open a closed way.
        is_local_access = RestrictionKind.TRUCK_BAN in limits.through_traffic
        normalized["hgv"] = "destination" if is_local_access else tags["hgv"]
    return normalized
