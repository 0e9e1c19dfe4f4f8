"""Road restrictions, filled by `flask roads import` together with the routing engine's extract."""

from typing import Any

from geoalchemy2 import Geometry
from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt


class RoadNetwork(Base):
    """The one imported extract. Without this row no route can be verified."""

    __tablename__ = "road_networks"

    id: Mapped[int] = mapped_column(primary_key=True)
    source_name: Mapped[str]
    is_sample: Mapped[bool]
    # How far from a stop the engine may look for a legal road.
    search_cutoff_m: Mapped[int]
    # A position on a road, which tells an engine without tiles from a stop without a road.
    probe_lat: Mapped[float]
    probe_lng: Mapped[float]
    created_at: Mapped[CreatedAt]


class RoadRestriction(Base):
    """An OpenStreetMap way or node with at least one limit. `limits` is a serialized RoadLimits."""

    __tablename__ = "road_restrictions"
    __table_args__ = (Index(None, "shape", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    osm_reference: Mapped[str]
    road_name: Mapped[str | None]
    limits: Mapped[dict[str, Any]]
    shape: Mapped[Any] = mapped_column(Geometry(srid=4326, spatial_index=False))


class RoadRestrictionVertex(Base):
    """An index from a vertex (see utils/vertices.py) to the restrictions that include it."""

    __tablename__ = "road_restriction_vertices"

    vertex_key: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    restriction_id: Mapped[int] = mapped_column(primary_key=True)
