"""Interprets OpenStreetMap tags, which All The Places uses too."""

import re
from collections.abc import Mapping

from haulpost.importers.locations.records import LocationRecord, build_record
from haulpost.models.locations import Amenity, LocationType
from haulpost.utils.geography import Position

Tags = Mapping[str, str]

# An object without one of these tags is never a location.
CANDIDATE_TAGS = [
    ("highway", "services"),
    ("highway", "rest_area"),
    ("amenity", "fuel"),
    ("amenity", "parking"),
    ("amenity", "weighbridge"),
    ("amenity", "car_wash"),
    ("shop", "truck_repair"),
    ("shop", "truck"),
]
AMENITIES_BY_KEY = {
    "fuel:diesel": Amenity.DIESEL,
    "fuel:HGV_diesel": Amenity.DIESEL,
    "fuel:adblue": Amenity.DEF,
    "shower": Amenity.SHOWERS,
    "laundry_service": Amenity.LAUNDRY,
    "food": Amenity.FOOD,
    "fast_food": Amenity.FOOD,
    "internet_access": Amenity.WIFI,
    "toilets": Amenity.RESTROOMS,
    "atm": Amenity.ATM,
    "truck_wash": Amenity.TRUCK_WASH,
    "service:vehicle:tyres": Amenity.TIRES,
}
WEIGH_STATION = re.compile(
    r"weight? station|port of entry|inspection|enforcement|patrol|police|transportation|dot\b", re.I
)
PUBLIC_SCALE = re.compile(r"cat scale|certified|public", re.I)


def classify_tags(tags: Tags) -> LocationType | None:
    """None for a site that does not serve trucks."""
    if tags.get("hgv") == "no" or tags.get("access") in ("no", "private"):
        return None
    serves_trucks = tags.get("hgv") in ("yes", "designated", "only")
    amenity = tags.get("amenity")
    if tags.get("highway") == "services":
        return LocationType.TRUCK_STOP
    if tags.get("highway") == "rest_area":
        return LocationType.REST_AREA
    if tags.get("shop") in ("truck_repair", "truck"):
        return LocationType.MAINTENANCE
    if amenity == "weighbridge":
        return _classify_weighbridge(tags)
    if amenity == "fuel" and (serves_trucks or tags.get("fuel:HGV_diesel") == "yes"):
        return LocationType.TRUCK_STOP if serves_trucks else LocationType.FUEL
    if serves_trucks:
        return {"parking": LocationType.PARKING, "car_wash": LocationType.TRUCK_WASH}.get(
            amenity or ""
        )
    return None


def build_tagged_record(
    location_type: LocationType, position: Position, tags: Tags
) -> LocationRecord:
    capacity = tags.get("capacity:hgv", "")
    return build_record(
        location_type,
        position,
        name=tags.get("name"),
        brand=tags.get("brand"),
        address=_format_address(tags),
        phone=tags.get("phone") or tags.get("contact:phone"),
        hours=tags.get("opening_hours"),
        parking_spaces=int(capacity) if capacity.isdecimal() else None,
        amenities=[item for key, item in AMENITIES_BY_KEY.items() if tags.get(key, "no") != "no"],
    )


def _classify_weighbridge(tags: Tags) -> LocationType | None:
    """Most weighbridges belong to grain elevators and quarries, so one must say what it is."""
    description = " ".join(tags.get(key, "") for key in ("name", "brand", "operator"))
    if PUBLIC_SCALE.search(description) and not WEIGH_STATION.search(description):
        return LocationType.SCALE
    return LocationType.WEIGH_STATION if WEIGH_STATION.search(description) else None


def _format_address(tags: Tags) -> str | None:
    def join_tags(*keys: str) -> str:
        return " ".join(tags[key] for key in keys if tags.get(key))

    street = tags.get("addr:street_address") or join_tags("addr:housenumber", "addr:street")
    parts = [street, join_tags("addr:city"), join_tags("addr:state", "addr:postcode")]
    return tags.get("addr:full") or ", ".join(filter(None, parts))
