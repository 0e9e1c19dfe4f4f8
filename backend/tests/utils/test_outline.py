import math

import polyline
import pytest

from haulpost.utils.geography import Position, compute_distance_mi
from haulpost.utils.outline import MAX_VERTEX_COUNT, build_outline

# A winding road from Los Angeles toward New York.
POSITIONS = [
    Position(34 + index / 3000 + math.sin(index / 15) / 50, -118 + index / 460)
    for index in range(20_000)
]
STEPS_MI = list(map(compute_distance_mi, POSITIONS, POSITIONS[1:]))
OUTLINE = build_outline(polyline.encode(POSITIONS, 6), sum(STEPS_MI))


def test_long_line_is_simplified():
    assert len(polyline.decode(OUTLINE.encode(), 6)) <= MAX_VERTEX_COUNT


@pytest.mark.parametrize("index", [0, 777, 10_000, 19_999])
def test_distance_from_the_origin_survives_simplification(index):
    [passage] = OUTLINE.find_passages([POSITIONS[index]], 5)

    assert passage.distance_from_origin_mi == pytest.approx(sum(STEPS_MI[:index]), abs=2)
