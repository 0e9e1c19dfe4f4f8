"""Password reset by an emailed six-digit code."""

import secrets
from datetime import timedelta

from haulpost.errors import InvalidInputError, UnavailableError
from haulpost.extensions import db
from haulpost.models.auth import PasswordResetCode
from haulpost.providers import get_providers
from haulpost.providers.email import EmailSender
from haulpost.schemas.auth import PasswordResetRequest, SessionResponse
from haulpost.services import auth
from haulpost.services.passwords import hash_password, verify_password
from haulpost.services.task_queue import enqueue_task
from haulpost.utils.clock import get_current_time

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def request_reset_code(email: str) -> None:
    """The task creates the code, so that it is never stored in the queue in plain text."""
    _get_email_sender()
    enqueue_task("send_reset_code", email=email)


def send_reset_code(email: str) -> None:
    user = auth.find_user_by_email(email)
    if user is None:
        return
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_hash=hash_password(code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    _get_email_sender().send(
        recipient=email,
        subject="Your Haulpost reset code",
        body=(
            f"Your code is {code}. It works for {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you didn’t ask for it, ignore this email. Your password stays the same."
        ),
    )


def reset_password(request: PasswordResetRequest) -> SessionResponse:
    user = auth.find_user_by_email(request.email)
    reset_code = user and db.session.get(PasswordResetCode, user.id, with_for_update=True)
    code_hash = reset_code.code_hash if reset_code and _is_usable(reset_code) else None
    if not verify_password(request.code, code_hash) or user is None:
        if reset_code:
            reset_code.failed_attempt_count += 1
            # The error rolls the request back, and the failed attempt must still count.
            db.session.commit()
        raise InvalidInputError("invalid_reset_code", "code is wrong or expired", field="code")
    db.session.delete(reset_code)
    user.password_hash = hash_password(request.password)
    auth.revoke_all_tokens(user)
    return auth.start_session(user)


def _is_usable(reset_code: PasswordResetCode) -> bool:
    return (
        reset_code.expires_at > get_current_time()
        and reset_code.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
    )


def _get_email_sender() -> EmailSender:
    email_sender = get_providers().email
    if email_sender is None:
        raise UnavailableError("email_unavailable", "SMTP_URL is not set")
    return email_sender
