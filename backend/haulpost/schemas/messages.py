import uuid
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, computed_field, model_validator

from haulpost.models.conversations import MessageType
from haulpost.schemas.common import MAX_PAGE_SIZE, ApiModel, Latitude, Longitude, Page, RequestModel

REQUIRED_FIELDS_BY_TYPE = {
    MessageType.TEXT: ("body",),
    MessageType.IMAGE: ("photo_id",),
    MessageType.LOCATION: ("lat", "lng"),
    MessageType.PLACE: ("location_id",),
}


class MessageRequest(RequestModel):
    """Text needs body, an image photoId, a location lat and lng, and a place locationId."""

    client_id: Annotated[
        str,
        Field(pattern=r"^[!-~]{1,100}$", description="A repeat returns the first message."),
    ]
    type: MessageType = MessageType.TEXT
    body: Annotated[str, StringConstraints(strip_whitespace=True), Field(max_length=2000)] = ""
    photo_id: uuid.UUID | None = None
    location_id: uuid.UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        for name in REQUIRED_FIELDS_BY_TYPE[self.type]:
            if getattr(self, name) in (None, ""):
                alias = type(self).model_fields[name].alias
                raise ValueError(f"{alias} is required when type is {self.type}")
        return self


class ConversationEvent(RequestModel):
    conversation_id: uuid.UUID


class MessageEvent(MessageRequest, ConversationEvent):
    pass


class ReadReceiptRequest(RequestModel):
    sequence: Annotated[int, Field(ge=1, lt=2**31)]


class ReadReceiptEvent(ReadReceiptRequest, ConversationEvent):
    pass


class MessageListQuery(RequestModel):
    after: Annotated[uuid.UUID | None, Field(description="A message id.")] = None
    cursor: Annotated[str, Field(max_length=500)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 30


class MessageResponse(ApiModel):
    id: uuid.UUID
    conversation_id: uuid.UUID
    sequence: int
    client_id: str
    sender_id: uuid.UUID
    sender_name: str
    type: MessageType
    body: str
    location_id: uuid.UUID | None
    lat: float | None
    lng: float | None
    sent_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        """A path on the API. Append /thumbnail for the small version."""
        return f"/messages/{self.id}/photo" if self.type == MessageType.IMAGE else None


class MessagePage(Page[MessageResponse]):
    pass
