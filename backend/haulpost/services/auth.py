"""Registration, sign-in and bearer tokens."""

import hashlib
import secrets

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import AuthenticationError, ConflictError, ForbiddenError
from haulpost.extensions import db, release_connection
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.auth import AuthToken, SocketConnection
from haulpost.schemas.accounts import AccountResponse
from haulpost.schemas.auth import SessionResponse
from haulpost.schemas.push import PushTokenRequest
from haulpost.services.passwords import hash_password, verify_password
from haulpost.services.realtime import close_sockets

USER_BY_TOKEN_HASH = (
    select(User)
    .join(AuthToken)
    .where(AuthToken.token_hash == bindparam("token_hash"), User.status == AccountStatus.ACTIVE)
)


def register_account(email: str, password: str) -> SessionResponse:
    user = db.session.scalar(
        insert(User)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", f"email {email} is already registered", field="email")
    return start_session(user)


def sign_in(email: str, password: str) -> SessionResponse:
    user = find_user_by_email(email)
    release_connection()
    is_match = verify_password(password, user.password_hash if user else None)
    if user is None or not is_match or not _lock_credentials(user):
        raise AuthenticationError("invalid_credentials", "email and password match no account")
    return start_session(user)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.email == email, User.status != AccountStatus.DELETED)
    )


def start_session(user: User) -> SessionResponse:
    if user.status != AccountStatus.ACTIVE:
        raise ForbiddenError("account_suspended", f"account status is {user.status}")
    token = secrets.token_urlsafe(32)
    db.session.add(AuthToken(token_hash=hash_token(token), user_id=user.id))
    return SessionResponse(token=token, user=AccountResponse.model_validate(user))


def authenticate_token(token: str) -> User:
    user: User | None = db.session.scalar(USER_BY_TOKEN_HASH, {"token_hash": hash_token(token)})
    if user is None:
        raise AuthenticationError("unauthenticated", "the bearer token is unknown or revoked")
    return user


def revoke_token(token: str) -> None:
    _delete_tokens(AuthToken.token_hash == hash_token(token))


def revoke_all_tokens(user: User) -> None:
    _delete_tokens(AuthToken.user_id == user.id)


def revoke_other_tokens(user: User, kept_token: str) -> None:
    is_other = AuthToken.token_hash != hash_token(kept_token)
    _delete_tokens((AuthToken.user_id == user.id) & is_other)


def register_push_token(token: str, request: PushTokenRequest) -> None:
    """Move the push token to this sign-in: a phone that signed out offline still holds it."""
    db.session.execute(
        update(AuthToken)
        .where(AuthToken.push_token == request.token)
        .values(push_token=None, push_platform=None)
    )
    db.session.execute(
        update(AuthToken)
        .where(AuthToken.token_hash == hash_token(token))
        .values(push_token=request.token, push_platform=request.platform)
    )


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def _lock_credentials(user: User) -> bool:
    """False when the password or status has changed since `user` was read.

    A later change waits for this transaction, and then revokes its token too.
    """
    statement = select(User.id).filter_by(
        id=user.id, password_hash=user.password_hash, status=user.status
    )
    return db.session.scalar(statement.with_for_update(read=True)) is not None


def _delete_tokens(condition: ColumnElement[bool]) -> None:
    socket_ids = db.session.scalars(
        select(SocketConnection.socket_id).join(AuthToken).where(condition)
    ).all()
    db.session.execute(delete(AuthToken).where(condition))
    close_sockets(socket_ids)
