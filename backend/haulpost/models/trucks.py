from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class TruckProfile(Base):
    __tablename__ = "truck_profiles"
    __table_args__ = (
        Index(
            "uq_truck_profiles_default", "user_id", unique=True, postgresql_where=text("is_default")
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    height_in: Mapped[int]
    width_in: Mapped[int]
    weight_lb: Mapped[int]
    length_ft: Mapped[int]
    axles: Mapped[int]
    hazmat: Mapped[bool]
    is_default: Mapped[bool]
    created_at: Mapped[CreatedAt]
