from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.reports import ContentReport
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.locations import LocationFactory, LocationReportFactory
from tests.support.clients import create_client, list_error_fields, run_concurrently

FULL = {"kind": "parking", "level": "full"}


@pytest.fixture
def location(app_context):
    return LocationFactory()


def post_report(client, location, body, **options):
    return client.post(f"/locations/{location.id}/reports", json=body, **options)


def get_detail(client, location):
    return client.get(f"/locations/{location.id}").json


def format_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


@pytest.mark.parametrize(
    ("field", "value", "age_minutes", "is_shown"),
    [
        ("parking", {"level": "few"}, 119, True),
        ("parking", {"level": "few"}, 121, False),
        ("scale", {"status": "open"}, 59, True),
        ("scale", {"status": "open"}, 61, False),
    ],
)
def test_status_expires(client, location, field, value, age_minutes, is_shown):
    observed_at = get_current_time() - timedelta(minutes=age_minutes)
    LocationReportFactory(location_id=location.id, observed_at=observed_at, **value)

    assert (get_detail(client, location)[field] is not None) is is_shown


@pytest.mark.parametrize(("age_hours", "expected"), [(47, False), (49, True)])
def test_price_becomes_stale(client, location, age_hours, expected):
    body = {"kind": "fuel", "dieselPerGal": 3.89, "observedAt": format_time(hours=-age_hours)}
    post_report(client, location, body)

    assert get_detail(client, location)["fuel"]["isStale"] is expected


def test_report_observed_three_hours_ago_leaves_the_status_unknown(client, location):
    post_report(client, location, {**FULL, "observedAt": format_time(hours=-3)})

    assert get_detail(client, location)["parking"] is None


def test_late_report_does_not_replace_a_newer_observation(client, location):
    LocationReportFactory(location_id=location.id, level="many")

    post_report(client, location, {**FULL, "observedAt": format_time(minutes=-30)})

    assert get_detail(client, location)["parking"]["level"] == "many"


def test_future_observation_is_clamped_to_now(client, location):
    response = post_report(client, location, {**FULL, "observedAt": format_time(days=1)})

    assert datetime.fromisoformat(response.json["observedAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("price", "expected"),
    [(3.89, 3.89), ("$3.89", 3.89), ("3,89", 3.89), ("3.899", 3.899), (2, 2), ("9.99", 9.99)],
)
def test_price_is_accepted(client, location, price, expected):
    post_report(client, location, {"kind": "fuel", "dieselPerGal": price})

    assert get_detail(client, location)["fuel"]["dieselPerGal"] == expected


@pytest.mark.parametrize("price", ["1.999", 9.999, 12.50, "cheap", "NaN"])
def test_price_out_of_range_is_refused(client, location, price):
    response = post_report(client, location, {"kind": "fuel", "dieselPerGal": price})

    assert list_error_fields(response) == ["dieselPerGal"]


@pytest.mark.parametrize("body", [{"kind": "parking"}, {**FULL, "status": "open"}])
def test_report_needs_exactly_the_value_of_its_kind(client, location, body):
    assert post_report(client, location, body).status_code == 422


def test_report_earns_three_points(client, location):
    assert post_report(client, location, FULL).json["pointsEarned"] == 3


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 429), (16, 201)])
def test_second_report_waits_fifteen_minutes(client, location, minutes, expected_status):
    post_report(client, location, FULL)

    with time_machine.travel(timedelta(minutes=minutes)):
        assert post_report(client, location, FULL).status_code == expected_status


def test_interval_is_per_kind_location_and_driver(client, location):
    post_report(client, location, FULL)

    responses = [
        post_report(client, location, {"kind": "scale", "status": "open"}),
        post_report(client, LocationFactory(), FULL),
        post_report(create_client(UserFactory()), location, FULL),
    ]

    assert [response.status_code for response in responses] == [201, 201, 201]


def test_concurrent_reports_count_once(client, location):
    responses = run_concurrently([lambda: post_report(client, location, FULL)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]


def test_retry_with_the_same_key_is_not_refused(client, location):
    first, second = (
        post_report(client, location, FULL, headers={"Idempotency-Key": "one"}) for _ in range(2)
    )

    assert (second.status_code, second.json) == (201, first.json)


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"kind": "scale", "status": "closed"}, 201),
        ({"kind": "scale", "status": "bypass"}, 422),
        (FULL, 422),
    ],
)
def test_wash_takes_only_open_and_closed(client, body, expected_status):
    wash = LocationFactory(type="truck_wash")

    assert post_report(client, wash, body).status_code == expected_status


def test_problem_goes_to_the_moderators(client, location):
    client.post(f"/locations/{location.id}/problems", json={"reason": "Closed for good"})

    report = db.session.scalars(select(ContentReport)).one()
    assert (report.target_type, report.target_id) == ("location", location.id)


@pytest.mark.parametrize(
    ("hours", "utc_time", "expected"),
    [
        ("08:00-17:00", datetime(2027, 1, 12, 23, 30, tzinfo=UTC), "open"),  # 17:30 Central
        ("08:00-17:00", datetime(2027, 1, 13, 0, 30, tzinfo=UTC), "closed"),
        ("Mo 18:00-02:00", datetime(2027, 1, 12, 8, tzinfo=UTC), "open"),  # Tuesday 01:00
        ("call ahead", datetime(2027, 1, 12, 8, tzinfo=UTC), "unknown"),
        ('"call ahead"', datetime(2027, 1, 12, 8, tzinfo=UTC), "unknown"),
        (None, datetime(2027, 1, 12, 8, tzinfo=UTC), "unknown"),
    ],
)
def test_hours_are_read_in_the_wyoming_shops_zone(driver, hours, utc_time, expected):
    shop = LocationFactory(lat=41.31, lng=-105.59, hours=hours)

    with time_machine.travel(utc_time):
        assert get_detail(create_client(driver), shop)["openState"] == expected


def add_history(location, count, local_hour, level):
    user_id = UserFactory().id
    today = get_current_time().astimezone(ZoneInfo(location.time_zone)).replace(hour=local_hour)
    for days in range(1, count + 1):
        observed_at = today - timedelta(days=days)
        LocationReportFactory(
            location_id=location.id, user_id=user_id, level=level, observed_at=observed_at
        )


def test_typical_parking_is_by_local_hour(client, location):
    add_history(location, 6, 12, "many")
    add_history(location, 6, 21, "full")

    typical = get_detail(client, location)["typicalParking"]

    levels = [typical["hours"][hour] and typical["hours"][hour]["level"] for hour in (4, 12, 21)]
    assert (typical["reportCount"], levels) == (12, [None, "many", "full"])


def test_typical_parking_is_absent_with_too_few_reports(client, location):
    add_history(location, 11, 21, "full")

    assert get_detail(client, location)["typicalParking"] is None
