"""Extension objects that create_app binds to the application."""

from typing import Any

import procrastinate
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Engine, event

from haulpost.models.base import Base

# More than the API has. With psycopg's default of 100, mixed traffic evicts each before its reuse.
MAX_PREPARED_STATEMENT_COUNT = 1000

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate()
# Requests enqueue on their own connection; only the worker opens a connector.
task_queue = procrastinate.App(connector=procrastinate.SyncPsycopgConnector())


@event.listens_for(Engine, "connect")
def _keep_prepared_statements(connection: Any, connection_record: Any) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT


def release_connection() -> None:
    """Return the session's connection to the pool before a slow step. Call it before any write."""
    db.session.commit()
