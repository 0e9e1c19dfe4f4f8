from pathlib import Path

import pytest
from sqlalchemy import exists, select, text

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.services.account_deletion import enqueue_pending_purges, purge_account
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.locations import ReviewFactory
from tests.factories.posts import PostFactory
from tests.support.activity import MARKER, create_active_driver
from tests.support.clients import create_client
from tests.support.moderation import create_moderator_client, decide, send_reports
from tests.support.rows import insert_row
from tests.support.sockets import connect_socket
from tests.support.tasks import run_due_tasks


@pytest.fixture
def other_client(app_context):
    return create_client(UserFactory())


def delete_account(client, password=PASSWORD):
    return client.delete("/me", json={"password": password})


def delete_and_purge(client):
    assert delete_account(client).status_code == 204
    run_due_tasks()


def list_user_foreign_keys():
    return [
        foreign_key
        for table in db.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column is User.__table__.c.id
    ]


def fill_remaining_foreign_keys(user):
    for foreign_key in list_user_foreign_keys():
        column = foreign_key.parent
        if not db.session.scalar(select(exists().where(column == user.id))):
            insert_row(column.table, **{column.name: user.id})
    db.session.commit()


def list_tables_containing(*needles):
    """Searches each row's text, in which a bytea column appears as hexadecimal."""
    patterns = [f"%{form}%" for needle in needles for form in (needle, needle.encode().hex())]
    query = "SELECT EXISTS (SELECT FROM {} AS t WHERE CAST(t AS text) ILIKE ANY(:patterns))"
    return [
        name
        for name in [*db.metadata.tables, "procrastinate_jobs"]
        if db.session.scalar(text(query.format(name)), {"patterns": patterns})
    ]


def test_every_foreign_key_to_users_cascades_or_sets_null(app_context):
    rules = {key.ondelete for key in list_user_foreign_keys()}

    assert rules == {"CASCADE", "SET NULL"}


def test_purge_leaves_nothing_personal_in_any_table(app_context):
    driver = create_active_driver()
    fill_remaining_foreign_keys(driver.user)
    needles = (str(driver.user.id), MARKER)
    referencing_tables = {key.parent.table.name for key in list_user_foreign_keys()}
    assert set(list_tables_containing(*needles)) >= referencing_tables

    delete_and_purge(driver.client)

    assert list_tables_containing(*needles) == []


def test_purge_leaves_no_stored_file(app_context, settings):
    media_directory = Path(settings.media_storage_url)
    earlier_paths = set(media_directory.rglob("*"))
    driver = create_active_driver()
    assert set(media_directory.rglob("*")) > earlier_paths

    delete_and_purge(driver.client)

    assert set(media_directory.rglob("*")) == earlier_paths


def test_guest_learns_that_the_hosted_meetup_is_off(app_context):
    driver = create_active_driver()

    delete_and_purge(driver.client)

    [newest, *_] = driver.friend_client.get("/notifications").json["items"]
    assert newest["body"] == "Its host has left Haulpost."


def test_wrong_password_deletes_nothing(client):
    response = delete_account(client, "wrong")

    assert (response.json["code"], client.get("/me").status_code) == ("wrong_password", 200)


def test_tokens_and_sockets_end_at_once(client, driver):
    other_device = create_client(driver)
    socket = connect_socket(other_device)

    delete_account(client)

    assert (other_device.get("/me").status_code, socket.is_connected) == (401, False)


def test_driver_disappears_before_the_purge(client, driver, other_client):
    client.post("/posts", json={"text": "Hello"})

    delete_account(client)

    assert other_client.get("/posts").json["items"] == []
    assert other_client.get(f"/drivers/{driver.id}").status_code == 404
    assert driver.display_name not in other_client.get("/leaderboard").text


def test_email_can_register_again_at_once(client, driver, anonymous_client):
    credentials = {"email": driver.email, "password": PASSWORD}

    delete_account(client)

    assert anonymous_client.post("/auth/register", json=credentials).status_code == 201


def test_like_and_comment_counts_are_recomputed(client, other_client):
    post_path = f"/posts/{PostFactory().id}"
    for author in (client, other_client):
        author.put(f"{post_path}/like")
        author.post(f"{post_path}/comments", json={"text": "Hello"})

    delete_and_purge(client)

    post = other_client.get(post_path).json
    assert (post["likeCount"], post["commentCount"]) == (1, 1)


def test_rating_is_recomputed(client, driver, other_client):
    location_id = ReviewFactory(rating=5).location_id
    ReviewFactory(location_id=location_id, user_id=driver.id, rating=1)

    delete_and_purge(client)

    location = other_client.get(f"/locations/{location_id}").json
    assert (location["ratingAvg"], location["reviewCount"]) == (5, 1)


def test_leaderboard_keeps_the_score_without_the_driver(client, other_client):
    client.post("/posts", json={"text": "Hello"})

    delete_and_purge(client)

    assert other_client.get("/leaderboard").json["items"] == [
        {"rank": 1, "points": 5, "user": None}
    ]


def test_hidden_post_returns_when_its_last_reporter_is_purged(other_client):
    post_path = f"/posts/{PostFactory().id}"
    reporters = [create_client(UserFactory()) for _ in range(3)]
    for reporter in reporters:
        reporter.post(f"{post_path}/reports", json={"reason": "Spam"})

    status_codes = []
    for reporter in reporters:
        delete_and_purge(reporter)
        status_codes.append(other_client.get(post_path).status_code)

    assert status_codes == [404, 404, 200]


def test_daily_task_repeats_a_lost_purge(app_context):
    user_id = UserFactory(status="deleted").id

    enqueue_pending_purges()
    run_due_tasks()

    assert list_tables_containing(str(user_id)) == []


def test_active_account_is_never_purged(client, driver):
    purge_account(driver.id)
    db.session.commit()

    assert client.get("/me").status_code == 200


def test_purge_leaves_no_reason_about_a_removed_post(client, driver):
    post_id = PostFactory(author_id=driver.id).id
    send_reports(f"/posts/{post_id}/reports", reason=f"About {MARKER}")
    decide(create_moderator_client(), post_id, "remove")

    delete_and_purge(client)

    assert list_tables_containing(MARKER) == []
