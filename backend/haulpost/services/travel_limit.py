"""Refuses Nearby queries whose position moves faster than a truck, so nobody can sweep the map.

The check keeps a coarse region, never the cell, because it also applies to hidden drivers.
"""

import math
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select

from haulpost.errors import RateLimitError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.nearby import NearbyQueryRegion
from haulpost.services.accounts import lock_account
from haulpost.settings import get_settings
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position, compute_distance_mi

MAX_SPEED_MPH = 90
REGIONS_PER_DEGREE = 5
# Above half a region's diagonal, so a truck parked on a boundary stays in one region.
REGION_RADIUS_MI = 12
# Absorbs the rounding of both ends of a move to their regions.
TOLERANCE = timedelta(minutes=20)
RENEWAL_INTERVAL = timedelta(minutes=5)
# Longer than a crossing of the continent at MAX_SPEED_MPH.
RETENTION = timedelta(hours=48)

REGION_BY_USER_ID = select(
    NearbyQueryRegion.lat, NearbyQueryRegion.lng, NearbyQueryRegion.departs_at
).where(NearbyQueryRegion.user_id == bindparam("user_id"))


def check_travel_speed(user: User, position: Position) -> None:
    if not get_settings().rate_limits_enabled:
        return
    now = get_current_time()
    last = db.session.execute(REGION_BY_USER_ID, {"user_id": user.id}).first()
    is_current = last is not None and now - last.departs_at < RENEWAL_INTERVAL
    if not (last and is_current and _is_within_region(Position(last.lat, last.lng), position)):
        _move_region(user, position, now)


def delete_expired_regions() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(NearbyQueryRegion).where(NearbyQueryRegion.departs_at < cutoff))


def _is_within_region(center: Position, position: Position) -> bool:
    return compute_distance_mi(center, position) <= REGION_RADIUS_MI


def _move_region(user: User, position: Position, now: datetime) -> None:
    lock_account(user)
    center = Position(
        *(round(value * REGIONS_PER_DEGREE) / REGIONS_PER_DEGREE for value in position)
    )
    region = db.session.get(NearbyQueryRegion, user.id)
    if region is None:
        db.session.add(NearbyQueryRegion(user_id=user.id, departs_at=now, **center._asdict()))
        return
    last_center = Position(region.lat, region.lng)
    if _is_within_region(last_center, position):
        center = last_center
    travel_time = timedelta(hours=compute_distance_mi(last_center, center) / MAX_SPEED_MPH)
    arrival_time = region.departs_at + travel_time
    if arrival_time > now + TOLERANCE:
        raise RateLimitError(
            "position_moved_too_fast",
            f"lat, lng: must move at most {MAX_SPEED_MPH} mph between queries",
            retry_after_seconds=math.ceil((arrival_time - now - TOLERANCE).total_seconds()),
        )
    region.lat, region.lng = center
    region.departs_at = max(arrival_time, now)
