import functools
import hashlib
import re
from collections.abc import Callable
from typing import Any

from flask import Response, make_response, request

from haulpost.errors import InvalidInputError
from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.request_bodies import is_upload
from haulpost.services.idempotency import claim_key

HEADER_NAME = "Idempotency-Key"
KEY_PATTERN = r"^[!-~]{1,200}$"


def accept_idempotency_key(view: Callable[..., Any]) -> Callable[..., Response]:
    """Answer a repeated key with the first response. Apply it above the input and output schemas.

    A failed request is rolled back together with its key, so it can be sent again.
    """

    @functools.wraps(view)
    def run_once(**arguments: Any) -> Response:
        key = request.headers.get(HEADER_NAME)
        if key is None:
            return make_response(view(**arguments))
        if not re.match(KEY_PATTERN, key):
            message = f"{HEADER_NAME}: must be 1 to 200 visible ASCII characters"
            raise InvalidInputError("invalid_input", message, field=HEADER_NAME)
        record = claim_key(get_current_user().id, key, _compute_request_hash())
        if record.status_code is not None:
            return Response(record.body, record.status_code, mimetype="application/json")
        response = make_response(view(**arguments))
        record.status_code, record.body = response.status_code, response.get_data()
        return response

    run_once.accepts_idempotency_key = True  # type: ignore[attr-defined]
    return run_once


def _compute_request_hash() -> str:
    """A multipart body is left out, because its boundary differs on every attempt."""
    body = b"" if is_upload() else request.get_data()
    return hashlib.sha256(f"{request.method} {request.path} ".encode() + body).hexdigest()
