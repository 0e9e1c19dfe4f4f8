"""Replaces the real news sources with the sample feeds."""

from sqlalchemy import delete, select

from dev.samples import feeds
from haulpost.extensions import db
from haulpost.models.news import Article, FetchResult, NewsSource
from haulpost.providers.feeds import FeedDownload
from haulpost.services.news.fetching import store_download


def seed_once() -> None:
    db.session.execute(delete(NewsSource))
    db.session.add_all(
        NewsSource(name=name, feed_url=feeds.get_feed_url(slug))
        for slug, name in feeds.PUBLISHERS.items()
    )


def refresh() -> None:
    """The API is not up yet, so this skips the download. The worker's later fetches do not."""
    for slug, name in feeds.PUBLISHERS.items():
        if source := db.session.scalar(select(NewsSource).where(NewsSource.name == name)):
            source.feed_url = feeds.get_feed_url(slug)
            db.session.execute(delete(Article).where(Article.source_id == source.id))
            body = feeds.build_feed(slug)
            store_download(source, FeedDownload(FetchResult.OK, body, source.feed_url))
