"""Imports an extract and builds its tiles for the local Valhalla server in dev/routing."""

import subprocess
from pathlib import Path

from haulpost.importers.roads import import_roads
from haulpost.models.roads import RoadNetwork

ROUTING_TOOLS_DIRECTORY = Path(__file__).parents[2] / "dev" / "routing"


def import_and_build_tiles(extract_path: Path, routing_directory: Path) -> RoadNetwork:
    routing_directory.mkdir(parents=True, exist_ok=True)
    normalized_path = routing_directory / "normalized.osm.pbf"
    summary = import_roads(extract_path, normalized_path)
    build_script = ROUTING_TOOLS_DIRECTORY / "buildTiles.js"
    subprocess.run(["node", build_script, normalized_path, routing_directory], check=True)
    return summary.network
