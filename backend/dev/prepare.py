"""Makes the development database and routing tiles ready: python -m dev.prepare [--reset]."""

import os
import shutil
import sys
from pathlib import Path

import flask_migrate
import psycopg
from sqlalchemy import select

from dev import sample_roads
from dev.database import create_database, drop_database, get_database_name, get_database_url
from dev.seeds import run_seeds
from dev.settings import get_state_directory
from dev.tiles import import_and_build_tiles
from dev.wsgi import app
from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.models.roads import RoadNetwork


def prepare_database(database_url: str, should_reset: bool) -> None:
    """Exit with the cause and the fix when PostgreSQL or PostGIS is unavailable."""
    name = get_database_name(database_url)
    try:
        if should_reset:
            drop_database(database_url)
            shutil.rmtree(get_state_directory(), ignore_errors=True)
        create_database(database_url)
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    except psycopg.errors.InsufficientPrivilege as error:
        sys.exit(
            f"{error}\nAs a PostgreSQL superuser, run once: createdb --owner <your role> {name} && "
            f"psql {name} -c 'CREATE EXTENSION postgis'"
        )
    except (psycopg.errors.FeatureNotSupported, psycopg.errors.UndefinedFile):
        sys.exit(
            "PostGIS is not installed on the PostgreSQL server. Install it (Debian: "
            "postgresql-<version>-postgis-3, Homebrew: postgis) and run this command again."
        )
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL: {error}\nStart the server, or set DATABASE_URL to "
            "postgresql://<user>:<password>@<host>:<port>/<database>."
        )


def prepare_roads(extract_setting: str | None) -> None:
    """Rebuild the table and the tiles together, when the source differs from the last one."""
    routing_directory = get_state_directory() / "routing"
    source_path = Path(extract_setting) if extract_setting else sample_roads.DESCRIPTION_PATH
    if not source_path.is_file():
        sys.exit(f"OSM_EXTRACT={source_path} is not a file.")
    stamp_path = routing_directory / "source.txt"
    stamp = f"{source_path.resolve()} {source_path.stat().st_mtime_ns}"
    if db.session.scalar(select(RoadNetwork)) and stamp_path.exists():
        if stamp_path.read_text() == stamp:
            return
        stamp_path.unlink()

    print(f"Building routing tiles from {source_path.name}")
    if extract_setting:
        import_and_build_tiles(source_path, routing_directory)
    else:
        routing_directory.mkdir(parents=True, exist_ok=True)
        sample_roads.write_sample_extract(routing_directory / "sample.osm.pbf")
        network = import_and_build_tiles(routing_directory / "sample.osm.pbf", routing_directory)
        network.is_sample = True
        network.search_cutoff_m = sample_roads.SEARCH_CUTOFF_M
    db.session.commit()
    stamp_path.write_text(stamp)


if __name__ == "__main__":
    prepare_database(get_database_url(), should_reset="--reset" in sys.argv)
    with app.app_context():
        flask_migrate.upgrade()
        run_seeds()
        try:
            prepare_roads(os.environ.get("OSM_EXTRACT"))
        except InvalidInputError as error:
            sys.exit(error.message)
