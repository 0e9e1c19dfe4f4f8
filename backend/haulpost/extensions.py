"""Extension objects that create_app binds to the application."""

import procrastinate
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from haulpost.models.base import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate()
# Requests enqueue on their own connection; only the worker opens a connector.
task_queue = procrastinate.App(connector=procrastinate.SyncPsycopgConnector())


def release_connection() -> None:
    """Return the session's connection to the pool before a slow step. Call it before any write."""
    db.session.commit()
