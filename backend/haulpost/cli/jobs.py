from pathlib import Path

import click
from flask.cli import AppGroup

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.dates import DateOrder
from haulpost.importers.jobs import import_jobs, read_job_file

command = AppGroup("jobs", help="Manage the job board.")


@command.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--date-order",
    type=click.Choice(["mdy", "dmy"]),
    help="How to read 3/4/2027, when no other date in the file shows it.",
)
def run_import(file: Path, date_order: DateOrder | None) -> None:
    """Add or update the listings of the CSV file FILE."""
    try:
        result = import_jobs(read_job_file(file, date_order))
    except InvalidInputError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"Listings added: {result.created_count:,}. Updated: {result.updated_count:,}.")
