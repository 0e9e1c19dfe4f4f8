import pytest

from haulpost.extensions import db


@pytest.fixture(scope="module", autouse=True)
def imported_localities(app):
    with app.app_context():
        app.test_cli_runner().invoke(args=["geocoding", "import"], catch_exceptions=False)
        db.session.commit()


def search_labels(client, query):
    response = client.get("/geocoding/search", query_string={"q": query})
    return [item["label"] for item in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("chic", "Chicago, IL"),
        ("Dallas, TX", "Dallas, TX"),
        ("dallas oregon", "Dallas, OR"),
        ("portland me", "Portland, ME"),
        ("st louis", "St. Louis, MO"),
        ("Saint Louis, mo", "St. Louis, MO"),
        ("ft worth", "Fort Worth, TX"),
        ("new york", "New York City, NY"),
        ("kansas city", "Kansas City, MO"),
        ("charleston west virginia", "Charleston, WV"),
        ("coeur d’alene", "Coeur d'Alene, ID"),
        ("canon city", "Cañon City, CO"),
        ("albuqerque", "Albuquerque, NM"),
        ("cincinatti oh", "Cincinnati, OH"),
        ("02134", "Allston, MA 02134"),
        ("60601-1234", "Chicago, IL 60601"),
        ("Chicago, IL 60601, USA", "Chicago, IL 60601"),
    ],
)
def test_search_ranks_the_intended_place_first(client, query, expected_label):
    assert search_labels(client, query)[0] == expected_label


@pytest.mark.parametrize("query", ["%", "_", "'; --", "zzzzqqqq"])
def test_search_without_a_match_is_empty(client, query):
    assert search_labels(client, query) == []


def test_reverse_lookup_returns_the_nearest_city(client):
    response = client.get("/geocoding/reverse", query_string={"lat": 41.32, "lng": -105.6})

    assert response.json["label"] == "Laramie, WY"
