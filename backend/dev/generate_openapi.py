"""Prints the OpenAPI document of the production application."""

import json

from haulpost import create_app
from haulpost.providers import Providers
from haulpost.settings import Settings

if __name__ == "__main__":
    settings = Settings(database_url="postgresql://unused", media_storage_url="memory://unused")
    print(json.dumps(create_app(settings, Providers()).spec, indent=1, sort_keys=True))
