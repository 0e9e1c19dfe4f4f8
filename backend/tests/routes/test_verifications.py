from datetime import timedelta
from pathlib import Path

import pytest
import time_machine

from haulpost.extensions import db
from haulpost.models.accounts import Role, VerificationState
from haulpost.models.verifications import Verification
from haulpost.services.verifications import delete_expired_license_photos
from haulpost.utils.clock import get_current_time
from tests.support.clients import run_concurrently
from tests.support.friends import create_signed_in_driver, get_error, list_ids, list_pushes
from tests.support.photos import upload_photo
from tests.support.tasks import run_due_tasks


@pytest.fixture
def applicant(app_context):
    return create_signed_in_driver(verification=VerificationState.NONE)


@pytest.fixture
def moderator(app_context):
    return create_signed_in_driver(role=Role.MODERATOR).client


@pytest.fixture
def path(applicant):
    """The moderation path of a pending verification."""
    return f"/moderation/verifications/{submit_license(applicant).json['id']}"


def submit_license(applicant, content=None):
    return upload_photo(applicant.client, content, path="/verifications")


def get_state(applicant):
    return applicant.client.get("/me").json["verification"]


def delete_photos_after(days):
    with time_machine.travel(get_current_time() + timedelta(days=days)):
        delete_expired_license_photos()
        run_due_tasks()


def test_upload_makes_the_account_pending(applicant, path):
    assert get_state(applicant) == "pending"


def test_file_that_is_no_image_changes_nothing(applicant):
    assert submit_license(applicant, b"not an image").status_code == 422
    assert get_state(applicant) == "none"


def test_second_upload_while_pending_is_refused(applicant, path):
    assert get_error(submit_license(applicant)) == (409, "verification_already_submitted")


def test_approval_verifies_and_notifies(applicant, moderator, path, providers):
    moderator.post(f"{path}/approve")

    assert get_state(applicant) == "verified"
    assert [push["title"] for push in list_pushes(providers, applicant.id)] == ["You’re verified"]


def test_rejection_shows_its_reason(applicant, moderator, path):
    moderator.post(f"{path}/reject", json={"reason": "Too blurry."})

    assert get_state(applicant) == "rejected"
    assert applicant.client.get("/verifications").json["items"][0]["reason"] == "Too blurry."


def test_rejection_needs_a_reason(moderator, path):
    assert moderator.post(f"{path}/reject", json={"reason": " "}).status_code == 422


def test_resubmission_returns_to_the_queue_with_the_previous_reason(applicant, moderator, path):
    moderator.post(f"{path}/reject", json={"reason": "Too blurry."})

    submit_license(applicant)

    [item] = moderator.get("/moderation/verifications").json["items"]
    assert item["previousReason"] == "Too blurry."


def test_queue_pages_oldest_first(moderator):
    applicants = [create_signed_in_driver(verification=VerificationState.NONE) for _ in range(3)]
    expected_ids = [submit_license(applicant).json["id"] for applicant in applicants]

    first_page = moderator.get("/moderation/verifications?limit=2")
    second_page = moderator.get(f"/moderation/verifications?cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) + list_ids(second_page) == expected_ids


def test_simultaneous_decisions_make_one(applicant, moderator, path, providers):
    other_moderator = create_signed_in_driver(role=Role.MODERATOR).client

    approval, rejection = run_concurrently(
        [
            lambda: moderator.post(f"{path}/approve"),
            lambda: other_moderator.post(f"{path}/reject", json={"reason": "Expired."}),
        ]
    )

    assert sorted([approval.status_code, rejection.status_code]) == [200, 409]
    assert get_state(applicant) == ("verified" if approval.status_code == 200 else "rejected")
    assert len(list_pushes(providers, applicant.id)) == 1


def test_only_a_moderator_can_fetch_the_photo(applicant, moderator, path):
    photo_id = db.session.query(Verification).one().photo_id

    assert moderator.get(f"{path}/photo").mimetype == "image/jpeg"
    assert applicant.client.get(f"{path}/photo").status_code == 403
    assert applicant.client.get(f"/photos/{photo_id}").status_code == 404


def test_photo_is_kept_for_29_days_after_the_decision(moderator, path):
    moderator.post(f"{path}/approve")

    delete_photos_after(days=29)

    assert moderator.get(f"{path}/photo").status_code == 200


def test_photo_files_are_deleted_30_days_after_the_decision(applicant, moderator, path, settings):
    moderator.post(f"{path}/approve")

    delete_photos_after(days=30)

    assert moderator.get(f"{path}/photo").status_code == 404
    assert list((Path(settings.media_storage_url) / applicant.id).iterdir()) == []


def test_undecided_photo_is_kept(moderator, path):
    delete_photos_after(days=60)

    assert moderator.get(f"{path}/photo").status_code == 200
