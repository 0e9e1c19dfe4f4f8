from functools import partial

import pytest

from haulpost.models.accounts import Role
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.locations import LocationFactory, ReviewFactory
from tests.factories.posts import PostFactory
from tests.support.clients import create_client, run_concurrently
from tests.support.moderation import create_moderator_client, decide, send_reports
from tests.support.photos import upload_photo
from tests.support.sockets import connect_socket


@pytest.fixture
def moderator(app_context):
    return create_moderator_client(display_name="Morgan")


@pytest.fixture
def reported_post(driver):
    post = PostFactory(author_id=driver.id, text="Buy followers")
    send_reports(f"/posts/{post.id}/reports")
    return post


def list_queue(moderator, **parameters):
    return moderator.get("/moderation/reports", query_string=parameters).json["items"]


def list_log(moderator):
    return moderator.get("/moderation/actions").json["items"]


def test_reports_of_one_target_are_one_item_with_its_content(moderator, driver, reported_post):
    send_reports(f"/posts/{reported_post.id}/reports", count=2, reason="Scam")

    [item] = list_queue(moderator)

    assert (item["text"], item["driver"]["id"]) == ("Buy followers", str(driver.id))
    assert [reason["reason"] for reason in item["reasons"]] == ["Spam", "Scam", "Scam"]
    assert (item["reportCount"], item["isHidden"]) == (3, True)


def test_queue_has_every_type_of_target_oldest_first(moderator, client, driver, reported_post):
    comments_path = f"/posts/{reported_post.id}/comments"
    comment = client.post(comments_path, json={"text": "Rude"}).json
    location = LocationFactory(name="Plaza", address="1 Main St")
    review = ReviewFactory(location_id=location.id, text="Fake")
    send_reports(f"{comments_path}/{comment['id']}/reports")
    send_reports(f"/locations/{location.id}/reviews/{review.id}/reports")
    send_reports(f"/drivers/{driver.id}/reports")
    send_reports(f"/locations/{location.id}/problems")

    items = list_queue(moderator)

    assert [(item["targetType"], item["text"], item["locationName"]) for item in items] == [
        ("post", "Buy followers", None),
        ("comment", "Rude", None),
        ("review", "Fake", "Plaza"),
        ("user", None, None),
        ("location", "1 Main St", "Plaza"),
    ]


def test_queue_is_paged(moderator, reported_post):
    later_post = PostFactory()
    send_reports(f"/posts/{later_post.id}/reports")
    send_reports(f"/posts/{reported_post.id}/reports")

    cursor = moderator.get("/moderation/reports?limit=1").json["nextCursor"]

    assert [item["text"] for item in list_queue(moderator, cursor=cursor)] == [later_post.text]


def test_dismissal_restores_a_hidden_post(moderator, reported_post):
    send_reports(f"/posts/{reported_post.id}/reports", count=2)

    decide(moderator, reported_post.id, "dismiss")

    assert moderator.get(f"/posts/{reported_post.id}").status_code == 200
    assert list_queue(moderator) == []


def test_dismissed_reports_do_not_count_toward_hiding(moderator, reported_post):
    send_reports(f"/posts/{reported_post.id}/reports")
    decide(moderator, reported_post.id, "dismiss")

    send_reports(f"/posts/{reported_post.id}/reports")

    assert list_queue(moderator)[0]["isHidden"] is False


def test_removed_post_loses_its_points_and_its_author_is_told(moderator, client):
    post = client.post("/posts", json={"text": "Spam"}).json
    send_reports(f"/posts/{post['id']}/reports")

    decide(moderator, post["id"], "remove")

    assert client.get(f"/posts/{post['id']}").status_code == 404
    assert client.get("/leaderboard/me").json["points"] == 0
    assert client.get("/notifications").json["items"][0]["title"] == "Your post was removed"


def test_removed_comment_leaves_the_count(moderator, client):
    post_path = f"/posts/{PostFactory().id}"
    comment = client.post(f"{post_path}/comments", json={"text": "Rude"}).json
    send_reports(f"{post_path}/comments/{comment['id']}/reports")

    decide(moderator, comment["id"], "remove")

    assert client.get(post_path).json["commentCount"] == 0


