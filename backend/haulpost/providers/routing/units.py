"""Conversions to Valhalla's metric units, which it stores with two decimals.

A truck is converted the way the engine converts a limit and is then made one step smaller, so that
a truck equal to the posted limit passes. Weights on both sides are rounded up to 100 lb; the
verification of each route enforces the exact values.
"""

import math

STEP = 0.01
TONNES_PER_SHORT_TON = 0.907


def convert_inches_to_meters(inches: int) -> float:
    return round(inches * 0.0254, 2)


def round_up_pounds(pounds: int) -> int:
    return math.ceil(pounds / 100) * 100


def convert_truck_size_to_meters(inches: int) -> float:
    return round(convert_inches_to_meters(inches) - STEP, 2)


def convert_truck_weight_to_tonnes(pounds: int) -> float:
    return round(round_up_pounds(pounds) / 2000 * TONNES_PER_SHORT_TON - STEP, 2)
