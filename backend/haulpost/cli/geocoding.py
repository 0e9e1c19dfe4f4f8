import click
from flask.cli import AppGroup

from haulpost.extensions import db
from haulpost.importers.localities import import_localities

command = AppGroup("geocoding", help="Manage the cities and ZIP codes of the place search.")


@command.command("import")
def run_import() -> None:
    """Replace the cities and ZIP codes with those of the installed data packages."""
    row_count = import_localities()
    db.session.commit()
    click.echo(f"Imported {row_count:,} cities and ZIP codes.")
