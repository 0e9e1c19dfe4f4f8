import gzip
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete, func, select

from dev.samples.feeds import resolve_loopback_address
from haulpost.extensions import db
from haulpost.models.news import Article, NewsSource
from haulpost.providers.feeds import MAX_BODY_BYTES, FeedClient
from haulpost.tasks.news import fetch_news
from tests.factories.news import NewsSourceFactory
from tests.support.loopback_server import Reply, run_loopback_server

NOW = datetime(2026, 3, 10, 12, tzinfo=UTC)


def build_item(title="Headline", link="https://example.com/story", extra=""):
    return f"<item><title>{title}</title><link>{link}</link>{extra}</item>"


def build_feed(*items):
    namespace = 'xmlns:media="http://search.yahoo.com/mrss/"'
    return f'<rss version="2.0" {namespace}><channel>{"".join(items)}</channel></rss>'.encode()


@pytest.fixture
def server(app_context, providers, time_machine):
    time_machine.move_to(NOW, tick=False)
    db.session.execute(delete(NewsSource))
    providers.feeds = FeedClient(resolve_loopback_address, timeout_seconds=2)
    with run_loopback_server() as server:
        yield server


def add_source(server, reply, **columns):
    path = f"/feed{len(server.replies)}"
    server.replies[path] = reply
    return NewsSourceFactory(feed_url=server.url + path, **columns)


def fetch_articles(client, **parameters):
    fetch_news()
    db.session.commit()
    return client.get("/articles", query_string=parameters).json["items"]


def test_article_has_its_source_and_time(server, client):
    item = build_item(extra="<pubDate>Tue, 10 Mar 2026 05:00:00 -0500</pubDate>")
    add_source(server, Reply(build_feed(item)), name="Wire")

    [article] = fetch_articles(client)

    assert (article["sourceName"], article["publishedAt"]) == ("Wire", "2026-03-10T10:00:00Z")


def test_atom_feed_with_a_relative_link_is_read(server, client):
    entry = '<entry><title>A &lt; B</title><link href="/story"/></entry>'
    add_source(server, Reply(f'<feed xmlns="http://www.w3.org/2005/Atom">{entry}</feed>'.encode()))

    [article] = fetch_articles(client)

    assert (article["title"], article["url"]) == ("A < B", f"{server.url}/story")


@pytest.mark.parametrize(
    ("reply", "expected_result"),
    [
        (Reply(is_stalled=True), "timeout"),
        (Reply(build_feed(), byte_delay_seconds=0.5), "timeout"),
        (Reply(b"<html><body>Blocked</body></html>"), "not_a_feed"),
        (Reply(b""), "not_a_feed"),
        (Reply(status=500), "http_error"),
        (Reply(status=302, headers={"Location": "/feed0"}), "http_error"),
        (Reply(status=302, headers={"Location": "ftp://127.0.0.1/feed"}), "http_error"),
        (Reply(b" " * (MAX_BODY_BYTES + 1)), "too_large"),
        (
            Reply(gzip.compress(b" " * (MAX_BODY_BYTES + 1)), headers={"Content-Encoding": "gzip"}),
            "too_large",
        ),
    ],
)
def test_failing_source_is_marked_and_the_others_are_fetched(
    server, client, reply, expected_result
):
    failing_source = add_source(server, reply)
    add_source(server, Reply(build_feed(build_item())))

    articles = fetch_articles(client)

    assert (len(articles), failing_source.last_fetch_result) == (1, expected_result)


def test_redirect_is_followed(server, client):
    server.replies["/moved"] = Reply(build_feed(build_item()))
    add_source(server, Reply(status=301, headers={"Location": "/moved"}))

    assert len(fetch_articles(client)) == 1


def test_second_fetch_is_conditional(server, client):
    source = add_source(server, Reply(build_feed(build_item()), headers={"ETag": '"v1"'}))
    fetch_articles(client)
    server.replies["/feed0"] = Reply(status=304)

    articles = fetch_articles(client)

    assert server.requests[-1].headers["If-None-Match"] == '"v1"'
    assert (len(articles), source.last_fetch_result) == (1, "ok")


