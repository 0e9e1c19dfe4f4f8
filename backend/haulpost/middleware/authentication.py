"""Every view requires a bearer token unless it is declared public."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, g, request

from haulpost.errors import AuthenticationError, ForbiddenError
from haulpost.models.accounts import Role, User
from haulpost.services import auth

MODERATION_PATH_PREFIX = "/moderation/"

View = TypeVar("View", bound=Callable[..., Any])


def allow_anonymous(view: View) -> View:
    view.is_public = True  # type: ignore[attr-defined]
    return view


def is_public_view(view: Callable[..., Any]) -> bool:
    return getattr(view, "is_public", False)


def authenticate_request() -> None:
    """Set the current user. Every path under /moderation/ also requires the moderator role."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_public_view(current_app.view_functions[request.endpoint]):
        return
    user = auth.authenticate_token(get_bearer_token())
    if request.path.startswith(MODERATION_PATH_PREFIX) and user.role != Role.MODERATOR:
        raise ForbiddenError("moderator_required", f"role must be moderator, got {user.role}")
    g.current_user = user


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise AuthenticationError("unauthenticated", "Authorization must be 'Bearer <token>'")
    return authorization.token


def get_current_user() -> User:
    user: User = g.current_user
    return user
