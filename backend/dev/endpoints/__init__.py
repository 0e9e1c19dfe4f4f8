"""Endpoints under /dev for the preview and the end-to-end tests. Each module has a `blueprint`."""

from apiflask import APIFlask
from flask import request

from haulpost.errors import ForbiddenError
from haulpost.utils.modules import import_submodules


def register_dev_endpoints(app: APIFlask) -> None:
    app.before_request(_require_local_client)
    for module in import_submodules(__name__):
        app.register_blueprint(module.blueprint, url_prefix="/dev")


def _require_local_client() -> None:
    """The dev API listens on the local network for phones, but /dev creates accounts freely."""
    if request.path.startswith("/dev/") and request.remote_addr not in ("127.0.0.1", "::1"):
        raise ForbiddenError("forbidden", "/dev answers requests from this machine only")
