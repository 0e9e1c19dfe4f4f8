import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class LegalTopic(StrEnum):
    TICKET = "ticket"
    LICENSE = "license"
    ACCIDENT = "accident"
    INSPECTION = "inspection"
    PAY = "pay"
    OTHER = "other"


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class LegalInquiry(Base):
    """A driver's request that a legal provider contact them."""

    __tablename__ = "legal_inquiries"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    location_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL"), index=True
    )
    provider_name: Mapped[str]
    topic: Mapped[LegalTopic]
    message: Mapped[str]
    contact_phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.QUEUED)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
