"""Behavior that applies to every request."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from haulpost.middleware.authentication import authenticate_request
from haulpost.middleware.cache_control import forbid_caching_by_default
from haulpost.middleware.error_handling import register_error_handlers
from haulpost.middleware.rate_limits import register_rate_limits
from haulpost.middleware.request_bodies import MAX_JSON_BODY_BYTES, read_json_body
from haulpost.middleware.request_logging import register_request_logging
from haulpost.middleware.transactions import finish_transaction
from haulpost.settings import Settings


def register_middleware(app: APIFlask, settings: Settings) -> None:
    """before_request hooks run in this order, and after_request hooks in reverse."""
    register_request_logging(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.before_request(read_json_body)
    app.before_request(authenticate_request)
    register_rate_limits(app, settings)
    app.after_request(forbid_caching_by_default)
    app.after_request(finish_transaction)
    register_error_handlers(app)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
