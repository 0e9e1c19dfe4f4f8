"""A driver who has used every feature. Whatever they wrote contains MARKER."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from dev.fakes.weather import FakeWeatherProvider
from haulpost.providers import get_providers
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.jobs import JobFactory
from tests.factories.locations import LocationFactory
from tests.factories.posts import PostFactory
from tests.fakes.routing import FakeRoutingProvider
from tests.support.clients import create_client
from tests.support.moderation import create_moderator_client, send_reports
from tests.support.photos import upload_photo
from tests.support.routing import post_route

MARKER = "Zyxquill"
POSITION = {"lat": 39.12, "lng": -88.54}


@dataclass
class ActiveDriver:
    user: Any
    client: Any
    friend_client: Any
    # The id of each thing that the driver owns, by the name of its URL parameter.
    ids: dict


def call_api(client, method, path, body=None, **options):
    response = client.open(path, method=method, json=body, **options)
    assert response.status_code < 400, f"{method} {path}: {response.text}"
    return response.json if response.data else None


def create_active_driver():
    get_providers().routing = FakeRoutingProvider()
    get_providers().weather = FakeWeatherProvider()
    user = UserFactory(
        email=f"{MARKER.lower()}@example.com", display_name=MARKER, verification="none"
    )
    friend = UserFactory()
    driver = ActiveDriver(user, create_client(user), create_client(friend), {})
    _set_up_profile(driver)
    _use_feed(driver, friend)
    _use_directory_and_services(driver)
    _meet_and_chat(driver, friend)
    return driver


def _set_up_profile(driver):
    client = driver.client
    verification_id = upload_photo(client, path="/verifications").json["id"]
    call_api(
        create_moderator_client(), "POST", f"/moderation/verifications/{verification_id}/approve"
    )
    avatar_id = upload_photo(client, purpose="avatar").json["id"]
    call_api(client, "PATCH", "/me", {"avatarPhotoId": avatar_id, "nearbyVisible": True})
    call_api(client, "PUT", "/me/position", POSITION)
    route = post_route(client, driver.user, [(41.85, -87.65), (32.78, -96.8)], name=MARKER).json
    [truck] = call_api(client, "GET", "/truck-profiles")["items"]
    driver.ids.update(verification_id=verification_id, route_id=route["id"], profile_id=truck["id"])


def _use_feed(driver, friend):
    client = driver.client
    body = {"text": MARKER, "photoIds": [upload_photo(client).json["id"]]}
    own_post = call_api(client, "POST", "/posts", body, headers={"Idempotency-Key": "post"})
    call_api(driver.friend_client, "POST", f"/posts/{own_post['id']}/comments", {"text": "Hi"})
    friend_post_path = f"/posts/{PostFactory(author_id=friend.id).id}"
    call_api(client, "PUT", f"{friend_post_path}/like")
    comment = call_api(client, "POST", f"{friend_post_path}/comments", {"text": MARKER})
    call_api(client, "POST", f"{friend_post_path}/reports", {"reason": MARKER})
    for path in (
        f"/posts/{own_post['id']}",
        f"{friend_post_path}/comments/{comment['id']}",
        f"/drivers/{driver.user.id}",
    ):
        send_reports(f"{path}/reports", reason=f"About {MARKER}")


def _use_directory_and_services(driver):
    client = driver.client
    location_path = f"/locations/{LocationFactory().id}"
    review = call_api(client, "POST", f"{location_path}/reviews", {"rating": 1, "text": MARKER})
    send_reports(f"{location_path}/reviews/{review['id']}/reports", reason=f"About {MARKER}")
    call_api(client, "POST", f"{location_path}/reports", {"kind": "parking", "level": "full"})
    call_api(client, "PUT", f"/saved-jobs/{JobFactory().id}")
    inquiry = {
        "locationId": LocationFactory(type="legal", email="intake@example.com").id,
        "topic": "other",
        "message": MARKER,
        "contactEmail": driver.user.email,
    }
    call_api(client, "POST", "/legal-requests", inquiry)


def _meet_and_chat(driver, friend):
    client, friend_client = driver.client, driver.friend_client
    request = {"driverId": driver.user.id}
    call_api(friend_client, "POST", "/friends", request, headers={"Idempotency-Key": "friend"})
    call_api(client, "POST", f"/friends/{friend.id}/accept")
    meetup = {**POSITION, "startsAt": get_current_time() + timedelta(days=2)}
    invitation = {**meetup, "title": "Lunch", "inviteeIds": [driver.user.id]}
    call_api(friend_client, "POST", "/meetups", invitation, headers={"Idempotency-Key": "meetup"})
    hosted = call_api(
        client, "POST", "/meetups", {**meetup, "title": MARKER, "inviteeIds": [friend.id]}
    )
    call_api(friend_client, "PUT", f"/meetups/{hosted['id']}/response", {"response": "going"})
    group = call_api(client, "PUT", f"/meetups/{hosted['id']}/conversation")
    direct = call_api(client, "PUT", f"/conversations/direct/{friend.id}")
    for conversation in (group, direct):
        path = f"/conversations/{conversation['id']}/messages"
        call_api(client, "POST", path, {"clientId": conversation["id"], "body": MARKER})
    photo_id = upload_photo(client, purpose="message").json["id"]
    message = call_api(
        client, "POST", path, {"clientId": "photo", "type": "image", "photoId": photo_id}
    )
    driver.ids.update(
        meetup_id=hosted["id"], conversation_id=direct["id"], message_id=message["id"]
    )
