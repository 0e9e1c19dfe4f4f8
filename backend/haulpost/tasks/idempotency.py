from haulpost.services import idempotency
from haulpost.tasks import define_periodic_task


@define_periodic_task("10 9 * * *")
def delete_expired_idempotency_records() -> None:
    idempotency.delete_expired_records()
