"""The federal hours-of-service rules for property carriers (49 CFR 395.3), as a pure planner.

A driver may drive 11 hours within 14 hours of coming on duty, and then needs 10 hours off. After 8
hours of driving, 30 minutes without driving are due. The cycle allows 70 (or 60) hours on duty, and
34 hours off restart it. Hours that return day by day and the split sleeper are not used, so a plan
errs toward rest.

Everything is in minutes. `route_min` is a point on the route: the driving time from the origin.
`elapsed_min` is the time since departure.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Generic, NamedTuple, TypeVar

Place = TypeVar("Place")

DRIVING_LIMIT_MIN = 11 * 60
SHIFT_LIMIT_MIN = 14 * 60
DRIVING_BEFORE_BREAK_MIN = 8 * 60
# A break that would allow less driving than this is not worth taking: the rest comes at once.
MIN_DRIVING_AFTER_BREAK_MIN = 30
# How long before the limit a site is reached, where there is a choice.
SPARE_MIN = 20
# Sites this much earlier than the last one in reach are still considered.
CHOICE_WINDOW_MIN = 120
BACKUP_COUNT = 2


class Pause(StrEnum):
    BREAK = "break"
    REST = "rest"
    RESTART = "restart"


PAUSE_DURATIONS_MIN = {Pause.BREAK: 30, Pause.REST: 10 * 60, Pause.RESTART: 34 * 60}


@dataclass(frozen=True)
class Clocks:
    """What is left on each clock."""

    driving_min: int
    shift_min: int
    break_min: int
    cycle_min: int
    full_cycle_min: int

    @property
    def drivable_min(self) -> int:
        return max(0, min(self.driving_min, self.shift_min, self.break_min, self.cycle_min))

    def after_driving(self, minutes: int) -> "Clocks":
        return replace(
            self,
            driving_min=self.driving_min - minutes,
            shift_min=self.shift_min - minutes,
            break_min=self.break_min - minutes,
            cycle_min=self.cycle_min - minutes,
        )

    def after_work(self, minutes: int) -> "Clocks":
        """On duty without driving, as at a dock or a fuel island."""
        counts_as_break = minutes >= PAUSE_DURATIONS_MIN[Pause.BREAK]
        return replace(
            self,
            shift_min=self.shift_min - minutes,
            cycle_min=self.cycle_min - minutes,
            break_min=DRIVING_BEFORE_BREAK_MIN if counts_as_break else self.break_min,
        )

    def after_pause(self, pause: Pause) -> "Clocks":
        if pause == Pause.BREAK:
            shift_min = self.shift_min - PAUSE_DURATIONS_MIN[Pause.BREAK]
            return replace(self, shift_min=shift_min, break_min=DRIVING_BEFORE_BREAK_MIN)
        return replace(
            self,
            driving_min=DRIVING_LIMIT_MIN,
            shift_min=SHIFT_LIMIT_MIN,
            break_min=DRIVING_BEFORE_BREAK_MIN,
            cycle_min=self.full_cycle_min if pause == Pause.RESTART else self.cycle_min,
        )


class Stop(NamedTuple):
    """One of the trip's own stops, from the origin to the destination."""

    route_min: int
    work_min: int


@dataclass(frozen=True)
class Site(Generic[Place]):
    """Somewhere to park. The detour is driven twice: off the route and back."""

    route_min: int
    detour_min: int
    place: Place


@dataclass(frozen=True)
class Event(Generic[Place]):
    """Time spent standing still: a `pause`, or else the work at a stop."""

    route_min: int
    start_min: int
    end_min: int
    pause: Pause | None = None
    # Where the truck stands. A pause with neither lies at the limit, because no site fits.
    stop_index: int | None = None
    site: Site[Place] | None = None
    spare_min: int = 0
    backups: tuple[Site[Place], ...] = ()


# Picks one of the (site, elapsed_min on arrival) pairs, which are in driving order.
SiteChooser = Callable[[Sequence[tuple[Site[Place], int]]], Site[Place]]


def plan_events(
    clocks: Clocks,
    stops: Sequence[Stop],
    sites: Sequence[Site[Place]],
    choose_site: SiteChooser[Place],
) -> list[Event[Place]]:
    """Every stop and every required pause, in order. `sites` are in driving order."""
    trip = _Trip(clocks, stops, sites, choose_site)
    for stop_index, stop in enumerate(stops):
        while trip.count_minutes_to(stop.route_min) > trip.clocks.drivable_min:
            trip.take_next_pause(stop_index)
        trip.work_at_stop(stop_index)
    return trip.events


