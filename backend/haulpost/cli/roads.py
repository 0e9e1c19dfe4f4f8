from pathlib import Path

import click
from flask.cli import AppGroup

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.roads import import_roads

command = AppGroup("roads", help="Manage the road network of the trip planner.")


@command.command("import")
@click.argument("extract_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def run_import(extract_path: Path, output_path: Path) -> None:
    """Fill the restrictions table from an OpenStreetMap extract.

    OUTPUT_PATH (.osm.pbf) receives the normalized extract, from which Valhalla's tiles are built.
    """
    try:
        summary = import_roads(extract_path, output_path)
    except InvalidInputError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"Imported {summary.restriction_count:,} restrictions; wrote {output_path}.")
    for tag, count in summary.unreadable_tags.most_common(20):
        click.echo(f"Unreadable and therefore avoided: {tag} ({count:,})")
