from sqlalchemy import delete

from haulpost.extensions import db
from haulpost.models.geocoding import Locality, LocalityKind
from haulpost.services.geocoding import build_city_key


def load_localities(cities):
    """Replace the table's content with cities of (name, state, lat, lng)."""
    db.session.execute(delete(Locality))
    db.session.add_all(
        Locality(
            kind=LocalityKind.CITY,
            name=name,
            state=state,
            search_key=build_city_key(name),
            population=1000,
            lat=lat,
            lng=lng,
        )
        for name, state, lat, lng in cities
    )
    db.session.commit()
