import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from haulpost.services.trips.hours_of_service import Clocks, Site, Stop, plan_events

HOUR = 60
RESTED = Clocks(11 * HOUR, 14 * HOUR, 8 * HOUR, 70 * HOUR, 70 * HOUR)


def choose_last(arrivals):
    return arrivals[-1][0]


def plan(stops, clocks=RESTED, sites=(), choose_site=choose_last):
    return plan_events(clocks, [Stop(*stop) for stop in stops], sites, choose_site)


def list_pauses(events):
    return [(event.pause, event.route_min) for event in events if event.pause]


@pytest.mark.parametrize(
    ("driving_min", "expected_pauses", "expected_min"),
    [
        (8 * HOUR, [], 8 * HOUR),
        (8 * HOUR + 1, ["break"], 8 * HOUR + 31),
        (11 * HOUR, ["break"], 11.5 * HOUR),
        (16 * HOUR, ["break", "rest"], 26.5 * HOUR),
        (22 * HOUR, ["break", "rest", "break"], 33 * HOUR),
    ],
)
def test_rested_driver(driving_min, expected_pauses, expected_min):
    events = plan([(0, 0), (driving_min, 0)])

    assert [pause for pause, _ in list_pauses(events)] == expected_pauses
    assert events[-1].start_min == expected_min


def test_five_hours_at_the_dock_leave_eight_and_a_half_of_driving():
    events = plan([(0, 5 * HOUR), (12 * HOUR, 0)])

    assert list_pauses(events) == [("break", 8 * HOUR), ("rest", 8.5 * HOUR)]


def test_thirty_minute_fuel_stop_counts_as_the_break():
    assert list_pauses(plan([(0, 0), (7 * HOUR, 30), (11 * HOUR, 0)])) == []


def test_twenty_minute_stop_does_not_count_as_the_break():
    assert list_pauses(plan([(0, 0), (4 * HOUR, 20), (9 * HOUR, 0)])) == [("break", 8 * HOUR)]


def test_spent_cycle_needs_a_restart():
    clocks = Clocks(11 * HOUR, 14 * HOUR, 8 * HOUR, 4 * HOUR, 70 * HOUR)

    events = plan([(0, 0), (10 * HOUR, 0)], clocks)

    assert (list_pauses(events), events[-1].start_min) == ([("restart", 4 * HOUR)], 44 * HOUR)


def test_driver_without_hours_rests_at_the_origin():
    events = plan([(0, 0), (HOUR, 0)], Clocks(0, 0, 0, 20 * HOUR, 70 * HOUR))

    assert (events[1].pause, events[1].stop_index) == ("rest", 0)


def test_pause_is_at_a_site_with_time_to_spare_and_two_earlier_backups():
    sites = [Site(route_min, 0, None) for route_min in (300, 400, 420, 450, 475, 490)]

    event = plan([(0, 0), (10 * HOUR, 0)], sites=sites)[1]

    assert (event.route_min, event.spare_min) == (450, 30)
    assert [site.route_min for site in event.backups] == [420, 400]


def test_detour_counts_as_driving():
    events = plan([(0, 0), (9 * HOUR, 0)], sites=[Site(400, 10, None)])

    assert events[-1].start_min == 9 * HOUR + 30 + 20


def replay_events(clocks, events):
    """Keep a log as an inspector would, from the events' times alone."""
    driving, shift, since_break = (
        limit - left
        for limit, left in [
            (660, clocks.driving_min),
            (840, clocks.shift_min),
            (480, clocks.break_min),
        ]
    )
    cycle, time, route_min, return_min = clocks.full_cycle_min - clocks.cycle_min, 0, 0, 0
    site = None
    for event in events:
        driven = event.start_min - time
        detour_min = event.site.detour_min if event.site else 0
        stays = event.site is not None and event.site is site
        assert driven == (0 if stays else return_min + event.route_min - route_min + detour_min)
        assert event.route_min >= route_min
        driving, shift, since_break, cycle = (
            used + driven for used in (driving, shift, since_break, cycle)
        )
        if driven:
            assert (driving <= 660, shift <= 840, since_break <= 480) == (True, True, True)
            assert cycle <= clocks.full_cycle_min
        still_min = event.end_min - event.start_min
        shift += still_min
        cycle += 0 if event.pause else still_min
        since_break = 0 if still_min >= 30 else since_break
        if event.pause and still_min >= 600:
            driving = shift = 0
        if event.pause and still_min >= 34 * HOUR:
            cycle = 0
        time, route_min, return_min, site = event.end_min, event.route_min, detour_min, event.site


@seed(395)
@settings(max_examples=400, deadline=None, database=None)
@given(
    clocks=st.builds(
        Clocks,
        st.integers(0, 660),
        st.integers(0, 840),
        st.integers(0, 480),
        st.integers(0, 3600),
        st.sampled_from([3600, 4200]),
    ),
    stops=st.lists(st.tuples(st.integers(0, 6000), st.integers(0, 720)), min_size=2, max_size=7),
    sites=st.lists(
        st.builds(Site, st.integers(0, 6000), st.integers(0, 15), st.none()), max_size=60
    ),
    generator=st.randoms(use_true_random=False),
)
def test_no_itinerary_exceeds_a_limit(clocks, stops, sites, generator):
    stops = [(0, stops[0][1]), *sorted(stops[1:])]
    sites.sort(key=lambda site: site.route_min)

    events = plan(stops, clocks, sites, lambda arrivals: generator.choice(arrivals)[0])

    replay_events(clocks, events)
    assert [event.stop_index for event in events if not event.pause] == list(range(len(stops)))
