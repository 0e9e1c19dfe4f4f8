"""The directory. Triggers keep derived data current whoever writes, cascades included: they
recompute a location's rating from its reviews, and collect the search terms and schedules."""

import uuid
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    Text,
    UniqueConstraint,
    event,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId, define_point_column
from haulpost.utils.geography import Position
from haulpost.utils.text import normalize_search_text
from haulpost.utils.time_zones import get_time_zone

LocationId = Annotated[uuid.UUID, mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))]


class LocationType(StrEnum):
    TRUCK_STOP = "truck_stop"
    FUEL = "fuel"
    REST_AREA = "rest_area"
    PARKING = "parking"
    SCALE = "scale"
    WEIGH_STATION = "weigh_station"
    TRUCK_WASH = "truck_wash"
    MAINTENANCE = "maintenance"
    ROADSIDE = "roadside"
    LEGAL = "legal"


class Amenity(StrEnum):
    DIESEL = "diesel"
    DEF = "def"
    SHOWERS = "showers"
    LAUNDRY = "laundry"
    FOOD = "food"
    WIFI = "wifi"
    RESTROOMS = "restrooms"
    ATM = "atm"
    SCALE = "scale"
    TRUCK_WASH = "truck_wash"
    REPAIR = "repair"
    TIRES = "tires"
    TOWING = "towing"
    APU_SERVICE = "apu_service"


class TruckMake(StrEnum):
    FREIGHTLINER = "freightliner"
    PETERBILT = "peterbilt"
    KENWORTH = "kenworth"
    VOLVO = "volvo"
    INTERNATIONAL = "international"
    MACK = "mack"
    WESTERN_STAR = "western_star"
    HINO = "hino"
    ISUZU = "isuzu"


class LocationReportKind(StrEnum):
    PARKING = "parking"
    FUEL = "fuel"
    SCALE = "scale"


class ParkingLevel(StrEnum):
    MANY = "many"
    SOME = "some"
    FEW = "few"
    FULL = "full"


class ScaleStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    BYPASS = "bypass"


class Location(Base):
    __tablename__ = "locations"
    __table_args__ = (
        # A nearest-first scan skips the branches that hold no match, however far the matches are.
        Index(
            None,
            "point",
            "search_keys",
            postgresql_using="gist",
            postgresql_ops={"search_keys": "tsvector_ops (siglen = 512)"},
        ),
        Index(
            "ix_locations_box",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_include=["id", "type", "lat", "lng", "is_hidden"],
        ),
        Index(None, "name", "id"),
        Index("ix_locations_hidden", "name", "id", postgresql_where=text("is_hidden")),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    type: Mapped[LocationType]
    brand: Mapped[str | None]
    truck_makes: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    amenities: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[Any] = define_point_column()
    address: Mapped[str | None]
    phone: Mapped[str | None]
    # Receives a legal provider's contact requests. Only moderators may read it.
    email: Mapped[str | None]
    # OpenStreetMap opening_hours syntax.
    hours: Mapped[str | None]
    parking_spaces: Mapped[int | None]
    rating_avg: Mapped[float] = mapped_column(server_default="0")
    review_count: Mapped[int] = mapped_column(server_default="0")
    is_sample: Mapped[bool] = mapped_column(server_default="false")
    # Removes a location from the app. A deleted row would return with the next import.
    is_hidden: Mapped[bool] = mapped_column(server_default="false")
    # Set it whenever a moderator creates or changes the location: imports then leave it alone.
    edited_at: Mapped[datetime | None]

    # See compute_derived_columns.
    time_zone: Mapped[str]
    brand_key: Mapped[str | None] = mapped_column(index=True)
    search_text: Mapped[str] = mapped_column(deferred=True)
    # What the filters match: each word ("wash"), its prefixes ("w-", "wa-", "was-"), and keys
    # such as "type=scale", "brand=loves", "amenity=def" and "make=mack".
    search_keys: Mapped[Any] = mapped_column(
        TSVECTOR,
        Computed(
            "build_location_search_keys(search_text, type, brand_key, amenities, truck_makes)",
            persisted=True,
        ),
        deferred=True,
    )

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class LocationSource(Base):
    """One dataset's record of a location, as it was last imported."""

    __tablename__ = "location_sources"

    location_id: Mapped[LocationId] = mapped_column(primary_key=True)
    dataset: Mapped[str] = mapped_column(primary_key=True)
    source_id: Mapped[str]
    # Among a location's sources, the lowest rank wins a field.
    rank: Mapped[int]
    record: Mapped[dict[str, Any]]


class LocationSearchTerm(Base):
    """Every word of every location, against which a misspelled search is corrected."""

    __tablename__ = "location_search_terms"
    __table_args__ = (
        Index(None, "term", postgresql_using="gin", postgresql_ops={"term": "gin_trgm_ops"}),
    )

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)


class LocationSchedule(Base):
    """Each distinct schedule but "24/7", which the open-now filter evaluates once."""

    __tablename__ = "location_schedules"

    hours: Mapped[str] = mapped_column(primary_key=True)
    time_zone: Mapped[str] = mapped_column(primary_key=True)


class LocationReport(Base):
    """A driver's report of parking (`level`), fuel (`diesel_per_gal`) or a scale (`status`)."""

    __tablename__ = "location_reports"
    __table_args__ = (
        Index(
            None,
            "location_id",
            "kind",
            "observed_at",
            postgresql_include=["level", "diesel_per_gal", "status"],
        ),
        Index(None, "user_id", "location_id", "kind", "created_at"),
        CheckConstraint("num_nonnulls(level, diesel_per_gal, status) = 1", name="one_value"),
    )

    id: Mapped[PrimaryKey]
    location_id: Mapped[LocationId]
    user_id: Mapped[UserId]
    kind: Mapped[LocationReportKind]
    level: Mapped[ParkingLevel | None]
    diesel_per_gal: Mapped[Decimal | None] = mapped_column(Numeric(4, 3))
    status: Mapped[ScaleStatus | None]
    observed_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "location_id"),
        Index(None, "location_id", "created_at", "id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
    )

    id: Mapped[PrimaryKey]
    location_id: Mapped[LocationId]
    user_id: Mapped[UserId]
    rating: Mapped[int]
    text: Mapped[str]
    # Set by a moderator. A hidden review does not count toward the rating.
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreatedAt]


def compute_derived_columns(columns: Mapping[str, Any]) -> dict[str, Any]:
    """The ORM applies this on every write; bulk imports call it themselves."""
    words = [
        *(columns[name] or "" for name in ("name", "brand", "address", "type")),
        *(columns["truck_makes"] or []),
        *(columns["amenities"] or []),
    ]
    return {
        "time_zone": get_time_zone(Position(columns["lat"], columns["lng"])).key,
        "brand_key": normalize_search_text(columns["brand"] or "") or None,
        "search_text": normalize_search_text(" ".join(words)),
    }


@event.listens_for(Location, "before_insert")
@event.listens_for(Location, "before_update")
def _set_derived_columns(mapper: Any, connection: Any, location: Location) -> None:
    names = ("name", "brand", "address", "type", "truck_makes", "amenities", "lat", "lng")
    columns = {name: getattr(location, name) for name in names}
    for name, value in compute_derived_columns(columns).items():
        setattr(location, name, value)
