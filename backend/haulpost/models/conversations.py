import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class ConversationType(StrEnum):
    DIRECT = "direct"
    GROUP = "group"


class MessageType(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    LOCATION = "location"
    PLACE = "place"


class Conversation(Base):
    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    type: Mapped[ConversationType]
    name: Mapped[str | None]
    meetup_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("meetups.id", ondelete="SET NULL"), unique=True
    )
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[CreatedAt]


class ConversationMember(Base):
    __tablename__ = "conversation_members"
    __table_args__ = (UniqueConstraint("user_id", "peer_id"),)

    conversation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The other driver of a direct conversation.
    peer_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The member sees only later messages: earlier ones were not written for them.
    joined_sequence: Mapped[int] = mapped_column(default=0)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    last_read_at: Mapped[datetime | None]
    is_muted: Mapped[bool] = mapped_column(default=False)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
        Index(None, "location_id", postgresql_where=text("location_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Counts from 1 in each conversation, so that a client can notice a gap.
    sequence: Mapped[int]
    sender_id: Mapped[UserId]
    client_id: Mapped[str]
    type: Mapped[MessageType]
    body: Mapped[str]
    photo_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"))
    location_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL")
    )
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    sent_at: Mapped[CreatedAt]
