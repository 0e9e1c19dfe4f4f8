import uuid
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.models.idempotency import IdempotencyRecord
from haulpost.utils.clock import get_current_time

RETENTION = timedelta(days=90)


def claim_key(user_id: uuid.UUID, key: str, request_hash: str) -> IdempotencyRecord:
    """Return the key's record, whose status_code is None when this request is the first.

    The insert waits for a concurrent request with the same key to commit or roll back.
    """
    record = db.session.scalar(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, request_hash=request_hash)
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    ) or db.session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_hash != request_hash:
        message = f"Idempotency-Key {key!r} was already used for a different request"
        raise InvalidInputError("idempotency_key_reused", message, field="Idempotency-Key")
    return record


def delete_expired_records() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
