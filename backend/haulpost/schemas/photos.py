import uuid
from typing import Literal

from apiflask.fields import UploadFile
from pydantic import computed_field

from haulpost.schemas.common import ApiModel, RequestModel


class FileUploadRequest(RequestModel):
    file: UploadFile


class PhotoUploadRequest(FileUploadRequest):
    purpose: Literal["post", "avatar", "message"] = "post"


class PhotoResponse(ApiModel):
    """The URLs are paths on the API, and need the bearer token."""

    id: uuid.UUID
    width: int
    height: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/photos/{self.id}"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str:
        return f"/photos/{self.id}/thumbnail"
