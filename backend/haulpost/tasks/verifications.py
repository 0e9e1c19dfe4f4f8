from haulpost.services import verifications
from haulpost.tasks import define_periodic_task


@define_periodic_task("40 * * * *")
def delete_expired_license_photos() -> None:
    verifications.delete_expired_license_photos()
