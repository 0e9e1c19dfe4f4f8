"""The fixed grid of about one mile that hides exact positions. The app's utils/grid.js matches."""

import math

from haulpost.utils.geography import Position

ROWS_PER_DEGREE = 64
COLUMNS_PER_DEGREE = 50


def snap_to_grid(position: Position) -> Position:
    """Return the center of the cell that contains `position`."""
    row = min(math.floor(position.lat * ROWS_PER_DEGREE), 90 * ROWS_PER_DEGREE - 1)
    column = min(math.floor(position.lng * COLUMNS_PER_DEGREE), 180 * COLUMNS_PER_DEGREE - 1)
    return Position((row + 0.5) / ROWS_PER_DEGREE, (column + 0.5) / COLUMNS_PER_DEGREE)
