"""Downloads news feeds. Moderators choose the URLs, so only public addresses are contacted."""

import asyncio
import ipaddress
import socket
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass

import httpx

from haulpost.models.news import FetchResult
from haulpost.utils.urls import is_web_url

# For one feed as a whole: name lookups, redirects and the body.
TIMEOUT_SECONDS = 20
MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
HEADERS = {
    "User-Agent": "Haulpost/1.0 (news reader)",
    "Accept": "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.1",
    "Accept-Encoding": "gzip",
}
# These IPv6 ranges embed an IPv4 address, which may be a private one.
IPV4_TRANSLATION_NETWORKS = [
    ipaddress.ip_network(network)
    for network in ("::/96", "::ffff:0:0/96", "64:ff9b::/96", "2002::/16")
]

AddressResolver = Callable[[str], Awaitable[str]]


@dataclass(frozen=True)
class FeedRequest:
    url: str
    etag: str | None = None
    last_modified: str | None = None


@dataclass(frozen=True)
class FeedDownload:
    """`body` is None after a failure, and when the feed has not changed."""

    result: FetchResult
    body: bytes | None = None
    url: str = ""
    content_type: str = ""
    etag: str | None = None
    last_modified: str | None = None


class PrivateAddressError(Exception):
    pass


async def resolve_public_address(host: str) -> str:
    """Return an IP address of `host`, IPv4 first. Raise when any of its addresses is not public."""
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    addresses = [ipaddress.ip_address(record[4][0]) for record in records]
    for address in addresses:
        is_translated = any(address in network for network in IPV4_TRANSLATION_NETWORKS)
        if not address.is_global or address.is_multicast or is_translated:
            raise PrivateAddressError(f"host {host} has the non-public address {address}")
    return str(min(addresses, key=lambda address: address.version))


class FeedClient:
    def __init__(
        self,
        resolve_address: AddressResolver = resolve_public_address,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._resolve_address = resolve_address
        self._timeout_seconds = timeout_seconds

    def download_feeds(self, requests: Sequence[FeedRequest]) -> list[FeedDownload]:
        """Download concurrently. A failure is the result of its own feed only."""

        async def download_all() -> list[FeedDownload]:
            # Connections are keyed by IP address, so a reused one would skip the certificate
            # check of another host name.
            limits = httpx.Limits(max_keepalive_connections=0)
            async with httpx.AsyncClient(limits=limits, timeout=None, trust_env=False) as client:
                return await asyncio.gather(*(self._download(client, item) for item in requests))

        return asyncio.run(download_all())

    async def _download(self, client: httpx.AsyncClient, request: FeedRequest) -> FeedDownload:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await self._follow_redirects(client, request)
        except TimeoutError:
            return FeedDownload(FetchResult.TIMEOUT)
        except PrivateAddressError:
            return FeedDownload(FetchResult.PRIVATE_ADDRESS)
        except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError):
            return FeedDownload(FetchResult.UNREACHABLE)

    async def _follow_redirects(
        self, client: httpx.AsyncClient, request: FeedRequest
    ) -> FeedDownload:
        validators = {"If-None-Match": request.etag, "If-Modified-Since": request.last_modified}
        headers = HEADERS | {name: value for name, value in validators.items() if value}
        url = httpx.URL(request.url)
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if not is_web_url(str(url)):
                break
            response = await client.send(await self._build_request(url, headers), stream=True)
            try:
                if not response.has_redirect_location:
                    return await _read_response(response, str(url))
                url = url.join(response.headers["Location"])
            finally:
                await response.aclose()
        return FeedDownload(FetchResult.HTTP_ERROR)

    async def _build_request(self, url: httpx.URL, headers: dict[str, str]) -> httpx.Request:
        """Connect to the address that was checked, so that a second lookup cannot change it."""
        host = url.raw_host.decode()
        return httpx.Request(
            "GET",
            url.copy_with(host=await self._resolve_address(host)),
            headers={**headers, "Host": url.netloc.decode()},
            extensions={"sni_hostname": host},
        )


async def _read_response(response: httpx.Response, url: str) -> FeedDownload:
    if response.status_code == httpx.codes.NOT_MODIFIED:
        return FeedDownload(FetchResult.OK)
    # Stacked encodings would multiply the size of one decoded chunk before it is counted.
    if not response.is_success or "," in response.headers.get("Content-Encoding", ""):
        return FeedDownload(FetchResult.HTTP_ERROR)
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            return FeedDownload(FetchResult.TOO_LARGE)
    return FeedDownload(
        FetchResult.OK,
        body=bytes(body),
        url=url,
        content_type=response.headers.get("Content-Type", ""),
        etag=_get_validator(response, "ETag"),
        last_modified=_get_validator(response, "Last-Modified"),
    )


def _get_validator(response: httpx.Response, header_name: str) -> str | None:
    """Only a value that can be sent back as a request header."""
    value: str = response.headers.get(header_name, "")
    return value if value and value.isascii() and value.isprintable() else None
