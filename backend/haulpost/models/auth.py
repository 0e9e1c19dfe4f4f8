from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, UserId


class AuthToken(Base):
    """One signed-in device. Only the SHA-256 digest of its bearer token is stored."""

    __tablename__ = "auth_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
