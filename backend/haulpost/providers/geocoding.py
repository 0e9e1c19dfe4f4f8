from typing import Any, Protocol

import httpx
import orjson

from haulpost.errors import UnavailableError
from haulpost.schemas.geocoding import PlaceResponse
from haulpost.settings import Settings
from haulpost.utils.states import STATE_NAMES_BY_CODE

TIMEOUT_SECONDS = 4
RESULT_COUNT = 5
# West, south, east, north. It includes parts of Canada and Mexico, which are filtered out.
UNITED_STATES_BOX = "-180,17,-64,72"
STATE_CODES_BY_NAME = {name: code for code, name in STATE_NAMES_BY_CODE.items()}


class GeocodingProvider(Protocol):
    def search_addresses(self, query: str) -> list[PlaceResponse]:
        """Return US street addresses that match `query`, best first. Raises UnavailableError."""


class PhotonGeocodingProvider:
    def __init__(self, base_url: str) -> None:
        self._http_client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)

    def search_addresses(self, query: str) -> list[PlaceResponse]:
        parameters = {"q": query, "bbox": UNITED_STATES_BOX, "limit": str(3 * RESULT_COUNT)}
        try:
            response = self._http_client.get("/api", params=parameters).raise_for_status()
            places = [
                _convert_feature(feature)
                for feature in orjson.loads(response.content)["features"]
                if feature["properties"].get("countrycode") == "US"
                and feature["properties"].get("type") in ("house", "street")
            ]
        except (httpx.HTTPError, ValueError, LookupError, TypeError) as error:
            message = f"Photon failed: {type(error).__name__}"
            raise UnavailableError("geocoding_unavailable", message) from error
        # A street comes back once for each of its segments. The first is the best match.
        places_by_label: dict[str, PlaceResponse] = {}
        for place in places:
            places_by_label.setdefault(place.label, place)
        return list(places_by_label.values())[:RESULT_COUNT]


def create_geocoding_provider(settings: Settings) -> GeocodingProvider | None:
    return PhotonGeocodingProvider(settings.photon_url) if settings.photon_url else None


def _convert_feature(feature: dict[str, Any]) -> PlaceResponse:
    fields = feature["properties"]
    lng, lat = feature["geometry"]["coordinates"]
    street = " ".join(filter(None, [fields.get("housenumber"), fields.get("street")]))
    state = STATE_CODES_BY_NAME.get(fields.get("state"), fields.get("state"))
    label = ", ".join(filter(None, [fields.get("name"), street, fields.get("city"), state]))
    return PlaceResponse(kind="address", label=label[:200], lat=lat, lng=lng)
