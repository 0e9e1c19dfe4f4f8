from typing import Any

from flask import Blueprint

from dev.fakes.outbox import Outbox
from dev.settings import get_state_directory
from haulpost.middleware.authentication import allow_anonymous

blueprint = Blueprint("dev_outboxes", __name__)


@blueprint.get("/outboxes/<any(emails, pushes):name>")
@allow_anonymous
def list_recorded_messages(name: str) -> list[dict[str, Any]]:
    return Outbox(get_state_directory() / f"{name}.jsonl").read_messages()
