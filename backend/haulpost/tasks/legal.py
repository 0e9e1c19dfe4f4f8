import uuid

from haulpost.services import legal
from haulpost.tasks import define_task


@define_task
def send_legal_inquiry(inquiry_id: str) -> None:
    legal.send_inquiry(uuid.UUID(inquiry_id))
