from datetime import timedelta

import pytest
import time_machine
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.middleware.rate_limits import limiter
from haulpost.models.accounts import VerificationState
from haulpost.models.nearby import NearbyPosition, NearbyQueryRegion
from haulpost.services.nearby import delete_expired_positions
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position
from haulpost.utils.grid import COLUMNS_PER_DEGREE, ROWS_PER_DEGREE, snap_to_grid
from tests.factories.friends import BlockFactory
from tests.support.clients import create_client
from tests.support.friends import create_friend, create_signed_in_driver, get_error

ORIGIN = Position(39.1312, -88.5581)
MILES_PER_DEGREE = 69.09

fractions = st.floats(0.001, 0.999)
offsets = st.floats(-0.45, 0.45)


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


def move_north(miles):
    return Position(ORIGIN.lat + miles / MILES_PER_DEGREE, ORIGIN.lng)


def share_position(driver, position):
    driver.client.patch("/me", json={"nearbyVisible": True})
    return driver.client.put("/me/position", json=position._asdict())


def create_visible_driver(miles=5):
    driver = create_signed_in_driver()
    share_position(driver, move_north(miles))
    return driver


def query_nearby(client, position=ORIGIN, **parameters):
    return client.get("/nearby", query_string={**position._asdict(), **parameters})


def list_nearby_ids(client):
    return [item["user"]["id"] for item in query_nearby(client).json["items"]]


def test_new_driver_is_hidden_and_cannot_store_a_position(client):
    response = client.put("/me/position", json=ORIGIN._asdict())

    assert get_error(response) == (409, "nearby_hidden")


def test_unverified_driver_cannot_become_visible(app_context):
    unverified = create_signed_in_driver(verification=VerificationState.NONE)

    response = unverified.client.patch("/me", json={"nearbyVisible": True})

    assert get_error(response) == (403, "verification_required")


def test_drivers_within_25_miles_are_listed_nearest_first_in_whole_miles(client):
    for miles in (27, 23, 0, 9):
        create_visible_driver(miles)

    assert [item["distanceMi"] for item in query_nearby(client).json["items"]] == [1, 9, 23]


def test_pages_cover_drivers_who_share_a_cell_once(client):
    expected_ids = sorted(create_visible_driver().id for _ in range(3))

    first_page = query_nearby(client, limit=2).json
    second_page = query_nearby(client, cursor=first_page["nextCursor"]).json

    items = first_page["items"] + second_page["items"]
    assert [item["user"]["id"] for item in items] == expected_ids


def test_friend_is_marked(client, driver):
    share_position(create_friend(driver), move_north(2))
    create_visible_driver(8)

    assert [item["isFriend"] for item in query_nearby(client).json["items"]] == [True, False]


def test_viewer_is_not_listed(app_context):
    assert list_nearby_ids(create_visible_driver().client) == []


def test_only_the_cell_is_stored(app_context):
    share_position(create_signed_in_driver(), ORIGIN)

    stored = db.session.execute(select(NearbyPosition.lat, NearbyPosition.lng)).one()
    assert tuple(stored) == snap_to_grid(ORIGIN) != ORIGIN


def test_hiding_erases_the_position(app_context):
    create_visible_driver().client.patch("/me", json={"nearbyVisible": False})

    assert db.session.scalar(select(NearbyPosition)) is None


def test_driver_is_hidden_after_two_hours(client, clock):
    other = create_visible_driver()

    clock.shift(timedelta(hours=2))
    assert list_nearby_ids(client) == [other.id]
    clock.shift(timedelta(seconds=1))
    assert list_nearby_ids(client) == []


def test_expired_position_is_deleted(app_context, clock):
    create_visible_driver()
    clock.shift(timedelta(hours=3))

    delete_expired_positions()

    assert db.session.scalar(select(NearbyPosition)) is None


def test_position_changes_at_most_every_five_minutes(app_context, clock):
    other = create_visible_driver()

    clock.shift(timedelta(minutes=4))
    assert get_error(share_position(other, ORIGIN)) == (429, "position_update_too_soon")
    clock.shift(timedelta(minutes=1))
    assert share_position(other, ORIGIN).status_code == 204


def test_block_hides_in_both_directions(app_context):
    first, second = create_visible_driver(), create_visible_driver()
    BlockFactory(blocker_id=first.user.id, blocked_id=second.user.id)

    assert list_nearby_ids(first.client) == list_nearby_ids(second.client) == []


def test_jump_faster_than_a_truck_is_refused_on_every_device(client, driver, clock):
    query_nearby(client)
    clock.shift(timedelta(minutes=30))

    response = query_nearby(create_client(driver), move_north(200))

    assert get_error(response) == (429, "position_moved_too_fast")


def test_small_steps_cannot_add_up_to_a_sweep(client, clock):
    responses = [query_nearby(client, move_north(miles)) for miles in range(0, 60, 4)]

    assert get_error(responses[-1]) == (429, "position_moved_too_fast")


def test_truck_at_80_mph_is_never_refused(client, clock):
    status_codes = set()
    for step_index in range(60):
        miles = step_index * 4 / 2**0.5
        position = Position(move_north(miles).lat, ORIGIN.lng + miles / 53)
        status_codes.add(query_nearby(client, position).status_code)
        clock.shift(timedelta(minutes=3))

    assert status_codes == {200}


def test_travel_check_stores_only_a_coarse_region(client):
    query_nearby(client)

    stored = db.session.execute(select(NearbyQueryRegion.lat, NearbyQueryRegion.lng)).one()
    assert tuple(stored) == (39.2, -88.6)


def test_queries_are_rate_limited(client):
    responses = [query_nearby(client) for _ in range(31)]

    assert get_error(responses[-1]) == (429, "rate_limited")


@settings(max_examples=25, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    row=st.integers(25 * ROWS_PER_DEGREE, 65 * ROWS_PER_DEGREE),
    column=st.integers(-150 * COLUMNS_PER_DEGREE, -67 * COLUMNS_PER_DEGREE),
    spots=st.tuples(st.tuples(fractions, fractions), st.tuples(fractions, fractions)),
    viewer_offset=st.tuples(offsets, offsets),
)
def test_two_positions_in_one_cell_give_identical_responses(
    app_context, clock, row, column, spots, viewer_offset
):
    limiter.reset()
    subject, viewer = create_signed_in_driver(), create_signed_in_driver()
    viewer_position = Position(
        row / ROWS_PER_DEGREE + viewer_offset[0], column / COLUMNS_PER_DEGREE + viewer_offset[1]
    )

    bodies = []
    for north, east in spots:
        position = Position((row + north) / ROWS_PER_DEGREE, (column + east) / COLUMNS_PER_DEGREE)
        assert share_position(subject, position).status_code == 204
        bodies.append(query_nearby(viewer.client, viewer_position).json["items"])
        subject.client.patch("/me", json={"nearbyVisible": False})

    assert bodies[0] == bodies[1]
