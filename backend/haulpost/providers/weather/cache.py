from collections import OrderedDict
from collections.abc import Sequence
from datetime import datetime, timedelta

from haulpost.providers.weather import Forecast, WeatherProvider
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position

# About 3.5 miles. The provider sees an area's center, never a driver's position.
AREA_SIZE_DEG = 0.05
MAX_AGE = timedelta(minutes=10)
# A forecast takes about 40 kB.
MAX_AREA_COUNT = 1_000


class CachedWeatherProvider:
    """Keeps the recent forecasts of one worker process, by area."""

    def __init__(self, provider: WeatherProvider) -> None:
        self._provider = provider
        self._entries: OrderedDict[Position, tuple[datetime, Forecast]] = OrderedDict()

    def fetch_forecasts(self, positions: Sequence[Position]) -> list[Forecast]:
        now = get_current_time()
        areas = [_get_area_center(position) for position in positions]
        forecasts = {
            area: entry[1]
            for area in areas
            if (entry := self._entries.get(area)) and now - entry[0] < MAX_AGE
        }
        if missing_areas := [area for area in dict.fromkeys(areas) if area not in forecasts]:
            fetched_forecasts = self._provider.fetch_forecasts(missing_areas)
            for area, forecast in zip(missing_areas, fetched_forecasts, strict=True):
                forecasts[area] = forecast
                self._entries[area] = (now, forecast)
                self._entries.move_to_end(area)
            while len(self._entries) > MAX_AREA_COUNT:
                self._entries.popitem(last=False)
        return [forecasts[area] for area in areas]


def _get_area_center(position: Position) -> Position:
    return Position(*(round(round(value / AREA_SIZE_DEG) * AREA_SIZE_DEG, 2) for value in position))
