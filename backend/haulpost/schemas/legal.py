import uuid
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from haulpost.models.legal import DeliveryStatus, LegalTopic
from haulpost.schemas.auth import EmailAddress
from haulpost.schemas.common import ApiModel, Page, PageQuery, RequestModel, TrimmedText
from haulpost.schemas.locations import LocationResponse, OptionalPositionQuery

# 10 to 15 digits, with any punctuation that people type or paste between them.
PhoneNumber = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=30,
        pattern="^[+( ]*([0-9][-\u2010-\u2015()./ \u00a0]*){10,15}$",
    ),
]


class LegalProviderQuery(OptionalPositionQuery, PageQuery):
    pass


class LegalProviderResponse(LocationResponse):
    accepts_requests: bool


class LegalProviderPage(Page[LegalProviderResponse]):
    pass


class LegalInquiryRequest(RequestModel):
    location_id: uuid.UUID
    topic: LegalTopic
    message: Annotated[TrimmedText, Field(max_length=2_000)]
    contact_phone: PhoneNumber | None = None
    contact_email: EmailAddress | None = None

    @model_validator(mode="after")
    def check_contact(self) -> Self:
        if self.contact_phone is None and self.contact_email is None:
            raise ValueError("contactPhone or contactEmail is required")
        return self


class LegalInquiryResponse(ApiModel):
    id: uuid.UUID
    provider_name: str
    topic: LegalTopic
    message: str
    contact_phone: str | None
    contact_email: str | None
    status: DeliveryStatus
    created_at: datetime


class LegalInquiryPage(Page[LegalInquiryResponse]):
    pass
