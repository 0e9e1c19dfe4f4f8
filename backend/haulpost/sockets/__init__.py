"""The Socket.IO endpoint."""

from apiflask import APIFlask

from haulpost.settings import Settings


def register_sockets(app: APIFlask, settings: Settings) -> None:
    pass
