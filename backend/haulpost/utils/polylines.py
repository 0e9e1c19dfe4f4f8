"""Encoded polylines of precision 6. A route has thousands of vertices, so both ways use arrays.

The format stores the differences between successive coordinates, with the sign in the lowest bit,
as characters of 5 bits each. A sixth bit marks every character but the last of a number.
"""

import numpy as np

from haulpost.utils.vertices import Coordinates

UNITS_PER_DEGREE = 1_000_000
CHARACTER_OFFSET = 63
CHUNK_BITS = 5
CHUNK_MASK = 0b11111
CONTINUATION_BIT = 0b100000
# Enough for a difference of 360 degrees.
MAX_CHUNK_COUNT = 6


def decode_polyline(text: str) -> Coordinates:
    """Return rows of (lng, lat). `text` holds at least one vertex."""
    chunks = np.frombuffer(text.encode("ascii"), np.uint8).astype(np.int64) - CHARACTER_OFFSET
    ends = np.flatnonzero(chunks < CONTINUATION_BIT) + 1
    starts = np.concatenate([[0], ends[:-1]])
    shifts = CHUNK_BITS * (np.arange(len(chunks)) - np.repeat(starts, ends - starts))
    numbers = np.add.reduceat((chunks & CHUNK_MASK) << shifts, starts)
    differences = np.where(numbers & 1, ~(numbers >> 1), numbers >> 1)
    units = np.cumsum(differences.reshape(-1, 2), axis=0)
    coordinates: Coordinates = units[:, ::-1] / UNITS_PER_DEGREE
    return coordinates


def encode_polyline(coordinates: Coordinates) -> str:
    """`coordinates` is rows of (lng, lat)."""
    units = np.rint(coordinates[:, ::-1] * UNITS_PER_DEGREE).astype(np.int64)
    differences = np.diff(units, axis=0, prepend=0).reshape(-1, 1)
    numbers = np.where(differences < 0, ~(differences << 1), differences << 1)
    remainders = numbers >> (CHUNK_BITS * np.arange(MAX_CHUNK_COUNT))
    chunks = (remainders & CHUNK_MASK) | np.where(remainders > CHUNK_MASK, CONTINUATION_BIT, 0)
    is_written = remainders > 0
    is_written[:, 0] = True
    return bytes((chunks[is_written] + CHARACTER_OFFSET).astype(np.uint8)).decode("ascii")
