"""gunicorn settings, shared by development and production.

The master process must not import the application: psycopg and Redis would then be loaded before
gevent patches the standard library, and would block every worker.
"""

import json
import logging
import os
import sys
from datetime import UTC, datetime

from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return json.dumps(
            {
                "event": super().format(record),
                "logger": record.name,
                "level": record.levelname.lower(),
                "timestamp": datetime.now(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ"),
            }
        )


class JsonLogger(Logger):
    """The master's log. In a worker, haulpost/logs.py replaces this handler."""

    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        handler = logging.StreamHandler(sys.stdout)
        handler.setFormatter(JsonFormatter())
        self.error_log.handlers = [handler]


def on_starting(server: Arbiter) -> None:
    if server.cfg.preload_app:
        sys.exit("--preload: must not be set, because psycopg would block gevent's workers")
    # The settings require Redis for several workers, also when --workers gives their number.
    os.environ["WEB_CONCURRENCY"] = str(server.cfg.workers)


bind = f"{os.environ.get('HOST') or '127.0.0.1'}:{os.environ.get('PORT') or '8000'}"
worker_class = "gevent"
# Every open WebSocket holds one connection; the default of 1,000 would starve HTTP requests.
worker_connections = 10_000
# Longer than a typical proxy's or phone's idle timeout, so the client closes first.
keepalive = 75
graceful_timeout = 10
control_socket_disable = True
logger_class = JsonLogger
