from typing import Literal

from haulpost.schemas.common import ApiModel

ProviderState = Literal["ok", "configured", "unavailable", "not_configured"]


class HealthResponse(ApiModel):
    database: Literal["ok"]
    providers: dict[str, ProviderState]
