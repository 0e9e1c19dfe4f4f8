from itertools import accumulate, pairwise

import polyline

from haulpost.providers.routing import PlannedRoute
from haulpost.utils.geography import compute_distance_mi


class FakeRoutingProvider:
    """Returns `result`, or else straight lines between the stops at 60 mph."""

    def __init__(self, result=None):
        self.result = result
        self.requests = []

    def route(self, profile, stops, *, avoid_tolls=False):
        self.requests.append((profile, stops))
        self.avoids_tolls = avoid_tolls
        leg_distances_mi = [compute_distance_mi(*pair) for pair in pairwise(stops)]
        distance_mi = sum(leg_distances_mi)
        return self.result or PlannedRoute(
            geometry=polyline.encode(stops, 6),
            distance_mi=distance_mi,
            duration_min=distance_mi,
            stop_positions=list(stops),
            avoided_restrictions=[],
            local_access_restrictions=[],
            is_sample=False,
            stop_distances_mi=list(accumulate(leg_distances_mi, initial=0)),
        )

    def is_available(self):
        return True
