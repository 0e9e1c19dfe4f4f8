import asyncio
import signal
from contextlib import suppress
from smtplib import SMTPRecipientsRefused
from unittest.mock import AsyncMock, Mock

import pytest
from procrastinate.exceptions import ConnectorException
from psycopg_pool import PoolTimeout
from sqlalchemy import text

from haulpost.extensions import db
from haulpost.services.task_queue import enqueue_task
from haulpost.tasks import RETRY_STRATEGY, worker
from tests.support.logs import read_log_lines


def run_worker_until_idle():
    asyncio.run(worker.run_worker(wait=False, queues=["default"]))


def test_worker_runs_a_committed_task(driver, providers):
    enqueue_task("send_reset_code", email=driver.email)
    db.session.commit()

    run_worker_until_idle()

    assert len(providers.email.outbox.read_messages()) == 1


def test_task_of_a_rolled_back_transaction_never_runs(driver, providers):
    enqueue_task("send_reset_code", email=driver.email)
    db.session.rollback()

    run_worker_until_idle()

    assert providers.email.outbox.read_messages() == []


@pytest.mark.parametrize("attempt_count", [0, RETRY_STRATEGY.max_attempts])
def test_failed_task_is_logged_without_its_arguments(driver, providers, capsys, attempt_count):
    providers.email.send = Mock(side_effect=SMTPRecipientsRefused({driver.email: (550, b"")}))
    enqueue_task("send_reset_code", email=driver.email)
    db.session.execute(text(f"UPDATE procrastinate_jobs SET attempts = {attempt_count}"))
    db.session.commit()

    run_worker_until_idle()

    lines = read_log_lines(capsys)
    failed_tasks = [line["task"] for line in lines if line["event"] == "task_failed"]
    assert (failed_tasks, driver.email in str(lines)) == (["send_reset_code"], False)


def test_worker_starts_again_after_each_outage(app_context, monkeypatch):
    # Procrastinate's worker returns when its listener fails, and raises when a query does.
    outcomes = [None, ConnectorException(), PoolTimeout(), asyncio.CancelledError()]
    run_worker = AsyncMock(side_effect=outcomes)
    monkeypatch.setattr(worker, "run_worker", run_worker)
    monkeypatch.setattr(worker, "RECONNECT_DELAY_SECONDS", 0)

    asyncio.run(worker.run_worker_until_signal(concurrency=1))

    assert run_worker.await_count == len(outcomes)


def test_signal_ends_the_worker_during_an_outage(app_context, monkeypatch):
    async def fail_during_shutdown(**options):
        signal.raise_signal(signal.SIGTERM)
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        raise ConnectorException

    run_worker = AsyncMock(side_effect=fail_during_shutdown)
    monkeypatch.setattr(worker, "run_worker", run_worker)
    monkeypatch.setattr(worker, "RECONNECT_DELAY_SECONDS", 0)

    asyncio.run(worker.run_worker_until_signal(concurrency=1))

    assert run_worker.await_count == 1


def test_task_of_a_dead_worker_runs_again(driver, providers):
    enqueue_task("send_reset_code", email=driver.email)
    db.session.execute(text("UPDATE procrastinate_jobs SET status = 'doing'"))
    enqueue_task("retry_stalled_tasks", timestamp=0)
    db.session.commit()

    run_worker_until_idle()
    run_worker_until_idle()

    assert len(providers.email.outbox.read_messages()) == 1
