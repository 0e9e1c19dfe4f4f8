import uuid
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class Route(Base):
    """A planned trip. The JSON columns hold the models of schemas/trips.py."""

    __tablename__ = "routes"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    truck_profile_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("truck_profiles.id", ondelete="SET NULL"), index=True
    )
    # The dimensions that were routed, which stay true when the profile changes later.
    truck: Mapped[dict[str, Any]]
    stops: Mapped[list[dict[str, Any]]]
    geometry: Mapped[str]
    distance_mi: Mapped[float]
    duration_min: Mapped[int]
    avoided_restrictions: Mapped[list[dict[str, Any]]]
    local_access_restrictions: Mapped[list[dict[str, Any]]]
    directions: Mapped[list[dict[str, Any]]] = mapped_column(server_default="[]")
    added_distance_mi: Mapped[float | None]
    tightest_clearance: Mapped[dict[str, Any] | None]
    avoid_tolls: Mapped[bool] = mapped_column(server_default="false")
    has_tolls: Mapped[bool] = mapped_column(server_default="false")
    is_sample: Mapped[bool]
    created_at: Mapped[CreatedAt]
