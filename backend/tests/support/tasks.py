from sqlalchemy import text

from haulpost.extensions import db, task_queue
from haulpost.utils.clock import get_current_time


def run_due_tasks():
    """Run the queued tasks that are due at the (possibly frozen) time, and those they queue."""
    claim_task = text("""
        DELETE FROM procrastinate_jobs WHERE id = (
            SELECT min(id) FROM procrastinate_jobs WHERE coalesce(scheduled_at <= :now, true)
        ) RETURNING task_name, args
    """)
    while row := db.session.execute(claim_task, {"now": get_current_time()}).first():
        db.session.commit()
        task_queue.tasks[row.task_name](**row.args)
    db.session.commit()
