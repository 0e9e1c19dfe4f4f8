import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, computed_field

from haulpost.models.accounts import Endorsement, JobType, Role, VerificationState
from haulpost.models.badges import BADGES_BY_ID
from haulpost.models.notifications import NotificationGroup
from haulpost.schemas.common import ApiModel, RequestModel, TrimmedText
from haulpost.utils.states import STATE_NAMES_BY_CODE


def parse_state_code(value: str) -> str:
    code = value.strip().upper()
    if code not in STATE_NAMES_BY_CODE:
        raise ValueError("must be a two-letter US state code")
    return code


StateCode = Annotated[str, AfterValidator(parse_state_code)]


class ProfileUpdateRequest(RequestModel):
    """An omitted or null field keeps its value, except that a null avatarPhotoId removes it."""

    display_name: Annotated[TrimmedText, Field(max_length=40)] | None = None
    home_state: StateCode | None = None
    experience_years: Annotated[int, Field(ge=0, le=60)] | None = None
    endorsements: Annotated[list[Endorsement], Field(max_length=len(Endorsement))] | None = None
    job_type: JobType | None = None
    nearby_visible: bool | None = None
    avatar_photo_id: uuid.UUID | None = None
    muted_notification_groups: (
        Annotated[list[NotificationGroup], Field(max_length=len(NotificationGroup))] | None
    ) = None


class BadgeSummary(ApiModel):
    id: str
    name: str


BADGE_SUMMARIES = {key: BadgeSummary.model_validate(badge) for key, badge in BADGES_BY_ID.items()}


class DriverResponse(ApiModel):
    """What other drivers may see of an account."""

    id: uuid.UUID
    display_name: str
    home_state: str | None
    experience_years: int
    job_type: JobType | None
    is_verified: bool
    avatar_photo_id: Annotated[uuid.UUID | None, Field(exclude=True)] = None
    badge_id: Annotated[str | None, Field(exclude=True)] = None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def avatar_url(self) -> str | None:
        return f"/photos/{self.avatar_photo_id}/thumbnail" if self.avatar_photo_id else None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def badge(self) -> BadgeSummary | None:
        return BADGE_SUMMARIES[self.badge_id] if self.badge_id else None


class AccountResponse(DriverResponse):
    """The signed-in driver's own account."""

    email: str
    role: Role
    verification: VerificationState
    endorsements: list[Endorsement]
    nearby_visible: bool
    muted_notification_groups: list[NotificationGroup]
    is_onboarded: bool
    created_at: datetime
