"""Settings, read from environment variables of the same name in upper case."""

import os
import sys
from pathlib import Path
from typing import Annotated, Self

import fsspec
from flask import current_app
from fsspec.core import split_protocol
from pydantic import BeforeValidator, Field, ValidationError, field_validator, model_validator
from pydantic_core import from_json
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# gunicorn halts when a worker exits with this code. On any other, it starts workers endlessly.
BOOT_ERROR_EXIT_CODE = 3

HttpAddress = Annotated[str, Field(pattern=r"^https?://\S+$")]
# Decoded here, so that malformed JSON is reported like any other invalid value.
HttpAddressList = Annotated[
    list[HttpAddress],
    NoDecode,
    BeforeValidator(lambda value: from_json(value) if isinstance(value, str) else value),
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    media_storage_url: str
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")] | None = None
    web_concurrency: Annotated[int, Field(ge=1)] = 1
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0

    valhalla_url: HttpAddress | None = None
    photon_url: HttpAddress | None = None
    weather_url: HttpAddress | None = None
    radar_tile_url: HttpAddress | None = None
    push_gateway_url: HttpAddress | None = None
    smtp_url: Annotated[str, Field(pattern=r"^smtps?://\S+$")] | None = None
    email_from_address: str | None = None
    location_source_urls: HttpAddressList = []

    bcrypt_rounds: Annotated[int, Field(ge=4, le=16)] = 12
    rate_limits_enabled: bool = True

    @model_validator(mode="after")
    def check_dependent_settings(self) -> Self:
        if self.web_concurrency > 1 and self.redis_url is None:
            raise ValueError(f"WEB_CONCURRENCY={self.web_concurrency} requires REDIS_URL")
        if self.smtp_url is not None and self.email_from_address is None:
            raise ValueError("SMTP_URL requires EMAIL_FROM_ADDRESS")
        return self

    @property
    def sqlalchemy_url(self) -> str:
        return "postgresql+psycopg://" + self.database_url.partition("://")[2]


class ProductionSettings(Settings):
    """Also refuses the values that are safe only in development and tests."""

    bcrypt_rounds: Annotated[int, Field(ge=10, le=16)] = 12
    flask_debug: bool = False

    @field_validator("rate_limits_enabled")
    @classmethod
    def require_rate_limits(cls, is_enabled: bool) -> bool:
        if not is_enabled:
            raise ValueError("must be true in production")
        return is_enabled

    @field_validator("flask_debug")
    @classmethod
    def refuse_debug_mode(cls, is_enabled: bool) -> bool:
        if is_enabled:
            raise ValueError("must be false in production")
        return is_enabled

    @field_validator("media_storage_url")
    @classmethod
    def require_durable_storage(cls, url: str) -> str:
        protocol, path = split_protocol(url)
        if protocol in (None, "file", "local"):
            if not (Path(path).is_absolute() and Path(path).is_dir() and os.access(path, os.W_OK)):
                raise ValueError(f"must be the absolute path of a writable directory, got {path}")
        elif protocol == "memory":
            raise ValueError("must outlast the process, got memory://")
        else:
            try:
                fsspec.get_filesystem_class(protocol)
            except ImportError as error:
                raise ValueError(f"{protocol}:// needs a driver: {error}") from error
        return url


def load_settings() -> Settings:
    """Read the production settings, or exit with one line per invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
    message = "\n  ".join(["Invalid settings:", *lines])
    print(message.replace("Value error, ", ""), file=sys.stderr)
    sys.exit(BOOT_ERROR_EXIT_CODE)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
