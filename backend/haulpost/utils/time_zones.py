from zoneinfo import ZoneInfo

import tzfpy

from haulpost.utils.geography import Position


def get_time_zone(position: Position) -> ZoneInfo:
    """The IANA time zone at `position`. Its name is `.key`."""
    return ZoneInfo(tzfpy.get_tz(position.lng, position.lat) or "UTC")
