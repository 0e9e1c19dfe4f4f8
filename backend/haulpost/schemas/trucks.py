import uuid
from typing import Annotated

from pydantic import Field

from haulpost.schemas.common import ApiModel, Page, RequestModel, TrimmedText

# Above any of these federal or customary limits, a state permit may apply.
STANDARD_HEIGHT_IN = 162
STANDARD_WIDTH_IN = 102
STANDARD_WEIGHT_LB = 80_000

GrossWeight = Annotated[int, Field(ge=10_000, le=200_000)]


class TruckProfileRequest(RequestModel):
    name: Annotated[TrimmedText, Field(max_length=40)]
    height_in: Annotated[int, Field(ge=96, le=192)]
    width_in: Annotated[int, Field(ge=72, le=192)] = STANDARD_WIDTH_IN
    weight_lb: GrossWeight
    length_ft: Annotated[int, Field(ge=20, le=120, description="The whole rig, not the trailer.")]
    axles: Annotated[int, Field(ge=2, le=13)]
    hazmat: bool


class TruckDimensions(ApiModel):
    height_in: int
    width_in: int
    weight_lb: int
    length_ft: int
    axles: int
    hazmat: bool

    @property
    def axle_load_lb(self) -> int:
        """The heaviest axle: the federal single-axle limit, unless the average is higher."""
        return max(min(self.weight_lb, 20_000), -(-self.weight_lb // self.axles))

    @property
    def exceeds_standard_limits(self) -> bool:
        return (
            self.height_in > STANDARD_HEIGHT_IN
            or self.width_in > STANDARD_WIDTH_IN
            or self.weight_lb > STANDARD_WEIGHT_LB
        )


class TruckProfileResponse(TruckDimensions):
    id: uuid.UUID
    name: str
    is_default: bool


class TruckProfilePage(Page[TruckProfileResponse]):
    pass
