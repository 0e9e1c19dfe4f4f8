"""JSON lines on standard output, for the application and its libraries alike.

A log holds no token, password, position or text of a driver. Exception messages quote such values
(a failing row, a URL, a rejected input), so most exceptions are logged by type and stack only.
"""

import logging
import re
import sys
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict

from haulpost.errors import ApplicationError

# Their messages name code and network errors, and no values.
PRINTABLE_ERROR_TYPES = (AttributeError, ImportError, NameError, TypeError, ConnectionError)
# Where a library's message quotes values: a query string, a malformed request, or further lines.
QUOTED_CONTENT = re.compile(r"\?\S+|(?<=^Invalid request) from .*|\n.*", re.DOTALL)
MAX_CAUSE_COUNT = 4

logger = structlog.get_logger()


class LibraryLogHandler(logging.Handler):
    """Passes the records of the standard logging module to structlog."""

    def emit(self, record: logging.LogRecord) -> None:
        # Procrastinate's messages quote a task's arguments; `action` names the event without them.
        event = getattr(record, "action", None) or QUOTED_CONTENT.sub("", record.getMessage())
        error = record.exc_info[1] if record.exc_info else None
        logger.log(record.levelno, event, logger=record.name, exc_info=error)


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            _describe_exception,
            structlog.processors.JSONRenderer(),
        ],
        # One write per line, so that the lines of several workers do not interleave.
        logger_factory=structlog.WriteLoggerFactory(),
    )
    logging.basicConfig(handlers=[LibraryLogHandler()], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers.clear()
    gunicorn_logger.propagate = True


def summarize_error(error: BaseException) -> list[str]:
    """One line for `error` and one for each of its causes."""
    lines: list[str] = []
    cause: BaseException | None = error
    while cause is not None and len(lines) <= MAX_CAUSE_COUNT:
        name = f"{type(cause).__module__}.{type(cause).__name__}".removeprefix("builtins.")
        message = _get_printable_message(cause)
        lines.append(f"{name}: {message}" if message else name)
        cause = cause.__cause__ or cause.__context__
    return lines


def _describe_exception(wrapped_logger: Any, method_name: str, event: EventDict) -> EventDict:
    error = event.pop("exc_info", None)
    if error is True:
        error = sys.exception()
    if error:
        event["error"] = summarize_error(error)
        event["stack"] = [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ]
    return event


def _get_printable_message(error: BaseException) -> str | None:
    if isinstance(error, PRINTABLE_ERROR_TYPES):
        return str(error)
    if isinstance(error, ApplicationError):
        return error.code
    if isinstance(error, psycopg.OperationalError):
        return error.diag.message_primary or str(error)
    if isinstance(error, psycopg.Error):
        return error.diag.constraint_name or error.diag.column_name
    if isinstance(error, OSError) and error.errno and isinstance(error.strerror, str):
        return error.strerror
    return None
