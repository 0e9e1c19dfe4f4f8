"""Interfaces to outside systems. A provider is None when its address is not set."""

from dataclasses import dataclass

from flask import current_app

from haulpost.providers.email import EmailSender
from haulpost.providers.feeds import FeedClient
from haulpost.providers.geocoding import GeocodingProvider
from haulpost.providers.push import PushSender
from haulpost.providers.routing import RoutingProvider
from haulpost.providers.weather import WeatherProvider


@dataclass
class Providers:
    routing: RoutingProvider | None = None
    email: EmailSender | None = None
    push: PushSender | None = None
    geocoding: GeocodingProvider | None = None
    weather: WeatherProvider | None = None
    feeds: FeedClient | None = None


def get_providers() -> Providers:
    providers: Providers = current_app.extensions["providers"]
    return providers
