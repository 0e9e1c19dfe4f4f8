"""Isolated road networks for the routing tests, each a direct road and an optional detour.

west - a - [tagged way] - b - east
       |                  |
       +----- detour -----+
"""

from dataclasses import dataclass, field

from dev.osm_writer import OsmBuilder
from haulpost.utils.geography import Position

ROAD_TAGS = {"highway": "primary"}


@dataclass(frozen=True)
class Scenario:
    way_tags: dict = field(default_factory=dict)
    node_tags: dict = field(default_factory=dict)
    has_detour: bool = True
    has_street_above: bool = False
    has_shallow_fork: bool = False
    approach_degrees: float = 0.015


SCENARIOS = {
    "height_162": Scenario({"maxheight": "13'6\""}),
    "height_without_inch_mark": Scenario({"maxheight": "12'6"}),
    "height_default": Scenario({"maxheight": "default"}),
    "height_below_default": Scenario({"maxheight": "below_default"}),
    "weight_20_tons": Scenario({"maxweight": "20 st"}),
    "weight_80000": Scenario({"maxweight": "80,000 lbs"}),
    "weight_25250": Scenario({"maxweight": "25250 lbs"}),
    "weight_for_trucks": Scenario({"maxweight:hgv": "10 st"}),
    "length_70": Scenario({"maxlength": "70 ft"}),
    "width_102": Scenario({"maxwidth": "8'6\""}),
    "axles_5": Scenario({"maxaxles": "5"}),
    "axle_load": Scenario({"maxaxleload": "8 st"}),
    "low_node": Scenario(node_tags={"maxheight": "11'"}),
    "low_bridge_on_long_trip": Scenario({"maxheight": "11'"}, approach_degrees=1.9),
    "no_hazmat": Scenario({"hazmat": "no"}),
    "no_hazmat_class": Scenario({"hazmat:E": "no"}),
    "hazmat_designated": Scenario({"hazmat": "designated"}),
    "no_trucks": Scenario({"hgv": "no"}),
    "no_trailers": Scenario({"trailer": "no"}),
    "local_access": Scenario({"hgv": "destination"}),
    "local_access_only_road": Scenario({"hgv": "destination"}, has_detour=False),
    "local_weight": Scenario({"maxweight": "5 st", "maxweight:conditional": "none @ destination"}),
    "low_bridge_only_road": Scenario({"maxheight": "11'"}, has_detour=False),
    "low_tunnel_under_street": Scenario(
        {"maxheight": "11'"}, has_detour=False, has_street_above=True
    ),
    "ban_beside_shallow_fork": Scenario({"hgv": "no"}, has_detour=False, has_shallow_fork=True),
}


def get_position(scenario_name, lng_offset, lat_offset=0.0):
    lat = 30 + 0.2 * list(SCENARIOS).index(scenario_name) + lat_offset
    return Position(round(lat, 7), round(-100 + lng_offset, 7))


def get_trip_ends(scenario_name):
    offset = SCENARIOS[scenario_name].approach_degrees + 0.005
    return [get_position(scenario_name, -offset), get_position(scenario_name, offset)]


def write_scenarios(path):
    builder = OsmBuilder()
    for name, scenario in SCENARIOS.items():
        west, east = get_trip_ends(name)
        a, middle, b = (get_position(name, offset) for offset in (-0.005, 0, 0.005))
        builder.add_way([west, a], ROAD_TAGS)
        builder.add_way([a, middle, b], {**ROAD_TAGS, "name": "Test Road", **scenario.way_tags})
        builder.add_way([b, east], ROAD_TAGS)
        builder.tag_node(middle, scenario.node_tags)
        if scenario.has_detour:
            builder.add_way([a, get_position(name, 0, 0.03), b], ROAD_TAGS)
        if scenario.has_street_above:
            builder.add_way([a, get_position(name, 0, 0.00003), b], ROAD_TAGS)
        if scenario.has_shallow_fork:
            # Its second vertex is 20 cm from the tagged way.
            fork = [a, get_position(name, -0.0049, 0.000002), get_position(name, 0, 0.001), b]
            builder.add_way(fork, ROAD_TAGS)
    builder.write(path)
