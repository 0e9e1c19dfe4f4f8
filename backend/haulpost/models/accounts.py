import uuid
from enum import StrEnum

from sqlalchemy import ARRAY, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey


class Role(StrEnum):
    DRIVER = "driver"
    MODERATOR = "moderator"


class AccountStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class VerificationState(StrEnum):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class JobType(StrEnum):
    OTR = "otr"
    REGIONAL = "regional"
    LOCAL = "local"
    DEDICATED = "dedicated"
    OWNER_OPERATOR = "owner_operator"


class Endorsement(StrEnum):
    HAZMAT = "H"
    TANKER = "N"
    TANKER_AND_HAZMAT = "X"
    DOUBLES_AND_TRIPLES = "T"
    PASSENGER = "P"
    SCHOOL_BUS = "S"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "status", "created_at", "id", postgresql_where=text("status <> 'active'")),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.DRIVER)
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE)
    verification: Mapped[VerificationState] = mapped_column(default=VerificationState.NONE)
    display_name: Mapped[str] = mapped_column(default="New driver")
    home_state: Mapped[str | None]
    experience_years: Mapped[int] = mapped_column(default=0)
    endorsements: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    job_type: Mapped[JobType | None]
    nearby_visible: Mapped[bool] = mapped_column(default=False)
    # No foreign key, which would make users and photos depend on each other.
    avatar_photo_id: Mapped[uuid.UUID | None]
    badge_id: Mapped[str | None]
    muted_notification_groups: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # Set when the first truck profile is saved, which is the last step of onboarding.
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    @property
    def is_verified(self) -> bool:
        return self.verification == VerificationState.VERIFIED
