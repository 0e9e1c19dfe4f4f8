import pytest
from sqlalchemy import delete

from haulpost.extensions import db
from haulpost.models.auth import AuthToken
from haulpost.services.auth import revoke_all_tokens
from haulpost.services.realtime import publish_event, socket_server
from haulpost.sockets.lifecycle import renew_local_connections
from tests.factories.accounts import UserFactory
from tests.support.clients import create_client
from tests.support.sockets import SocketClient, connect_socket


@pytest.mark.parametrize("credentials", [None, {"token": "unknown"}, {"token": 7}, ["token"]])
def test_socket_without_a_valid_token_is_refused(app_context, credentials):
    assert not SocketClient(credentials).is_connected


def test_sign_out_closes_only_that_devices_socket(client, driver):
    socket, other_socket = connect_socket(client), connect_socket(create_client(driver))

    client.post("/auth/logout")

    assert (socket.is_connected, other_socket.is_connected) == (False, True)


def test_revoking_all_tokens_closes_every_socket(client, driver):
    sockets = [connect_socket(client), connect_socket(create_client(driver))]

    revoke_all_tokens(driver)
    db.session.commit()

    assert not any(socket.is_connected for socket in sockets)


def test_renewal_closes_a_socket_whose_revocation_was_missed(client):
    socket = connect_socket(client)
    db.session.execute(delete(AuthToken))

    renew_local_connections()

    assert not socket.is_connected


def test_renewal_keeps_a_valid_socket(client):
    socket = connect_socket(client)

    renew_local_connections()

    assert socket.is_connected


def test_event_reaches_only_the_addressed_driver(client, driver):
    socket, other_socket = connect_socket(client), connect_socket(create_client(UserFactory()))

    publish_event("sample", {"number": 1}, [driver.id])
    publish_event("sample", {"number": 2}, [])
    db.session.commit()

    assert socket.list_payloads("sample") == [{"number": 1}]
    assert other_socket.list_payloads("sample") == []


def test_event_of_a_rolled_back_transaction_is_dropped(client, driver):
    socket = connect_socket(client)
    db.session.refresh(driver)

    publish_event("sample", {}, [driver.id])
    db.session.rollback()
    db.session.commit()

    assert socket.list_payloads("sample") == []


def test_unknown_event_gets_an_error_acknowledgement(client):
    assert connect_socket(client).emit("no.such.event", {})["error"]["status"] == 404


def test_event_is_published_without_a_database_connection(driver, monkeypatch):
    connection_counts = []

    def count_connections(*arguments, **options):
        connection_counts.append(db.engine.pool.checkedout())

    monkeypatch.setattr(socket_server.server, "emit", count_connections)
    db.session.refresh(driver)

    publish_event("friends.changed", {}, [driver.id])
    db.session.commit()

    assert connection_counts == [0]
