from datetime import timedelta
from functools import partial

import pytest
import time_machine

from haulpost.models.accounts import VerificationState
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.friends import FriendshipFactory
from tests.support.clients import run_concurrently
from tests.support.friends import (
    create_friend,
    create_signed_in_driver,
    get_error,
    list_ids,
    list_pushes,
)
from tests.support.sockets import connect_socket


@pytest.fixture
def other(app_context):
    return create_signed_in_driver()


def send_request(client, driver_id):
    return client.post("/friends", json={"driverId": str(driver_id)})


def get_relationship(client, driver_id):
    return client.get(f"/friends/{driver_id}").json["relationship"]


def test_request_is_listed_in_both_directions(client, driver, other):
    send_request(client, other.id)

    assert list_ids(client.get("/friends/requests?direction=outgoing")) == [other.id]
    assert list_ids(other.client.get("/friends/requests")) == [str(driver.id)]
    assert list_ids(client.get("/friends")) == []


def test_accepting_lists_each_as_the_others_friend(client, driver, other):
    send_request(client, other.id)

    other.client.post(f"/friends/{driver.id}/accept")

    assert list_ids(client.get("/friends")) == [other.id]
    assert list_ids(other.client.get("/friends")) == [str(driver.id)]


def test_requester_cannot_accept(client, other):
    send_request(client, other.id)

    assert client.post(f"/friends/{other.id}/accept").status_code == 404


def test_repeated_request_notifies_once(client, other, providers):
    send_request(client, other.id)
    send_request(client, other.id)

    assert len(list_pushes(providers, other.id)) == 1


def test_request_reaches_the_open_socket(client, other):
    socket = connect_socket(other.client)

    send_request(client, other.id)

    assert len(socket.list_payloads("friends.changed")) == 1


def test_simultaneous_requests_make_one_friendship(client, driver, other):
    driver_id = driver.id

    run_concurrently(
        [lambda: send_request(client, other.id), lambda: send_request(other.client, driver_id)]
    )

    assert list_ids(client.get("/friends")) == [other.id]


def test_unverified_driver_cannot_send_a_request(client, driver):
    unverified = create_signed_in_driver(verification=VerificationState.PENDING)

    assert get_error(send_request(unverified.client, driver.id)) == (403, "verification_required")
    assert get_relationship(client, unverified.id) == "none"


def test_unverified_driver_cannot_be_asked(client):
    unverified = create_signed_in_driver(verification=VerificationState.NONE)

    assert get_error(send_request(client, unverified.id)) == (409, "driver_not_verified")


def test_driver_cannot_befriend_or_block_own_account(client, driver):
    assert send_request(client, driver.id).status_code == 422
    assert client.put(f"/blocks/{driver.id}").status_code == 422


def test_cancelled_request_leaves_no_notification(client, other):
    send_request(client, other.id)

    client.delete(f"/friends/{other.id}")

    assert list_ids(other.client.get("/friends/requests")) == []
    assert list_ids(other.client.get("/notifications")) == []


def test_declined_request_can_be_repeated_only_after_a_week(client, driver, other):
    send_request(client, other.id)
    other.client.post(f"/friends/{driver.id}/decline")
    client.delete(f"/friends/{other.id}")

    assert get_error(send_request(client, other.id)) == (429, "friend_request_too_soon")
    with time_machine.travel(get_current_time() + timedelta(days=7)):
        assert send_request(client, other.id).json["relationship"] == "outgoing"


def test_driver_who_declined_can_ask_at_once(client, driver, other):
    send_request(client, other.id)
    other.client.post(f"/friends/{driver.id}/decline")

    assert send_request(other.client, driver.id).json["relationship"] == "outgoing"


def test_removal_ends_the_friendship_for_both(client, driver):
    friend = create_friend(driver)

    friend.client.delete(f"/friends/{driver.id}")

    assert get_relationship(client, friend.id) == "none"


def test_block_hides_each_from_the_other(client, driver):
    friend = create_friend(driver)

    client.put(f"/blocks/{friend.id}")

    assert client.get(f"/friends/{friend.id}").status_code == 404
    assert send_request(friend.client, driver.id).status_code == 404


def test_only_the_blocker_lists_and_lifts_a_block(client, driver, other):
    client.put(f"/blocks/{other.id}")

    other.client.delete(f"/blocks/{driver.id}")

    assert list_ids(client.get("/blocks")) == [other.id]
    assert list_ids(other.client.get("/blocks")) == []


def test_unblocking_does_not_restore_the_friendship(client, driver):
    friend = create_friend(driver)
    client.put(f"/blocks/{friend.id}")

    client.delete(f"/blocks/{friend.id}")

    assert get_relationship(client, friend.id) == "none"


def test_friends_are_paged_by_name(client, driver):
    cole, abe, bev = (create_friend(driver, display_name=name) for name in ("Cole", "abe", "Bev"))

    first_page = client.get("/friends?limit=2")
    second_page = client.get(f"/friends?cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) + list_ids(second_page) == [abe.id, bev.id, cole.id]
    assert first_page.json["totalCount"] == 3


def test_search_treats_wildcards_as_text(client, driver):
    create_friend(driver, display_name="Bev")
    friend = create_friend(driver, display_name="100%_Diesel")

    assert list_ids(client.get("/friends", query_string={"q": "%_d"})) == [friend.id]


def test_concurrent_acceptances_all_count_toward_the_badge(client, driver):
    requester_ids = [UserFactory().id for _ in range(8)]
    for requester_id in requester_ids:
        FriendshipFactory(requester_id=requester_id, addressee_id=driver.id, status="pending")

    run_concurrently(
        [partial(client.post, f"/friends/{requester_id}/accept") for requester_id in requester_ids]
    )

    badges = {badge["id"]: badge for badge in client.get("/badges").json["items"]}
    assert badges["convoy"]["progress"] == 8
