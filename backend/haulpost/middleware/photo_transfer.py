"""Sending photo files."""

from typing import Any

from apiflask import FileSchema
from flask import Response

from haulpost.extensions import release_connection
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.services.photo_files import read_file

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60

# For @blueprint.output(**JPEG_OUTPUT).
JPEG_OUTPUT: dict[str, Any] = {"schema": FileSchema(), "content_type": "image/jpeg"}


def send_photo(photo: Photo, *, is_thumbnail: bool = False) -> Response:
    """The caller has checked that the current user may see `photo`."""
    release_connection()
    response = Response(read_file(photo, is_thumbnail), mimetype="image/jpeg")
    is_license = photo.purpose == PhotoPurpose.LICENSE
    response.headers["Cache-Control"] = (
        "no-store" if is_license else f"private, max-age={ONE_YEAR_SECONDS}, immutable"
    )
    return response
