from haulpost.schemas.auth import NewPassword, Password
from haulpost.schemas.common import RequestModel


class PasswordChangeRequest(RequestModel):
    password: Password
    new_password: NewPassword


class AccountDeletionRequest(RequestModel):
    password: Password
