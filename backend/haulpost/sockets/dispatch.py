"""Runs a client's event like a request: authenticated, validated and in one transaction.

The acknowledgement is {"data": ...}, or {"error": ...} with the API's error body and its status.
"""

from collections.abc import Callable
from typing import Any, TypeVar

from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import BaseModel, ValidationError

from haulpost.errors import InvalidInputError, NotFoundError, RateLimitError
from haulpost.extensions import db
from haulpost.middleware.error_handling import build_error_response, describe_validation_error
from haulpost.middleware.request_logging import assign_request_id
from haulpost.middleware.transactions import roll_back_transaction
from haulpost.models.accounts import User
from haulpost.services.connections import authenticate_socket
from haulpost.services.realtime import socket_server
from haulpost.settings import get_settings
from haulpost.sockets.lifecycle import get_socket_id

Payload = TypeVar("Payload", bound=BaseModel)
Acknowledgement = dict[str, Any]

EVENT_RATE_LIMIT = parse("600 per minute")

# Counted per worker, so that chat does not depend on Redis.
event_limiter = FixedWindowRateLimiter(MemoryStorage())


def define_event(
    name: str, schema: type[Payload]
) -> Callable[[Callable[[User, Payload], BaseModel | None]], None]:
    def register_handler(handler: Callable[[User, Payload], BaseModel | None]) -> None:
        @socket_server.on(name)
        def handle_event(payload: Any = None, *extra_arguments: Any) -> Acknowledgement:
            assign_request_id()
            try:
                user = authenticate_socket(get_socket_id())
                _check_rate_limit(user)
                result = handler(user, _parse_payload(schema, payload))
                db.session.commit()
            except Exception as error:
                roll_back_transaction()
                return _describe_error(error)
            return {"data": result and result.model_dump(mode="json", by_alias=True)}

    return register_handler


@socket_server.on("*")
def refuse_unknown_event(name: Any = None, *arguments: Any) -> Acknowledgement:
    return _describe_error(NotFoundError("event", str(name)[:100]))


def _check_rate_limit(user: User) -> None:
    if get_settings().rate_limits_enabled and not event_limiter.hit(EVENT_RATE_LIMIT, str(user.id)):
        raise RateLimitError(
            "rate_limited", f"event rate exceeds {EVENT_RATE_LIMIT}", retry_after_seconds=60
        )


def _parse_payload(schema: type[Payload], payload: Any) -> Payload:
    try:
        return schema.model_validate(payload, from_attributes=False)
    except ValidationError as error:
        first_error = describe_validation_error(error)[0]
        raise InvalidInputError(
            "invalid_input", first_error.message, field=first_error.field
        ) from error


def _describe_error(error: Exception) -> Acknowledgement:
    response = build_error_response(error)
    return {"error": {**response.get_json(), "status": response.status_code}}
