"""Photo records and their files."""

import uuid
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import timedelta
from typing import Any

import fsspec
from sqlalchemy import delete, select

from haulpost.errors import InvalidInputError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.services.images import encode_image
from haulpost.services.task_queue import enqueue_task
from haulpost.settings import get_settings
from haulpost.utils.clock import get_current_time
from haulpost.utils.threads import run_cpu_bound

PUBLIC_PURPOSES = (PhotoPurpose.POST, PhotoPurpose.AVATAR)
UNATTACHED_RETENTION = timedelta(days=14)


def store_photo(owner: User, content: bytes, purpose: PhotoPurpose) -> Photo:
    image = run_cpu_bound(lambda: encode_image(content))
    photo = Photo(owner_id=owner.id, purpose=purpose, width=image.width, height=image.height)
    db.session.add(photo)
    db.session.flush()
    filesystem, directory = _get_directory(owner.id)
    filesystem.makedirs(directory, exist_ok=True)
    filesystem.pipe_file(_get_file_path(directory, photo.id, False), image.full)
    filesystem.pipe_file(_get_file_path(directory, photo.id, True), image.thumbnail)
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


def get_public_photo(photo_id: uuid.UUID) -> Photo:
    """Message and license photos are served by their own domains, which check access."""
    photo = db.session.get(Photo, photo_id)
    if photo is None or photo.purpose not in PUBLIC_PURPOSES:
        raise NotFoundError("photo", photo_id)
    return photo


def read_photo(photo: Photo, is_thumbnail: bool) -> bytes:
    filesystem, directory = _get_directory(photo.owner_id)
    try:
        content: bytes = filesystem.cat_file(_get_file_path(directory, photo.id, is_thumbnail))
    except FileNotFoundError as error:
        raise NotFoundError("photo", photo.id) from error
    return content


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


def delete_photo_files(owner_id: uuid.UUID, photo_id: uuid.UUID) -> None:
    filesystem, directory = _get_directory(owner_id)
    for is_thumbnail in (False, True):
        with suppress(FileNotFoundError):
            filesystem.rm_file(_get_file_path(directory, photo_id, is_thumbnail))


def delete_all_photo_files(owner_id: uuid.UUID) -> None:
    filesystem, directory = _get_directory(owner_id)
    with suppress(FileNotFoundError):
        filesystem.rm(directory, recursive=True)


def _get_directory(owner_id: uuid.UUID) -> tuple[Any, str]:
    filesystem, root = fsspec.url_to_fs(get_settings().media_storage_url)
    return filesystem, f"{root.rstrip('/')}/{owner_id}"


def _get_file_path(directory: str, photo_id: uuid.UUID, is_thumbnail: bool) -> str:
    return f"{directory}/{photo_id}{'-thumbnail' if is_thumbnail else ''}.jpg"
