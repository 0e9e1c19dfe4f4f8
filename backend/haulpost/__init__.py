"""The Haulpost API."""

from pathlib import Path

from apiflask import APIFlask

from haulpost.cli import register_commands
from haulpost.extensions import db, migrate
from haulpost.logs import configure_logging
from haulpost.middleware import register_middleware
from haulpost.openapi import configure_openapi
from haulpost.providers import Providers
from haulpost.routes import register_routes
from haulpost.settings import Settings
from haulpost.sockets import register_sockets
from haulpost.utils.json import OrjsonProvider
from haulpost.utils.modules import import_submodules

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, providers: Providers) -> APIFlask:
    configure_logging()
    app = APIFlask(
        __name__,
        title="Haulpost API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.json = OrjsonProvider(app)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            # Below the 15 seconds that the app waits, so that it receives the 503.
            "pool_timeout": 5,
            "pool_pre_ping": True,
            "hide_parameters": True,
            # JIT compilation costs more than any request's query saves by it.
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
        },
    )
    app.extensions["settings"] = settings
    app.extensions["providers"] = providers

    import_submodules("haulpost.models")
    import_submodules("haulpost.tasks")
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    register_middleware(app, settings)
    register_routes(app)
    register_sockets(app, settings)
    register_commands(app)
    configure_openapi(app)
    return app
