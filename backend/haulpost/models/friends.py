from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Base):
    """At most one row per pair of drivers, whichever of them asked."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_drivers"),
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
    )

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UserId] = mapped_column(index=True)
    addressee_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreatedAt]


class Block(Base):
    """Separate from Friendship, because each of two drivers can block the other."""

    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
