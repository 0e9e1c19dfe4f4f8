import uuid

from haulpost.services import account_deletion
from haulpost.tasks import define_periodic_task, define_task


@define_task
def purge_account(user_id: str) -> None:
    account_deletion.purge_account(uuid.UUID(user_id))


@define_periodic_task("20 9 * * *")
def enqueue_pending_purges() -> None:
    account_deletion.enqueue_pending_purges()
