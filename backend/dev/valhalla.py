import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.tiles import ROUTING_TOOLS_DIRECTORY


@contextmanager
def run_valhalla(routing_directory: Path) -> Iterator[str]:
    """Serve the tiles in `routing_directory` on a free port, and yield the server's URL."""
    command = ["node", str(ROUTING_TOOLS_DIRECTORY / "server.js"), str(routing_directory), "0"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            port = process.stdout.readline().split()[-1]
            yield f"http://127.0.0.1:{port}"
        finally:
            process.terminate()
