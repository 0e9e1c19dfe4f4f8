"""Wind, snow and ice where and when the truck will pass."""

import math
from functools import partial
from itertools import groupby
from typing import Literal, NamedTuple

import structlog

from haulpost.errors import UnavailableError
from haulpost.providers.weather import Forecast, HourlyForecast
from haulpost.schemas.itineraries import ItineraryItem, ItineraryItemKind, ItineraryWeather
from haulpost.schemas.weather import WeatherCondition, WeatherHazard
from haulpost.services.geocoding import get_nearest_city
from haulpost.services.trips.timeline import Timeline
from haulpost.services.weather import get_forecasts
from haulpost.utils.geography import Position

logger = structlog.get_logger()

SAMPLE_SPACING_MI = 40
MAX_SAMPLE_COUNT = 64
WARNING_GUST_MPH = 58
HAZARDS: list[Literal["wind", "snow", "ice"]] = ["wind", "snow", "ice"]

Coverage = Literal["full", "partial", "none"]


class Sample(NamedTuple):
    mile: float
    position: Position
    hour: HourlyForecast | None


def list_weather_items(timeline: Timeline) -> tuple[list[ItineraryItem], Coverage]:
    """One item for each stretch with a hazard, and how much of the trip the forecast covers."""
    step_count = min(MAX_SAMPLE_COUNT - 1, math.ceil(timeline.distance_mi / SAMPLE_SPACING_MI)) or 1
    miles = [timeline.distance_mi * step / step_count for step in range(step_count + 1)]
    positions = [timeline.outline.get_position(mile) for mile in miles]
    forecasts = _fetch_forecasts(positions)
    samples = [
        Sample(
            mile, position, forecast.find_hour(timeline.get_time(timeline.get_elapsed_min(mile)))
        )
        for mile, position, forecast in zip(miles, positions, forecasts, strict=False)
    ]
    items = [
        _build_item(timeline, hazard, list(stretch), forecasts[0].is_sample)
        for hazard in HAZARDS
        for is_affected, stretch in groupby(samples, partial(_has_hazard, hazard))
        if is_affected
    ]
    covered_count = sum(sample.hour is not None for sample in samples)
    if covered_count == len(miles):
        return items, "full"
    return items, "partial" if covered_count else "none"


def _fetch_forecasts(positions: list[Position]) -> list[Forecast]:
    try:
        return get_forecasts(positions)
    except UnavailableError as error:
        logger.warning("itinerary_weather_failed", reason=error.message)
        return []


def _has_hazard(hazard: str, sample: Sample) -> bool:
    return sample.hour is not None and WeatherHazard(hazard) in sample.hour.hazards


def _build_item(
    timeline: Timeline,
    hazard: Literal["wind", "snow", "ice"],
    stretch: list[Sample],
    is_sample: bool,
) -> ItineraryItem:
    hours = [sample.hour for sample in stretch if sample.hour]
    gust_mph = max(hour.gust_mph or 0 for hour in hours)
    is_severe = {
        "wind": gust_mph >= WARNING_GUST_MPH,
        "snow": any(hour.condition == WeatherCondition.HEAVY_SNOW for hour in hours),
        "ice": True,
    }[hazard]
    weather = ItineraryWeather(
        hazard=hazard,
        severity="warning" if is_severe else "caution",
        gust_mph=gust_mph if hazard == "wind" else None,
        until_mi=round(stretch[-1].mile, 1),
        is_sample=is_sample,
    )
    mile, position, _ = stretch[0]
    label = _find_city_label(position)
    return timeline.build_item(
        ItineraryItemKind.WEATHER, mile, position, label=label, weather=weather
    )


def _find_city_label(position: Position) -> str | None:
    try:
        return get_nearest_city(position).label
    except UnavailableError:
        return None
