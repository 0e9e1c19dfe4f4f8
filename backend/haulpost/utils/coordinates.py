"""Reads coordinates as dispatchers paste them."""

import re

from haulpost.utils.geography import Position

ANGLE = r"""
    ([NSEW]?)\s* ([-+]?\d{1,3}(?:\.\d+)?) \s*°?\s*
    (?: (\d{1,2}(?:\.\d+)?) \s*['′’]\s* (?: (\d{1,2}(?:\.\d+)?) \s*["″”]\s* )? )?
"""
# The hemisphere's letter stands before each angle or after each.
PAIR = re.compile(rf"\(?{ANGLE}([NSEW]?) [\s,;]+ {ANGLE}([NSEW]?)\)?", re.VERBOSE | re.IGNORECASE)
MAP_LINK = re.compile(r"^(?:https?://\S*[@=]|geo:)(-?\d+\.\d+),(-?\d+\.\d+)")


def parse_coordinates(text: str) -> Position | None:
    """Read "41.88, -87.63", 41°52'48"N 87°37'48"W or a map link. None for any other text."""
    text = text.strip().replace("\N{MINUS SIGN}", "-")
    if link := MAP_LINK.match(text):
        lat, lng = map(float, link.groups())
    elif (pair := PAIR.fullmatch(text)) and re.search(r"[.°]", text):
        lat, lng = _convert_angle(*pair.groups()[:5]), _convert_angle(*pair.groups()[5:])
    else:
        return None
    # Every US road has a northern latitude and a western longitude, which settles their order.
    if lat < 0 < lng:
        lat, lng = lng, lat
    return Position(lat, lng) if abs(lat) <= 90 and abs(lng) <= 180 else None


def _convert_angle(
    prefix: str, degrees: str, minutes: str | None, seconds: str | None, suffix: str
) -> float:
    angle = abs(float(degrees)) + float(minutes or 0) / 60 + float(seconds or 0) / 3600
    is_negative = degrees.startswith("-") or (prefix or suffix).upper() in ("S", "W")
    return round(-angle if is_negative else angle, 6)
