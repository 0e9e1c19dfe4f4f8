"""Request rate limits, shared between workers through Redis."""

from apiflask import APIFlask
from flask import g, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from haulpost.settings import Settings

# After it, each worker counts in its own memory until Redis answers again.
REDIS_TIMEOUT_SECONDS = 1


def get_client_key() -> str:
    """The account when the request is authenticated, otherwise the remote address."""
    user = g.get("current_user")
    return f"user:{user.id}" if user else f"address:{get_remote_address()}"


def get_email_key() -> str:
    """The account that an anonymous request names, whichever address it comes from."""
    body = request.get_json(force=True, silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return f"email:{str(email).strip().lower()[:254]}"


limiter = Limiter(get_client_key, default_limits=["600 per minute"])


def register_rate_limits(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # Of the requests that are waiting when Redis fails, only the first uses the fallback.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
