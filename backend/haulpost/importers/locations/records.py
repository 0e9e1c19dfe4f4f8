"""One location as a source describes it, cleaned the same way whatever the file format."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any

from haulpost.models.locations import LocationType, TruckMake
from haulpost.utils.geography import Position
from haulpost.utils.text import normalize_search_text

MAX_TEXT_LENGTH = 255
MAX_PARKING_SPACES = 10_000
LATITUDE_RANGE, LONGITUDE_RANGE = (17, 72), (-180, -64)
PLACEHOLDER = re.compile(r"unknown|n/?a|null|none|-+|nhs rest stop or truck facility \d+", re.I)
US_PHONE = re.compile(r"\+?1?\W*(\d{3})\W*(\d{3})\W*(\d{4})([.,]0+)?")
DEFAULT_NAMES = {
    LocationType.TRUCK_STOP: "Truck Stop",
    LocationType.FUEL: "Fuel Station",
    LocationType.REST_AREA: "Rest Area",
    LocationType.PARKING: "Truck Parking",
    LocationType.SCALE: "Scale",
    LocationType.WEIGH_STATION: "Weigh Station",
    LocationType.TRUCK_WASH: "Truck Wash",
    LocationType.MAINTENANCE: "Truck Repair",
    LocationType.ROADSIDE: "Roadside Assistance",
    LocationType.LEGAL: "Legal Services",
}


@dataclass(frozen=True, slots=True)
class LocationRecord:
    """The fields are the columns of Location that an import writes."""

    name: str
    type: str
    lat: float
    lng: float
    brand: str | None
    address: str | None
    phone: str | None
    email: str | None
    hours: str | None
    parking_spaces: int | None
    amenities: list[str]
    truck_makes: list[str]

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    def to_columns(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.__slots__}


@dataclass(frozen=True, slots=True)
class SourceRecord:
    # Two records of one dataset are always two sites. The part before a colon names the publisher.
    dataset: str
    source_id: str
    record: LocationRecord


@dataclass
class ParsedFile:
    records: list[SourceRecord] = field(default_factory=list)
    # "line 7: lat: must be a decimal number, got 'x'"
    problems: list[str] = field(default_factory=list)
    # Valid entries that serve no trucks or lie outside the US.
    ignored_count: int = 0


def build_record(
    location_type: LocationType,
    position: Position,
    *,
    parking_spaces: int | None = None,
    amenities: Iterable[str] = (),
    truck_makes: Iterable[str] = (),
    **texts: str | None,
) -> LocationRecord:
    """`texts` are name, brand, address, phone, email and hours. Raises ValueError."""
    if not is_in_united_states(position):
        raise ValueError(
            f"lat, lng: {position.lat}, {position.lng} is outside the US; "
            "check their order and the longitude's minus sign"
        )
    if (parking_spaces or 0) > MAX_PARKING_SPACES:
        raise ValueError(
            f"parking_spaces: must be at most {MAX_PARKING_SPACES}, got {parking_spaces}"
        )
    cleaned = {key: _clean_text(key, value) for key, value in texts.items()}
    brand = cleaned.get("brand")
    if brand and ";" in brand:  # The makes that a car dealer sells.
        brand = None
    name = cleaned.get("name") or brand or DEFAULT_NAMES[location_type]
    if location_type == LocationType.MAINTENANCE:
        truck_makes = [*truck_makes, *_find_truck_makes(name, brand)]
    return LocationRecord(
        name=name,
        type=str(location_type),
        lat=round(position.lat, 6),
        lng=round(position.lng, 6),
        brand=brand,
        address=cleaned.get("address"),
        phone=_normalize_phone(cleaned.get("phone")),
        email=cleaned.get("email"),
        hours=cleaned.get("hours"),
        parking_spaces=parking_spaces,
        amenities=sorted(set(map(str, amenities))),
        truck_makes=sorted(set(map(str, truck_makes))),
    )


def is_in_united_states(position: Position) -> bool:
    """A coarse box, enough to catch swapped columns and projected coordinates."""
    return (
        LATITUDE_RANGE[0] <= position.lat <= LATITUDE_RANGE[1]
        and LONGITUDE_RANGE[0] <= position.lng <= LONGITUDE_RANGE[1]
    )


def is_placeholder(text: str) -> bool:
    return not text or PLACEHOLDER.fullmatch(text) is not None


def _clean_text(field_name: str, value: str | None) -> str | None:
    text = " ".join((value or "").replace("\x00", "").split())
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(
            f"{field_name}: must be at most {MAX_TEXT_LENGTH} characters, got {len(text)}"
        )
    return None if is_placeholder(text) else text


def _normalize_phone(phone: str | None) -> str | None:
    if phone is None:
        return None
    first_number = phone.partition(";")[0].strip()
    if re.fullmatch(r"[\d.,]+e\+?\d+", first_number, re.I):
        raise ValueError(f"phone: {phone!r} lost digits in a spreadsheet; format it as text")
    match = US_PHONE.fullmatch(first_number)
    return "+1 {}-{}-{}".format(*match.groups()) if match else first_number


def _find_truck_makes(name: str, brand: str | None) -> list[TruckMake]:
    """A dealer has its make in its name. Three makes are also ordinary names, or sell cars."""
    ambiguous_makes = (TruckMake.INTERNATIONAL, TruckMake.MACK, TruckMake.VOLVO)
    words = f" {normalize_search_text(name)} "
    brand_key = normalize_search_text(brand or "")
    makes = []
    for make in TruckMake:
        make_name = make.replace("_", " ")
        pattern = f" {make_name} truck" if make in ambiguous_makes else f" {make_name} "
        if brand_key == make_name or pattern in words:
            makes.append(make)
    return makes
