"""Compares what the drivers were told with the database, the push gateway and the logs."""

import json
from collections.abc import Iterator

from dev.fault_checks.drivers import EMAIL_DOMAIN, PASSWORD
from dev.fault_checks.load import TEXT_PREFIX, Load
from dev.fault_checks.stack import ROAD, Stack

# The app has words for these in frontend/utils/errorMessages.
EXPECTED_ERROR_CODES = {"database_unavailable", "routing_unavailable", "timeout", "unreachable"}
# Each query counts rows that must not exist.
INVARIANT_QUERIES = {
    "posts with a wrong comment count": """
        SELECT count(*) FROM posts
        WHERE comment_count <> (SELECT count(*) FROM comments WHERE post_id = posts.id)
    """,
    "conversations with a gap": """
        SELECT count(*) FROM conversations AS c
        WHERE last_sequence <> (SELECT count(*) FROM messages WHERE conversation_id = c.id)
    """,
    "writes without exactly one point event": """
        SELECT count(*) FROM (
            SELECT id FROM posts UNION SELECT id FROM comments UNION SELECT id FROM location_reports
        ) AS w WHERE (SELECT count(*) FROM point_events WHERE subject_id = w.id) <> 1
    """,
    "comments without exactly one notification": """
        SELECT count(*) FROM comments AS c
        WHERE (SELECT count(*) FROM notifications WHERE subject_id = c.id) <> 1
    """,
    "failed tasks": "SELECT count(*) FROM procrastinate_jobs WHERE status = 'failed'",
}


def list_problems(stack: Stack, load: Load, initial_post_ids: set[str]) -> Iterator[str]:
    for table, acknowledged_ids in load.acknowledged_ids.items():
        stored_ids = list_row_ids(stack, table) - initial_post_ids
        if lost_ids := set(acknowledged_ids) - stored_ids:
            yield f"{len(lost_ids)} acknowledged {table} are lost"
        # A route is not retried, so it can be stored although its response never arrived.
        if (extra_ids := stored_ids - set(acknowledged_ids)) and table != "routes":
            yield f"{len(extra_ids)} {table} are doubled"
    for description, statement in INVARIANT_QUERIES.items():
        [(row_count,)] = stack.run_query(statement)
        if row_count:
            yield f"{row_count} {description}"
    comment_texts = {text for (text,) in stack.run_query("SELECT text FROM comments")}
    if missing_texts := comment_texts - set(stack.push_gateway.delivered_texts):
        yield f"{len(missing_texts)} pushes were never delivered"
    if unexpected_codes := set(load.error_codes) - EXPECTED_ERROR_CODES:
        yield f"unexpected error codes: {sorted(unexpected_codes)}"
    yield from _list_log_problems(stack, load)


def list_row_ids(stack: Stack, table: str) -> set[str]:
    return {str(row_id) for (row_id,) in stack.run_query(f"SELECT id FROM {table}")}


def _list_log_problems(stack: Stack, load: Load) -> Iterator[str]:
    private_values = [
        *(driver.client.token for driver in load.drivers),
        *(str(coordinate) for stop in ROAD for coordinate in stop),
        *(PASSWORD, EMAIL_DOMAIN, TEXT_PREFIX),
    ]
    for path in (stack.api.log_path, stack.task_worker.log_path):
        for line_number, line in enumerate(path.read_text().splitlines(), start=1):
            if any(value in line for value in private_values):
                yield f"{path}:{line_number} holds a private value"
            try:
                json.loads(line)
            except ValueError:
                yield f"{path}:{line_number} is not JSON"
