from dataclasses import dataclass
from typing import Any

from tests.factories.accounts import UserFactory
from tests.factories.friends import FriendshipFactory
from tests.support.clients import create_client
from tests.support.tasks import run_due_tasks


@dataclass
class SignedInDriver:
    user: Any
    client: Any

    @property
    def id(self):
        return str(self.user.id)


def create_signed_in_driver(**columns):
    user = UserFactory(**columns)
    return SignedInDriver(user, create_client(user))


def create_friend(driver, **columns):
    friend = create_signed_in_driver(**columns)
    FriendshipFactory(requester_id=driver.id, addressee_id=friend.user.id)
    return friend


def list_pushes(providers, user_id):
    """Run the due tasks, and return the user's pushes except those for badges."""
    run_due_tasks()
    return [
        push
        for push in providers.push.outbox.read_messages()
        if push["userId"] == str(user_id) and push["data"]["path"] != "/badges"
    ]


def list_ids(response):
    return [item["id"] for item in response.json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]
