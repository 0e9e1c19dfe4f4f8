from haulpost.extensions import db
from haulpost.services.task_queue import enqueue_task
from haulpost.tasks import run_worker


def run_worker_until_idle():
    run_worker(wait=False, install_signal_handlers=False, queues=["default"])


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
