"""Parsers of OpenStreetMap limit values, as US mappers write them.

Each returns None for "no limit" and raises ValueError for text that it cannot read. Where a bare
number has two readings, the stricter one is used.
"""

import math
import re

from haulpost.schemas.roads import NO_ALLOWANCE

NO_LIMIT_VALUES = {"", "none", "no", "default", "unsigned", "no_sign", "no_indications", "unknown"}
NUMBER = r"\d+(?:\.\d+)?"
FEET_AND_INCHES = re.compile(
    rf"({NUMBER}) ?(?:'|ft\.?|feet|foot)[ -]?(?:({NUMBER}) ?(?:\"|''|'|in\.?|inch|inches)?)?"
)
NUMBER_AND_UNIT = re.compile(rf"({NUMBER}) ?([a-z\" _]*)\.?")
QUOTE_TRANSLATION = str.maketrans("’‘′´`”“″", "'''''\"\"\"")

INCHES_PER_METER = 1 / 0.0254
POUNDS_PER_TONNE = 2204.62262
INCHES_PER_UNIT = {
    **dict.fromkeys(["m", "meter", "meters", "metre", "metres"], INCHES_PER_METER),
    **dict.fromkeys(["in", "inch", "inches", '"'], 1),
}
POUNDS_PER_UNIT = {
    **dict.fromkeys(["st", "ton", "tons", "short tons", "short_tons"], 2000),
    **dict.fromkeys(["lb", "lbs", "pounds"], 1),
    **dict.fromkeys(["t", "tonne", "tonnes"], POUNDS_PER_TONNE),
    "kg": POUNDS_PER_TONNE / 1000,
    "lt": 2240,
}
# No road is limited to 1,000 tons, so a larger bare number is in pounds.
SMALLEST_BARE_POUNDS = 1000


def parse_inches(value: str, smallest_bare_feet: int) -> int | None:
    """A bare number is in feet from `smallest_bare_feet` up, and in meters below it."""
    text = _normalize(value)
    if text in NO_LIMIT_VALUES:
        return None
    if text == "below_default":
        return NO_ALLOWANCE
    if match := FEET_AND_INCHES.fullmatch(text):
        return _round_down(float(match[1]) * 12 + float(match[2] or 0))
    number, unit = _split_number_and_unit(text, INCHES_PER_UNIT)
    if unit:
        return _round_down(number * INCHES_PER_UNIT[unit])
    return _round_down(number * (12 if number >= smallest_bare_feet else INCHES_PER_METER))


def parse_pounds(value: str) -> int | None:
    """A bare number is in short tons."""
    text = _normalize(value)
    if text in NO_LIMIT_VALUES:
        return None
    number, unit = _split_number_and_unit(text, POUNDS_PER_UNIT)
    if unit:
        return _round_down(number * POUNDS_PER_UNIT[unit])
    return _round_down(number if number >= SMALLEST_BARE_POUNDS else number * 2000)


def parse_count(value: str) -> int | None:
    text = _normalize(value)
    return None if text in NO_LIMIT_VALUES else int(text)


def _normalize(value: str) -> str:
    text = " ".join(value.translate(QUOTE_TRANSLATION).lower().split())
    without_thousands_separators = re.sub(r"(?<=\d)[, ](?=\d{3}(?!\d))", "", text)
    return without_thousands_separators.replace(",", ".")


def _split_number_and_unit(text: str, units: dict[str, float]) -> tuple[float, str]:
    match = NUMBER_AND_UNIT.fullmatch(text)
    if match is None or (match[2] and match[2] not in units):
        raise ValueError(f"value {text!r} is not a number with one of the units {list(units)}")
    return float(match[1]), match[2]


def _round_down(number: float) -> int:
    """Round down, except for floating-point error: 4.1148 m is exactly 162 in."""
    return math.floor(number + 1e-6)
