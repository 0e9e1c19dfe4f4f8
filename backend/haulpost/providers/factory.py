from haulpost.providers import Providers
from haulpost.providers.email import SmtpEmailSender
from haulpost.providers.feeds import FeedClient
from haulpost.providers.geocoding import create_geocoding_provider
from haulpost.providers.push import create_push_sender
from haulpost.providers.routing.valhalla import ValhallaClient
from haulpost.providers.routing.verified import VerifiedRoutingProvider
from haulpost.providers.weather.cache import CachedWeatherProvider
from haulpost.providers.weather.open_meteo import OpenMeteoProvider
from haulpost.settings import Settings


def create_providers(settings: Settings) -> Providers:
    """The production provider for each address that is set."""
    providers = Providers(
        push=create_push_sender(settings),
        geocoding=create_geocoding_provider(settings),
        feeds=FeedClient(),
    )
    if settings.valhalla_url:
        providers.routing = VerifiedRoutingProvider(ValhallaClient(settings.valhalla_url))
    if settings.weather_url:
        providers.weather = CachedWeatherProvider(OpenMeteoProvider(settings.weather_url))
    if settings.smtp_url and settings.email_from_address:
        providers.email = SmtpEmailSender(settings.smtp_url, settings.email_from_address)
    return providers
