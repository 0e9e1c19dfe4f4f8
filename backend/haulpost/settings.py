"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Self

from flask import current_app
from pydantic import Field, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

HttpAddress = Annotated[str, Field(pattern=r"^https?://\S+$")]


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
    location_source_urls: list[HttpAddress] = []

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


def load_settings() -> Settings:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        raise SystemExit("Invalid settings:\n  " + "\n  ".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
