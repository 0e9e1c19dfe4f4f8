"""License verification: a driver's submission and a moderator's decision."""

import uuid
from datetime import timedelta
from functools import cache

from sqlalchemy import select
from sqlalchemy.orm import aliased

from haulpost.errors import ConflictError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User, VerificationState
from haulpost.models.notifications import NotificationGroup
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.models.verifications import Verification, VerificationStatus
from haulpost.schemas.common import PageQuery
from haulpost.schemas.verifications import PendingVerificationPage, VerificationPage
from haulpost.services.accounts import lock_account
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.notifications import notify_driver
from haulpost.services.photos import delete_photos, store_photo
from haulpost.services.realtime import publish_event
from haulpost.services.visibility import bundle_driver_columns
from haulpost.utils.clock import get_current_time

PHOTO_RETENTION = timedelta(days=30)
HISTORY_LENGTH = 20


def submit_verification(user: User, content: bytes) -> Verification:
    lock_account(user)
    db.session.refresh(user)
    if user.verification in (VerificationState.PENDING, VerificationState.VERIFIED):
        message = f"verification must be none or rejected, got {user.verification}"
        raise ConflictError("verification_already_submitted", message)
    photo = store_photo(user, content, PhotoPurpose.LICENSE)
    photo.is_attached = True
    verification = Verification(user_id=user.id, photo_id=photo.id)
    user.verification = VerificationState.PENDING
    db.session.add(verification)
    db.session.flush()
    return verification


def list_own_verifications(user: User) -> VerificationPage:
    verifications = db.session.scalars(
        select(Verification)
        .where(Verification.user_id == user.id)
        .order_by(Verification.submitted_at.desc())
        .limit(HISTORY_LENGTH)
    )
    return VerificationPage.model_validate({"items": verifications.all()})


def list_pending_verifications(query: PageQuery) -> PendingVerificationPage:
    return PendingVerificationPage.model_validate(_build_pending_query().load_page(query))


def get_license_photo(verification_id: uuid.UUID) -> Photo:
    photo = db.session.scalar(
        select(Photo).join(Verification).where(Verification.id == verification_id)
    )
    if photo is None:
        raise NotFoundError("photo of verification", verification_id)
    return photo


def approve_verification(moderator: User, verification_id: uuid.UUID) -> Verification:
    verification = _record_decision(moderator, verification_id, VerificationStatus.APPROVED)
    body = "You can now add friends, send messages and plan meetups."
    _apply_decision(verification, VerificationState.VERIFIED, "You’re verified", body)
    return verification


def reject_verification(moderator: User, verification_id: uuid.UUID, reason: str) -> Verification:
    verification = _record_decision(moderator, verification_id, VerificationStatus.REJECTED)
    verification.reason = reason
    _apply_decision(verification, VerificationState.REJECTED, "We need another photo", reason)
    return verification


def delete_expired_license_photos() -> None:
    cutoff = get_current_time() - PHOTO_RETENTION
    delete_photos(
        db.session.scalars(
            select(Photo.id).join(Verification).where(Verification.decided_at <= cutoff)
        )
    )


@cache
def _build_pending_query() -> KeysetQuery:
    previous = aliased(Verification)
    previous_reason = (
        select(previous.reason)
        .where(previous.user_id == Verification.user_id, previous.decided_at.is_not(None))
        .order_by(previous.decided_at.desc())
        .limit(1)
    )
    key = (Verification.submitted_at, Verification.id)
    statement = (
        select(*key, previous_reason.label("previous_reason"), bundle_driver_columns("driver"))
        .join(User, User.id == Verification.user_id)
        .where(Verification.decided_at.is_(None), User.status == AccountStatus.ACTIVE)
    )
    return KeysetQuery(statement, *key, is_oldest_first=True)


def _record_decision(
    moderator: User, verification_id: uuid.UUID, status: VerificationStatus
) -> Verification:
    """The row lock makes the second of two simultaneous decisions see the first."""
    verification = db.session.get(Verification, verification_id, with_for_update=True)
    if verification is None:
        raise NotFoundError("verification", verification_id)
    if verification.status != VerificationStatus.PENDING:
        raise ConflictError(
            "verification_already_decided",
            f"status must be pending, got {verification.status}",
            details={"status": verification.status},
        )
    verification.status = status
    verification.reviewer_id = moderator.id
    verification.decided_at = get_current_time()
    return verification


def _apply_decision(
    verification: Verification, state: VerificationState, title: str, body: str
) -> None:
    user = db.session.get_one(User, verification.user_id)
    user.verification = state
    notify_driver(user.id, NotificationGroup.ACCOUNT, title=title, body=body, path="/verification")
    publish_event("verification.changed", {}, [user.id])
