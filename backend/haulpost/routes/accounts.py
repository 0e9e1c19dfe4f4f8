from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_bearer_token, get_current_user
from haulpost.middleware.rate_limits import limiter
from haulpost.models.accounts import User
from haulpost.schemas.account_security import AccountDeletionRequest, PasswordChangeRequest
from haulpost.schemas.accounts import AccountResponse, ProfileUpdateRequest
from haulpost.services import account_deletion, account_security, accounts

PASSWORD_ATTEMPT_LIMIT = "10 per 15 minutes"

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


@blueprint.put("/me/password")
@limiter.limit(PASSWORD_ATTEMPT_LIMIT)
@blueprint.input(PasswordChangeRequest)
@blueprint.output(EmptySchema, status_code=204)
def change_password(json_data: PasswordChangeRequest) -> None:
    """Set a new password and revoke the account's other tokens."""
    account_security.change_password(
        get_current_user(), get_bearer_token(), json_data.password, json_data.new_password
    )


@blueprint.delete("/me")
@limiter.limit(PASSWORD_ATTEMPT_LIMIT)
@blueprint.input(AccountDeletionRequest)
@blueprint.output(EmptySchema, status_code=204)
def delete_account(json_data: AccountDeletionRequest) -> None:
    account_deletion.delete_own_account(get_current_user(), json_data.password)
