"""Production entry point for gunicorn and the flask command."""

from haulpost import create_app
from haulpost.providers.factory import create_providers
from haulpost.settings import load_settings

settings = load_settings()
app = create_app(settings, create_providers(settings))
