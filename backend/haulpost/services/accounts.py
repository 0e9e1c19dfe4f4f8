import uuid

from sqlalchemy import delete, select

from haulpost.errors import ForbiddenError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.nearby import NearbyPosition
from haulpost.models.photos import PhotoPurpose
from haulpost.schemas.accounts import ProfileUpdateRequest
from haulpost.services.photos import attach_photos, delete_photos


def update_profile(user: User, request: ProfileUpdateRequest) -> User:
    if request.nearby_visible:
        require_verified(user)
    elif request.nearby_visible is False:
        lock_account(user)
        db.session.execute(delete(NearbyPosition).where(NearbyPosition.user_id == user.id))
    changes = request.model_dump(mode="json", exclude_none=True, exclude={"avatar_photo_id"})
    for name, value in changes.items():
        setattr(user, name, sorted(set(value)) if isinstance(value, list) else value)
    if "avatar_photo_id" in request.model_fields_set:
        _replace_avatar(user, request.avatar_photo_id)
    return user


def lock_account(user: User) -> None:
    """Serialize the account's concurrent writes until the transaction ends."""
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


def require_verified(user: User) -> None:
    if not user.is_verified:
        raise ForbiddenError(
            "verification_required", f"verification must be verified, got {user.verification}"
        )


def _replace_avatar(user: User, photo_id: uuid.UUID | None) -> None:
    # Without the lock, the loser of two concurrent changes would keep a photo that nothing uses.
    db.session.refresh(user, ["avatar_photo_id"], with_for_update={"key_share": True})
    if photo_id == user.avatar_photo_id:
        return
    if photo_id:
        attach_photos(user, [photo_id], PhotoPurpose.AVATAR, field="avatarPhotoId")
    if user.avatar_photo_id:
        delete_photos([user.avatar_photo_id])
    user.avatar_photo_id = photo_id
