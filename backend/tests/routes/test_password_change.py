from tests.factories.accounts import PASSWORD
from tests.support.clients import create_client
from tests.support.sockets import connect_socket

NEW_PASSWORD = "another-long-password"


def change_password(client, password=PASSWORD):
    return client.put("/me/password", json={"password": password, "newPassword": NEW_PASSWORD})


def test_only_the_new_password_signs_in(client, anonymous_client, driver):
    change_password(client)

    status_codes = [
        anonymous_client.post(
            "/auth/login", json={"email": driver.email, "password": password}
        ).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert status_codes == [401, 200]


def test_other_devices_are_signed_out(client, driver):
    other_device = create_client(driver)
    other_socket = connect_socket(other_device)

    change_password(client)

    assert (other_device.get("/me").status_code, other_socket.is_connected) == (401, False)


def test_this_device_stays_signed_in(client):
    socket = connect_socket(client)

    change_password(client)

    assert (client.get("/me").status_code, socket.is_connected) == (200, True)


def test_wrong_password_is_not_a_401(client):
    response = change_password(client, "wrong")

    assert (response.status_code, response.json["code"]) == (422, "wrong_password")


def test_password_guesses_are_limited(client):
    assert [change_password(client, "wrong").status_code for _ in range(11)][-1] == 429
