"""Turns an RSS or Atom document into articles with plain-text titles and web links."""

import io
import re
from dataclasses import dataclass
from datetime import UTC, datetime
from html.parser import HTMLParser
from typing import Any
from urllib.parse import urljoin

import feedparser

from haulpost.providers.feeds import FeedDownload
from haulpost.utils.clock import get_current_time
from haulpost.utils.urls import is_web_url

MAX_ENTRY_COUNT = 200
MAX_TITLE_LENGTH = 300


@dataclass(frozen=True)
class FeedEntry:
    title: str
    url: str
    image_url: str | None
    published_at: datetime


class HtmlFragment(HTMLParser):
    def __init__(self, html: str) -> None:
        super().__init__()
        self.text = ""
        self.image_urls: list[str] = []
        self.feed(html)
        self.close()

    def handle_data(self, data: str) -> None:
        self.text += data

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        is_tracking_pixel = attributes.get("width") in ("0", "1")
        if tag == "img" and not is_tracking_pixel:
            self.image_urls.append(attributes.get("src") or "")


def parse_feed(download: FeedDownload) -> list[FeedEntry] | None:
    """Return None when the body is no feed. Entries without a title or a web link are dropped."""
    # feedparser would open a bytes or str argument as a file name or URL.
    document = feedparser.parse(
        io.BytesIO(download.body or b""), response_headers={"content-type": download.content_type}
    )
    if not document.get("version"):
        return None
    entries = [_parse_entry(entry, download.url) for entry in document.entries[:MAX_ENTRY_COUNT]]
    return [entry for entry in entries if entry]


def _parse_entry(entry: Any, feed_url: str) -> FeedEntry | None:
    title = _read_title(entry)
    url = _resolve_web_url(feed_url, entry.get("link"))
    if not title or not url:
        return None
    image_urls = (_resolve_web_url(url, candidate) for candidate in _list_image_urls(entry))
    return FeedEntry(title, url, next(filter(None, image_urls), None), _read_time(entry))


def _read_title(entry: Any) -> str:
    title: str = entry.get("title", "")
    if "html" in entry.get("title_detail", {}).get("type", ""):
        title = HtmlFragment(title).text
    return re.sub(r"[\s\x00-\x1f\ud800-\udfff]+", " ", title).strip()[:MAX_TITLE_LENGTH]


def _read_time(entry: Any) -> datetime:
    """A missing, unreadable or future time becomes the time of the fetch."""
    now = get_current_time()
    fields: Any = entry.get("published_parsed") or dict(entry).get("updated_parsed")
    try:
        year, month, day, hour, minute, second = fields[:6]
        return min(now, datetime(year, month, day, hour, minute, second, tzinfo=UTC))
    except (TypeError, ValueError):
        return now


def _list_image_urls(entry: Any) -> list[str | None]:
    """Candidates, the best first."""
    html_parts = [part.value for part in entry.get("content", [])] + [entry.get("summary", "")]
    return [
        *(item.get("url") for item in entry.get("media_content", []) if _is_image(item)),
        *(item.get("href") for item in entry.get("enclosures", []) if _is_image(item)),
        *(item.get("url") for item in entry.get("media_thumbnail", [])),
        *(url for html in html_parts for url in HtmlFragment(html).image_urls),
    ]


def _is_image(item: dict[str, str]) -> bool:
    return (item.get("medium") or item.get("type") or "image").startswith("image")


def _resolve_web_url(base_url: str, reference: str | None) -> str | None:
    if not reference or not reference.strip():
        return None
    try:
        url = urljoin(base_url, reference.strip().replace(" ", "%20"))
    except ValueError:
        return None
    return url if is_web_url(url) else None
