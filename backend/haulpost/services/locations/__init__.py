"""The directory: search, live status, reports and reviews."""

import uuid

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.locations import Location


def get_location(location_id: uuid.UUID) -> Location:
    location = db.session.get(Location, location_id)
    if location is None or location.is_hidden:
        raise NotFoundError("location", location_id)
    return location
