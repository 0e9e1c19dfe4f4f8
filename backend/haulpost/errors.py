"""Errors that services raise. middleware/error_handling.py maps each class to a status code."""

from typing import Any


class ApplicationError(Exception):
    """An expected failure with a stable `code`, optionally attributed to a request `field`."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.details = details or {}


class InvalidInputError(ApplicationError):
    pass


class AuthenticationError(ApplicationError):
    pass


class ForbiddenError(ApplicationError):
    pass


class ConflictError(ApplicationError):
    pass


class UnavailableError(ApplicationError):
    pass


class NotFoundError(ApplicationError):
    """The resource does not exist, or the caller may not know that it does."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")


class RateLimitError(ApplicationError):
    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message, details={"retryAfterSeconds": retry_after_seconds})
