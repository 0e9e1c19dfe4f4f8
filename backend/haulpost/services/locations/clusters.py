"""The directory as map markers, of which any view has a bounded number."""

import math

from haulpost.schemas.locations import LocationMapQuery, LocationMapResponse
from haulpost.services.locations.filters import load_filtered_rows
from haulpost.services.locations.status import load_locations
from haulpost.utils.clock import get_current_time

# A view spans at most this many whole cells each way, and one more that it cuts.
ROW_COUNT, COLUMN_COUNT = 16, 7
MAX_MARKER_COUNT = (ROW_COUNT + 1) * (COLUMN_COUNT + 1)


def load_markers(query: LocationMapQuery) -> LocationMapResponse:
    """A grid cell with one location gives that location, and any other a cluster."""
    parameters = {
        **query.model_dump(include={"south", "west", "north", "east"}),
        "cell_height": _compute_cell_size((query.north - query.south) / ROW_COUNT),
        "cell_width": _compute_cell_size((query.east - query.west) / COLUMN_COUNT),
    }
    cells = load_filtered_rows(query, _build_statement, parameters, get_current_time())
    return LocationMapResponse.model_validate(
        {
            "locations": load_locations(
                [cell["location_id"] for cell in cells if cell["count"] == 1]
            ),
            "clusters": [
                {**cell, "id": str(cell["location_id"])} for cell in cells if cell["count"] > 1
            ],
        }
    )


def _compute_cell_size(min_degrees: float) -> float:
    """Sizes come in fixed steps, so that clusters stay where they are while the map pans."""
    return float(2 ** (math.ceil(2 * math.log2(max(min_degrees, 1e-7))) / 2))


def _build_statement(filter_condition: str) -> str:
    return f"""
        SELECT count(*), (array_agg(l.id))[1] AS location_id, avg(l.lat) AS lat, avg(l.lng) AS lng,
            min(l.lat) AS south, min(l.lng) AS west, max(l.lat) AS north, max(l.lng) AS east
        FROM locations AS l
        WHERE point(l.lng, l.lat) <@ box(point(:west, :south), point(:east, :north))
            AND {filter_condition}
        GROUP BY floor(l.lat / :cell_height), floor(l.lng / :cell_width)
    """
