import pytest

from tests.support.clients import list_error_fields


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b'"text"', b"\xff\xfe", b'{"name": "\\ud800"}'])
def test_malformed_body_is_a_422_that_names_the_body(client, body):
    response = client.post("/truck-profiles", data=body, content_type="application/json")

    assert (response.status_code, list_error_fields(response)) == (422, ["body"])


def test_oversized_body_is_refused(client):
    response = client.patch("/me", json={"displayName": "x" * 300_000})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


def test_unknown_path_has_the_common_error_body(anonymous_client):
    assert anonymous_client.get("/missing").json["code"] == "not_found"


def test_unexpected_error_reveals_nothing(client, monkeypatch):
    def raise_error(user):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("haulpost.services.trucks.list_truck_profiles", raise_error)

    response = client.get("/truck-profiles")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
