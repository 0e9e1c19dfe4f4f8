import uuid
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from haulpost.models.accounts import VerificationState
from haulpost.services.meetups import send_reminder
from tests.factories.locations import LocationFactory
from tests.support.clients import list_error_fields
from tests.support.friends import (
    create_friend,
    create_signed_in_driver,
    get_error,
    list_ids,
    list_pushes,
)
from tests.support.sockets import connect_socket
from tests.support.tasks import run_due_tasks

START_TIME = datetime(2027, 1, 13, 1, 30, tzinfo=UTC)
DENVER = {"lat": 39.74, "lng": -104.99}


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_TIME - timedelta(days=1), tick=False) as traveller:
        yield traveller


@pytest.fixture
def invitee(driver):
    return create_friend(driver)


@pytest.fixture
def body(invitee):
    return {
        "title": "Dinner",
        "placeName": "The diner",
        "startsAt": START_TIME.isoformat(),
        "inviteeIds": [invitee.id],
        **DENVER,
    }


@pytest.fixture
def path(client, body):
    return f"/meetups/{client.post('/meetups', json=body).json['id']}"


def list_push_titles(providers, user_id):
    return [push["title"] for push in list_pushes(providers, user_id)]


def test_invitee_gets_a_push_in_the_venues_time(path, invitee, providers):
    [push] = list_pushes(providers, invitee.id)

    assert push["body"] == "Tue, Jan 12, 6:30 PM MST at The diner"
    assert push["data"] == {"path": path}


def test_push_failure_keeps_the_invitation(path, invitee, providers, monkeypatch):
    def fail_to_send(*arguments):
        raise ConnectionError

    monkeypatch.setattr(providers.push, "send", fail_to_send)

    with pytest.raises(ConnectionError):
        run_due_tasks()
    assert invitee.client.get(path).status_code == 200


def test_start_has_the_venues_offset(client, path):
    meetup = client.get(path).json

    assert meetup["startsAt"] == "2027-01-12T18:30:00-07:00"
    assert meetup["timeZoneAbbreviation"] == "MST"


def test_venue_time_follows_daylight_saving(client):
    query = {**DENVER, "localTime": "2027-07-04T18:30"}

    response = client.get("/meetups/venue-time", query_string=query)

    assert response.json["startsAt"] == "2027-07-04T18:30:00-06:00"


def test_directory_location_gives_the_place(client, body):
    location = LocationFactory(name="Sample Stop")

    meetup = client.post("/meetups", json={**body, "locationId": str(location.id)}).json

    assert (meetup["placeName"], meetup["timeZone"]) == ("Sample Stop", "America/Chicago")


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"startsAt": "2027-01-01T12:00:00Z"}, "startsAt"),
        ({"startsAt": "9999-12-31T23:59:59-12:00"}, "startsAt"),
        ({"startsAt": "2027-02-01T12:00:00"}, "startsAt"),
        ({"title": " "}, "title"),
        ({"inviteeIds": []}, "inviteeIds"),
        ({"lat": None}, "locationId"),
        ({"locationId": "00000000-0000-4000-8000-000000000000"}, "locationId"),
    ],
)
def test_invalid_meetup_names_the_field(client, body, changes, field):
    response = client.post("/meetups", json={**body, **changes})

    assert (response.status_code, list_error_fields(response)) == (422, [field])


def test_non_friend_invitee_refuses_the_whole_meetup(client, body, invitee, providers):
    body["inviteeIds"].append(create_signed_in_driver().id)

    assert get_error(client.post("/meetups", json=body)) == (422, "not_a_friend")
    assert list_pushes(providers, invitee.id) == []


def test_unverified_driver_cannot_host(body):
    unverified = create_signed_in_driver(verification=VerificationState.NONE)

    assert get_error(unverified.client.post("/meetups", json=body)) == (
        403,
        "verification_required",
    )


def test_uninvited_friend_cannot_see_or_answer(driver, path):
    outsider = create_friend(driver).client

    assert outsider.get(path).status_code == 404
    assert outsider.put(f"{path}/response", json={"response": "going"}).status_code == 404
    assert list_ids(outsider.get("/meetups")) == []


def test_response_reaches_the_hosts_socket_and_view(client, path, invitee):
    socket = connect_socket(client)

    invitee.client.put(f"{path}/response", json={"response": "declined"})

    assert len(socket.list_payloads("meetup.changed")) == 1
    responses = [item["response"] for item in client.get(path).json["participants"]]
    assert responses == ["going", "declined"]


def test_list_counts_who_is_going(path, invitee):
    invitee.client.put(f"{path}/response", json={"response": "going"})

    [item] = invitee.client.get("/meetups").json["items"]
    assert (item["goingCount"], item["ownResponse"]) == (2, "going")


