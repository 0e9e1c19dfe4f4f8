"""Base models and the field types that the domains share."""

from typing import Annotated, Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from haulpost.utils.geography import Position

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

Item = TypeVar("Item")
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# Add the upper bound where it is used: Annotated[TrimmedText, Field(max_length=40)].
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class RequestModel(ApiModel):
    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        """PostgreSQL cannot store or compare U+0000."""
        values = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in values):
            raise ValueError("must not contain the NUL character")
        return value


class PositionRequest(RequestModel):
    lat: Latitude
    lng: Longitude

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class PageQuery(RequestModel):
    cursor: Annotated[str, Field(max_length=500)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(ApiModel, Generic[Item]):
    """Subclass it for each item type, so that the OpenAPI schema has a plain name."""

    items: list[Item]
    next_cursor: str | None = None


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: list[FieldError]
    details: dict[str, Any]
