import uuid

from haulpost.services import photos
from haulpost.tasks import define_periodic_task, define_task


@define_task
def delete_photo_files(owner_id: str, photo_id: str) -> None:
    photos.delete_photo_files(uuid.UUID(owner_id), uuid.UUID(photo_id))


@define_periodic_task("20 9 * * *")
def delete_unattached_photos() -> None:
    photos.delete_unattached_photos()
