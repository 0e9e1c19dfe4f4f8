"""Changes to an account that need its password."""

from sqlalchemy import delete

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.auth import PasswordResetCode
from haulpost.services.auth import revoke_other_tokens
from haulpost.services.passwords import hash_password, verify_password


def require_password(user: User, password: str) -> None:
    """Not an AuthenticationError: the app signs out on a 401."""
    if not verify_password(password, user.password_hash):
        raise InvalidInputError("wrong_password", "password does not match", field="password")


def change_password(user: User, current_token: str, password: str, new_password: str) -> None:
    """Signs out every device but the one with `current_token`."""
    require_password(user, password)
    user.password_hash = hash_password(new_password)
    revoke_other_tokens(user, current_token)
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
