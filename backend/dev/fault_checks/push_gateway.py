import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class PushGateway(ThreadingHTTPServer):
    """A stand-in for Gorush. While `is_open` is clear, it keeps each task that calls it waiting."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), PushHandler)
        self.delivered_texts: list[str] = []
        self.is_open = threading.Event()
        self.is_open.set()
        self.has_waiting_task = threading.Event()
        self.should_deliver_waiting = True
        threading.Thread(target=self.serve_forever, daemon=True).start()

    def hold_tasks(self) -> None:
        """Return once the task worker is in the middle of a task."""
        self.has_waiting_task.clear()
        self.is_open.clear()
        if not self.has_waiting_task.wait(60):
            raise TimeoutError("no push task reached the gateway within 60 s")

    def release_tasks(self, *, should_deliver: bool) -> None:
        """Without `should_deliver`, a held push arrives only if its task runs again."""
        self.should_deliver_waiting = should_deliver
        self.is_open.set()


class PushHandler(BaseHTTPRequestHandler):
    server: PushGateway

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        if not self.server.is_open.is_set():
            self.server.has_waiting_task.set()
            self.server.is_open.wait()
            if not self.server.should_deliver_waiting:
                return
        # The worker can be killed while it sends the body or waits for the response.
        with suppress(ConnectionError, json.JSONDecodeError):
            self.server.delivered_texts.append(json.loads(body)["notifications"][0]["message"])
            self.send_response(200)
            self.end_headers()
            self.wfile.write(b"{}")

    def log_message(self, *arguments: object) -> None:
        pass
