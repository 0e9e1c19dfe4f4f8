import uuid
from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.locations import LocationReportKind, LocationSource, LocationType
from haulpost.schemas.locations import LocationDetailResponse, LocationService
from haulpost.services.locations.offerings import OFFERINGS
from haulpost.services.locations.status import load_locations
from haulpost.services.locations.typical_parking import load_typical_parking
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
            "report_kinds": list_report_kinds(fields["type"], fields["amenities"]),
            "typical_parking": load_typical_parking([location_id]).get(location_id),
            "publishers": list(dict.fromkeys(name.partition(":")[0] for name in datasets)),
        }
    )


def list_report_kinds(location_type: str, amenities: Sequence[str]) -> list[LocationReportKind]:
    """What drivers can report. Open data rarely says whether a truck stop has a scale."""

    def offers(service: LocationService) -> bool:
        return OFFERINGS[service].includes(location_type, amenities)

    is_accepted = {
        LocationReportKind.PARKING: offers(LocationService.PARKING)
        or location_type == LocationType.FUEL,
        LocationReportKind.FUEL: offers(LocationService.FUEL),
        LocationReportKind.SCALE: offers(LocationService.SCALES)
        or location_type in (LocationType.TRUCK_STOP, LocationType.TRUCK_WASH),
    }
    return [kind for kind in LocationReportKind if is_accepted[kind]]
