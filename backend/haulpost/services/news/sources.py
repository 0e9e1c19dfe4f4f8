import uuid

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from haulpost.errors import ConflictError, NotFoundError
from haulpost.extensions import db
from haulpost.models.news import NewsSource
from haulpost.schemas.news import ManagedNewsSourcePage, NewsSourcePage, NewsSourceRequest
from haulpost.services.task_queue import enqueue_task

SOURCES_BY_NAME = select(NewsSource).order_by(func.lower(NewsSource.name), NewsSource.id)


def list_active_sources() -> NewsSourcePage:
    sources = db.session.scalars(SOURCES_BY_NAME.where(NewsSource.active)).all()
    return NewsSourcePage.model_validate({"items": sources})


def list_all_sources() -> ManagedNewsSourcePage:
    sources = db.session.scalars(SOURCES_BY_NAME).all()
    return ManagedNewsSourcePage.model_validate({"items": sources})


def get_source(source_id: uuid.UUID) -> NewsSource:
    source = db.session.get(NewsSource, source_id, with_for_update=True)
    if source is None:
        raise NotFoundError("news source", source_id)
    return source


def save_source(source: NewsSource, request: NewsSourceRequest) -> NewsSource:
    """Store a new or changed source, and queue a fetch whose result the moderator can check."""
    source.name, source.feed_url, source.active = request.name, request.feed_url, request.active
    source.etag = source.last_modified = source.last_fetched_at = source.last_fetch_result = None
    db.session.add(source)
    try:
        db.session.flush()
    except IntegrityError as error:
        message = f"feedUrl {request.feed_url} belongs to another source"
        raise ConflictError("duplicate_feed_url", message, field="feedUrl") from error
    enqueue_task("fetch_news_source", source_id=str(source.id))
    return source
