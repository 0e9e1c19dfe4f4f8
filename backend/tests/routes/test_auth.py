import pytest
from sqlalchemy import select, update

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.auth import AuthToken
from tests.factories.accounts import PASSWORD, UserFactory
from tests.support.clients import create_client, create_client_with_token, list_error_fields


def register(client, email="driver@example.com", password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_registration_returns_a_working_token(anonymous_client):
    token = register(anonymous_client).json["token"]

    assert create_client_with_token(token).get("/me").json["email"] == "driver@example.com"


def test_new_account_is_an_unverified_driver_before_onboarding(anonymous_client):
    user = register(anonymous_client).json["user"]

    assert (user["role"], user["verification"], user["isOnboarded"]) == ("driver", "none", False)


def test_token_is_not_stored(anonymous_client):
    token = register(anonymous_client).json["token"]

    assert token not in db.session.scalars(select(AuthToken.token_hash)).one()


def test_email_cannot_be_registered_twice(anonymous_client):
    register(anonymous_client)

    response = register(anonymous_client, email="DRIVER@example.com")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_email_ignores_case_and_surrounding_spaces(anonymous_client):
    register(anonymous_client)

    assert sign_in(anonymous_client, " Driver@Example.com ").status_code == 200


@pytest.mark.parametrize("password", ["short", "a" * 73, "é" * 37])
def test_password_outside_the_limits_is_refused_without_being_echoed(anonymous_client, password):
    response = register(anonymous_client, password=password)

    assert (response.status_code, list_error_fields(response)) == (422, ["password"])
    assert password not in response.text


@pytest.mark.parametrize("email", ["driver", "a@b", "a@b.com, c@d.com", "a\x00@example.com"])
def test_malformed_email_is_refused(anonymous_client, email):
    assert list_error_fields(register(anonymous_client, email=email)) == ["email"]


def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client, driver):
    wrong_password = sign_in(anonymous_client, driver.email, "wrong-password")
    unknown_email = sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_suspended_account_cannot_sign_in(anonymous_client):
    user = UserFactory(status=AccountStatus.SUSPENDED)

    assert sign_in(anonymous_client, user.email).json["code"] == "account_suspended"


def test_sign_in_attempts_for_one_account_are_limited(anonymous_client, driver):
    for _ in range(10):
        sign_in(anonymous_client, driver.email, "wrong-password")

    response = sign_in(anonymous_client, driver.email.upper())

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 60


def test_sign_out_revokes_the_token(client):
    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, driver):
    other_device = create_client(driver)

    client.post("/auth/logout")

    assert other_device.get("/me").status_code == 200


def test_password_that_changes_during_its_check_does_not_sign_in(
    anonymous_client, driver, monkeypatch
):
    def verify_during_reset(password, password_hash):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash="changed"))
        return True

    monkeypatch.setattr("haulpost.services.auth.verify_password", verify_during_reset)

    response = anonymous_client.post(
        "/auth/login", json={"email": driver.email, "password": PASSWORD}
    )

    assert response.json["code"] == "invalid_credentials"
