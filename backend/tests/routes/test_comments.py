import pytest

from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.posts import PostFactory
from tests.support.clients import create_client
from tests.support.tasks import run_due_tasks


@pytest.fixture
def post_path(driver):
    return f"/posts/{PostFactory(author_id=driver.id).id}"


@pytest.fixture
def commenter_client(app_context):
    return create_client(UserFactory(display_name="Rosa"))


def add_comment(client, post_path, text="Thanks"):
    return client.post(f"{post_path}/comments", json={"text": text}).json


def test_comments_are_listed_oldest_first(client, post_path):
    for text in ("first", "second"):
        add_comment(client, post_path, text)

    items = client.get(f"{post_path}/comments").json["items"]

    assert [comment["text"] for comment in items] == ["first", "second"]


def test_comment_count_follows_additions_and_deletions(client, post_path):
    comment = add_comment(client, post_path)
    add_comment(client, post_path)

    client.delete(f"{post_path}/comments/{comment['id']}")

    assert client.get(post_path).json["commentCount"] == 1


def test_only_the_author_can_delete_a_comment(client, commenter_client, post_path):
    comment = add_comment(commenter_client, post_path)

    assert client.delete(f"{post_path}/comments/{comment['id']}").status_code == 403


def test_blocked_driver_cannot_comment(driver, post_path):
    blocked = UserFactory()
    BlockFactory(blocker_id=driver.id, blocked_id=blocked.id)

    assert add_comment(create_client(blocked), post_path)["code"] == "not_found"


def test_comment_notifies_the_posts_author(client, commenter_client, post_path):
    add_comment(commenter_client, post_path)

    [notification] = client.get("/notifications").json["items"]

    assert (notification["title"], notification["path"]) == (
        "Rosa commented on your post",
        post_path,
    )


def test_deleting_a_comment_deletes_its_notification(client, commenter_client, post_path):
    comment = add_comment(commenter_client, post_path)

    commenter_client.delete(f"{post_path}/comments/{comment['id']}")

    assert client.get("/notifications").json["items"] == []


def test_reading_leaves_newer_notifications_unread(client, commenter_client, post_path):
    add_comment(commenter_client, post_path)
    seen_time = client.get("/notifications").json["items"][0]["createdAt"]
    add_comment(commenter_client, post_path)

    assert client.post("/notifications/read", json={"until": seen_time}).json == {"unreadCount": 1}


@pytest.mark.parametrize(("muted_groups", "expected_count"), [([], 1), (["comments"], 0)])
def test_push_is_sent_unless_muted(
    client, commenter_client, post_path, providers, muted_groups, expected_count
):
    client.patch("/me", json={"mutedNotificationGroups": muted_groups})

    add_comment(commenter_client, post_path)
    run_due_tasks()

    assert len(providers.push.outbox.read_messages()) == expected_count
