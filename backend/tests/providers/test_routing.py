"""The production routing provider on a real Valhalla, through POST /routes."""

import polyline
import pytest

from dev.ports import find_free_port
from haulpost.errors import UnavailableError
from haulpost.extensions import db
from haulpost.providers.routing.valhalla import BASELINE_COSTING, ValhallaClient
from haulpost.providers.routing.verified import VerifiedRoutingProvider
from tests.providers.raw_roads import TRUCK
from tests.providers.routing_scenarios import get_position, get_trip_ends, write_scenarios
from tests.support.clients import list_error_fields
from tests.support.routing import post_route, serve_extract


@pytest.fixture(scope="module")
def provider(app, tmp_path_factory):
    directory = tmp_path_factory.mktemp("routing")
    write_scenarios(directory / "scenarios.osm.pbf")
    with serve_extract(app, directory / "scenarios.osm.pbf", directory) as provider:
        yield provider


@pytest.fixture
def plan(client, driver, providers, provider):
    providers.routing = provider
    return lambda positions, **truck: post_route(client, driver, positions, **truck)


def takes_detour(response, scenario_name):
    vertices = polyline.decode(response.json["geometry"], 6)
    return tuple(get_position(scenario_name, 0, 0.03)) in vertices


@pytest.mark.parametrize(
    ("scenario_name", "truck"),
    [
        ("height_162", {"height_in": 162}),
        ("height_without_inch_mark", {"height_in": 150}),
        ("height_default", {}),
        ("weight_80000", {"weight_lb": 80_000}),
        ("weight_25250", {"weight_lb": 25_250}),
        ("length_70", {"length_ft": 70}),
        ("width_102", {"width_in": 102}),
        ("axles_5", {"axles": 5}),
        ("no_hazmat", {"hazmat": False}),
        ("hazmat_designated", {"hazmat": False}),
    ],
)
def test_truck_within_the_limit_takes_the_direct_road(plan, scenario_name, truck):
    response = plan(get_trip_ends(scenario_name), **truck)

    assert not takes_detour(response, scenario_name)
    assert response.json["avoidedNotes"] == []


@pytest.mark.parametrize(
    ("scenario_name", "truck", "expected_title"),
    [
        ("height_162", {"height_in": 163}, "Low clearance 13 ft 6 in"),
        ("height_without_inch_mark", {"height_in": 151}, "Low clearance 12 ft 6 in"),
        ("height_below_default", {}, "Low clearance"),
        ("weight_20_tons", {"weight_lb": 42_000}, "Weight limit 20 tons"),
        ("weight_80000", {"weight_lb": 80_001}, "Weight limit 40 tons"),
        ("weight_25250", {"weight_lb": 25_251}, "Weight limit 25,250 lb"),
        ("weight_for_trucks", {}, "Weight limit 10 tons"),
        ("length_70", {"length_ft": 71}, "Length limit 70 ft"),
        ("width_102", {"width_in": 103}, "Width limit 8 ft 6 in"),
        ("axles_5", {"axles": 6}, "Axle limit of 5"),
        ("axle_load", {}, "Axle weight limit 8 tons"),
        ("low_node", {}, "Low clearance 11 ft"),
        ("low_bridge_on_long_trip", {}, "Low clearance 11 ft"),
        ("no_hazmat", {"hazmat": True}, "No hazmat"),
        ("no_hazmat_class", {"hazmat": True}, "No hazmat"),
        ("no_trucks", {}, "No trucks"),
        ("no_trailers", {}, "No trucks"),
        ("local_weight", {}, "Weight limit 5 tons"),
    ],
)
def test_exceeded_limit_is_avoided_and_noted(plan, scenario_name, truck, expected_title):
    response = plan(get_trip_ends(scenario_name), **truck)

    assert takes_detour(response, scenario_name)
    assert response.json["avoidedNotes"] == [f"{expected_title} on Test Road"]


def test_avoided_restriction_has_its_position(plan):
    [restriction] = plan(get_trip_ends("no_trucks")).json["avoidedRestrictions"]

    expected = pytest.approx(tuple(get_position("no_trucks", 0)), abs=0.005)
    assert (restriction["lat"], restriction["lng"]) == expected


