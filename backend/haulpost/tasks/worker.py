"""The process that runs the queued tasks. It requires an application context."""

import asyncio
import signal
import time
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

import psycopg
import structlog
from procrastinate import JobContext, PsycopgConnector
from procrastinate.exceptions import ConnectorException

from haulpost.extensions import task_queue
from haulpost.logs import summarize_error
from haulpost.settings import get_settings

CONNECTION_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def run_worker_until_signal(concurrency: int) -> None:
    """SIGINT and SIGTERM end it once the running tasks have finished."""
    worker = asyncio.create_task(run_reconnecting_worker(concurrency=concurrency))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, worker.cancel)
    with suppress(asyncio.CancelledError):
        await worker


async def run_reconnecting_worker(**options: Any) -> None:
    """Runs until it is cancelled. Procrastinate's own worker stops when it loses the database."""
    current_task = asyncio.current_task()
    while current_task and not current_task.cancelling():
        try:
            await run_worker(**options)
        except (ConnectorException, psycopg.OperationalError) as error:
            logger.error("database_unavailable", error=summarize_error(error))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def run_worker(**options: Any) -> None:
    """Run Procrastinate's worker once, with `options`."""
    connector = PsycopgConnector(
        conninfo=get_settings().database_url, min_size=1, timeout=CONNECTION_TIMEOUT_SECONDS
    )
    with task_queue.replace_connector(connector):
        async with task_queue.open_async():
            logger.info("worker_started")
            await task_queue.run_worker_async(
                delete_jobs="successful",
                install_signal_handlers=False,
                worker_middleware=[_log_task],
                **options,
            )


async def _log_task(run_task: Callable[[], Awaitable[Any]], context: JobContext, _: Any) -> None:
    """One line per run, without the task's arguments."""
    job = context.job
    structlog.contextvars.bind_contextvars(
        task=job.task_name, task_id=job.id, attempt=job.attempts + 1
    )
    try:
        await run_task()
    except Exception as error:
        logger.error("task_failed", exc_info=error)
        raise
    logger.info("task", duration_ms=round((time.time() - context.start_timestamp) * 1000, 1))
