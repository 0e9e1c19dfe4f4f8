from sqlalchemy import select

from haulpost.errors import ForbiddenError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.schemas.accounts import ProfileUpdateRequest


def update_profile(user: User, request: ProfileUpdateRequest) -> User:
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    user.endorsements = sorted({str(endorsement) for endorsement in user.endorsements})
    return user


def lock_account(user: User) -> None:
    """Serialize the account's concurrent writes until the transaction ends."""
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


def require_verified(user: User) -> None:
    if not user.is_verified:
        raise ForbiddenError(
            "verification_required", f"verification must be verified, got {user.verification}"
        )
