import uuid
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    USER = "user"
    LOCATION = "location"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ContentReport(Base):
    """A driver's complaint to the moderators. A driver has one open report per target."""

    __tablename__ = "content_reports"
    __table_args__ = (
        Index(
            "uq_content_reports_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "created_at", "id", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[PrimaryKey]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[uuid.UUID] = mapped_column(index=True)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreatedAt]
