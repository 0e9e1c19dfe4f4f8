from enum import StrEnum
from typing import Any

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, define_point_column


class LocalityKind(StrEnum):
    CITY = "city"
    ZIP = "zip"


class Locality(Base):
    """A US city or ZIP code. For a ZIP code, `name` is its city and `search_key` is the code."""

    __tablename__ = "localities"
    __table_args__ = (
        Index(
            "ix_localities_trigram",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
            postgresql_where=text("kind = 'city'"),
        ),
        Index(
            "ix_localities_point",
            "point",
            postgresql_using="gist",
            postgresql_where=text("kind = 'city'"),
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[LocalityKind]
    name: Mapped[str]
    state: Mapped[str]
    # Byte order makes a prefix search a range scan.
    search_key: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    population: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[Any] = define_point_column()

    @property
    def label(self) -> str:
        city_label = f"{self.name}, {self.state}"
        return f"{city_label} {self.search_key}" if self.kind == LocalityKind.ZIP else city_label
