import json
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock
from urllib.parse import parse_qs, urlsplit

import pytest

from dev.fakes.weather import FakeWeatherProvider
from haulpost.errors import UnavailableError
from haulpost.providers.weather.cache import CachedWeatherProvider
from haulpost.providers.weather.open_meteo import OpenMeteoProvider, parse_forecast
from haulpost.utils.geography import Position
from tests.support.loopback_server import Reply, run_loopback_server
from tests.support.real_data import REAL_DATA_DIRECTORY, requires_real_data

CHICAGO = Position(41.88, -87.63)
DENVER = Position(39.74, -104.99)


def build_document(**hourly):
    return {
        "timezone": "America/Chicago",
        "utc_offset_seconds": -21600,
        "current": {"time": "2026-03-07T10:15", "temperature_2m": 31.6, "weather_code": 66},
        "hourly": {
            "time": ["2026-03-07T10:00", "2026-03-08T10:00"],
            "temperature_2m": [30.0, 40.0],
            "weather_code": [3, 3],
            **hourly,
        },
        "daily": {"time": [], "temperature_2m_max": [], "temperature_2m_min": []},
    }


@pytest.fixture
def server():
    with run_loopback_server() as server:
        yield server


@requires_real_data
def test_real_response_is_read():
    sample_path = REAL_DATA_DIRECTORY / "api-samples" / "open_meteo_forecast.json"

    forecast = parse_forecast(json.loads(sample_path.read_text()))

    current = forecast.current
    assert current.time.isoformat() == "2026-03-05T21:00:00-05:00"
    assert (current.temperature_f, current.gust_mph, current.condition) == (33, 33, "cloudy")
    assert (len(forecast.hours), forecast.days[1].condition) == (192, "snow")


def test_hour_after_a_daylight_saving_change_has_the_new_offset():
    forecast = parse_forecast(build_document())

    assert forecast.hours[1].time.isoformat() == "2026-03-08T11:00:00-05:00"


def test_hour_without_a_temperature_is_dropped():
    assert len(parse_forecast(build_document(temperature_2m=[30.0, None])).hours) == 1


def test_missing_gust_is_unknown_rather_than_calm():
    forecast = parse_forecast(build_document(wind_gusts_10m=[None, 41.2]))

    assert [hour.gust_mph for hour in forecast.hours] == [None, 41]


def test_freezing_rain_is_an_ice_hazard():
    assert parse_forecast(build_document()).current.hazards == ["ice"]


@pytest.mark.parametrize(("minutes", "expected_temperature"), [(-1, None), (59, 30), (60, None)])
def test_find_hour_returns_the_hour_that_contains_the_time(minutes, expected_temperature):
    time = datetime(2026, 3, 7, 16, tzinfo=UTC) + timedelta(minutes=minutes)

    hour = parse_forecast(build_document()).find_hour(time)

    assert (hour and hour.temperature_f) == expected_temperature


def test_several_positions_take_one_request(server):
    server.replies["/v1/forecast"] = Reply(json.dumps([build_document()] * 2).encode())

    forecasts = OpenMeteoProvider(server.url).fetch_forecasts([CHICAGO, DENVER])

    [request] = server.requests
    assert parse_qs(urlsplit(request.path).query)["latitude"] == ["41.88,39.74"]
    assert len(forecasts) == 2


@pytest.mark.parametrize(
    "reply",
    [Reply(status=500), Reply(b"<html>"), Reply(b"{}"), Reply(b"[]"), Reply(is_stalled=True)],
)
def test_failing_server_makes_weather_unavailable(server, reply):
    server.replies["/v1/forecast"] = reply

    with pytest.raises(UnavailableError):
        OpenMeteoProvider(server.url, timeout_seconds=0.5).fetch_forecasts([CHICAGO])


def test_cache_requests_only_the_centers_of_new_areas():
    provider = Mock(wraps=FakeWeatherProvider())
    cache = CachedWeatherProvider(provider)
    cache.fetch_forecasts([CHICAGO])

    cache.fetch_forecasts([Position(41.89, -87.64), DENVER])

    provider.fetch_forecasts.assert_called_with([Position(39.75, -105.0)])


def test_cached_forecast_expires_after_ten_minutes(time_machine):
    time_machine.move_to(datetime(2026, 3, 7, tzinfo=UTC))
    provider = Mock(wraps=FakeWeatherProvider())
    cache = CachedWeatherProvider(provider)
    cache.fetch_forecasts([CHICAGO])

    time_machine.shift(timedelta(minutes=11))
    cache.fetch_forecasts([CHICAGO])

    assert provider.fetch_forecasts.call_count == 2