def test_local_access_road_is_bypassed(plan):
    assert takes_detour(plan(get_trip_ends("local_access")), "local_access")


def test_stop_before_a_low_node_on_the_same_road_is_reached(plan):
    route = plan([get_trip_ends("low_node")[0], get_position("low_node", -0.001)]).json

    assert route["stops"][1]["offsetMi"] == 0


def test_local_access_road_is_never_a_through_road(plan):
    response = plan(get_trip_ends("local_access_only_road"))

    assert response.json["code"] == "no_compliant_route"


@pytest.mark.parametrize("scenario_name", ["local_access", "local_weight"])
def test_local_access_road_serves_a_stop_on_it(plan, scenario_name):
    route = plan([get_trip_ends(scenario_name)[0], get_position(scenario_name, 0.001)]).json

    assert route["stops"][1]["offsetMi"] == 0
    assert [item["roadName"] for item in route["localAccessRestrictions"]] == ["Test Road"]


def test_destination_under_a_low_bridge_ends_at_a_legal_point(plan):
    name = "height_without_inch_mark"

    route = plan([get_trip_ends(name)[0], get_position(name, -0.002)]).json

    assert route["stops"][1]["offsetMi"] == pytest.approx(0.18, abs=0.02)


def test_trip_within_one_restricted_segment_is_not_driven(plan):
    name = "weight_25250"

    response = plan([get_position(name, -0.004), get_position(name, -0.003)], weight_lb=25_251)

    assert response.json["code"] == "no_compliant_route"


def test_only_road_under_a_low_bridge_names_the_bridge(plan):
    error = plan(get_trip_ends("low_bridge_only_road")).json

    assert error["code"] == "no_compliant_route"
    assert [item["note"] for item in error["details"]["blockingRestrictions"]] == [
        "Low clearance 11 ft on Test Road"
    ]


def test_street_above_a_low_tunnel_is_usable(plan):
    assert plan(get_trip_ends("low_tunnel_under_street")).status_code == 201


def test_road_that_forks_from_a_banned_one_is_usable(plan):
    assert plan(get_trip_ends("ban_beside_shallow_fork")).status_code == 201


def test_every_leg_of_a_trip_is_verified(plan):
    west, east = get_trip_ends("weight_25250")

    response = plan([west, get_position("weight_25250", -0.01), east], weight_lb=25_251)

    assert takes_detour(response, "weight_25250")


def test_stop_in_the_sea_is_named(plan):
    response = plan([get_trip_ends("height_162")[0], (30, -60)])

    assert (response.json["code"], list_error_fields(response)) == ("stop_unreachable", ["stops.1"])


def test_failed_baseline_does_not_fail_the_plan(plan, monkeypatch):
    request_route = ValhallaClient.request_route

    def fail_for_baseline(client, request, *arguments):
        if request["costing_options"]["truck"]["height"] == BASELINE_COSTING["height"]:
            raise UnavailableError("routing_unavailable", "timeout")
        return request_route(client, request, *arguments)

    monkeypatch.setattr(ValhallaClient, "request_route", fail_for_baseline)

    assert takes_detour(plan(get_trip_ends("no_trucks")), "no_trucks")


def test_no_database_connection_waits_for_the_engine(app_context, provider, monkeypatch):
    pool, connection_counts = db.engine.pool, []

    def count_connections(client, request, excluded_positions=None):
        if excluded_positions is not None:
            connection_counts.append(pool.checkedout())

    monkeypatch.setattr(ValhallaClient, "request_route", count_connections)

    provider.route(TRUCK, get_trip_ends("height_162"))

    assert connection_counts == [0]


def test_stopped_engine_is_an_outage(plan, providers):
    client = ValhallaClient(f"http://127.0.0.1:{find_free_port()}")
    providers.routing = VerifiedRoutingProvider(client)

    assert plan(get_trip_ends("height_162")).json["code"] == "routing_unavailable"


def test_engine_without_tiles_is_an_outage(plan, monkeypatch):
    monkeypatch.setattr(ValhallaClient, "request_route", lambda *arguments: None)
    monkeypatch.setattr(ValhallaClient, "locate_stops", lambda client, request: [False])

    assert plan(get_trip_ends("height_162")).json["code"] == "routing_unavailable"
