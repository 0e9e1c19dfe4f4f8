"""The production entry point, with a PostgreSQL cluster, a Redis and a Valhalla of its own."""

import os
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import httpx
import psycopg

from dev.fault_checks.processes import Process, wait_until
from dev.fault_checks.push_gateway import PushGateway
from dev.osm_writer import OsmBuilder
from dev.ports import find_free_port
from dev.settings import BUILD_DIRECTORY
from dev.tiles import ROUTING_TOOLS_DIRECTORY
from haulpost.utils.geography import Position

LOG_DIRECTORY = BUILD_DIRECTORY / "fault_checks"
API_WORKER_COUNT = 3
PARKING_LOT_COUNT = 120
ROAD = [Position(40.123456, -89.654321), Position(40.234567, -89.654321)]
ROAD_TAGS = {"highway": "trunk", "oneway": "no", "maxheight": "5"}


@dataclass
class Stack:
    api_url: str
    database_url: str
    database: Process
    redis: Process
    valhalla: Process
    api: Process
    task_worker: Process
    push_gateway: PushGateway

    def run_query(self, statement: str) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement).fetchall()


@contextmanager
def run_stack() -> Iterator[Stack]:
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    with ExitStack() as cleanup:
        data_directory, directory = (
            Path(cleanup.enter_context(tempfile.TemporaryDirectory())) for _ in range(2)
        )
        database_port, redis_port, routing_port, api_port = (find_free_port() for _ in range(4))
        push_gateway = cleanup.enter_context(PushGateway())
        cleanup.callback(push_gateway.shutdown)
        database_url = f"postgresql://haulpost@127.0.0.1:{database_port}/postgres"
        environment = {
            "DATABASE_URL": database_url,
            "MEDIA_STORAGE_URL": str(directory),
            "PORT": str(api_port),
            "PUSH_GATEWAY_URL": f"http://127.0.0.1:{push_gateway.server_port}",
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "VALHALLA_URL": f"http://127.0.0.1:{routing_port}",
            "WEB_CONCURRENCY": str(API_WORKER_COUNT),
        }

        def start_process(name: str, command: list[Any], **options: Any) -> Process:
            process = Process(command, LOG_DIRECTORY / f"{name}.log", **options)
            process.start()
            cleanup.callback(process.stop, signal.SIGINT)
            return process

        postgres_command, owner = _create_cluster(data_directory, database_port)
        database = start_process("postgres", postgres_command, user=owner, cwd=data_directory)
        wait_until(lambda: _is_accepting(database_url), "PostgreSQL's start", 60)
        _import_reference_data(directory, environment)
        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
        routing_command = ["node", ROUTING_TOOLS_DIRECTORY / "server.js", directory, routing_port]
        api_command = [sys.executable, "-m", "gunicorn", "wsgi:app"]
        worker_command = [sys.executable, "-m", "flask", "worker"]
        stack = Stack(
            api_url=f"http://127.0.0.1:{api_port}",
            database_url=database_url,
            database=database,
            redis=start_process("redis", redis_command, port=redis_port),
            valhalla=start_process("valhalla", routing_command, port=routing_port),
            api=start_process("api", api_command, port=api_port, env=environment),
            task_worker=start_process("worker", worker_command, env=environment),
            push_gateway=push_gateway,
        )
        # gunicorn listens before its workers have started.
        httpx.get(f"{stack.api_url}/health", timeout=120).raise_for_status()
        yield stack


def _create_cluster(data_directory: Path, port: int) -> tuple[list[Any], str | None]:
    """Return the server's command, and the user to run it as: PostgreSQL refuses root."""
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    owner = "postgres" if os.geteuid() == 0 else None
    if owner:
        shutil.chown(data_directory, owner)
    options = ["--auth=trust", "--username=haulpost", "--encoding=UTF8", "--locale=C"]
    subprocess.run(
        [binary_directory / "initdb", *options, data_directory],
        user=owner,
        cwd=data_directory,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    return [binary_directory / "postgres", "-D", data_directory, "-p", port, "-k", ""], owner


def _is_accepting(database_url: str) -> bool:
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        return False
    return True


def _import_reference_data(directory: Path, environment: dict[str, str]) -> None:
    builder = OsmBuilder()
    builder.add_way(ROAD, ROAD_TAGS)
    builder.write(directory / "road.osm.pbf")
    rows = [f"Lot {index},parking,{35 + index / 20},-95" for index in range(PARKING_LOT_COUNT)]
    (directory / "lots.csv").write_text("\n".join(["name,type,lat,lng", *rows]))
    normalized_path = directory / "normalized.osm.pbf"
    for arguments in (
        ["db", "upgrade"],
        ["roads", "import", directory / "road.osm.pbf", normalized_path],
        ["locations", "import", directory / "lots.csv"],
    ):
        command = [sys.executable, "-m", "flask", *arguments]
        subprocess.run(command, env={**environment, "TQDM_DISABLE": "1"}, check=True)
    build_script = ROUTING_TOOLS_DIRECTORY / "buildTiles.js"
    subprocess.run(["node", build_script, normalized_path, directory], check=True)
