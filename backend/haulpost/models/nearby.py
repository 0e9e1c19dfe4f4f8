from datetime import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, UserId, define_point_column


class NearbyPosition(Base):
    """The center of a visible driver's grid cell. No exact position is stored."""

    __tablename__ = "nearby_positions"
    __table_args__ = (Index(None, "point", postgresql_using="gist"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[Any] = define_point_column()
    seen_at: Mapped[datetime]


class NearbyQueryRegion(Base):
    """The region, about 12 miles wide, from which a driver last looked at Nearby."""

    __tablename__ = "nearby_query_regions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # The earliest time at which a truck could leave this region. It can be slightly in the future.
    departs_at: Mapped[datetime]
