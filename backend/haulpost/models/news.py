import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, PrimaryKey


class FetchResult(StrEnum):
    OK = "ok"
    TIMEOUT = "timeout"
    UNREACHABLE = "unreachable"
    HTTP_ERROR = "http_error"
    TOO_LARGE = "too_large"
    NOT_A_FEED = "not_a_feed"
    PRIVATE_ADDRESS = "private_address"


class NewsSource(Base):
    __tablename__ = "news_sources"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    feed_url: Mapped[str] = mapped_column(unique=True)
    active: Mapped[bool] = mapped_column(default=True)
    # The validators of the last stored response, for a conditional request.
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    last_fetched_at: Mapped[datetime | None]
    last_fetch_result: Mapped[FetchResult | None]


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "source_id", "published_at", "id"),
    )

    id: Mapped[PrimaryKey]
    source_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("news_sources.id", ondelete="CASCADE"))
    # SHA-256 of the normalized URL, which can be longer than an index entry.
    url_hash: Mapped[str] = mapped_column(unique=True)
    url: Mapped[str]
    title: Mapped[str]
    image_url: Mapped[str | None]
    published_at: Mapped[datetime]