def test_story_with_another_scheme_tracking_and_title_is_one_article(server, client):
    add_source(server, Reply(build_feed(build_item("Old", "http://www.example.com/a/"))))
    fetch_articles(client)
    link = "https://example.com/a?utm_source=rss&amp;fbclid=1#top"
    server.replies["/feed0"] = Reply(build_feed(build_item("New", link), build_item("Old", link)))

    assert [article["title"] for article in fetch_articles(client)] == ["New"]


def test_stories_that_differ_by_a_parameter_are_kept_apart(server, client):
    items = [build_item(link=f"https://example.com/?p={number}") for number in (1, 2)]
    add_source(server, Reply(build_feed(*items)))

    assert len(fetch_articles(client)) == 2


@pytest.mark.parametrize(
    "extra", ["", "<pubDate>soon</pubDate>", "<pubDate>Mon, 01 Jan 2035 00:00:00 GMT</pubDate>"]
)
def test_missing_or_future_date_becomes_the_fetch_time(server, client, extra):
    add_source(server, Reply(build_feed(build_item(extra=extra))))

    assert fetch_articles(client)[0]["publishedAt"] == "2026-03-10T12:00:00Z"


@pytest.mark.parametrize("link", ["javascript:alert(1)", "tel:5550100", "", "http://[bad"])
def test_article_without_a_web_link_is_dropped(server, client, link):
    add_source(server, Reply(build_feed(build_item(link=link), build_item("Kept"))))

    assert [article["title"] for article in fetch_articles(client)] == ["Kept"]


@pytest.mark.parametrize(
    ("extra", "expected_url"),
    [
        ("", None),
        ('<media:content url="https://example.com/a.jpg"/>', "https://example.com/a.jpg"),
        ('<enclosure type="audio/mpeg" url="https://example.com/a.mp3"/>', None),
        ('<media:thumbnail url="file:///a.jpg"/>', None),
        ('<description><![CDATA[<img src="/b.jpg">]]></description>', "https://example.com/b.jpg"),
    ],
)
def test_image_is_a_web_image_or_absent(server, client, extra, expected_url):
    add_source(server, Reply(build_feed(build_item(extra=extra))))

    assert fetch_articles(client)[0]["imageUrl"] == expected_url


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("<![CDATA[<b>Rates</b> &amp; fuel]]>", "Rates & fuel"),
        ("<![CDATA[<script>x()</script>]]>", "<script>x()</script>"),
        ("Driver&#8217;s\n  pay", "Driver’s pay"),
        ("Loads &lt; 5 tons at J&amp;B", "Loads < 5 tons at J&B"),
    ],
)
def test_title_is_plain_text(server, client, title, expected_title):
    add_source(server, Reply(build_feed(build_item(title))))

    assert fetch_articles(client)[0]["title"] == expected_title


def test_article_is_deleted_after_14_days(server, client, time_machine):
    item = build_item(extra="<pubDate>Tue, 10 Mar 2026 12:00:00 GMT</pubDate>")
    add_source(server, Reply(build_feed(item)))
    fetch_articles(client)

    time_machine.shift(timedelta(days=14))
    fetch_articles(client)

    assert db.session.scalar(select(func.count(Article.id))) == 0


def test_inactive_source_is_neither_fetched_nor_shown(server, client):
    source = add_source(server, Reply(build_feed(build_item())))
    fetch_articles(client)

    source.active = False

    assert fetch_articles(client) == client.get("/news-sources").json["items"] == []
    assert len(server.requests) == 1


def test_articles_are_filtered_by_source(server, client):
    source = add_source(server, Reply(build_feed(build_item("First", "https://example.com/1"))))
    add_source(server, Reply(build_feed(build_item("Second", "https://example.com/2"))))

    assert [item["title"] for item in fetch_articles(client, sourceId=source.id)] == ["First"]
