from dataclasses import replace
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.fakes.weather import FakeWeatherProvider
from haulpost.errors import UnavailableError
from haulpost.schemas.weather import WeatherCondition
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.locations import LocationFactory, LocationReportFactory
from tests.factories.posts import PostFactory
from tests.fakes.routing import FakeRoutingProvider
from tests.support.clients import create_client, list_error_fields
from tests.support.routing import post_route

# The fake provider drives a mile a minute, here due north through the Central time zone.
MILES_PER_DEGREE = 69.0934
START_LAT, LNG = 30, -95


def get_position(mile, miles_east=0):
    return START_LAT + mile / MILES_PER_DEGREE, LNG + miles_east / 58


def create_location(name, mile, miles_east=0, **columns):
    lat, lng = get_position(mile, miles_east)
    return LocationFactory(name=name, lat=lat, lng=lng, **columns)


@pytest.fixture
def plan_route(client, driver, providers):
    providers.routing = FakeRoutingProvider()

    def plan(*miles):
        route = post_route(client, driver, [get_position(mile) for mile in (0, *miles)]).json
        return f"/routes/{route['id']}"

    return plan


def get_itinerary(client, path, **query):
    return client.get(f"{path}/itinerary", query_string=query).json


def list_items(itinerary, kind):
    return [item for item in itinerary["items"] if item["kind"] == kind]


def test_corridor_lists_locations_within_five_miles_in_driving_order(client, plan_route):
    create_location("Second", 200, 4.8)
    create_location("First", 100, -1)
    create_location("Too far", 150, 6)
    create_location("Behind", -6)

    locations = client.get(f"{plan_route(300)}/corridor").json["locations"]

    assert [
        (item["name"], round(item["distanceFromOriginMi"]), round(item["offRouteMi"]))
        for item in locations
    ] == [("First", 100, 1), ("Second", 200, 5)]


def test_round_trip_passes_a_location_twice(client, plan_route):
    create_location("Midway", 100)

    locations = client.get(f"{plan_route(300, 0)}/corridor").json["locations"]

    assert [round(item["distanceFromOriginMi"]) for item in locations] == [100, 500]


def test_trip_without_distance_has_an_itinerary(client, plan_route):
    create_location("Here", 0)

    items = get_itinerary(client, plan_route(0))["items"]

    assert [item["kind"] for item in items] == ["departure", "arrival"]


def test_corridor_has_recent_road_conditions_without_their_position(client, plan_route):
    lat, lng = get_position(123)
    on_route = {"lat": lat, "lng": lng, "topic": "road_conditions"}
    PostFactory(text="Icy", **on_route)
    PostFactory(**on_route, created_at=get_current_time() - timedelta(hours=13))
    PostFactory(**on_route, hidden=True)
    PostFactory(**on_route | {"topic": "tip"})
    PostFactory(**on_route | {"lng": lng + 1})

    [post] = client.get(f"{plan_route(300)}/corridor").json["posts"]

    assert (post["text"], post["distanceFromOriginMi"], "lat" in post) == ("Icy", 120, False)


@pytest.mark.parametrize("part", ["corridor", "itinerary"])
def test_another_driver_gets_nothing(plan_route, part):
    assert create_client(UserFactory()).get(f"{plan_route(10)}/{part}").status_code == 404


def test_pause_that_no_location_fits_stands_at_its_limit(client, plan_route):
    itinerary = get_itinerary(client, plan_route(960), departAt="2027-01-11T07:00:00-06:00")

    assert [
        (item["kind"], item["distanceFromOriginMi"], item["label"])
        for item in itinerary["items"][1:-1]
    ] == [("break", 480, None), ("rest", 660, None)]
    assert itinerary["arriveAt"] == "2027-01-12T09:30:00-06:00"


def test_arrival_allows_for_the_start_of_daylight_saving(client, plan_route):
    itinerary = get_itinerary(client, plan_route(240), departAt="2027-03-14T00:00:00-06:00")

    assert itinerary["arriveAt"] == "2027-03-14T05:00:00-05:00"
    assert itinerary["items"][-1]["timeZoneAbbreviation"] == "CDT"


def test_time_at_a_stop_delays_the_arrival(client, plan_route):
    itinerary = get_itinerary(
        client, plan_route(60, 120), departAt="2027-01-11T07:00:00-06:00", stopMinutes="15,90"
    )

    assert itinerary["arriveAt"] == "2027-01-11T10:45:00-06:00"


