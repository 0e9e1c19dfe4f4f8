from datetime import datetime

import pytest
import time_machine

from haulpost.utils.weeks import CENTRAL_TIME
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.posts import PostFactory
from tests.support.clients import create_client, run_concurrently


def travel_to_central_time(text):
    return time_machine.travel(
        datetime.fromisoformat(text).replace(tzinfo=CENTRAL_TIME).timestamp()
    )


@pytest.fixture(autouse=True)
def midweek():
    with travel_to_central_time("2027-01-06 12:00"):
        yield


def create_posts(client, count=1):
    return [client.post("/posts", json={"text": "Hello"}).json for _ in range(count)]


def get_standing(client):
    return client.get("/leaderboard").json["me"]


def list_ranked_names(client):
    items = client.get("/leaderboard").json["items"]
    return [item["user"] and item["user"]["displayName"] for item in items]


def get_badge(client, badge_id):
    return next(badge for badge in client.get("/badges").json["items"] if badge["id"] == badge_id)


def test_post_earns_five_points(client):
    [post] = create_posts(client)

    assert (post["pointsEarned"], get_standing(client)["points"]) == (5, 5)


def test_driver_without_points_has_no_rank(client):
    assert get_standing(client)["rank"] is None


def test_thirty_concurrent_posts_earn_exactly_100(client):
    run_concurrently([lambda: create_posts(client)] * 30)

    assert get_standing(client)["points"] == 100


def test_post_at_98_points_earns_2(client):
    create_posts(client, 18)
    comments_path = f"/posts/{PostFactory().id}/comments"
    for _ in range(4):
        client.post(comments_path, json={"text": "Thanks"})

    assert create_posts(client)[0]["pointsEarned"] == 2


def test_daily_limit_resets_at_midnight_central(client):
    with travel_to_central_time("2027-01-06 23:59"):
        create_posts(client, 20)

    with travel_to_central_time("2027-01-07 00:00"):
        assert create_posts(client)[0]["pointsEarned"] == 5


def test_deleting_a_post_removes_its_points(client):
    [post, _] = create_posts(client, 2)

    client.delete(f"/posts/{post['id']}")

    assert get_standing(client)["points"] == 5


def test_deleting_a_post_frees_no_allowance(client):
    posts = create_posts(client, 20)

    client.delete(f"/posts/{posts[0]['id']}")

    assert create_posts(client)[0]["pointsEarned"] == 0


def test_week_resets_on_monday_at_midnight_central(client):
    with travel_to_central_time("2027-01-10 23:59"):
        create_posts(client, 8)
        sunday_points = get_standing(client)["points"]

    with travel_to_central_time("2027-01-11 00:00"):
        assert (sunday_points, get_standing(client)["points"]) == (40, 0)


@pytest.mark.parametrize(
    ("central_time", "expected_key"),
    [("2027-01-01 12:00", "2026-W53"), ("2025-12-31 12:00", "2026-W01")],
)
def test_week_key_is_the_iso_week(client, central_time, expected_key):
    with travel_to_central_time(central_time):
        assert client.get("/leaderboard").json["weekKey"] == expected_key


def test_reset_time_follows_the_end_of_daylight_saving(client):
    with travel_to_central_time("2026-10-28 12:00"):
        assert client.get("/leaderboard").json["resetsAt"] == "2026-11-02T00:00:00-06:00"


def test_tie_goes_to_who_reached_the_total_first(client, driver):
    create_posts(client)
    create_posts(create_client(UserFactory(display_name="First")), 2)
    create_posts(client)

    assert list_ranked_names(client) == ["First", driver.display_name]
    assert get_standing(client)["rank"] == 2


def test_rank_rises_when_the_leader_loses_points(client):
    leader = create_client(UserFactory())
    leader_posts = create_posts(leader, 2)
    create_posts(client)

    for post in leader_posts:
        leader.delete(f"/posts/{post['id']}")

    assert get_standing(client)["rank"] == 1


def test_own_rank_is_given_beyond_the_top_50(client):
    for _ in range(51):
        create_posts(create_client(UserFactory()))
    create_posts(client)

    assert (len(list_ranked_names(client)), get_standing(client)["rank"]) == (50, 52)


def test_blocked_driver_is_ranked_without_a_name(client, driver):
    other = UserFactory()
    create_posts(create_client(other))
    BlockFactory(blocker_id=driver.id, blocked_id=other.id)

    assert list_ranked_names(client) == [None]


def test_badge_is_awarded_at_its_threshold(client):
    comments_path = f"/posts/{PostFactory().id}/comments"
    is_earned = []

    for _ in range(10):
        client.post(comments_path, json={"text": "Thanks"})
        is_earned.append(get_badge(client, "helping_hand")["earnedAt"] is not None)

    assert is_earned == [False] * 9 + [True]


def test_badge_is_awarded_once(client):
    [post] = create_posts(client)
    client.delete(f"/posts/{post['id']}")

    create_posts(client)

    assert len(client.get("/notifications").json["items"]) == 1


def test_post_shows_its_authors_badge(client):
    assert create_posts(client)[0]["author"]["badge"]["name"] == "Breaker"


def test_celebrated_badge_is_no_longer_new(client):
    create_posts(client)

    client.put("/badges/breaker/celebration")

    assert get_badge(client, "breaker")["isNew"] is False
