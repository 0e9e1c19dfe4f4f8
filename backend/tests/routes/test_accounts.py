import pytest

from tests.support.clients import list_error_fields


def test_profile_update_is_stored(client):
    profile = {
        "displayName": "Dana R.",
        "homeState": "WY",
        "experienceYears": 12,
        "endorsements": ["H", "N"],
        "jobType": "regional",
    }

    client.patch("/me", json=profile)

    assert profile.items() <= client.get("/me").json.items()


def test_omitted_fields_keep_their_values(client, driver):
    response = client.patch("/me", json={"experienceYears": 3})

    assert response.json["displayName"] == driver.display_name


def test_driver_cannot_change_own_role(client):
    assert client.patch("/me", json={"role": "moderator"}).json["role"] == "driver"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("displayName", "x" * 41),
        ("displayName", "a\x00b"),
        ("homeState", "ZZ"),
        ("experienceYears", -1),
        ("experienceYears", 61),
        ("jobType", "pilot"),
    ],
)
def test_invalid_profile_value_names_the_field(client, field, value):
    response = client.patch("/me", json={field: value})

    assert (response.status_code, list_error_fields(response)) == (422, [field])
