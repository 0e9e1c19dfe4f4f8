from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, UserId


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AuthToken(Base):
    """One signed-in device. Only the SHA-256 digest of its bearer token is stored."""

    __tablename__ = "auth_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Stored here so that revoking the bearer token also ends the device's pushes.
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    created_at: Mapped[CreatedAt]


class SocketConnection(Base):
    """An open socket. Its worker renews `expires_at`, so the rows of a dead worker expire."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(
        ForeignKey("auth_tokens.token_hash", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
