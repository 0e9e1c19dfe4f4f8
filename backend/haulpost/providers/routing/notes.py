"""Describes restrictions in a driver's words and US units."""

from collections.abc import Iterable

from haulpost.providers.routing.compliance import ExceededLimit
from haulpost.schemas.roads import RestrictionKind, RouteRestriction

TITLES = {
    RestrictionKind.HEIGHT: "Low clearance",
    RestrictionKind.WEIGHT: "Weight limit",
    RestrictionKind.AXLE_LOAD: "Axle weight limit",
    RestrictionKind.LENGTH: "Length limit",
    RestrictionKind.WIDTH: "Width limit",
    RestrictionKind.AXLES: "Axle limit",
    RestrictionKind.HAZMAT: "No hazmat",
    RestrictionKind.TRUCK_BAN: "No trucks",
}
THROUGH_TRAFFIC_TITLES = {
    **TITLES,
    RestrictionKind.HAZMAT: "No through hazmat",
    RestrictionKind.TRUCK_BAN: "No through trucks",
}


def describe_restrictions(exceeded_limits: Iterable[ExceededLimit]) -> list[RouteRestriction]:
    """One entry for each distinct note, in driving order."""
    restrictions: dict[str, RouteRestriction] = {}
    for item in exceeded_limits:
        titles = THROUGH_TRAFFIC_TITLES if item.is_through_traffic_only else TITLES
        title = f"{titles[item.kind]} {_format_limit(item.kind, item.limit)}".strip()
        note = f"{title} on {item.segment.road_name or 'an unnamed road'}"
        if note not in restrictions:
            restrictions[note] = RouteRestriction(
                kind=item.kind,
                limit=item.limit or None,
                title=title,
                road_name=item.segment.road_name,
                note=note,
                lat=item.segment.position.lat,
                lng=item.segment.position.lng,
            )
    return list(restrictions.values())


def _format_limit(kind: RestrictionKind, limit: int) -> str:
    if not limit:
        return ""
    if kind == RestrictionKind.AXLES:
        return f"of {limit}"
    if kind in (RestrictionKind.WEIGHT, RestrictionKind.AXLE_LOAD):
        tons, remainder = divmod(limit, 2000)
        return f"{limit:,} lb" if remainder or tons == 1 else f"{tons} tons"
    feet, inches = divmod(limit, 12)
    return f"{feet} ft {inches} in" if inches else f"{feet} ft"
