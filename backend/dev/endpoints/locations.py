from typing import Any

from flask import Blueprint, request

from haulpost.extensions import db
from haulpost.middleware.authentication import allow_anonymous
from haulpost.models.locations import Location

blueprint = Blueprint("dev_locations", __name__)


@blueprint.post("/locations")
@allow_anonymous
def create_sample_location() -> dict[str, Any]:
    """Create a truck stop without reports or reviews. The body sets columns of Location."""
    location = Location(**{"type": "truck_stop", "is_sample": True, **request.get_json()})
    db.session.add(location)
    db.session.flush()
    return {"id": location.id, "name": location.name, "lat": location.lat, "lng": location.lng}
