from datetime import datetime
from typing import Any

from haulpost.extensions import db, task_queue


def enqueue_task(task_name: str, *, run_at: datetime | None = None, **arguments: Any) -> None:
    """Queue a task of haulpost/tasks in the current transaction. `arguments` must be JSON."""
    connection = db.session.connection().connection.driver_connection
    task_queue.tasks[task_name].configure(connection=connection, schedule_at=run_at).defer(
        **arguments
    )
