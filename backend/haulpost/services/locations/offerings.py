"""Which locations offer each service, for SQL and for loaded rows alike."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from haulpost.models.locations import Amenity, LocationReportKind, LocationType
from haulpost.schemas.locations import LocationService


class Offering(NamedTuple):
    types: tuple[LocationType, ...]
    # A location of another type offers the service when it has this amenity.
    amenity: Amenity | None = None

    def includes(self, location_type: str, amenities: Sequence[str]) -> bool:
        return location_type in self.types or self.amenity in amenities


OFFERINGS = {
    LocationService.PARKING: Offering(
        (LocationType.TRUCK_STOP, LocationType.REST_AREA, LocationType.PARKING)
    ),
    LocationService.FUEL: Offering((LocationType.TRUCK_STOP, LocationType.FUEL), Amenity.DIESEL),
    LocationService.SCALES: Offering(
        (LocationType.SCALE, LocationType.WEIGH_STATION), Amenity.SCALE
    ),
    LocationService.WASH: Offering((LocationType.TRUCK_WASH,), Amenity.TRUCK_WASH),
    LocationService.REPAIR: Offering((LocationType.MAINTENANCE,), Amenity.REPAIR),
}


@lru_cache(maxsize=4096)
def list_report_kinds(location_type: str, *amenities: str) -> list[LocationReportKind]:
    """What drivers can report. Open data rarely says whether a truck stop has a scale."""
    services = list_services(location_type, *amenities)
    is_accepted = {
        LocationReportKind.PARKING: LocationService.PARKING in services
        or location_type == LocationType.FUEL,
        LocationReportKind.FUEL: LocationService.FUEL in services,
        LocationReportKind.SCALE: LocationService.SCALES in services
        or location_type in (LocationType.TRUCK_STOP, LocationType.TRUCK_WASH),
    }
    return [kind for kind in LocationReportKind if is_accepted[kind]]


@lru_cache(maxsize=4096)
def list_services(location_type: str, *amenities: str) -> list[LocationService]:
    return [name for name, item in OFFERINGS.items() if item.includes(location_type, amenities)]
