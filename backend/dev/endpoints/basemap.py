from functools import cache
from typing import Any

from flask import Blueprint
from sqlalchemy import select

from dev.sample_roads import list_interstate_stretches
from haulpost.extensions import db
from haulpost.middleware.authentication import allow_anonymous
from haulpost.models.geocoding import Locality

blueprint = Blueprint("dev_basemap", __name__)


@blueprint.get("/basemap")
@allow_anonymous
@cache
def get_basemap() -> dict[str, Any]:
    """The roads and cities that the preview's map draws in place of tiles."""
    cities = db.session.execute(
        select(Locality.name, Locality.lat, Locality.lng)
        .where(Locality.population >= 2000)
        .order_by(Locality.population.desc())
    )
    return {
        "roads": [list(map(list, road.positions)) for road in list_interstate_stretches()],
        "cities": [list(city) for city in cities],
    }
