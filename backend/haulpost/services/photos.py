"""Photo records. photo_files.py has their files."""

import uuid
from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import bindparam, delete, exists, or_, select

from haulpost.errors import InvalidInputError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, Role, User
from haulpost.models.friends import Block
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.services.images import encode_image
from haulpost.services.photo_files import write_files
from haulpost.services.task_queue import enqueue_task
from haulpost.services.visibility import VIEWER_ID
from haulpost.utils.clock import get_current_time
from haulpost.utils.threads import run_cpu_bound

UNATTACHED_RETENTION = timedelta(days=14)

PUBLIC_PHOTO = (
    select(Photo)
    .join(User)
    .where(Photo.id == bindparam("photo_id"), User.status != AccountStatus.DELETED)
    .where(or_(Photo.purpose == PhotoPurpose.POST, Photo.purpose == PhotoPurpose.AVATAR))
)
# One direction only, because a driver's list of blocks shows the blocked drivers' avatars.
UNBLOCKED_PUBLIC_PHOTO = PUBLIC_PHOTO.where(
    ~exists().where(Block.blocker_id == Photo.owner_id, Block.blocked_id == VIEWER_ID)
)


def store_photo(owner: User, content: bytes, purpose: PhotoPurpose) -> Photo:
    image = run_cpu_bound(lambda: encode_image(content))
    photo = Photo(owner_id=owner.id, purpose=purpose, width=image.width, height=image.height)
    db.session.add(photo)
    db.session.flush()
    write_files(photo, image)
    return photo


def attach_photos(
    owner: User, photo_ids: Sequence[uuid.UUID], purpose: PhotoPurpose, field: str = "photoIds"
) -> list[Photo]:
    """Return the owner's unused uploads in the order given, and mark them as attached."""
    if not photo_ids:
        return []
    unused_photos = db.session.scalars(
        select(Photo)
        .where(Photo.id.in_(photo_ids), Photo.owner_id == owner.id, Photo.purpose == purpose)
        .where(~Photo.is_attached)
        .with_for_update()
    )
    photos_by_id = {photo.id: photo for photo in unused_photos}
    photos = []
    for photo_id in photo_ids:
        photo = photos_by_id.pop(photo_id, None)
        if photo is None:
            message = f"{field}: {photo_id} is not an unused {purpose} photo of this account"
            raise InvalidInputError("photo_not_found", message, field=field)
        photo.is_attached = True
        photos.append(photo)
    return photos


def get_public_photo(viewer: User, photo_id: uuid.UUID) -> Photo:
    """Message and license photos are served by their own domains, which check access."""
    is_moderator = viewer.role == Role.MODERATOR
    statement = PUBLIC_PHOTO if is_moderator else UNBLOCKED_PUBLIC_PHOTO
    photo: Photo | None = db.session.scalar(
        statement, {"photo_id": photo_id, "viewer_id": viewer.id}
    )
    if photo is None:
        raise NotFoundError("photo", photo_id)
    return photo


def delete_photos(photo_ids: Iterable[uuid.UUID | str]) -> None:
    """Delete the records now, and the files once the transaction has committed."""
    ids = [uuid.UUID(str(photo_id)) for photo_id in photo_ids]
    statement = delete(Photo).where(Photo.id.in_(ids)).returning(Photo.owner_id, Photo.id)
    for owner_id, photo_id in db.session.execute(statement).all():
        enqueue_task("delete_photo_files", owner_id=str(owner_id), photo_id=str(photo_id))


def delete_unattached_photos() -> None:
    cutoff = get_current_time() - UNATTACHED_RETENTION
    delete_photos(
        db.session.scalars(select(Photo.id).where(~Photo.is_attached, Photo.created_at < cutoff))
    )
