import pytest
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.conversations import Message
from haulpost.models.photos import Photo
from haulpost.services import conversations
from tests.factories.locations import LocationFactory
from tests.support.clients import run_concurrently
from tests.support.conversations import (
    create_group,
    get_messages,
    list_bodies,
    open_direct_conversation,
    post_message,
)
from tests.support.friends import (
    create_friend,
    create_signed_in_driver,
    get_error,
    list_ids,
    list_pushes,
)
from tests.support.photos import upload_photo


@pytest.fixture
def friend(driver):
    return create_friend(driver)


@pytest.fixture
def direct_id(client, friend):
    return open_direct_conversation(client, friend)


@pytest.fixture
def group_id(client, friend):
    return create_group(client, friend)


def post_photo(client, conversation_id):
    photo_id = upload_photo(client, purpose="message").json["id"]
    return post_message(client, conversation_id, "", type="image", photoId=photo_id).json


def get_unread_count(client):
    return client.get("/conversations/unread-count").json["unreadCount"]


def test_friends_opening_at_once_get_one_conversation(client, driver, friend):
    driver_id = driver.id

    first, second = run_concurrently(
        [
            lambda: client.put(f"/conversations/direct/{friend.id}"),
            lambda: friend.client.put(f"/conversations/direct/{driver_id}"),
        ]
    )

    assert first.json["id"] == second.json["id"]


def test_only_a_friend_can_be_messaged_or_added(client, group_id):
    stranger_id = create_signed_in_driver().id

    opening = client.put(f"/conversations/direct/{stranger_id}")
    adding = client.post(f"/conversations/{group_id}/members", json={"memberIds": [stranger_id]})

    assert get_error(opening) == get_error(adding) == (422, "not_a_friend")


def test_empty_direct_conversation_is_not_listed(friend, direct_id):
    assert list_ids(friend.client.get("/conversations")) == []


def test_list_has_the_peer_the_last_message_and_the_unread_count(client, driver, friend, direct_id):
    post_message(client, direct_id, "First")
    post_message(client, direct_id, "Second")

    [item] = friend.client.get("/conversations").json["items"]

    assert item["peer"]["id"] == str(driver.id)
    assert (item["lastMessage"]["body"], item["unreadCount"]) == ("Second", 2)


def test_unread_counts_belong_to_their_conversations(client, friend, direct_id, group_id):
    for conversation_id in (group_id, group_id, direct_id):
        post_message(client, conversation_id)

    items = friend.client.get("/conversations").json["items"]

    assert [item["unreadCount"] for item in items] == [1, 2]
    assert (get_unread_count(friend.client), get_unread_count(client)) == (3, 0)


