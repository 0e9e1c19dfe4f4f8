from haulpost.models.accounts import Role
from tests.factories.accounts import UserFactory
from tests.support.clients import create_client


def create_moderator_client(**columns):
    return create_client(UserFactory(role=Role.MODERATOR, **columns))


def send_reports(path, count=1, reason="Spam"):
    """Report the target at `path` from `count` new drivers."""
    for _ in range(count):
        assert create_client(UserFactory()).post(path, json={"reason": reason}).status_code == 201


def decide(client, target_id, action):
    return client.post(f"/moderation/reports/{target_id}/decision", json={"action": action})
