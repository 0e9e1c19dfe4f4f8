"""Signs up the drivers who make the load, in pairs of friends."""

from dataclasses import dataclass

from dev.fault_checks.clients import ApiClient
from dev.fault_checks.stack import Stack

# One address may register 20 accounts an hour.
DRIVER_COUNT = 18
PASSWORD = "fault-check-password"
EMAIL_DOMAIN = "drivers.example.com"
TRUCK = {
    "name": "Truck",
    "heightIn": 162,
    "weightLb": 80_000,
    "lengthFt": 72,
    "axles": 5,
    "hazmat": False,
}


@dataclass
class Driver:
    client: ApiClient
    id: str
    truck_id: str
    conversation_id: str = ""
    friend_post_id: str = ""


def create_drivers(stack: Stack) -> list[Driver]:
    drivers = [_register_driver(stack.api_url, index) for index in range(DRIVER_COUNT)]
    stack.run_query("UPDATE users SET verification = 'verified' RETURNING id")
    pairs = [(driver, drivers[index ^ 1]) for index, driver in enumerate(drivers)]
    for driver, friend in pairs:
        driver.client.send_request("POST", "/friends", {"driverId": friend.id})
        driver.friend_post_id = friend.client.send_request("POST", "/posts", {"text": "Hi"})["id"]
    for driver, friend in pairs:
        conversation = driver.client.send_request("PUT", f"/conversations/direct/{friend.id}")
        driver.conversation_id = conversation["id"]
    return drivers


def _register_driver(api_url: str, index: int) -> Driver:
    client = ApiClient(api_url)
    credentials = {"email": f"driver{index}@{EMAIL_DOMAIN}", "password": PASSWORD}
    session = client.send_request("POST", "/auth/register", credentials)
    client.token = session["token"]
    client.send_request("PUT", "/me/push-token", {"platform": "ios", "token": f"device-{index}"})
    truck = client.send_request("POST", "/truck-profiles", TRUCK)
    return Driver(client, session["user"]["id"], truck["id"])
