"""Compared with the polyline package."""

import numpy as np
import polyline
from hypothesis import given, settings
from hypothesis import strategies as st

from haulpost.utils.polylines import decode_polyline, encode_polyline


def draw_degrees(limit):
    return st.integers(-limit * 10**6, limit * 10**6).map(lambda units: units / 10**6)


lines = st.lists(st.tuples(draw_degrees(180), draw_degrees(90)), min_size=1)


@settings(deadline=None, derandomize=True)
@given(lines)
def test_encoding_matches_the_reference(line):
    assert encode_polyline(np.array(line)) == polyline.encode(line, 6, geojson=True)


@settings(deadline=None, derandomize=True)
@given(lines)
def test_decoding_restores_the_line(line):
    decoded = decode_polyline(polyline.encode(line, 6, geojson=True))

    assert list(map(tuple, decoded.tolist())) == line
