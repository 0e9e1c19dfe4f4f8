"""Development entry point: the production application with fake providers and /dev endpoints."""

from flask_cors import CORS

from dev.endpoints import register_dev_endpoints
from dev.fakes.email import FakeEmailSender
from dev.fakes.push import FakePushSender
from dev.fakes.weather import FakeWeatherProvider
from dev.samples import register_sample_content
from dev.samples.feeds import resolve_loopback_address
from dev.settings import create_dev_settings, get_state_directory
from haulpost import create_app
from haulpost.providers.factory import create_providers
from haulpost.providers.feeds import FeedClient
from haulpost.providers.weather.cache import CachedWeatherProvider

settings = create_dev_settings()
providers = create_providers(settings)
providers.email = providers.email or FakeEmailSender(get_state_directory())
providers.push = providers.push or FakePushSender(get_state_directory())
providers.weather = providers.weather or CachedWeatherProvider(FakeWeatherProvider())
providers.feeds = FeedClient(resolve_loopback_address)

app = create_app(settings, providers)
register_dev_endpoints(app)
register_sample_content(app)
# The browser preview is served from another port of this machine.
CORS(app, origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"], max_age=3600)
