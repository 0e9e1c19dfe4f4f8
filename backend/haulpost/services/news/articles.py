import hashlib
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from haulpost.extensions import db
from haulpost.models.news import Article, NewsSource
from haulpost.schemas.news import ArticlePage, ArticleQuery
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.news.parsing import FeedEntry
from haulpost.utils.clock import get_current_time
from haulpost.utils.urls import normalize_url

RETENTION = timedelta(days=14)

CURRENT_ARTICLES = (
    select(Article.__table__, NewsSource.name.label("source_name"))
    .join_from(Article, NewsSource)
    .where(NewsSource.active, Article.published_at > bindparam("cutoff_time"))
)
ALL_ARTICLES = KeysetQuery(CURRENT_ARTICLES, Article.published_at, Article.id)
SOURCE_ARTICLES = KeysetQuery(
    CURRENT_ARTICLES.where(Article.source_id == bindparam("source_id")),
    Article.published_at,
    Article.id,
)


def list_articles(query: ArticleQuery) -> ArticlePage:
    pages = SOURCE_ARTICLES if query.source_id else ALL_ARTICLES
    page = pages.load_page(query, source_id=query.source_id, cutoff_time=_get_cutoff_time())
    return ArticlePage.model_validate(page)


def store_articles(source: NewsSource, entries: Sequence[FeedEntry]) -> None:
    """A known URL keeps its source and time. Only that source can retitle it."""
    cutoff_time = _get_cutoff_time()
    # Feeds list the newest first, and the first entry of a URL wins.
    entries_by_hash = {_hash_url(entry.url): entry for entry in reversed(entries)}
    rows = [
        {"source_id": source.id, "url_hash": url_hash, **vars(entry)}
        for url_hash, entry in sorted(entries_by_hash.items())
        if entry.published_at > cutoff_time
    ]
    if not rows:
        return
    statement = insert(Article).values(rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Article.url_hash],
            set_={
                "title": statement.excluded.title,
                "image_url": func.coalesce(statement.excluded.image_url, Article.image_url),
            },
            where=Article.source_id == source.id,
        )
    )


def delete_expired_articles() -> None:
    db.session.execute(delete(Article).where(Article.published_at <= _get_cutoff_time()))


def _get_cutoff_time() -> datetime:
    return get_current_time() - RETENTION


def _hash_url(url: str) -> str:
    return hashlib.sha256(normalize_url(url).encode()).hexdigest()
