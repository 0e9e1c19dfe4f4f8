import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class Attendance(StrEnum):
    GOING = "going"
    DECLINED = "declined"
    NONE = "none"


class Meetup(Base):
    __tablename__ = "meetups"

    id: Mapped[PrimaryKey]
    host_id: Mapped[UserId] = mapped_column(index=True)
    title: Mapped[str]
    location_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL"), index=True
    )
    place_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    starts_at: Mapped[datetime]
    cancelled: Mapped[bool] = mapped_column(default=False)
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class MeetupParticipant(Base):
    """An invitee, or the host, who is always going."""

    __tablename__ = "meetup_participants"

    meetup_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("meetups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    response: Mapped[Attendance] = mapped_column(default=Attendance.NONE)
    invited_at: Mapped[CreatedAt]
