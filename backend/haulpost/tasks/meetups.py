import uuid

from haulpost.services import meetups
from haulpost.tasks import define_task


@define_task
def send_meetup_reminder(meetup_id: str) -> None:
    meetups.send_reminder(uuid.UUID(meetup_id))
