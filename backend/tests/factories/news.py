import factory

from haulpost.models.news import NewsSource
from tests.factories.base import ModelFactory


class NewsSourceFactory(ModelFactory):
    class Meta:
        model = NewsSource

    name = factory.Sequence(lambda number: f"Source {number}")
    feed_url = factory.Sequence(lambda number: f"http://127.0.0.1/feeds/{number}")
