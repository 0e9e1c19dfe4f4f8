from collections import Counter

import pytest

from haulpost.importers.roads.normalization import normalize_tags
from haulpost.importers.roads.tags import read_road_limits


def read_absolute_limits(tags):
    return read_road_limits(tags, Counter()).absolute


@pytest.mark.parametrize(
    ("value", "expected_inches"),
    [
        *((value, 162) for value in ["13'6\"", "13' 6\"", "13 ft 6 in", "13.5 ft", "4.1148"]),
        *((value, 150) for value in ["12'6", "12’6”", "12′6″", "12ft6", "12'-6\"", "12.5"]),
        ("12'6\";14'0\"", 150),
        ("3,8 m", 149),
        ("below_default", 0),
    ],
)
def test_height_is_read_in_inches(value, expected_inches):
    assert read_absolute_limits({"maxheight": value}) == {"height": expected_inches}


@pytest.mark.parametrize("value", ["none", "default", "unsigned"])
def test_height_without_a_limit(value):
    assert read_absolute_limits({"maxheight": value}) == {}


@pytest.mark.parametrize(
    ("value", "expected_pounds"),
    [
        ("20 st", 40_000),
        ("20", 40_000),
        ("20 Tons", 40_000),
        ("80000 lbs", 80_000),
        ("80,000 lbs", 80_000),
        ("20000", 20_000),
        ("7.5 t", 16_534),
    ],
)
def test_weight_is_read_in_pounds(value, expected_pounds):
    assert read_absolute_limits({"maxweight": value}) == {"weight": expected_pounds}


@pytest.mark.parametrize(
    ("tags", "expected_limits"),
    [
        ({"maxheight": "14'", "maxheight:physical": "13'"}, {"height": 156}),
        ({"maxheight:lanes": "14'|12'|"}, {"height": 144}),
        ({"maxweight": "40 st", "maxweightrating:hgv": "10 st"}, {"weight": 20_000}),
        ({"maxweight:conditional": "5 st @ (Mar-Apr; Oct)"}, {"weight": 10_000}),
        ({"hgv": "yes", "hgv:conditional": "no @ (22:00-06:00)"}, {"truck_ban": 0}),
        ({"hgv_articulated": "no"}, {"truck_ban": 0}),
        ({"hgv:lanes": "no|yes"}, {}),
        ({"hazmat": "yes", "hazmat:E": "no"}, {"hazmat": 0}),
    ],
)
def test_strictest_tag_wins(tags, expected_limits):
    assert read_absolute_limits(tags) == expected_limits


def test_destination_exemption_limits_through_traffic_only():
    tags = {"maxweight": "5 st", "maxweight:conditional": "none @ destination"}

    limits = read_road_limits(tags, Counter())

    assert (limits.absolute, limits.through_traffic) == ({}, {"weight": 10_000})


def test_unreadable_value_closes_the_road_and_is_counted():
    unreadable_tags = Counter()

    limits = read_road_limits({"maxheight": "low"}, unreadable_tags)

    assert (limits.absolute, unreadable_tags) == ({"height": 0}, {"maxheight=low": 1})


def test_normalization_never_opens_a_closed_way():
    tags = {"highway": "footway", "goods": "destination"}

    assert "hgv" not in normalize_tags(tags, read_road_limits(tags, Counter()))
