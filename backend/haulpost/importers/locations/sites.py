"""The directory in memory, to whose sites an import assigns its records."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import product

from haulpost.importers.locations.matching import combine_records, is_same_site
from haulpost.importers.locations.records import LocationRecord, SourceRecord
from haulpost.utils.geography import Position, compute_distance_m

# Wider than SAME_SITE_M at every US latitude.
CELL_DEGREES = 0.008
# An id that turns up farther than this from its last position now names another site.
MAX_MOVE_M = 1000


@dataclass(eq=False)
class Site:
    id: uuid.UUID
    record: LocationRecord
    is_edited: bool = False
    # By dataset, in the order of their first import.
    sources: dict[str, SourceRecord] = field(default_factory=dict)


class SiteIndex:
    def __init__(self, sites: Iterable[Site]) -> None:
        self.added_sites: list[Site] = []
        # The sites that a record was assigned to, each with its record from before the import.
        self.changed_sites: dict[Site, LocationRecord] = {}
        self.merged_count = 0
        self._sites_by_cell: dict[tuple[int, int], list[Site]] = defaultdict(list)
        self._sites_by_source_id: dict[tuple[str, str], list[Site]] = defaultdict(list)
        self._sites_by_fingerprint: dict[tuple[object, ...], Site] = {}
        for site in sites:
            self._sites_by_cell[_get_cell(site.record.position)].append(site)
            for source in site.sources.values():
                self._sites_by_source_id[source.dataset, source.source_id].append(site)
                self._sites_by_fingerprint[_get_fingerprint(source)] = site

    def assign_dataset(self, sources: Iterable[SourceRecord]) -> None:
        """Assign each record of one dataset to its known site, a matching one or a new one."""
        unique_sources = {_get_fingerprint(source): source for source in sources}
        assigned_sites: set[Site] = set()
        unassigned_sources = []
        for fingerprint, source in unique_sources.items():
            if site := self._sites_by_fingerprint.get(fingerprint):
                self._attach(source, site)
                assigned_sites.add(site)
            else:
                unassigned_sources.append(source)

        # Nearest pairs first, so that each side of a highway finds its own counterpart.
        pairs = [
            (is_merge, distance_m, index, site)
            for index, source in enumerate(unassigned_sources)
            for is_merge, distance_m, site in self._find_candidates(source)
        ]
        assigned_indexes = set()
        for is_merge, _, index, site in sorted(pairs, key=lambda pair: pair[:3]):
            if index not in assigned_indexes and site not in assigned_sites:
                self._attach(unassigned_sources[index], site)
                self.merged_count += is_merge
                assigned_indexes.add(index)
                assigned_sites.add(site)

        for index, source in enumerate(unassigned_sources):
            if index not in assigned_indexes:
                site = Site(uuid.uuid4(), source.record, sources={source.dataset: source})
                self._sites_by_cell[_get_cell(site.record.position)].append(site)
                self.added_sites.append(site)

    def _find_candidates(self, source: SourceRecord) -> Iterator[tuple[bool, float, Site]]:
        """Yield (is a merge, distance, site). A site with the record's own id is no merge."""
        position = source.record.position
        for site in self._sites_by_source_id.get((source.dataset, source.source_id), []):
            distance_m = compute_distance_m(position, site.sources[source.dataset].record.position)
            if source.source_id and distance_m <= MAX_MOVE_M:
                yield False, distance_m, site
        row, column = _get_cell(position)
        for cell in product(range(row - 1, row + 2), range(column - 1, column + 2)):
            for site in self._sites_by_cell.get(cell, []):
                distance_m = compute_distance_m(position, site.record.position)
                known = site.sources.get(source.dataset)
                # Without ids, an edited row is recognized as another source's would be.
                has_other_id = known is not None and bool(known.source_id and source.source_id)
                if not has_other_id and is_same_site(source.record, site.record, distance_m):
                    yield True, distance_m, site

    def _attach(self, source: SourceRecord, site: Site) -> None:
        if site.sources.get(source.dataset) == source:
            return
        self.changed_sites.setdefault(site, site.record)
        site.sources[source.dataset] = source
        if not site.is_edited:
            site.record = combine_records([item.record for item in site.sources.values()])


def _get_cell(position: Position) -> tuple[int, int]:
    return int(position.lat // CELL_DEGREES), int(position.lng // CELL_DEGREES)


def _get_fingerprint(source: SourceRecord) -> tuple[object, ...]:
    record = source.record
    return source.dataset, record.type, record.name, record.address, record.lat, record.lng
