"""Imports location files into the directory. See docs/directory.md for the rules."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import orjson
from sqlalchemy import any_, delete, select, text, update
from tqdm import tqdm

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.bulk_copy import copy_rows
from haulpost.importers.locations.geojson import read_geojson
from haulpost.importers.locations.osm import read_extract
from haulpost.importers.locations.records import LocationRecord, ParsedFile, SourceRecord
from haulpost.importers.locations.sites import Site, SiteIndex
from haulpost.importers.locations.tables import read_table
from haulpost.models.locations import Location, LocationSource, compute_derived_columns

LOCK_IMPORTS = text("SELECT pg_advisory_xact_lock(hashtext('locations import'))")


@dataclass(frozen=True)
class LocationImportSummary:
    added_count: int
    merged_count: int
    updated_count: int


def read_location_file(path: Path) -> ParsedFile:
    """Choose the reader by the file's extension. Raises InvalidInputError if nothing is usable."""
    suffixes = {suffix.lower() for suffix in path.suffixes[-2:]}
    if suffixes & {".osm", ".pbf"}:
        parsed = read_extract(path)
    elif suffixes & {".geojson", ".json"}:
        parsed = read_geojson(path)
    else:
        parsed = read_table(path)
    if not parsed.records:
        details = "".join(f"\n  {problem}" for problem in parsed.problems[:10])
        raise InvalidInputError("invalid_file", f"{path.name} has no truck locations{details}")
    return parsed


def import_locations(records: Sequence[SourceRecord]) -> LocationImportSummary:
    """Add and update locations in the current transaction. Nothing is ever deleted."""
    db.session.execute(LOCK_IMPORTS)
    index = SiteIndex(_load_sites())
    records_by_dataset = defaultdict(list)
    for record in records:
        records_by_dataset[record.dataset].append(record)
    for dataset_records in tqdm(records_by_dataset.values(), desc="Matching", leave=False):
        index.assign_dataset(dataset_records)

    added_sites = set(index.added_sites)
    changed_sites = [site for site in index.changed_sites if site not in added_sites]
    updated_sites = [site for site in changed_sites if site.record != index.changed_sites[site]]
    rows = tqdm(index.added_sites, desc="Writing", unit=" locations", leave=False)
    insert_locations({"id": site.id, **site.record.to_columns()} for site in rows)
    _update_locations(updated_sites)
    _replace_sources(changed_sites, index.added_sites)
    return LocationImportSummary(len(added_sites), index.merged_count, len(updated_sites))


def insert_locations(rows: Iterable[dict[str, Any]], extra_columns: Sequence[str] = ()) -> None:
    """Each row has `id`, the fields of LocationRecord and `extra_columns`."""
    names = ["id", *LocationRecord.__slots__, *extra_columns]
    derived_names = ["time_zone", "brand_key", "search_text"]

    def list_values(row: dict[str, Any]) -> list[Any]:
        columns = {**row, **compute_derived_columns(row)}
        return [columns[name] for name in (*names, *derived_names)]

    copy_rows(Location.__tablename__, [*names, *derived_names], map(list_values, rows))


def _load_sites() -> Iterable[Site]:
    columns = [getattr(Location, name) for name in LocationRecord.__slots__]
    statement = select(Location.id, Location.edited_at, *columns).where(~Location.is_sample)
    sites = {
        location_id: Site(location_id, LocationRecord(*values), is_edited=edited_at is not None)
        for location_id, edited_at, *values in db.session.execute(statement)
    }
    for row in db.session.execute(select(LocationSource.__table__).order_by(LocationSource.rank)):
        source = SourceRecord(row.dataset, row.source_id, LocationRecord(**row.record))
        sites[row.location_id].sources[row.dataset] = source
    return sites.values()


def _update_locations(sites: Sequence[Site]) -> None:
    rows = [{"id": site.id, **site.record.to_columns()} for site in sites]
    if rows:
        # The condition protects an edit that a moderator saved during this import.
        db.session.execute(
            update(Location).where(Location.edited_at.is_(None)),
            [{**row, **compute_derived_columns(row)} for row in rows],
            execution_options={"synchronize_session": None},
        )


def _replace_sources(changed_sites: Sequence[Site], added_sites: Sequence[Site]) -> None:
    changed_ids: Any = [site.id for site in changed_sites]
    if changed_ids:
        db.session.execute(
            delete(LocationSource).where(LocationSource.location_id == any_(changed_ids))
        )
    rows = (
        (site.id, rank, source.dataset, source.source_id, orjson.dumps(source.record).decode())
        for site in (*changed_sites, *added_sites)
        for rank, source in enumerate(site.sources.values())
    )
    column_names = ["location_id", "rank", "dataset", "source_id", "record"]
    copy_rows(LocationSource.__tablename__, column_names, rows)