def test_rest_prefers_a_lot_that_typically_has_room(client, plan_route):
    depart_at = (
        get_current_time().astimezone(ZoneInfo("America/Chicago")).replace(hour=18, minute=0)
    )
    user_id = UserFactory().id
    for name, mile, level in [("Roomy", 130, "many"), ("Packed", 155, "full")]:
        location_id = create_location(name, mile).id
        for days in range(1, 13):
            observed_at = depart_at.replace(hour=20) - timedelta(days=days)
            LocationReportFactory(
                location_id=location_id, user_id=user_id, level=level, observed_at=observed_at
            )
    create_location("Early", 30)
    create_location("Not a lot", 150, type="maintenance")

    itinerary = get_itinerary(
        client, plan_route(400), departAt=depart_at.isoformat(), drivingMin=180
    )

    [rest] = list_items(itinerary, "rest")
    assert (rest["label"], rest["typicalParking"], rest["spareMin"]) == ("Roomy", "many", 50)
    assert [backup["name"] for backup in rest["backups"]] == ["Early"]


def test_fuel_suggestion_is_the_cheapest_current_price(client, plan_route):
    for name, mile, price, age_hours in [
        ("A", 50, 3.9, 1),
        ("B", 90, 3.5, 1),
        ("Stale", 99, 3, 50),
    ]:
        LocationReportFactory(
            location_id=create_location(name, mile).id,
            diesel_per_gal=price,
            observed_at=get_current_time() - timedelta(hours=age_hours),
        )

    itinerary = get_itinerary(client, plan_route(300))

    assert [item["label"] for item in list_items(itinerary, "fuel")] == ["B"]
    assert itinerary["averageDieselPerGal"] == 3.7


class StormProvider:
    """Calm, except north of mile 190 from three hours from now."""

    def __init__(self, **storm):
        self._storm = storm

    def fetch_forecasts(self, positions):
        forecasts = FakeWeatherProvider().fetch_forecasts(positions)
        return [
            replace(forecast, hours=[self._change(hour, position) for hour in forecast.hours])
            for forecast, position in zip(forecasts, positions, strict=True)
        ]

    def _change(self, hour, position):
        is_late = hour.time > get_current_time() + timedelta(hours=3)
        storm = self._storm if is_late and position.lat > get_position(190)[0] else {}
        return replace(hour, **{"gust_mph": 5, "condition": WeatherCondition.CLEAR, **storm})


@pytest.mark.parametrize(
    ("storm", "expected"),
    [
        ({"gust_mph": 39}, []),
        ({"gust_mph": 40}, [("wind", "caution")]),
        ({"gust_mph": 58}, [("wind", "warning")]),
        ({"condition": WeatherCondition.SNOW}, [("snow", "caution")]),
        ({"condition": WeatherCondition.FREEZING_RAIN}, [("ice", "warning")]),
    ],
)
def test_weather_on_the_way_is_flagged(client, plan_route, providers, storm, expected):
    providers.weather = StormProvider(**storm)

    items = list_items(get_itinerary(client, plan_route(400)), "weather")

    assert [(item["weather"]["hazard"], item["weather"]["severity"]) for item in items] == expected


def test_storm_that_comes_after_the_truck_is_not_flagged(client, plan_route, providers):
    providers.weather = StormProvider(gust_mph=60)
    depart_at = (get_current_time() - timedelta(hours=1)).isoformat()

    assert list_items(get_itinerary(client, plan_route(200), departAt=depart_at), "weather") == []


def test_weather_failure_does_not_fail_the_plan(client, plan_route, providers):
    class FailingProvider:
        def fetch_forecasts(self, positions):
            raise UnavailableError("weather_unavailable", "timeout")

    providers.weather = FailingProvider()

    itinerary = get_itinerary(client, plan_route(100))

    assert (itinerary["weatherCoverage"], itinerary["items"][-1]["kind"]) == ("none", "arrival")


@pytest.mark.parametrize(
    "query",
    [
        {"drivingMin": 661},
        {"cycleHours": 65},
        {"cycleHours": "x"},
        {"stopMinutes": "0,0"},
        {"departAt": "2027-01-11T07:00:00"},
        {"departAt": "9999-12-31T23:00:00Z"},
    ],
)
def test_invalid_parameter_is_named(client, plan_route, query):
    response = client.get(f"{plan_route(10)}/itinerary", query_string=query)

    assert list_error_fields(response) == list(query)
