from typing import Protocol

from haulpost.schemas.geocoding import PlaceResponse
from haulpost.settings import Settings


class GeocodingProvider(Protocol):
    def search_addresses(self, query: str) -> list[PlaceResponse]:
        """Return US street addresses that match `query`, best first."""


def create_geocoding_provider(settings: Settings) -> GeocodingProvider | None:
    return None
