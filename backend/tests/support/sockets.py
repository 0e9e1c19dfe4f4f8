import contextvars

from flask import current_app

from haulpost.services.realtime import socket_server


class SocketClient:
    """A connected socket whose events run outside the test's application context."""

    def __init__(self, credentials):
        app = current_app._get_current_object()
        self._client = contextvars.Context().run(socket_server.test_client, app, auth=credentials)

    @property
    def is_connected(self):
        return self._client.is_connected()

    def emit(self, name, *arguments):
        """Return the acknowledgement."""
        return contextvars.Context().run(self._client.emit, name, *arguments, callback=True)

    def disconnect(self):
        contextvars.Context().run(self._client.disconnect)

    def list_payloads(self, name):
        return [event["args"][0] for event in self._client.queue if event["name"] == name]


def connect_socket(client):
    """Open a socket with the token of the HTTP `client`."""
    token = client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    return SocketClient({"token": token})
