from typing import Annotated

from pydantic import Field

from haulpost.models.auth import PushPlatform
from haulpost.schemas.common import RequestModel


class PushTokenRequest(RequestModel):
    platform: PushPlatform
    token: Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")]
