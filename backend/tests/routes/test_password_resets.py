import re
from datetime import timedelta

import time_machine

from haulpost.utils.clock import get_current_time
from tests.support.tasks import run_due_tasks

NEW_PASSWORD = "a-new-password"


def request_code(client, providers, email):
    client.post("/auth/password-reset-codes", json={"email": email})
    run_due_tasks()
    return re.search(r"\d{6}", providers.email.outbox.read_messages()[-1]["body"]).group()


def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


def test_emailed_code_sets_a_new_password(anonymous_client, providers, driver):
    code = request_code(anonymous_client, providers, driver.email)

    reset_password(anonymous_client, driver.email, code)

    credentials = {"email": driver.email, "password": NEW_PASSWORD}
    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


def test_reset_signs_out_every_device(anonymous_client, providers, driver, client):
    code = request_code(anonymous_client, providers, driver.email)

    reset_password(anonymous_client, driver.email, code)

    assert client.get("/me").status_code == 401


def test_code_works_once(anonymous_client, providers, driver):
    code = request_code(anonymous_client, providers, driver.email)
    reset_password(anonymous_client, driver.email, code)

    assert reset_password(anonymous_client, driver.email, code).json["code"] == "invalid_reset_code"


def test_code_expires_after_15_minutes(anonymous_client, providers, driver):
    code = request_code(anonymous_client, providers, driver.email)

    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert reset_password(anonymous_client, driver.email, code).status_code == 422


def test_code_stops_working_after_five_wrong_attempts(anonymous_client, providers, driver):
    code = request_code(anonymous_client, providers, driver.email)
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    for _ in range(5):
        reset_password(anonymous_client, driver.email, wrong_code)

    assert reset_password(anonymous_client, driver.email, code).status_code == 422


def test_unknown_email_succeeds_and_sends_nothing(anonymous_client, providers):
    response = anonymous_client.post("/auth/password-reset-codes", json={"email": "a@example.com"})
    run_due_tasks()

    assert (response.status_code, providers.email.outbox.read_messages()) == (204, [])


def test_reset_is_unavailable_without_an_email_sender(anonymous_client, providers, driver):
    providers.email = None

    response = anonymous_client.post("/auth/password-reset-codes", json={"email": driver.email})

    assert (response.status_code, response.json["code"]) == (503, "email_unavailable")
