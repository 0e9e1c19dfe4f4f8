import socket

import pytest
from flask import Flask
from flask_limiter import Limiter

from haulpost.middleware import rate_limits
from tests.support.clients import run_concurrently


@pytest.fixture
def client_with_stalled_redis(settings, monkeypatch):
    """Its Redis accepts connections and never answers."""
    limiter = Limiter(rate_limits.get_client_key, default_limits=["10 per minute"])
    monkeypatch.setattr(rate_limits, "limiter", limiter)
    monkeypatch.setattr(rate_limits, "REDIS_TIMEOUT_SECONDS", 0.2)
    app = Flask(__name__)
    app.add_url_rule("/", "index", lambda: "")
    with socket.create_server(("127.0.0.1", 0)) as server:
        redis_url = f"redis://127.0.0.1:{server.getsockname()[1]}"
        rate_limits.register_rate_limits(app, settings.model_copy(update={"redis_url": redis_url}))
        yield app.test_client()


def test_concurrent_requests_succeed_while_redis_is_stalled(client_with_stalled_redis):
    responses = run_concurrently([lambda: client_with_stalled_redis.get("/")] * 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_limits_apply_while_redis_is_stalled(client_with_stalled_redis):
    responses = [client_with_stalled_redis.get("/") for _ in range(11)]

    assert responses[-1].status_code == 429
