import logging

import httpx
import pytest
from sqlalchemy import text

from haulpost.extensions import db
from haulpost.schemas.common import PositionRequest
from tests.support.logs import read_log_lines

LATITUDE = "41.2345"


def insert_incomplete_row(*arguments):
    db.session.execute(text("INSERT INTO nearby_positions (lat) VALUES (:lat)"), {"lat": 41.2345})


def cast_invalid_value(*arguments):
    db.session.execute(text(f"SELECT CAST('{LATITUDE}' AS uuid)"))


def validate_incomplete_position(*arguments):
    PositionRequest.model_validate({"lat": LATITUDE})


def raise_http_status_error(*arguments):
    request = httpx.Request("GET", "http://weather.test", params={"latitude": LATITUDE})
    httpx.Response(500, request=request).raise_for_status()


@pytest.fixture
def log_failure(client, monkeypatch, capsys):
    """Returns the response and the log of a request whose service is `function`."""

    def send_request(function):
        monkeypatch.setattr("haulpost.services.trucks.list_truck_profiles", function)
        return client.get("/truck-profiles"), read_log_lines(capsys)

    return send_request


@pytest.mark.parametrize(
    "function",
    [
        insert_incomplete_row,
        cast_invalid_value,
        validate_incomplete_position,
        raise_http_status_error,
    ],
)
def test_exception_is_logged_without_the_values_that_it_quotes(log_failure, function):
    _, [error_line, _] = log_failure(function)

    assert LATITUDE not in str(error_line)


def test_exception_is_logged_with_its_types_and_stack(log_failure):
    _, [error_line, _] = log_failure(insert_incomplete_row)

    assert error_line["error"][1] == "psycopg.errors.NotNullViolation: user_id"
    assert any(frame.endswith("insert_incomplete_row") for frame in error_line["stack"])


def test_every_line_of_a_request_has_its_id(log_failure):
    response, lines = log_failure(cast_invalid_value)

    assert [line["request_id"] for line in lines] == [response.headers["X-Request-Id"]] * 2


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (
            f"Error handling request GET /nearby?lat={LATITUDE}",
            "Error handling request GET /nearby",
        ),
        ("Invalid request from ip=127.0.0.1: Invalid header: 'Bearer abc'", "Invalid request"),
        (f"Task exception\nfuture: <Task exception=KeyError({LATITUDE})>", "Task exception"),
    ],
)
def test_library_message_omits_what_it_quotes(app, capsys, message, expected):
    logging.getLogger("gunicorn.error").warning(message)

    assert [line["event"] for line in read_log_lines(capsys)] == [expected]
