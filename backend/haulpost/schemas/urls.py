from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from haulpost.utils.urls import MAX_URL_LENGTH, is_web_url


def check_web_url(url: str) -> str:
    if not is_web_url(url):
        raise ValueError("must be an http:// or https:// URL with a host and no credentials")
    scheme, separator, remainder = url.partition("://")
    return scheme.lower() + separator + remainder


WebUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
    AfterValidator(check_web_url),
]
