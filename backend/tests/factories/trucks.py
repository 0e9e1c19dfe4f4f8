import factory

from haulpost.models.trucks import TruckProfile
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class TruckProfileFactory(ModelFactory):
    class Meta:
        model = TruckProfile

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    name = "Dry van"
    height_in = 162
    width_in = 102
    weight_lb = 80_000
    length_ft = 70
    axles = 5
    hazmat = False
    is_default = True
