from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from haulpost.services.locations.brands import count_brands
from haulpost.services.locations.clusters import MAX_MARKER_COUNT
from haulpost.utils.clock import get_current_time
from tests.factories.locations import LocationFactory, LocationReportFactory

CENTER = {"lat": 39.12, "lng": -88.54}
TUESDAY_NOON_CENTRAL = datetime(2027, 1, 12, 18, tzinfo=UTC)


def search(client, **query):
    return client.get("/locations", query_string={**CENTER, **query}).json


def search_names(client, **query):
    return [item["name"] for item in search(client, **query)["items"]]


def create_north(name, miles, **columns):
    return LocationFactory(name=name, lat=CENTER["lat"] + miles / 69.09, **columns)


def add_report(location, hours_ago=0, **value):
    observed_at = get_current_time() - timedelta(hours=hours_ago)
    LocationReportFactory(location_id=location.id, observed_at=observed_at, **value)


def test_nearest_location_comes_first_with_its_distance(client):
    create_north("Far", 30)
    create_north("Near", 10)

    items = search(client)["items"]

    assert [(item["name"], round(item["distanceMi"])) for item in items] == [
        ("Near", 10),
        ("Far", 30),
    ]


def test_without_a_position_the_order_is_by_name(client):
    LocationFactory(name="Bravo")
    LocationFactory(name="Alpha")

    assert [item["name"] for item in client.get("/locations").json["items"]] == ["Alpha", "Bravo"]


def test_text_search_without_a_position_gives_no_distance(client):
    LocationFactory(name="Bravo")

    [item] = client.get("/locations?q=bravo").json["items"]

    assert (item["name"], item["distanceMi"]) == ("Bravo", None)


@pytest.mark.parametrize("sort", ["distance", "price", "parking"])
def test_pages_list_locations_at_one_position_once(client, sort):
    expected = {LocationFactory().name for _ in range(5)}
    names, cursor = [], None

    for _ in range(3):
        page = search(client, limit=2, sort=sort, cursor=cursor)
        names += [item["name"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert (sorted(names), cursor) == (sorted(expected), None)


@pytest.mark.parametrize(
    "query",
    [
        "loves",
        "Love’s",
        "LOVE'S travel",
        "lovs",
        "lvoes travle",
        "st louis",
        "Saint Louis, mo",
        "63101",
        "63101-1234",
        "cafe",
        "trav",
    ],
)
def test_text_finds_the_location(client, query):
    LocationFactory(name="Love's Travel Café", address="1 Main St, St. Louis, MO 63101")
    LocationFactory(name="Pilot", address="2 Oak Ave, Joliet, IL 60431")

    assert search_names(client, q=query) == ["Love's Travel Café"]


@pytest.mark.parametrize("query", ["%", "_", "%_", "a:* | !b &", "'; --", "zzzzqqqq"])
def test_text_stays_text(client, query):
    LocationFactory(name="Pilot")

    assert search_names(client, q=query) == []


@pytest.mark.parametrize(
    ("query", "columns"),
    [
        ({"type": "scale,weigh_station"}, {"type": "weigh_station"}),
        ({"brand": "loves"}, {"brand": "Love's"}),
        ({"amenities": "showers,apu_service"}, {"amenities": ["apu_service", "def", "showers"]}),
        ({"truckMake": "mack"}, {"truck_makes": ["mack", "volvo"]}),
        ({"service": "wash"}, {"type": "truck_wash"}),
        ({"service": "wash"}, {"amenities": ["truck_wash"]}),
        ({"service": "parking"}, {"type": "rest_area"}),
    ],
)
def test_filter_keeps_only_matches(client, query, columns):
    LocationFactory(name="Other", type="maintenance", brand="Pilot", amenities=["showers"])
    LocationFactory(name="Match", **columns)

    assert search_names(client, **query) == ["Match"]


def test_open_now_leaves_out_closed_and_unknown_hours(client):
    for miles, hours in enumerate(["24/7", "08:00-17:00", "18:00-22:00", "call ahead", None]):
        create_north(str(hours), miles, hours=hours)

    with time_machine.travel(TUESDAY_NOON_CENTRAL):
        assert search_names(client, openNow=True) == ["24/7", "08:00-17:00"]


def test_open_now_follows_the_live_report_of_a_wash(client):
    add_report(LocationFactory(name="Reported open", type="truck_wash"), status="open")
    add_report(LocationFactory(type="truck_wash", hours="24/7"), status="closed")

    assert search_names(client, openNow=True) == ["Reported open"]


def test_cheapest_fuel_lists_current_prices_before_stale_ones(client):
    create_north("No price", 1)
    add_report(create_north("Stale", 2), hours_ago=49, diesel_per_gal="3.10")
    add_report(create_north("Expensive", 3), diesel_per_gal="4.10")
    add_report(create_north("Cheap", 4), hours_ago=47, diesel_per_gal="3.89")
    add_report(create_north("Beyond the radius", 60), diesel_per_gal="2.50")

    assert search_names(client, sort="price") == ["Cheap", "Expensive", "Stale", "No price"]


def test_available_parking_lists_room_then_unknown_then_full(client):
    add_report(create_north("Full", 1), level="full")
    add_report(create_north("Expired", 2), hours_ago=3, level="many")
    add_report(create_north("Room", 3), level="few")

    assert search_names(client, sort="parking") == ["Room", "Expired", "Full"]


def test_hidden_location_is_not_listed(client):
    LocationFactory(is_hidden=True)

    assert search_names(client) == []


def test_email_is_not_served(client):
    LocationFactory(email="intake@example.com")

    assert "intake@" not in client.get("/locations").text


@pytest.mark.parametrize(
    "query", ["lat=40", "sort=price", "type=casino", "lat=91&lng=0", "cursor=x", "q=%00"]
)
def test_invalid_query_is_refused(client, query):
    assert client.get(f"/locations?{query}").status_code == 422


def test_brands_merge_spellings(client):
    count_brands.cache_clear()
    for brand in ("Love's", "Love's", "Loves", "Pilot"):
        LocationFactory(brand=brand)

    assert client.get("/locations/brands").json["items"] == [
        {"name": "Love's", "locationCount": 3},
        {"name": "Pilot", "locationCount": 1},
    ]


@pytest.mark.parametrize("span", [1.3, 2, 7, 50])
def test_map_accounts_for_every_location_with_bounded_markers(client, span):
    for index in range(100):
        LocationFactory(lat=39.01 + index // 10 / 7.5, lng=-88.99 + index % 10 / 7.5)
    bounds = {"south": 39, "west": -89, "north": 39 + span, "east": -89 + span}

    body = client.get("/locations/map", query_string=bounds).json

    assert len(body["locations"]) + len(body["clusters"]) <= MAX_MARKER_COUNT
    assert len(body["locations"]) + sum(cluster["count"] for cluster in body["clusters"]) == 100
