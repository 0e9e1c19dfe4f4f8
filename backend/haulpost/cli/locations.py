import tempfile
from pathlib import Path

import click
from flask.cli import AppGroup

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.locations import import_locations, read_location_file
from haulpost.importers.locations.downloads import download_source, expand_source_url
from haulpost.settings import get_settings

command = AppGroup("locations", help="Manage the directory of locations.")


@command.command("import")
@click.argument(
    "paths",
    metavar="FILE...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
)
def run_import(paths: tuple[Path, ...]) -> None:
    """Import CSV, GeoJSON or OpenStreetMap files. If one is unreadable, nothing changes."""
    try:
        summaries = [_import_file(path) for path in paths]
    except InvalidInputError as error:
        db.session.rollback()
        raise click.ClickException(f"{error.message}\nNothing was imported.") from error
    db.session.commit()
    click.echo("\n".join(summaries))


@command.command("sync")
def run_sync() -> None:
    """Download and import each file of LOCATION_SOURCE_URLS. One that fails stops no other."""
    source_urls = get_settings().location_source_urls
    if not source_urls:
        raise click.ClickException("LOCATION_SOURCE_URLS is not set; see docs/directory.md")
    failures: list[str] = []
    for source_url in source_urls:
        try:
            failures += filter(None, [_sync_file(url) for url in expand_source_url(source_url)])
        except InvalidInputError as error:
            failures.append(f"{source_url}: {error.message}")
    if failures:
        raise click.ClickException("these sources were not imported:\n" + "\n".join(failures))


def _sync_file(url: str) -> str | None:
    """Return the failure, if any."""
    click.echo(f"Downloading {url}")
    try:
        with tempfile.TemporaryDirectory() as directory_name:
            summary = _import_file(download_source(url, Path(directory_name)))
    except InvalidInputError as error:
        db.session.rollback()
        return f"{url}: {error.message}"
    db.session.commit()
    click.echo(summary)
    return None


def _import_file(path: Path) -> str:
    parsed = read_location_file(path)
    for problem in parsed.problems:
        click.echo(f"Skipped {path.name} {problem}", err=True)
    summary = import_locations(parsed.records)
    return (
        f"{path.name}: {len(parsed.records):,} read, {summary.added_count:,} added, "
        f"{summary.merged_count:,} merged with another source, {summary.updated_count:,} updated, "
        f"{len(parsed.problems):,} bad, {parsed.ignored_count:,} not for US trucks."
    )
