from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, UserId


class IdempotencyRecord(Base):
    """The first response to a request that carried an Idempotency-Key."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    # Both are null only inside the transaction that handles the first request.
    status_code: Mapped[int | None]
    body: Mapped[bytes | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
