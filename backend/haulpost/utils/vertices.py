"""Integer keys by which a route's vertices find the ways that share them.

A key names a cell of about one meter. The engine rounds coordinates to six decimals, so a way's
vertex is indexed under every cell that the rounding could move it to.
"""

from itertools import product

import numpy as np
from numpy.typing import NDArray

Coordinates = NDArray[np.float64]  # Rows of (lng, lat).

CELLS_PER_DEGREE = 100_000
COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1
ROUNDING_ERROR_DEGREES = 1.1e-6


def compute_vertex_keys(coordinates: Coordinates) -> NDArray[np.int64]:
    cells = np.floor((coordinates + np.array([180, 90])) * CELLS_PER_DEGREE).astype(np.int64)
    keys: NDArray[np.int64] = cells[:, 1] * COLUMN_COUNT + cells[:, 0]
    return keys


def compute_possible_vertex_keys(coordinates: Coordinates) -> list[int]:
    offsets = np.array(list(product((-1, 1), repeat=2))) * ROUNDING_ERROR_DEGREES
    corners = (coordinates[:, np.newaxis] + offsets).reshape(-1, 2)
    return list(set(compute_vertex_keys(corners).tolist()))
