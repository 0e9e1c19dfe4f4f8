"""Changes to an account that need its password."""

from sqlalchemy import delete, select

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.auth import AuthToken, PasswordResetCode, SocketConnection
from haulpost.services.auth import hash_token
from haulpost.services.passwords import hash_password, verify_password
from haulpost.services.realtime import close_sockets


def require_password(user: User, password: str) -> None:
    """Not an AuthenticationError: the app signs out on a 401."""
    if not verify_password(password, user.password_hash):
        raise InvalidInputError("wrong_password", "password does not match", field="password")


def change_password(user: User, current_token: str, password: str, new_password: str) -> None:
    """Signs out every device but the one with `current_token`."""
    require_password(user, password)
    user.password_hash = hash_password(new_password)
    is_other = (AuthToken.user_id == user.id) & (AuthToken.token_hash != hash_token(current_token))
    close_sockets(
        db.session.scalars(select(SocketConnection.socket_id).join(AuthToken).where(is_other))
    )
    db.session.execute(delete(AuthToken).where(is_other))
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
