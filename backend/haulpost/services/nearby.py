"""Nearby drivers. Every position is snapped to the grid before it is stored or compared."""

import math
import uuid
from datetime import timedelta
from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import Float, bindparam, cast, delete, func, select, tuple_

from haulpost.errors import ConflictError, RateLimitError
from haulpost.extensions import db
from haulpost.models.accounts import User, VerificationState
from haulpost.models.nearby import NearbyPosition
from haulpost.schemas.nearby import NearbyPage, NearbyQuery
from haulpost.services.accounts import lock_account, require_verified
from haulpost.services.pagination import decode_cursor, split_page
from haulpost.services.travel_limit import check_travel_speed
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
    select_friend_ids,
)
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import METERS_PER_MILE, Position
from haulpost.utils.grid import snap_to_grid

RADIUS_MI = 25
MAX_POSITION_AGE = timedelta(hours=2)
MIN_UPDATE_INTERVAL = timedelta(minutes=5)

VIEWER_POINT = cast(
    func.ST_Point(bindparam("lng", type_=Float), bindparam("lat", type_=Float), 4326),
    Geography("POINT", srid=4326),
)
DISTANCE_M: Any = NearbyPosition.point.distance_centroid(VIEWER_POINT)
LAST_KEY = tuple_(bindparam("last_distance", type_=Float), bindparam("last_id", type_=User.id.type))
NEARBY_DRIVERS = (
    select(
        bundle_driver_columns("user"),
        User.id.in_(select_friend_ids(VIEWER_ID)).label("is_friend"),
        DISTANCE_M.label("distance_m"),
        func.greatest(1, func.round(DISTANCE_M / METERS_PER_MILE)).label("distance_mi"),
        NearbyPosition.lat,
        NearbyPosition.lng,
        func.date_trunc("minute", NearbyPosition.seen_at).label("seen_at"),
    )
    .select_from(NearbyPosition)
    .join(User)
    .where(
        func.ST_DWithin(NearbyPosition.point, VIEWER_POINT, RADIUS_MI * METERS_PER_MILE, False),
        NearbyPosition.seen_at >= bindparam("oldest_time"),
        tuple_(DISTANCE_M, NearbyPosition.user_id) > LAST_KEY,
        User.id != VIEWER_ID,
        User.nearby_visible,
        User.verification == VerificationState.VERIFIED,
        build_visibility_condition(VIEWER_ID),
    )
    .order_by(DISTANCE_M, NearbyPosition.user_id)
    .limit(bindparam("row_count"))
)


def list_nearby_drivers(viewer: User, query: NearbyQuery) -> NearbyPage:
    cell = snap_to_grid(query.position)
    check_travel_speed(viewer, cell)
    last_distance, last_id = (
        decode_cursor(query.cursor, tuple[float, uuid.UUID]) if query.cursor else (-1, viewer.id)
    )
    parameters = {
        **cell._asdict(),
        "viewer_id": viewer.id,
        "oldest_time": get_current_time() - MAX_POSITION_AGE,
        "last_distance": last_distance,
        "last_id": last_id,
        "row_count": query.limit + 1,
    }
    rows = db.session.execute(NEARBY_DRIVERS, parameters).all()
    items, next_cursor = split_page(rows, query.limit, lambda row: (row.distance_m, row.user.id))
    return NearbyPage.model_validate({"items": items, "next_cursor": next_cursor})


def update_position(user: User, position: Position) -> None:
    require_verified(user)
    # Under the lock, an update cannot follow the erasure of a concurrent switch to hidden.
    lock_account(user)
    db.session.refresh(user)
    if not user.nearby_visible:
        raise ConflictError("nearby_hidden", "nearbyVisible must be true, got false")
    now = get_current_time()
    previous = db.session.get(NearbyPosition, user.id)
    if previous is not None and now < (next_time := previous.seen_at + MIN_UPDATE_INTERVAL):
        raise RateLimitError(
            "position_update_too_soon",
            f"the position can change once in {MIN_UPDATE_INTERVAL.seconds} seconds",
            retry_after_seconds=math.ceil((next_time - now).total_seconds()),
        )
    cell = snap_to_grid(position)
    db.session.merge(NearbyPosition(user_id=user.id, seen_at=now, **cell._asdict()))


def delete_expired_positions() -> None:
    cutoff = get_current_time() - MAX_POSITION_AGE
    db.session.execute(delete(NearbyPosition).where(NearbyPosition.seen_at < cutoff))
