from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import allow_anonymous, get_bearer_token
from haulpost.middleware.rate_limits import get_email_key, limiter
from haulpost.schemas.auth import (
    PasswordResetRequest,
    RegistrationRequest,
    ResetCodeRequest,
    SessionResponse,
    SignInRequest,
)
from haulpost.services import auth, password_resets

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/register")
@allow_anonymous
@limiter.limit("20 per hour")
@blueprint.input(RegistrationRequest)
@blueprint.output(SessionResponse, status_code=201)
def register_account(json_data: RegistrationRequest) -> SessionResponse:
    return auth.register_account(json_data.email, json_data.password)


@blueprint.post("/login")
@allow_anonymous
@limiter.limit("30 per minute")
@limiter.limit("10 per 15 minutes", key_func=get_email_key)
@blueprint.input(SignInRequest)
@blueprint.output(SessionResponse)
def sign_in(json_data: SignInRequest) -> SessionResponse:
    return auth.sign_in(json_data.email, json_data.password)


@blueprint.post("/logout")
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> None:
    auth.revoke_token(get_bearer_token())


@blueprint.post("/password-reset-codes")
@allow_anonymous
@limiter.limit("20 per hour")
@limiter.limit("3 per hour;6 per day", key_func=get_email_key)
@blueprint.input(ResetCodeRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_reset_code(json_data: ResetCodeRequest) -> None:
    """Email a reset code. The response is the same whether or not the account exists."""
    password_resets.request_reset_code(json_data.email)


@blueprint.post("/password-reset")
@allow_anonymous
@limiter.limit("30 per hour")
@blueprint.input(PasswordResetRequest)
@blueprint.output(SessionResponse)
def reset_password(json_data: PasswordResetRequest) -> SessionResponse:
    """Set a new password, revoke every token of the account and sign in."""
    return password_resets.reset_password(json_data)
