import datetime as dt
from enum import StrEnum

from haulpost.schemas.common import ApiModel


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    FREEZING_FOG = "freezing_fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    HEAVY_RAIN = "heavy_rain"
    FREEZING_RAIN = "freezing_rain"
    SNOW = "snow"
    HEAVY_SNOW = "heavy_snow"
    THUNDERSTORM = "thunderstorm"
    UNKNOWN = "unknown"


class WeatherHazard(StrEnum):
    WIND = "wind"
    ICE = "ice"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"
    HEAVY_RAIN = "heavy_rain"
    FOG = "fog"


class WeatherConditions(ApiModel):
    condition: WeatherCondition
    precipitation_percent: int | None
    wind_mph: int | None
    gust_mph: int | None
    hazards: list[WeatherHazard]


class HourlyWeatherResponse(WeatherConditions):
    time: dt.datetime
    temperature_f: int
    feels_like_f: int | None
    wind_direction_deg: int | None
    is_day: bool


class DailyWeatherResponse(WeatherConditions):
    date: dt.date
    high_f: int
    low_f: int


class WeatherWarningResponse(ApiModel):
    """When a hazard occurs in the next 24 hours. Not an official weather alert."""

    hazard: WeatherHazard
    # None when the period has begun, and None when it outlasts the 24 hours.
    starts_at: dt.datetime | None
    ends_at: dt.datetime | None
    peak_gust_mph: int


class WeatherResponse(ApiModel):
    """Times carry the offset of the forecast's position."""

    time_zone: str
    time_zone_abbreviation: str
    current: HourlyWeatherResponse
    hours: list[HourlyWeatherResponse]
    days: list[DailyWeatherResponse]
    warnings: list[WeatherWarningResponse]
    radar_tile_url: str | None
    is_sample: bool
