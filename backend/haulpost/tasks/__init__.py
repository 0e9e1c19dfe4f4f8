"""Background tasks, one module per domain. Services queue them by name with enqueue_task."""

import functools
from collections.abc import Callable
from typing import Any

from flask import current_app
from procrastinate import RetryStrategy

from haulpost.extensions import db, task_queue

TaskFunction = Callable[..., None]

# Retries after 3, 9, 27, 81, 243 and 729 seconds.
RETRY_STRATEGY = RetryStrategy(max_attempts=6, exponential_wait=3)


def define_task(function: TaskFunction) -> TaskFunction:
    """Register `function` under its own name. Each run is one transaction.

    A worker that dies after the commit leaves the task queued, so a second run must be harmless.
    """
    task_queue.task(name=function.__name__, retry=RETRY_STRATEGY)(_wrap_in_transaction(function))
    return function


def define_periodic_task(cron: str) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register a function without parameters to run on the UTC schedule `cron`."""

    def register_function(function: Callable[[], None]) -> Callable[[], None]:
        def run_scheduled(timestamp: int) -> None:
            _wrap_in_transaction(function)()

        task = task_queue.task(name=function.__name__, retry=RETRY_STRATEGY)(run_scheduled)
        task_queue.periodic(cron=cron)(task)
        return function

    return register_function


def _wrap_in_transaction(function: TaskFunction) -> TaskFunction:
    @functools.wraps(function)
    def run_in_transaction(**arguments: Any) -> None:
        # A new context gives each concurrent task its own database session.
        with current_app.app_context():
            function(**arguments)
            db.session.commit()

    return run_in_transaction
