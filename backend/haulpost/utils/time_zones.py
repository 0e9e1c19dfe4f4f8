from functools import cache
from zoneinfo import ZoneInfo

import tzfpy

from haulpost.utils.geography import Position


@cache
def load_time_zone(name: str) -> ZoneInfo:
    """ZoneInfo itself keeps only 8 zones, and reads any other from its file again."""
    return ZoneInfo(name)


def get_time_zone(position: Position) -> ZoneInfo:
    """The IANA time zone at `position`. Its name is `.key`."""
    return load_time_zone(tzfpy.get_tz(position.lng, position.lat) or "UTC")
