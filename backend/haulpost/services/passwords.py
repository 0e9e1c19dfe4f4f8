from functools import cache

import bcrypt

from haulpost.settings import get_settings
from haulpost.utils.threads import run_cpu_bound


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return run_cpu_bound(lambda: bcrypt.hashpw(password.encode(), salt)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so timing reveals no account."""
    compared_hash = (password_hash or _get_placeholder_hash()).encode()
    is_match = run_cpu_bound(lambda: bcrypt.checkpw(password.encode(), compared_hash))
    return is_match and password_hash is not None


@cache
def _get_placeholder_hash() -> str:
    return hash_password("placeholder")
