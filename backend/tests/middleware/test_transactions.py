import pytest

from haulpost.errors import NotFoundError
from haulpost.services import posts
from haulpost.services.task_queue import enqueue_task
from tests.support.friends import get_error
from tests.support.outages import terminate_own_connection


@pytest.fixture
def post_during_outage(client, monkeypatch):
    """Sends a post whose connection is lost after its writes, and before `next_step`."""
    create_post = posts.create_post

    def send_post(next_step=lambda: None):
        def create_post_and_disconnect(*arguments):
            response = create_post(*arguments)
            terminate_own_connection()
            next_step()
            return response

        with monkeypatch.context() as patch:
            patch.setattr(posts, "create_post", create_post_and_disconnect)
            return client.post("/posts", json={"text": "Hello"})

    return send_post


def test_failed_commit_is_reported_as_an_outage(post_during_outage):
    assert get_error(post_during_outage()) == (503, "database_unavailable")


def test_failure_to_queue_a_task_is_reported_as_an_outage(post_during_outage):
    response = post_during_outage(lambda: enqueue_task("send_reset_code", email="a@example.com"))

    assert get_error(response) == (503, "database_unavailable")


def test_failed_rollback_keeps_the_refusal(post_during_outage):
    def refuse_request():
        raise NotFoundError("post", 1)

    assert get_error(post_during_outage(refuse_request)) == (404, "not_found")


def test_retry_after_a_failed_commit_stores_one_post(post_during_outage, client):
    post_during_outage()

    client.post("/posts", json={"text": "Hello"})

    assert len(client.get("/posts").json["items"]) == 1
