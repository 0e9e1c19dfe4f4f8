import uuid
from pathlib import Path

from dev.fakes.outbox import Outbox


class FakePushSender:
    def __init__(self, state_directory: Path) -> None:
        self.outbox = Outbox(state_directory / "pushes.jsonl")

    def send(self, user_id: uuid.UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.outbox.append(userId=str(user_id), title=title, body=body, data=data)
