from pathlib import Path

from dev.fakes.outbox import Outbox


class FakeEmailSender:
    def __init__(self, state_directory: Path) -> None:
        self.outbox = Outbox(state_directory / "emails.jsonl")

    def send(self, recipient: str, subject: str, body: str) -> None:
        self.outbox.append(recipient=recipient, subject=subject, body=body)
