"""Each driver writes in a loop, and retries a failed write as the app's write queue does."""

import threading
import time
import uuid
from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from itertools import count
from typing import Any

from dev.fault_checks.clients import ApiError
from dev.fault_checks.drivers import Driver
from dev.fault_checks.stack import ROAD

TEXT_PREFIX = "Written under load"
# Keeps a driver below the production rate limits for the length of a run.
WRITE_INTERVAL_SECONDS = 0.4
MAX_RETRY_DELAY_SECONDS = 4
RETRY_TIMEOUT_SECONDS = 120


@dataclass
class Load:
    drivers: Sequence[Driver]
    location_ids: Sequence[str]
    # By table, the ids that the API acknowledged.
    acknowledged_ids: dict[str, list[str]] = field(default_factory=lambda: defaultdict(list))
    error_codes: list[str] = field(default_factory=list)
    # By driver, when the latest round without a failure began.
    healthy_times: dict[str, float] = field(default_factory=dict)
    should_stop: threading.Event = field(default_factory=threading.Event)

    @contextmanager
    def run_drivers(self) -> Iterator[None]:
        """On exit, waits until each driver's last write is acknowledged."""
        with ThreadPoolExecutor(len(self.drivers)) as executor:
            futures = [executor.submit(self._run_driver, driver) for driver in self.drivers]
            try:
                yield
            finally:
                self.should_stop.set()
                for future in futures:
                    future.result()

    def is_healthy_since(self, start_time: float) -> bool:
        return all(self.healthy_times.get(driver.id, 0) > start_time for driver in self.drivers)

    def _run_driver(self, driver: Driver) -> None:
        for location_id in self.location_ids:
            if self.should_stop.is_set():
                break
            start_time, error_count = time.monotonic(), len(self.error_codes)
            self._run_round(driver, location_id)
            if len(self.error_codes) == error_count:
                self.healthy_times[driver.id] = start_time
        driver.client.close_socket()

    def _run_round(self, driver: Driver, location_id: str) -> None:
        text = f"{TEXT_PREFIX} {uuid.uuid4()}"
        report = {"kind": "parking", "level": "few"}
        self._send_queued_write(driver, "posts", "/posts", {"text": text})
        comments_path = f"/posts/{driver.friend_post_id}/comments"
        self._send_queued_write(driver, "comments", comments_path, {"text": text})
        reports_path = f"/locations/{location_id}/reports"
        self._send_queued_write(driver, "location_reports", reports_path, report)
        self._send_message(driver)
        self._plan_route(driver)

    def _send_message(self, driver: Driver) -> None:
        """Over the socket first, and over HTTP when that fails."""
        body = {"clientId": str(uuid.uuid4()), "body": TEXT_PREFIX}
        event = {"conversationId": driver.conversation_id, **body}
        try:
            self._record_attempt(
                "messages", lambda: driver.client.emit_event("message.send", event)
            )
        except ApiError:
            path = f"/conversations/{driver.conversation_id}/messages"
            self._send_queued_write(driver, "messages", path, body)

    def _plan_route(self, driver: Driver) -> None:
        """The app shows a failure, and does not retry."""
        body = {"truckProfileId": driver.truck_id, "stops": [stop._asdict() for stop in ROAD]}
        with suppress(ApiError):
            self._record_attempt(
                "routes", lambda: driver.client.send_request("POST", "/routes", body)
            )

    def _send_queued_write(self, driver: Driver, table: str, path: str, body: Any) -> None:
        key, deadline = str(uuid.uuid4()), time.monotonic() + RETRY_TIMEOUT_SECONDS
        for retry_count in count():
            try:
                self._record_attempt(
                    table, lambda: driver.client.send_request("POST", path, body, key)
                )
                return
            except ApiError as error:
                if error.is_refusal or time.monotonic() > deadline:
                    raise
                time.sleep(min(MAX_RETRY_DELAY_SECONDS, 2**retry_count))

    def _record_attempt(self, table: str, send_write: Callable[[], Any]) -> None:
        time.sleep(WRITE_INTERVAL_SECONDS)
        try:
            self.acknowledged_ids[table].append(send_write()["id"])
        except ApiError as error:
            self.error_codes.append(error.code)
            raise
