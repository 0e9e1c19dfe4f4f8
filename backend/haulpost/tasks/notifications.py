import uuid

from haulpost.services import notifications
from haulpost.tasks import define_periodic_task, define_task


@define_task
def send_push(user_id: str, group: str, title: str, body: str, path: str) -> None:
    notifications.send_push(uuid.UUID(user_id), group, title, body, path)


@define_periodic_task("30 9 * * *")
def delete_expired_notifications() -> None:
    notifications.delete_expired_notifications()
