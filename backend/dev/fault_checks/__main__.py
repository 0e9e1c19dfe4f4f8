"""python -m dev.fault_checks"""

import sys
import time
from collections import Counter
from functools import partial

from dev.fault_checks.audit import list_problems, list_row_ids
from dev.fault_checks.drivers import create_drivers
from dev.fault_checks.faults import FAULTS
from dev.fault_checks.load import Load
from dev.fault_checks.processes import wait_until
from dev.fault_checks.stack import LOG_DIRECTORY, Stack, run_stack

RECOVERY_TIMEOUT_SECONDS = 90
# A dead worker's tasks are queued again within 90 seconds.
QUEUE_TIMEOUT_SECONDS = 180
MAX_PRINTED_PROBLEM_COUNT = 20


def wait_for_recovery(load: Load) -> float:
    is_healthy = partial(load.is_healthy_since, time.monotonic())
    return wait_until(is_healthy, "a round without failures", RECOVERY_TIMEOUT_SECONDS)


def run_faults(stack: Stack, load: Load) -> None:
    with load.run_drivers():
        wait_for_recovery(load)
        for cause_fault in FAULTS:
            previous_error_count = len(load.error_codes)
            cause_fault(stack)
            seconds = wait_for_recovery(load)
            error_counts = dict(Counter(load.error_codes[previous_error_count:]))
            print(f"{cause_fault.__name__}: recovered in {seconds:.0f} s, errors {error_counts}")


def wait_for_empty_queue(stack: Stack) -> None:
    statement = "SELECT id FROM procrastinate_jobs WHERE status IN ('todo', 'doing') LIMIT 1"
    seconds = wait_until(
        lambda: not stack.run_query(statement), "an empty task queue", QUEUE_TIMEOUT_SECONDS
    )
    print(f"The task queue was empty {seconds:.0f} s after the load ended.")


def run_fault_checks() -> None:
    with run_stack() as stack:
        load = Load(create_drivers(stack), sorted(list_row_ids(stack, "locations")))
        initial_post_ids = list_row_ids(stack, "posts")
        run_faults(stack, load)
        wait_for_empty_queue(stack)
        problems = list(list_problems(stack, load, initial_post_ids))
    print("Acknowledged:", {table: len(ids) for table, ids in load.acknowledged_ids.items()})
    if problems:
        sys.exit("\n".join([*problems[:MAX_PRINTED_PROBLEM_COUNT], f"Logs: {LOG_DIRECTORY}"]))
    print("No write was lost or doubled, every push was delivered, and the logs are clean.")


run_fault_checks()
