import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey


class ActionKind(StrEnum):
    REMOVE = "remove"
    DISMISS = "dismiss"
    RESOLVE = "resolve"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"
    APPROVE = "approve"
    REJECT = "reject"
    CREATE = "create"
    UPDATE = "update"


class ActionTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    USER = "user"
    LOCATION = "location"
    VERIFICATION = "verification"
    NEWS_SOURCE = "news_source"
    JOB = "job"


class ModerationAction(Base):
    """Who did what, and when. It holds no driver's words, so it can outlive an account."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[ActionKind]
    target_type: Mapped[ActionTargetType]
    # The driver who was acted on, or whose content was.
    driver_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The name of the location, news source or job.
    target_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]
