import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class NotificationGroup(StrEnum):
    """A driver can mute the pushes of each group."""

    COMMENTS = "comments"
    BADGES = "badges"
    FRIENDS = "friends"
    MEETUPS = "meetups"
    MESSAGES = "messages"
    ACCOUNT = "account"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    group: Mapped[NotificationGroup]
    title: Mapped[str]
    body: Mapped[str]
    # The app's deep link to the subject, such as /posts/<id>.
    path: Mapped[str]
    # The driver whose name or words the text carries.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The record whose deletion also deletes the notification.
    subject_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
