import io
from datetime import timedelta
from functools import partial
from pathlib import Path

import pytest
import time_machine
from PIL import ExifTags, Image

from haulpost.extensions import db
from haulpost.models.photos import PhotoPurpose
from haulpost.services.photo_files import delete_orphaned_files
from haulpost.services.photos import delete_unattached_photos, store_photo
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.friends import BlockFactory
from tests.support.clients import create_client, run_concurrently
from tests.support.photos import create_image_bytes, upload_photo
from tests.support.tasks import run_due_tasks


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).data))


def list_stored_files(settings, driver):
    return list(Path(settings.media_storage_url).glob(f"{driver.id}/*"))


@pytest.fixture
def tagged_photo(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (41, 52, 12)
    return upload_photo(client, create_image_bytes((40, 30), exif=exif, comment="private")).json


def test_rotated_photo_is_served_upright(client, tagged_photo):
    assert download_image(client, tagged_photo["url"]).size == (30, 40)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_photo_is_served_without_metadata(client, tagged_photo, url_field):
    image = download_image(client, tagged_photo[url_field])

    assert (dict(image.getexif()), image.info.get("comment")) == ({}, None)


def test_large_photo_is_reduced(client):
    photo = upload_photo(client, create_image_bytes((4000, 2000))).json

    sizes = [download_image(client, photo[field]).size for field in ("url", "thumbnailUrl")]
    assert sizes == [(1600, 800), (720, 360)]


@pytest.mark.parametrize("content", [b"<svg></svg>", create_image_bytes((400, 300))[:700]])
def test_file_that_is_no_whole_image_is_refused(client, content):
    assert upload_photo(client, content).json["code"] == "invalid_photo"


def test_photo_past_the_pixel_limit_is_refused(client):
    output = io.BytesIO()
    Image.new("1", (8000, 8000)).save(output, "PNG")

    assert upload_photo(client, output.getvalue()).json["code"] == "photo_too_large"


def test_file_past_the_byte_limit_is_refused(client):
    assert upload_photo(client, bytes(11 * 1024 * 1024)).status_code == 413


def test_message_photo_is_not_public(client):
    photo = upload_photo(client, purpose="message").json

    assert create_client(UserFactory()).get(photo["url"]).status_code == 404


def test_another_drivers_photo_cannot_be_posted(client):
    photo = upload_photo(create_client(UserFactory())).json

    response = client.post("/posts", json={"text": "Look", "photoIds": [photo["id"]]})

    assert response.json["code"] == "photo_not_found"


def test_deleting_a_post_deletes_its_files(client, driver, settings):
    photo_ids = [upload_photo(client).json["id"]]
    post = client.post("/posts", json={"text": "Look", "photoIds": photo_ids}).json

    client.delete(f"/posts/{post['id']}")
    run_due_tasks()

    assert list_stored_files(settings, driver) == []


def test_only_unused_uploads_expire(client):
    used, unused = upload_photo(client).json, upload_photo(client).json
    client.post("/posts", json={"text": "Look", "photoIds": [used["id"]]})

    with time_machine.travel(get_current_time() + timedelta(days=15)):
        delete_unattached_photos()
        db.session.commit()

    assert [client.get(photo["url"]).status_code for photo in (used, unused)] == [200, 404]


def test_avatar_is_served_at_the_accounts_url(client):
    photo = upload_photo(client, purpose="avatar").json

    account = client.patch("/me", json={"avatarPhotoId": photo["id"]}).json

    assert client.get(account["avatarUrl"]).mimetype == "image/jpeg"


def test_blocked_driver_cannot_load_the_blockers_photo(client, driver):
    photo, blocked_driver = upload_photo(client).json, UserFactory()
    BlockFactory(blocker_id=driver.id, blocked_id=blocked_driver.id)

    assert create_client(blocked_driver).get(photo["url"]).status_code == 404


def test_block_does_not_hide_a_photo_from_a_moderator(client, driver):
    photo, moderator = upload_photo(client).json, UserFactory(role="moderator")
    BlockFactory(blocker_id=driver.id, blocked_id=moderator.id)

    assert create_client(moderator).get(photo["url"]).status_code == 200


def test_photo_of_a_closed_account_is_gone_before_the_purge(client):
    photo = upload_photo(client).json

    client.delete("/me", json={"password": PASSWORD})

    assert create_client(UserFactory()).get(photo["url"]).status_code == 404


def test_concurrent_avatar_changes_keep_one_photo(client, driver, settings):
    bodies = [
        {"avatarPhotoId": upload_photo(client, purpose="avatar").json["id"]} for _ in range(6)
    ]

    run_concurrently([partial(client.patch, "/me", json=body) for body in bodies])
    run_due_tasks()

    assert len(list_stored_files(settings, driver)) == 2


@pytest.mark.parametrize(
    ("age", "expected_file_count"),
    [(timedelta(minutes=5), 4), (timedelta(days=1), 2), (timedelta(days=8), 4)],
)
def test_files_of_a_rolled_back_upload_are_deleted_within_a_week(
    client, driver, settings, age, expected_file_count
):
    upload_photo(client)
    store_photo(driver, create_image_bytes(), PhotoPurpose.LICENSE)
    db.session.rollback()

    with time_machine.travel(get_current_time() + age):
        delete_orphaned_files()

    assert len(list_stored_files(settings, driver)) == expected_file_count
