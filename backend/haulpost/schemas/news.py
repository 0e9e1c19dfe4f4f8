import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from haulpost.models.news import FetchResult
from haulpost.schemas.common import ApiModel, Page, PageQuery, RequestModel, TrimmedText
from haulpost.schemas.urls import WebUrl


class ArticleQuery(PageQuery):
    source_id: uuid.UUID | None = None


class ArticleResponse(ApiModel):
    id: uuid.UUID
    source_id: uuid.UUID
    source_name: str
    title: str
    url: str
    image_url: str | None
    published_at: datetime


class ArticlePage(Page[ArticleResponse]):
    pass


class NewsSourceResponse(ApiModel):
    id: uuid.UUID
    name: str


class NewsSourcePage(Page[NewsSourceResponse]):
    pass


class NewsSourceRequest(RequestModel):
    name: Annotated[TrimmedText, Field(max_length=40)]
    feed_url: WebUrl
    active: bool = True


class ManagedNewsSourceResponse(NewsSourceResponse):
    feed_url: str
    active: bool
    last_fetched_at: datetime | None
    last_fetch_result: FetchResult | None


class ManagedNewsSourcePage(Page[ManagedNewsSourceResponse]):
    pass
