from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from haulpost.schemas.accounts import AccountResponse
from haulpost.schemas.common import ApiModel, RequestModel

# bcrypt reads no more than this.
MAX_PASSWORD_BYTES = 72


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r'^[^@\s,;:<>()"]+@[^@\s,;:<>()".]+(\.[^@\s,;:<>()".]+)+$',
    ),
]
Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)
]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)
]


class RegistrationRequest(RequestModel):
    email: EmailAddress
    password: NewPassword


class SignInRequest(RequestModel):
    email: EmailAddress
    password: Password


class ResetCodeRequest(RequestModel):
    email: EmailAddress


class PasswordResetRequest(RequestModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    password: NewPassword


class SessionResponse(ApiModel):
    token: str
    user: AccountResponse
