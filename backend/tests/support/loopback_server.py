import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import urlsplit


@dataclass
class Reply:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    # Holds the request open until the server stops.
    is_stalled: bool = False
    # Sends one byte of the body at a time, each after this delay.
    byte_delay_seconds: float = 0


class ReplyHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        reply = self.server.replies.get(urlsplit(self.path).path, Reply(status=404))
        if reply.is_stalled:
            self.server.has_stopped.wait()
            return
        self.send_response(reply.status)
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            if not reply.byte_delay_seconds:
                self.wfile.write(reply.body)
                return
            for byte in reply.body:
                self.server.has_stopped.wait(reply.byte_delay_seconds)
                self.wfile.write(bytes([byte]))

    def log_message(self, *arguments):
        pass


@contextmanager
def run_loopback_server():
    """An HTTP server that answers from `replies`, by path, and records `requests`."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ReplyHandler) as server:
        server.replies = {}
        server.requests = []
        server.has_stopped = threading.Event()
        server.url = f"http://127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.has_stopped.set()
            server.shutdown()
