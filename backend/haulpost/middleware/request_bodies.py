"""A body can arrive slowly from a phone, so it is read while no database connection is held."""

import functools
from collections.abc import Callable
from typing import Any

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from haulpost.extensions import release_connection

MAX_JSON_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024


def read_json_body() -> None:
    """Runs before authentication. The request caches the body for the view."""
    if request.method == "GET" or is_upload():
        return
    # Werkzeug cuts a chunked body off at the limit, and raises no error.
    if len(request.get_data()) >= MAX_JSON_BODY_BYTES and request.content_length is None:
        raise RequestEntityTooLarge


def is_upload() -> bool:
    """A body of any other type is read as JSON."""
    return request.mimetype == "multipart/form-data"


def accept_upload(view: Callable[..., Any]) -> Callable[..., Any]:
    """Apply it under the view's rate limit, and above accept_idempotency_key."""

    @functools.wraps(view)
    def read_upload(**arguments: Any) -> Any:
        release_connection()
        request.max_content_length = MAX_UPLOAD_BYTES
        request.get_data(parse_form_data=True)
        return view(**arguments)

    return read_upload
