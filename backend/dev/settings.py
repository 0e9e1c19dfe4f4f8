import os
from pathlib import Path

from dev.database import get_database_name, get_database_url
from haulpost.settings import Settings

BUILD_DIRECTORY = Path(__file__).parents[2] / "build"


def get_state_directory() -> Path:
    """Photos, tiles and recorded messages, which belong together with one database."""
    return BUILD_DIRECTORY / get_database_name(get_database_url())


def get_samples_url() -> str:
    """Where the dev API serves dev/samples."""
    return f"http://127.0.0.1:{os.environ.get('PORT', '8000')}/samples"


def create_dev_settings() -> Settings:
    """Other settings come from the environment, as in production."""
    return Settings(
        database_url=get_database_url(),
        media_storage_url=str(get_state_directory() / "media"),
        valhalla_url=f"http://127.0.0.1:{os.environ.get('ROUTING_PORT', '8002')}",
        radar_tile_url=os.environ.get("RADAR_TILE_URL")
        or get_samples_url() + "/radar/{z}/{x}/{y}.png",
        bcrypt_rounds=6,
        rate_limits_enabled=False,
    )
