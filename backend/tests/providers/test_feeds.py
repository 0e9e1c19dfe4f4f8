"""The private-network guard. Name lookups are mocked, and only a loopback server is contacted."""

import asyncio
import socket

import pytest

from haulpost.providers.feeds import (
    FeedClient,
    FeedRequest,
    PrivateAddressError,
    resolve_public_address,
)
from tests.support.loopback_server import Reply, run_loopback_server


@pytest.fixture
def server():
    with run_loopback_server() as server:
        yield server


def resolve_with_records(monkeypatch, *addresses):
    records = [(0, socket.SOCK_STREAM, 0, "", (address, 0)) for address in addresses]
    monkeypatch.setattr(socket, "getaddrinfo", lambda *arguments: records)
    return asyncio.run(resolve_public_address("feeds.example"))


async def resolve_only_the_publisher(host):
    """Stands in for a publisher with a public address. Any other host meets the real guard."""
    return "127.0.0.1" if host == "feeds.example" else await resolve_public_address(host)


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.1.2.3",
        "192.168.0.9",
        "169.254.1.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "fd00::1",
        "::ffff:10.1.2.3",
        "64:ff9b::10.1.2.3",
    ],
)
def test_host_with_any_non_public_address_is_refused(monkeypatch, address):
    with pytest.raises(PrivateAddressError):
        resolve_with_records(monkeypatch, "93.184.215.14", address)


def test_public_ipv4_address_is_preferred(monkeypatch):
    assert resolve_with_records(monkeypatch, "2600::1", "93.184.215.14") == "93.184.215.14"


def test_default_client_does_not_contact_a_loopback_server(server):
    [download] = FeedClient().download_feeds([FeedRequest(server.url)])

    assert (download.result, server.requests) == ("private_address", [])


def test_redirect_to_a_private_address_is_not_followed(server):
    server.replies["/feed"] = Reply(status=302, headers={"Location": f"{server.url}/internal"})
    request = FeedRequest(f"http://feeds.example:{server.server_port}/feed")

    [download] = FeedClient(resolve_only_the_publisher).download_feeds([request])

    assert (download.result, len(server.requests)) == ("private_address", 1)


def test_request_goes_to_the_checked_address_with_the_original_host(server):
    host = f"feeds.example:{server.server_port}"

    FeedClient(resolve_only_the_publisher).download_feeds([FeedRequest(f"http://{host}/feed")])

    assert server.requests[0].headers["Host"] == host
