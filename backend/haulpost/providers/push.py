import uuid
from typing import Protocol

from haulpost.settings import Settings


class PushSender(Protocol):
    def send(self, user_id: uuid.UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Deliver to each of the user's devices, or raise so that the task is retried."""


def create_push_sender(settings: Settings) -> PushSender | None:
    return None
