from tests.factories.accounts import UserFactory
from tests.support.clients import create_client, run_concurrently


def send_post(client, text="Hello"):
    return client.post("/posts", json={"text": text}, headers={"Idempotency-Key": "key-1"})


def count_posts(client):
    return len(client.get("/posts").json["items"])


def test_repeat_returns_the_first_response(client):
    first, second = send_post(client), send_post(client)

    assert (second.status_code, second.json) == (201, first.json)


def test_concurrent_repeats_create_one_post_and_earn_once(client):
    run_concurrently([lambda: send_post(client)] * 6)

    assert (count_posts(client), client.get("/leaderboard/me").json["points"]) == (1, 5)


def test_keys_of_two_accounts_are_independent(client):
    send_post(client)

    send_post(create_client(UserFactory()))

    assert count_posts(client) == 2


def test_key_of_a_refused_request_can_be_used_again(client):
    send_post(client, text="")

    assert send_post(client).status_code == 201


def test_key_cannot_be_reused_for_other_content(client):
    send_post(client)

    assert send_post(client, text="Other").json["code"] == "idempotency_key_reused"


def test_key_covers_a_body_without_a_content_type(client):
    headers = {"Idempotency-Key": "key-1"}
    client.post("/posts", data='{"text": "Hello"}', headers=headers)

    response = client.post("/posts", data='{"text": "Other"}', headers=headers)

    assert response.json["code"] == "idempotency_key_reused"
