"""A client of an Open-Meteo server's forecast API."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta, timezone
from typing import Any
from zoneinfo import ZoneInfo

import httpx
import orjson
import structlog

from haulpost.errors import UnavailableError
from haulpost.providers.weather import FORECAST_DAY_COUNT, DailyForecast, Forecast, HourlyForecast
from haulpost.schemas.weather import WeatherCondition
from haulpost.utils.geography import Position

logger = structlog.get_logger()

# The app retries once, and both attempts fit in the time that it waits for one request.
TIMEOUT_SECONDS = 6
HOURLY_VARIABLES = (
    "temperature_2m,apparent_temperature,precipitation_probability,weather_code,"
    "wind_speed_10m,wind_gusts_10m,wind_direction_10m,is_day"
)
DAILY_VARIABLES = (
    "temperature_2m_max,temperature_2m_min,precipitation_probability_max,weather_code,"
    "wind_speed_10m_max,wind_gusts_10m_max"
)
WMO_CODES_BY_CONDITION = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45,),
    WeatherCondition.FREEZING_FOG: (48,),
    WeatherCondition.DRIZZLE: (51, 53, 55),
    WeatherCondition.RAIN: (61, 63, 80, 81),
    WeatherCondition.HEAVY_RAIN: (65, 82),
    WeatherCondition.FREEZING_RAIN: (56, 57, 66, 67),
    WeatherCondition.SNOW: (71, 73, 77, 85),
    WeatherCondition.HEAVY_SNOW: (75, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 99),
}
CONDITIONS_BY_WMO_CODE = {
    code: condition for condition, codes in WMO_CODES_BY_CONDITION.items() for code in codes
}


class OpenMeteoProvider:
    def __init__(self, base_url: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=timeout_seconds, trust_env=False)

    def fetch_forecasts(self, positions: Sequence[Position]) -> list[Forecast]:
        parameters = {
            "latitude": ",".join(str(position.lat) for position in positions),
            "longitude": ",".join(str(position.lng) for position in positions),
            "current": HOURLY_VARIABLES,
            "hourly": HOURLY_VARIABLES,
            "daily": DAILY_VARIABLES,
            "temperature_unit": "fahrenheit",
            "wind_speed_unit": "mph",
            "timezone": "auto",
            "forecast_days": str(FORECAST_DAY_COUNT),
        }
        try:
            response = self._client.get("/v1/forecast", params=parameters).raise_for_status()
            body = orjson.loads(response.content)
            # The body is an array only when the request has several positions.
            documents = body if isinstance(body, list) else [body]
            return [parse_forecast(item) for item, _ in zip(documents, positions, strict=True)]
        except (httpx.HTTPError, LookupError, TypeError, ValueError) as error:
            # httpx's own message has the URL, which holds positions.
            message = f"the weather server gave no forecast: {type(error).__name__}"
            logger.warning("weather_unavailable", reason=message)
            raise UnavailableError("weather_unavailable", message) from error


def parse_forecast(document: dict[str, Any]) -> Forecast:
    zone = ZoneInfo(document["timezone"])
    # Every time in the document has this one offset, also across a daylight saving change.
    offset = timezone(timedelta(seconds=document["utc_offset_seconds"]))

    def parse_hour(row: dict[str, Any]) -> HourlyForecast:
        return HourlyForecast(
            time=datetime.fromisoformat(row["time"]).replace(tzinfo=offset).astimezone(zone),
            condition=_parse_condition(row),
            temperature_f=round(row["temperature_2m"]),
            feels_like_f=_get_rounded(row, "apparent_temperature"),
            precipitation_percent=_get_rounded(row, "precipitation_probability"),
            wind_mph=_get_rounded(row, "wind_speed_10m"),
            gust_mph=_get_rounded(row, "wind_gusts_10m"),
            wind_direction_deg=_get_rounded(row, "wind_direction_10m"),
            is_day=row.get("is_day") != 0,
        )

    return Forecast(
        time_zone=zone.key,
        current=parse_hour(document["current"]),
        hours=[parse_hour(row) for row in _list_rows(document["hourly"], "temperature_2m")],
        days=[
            _parse_day(row)
            for row in _list_rows(document["daily"], "temperature_2m_max", "temperature_2m_min")
        ],
    )


def _parse_day(row: dict[str, Any]) -> DailyForecast:
    return DailyForecast(
        date=date.fromisoformat(row["time"]),
        condition=_parse_condition(row),
        high_f=round(row["temperature_2m_max"]),
        low_f=round(row["temperature_2m_min"]),
        precipitation_percent=_get_rounded(row, "precipitation_probability_max"),
        wind_mph=_get_rounded(row, "wind_speed_10m_max"),
        gust_mph=_get_rounded(row, "wind_gusts_10m_max"),
    )


def _list_rows(columns: dict[str, list[Any]], *required_names: str) -> Iterator[dict[str, Any]]:
    """Transpose `columns`, without the rows beyond the weather model's range, which are null."""
    for values in zip(*columns.values(), strict=True):
        row = dict(zip(columns, values, strict=True))
        if all(row[name] is not None for name in required_names):
            yield row


def _parse_condition(row: dict[str, Any]) -> WeatherCondition:
    return CONDITIONS_BY_WMO_CODE.get(row["weather_code"], WeatherCondition.UNKNOWN)


def _get_rounded(row: dict[str, Any], name: str) -> int | None:
    value: float | None = row.get(name)
    return None if value is None else round(value)
