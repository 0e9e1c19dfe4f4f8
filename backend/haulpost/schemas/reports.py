import uuid
from typing import Annotated

from pydantic import Field

from haulpost.models.reports import ReportStatus
from haulpost.schemas.common import ApiModel, RequestModel, TrimmedText


class ContentReportRequest(RequestModel):
    reason: Annotated[TrimmedText, Field(max_length=500)]


class ContentReportResponse(ApiModel):
    id: uuid.UUID
    status: ReportStatus
