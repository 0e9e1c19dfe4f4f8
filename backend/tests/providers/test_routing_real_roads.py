"""Routes on real extracts, checked against the raw tags by a method of the test's own."""

import json
import random

import osmium
import polyline
import pytest
from pydantic.alias_generators import to_snake

from haulpost.providers.routing import PlannedRoute
from haulpost.utils.geography import Position
from tests.providers.raw_roads import (
    TRUCK,
    build_legal_graph,
    has_path,
    is_forbidden,
    list_low_vertices,
    list_segments,
)
from tests.support.real_data import REAL_DATA_DIRECTORY, requires_real_data
from tests.support.routing import post_route, serve_extract

pytestmark = requires_real_data

OSM_DIRECTORY = REAL_DATA_DIRECTORY / "osm"
TRIP_COUNT = 400
EXTRACT_NAMES = ["chicago-downtown.osm.pbf", "boston-harbor.osm.pbf"]
STREET_CLASSES = {"primary", "secondary", "tertiary", "residential", "trunk", "unclassified"}


@pytest.fixture(scope="module", params=EXTRACT_NAMES)
def extract_name(request):
    return request.param


@pytest.fixture(scope="module")
def provider(app, extract_name, tmp_path_factory):
    directory = tmp_path_factory.mktemp("routing")
    with serve_extract(app, OSM_DIRECTORY / extract_name, directory) as provider:
        yield provider


@pytest.fixture(scope="module")
def ways(extract_name):
    """{way id: (tags, vertices)}"""
    processor = osmium.FileProcessor(OSM_DIRECTORY / extract_name).with_locations()
    return {
        way.id: (dict(way.tags), [(n.lat, n.lon) for n in way.nodes if n.location.valid()])
        for way in processor.with_filter(osmium.filter.KeyFilter("highway"))
        if way.is_way()
    }


def test_route_cases(client, driver, providers, provider, extract_name, ways):
    providers.routing = provider
    cases = json.loads((OSM_DIRECTORY / "route-cases.json").read_text())
    for case in (case for case in cases if case["extract"] == extract_name):
        stops = [(case[end]["lat"], case[end]["lng"]) for end in ("origin", "destination")]
        truck = {to_snake(name): value for name, value in case["profile"].items()}

        body = post_route(client, driver, stops, **truck).json

        if case["expected"] == "no_route":
            assert body.get("code") == "no_compliant_route", case
            continue
        route_segments = list_segments(polyline.decode(body["geometry"], 6))
        assert not route_segments & list_segments(ways[case["wayId"]][1]), case
        assert any(case["wayName"] in note for note in body["avoidedNotes"]), case
        assert body["distanceMi"] == pytest.approx(case["truckMi"], rel=0.25), case


@pytest.fixture(scope="module")
def random_trips(app, provider, ways):
    """[(stops, result)]"""
    street_vertices = [
        Position(*vertex)
        for tags, vertices in ways.values()
        if tags["highway"] in STREET_CLASSES
        for vertex in vertices
    ]
    generator = random.Random(2)
    trips = [generator.sample(street_vertices, 2) for _ in range(TRIP_COUNT)]
    with app.app_context():
        return [(stops, provider.route(TRUCK, stops)) for stops in trips]


def list_routes(trips):
    return [result for _, result in trips if isinstance(result, PlannedRoute)]


def test_random_trips_cross_no_restriction(random_trips, ways):
    forbidden_segments = set().union(
        *(list_segments(vertices) for tags, vertices in ways.values() if is_forbidden(tags))
    )

    for route in list_routes(random_trips):
        assert not list_segments(polyline.decode(route.geometry, 6)) & forbidden_segments


def test_trip_is_refused_only_without_a_legal_path(random_trips, ways, extract_name):
    graph = build_legal_graph(ways.values(), list_low_vertices(OSM_DIRECTORY / extract_name))

    refused_trips = [
        stops for stops, result in random_trips if not isinstance(result, PlannedRoute)
    ]

    assert [stops for stops in refused_trips if has_path(graph, *stops)] == []


def test_four_in_five_random_trips_get_a_route(request, random_trips, extract_name):
    if extract_name == "boston-harbor.osm.pbf":
        reason = "no legal road in the extract leaves Cambridge or crosses the harbor"
        request.applymarker(pytest.mark.xfail(reason=reason, strict=True))

    assert len(list_routes(random_trips)) >= 0.8 * TRIP_COUNT
