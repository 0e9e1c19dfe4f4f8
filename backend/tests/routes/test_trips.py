import pytest

from haulpost.providers.routing import NoRoute, UnreachableStop
from tests.factories.accounts import UserFactory
from tests.factories.trucks import TruckProfileFactory
from tests.fakes.routing import FakeRoutingProvider
from tests.support.clients import create_client, list_error_fields
from tests.support.routing import post_route

CHICAGO, DALLAS = (41.85, -87.65), (32.78, -96.8)


@pytest.fixture(autouse=True)
def routing(providers):
    providers.routing = FakeRoutingProvider()
    return providers.routing


def test_provider_receives_the_truck_profile(client, driver, routing):
    post_route(client, driver, [CHICAGO, DALLAS], height_in=150, hazmat=True)

    [(truck, _)] = routing.requests
    assert (truck.height_in, truck.weight_lb, truck.hazmat) == (150, 80_000, True)


def test_planned_route_can_be_reopened(client, driver):
    route = post_route(client, driver, [CHICAGO, DALLAS]).json

    assert client.get(f"/routes/{route['id']}").json == route


def test_another_driver_cannot_open_the_route(client, driver):
    route = post_route(client, driver, [CHICAGO, DALLAS]).json

    assert create_client(UserFactory()).get(f"/routes/{route['id']}").status_code == 404


def test_another_drivers_truck_cannot_be_used(client):
    stops = [{"lat": lat, "lng": lng} for lat, lng in (CHICAGO, DALLAS)]
    body = {"truckProfileId": str(TruckProfileFactory().id), "stops": stops}

    assert client.post("/routes", json=body).status_code == 404


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({}, False),
        ({"height_in": 163}, True),
        ({"weight_lb": 80_001}, True),
        ({"width_in": 103}, True),
    ],
)
def test_oversize_truck_may_need_a_permit(client, driver, columns, expected):
    response = post_route(client, driver, [CHICAGO, DALLAS], **columns)

    assert response.json["mayNeedPermit"] is expected


def test_no_route_is_an_error_without_geometry(client, driver, routing):
    routing.result = NoRoute([])

    response = post_route(client, driver, [CHICAGO, DALLAS])

    assert (response.status_code, response.json["code"]) == (422, "no_compliant_route")
    assert "geometry" not in response.json


def test_unreachable_stop_is_named(client, driver, routing):
    routing.result = UnreachableStop(1)

    assert list_error_fields(post_route(client, driver, [CHICAGO, DALLAS])) == ["stops.1"]


def test_planner_is_unavailable_without_a_provider(client, driver, providers):
    providers.routing = None

    response = post_route(client, driver, [CHICAGO, DALLAS])

    assert (response.status_code, response.json["code"]) == (503, "routing_unavailable")


@pytest.mark.parametrize(
    ("positions", "expected_field"),
    [([CHICAGO], "stops"), ([CHICAGO] * 8, "stops"), ([CHICAGO, (91, 0)], "stops.1.lat")],
)
def test_invalid_stops_name_the_field(client, driver, positions, expected_field):
    assert list_error_fields(post_route(client, driver, positions)) == [expected_field]


def post_trip(client, truck, **options):
    stops = [{"lat": lat, "lng": lng} for lat, lng in (CHICAGO, DALLAS)]
    return client.post("/routes", json={"truckProfileId": str(truck.id), "stops": stops, **options})


def test_weight_and_hazmat_change_for_one_trip_only(client, driver, routing):
    post_trip(client, TruckProfileFactory(user_id=driver.id), weightLb=35_000, hazmat=True)

    [(truck, _)] = routing.requests
    [profile] = client.get("/truck-profiles").json["items"]
    assert (truck.weight_lb, truck.hazmat) == (35_000, True)
    assert (profile["weightLb"], profile["hazmat"]) == (80_000, False)


def test_provider_is_asked_to_avoid_tolls(client, driver, routing):
    post_trip(client, TruckProfileFactory(user_id=driver.id), avoidTolls=True)

    assert routing.avoids_tolls


def test_recent_routes_are_the_drivers_own_newest_first(client, driver):
    other_driver = UserFactory()
    post_route(create_client(other_driver), other_driver, [CHICAGO, DALLAS])
    ids = [post_route(client, driver, [CHICAGO, DALLAS]).json["id"] for _ in range(2)]

    assert [item["id"] for item in client.get("/routes").json["items"]] == ids[::-1]
