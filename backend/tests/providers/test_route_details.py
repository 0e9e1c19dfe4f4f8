"""Directions and explanations, from a real Valhalla on a network with two ways round a bridge."""

import pytest

from dev.osm_writer import OsmBuilder
from haulpost.schemas.trucks import TruckDimensions
from haulpost.utils.geography import Position
from tests.support.routing import serve_extract

WEST, EAST = Position(40, -90), Position(40, -89.9)
START, END = Position(40, -90.02), Position(40, -89.88)
TRUCK = TruckDimensions(
    height_in=162, width_in=102, weight_lb=80_000, length_ft=70, axles=5, hazmat=False
)


@pytest.fixture(scope="module")
def provider(app, tmp_path_factory):
    directory = tmp_path_factory.mktemp("details")
    builder = OsmBuilder()
    road = {"highway": "primary", "maxspeed": "55 mph"}
    builder.add_way([START, WEST], {**road, "name": "West Street"})
    builder.add_way([EAST, END], {**road, "name": "East Street"})
    builder.add_way([WEST, EAST], {**road, "name": "Low Road", "maxheight": "12'"})
    for lat, tags in [
        (40.02, {"name": "Toll Road", "toll": "yes", "maxheight": "14'2\""}),
        (39.97, {"name": "Free Road"}),
    ]:
        builder.add_way([WEST, Position(lat, -90), Position(lat, -89.9), EAST], {**road, **tags})
    builder.write(directory / "extract.osm.pbf")
    with serve_extract(app, directory / "extract.osm.pbf", directory / "routing") as provider:
        yield provider


def test_route_tells_the_miles_that_the_bridge_added(provider, app_context):
    assert provider.route(TRUCK, [START, END]).added_distance_mi == pytest.approx(2.76, abs=0.1)


def test_route_tells_its_tightest_clearance(provider, app_context):
    clearance = provider.route(TRUCK, [START, END]).tightest_clearance

    assert (clearance.limit, clearance.road_name) == (170, "Toll Road")


@pytest.mark.parametrize("avoid_tolls", [False, True])
def test_tolls_are_avoided_on_request(provider, app_context, avoid_tolls):
    assert provider.route(TRUCK, [START, END], avoid_tolls=avoid_tolls).has_tolls is not avoid_tolls


def test_directions_name_each_turn(provider, app_context):
    directions = provider.route(TRUCK, [START, END]).directions

    assert [maneuver.kind for maneuver in directions] == ["start", "left", "left", "stop"]
    assert directions[1].instruction == "Turn left onto Toll Road."
