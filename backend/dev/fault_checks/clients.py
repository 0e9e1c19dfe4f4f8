"""One phone's connections. A failure raises ApiError with the code that the app would get."""

import json
from typing import Any

import httpx
import websocket

TIMEOUT_SECONDS = 15


class ApiError(Exception):
    def __init__(self, code: str, status: int | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.is_refusal = status is not None and status < 500


class ApiClient:
    def __init__(self, api_url: str) -> None:
        self.token = ""
        self._http_client = httpx.Client(base_url=api_url, timeout=TIMEOUT_SECONDS)
        self._socket_url = api_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
        self._socket: websocket.WebSocket | None = None

    def send_request(self, method: str, path: str, body: Any = None, key: str = "") -> Any:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if key:
            headers["Idempotency-Key"] = key
        try:
            response = self._http_client.request(method, path, json=body, headers=headers)
        except httpx.TimeoutException as error:
            raise ApiError("timeout") from error
        except httpx.TransportError as error:
            raise ApiError("unreachable") from error
        if response.is_error:
            is_json = response.headers.get("Content-Type") == "application/json"
            code = response.json()["code"] if is_json else "internal_error"
            raise ApiError(code, response.status_code)
        return response.json() if response.content else None

    def emit_event(self, name: str, payload: dict[str, Any]) -> Any:
        """Speaks Socket.IO's wire protocol, and connects first when necessary."""
        try:
            self._socket = self._socket or self._connect_socket()
            self._socket.send("421" + json.dumps([name, payload]))
            [acknowledgement] = json.loads(_read_packet(self._socket, "431"))
        except (OSError, websocket.WebSocketException) as error:
            self._socket = None
            raise ApiError("unreachable") from error
        if failure := acknowledgement.get("error"):
            raise ApiError(failure["code"], failure["status"])
        return acknowledgement["data"]

    def close_socket(self) -> None:
        if self._socket:
            self._socket.close()
        self._socket = None

    def _connect_socket(self) -> websocket.WebSocket:
        socket = websocket.create_connection(self._socket_url, TIMEOUT_SECONDS)
        socket.recv()
        socket.send("40" + json.dumps({"token": self.token}))
        _read_packet(socket, "40")
        return socket


def _read_packet(socket: websocket.WebSocket, prefix: str) -> str:
    """Answer pings and skip events until a packet starts with `prefix`."""
    while not (packet := str(socket.recv())).startswith(prefix):
        if packet == "2":
            socket.send("3")
        elif packet.startswith("44"):
            raise ApiError(json.loads(packet[2:])["message"])
        elif packet in ("", "1", "41"):
            raise ConnectionError("the server closed the socket")
    return packet.removeprefix(prefix)