def test_list_pages_by_latest_activity(client, direct_id, group_id):
    post_message(client, direct_id)

    first_page = client.get("/conversations?limit=1")
    second_page = client.get(f"/conversations?cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) + list_ids(second_page) == [direct_id, group_id]


def test_receipt_cannot_mark_future_messages(client, friend, direct_id):
    post_message(client, direct_id)
    friend.client.put(f"/conversations/{direct_id}/read-receipt", json={"sequence": 99})

    post_message(client, direct_id)

    assert get_unread_count(friend.client) == 1


def test_muted_conversation_has_no_push_and_no_badge(client, friend, direct_id, providers):
    friend.client.patch(f"/conversations/{direct_id}", json={"isMuted": True})

    post_message(client, direct_id)

    assert list_pushes(providers, friend.id) == []
    assert get_unread_count(friend.client) == 0


def test_history_pages_backward(client, direct_id):
    for body in "abc":
        post_message(client, direct_id, body)

    latest = get_messages(client, direct_id, limit=2)
    earlier = get_messages(client, direct_id, cursor=latest.json["nextCursor"])

    assert (list_bodies(earlier), list_bodies(latest)) == (["a"], ["b", "c"])


def test_catch_up_pages_forward(client, direct_id):
    first_id, *_ = (post_message(client, direct_id, body).json["id"] for body in "abcd")

    first_page = get_messages(client, direct_id, after=first_id, limit=2)
    last_page = get_messages(
        client, direct_id, after=first_id, cursor=first_page.json["nextCursor"]
    )

    assert (list_bodies(first_page), list_bodies(last_page)) == (["b", "c"], ["d"])


def test_catch_up_after_a_foreign_message_is_refused(client, direct_id, group_id):
    foreign_id = post_message(client, group_id).json["id"]

    assert get_error(get_messages(client, direct_id, after=foreign_id)) == (
        422,
        "message_not_found",
    )


def test_simultaneous_messages_are_numbered_without_gaps(client, friend, direct_id):
    responses = run_concurrently(
        [
            lambda sender=sender: post_message(sender, direct_id)
            for sender in [client, friend.client] * 4
        ]
    )

    assert sorted(response.json["sequence"] for response in responses) == list(range(1, 9))


def test_simultaneous_repeats_store_one_photo_message(client, direct_id):
    photo_id = upload_photo(client, purpose="message").json["id"]
    fields = {"type": "image", "photoId": photo_id, "clientId": "same"}

    responses = run_concurrently([lambda: post_message(client, direct_id, **fields)] * 4)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize("body", ["🚛" * 2000, "<b>%_</b> {body}"])
def test_text_stays_as_written(client, direct_id, body):
    post_message(client, direct_id, body)

    assert list_bodies(get_messages(client, direct_id)) == [body]


def test_shared_place_carries_its_name_and_position(client, direct_id):
    location = LocationFactory(name="Sample Stop")

    message = post_message(client, direct_id, type="place", locationId=str(location.id)).json

    assert (message["body"], message["lat"]) == ("Sample Stop", location.lat)


def test_only_members_can_fetch_a_photo(client, friend, direct_id):
    photo_url = post_photo(client, direct_id)["photoUrl"]
    outsider = create_signed_in_driver().client

    assert friend.client.get(photo_url).mimetype == "image/jpeg"
    assert outsider.get(photo_url).status_code == 404
    assert outsider.get(f"{photo_url}/thumbnail").status_code == 404


def test_another_drivers_photo_cannot_be_sent(client, friend, direct_id):
    photo_id = upload_photo(friend.client, purpose="message").json["id"]

    response = post_message(client, direct_id, type="image", photoId=photo_id)

    assert get_error(response) == (422, "photo_not_found")


def test_new_member_sees_nothing_from_before_joining(client, driver, group_id):
    earlier_message = post_photo(client, group_id)
    newcomer = create_friend(driver)
    client.post(f"/conversations/{group_id}/members", json={"memberIds": [newcomer.id]})

    assert list_bodies(get_messages(newcomer.client, group_id)) == []
    assert newcomer.client.get(earlier_message["photoUrl"]).status_code == 404
    assert newcomer.client.get("/conversations").json["items"][0]["lastMessage"] is None


def test_driver_who_left_loses_access(friend, group_id):
    friend.client.delete(f"/conversations/{group_id}/members/me")

    assert get_messages(friend.client, group_id).status_code == 404


def test_full_group_takes_no_member(client, driver, group_id, monkeypatch):
    monkeypatch.setattr(conversations, "MAX_MEMBER_COUNT", 2)
    body = {"memberIds": [create_friend(driver).id]}

    response = client.post(f"/conversations/{group_id}/members", json=body)

    assert get_error(response) == (422, "group_full")


def test_direct_conversation_takes_no_third_member(client, driver, direct_id):
    body = {"memberIds": [create_friend(driver).id]}

    response = client.post(f"/conversations/{direct_id}/members", json=body)

    assert get_error(response) == (409, "group_required")


def test_former_friend_can_read_but_not_write(client, friend, direct_id):
    post_message(client, direct_id)
    client.delete(f"/friends/{friend.id}")

    assert list_bodies(get_messages(friend.client, direct_id)) == ["Hello"]
    assert get_error(post_message(friend.client, direct_id)) == (403, "not_a_friend")


def test_block_hides_the_direct_conversation(client, friend, direct_id):
    post_message(client, direct_id)

    client.put(f"/blocks/{friend.id}")

    assert get_messages(friend.client, direct_id).status_code == 404
    assert list_ids(friend.client.get("/conversations")) == []
    assert get_unread_count(friend.client) == 0


def test_block_hides_messages_within_a_group(client, friend, group_id):
    client.put(f"/blocks/{friend.id}")

    post_message(friend.client, group_id)

    [item] = client.get("/conversations").json["items"]
    assert (item["lastMessage"], item["unreadCount"]) == (None, 0)
    assert list_bodies(get_messages(client, group_id)) == []


def test_abandoned_group_is_deleted_with_its_photos(client, friend, group_id, direct_id):
    post_photo(client, group_id)
    post_message(client, direct_id, "Kept")
    for member in (client, friend.client):
        member.delete(f"/conversations/{group_id}/members/me")

    conversations.delete_abandoned_conversations()

    assert db.session.scalars(select(Message.body)).all() == ["Kept"]
    assert db.session.scalar(select(Photo)) is None
