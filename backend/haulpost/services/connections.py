"""The registry of open sockets, which all workers share."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, delete, exists, select, update

from haulpost.errors import AuthenticationError
from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.auth import SocketConnection
from haulpost.services import auth
from haulpost.utils.clock import get_current_time

RENEWAL_INTERVAL = timedelta(seconds=20)
CONNECTION_LIFETIME = 2.5 * RENEWAL_INTERVAL

USER_BY_SOCKET_ID = (
    select(User)
    .join(SocketConnection)
    .where(
        SocketConnection.socket_id == bindparam("socket_id"), User.status == AccountStatus.ACTIVE
    )
)


def open_connection(socket_id: str, token: str) -> User:
    user = auth.authenticate_token(token)
    db.session.add(
        SocketConnection(
            socket_id=socket_id,
            token_hash=auth.hash_token(token),
            user_id=user.id,
            expires_at=get_current_time() + CONNECTION_LIFETIME,
        )
    )
    return user


def close_connection(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))


def authenticate_socket(socket_id: str) -> User:
    user: User | None = db.session.scalar(USER_BY_SOCKET_ID, {"socket_id": socket_id})
    if user is None:
        raise AuthenticationError("unauthenticated", "the socket's token is revoked")
    return user


def renew_connections(socket_ids: Sequence[str]) -> set[str]:
    """Return those of `socket_ids` whose token is still valid."""
    return set(
        db.session.scalars(
            update(SocketConnection)
            .where(SocketConnection.socket_id == any_(bindparam("ids", socket_ids, ARRAY(Text))))
            .values(expires_at=get_current_time() + CONNECTION_LIFETIME)
            .returning(SocketConnection.socket_id)
            .execution_options(synchronize_session=False)
        )
    )


def delete_expired_connections() -> None:
    db.session.execute(
        delete(SocketConnection).where(SocketConnection.expires_at < get_current_time())
    )


def build_connected_condition(user_id: Any) -> ColumnElement[bool]:
    """Whether the driver in the column `user_id` has an open socket."""
    now: Any = bindparam("connected_at", callable_=get_current_time)
    return exists().where(SocketConnection.user_id == user_id, SocketConnection.expires_at > now)
