import uuid

import structlog
from sqlalchemy import select

from haulpost.extensions import db, release_connection
from haulpost.models.news import FetchResult, NewsSource
from haulpost.providers import get_providers
from haulpost.providers.feeds import FeedDownload, FeedRequest
from haulpost.services.news.articles import store_articles
from haulpost.services.news.parsing import parse_feed
from haulpost.utils.clock import get_current_time

logger = structlog.get_logger()


def fetch_sources(source_id: uuid.UUID | None = None) -> None:
    """Fetch every active source, or the one with `source_id`, and record each result."""
    client = get_providers().feeds
    if client is None:
        return
    statement = select(NewsSource).where(NewsSource.active).order_by(NewsSource.id)
    if source_id:
        statement = statement.where(NewsSource.id == source_id)
    requests = {
        source.id: FeedRequest(source.feed_url, source.etag, source.last_modified)
        for source in db.session.scalars(statement)
    }
    release_connection()
    downloads = client.download_feeds(list(requests.values()))
    for (requested_id, request), download in zip(requests.items(), downloads, strict=True):
        # A moderator may have changed or deleted the source during the download.
        source = db.session.get(
            NewsSource, requested_id, populate_existing=True, with_for_update=True
        )
        if source and source.feed_url == request.url:
            store_download(source, download)


def store_download(source: NewsSource, download: FeedDownload) -> None:
    source.last_fetched_at = get_current_time()
    source.last_fetch_result = download.result
    if download.body is None:
        return
    try:
        entries = parse_feed(download)
    except Exception:
        # feedparser raises on some malformed documents, which must not stop the other sources.
        logger.exception("feed_parser_failed", source_id=str(source.id))
        entries = None
    if entries is None:
        source.last_fetch_result = FetchResult.NOT_A_FEED
        source.etag = source.last_modified = None
        return
    store_articles(source, entries)
    source.etag, source.last_modified = download.etag, download.last_modified
