import json
from pathlib import Path
from typing import Any

import structlog

logger = structlog.get_logger()


class Outbox:
    """A fake provider's messages. They go to a file, because the worker is another process."""

    def __init__(self, path: Path) -> None:
        self._path = path

    def append(self, **message: Any) -> None:
        logger.info(f"fake_{self._path.stem}", **message)
        self._path.parent.mkdir(parents=True, exist_ok=True)
        with self._path.open("a") as file:
            file.write(json.dumps(message) + "\n")

    def read_messages(self) -> list[dict[str, Any]]:
        lines = self._path.read_text().splitlines() if self._path.exists() else []
        return [json.loads(line) for line in lines]
