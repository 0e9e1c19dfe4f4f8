import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from haulpost.models.accounts import Endorsement, JobType, Role, VerificationState
from haulpost.schemas.common import ApiModel, RequestModel, TrimmedText
from haulpost.utils.states import STATE_NAMES_BY_CODE


def parse_state_code(value: str) -> str:
    code = value.strip().upper()
    if code not in STATE_NAMES_BY_CODE:
        raise ValueError("must be a two-letter US state code")
    return code


StateCode = Annotated[str, AfterValidator(parse_state_code)]


class ProfileUpdateRequest(RequestModel):
    """An omitted or null field keeps its value."""

    display_name: Annotated[TrimmedText, Field(max_length=40)] | None = None
    home_state: StateCode | None = None
    experience_years: Annotated[int, Field(ge=0, le=60)] | None = None
    endorsements: Annotated[list[Endorsement], Field(max_length=len(Endorsement))] | None = None
    job_type: JobType | None = None


class DriverResponse(ApiModel):
    """What other drivers may see of an account."""

    id: uuid.UUID
    display_name: str
    home_state: str | None
    experience_years: int
    job_type: JobType | None
    is_verified: bool


class AccountResponse(DriverResponse):
    """The signed-in driver's own account."""

    email: str
    role: Role
    verification: VerificationState
    endorsements: list[Endorsement]
    nearby_visible: bool
    is_onboarded: bool
    created_at: datetime
