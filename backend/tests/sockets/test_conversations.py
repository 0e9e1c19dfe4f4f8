from datetime import timedelta

import pytest
import time_machine

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, VerificationState
from haulpost.utils.clock import get_current_time
from tests.support.conversations import (
    build_message,
    create_group,
    get_messages,
    list_bodies,
    open_direct_conversation,
)
from tests.support.friends import create_friend, create_signed_in_driver, list_pushes
from tests.support.sockets import connect_socket

EVENT_NAMES = ["message.send", "read.receipt", "typing"]


@pytest.fixture
def friend(driver):
    return create_friend(driver)


@pytest.fixture
def event(client, friend):
    """A payload that is valid for each of EVENT_NAMES."""
    return build_message(conversationId=open_direct_conversation(client, friend), sequence=1)


@pytest.fixture
def socket(client):
    return connect_socket(client)


def test_acknowledged_message_is_stored_and_delivered(socket, friend, event):
    friend_socket = connect_socket(friend.client)

    message = socket.emit("message.send", event)["data"]

    assert friend_socket.list_payloads("message.new") == [message]
    assert get_messages(friend.client, event["conversationId"]).json["items"] == [message]


def test_repeat_returns_the_first_message_and_pushes_once(socket, friend, event, providers):
    assert socket.emit("message.send", event) == socket.emit("message.send", event)
    assert len(list_pushes(providers, friend.id)) == 1


def test_connected_member_gets_no_push(socket, friend, event, providers):
    connect_socket(friend.client)

    socket.emit("message.send", event)

    assert list_pushes(providers, friend.id) == []


def test_disconnected_member_gets_a_push(socket, driver, friend, event, providers):
    connect_socket(friend.client).disconnect()

    socket.emit("message.send", event)

    [push] = list_pushes(providers, friend.id)
    assert (push["title"], push["body"]) == (driver.display_name, "Hello")
    assert push["data"] == {"path": f"/chats/{event['conversationId']}"}


def test_member_whose_worker_died_gets_a_push(socket, friend, event, providers):
    connect_socket(friend.client)

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        socket.emit("message.send", event)

    assert len(list_pushes(providers, friend.id)) == 1


def test_receipt_reaches_the_sender_once(socket, friend, event):
    socket.emit("message.send", event)
    friend_socket = connect_socket(friend.client)

    friend_socket.emit("read.receipt", event)
    friend_socket.emit("read.receipt", event)

    [receipt] = socket.list_payloads("read.receipt")
    assert (receipt["userId"], receipt["sequence"]) == (friend.id, 1)


def test_typing_reaches_only_the_others(socket, driver, friend, event):
    friend_socket = connect_socket(friend.client)

    socket.emit("typing", event)

    assert [item["userId"] for item in friend_socket.list_payloads("typing")] == [str(driver.id)]
    assert socket.list_payloads("typing") == []


@pytest.mark.parametrize("name", EVENT_NAMES)
def test_event_of_a_non_member_is_refused(event, name):
    outsider_socket = connect_socket(create_signed_in_driver().client)

    assert outsider_socket.emit(name, event)["error"]["status"] == 404


@pytest.mark.parametrize("name", EVENT_NAMES)
def test_event_after_losing_verification_is_refused(socket, driver, event, name):
    driver.verification = VerificationState.REJECTED
    db.session.commit()

    assert socket.emit(name, event)["error"]["code"] == "verification_required"


@pytest.mark.parametrize("name", EVENT_NAMES)
def test_event_after_a_block_is_refused(socket, driver, friend, event, name):
    friend.client.put(f"/blocks/{driver.id}")

    assert socket.emit(name, event)["error"]["status"] == 404


def test_event_of_a_suspended_account_is_refused(socket, driver, event):
    driver.status = AccountStatus.SUSPENDED
    db.session.commit()

    assert socket.emit("message.send", event)["error"]["status"] == 401


def test_group_message_skips_a_member_with_a_block(socket, client, driver, friend, providers):
    group_id = create_group(client, friend)
    friend.client.put(f"/blocks/{driver.id}")
    friend_socket = connect_socket(friend.client)

    assert "data" in socket.emit("message.send", build_message(conversationId=group_id))
    assert friend_socket.list_payloads("message.new") == []


@pytest.mark.parametrize(
    "changes",
    [
        {"body": "x" * 2001},
        {"body": "x" * 2_000_000},
        {"body": "  "},
        {"body": "a\x00b"},
        {"body": "\ud800"},
        {"body": b"\xff"},
        {"type": "video"},
        {"type": "image"},
        {"type": "location", "lat": 91, "lng": 0},
        {"conversationId": 7},
        {"clientId": None},
    ],
    ids=lambda changes: repr(changes)[:30],
)
def test_invalid_message_gets_an_error_and_the_socket_stays_up(socket, client, event, changes):
    assert socket.emit("message.send", {**event, **changes})["error"]["status"] == 422

    socket.emit("message.send", event)
    assert list_bodies(get_messages(client, event["conversationId"])) == ["Hello"]


@pytest.mark.parametrize("arguments", [(), (None,), ("text",), ([1],), (1, 2, 3)])
def test_payload_that_is_no_object_gets_an_error(socket, arguments):
    assert socket.emit("message.send", *arguments)["error"]["code"] == "invalid_input"
