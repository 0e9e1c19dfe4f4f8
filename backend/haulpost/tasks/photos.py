import uuid

from haulpost.services import photo_files, photos
from haulpost.tasks import define_periodic_task, define_task


@define_task
def delete_photo_files(owner_id: str, photo_id: str) -> None:
    photo_files.delete_files(uuid.UUID(owner_id), uuid.UUID(photo_id))


@define_periodic_task("20 9 * * *")
def delete_unattached_photos() -> None:
    photos.delete_unattached_photos()


@define_periodic_task("40 9 * * *")
def delete_orphaned_photo_files() -> None:
    photo_files.delete_orphaned_files()
