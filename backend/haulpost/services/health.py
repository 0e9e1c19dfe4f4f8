from dataclasses import fields

from sqlalchemy import select

from haulpost.extensions import db
from haulpost.providers import get_providers
from haulpost.schemas.health import HealthResponse, ProviderState


def check_health() -> HealthResponse:
    """Raise when the database is down. A provider that is down does not fail the check."""
    db.session.execute(select(1))
    providers = get_providers()
    states: dict[str, ProviderState] = {
        field.name: "configured" if getattr(providers, field.name) else "not_configured"
        for field in fields(providers)
    }
    if providers.routing:
        states["routing"] = "ok" if providers.routing.is_available() else "unavailable"
    return HealthResponse(database="ok", providers=states)
