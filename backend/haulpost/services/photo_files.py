"""The files of photos in media storage: <owner id>/<photo id>.jpg, and a thumbnail beside it."""

import re
import uuid
from contextlib import suppress
from datetime import timedelta
from typing import Any

import fsspec
from sqlalchemy import any_, select

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.photos import Photo
from haulpost.services.images import EncodedImage
from haulpost.settings import get_settings
from haulpost.utils.clock import get_current_time

FILE_NAME = re.compile(r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:-thumbnail)?\.jpg")
# A newer file may belong to an upload that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)
# Bounds the loss when a server runs with the wrong database.
MAX_ORPHAN_AGE = timedelta(days=7)


def write_files(photo: Photo, image: EncodedImage) -> None:
    filesystem, directory = _get_directory(photo.owner_id)
    filesystem.makedirs(directory, exist_ok=True)
    filesystem.pipe_file(_get_file_path(directory, photo.id, False), image.full)
    filesystem.pipe_file(_get_file_path(directory, photo.id, True), image.thumbnail)


def read_file(photo: Photo, is_thumbnail: bool) -> bytes:
    filesystem, directory = _get_directory(photo.owner_id)
    try:
        content: bytes = filesystem.cat_file(_get_file_path(directory, photo.id, is_thumbnail))
    except FileNotFoundError as error:
        raise NotFoundError("photo", photo.id) from error
    return content


def delete_files(owner_id: uuid.UUID, photo_id: uuid.UUID) -> None:
    filesystem, directory = _get_directory(owner_id)
    for is_thumbnail in (False, True):
        with suppress(FileNotFoundError):
            filesystem.rm_file(_get_file_path(directory, photo_id, is_thumbnail))


def delete_directory(owner_id: uuid.UUID) -> None:
    filesystem, directory = _get_directory(owner_id)
    with suppress(FileNotFoundError):
        filesystem.rm(directory, recursive=True)


def delete_orphaned_files() -> None:
    """Delete the files of uploads whose transaction never committed."""
    filesystem, root = fsspec.url_to_fs(get_settings().media_storage_url)
    filesystem.invalidate_cache()
    for directory, _, names in filesystem.walk(root):
        for name in _list_orphaned_names(names):
            path = f"{directory}/{name}"
            with suppress(FileNotFoundError):
                if MIN_ORPHAN_AGE < get_current_time() - filesystem.modified(path) < MAX_ORPHAN_AGE:
                    filesystem.rm_file(path)


def _list_orphaned_names(names: list[str]) -> list[str]:
    ids_by_name = {
        name: uuid.UUID(match[1]) for name in names if (match := FILE_NAME.fullmatch(name))
    }
    photo_ids: Any = list(ids_by_name.values())
    stored_ids = set(db.session.scalars(select(Photo.id).where(Photo.id == any_(photo_ids))))
    return [name for name, photo_id in ids_by_name.items() if photo_id not in stored_ids]


def _get_directory(owner_id: uuid.UUID) -> tuple[Any, str]:
    filesystem, root = fsspec.url_to_fs(get_settings().media_storage_url)
    return filesystem, f"{root.rstrip('/')}/{owner_id}"


def _get_file_path(directory: str, photo_id: uuid.UUID, is_thumbnail: bool) -> str:
    return f"{directory}/{photo_id}{'-thumbnail' if is_thumbnail else ''}.jpg"
