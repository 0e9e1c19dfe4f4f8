"""Walks the URL map, so a new route is covered without a new test."""

import re
import uuid
from datetime import timedelta

import pytest
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.middleware.authentication import is_public_view
from haulpost.models.verifications import Verification
from haulpost.utils.clock import get_current_time
from tests.support.activity import MARKER, POSITION, create_active_driver

PUBLIC_PATHS = {
    "/auth/login",
    "/auth/password-reset",
    "/auth/password-reset-codes",
    "/auth/register",
    "/health",
    "/ping",
}
PARAMETER = re.compile(r"<(?:\w+:)?(\w+)>")


def list_operations(app):
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
    ]


def send_request(client, method, rule, ids=None, body=None):
    path = PARAMETER.sub(lambda match: (ids or {}).get(match[1], str(uuid.uuid4())), rule)
    return client.open(path, method=method, json=body or {})


def build_valid_body(driver):
    """Valid for every private write, so that a refusal is never only a validation error."""
    truck = {"heightIn": 150, "weightLb": 50_000, "lengthFt": 60, "axles": 5, "hazmat": False}
    starts_at = get_current_time() + timedelta(days=1)
    meetup = {**POSITION, "title": "Taken", "startsAt": starts_at, "inviteeIds": [driver.id]}
    chat = {"memberIds": [driver.id], "clientId": "1", "body": "Hello", "sequence": 1}
    return {**truck, **meetup, **chat, "name": "Taken", "response": "going", "reason": "No"}


@pytest.fixture
def owner(app_context):
    return create_active_driver()


def test_only_the_listed_paths_are_declared_public(app):
    rules = app.url_map.iter_rules()

    declared = {rule.rule for rule in rules if is_public_view(app.view_functions[rule.endpoint])}

    assert declared == PUBLIC_PATHS


def test_every_other_route_needs_a_token(app, anonymous_client):
    status_codes = {
        (method, rule): send_request(anonymous_client, method, rule).status_code
        for method, rule in list_operations(app)
        if rule not in PUBLIC_PATHS
    }

    assert {key: code for key, code in status_codes.items() if code != 401} == {}


def test_every_moderation_route_needs_the_role(app, client):
    codes = {
        send_request(client, method, rule).json["code"]
        for method, rule in list_operations(app)
        if rule.startswith("/moderation")
    }

    assert codes == {"moderator_required"}


def test_views_of_the_moderation_modules_are_under_the_guarded_prefix(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith("moderation")]

    assert {rule.rule.split("/")[1] for rule in rules} == {"moderation"}


@pytest.mark.parametrize(
    "parameter_name",
    ["profile_id", "route_id", "meetup_id", "conversation_id", "message_id", "verification_id"],
)
def test_stranger_cannot_read_or_change_what_a_driver_owns(
    app, owner, client, driver, parameter_name
):
    body = build_valid_body(driver)

    status_codes = {
        (method, rule): send_request(client, method, rule, owner.ids, body).status_code
        for method, rule in list_operations(app)
        if parameter_name in PARAMETER.findall(rule)
    }

    assert status_codes
    assert {key: code for key, code in status_codes.items() if code not in (403, 404)} == {}


def test_lists_hold_only_the_callers_own_items(owner, client):
    paths = ["/truck-profiles", "/meetups", "/conversations", "/legal-requests", "/verifications"]

    assert [path for path in paths if not owner.client.get(path).json["items"]] == []
    assert [path for path in paths if client.get(path).json["items"]] == []


def test_stranger_cannot_plan_with_a_drivers_truck(owner, client):
    body = {"truckProfileId": owner.ids["profile_id"], "stops": [POSITION, {"lat": 40, "lng": -90}]}

    assert client.post("/routes", json=body).status_code == 404


def test_license_photo_is_not_served_as_a_public_photo(owner):
    photo_id = db.session.scalar(select(Verification.photo_id))

    assert owner.friend_client.get(f"/photos/{photo_id}").status_code == 404


def test_profile_shows_no_email(owner, client):
    response = client.get(f"/drivers/{owner.user.id}")

    assert MARKER in response.text
    assert owner.user.email not in response.text
