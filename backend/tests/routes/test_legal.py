from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.locations import LocationFactory
from tests.support.clients import create_client
from tests.support.tasks import run_due_tasks


@pytest.fixture
def provider(app_context):
    return LocationFactory(type="legal", name="Example Law", email="intake@example.com")


def send_request(client, provider, **fields):
    body = {
        "locationId": provider.id,
        "topic": "ticket",
        "message": "Cited in <b>Ohio</b>.",
        "contactPhone": "(217) 555-0142",
        **fields,
    }
    return client.post("/legal-requests", json=body)


def list_statuses(client):
    return [item["status"] for item in client.get("/legal-requests").json["items"]]


def test_provider_list_says_who_accepts_requests_without_the_address(client, provider):
    LocationFactory(type="legal", name="Phone Only")
    LocationFactory(type="truck_stop")

    response = client.get("/legal-providers")

    assert [item["acceptsRequests"] for item in response.json["items"]] == [True, False]
    assert provider.email not in response.text


def test_request_is_emailed_to_the_provider(client, provider, providers):
    send_request(client, provider)

    run_due_tasks()

    [email] = providers.email.outbox.read_messages()
    assert email["recipient"] == provider.email
    assert "(217) 555-0142" in email["body"]
    assert "Cited in <b>Ohio</b>." in email["body"]


def test_email_omits_the_sign_in_address(client, driver, provider, providers):
    send_request(client, provider)

    run_due_tasks()

    assert driver.email not in providers.email.outbox.read_messages()[0]["body"]


def test_request_is_queued_and_then_sent(client, provider):
    send_request(client, provider)
    statuses_before = list_statuses(client)

    run_due_tasks()

    assert (statuses_before, list_statuses(client)) == (["queued"], ["sent"])


@pytest.mark.parametrize(("failure_count", "expected_status"), [(3, "sent"), (4, "failed")])
def test_delivery_is_tried_four_times(
    client, provider, providers, time_machine, failure_count, expected_status
):
    time_machine.move_to("2026-03-01T00:00Z")
    providers.email.send = Mock(side_effect=[OSError()] * failure_count + [None])
    send_request(client, provider)

    for _ in range(5):
        run_due_tasks()
        time_machine.shift(timedelta(hours=1))

    assert list_statuses(client) == [expected_status]


@pytest.mark.parametrize("phone", ["2175550142", "+1 217-555-0142", "217.555.0142"])
def test_phone_number_is_accepted_as_typed(client, provider, phone):
    assert send_request(client, provider, contactPhone=phone).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [{"contactPhone": None}, {"contactPhone": "555"}, {"message": " "}, {"topic": "divorce"}],
)
def test_invalid_request_is_refused(client, provider, fields):
    assert send_request(client, provider, **fields).status_code == 422


def test_request_to_a_provider_without_an_address_is_refused(client):
    response = send_request(client, LocationFactory(type="legal"))

    assert response.json["code"] == "provider_has_no_email"


def test_request_to_another_type_of_location_is_refused(client):
    assert send_request(client, LocationFactory(email="shop@example.com")).status_code == 404


def test_eleventh_request_in_an_hour_is_refused(client, provider):
    status_codes = [send_request(client, provider).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]


def test_requests_belong_to_one_driver(client, provider):
    send_request(client, provider)

    assert list_statuses(create_client(UserFactory())) == []
