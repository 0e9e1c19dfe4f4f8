"""Authenticates each socket, and closes it when its token is no longer valid."""

import functools
from typing import Any

import structlog
from flask import Flask, current_app, request
from flask_socketio import join_room
from socketio import exceptions as socket_errors  # type: ignore[import-untyped]
from sqlalchemy.exc import SQLAlchemyError

from haulpost.errors import AuthenticationError
from haulpost.extensions import db
from haulpost.services import connections
from haulpost.services.realtime import get_user_room, socket_server

logger = structlog.get_logger()

local_socket_ids: set[str] = set()


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


@socket_server.on("connect")
def accept_socket(credentials: Any = None) -> None:
    token = credentials.get("token") if isinstance(credentials, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise socket_errors.ConnectionRefusedError("unauthenticated")
    try:
        user = connections.open_connection(get_socket_id(), token)
        db.session.commit()
    except AuthenticationError as error:
        raise socket_errors.ConnectionRefusedError(error.code) from error
    except SQLAlchemyError as error:
        logger.error("socket_connect_failed", exc_info=error)
        raise socket_errors.ConnectionRefusedError("database_unavailable") from error
    join_room(get_user_room(user.id))
    local_socket_ids.add(get_socket_id())
    _start_renewals(current_app._get_current_object())  # type: ignore[attr-defined]


@socket_server.on("disconnect")
def release_socket(reason: str | None = None) -> None:
    local_socket_ids.discard(get_socket_id())
    # A new context has its own session: a revocation calls this from within its commit.
    with current_app.app_context():
        try:
            connections.close_connection(get_socket_id())
            db.session.commit()
        except SQLAlchemyError as error:
            logger.error("socket_release_failed", exc_info=error)


def renew_local_connections() -> None:
    """Also closes a socket whose revocation did not reach this worker because Redis was down."""
    socket_ids = list(local_socket_ids)
    valid_socket_ids = connections.renew_connections(socket_ids)
    db.session.commit()
    for socket_id in set(socket_ids) - valid_socket_ids:
        socket_server.server.disconnect(socket_id, namespace="/", ignore_queue=True)


@functools.cache
def _start_renewals(app: Flask) -> None:
    """Start one loop per worker, at its first socket."""

    def run_renewals() -> None:
        while True:
            socket_server.sleep(connections.RENEWAL_INTERVAL.seconds)
            with app.app_context():
                try:
                    renew_local_connections()
                except SQLAlchemyError as error:
                    logger.error("socket_renewal_failed", exc_info=error)

    socket_server.start_background_task(run_renewals)
