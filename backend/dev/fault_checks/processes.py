import subprocess
import time
from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any

from dev.ports import wait_for_port

STOP_TIMEOUT_SECONDS = 30


class Process:
    """A program that can be stopped and started again. Its output is appended to `log_path`."""

    def __init__(
        self, command: Sequence[Any], log_path: Path, port: int | None = None, **options: Any
    ) -> None:
        self.log_path = log_path
        self._command = [str(argument) for argument in command]
        self._port = port
        self._options = options

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.child = subprocess.Popen(
                self._command, stdout=log_file, stderr=subprocess.STDOUT, **self._options
            )
        if self._port:
            wait_for_port(self._port)

    def stop(self, signal_number: int) -> None:
        self.child.send_signal(signal_number)
        try:
            self.child.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.child.kill()
            raise

    def list_child_ids(self) -> list[int]:
        output = subprocess.check_output(["pgrep", "-P", str(self.child.pid)])
        return [int(line) for line in output.split()]


def wait_until(condition: Callable[[], object], description: str, timeout_seconds: int) -> float:
    """Return the seconds that passed."""
    start_time = time.monotonic()
    while not condition():
        if time.monotonic() - start_time > timeout_seconds:
            raise TimeoutError(f"{description}: not within {timeout_seconds} s")
        time.sleep(0.2)
    return time.monotonic() - start_time
