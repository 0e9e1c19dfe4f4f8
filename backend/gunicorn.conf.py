"""gunicorn settings, shared by development and production."""

import os

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "1"))
worker_class = "gevent"
# Every open WebSocket holds one connection; the default of 1,000 would starve HTTP requests.
worker_connections = 10_000
# Longer than a typical proxy's or phone's idle timeout, so the client closes first.
keepalive = 75
graceful_timeout = 10
control_socket_disable = True