def test_removed_review_leaves_the_rating(moderator):
    review = ReviewFactory(rating=1)
    ReviewFactory(location_id=review.location_id, rating=5)
    send_reports(f"/locations/{review.location_id}/reviews/{review.id}/reports")

    decide(moderator, review.id, "remove")

    assert moderator.get(f"/locations/{review.location_id}").json["ratingAvg"] == 5


def test_removal_clears_a_drivers_name_and_photo(moderator, client, driver):
    client.patch("/me", json={"avatarPhotoId": upload_photo(client, purpose="avatar").json["id"]})
    send_reports(f"/drivers/{driver.id}/reports")

    decide(moderator, driver.id, "remove")

    account = client.get("/me").json
    assert (account["displayName"], account["avatarUrl"]) == ("Driver", None)


@pytest.mark.parametrize(("action", "expected_status_code"), [("remove", 404), ("resolve", 200)])
def test_location_is_hidden_only_by_removal(moderator, action, expected_status_code):
    location = LocationFactory()
    send_reports(f"/locations/{location.id}/problems")

    decide(moderator, location.id, action)

    assert moderator.get(f"/locations/{location.id}").status_code == expected_status_code
    assert list_queue(moderator) == []


def test_action_that_does_not_apply_leaves_the_reports_open(moderator, reported_post):
    response = decide(moderator, reported_post.id, "resolve")

    assert (response.status_code, len(list_queue(moderator))) == (422, 1)


def test_suspension_ends_the_drivers_token_and_socket(moderator, client, reported_post):
    socket = connect_socket(client)

    decide(moderator, reported_post.id, "suspend")

    assert (client.get("/me").status_code, socket.is_connected) == (401, False)


def test_suspended_driver_can_sign_in_only_after_reinstatement(
    moderator, anonymous_client, driver, reported_post
):
    credentials = {"email": driver.email, "password": PASSWORD}
    decide(moderator, reported_post.id, "suspend")
    refusal = anonymous_client.post("/auth/login", json=credentials)

    [suspended_driver] = moderator.get("/moderation/suspensions").json["items"]
    moderator.delete(f"/moderation/suspensions/{suspended_driver['id']}")

    assert refusal.json["code"] == "account_suspended"
    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


def test_moderator_cannot_be_suspended(moderator):
    colleague = UserFactory(role=Role.MODERATOR)
    send_reports(f"/drivers/{colleague.id}/reports")

    assert decide(moderator, colleague.id, "suspend").json["code"] == "cannot_suspend_moderator"


def test_simultaneous_decisions_give_one_decision(moderator, reported_post):
    decisions = [
        partial(decide, create_moderator_client(), reported_post.id, action)
        for action in ("dismiss", "remove", "dismiss", "suspend")
    ]

    responses = run_concurrently(decisions)

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]
    assert len(list_log(moderator)) == 1


def test_action_is_recorded_with_who_and_when(moderator, driver, reported_post, time_machine):
    time_machine.move_to("2026-03-01T12:00Z", tick=False)

    decide(moderator, reported_post.id, "remove")

    [entry] = list_log(moderator)
    assert (entry["moderatorName"], entry["createdAt"]) == ("Morgan", "2026-03-01T12:00:00Z")
    assert (entry["kind"], entry["driverName"]) == ("remove", driver.display_name)


def test_log_has_decided_verifications_only(moderator):
    decided, _ = [
        upload_photo(create_client(UserFactory(verification="none")), path="/verifications").json
        for _ in range(2)
    ]

    moderator.post(f"/moderation/verifications/{decided['id']}/approve")

    assert [entry["kind"] for entry in list_log(moderator)] == ["approve"]


def test_summary_counts_what_waits(moderator, reported_post):
    send_reports(f"/posts/{reported_post.id}/reports")
    upload_photo(create_client(UserFactory(verification="none")), path="/verifications")

    summary = moderator.get("/moderation/summary").json

    assert (summary["reportedTargetCount"], summary["verificationCount"]) == (1, 1)
