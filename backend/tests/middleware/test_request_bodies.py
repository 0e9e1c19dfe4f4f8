import io

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from haulpost.extensions import db
from tests.support.photos import create_image_bytes


class ObservingStream(io.BytesIO):
    """Records how many database connections are in use at each read."""

    def __init__(self, content):
        super().__init__(content)
        self.connection_counts = set()
        self._pool = db.engine.pool

    def readinto(self, buffer):
        self.connection_counts.add(self._pool.checkedout())
        return super().readinto(buffer)


def send_stream(client, path, content, content_type):
    stream = ObservingStream(content)
    headers = {"Idempotency-Key": "key-1"}
    response = client.post(path, input_stream=stream, content_type=content_type, headers=headers)
    return response.status_code, stream.connection_counts


def test_json_body_is_read_without_a_database_connection(client):
    assert send_stream(client, "/posts", b'{"text": "Hi"}', "application/json") == (201, {0})


@pytest.mark.parametrize("path", ["/photos", "/verifications"])
def test_upload_is_read_without_a_database_connection(client, driver, path):
    driver.verification = "none"
    db.session.commit()
    file = FileStorage(io.BytesIO(create_image_bytes()), "photo.jpg")
    boundary, content = encode_multipart({"file": file})

    result = send_stream(client, path, content, f"multipart/form-data; boundary={boundary}")

    assert result == (201, {0})


def test_upload_past_the_byte_limit_is_refused_unread(client):
    content = bytes(11 * 1024 * 1024)

    assert send_stream(client, "/photos", content, "multipart/form-data; boundary=x") == (
        413,
        set(),
    )


def test_chunked_body_past_the_byte_limit_is_refused(client):
    response = client.post(
        "/posts",
        data=b'{"text": "Hi"}' + b" " * 300_000,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413
