import factory

from haulpost.models.locations import (
    Location,
    LocationReport,
    LocationReportKind,
    LocationType,
    Review,
)
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class LocationFactory(ModelFactory):
    """A truck stop in Effingham, IL."""

    class Meta:
        model = Location

    name = factory.Sequence(lambda number: f"Location {number}")
    type = LocationType.TRUCK_STOP
    lat = 39.12
    lng = -88.54


class LocationReportFactory(ModelFactory):
    """Pass one of `level`, `diesel_per_gal` and `status`."""

    class Meta:
        model = LocationReport

    location_id = factory.LazyFunction(lambda: LocationFactory().id)
    user_id = factory.LazyFunction(lambda: UserFactory().id)
    level = None
    diesel_per_gal = None
    status = None
    observed_at = factory.LazyFunction(get_current_time)

    @factory.lazy_attribute
    def kind(self):
        if self.level:
            return LocationReportKind.PARKING
        return LocationReportKind.SCALE if self.status else LocationReportKind.FUEL


class ReviewFactory(ModelFactory):
    class Meta:
        model = Review

    location_id = factory.LazyFunction(lambda: LocationFactory().id)
    user_id = factory.LazyFunction(lambda: UserFactory().id)
    rating = 4
    text = "Wide rows."
