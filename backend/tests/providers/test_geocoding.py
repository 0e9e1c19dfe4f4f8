import httpx
import pytest

from haulpost.errors import UnavailableError
from haulpost.extensions import db
from haulpost.providers.geocoding import PhotonGeocodingProvider
from haulpost.utils.coordinates import parse_coordinates
from tests.support.real_data import REAL_DATA_DIRECTORY, requires_real_data


def build_feature(**properties):
    defaults = {"type": "house", "countrycode": "US", "city": "Joliet", "state": "Illinois"}
    return {"properties": defaults | properties, "geometry": {"coordinates": [-88.1, 41.5]}}


@pytest.fixture
def answer_with(monkeypatch):
    def install(status_code, **body):
        response = httpx.Response(status_code, **body)
        monkeypatch.setattr(httpx.HTTPTransport, "handle_request", lambda self, request: response)
        return PhotonGeocodingProvider("http://photon.test")

    return install


def test_place_search_returns_us_addresses_once(client, providers, answer_with):
    address = build_feature(housenumber="12", street="Dock Road")
    features = [address, address, build_feature(street="Rue", countrycode="CA")]
    providers.geocoding = answer_with(200, json={"features": features})

    items = client.get("/geocoding/search?q=12 dock road joliet").json["items"]

    assert [item for item in items if item["kind"] == "address"] == [
        {"kind": "address", "label": "12 Dock Road, Joliet, IL", "lat": 41.5, "lng": -88.1}
    ]


@pytest.mark.parametrize(("status_code", "text"), [(500, "{}"), (200, "<html>"), (200, "[]")])
def test_bad_answer_is_an_outage(answer_with, status_code, text):
    with pytest.raises(UnavailableError):
        answer_with(status_code, text=text).search_addresses("12 dock road")


@requires_real_data
def test_real_response_is_read(answer_with):
    content = (REAL_DATA_DIRECTORY / "api-samples" / "photon_search.json").read_bytes()

    places = answer_with(200, content=content).search_addresses("holy donut")

    assert places[0].label == "Holy Donut, Park Avenue, Portland, ME"
    assert all(place.lng < 0 for place in places)


@pytest.mark.parametrize(
    "text",
    [
        "41.88, -87.63",
        "(41.88,-87.63)",
        "41.88 −87.63",
        "-87.63, 41.88",
        "41.88° N, 87.63° W",
        "N41.88 W87.63",
        "41°52'48\"N 87°37'48\"W",
        "https://maps.example.com/@41.88,-87.63,15z",
    ],
)
def test_pasted_coordinates_are_read(text):
    assert parse_coordinates(text) == (41.88, -87.63)


@pytest.mark.parametrize("text", ["60601", "12 34", "100 N 2nd St", "95.1, -87.6"])
def test_other_text_is_not_coordinates(text):
    assert parse_coordinates(text) is None


def test_address_search_holds_no_database_connection(client, providers):
    connection_counts = []

    class ObservingGeocodingProvider:
        def search_addresses(self, query):
            connection_counts.append(db.engine.pool.checkedout())
            return []

    providers.geocoding = ObservingGeocodingProvider()

    client.get("/geocoding/search?q=12 dock road joliet")

    assert connection_counts == [0]
