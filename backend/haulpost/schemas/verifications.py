import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, computed_field

from haulpost.models.verifications import VerificationStatus
from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page, RequestModel, TrimmedText


class VerificationRejectionRequest(RequestModel):
    reason: Annotated[TrimmedText, Field(max_length=300)]


class VerificationResponse(ApiModel):
    id: uuid.UUID
    status: VerificationStatus
    reason: str | None
    submitted_at: datetime


class VerificationPage(Page[VerificationResponse]):
    pass


class PendingVerificationResponse(ApiModel):
    id: uuid.UUID
    driver: DriverResponse
    submitted_at: datetime
    previous_reason: Annotated[
        str | None, Field(description="Why the driver's previous photo was rejected.")
    ]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str:
        return f"/moderation/verifications/{self.id}/photo"


class PendingVerificationPage(Page[PendingVerificationResponse]):
    pass
