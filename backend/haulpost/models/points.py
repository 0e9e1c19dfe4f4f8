import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class PointKind(StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    PARKING_REPORT = "parking_report"
    FUEL_REPORT = "fuel_report"
    SCALE_REPORT = "scale_report"


class PointEvent(Base):
    __tablename__ = "point_events"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[PointKind]
    subject_id: Mapped[uuid.UUID] = mapped_column(index=True)
    points: Mapped[int]
    week_key: Mapped[str]
    # A revoked event scores nothing, but still counts against its day's limit.
    is_revoked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class WeeklyScore(Base):
    """The sum of a driver's events in one week. It outlives the account, without the user id."""

    __tablename__ = "weekly_scores"
    __table_args__ = (
        UniqueConstraint("user_id", "week_key"),
        Index("ix_weekly_scores_ranking", "week_key", text("points DESC"), "reached_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    week_key: Mapped[str]
    points: Mapped[int]
    reached_at: Mapped[datetime]


class WeeklyScoreCount(Base):
    """How many WeeklyScore rows have each score, so that a rank needs no count of every driver."""

    __tablename__ = "weekly_score_counts"

    week_key: Mapped[str] = mapped_column(primary_key=True)
    points: Mapped[int] = mapped_column(primary_key=True)
    driver_count: Mapped[int]
