import uuid
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.locations import LocationSource
from haulpost.schemas.locations import LocationDetailResponse
from haulpost.services.locations.status import load_locations
from haulpost.services.locations.typical_parking import get_typical_parking
from haulpost.utils.clock import get_current_time
from haulpost.utils.opening_hours import get_next_change, list_daily_hours


def get_location_detail(location_id: uuid.UUID) -> LocationDetailResponse:
    found = load_locations([location_id])
    if not found:
        raise NotFoundError("location", location_id)
    [fields] = found
    hours, time_zone = fields["hours"], fields["time_zone"]
    now = get_current_time().astimezone(ZoneInfo(time_zone))
    datasets = db.session.scalars(
        select(LocationSource.dataset)
        .where(LocationSource.location_id == location_id)
        .order_by(LocationSource.rank)
    )
    return LocationDetailResponse.model_validate(
        {
            **fields,
            "utc_offset_min": (now.utcoffset() or timedelta()) // timedelta(minutes=1),
            "time_zone_abbreviation": now.tzname(),
            "next_change_at": get_next_change(hours, time_zone, now),
            "daily_hours": list_daily_hours(hours, time_zone, now),
            "typical_parking": get_typical_parking(location_id),
            "publishers": list(dict.fromkeys(name.partition(":")[0] for name in datasets)),
        }
    )
