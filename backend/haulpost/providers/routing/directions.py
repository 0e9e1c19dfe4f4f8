"""Turns Valhalla's maneuvers into the route's written directions."""

from collections.abc import Sequence
from typing import Any

from haulpost.providers.routing.valhalla import EngineLeg
from haulpost.schemas.roads import Maneuver

# Valhalla's maneuver types. Any other is "straight".
TYPES_BY_KIND = {
    "start": (1, 2, 3),
    "stop": (4, 5, 6),
    "right": (9, 10, 11, 18, 20, 23),
    "u_turn": (12, 13),
    "left": (14, 15, 16, 19, 21, 24),
    "merge": (25, 37, 38),
    "roundabout": (26, 27),
}
KINDS_BY_TYPE: dict[int, Any] = {
    maneuver_type: kind for kind, types in TYPES_BY_KIND.items() for maneuver_type in types
}


def list_directions(legs: Sequence[EngineLeg]) -> list[Maneuver]:
    directions = []
    distance_mi = driving_min = 0.0
    for leg_number, leg in enumerate(legs, start=1):
        for maneuver in leg.maneuvers:
            kind = KINDS_BY_TYPE.get(maneuver["type"], "straight")
            instruction = maneuver["instruction"]
            if kind == "stop" and leg_number < len(legs):
                instruction = instruction.replace("our destination", "our stop")
            lng, lat = leg.coordinates[maneuver["begin_shape_index"]].tolist()
            directions.append(
                Maneuver(
                    kind=kind,
                    instruction=instruction,
                    distance_mi=round(maneuver["length"], 2),
                    distance_from_origin_mi=round(distance_mi, 2),
                    driving_min_from_origin=round(driving_min, 1),
                    lat=lat,
                    lng=lng,
                )
            )
            distance_mi += maneuver["length"]
            driving_min += maneuver["time"] / 60
    return directions
