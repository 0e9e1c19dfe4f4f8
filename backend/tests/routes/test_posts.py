import pytest
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.accounts import VerificationState
from haulpost.models.posts import Post
from haulpost.utils.geography import Position
from haulpost.utils.grid import snap_to_grid
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory
from tests.support.clients import create_client, list_error_fields, run_concurrently
from tests.support.localities import load_localities


def report_post(reporter, post):
    return create_client(reporter).post(f"/posts/{post.id}/reports", json={"reason": "Spam"})


def test_new_post_is_first_in_the_feed(client):
    PostFactory()

    client.post("/posts", json={"text": "Icy on I-80 near exit 12"})

    assert client.get("/posts").json["items"][0]["text"] == "Icy on I-80 near exit 12"


def test_unverified_driver_may_post(app_context):
    client = create_client(UserFactory(verification=VerificationState.NONE))

    assert client.post("/posts", json={"text": "Hello"}).status_code == 201


@pytest.mark.parametrize("text", ["🚛" * 2000, "<b>bold</b> %_"])
def test_text_is_stored_as_written(client, text):
    assert client.post("/posts", json={"text": text}).json["text"] == text


@pytest.mark.parametrize("text", ["", "  \n ", "a\x00b", "x" * 2001])
def test_invalid_text_is_refused(client, text):
    assert list_error_fields(client.post("/posts", json={"text": text})) == ["text"]


def test_author_is_serialized_without_private_fields(client):
    author = client.post("/posts", json={"text": "Hello"}).json["author"]

    assert "email" not in author


def test_position_is_stored_as_a_grid_cell_and_shown_as_a_town(client):
    load_localities([("Laramie", "WY", 41.31, -105.59)])

    post = client.post(
        "/posts", json={"text": "Ice", "position": {"lat": 41.32, "lng": -105.61}}
    ).json

    stored_position = db.session.execute(select(Post.lat, Post.lng)).one()
    assert tuple(stored_position) == snap_to_grid(Position(41.32, -105.61))
    assert (post["town"], "lat" in post) == ("Laramie, WY", False)


def test_only_the_author_can_delete_a_post(client):
    assert client.delete(f"/posts/{PostFactory().id}").status_code == 403


def test_liking_twice_counts_once(client):
    path = f"/posts/{PostFactory().id}/like"

    client.put(path)

    assert client.put(path).json == {"likeCount": 1, "isLiked": True}


def test_like_can_be_removed(client):
    path = f"/posts/{PostFactory().id}"
    client.put(f"{path}/like")

    client.delete(f"{path}/like")

    post = client.get(path).json
    assert (post["likeCount"], post["isLiked"]) == (0, False)


def test_concurrent_likes_are_all_counted(client):
    path = f"/posts/{PostFactory().id}"
    clients = [create_client(UserFactory()) for _ in range(6)]

    run_concurrently([lambda other=other: other.put(f"{path}/like") for other in clients])

    assert client.get(path).json["likeCount"] == 6


def test_three_reporters_hide_a_post(client):
    post = PostFactory()

    for _ in range(3):
        report_post(UserFactory(), post)

    assert client.get("/posts").json["items"] == []


def test_repeated_reports_of_one_driver_do_not_hide_a_post(client):
    post, reporter = PostFactory(), UserFactory()

    for _ in range(3):
        report_post(reporter, post)

    assert client.get(f"/posts/{post.id}").status_code == 200


def test_author_still_sees_a_hidden_post(client, driver):
    PostFactory(author_id=driver.id, hidden=True)

    assert [post["hidden"] for post in client.get("/posts").json["items"]] == [True]
