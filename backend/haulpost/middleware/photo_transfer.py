"""Receiving and sending photo files."""

from typing import Any

from apiflask import FileSchema
from flask import Response, g, request

from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.services.photos import read_photo

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
ONE_YEAR_SECONDS = 365 * 24 * 60 * 60

# For @blueprint.output(**JPEG_OUTPUT).
JPEG_OUTPUT: dict[str, Any] = {"schema": FileSchema(), "content_type": "image/jpeg"}


def raise_limit_for_uploads() -> None:
    if request.mimetype == "multipart/form-data" and "current_user" in g:
        request.max_content_length = MAX_UPLOAD_BYTES


def send_photo(photo: Photo, *, is_thumbnail: bool = False) -> Response:
    """The caller has checked that the current user may see `photo`."""
    response = Response(read_photo(photo, is_thumbnail), mimetype="image/jpeg")
    is_license = photo.purpose == PhotoPurpose.LICENSE
    response.headers["Cache-Control"] = (
        "no-store" if is_license else f"private, max-age={ONE_YEAR_SECONDS}, immutable"
    )
    return response
