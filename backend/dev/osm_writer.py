"""Writes small OpenStreetMap files for the sample network and for tests."""

from collections.abc import Mapping, Sequence
from pathlib import Path

import osmium
from osmium.osm import mutable

from haulpost.utils.geography import Position


class OsmBuilder:
    """Ways that pass through the same position share a node."""

    def __init__(self) -> None:
        self._node_ids: dict[Position, int] = {}
        self._node_tags: dict[Position, Mapping[str, str]] = {}
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []

    def add_way(self, positions: Sequence[Position], tags: Mapping[str, str]) -> int:
        """Return the way's id."""
        node_ids = [
            self._node_ids.setdefault(position, len(self._node_ids) + 1) for position in positions
        ]
        self._ways.append(mutable.Way(id=len(self._ways) + 1, nodes=node_ids, tags=tags))
        return len(self._ways)

    def add_multipolygon(self, roles_by_way_id: Mapping[int, str], tags: Mapping[str, str]) -> None:
        members = [("w", way_id, role) for way_id, role in roles_by_way_id.items()]
        self._relations.append(
            mutable.Relation(
                id=len(self._relations) + 1, members=members, tags={"type": "multipolygon", **tags}
            )
        )

    def tag_node(self, position: Position, tags: Mapping[str, str]) -> None:
        self._node_tags[position] = tags

    def write(self, path: Path) -> None:
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for position, node_id in self._node_ids.items():
                tags = self._node_tags.get(position, {})
                location = (position.lng, position.lat)
                writer.add_node(mutable.Node(id=node_id, location=location, tags=tags))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
