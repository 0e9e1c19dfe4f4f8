"""The gateway adapter against a stub of Gorush's POST /api/push in sync mode."""

import json
import threading

import httpx
import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from haulpost.extensions import db
from haulpost.providers.push import GorushPushSender, PushDeliveryError
from tests.factories.accounts import UserFactory
from tests.support.clients import create_client


class GatewayStub:
    def __init__(self):
        self.notifications = []
        self.errors_by_token = {}
        self.status = 200

    @Request.application
    def __call__(self, request):
        if (request.method, request.path) != ("POST", "/api/push"):
            return Response(status=404)
        self.notifications += request.json["notifications"]
        tokens = [token for item in request.json["notifications"] for token in item["tokens"]]
        logs = [
            {"type": "failed-push", "token": "*" * len(token), "error": self.errors_by_token[token]}
            for token in tokens
            if token in self.errors_by_token
        ]
        body = {"counts": len(tokens), "logs": logs, "success": "ok"}
        return Response(json.dumps(body), status=self.status, mimetype="application/json")

    def list_tokens(self):
        return sorted(token for item in self.notifications for token in item["tokens"])


@pytest.fixture
def gateway():
    return GatewayStub()


@pytest.fixture
def send_push(gateway, driver):
    server = make_server("127.0.0.1", 0, gateway)
    threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    sender = GorushPushSender(f"http://127.0.0.1:{server.port}")

    def send_push():
        sender.send(driver.id, "Dinner", "You’re invited", {"path": "meetups/1"})
        db.session.commit()

    yield send_push
    server.shutdown()


def register_device(user, token, platform="ios"):
    client = create_client(user)
    client.put("/me/push-token", json={"platform": platform, "token": token})
    return client


def test_ios_notification_has_the_content_and_the_topic(send_push, gateway, driver):
    register_device(driver, "apns-token")

    send_push()

    expected_fields = {
        "tokens": ["apns-token"],
        "platform": 1,
        "topic": "com.haulpost.app",
        "title": "Dinner",
        "message": "You’re invited",
        "data": {"body": {"path": "meetups/1"}},
    }
    assert expected_fields.items() <= gateway.notifications[0].items()


def test_android_notification_has_no_topic(send_push, gateway, driver):
    register_device(driver, "fcm-token", "android")

    send_push()

    assert [(item["platform"], "topic" in item) for item in gateway.notifications] == [(2, False)]


def test_sign_out_drops_only_that_devices_token(send_push, gateway, driver):
    register_device(driver, "kept")
    register_device(driver, "dropped").post("/auth/logout")

    send_push()

    assert gateway.list_tokens() == ["kept"]


def test_token_moves_to_the_next_account_on_the_phone(send_push, gateway, driver):
    register_device(driver, "shared-phone")
    register_device(UserFactory(), "shared-phone")

    send_push()

    assert gateway.list_tokens() == []


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
def test_invalid_token_is_not_used_again(send_push, gateway, driver, error):
    register_device(driver, "stale")
    gateway.errors_by_token["stale"] = error

    send_push()
    send_push()

    assert gateway.list_tokens() == ["stale"]


def test_temporary_failure_raises_after_trying_every_device(send_push, gateway, driver):
    register_device(driver, "first")
    register_device(driver, "second")
    gateway.errors_by_token["first"] = "ServiceUnavailable"

    with pytest.raises(PushDeliveryError, match="ServiceUnavailable"):
        send_push()
    assert gateway.list_tokens() == ["first", "second"]


def test_gateway_error_raises(send_push, gateway, driver):
    register_device(driver, "token")
    gateway.status = 503

    with pytest.raises(httpx.HTTPStatusError):
        send_push()
