"""Which locations offer each service, for SQL and for loaded rows alike."""

from collections.abc import Sequence
from typing import NamedTuple

from haulpost.models.locations import Amenity, LocationType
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
