import asyncio

import click
from flask.cli import with_appcontext

from haulpost.tasks.worker import run_worker_until_signal


@click.command("worker")
@click.option("--concurrency", default=4, show_default=True, help="Tasks that run at once.")
@with_appcontext
def command(concurrency: int) -> None:
    """Run background tasks until interrupted."""
    asyncio.run(run_worker_until_signal(concurrency))
