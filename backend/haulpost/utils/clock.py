from datetime import UTC, datetime


def get_current_time() -> datetime:
    """The one clock of the server. SQL's now() is not used, so tests can freeze time."""
    return datetime.now(UTC)
