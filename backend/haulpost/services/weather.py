from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from itertools import dropwhile, islice, takewhile
from zoneinfo import ZoneInfo

from haulpost.errors import UnavailableError
from haulpost.extensions import release_connection
from haulpost.providers import get_providers
from haulpost.providers.weather import Forecast, HourlyForecast
from haulpost.schemas.weather import WeatherHazard, WeatherResponse, WeatherWarningResponse
from haulpost.settings import get_settings
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position

HOUR_COUNT = 24
DAY_COUNT = 7


def get_forecasts(positions: Sequence[Position]) -> list[Forecast]:
    """One forecast per position, from one call of the provider. For read-only requests."""
    provider = get_providers().weather
    if provider is None:
        raise UnavailableError("weather_unavailable", "WEATHER_URL is not set")
    release_connection()
    return provider.fetch_forecasts(positions) if positions else []


def get_weather(position: Position) -> WeatherResponse:
    [forecast] = get_forecasts([position])
    now = get_current_time()
    local_time = now.astimezone(ZoneInfo(forecast.time_zone))
    hour_ago = now - timedelta(hours=1)
    hours = list(islice(dropwhile(lambda hour: hour.time <= hour_ago, forecast.hours), HOUR_COUNT))
    if hours:
        # The first row is "now", which must agree with the current conditions above it.
        hours[0] = replace(
            forecast.current,
            time=hours[0].time,
            precipitation_percent=hours[0].precipitation_percent,
        )
    return WeatherResponse.model_validate(
        {
            "time_zone": forecast.time_zone,
            "time_zone_abbreviation": local_time.tzname(),
            "current": forecast.current,
            "hours": hours,
            "days": [day for day in forecast.days if day.date >= local_time.date()][:DAY_COUNT],
            "warnings": _list_warnings(hours),
            "radar_tile_url": get_settings().radar_tile_url,
            "is_sample": forecast.is_sample,
        }
    )


def _list_warnings(hours: list[HourlyForecast]) -> list[WeatherWarningResponse]:
    """One warning per hazard, the earliest first."""
    start_indexes: dict[WeatherHazard, int] = {}
    for index, hour in enumerate(hours):
        for hazard in hour.hazards:
            start_indexes.setdefault(hazard, index)
    return [_build_warning(hazard, hours, index) for hazard, index in start_indexes.items()]


def _build_warning(
    hazard: WeatherHazard, hours: list[HourlyForecast], start_index: int
) -> WeatherWarningResponse:
    """The period runs to the hazard's last hour, so that a lull never reads as its end."""
    clear_hours = list(takewhile(lambda hour: hazard not in hour.hazards, reversed(hours)))
    period = hours[start_index : len(hours) - len(clear_hours)]
    return WeatherWarningResponse(
        hazard=hazard,
        starts_at=period[0].time if start_index > 0 else None,
        ends_at=clear_hours[-1].time if clear_hours else None,
        peak_gust_mph=max(hour.gust_mph or 0 for hour in period),
    )
