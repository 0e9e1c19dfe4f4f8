"""RSS feeds of invented publishers."""

from datetime import timedelta
from email.utils import format_datetime
from xml.sax.saxutils import escape

from dev.settings import get_samples_url
from haulpost.providers.feeds import PrivateAddressError
from haulpost.utils.clock import get_current_time

PUBLISHERS = {
    "freight-wire": "Sample Freight Wire",
    "lane-report": "Sample Lane Report",
    "diesel-daily": "Sample Diesel Daily",
}
HEADLINES = {
    "freight-wire": [
        "Prairie states add 600 truck parking spaces along the interstate",
        "Reefer rates climb for a third week as produce season opens early",
        "Small carriers say detention pay is finally showing up in contracts",
        "Port gates stay open overnight in a six-month trial",
        "Flatbed demand follows a wave of new bridge work",
        "What a broker’s credit score tells you before you book",
    ],
    "lane-report": [
        "Chain law starts early on the mountain passes: what to carry",
        "Brake inspection week is coming. Five checks to make tonight",
        "Weigh station reopens with a second lane and a bypass reader",
        "Night paving will narrow the river bridge through spring",
        "A 30-year veteran on backing into the tightest docks",
        "Rest area showers pass their first winter",
    ],
    "diesel-daily": [
        "Diesel slips four cents, the biggest drop since summer",
        "Does an APU pay for itself? One owner-operator’s numbers",
        "Keeping fuel from gelling when the forecast says ten below",
        "Tire makers promise longer life from new drive treads",
        "Ten dinners you can cook in the cab in 15 minutes",
        "Used sleeper prices level off after two years of falling",
    ],
}


async def resolve_loopback_address(host: str) -> str:
    """Development reads feeds from this machine only, and looks up no name."""
    if host not in ("127.0.0.1", "localhost"):
        raise PrivateAddressError(f"development fetches from 127.0.0.1 only, got host {host}")
    return "127.0.0.1"


def get_feed_url(slug: str) -> str:
    return f"{get_samples_url()}/feeds/{slug}.xml"


def build_feed(slug: str) -> bytes:
    offset = list(PUBLISHERS).index(slug)
    items = [
        _build_item(index * len(PUBLISHERS) + offset, headline)
        for index, headline in enumerate(HEADLINES[slug])
    ]
    channel = f"<title>{PUBLISHERS[slug]}</title>{''.join(items)}"
    return f'<?xml version="1.0"?><rss version="2.0"><channel>{channel}</channel></rss>'.encode()


def _build_item(number: int, headline: str) -> str:
    published_at = get_current_time() - timedelta(minutes=25 + 14 * number**2)
    picture = f'<enclosure type="image/jpeg" url="{get_samples_url()}/pictures/{number}.jpg"/>'
    return (
        f"<item><title>{escape(headline)}</title>"
        f"<link>{get_samples_url()}/pages/article-{number}</link>"
        f"<pubDate>{format_datetime(published_at)}</pubDate>"
        f"{'' if number % 4 == 2 else picture}</item>"
    )
