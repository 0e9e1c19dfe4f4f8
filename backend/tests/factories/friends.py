from haulpost.models.friends import Block, Friendship, FriendshipStatus
from tests.factories.base import ModelFactory


class FriendshipFactory(ModelFactory):
    class Meta:
        model = Friendship

    status = FriendshipStatus.ACCEPTED


class BlockFactory(ModelFactory):
    class Meta:
        model = Block
