import pytest
from sqlalchemy import event

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus
from haulpost.models.friends import FriendshipStatus
from haulpost.models.posts import Topic
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory, FriendshipFactory
from tests.factories.posts import PostFactory
from tests.support.clients import list_error_fields


def list_texts(client, **query):
    return [post["text"] for post in client.get("/posts", query_string=query).json["items"]]


def count_queries(function):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    function()
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("feed_filter", ["all", "friends"])
def test_paging_returns_posts_of_one_instant_once_each(client, driver, feed_filter):
    posts = PostFactory.create_batch(5, author_id=driver.id, created_at=get_current_time())
    texts, query = [], {"limit": 2, "filter": feed_filter}

    for _ in range(3):
        page = client.get("/posts", query_string=query).json
        texts += [post["text"] for post in page["items"]]
        query["cursor"] = page["nextCursor"]

    assert (sorted(texts), query["cursor"]) == (sorted(post.text for post in posts), None)


def test_query_count_does_not_grow_with_the_page(client):
    PostFactory.create_batch(20)

    counts = [count_queries(lambda size=size: list_texts(client, limit=size)) for size in (1, 20)]

    assert counts == [2, 2]


def test_damaged_cursor_is_refused(client):
    assert list_error_fields(client.get("/posts?cursor=é!")) == ["cursor"]


def test_friends_filter_has_own_and_accepted_friends_posts(client, driver):
    friend, requester = UserFactory(), UserFactory()
    FriendshipFactory(requester_id=friend.id, addressee_id=driver.id)
    FriendshipFactory(
        requester_id=requester.id, addressee_id=driver.id, status=FriendshipStatus.PENDING
    )
    for author, text in [(friend, "friend"), (requester, "requester"), (driver, "own")]:
        PostFactory(author_id=author.id, text=text)

    assert list_texts(client, filter="friends") == ["own", "friend"]


@pytest.mark.parametrize("is_viewer_the_blocker", [True, False])
def test_block_hides_posts_in_both_directions(client, driver, is_viewer_the_blocker):
    pair = [driver.id, PostFactory().author_id]
    blocker_id, blocked_id = pair if is_viewer_the_blocker else reversed(pair)
    BlockFactory(blocker_id=blocker_id, blocked_id=blocked_id)

    assert list_texts(client) == []


def test_suspended_drivers_posts_are_hidden(client):
    PostFactory(author_id=UserFactory(status=AccountStatus.SUSPENDED).id)

    assert list_texts(client) == []


def test_topic_filter(client):
    PostFactory(text="tip", topic=Topic.TIP)
    PostFactory(text="question", topic=Topic.QUESTION)

    assert list_texts(client, topic="tip") == ["tip"]


def test_author_filter(client):
    post = PostFactory()
    PostFactory()

    assert list_texts(client, authorId=str(post.author_id)) == [post.text]


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("ICY i-80", "I-80 is icy"),
        ("%_", "100%_sure"),
        ("<b>", "<b>'tag'</b>"),
        ("'tag'", "<b>'tag'</b>"),
        ("\\!", "a\\!"),
    ],
)
def test_search_matches_every_word_literally(client, query, expected_text):
    for text in ["I-80 is icy", "I-70 is icy", "100%_sure", "<b>'tag'</b>", "a\\!"]:
        PostFactory(text=text)

    assert list_texts(client, q=query) == [expected_text]


def test_blocked_drivers_profile_is_not_found(client, driver):
    other = UserFactory()
    BlockFactory(blocker_id=other.id, blocked_id=driver.id)

    assert client.get(f"/drivers/{other.id}").status_code == 404
