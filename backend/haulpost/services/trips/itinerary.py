"""Plans the driver's days on a route: pauses at real lots, the cheapest fuel and the weather."""

import math
from collections.abc import Sequence
from datetime import UTC
from itertools import groupby
from statistics import fmean

from haulpost.errors import InvalidInputError
from haulpost.models.trips import Route
from haulpost.schemas.itineraries import (
    CorridorLocation,
    ItineraryItem,
    ItineraryItemKind,
    ItineraryQuery,
    ItineraryResponse,
)
from haulpost.schemas.locations import LocationService
from haulpost.schemas.trips import RouteStop
from haulpost.services.trips import corridor
from haulpost.services.trips.hours_of_service import Clocks, Event, Site, Stop, plan_events
from haulpost.services.trips.parking_choice import ParkingChooser
from haulpost.services.trips.route_weather import list_weather_items
from haulpost.services.trips.timeline import Timeline
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position

# Allows for local roads that are slow and not straight.
DETOUR_MIN_PER_MILE = 3
# About the range of two tanks. Each such stretch gets its own fuel suggestion.
FUEL_STRETCH_MI = 1000


def plan_itinerary(route: Route, query: ItineraryQuery) -> ItineraryResponse:
    stops = [RouteStop.model_validate(stop) for stop in route.stops]
    depart_at = query.depart_at or get_current_time().replace(second=0, microsecond=0)
    timeline = Timeline(route, depart_at)
    locations = corridor.list_locations(timeline.outline)
    chooser = ParkingChooser(timeline.depart_at)
    timeline.events = plan_events(
        _build_clocks(query),
        _build_stops(timeline, stops, query.stop_minutes),
        _build_sites(timeline, locations),
        chooser.choose_site,
    )
    *event_items, arrival = [
        _describe_event(timeline, event, stops, chooser) for event in timeline.events
    ]
    prices = [
        (item, item.fuel.diesel_per_gal)
        for item in locations
        if item.fuel and not item.fuel.is_stale
    ]
    weather_items, weather_coverage = list_weather_items(timeline)
    items = [*event_items, *_list_fuel_items(timeline, prices), *weather_items]
    items.sort(key=lambda item: (item.arrive_at.astimezone(UTC), item.depart_at.astimezone(UTC)))
    return ItineraryResponse(
        depart_at=items[0].arrive_at,
        arrive_at=arrival.arrive_at,
        items=[*items, arrival],
        average_diesel_per_gal=round(fmean(price for _, price in prices), 3) if prices else None,
        weather_coverage=weather_coverage,
    )


def _build_clocks(query: ItineraryQuery) -> Clocks:
    full_cycle_min = query.cycle_hours * 60
    cycle_min = min(query.cycle_min, full_cycle_min)
    return Clocks(query.driving_min, query.shift_min, query.break_min, cycle_min, full_cycle_min)


def _build_stops(
    timeline: Timeline, stops: Sequence[RouteStop], stop_minutes: Sequence[int]
) -> list[Stop]:
    if len(stop_minutes) >= len(stops):
        message = f"stopMinutes: must have at most {len(stops) - 1} values, got {len(stop_minutes)}"
        raise InvalidInputError("invalid_input", message, field="stopMinutes")
    work_minutes = [*stop_minutes, *[0] * (len(stops) - len(stop_minutes))]
    return [
        Stop(timeline.get_route_min(stop.distance_from_origin_mi), work_min)
        for stop, work_min in zip(stops, work_minutes, strict=True)
    ]


def _build_sites(
    timeline: Timeline, locations: Sequence[CorridorLocation]
) -> list[Site[CorridorLocation]]:
    return [
        Site(
            timeline.get_route_min(location.distance_from_origin_mi),
            math.ceil(location.off_route_mi * DETOUR_MIN_PER_MILE),
            location,
        )
        for location in locations
        if LocationService.PARKING in location.services
    ]


def _describe_event(
    timeline: Timeline,
    event: Event[CorridorLocation],
    stops: Sequence[RouteStop],
    chooser: ParkingChooser,
) -> ItineraryItem:
    end_kinds = {0: ItineraryItemKind.DEPARTURE, len(stops) - 1: ItineraryItemKind.ARRIVAL}
    period_min = (event.start_min, event.end_min)
    if event.pause:
        kind = ItineraryItemKind(event.pause)
    else:
        kind = end_kinds.get(event.stop_index or 0, ItineraryItemKind.STOP)
    if event.stop_index is not None:
        stop = stops[event.stop_index]
        position = Position(stop.lat, stop.lng)
        return timeline.build_item(
            kind, stop.distance_from_origin_mi, position, period_min, label=stop.label
        )
    if event.site is None:
        mile = timeline.get_mile(event.route_min)
        return timeline.build_item(kind, mile, timeline.outline.get_position(mile), period_min)
    location = event.site.place
    return timeline.build_item(
        kind,
        location.distance_from_origin_mi,
        Position(location.lat, location.lng),
        period_min,
        label=location.name,
        location=location,
        spare_min=event.spare_min,
        typical_parking=chooser.get_typical_level(location, event.start_min),
        backups=[site.place for site in event.backups],
    )


def _list_fuel_items(
    timeline: Timeline, prices: Sequence[tuple[CorridorLocation, float]]
) -> list[ItineraryItem]:
    stretch_mi = timeline.distance_mi / (round(timeline.distance_mi / FUEL_STRETCH_MI) or 1) + 1
    cheapest_locations = [
        min(stretch, key=lambda pair: (pair[1], pair[0].off_route_mi))[0]
        for _, stretch in groupby(
            prices, lambda pair: pair[0].distance_from_origin_mi // stretch_mi
        )
    ]
    return [
        timeline.build_item(
            ItineraryItemKind.FUEL,
            location.distance_from_origin_mi,
            Position(location.lat, location.lng),
            label=location.name,
            location=location,
        )
        for location in cheapest_locations
    ]
