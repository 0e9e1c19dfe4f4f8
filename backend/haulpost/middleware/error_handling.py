"""Turns every exception into the API's error body."""

import math
import reprlib
import time
from typing import Any

import pydantic
import sqlalchemy.exc
import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from flask_limiter import RateLimitExceeded
from procrastinate.exceptions import ConnectorException
from pydantic_core import ErrorDetails
from werkzeug.exceptions import BadRequest, HTTPException, RequestEntityTooLarge

from haulpost import errors
from haulpost.logs import summarize_error
from haulpost.middleware.rate_limits import limiter
from haulpost.schemas.common import ErrorResponse, FieldError

logger = structlog.get_logger()

STATUS_CODES = {
    errors.AuthenticationError: 401,
    errors.ForbiddenError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.InvalidInputError: 422,
    errors.RateLimitError: 429,
    errors.UnavailableError: 503,
}
# An error names the limit of these fields but never echoes their value.
SECRET_FIELD_SUFFIXES = ("password", "token", "code", "lat", "lng")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(errors.ApplicationError, _handle_application_error)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(BadRequest, _handle_malformed_request)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_outage)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_outage)
    app.register_error_handler(ConnectorException, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)


def build_error_response(error: Exception) -> Response:
    """For an exception that is caught outside a view."""
    return current_app.make_response(current_app.handle_user_exception(error))


def describe_validation_error(error: pydantic.ValidationError) -> list[FieldError]:
    return [_describe_invalid_field(item) for item in error.errors()]


def _describe_invalid_field(item: ErrorDetails) -> FieldError:
    field = ".".join(str(part) for part in item["loc"]) or "body"
    message = item["msg"].removeprefix("Value error, ")
    is_scalar = not isinstance(item["input"], dict | list)
    if is_scalar and not field.lower().endswith(SECRET_FIELD_SUFFIXES):
        message += f", got {reprlib.repr(item['input'])}"
    return FieldError(field=field, message=f"{field}: {message}")


def _build_response(
    status_code: int,
    code: str,
    message: str,
    field_errors: list[FieldError] | None = None,
    details: dict[str, Any] | None = None,
) -> Response:
    body = ErrorResponse(
        code=code, message=message, field_errors=field_errors or [], details=details or {}
    )
    response = jsonify(body.model_dump(mode="json", by_alias=True))
    response.status_code = status_code
    if "retryAfterSeconds" in body.details:
        response.headers["Retry-After"] = str(body.details["retryAfterSeconds"])
    return response


def _handle_application_error(error: errors.ApplicationError) -> Response:
    field_errors = [FieldError(field=error.field, message=error.message)] if error.field else []
    return _build_response(
        STATUS_CODES[type(error)], error.code, error.message, field_errors, error.details
    )


def _handle_validation_error(error: HTTPError) -> Response:
    """APIFlask raises HTTPError from the pydantic error of a declared input."""
    if not isinstance(error.__cause__, pydantic.ValidationError):
        return _handle_unexpected_error(error)
    field_errors = describe_validation_error(error.__cause__)
    message = "; ".join(field_error.message for field_error in field_errors)
    return _build_response(422, "invalid_input", message, field_errors)


def _handle_malformed_request(error: BadRequest) -> Response:
    message = "body: must be well-formed JSON or multipart data"
    return _handle_application_error(
        errors.InvalidInputError("invalid_input", message, field="body")
    )


def _handle_oversized_request(error: RequestEntityTooLarge) -> Response:
    message = f"body: must be at most {request.max_content_length} bytes"
    return _build_response(413, "request_too_large", message)


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    reset_time = limiter.current_limit.reset_at if limiter.current_limit else time.time()
    return _handle_application_error(
        errors.RateLimitError(
            "rate_limited",
            f"request rate exceeds {error.description}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
    )


def _handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    return _build_response(
        error.code or 500, code, f"{request.method} {request.path}: {error.name}"
    )


def _handle_database_outage(error: Exception) -> Response:
    logger.error("database_unavailable", error=summarize_error(error))
    return _build_response(503, "database_unavailable", "the database did not answer")


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error("unexpected_error", exc_info=error)
    return _build_response(500, "internal_error", "unexpected error; see X-Request-Id in the log")
