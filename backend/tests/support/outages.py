from sqlalchemy import func, select

from haulpost.extensions import db


def terminate_own_connection():
    """End the current session's connection, as a restart of PostgreSQL does."""
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(process_id, 5000)))
