"""Generated requests for every operation of the OpenAPI document."""

import contextvars
import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.specs.openapi.checks import response_schema_conformance

from haulpost.extensions import db
from haulpost.middleware.rate_limits import limiter
from haulpost.models.accounts import Role
from haulpost.services.auth import start_session
from tests.factories.accounts import UserFactory
from tests.fakes.routing import FakeRoutingProvider

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()
]


@pytest.fixture
def moderator_token(app_context, providers, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    providers.routing = FakeRoutingProvider()
    token = start_session(UserFactory(role=Role.MODERATOR)).token
    db.session.commit()
    return token


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=12,
    derandomize=True,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_response_is_no_server_error_and_matches_its_schema(operation, app, moderator_token, data):
    mode = data.draw(st.sampled_from(schemathesis.GenerationMode))
    case = data.draw(operation.as_strategy(generation_mode=mode))

    response = contextvars.Context().run(
        case.call, app=app, headers={"Authorization": f"Bearer {moderator_token}"}
    )

    assert response.status_code != 500
    case.validate_response(response, checks=[response_schema_conformance])
