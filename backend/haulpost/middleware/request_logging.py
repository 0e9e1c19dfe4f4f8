"""One JSON log line per request. Query strings and bodies are never logged: they hold positions."""

import time
import uuid

import structlog
from apiflask import APIFlask
from flask import Response, g, request

logger = structlog.get_logger()


def register_request_logging(app: APIFlask) -> None:
    app.before_request(assign_request_id)
    app.after_request(_log_response)


def assign_request_id() -> None:
    """Every later log line of this request or socket event carries the id."""
    g.request_id = uuid.uuid4().hex
    g.start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _log_response(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
