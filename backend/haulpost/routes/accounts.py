from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.models.accounts import User
from haulpost.schemas.accounts import AccountResponse, ProfileUpdateRequest
from haulpost.services import accounts

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(AccountResponse)
def get_account() -> User:
    return get_current_user()


@blueprint.patch("/me")
@blueprint.input(ProfileUpdateRequest)
@blueprint.output(AccountResponse)
def update_profile(json_data: ProfileUpdateRequest) -> User:
    return accounts.update_profile(get_current_user(), json_data)
