from dataclasses import replace
from datetime import UTC, datetime

import pytest

from dev.fakes.weather import FakeWeatherProvider
from haulpost.extensions import db

DENVER_PATH = "/weather?lat=39.74&lng=-104.99"


class GustyWeatherProvider(FakeWeatherProvider):
    """Calm and clear, except for the gusts of `gusts_by_hour` on the first day."""

    def __init__(self, gusts_by_hour):
        self.gusts_by_hour = gusts_by_hour

    def fetch_forecasts(self, positions):
        [forecast] = super().fetch_forecasts(positions)
        hours = [
            replace(hour, condition="clear", gust_mph=self.gusts_by_hour.get(index, 5))
            for index, hour in enumerate(forecast.hours)
        ]
        return [replace(forecast, hours=hours, current=hours[forecast.current.time.hour])]


@pytest.fixture(autouse=True)
def morning_in_denver(providers, time_machine):
    providers.weather = FakeWeatherProvider()
    time_machine.move_to(datetime(2026, 1, 15, 17, 20, tzinfo=UTC))


def test_weather_has_24_hours_and_7_days(client):
    weather = client.get(DENVER_PATH).json

    assert (len(weather["hours"]), len(weather["days"])) == (24, 7)


def test_hours_start_now_in_the_time_zone_of_the_position(client):
    weather = client.get(DENVER_PATH).json

    assert weather["hours"][0]["time"] == "2026-01-15T10:00:00-07:00"
    assert weather["timeZoneAbbreviation"] == "MST"


def test_warning_spans_a_lull_in_the_wind(client, providers):
    providers.weather = GustyWeatherProvider({12: 41, 13: 20, 14: 48})

    assert client.get(DENVER_PATH).json["warnings"] == [
        {
            "hazard": "wind",
            "startsAt": "2026-01-15T12:00:00-07:00",
            "endsAt": "2026-01-15T15:00:00-07:00",
            "peakGustMph": 48,
        }
    ]


def test_warning_in_force_has_no_start(client, providers):
    providers.weather = GustyWeatherProvider({10: 40})

    assert client.get(DENVER_PATH).json["warnings"][0]["startsAt"] is None


def test_past_gusts_give_no_warning(client, providers):
    providers.weather = GustyWeatherProvider({9: 60})

    assert client.get(DENVER_PATH).json["warnings"] == []


def test_weather_without_a_provider_is_unavailable(client, providers):
    providers.weather = None

    response = client.get(DENVER_PATH)

    assert (response.status_code, response.json["code"]) == (503, "weather_unavailable")


def test_request_holds_no_database_connection_while_the_provider_works(client, providers):
    connection_counts = []

    class ObservingWeatherProvider(FakeWeatherProvider):
        def fetch_forecasts(self, positions):
            connection_counts.append(db.engine.pool.checkedout())
            return super().fetch_forecasts(positions)

    providers.weather = ObservingWeatherProvider()

    client.get(DENVER_PATH)

    assert connection_counts == [0]
