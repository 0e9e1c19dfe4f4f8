"""Each function causes one fault, and then does only what a process supervisor would."""

import os
import signal
import time

from dev.fault_checks.processes import Process
from dev.fault_checks.stack import Stack

OUTAGE_SECONDS = 5


def restart_database(stack: Stack) -> None:
    _restart_process(stack.database, signal.SIGINT)


def crash_database_during_task(stack: Stack) -> None:
    """The held tasks succeed, and the worker cannot record that."""
    stack.push_gateway.hold_tasks()
    stack.database.stop(signal.SIGQUIT)
    stack.push_gateway.release_tasks(should_deliver=True)
    time.sleep(OUTAGE_SECONDS)
    stack.database.start()


def kill_api_workers(stack: Stack) -> None:
    """One after another. gunicorn replaces them."""
    for process_id in stack.api.list_child_ids():
        os.kill(process_id, signal.SIGKILL)
        time.sleep(OUTAGE_SECONDS)


def kill_task_worker_during_task(stack: Stack) -> None:
    stack.push_gateway.hold_tasks()
    stack.task_worker.stop(signal.SIGKILL)
    stack.push_gateway.release_tasks(should_deliver=False)
    stack.task_worker.start()


def stop_valhalla(stack: Stack) -> None:
    _restart_process(stack.valhalla, signal.SIGKILL)


def suspend_and_restart_redis(stack: Stack) -> None:
    stack.redis.child.send_signal(signal.SIGSTOP)
    try:
        time.sleep(OUTAGE_SECONDS)
    finally:
        _restart_process(stack.redis, signal.SIGKILL)


def _restart_process(process: Process, signal_number: int) -> None:
    process.stop(signal_number)
    time.sleep(OUTAGE_SECONDS)
    process.start()


# The task worker dies first, so that its replacement has to outlast both database faults.
FAULTS = [
    kill_task_worker_during_task,
    restart_database,
    crash_database_during_task,
    kill_api_workers,
    stop_valhalla,
    suspend_and_restart_redis,
]
