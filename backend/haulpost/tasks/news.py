import uuid

from haulpost.services.news import articles, fetching
from haulpost.tasks import define_periodic_task, define_task


@define_periodic_task("*/30 * * * *")
def fetch_news() -> None:
    fetching.fetch_sources()
    articles.delete_expired_articles()


@define_task
def fetch_news_source(source_id: str) -> None:
    fetching.fetch_sources(uuid.UUID(source_id))