class _Trip(Generic[Place]):
    """The truck stands at its last event."""

    def __init__(
        self,
        clocks: Clocks,
        stops: Sequence[Stop],
        sites: Sequence[Site[Place]],
        choose_site: SiteChooser[Place],
    ) -> None:
        self.clocks = clocks
        self.events: list[Event[Place]] = []
        self._stops, self._sites, self._choose_site = stops, sites, choose_site

    @property
    def _last(self) -> Event[Place]:
        return self.events[-1] if self.events else Event(0, 0, 0)

    def count_minutes_to(self, route_min: int) -> int:
        """The driving from where the truck stands to a point on the route."""
        return_min = self._last.site.detour_min if self._last.site else 0
        return return_min + route_min - self._last.route_min

    def work_at_stop(self, stop_index: int) -> None:
        stop = self._stops[stop_index]
        start_min = self._drive(self.count_minutes_to(stop.route_min))
        self.clocks = self.clocks.after_work(stop.work_min)
        end_min = start_min + stop.work_min
        self.events.append(Event(stop.route_min, start_min, end_min, stop_index=stop_index))

    def take_next_pause(self, next_stop_index: int) -> None:
        pause = self._choose_pause(next_stop_index)
        reach_min = self.clocks.drivable_min - self.count_minutes_to(self._last.route_min)
        options = self._list_sites_in_reach()
        if options:
            site = self._choose_among(options)
            earlier_sites = [other for other in options if other.route_min < site.route_min]
            backups = tuple(reversed(earlier_sites[-BACKUP_COUNT:]))
            event = Event(site.route_min, 0, 0, site=site, backups=backups)
            start_min = self._drive(self._count_minutes_to_site(site))
        elif reach_min < SPARE_MIN and (self._last.site or self._last.stop_index is not None):
            # With next to no time left, the truck stays where it is.
            event, start_min = self._last, self._last.end_min
        else:
            event = Event(self._last.route_min + reach_min, 0, 0)
            start_min = self._drive(self.clocks.drivable_min)
        self.events.append(
            replace(
                event,
                pause=pause,
                start_min=start_min,
                end_min=start_min + PAUSE_DURATIONS_MIN[pause],
                spare_min=self.clocks.drivable_min,
            )
        )
        self.clocks = self.clocks.after_pause(pause)

    def _choose_pause(self, next_stop_index: int) -> Pause:
        """The shortest pause that lets the trip go on usefully, once the clocks have run down."""
        drivable_min = self.clocks.drivable_min
        at_limit = self.clocks.after_driving(drivable_min)
        driving_left_min = self.count_minutes_to(self._stops[-1].route_min) - drivable_min
        useful_min = min(MIN_DRIVING_AFTER_BREAK_MIN, driving_left_min)
        if at_limit.after_pause(Pause.BREAK).drivable_min >= useful_min:
            return Pause.BREAK
        # A restart that the next shift would need anyway takes the place of this rest.
        work_left_min = sum(stop.work_min for stop in self._stops[next_stop_index:-1])
        needed_min = min(DRIVING_LIMIT_MIN, driving_left_min + work_left_min)
        return Pause.REST if at_limit.cycle_min >= needed_min else Pause.RESTART

    def _count_minutes_to_site(self, site: Site[Place]) -> int:
        return self.count_minutes_to(site.route_min) + site.detour_min

    def _list_sites_in_reach(self) -> list[Site[Place]]:
        """Those with time to spare, if there are any. After a pause, the truck must move on."""
        first_min = self._last.route_min + (1 if self._last.pause else 0)
        drivable_min = self.clocks.drivable_min
        spare_by_site = [
            (site, drivable_min - self._count_minutes_to_site(site))
            for site in self._sites
            if first_min <= site.route_min <= first_min + drivable_min
        ]
        return [site for site, spare_min in spare_by_site if spare_min >= SPARE_MIN] or [
            site for site, spare_min in spare_by_site if spare_min >= 0
        ]

    def _choose_among(self, options: Sequence[Site[Place]]) -> Site[Place]:
        arrivals = [
            (site, self._last.end_min + self._count_minutes_to_site(site))
            for site in options
            if site.route_min >= options[-1].route_min - CHOICE_WINDOW_MIN
        ]
        return self._choose_site(arrivals)

    def _drive(self, minutes: int) -> int:
        """Return elapsed_min at the end of the drive."""
        self.clocks = self.clocks.after_driving(minutes)
        return self._last.end_min + minutes
