"""Events for connected drivers. They leave after the transaction commits, and never otherwise."""

import uuid
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any

from flask_socketio import SocketIO
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from haulpost.extensions import db


class SocketServer(SocketIO):
    # The underlying python-socketio server, which the type stubs omit.
    server: Any


socket_server = SocketServer()


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def publish_event(name: str, payload: dict[str, Any], user_ids: Iterable[uuid.UUID]) -> None:
    """Send the JSON `payload` to each open socket of `user_ids`. Delivery is best effort."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # An empty list of rooms would address every socket.
    if rooms:
        _run_after_commit(partial(socket_server.server.emit, name, payload, to=rooms))


def close_sockets(socket_ids: Iterable[str]) -> None:
    for socket_id in socket_ids:
        _run_after_commit(partial(socket_server.server.disconnect, socket_id, namespace="/"))


def _run_after_commit(action: Callable[[], object]) -> None:
    db.session.info.setdefault("after_commit_actions", []).append(action)


@event.listens_for(db.session, "after_commit")
def _mark_committed(session: Session) -> None:
    session.info["is_committed"] = not session.in_nested_transaction()


@event.listens_for(db.session, "after_transaction_end")
def _run_actions(session: Session, transaction: SessionTransaction) -> None:
    """The connection is back in the pool by now, so a stalled Redis cannot hold it."""
    if transaction.parent is None:
        actions = session.info.pop("after_commit_actions", [])
        if session.info.pop("is_committed", False):
            for action in actions:
                action()
