"""Loads locations with their live parking, fuel and scale status.

A statement selects COLUMNS from `locations AS l`, joins STATUS_JOINS and binds
build_status_parameters. describe_row turns each row into the fields of a LocationResponse.
"""

import uuid
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import text

from haulpost.extensions import db
from haulpost.services.locations.offerings import list_report_kinds
from haulpost.utils.clock import get_current_time
from haulpost.utils.opening_hours import get_open_state

PARKING_LIFETIME = timedelta(hours=2)
FUEL_LIFETIME = timedelta(hours=48)
SCALE_LIFETIME = timedelta(hours=1)

LOCATION_COLUMNS = """
    l.id, l.name, l.type, l.brand, l.truck_makes, l.amenities, l.lat, l.lng, l.address, l.phone,
    l.hours, l.time_zone, l.parking_spaces, l.rating_avg, l.review_count, l.is_sample
"""
COLUMNS = f"""
    {LOCATION_COLUMNS}, parking.level, parking.observed_at AS parking_at,
    fuel.diesel_per_gal, fuel.observed_at AS fuel_at, scale.status, scale.observed_at AS scale_at
"""
PARKING_JOIN = """
    LEFT JOIN LATERAL (
        SELECT level, observed_at FROM location_reports
        WHERE location_id = l.id AND kind = 'parking' AND observed_at >= :parking_since
        ORDER BY observed_at DESC LIMIT 1
    ) AS parking ON true
"""
FUEL_JOIN = """
    LEFT JOIN LATERAL (
        SELECT CAST(diesel_per_gal AS float), observed_at FROM location_reports
        WHERE location_id = l.id AND kind = 'fuel'
        ORDER BY observed_at DESC LIMIT 1
    ) AS fuel ON true
"""
LATEST_SCALE_REPORT = """
    FROM location_reports
    WHERE location_id = l.id AND kind = 'scale' AND observed_at >= :scale_since
    ORDER BY observed_at DESC LIMIT 1
"""
STATUS_JOINS = f"""
    {PARKING_JOIN} {FUEL_JOIN}
    LEFT JOIN LATERAL (SELECT status, observed_at {LATEST_SCALE_REPORT}) AS scale ON true
"""
LOCATIONS_BY_ID = text(
    f"SELECT {COLUMNS} FROM locations AS l {STATUS_JOINS} "
    "WHERE l.id = ANY(:ids) AND NOT l.is_hidden"
)


def build_status_parameters(now: datetime) -> dict[str, Any]:
    return {
        "parking_since": now - PARKING_LIFETIME,
        "fuel_since": now - FUEL_LIFETIME,
        "scale_since": now - SCALE_LIFETIME,
    }


def describe_row(row: Mapping[Any, Any], now: datetime) -> dict[str, Any]:
    fields = dict(row)
    parking_at, fuel_at, scale_at = fields["parking_at"], fields["fuel_at"], fields["scale_at"]
    fields["open_state"] = get_open_state(fields["hours"], fields["time_zone"], now)
    fields["report_kinds"] = list_report_kinds(fields["type"], *fields["amenities"])
    fields["parking"] = parking_at and {"level": fields["level"], "observed_at": parking_at}
    fields["scale"] = scale_at and {"status": fields["status"], "observed_at": scale_at}
    fields["fuel"] = fuel_at and {
        "diesel_per_gal": fields["diesel_per_gal"],
        "observed_at": fuel_at,
        "is_stale": now - fuel_at > FUEL_LIFETIME,
    }
    return fields


def load_locations(location_ids: Sequence[uuid.UUID]) -> list[dict[str, Any]]:
    """The fields of a LocationResponse for each id that exists, in no particular order."""
    now = get_current_time()
    parameters = {"ids": list(location_ids), **build_status_parameters(now)}
    rows = db.session.execute(LOCATIONS_BY_ID, parameters).mappings()
    return [describe_row(row, now) for row in rows]
