import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, Self

from pydantic import AwareDatetime, BeforeValidator, Field, WithJsonSchema, model_validator

from haulpost.models.locations import LocationReportKind, ParkingLevel, ScaleStatus
from haulpost.schemas.common import ApiModel, RequestModel

MIN_PRICE, MAX_PRICE = Decimal("2.00"), Decimal("9.99")
VALUE_FIELDS = {
    LocationReportKind.PARKING: "level",
    LocationReportKind.FUEL: "diesel_per_gal",
    LocationReportKind.SCALE: "status",
}


def clean_price(value: Any) -> Any:
    """Accept "$3.89" and "3,89" as well as a number."""
    return value.strip().removeprefix("$").replace(",", ".") if isinstance(value, str) else value


Price = Annotated[
    Decimal,
    Field(ge=MIN_PRICE, le=MAX_PRICE, decimal_places=3),
    BeforeValidator(clean_price),
    WithJsonSchema({"type": "number", "minimum": float(MIN_PRICE), "maximum": float(MAX_PRICE)}),
]


class LocationReportRequest(RequestModel):
    """parking takes level, fuel takes dieselPerGal, and scale takes status."""

    kind: LocationReportKind
    level: ParkingLevel | None = None
    diesel_per_gal: Price | None = None
    status: ScaleStatus | None = None
    observed_at: Annotated[
        AwareDatetime | None, Field(description="Omitted or in the future, it is now.")
    ] = None

    @model_validator(mode="after")
    def check_value(self) -> Self:
        given_fields = [name for name in VALUE_FIELDS.values() if getattr(self, name) is not None]
        if given_fields != [VALUE_FIELDS[self.kind]]:
            alias = type(self).model_fields[VALUE_FIELDS[self.kind]].alias
            raise ValueError(f"kind {self.kind} takes {alias} and no other value")
        return self


class LocationReportResponse(ApiModel):
    id: uuid.UUID
    kind: LocationReportKind
    level: ParkingLevel | None
    diesel_per_gal: float | None
    status: ScaleStatus | None
    observed_at: datetime
    points_earned: int
