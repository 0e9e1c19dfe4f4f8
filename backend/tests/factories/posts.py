import factory

from haulpost.models.posts import Post
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class PostFactory(ModelFactory):
    class Meta:
        model = Post

    author_id = factory.LazyFunction(lambda: UserFactory().id)
    text = factory.Sequence(lambda number: f"Post {number}")
