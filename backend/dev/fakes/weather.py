"""Invented weather: a front that crosses the country from west to east every 30 hours."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from itertools import groupby
from zoneinfo import ZoneInfo

from tzfpy import get_tz

from haulpost.providers.weather import FORECAST_DAY_COUNT, DailyForecast, Forecast, HourlyForecast
from haulpost.schemas.weather import WeatherCondition
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position

FRONT_PERIOD_HOURS = 30
# Over the sample drivers' home, the front always arrives two hours from now.
FRONT_LONGITUDE = -88.5
FRONT_LEAD_HOURS = 2


class FakeWeatherProvider:
    def fetch_forecasts(self, positions: Sequence[Position]) -> list[Forecast]:
        return [_build_forecast(position) for position in positions]


def _build_forecast(position: Position) -> Forecast:
    zone = ZoneInfo(get_tz(position.lng, position.lat) or "UTC")
    now = get_current_time().astimezone(zone).replace(minute=0, second=0, microsecond=0)
    midnight = now.replace(hour=0).astimezone(UTC)
    hours = [
        _build_hour(position, (midnight + timedelta(hours=index)).astimezone(zone), now)
        for index in range(FORECAST_DAY_COUNT * 24)
    ]
    days = [_summarize_day(list(group)) for _, group in groupby(hours, lambda h: h.time.date())]
    return Forecast(zone.key, _build_hour(position, now, now), hours, days, is_sample=True)


def _build_hour(position: Position, time: datetime, now: datetime) -> HourlyForecast:
    hours_ahead = (time - now).total_seconds() / 3600
    hours_from_front = hours_ahead - FRONT_LEAD_HOURS - (position.lng - FRONT_LONGITUDE) * 2
    phase = 2 * math.pi * hours_from_front / FRONT_PERIOD_HOURS
    strength = (1 + math.cos(hours_ahead / 24)) / 2
    wind_level = strength * max(0, math.cos(phase + 0.3)) ** 2
    cloud_level = strength * (1 + math.cos(phase - 0.7)) / 2
    temperature_f = round(
        112 - 2 * position.lat + 5 * math.sin((time.hour - 9) * math.pi / 12) + 14 * (1 - strength)
        - 5 * math.sin(phase)
    )  # fmt: skip
    return HourlyForecast(
        time=time,
        condition=_choose_condition(cloud_level, temperature_f),
        temperature_f=temperature_f,
        feels_like_f=temperature_f - round(3 + 10 * wind_level),
        precipitation_percent=5 * round(17 * cloud_level**4),
        wind_mph=round(7 + 21 * wind_level),
        gust_mph=round(12 + 31 * wind_level),
        wind_direction_deg=round(270 + 40 * math.sin(phase)),
        is_day=7 <= time.hour < 18,
    )


def _choose_condition(cloud_level: float, temperature_f: int) -> WeatherCondition:
    if cloud_level > 0.88:
        return WeatherCondition.SNOW if temperature_f <= 32 else WeatherCondition.RAIN
    if cloud_level > 0.5:
        return WeatherCondition.CLOUDY
    return WeatherCondition.PARTLY_CLOUDY if cloud_level > 0.2 else WeatherCondition.CLEAR


def _summarize_day(hours: list[HourlyForecast]) -> DailyForecast:
    wettest_hour = max(hours, key=lambda hour: hour.precipitation_percent or 0)
    return DailyForecast(
        date=hours[0].time.date(),
        condition=wettest_hour.condition,
        high_f=max(hour.temperature_f for hour in hours),
        low_f=min(hour.temperature_f for hour in hours),
        precipitation_percent=wettest_hour.precipitation_percent,
        wind_mph=max(hour.wind_mph or 0 for hour in hours),
        gust_mph=max(hour.gust_mph or 0 for hour in hours),
    )
