import re
from urllib.parse import parse_qsl, urlencode, urlsplit

MAX_URL_LENGTH = 2_000
TRACKING_PARAMETER = re.compile(
    r"utm_.*|mc_[ce]id|fbclid|gclid|msclkid|igshid|_hsenc|_hsmi|mkt_tok|oly_.*", re.IGNORECASE
)


def is_web_url(url: str) -> bool:
    """Whether `url` is an absolute http or https URL with a host and without credentials."""
    if len(url) > MAX_URL_LENGTH or re.search(r"[\s\x00-\x1f\\]", url):
        return False
    try:
        parts = urlsplit(url)
        has_valid_port = parts.port != 0
    except ValueError:
        return False
    is_http = parts.scheme in ("http", "https")
    return is_http and has_valid_port and bool(parts.hostname) and "@" not in parts.netloc


def normalize_url(url: str) -> str:
    """The same text for a page with any scheme, "www.", fragment and tracking parameters."""
    parts = urlsplit(url)
    host = (parts.hostname or "").removeprefix("www.")
    port = "" if parts.port in (None, 80, 443) else f":{parts.port}"
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True)
        if not TRACKING_PARAMETER.fullmatch(name)
    )
    return f"{host}{port}{parts.path.rstrip('/')}?{urlencode(parameters)}"
