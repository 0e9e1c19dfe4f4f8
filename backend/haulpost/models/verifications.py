import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class VerificationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Verification(Base):
    """One submitted license photo. `photo_id` becomes null when the photo is deleted."""

    __tablename__ = "verifications"
    __table_args__ = (
        Index(None, "decided_at", "id"),
        Index(
            "ix_verifications_queue",
            "submitted_at",
            "id",
            postgresql_where=text("decided_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    photo_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    reviewer_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str | None]
    submitted_at: Mapped[CreatedAt]
    decided_at: Mapped[datetime | None]
