import pytest
from sqlalchemy import delete

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.friends import Block
from tests.factories.accounts import UserFactory
from tests.factories.locations import LocationFactory, ReviewFactory
from tests.support.clients import create_client, list_error_fields, run_concurrently


@pytest.fixture
def location(app_context):
    return LocationFactory()


def post_review(client, location, rating, text=""):
    return client.post(f"/locations/{location.id}/reviews", json={"rating": rating, "text": text})


def get_rating(client, location):
    detail = client.get(f"/locations/{location.id}").json
    return detail["ratingAvg"], detail["reviewCount"]


def list_reviews(client, location, **query):
    return client.get(f"/locations/{location.id}/reviews", query_string=query).json


def test_review_updates_the_average(client, location):
    ReviewFactory(location_id=location.id, rating=2)

    post_review(client, location, 5)

    assert get_rating(client, location) == (3.5, 2)


def test_second_review_replaces_the_first(client, location):
    post_review(client, location, 5, "Great")

    post_review(client, location, 1, "<b>Changed</b> my mind")

    assert get_rating(client, location) == (1, 1)
    assert list_reviews(client, location)["ownReview"]["text"] == "<b>Changed</b> my mind"


def test_only_the_first_version_earns_points(client, location):
    assert [post_review(client, location, 4).json["pointsEarned"] for _ in range(2)] == [5, 0]


def test_deleting_a_review_removes_its_rating_and_points(client, location):
    review = post_review(client, location, 5).json

    client.delete(f"/locations/{location.id}/reviews/{review['id']}")

    assert get_rating(client, location) == (0, 0)
    assert client.get("/leaderboard").json["me"]["points"] == 0


def test_another_drivers_review_cannot_be_deleted(client, location):
    review = ReviewFactory(location_id=location.id)

    assert client.delete(f"/locations/{location.id}/reviews/{review.id}").status_code == 404


def test_deleting_an_account_recomputes_the_average(client, location):
    ReviewFactory(location_id=location.id, rating=5)
    review = ReviewFactory(location_id=location.id, rating=1)

    db.session.execute(delete(User).where(User.id == review.user_id))
    db.session.commit()

    assert get_rating(client, location) == (5, 1)


def test_concurrent_reviews_all_count(client, location):
    clients = [create_client(UserFactory()) for _ in range(5)]

    run_concurrently([lambda other=other: post_review(other, location, 4) for other in clients])

    assert get_rating(client, location) == (4, 5)


def test_hidden_review_is_neither_listed_nor_counted(client, location):
    ReviewFactory(location_id=location.id, hidden=True)

    assert (list_reviews(client, location)["items"], get_rating(client, location)) == ([], (0, 0))


def test_blocked_drivers_review_is_not_listed(client, driver, location):
    review = ReviewFactory(location_id=location.id)
    db.session.add(Block(blocker_id=review.user_id, blocked_id=driver.id))
    db.session.commit()

    assert list_reviews(client, location)["items"] == []


def test_reviews_page_newest_first(client, location):
    for text in ("first", "second", "third"):
        ReviewFactory(location_id=location.id, text=text)

    page = list_reviews(client, location, limit=2)
    items = page["items"] + list_reviews(client, location, cursor=page["nextCursor"])["items"]

    assert [item["text"] for item in items] == ["third", "second", "first"]


def test_review_can_be_reported(client, location):
    path = f"/locations/{location.id}/reviews/{ReviewFactory(location_id=location.id).id}/reports"

    assert client.post(path, json={"reason": "Spam"}).json["status"] == "open"


@pytest.mark.parametrize(
    ("rating", "text", "expected_field"),
    [(0, "", "rating"), (6, "", "rating"), (3, "x" * 1001, "text")],
)
def test_invalid_review_names_the_field(client, location, rating, text, expected_field):
    assert list_error_fields(post_review(client, location, rating, text)) == [expected_field]
