"""The directory as a list."""

import uuid
from typing import Any, NamedTuple

from haulpost.schemas.locations import (
    LocationFilters,
    LocationPage,
    LocationSearchQuery,
    LocationSort,
)
from haulpost.services.locations import status
from haulpost.services.locations.filters import load_filtered_rows
from haulpost.services.pagination import NameCursor, decode_cursor, split_page
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import METERS_PER_MILE, Position

DEFAULT_RADIUS_MI = 50
COUNTRY_CENTER = Position(39.83, -98.58)
CENTER = "CAST(ST_Point(:lng, :lat, 4326) AS geography)"
DISTANCE = f"l.point <-> {CENTER}"


class Ordering(NamedTuple):
    """SQL expressions of a sort key, which the id completes, and the cursor's type."""

    keys: tuple[str, ...]
    cursor_type: Any
    join: str = ""


BY_NAME = Ordering(("l.name",), NameCursor)
ORDERINGS = {
    LocationSort.DISTANCE: Ordering((DISTANCE,), tuple[float, uuid.UUID]),
    # Current prices, then stale ones, then locations without a price.
    LocationSort.PRICE: Ordering(
        (
            "CASE WHEN fuel.observed_at >= :fuel_since THEN 0 "
            "WHEN fuel.observed_at IS NOT NULL THEN 1 ELSE 2 END",
            "coalesce(fuel.diesel_per_gal, 0)",
            DISTANCE,
        ),
        tuple[int, float, float, uuid.UUID],
        status.FUEL_JOIN,
    ),
    # Lots with room, then those without a current report, then full ones.
    LocationSort.PARKING: Ordering(
        (
            "CASE WHEN parking.level <> 'full' THEN 0 WHEN parking.level IS NULL THEN 1 ELSE 2 END",
            DISTANCE,
        ),
        tuple[int, float, uuid.UUID],
        status.PARKING_JOIN,
    ),
}


def search_locations(query: LocationSearchQuery) -> LocationPage:
    now = get_current_time()
    center = _choose_center(query)
    ordering = ORDERINGS[query.sort] if center else BY_NAME
    key_names = [f"key_{index}" for index in range(len(ordering.keys))]
    parameters: dict[str, Any] = {"count": query.limit + 1, **(center._asdict() if center else {})}
    conditions = []
    if query.radius_mi or query.sort != LocationSort.DISTANCE:
        conditions.append(f"ST_DWithin(l.point, {CENTER}, :radius_m, false)")
        parameters["radius_m"] = (query.radius_mi or DEFAULT_RADIUS_MI) * METERS_PER_MILE
    if query.cursor:
        names = [*key_names, "last_id"]
        placeholders = ", ".join(f":{name}" for name in names)
        conditions.append(f"({', '.join(ordering.keys)}, l.id) > ({placeholders})")
        last_key = decode_cursor(query.cursor, ordering.cursor_type)
        parameters.update(zip(names, last_key, strict=True))

    def build_statement(filter_condition: str) -> str:
        # The nearest-neighbor index cannot break ties by id, so the outer query does.
        keys = ", ".join(map("{} AS {}".format, ordering.keys, key_names))
        order = ", ".join(key_names)
        distance = f"{key_names[-1]} / {METERS_PER_MILE}" if query.lat is not None else "NULL"
        return f"""
            SELECT {status.COLUMNS}, {order}, {distance} AS distance_mi
            FROM (
                SELECT {status.LOCATION_COLUMNS}, {keys} FROM locations AS l {ordering.join}
                WHERE {" AND ".join([filter_condition, *conditions])}
                ORDER BY {order} FETCH FIRST (:count) ROWS WITH TIES
            ) AS l {status.STATUS_JOINS}
            ORDER BY {order}, l.id LIMIT :count
        """

    rows, next_cursor = split_page(
        load_filtered_rows(query, build_statement, parameters, now, has_center=bool(center)),
        query.limit,
        lambda row: tuple(row[name] for name in [*key_names, "id"]),
    )
    items = [status.describe_row(row, now) for row in rows]
    return LocationPage.model_validate({"items": items, "next_cursor": next_cursor})


def _choose_center(query: LocationSearchQuery) -> Position | None:
    """In name order, a filtered search would read every location that sorts before its matches."""
    if query.lat is not None and query.lng is not None:
        return Position(query.lat, query.lng)
    filters = query.model_dump(include=set(LocationFilters.model_fields), exclude_defaults=True)
    return COUNTRY_CENTER if filters else None
