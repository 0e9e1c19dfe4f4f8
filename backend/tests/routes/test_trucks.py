import pytest

from tests.factories.trucks import TruckProfileFactory
from tests.support.clients import list_error_fields, run_concurrently

TRUCK = {
    "name": "Dry van",
    "heightIn": 162,
    "weightLb": 80_000,
    "lengthFt": 72,
    "axles": 5,
    "hazmat": False,
}


def create_truck(client, **fields):
    return client.post("/truck-profiles", json={**TRUCK, **fields})


def list_default_names(client):
    items = client.get("/truck-profiles").json["items"]
    return [item["name"] for item in items if item["isDefault"]]


def test_first_profile_completes_onboarding(anonymous_client):
    credentials = {"email": "new@example.com", "password": "long-enough"}
    token = anonymous_client.post("/auth/register", json=credentials).json["token"]
    anonymous_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    create_truck(anonymous_client)

    assert anonymous_client.get("/me").json["isOnboarded"] is True


def test_width_defaults_to_102_inches(client):
    assert create_truck(client).json["widthIn"] == 102


def test_concurrent_first_profiles_yield_one_default(client):
    run_concurrently([lambda: create_truck(client)] * 4)

    assert len(list_default_names(client)) == 1


def test_default_can_be_changed(client):
    create_truck(client)
    tanker = create_truck(client, name="Tanker").json

    client.put(f"/truck-profiles/{tanker['id']}/default")

    assert list_default_names(client) == ["Tanker"]


def test_setting_the_current_default_keeps_it(client):
    truck = create_truck(client).json

    client.put(f"/truck-profiles/{truck['id']}/default")

    assert list_default_names(client) == ["Dry van"]


def test_deleting_the_default_promotes_another_profile(client):
    truck = create_truck(client).json
    create_truck(client, name="Tanker")

    client.delete(f"/truck-profiles/{truck['id']}")

    assert list_default_names(client) == ["Tanker"]


def test_last_profile_cannot_be_deleted(client):
    truck = create_truck(client).json

    assert client.delete(f"/truck-profiles/{truck['id']}").json["code"] == "last_truck_profile"


def test_another_drivers_profile_cannot_be_changed(client):
    other_truck = TruckProfileFactory()

    assert client.put(f"/truck-profiles/{other_truck.id}", json=TRUCK).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("heightIn", 95),
        ("heightIn", 193),
        ("weightLb", 9_999),
        ("weightLb", 200_001),
        ("lengthFt", 19),
        ("lengthFt", 121),
        ("axles", 1),
        ("axles", 14),
    ],
)
def test_value_out_of_range_names_the_field_and_value(client, field, value):
    response = create_truck(client, **{field: value})

    assert (response.status_code, list_error_fields(response)) == (422, [field])
    assert response.json["message"].endswith(f"got {value}")


def test_repeated_idempotency_key_creates_one_profile(client):
    headers = {"Idempotency-Key": "truck-1"}

    first, second = (client.post("/truck-profiles", json=TRUCK, headers=headers) for _ in range(2))

    assert second.json["id"] == first.json["id"]
