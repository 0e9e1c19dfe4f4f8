import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.models.trucks import TruckProfile
from haulpost.schemas.trucks import TruckProfilePage, TruckProfileRequest, TruckProfileResponse
from haulpost.services import trucks

blueprint = APIBlueprint("trucks", __name__, url_prefix="/truck-profiles")


@blueprint.get("")
@blueprint.output(TruckProfilePage)
def list_truck_profiles() -> TruckProfilePage:
    return trucks.list_truck_profiles(get_current_user())


@blueprint.post("")
@accept_idempotency_key
@blueprint.input(TruckProfileRequest)
@blueprint.output(TruckProfileResponse, status_code=201)
def create_truck_profile(json_data: TruckProfileRequest) -> TruckProfile:
    return trucks.create_truck_profile(get_current_user(), json_data)


@blueprint.put("/<uuid:profile_id>")
@blueprint.input(TruckProfileRequest)
@blueprint.output(TruckProfileResponse)
def update_truck_profile(profile_id: uuid.UUID, json_data: TruckProfileRequest) -> TruckProfile:
    return trucks.update_truck_profile(get_current_user(), profile_id, json_data)


@blueprint.put("/<uuid:profile_id>/default")
@blueprint.output(TruckProfileResponse)
def set_default_truck_profile(profile_id: uuid.UUID) -> TruckProfile:
    return trucks.set_default_truck_profile(get_current_user(), profile_id)


@blueprint.delete("/<uuid:profile_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_truck_profile(profile_id: uuid.UUID) -> None:
    trucks.delete_truck_profile(get_current_user(), profile_id)