def test_only_the_host_can_edit_or_cancel(path, body, invitee):
    assert get_error(invitee.client.put(path, json=body)) == (403, "host_required")
    assert get_error(invitee.client.post(f"{path}/cancel")) == (403, "host_required")


def test_edit_notifies_invitees(client, path, body, invitee, providers):
    client.put(path, json={**body, "title": "Breakfast"})

    assert list_push_titles(providers, invitee.id)[1:] == ["Changed: Breakfast"]


def test_saving_without_a_change_notifies_nobody(client, path, body, invitee, providers):
    client.put(path, json=body)

    assert len(list_pushes(providers, invitee.id)) == 1


def test_edit_replaces_the_invitees(client, driver, path, body, invitee):
    replacement = create_friend(driver)

    client.put(path, json={**body, "inviteeIds": [replacement.id]})

    assert replacement.client.get(path).status_code == 200
    assert invitee.client.get(path).status_code == 404


def test_cancelling_notifies_once(client, path, invitee, providers):
    client.post(f"{path}/cancel")
    client.post(f"{path}/cancel")

    assert list_push_titles(providers, invitee.id)[1:] == ["Cancelled: Dinner"]


def test_cancelled_meetup_takes_no_response(client, path, invitee):
    client.post(f"{path}/cancel")

    response = invitee.client.put(f"{path}/response", json={"response": "going"})

    assert get_error(response) == (409, "meetup_closed")


def test_reminder_is_sent_an_hour_before(path, invitee, providers, clock):
    clock.move_to(START_TIME - timedelta(minutes=61))
    assert list_push_titles(providers, invitee.id)[1:] == []
    clock.move_to(START_TIME - timedelta(minutes=60))
    assert list_push_titles(providers, invitee.id)[1:] == ["In an hour: Dinner"]


def test_moving_the_time_back_and_forth_reminds_once(client, driver, path, body, providers, clock):
    client.put(path, json={**body, "startsAt": (START_TIME - timedelta(hours=5)).isoformat()})
    client.put(path, json=body)

    clock.move_to(START_TIME - timedelta(hours=6))
    assert list_push_titles(providers, driver.id) == []
    clock.move_to(START_TIME - timedelta(hours=1))
    assert list_push_titles(providers, driver.id) == ["In an hour: Dinner"]


def test_invitee_who_declined_gets_no_reminder(path, invitee, providers, clock):
    invitee.client.put(f"{path}/response", json={"response": "declined"})

    clock.move_to(START_TIME - timedelta(hours=1))

    assert len(list_pushes(providers, invitee.id)) == 1


def test_meetup_becomes_past_three_hours_after_its_start(client, path, clock):
    clock.move_to(START_TIME + timedelta(hours=3, minutes=1))

    assert list_ids(client.get("/meetups")) == []
    assert len(list_ids(client.get("/meetups?period=past"))) == 1


def test_block_with_the_host_hides_the_meetup_and_its_changes(client, path, invitee, providers):
    client.put(f"/blocks/{invitee.id}")

    client.post(f"{path}/cancel")

    assert invitee.client.get(path).status_code == 404
    assert len(list_pushes(providers, invitee.id)) == 1


def test_group_chat_is_one_group_of_all_participants(client, path, invitee):
    group = client.put(f"{path}/conversation").json

    assert (group["name"], len(group["members"])) == ("Dinner", 2)
    assert invitee.client.put(f"{path}/conversation").json["id"] == group["id"]


def test_group_chat_follows_the_invitation_list(client, driver, path, body, invitee):
    group_path = f"/conversations/{client.put(f'{path}/conversation').json['id']}"
    replacement = create_friend(driver)

    client.put(path, json={**body, "inviteeIds": [replacement.id]})

    assert replacement.client.get(group_path).status_code == 200
    assert invitee.client.get(group_path).status_code == 404


def test_reminder_is_sent_when_its_task_runs_a_second_early(path, invitee, providers, clock):
    clock.move_to(START_TIME - timedelta(hours=1, seconds=1))

    send_reminder(uuid.UUID(path.removeprefix("/meetups/")))

    assert list_push_titles(providers, invitee.id)[1:] == ["In an hour: Dinner"]


@pytest.mark.parametrize(
    ("period", "elapsed_days", "expected_order"), [("upcoming", 0, [0, 1]), ("past", 5, [1, 0])]
)
def test_pages_follow_the_order_of_their_period(
    client, body, clock, period, elapsed_days, expected_order
):
    start_times = [(START_TIME + timedelta(days=days)).isoformat() for days in (0, 1)]
    ids = [client.post("/meetups", json={**body, "startsAt": t}).json["id"] for t in start_times]
    clock.shift(timedelta(days=elapsed_days))

    first_page = client.get(f"/meetups?period={period}&limit=1")
    second_page = client.get(f"/meetups?period={period}&cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) + list_ids(second_page) == [ids[index] for index in expected_order]
