"""The Socket.IO endpoint. docs/chat.md lists its events."""

import logging

from apiflask import APIFlask

from haulpost.services.realtime import socket_server
from haulpost.settings import Settings
from haulpost.sockets.transport import ResyncingRedisManager
from haulpost.utils.modules import import_submodules

# A frame above this size closes the connection, since it would have to be buffered whole.
MAX_FRAME_BYTES = 4 * 1024 * 1024


def register_sockets(app: APIFlask, settings: Settings) -> None:
    import_submodules(__name__)
    socket_server.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # Without long polling, the workers need no sticky sessions.
        transports=["websocket"],
        # A socket's events are handled one at a time, which keeps its messages in order.
        async_handlers=False,
        # The token travels in the handshake and never in a cookie, so no origin gains by it.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_BYTES,
        # Without loggers, these libraries write plain text to standard error.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        client_manager=ResyncingRedisManager(settings.redis_url) if settings.redis_url else None,
    )
