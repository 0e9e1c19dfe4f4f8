"""The forecast interface. Services reach it through services/weather.py."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Protocol

from haulpost.schemas.weather import WeatherCondition, WeatherHazard
from haulpost.utils.geography import Position

# Today and the next seven days, so that a forecast always reaches 168 hours ahead.
FORECAST_DAY_COUNT = 8
# About the gust speed at which an empty van trailer can be blown over.
HAZARDOUS_GUST_MPH = 40
HAZARDS_BY_CONDITION = {
    WeatherCondition.FREEZING_RAIN: WeatherHazard.ICE,
    WeatherCondition.FREEZING_FOG: WeatherHazard.ICE,
    WeatherCondition.SNOW: WeatherHazard.SNOW,
    WeatherCondition.HEAVY_SNOW: WeatherHazard.SNOW,
    WeatherCondition.THUNDERSTORM: WeatherHazard.THUNDERSTORM,
    WeatherCondition.HEAVY_RAIN: WeatherHazard.HEAVY_RAIN,
    WeatherCondition.FOG: WeatherHazard.FOG,
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Conditions:
    """A value that the weather model lacks is None."""

    condition: WeatherCondition
    precipitation_percent: int | None
    wind_mph: int | None
    gust_mph: int | None

    @property
    def hazards(self) -> list[WeatherHazard]:
        hazards = [WeatherHazard.WIND] if (self.gust_mph or 0) >= HAZARDOUS_GUST_MPH else []
        if self.condition in HAZARDS_BY_CONDITION:
            hazards.append(HAZARDS_BY_CONDITION[self.condition])
        return hazards


@dataclass(frozen=True, slots=True, kw_only=True)
class HourlyForecast(Conditions):
    # In the time zone of the forecast's position.
    time: datetime
    temperature_f: int
    feels_like_f: int | None
    wind_direction_deg: int | None
    is_day: bool


@dataclass(frozen=True, slots=True, kw_only=True)
class DailyForecast(Conditions):
    date: date
    high_f: int
    low_f: int


@dataclass(frozen=True, slots=True)
class Forecast:
    time_zone: str
    current: HourlyForecast
    hours: Sequence[HourlyForecast]
    days: Sequence[DailyForecast]
    is_sample: bool = False

    def find_hour(self, time: datetime) -> HourlyForecast | None:
        """The hour that contains `time`, or None when the forecast does not cover it."""
        earliest_start = time.timestamp() - timedelta(hours=1).total_seconds()
        return next(
            (h for h in self.hours if earliest_start < h.time.timestamp() <= time.timestamp()), None
        )


class WeatherProvider(Protocol):
    def fetch_forecasts(self, positions: Sequence[Position]) -> list[Forecast]:
        """One forecast per position, in order. Raises UnavailableError("weather_unavailable")."""
